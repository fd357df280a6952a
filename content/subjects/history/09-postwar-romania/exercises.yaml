- id: hist-communism-01
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine a condus guvernul impus de sovietici la 6 martie 1945?
  answer: Petru Groza
  distractors:
    - text: Nicolae Rădescu
      feedback: El fusese silit să demisioneze.
    - text: Iuliu Maniu
      feedback: El conducea opoziția democratică.
    - text: Ana Pauker
      feedback: Ea a devenit ministru de externe în 1947.
  explanation: Guvernul Groza a fost primul guvern dominat de comuniști.

- id: hist-communism-02
  lessonId: hist-communism
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Poliția politică înființată în România în 1948 este cunoscută sub numele de {{1}}.
  blanks:
    - kind: text
      value: Securitate
      alternatives:
        - Securitatea
        - Securitatea Poporului
        - Direcția Generală a Securității Poporului
        - DGSP
  explanation: Organizată după model sovietic, Securitatea a fost principalul instrument al represiunii.

- id: hist-communism-03
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce proces s-a desfășurat în România între 1949 și 1962?
  answer: colectivizarea agriculturii
  distractors:
    - text: privatizarea întreprinderilor
      feedback: Ea a început după 1989.
    - text: achitarea datoriei externe
      feedback: Aceasta a marcat anii 1980.
    - text: construirea Casei Poporului
      feedback: Lucrările au început în anii 1980.
  explanation: Țăranii au fost siliți să-și dea pământul, vitele și uneltele gospodăriilor colective.

- id: hist-communism-04
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce fapt a încheiat preluarea puterii de către comuniști în România?
  answer: abdicarea forțată a regelui Mihai
  distractors:
    - text: falsificarea alegerilor parlamentare
      feedback: După 1946 monarhia încă exista.
    - text: declanșarea grevei regale
      feedback: Aceasta a fost o încercare de rezistență din 1945.
    - text: arestarea lui Ion Antonescu
      feedback: Ea a avut loc în august 1944.
  explanation: La 30 decembrie 1947 a fost înlăturată monarhia, ultima instituție pe care comuniștii nu o controlau.

- id: hist-communism-05
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmare au avut Tezele din iulie 1971?
  answer: înăsprirea controlului ideologic asupra culturii
  distractors:
    - text: eliberarea deținuților politici din închisori
      feedback: Aceasta avusese loc până în 1964.
    - text: introducerea limbii ruse ca materie obligatorie
      feedback: Măsura aparține stalinismului.
    - text: deschiderea culturii către modelele occidentale
      feedback: Tezele au pus capăt acestei deschideri.
  explanation: Inspirat de China și de Coreea de Nord, Ceaușescu a încheiat perioada de relativă destindere.

- id: hist-communism-06
  lessonId: hist-communism
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare opozant al regimului cu forma sa de împotrivire.
  pairs:
    - left: Toma Arnăuțoiu
      right: luptă armată în munți
    - left: Paul Goma
      right: solidarizare cu Charta 77
    - left: minerii din Valea Jiului
      right: greva din 1977
    - left: muncitorii din Brașov
      right: revolta din 1987
  explanation: Rezistența armată aparține primilor ani ai regimului, iar disidența și marile proteste muncitorești, epocii Ceaușescu.

- id: hist-communism-07
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În anii 1980, televiziunea emitea doar câteva ore pe zi. Hotărârea de a achita înainte de termen datoria externă a dus la exporturi masive de alimente, astfel că magazinele s-au golit. Ziarele anunțau recolte-record.

    Ce decizie se află, potrivit sursei, la originea penuriei?
  answer: plata anticipată a împrumuturilor
  distractors:
    - text: scurtarea programului de televiziune
      feedback: Sursa nu o leagă de lipsa alimentelor.
    - text: raportarea unor recolte exagerate
      feedback: Sursa o amintește fără să o prezinte drept cauză.
    - text: închiderea magazinelor particulare
      feedback: Faptul nu apare în sursă.
  explanation: 'Sursa construiește un lanț cauzal: plata datoriei, exportul alimentelor, golirea magazinelor.'

- id: hist-communism-08
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce trăsătură deosebește național-comunismul de stalinismul anilor 1950?
  answer: afirmarea autonomiei față de Moscova
  distractors:
    - text: acceptarea unor partide de opoziție
      feedback: Partidul unic s-a păstrat.
    - text: renunțarea la economia planificată
      feedback: Planurile cincinale au continuat.
    - text: folosirea poliției politice împotriva criticilor
      feedback: Aceasta este o asemănare.
  explanation: Regimul a rămas totalitar, dar a înlocuit glorificarea URSS cu discursul național.

- id: hist-communism-09
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine a semnat „Scrisoarea celor șase” din 1989?
  answer: foști demnitari comuniști
  distractors:
    - text: lideri ai partidelor istorice
      feedback: Semnatarii proveneau din partidul comunist.
    - text: conducători ai minerilor
      feedback: Minerii au protestat prin grevă în 1977.
    - text: scriitori aflați în exil
      feedback: Semnatarii se aflau în țară.
  explanation: Ei criticau politica lui Ceaușescu, fără să ceară înlăturarea socialismului.

- id: hist-communism-10
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce s-a distanțat Gheorghiu-Dej de conducerea sovietică?
  answer: Se temea că destalinizarea îl va înlătura.
  distractors:
    - text: Respingea reformele lui Mihail Gorbaciov.
      feedback: Gorbaciov a venit la putere la 20 de ani după moartea lui Dej.
    - text: Dorea revenirea la sistemul pluripartidist.
      feedback: Dej a păstrat monopolul partidului.
    - text: Dezaproba invadarea Cehoslovaciei.
      feedback: Invazia din 1968 a fost condamnată de Ceaușescu.
  explanation: Autonomia față de Hrușciov îi proteja puterea și programul de industrializare.

- id: hist-communism-11
  lessonId: hist-communism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce pereche cuprinde numai fapte din timpul lui Gheorghiu-Dej?
  answer: naționalizarea și deportările în Bărăgan
  distractors:
    - text: colectivizarea și Tezele din iulie
      feedback: Tezele sunt din 1971.
    - text: crearea Securității și revolta de la Brașov
      feedback: Revolta este din 1987.
    - text: executarea lui Pătrășcanu și mișcarea Goma
      feedback: Mișcarea Goma este din 1977.
  explanation: Naționalizarea are loc în 1948, iar deportările, în 1951. Dej a condus partidul până în 1965.

- id: hist-communism-12
  lessonId: hist-communism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre regimul comunist din România, având în vedere:

    - precizarea unei acțiuni prin care comuniștii au preluat puterea în 1945–1947;
    - menționarea a două practici totalitare din perioada stalinistă;
    - prezentarea unei practici politice din perioada național-comunismului;
    - menționarea a două acțiuni de disidență;
    - formularea unui punct de vedere despre situația României în anii 1980 și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Precizezi o acțiune din 1945–1947.
      maxPoints: 2
    - requirement: Menționezi două practici staliniste.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi o practică a național-comunismului.
      maxPoints: 2
    - requirement: Prezinți practica menționată.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Menționezi două acțiuni de disidență.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Formulezi un punct de vedere referitor la tema cerută.
      maxPoints: 1
    - requirement: 'Susții punctul de vedere printr-un argument istoric: prezinți un fapt relevant și folosești conectori de cauzalitate și de concluzie.'
      maxPoints: 4
    - requirement: Folosești limbajul istoric adecvat.
      maxPoints: 2
      levels:
        - points: 2
          description: Limbaj istoric adecvat
        - points: 1
          description: Limbaj istoric folosit parțial
    - requirement: Structurezi eseul în introducere, cuprins și concluzie.
      maxPoints: 1
    - requirement: Respecți succesiunea cronologică și logică a faptelor.
      maxPoints: 2
      levels:
        - points: 2
          description: Succesiune respectată
        - points: 1
          description: Succesiune respectată parțial
    - requirement: Respecți limita de spațiu de aproximativ două pagini.
      maxPoints: 1
  modelAnswer: |-
    La sfârșitul celui de-al Doilea Război Mondial, România a intrat în sfera de influență sovietică. Regimul comunist instaurat atunci a trecut prin două etape, stalinismul și național-comunismul, și a durat până în 1989.

    O acțiune prin care comuniștii au preluat puterea a fost falsificarea alegerilor din noiembrie 1946. Stăpâni pe guvern și pe parlament, ei au desființat apoi opoziția și l-au silit pe regele Mihai să abdice.

    În perioada stalinistă, sub Gheorghe Gheorghiu-Dej, o practică totalitară a fost represiunea politică: Securitatea, înființată în 1948, a trimis elitele interbelice în închisori precum Sighet și Aiud. O a doua practică a fost colectivizarea forțată, desfășurată între 1949 și 1962, prin care țăranii și-au pierdut pământul și independența față de stat.

    O practică a național-comunismului a fost cultul personalității lui Nicolae Ceaușescu. Deoarece dorea o putere necontestată și fusese impresionat de vizita din 1971 în China și în Coreea de Nord, el a pus propaganda în slujba propriei imagini. Presa îl înfățișa ca pe urmașul marilor voievozi, iar elevii și muncitorii erau obligați să participe la spectacole omagiale. Ca urmare, orice critică a devenit imposibilă chiar în interiorul partidului.

    Regimul a fost totuși contestat. În 1977, scriitorul Paul Goma s-a solidarizat public cu mișcarea Charta 77 și a cerut respectarea drepturilor omului. În anii 1980, Doina Cornea a trimis la Radio Europa Liberă scrisori în care denunța abuzurile și distrugerea satelor.

    Consider că, în anii 1980, România a trecut printr-o criză profundă, provocată de propria conducere. Susțin aceasta deoarece, pentru a plăti înainte de termen datoria externă, Ceaușescu a forțat exporturile și a raționalizat alimentele, căldura și curentul. Lipsurile i-au scos în stradă pe muncitorii din Brașov, în noiembrie 1987. Așadar, regimul a pierdut până și sprijinul clasei în numele căreia pretindea că guvernează.

    În concluzie, în ambele sale etape, comunismul s-a întemeiat pe constrângere, iar nemulțumirile acumulate au dus la prăbușirea lui în decembrie 1989.
  explanation: Leagă fiecare practică de etapa cerută printr-un nume și o dată. Pentru disidență alege proteste pașnice, nu rezistența armată.

- id: hist-post-communism-01
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce oraș au izbucnit, la 16 decembrie 1989, protestele care au dus la căderea lui Ceaușescu?
  answer: Timișoara
  distractors:
    - text: București
      feedback: Capitala s-a ridicat la 21 decembrie.
    - text: Brașov
      feedback: Te gândești la revolta din 1987.
    - text: Târgoviște
      feedback: Acolo a fost judecat Ceaușescu.
  explanation: Solidarizarea cu pastorul László Tőkés s-a transformat într-o revoltă anticomunistă.

- id: hist-post-communism-02
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce organism a preluat puterea la 22 decembrie 1989?
  answer: Frontul Salvării Naționale
  distractors:
    - text: Frontul Renașterii Naționale
      feedback: Acesta a fost partidul lui Carol al II-lea.
    - text: Convenția Democratică
      feedback: Ea a câștigat alegerile din 1996.
    - text: Marea Adunare Națională
      feedback: Aceasta era legislativul comunist.
  explanation: Consiliul FSN, condus de Ion Iliescu, a anunțat pluralismul și organizarea de alegeri.

- id: hist-post-communism-03
  lessonId: hist-post-communism
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Integrarea euroatlantică a României s-a realizat prin aderarea la NATO, în anul {{1}}, și la Uniunea Europeană, în anul {{2}}.
  blanks:
    - kind: number
      value: '2004'
    - kind: number
      value: '2007'
  explanation: România a intrat în NATO în martie 2004 și în Uniunea Europeană la 1 ianuarie 2007.

- id: hist-post-communism-04
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cerea punctul 8 al Proclamației de la Timișoara?
  answer: interzicerea temporară a candidaturii foștilor activiști
  distractors:
    - text: revenirea imediată la monarhia constituțională
      feedback: Proclamația nu cerea schimbarea formei de guvernământ.
    - text: restituirea integrală a fabricilor naționalizate în 1948
      feedback: Punctul 8 privea legea electorală.
    - text: retragerea dreptului de vot al tuturor membrilor PCR
      feedback: Era vizată doar candidatura activiștilor și a ofițerilor de Securitate.
  explanation: Foștii activiști și ofițeri de Securitate nu ar fi putut candida timp de trei legislaturi.

- id: hist-post-communism-05
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce sunt importante alegerile din 1996 pentru democrația românească?
  answer: Au adus prima alternanță la putere de după 1989.
  distractors:
    - text: Au fost primele alegeri pluripartidiste de după 1989.
      feedback: Acestea au avut loc în mai 1990.
    - text: Au desemnat adunarea care a scris Constituția.
      feedback: Constituția fusese adoptată în 1991.
    - text: Au fost primele la care au votat și femeile.
      feedback: Femeile votau de mai multe decenii.
  explanation: Victoria Convenției Democratice a dovedit că puterea poate fi schimbată pașnic prin vot.

- id: hist-post-communism-06
  lessonId: hist-post-communism
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare instituție a României de azi cu o atribuție a ei.
  pairs:
    - left: Parlamentul
      right: votează legile
    - left: Președintele
      right: promulgă legile
    - left: Guvernul
      right: conduce administrația publică
    - left: Curtea Constituțională
      right: verifică dacă legile respectă legea fundamentală
  explanation: Împărțirea atribuțiilor împiedică o singură instituție să concentreze puterea.

- id: hist-post-communism-07
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce măsură ține de tranziția României la economia de piață?
  answer: privatizarea întreprinderilor
  distractors:
    - text: naționalizarea băncilor
      feedback: Aceasta este o măsură comunistă.
    - text: adoptarea planului cincinal
      feedback: Planul ține de economia centralizată.
    - text: fixarea prețurilor de către stat
      feedback: Tranziția a liberalizat prețurile.
  explanation: Trecerea întreprinderilor în proprietate privată a refăcut concurența.

- id: hist-post-communism-08
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În iunie 1990, grupuri de mineri au luat locul forțelor de ordine pe străzile capitalei. Ele au bătut studenți și au devastat sediile unor partide de opoziție. La plecare, șeful statului le-a mulțumit.

    Ce punct de vedere este susținut de aceste informații?
  answer: Statul de drept era încă fragil.
  distractors:
    - text: Opoziția controla forțele de ordine.
      feedback: Opoziția a fost victima violențelor.
    - text: Partidele fuseseră interzise prin lege.
      feedback: Sursa arată că partidele existau.
    - text: Puterea a condamnat violențele.
      feedback: Șeful statului le-a mulțumit minerilor.
  explanation: Agresarea opozanților și aprobarea ei de către putere arată că legea nu îi apăra încă pe toți.

- id: hist-post-communism-09
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce fost deținut politic a condus partidul național-țărănist după 1989?
  answer: Corneliu Coposu
  distractors:
    - text: Iuliu Maniu
      feedback: El a murit în închisoarea de la Sighet în 1953.
    - text: Petre Roman
      feedback: El a fost prim-ministru din partea FSN.
    - text: Emil Constantinescu
      feedback: El a fost candidatul Convenției Democratice la președinție.
  explanation: Coposu a refăcut partidul și a contribuit la unirea opoziției în Convenția Democratică.

- id: hist-post-communism-10
  lessonId: hist-post-communism
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Primele alegeri de după căderea comunismului au avut loc înainte de adoptarea noii Constituții a României.
  answer: true
  explanation: Parlamentul ales la 20 mai 1990 a lucrat și ca Adunare Constituantă și a adoptat Constituția în 1991.

- id: hist-post-communism-11
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce fapt ilustrează orientarea occidentală a României în ultimul deceniu al secolului al XX-lea?
  answer: intrarea în Consiliul Europei
  distractors:
    - text: intrarea în Uniunea Europeană
      feedback: Anul 2007 este în secolul al XXI-lea.
    - text: intrarea în Alianța Nord-Atlantică
      feedback: Anul 2004 este în secolul al XXI-lea.
    - text: intrarea în ONU
      feedback: România a fost primită în 1955.
  explanation: România a devenit membră a Consiliului Europei în 1993.

- id: hist-post-communism-12
  lessonId: hist-post-communism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce s-a deosebit căderea comunismului în România de cea din Polonia și din Ungaria?
  answer: prin caracterul ei sângeros
  distractors:
    - text: prin negocierile cu opoziția
      feedback: Tocmai Polonia și Ungaria au avut tranziții negociate.
    - text: prin intervenția trupelor NATO
      feedback: NATO nu a intervenit.
    - text: prin restaurarea monarhiei
      feedback: România a rămas republică.
  explanation: Ceaușescu a refuzat orice reformă și a ordonat represiunea. În decembrie 1989 au murit peste o mie de oameni, înainte și după fuga lui.

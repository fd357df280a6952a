- id: hist-late-crusade-01
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pe ce sultan l-a înfruntat Mircea cel Bătrân la Rovine?
  answer: Baiazid I
  distractors:
    - text: Mahomed al II-lea
      feedback: El a luptat cu Vlad Țepeș și cu Ștefan cel Mare.
    - text: Soliman I
      feedback: Soliman Magnificul a domnit în secolul al XVI-lea.
    - text: Murad al II-lea
      feedback: El i-a învins pe cruciați la Varna.
  explanation: Baiazid I a atacat Țara Românească la sfârșitul secolului al XIV-lea.

- id: hist-late-crusade-02
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce conducător a apărat Belgradul în 1456?
  answer: Iancu de Hunedoara
  distractors:
    - text: Mircea cel Bătrân
      feedback: El murise în 1418.
    - text: Ștefan cel Mare
      feedback: El a urcat pe tron în 1457.
    - text: Matia Corvin
      feedback: El a devenit rege în 1458.
  explanation: Victoria lui Iancu a oprit pentru decenii înaintarea otomană spre centrul Europei.

- id: hist-late-crusade-03
  lessonId: hist-late-crusade
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare luptă a lui Ștefan cel Mare cu adversarul său.
  pairs:
    - left: Baia
      right: Matia Corvin
    - left: Vaslui
      right: Soliman Pașa
    - left: Războieni
      right: Mahomed al II-lea
    - left: Codrii Cosminului
      right: Ioan Albert
  explanation: Ștefan a luptat cu Ungaria în 1467, cu otomanii în 1475 și 1476 și cu Polonia în 1497.

- id: hist-late-crusade-04
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce scop avea tratatul de la Brașov din 1395?
  answer: lupta comună împotriva otomanilor
  distractors:
    - text: apărarea Moldovei de Polonia
      feedback: Tratatul lega Țara Românească de Ungaria.
    - text: stabilirea tributului către sultan
      feedback: Sultanul nu era parte la tratat.
    - text: recucerirea Cetății Albe
      feedback: Cetatea a fost pierdută de Moldova abia în 1484.
  explanation: Mircea cel Bătrân și Sigismund de Luxemburg erau amenințați deopotrivă de Baiazid I.

- id: hist-late-crusade-05
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce alegeau domnii români locuri înguste sau mlăștinoase pentru luptele cu otomanii?
  answer: Dușmanul nu își putea folosi superioritatea numerică.
  distractors:
    - text: Cavaleria grea se desfășura mai ușor acolo.
      feedback: Un asemenea teren împiedică mișcarea cavaleriei.
    - text: Tratatele interziceau luptele în câmp deschis.
      feedback: Alegerea era tactică.
    - text: Flota aliaților putea ajunge mai repede acolo.
      feedback: La Rovine sau la Vaslui nu a intervenit o flotă.
  explanation: Într-un conflict asimetric, terenul compensa numărul mic al apărătorilor.

- id: hist-late-crusade-06
  lessonId: hist-late-crusade
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: 'În 1484, Moldova a pierdut două cetăți-port: Cetatea Albă și {{1}}.'
  blanks:
    - kind: text
      value: Chilia
      alternatives:
        - Cetatea Chilia
        - Cetatea Chiliei
  explanation: Cucerirea lor de către Baiazid al II-lea a lovit comerțul și apărarea Moldovei.

- id: hist-late-crusade-07
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În vara lui 1476, sultanul a câștigat lupta din Valea Albă. Cetățile Moldovei nu i s-au deschis însă, iar foametea și boala i-au rărit oastea. A plecat fără să fi pus alt domn pe tron.

    Ce punct de vedere este susținut de sursă?
  answer: Victoria otomană nu a adus un câștig politic.
  distractors:
    - text: Moldovenii au câștigat bătălia din Valea Albă.
      feedback: Sursa îi atribuie victoria sultanului.
    - text: Ajutorul polon a hotărât soarta campaniei.
      feedback: Sursa nu amintește Polonia.
    - text: Cetățile s-au predat din cauza foametei.
      feedback: Foametea a lovit oastea otomană.
  explanation: 'Două informații susțin ideea: cetățile au rezistat, iar domnul nu a fost înlocuit.'

- id: hist-late-crusade-08
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care a fost cauza campaniei lui Mahomed al II-lea în Țara Românească, în 1462?
  answer: refuzul tributului și atacurile de la Dunăre
  distractors:
    - text: atacul de noapte de lângă Târgoviște
      feedback: Acesta s-a petrecut în timpul campaniei.
    - text: participarea domnului la lupta de la Nicopole
      feedback: La Nicopole a luptat Mircea în 1396.
    - text: aderarea țării la Liga Sfântă
      feedback: Aceasta are loc sub Mihai Viteazul.
  explanation: Vlad Țepeș încetase plata tributului și lovise garnizoanele otomane în iarna 1461–1462.

- id: hist-late-crusade-09
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce păstrau țările române în schimbul tributului plătit Porții?
  answer: instituțiile, legile și credința
  distractors:
    - text: statutul de pașalâc
      feedback: Ele nu au fost transformate în pașalâcuri.
    - text: toate cetățile de la Dunăre și mare
      feedback: Mai multe cetăți au trecut sub administrație otomană.
    - text: dreptul de a-l alege pe sultan
      feedback: Un asemenea drept nu a existat.
  explanation: Tributul era prețul păcii și al autonomiei interne.

- id: hist-late-crusade-10
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce exemplu răspunde cerinței „o acțiune diplomatică din secolul al XV-lea”?
  answer: tratatul de la Hârlău
  distractors:
    - text: tratatul lui Mircea de la Brașov
      feedback: Anul 1395 este în secolul al XIV-lea.
    - text: bătălia de la Vaslui
      feedback: Este o acțiune militară.
    - text: tratatul de la Luțk
      feedback: Anul 1711 este în secolul al XVIII-lea.
  explanation: 'Tratatul moldo-polon din 1499 îndeplinește ambele condiții: felul acțiunii și secolul.'

- id: hist-late-crusade-11
  lessonId: hist-late-crusade
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce au în comun bătăliile de la Nicopole și Varna?
  answer: Sunt înfrângeri ale unor coaliții creștine.
  distractors:
    - text: Sunt victorii ale lui Iancu de Hunedoara.
      feedback: Iancu a luptat doar la Varna și a fost înfrânt.
    - text: S-au desfășurat la nordul Dunării.
      feedback: Ambele localități sunt la sudul fluviului.
    - text: Au avut loc în secolul al XV-lea.
      feedback: Lupta de la Nicopole este din 1396.
  explanation: Cruciadele din 1396 și din 1444 s-au încheiat cu victorii otomane.

- id: hist-late-crusade-12
  lessonId: hist-late-crusade
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    > [!SOURCE] Sursa A
    > Înaintarea otomanilor la Dunăre l-a determinat pe Mircea cel Bătrân să se apropie de Ungaria. În 1395, el a încheiat la Brașov o alianță cu Sigismund de Luxemburg. Domnul promitea să însoțească oastea regelui și să-i asigure trecerea prin țară.

    > [!SOURCE] Sursa B
    > În ianuarie 1475, Ștefan cel Mare i-a așteptat pe otomani lângă Vaslui. Ceața și mlaștina i-au împiedicat pe năvălitori să-și desfășoare forțele, astfel că au fost înfrânți. În vara aceluiași an, domnul s-a aliat cu Ungaria.

    Rezolvă cerințele, ca la Subiectul I.

    1. Numește regele precizat în sursa A.
    2. Precizează, din sursa B, o informație despre condițiile luptei.
    3. Menționează statul aliat și adversarul la care se referă ambele surse.
    4. Scrie litera sursei care susține că un domn s-a obligat să lase o oaste aliată să-i străbată țara.
    5. Scrie o relație cauză–efect între două informații din sursa B, precizând rolul fiecăreia.
    6. Prezintă alte două acțiuni militare ale românilor din secolul al XV-lea.
    7. Menționează o asemănare între două acțiuni diplomatice din secolul al XV-lea.
  rubric:
    - requirement: Îl numești pe Sigismund de Luxemburg.
      maxPoints: 2
    - requirement: Precizezi ceața sau terenul mlăștinos.
      maxPoints: 2
    - requirement: Menționezi Ungaria și pe otomani.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Indici sursa A.
      maxPoints: 3
    - requirement: Scrii două informații din sursa B aflate în relație cauzală, precizând cauza și efectul.
      maxPoints: 7
    - requirement: Prezinți o primă acțiune militară.
      maxPoints: 3
      levels:
        - points: 3
          description: Fapt menționat și prezentat printr-o scurtă expunere
        - points: 1
          description: Fapt doar menționat
    - requirement: Prezinți o a doua acțiune militară.
      maxPoints: 3
      levels:
        - points: 3
          description: Fapt menționat și prezentat printr-o scurtă expunere
        - points: 1
          description: Fapt doar menționat
    - requirement: Menționezi o asemănare între două acțiuni diplomatice.
      maxPoints: 4
  modelAnswer: |-
    1. Regele este Sigismund de Luxemburg.
    2. Lupta s-a dat pe ceață, într-un loc mlăștinos.
    3. Statul aliat este Ungaria, iar adversarul este Imperiul Otoman.
    4. Sursa A.
    5. Cauza: „Ceața și mlaștina i-au împiedicat pe năvălitori să-și desfășoare forțele”. Efectul: „au fost înfrânți”.
    6. În 1456, fiindcă Mahomed al II-lea asedia Belgradul, Iancu de Hunedoara a venit în ajutorul cetății și l-a învins, oprind înaintarea otomană. În 1462, când același sultan a invadat Țara Românească, Vlad Țepeș i-a atacat noaptea tabăra, lângă Târgoviște, provocându-i pierderi și panică.
    7. Atât tratatul de la Overchelăuți (1459), cât și omagiul de la Colomeea (1485) au urmărit obținerea sprijinului Poloniei pentru Moldova.
  explanation: Primele cinci cerințe se rezolvă numai din surse și valorează 20 de puncte. Ultimele două cer cunoștințele tale.

- id: hist-early-modern-01
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: La ce alianță antiotomană s-a alăturat Mihai Viteazul?
  answer: Liga Sfântă
  distractors:
    - text: Sfânta Alianță
      feedback: Aceasta a fost creată în 1815.
    - text: Tripla Alianță
      feedback: Aceasta a fost creată în 1882.
    - text: Antanta
      feedback: Aceasta datează de la începutul secolului al XX-lea.
  explanation: Liga Sfântă era sprijinită de papă și condusă de împăratul Rudolf al II-lea.

- id: hist-early-modern-02
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce domn s-a aliat cu țarul Petru I prin tratatul de la Luțk?
  answer: Dimitrie Cantemir
  distractors:
    - text: Șerban Cantacuzino
      feedback: El a negociat cu Habsburgii și a murit în 1688.
    - text: Matei Basarab
      feedback: El s-a aliat cu principii Transilvaniei.
    - text: Petru Rareș
      feedback: El a domnit în secolul al XVI-lea.
  explanation: În 1711, Cantemir a încercat să scoată Moldova de sub dominația otomană cu ajutorul Rusiei.

- id: hist-early-modern-03
  lessonId: hist-early-modern
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: În august 1595, Mihai Viteazul l-a înfruntat pe Sinan Pașa pe Neajlov, la {{1}}.
  blanks:
    - kind: text
      value: Călugăreni
  explanation: Terenul mlăștinos de la Călugăreni a împiedicat desfășurarea oștii otomane.

- id: hist-early-modern-04
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce era tratatul de la Alba Iulia din 1595 nefavorabil lui Mihai Viteazul?
  answer: Îl făcea locțiitor al principelui Transilvaniei.
  distractors:
    - text: Îl obliga să mărească tributul către sultan.
      feedback: Tratatul era îndreptat împotriva Porții.
    - text: Îl făcea vasal al regelui Poloniei.
      feedback: Polonia nu era parte la tratat.
    - text: Îl lăsa fără ajutor militar împotriva otomanilor.
      feedback: Ajutorul era tocmai avantajul tratatului.
  explanation: Boierii au obținut sprijinul lui Sigismund Báthory cu prețul subordonării domnului.

- id: hist-early-modern-05
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmare a avut bătălia de la Șelimbăr?
  answer: Mihai a preluat conducerea Transilvaniei.
  distractors:
    - text: Otomanii au fost alungați peste Dunăre.
      feedback: Aceasta este urmarea luptei de la Giurgiu.
    - text: Mihai a pierdut Transilvania.
      feedback: Aceasta este urmarea luptei de la Mirăslău.
    - text: Ieremia Movilă a ajuns domn.
      feedback: El domnea în Moldova din 1595.
  explanation: În 1599, Mihai l-a învins pe Andrei Báthory și a intrat în Alba Iulia.

- id: hist-early-modern-06
  lessonId: hist-early-modern
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Prin tratatul de la Mănăstirea Dealu, Mihai Viteazul a recunoscut suzeranitatea împăratului Rudolf al II-lea.
  answer: true
  explanation: În schimb, împăratul îi promitea în 1598 bani pentru oaste și îi recunoștea domnia ereditară.

- id: hist-early-modern-07
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Brâncoveanu trimitea la timp haraciul la Constantinopol. În aceiași ani, solii săi duceau scrisori la Viena și la curtea țarului. Domnul se ferea să-și trimită oastea de partea cuiva înainte de a ști cine va învinge.

    Ce fel de politică descrie sursa?
  answer: de echilibru între imperii
  distractors:
    - text: de confruntare cu Poarta
      feedback: Domnul plătea haraciul și evita lupta.
    - text: de izolare față de vecini
      feedback: Soliile arată legături externe active.
    - text: de expansiune teritorială
      feedback: Sursa nu amintește cuceriri.
  explanation: Domnul întreținea simultan relații cu Poarta, Austria și Rusia, fără să se lege definitiv de una.

- id: hist-early-modern-08
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce a recunoscut Poarta prin pacea de la Karlowitz (1699)?
  answer: stăpânirea habsburgică în Transilvania
  distractors:
    - text: stăpânirea habsburgică în Oltenia
      feedback: Oltenia a fost cedată în 1718.
    - text: stăpânirea rusească în Basarabia
      feedback: Basarabia a fost anexată în 1812.
    - text: stăpânirea habsburgică în Bucovina
      feedback: Bucovina a fost anexată în 1775.
  explanation: Pacea a încheiat războiul început prin asediul Vienei din 1683.

- id: hist-early-modern-09
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce consecință a avut pentru Moldova înfrângerea de la Stănilești?
  answer: instaurarea regimului fanariot
  distractors:
    - text: transformarea țării în pașalâc
      feedback: Moldova și-a păstrat instituțiile.
    - text: pierderea Chiliei și a Cetății Albe
      feedback: Ele fuseseră pierdute în 1484.
    - text: instaurarea protectoratului rus
      feedback: Protectoratul este consacrat în 1829.
  explanation: După trecerea lui Cantemir de partea țarului, Poarta a numit domni din cercurile Fanarului.

- id: hist-early-modern-10
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care este ordinea cronologică a luptelor lui Mihai Viteazul?
  answer: Călugăreni, Șelimbăr, Mirăslău, Guruslău
  distractors:
    - text: Șelimbăr, Călugăreni, Mirăslău, Guruslău
      feedback: Războiul antiotoman precedă intrarea în Transilvania.
    - text: Călugăreni, Mirăslău, Șelimbăr, Guruslău
      feedback: Mihai câștigă Transilvania înainte să o piardă.
    - text: Călugăreni, Șelimbăr, Guruslău, Mirăslău
      feedback: Guruslău este ultima lui luptă.
  explanation: Luptele au loc în 1595, 1599, 1600 și 1601.

- id: hist-early-modern-11
  lessonId: hist-early-modern
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce l-a determinat pe Mihai Viteazul să intervină în Transilvania și în Moldova?
  answer: Conducătorii lor părăsiseră lupta antiotomană.
  distractors:
    - text: Sultanul le transformase în pașalâcuri.
      feedback: Ambele aveau conducători proprii.
    - text: Polonia îi ceruse să le unească.
      feedback: Polonia îi sprijinea pe adversarii lui.
    - text: Adunările lor votaseră unirea cu Țara Românească.
      feedback: Unirea din 1600 s-a făcut pe cale militară.
  explanation: Apropiați de Polonia, Andrei Báthory și Ieremia Movilă îl lăsau pe Mihai izolat în fața Porții.

- id: hist-early-modern-12
  lessonId: hist-early-modern
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre spațiul românesc între diplomație și conflict în secolele XIV–XVIII, având în vedere:

    - precizarea unei cauze a implicării românilor în relațiile internaționale din secolul al XIV-lea;
    - prezentarea unei acțiuni militare din secolul al XV-lea;
    - menționarea a două acțiuni diplomatice din secolul al XVI-lea și a câte unei consecințe a fiecăreia;
    - formularea unui punct de vedere despre rolul diplomației în secolele XVII–XVIII și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Precizezi o cauză din secolul al XIV-lea.
      maxPoints: 2
    - requirement: Menționezi o acțiune militară din secolul al XV-lea.
      maxPoints: 2
    - requirement: Prezinți acțiunea militară.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Menționezi două acțiuni diplomatice din secolul al XVI-lea.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi câte o consecință a fiecărei acțiuni diplomatice.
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
    Așezate între puteri mult mai mari decât ele, țările române și-au apărat existența îmbinând războiul cu diplomația. Domnii au căutat aliați, au luptat când au fost atacați și au plătit tribut când rezistența nu mai era posibilă.

    În secolul al XIV-lea, principala cauză a implicării lor în relațiile internaționale a fost înaintarea Imperiului Otoman până la Dunăre. Primejdia l-a apropiat pe Mircea cel Bătrân de regele Ungariei, cu care s-a aliat la Brașov, în 1395.

    În secolul al XV-lea, o acțiune militară însemnată a fost bătălia de la Vaslui. Deoarece Ștefan cel Mare încetase plata tributului și intervenise în Țara Românească, sultanul Mahomed al II-lea a trimis împotriva lui o oaste condusă de Soliman Pașa. În ianuarie 1475, domnul a atras-o într-o vale mlăștinoasă, unde, pe ceață, otomanii nu și-au putut folosi superioritatea numerică. Victoria a sporit prestigiul Moldovei, dar a atras campania sultanului din anul următor.

    La sfârșitul secolului al XVI-lea, lupta a fost reluată de Mihai Viteazul. O primă acțiune diplomatică a fost tratatul de la Alba Iulia, încheiat în 1595 cu Sigismund Báthory. Drept urmare, Țara Românească a primit ajutorul militar cu care otomanii au fost alungați peste Dunăre, la Giurgiu. A doua a fost tratatul de la Mănăstirea Dealu, încheiat în 1598 cu împăratul Rudolf al II-lea. Consecința lui a fost ieșirea domnului din subordonarea față de principele Transilvaniei.

    În opinia mea, în secolele XVII–XVIII diplomația a devenit principalul mijloc de apărare a autonomiei. Susțin aceasta deoarece Constantin Brâncoveanu, domn între 1688 și 1714, a dus o politică de echilibru: și-a achitat obligațiile față de Poartă și a negociat totodată cu Austria și cu Rusia. El a asigurat astfel țării un sfert de secol de stabilitate, într-o vreme de războaie între imperii. Prin urmare, negocierile au obținut ceea ce oastea nu mai putea obține.

    În concluzie, prin alternarea rezistenței armate cu tratativele, țările române și-au păstrat instituțiile și nu au fost transformate în provincii otomane.
  explanation: Notează pe ciornă secolul și felul fiecărei acțiuni cerute. Un fapt corect din alt secol nu se punctează.

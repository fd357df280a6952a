- id: hist-democracy-01
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă pluralism politic?
  answer: Mai multe partide concurează liber pentru putere.
  distractors:
    - text: Parlamentul este alcătuit din două camere.
      feedback: Acesta este bicameralismul.
    - text: Un singur partid reunește mai multe clase sociale.
      feedback: Partidul unic exclude pluralismul.
    - text: Statul este format din mai multe regiuni autonome.
      feedback: Aceasta ține de organizarea teritoriului.
  explanation: Pluralismul permite existența opoziției și schimbarea pașnică a guvernanților.

- id: hist-democracy-02
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce om politic a întemeiat Republica a V-a franceză?
  answer: Charles de Gaulle
  distractors:
    - text: Georges Clemenceau
      feedback: El a guvernat în timpul Republicii a III-a.
    - text: Konrad Adenauer
      feedback: El a fost cancelarul Germaniei de Vest.
    - text: Winston Churchill
      feedback: El a fost prim-ministru britanic.
  explanation: Constituția din 1958 a întărit puterea președintelui pentru a pune capăt instabilității guvernelor.

- id: hist-democracy-03
  lessonId: hist-democracy
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un stat poate avea un regim democratic chiar dacă șeful său este un monarh ereditar.
  answer: true
  explanation: În Marea Britanie, puterea este exercitată de un guvern răspunzător în fața Parlamentului ales.

- id: hist-democracy-04
  lessonId: hist-democracy
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare ideologie democratică cu ideea ei definitorie.
  pairs:
    - left: liberalism
      right: libertatea individului și a inițiativei
    - left: conservatorism
      right: tradiția și schimbarea treptată
    - left: social-democrație
      right: protejarea salariaților prin reforme
    - left: țărănism
      right: întâietatea micii gospodării agricole
  explanation: Toate acceptă alegerile libere, dar au priorități sociale și economice diferite.

- id: hist-democracy-05
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine conduce, de regulă, guvernul britanic?
  answer: liderul majorității din Camera Comunelor
  distractors:
    - text: cel mai vârstnic membru al Camerei Lorzilor
      feedback: Guvernul depinde de camera aleasă.
    - text: un președinte ales direct de cetățeni
      feedback: Marea Britanie este monarhie.
    - text: moștenitorul tronului
      feedback: Familia regală nu guvernează.
  explanation: Suveranul îl numește prim-ministru pe cel care are sprijinul majorității deputaților.

- id: hist-democracy-06
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmărea politica liberală „prin noi înșine”?
  answer: dezvoltarea industriei cu capital românesc
  distractors:
    - text: atragerea fără restricții a capitalului străin
      feedback: Aceasta se apropie de politica „porților deschise”.
    - text: trecerea tuturor fabricilor la stat
      feedback: Aceasta este o măsură comunistă.
    - text: refacerea marilor moșii boierești
      feedback: Liberalii au susținut reforma agrară.
  explanation: Liberalii considerau că independența politică trebuie sprijinită pe o industrie națională.

- id: hist-democracy-07
  lessonId: hist-democracy
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Legea din 1926 acorda prima electorală partidului clasat primul, dacă obținea cel puțin {{1}} la sută din voturi.
  blanks:
    - kind: number
      value: '40'
  explanation: Partidul primea jumătate din mandate și o parte proporțională din cealaltă jumătate.

- id: hist-democracy-08
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În 1979, laburiștii au pierdut alegerile din Marea Britanie. A doua zi, prim-ministrul a demisionat, iar conservatorii lui Margaret Thatcher au format guvernul. Învinșii au trecut pe băncile opoziției.

    Ce practică democratică ilustrează sursa?
  answer: alternanța la guvernare
  distractors:
    - text: consultarea prin referendum
      feedback: Sursa descrie alegeri parlamentare.
    - text: controlul constituțional
      feedback: Nu este verificată nicio lege.
    - text: guvernarea în coaliție
      feedback: Învinșii nu au intrat în guvern.
  explanation: Puterea trece pașnic de la un partid la altul, în urma votului.

- id: hist-democracy-09
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce caracterizează statul bunăstării din Europa Occidentală postbelică?
  answer: servicii sociale extinse într-o economie de piață
  distractors:
    - text: desființarea proprietății private asupra fabricilor
      feedback: Economia a rămas în mare parte privată.
    - text: retragerea statului din sănătate și educație
      feedback: Rolul statului în aceste domenii a crescut.
    - text: înlocuirea sindicatelor libere cu corporații
      feedback: Aceasta este o practică fascistă.
  explanation: Statul finanțează pensii, sănătate și educație, fără să renunțe la piață și la democrație.

- id: hist-democracy-10
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce a pus capăt regimului democratic din România interbelică?
  answer: instaurarea regimului lui Carol al II-lea în 1938
  distractors:
    - text: interzicerea Partidului Comunist în 1924
      feedback: Competiția dintre celelalte partide a continuat.
    - text: proclamarea statului național-legionar în 1940
      feedback: Democrația fusese deja înlăturată.
    - text: instalarea guvernului Petru Groza în 1945
      feedback: Faptul este ulterior perioadei interbelice.
  explanation: În 1938, regele a impus o constituție autoritară și a dizolvat partidele.

- id: hist-democracy-11
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce și-au pierdut conservatorii români influența după 1918?
  answer: Reformele agrară și electorală le-au distrus baza.
  distractors:
    - text: Constituția din 1923 le-a interzis partidul.
      feedback: Constituția garanta libertatea de asociere.
    - text: Votul cenzitar i-a favorizat pe țărani.
      feedback: Votul cenzitar îi favorizase pe moșieri.
    - text: Colectivizarea le-a desființat toate moșiile.
      feedback: Colectivizarea a început în 1949.
  explanation: Exproprierea a slăbit marea proprietate, iar votul universal i-a făcut pe moșieri o minoritate neînsemnată a alegătorilor.

- id: hist-democracy-12
  lessonId: hist-democracy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce fapt arată o limită a democrației românești interbelice?
  answer: Guvernul numit de rege își asigura apoi majoritatea.
  distractors:
    - text: Minoritățile aveau propriile partide parlamentare.
      feedback: Aceasta dovedește pluralismul.
    - text: Ziarele opoziției criticau deschis guvernul.
      feedback: Aceasta dovedește libertatea presei.
    - text: Legile puteau fi declarate neconstituționale.
      feedback: Aceasta ține de statul de drept.
  explanation: Guvernul organiza alegerile și folosea administrația pentru a le câștiga, în loc să rezulte din ele.

- id: hist-totalitarianism-01
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce ideologie se întemeiază pe lupta de clasă și pe dictatura proletariatului?
  answer: comunismul
  distractors:
    - text: fascismul
      feedback: Fascismul pretinde că unește clasele în stat.
    - text: nazismul
      feedback: Nazismul pune în centru rasa.
    - text: liberalismul
      feedback: Liberalismul apără drepturile individului.
  explanation: Comuniștii promiteau o societate fără clase și justificau astfel înlăturarea „dușmanilor de clasă”.

- id: hist-totalitarianism-02
  lessonId: hist-totalitarianism
  type: matching
  difficulty: 1
  points: 2
  prompt: Asociază fiecare stat totalitar cu poliția sa politică.
  pairs:
    - left: Germania nazistă
      right: Gestapo
    - left: Italia fascistă
      right: OVRA
    - left: URSS sub Stalin
      right: NKVD
  explanation: Toate regimurile totalitare au folosit o poliție politică pentru supraveghere și represiune.

- id: hist-totalitarianism-03
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce eveniment l-a adus la putere pe Benito Mussolini?
  answer: marșul asupra Romei
  distractors:
    - text: incendierea Reichstagului
      feedback: Aceasta a avut loc în Germania în 1933.
    - text: revoluția din octombrie
      feedback: Aceasta i-a adus la putere pe bolșevici.
    - text: invadarea Etiopiei
      feedback: Mussolini guverna deja de 13 ani.
  explanation: Sub presiunea fasciștilor, regele Italiei l-a numit prim-ministru în 1922.

- id: hist-totalitarianism-04
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum a ajuns Hitler la conducerea guvernului german?
  answer: A fost numit cancelar după succese electorale.
  distractors:
    - text: A reușit o lovitură de stat la München.
      feedback: Puciul din 1923 a eșuat.
    - text: A câștigat alegerile prezidențiale din 1932.
      feedback: Le-a pierdut în fața lui Hindenburg.
    - text: A ieșit învingător dintr-un lung război civil.
      feedback: Printr-un război civil și-au păstrat puterea bolșevicii.
  explanation: Președintele Hindenburg l-a numit în ianuarie 1933, când naziștii erau cel mai mare partid din parlament.

- id: hist-totalitarianism-05
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce presupunea corporatismul fascist?
  answer: gruparea patronilor și a lucrătorilor sub controlul statului
  distractors:
    - text: trecerea pământului țăranilor în gospodării colective
      feedback: Aceasta este colectivizarea comunistă.
    - text: negocierea liberă a salariilor de către sindicate
      feedback: Sindicatele libere au fost desființate.
    - text: conducerea fabricilor de către consilii alese de muncitori
      feedback: Patronii și-au păstrat întreprinderile.
  explanation: Corporațiile trebuiau să înlăture grevele și să supună interesele de grup statului.

- id: hist-totalitarianism-06
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce idee a fost pusă în practică prin Legile de la Nürnberg din 1935?
  answer: antisemitismul rasial
  distractors:
    - text: cucerirea spațiului vital
      feedback: Aceasta a fost urmărită prin război.
    - text: lupta de clasă
      feedback: Aceasta este o idee comunistă.
    - text: pedepsirea crimelor de război
      feedback: Confunzi legile cu procesul din 1945–1946.
  explanation: Legile i-au lipsit pe evrei de drepturi cetățenești și au interzis căsătoriile lor cu ceilalți germani.

- id: hist-totalitarianism-07
  lessonId: hist-totalitarianism
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Sistemul sovietic al lagărelor de muncă forțată este cunoscut sub numele de {{1}}.
  blanks:
    - kind: text
      value: Gulag
      alternatives:
        - Gulagul
  explanation: Prin Gulag au trecut milioane de oameni, mai ales în timpul lui Stalin.

- id: hist-totalitarianism-08
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Portretul conducătorului atârna în fiecare clasă. Orașe îi purtau numele, poeții îl numeau părinte al popoarelor, iar ziarele puneau orice recoltă bună pe seama înțelepciunii lui.

    Ce practică totalitară descrie sursa?
  answer: cultul personalității
  distractors:
    - text: planificarea economiei
      feedback: Recolta este doar un pretext pentru laude.
    - text: epurarea partidului
      feedback: Sursa nu amintește excluderi sau arestări.
    - text: teroarea polițienească
      feedback: Sursa descrie glorificarea conducătorului.
  explanation: Propaganda îl înfățișează pe conducător ca pe un om infailibil și îi atribuie toate reușitele.

- id: hist-totalitarianism-09
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce regim a deportat evrei și romi în Transnistria?
  answer: dictatura lui Ion Antonescu
  distractors:
    - text: monarhia autoritară a lui Carol al II-lea
      feedback: Ea a dat legi antisemite, dar s-a încheiat înaintea deportărilor.
    - text: guvernul lui Petru Groza
      feedback: El a fost instalat în 1945.
    - text: regimul lui Gheorghiu-Dej
      feedback: El a făcut deportări în Bărăgan.
  explanation: Deportările evreilor, începute în 1941, și ale romilor, din 1942, fac parte din Holocaustul din România.

- id: hist-totalitarianism-10
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce practică deosebește regimul sovietic de cele fascist și nazist?
  answer: colectivizarea agriculturii
  distractors:
    - text: impunerea partidului unic
      feedback: Practica este comună celor trei.
    - text: înregimentarea tineretului
      feedback: Toate aveau organizații de tineret.
    - text: cenzurarea presei și a artei
      feedback: Toate controlau informația.
  explanation: Fascismul și nazismul au păstrat proprietatea privată sub controlul statului, pe când comunismul a urmărit desființarea ei.

- id: hist-totalitarianism-11
  lessonId: hist-totalitarianism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce regim a existat în România între septembrie 1940 și ianuarie 1941?
  answer: statul național-legionar
  distractors:
    - text: monarhia autoritară carlistă
      feedback: Carol al II-lea a părăsit tronul la 6 septembrie 1940.
    - text: democrația parlamentară
      feedback: Ea încetase în 1938.
    - text: republica populară
      feedback: Ea a fost proclamată în 1947.
  explanation: Antonescu a împărțit puterea cu legionarii până la rebeliunea acestora.

- id: hist-totalitarianism-12
  lessonId: hist-totalitarianism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    > [!SOURCE]
    > În ianuarie 1933, președintele Hindenburg l-a numit cancelar pe Adolf Hitler. În numai câteva luni, Germania și-a schimbat regimul. Un decret a suspendat libertatea presei și a întrunirilor, iar în iulie partidul nazist a rămas singurul partid legal.
    >
    > De convingerea populației se ocupa Ministerul Propagandei, condus de Joseph Goebbels. Aparatele de radio ieftine duceau discursurile oficiale în fiecare casă. Filmele preamăreau regimul, iar manualele au fost rescrise potrivit ideologiei sale.

    1. Numește statul precizat în sursă.
    2. Precizează secolul la care se referă sursa.
    3. Menționează instituția însărcinată cu influențarea populației și pe conducătorul ei.
    4. Menționează, din sursă, două măsuri prin care a fost înlăturată democrația.
    5. Formulează, pe baza sursei, un punct de vedere despre propagandă, susținându-l cu două informații din sursă.
    6. Argumentează, printr-un fapt istoric relevant, că în Europa secolului al XX-lea au existat și practici democratice.
  rubric:
    - requirement: Numești Germania.
      maxPoints: 2
    - requirement: Precizezi secolul al XX-lea.
      maxPoints: 2
    - requirement: Menționezi Ministerul Propagandei și pe Joseph Goebbels.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi suspendarea libertăților și impunerea partidului unic.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Formulezi un punct de vedere despre propagandă.
      maxPoints: 4
    - requirement: Selectezi două informații care îl susțin.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Argumentezi printr-un fapt relevant, cu conectori de cauzalitate și de concluzie.
      maxPoints: 4
  modelAnswer: |-
    1. Statul este Germania.
    2. Sursa se referă la secolul al XX-lea.
    3. Instituția este Ministerul Propagandei, condus de Joseph Goebbels.
    4. Libertatea presei și a întrunirilor a fost suspendată, iar partidul nazist a rămas singurul partid legal.
    5. Propaganda nazistă pătrundea în întreaga viață a oamenilor, de acasă până la școală. „Aparatele de radio ieftine duceau discursurile oficiale în fiecare casă”, iar „manualele au fost rescrise potrivit ideologiei” regimului.
    6. În Europa au existat și practici democratice, deoarece în Marea Britanie guvernele se schimbau prin alegeri libere: în 1945, laburiștii i-au învins pe conservatori, iar Churchill a cedat pașnic puterea. Așadar, guvernarea depindea de voința cetățenilor.
  explanation: Informațiile de la cerința 5 trebuie să susțină exact aprecierea ta. Alege întâi citatele și formulează apoi ideea care le unește.

- id: work-morometii-01
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care sunt fiii lui Ilie Moromete din prima căsătorie?
  answer: Paraschiv, Nilă și Achim
  distractors:
    - { text: 'Paraschiv, Nilă și Niculae', feedback: 'Niculae este fiul Catrinei.' }
    - { text: 'Achim, Birică și Nilă', feedback: 'Birică este flăcăul sărac îndrăgostit de Polina.' }
    - { text: 'Achim, Paraschiv și Victor', feedback: 'Victor este fiul lui Tudor Bălosu.' }
  explanation: Cei trei se simt nedreptățiți față de copiii Catrinei și plănuiesc să fugă la București.
- id: work-morometii-02
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce este „fonciirea” pe care Moromete tot amână să o plătească?
  answer: impozitul pe pământ
  distractors:
    - { text: rata împrumutului la bancă, feedback: 'Aceasta este o altă datorie a familiei.' }
    - { text: taxa școlară a lui Niculae, feedback: 'Taxa nu este strânsă de agentul Jupuitu.' }
    - { text: zestrea fetelor, feedback: 'Zestrea nu este o datorie către stat.' }
  explanation: Cuvântul este forma populară pentru impozitul funciar, prin care statul apasă asupra micii gospodării.
- id: work-morometii-03
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cui îi vinde Moromete salcâmul?
  answer: lui Bălosu
  distractors:
    - { text: lui Cocoșilă, feedback: 'El este prietenul cu care discută politică.' }
    - { text: lui Iocan, feedback: 'Fierarul găzduiește adunările de duminică.' }
    - { text: lui Țugurlan, feedback: 'El este țăranul sărac și revoltat.' }
  explanation: Vecinul înstărit Tudor Bălosu cumpără întâi salcâmul, iar la sfârșitul volumului, și pământ.
- id: work-morometii-04
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce dezvăluie așezarea Moromeților la masă, în scena cinei?
  answer: autoritatea tatălui și dezbinarea familiei
  distractors:
    - { text: egalitatea deplină dintre toți copiii, feedback: 'Copiii stau în tabere, iar Niculae nu are scaun.' }
    - { text: puterea Catrinei asupra fiilor vitregi, feedback: 'Cel care îi stăpânește pe toți este tatăl.' }
    - { text: belșugul unei gospodării fără griji, feedback: 'Masa este modestă, iar familia are datorii.' }
  explanation: Moromete stă pe prag, deasupra celorlalți, iar băieții mari, spre ieșire. Locurile anticipează ruptura.
- id: work-morometii-05
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce anticipează tăierea salcâmului din „Moromeții”?
  answer: declinul familiei și al lumii ei
  distractors:
    - { text: scăparea definitivă de datorii, feedback: 'Banii obținuți aduc doar o amânare.' }
    - { text: împăcarea tatălui cu fiii cei mari, feedback: 'Conflictul se va adânci.' }
    - { text: mutarea întregii familii la oraș, feedback: 'Moromete rămâne în sat până la moarte.' }
  explanation: Copacul era un reper al locului. După căderea lui, pe fundalul bocetelor, totul pare micșorat.
- id: work-morometii-06
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce îi aduce lui Moromete prestigiul în poiana fierăriei lui Iocan?
  answer: inteligența cu care comentează ziarul
  distractors:
    - { text: averea cea mai mare din sat, feedback: 'Este un țăran mijlocaș, plin de datorii.' }
    - { text: funcția pe care o are la primărie, feedback: 'Autoritatea lui nu vine dintr-o funcție.' }
    - { text: priceperea în negoțul cu cereale, feedback: 'În primul volum, negustoria îi displace.' }
  explanation: Sătenii îl așteaptă pentru felul în care citește și descoperă, cu ironie, înțelesurile ascunse ale știrilor.
- id: work-morometii-07
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Din ce se naște conflictul dintre Catrina și Ilie Moromete?
  answer: El amână să treacă pe numele ei casa.
  distractors:
    - { text: Ea vrea să vândă tot și să plece la oraș., feedback: 'La București vor să plece fiii ei vitregi.' }
    - { text: Ea îi îndeamnă pe băieții mari să fugă., feedback: 'Cea care îi ațâță este Guica.' }
    - { text: El refuză să-și mărite fetele., feedback: 'Neînțelegerea privește proprietatea.' }
  explanation: Moromete a vândut un pogon din lotul soției și nu și-a ținut promisiunea. Catrina se teme că fiii vitregi o vor alunga.
- id: work-morometii-08
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce dezvăluie despre Moromete serbarea la care Niculae ia premiul întâi?
  answer: Își iubește fiul, dar îl cunoaște prea puțin.
  distractors:
    - { text: I-a urmărit zi de zi rezultatele de la școală., feedback: 'Premiul îl ia cu totul prin surprindere.' }
    - { text: Rămâne nepăsător la suferința copilului., feedback: 'Criza de friguri a băiatului îl tulbură adânc.' }
    - { text: Îl invidiază pe băiat pentru succes., feedback: 'Tatăl este emoționat, nu invidios.' }
  explanation: Uimirea și gesturile stângace ale tatălui trădează o duioșie pe care de obicei o ascunde sub ironie.
- id: work-morometii-09
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Prima parte din „Moromeții” acoperă doar intervalul de sâmbătă seara până duminică noaptea. Ce efect are acest ritm?
  answer: Creează impresia unei lumi statornice.
  distractors:
    - { text: Produce tensiunea unei anchete polițiste., feedback: 'Sunt urmărite pe îndelete gesturi de fiecare zi.' }
    - { text: Redă graba cu care vine colectivizarea., feedback: 'Colectivizarea apare abia în volumul al doilea.' }
    - { text: Imită dezordinea unor amintiri., feedback: 'Faptele sunt relatate în ordine, nu rememorate.' }
  explanation: Narațiunea lentă face simțită răbdarea aparentă a timpului. Când criza izbucnește, ritmul se accelerează.
- id: work-morometii-10
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: La sfârșitul primului volum, Moromete nu mai este auzit povestind. De ce este semnificativă tăcerea lui?
  answer: Arată prăbușirea încrederii în rostul lumii sale.
  distractors:
    - { text: Este un nou vicleșug pentru a amâna impozitul., feedback: 'De data aceasta nu mai joacă un rol.' }
    - { text: Arată teama de activiștii regimului comunist., feedback: 'Primul volum se încheie înainte de război.' }
    - { text: Exprimă mulțumirea că a scăpat de fiii mari., feedback: 'Fuga lor este marea lui durere.' }
  explanation: Vorbirea era felul său de a se bucura de viață. Pierderea ei exprimă o înfrângere lăuntrică, mai gravă decât paguba.
- id: work-morometii-11
  lessonId: ro-postwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți construcția unui personaj din romanul „Moromeții”, de Marin Preda. Urmărește reperele:

    - statutul social, psihologic și moral al personajului;
    - o trăsătură, evidențiată prin două secvențe comentate;
    - două elemente de structură, de compoziție sau de limbaj semnificative pentru personaj.
  rubric:
    - requirement: Prezinți statutul social, psihologic și moral.
      maxPoints: 6
      levels:
        - { points: 6, description: Prezentare adecvată și nuanțată }
        - { points: 3, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Precizezi o trăsătură a personajului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi trăsătura printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi trăsătura printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - { requirement: 'Eseul are introducere, cuprins și încheiere.', maxPoints: 1, minWordCount: 400 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 400 }
    - requirement: Dovedești abilități de analiză și de argumentare.
      maxPoints: 3
      minWordCount: 400
      levels:
        - { points: 3, description: Idei susținute convingător prin argumente }
        - { points: 2, description: Idei susținute parțial }
        - { points: 1, description: Schematism }
    - requirement: Folosești limba literară.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Stil și vocabular adecvate }
        - { points: 1, description: Vocabular restrâns sau monoton }
    - requirement: Respecți ortografia.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - requirement: Respecți punctuația.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1, minWordCount: 400 }
  modelAnswer: |-
    Publicat în două volume, în 1955 și în 1967, „Moromeții”, de Marin Preda, este un roman realist postbelic despre destrămarea satului tradițional sub presiunea istoriei. Protagonistul, Ilie Moromete, inspirat de tatăl scriitorului, aduce în literatura română un tip nou: țăranul reflexiv, pentru care lumea este un spectacol vrednic de privit și de comentat.

    Din punct de vedere social, Moromete este un țăran mijlocaș din Siliștea-Gumești, capul unei familii cu șase copii, proveniți din două căsătorii. Are pământ și se bucură de prestigiu în adunările din poiana lui Iocan, dar este apăsat de impozite și de datoria la bancă. Psihologic, este o fire contemplativă și ironică, vorbăreață între prieteni, însă închisă față de ai săi. Sub aspect moral, prețuiește independența mai mult decât câștigul. Pământul nu reprezintă pentru el o cale de îmbogățire, ci garanția că familia poate rămâne unită și liberă.

    Trăsătura care îl individualizează este disimularea, prin care își apără lumea lăuntrică. O primă secvență relevantă este tăierea salcâmului. Silit de datorii să vândă copacul, Moromete îl doboară în zori, împreună cu Nilă, iar la întrebarea nedumerită a fiului răspunde că o face „ca să se mire proștii”. Gluma ascunde o hotărâre dureroasă, a cărei gravitate este sugerată de bocetele din cimitir și de golul rămas în urma arborelui. Tatăl preferă să pară nepăsător decât să-și recunoască strâmtorarea, dar pierde astfel prilejul de a fi înțeles de copilul său.

    A doua secvență este plata „fonciirii”. Găsindu-l în curte pe agentul Jupuitu, Moromete se poartă ca și cum nu l-ar vedea, strigă la ai casei, apoi declară că nu are bani. Abia când lucrurile sunt pe cale să-i fie luate plătește o parte din sumă. Comedia, jucată cu vădită plăcere, îi dă sentimentul că stăpânește o situație în care este, de fapt, cel slab. Disimularea devine o formă de împotrivire față de stat, însă victoria este iluzorie, fiindcă datoria a fost doar amânată.

    Un element semnificativ pentru construcția personajului este conflictul cu fiii cei mari. Paraschiv, Nilă și Achim cred în puterea banului și îl acuză că pierde vremea, în timp ce el se străduiește să păstreze loturile întregi. Înfruntarea dintre cele două mentalități este agravată de lipsa comunicării și se încheie cu fuga băieților la București, cu oile și caii familiei. Conflictul exterior declanșează unul interior: retras pe o piatră de hotar, Moromete se întreabă unde a greșit. Omul ironic se dovedește astfel un tată profund vulnerabil.

    Al doilea element este simetria dintre incipitul și finalul primului volum. La început, timpul pare să aibă cu oamenii „nesfârșită răbdare”, iar la sfârșit naratorul constată că „nu mai avea răbdare”. Între aceste enunțuri se consumă iluzia protagonistului că schimbarea poate fi amânată la nesfârșit. După ce vinde o parte din pământ, el nu mai stă de vorbă la poartă și nu mai este auzit povestind. Compoziția leagă, așadar, drama unui om de mersul istoriei, care va desființa în volumul al doilea întreaga lui lume.

    În concluzie, Ilie Moromete este un personaj complex, comic în aparență și tragic în adânc. Deși înfrânt, el nu își reneagă valorile și poate afirma, înaintea morții, că a dus totdeauna „o viață independentă”. Odată cu el se stinge un întreg fel de a înțelege lumea.
  explanation: Modelul arată atât folosul, cât și prețul disimulării. O trăsătură nuanțată astfel leagă firesc secvențele de analiza conflictului.

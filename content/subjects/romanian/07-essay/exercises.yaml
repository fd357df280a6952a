- id: ro-essay-01
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se împart cele 30 de puncte ale eseului de la proba de română?
  answer: 18 pentru conținut și 12 pentru redactare
  distractors:
    - text: 24 pentru conținut și 6 pentru redactare
      feedback: Aceasta este împărțirea de la eseul de istorie.
    - text: 12 pentru conținut și 18 pentru redactare
      feedback: Ai inversat cele două componente.
    - text: 20 pentru conținut și 10 pentru redactare
      feedback: Cele trei repere au câte 6 puncte, deci nu pot însuma 20.
  explanation: Conținutul are trei repere de câte 6 puncte, iar restul revine redactării.
- id: ro-essay-02
  lessonId: ro-essay
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În eseul despre o operă studiată, reperele trebuie tratate obligatoriu în ordinea din cerință.
  answer: false
  explanation: Ordinea este la alegerea ta. Contează să acoperi toate reperele și să legi logic ideile.
- id: ro-essay-03
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cerința eseului numește „un roman interbelic studiat”. Ce operă poți alege?
  answer: „Enigma Otiliei”
  distractors:
    - text: „Moara cu noroc”
      feedback: Este o nuvelă din secolul al XIX-lea.
    - text: „Moromeții”
      feedback: Acțiunea începe în perioada interbelică, dar romanul este postbelic.
    - text: „O scrisoare pierdută”
      feedback: Este o comedie din secolul al XIX-lea.
  explanation: Opera trebuie să respecte și specia, și perioada apariției. „Enigma Otiliei” este un roman din 1938.
- id: ro-essay-04
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un eseu literar acoperă perfect reperele și nu are greșeli, dar numără 370 de cuvinte. Cât poate primi cel mult?
  answer: 18 puncte
  distractors:
    - text: 29 de puncte
      feedback: Un singur punct se pierde pentru lungime la textul argumentativ, nu la eseu.
    - text: 12 puncte
      feedback: Acestea sunt punctele pierdute.
    - text: 26 de puncte
      feedback: Redactarea valorează 4 puncte la Subiectul al II-lea, dar 12 la eseu.
  explanation: Sub 400 de cuvinte se punctează numai conținutul.
- id: ro-essay-05
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț comentează o secvență, în loc să o povestească?
  answer: Jurământul din fântână marchează pierderea identității și începutul inițierii.
  distractors:
    - text: Fiul craiului coboară în fântână, iar Spânul trântește capacul.
      feedback: Enunțul redă fapte, fără semnificația lor.
    - text: După ce jură pe paloș, tânărul pleacă mai departe cu Spânul.
      feedback: Enunțul arată numai succesiunea întâmplărilor.
    - text: Scena fântânii este una dintre cele mai frumoase din basm.
      feedback: O apreciere generală nu explică scena.
  explanation: Comentariul arată ce înseamnă întâmplarea pentru personaj sau pentru temă.
- id: ro-essay-06
  lessonId: ro-essay
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază procedeul de compoziție cu descrierea lui.
  pairs:
    - { left: înlănțuire, right: episoadele urmează unul după altul }
    - { left: alternanță, right: două planuri sunt urmărite pe rând }
    - { left: inserție, right: o poveste este inclusă în alta }
    - { left: circularitate, right: finalul reia imaginea de la început }
  explanation: Oricare poate fi analizat la al treilea reper, dacă îi arăți rostul în opera aleasă.
- id: ro-essay-07
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cere al doilea reper al eseului despre construcția unui personaj?
  answer: o trăsătură ilustrată prin două secvențe
  distractors:
    - text: două trăsături ilustrate printr-o secvență
      feedback: Ai inversat numărul trăsăturilor cu al secvențelor.
    - text: două trăsături ale curentului literar
      feedback: Acestea țin de eseul despre particularitățile textului.
    - text: rezumatul tuturor faptelor personajului
      feedback: Se punctează secvențe alese și comentate.
  explanation: Trăsătura aduce 2 puncte, iar fiecare secvență comentată, încă 2.
- id: ro-essay-08
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț prezintă statutul psihologic al lui Ghiță?
  answer: Este frământat de teamă și de nesiguranță.
  distractors:
    - text: Este un cizmar care devine cârciumar.
      feedback: Ocupația ține de statutul social.
    - text: Este căsătorit și își întreține familia.
      feedback: Poziția în familie ține de statutul social.
    - text: Este personajul principal al nuvelei.
      feedback: Acesta este locul lui în construcția operei.
  explanation: Statutul psihologic privește viața interioară, adică emoțiile, temperamentul și frământările.
- id: ro-essay-09
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț numește și evidențiază în operă o trăsătură a curentului literar?
  answer: Tipologia realistă apare prin Costache, avarul care își ascunde banii.
  distractors:
    - text: Realismul se definește prin obiectivitate și prin personaje tipice.
      feedback: Trăsăturile sunt numite, dar nu sunt arătate în operă.
    - text: „Enigma Otiliei” este un cunoscut roman realist interbelic.
      feedback: Enunțul precizează curentul, fără vreo trăsătură.
    - text: Costache locuiește cu Otilia într-o casă de pe strada Antim.
      feedback: Detaliul nu este legat de curent.
  explanation: Numirea trăsăturii aduce un punct, iar legarea ei de un exemplu, încă unul.
- id: ro-essay-10
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În eseul despre un personaj numești corect trăsătura, dar cele două secvențe sunt doar povestite. Cât primești la acest reper?
  answer: 4 puncte din 6
  distractors:
    - text: 2 puncte din 6
      feedback: Și secvențele povestite primesc câte un punct.
    - text: 3 puncte din 6
      feedback: Punctele pentru trăsătură rămân întregi.
    - text: 5 puncte din 6
      feedback: Pierzi câte un punct la fiecare secvență.
  explanation: Trăsătura aduce 2 puncte, iar secvențele povestite, 1 + 1.
- id: ro-essay-11
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un eseu de 600 de cuvinte, la subiect, are o greșeală de ortografie și trei de punctuație. Cât primește în total la aceste două criterii?
  answer: 2 puncte din 4
  distractors:
    - text: 0 puncte din 4
      feedback: Greșelile se numără separat pentru fiecare criteriu.
    - text: 1 punct din 4
      feedback: O singură greșeală de ortografie nu scade punctajul.
    - text: 3 puncte din 4
      feedback: La trei greșeli, punctuația primește zero.
  explanation: Ortografia primește 2 puncte pentru cel mult o greșeală, iar punctuația, 0 pentru trei.
- id: ro-essay-12
  lessonId: ro-essay
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte despre construcția unui personaj dintr-o nuvelă studiată. Urmărește reperele:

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
    Publicată în 1881, în volumul „Novele din popor”, „Moara cu noroc” de Ioan Slavici este o nuvelă realistă de analiză psihologică. Prin destinul protagonistului, Ghiță, scriitorul urmărește felul în care dorința de îmbogățire distruge echilibrul unui om și al familiei sale.

    Din punct de vedere social, Ghiță este un cizmar sărac, care ia în arendă cârciuma de la Moara cu noroc pentru a le asigura alor săi un trai mai bun. La început este harnic, cinstit și iubitor. Întâlnirea cu Lică Sămădăul, stăpânul neoficial al locurilor, îi schimbă însă statutul psihologic: omul încrezător devine bănuitor, ursuz și măcinat de teamă. Sub aspect moral, el coboară treaptă cu treaptă, de la micile compromisuri la complicitatea cu un ucigaș, deși nu își pierde niciodată cu totul conștiința vinovăției.

    Trăsătura lui dominantă este slăbiciunea de caracter. O primă secvență care o evidențiază este cea a procesului. Ghiță are motive să creadă că Lică este vinovat de jaf și de crimă, dar depune o mărturie care îl ajută să scape. Scena arată că frica și interesul au ajuns mai puternice decât respectul pentru adevăr. Cârciumarul ține să treacă drept om cinstit, însă nu mai are tăria de a plăti prețul cinstei. Din acest moment, el este legat de Sămădău printr-o vină comună, iar fiecare încercare de a se desprinde îl obligă la o nouă minciună.

    A doua secvență este cea din ziua de Paște, când Ghiță o lasă pe Ana cu Lică și pleacă să-l aducă pe jandarmul Pintea. Incapabil să-și înfrunte deschis adversarul, el își transformă soția în momeală. Gestul marchează ultima treaptă a dezumanizării, deoarece personajul jertfește tocmai familia în numele căreia dorise să se îmbogățească. Uciderea Anei, la întoarcere, este urmarea disperată a propriei slăbiciuni.

    Un element semnificativ pentru construcția personajului este conflictul. Cel exterior îl opune lui Lică, un bun cunoscător de oameni, care îi descoperă patima pentru bani și o folosește ca să-l supună. Această confruntare alimentează conflictul interior dintre dorința de a rămâne cinstit și ispita câștigului. Ezitările și remușcările, redate prin monolog interior, fac din Ghiță un personaj rotund, pe care cititorul îl judecă și îl compătimește în același timp. Când își pune greșelile pe seama firii cu care s-a născut, personajul dovedește că își vede limpede căderea, dar caută o scuză pentru a nu i se împotrivi.

    Al doilea element este relația dintre incipit și final. Nuvela se deschide cu sfatul bătrânei, care așază liniștea colibei mai presus de bogăție, și se încheie tot cu vorbele ei, rostite lângă cârciuma arsă. Simetria transformă viața protagonistului într-o demonstrație morală: avertismentul pe care l-a nesocotit se împlinește, iar cei nevinovați, bătrâna și copiii, pleacă mai departe.

    În concluzie, Ghiță este un personaj complex, construit prin urmărirea atentă a unei conștiințe care cedează. Destinul său exprimă convingerea lui Slavici că pierderea măsurii duce la pierderea de sine.
  explanation: Modelul dă fiecărui reper paragrafele lui și le deschide cu termenii cerinței. Poți alege orice nuvelă studiată, de exemplu „Alexandru Lăpușneanul”.
- id: ro-essay-13
  lessonId: ro-essay
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare gen literar cu felul în care comunică.
  pairs:
    - { left: epic, right: un narator relatează întâmplări }
    - { left: liric, right: un eu își exprimă trăirile }
    - { left: dramatic, right: personajele vorbesc și acționează pe scenă }
  explanation: Genul se recunoaște după cine vorbește în text și după scopul în care o face.
- id: ro-essay-14
  lessonId: ro-essay
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Eseul cere construcția unui personaj dintr-un „text narativ studiat”. Ce operă respectă cerința?
  answer: „Moara cu noroc”
  distractors:
    - text: „O scrisoare pierdută”
      feedback: Are personaje și acțiune, dar este un text dramatic.
    - text: „Iona”
      feedback: Este o piesă de teatru, deși are forma unui monolog.
    - text: „Floare albastră”
      feedback: Este un text poetic, din genul liric.
  explanation: „Text narativ” trimite la genul epic, deci poți alege un basm, o nuvelă sau un roman.
- id: ro-essay-15
  lessonId: ro-essay
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: În terminologia școlară, comedia este un gen literar, iar dramaticul este una dintre speciile ei.
  answer: false
  explanation: Raportul este invers. Dramaticul este genul, iar comedia și drama sunt specii ale lui.

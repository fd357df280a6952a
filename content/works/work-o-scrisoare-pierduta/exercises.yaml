- id: work-o-scrisoare-pierduta-01
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine este ales deputat la sfârșitul comediei „O scrisoare pierdută”?
  answer: Dandanache
  distractors:
    - { text: Cațavencu, feedback: 'El pierde scrisoarea și ajunge să-și sărbătorească rivalul.' }
    - { text: Farfuridi, feedback: 'El spera să fie candidatul partidului, dar centrul hotărăște altfel.' }
    - { text: Trahanache, feedback: 'El prezidează întrunirea, fără să candideze.' }
  explanation: Agamemnon Dandanache este impus de la București, așa că lupta candidaților locali se dovedește zadarnică.
- id: work-o-scrisoare-pierduta-02
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cum ajunge scrisoarea Zoei în mâinile lui Cațavencu?
  answer: O sustrage de la Cetățeanul turmentat.
  distractors:
    - { text: O cumpără de la polițaiul Pristanda., feedback: 'Pristanda doar trage cu urechea și află de document.' }
    - { text: O găsește în buzunarul unui musafir., feedback: 'Așa obține Dandanache cealaltă scrisoare.' }
    - { text: O primește din greșeală la redacție., feedback: 'Cațavencu și-o însușește cu bună știință.' }
  explanation: Cațavencu îi dă de băut celui care găsise scrisoarea și i-o fură.
- id: work-o-scrisoare-pierduta-03
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cărui personaj din „O scrisoare pierdută” îi aparține ticul verbal „ai puțintică răbdare”?
  answer: lui Trahanache
  distractors:
    - { text: lui Pristanda, feedback: 'Polițaiul repetă cuvântul „curat”.' }
    - { text: lui Tipătescu, feedback: 'Prefectul este tocmai cel îndemnat să aibă răbdare.' }
    - { text: lui Brânzovenescu, feedback: 'El este însoțitorul temător al lui Farfuridi.' }
  explanation: Formula exprimă calmul lui Trahanache și îl ajută să câștige timp.
- id: work-o-scrisoare-pierduta-04
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cu ce răspunde Trahanache șantajului lui Cațavencu?
  answer: cu o poliță falsificată de avocat
  distractors:
    - { text: cu o telegramă anonimă către centru, feedback: 'Telegrama este ideea lui Farfuridi și a lui Brânzovenescu.' }
    - { text: cu un ordin de arestare, feedback: 'Arestarea este poruncită de Tipătescu.' }
    - { text: cu oferta unei moșii, feedback: 'Moșia este oferită de prefect.' }
  explanation: Trahanache găsește dovada unui fals și pregătește un contrașantaj. Sub aparenta naivitate se ascunde un politician abil.
- id: work-o-scrisoare-pierduta-05
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce dezvăluie scena numărării steagurilor din „O scrisoare pierdută”?
  answer: Micul furt este tolerat în schimbul supunerii.
  distractors:
    - { text: Prefectul apără cu strictețe banii publici., feedback: 'Tipătescu înțelege înșelătoria și face haz de ea.' }
    - { text: Polițaiul plătește pavoazarea din leafa sa., feedback: 'Dimpotrivă, el a păstrat o parte din bani.' }
    - { text: Opoziția a distrus însemnele puterii., feedback: 'Steagurile care lipsesc nu au fost puse niciodată.' }
  explanation: Pristanda numără aceleași steaguri de mai multe ori, iar prefectul închide ochii, fiindcă are nevoie de serviciile lui.
- id: work-o-scrisoare-pierduta-06
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează articolul nehotărât din titlul „O scrisoare pierdută”?
  answer: Cazul este unul dintre multe asemănătoare.
  distractors:
    - { text: Autorul scrisorii rămâne necunoscut tuturor., feedback: 'Se știe din primul act că a scris-o Tipătescu.' }
    - { text: Scrisoarea nu influențează acțiunea., feedback: 'Ea declanșează și întreține conflictul.' }
    - { text: Scrisoarea nu mai este găsită niciodată., feedback: 'Zoe o primește înapoi în ultimul act.' }
  explanation: Povestea lui Dandanache confirmă că șantajul cu scrisori este un procedeu obișnuit în această lume.
- id: work-o-scrisoare-pierduta-07
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce susține Zoe, în actul al II-lea, candidatura lui Cațavencu?
  answer: Vrea să-și salveze reputația.
  distractors:
    - { text: Crede în ideile lui de progres., feedback: 'Ideile politice nu joacă niciun rol în hotărârea ei.' }
    - { text: Vrea să se răzbune pe prefect., feedback: 'Zoe și Tipătescu sunt amenințați împreună.' }
    - { text: Ascultă un ordin al centrului., feedback: 'Centrul îl impune pe Dandanache.' }
  explanation: Publicarea scrisorii i-ar distruge poziția în oraș. Un interes personal ajunge să hotărască o candidatură.
- id: work-o-scrisoare-pierduta-08
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cațavencu este arogant cât are scrisoarea și lingușitor după ce o pierde. Ce trăsătură reiese de aici?
  answer: oportunismul
  distractors:
    - { text: căința sinceră, feedback: 'El se supune din interes, nu din remușcare.' }
    - { text: naivitatea, feedback: 'Înțelege foarte bine cine are puterea în fiecare clipă.' }
    - { text: senilitatea, feedback: 'Uitarea și confuziile îl definesc pe Dandanache.' }
  explanation: Personajul nu evoluează moral. Își potrivește doar purtarea după raportul de forțe.
- id: work-o-scrisoare-pierduta-09
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Un politician din „O scrisoare pierdută” afirmă că „un popor care nu merge înainte stă pe loc”. Ce produce comicul de limbaj?
  answer: un truism rostit ca o idee profundă
  distractors:
    - { text: un neologism pronunțat după ureche, feedback: 'Niciun cuvânt din enunț nu este stâlcit.' }
    - { text: o contradicție între doi termeni, feedback: 'Cele două părți nu se contrazic, ci spun același lucru.' }
    - { text: un dezacord între subiect și predicat, feedback: 'Enunțul este corect gramatical.' }
  explanation: Truismul este un adevăr banal. Spus pe ton de mare descoperire, trădează golul de idei al oratorului.
- id: work-o-scrisoare-pierduta-10
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce este satirică împăcarea generală din finalul comediei „O scrisoare pierdută”?
  answer: Arată că adversarii aveau interese, nu principii.
  distractors:
    - { text: Arată că vinovații au fost pedepsiți prea aspru., feedback: 'Nimeni nu răspunde în fața legii.' }
    - { text: Arată că alegătorii și-au impus candidatul., feedback: 'Candidatul a fost numit de la centru.' }
    - { text: Arată că scandalul i-a făcut pe toți mai buni., feedback: 'Personajele rămân neschimbate.' }
  explanation: Dușmanii se îmbrățișează de îndată ce nu mai au ce câștiga din luptă. Veselia acoperă o corupție rămasă neatinsă.
- id: work-o-scrisoare-pierduta-11
  lessonId: ro-comedy
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale comediei „O scrisoare pierdută”, de I. L. Caragiale. Urmărește reperele:

    - două trăsături care încadrează piesa într-o perioadă sau într-un curent literar;
    - două secvențe comentate, relevante pentru temă;
    - două elemente de structură, de compoziție sau de limbaj (de exemplu: conflict dramatic, titlu, surse ale comicului).
  rubric:
    - requirement: 'Precizezi perioada, curentul sau orientarea în care se încadrează textul.'
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Numești două trăsături care susțin încadrarea.
      maxPoints: 2
      levels:
        - { points: 2, description: Două trăsături numite }
        - { points: 1, description: O singură trăsătură numită }
    - requirement: Evidențiezi în text cele două trăsături.
      maxPoints: 2
      levels:
        - { points: 2, description: Ambele sunt ilustrate prin text }
        - { points: 1, description: Una singură este ilustrată prin text }
    - requirement: Precizezi tema textului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi tema printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi tema printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de structură, de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de structură, de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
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
    Reprezentată pentru prima dată în 1884, „O scrisoare pierdută” este capodopera dramatică a lui I. L. Caragiale, scriitor din epoca marilor clasici. Piesa este o comedie de moravuri în patru acte, aparținând realismului, în care o întâmplare măruntă scoate la iveală felul în care se câștigă și se păstrează puterea.

    O primă trăsătură realistă este observarea critică a societății contemporane autorului. Acțiunea se petrece „în capitala unui județ de munte, în zilele noastre”, în timpul unor alegeri, iar mecanismele înfățișate sunt verosimile: prefectul dispune arestări după bunul plac, ziarul servește șantajului, candidatul este numit de la centru. A doua trăsătură este crearea unor personaje tipice, legate de un mediu și de o profesie. Avocatul Cațavencu îl reprezintă pe demagogul dornic de parvenire, iar polițaiul Pristanda, pe slujbașul prost plătit, care își rotunjește venitul prin mici furturi și se pleacă în fața oricărui posibil stăpân.

    Tema comediei este corupția vieții politice, ascunsă sub aparența onorabilității. O secvență relevantă este negocierea din actul al doilea. Pentru a recupera scrisoarea de dragoste trimisă Zoei Trahanache, Tipătescu îi oferă lui Cațavencu mai multe funcții și o moșie, însă acesta pretinde mandatul de deputat. Prefectul trece de la politețe la furie, dar cedează la insistențele Zoei. Scena arată că demnitățile publice sunt tratate ca o marfă aflată în proprietatea celor puternici. Niciunul dintre cei trei nu se întreabă ce doresc alegătorii, deoarece votul este o simplă formalitate.

    A doua secvență este sosirea lui Agamemnon Dandanache, în ultimul act. Candidatul impus de la București povestește, fără nicio jenă, că și-a obținut locul amenințând o persoană însemnată cu publicarea unei scrisori de amor. Spre deosebire de Cațavencu, el nici nu se gândește să o înapoieze, căci i-ar mai putea folosi. Repetarea situației transformă incidentul provincial într-o regulă a întregii țări și sugerează că, într-o asemenea competiție, învinge cel mai lipsit de scrupule.

    Un element de structură esențial este conflictul dramatic, care opune gruparea aflată la putere ambițiosului Cațavencu. El se amplifică prin tehnica bulgărelui de zăpadă: șantajului i se adaugă bănuielile lui Farfuridi și Brânzovenescu, descoperirea poliței falsificate și depeșa de la centru, până la încăierarea din actul al treilea. Rezolvarea nu se datorează însă meritului cuiva, ci întâmplării, iar în final adversarii se îmbrățișează. Disproporția dintre agitație și rezultat dovedește că pe acești oameni nu i-au despărțit principiile, ci numai interesele de moment.

    La fel de semnificativ este comicul de limbaj, principalul mijloc de caracterizare. Formele „famelie” și „renumerație” trădează incultura lui Pristanda, iar ticul său verbal produce oximoronul „curat murdar”, semn al aprobării mecanice a șefului. Cațavencu declară că industria română este admirabilă și sublimă, „dar lipsește cu desăvârșire”, în timp ce Farfuridi acceptă revizuirea Constituției cu condiția să nu se schimbe nimic. Contradicțiile arată că discursul politic s-a golit de sens: cuvintele mari nu mai comunică idei, ci acoperă lipsa lor.

    În concluzie, „O scrisoare pierdută” este o comedie realistă construită pe contrastul dintre aparență și esență. Prin râs, Caragiale sancționează o societate care a împrumutat formele democrației fără să-i respecte valorile, iar precizia observației sale face ca piesa să rămână actuală. Spectatorul pleacă amuzat, dar și neliniștit, fiindcă întrebarea Cetățeanului turmentat nu a primit un răspuns adevărat.
  explanation: Exemplele de comic sunt scurte și fiecare este urmat de defectul pe care îl dezvăluie. Poți folosi ca secvențe și numărarea steagurilor sau întrunirea electorală.

- id: work-baltagul-01
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Din ce creație populară provine motoul romanului „Baltagul”?
  answer: „Miorița”
  distractors:
    - { text: „Toma Alimoș”, feedback: 'Această baladă are ca erou un haiduc.' }
    - { text: „Monastirea Argeșului”, feedback: 'Ea dezvoltă mitul jertfei pentru creație.' }
    - { text: „Corbea”, feedback: 'Este o baladă haiducească, fără legătură cu romanul.' }
  explanation: Romanul preia din „Miorița” situația ciobanului ucis de doi tovarăși și o continuă cu pedepsirea lor.
- id: work-baltagul-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cu ce scop plecase Nechifor Lipan de acasă?
  answer: să cumpere oi de la Dorna
  distractors:
    - { text: să vândă brânză la Piatra, feedback: 'La Piatra merge Vitoria, ca să vorbească cu autoritățile.' }
    - { text: să se închine la Bistrița, feedback: 'La mănăstire se roagă Vitoria.' }
    - { text: să-și ducă fiica la Văratec, feedback: 'Minodora este trimisă acolo de mama ei.' }
  explanation: Nechifor cumpără trei sute de oi la Vatra Dornei și este ucis pe drum, pentru turmă.
- id: work-baltagul-03
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine o conduce pe Vitoria la râpa în care se află osemintele lui Nechifor?
  answer: câinele Lupu
  distractors:
    - { text: negustorul David, feedback: 'El o însoțește numai la începutul drumului.' }
    - { text: baba Maranda, feedback: 'Ea rămâne în sat și susține că Nechifor trăiește.' }
    - { text: Ilie Cuțui, feedback: 'Complicele recunoaște fapta abia la praznic.' }
  explanation: Regăsit într-o gospodărie din Sabasa, câinele lui Nechifor recunoaște locul crimei.
- id: work-baltagul-04
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Din ce deduce Vitoria că Nechifor a pierit între Sabasa și Suha?
  answer: Din trei călăreți, numai doi au trecut muntele.
  distractors:
    - { text: Un cioban i-a povestit că a văzut omorul., feedback: 'Crima nu a avut martori străini.' }
    - { text: Ultima lui scrisoare venea din Sabasa., feedback: 'Vitoria reface drumul din mărturii, nu din scrisori.' }
    - { text: Jandarmii i-au găsit căciula pe munte., feedback: 'Autoritățile intervin după descoperirile ei.' }
  explanation: Femeia compară mărturiile din cele două sate și izolează porțiunea de drum pe care a dispărut soțul ei.
- id: work-baltagul-05
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol are legenda despre împărțirea darurilor, cu care începe „Baltagul”?
  answer: Definește firea și soarta muntenilor.
  distractors:
    - { text: Dezvăluie de la început numele ucigașilor., feedback: 'Vinovații sunt descoperiți abia la Suha.' }
    - { text: Explică originea armei din titlu., feedback: 'Legenda nu vorbește despre baltag.' }
    - { text: Povestește întemeierea satului Măgura., feedback: 'Ea privește neamurile, nu un anumit sat.' }
  explanation: Muntenii au o viață aspră, dar o inimă ușoară. Povestea familiei Lipan devine astfel reprezentativă pentru o întreagă comunitate.
- id: work-baltagul-06
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum se conturează portretul lui Nechifor Lipan?
  answer: din amintirile și mărturiile celorlalți
  distractors:
    - { text: din jurnalul găsit asupra lui, feedback: 'În roman nu există un asemenea jurnal.' }
    - { text: din confesiunea lui la persoana I, feedback: 'Nechifor nu este narator.' }
    - { text: din faptele lui de la praznic, feedback: 'Praznicul urmează chiar înmormântării sale.' }
  explanation: Nechifor este un personaj absent. Vitoria, hangiii și ceilalți oameni care l-au întâlnit îi recompun chipul.
- id: work-baltagul-07
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce înseamnă pentru Gheorghiță noaptea de veghe din râpă?
  answer: o probă a maturizării
  distractors:
    - { text: o pedeapsă pentru neascultare, feedback: 'Mama nu îl pedepsește, ci îi încredințează o datorie.' }
    - { text: o pândă pentru prinderea ucigașilor, feedback: 'El veghează mortul; vinovații sunt demascați la praznic.' }
    - { text: o ruptură de datină, feedback: 'Priveghiul împlinește tocmai datina.' }
  explanation: Înfruntând singur frica și moartea, băiatul se pregătește să ia locul tatălui.
- id: work-baltagul-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce opoziție ilustrează mustrările Vitoriei la adresa Minodorei, atrasă de coc, de vals și de bluză?
  answer: dintre tradiție și înnoire
  distractors:
    - { text: dintre bogăție și sărăcie, feedback: 'Mama nu se plânge de cheltuială, ci de părăsirea datinii.' }
    - { text: dintre credință și vrăjitorie, feedback: 'Dorințele fetei nu au legătură cu magia.' }
    - { text: dintre dreptate și răzbunare, feedback: 'Scena nu privește crima.' }
  explanation: Fiica este ispitită de moda orașului, iar mama apără rânduiala moștenită.
- id: work-baltagul-09
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Vitoria ia parte, în ordine, la un botez, la o nuntă și la o înmormântare. Ce sugerează succesiunea?
  answer: Moartea lui Nechifor intră în ciclul vieții.
  distractors:
    - { text: Femeia uită treptat scopul călătoriei sale., feedback: 'Ea respectă obiceiurile fără să-și piardă ținta.' }
    - { text: Obiceiurile muntenilor sunt pe cale să dispară., feedback: 'Scenele arată, dimpotrivă, cât de vii sunt ele.' }
    - { text: Ucigașii încearcă să-i întârzie cercetarea., feedback: 'Botezul și nunta nu au legătură cu ei.' }
  explanation: Drumul reface marile praguri ale existenței. Drama unei familii este așezată într-o ordine care o depășește.
- id: work-baltagul-10
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Prin ce strategie îl face Vitoria pe Calistrat Bogza să se trădeze?
  answer: Povestește omorul ca și cum l-ar fi văzut.
  distractors:
    - { text: Îi făgăduiește iertarea în schimbul turmei., feedback: 'Vitoria nu se tocmește cu ucigașul.' }
    - { text: Îi citește o mărturie semnată de Cuțui., feedback: 'Ea nu știe carte, iar Cuțui nu mărturisise încă.' }
    - { text: Îl pune să jure în biserică pe icoană., feedback: 'Confruntarea are loc la masa de pomenire.' }
  explanation: Reconstituirea, întemeiată pe indicii și pe intuiție, îl face pe vinovat să creadă că totul se știe și să-și piardă cumpătul.
- id: work-baltagul-11
  lessonId: ro-interwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți construcția unui personaj din romanul „Baltagul”, de Mihail Sadoveanu. Urmărește reperele:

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
    Apărut în 1930, „Baltagul”, de Mihail Sadoveanu, este un roman interbelic în care imaginea realistă a satului de munte se sprijină pe un tipar mitic, anunțat de motoul din „Miorița”. Protagonista, Vitoria Lipan, pornește în căutarea soțului dispărut și ajunge să restabilească ordinea unei lumi tulburate de crimă.

    Ca statut social, Vitoria este o munteancă din Măgura Tarcăului, soția oierului înstărit Nechifor Lipan și mama a doi copii, Minodora și Gheorghiță. Obișnuită cu lungile absențe ale bărbatului, conduce singură gospodăria și știe să se tocmească, deși nu a învățat carte. Psihologic, se definește prin stăpânire de sine și printr-o viață lăuntrică intensă: își ascunde durerea, cântărește vorbele celorlalți și acordă viselor aceeași încredere ca faptelor. Din punct de vedere moral, este credincioasă iubirii și datinii. Postește douăsprezece vineri înainte de plecare și socotește îngroparea mortului o datorie sfântă.

    Trăsătura care o impune este inteligența pătrunzătoare. Aceasta se vede mai întâi în cercetarea făcută între Sabasa și Suha. Întrebând cu prudență din han în han, femeia află că în primul sat au fost văzuți trei ciobani, iar în al doilea, numai doi. Ea deduce că adevărul se ascunde pe muntele dintre cele două așezări, se întoarce și caută câinele soțului, care o va conduce la oseminte. Secvența dezvăluie o minte riguroasă, capabilă să compare mărturii și să verifice o presupunere. Acolo unde autoritățile nu bănuiseră nimic, o țărancă reconstituie faptele numai din amintirile oamenilor.

    A doua secvență relevantă este praznicul, pe care Vitoria îl pregătește ca pe o judecată. În prezența subprefectului, ea cercetează baltagul lui Calistrat Bogza, apoi povestește omorul cu atâtea amănunte, încât pare să fi fost de față. Tonul liniștit și aluziile tot mai apăsate îl fac pe vinovat să-și piardă cumpătul; lovit de Gheorghiță și doborât de câine, el mărturisește. Inteligența eroinei se manifestă aici ca o profundă cunoaștere a sufletului: neavând martori, ea transformă în dovadă chiar spaima ucigașului.

    Un element semnificativ pentru construcția personajului este acțiunea, organizată în jurul motivului drumului. Cele șaisprezece capitole urmăresc așteptarea, căutarea și înfăptuirea dreptății, iar fiecare etapă scoate la lumină o altă latură a femeii: neliniștea soției, tenacitatea călătoarei, asprimea judecătorului. Ieșind din satul ei, Vitoria se adaptează unei lumi străine fără să-și schimbe valorile. Drumul are și un sens mitic, fiindcă trece printr-un botez și printr-o nuntă înainte de a ajunge la înmormântare, iar eroina devine călăuza fiului ei spre maturitate.

    Al doilea element este relația dintre incipit și final. Romanul începe cu legenda în care muntenii, sosiți ultimii înaintea lui Dumnezeu, primesc o inimă ușoară, ca să poată îndura o viață aspră. Vitoria este astfel prezentată ca reprezentanta unui neam cu legi statornice. În final, după pedepsirea vinovaților, ea hotărăște parastasele, se îngrijește de turme și plănuiește întoarcerea acasă. Puterea de a relua viața confirmă portretul colectiv din legendă și arată că scopul ei a fost refacerea rânduielii.

    În concluzie, Vitoria Lipan unește luciditatea unui anchetator cu credința omului arhaic. Prin ea, Sadoveanu elogiază o lume în care iubirea se dovedește prin împlinirea datoriei, iar adevărul nu poate rămâne ascuns. Forța eroinei nu vine din însușiri neobișnuite, ci din convingerea neclintită că atât cei vii, cât și cei morți au dreptul la rânduială.
  explanation: Cele două secvențe arată fețe diferite ale aceleiași trăsături, deducția și intuiția psihologică. Poți scrie și despre Gheorghiță, urmărindu-i maturizarea.

- id: work-iona-01
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce subtitlu poartă piesa „Iona”?
  answer: tragedie în patru tablouri
  distractors:
    - { text: comedie în patru acte, feedback: 'Așa este alcătuită „O scrisoare pierdută”.' }
    - { text: dramă istorică în cinci acte, feedback: 'Piesa nu evocă o epocă istorică și nu are acte.' }
    - { text: parabolă în trei tablouri, feedback: 'Parabolă o numesc criticii, iar tablourile sunt patru.' }
  explanation: Sorescu o numește tragedie în sens existențial, pentru că omul înfruntă o limită de netrecut.
- id: work-iona-02
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Unde se află Iona la ridicarea cortinei, în piesa lui Marin Sorescu?
  answer: în gura unui pește uriaș
  distractors:
    - { text: pe o corabie prinsă de furtună, feedback: 'Corabia apare în povestea biblică.' }
    - { text: la porțile cetății Ninive, feedback: 'Eroul lui Sorescu nu este trimis să propovăduiască.' }
    - { text: pe o bancă din larg, feedback: 'Banca din mijlocul mării este doar un vis al lui.' }
  explanation: Iona pescuiește nepăsător din gura peștelui. Este captiv înainte de a-și da seama.
- id: work-iona-03
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce descoperă Iona când privește orizontul, în ultimul tablou?
  answer: un șir nesfârșit de burți de pește
  distractors:
    - { text: satul în care îl așteaptă soția, feedback: 'Lumea de acasă rămâne o amintire.' }
    - { text: o corabie trimisă să-l salveze, feedback: 'Nimeni nu îi vine în ajutor.' }
    - { text: un munte uriaș de sare, feedback: 'Muntele de sare apare în titlul trilogiei.' }
  explanation: Spațiul care părea liber este o nouă închisoare. Descoperirea îl face să caute altă direcție.
- id: work-iona-04
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează faptul că Iona pescuiește dintr-un acvariu?
  answer: Își acoperă eșecul cu o reușită închipuită.
  distractors:
    - { text: Și-a împlinit visul de a prinde peștele cel mare., feedback: 'Recurge la acvariu tocmai fiindcă marea nu îi dă nimic.' }
    - { text: Vrea să-i înșele pe ceilalți pescari., feedback: 'Este singur și nu se amăgește decât pe sine.' }
    - { text: Împlinește o poruncă primită de sus., feedback: 'În piesă nu există o poruncă divină.' }
  explanation: Prinzând pești deja prinși, Iona își fabrică iluzia norocului. Acvariul îi oglindește și propria captivitate.
- id: work-iona-05
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce semnifică pierderea ecoului în primul tablou din „Iona”?
  answer: singurătatea dusă până la capăt
  distractors:
    - { text: împăcarea eroului cu lumea, feedback: 'Tăcerea îl neliniștește.' }
    - { text: apropierea unei furtuni pe mare, feedback: 'Amănuntul are sens simbolic, nu meteorologic.' }
    - { text: pedeapsa pentru o minciună rostită, feedback: 'Eroul nu ispășește o vină.' }
  explanation: Lumea nu îi mai întoarce nici măcar propriul glas, ultima aparență a unui răspuns.
- id: work-iona-06
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pe cine reprezintă cei doi pescari muți care poartă bârne în „Iona”?
  answer: pe cei care își duc povara fără întrebări
  distractors:
    - { text: pe trimișii care îi aduc eroului iertarea, feedback: 'Ei nu transmit niciun mesaj.' }
    - { text: pe dușmanii care l-au închis în pește, feedback: 'Sunt și ei captivi.' }
    - { text: pe înțelepții care au aflat ieșirea, feedback: 'Nu par nici măcar să o caute.' }
  explanation: Resemnarea lor contrastează cu neliniștea lui Iona, iar muțenia arată imposibilitatea comunicării.
- id: work-iona-07
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce transmite didascalia despre barba lungă a lui Iona, din tabloul al IV-lea?
  answer: Căutarea ieșirii i-a luat o viață.
  distractors:
    - { text: Au trecut exact trei zile și trei nopți., feedback: 'Aceasta este durata din povestea biblică.' }
    - { text: Eroul s-a deghizat ca să poată fugi., feedback: 'Nu are de cine să se ascundă.' }
    - { text: În scenă a intrat alt personaj., feedback: 'Este același Iona, îmbătrânit.' }
  explanation: Un amănunt vizual ține locul reperelor temporale și transformă aventura într-o imagine a întregii existențe.
- id: work-iona-08
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce exprimă dorința lui Iona ca mama să-l nască din nou?
  answer: nevoia unei noi șanse de a trăi cu rost
  distractors:
    - { text: reproșul că a fost părăsit în copilărie, feedback: 'Piesa nu vorbește despre un abandon.' }
    - { text: ambiția de a avea un rang mai înalt, feedback: 'Neliniștea lui este existențială, nu socială.' }
    - { text: mulțumirea față de viața dusă, feedback: 'El simte tocmai că prima viață nu i-a reușit.' }
  explanation: O singură viață nu ajunge pentru a înțelege totul. Ieșirile succesive din pești seamănă și ele cu niște nașteri.
- id: work-iona-09
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce este hotărâtoare clipa în care eroul lui Sorescu își amintește că se numește Iona?
  answer: Marchează regăsirea conștiinței de sine.
  distractors:
    - { text: Îi amintește misiunea de proroc., feedback: 'Personajul nu are o asemenea misiune.' }
    - { text: Îi face pe pescari să-l recunoască., feedback: 'Pescarii nu comunică niciodată cu el.' }
    - { text: Dovedește că totul a fost un vis., feedback: 'Captivitatea nu este anulată printr-o trezire.' }
  explanation: După ce a cercetat zadarnic lumea din afară, eroul își recuperează identitatea și schimbă sensul căutării.
- id: work-iona-10
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce au în comun primul și ultimul tablou din „Iona”?
  answer: un spațiu care doar pare deschis
  distractors:
    - { text: un erou la fel de nepăsător, feedback: 'La sfârșit, Iona a devenit lucid.' }
    - { text: un dialog real cu alți oameni, feedback: 'Toate replicile piesei îi aparțin lui Iona.' }
    - { text: o intervenție salvatoare a divinității, feedback: 'Divinitatea nu intervine în niciun tablou.' }
  explanation: Atât malul mării, cât și plaja sunt cuprinse în pește. Situația rămâne aceeași; se schimbă înțelegerea ei.
- id: work-iona-11
  lessonId: ro-drama
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale piesei „Iona”, de Marin Sorescu. Urmărește reperele:

    - două trăsături care încadrează piesa într-o perioadă sau într-un curent literar;
    - două secvențe comentate, relevante pentru temă;
    - două elemente de structură, de compoziție sau de limbaj (de exemplu: notațiile autorului, monolog, conflict dramatic, titlu).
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
    Publicată în 1968 și inclusă apoi în trilogia „Setea muntelui de sare”, „Iona” este cea mai cunoscută piesă a lui Marin Sorescu. Subintitulată „tragedie în patru tablouri”, ea aparține teatrului postbelic neomodernist și are forma unei parabole: întâmplarea unui pescar înghițit de un pește devine o meditație asupra condiției umane.

    O primă trăsătură neomodernistă este reinterpretarea mitului. În Biblie, prorocul Iona este pedepsit pentru neascultare și eliberat după ce se căiește. Personajul lui Sorescu nu are nici vină, nici misiune, iar divinitatea nu îi răspunde, astfel încât captivitatea nu mai este o pedeapsă, ci un dat al existenței. A doua trăsătură este ștergerea granițelor dintre specii și dintre registre. Situația tragică este comentată cu ironie, în cuvinte de fiecare zi, iar unele replici, precum visul de a așeza o bancă de lemn în mijlocul mării, sunt adevărate poeme.

    Tema piesei este singurătatea omului aflat în căutarea libertății și a propriei identități. O secvență relevantă este pescuitul din primul tablou. Iona își strigă numele și constată că a rămas până și fără ecou. Pentru că marea nu îi oferă nimic, prinde peștii dintr-un acvariu adus de acasă. Dispariția ecoului sugerează o izolare deplină, iar acvariul, nevoia de a înlocui idealul cu o reușită închipuită. Eroul trăiește încă în amăgire: se crede stăpânul unor vietăți captive, fără să înțeleagă că le împărtășește soarta.

    A doua secvență este finalul. După ce a spintecat mai mulți pești, Iona ajunge pe o plajă, dar descoperă că orizontul este alcătuit dintr-un șir nesfârșit de burți. Abia acum își amintește trecutul și numele, înțelege că drumul trebuie parcurs invers și întoarce cuțitul spre sine, spunând: „Răzbim noi cumva la lumină”. Gestul are valoare simbolică. De vreme ce orice limită exterioară învinsă dezvăluie o alta, singura libertate posibilă se află în cunoașterea de sine, iar ultima replică transformă înfrângerea într-un nou început.

    Un element de compoziție definitoriu este monologul dialogat. Iona se dedublează, își pune întrebări, se contrazice și se încurajează, ca și cum pe scenă s-ar afla două persoane. Procedeul înlocuiește confruntarea dintre personaje din teatrul tradițional și face vizibil conflictul interior dintre resemnare și speranță. El exprimă totodată o nevoie de comunicare mereu neîmplinită, căci singurii oameni întâlniți, doi pescari care poartă niște bârne, rămân muți. Chiar pluralul din replica finală arată că eroul nu are alt tovarăș decât pe sine.

    La fel de importante sunt notațiile autorului, care construiesc un spațiu simbolic. Încă de la început, ele îl așază pe Iona în gura deschisă a peștelui, astfel că spectatorul vede primejdia pe care personajul o ignoră. Moara de vânt din al treilea tablou amintește de lupta zadarnică a lui Don Quijote, iar barba lungă din ultimul arată că încercările au durat o viață. Didascaliile depășesc, așadar, rolul unor indicații tehnice și îl îndrumă pe cititor către sensul parabolei.

    În concluzie, „Iona” înnoiește dramaturgia românească prin libertatea formei și prin bogăția simbolurilor. Marin Sorescu înfățișează un om singur într-un univers închis, a cărui măreție stă în refuzul de a se resemna și în puterea de a lua căutarea mereu de la capăt. De aceea, în pescarul fără noroc se poate recunoaște oricine s-a întrebat vreodată cât de liber este cu adevărat.
  explanation: Într-o parabolă, fiecare amănunt povestit trebuie urmat de sensul lui. Poți interpreta finalul și ca înfrângere, dacă îți susții lectura cu textul.

id: ro-03
track: ro
paperNumber: 3
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > *Doamnă Sabina Hurduzan, aveți în livadă o sută patruzeci de soiuri vechi de măr. Cum a început totul?*
      >
      > Dintr-o poftă. Tata era bolnav și mi-a cerut într-o iarnă un măr din cele care creșteau în spatele șurii, când era el copil. Pomul fusese tăiat demult. Am umblat prin toate piețele și i-am adus mere mari, lucioase, unul ca altul. Gusta, mulțumea și le lăsa pe noptieră. Soiul acela l-am găsit abia după trei ani, într-o curte părăsită, când nu mai aveam cui să i-l duc. Eram contabilă și nu știam să țin în mână un briceag de altoit. Am învățat la patruzeci și opt de ani, de la un cantonier.
      >
      > *Cum dați de urma pomilor?*
      >
      > Nu caut pomi, caut bătrâni. Mă așez pe bancă, la poartă, și îi întreb ce mere furau când erau mici. Dacă i-aș întreba ce soiuri cunosc, ar ridica din umeri, s-ar simți ca la examen. Așa, li se luminează fața și mă duc de mână până la locul cu pricina. Notez tot: cum îi zicea mărului, până când ținea în pod, dacă se punea în plăcintă sau în bradul de nuntă. Un soi fără povestea lui e salvat numai pe jumătate.
      >
      > *Ce au spus vecinii?*
      >
      > La început au râs. Ei scoteau pomii bătrâni, iar eu plantam mere pădurețe, cum le ziceau. Apoi a venit o primăvară cu îngheț târziu, care a ars floarea în toată valea. Livezile noi, având un singur soi, înfloriseră în aceeași săptămână. La mine, vreo treizeci de soiuri mai leneșe nici nu se treziseră. În toamna aceea am fost singura din sat care a avut ce culege. În martie, cel care râsese mai tare a venit, cu căciula în mână, să-mi ceară altoaie. I-am dat, firește, și i-am arătat și cum se leagă.
      >
      > *Sunteți, așadar, împotriva livezilor moderne?*
      >
      > Nicidecum. Orașele nu pot fi hrănite din grădina mea. Unii dintre pomii mei rodesc o dată la doi ani, iar alții fac niște fructe atât de acre, că le ocolesc și viespile. Eu însămi țin evidența pe calculator și ud prin picurare. Spun doar că nu e cuminte să arunci un lucru pentru că astăzi nu știi la ce folosește. Nu avem de unde ști ce boli și ce veri vor veni.
      >
      > *Ce se va întâmpla cu livada după dumneavoastră?*
      >
      > Multă vreme întrebarea aceasta nu m-a lăsat să dorm. Acum sunt liniștită. De șase ani, fiecare copil care termină școala din comună primește de la mine doi puieți, cu numele și cu istoria lor scrise pe o tăbliță. Îmi trimit fotografii când le înfloresc. O colecție ținută într-un singur loc poate pieri într-o noapte. A mea are acum aproape două sute de curți.
      >
      > *Livada cu povești* (interviu fictiv)
    items:
     - id: ro-03-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *cuminte* și al secvenței *dați de urma*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „cuminte”, de exemplu „înțelept” sau „prudent”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „dați de urma”, de exemplu „găsiți”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „cuminte” are sensul de „înțelept”, iar secvența „dați de urma” înseamnă „găsiți”.
       explanation: Sensul obișnuit al lui „cuminte”, adică „ascultător”, nu se potrivește aici. Recitește întregul enunț.
     - id: ro-03-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, vârsta la care Sabina Hurduzan a învățat să altoiască.
       rubric:
       - requirement: Menționezi vârsta de patruzeci și opt de ani.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Sabina Hurduzan a învățat să altoiască la patruzeci și opt de ani.
       explanation: Informația se află la sfârșitul primului răspuns. Reia cuvintele cerinței ca să formezi enunțul.
     - id: ro-03-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează atitudinea inițială a vecinilor față de preocuparea Sabinei Hurduzan, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi atitudinea, de exemplu ironia sau neîncrederea.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește atitudinea numită.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Vecinii au mai întâi o atitudine batjocoritoare față de preocuparea ei, după cum reiese din secvența „La început au râs”.
       explanation: Atitudinea vecinilor se schimbă după îngheț, iar cerința se referă numai la cea de dinainte.
     - id: ro-03-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care livada Sabinei Hurduzan rodește în anul înghețului târziu.
       rubric:
       - requirement: Precizezi că o parte dintre soiurile ei înfloresc mai târziu.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Livada rodește deoarece aproximativ treizeci dintre soiurile ei nu înfloriseră încă la venirea înghețului. Varietatea pomilor o apără astfel de pierderea întregii recolte, pe când livezile cu un singur soi, înflorite toate deodată, rămân fără rod.
       explanation: Spune în sens propriu ce înseamnă că soiurile „mai leneșe nici nu se treziseră”, apoi compară livezile.
     - id: ro-03-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, felul în care Sabina Hurduzan asigură viitorul colecției sale.
       rubric:
       - requirement: Precizezi că ea dăruiește puieți absolvenților școlii.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți această soluție pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Sabina Hurduzan își salvează colecția împărțind-o cu generația tânără. Ea dăruiește fiecărui absolvent al școlii doi puieți, însoțiți de povestea lor. Răspândite în numeroase gospodării, soiurile nu mai pot dispărea dintr-odată, iar copiii învață să le prețuiască.
       explanation: Pornește de la ultimul răspuns și arată atât ce face Sabina Hurduzan, cât și de ce soluția ei este sigură.
     - id: ro-03-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă progresul presupune sau nu renunțarea la moștenirea trecutului, raportându-te atât la interviul *Livada cu povești*, cât și la experiența personală sau culturală.

         Ai în vedere următoarele repere:

         - formularea opiniei, enunțarea și dezvoltarea a două argumente potrivite, formularea unei concluzii (14 puncte);
         - folosirea corectă a conectorilor, respectarea normelor limbii literare, așezarea în pagină, lizibilitatea și numărul minim de cuvinte (6 puncte).
       rubric:
       - { requirement: Formulezi o opinie despre problema pusă în discuție., maxPoints: 1 }
       - requirement: Enunți primul argument.
         maxPoints: 2
         levels: [{ points: 2, description: Argument potrivit opiniei }]
       - requirement: Dezvolți primul argument.
         maxPoints: 2
         levels:
         - { points: 2, description: Dezvoltare clară și nuanțată }
         - { points: 1, description: Încercare de dezvoltare }
       - requirement: Enunți al doilea argument.
         maxPoints: 2
         levels: [{ points: 2, description: Argument potrivit opiniei }]
       - requirement: Dezvolți al doilea argument.
         maxPoints: 2
         levels:
         - { points: 2, description: Dezvoltare clară și nuanțată }
         - { points: 1, description: Încercare de dezvoltare }
       - requirement: Valorifici textul dat în dezvoltarea unui argument.
         maxPoints: 3
         levels:
         - { points: 3, description: Exemplul din text este interpretat și susține argumentul }
         - { points: 1, description: Simplă citare a unei secvențe }
       - { requirement: Te raportezi la experiența personală sau culturală., maxPoints: 1 }
       - { requirement: Formulezi o concluzie care decurge din argumente., maxPoints: 1 }
       - requirement: Folosești corect conectorii argumentării.
         maxPoints: 2
         levels:
         - { points: 2, description: Folosire adecvată }
         - { points: 1, description: Folosire parțial adecvată }
       - { requirement: Respecți normele limbii literare (cel mult o greșeală)., maxPoints: 1 }
       - { requirement: Respecți ortografia și punctuația (cel mult o greșeală)., maxPoints: 1 }
       - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1 }
       - { requirement: Scrii minimum 150 de cuvinte pe tema dată., maxPoints: 1, minWordCount: 150 }
       modelAnswer: |-
         Noutatea este adesea confundată cu înlăturarea a tot ceea ce este vechi. Consider însă că progresul nu presupune renunțarea la moștenirea trecutului, ci folosirea ei cu discernământ.

         În primul rând, experiența generațiilor anterioare păstrează soluții de care putem avea din nou nevoie. În interviul „Livada cu povești”, soiurile vechi, disprețuite de vecini, sunt singurele care rodesc după un îngheț târziu. Întâmplarea dovedește că o modernizare care elimină diversitatea îi face pe oameni mai vulnerabili. Totodată, Sabina Hurduzan folosește calculatorul și irigarea prin picurare, semn că tehnica nouă și tradiția se pot sprijini reciproc.

         În al doilea rând, creațiile cu adevărat înnoitoare se hrănesc deseori din forme străvechi, cărora le dau un alt înțeles. De exemplu, Constantin Brâncuși a schimbat sculptura modernă fără să uite meșteșugul cioplitorilor din Gorj. Când am văzut Coloana fără sfârșit, la Târgu Jiu, am recunoscut în ea ritmul stâlpilor de pridvor, transformat într-un simbol al înălțării pe care îl poate înțelege oricine.

         Prin urmare, o societate înaintează mai sigur atunci când își cunoaște moștenirea, deoarece găsește în ea atât un sprijin în vremuri grele, cât și un izvor de idei.
       explanation: Episodul înghețului și răspunsul despre livezile moderne pot susține un argument. Interpretează-le, nu le repovesti.
- groups:
  - passage: |-
      > [!SOURCE]
      > *Cabinetul primarului dintr-un orășel. Pe perete, portretul lui, mai mare decât fereastra. În mijlocul covorului, un lighean în care picură din tavan. Dimineață.*
      >
      > PRIMARUL *(în fața oglinzii, cu mâna pe piept, solemn)*: Iubiți concetățeni! Nu eu am cerut această statuie... *(Se întoarce din profil, își suge burta.)* Nu eu!
      >
      > FILIMON *(intră în vârful picioarelor, încovoiat sub un teanc de dosare)*: Să trăiți... A venit doamna directoare de la școală. Tot cu acoperișul.
      >
      > PRIMARUL *(fără să-l privească, tăios)*: Nu sunt bani! Și nu sunt nici eu.
      >
      > FILIMON *(înghite în sec)*: E și un domn cu dumneaei. De la minister.
      >
      > *(Pauză. Se aude o picătură căzând în lighean.)*
      >
      > PRIMARUL *(pălind, cu glas mieros)*: Și-i ții pe sală, Filimoane? Când știi că eu pentru școală nu dorm nopțile? *(Ascunde macheta statuii în coșul de hârtii și aleargă spre ușă, cu brațele deschise.)*
      >
      > *Statuia*
    items:
     - id: ro-03-item-07
       label: II
       lessonId: ro-stage-directions
       type: structured
       difficulty: 2
       points: 10
       prompt: |-
         Prezintă, în minimum 50 de cuvinte, rolul notațiilor autorului în fragmentul dat.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi rolul notațiilor, de exemplu fixarea cadrului, îndrumarea jocului scenic și caracterizarea personajelor.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți rolul notațiilor pe baza fragmentului.
         maxPoints: 4
         levels:
         - { points: 4, description: 'Prezentare nuanțată, cu notații citate și interpretate' }
         - { points: 2, description: Prezentare ezitantă }
         - { points: 1, description: Prezentare schematică sau superficială }
       - { requirement: Folosești limba literară și rămâi la subiect., maxPoints: 1, minWordCount: 50 }
       - { requirement: Ideile se înlănțuie logic., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       modelAnswer: |-
         Notațiile autorului fixează cadrul, îndrumă jocul actorilor și caracterizează personajele. Decorul alătură portretul uriaș și ligheanul în care picură, sugerând vanitatea și nepăsarea primarului.

         Indicațiile de mișcare, precum „intră în vârful picioarelor”, dezvăluie teama lui Filimon. Pauza și zgomotul picăturii marchează răsturnarea situației, după care tonul „tăios” al primarului este înlocuit de un „glas mieros”. Această schimbare, însoțită de ascunderea machetei, îi trădează ipocrizia și susține comicul scenei.
       explanation: Grupează notațiile după ce indică (decor, mișcare, ton, sunet) și spune ce află spectatorul din fiecare.
- groups:
  - items:
     - id: ro-03-item-08
       label: III
       lessonId: ro-romanticism
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **particularități ale unui text poetic studiat, aparținând lui Mihai Eminescu**. Ai în vedere următoarele repere:

         - evidențierea a două trăsături care permit încadrarea textului într-o perioadă, într-un curent cultural sau literar ori într-o orientare tematică;
         - comentarea a două imagini sau idei poetice relevante pentru tema textului;
         - analiza a două elemente de compoziție sau de limbaj, semnificative pentru text (de exemplu: titlu, incipit, relații de opoziție și de simetrie, motive poetice, figuri semantice, prozodie).

         Ordinea reperelor este la alegere. Primești 18 puncte pentru conținut (câte 6 pentru fiecare reper) și 12 pentru redactare. Punctele pentru redactare se acordă numai dacă eseul are minimum 400 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi perioada, curentul sau orientarea tematică a poeziei.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Numești două trăsături care susțin încadrarea (câte un punct).
         maxPoints: 2
       - requirement: Ilustrezi cele două trăsături pe baza textului (câte un punct).
         maxPoints: 2
       - requirement: Precizezi tema textului.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Comentezi o primă imagine sau idee poetică relevantă pentru temă.
         maxPoints: 2
         levels:
         - { points: 2, description: Comentare adecvată }
         - { points: 1, description: Simplă numire sau rezumare }
       - requirement: Comentezi a doua imagine sau idee poetică relevantă pentru temă.
         maxPoints: 2
         levels:
         - { points: 2, description: Comentare adecvată }
         - { points: 1, description: Simplă numire sau rezumare }
       - requirement: Analizezi primul element de structură, de compoziție sau de limbaj.
         maxPoints: 3
         levels:
         - { points: 3, description: 'Analiză cu exemple, care arată de ce elementul este relevant' }
         - { points: 2, description: Analiză fără justificarea relevanței }
         - { points: 1, description: Abordare schematică }
       - requirement: Analizezi al doilea element de structură, de compoziție sau de limbaj.
         maxPoints: 3
         levels:
         - { points: 3, description: 'Analiză cu exemple, care arată de ce elementul este relevant' }
         - { points: 2, description: Analiză fără justificarea relevanței }
         - { points: 1, description: Abordare schematică }
       - requirement: Eseul are introducere, cuprins și încheiere.
         maxPoints: 1
         minWordCount: 400
       - { requirement: Ideile se înlănțuie logic., maxPoints: 1, minWordCount: 400 }
       - requirement: Dovedești abilități de analiză și de argumentare.
         maxPoints: 3
         minWordCount: 400
         levels:
         - { points: 3, description: Idei susținute cu argumente și judecăți de valoare relevante }
         - { points: 2, description: Idei susținute doar parțial }
         - { points: 1, description: Abordare schematică }
       - requirement: Folosești limba literară.
         maxPoints: 2
         minWordCount: 400
         levels:
         - { points: 2, description: 'Stil și vocabular potrivite, enunțuri clare' }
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
       - requirement: Eseul este lizibil și așezat în paragrafe.
         maxPoints: 1
         minWordCount: 400
       modelAnswer: |-
         Publicată în 1873, în revista „Convorbiri literare”, poezia „Floare albastră” aparține creației de tinerețe a lui Mihai Eminescu. Ea depășește cadrul unei idile, deoarece pune față în față două feluri de a înțelege fericirea și anunță, astfel, problematica din „Luceafărul”.

         Textul se încadrează în romantism, mai întâi, prin aspirația spre absolut a omului superior. Îndrăgostitul este absorbit de stele, de mare și de civilizații dispărute, adică de marile taine ale spațiului și ale timpului, iar această sete de cunoaștere îl desparte de bucuriile obișnuite. O a doua trăsătură romantică este comuniunea dintre om și natură. Codrul, izvoarele și luna nu alcătuiesc un simplu decor, ci un spațiu ocrotitor, care participă la emoția cuplului și îl ascunde de restul lumii.

         Tema poeziei este iubirea, privită ca o șansă a fericirii pe care omul o înțelege prea târziu. O primă imagine relevantă apare în reproșul cu care se deschide textul: „Iar te-ai cufundat în stele / Și în nori și-n ceruri nalte?”. Adverbul „iar” arată că înstrăinarea se repetă, în timp ce enumerația elementelor cosmice măsoară distanța dintre cei doi. Acestei lumi reci fata îi opune chemarea „Hai în codrul cu verdeață”, promisiune a unei împliniri apropiate, pământești. Ea intuiește că fericirea nu trebuie căutată în depărtare, ci în clipa trăită împreună. Jocul dragostei, imaginat cu gesturi tandre și șăgalnice, dă acestei chemări o căldură pe care lumea ideilor nu o poate oferi.

         A doua idee poetică este regretul, concentrat în ultima strofă: „Și te-ai dus, dulce minune, / Ș-a murit iubirea noastră”. Verbele la perfect compus fixează despărțirea într-un trecut care nu mai poate fi schimbat. Cel care răspunsese chemării cu un râs îngăduitor o numește acum pe iubită printr-o metaforă a miracolului. Suferința personală se lărgește, în versul final, într-o constatare despre tristețea lumii, iar idila se preface în elegie.

         Un element semnificativ este titlul, care numește un motiv al romantismului european, întâlnit și la Novalis. Substantivul „floare” sugerează frumusețea fragilă și trecătoare a vieții, iar epitetul „albastră” trimite la infinit și la ideal. La Eminescu, simbolul o desemnează pe iubită, ființă apropiată, care devine de neatins după ce este pierdută. Repetarea sintagmei în final, sub forma unei exclamații, transformă alintul într-o chemare fără răspuns.

         Compoziția se sprijină pe o relație de opoziție, realizată prin alternarea a două voci în patru secvențe. Reproșul fetei este urmat de o scurtă reflecție a bărbatului, iar invitația în codru, de meditația lui finală. Vocea feminină folosește un limbaj familiar, cu forme populare de viitor, care proiectează întâlnirea în vis. Vocea masculină este gravă și vorbește din perspectiva amintirii. Antiteza dintre apropiere și depărtare, dintre viața trăită și viața contemplată, se regăsește astfel chiar în construcția poeziei: cei doi nu vorbesc din același timp, de aceea fericirea lor rămâne o posibilitate neîmplinită.

         În concluzie, „Floare albastră” este o creație romantică în care povestea de dragoste devine meditație asupra condiției umane. Prin simbolul din titlu și prin dialogul celor două voci, Eminescu arată că setea de absolut se plătește cu pierderea fericirii simple, al cărei preț se dezvăluie abia în amintire. Tocmai această împletire de gingășie și luciditate dă poeziei farmecul ei durabil.
       explanation: Modelul tratează „Floare albastră”, dar poți alege orice poezie eminesciană studiată. Fiecare trăsătură a curentului trebuie și numită, și ilustrată.

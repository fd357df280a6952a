id: ro-06
track: ro
paperNumber: 6
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > *6 iulie.* Am pornit azi-dimineață de la izvorul Lozioarei, cu gândul să merg pe lângă apă până la vărsare. Sunt o sută zece kilometri. Predau geografia de douăzeci și șase de ani și am desenat râul acesta pe tablă de sute de ori, dintr-o singură mișcare. În mai, un elev m-a întrebat ce culoare are. Am deschis gura și am închis-o la loc. Îl văzusem numai de pe pod, din autobuz. Întrebarea nu mi-a dat pace până nu mi-am cumpărat bocanci.
      >
      > *8 iulie.* Îmi făcusem acasă un plan pe ore, cu popasuri de câte zece minute. L-am folosit aseară la aprins focul. Poteca de pe hartă se oprește într-un lan de porumb, puntea a luat-o apa acum trei ani, iar călcâiul stâng are păreri proprii. Am înaintat nouă kilometri în loc de douăzeci. În schimb, fiindcă am stat o oră cu picioarele în apă, am văzut o vidră. Dacă mă țineam de program, treceam pe lângă ea ca pe lângă un bolovan.
      >
      > *11 iulie.* M-a prins ploaia la marginea satului Răchiți și am bătut la prima poartă. Gazda, Vasile Cernea, fost morar, nu m-a întrebat cine sunt decât după ce mi-a dat haine uscate și o strachină de fasole. Aflând ce meserie am, m-a ascultat ca la lecție: știu de ce se cheamă cotul de sus La Mireasa? Știu după ce se cunoaște că vine viitura? N-am știut nimic. Are patru clase și un nume pentru fiecare bulboană. Am scris după dictarea lui până la miezul nopții treizeci și două de denumiri care nu se află pe nicio hartă. Dimineață, când am scos portofelul, s-a supărat de-a binelea.
      >
      > *14 iulie.* Zi grea. Mai jos de balastieră, râul curge tulbure, printre maluri scormonite. În sălcii atârnă pungi, până la înălțimea la care au ajuns apele în primăvară. Nicio pasăre, niciun copil la scăldat; se aud numai camioanele. În lecția mea, locul acesta se numește „valorificarea resurselor locale”. Am dictat formula la douăzeci și șase de serii de elevi și am dat note mari celor care au ținut-o minte. Am mers până seara fără să mă opresc și fără să-mi fie foame.
      >
      > *17 iulie.* Am ajuns. Râul intră în fluviu fără nicio solemnitate, printre niște trestii. Am stat pe mal și mi-am recitit însemnările. Acum aș putea răspunde: la izvor nu are nicio culoare, în pădure seamănă cu ceaiul, la Răchiți e verde, sub balastieră e de culoarea cimentului, iar aici, seara, e de aramă. La toamnă am să cer două zile și un autobuz pentru clasa a zecea. Autobuzul ne va lăsa la pod. De acolo o luăm pe jos.
      >
      > Octav Mereuță, *Pe firul apei* (jurnal fictiv)
    items:
     - id: ro-06-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *popasuri* și al secvenței *de-a binelea*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „popasuri”, de exemplu „opriri” sau „pauze”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „de-a binelea”, de exemplu „cu adevărat”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „popasuri” are sensul de „opriri pentru odihnă”, iar secvența „de-a binelea” înseamnă „cu adevărat”.
       explanation: Sensul unei locuțiuni nu se obține din cuvintele ei luate separat. Verifică-l în enunțul din text.
     - id: ro-06-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, numele satului în care autorul se adăpostește de ploaie.
       rubric:
       - requirement: Menționezi satul Răchiți.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Autorul se adăpostește de ploaie în satul Răchiți.
       explanation: Informația se află la începutul însemnării din 11 iulie. Nu confunda numele satului cu al cotului de râu.
     - id: ro-06-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează un avantaj al abaterii de la planul călătoriei, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi un avantaj, de exemplu răgazul de a observa natura.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește avantajul numit.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: 'Abaterea de la plan îi oferă autorului răgazul de a observa viețuitoarele râului: „fiindcă am stat o oră cu picioarele în apă, am văzut o vidră”.'
       explanation: În însemnarea din 8 iulie, conectorul „în schimb” face trecerea de la neajunsuri la câștig.
     - id: ro-06-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care autorul hotărăște să străbată pe jos valea râului.
       rubric:
       - requirement: Precizezi că autorul nu a putut răspunde la întrebarea unui elev despre râu.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Autorul pornește la drum deoarece nu a știut să îi spună unui elev ce culoare are râul. Întrebarea îl face să înțeleagă că predă de ani întregi despre un loc pe care îl cunoaște aproape numai din hărți, iar conștiința profesională îl îndeamnă să îl vadă de aproape.
       explanation: Numește întâmplarea care declanșează hotărârea, apoi arată ce înțelege profesorul din ea.
     - id: ro-06-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, o urmare a activității oamenilor asupra râului, așa cum reiese din însemnarea din 14 iulie.
       rubric:
       - requirement: Precizezi o urmare, de exemplu degradarea peisajului sau dispariția vieții.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți urmarea pe baza însemnării indicate.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Activitatea oamenilor duce la degradarea râului. Exploatarea pietrișului îi tulbură apa și îi distruge malurile, iar gunoaiele rămân agățate în copaci. Părăsit de păsări și de copii, locul devine un spațiu fără viață, stăpânit de zgomotul camioanelor.
       explanation: Adună detaliile descrierii sub o singură idee și reformulează-le, fără să copiezi enunțurile.
     - id: ro-06-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă informațiile din cărți pot sau nu să înlocuiască experiența directă, raportându-te atât la fragmentul din *Pe firul apei*, cât și la experiența personală sau culturală.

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
         Cărțile ne pun la îndemână mai multe cunoștințe decât am putea aduna singuri într-o viață. Cu toate acestea, consider că ele pregătesc experiența directă, fără să o poată înlocui.

         În primul rând, orice descriere simplifică realitatea și poate chiar să îi ascundă părțile neplăcute. Profesorul din jurnalul „Pe firul apei” a predat ani întregi despre „valorificarea resurselor locale”, dar abia mergând pe mal descoperă că formula acoperă un peisaj distrus. Tot la fața locului află denumiri care lipsesc de pe hărți. Călătoria îi completează și îi corectează, așadar, cunoștințele, determinându-l să predea altfel.

         În al doilea rând, numai trăind o situație aflăm cum reacționăm la ea și ce contează pentru noi. De exemplu, Ștefan Gheorghidiu, protagonistul romanului „Ultima noapte de dragoste, întâia noapte de război” de Camil Petrescu, are o temeinică pregătire filosofică. Totuși, frontul este cel care îi dezvăluie frica, apropierea morții și camaraderia, făcându-l să își privească gelozia cu detașare. Nicio lectură nu îi dăduse această măsură a lucrurilor.

         În concluzie, cărțile ne oferă repere prețioase, însă cunoașterea devine deplină doar atunci când le confruntăm cu viața.
       explanation: Alege din jurnal un moment în care realitatea contrazice lecția. O operă studiată poate servi drept experiență culturală.
- groups:
  - passage: |-
      > [!SOURCE]
      > Toată noaptea am pândit un cuvânt.
      > Îl auzeam cum vine să bea
      > la marginea somnului,
      > sfios ca o căprioară.
      >
      > Am întins spre el
      > capcana albă a hârtiei
      > și mi-am ținut răsuflarea
      > până când au ruginit stelele.
      >
      > În zori, nu mai era.
      > Rămăseseră doar, de-a curmezișul paginii,
      > niște urme mici, negre,
      > ducând spre pădure.
      >
      > Voi le spuneți poem.
      > Eu știu cât de frumos era
      > ceea ce a fugit.
      >
      > *Pândă*
    items:
     - id: ro-06-item-07
       label: II
       lessonId: ro-poetic-language
       type: structured
       difficulty: 3
       points: 10
       prompt: |-
         Comentează, în minimum 50 de cuvinte, textul dat, evidențiind relația dintre ideea poetică și mijloacele artistice.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Formulezi ideea poetică, de exemplu neputința poemului de a cuprinde frumusețea întrezărită de creator.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Evidențiezi relația dintre ideea poetică și mijloacele artistice.
         maxPoints: 4
         levels:
         - { points: 4, description: Mijloace citate și interpretate în legătură cu ideea }
         - { points: 2, description: Comentare ezitantă }
         - { points: 1, description: Simplă numire a unor mijloace }
       - { requirement: Folosești limba literară și rămâi la subiect., maxPoints: 1, minWordCount: 50 }
       - { requirement: Ideile se înlănțuie logic., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       modelAnswer: |-
         Textul este o artă poetică și exprimă ideea că poemul păstrează numai urma frumuseții întrezărite de creator. Scrisul este imaginat ca o vânătoare, în care comparația „sfios ca o căprioară” sugerează gingășia cuvântului greu de prins.

         Metafora „capcana albă a hârtiei” arată dorința de a fixa inspirația, iar imaginea „au ruginit stelele” măsoară lunga așteptare. Literele devin „urme mici, negre”, semne ale unei absențe. Opoziția finală dintre „voi” și „eu” desparte admirația cititorilor de nemulțumirea poetului, singurul care știe ce s-a pierdut.
       explanation: Descifrează mai întâi metafora care străbate tot textul, vânătoarea ca act al scrisului, apoi leagă de ea celelalte imagini.
- groups:
  - items:
     - id: ro-06-item-08
       label: III
       lessonId: ro-postwar-novel
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **particularități de construcție a unui personaj dintr-un roman postbelic studiat**. Ai în vedere următoarele repere:

         - prezentarea statutului social, psihologic și moral al personajului ales;
         - evidențierea unei trăsături a personajului, prin două episoade sau secvențe comentate;
         - analiza a două elemente de structură, de compoziție sau de limbaj, semnificative pentru construcția personajului (de exemplu: conflict, modalități de caracterizare, incipit, final, perspectivă narativă).

         Ordinea reperelor este la alegere. Primești 18 puncte pentru conținut (câte 6 pentru fiecare reper) și 12 pentru redactare. Punctele pentru redactare se acordă numai dacă eseul are minimum 400 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Prezinți statutul social, psihologic și moral al personajului.
         maxPoints: 6
         levels:
         - { points: 6, description: Prezentare adecvată și nuanțată }
         - { points: 3, description: Prezentare ezitantă }
         - { points: 1, description: Prezentare schematică sau superficială }
       - requirement: Numești o trăsătură a personajului.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Comentezi o primă secvență care evidențiază trăsătura.
         maxPoints: 2
         levels:
         - { points: 2, description: Comentare adecvată }
         - { points: 1, description: Simplă numire sau rezumare }
       - requirement: Comentezi a doua secvență care evidențiază trăsătura.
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
         Romanul „Moromeții” de Marin Preda, ale cărui volume au apărut în 1955 și în 1967, urmărește destrămarea unei familii și, odată cu ea, a satului tradițional din Câmpia Dunării. În centrul său se află Ilie Moromete, un țăran neobișnuit în literatura română, pentru care pământul nu este un scop, ci condiția libertății de a gândi și de a privi lumea.

         Din punct de vedere social, Moromete este un țăran mijlocaș din Siliștea-Gumești, capul unei familii numeroase. Are trei fii din prima căsătorie, Paraschiv, Nilă și Achim, iar alături de Catrina îi crește pe Tita, pe Ilinca și pe Niculae. Deși este apăsat de impozite și de datoria la bancă, se bucură de prestigiu în sat. Psihologic, este o fire contemplativă, care își ascunde neliniștile sub glumă. Moral, crede în unitatea familiei și în păstrarea pământului, dar greșește socotind că ai săi îl înțeleg fără să le vorbească deschis.

         Trăsătura sa definitorie este inteligența ironică. Ea se vede, mai întâi, la întâlnirile de duminică din poiana fierăriei lui Iocan. Moromete este așteptat de ceilalți, citește ziarul cu glas tare și comentează discursurile politice împreună cu prietenii săi, Cocoșilă și Dumitru lui Nae. Prin pauze și prin intonație, el scoate la iveală golul din vorbele solemne. Scena îl arată ca pe un spirit liber, care transformă politica într-un spectacol și găsește înțelesuri acolo unde alții aud numai cuvinte.

         O a doua secvență este venirea lui Jupuitu pentru plata impozitului funciar. Moromete intră în curte ca și cum nu l-ar vedea pe agent, strigă la ai casei, declară că nu are bani și cere o țigară. Abia când oamenii sunt pe punctul de a-i lua lucrurile plătește o parte din sumă. Ironia și disimularea devin aici arme de apărare împotriva unei autorități pe care nu o poate înfrunta direct. Victoria este însă amăgitoare, fiindcă datoria a fost doar amânată.

         Un element esențial pentru construcția personajului este conflictul cu fiii cei mari. Aceștia vor un câștig rapid și îl acuză că își pierde vremea, în timp ce tatăl apără un mod de viață. Când află că băieții plănuiesc să fugă la București, el se retrage pe o piatră de hotar și se întreabă unde a greșit. Monologul interior dezvăluie, sub masca omului senin, un părinte rănit. Fuga lui Paraschiv și a lui Nilă cu caii îi arată că inteligența nu îl poate apăra de schimbarea lumii.

         Semnificativă este și relația dintre incipitul și finalul primului volum. La început, timpul pare să aibă cu oamenii „nesfârșită răbdare”, iar Moromete stă pe stănoaga podiștei, dornic de vorbă. La sfârșit, „timpul nu mai avea răbdare”, iar eroul, silit să vândă o parte din pământ, nu mai este auzit povestind. Simetria măsoară prăbușirea unei iluzii și leagă drama lui de istorie. În volumul al doilea, deși marginalizat, el își păstrează demnitatea, mărturisindu-i doctorului că a dus întotdeauna o viață independentă.

         În concluzie, Ilie Moromete este un personaj complex, construit din gesturi, din replici și din tăceri. Prin el, Marin Preda înfățișează drama omului care își apără libertatea interioară într-o lume ce nu mai are loc pentru ea.
       explanation: Modelul îl alege pe Ilie Moromete. Perioada cerută este cea în care a apărut romanul, nu cea în care se petrece acțiunea.

id: ro-01
track: ro
paperNumber: 1
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > În vara în care am împlinit cincisprezece ani, tata m-a dat ucenic la legătoria de cărți a domnului Anton Veliciu, pe strada Morilor. Rămăsesem corigent la geometrie, iar el socotea că un băiat care nu poate sta locului un ceas trebuie pus lângă un om care stă locului de patruzeci de ani. Am primit hotărârea ca pe o osândă. Prietenii mei plecau dimineața la scăldat, iar eu coboram cele cinci trepte ale unui subsol care mirosea a clei și a hârtie umedă.
      >
      > Meșterul era scund, vorbea rar și purta două perechi de ochelari, una pe nas și alta pe frunte. În prima săptămână nu m-a lăsat decât să îndoi coli. Le lua apoi una câte una, le ridica în dreptul ferestrei și mi le dădea înapoi pe toate cele la care marginile nu se potriveau, fie și cu un fir de păr. Nu mă certa niciodată. Zicea doar „încă o dată” și se întorcea la presa lui.
      >
      > Prin iulie, o femeie în vârstă ne-a adus, într-o basma, o carte de bucate desfăcută în foi. Era o ediție ieftină, pătată de untdelemn, cu marginile pline de însemnări făcute cu creionul. I-am șoptit meșterului că una nouă ar costa cât jumătate din reparație și m-am oferit să retez marginile, ca să arate măcar curat. Mi-a luat cuțitul din mână. „Scrisul acesta e al mamei dumneaei”, mi-a spus. „Tiparul se găsește în orice librărie. Marginile nu se mai găsesc nicăieri.” Am lucrat la carte nouă zile, întărind fiecare filă cu fâșii de foiță. Când a venit s-o ia, femeia a deschis-o la rețeta de cozonac, a citit ceva pe margine și a rămas multă vreme cu palma pe pagină. Meșterul i-a cerut numai prețul pânzei.
      >
      > De atunci am început să bag de seamă lucruri pe lângă care trecusem fără să le văd: o floare presată, un bilet de tren uitat între file, colțul tocit de degetul cuiva. Soseam înaintea meșterului și îl așteptam pe trepte. La sfârșitul lui august mi-a îngăduit să leg singur un volum și l-am ales, dintr-un fel de ambiție, pe cel de geometrie. L-am desfăcut și l-am cusut de trei ori. A treia oară, domnul Veliciu l-a cântărit în palmă, l-a deschis la mijloc și l-a așezat, fără un cuvânt, în vitrină, între lucrările lui. Am trecut în seara aceea de șase ori pe strada Morilor, numai ca să-l văd.
      >
      > Nu m-am făcut legător, ci chirurg. Am avut profesori vestiți, de la care am învățat tot ce se găsește în tratate. Dar și astăzi, când un medic tânăr îmi arată o cusătură aproape bună, mă aud spunând, cu un glas care nu este tocmai al meu: „Încă o dată”.
      >
      > Matei Dobrincu, *Anii de ucenicie* (memorii fictive)
    items:
     - id: ro-01-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *socotea* și al secvenței *să bag de seamă*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „socotea”, de exemplu „considera”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „să bag de seamă”, de exemplu „să observ”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „socotea” are sensul de „considera”, iar secvența „să bag de seamă” înseamnă „să observ”.
       explanation: Pune sinonimul în locul cuvântului din text. „Calcula” este un sens al lui „socotea”, dar nu se potrivește aici.
     - id: ro-01-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, profesia pe care o are autorul la maturitate.
       rubric:
       - requirement: Menționezi profesia de chirurg.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: La maturitate, autorul este medic chirurg.
       explanation: Informația se află în ultimul paragraf. Un singur cuvânt, fără enunț, pierde un punct.
     - id: ro-01-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează o trăsătură morală a lui Anton Veliciu, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi o trăsătură morală, de exemplu generozitatea, exigența sau răbdarea.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește trăsătura numită.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: 'Anton Veliciu este generos, deoarece renunță la plata pentru nouă zile de muncă: „Meșterul i-a cerut numai prețul pânzei”.'
       explanation: Citatul trebuie să dovedească exact trăsătura numită. „Scund” este o trăsătură fizică, nu una morală.
     - id: ro-01-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care meșterul nu îl lasă pe ucenic să taie marginile cărții de bucate.
       rubric:
       - requirement: Precizezi că pe margini se află însemnările mamei clientei.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Meșterul îl oprește pe ucenic deoarece pe margini se află însemnările mamei clientei. El înțelege că valoarea cărții este una afectivă, căci textul tipărit poate fi cumpărat din nou, pe când scrisul unei ființe dragi nu poate fi înlocuit.
       explanation: Numește motivul, apoi arată cu vorbele tale de ce contează. Replica meșterului, doar copiată, nu este o explicație.
     - id: ro-01-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, schimbarea atitudinii băiatului față de munca din legătorie.
       rubric:
       - requirement: Precizezi schimbarea, de exemplu trecerea de la nemulțumire la pasiune.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți schimbarea pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Băiatul trece de la nemulțumire la pasiune. La început, ucenicia i se pare o pedeapsă care îl desparte de prieteni. După repararea cărții de bucate, devine atent și perseverent, sosește primul la atelier și se mândrește cu volumul legat singur.
       explanation: O schimbare are un punct de plecare și unul de sosire. Numește-le pe amândouă și leagă-le de fapte din text.
     - id: ro-01-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă exemplul personal educă sau nu mai mult decât sfaturile, raportându-te atât la fragmentul din *Anii de ucenicie*, cât și la experiența personală sau culturală.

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
         Orice tânăr primește numeroase sfaturi, dar puține îi schimbă purtarea. Consider că exemplul personal educă mai mult decât îndemnurile, deoarece arată cum poate fi trăită o valoare.

         În primul rând, faptele conving fără să trezească împotrivire, lăsându-l pe cel care le privește să ajungă singur la o concluzie. În fragmentul din „Anii de ucenicie”, Anton Veliciu vorbește rar și nu își ceartă ucenicul, însă muncește nouă zile la o carte ieftină, pentru a salva însemnările unei mame. Văzându-l, băiatul descoperă respectul pentru oameni și pentru lucrul bine făcut. Lecția este atât de trainică, încât, ajuns chirurg, le cere medicilor tineri aceeași rigoare.

         În al doilea rând, un sfat devine credibil numai dacă îl urmează și cel care îl dă. De exemplu, mi s-a repetat ani la rând că trebuie să fiu punctual, fără vreun rezultat. M-am schimbat abia când am observat că antrenorul meu de handbal, deși făcea naveta, ajungea întotdeauna primul la sală. Mi-a fost rușine să îl las să aștepte și nu am mai întârziat.

         În concluzie, sfaturile pot indica o direcție, dar exemplul este cel care ne hotărăște să o urmăm.
       explanation: Construiește un argument pe purtarea meșterului și unul pe experiența ta. Poți susține și opinia contrară, dacă o argumentezi.
- groups:
  - passage: |-
      > [!SOURCE]
      > Trenul de seară trecuse de mult, dar Pavel Oancea nu se îndura să plece de pe peron. Avea în buzunar, de trei zile, hârtia prin care i se aducea la cunoștință că halta se închide la toamnă. Își spunea că o va arăta nevestei după cină, așa cum își spusese și ieri, și se rușina de ușurarea pe care i-o aducea fiecare amânare.
      >
      > În bucătărie, Safta tăia pâinea. Aflase încă de luni, de la poștaș, și plânsese pe ascuns în grădină. Nu de haltă îi părea rău, căci o urâse toată viața, ci de omul acela care nu știa să facă altceva decât să aștepte trenuri.
      >
      > — E ceva nou? întrebă ea, când îl auzi în prag.
      >
      > — Nimic. La primăvară ar trebui vopsită banca.
      >
      > Mâncară în tăcere, fiecare încredințat că îl cruță pe celălalt. Niciunul nu bănuia că, peste ani, tocmai de serile acelea avea să le fie mai dor.
      >
      > *Halta*
    items:
     - id: ro-01-item-07
       label: II
       lessonId: ro-perspective
       type: structured
       difficulty: 2
       points: 10
       prompt: |-
         Prezintă, în minimum 50 de cuvinte, perspectiva narativă din fragmentul dat.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi că perspectiva narativă este obiectivă, cu narator omniscient.
         maxPoints: 2
         levels: [{ points: 2, description: Perspectiva este numită corect }]
       - requirement: Prezinți perspectiva narativă pe baza fragmentului.
         maxPoints: 4
         levels:
         - { points: 4, description: 'Prezentare adecvată și nuanțată, cu exemple din text' }
         - { points: 2, description: Prezentare ezitantă }
         - { points: 1, description: Prezentare schematică sau superficială }
       - { requirement: Folosești limba literară și rămâi la subiect., maxPoints: 1, minWordCount: 50 }
       - { requirement: Ideile se înlănțuie logic., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       modelAnswer: |-
         Fragmentul are o perspectivă narativă obiectivă. Naratorul nu participă la acțiune și relatează la persoana a III-a: „nu se îndura”, „întrebă ea”, „mâncară”.

         Omniscient, el cunoaște atât rușinea lui Pavel, care amână mărturisirea, cât și taina Saftei, care „plânsese pe ascuns”. Este și omniprezent, căci trece de pe peron în bucătărie. Viziunea „dindărăt” se confirmă în final, când anticipează ceea ce personajele nu știu: „Niciunul nu bănuia”. Astfel, cititorul înțelege că tăcerea soților este o formă de iubire.
       explanation: Numește perspectiva, arată mărcile persoanei a III-a și dovedește că naratorul știe mai mult decât fiecare personaj.
- groups:
  - items:
     - id: ro-01-item-08
       label: III
       lessonId: ro-novella
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **particularități de construcție a unui personaj dintr-o nuvelă studiată**. Ai în vedere următoarele repere:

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
         Publicată în 1881, în volumul „Novele din popor”, „Moara cu noroc” de Ioan Slavici este o nuvelă realistă de analiză psihologică. Ea urmărește consecințele dorinței de îmbogățire în lumea ardelenească din a doua jumătate a secolului al XIX-lea. Protagonistul, Ghiță, este un personaj complex, a cărui decădere se petrece treptat, sub ochii cititorului.

         Din punct de vedere social, Ghiță este la început un cizmar sărac, care ia în arendă cârciuma de la Moara cu noroc pentru a le asigura alor săi un trai mai bun. Moral, este un om cinstit și harnic, un soț iubitor, preocupat de bunul său nume. Apariția lui Lică Sămădăul, stăpânul neoficial al locurilor, îi arată însă că nu poate rămâne acolo fără compromisuri. Sub raport psihologic, bărbatul sigur pe sine devine ursuz, bănuitor și violent, iar cârciumarul respectat ajunge complicele unui tâlhar și, în cele din urmă, ucigaș.

         Trăsătura care îi hotărăște destinul este slăbiciunea în fața banului. O primă secvență semnificativă este confruntarea în care Lică îi ia banii și îi impune să devină omul lui. Ghiță presimțise primejdia: își cumpărase pistoale de la Arad, își luase câini și încă o slugă. Singura măsură cu adevărat salvatoare ar fi fost plecarea, dar tocmai pe aceasta o respinge, fiindcă locul îi aduce câștig. El încearcă să negocieze cu Sămădăul de la egal la egal și se amăgește că poate profita de tovărășia lui fără să-și piardă cinstea. Scena dezvăluie astfel primul pas al unei înrobiri acceptate.

         O a doua secvență, cea a sărbătorii Paștelui, arată capătul acestui drum. După ce a schimbat bani furați și i-a ascuns jandarmului Pintea partea sa de câștig, Ghiță hotărăște să îl dea prins pe Lică. O lasă pe Ana la cârciumă, drept momeală, și pleacă după jandarm. Omul care dorise bani pentru familie ajunge să-și sacrifice familia în jocul în care l-au împins banii. La întoarcere își ucide soția, apoi este împușcat de Răuț, din porunca Sămădăului.

         Un element esențial în construcția personajului este conflictul. Cel exterior îl opune lui Lică, un bun cunoscător al oamenilor, care îi răpește pe rând independența, reputația și încrederea soției. Mai puternic este însă conflictul interior, dintre dorința de a rămâne cinstit și ispita câștigului. Naratorul omniscient îl dezvăluie prin monolog interior și prin stil indirect liber: Ghiță are remușcări, îi cere iertare Anei, apoi se dezvinovățește, punând totul pe seama firii sale. Această oscilare îl face verosimil și îi dă o dimensiune tragică.

         La fel de semnificativă este relația dintre incipit și final, construite simetric prin vorbele bătrânei. Avertismentul inițial, „Omul să fie mulțumit cu sărăcia sa, căci, dacă e vorba, nu bogăția, ci liniștea colibei tale te face fericit”, fixează norma morală pe care ginerele o va încălca. În final, lângă cârciuma arsă, bătrâna pune nenorocirea pe seama sorții și pleacă împreună cu copiii, căci numai cei nevinovați sunt cruțați. Așezat între aceste două momente, destinul protagonistului capătă valoarea unei pilde despre pierderea măsurii.

         În concluzie, Ghiță este construit ca un om obișnuit, pe care un șir de concesii îl înstrăinează de ceilalți și de sine. Prin el, Slavici unește analiza psihologică și viziunea moralistului, arătând că averea dobândită cu prețul conștiinței distruge tocmai fericirea pe care o promitea.
       explanation: Modelul îl alege pe Ghiță, dar poți scrie despre un personaj din orice nuvelă studiată. Ambele secvențe trebuie să dovedească aceeași trăsătură.

id: ro-02
track: ro
paperNumber: 2
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > *3 noiembrie.* Am ajuns la stație după cinci ore de urcuș, cu un rucsac în care am pus prea multe cărți și prea puțini ciorapi. Domnul Iosif Brateș, care a petrecut pe vârful acesta douăzeci și două de ierni, mi-a arătat patul, soba și registrul, în ordinea aceasta. M-a întrebat de ce am cerut postul. I-am răspuns că m-am săturat de oameni și că vreau liniște. „O să ai”, mi-a zis și a ieșit să citească termometrele.
      >
      > *19 noiembrie.* Ceață de unsprezece zile. Din oră în oră ieșim pe platformă, notăm, transmitem. Nu văd nici capătul balustradei. Credeam că aici voi citi tot ce am amânat în facultate, dar stau de o săptămână la aceeași pagină. Îmi lipsesc lucruri de care mă plângeam: vecinul care repeta la trompetă, coada de la brutărie, întrebările mamei. Aseară m-am surprins spunându-i noapte bună ceainicului. Mă întreb dacă cifrele noastre folosesc cuiva sau dacă le trimitem zadarnic la vale.
      >
      > *8 decembrie.* Viscol cum n-am mai pomenit. La trei noaptea era rândul meu și am propus, pe jumătate în glumă, să trecem în registru valorile de la ora două, că tot nu se schimbase nimic. Domnul Brateș nu mi-a răspuns. Și-a pus șuba peste pijama, s-a legat cu frânghia de ușă și a ieșit. S-a întors după un sfert de oră, cu sprâncenele de gheață. Diferența era de două zecimi de grad. „Dacă născocești o singură cifră”, mi-a spus, „nu mai am de ce să le cred pe celelalte.” La patru am ieșit eu. La cinci, tot eu, deși nu mai era rândul meu.
      >
      > *14 ianuarie.* Ne-a chemat prin radio șeful salvamontiștilor. Pe baza măsurătorilor noastre de sâmbătă, închisese traseul prin Valea Seacă și întorsese din drum un grup de treizeci de elevi. Duminică, avalanșa a măturat poteca de la un capăt la altul. Voia doar să știm. Domnul Brateș a dat din cap și a pus de mămăligă. Eu am căutat în registru pagina de sâmbătă și m-am uitat îndelung la scrisul meu strâmb, de om cu mâinile înghețate. Nu-i cunosc pe copiii aceia și n-am să-i cunosc niciodată, dar toată seara m-am gândit la ei ca la niște rude.
      >
      > *2 martie.* Senin. Se văd trei rânduri de munți și, seara, luminile a șapte sate. Le-am învățat numele pe de rost. Peste o săptămână cobor și mi-am făcut o listă cu oamenii pe care vreau să-i văd; a ieșit mai lungă decât lista cărților cu care am urcat. L-am trecut și pe vecinul cu trompeta. Domnul Brateș m-a întrebat, uitându-se în altă parte, dacă să-mi păstreze patul pentru la toamnă. I-am spus că îmi las aici bocancii.
      >
      > Ilinca Vereșan, *Caietul de pe vârf* (jurnal fictiv)
    items:
     - id: ro-02-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *născocești* și al secvenței *pe de rost*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „născocești”, de exemplu „inventezi”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „pe de rost”, de exemplu „pe dinafară”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „născocești” are sensul de „inventezi”, iar secvența „pe de rost” înseamnă „pe dinafară”.
       explanation: Păstrează forma gramaticală a cuvântului și explică expresia ca pe un întreg.
     - id: ro-02-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, numele locului prin care trece traseul închis de salvamontiști.
       rubric:
       - requirement: Menționezi Valea Seacă.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Traseul închis de salvamontiști trece prin Valea Seacă.
       explanation: Informația apare în însemnarea din 14 ianuarie. Ambele cuvinte ale numelui se scriu cu majusculă.
     - id: ro-02-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează o stare trăită de autoare în zilele cu ceață, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi o stare, de exemplu dorul de casă, singurătatea sau îndoiala.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește starea numită.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În zilele cu ceață, autoarea simte dor de viața pe care a lăsat-o în urmă, după cum arată secvența „Îmi lipsesc lucruri de care mă plângeam”.
       explanation: Caută în însemnarea din 19 noiembrie, numește starea cu un substantiv și pune dovada între ghilimele.
     - id: ro-02-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care Iosif Brateș iese în viscol, deși nu este rândul său.
       rubric:
       - requirement: Precizezi că el nu acceptă trecerea în registru a unor valori nemăsurate.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Iosif Brateș iese în viscol deoarece nu acceptă propunerea de a copia valorile de la ora precedentă. Pentru el, o singură informație falsă ar distruge încrederea în întregul registru, așa că îi arată colegei, prin propriul gest, ce înseamnă corectitudinea profesională.
       explanation: Leagă gestul de propunerea care îl provoacă și de replica rostită la întoarcere.
     - id: ro-02-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, efectul pe care îl are asupra autoarei vestea primită la 14 ianuarie.
       rubric:
       - requirement: Precizezi efectul, de exemplu emoția descoperirii rostului muncii sale.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți efectul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Vestea o emoționează pe autoare și îi dezvăluie rostul muncii sale. Recitind pagina din registru, ea înțelege că măsurătorile de a căror utilitate se îndoise au salvat vieți. Deși venise pe munte ca să fugă de oameni, se simte acum legată de niște copii necunoscuți.
       explanation: Nu rezuma întâmplarea cu avalanșa. Arată ce se schimbă în gândurile și în sentimentele autoarei.
     - id: ro-02-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă singurătatea contribuie sau nu la cunoașterea de sine, raportându-te atât la fragmentul din *Caietul de pe vârf*, cât și la experiența personală sau culturală.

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
         Înconjurați mereu de oameni și de mesaje, avem rareori răgazul să ne întrebăm cine suntem. În opinia mea, o perioadă de singurătate contribuie în mod real la cunoașterea de sine.

         În primul rând, depărtarea de ceilalți pune la încercare imaginea pe care ne-am făcut-o despre noi. Autoarea jurnalului „Caietul de pe vârf” urcă la stația meteorologică fiind convinsă că s-a săturat de oameni. După câteva săptămâni, îi lipsesc însă tocmai zgomotele și întrebările care o supărau. Faptul că lista celor pe care vrea să îi revadă ajunge mai lungă decât lista cărților arată că izolarea i-a dezvăluit o nevoie de apropiere pe care nu și-o cunoștea.

         În al doilea rând, în lipsa părerilor din jur, ne deosebim mai ușor dorințele proprii de cele împrumutate. De exemplu, am crezut multă vreme că vreau să studiez dreptul, asemenea prietenilor mei. Într-o vacanță petrecută mai mult singur, la țară, am observat că îmi umpleam zilele desenând case vechi. Atunci am înțeles că mă atrage, de fapt, arhitectura.

         Așadar, atunci când nu devine o fugă definitivă de lume, singurătatea ne ajută să aflăm de cine avem nevoie și ce ne dorim cu adevărat.
       explanation: Compară ce crede autoarea despre sine în prima însemnare cu ce descoperă în ultima. Al doilea argument trebuie să aducă o idee nouă.
- groups:
  - passage: |-
      > [!SOURCE]
      > Pe tocul ușii, tata însemna
      > cât am crescut, cu-o dungă de cărbune;
      > o scară fără capăt se-nălța
      > din vară-n vară, către o minune.
      >
      > Azi casa tace. Varul a căzut,
      > și-n prag adoarme, cenușie, seara.
      > Mă-nclin spre cel din urmă semn știut:
      > ce jos e cerul unde duce scara!
      >
      > Pun palma peste lemnul înnegrit
      > și-aud în el, ca-ntr-o fântână-adâncă,
      > un băiețel ce n-a îmbătrânit
      > și stă pe vârfuri, și așteaptă încă.
      >
      > *Semne*
    items:
     - id: ro-02-item-07
       label: II
       lessonId: ro-poetic-language
       type: structured
       difficulty: 2
       points: 10
       prompt: |-
         Comentează, în minimum 50 de cuvinte, textul dat, evidențiind relația dintre ideea poetică și mijloacele artistice.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Formulezi ideea poetică, de exemplu supraviețuirea copilăriei în amintire.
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
         Poezia exprimă nostalgia copilăriei, vârstă pierdută în timp, dar păstrată vie în amintire. Metafora „o scară fără capăt” transformă semnele de pe tocul ușii într-o imagine a încrederii în viitor.

         Trecutului luminos i se opune prezentul, a cărui pustietate este sugerată de personificările „casa tace” și „adoarme, cenușie, seara”. În final, comparația „ca-ntr-o fântână-adâncă” arată profunzimea memoriei, în care eul liric îl regăsește pe copilul de odinioară. Verbele la prezent „stă” și „așteaptă” îl scot pe acesta de sub puterea timpului.
       explanation: Formulează ideea într-un enunț, apoi arată cum o susțin două sau trei mijloace artistice citate.
- groups:
  - items:
     - id: ro-02-item-08
       label: III
       lessonId: ro-interwar-novel
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **relația dintre două personaje dintr-un roman interbelic studiat**. Ai în vedere următoarele repere:

         - prezentarea statutului social, psihologic și moral al fiecăruia dintre cele două personaje;
         - evidențierea evoluției relației dintre ele, prin două episoade sau secvențe comentate;
         - analiza a două elemente de structură, de compoziție sau de limbaj, semnificative pentru relația dintre personaje (de exemplu: acțiune, conflict, modalități de caracterizare, incipit, final, perspectivă narativă).

         Ordinea reperelor este la alegere. Primești 18 puncte pentru conținut (câte 6 pentru fiecare reper) și 12 pentru redactare. Punctele pentru redactare se acordă numai dacă eseul are minimum 400 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Prezinți statutul social, psihologic și moral al primului personaj.
         maxPoints: 3
         levels:
         - { points: 3, description: Prezentare adecvată și nuanțată }
         - { points: 2, description: Prezentare ezitantă }
         - { points: 1, description: Prezentare schematică sau superficială }
       - requirement: Prezinți statutul social, psihologic și moral al celui de-al doilea personaj.
         maxPoints: 3
         levels:
         - { points: 3, description: Prezentare adecvată și nuanțată }
         - { points: 2, description: Prezentare ezitantă }
         - { points: 1, description: Prezentare schematică sau superficială }
       - requirement: Precizezi cum evoluează relația dintre personaje.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Comentezi o primă secvență relevantă pentru relația lor.
         maxPoints: 2
         levels:
         - { points: 2, description: Comentare adecvată }
         - { points: 1, description: Simplă numire sau rezumare }
       - requirement: Comentezi a doua secvență relevantă pentru relația lor.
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
         Apărut în 1920, „Ion” de Liviu Rebreanu este un roman realist obiectiv, care înfățișează satul ardelenesc de la începutul secolului al XX-lea. Într-o lume în care pământul hotărăște prețuirea omului, căsătoria devine o tranzacție, iar relația dintre Ion și Ana arată urmările tragice ale acestei mentalități.

         Ion Pop al Glanetașului este un țăran sărac din Pripas, al cărui tată a risipit zestrea soției. Harnic și mândru, el trăiește sărăcia ca pe o umilință. Psihologic, este dominat de două patimi, dorința de pământ și iubirea pentru Florica, o fată frumoasă, dar săracă. Moral, se degradează pe măsură ce își urmărește scopul, ajungând viclean și brutal. Ana este fiica lui Vasile Baciu, unul dintre oamenii înstăriți ai satului. Orfană de mamă și crescută de un tată violent, ea este sfioasă, supusă și însetată de afecțiune. Sinceritatea și devotamentul o fac o victimă ușoară.

         Relația lor evoluează de la seducția calculată la înstrăinarea deplină. O primă secvență semnificativă este hora de la începutul romanului. Deși o place pe Florica, Ion o alege la joc pe Ana, pe care tatăl ei vrea să o mărite cu George Bulbuc. Fata ia atenția flăcăului drept iubire, în timp ce el vede în ea calea spre avere. Când Vasile Baciu îl numește, în fața satului, sărăntoc și hoț, dorinței de pământ i se adaugă dorința de răzbunare. Cuplul se întemeiază, așadar, pe o neînțelegere pe care numai unul dintre cei doi o cunoaște.

         O a doua secvență este nunta, obținută după ce Ion o lasă pe Ana însărcinată, pentru a-l sili pe Baciu să cedeze. Mirele pare să înțeleagă abia acum că, împreună cu pământurile, trebuie să o primească și pe fată. El joacă pătimaș cu Florica, iar mireasa, privindu-i, își presimte nenorocirea. Ceremonia care ar trebui să îi unească dezvăluie distanța dintre ei. Bătută apoi și alungată când de soț, când de tată, Ana își pierde orice speranță și se spânzură.

         Un element relevant pentru această relație este structura romanului. Titlurile celor două părți, „Glasul pământului” și „Glasul iubirii”, numesc chemările între care se zbate protagonistul. Ana nu își găsește locul în niciuna: pentru prima este un mijloc, iar pentru a doua, o piedică. După moartea ei și a copilului, Ion o caută din nou pe Florica, acum măritată, și este ucis de George. Construcția simetrică sugerează că sentimentele sacrificate se întorc împotriva celui care le-a nesocotit.

         La fel de important este conflictul exterior dintre Ion și Vasile Baciu. Cei doi se aseamănă, fiindcă și Baciu și-a dobândit averea prin căsătorie, deși el și-a iubit soția. În lupta lor pentru pământ, Ana este tratată ca un obiect de schimb, iar fiecare tocmeală eșuată se preface într-o nouă suferință pentru ea. Conflictul explică de ce apropierea dintre soți este imposibilă: Ion nu vede în femeia de lângă el decât pe fiica adversarului său.

         În concluzie, relația dintre Ion și Ana opune interesul și iubirea, într-o comunitate care îl încurajează pe cel dintâi. Prin destinul celor doi, Rebreanu arată că transformarea unui om în unealtă îl distruge atât pe cel folosit, cât și pe cel care îl folosește.
       explanation: Modelul îi alege pe Ion și pe Ana. Oricare ar fi perechea ta, prezintă ambele statute și alege secvențe din etape diferite ale relației.

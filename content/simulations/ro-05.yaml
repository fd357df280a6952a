id: ro-05
track: ro
paperNumber: 5
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > Până la nouăsprezece ani nu pierdusem niciun concurs. Cântam la pian cu ușurința cu care alții fluieră, învățam o sonată într-o săptămână și îi priveam de sus pe colegii care rămâneau seara în sălile de studiu. Când am plecat la concursul pentru bursa de la Viena, îmi cumpărasem deja un dicționar german și un geamantan nou.
      >
      > Am intrat a șaptea. La jumătatea părții a doua, într-un loc atât de simplu, încât nu-l repetasem niciodată, mâinile mi s-au oprit. Am luat-o de la capăt și s-au oprit în același loc. Țin minte o tuse în fundul sălii, scârțâitul unui scaun și creionul președintelui juriului, așezat încet pe masă. M-am ridicat, m-am înclinat, nu știu de ce, și am ieșit pe ușa greșită, într-o magazie cu pupitre, unde am stat până s-a întunecat.
      >
      > Două luni n-am ridicat capacul pianului. Ocoleam strada Conservatorului și treceam pe celălalt trotuar când zăream un om cu o cutie de vioară. Ai mei vorbeau în șoaptă, ca în casa unui bolnav, și dădeau vina pe juriu, pe instrument, pe curentul din tren. Numai profesoara mea, doamna Olga Severineanu, nu dădea niciun semn. În cele din urmă, am primit de la ea un plic în care se aflau un caiet cu portative, gol, și un bilet: „Scrie-mi partea a doua din memorie. Vino când termini”.
      >
      > M-am așezat la masă furioasă, sigură că isprăvesc până la prânz. N-am putut scrie decât unsprezece măsuri. Cântasem bucata de zeci de ori și nu știam ce note are mâna stângă! O știau degetele, iar eu mă lăsasem dusă de ele ca un călător adormit în căruță. Am deschis partitura și am citit-o, pentru întâia oară, cum citești o scrisoare care îți este adresată. Am descoperit acolo întrebări, răspunsuri, o voce ascunsă care cobora treaptă cu treaptă. Mi-au trebuit trei săptămâni ca să umplu caietul. Doamna Severineanu nici nu l-a deschis. „De patru ani îți spun că nu asculți ce cânți”, mi-a zis, „dar nu mă puteai auzi de atâtea aplauze.”
      >
      > Bursa a luat-o un băiat tăcut, dintre cei care rămâneau seara, și a meritat-o. La Viena am ajuns abia după doisprezece ani, cu același geamantan. Nu voi spune, cum se obișnuiește, că sunt recunoscătoare acelei după-amiezi: mă doare și acum, iar pe unii colegi o întâmplare asemănătoare i-a îndepărtat de muzică pentru totdeauna. Eu am avut norocul unui plic. De aceea țin în sertarul catedrei, pentru studenții mei cei mai străluciți, un teanc de caiete goale.
      >
      > Ruxandra Vălimăreanu, *Partea a doua* (memorii fictive)
    items:
     - id: ro-05-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *isprăvesc* și al secvenței *în cele din urmă*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „isprăvesc”, de exemplu „termin”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „în cele din urmă”, de exemplu „într-un târziu” sau „în final”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „isprăvesc” are sensul de „termin”, iar secvența „în cele din urmă” înseamnă „într-un târziu”.
       explanation: Verbul este aici la persoana I singular, iar secvența arată timpul, nu locul.
     - id: ro-05-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, orașul în care autoarea spera să studieze cu o bursă.
       rubric:
       - requirement: Menționezi orașul Viena.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Autoarea spera să studieze cu o bursă la Viena.
       explanation: Informația apare în primul paragraf. Nu sunt necesare alte amănunte, dar enunțul trebuie să fie complet.
     - id: ro-05-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează atitudinea autoarei față de colegii ei înainte de concurs, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi atitudinea, de exemplu superioritatea sau disprețul.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește atitudinea numită.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: 'Înainte de concurs, autoarea are o atitudine de superioritate față de colegii ei: „îi priveam de sus pe colegii care rămâneau seara în sălile de studiu”.'
       explanation: Ține seama de momentul cerut. Prețuirea din ultimul paragraf aparține altei vârste.
     - id: ro-05-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care profesoara îi cere tinerei să scrie din memorie partea a doua a lucrării.
       rubric:
       - requirement: Precizezi că profesoara vrea să îi arate că nu cunoaște cu adevărat lucrarea.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Profesoara vrea ca tânăra să descopere singură că învățase lucrarea mecanic, fără să o înțeleagă. În fața caietului gol, ea nu se mai poate baza pe reflexele degetelor și nici nu mai poate da vina pe alții, așa că este nevoită să studieze atent partitura.
       explanation: Intenția profesoarei se deduce din rezultatul exercițiului și din replica ei de la sfârșitul paragrafului al patrulea.
     - id: ro-05-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, starea autoarei în cele două luni de după concurs.
       rubric:
       - requirement: Precizezi starea, de exemplu rușinea sau descurajarea.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți starea pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: După concurs, autoarea este copleșită de rușine și de descurajare. Obișnuită numai cu succesul, ea își pierde încrederea în sine și încetează să cânte. Evită locurile și oamenii care îi amintesc de muzică, semn că nu poate încă să își înfrunte eșecul.
       explanation: Textul arată gesturi, nu numește sentimente. Spune tu ce stare trădează ele.
     - id: ro-05-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă talentul este sau nu suficient pentru a atinge performanța, raportându-te atât la fragmentul din *Partea a doua*, cât și la experiența personală sau culturală.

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
         Când admirăm un artist sau un sportiv, suntem tentați să îi punem reușita numai pe seama înzestrării. Din punctul meu de vedere, talentul este un avantaj, dar nu este suficient pentru performanță.

         În primul rând, ușurința de a învăța poate ascunde lipsuri pe care doar munca atentă le înlătură. În fragmentul din „Partea a doua”, tânăra pianistă se blochează tocmai într-un pasaj pe care îl socotise prea simplu pentru a-l repeta. Bursa îi revine unui coleg care studia seară de seară. Contrastul dintre ei arată că, sub presiune, rezistă ceea ce a fost înțeles temeinic, nu ceea ce a fost prins din zbor.

         În al doilea rând, performanța cere puterea de a continua după o înfrângere, iar aceasta ține de caracter. De exemplu, în clubul de înot la care am mers șase ani, cel mai înzestrat coleg a renunțat după primele curse pierdute. La campionatul național a ajuns o fată cu rezultate modeste la început, care își analiza fiecare greșeală și revenea a doua zi în bazin.

         În concluzie, talentul deschide un drum, însă numai munca și perseverența îl duc pe om până la capătul lui.
       explanation: Opoziția dintre autoare și colegul care ia bursa oferă un argument. Exemplul personal trebuie să susțină o altă idee.
- groups:
  - passage: |-
      > [!SOURCE]
      > Am zărit-o pe Irina de la capătul aleii și mi s-a părut că ascunde ceva în carte. Poate că era numai un semn de pagină. Dar de ce a închis-o atât de repede? M-am așezat lângă ea, hotărât să nu întreb nimic, și am simțit numaidecât că tăcerea mea face un zgomot îngrozitor.
      >
      > — Ai venit devreme, mi-a spus.
      >
      > Am întors vorbele acestea pe toate fețele. Era bucurie în ele? Era un reproș? Zâmbea, e adevărat, însă eu îi cunoșteam vreo șapte zâmbete și pe acesta nu-l găseam printre ele. Îmi era rușine de bănuiala mea și, în același timp, țineam la ea ca la o descoperire. Nici astăzi, când scriu, nu știu ce era în cartea aceea. Știu doar că acolo, pe bancă, am început s-o pierd și că vina, cred, a fost a mea.
      >
      > *Semnul de carte*
    items:
     - id: ro-05-item-07
       label: II
       lessonId: ro-perspective
       type: structured
       difficulty: 2
       points: 10
       prompt: |-
         Prezintă, în minimum 50 de cuvinte, perspectiva narativă din fragmentul dat.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi că perspectiva narativă este subiectivă, cu narator-personaj.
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
         Perspectiva narativă este subiectivă, deoarece întâmplarea este relatată de un narator-personaj, la persoana I: „am zărit-o”, „am simțit”, „bănuiala mea”.

         Viziunea este „împreună cu”, iar focalizarea, internă. Naratorul își analizează trăirile contradictorii, dar nu are acces la gândurile Irinei, pe care doar le presupune. Interogațiile „Era bucurie în ele? Era un reproș?” și mărcile incertitudinii, „mi s-a părut”, „poate”, „cred”, arată limitele cunoașterii sale. Cititorul primește astfel o singură versiune a faptelor, tulburată de gelozie.
       explanation: Pe lângă persoana I, arată ce nu poate ști naratorul și cum îi influențează sentimentele relatarea.
- groups:
  - items:
     - id: ro-05-item-08
       label: III
       lessonId: ro-modernism
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **particularități ale unui text poetic studiat, aparținând lui Lucian Blaga**. Ai în vedere următoarele repere:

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
         Poezia „Eu nu strivesc corola de minuni a lumii” deschide volumul de debut al lui Lucian Blaga, „Poemele luminii”, apărut în 1919. Este o artă poetică, deoarece autorul își exprimă în ea concepția despre menirea creatorului și despre raportul acestuia cu universul, anticipând idei pe care le va dezvolta mai târziu în opera sa filosofică.

         Textul aparține modernismului interbelic. O primă trăsătură este intelectualizarea emoției: confesiunea nu pornește de la o întâmplare sentimentală, ci de la o problemă de cunoaștere, exprimată prin metafore cu sensuri multiple, precum lumina și corola. O a doua trăsătură este înnoirea prozodiei. Poetul renunță la strofă, la rimă și la măsura fixă, folosind versul liber și ingambamentul. Fraza trece dintr-un vers în altul, urmând mișcarea gândului, iar un vers foarte scurt, „dar eu”, izolează și pune în lumină atitudinea creatorului.

         Tema poeziei este cunoașterea, înțeleasă ca ocrotire a misterului prin iubire. O primă imagine relevantă este enumerația „în flori, în ochi, pe buze ori morminte”, care numește locurile în care eul întâlnește tainele. Florile pot sugera viața și frumusețea naturii, ochii trimit la suflet, buzele, la cuvânt și la sărut, iar mormintele, la moarte. În numai patru simboluri este cuprinsă întreaga existență. Misterul nu se află, așadar, într-o lume îndepărtată, ci în lucrurile pe lângă care trecem zilnic și pe care poetul refuză să le ucidă cu mintea.

         A doua imagine este ampla comparație cu luna, ale cărei raze nu risipesc taina nopții, ci o sporesc. Spre deosebire de lumina zilei, care fixează contururile, lumina lunii lasă lucrurile să pară mai adânci. La fel procedează poetul, care nu explică lumea, ci o îmbogățește cu înțelesuri noi: „eu cu lumina mea sporesc a lumii taină”. Afirmația este doar în aparență paradoxală, fiindcă arta ne face să vedem cât de neobișnuit este ceea ce credeam cunoscut. Cititorul este chemat, la rândul său, să privească lumea cu uimire și să accepte că unele întrebări sunt mai prețioase decât răspunsurile.

         Un element semnificativ este titlul, reluat în incipit. Pronumele „eu”, așezat pe primul loc, anunță caracterul de confesiune, iar verbul la forma negativă „nu strivesc” exprimă refuzul oricărei violențe asupra lumii. Metafora revelatorie „corola de minuni a lumii” înfățișează universul ca pe o floare, desăvârșită și fragilă, ale cărei petale sunt tainele. Cine le desface pentru a le cerceta distruge întregul, astfel încât titlul conține deja programul poetului.

         Compoziția se întemeiază pe opoziția dintre „lumina mea” și „lumina altora”. Cele două metafore corespund tipurilor de cunoaștere pe care Blaga le va numi luciferică și paradisiacă: prima adâncește misterul, iar a doua îl reduce pe cale logică. Antiteza este susținută de verbe, căci lumina altora „sugrumă” vraja, pe când eul spune „sporesc”, „îmbogățesc” și „iubesc”. Finalul reia simetric enumerația de la început și dezvăluie cauza acestei atitudini, iubirea, care devine astfel o cale de cunoaștere.

         În concluzie, poezia este o artă poetică modernistă atât prin idee, cât și prin expresie. Cu ajutorul metaforei și al versului liber, Blaga definește creația ca pe o formă de respect în fața necunoscutului, iar pe poet, ca pe un păstrător al frumuseții tainice a lumii.
       explanation: Modelul tratează „Eu nu strivesc corola de minuni a lumii”. Citează numai sintagme de care ești sigur și interpretează-le.

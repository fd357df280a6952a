id: ro-04
track: ro
paperNumber: 4
sections:
- groups:
  - passage: |-
      > [!SOURCE]
      > Vineri, cu o oră înainte de film, în fața cinematografului „Lumina” din Dumbrăvița Veche s-a făcut deja coadă. Doamne cu părul proaspăt coafat stau alături de liceeni în hanorace, un bărbat împarte gogoși dintr-o pungă, iar copiii se strecoară râzând printre picioarele tuturor. Lumea se strigă pe nume de pe un trotuar pe altul. Nimeni nu pare grăbit să intre. Cu trei ani în urmă, în sala aceasta locuiau numai porumbeii.
      >
      > Cinematograful s-a închis odată cu fabrica de mobilă și a stat ferecat nouăsprezece ani. Ideea redeschiderii i-a venit unei eleve, Daria Mocănescu, care avea de scris un referat despre o clădire din oraș. „Pe oricine întrebam, nu-mi spunea ce filme a văzut, ci cu cine”, povestește ea. „Bunicii mei s-au cunoscut în rândul opt. Mi-am dat seama că noi nu avem niciun loc despre care să putem spune, peste cincizeci de ani, așa ceva.”
      >
      > Primăria le-a dat cheia, dar niciun leu. În prima sâmbătă au venit șase colegi, cu mături de acasă. Trecătorii se opreau, clătinau din cap și îi asigurau că se ostenesc degeaba. În a patra sâmbătă, un fost tâmplar al fabricii a intrat să le arate că țin greșit șurubelnița și a rămas până seara. După el au venit un electrician, două croitorese și farmacista. Cele o sută optzeci de scaune au fost luate acasă de tot atâtea familii, care le-au îmbrăcat fiecare cu ce stofă a avut. De aceea sala seamănă astăzi cu o cuvertură din petice. Un om de afaceri s-a oferit de curând să le înlocuiască pe toate cu fotolii noi. I s-a mulțumit frumos și a fost îndrumat spre acoperiș. „Fiecare își caută scaunul lui și îl arată rudelor”, spune Daria. „În doi ani n-am găsit o zgârietură pe ele.”
      >
      > Sus, în cabină, îl găsesc pe Gavril Pașcu, vechiul proiecționist. Are șaptezeci și nouă de ani și poartă cravată. În toți anii în care sala a fost închisă, a venit lunar, pe scara din dos, să ungă aparatul, fără să-i ceară cineva și fără să-l plătească nimeni. Acum filmele rulează de pe un calculator, de care se ocupă doi băieți dintr-a zecea, însă lumina o stinge tot el. „Nu se stinge dintr-odată”, mă lămurește. „Se lasă încet, ca seara, să aibă omul vreme să-și uite necazurile.”
      >
      > Filmul din seara aceasta poate fi văzut de oricine acasă, pe telefon. Îi spun asta unei doamne din rândul al treilea, care mă privește cu milă. „Acasă, dacă râd singură, se sperie pisica”, îmi răspunde. Apoi becurile pălesc pe nesimțite, foșnetul se potolește și o sută optzeci de oameni ridică ochii în același timp.
      >
      > Tudor Aldescu, *Rândul opt* (reportaj fictiv)
    items:
     - id: ro-04-item-01
       label: I.A.1
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Indică sensul din text al cuvântului *ferecat* și al secvenței *de curând*. Răspunde în enunțuri.
       rubric:
       - requirement: Indici sensul cuvântului „ferecat”, de exemplu „încuiat”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Indici sensul secvenței „de curând”, de exemplu „recent”.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În text, cuvântul „ferecat” are sensul de „încuiat”, iar secvența „de curând” înseamnă „recent”.
       explanation: Un sinonim este potrivit dacă îl poți pune în enunț fără să schimbi înțelesul.
     - id: ro-04-item-02
       label: I.A.2
       lessonId: ro-reading
       type: structured
       difficulty: 1
       points: 6
       prompt: Menționează, într-un enunț, meseria primului adult care li se alătură elevilor la lucru.
       rubric:
       - requirement: Menționezi meseria de tâmplar.
         maxPoints: 4
         levels: [{ points: 4, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Primul adult care li se alătură elevilor este de meserie tâmplar.
       explanation: Al treilea paragraf numește mai multe meserii. Urmărește ordinea în care sosesc oamenii.
     - id: ro-04-item-03
       label: I.A.3
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Precizează o trăsătură morală a lui Gavril Pașcu, justificându-ți răspunsul cu o secvență semnificativă din text.
       rubric:
       - requirement: Precizezi o trăsătură morală, de exemplu devotamentul sau sensibilitatea.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Citezi o secvență care dovedește trăsătura numită.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Gavril Pașcu este devotat meseriei sale, fiindcă, și după închiderea sălii, „a venit lunar, pe scara din dos, să ungă aparatul”.
       explanation: Trăsătura nu este numită în text. Dedu-o dintr-o faptă sau dintr-o replică, pe care apoi o citezi.
     - id: ro-04-item-04
       label: I.A.4
       lessonId: ro-reading
       type: structured
       difficulty: 2
       points: 6
       prompt: Explică motivul pentru care oferta de înlocuire a scaunelor este refuzată.
       rubric:
       - requirement: Precizezi că localnicii sunt atașați de scaunele pe care le-au reparat.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Explici motivul pe baza textului.
         maxPoints: 2
         levels:
         - { points: 2, description: Explicație clară și nuanțată }
         - { points: 1, description: Încercare de explicare }
       - { requirement: Formulezi răspunsul în enunț., maxPoints: 1 }
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: Oferta este refuzată deoarece localnicii sunt atașați de scaunele pe care le-au tapițat ei înșiși. Acestea dovedesc contribuția fiecărei familii și îi fac pe oameni să fie mândri de sală și să o îngrijească, legătură pe care niște fotolii noi ar șterge-o.
       explanation: Motivul se deduce din istoria scaunelor și din cuvintele Dariei de la sfârșitul paragrafului.
     - id: ro-04-item-05
       label: I.A.5
       lessonId: ro-reading
       type: structured
       difficulty: 3
       points: 6
       prompt: Prezintă, în 30–50 de cuvinte, atmosfera din fața cinematografului, așa cum reiese din primul paragraf.
       rubric:
       - requirement: Precizezi atmosfera, de exemplu una de sărbătoare.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Prezinți atmosfera pe baza primului paragraf.
         maxPoints: 2
         levels:
         - { points: 2, description: Prezentare adecvată și nuanțată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Te încadrezi în 30–50 de cuvinte.
         maxPoints: 1
         minWordCount: 30
         maxWordCount: 50
       - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
       modelAnswer: În fața cinematografului domnește o atmosferă de sărbătoare, caldă și însuflețită. Oameni de toate vârstele sosesc devreme, se salută și împart bunătăți, ca într-o familie. Râsetele copiilor și lipsa grabei arată că întâlnirea îi bucură la fel de mult ca filmul.
       explanation: Numește atmosfera, apoi interpretează două sau trei detalii numai din paragraful indicat.
     - id: ro-04-item-06
       label: I.B
       lessonId: ro-argumentation
       type: structured
       difficulty: 2
       points: 20
       prompt: |-
         Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă inițiativele tinerilor pot sau nu să schimbe viața unei comunități, raportându-te atât la reportajul *Rândul opt*, cât și la experiența personală sau culturală.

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
         Despre tineri se spune adesea că nu au nici bani, nici destulă experiență pentru a schimba ceva. Eu consider că inițiativele lor pot transforma viața unei comunități.

         În primul rând, entuziasmul tinerilor îi pune în mișcare și pe cei care s-au resemnat. În reportajul „Rândul opt”, câțiva elevi încep să curețe un cinematograf părăsit, deși trecătorii îi descurajează. Perseverența lor îi atrage treptat pe meseriași, apoi familii întregi. Câștigul depășește repararea unei clădiri, pentru că locuitorii redescoperă bucuria de a fi împreună și capătă încredere în propriile puteri.

         În al doilea rând, tinerii au priceperi noi, prin care pot răspunde unor nevoi trecute cu vederea. De exemplu, clasa mea a organizat la biblioteca din cartier întâlniri în care i-am învățat pe vârstnici să folosească telefonul. După câteva săptămâni, mulți își făceau singuri programările la medic și vorbeau cu nepoții plecați în străinătate. Biblioteca a păstrat programul, iar vecini care abia se salutau au ajuns să se viziteze.

         În concluzie, chiar și cu mijloace modeste, tinerii pot produce schimbări durabile, deoarece aduc idei noi și le redau celorlalți dorința de a se implica.
       explanation: Arată ce se schimbă în viața orașului, nu doar în clădire, și adaugă un exemplu concret din afara textului.
- groups:
  - passage: |-
      > [!SOURCE]
      > Domnișoara Aglaia Pârvu, diriginta poștei, era o femeie înaltă și uscată, cu părul cărunt strâns într-un coc din care nu îndrăznea să scape niciun fir. Aspră și tăcută, închidea ghișeul la patru fix, chiar dacă omul își avea degetele pe pervaz.
      >
      > — Are o ștampilă în loc de inimă, zicea despre ea factorul.
      >
      > În ajunul Crăciunului, baba Ioana veni, ca în fiecare săptămână, să întrebe dacă nu i-a trimis ceva feciorul. Nu-i trimisese nimic de doi ani. Domnișoara se uită la ghetele bătrânei, legate cu sfoară, răsfoi îndelung registrul, apoi se întoarse cu spatele și scoase din poșetă banii puși deoparte pentru palton.
      >
      > — Ai un mandat. Iscălește aici și nu mai plânge, că-mi uzi hârtiile!
      >
      > Toată iarna aceea umblă în pardesiu, spunând oricui o întreba că frigul întărește sănătatea.
      >
      > *Mandatul*
    items:
     - id: ro-04-item-07
       label: II
       lessonId: ro-characterization
       type: structured
       difficulty: 2
       points: 10
       prompt: |-
         Prezintă, în minimum 50 de cuvinte, două modalități de caracterizare a Aglaiei Pârvu, identificate în fragmentul dat.

         Primești 6 puncte pentru conținut și 4 pentru redactare. Punctele pentru redactare se acordă numai dacă răspunsul are minimum 50 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi două modalități de caracterizare (câte un punct).
         maxPoints: 2
       - requirement: Prezinți prima modalitate pe baza fragmentului.
         maxPoints: 2
         levels:
         - { points: 2, description: Exemplu din text și trăsătură explicată }
         - { points: 1, description: Încercare de prezentare }
       - requirement: Prezinți a doua modalitate pe baza fragmentului.
         maxPoints: 2
         levels:
         - { points: 2, description: Exemplu din text și trăsătură explicată }
         - { points: 1, description: Încercare de prezentare }
       - { requirement: Folosești limba literară și rămâi la subiect., maxPoints: 1, minWordCount: 50 }
       - { requirement: Ideile se înlănțuie logic., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
       modelAnswer: |-
         O primă modalitate este caracterizarea directă, făcută de narator. Portretul fizic, „înaltă și uscată”, și cel moral, „aspră și tăcută”, conturează imaginea unei funcționare rigide.

         A doua modalitate, caracterizarea indirectă prin fapte, corectează această impresie. Aglaia îi dă bătrânei „banii puși deoparte pentru palton”, lăsând-o să creadă că vin de la fiul ei. Gestul dezvăluie generozitate și delicatețe, iar tăinuirea lui dovedește discreție. Din contrastul celor două modalități rezultă un personaj care își ascunde bunătatea sub o mască severă.
       explanation: Pentru fiecare modalitate, scrie numele ei, un exemplu din fragment și trăsătura pe care o dezvăluie.
- groups:
  - items:
     - id: ro-04-item-08
       label: III
       lessonId: ro-comedy
       type: structured
       difficulty: 3
       points: 30
       prompt: |-
         Redactează un eseu de minimum 400 de cuvinte, în care să prezinți **particularități ale unei comedii studiate**. Ai în vedere următoarele repere:

         - evidențierea a două trăsături care permit încadrarea comediei într-o perioadă, într-un curent cultural sau literar ori într-o orientare tematică;
         - comentarea a două scene sau secvențe relevante pentru tema comediei;
         - analiza a două elemente de structură, de compoziție sau de limbaj, semnificative pentru text (de exemplu: titlu, acțiune, conflict dramatic, notațiile autorului, surse ale comicului, registre stilistice).

         Ordinea reperelor este la alegere. Primești 18 puncte pentru conținut (câte 6 pentru fiecare reper) și 12 pentru redactare. Punctele pentru redactare se acordă numai dacă eseul are minimum 400 de cuvinte și dezvoltă subiectul propus.
       rubric:
       - requirement: Precizezi perioada, curentul sau orientarea tematică a comediei.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Numești două trăsături care susțin încadrarea (câte un punct).
         maxPoints: 2
       - requirement: Ilustrezi cele două trăsături pe baza textului (câte un punct).
         maxPoints: 2
       - requirement: Precizezi tema textului.
         maxPoints: 2
         levels: [{ points: 2, description: Cerință îndeplinită }]
       - requirement: Comentezi o primă scenă relevantă pentru temă.
         maxPoints: 2
         levels:
         - { points: 2, description: Comentare adecvată }
         - { points: 1, description: Simplă numire sau rezumare }
       - requirement: Comentezi a doua scenă relevantă pentru temă.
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
         Reprezentată pentru prima dată în 1884, „O scrisoare pierdută” de I. L. Caragiale este o comedie de moravuri în patru acte. Scrisă în epoca marilor clasici, piesa dezvăluie distanța dintre principiile pe care oamenii politici le proclamă și interesele care îi conduc.

         Comedia se încadrează în realism, în primul rând, prin observarea critică a societății contemporane autorului. Acțiunea se petrece în capitala unui județ de munte, în timpul alegerilor, iar lipsa unui nume al orașului sugerează că moravurile înfățișate se găsesc pretutindeni. În al doilea rând, personajele sunt tipice pentru mediul lor: Cațavencu este demagogul, Pristanda este funcționarul slugarnic, iar Cetățeanul turmentat îl reprezintă pe alegătorul dezorientat. Purtarea fiecăruia se explică prin locul pe care îl ocupă în mecanismul puterii.

         Tema piesei este degradarea vieții publice și private, surprinsă în lupta pentru un mandat de deputat. O primă scenă relevantă este numărarea steagurilor, din actul I. Polițaiul Pristanda, care a primit bani pentru patruzeci și patru de steaguri, le socotește de mai multe ori pe aceleași, ca să ascundă că a cumpărat mai puține. Prefectul Tipătescu înțelege înșelătoria, dar o tolerează amuzat, deoarece are nevoie de un om credincios. Scena arată că administrația funcționează prin complicitate, micul furt fiind răsplata supunerii.

         O a doua secvență este sosirea lui Agamemnon Dandanache, în ultimul act. După ce fruntașii locali s-au înfruntat pentru candidatură, mandatul îi revine unui necunoscut trimis de la centru. Acesta le povestește senin lui Tipătescu și Zoei că a obținut sprijinul tot prin șantaj, cu o scrisoare de dragoste, pe care o păstrează pentru altă ocazie. Repetarea situației dovedește că întâmplarea din județ nu este un accident, ci regula întregului sistem, în care învinge cel mai lipsit de scrupule. Votul cetățenilor nu hotărăște nimic, de vreme ce numele câștigătorului este cunoscut dinainte, iar alegerile se reduc la o serbare cu muzică și discursuri.

         Un element semnificativ este conflictul dramatic, declanșat de pierderea scrisorii trimise de Tipătescu Zoei, soția lui Zaharia Trahanache. Ajuns în posesia ei, Cațavencu amenință că o publică dacă nu este susținut în alegeri. Tensiunea crește prin acumulare: Farfuridi și Brânzovenescu se tem de trădare, Trahanache descoperă o poliță falsificată, iar întrunirea electorală se încheie cu o încăierare. Rămas fără scrisoare, șantajistul acceptă să conducă manifestația în cinstea rivalului. Împăcarea generală arată că adversarii nu au fost despărțiți de nicio convingere.

         La fel de important este comicul de limbaj, prin care personajele se demască singure. Pristanda deformează cuvintele, spunând „famelie” și „renumerație”, iar ticul său verbal produce alăturarea absurdă „curat murdar”. Trahanache amână orice hotărâre cerând „puțintică răbdare”, în timp ce Cațavencu se contrazice cu emfază, afirmând că industria română este sublimă, dar „lipsește cu desăvârșire”. Asemenea greșeli nu stârnesc doar râsul, ci trădează incultura și golul de gândire ale celor care pretind că vorbesc în numele țării.

         În concluzie, „O scrisoare pierdută” construiește, dintr-o întâmplare măruntă, imaginea unei societăți în care instituțiile moderne acoperă interese personale. Prin tipurile create, prin conflictul condus cu precizie și prin limbajul memorabil, comedia rămâne actuală, iar veselia finalului îi lasă spectatorului un gust amar, căci nimic nu s-a îndreptat.
       explanation: Modelul tratează „O scrisoare pierdută”. După fiecare scenă amintită, spune ce arată ea despre temă, altfel rămâi la rezumat.

- id: soc-church-01
  lessonId: soc-church
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Pe ce distincție se întemeiază orice religie, după Durkheim?
  answer: sacru și profan
  distractors:
    - text: legal și ilegal
      feedback: Aceasta este distincția dreptului.
    - text: public și privat
      feedback: Aceasta desparte sfere ale vieții sociale.
    - text: cler și mireni
      feedback: Nu toate religiile au un cler specializat.
  explanation: Orice religie pune deoparte lucruri venerate, separate de cele obișnuite.
- id: soc-church-02
  lessonId: soc-church
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este ecumenismul?
  answer: apropierea dintre bisericile creștine
  distractors:
    - text: desprinderea unui grup de o biserică mare
      feedback: Așa apare adesea o sectă.
    - text: conducerea statului de către cler
      feedback: Aceasta este teocrația.
    - text: credința în mai multe divinități
      feedback: Acesta este politeismul.
  explanation: Ecumenismul promovează dialogul și colaborarea dintre confesiunile creștine.
- id: soc-church-03
  lessonId: soc-church
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Procesul prin care scade influența religiei asupra vieții sociale se numește {{1}}.
  blanks:
    - { kind: text, value: secularizare, alternatives: [secularizarea, laicizare, laicizarea] }
  explanation: Prin secularizare, instituțiile și conduitele ies treptat de sub autoritatea religiei.
- id: soc-church-04
  lessonId: soc-church
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: La ce întrebare despre religie poate răspunde sociologia?
  answer: Cum variază practica religioasă între sat și oraș?
  distractors:
    - text: Care dintre religii este cea adevărată?
      feedback: Adevărul unei credințe nu se verifică prin date sociale.
    - text: Ce se întâmplă cu sufletul după moarte?
      feedback: Aceasta este o întrebare teologică.
    - text: Ce credință ar trebui să aleagă tinerii?
      feedback: Răspunsul ar fi o judecată de valoare.
  explanation: Sociologia studiază manifestările observabile ale religiei.
- id: soc-church-05
  lessonId: soc-church
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Românii dintr-un oraș străin se întâlnesc la slujbă și ajung să se simtă o comunitate. Ce funcție a bisericii predomină?
  answer: integrarea socială
  distractors:
    - text: controlul social
      feedback: Nu este descurajată nicio abatere.
    - text: asistența materială
      feedback: Nu se împart ajutoare.
    - text: legitimarea puterii
      feedback: Nu este justificată autoritatea nimănui.
  explanation: Ritualurile comune întăresc solidaritatea și identitatea de grup.
- id: soc-church-06
  lessonId: soc-church
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază autorul cu efectul social al religiei pe care l-a subliniat.
  pairs:
    - { left: Durkheim, right: întărește coeziunea }
    - { left: Marx, right: justifică inegalitățile }
    - { left: Weber, right: poate favoriza schimbarea economică }
  explanation: Durkheim privește religia prin solidaritate, Marx, prin dominație, iar Weber, prin influența ei asupra acțiunii.
- id: soc-church-07
  lessonId: soc-church
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care practică religioasă este un rit de trecere?
  answer: cununia
  distractors:
    - text: postul
      feedback: Postul se repetă, fără să schimbe statusul.
    - text: predica
      feedback: Predica transmite învățături.
    - text: rugăciunea
      feedback: Rugăciunea obișnuită nu conferă o poziție nouă.
  explanation: Un rit de trecere marchează schimbarea statusului, aici intrarea în rândul celor căsătoriți.
- id: soc-church-08
  lessonId: soc-church
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un grup religios mic, format din convertiți, s-a desprins de o confesiune și respinge valorile societății. Ce tip sociologic ilustrează?
  answer: secta
  distractors:
    - text: biserica
      feedback: Biserica este mare și integrată în societate.
    - text: denominațiunea
      feedback: Denominațiunea acceptă societatea și celelalte confesiuni.
    - text: teocrația
      feedback: Teocrația este un mod de conducere a statului.
  explanation: În sens sociologic, secta se definește prin adeziune voluntară și tensiune cu societatea.
- id: soc-church-09
  lessonId: soc-church
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un stat laic poate avea o populație în mare parte credincioasă.
  answer: true
  explanation: Laicitatea separă puterea politică de cea religioasă, fără să îngrădească credința cetățenilor.
- id: soc-church-10
  lessonId: soc-church
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce raport există în România între stat și cultele religioase?
  answer: Cultele sunt autonome față de stat.
  distractors:
    - text: Cultul majoritar este religie de stat.
      feedback: România nu are religie de stat.
    - text: Guvernul stabilește doctrina cultelor.
      feedback: Aceasta ar încălca autonomia lor.
    - text: Cultele aprobă legile țării.
      feedback: Cultele nu au putere legislativă.
  explanation: Constituția garantează libertatea religioasă și autonomia cultelor.
- id: soc-church-11
  lessonId: soc-church
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce schimbare ilustrează secularizarea obiectivă, adică instituțională?
  answer: Evidența căsătoriilor trece de la parohii la primării.
  distractors:
    - text: Tinerii se roagă mai rar decât bunicii lor.
      feedback: Aceasta este o schimbare în plan subiectiv.
    - text: Două confesiuni încep un dialog teologic.
      feedback: Dialogul nu reduce autoritatea religiei.
    - text: Clerul primește dreptul de a judeca procese.
      feedback: Aceasta ar spori puterea bisericii.
  explanation: În secularizarea obiectivă, atribuții ale bisericii sunt preluate de instituții laice.
- id: soc-church-12
  lessonId: soc-church
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un izvor este venerat de o comunitate, dar este obișnuit pentru alta. Cum explică sociologul diferența?
  answer: Caracterul sacru este atribuit de comunitate.
  distractors:
    - text: Caracterul sacru ține de compoziția fizică a apei.
      feedback: Apa este aceeași pentru ambele comunități.
    - text: Una dintre comunități are o credință falsă.
      feedback: Sociologul nu judecă adevărul credințelor.
    - text: Venerația se transmite pe cale biologică.
      feedback: Ea se învață prin socializare.
  explanation: Din perspectivă sociologică, un lucru este sacru prin semnificația pe care i-o dă grupul.
- id: soc-state-01
  lessonId: soc-state
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce elemente trebuie să reunească orice stat?
  answer: teritoriu, populație, putere suverană
  distractors:
    - text: teritoriu, limbă unică, religie comună
      feedback: Un stat poate avea mai multe limbi și religii.
    - text: parlament, partide, alegeri libere
      feedback: Există și state nedemocratice.
    - text: populație, monedă proprie, președinte
      feedback: Unele state nu au monedă proprie sau președinte.
  explanation: Statul exercită o putere suverană asupra populației de pe un teritoriu.
- id: soc-state-02
  lessonId: soc-state
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază instituția statului român cu sarcina ei principală.
  pairs:
    - { left: Parlamentul, right: adoptă legile }
    - { left: Guvernul, right: conduce administrația publică }
    - { left: instanțele, right: soluționează litigiile }
  explanation: Cele trei sarcini corespund puterilor legislativă, executivă și judecătorească.
- id: soc-state-03
  lessonId: soc-state
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce monopol definește statul, după Max Weber?
  answer: folosirea legitimă a forței
  distractors:
    - text: producerea tuturor bunurilor
      feedback: Bunurile pot fi produse de firme private.
    - text: educarea copiilor
      feedback: Educă și familia, și școlile private.
    - text: informarea populației
      feedback: Presa poate fi independentă de stat.
  explanation: Numai statul poate folosi sau autoriza în mod legitim constrângerea fizică.
- id: soc-state-04
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un conducător fără funcție este urmat pentru că oamenii îl cred înzestrat cu însușiri excepționale. Ce autoritate are?
  answer: carismatică
  distractors:
    - text: tradițională
      feedback: Aceasta s-ar întemeia pe obicei și moștenire.
    - text: rațional-legală
      feedback: Aceasta ar decurge dintr-o funcție obținută legal.
    - text: birocratică
      feedback: Birocrația aplică reguli impersonale.
  explanation: Autoritatea carismatică vine din încrederea în calitățile personale ale liderului.
- id: soc-state-05
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce activitate ține de funcțiile externe ale statului?
  answer: negocierea unui tratat de alianță
  distractors:
    - text: plata alocațiilor pentru copii
      feedback: Aceasta ține de funcția socială, internă.
    - text: păstrarea ordinii publice în orașe
      feedback: Ordinea publică este o funcție internă.
    - text: organizarea examenelor naționale
      feedback: Educația ține de funcțiile interne.
  explanation: Funcțiile externe privesc apărarea și raporturile cu alte state.
- id: soc-state-06
  lessonId: soc-state
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Orice republică are un regim politic democratic.
  answer: false
  explanation: Republica este o formă de guvernământ. România comunistă era republică, fără să fie democrație.
- id: soc-state-07
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație încalcă separația puterilor în stat?
  answer: Un ministru îi dictează unui judecător sentința.
  distractors:
    - text: O instanță anulează un act ilegal al Guvernului.
      feedback: Acesta este un control legitim între puteri.
    - text: Parlamentul adoptă o moțiune de cenzură.
      feedback: Moțiunea este un mijloc constituțional de control.
    - text: Guvernul trimite Parlamentului un proiect de lege.
      feedback: Guvernul propune, dar Parlamentul decide.
  explanation: Executivul nu poate hotărî în locul justiției, care trebuie să fie independentă.
- id: soc-state-08
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce trăsătură are birocrația în modelul lui Weber?
  answer: aplicarea impersonală a unor reguli scrise
  distractors:
    - text: moștenirea funcțiilor în familie
      feedback: Moștenirea ține de autoritatea tradițională.
    - text: devotamentul față de persoana șefului
      feedback: Funcționarul se supune regulii, nu persoanei.
    - text: lipsa oricărei ierarhii între posturi
      feedback: Birocrația este strict ierarhizată.
  explanation: Birocrația tratează cazurile la fel, după proceduri, prin funcționari specializați.
- id: soc-state-09
  lessonId: soc-state
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Însușirea puterii de stat de a fi supremă în interior și independentă în exterior se numește {{1}}.
  blanks:
    - { kind: text, value: suveranitate, alternatives: [suveranitatea, suveranitate de stat] }
  explanation: Un stat suveran nu este subordonat altei puteri, din interior sau din afară.
- id: soc-state-10
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O țară are un președinte ales și este alcătuită din state membre cu parlamente și guverne proprii. Cum se clasifică?
  answer: republică federală
  distractors:
    - text: republică unitară
      feedback: Statul unitar nu este alcătuit din state membre.
    - text: monarhie federală
      feedback: Șeful statului este un președinte ales.
    - text: monarhie unitară
      feedback: Țara nu are monarh și nici structură unitară.
  explanation: Președintele ales indică forma de guvernământ, iar statele membre indică structura.
- id: soc-state-11
  lessonId: soc-state
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce deosebește un regim totalitar de unul autoritar?
  answer: controlul ideologic asupra întregii vieți private
  distractors:
    - text: îngrădirea partidelor de opoziție
      feedback: Ea apare în ambele regimuri.
    - text: concentrarea puterii în puține mâini
      feedback: Ea este comună celor două regimuri.
    - text: lipsa unor alegeri libere și corecte
      feedback: Alegerile libere lipsesc în ambele.
  explanation: Regimul autoritar cere supunere politică; cel totalitar vrea să stăpânească și gândirea, și viața personală.
- id: soc-state-12
  lessonId: soc-state
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O grupare înarmată ocupă un oraș, iar locuitorii i se supun numai de frică. Ce deține gruparea, în termeni sociologici?
  answer: putere fără legitimitate
  distractors:
    - text: autoritate rațional-legală
      feedback: Ea nu a obținut conducerea prin reguli recunoscute.
    - text: legitimitate fără putere
      feedback: Gruparea își impune voința, deci are putere.
    - text: autoritate carismatică
      feedback: Carisma produce devotament, nu simplă frică.
  explanation: Puterea devine autoritate numai dacă este recunoscută ca îndreptățită.
- id: soc-parties-ngos-01
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce scop deosebește partidul politic de celelalte organizații?
  answer: cucerirea și exercitarea puterii
  distractors:
    - text: apărarea drepturilor salariaților
      feedback: Acesta este scopul sindicatului.
    - text: obținerea și împărțirea profitului
      feedback: Acesta este scopul unei firme.
    - text: influențarea opiniei publice
      feedback: O urmăresc și ONG-urile, și presa.
  explanation: Partidul participă la alegeri pentru a ajunge să guverneze.
- id: soc-parties-ngos-02
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este o organizație neguvernamentală?
  answer: privată, voluntară și nonprofit
  distractors:
    - text: publică, obligatorie și nonprofit
      feedback: ONG-ul se formează prin asociere liberă.
    - text: privată, voluntară și comercială
      feedback: Aceasta este o firmă.
    - text: publică, electorală și ierarhică
      feedback: ONG-ul nu aparține statului și nu urmărește puterea.
  explanation: ONG-ul este creat liber de cetățeni și nu împarte profit.
- id: soc-parties-ngos-03
  lessonId: soc-parties-ngos
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază orientarea unui partid cu tema lui centrală.
  pairs:
    - { left: liberală, right: libertatea individuală }
    - { left: conservatoare, right: păstrarea tradiției }
    - { left: social-democrată, right: redistribuirea veniturilor }
    - { left: ecologistă, right: protecția mediului }
  explanation: Doctrinele se deosebesc prin valoarea pe care o așază pe primul loc.
- id: soc-parties-ngos-04
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un partid parlamentar rămâne în opoziție după alegeri. Ce rol îi revine?
  answer: să controleze puterea și să ofere alte soluții
  distractors:
    - text: să numească miniștrii și prefecții
      feedback: Funcțiile executive revin celor care guvernează.
    - text: să judece abaterile guvernanților
      feedback: Judecata aparține instanțelor.
    - text: să își suspende activitatea un mandat
      feedback: Opoziția lucrează și între alegeri.
  explanation: Opoziția supraveghează guvernarea și face posibilă alternanța la putere.
- id: soc-parties-ngos-05
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un partid își selectează tinerii promițători și îi pregătește pentru funcția de primar. Ce funcție îndeplinește?
  answer: recrutarea conducătorilor
  distractors:
    - text: mobilizarea alegătorilor
      feedback: Aceasta înseamnă aducerea cetățenilor la vot.
    - text: controlul guvernării
      feedback: Nu este verificată activitatea puterii.
    - text: reunirea intereselor sociale
      feedback: Aceasta se face prin alcătuirea programului.
  explanation: Partidele aleg și formează persoanele care vor ocupa funcții publice.
- id: soc-parties-ngos-06
  lessonId: soc-parties-ngos
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un ONG poate colabora cu o primărie fără să își piardă caracterul neguvernamental.
  answer: true
  explanation: „Neguvernamental” înseamnă că organizația nu este subordonată statului, nu că refuză colaborarea.
- id: soc-parties-ngos-07
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce organizație face parte din societatea civilă?
  answer: o asociație a pacienților
  distractors:
    - text: un inspectorat școlar județean
      feedback: Inspectoratul este o instituție publică.
    - text: un consiliu local
      feedback: Consiliul este o autoritate publică, chiar dacă este ales.
    - text: o instanță de drept civil
      feedback: Instanțele aparțin puterii judecătorești.
  explanation: Societatea civilă cuprinde asocierile libere ale cetățenilor, distincte de stat.
- id: soc-parties-ngos-08
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O uniune a fermierilor cere schimbarea unei legi, dar nu propune candidați la alegeri. În ce calitate acționează?
  answer: grup de presiune
  distractors:
    - text: partid de opoziție
      feedback: Un partid ar urmări să ajungă la guvernare.
    - text: partid de masă
      feedback: Numărul membrilor nu o transformă în partid.
    - text: autoritate publică
      feedback: Ea nu poate lua decizii obligatorii.
  explanation: Grupul de presiune influențează puterea în folosul unei categorii, fără să o preia.
- id: soc-parties-ngos-09
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pe ce se sprijină un partid de cadre, după Duverger?
  answer: pe influența câtorva notabili
  distractors:
    - text: pe cotizațiile unei mase de membri
      feedback: Acesta este partidul de masă.
    - text: pe interzicerea celorlalte partide
      feedback: Aceasta definește monopartidismul.
    - text: pe refuzul de a candida
      feedback: Și partidul de cadre participă la alegeri.
  explanation: Partidul de cadre are puțini membri, dar cu prestigiu, relații și resurse.
- id: soc-parties-ngos-10
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Într-o țară sunt înregistrate zece partide, dar de un secol aceleași două obțin aproape toate mandatele și guvernează pe rând. Ce sistem de partide are?
  answer: bipartidist
  distractors:
    - text: multipartidist
      feedback: Contează partidele cu șanse reale, nu cele înregistrate.
    - text: monopartidist
      feedback: Există concurență și alternanță.
    - text: de coaliție
      feedback: Cele două guvernează pe rând, nu împreună.
  explanation: În bipartidism pot exista și partide mici, dar numai două ajung să guverneze.
- id: soc-parties-ngos-11
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce faptă contrazice caracterul nonprofit al unei asociații?
  answer: Împarte excedentul anual între fondatori.
  distractors:
    - text: Plătește salariul unui contabil.
      feedback: Un ONG poate avea angajați.
    - text: Vinde felicitări ca să își susțină cauza.
      feedback: Veniturile folosite pentru scop sunt îngăduite.
    - text: Primește o sponsorizare de la o bancă.
      feedback: Sponsorizarea este o sursă obișnuită de finanțare.
  explanation: O organizație nonprofit poate avea venituri, dar nu le distribuie ca profit.
- id: soc-parties-ngos-12
  lessonId: soc-parties-ngos
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Organizația „Bani la vedere”, susținută din donații, verifică prin voluntari cheltuielile primăriilor. Organizația „Alternativa” a pierdut alegerile, iar parlamentarii ei critică bugetul și propun altul.

    Identifică tipul fiecărei organizații, precizează o asemănare și o deosebire între ele și argumentează că societatea civilă este necesară democrației.
  rubric:
    - requirement: Identifică ONG-ul și partidul de opoziție (câte 1 punct).
      maxPoints: 2
    - requirement: Precizează o asemănare și o deosebire (câte 2 puncte).
      maxPoints: 4
    - requirement: Formulează un argument (2 puncte) și îl susține cu un exemplu (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    „Bani la vedere” este un **ONG**, iar „Alternativa” este un **partid de opoziție**. Amândouă sunt organizații voluntare care supraveghează puterea. Partidul vrea să ajungă la guvernare, pe când ONG-ul vrea doar să o influențeze.

    Societatea civilă este necesară deoarece le permite cetățenilor să controleze autoritățile și între alegeri. De exemplu, verificarea cheltuielilor unei primării descurajează risipa și corupția.
  explanation: Criteriul hotărâtor este raportul organizației cu puterea politică.
- id: soc-state-13
  lessonId: soc-state
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare principiu al statului democratic cu înțelesul lui.
  pairs:
    - { left: suveranitatea națională, right: izvorul puterii este întregul popor }
    - { left: pluralismul, right: mai multe partide și organizații concurează }
    - { left: separația puterilor, right: 'legiferarea, guvernarea și judecata revin unor instituții diferite' }
  explanation: Primul principiu arată cui îi aparține puterea, al doilea, cum se concurează pentru ea, iar al treilea, cum este împărțită în stat.
- id: soc-state-14
  lessonId: soc-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cetățenii nu votează ei înșiși fiecare lege, ci le încredințează această sarcină unor parlamentari, pentru patru ani. Ce principiu se aplică?
  answer: delegarea puterii
  distractors:
    - text: separația puterilor
      feedback: Aceasta privește raportul dintre instituții, nu pe cel dintre alegători și aleși.
    - text: democrația directă
      feedback: În democrația directă, cetățenii decid ei înșiși.
    - text: supremația constituției
      feedback: Situația nu compară o lege cu legea fundamentală.
  explanation: Poporul rămâne titularul puterii, dar o exercită prin reprezentanți aleși. Principiul se mai numește guvernare reprezentativă.
- id: soc-state-15
  lessonId: soc-state
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce rezultă din principiul supremației constituției?
  answer: Nici majoritatea parlamentară nu poate adopta orice lege.
  distractors:
    - text: Legea fundamentală nu mai poate fi revizuită niciodată.
      feedback: Constituția poate fi revizuită, după procedura pe care o prevede ea însăși.
    - text: Șeful statului se află deasupra celorlalte legi ale țării.
      feedback: Domnia legii îi obligă și pe conducători.
    - text: Guvernul poate anula hotărârile judecătorești nepopulare.
      feedback: Aceasta ar încălca independența justiției.
  explanation: Toate legile și autoritățile se supun legii fundamentale. O lege care o contrazice poate fi înlăturată, oricâte voturi ar fi primit.
- id: soc-parties-ngos-13
  lessonId: soc-parties-ngos
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre acestea este o organizație publică, după forma de proprietate?
  answer: o prefectură
  distractors:
    - text: o fundație a unor medici
      feedback: Fundația poate servi un interes public, dar este privată.
    - text: un restaurant de familie
      feedback: Este deschis publicului, dar aparține unor particulari.
    - text: un sindicat al șoferilor
      feedback: Sindicatul este o asociere a salariaților, independentă de stat.
  explanation: Organizațiile publice aparțin statului sau administrației locale. Nu contează dacă publicul are acces la serviciile lor.
- id: soc-parties-ngos-14
  lessonId: soc-parties-ngos
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare situație cu tipul de organizație, după motivul participării.
  pairs:
    - { left: Ioana ajută fără plată într-o asociație ecologistă., right: voluntară }
    - { left: Mihai lucrează pentru salariu într-o fabrică., right: utilitară }
    - { left: Un condamnat își execută pedeapsa în penitenciar., right: coercitivă }
  explanation: Întreabă-te ce îl ține pe om în organizație. Poate fi convingerea, câștigul sau constrângerea.
- id: soc-parties-ngos-15
  lessonId: soc-parties-ngos
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Aceeași organizație poate fi economică, după domeniu, și publică, după forma de proprietate.
  answer: true
  explanation: Criteriile sunt independente. O companie feroviară a statului are activitate economică și proprietar public.

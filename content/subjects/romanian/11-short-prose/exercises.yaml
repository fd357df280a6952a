- id: ro-fairy-tale-01
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce deosebește basmul cult de cel popular?
  answer: viziunea și stilul unui autor cunoscut
  distractors:
    - text: victoria binelui asupra răului
      feedback: Aceasta apare în ambele tipuri de basm.
    - text: prezența obiectelor magice
      feedback: Obiectele magice sunt moștenite din folclor.
    - text: timpul și spațiul nedeterminate
      feedback: Și basmul popular are repere vagi.
  explanation: Autorul cult preia tiparul anonim și îl transformă printr-o viziune și un limbaj proprii.
- id: ro-fairy-tale-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce rol au formulele mediane într-un basm?
  answer: Leagă episoadele și mențin atenția.
  distractors:
    - text: Îl introduc pe cititor în lumea fabuloasă.
      feedback: Acesta este rolul formulei inițiale.
    - text: Îl readuc pe cititor în realitate.
      feedback: Acesta este rolul formulei finale.
    - text: Fixează data exactă a faptelor.
      feedback: Timpul basmului rămâne nedeterminat.
  explanation: Formulele mediane anunță că povestea continuă și fac trecerea la întâmplarea următoare.
- id: ro-fairy-tale-03
  lessonId: ro-fairy-tale
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare element din drumul lui Harap-Alb cu sensul lui simbolic.
  pairs:
    - { left: podul, right: trecerea dincolo de lumea părintească }
    - { left: pădurea, right: labirintul în care novicele se pierde }
    - { left: fântâna, right: botezul care îi dă alt nume }
    - { left: nunta, right: confirmarea maturizării }
  explanation: Fiecare loc sau eveniment marchează o treaptă a inițierii.
- id: ro-fairy-tale-04
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce îi dă basmului lui Creangă caracterul de bildungsroman?
  answer: formarea eroului prin încercări
  distractors:
    - text: numărul mare de personaje fabuloase
      feedback: Termenul nu privește numărul personajelor.
    - text: întinderea neobișnuită a textului
      feedback: Lungimea nu face dintr-un text o poveste a formării.
    - text: originea împărătească a eroului
      feedback: Contează devenirea, nu rangul moștenit.
  explanation: Bildungsromanul urmărește maturizarea. Mezinul naiv ajunge vrednic să conducă o împărăție.
- id: ro-fairy-tale-05
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Gerilă și tovarășii lui se ciorovăiesc în casa de aramă ca niște săteni. Ce particularitate a basmului cult ilustrează scena?
  answer: umanizarea fantasticului
  distractors:
    - text: superioritatea mezinului
      feedback: Acest motiv apare în întrecerea dintre frați.
    - text: încălcarea interdicției
      feedback: Acest motiv apare la tocmirea Spânului.
    - text: demascarea răufăcătorului
      feedback: Demascarea are loc la curtea lui Verde-Împărat.
  explanation: Ființele cu puteri supranaturale au vorbirea și purtările unor oameni obișnuiți.
- id: ro-fairy-tale-06
  lessonId: ro-fairy-tale
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Spre deosebire de mulți eroi ai basmelor populare, Harap-Alb nu are puteri supranaturale proprii.
  answer: true
  explanation: El izbândește prin bunătate și cu sprijinul ajutoarelor pe care și le câștigă.
- id: ro-fairy-tale-07
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Crăiasa albinelor îi dă eroului o aripă, drept mulțumire pentru adăpostul făcut roiului. Ce rol de basm îndeplinește prin acest gest?
  answer: donator
  distractors:
    - text: trimițător
      feedback: Trimițătorul îl pornește pe erou într-o misiune.
    - text: fals erou
      feedback: Falsul erou își însușește locul sau meritele altuia.
    - text: antagonist
      feedback: Antagonistul i se opune eroului.
  explanation: Donatorul răsplătește o faptă bună printr-un obiect magic, folositor la o probă viitoare.
- id: ro-fairy-tale-08
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este privit supranaturalul de personajele unui basm?
  answer: ca o parte firească a lumii lor
  distractors:
    - text: ca o ruptură de neînțeles a realității
      feedback: Ezitarea în fața inexplicabilului definește proza fantastică.
    - text: ca o iluzie explicată apoi științific
      feedback: Basmul nu caută explicații raționale.
    - text: ca un vis din care se trezesc
      feedback: Pentru personaje, întâmplările sunt adevărate.
  explanation: Fabulosul este o convenție acceptată de la început atât de personaje, cât și de cititor.
- id: ro-fairy-tale-09
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce exprimă oximoronul din numele primit de eroul lui Creangă la fântână?
  answer: dubla condiție, de slugă și de fiu de crai
  distractors:
    - text: ezitarea lui între tabăra binelui și a răului
      feedback: Eroul rămâne mereu de partea binelui.
    - text: puterea de a-și schimba înfățișarea
      feedback: Eroul nu are darul metamorfozei.
    - text: înrudirea lui ascunsă cu Spânul
      feedback: Cei doi nu sunt rude.
  explanation: „Harap” trimite la robie, iar „alb”, la originea nobilă și la curăția sufletească.
- id: ro-fairy-tale-10
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În care enunț apare dativul etic, marcă a oralității?
  answer: Și unde nu mi ți-l trântește voinicul pe zmeu!
  distractors:
    - text: Dă-mi, tată, calul și armele dumitale!
      feedback: „Mi” îl arată pe cel care chiar primește lucrurile.
    - text: Ți-am spus să te ferești de omul spân!
      feedback: „Ți” îl arată pe destinatarul real al sfatului.
    - text: Și unde nu începe a-i da calului jăratic!
      feedback: „I” se referă la calul care primește jăraticul.
  explanation: „Mi” și „ți” nu numesc participanți la luptă. Ele îi implică afectiv pe povestitor și pe ascultător.
- id: ro-fairy-tale-11
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În ce sens este răufăcătorul din basmul lui Creangă un „rău necesar”?
  answer: Încercările impuse de el îl maturizează pe erou.
  distractors:
    - text: Îl apără în taină pe erou de Împăratul Roș.
      feedback: Spânul îl trimite acolo sperând să-l piardă.
    - text: Se căiește la sfârșit și îi cedează eroului tronul.
      feedback: Spânul nu se căiește, ci îl ucide pe erou.
    - text: Îi dăruiește eroului obiectele magice.
      feedback: Obiectele vin de la ajutoare și de la donatori.
  explanation: Spânul are rol de inițiator. Slujindu-l, viitorul împărat cunoaște suferința și învață răbdarea.
- id: ro-fairy-tale-12
  lessonId: ro-fairy-tale
  type: structured
  difficulty: 3
  points: 6
  prompt: Evidențiază o trăsătură a protagonistului dintr-un basm cult studiat, prin două secvențe comentate.
  rubric:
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
  modelAnswer: |-
    Trăsătura definitorie a lui Harap-Alb este bunătatea. Ea se vede mai întâi în întâlnirea cu Sfânta Duminică, ascunsă sub chipul unei cerșetoare. Deși o respinge la început, mezinul îi dăruiește un ban. Gestul arată că poate trece peste propria supărare, iar sfatul primit în schimb sugerează că drumul inițierii se deschide prin milă, nu prin forță.

    A doua secvență este întâlnirea cu nunta furnicilor. Ca să nu le strivească pe pod, eroul trece prin apă, primejduindu-și viața. De această dată face binele fără să fie rugat, semn că s-a maturizat. Grija pentru cele mai mărunte ființe îl arată vrednic să devină împărat.
  explanation: Ambele secvențe trebuie să dovedească aceeași trăsătură. Dacă le compari, poți arăta și evoluția eroului.
- id: ro-novella-01
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce descriere se potrivește nuvelei?
  answer: un fir narativ central și un conflict puternic
  distractors:
    - text: mai multe planuri narative și numeroase personaje
      feedback: Această amploare este proprie romanului.
    - text: un singur moment din viața unui personaj
      feedback: Aceasta este schița.
    - text: un șir de probe și ajutoare supranaturale
      feedback: Acesta este tiparul basmului.
  explanation: Nuvela concentrează acțiunea în jurul unui conflict care pune în lumină protagonistul.
- id: ro-novella-02
  lessonId: ro-novella
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: „Moara cu noroc” aparține genului {{1}} și curentului literar numit {{2}}.
  blanks:
    - { kind: text, value: epic }
    - { kind: text, value: realism, alternatives: [realismul, realist, realism psihologic, realism clasic] }
  explanation: Genul este epic, specia este nuvela, iar curentul este realismul.
- id: ro-novella-03
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă că întâmplările unei opere realiste sunt verosimile?
  answer: S-ar fi putut petrece în realitate.
  distractors:
    - text: Sunt confirmate de documente istorice.
      feedback: Verosimilul nu cere ca faptele să fi avut loc.
    - text: Au fost trăite chiar de autor.
      feedback: Aceasta le-ar face autobiografice.
    - text: Se încheie cu o lecție morală.
      feedback: Morala nu ține de credibilitatea faptelor.
  explanation: Realismul creează iluzia vieții prin fapte inventate, dar credibile.
- id: ro-novella-04
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce argument dovedește caracterul psihologic al nuvelei lui Slavici?
  answer: Sunt urmărite frământările de conștiință ale lui Ghiță.
  distractors:
    - text: Sunt numite localități reale din vestul țării.
      feedback: Toponimele susțin caracterul realist.
    - text: Sunt prezentate mai multe jafuri și crime.
      feedback: Faptele violente nu înseamnă analiză sufletească.
    - text: Întâmplările sunt relatate de Ghiță la persoana I.
      feedback: Relatarea se face la persoana a III-a.
  explanation: Nuvela psihologică pune în centru conflictul interior și transformarea personajului.
- id: ro-novella-05
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce moment al subiectului reprezintă prima sosire a lui Lică la cârciuma lui Ghiță?
  answer: intriga
  distractors:
    - text: expozițiunea
      feedback: Expozițiunea prezintă mutarea familiei și traiul liniștit.
    - text: punctul culminant
      feedback: Tensiunea maximă apare abia de Paște.
    - text: deznodământul
      feedback: Deznodământul încheie conflictul.
  explanation: Intriga este întâmplarea care strică echilibrul inițial și declanșează conflictul.
- id: ro-novella-06
  lessonId: ro-novella
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază personajul lui Slavici cu rolul său în construcția nuvelei.
  pairs:
    - { left: Ghiță, right: protagonistul sfâșiat între cinste și câștig }
    - { left: Lică, right: antagonistul care exploatează slăbiciunile }
    - { left: bătrâna, right: vocea moralei tradiționale }
    - { left: Pintea, right: omul legii mânat de răzbunare }
  explanation: Fiecare personaj din jurul lui Ghiță îl trage într-o altă direcție și îi adâncește conflictul interior.
- id: ro-novella-07
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În martie 1884, prăvălia din strada Lipscani avea două ferestre înguste, o tejghea de brad roasă la colțuri și un registru cu datornici legat în pânză.

    Ce procedeu realist domină fragmentul?
  answer: tehnica detaliului
  distractors:
    - text: monologul interior
      feedback: Nu sunt redate gândurile nimănui.
    - text: caracterizarea prin limbaj
      feedback: Niciun personaj nu vorbește.
    - text: alternanța planurilor
      feedback: Este prezentat un singur loc.
  explanation: Data, adresa și obiectele descrise exact creează iluzia unui mediu real.
- id: ro-novella-08
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este conceput personajul realist?
  answer: ca un tip social modelat de mediu
  distractors:
    - text: ca o ființă excepțională și solitară
      feedback: Acesta este eroul romantic.
    - text: ca o întruchipare a binelui absolut
      feedback: Personajele-simbol sunt proprii basmului.
    - text: ca o voce fără identitate socială
      feedback: Realismul precizează tocmai statutul social.
  explanation: Personajul realist reprezintă o categorie, iar purtarea lui se explică prin împrejurările în care trăiește.
- id: ro-novella-09
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce element așezat la ambele capete ale nuvelei „Moara cu noroc” îi dă o ramă morală?
  answer: cuvintele bătrânei
  distractors:
    - text: amenințările lui Lică
      feedback: Lică apare abia după mutarea familiei.
    - text: rugăciunile Anei
      feedback: Textul nu începe și nu se încheie cu vocea Anei.
    - text: cercetările lui Pintea
      feedback: Ancheta ține de desfășurarea acțiunii.
  explanation: Bătrâna rostește avertismentul inițial și concluzia, iar întâmplările dintre ele îi dau dreptate.
- id: ro-novella-10
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care situație din nuvela lui Slavici ilustrează un conflict interior?
  answer: Ghiță se rușinează de compromisuri, dar nu poate renunța la câștig.
  distractors:
    - text: Ghiță își ia pistoale și câini ca să se apere de Lică.
      feedback: Gestul ține de confruntarea cu alt personaj.
    - text: Pintea caută dovezi ca să-l poată prinde pe Lică.
      feedback: Acesta este un conflict exterior.
    - text: Lică îi cere lui Ghiță să-i spună cine trece pe drum.
      feedback: Cererea deschide conflictul exterior.
  explanation: Conflictul interior opune două dorințe ale aceluiași om, aici cinstea și îmbogățirea.
- id: ro-novella-11
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care enunț interpretează corect titlul „Moara cu noroc”?
  answer: Promisiunea din titlu este contrazisă de deznodământ.
  distractors:
    - text: Titlul anunță răsplata primită pentru munca cinstită.
      feedback: Protagonistul își pierde cinstea, familia și viața.
    - text: Titlul arată meseria prin care se îmbogățește eroul.
      feedback: Ghiță este cârciumar, nu morar.
    - text: Titlul numește un loc înzestrat cu puteri magice.
      feedback: Nuvela nu conține întâmplări supranaturale.
  explanation: Titlul este ironic, fiindcă locul câștigului ușor devine locul pierzaniei.
- id: ro-novella-12
  lessonId: ro-novella
  type: structured
  difficulty: 3
  points: 6
  prompt: Analizează două elemente de structură, de compoziție sau de limbaj semnificative pentru o nuvelă realistă studiată.
  rubric:
    - requirement: Analizezi un prim element.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru operă }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru operă }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
  modelAnswer: |-
    Un prim element semnificativ în „Moara cu noroc” este spațiul. Cârciuma se află într-o vale izolată, la răscruce de drumuri, departe de satul ale cărui rânduieli îl ocroteau pe Ghiță. Descrierea exactă creează verosimilitate, dar are și sens simbolic: răscrucea anunță alegerea dintre cinste și câștig, iar crucile din apropiere prevestesc sfârșitul tragic.

    Al doilea element este perspectiva narativă obiectivă. Naratorul omniscient relatează la persoana a III-a și cunoaște gândurile pe care Ghiță i le ascunde Anei. Cititorul poate compara astfel justificările cârciumarului cu faptele lui și urmărește pas cu pas degradarea morală, care este tema nuvelei.
  explanation: Pentru fiecare element, spune cum apare în text și cum susține tema. Poți alege și conflictul, titlul sau simetria.

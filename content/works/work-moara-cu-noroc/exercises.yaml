- id: work-moara-cu-noroc-01
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce meserie are Ghiță înainte de a se muta la Moara cu noroc?
  answer: cizmar
  distractors:
    - { text: morar, feedback: 'Titlul te-a înșelat: moara nu mai macină, iar Ghiță vine pentru cârciumă.' }
    - { text: porcar, feedback: 'Porcarii sunt oamenii lui Lică.' }
    - { text: jandarm, feedback: 'Jandarm este Pintea.' }
  explanation: Ghiță este un cizmar sărac, care ia cârciuma în arendă ca să strângă bani pentru un atelier mai mare.
- id: work-moara-cu-noroc-02
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine îl împușcă pe Ghiță în finalul nuvelei „Moara cu noroc”?
  answer: Răuț
  distractors:
    - { text: Lică, feedback: 'Lică dă porunca, dar nu trage el.' }
    - { text: Pintea, feedback: 'Jandarmul îl urmărește pe Lică, nu pe cârciumar.' }
    - { text: Marți, feedback: 'Marți este sluga pe care Ghiță o tocmește ca să se simtă apărat.' }
  explanation: Răuț trage din porunca Sămădăului. Ghiță este ucis de lumea cu care acceptase să se întovărășească.
- id: work-moara-cu-noroc-03
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Între ce sărbători se desfășoară acțiunea din „Moara cu noroc”?
  answer: Sfântul Gheorghe și Paște
  distractors:
    - { text: Sfântul Dumitru și Crăciun, feedback: 'Atât mutarea, cât și deznodământul au loc primăvara.' }
    - { text: Bobotează și Sfântul Ilie, feedback: 'Acțiunea cuprinde aproximativ un an, nu o jumătate de an.' }
    - { text: Paște și Sfântul Andrei, feedback: 'Paștele încheie acțiunea, nu o deschide.' }
  explanation: Familia se mută de Sfântul Gheorghe, iar nenorocirea vine la Paștele următor. Reperele religioase întăresc sensul moral al întâmplărilor.
- id: work-moara-cu-noroc-04
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: După ce îl cunoaște pe Lică, Ghiță își ia pistoale, câini și încă o slugă. Ce dezvăluie aceste măsuri?
  answer: Înțelege primejdia, dar nu renunță la câștig.
  distractors:
    - { text: Vrea să ajungă el mai-marele porcarilor., feedback: 'Ghiță nu râvnește locul Sămădăului; vrea să-și păstreze cârciuma.' }
    - { text: Se pregătește să-i jefuiască singur pe drumeți., feedback: 'Măsurile sunt de apărare, nu de atac.' }
    - { text: Urmează un plan stabilit împreună cu Ana., feedback: 'Tocmai acum începe să-și ascundă gândurile de Ana.' }
  explanation: Ghiță ar putea pleca. Alegând să se înarmeze și să rămână, pune pentru prima dată banii înaintea liniștii familiei.
- id: work-moara-cu-noroc-05
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce explică înverșunarea jandarmului Pintea împotriva lui Lică Sămădăul?
  answer: I-a fost tovarăș de hoții și vrea să se răzbune.
  distractors:
    - { text: Este fratele Anei și vrea să-i apere cinstea., feedback: 'Pintea nu este rudă cu familia cârciumarului.' }
    - { text: A ținut cârciuma și a fost alungat de acolo., feedback: 'Pintea nu a fost cârciumar, ci hoț.' }
    - { text: Este plătit de stăpânii turmelor să-l prindă., feedback: 'Stăpânii turmelor îl ocrotesc pe Lică.' }
  explanation: Pintea s-a făcut jandarm din ură față de fostul său tovarăș. Chiar și omul legii este mânat de o patimă.
- id: work-moara-cu-noroc-06
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pe ce se întemeiază puterea lui Lică Sămădăul asupra lui Ghiță?
  answer: pe cunoașterea slăbiciunilor lui
  distractors:
    - { text: pe un act de proprietate asupra morii, feedback: 'Lică stăpânește locurile prin teamă, nu prin acte.' }
    - { text: pe o prietenie din copilărie, feedback: 'Cei doi se cunosc abia la cârciumă.' }
    - { text: pe o datorie veche a bătrânei, feedback: 'Bătrâna nu îi datorează nimic Sămădăului.' }
  explanation: Lică vede că Ghiță ține la bani, la numele bun și la Ana și îl lovește, pe rând, în fiecare dintre aceste puncte.
- id: work-moara-cu-noroc-07
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cu ce scop o lasă Ghiță pe Ana singură cu Lică, de Paște?
  answer: să-l țină pe loc până îl aduce pe Pintea
  distractors:
    - { text: să poată fugi din ținut cu toți banii strânși, feedback: 'Ghiță nu fuge; se întoarce la cârciumă în aceeași noapte.' }
    - { text: să-și aducă acasă copiii și soacra, feedback: 'El pleacă după jandarm, nu după familie.' }
    - { text: să ajungă la timp la procesul din Oradea, feedback: 'Procesul avusese loc cu mult înainte.' }
  explanation: Ghiță vrea ca Lică să fie prins cu dovezile asupra lui. Folosirea soției drept momeală arată cât de departe a ajuns dezumanizarea.
- id: work-moara-cu-noroc-08
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În „Moara cu noroc”, vocea care povestește precizează că Lică este înalt, uscățiv, cu ochii mici și verzi. Ce mijloc de caracterizare recunoști?
  answer: caracterizarea directă, de către narator
  distractors:
    - { text: 'caracterizarea directă, de către alt personaj', feedback: 'Portretul nu apare într-o replică.' }
    - { text: 'caracterizarea indirectă, prin fapte', feedback: 'Însușirile sunt numite, nu deduse dintr-o acțiune.' }
    - { text: 'autocaracterizarea, prin monolog', feedback: 'Nu Lică vorbește aici despre sine.' }
  explanation: Naratorul numește trăsăturile fizice, într-un portret realist construit prin tehnica detaliului.
- id: work-moara-cu-noroc-09
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ghiță își spune că așa l-a lăsat Dumnezeu și că are în el ceva mai tare decât voința. Ce rol are acest gând?
  answer: Îi ușurează conștiința, mutând vina asupra firii.
  distractors:
    - { text: Îi întărește hotărârea de a părăsi pe loc cârciuma., feedback: 'Gândul îl ajută să rămână, nu să plece.' }
    - { text: Exprimă iertarea pe care i-o acordă naratorul., feedback: 'Este scuza personajului, pe care deznodământul nu o confirmă.' }
    - { text: Dovedește că nu deosebește binele de rău., feedback: 'Are nevoie de o scuză tocmai fiindcă știe că greșește.' }
  explanation: Monologul surprinde autoiluzionarea. Ghiță își vede vina, dar o prezintă ca pe un dat împotriva căruia nu ar putea lupta.
- id: work-moara-cu-noroc-10
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce observație socială susține episodul procesului din „Moara cu noroc”?
  answer: Protecția celor puternici poate învinge adevărul.
  distractors:
    - { text: Legea îi pedepsește la fel pe toți cei care greșesc., feedback: 'Lică scapă, iar Buză-Ruptă și Săilă Boarul sunt condamnați.' }
    - { text: Obștea satului judecă mai drept decât statul., feedback: 'Nuvela nu prezintă o judecată a obștii.' }
    - { text: Mărturia sinceră îi redă omului numele bun., feedback: 'Ghiță nu mărturisește tot, iar numele lui rămâne pătat.' }
  explanation: Lică este de folos unor stăpâni de turme influenți și iese nepedepsit. Episodul explică realist de ce puterea lui pare de neclintit.
- id: work-moara-cu-noroc-11
  lessonId: ro-novella
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale nuvelei „Moara cu noroc”, de Ioan Slavici. Urmărește reperele:

    - două trăsături care încadrează nuvela într-o perioadă sau într-un curent literar;
    - două secvențe comentate, relevante pentru temă;
    - două elemente de structură, de compoziție sau de limbaj (de exemplu: conflict, incipit și final, perspectivă narativă).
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
    Ioan Slavici, unul dintre marii clasici ai literaturii române, aduce în proză lumea ardelenească și interesul pentru viața lăuntrică a omului obișnuit. Publicată în 1881, în volumul „Novele din popor”, „Moara cu noroc” este o nuvelă psihologică aparținând realismului, în care o dorință firească, aceea de a scăpa de sărăcie, se transformă într-o patimă distrugătoare.

    O primă trăsătură realistă este verosimilitatea lumii înfățișate. Acțiunea se petrece într-un ținut care poate fi găsit pe hartă, în apropiere de Ineu și de Arad, iar naratorul explică amănunțit rânduielile porcarilor și legăturile lor cu stăpânii turmelor. Procesul din care Lică scapă datorită protectorilor săi dezvăluie, fără idealizare, mecanismele societății. A doua trăsătură este construirea unor personaje tipice, modelate de mediu. Ghiță îl reprezintă pe micul meseriaș dornic să-și depășească starea: cinstit câtă vreme trăiește în sat, el se schimbă într-un loc izolat, unde legea este făcută de cel mai puternic.

    Tema nuvelei este dezumanizarea provocată de patima banului. O secvență relevantă este prima sosire a lui Lică Sămădăul la cârciumă. Acesta pretinde să afle tot ce se petrece pe drum, pe tonul unui om care nu concepe să fie refuzat. Ghiță înțelege că prosperitatea lui depinde de un răufăcător, însă, în loc să plece, își procură pistoale și câini. Reacția arată că ierarhia valorilor sale s-a clătinat deja: câștigul a ajuns mai important decât siguranța familiei, iar credința că poate ține răul sub control este cea dintâi amăgire a personajului.

    O a doua secvență, cea a nopții de Paște, marchează capătul degradării. Hotărât să-l dea pe Lică pe mâna jandarmului Pintea, cârciumarul o lasă pe Ana drept momeală, fără să-i dezvăluie planul. Femeia se crede părăsită și îi cedează Sămădăului, iar soțul o ucide la întoarcere. Episodul răstoarnă situația inițială: omul care voise bani pentru binele familiei își transformă soția într-o unealtă. Faptul că omorul are loc în timpul sărbătorii Învierii subliniază ruperea lui de orice lege morală.

    Un element de construcție semnificativ este conflictul. Înfruntarea exterioară cu Lică alimentează un conflict interior, între dorința de a rămâne om cinstit și ispita îmbogățirii. Naratorul omniscient îl urmărește prin monolog interior și prin stil indirect liber, surprinzând trecerile de la remușcare la justificare. Ghiță își compătimește copiii pentru că nu mai au un tată cinstit, dar își spune și că în el există ceva mai tare decât voința. Această oscilație dă nuvelei caracterul psihologic și arată că prăbușirea se produce mai întâi în conștiință.

    La fel de importantă este relația dintre incipit și final. Nuvela se deschide cu vorbele bătrânei, pentru care „nu bogăția, ci liniștea colibei tale te face fericit”, și se încheie cu același personaj, care privește urmele incendiului și pune nenorocirea pe seama sorții. Simetria transformă acțiunea într-o demonstrație a avertismentului inițial. Cei care au pierdut măsura pier, focul purifică locul, iar bătrâna și copiii, singurii nevinovați, pleacă mai departe. Morala este astfel rostită de un personaj, ceea ce îi permite naratorului să-și păstreze obiectivitatea.

    În concluzie, „Moara cu noroc” unește observația socială realistă cu analiza unei conștiințe în declin. Prin destinul lui Ghiță, Slavici își exprimă convingerea că fericirea depinde de cumpătare și că un compromis acceptat le atrage, pe nesimțite, pe toate celelalte.
  explanation: Fiecare secvență este rezumată în două-trei enunțuri, apoi legată de temă. Poți alege și procesul sau numărarea banilor, dacă arăți ce dezvăluie despre schimbarea lui Ghiță.

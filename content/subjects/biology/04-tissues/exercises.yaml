- id: bio-tissues-01
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce țesut produce celulele necesare creșterii în lungime a rădăcinii?
  answer: meristemul apical
  distractors:
    - { text: meristemul secundar, feedback: Meristemele secundare asigură îngroșarea. }
    - { text: țesutul mecanic, feedback: Țesutul mecanic susține planta. }
    - { text: țesutul liberian, feedback: Țesutul liberian conduce seva elaborată. }
  explanation: Meristemul apical, aflat în vârful rădăcinii, produce mereu celule noi prin mitoză.
- id: bio-tissues-02
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce categorie de țesuturi face parte sângele?
  answer: conjunctive
  distractors:
    - { text: epiteliale, feedback: Epiteliile au celule strâns unite. }
    - { text: conducătoare, feedback: Țesuturile conducătoare aparțin plantelor. }
    - { text: musculare, feedback: Sângele nu are fibre contractile. }
  explanation: Sângele este un țesut conjunctiv fluid, în care plasma are rolul substanței fundamentale.
- id: bio-tissues-03
  lessonId: bio-tissues
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: În țesutul nervos, celulele care generează impulsuri se numesc {{1}}, iar cele care le susțin și le hrănesc se numesc celule {{2}}.
  blanks:
    - { kind: text, value: neuroni, alternatives: [neuronii, neuron, celule nervoase] }
    - { kind: text, value: gliale, alternatives: [celule gliale, nevroglii, nevroglice, neurogliale] }
  explanation: Neuronii generează și conduc impulsurile, iar celulele gliale îi susțin, îi hrănesc și produc mielina.
- id: bio-tissues-04
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care descriere corespunde vaselor liberiene?
  answer: celule vii, care conduc seva elaborată
  distractors:
    - { text: 'celule moarte, care conduc seva brută', feedback: Ai descris vasele lemnoase. }
    - { text: 'celule vii, care conduc seva brută', feedback: Seva brută circulă prin vasele lemnoase. }
    - { text: 'celule moarte, care conduc seva elaborată', feedback: Celulele vaselor liberiene sunt vii. }
  explanation: Vasele liberiene sunt șiruri de celule vii, despărțite de plăci ciuruite, prin care trec substanțele organice.
- id: bio-tissues-05
  lessonId: bio-tissues
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare țesut conjunctiv cu locul în care predomină.
  pairs:
    - { left: cartilaginos hialin, right: inelele traheei }
    - { left: cartilaginos elastic, right: pavilionul urechii }
    - { left: osos compact, right: peretele diafizei }
    - { left: osos spongios, right: interiorul epifizelor }
  explanation: Cartilajul hialin ține traheea deschisă, iar cel elastic dă suplețe urechii. Osul lung are țesut compact în corp și spongios în capete.
- id: bio-tissues-06
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este pancreasul considerat o glandă mixtă?
  answer: Produce atât suc digestiv, cât și hormoni.
  distractors:
    - { text: Produce doi hormoni cu efecte opuse., feedback: Aceasta este numai funcția lui endocrină. }
    - { text: Produce mai multe tipuri de enzime., feedback: Aceasta este numai funcția lui exocrină. }
    - { text: Conține țesut epitelial și conjunctiv., feedback: Termenul se referă la felul secrețiilor. }
  explanation: O glandă mixtă are o secreție exocrină, eliminată prin canale, și una endocrină, vărsată în sânge.
- id: bio-tissues-07
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce particularitate au celulele parenchimului asimilator?
  answer: conțin numeroase cloroplaste
  distractors:
    - { text: au pereții puternic îngroșați, feedback: Pereții groși caracterizează țesuturile mecanice. }
    - { text: se divid continuu prin mitoză, feedback: Diviziunea continuă caracterizează meristemele. }
    - { text: elimină rășină sau nectar, feedback: Acesta este rolul țesuturilor secretoare. }
  explanation: Parenchimul asimilator face fotosinteza, de aceea celulele lui sunt bogate în cloroplaste.
- id: bio-tissues-08
  lessonId: bio-tissues
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Epiteliile de acoperire primesc substanțele hrănitoare din țesutul conjunctiv vecin.
  answer: true
  explanation: Epiteliile nu au vase de sânge. Nutrimentele ajung la ele prin difuziune, traversând membrana bazală.
- id: bio-tissues-09
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cărui țesut vegetal îi aparțin stomatele?
  answer: țesutului de apărare
  distractors:
    - { text: țesutului conducător, feedback: Acesta este format din vase lemnoase și liberiene. }
    - { text: țesutului de depozitare, feedback: Acesta adună substanțe de rezervă. }
    - { text: țesutului embrionar, feedback: Celulele stomatelor sunt deja specializate. }
  explanation: Stomatele sunt formate din celule modificate ale epidermei, care este un țesut de apărare.
- id: bio-tissues-10
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Unde se găsește un epiteliu de acoperire pluristratificat?
  answer: în epiderma pielii
  distractors:
    - { text: în mucoasa intestinului subțire, feedback: Absorbția se face printr-un singur strat de celule. }
    - { text: în tendoane, feedback: Tendoanele sunt formate din țesut conjunctiv fibros. }
    - { text: în discurile intervertebrale, feedback: Discurile conțin cartilaj fibros. }
  explanation: Mai multe straturi de celule oferă protecție, așa cum este necesar la suprafața pielii.
- id: bio-tissues-11
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un preparat microscopic arată fibre lungi, neramificate, cu striații și cu mulți nuclei periferici. De unde poate proveni?
  answer: din mușchiul biceps
  distractors:
    - { text: din peretele inimii, feedback: Fibrele cardiace sunt ramificate și au nucleu central. }
    - { text: din peretele stomacului, feedback: Stomacul are fibre netede. }
    - { text: din peretele aortei, feedback: Fibrele musculare ale arterelor nu au striații. }
  explanation: Striațiile și nucleii numeroși, periferici, identifică țesutul muscular striat scheletic.
- id: bio-tissues-12
  lessonId: bio-tissues
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O tulpină tânără de grâu continuă să se alungească după ce i s-a tăiat vârful. Ce țesut explică acest fapt?
  answer: meristemul intercalar
  distractors:
    - { text: meristemul apical, feedback: Acesta a fost îndepărtat odată cu vârful. }
    - { text: meristemul lateral, feedback: Meristemele laterale produc îngroșare. }
    - { text: sclerenchimul, feedback: Sclerenchimul este un țesut definitiv de susținere. }
  explanation: Grâul are meristeme intercalare deasupra nodurilor, care alungesc internodurile.
- id: bio-tissues-13
  lessonId: bio-tissues
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Stabilește dacă fiecare afirmație despre țesuturi este adevărată sau falsă. Modifică parțial afirmațiile false, ca să devină adevărate, fără să folosești negația.

    1. Țesutul cartilaginos este un țesut conjunctiv dur.
    2. Nectarul este produs de un țesut secretor.
    3. Glandele exocrine își varsă produșii direct în sânge.
  rubric:
    - { requirement: Stabilește că afirmația 1 este falsă., maxPoints: 2 }
    - { requirement: 'Corectează afirmația 1 fără negație, cu „semidur” sau cu „țesutul osos”.', maxPoints: 2 }
    - { requirement: Stabilește că afirmația 2 este adevărată., maxPoints: 2 }
    - { requirement: Stabilește că afirmația 3 este falsă., maxPoints: 2 }
    - { requirement: 'Corectează afirmația 3 fără negație, cu „endocrine” sau cu „prin canale”.', maxPoints: 2 }
  modelAnswer: |-
    1. Fals. Țesutul cartilaginos este un țesut conjunctiv **semidur**.
    2. Adevărat.
    3. Fals. Glandele **endocrine** își varsă produșii direct în sânge.
  explanation: Caută termenul care face afirmația falsă și înlocuiește-l. Verdictul și corectarea se punctează separat.

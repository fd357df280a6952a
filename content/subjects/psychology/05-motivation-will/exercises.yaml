- id: psy-motivation-01
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre aceste trebuințe este primară?
  answer: trebuința de odihnă
  distractors:
    - text: trebuința de lectură
      feedback: Este o trebuință spirituală, dobândită.
    - text: trebuința de prestigiu
      feedback: Este o trebuință socială, dobândită.
    - text: trebuința de bani
      feedback: Este o trebuință materială, dobândită.
  explanation: Trebuințele primare sunt înnăscute și asigură integritatea organismului.
- id: psy-motivation-02
  lessonId: psy-motivation
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază structura motivațională cu descrierea ei.
  pairs:
    - { left: trebuința, right: semnalul unei lipse }
    - { left: interesul, right: orientare stabilă spre un domeniu }
    - { left: convingerea, right: idee-forță trăită afectiv }
    - { left: idealul, right: model proiectat în viitor }
  explanation: Structurile motivaționale merg de la lipsuri simple la idei și modele care orientează întreaga viață.
- id: psy-motivation-03
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce trebuințe ocupă vârful piramidei cu cinci trepte a lui Maslow?
  answer: cele de autorealizare
  distractors:
    - text: cele de stimă
      feedback: Ele ocupă treapta a patra.
    - text: cele de securitate
      feedback: Ele ocupă treapta a doua.
    - text: cele de apartenență
      feedback: Ele ocupă treapta a treia.
  explanation: În vârf se află nevoia de a-ți împlini propriul potențial.
- id: psy-motivation-04
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cine este motivat intrinsec?
  answer: Ana, care pictează pentru plăcerea de a picta
  distractors:
    - text: Dan, care pictează ca să câștige un concurs
      feedback: Premiul este exterior activității.
    - text: Ina, care pictează ca să fie lăudată de părinți
      feedback: Lauda este o recompensă externă.
    - text: Geo, care pictează ca să evite o notă mică
      feedback: Evitarea sancțiunii este un motiv extrinsec.
  explanation: În motivația intrinsecă, satisfacția vine din activitatea însăși.
- id: psy-motivation-05
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Rareș își face temele numai ca să nu fie pedepsit. Cum este motivația lui?
  answer: extrinsecă și negativă
  distractors:
    - text: extrinsecă și pozitivă
      feedback: Motivația pozitivă vine din recompense.
    - text: intrinsecă și negativă
      feedback: Pedeapsa este exterioară activității.
    - text: intrinsecă și cognitivă
      feedback: Rareș nu lucrează din curiozitate.
  explanation: Sursa este în afara activității, iar stimulul este unul neplăcut, de evitat.
- id: psy-motivation-06
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Mutată la alt liceu, Lia își dorește mai ales să aibă prieteni și să fie primită în grup. Ce trebuință predomină?
  answer: de apartenență
  distractors:
    - text: de autorealizare
      feedback: Lia nu urmărește acum împlinirea potențialului.
    - text: de securitate
      feedback: Nu este descris un pericol.
    - text: de stimă
      feedback: Ea caută acceptare, nu prestigiu.
  explanation: Nevoia de a fi acceptat și iubit ocupă treapta a treia la Maslow.
- id: psy-motivation-07
  lessonId: psy-motivation
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O activitate începută pentru o recompensă poate ajunge să fie motivată intrinsec.
  answer: true
  explanation: Dacă descoperi plăcerea activității, o continui și după ce recompensa dispare.
- id: psy-motivation-08
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un copil învață ca să își bucure bunica și să îi păstreze aprobarea. Ce formă a motivației este ilustrată?
  answer: motivația afectivă
  distractors:
    - text: motivația cognitivă
      feedback: Ea ar veni din dorința de a ști.
    - text: motivația intrinsecă
      feedback: Satisfacția nu vine din învățarea însăși.
    - text: supramotivarea
      feedback: Nimic nu arată o tensiune excesivă.
  explanation: Motivația afectivă izvorăște din nevoia de aprobare și de afecțiune.
- id: psy-motivation-09
  lessonId: psy-motivation
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Intensitatea motivației care permite cea mai bună performanță se numește {{1}} motivațional.
  blanks:
    - { kind: text, value: optim, alternatives: [optimum, optimul, optimumul] }
  explanation: Sub optim te mobilizezi prea puțin, iar peste el tensiunea te dezorganizează.
- id: psy-motivation-10
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Când devine o trebuință motiv?
  answer: când declanșează și orientează o acțiune
  distractors:
    - text: când este pe deplin satisfăcută
      feedback: Odată satisfăcută, ea nu mai împinge la acțiune.
    - text: când este moștenită de la părinți
      feedback: Caracterul înnăscut o face primară, nu motiv.
    - text: când rămâne un simplu semnal intern
      feedback: Un semnal care nu duce la acțiune nu este încă motiv.
  explanation: Motivul este mobilul care pune efectiv în mișcare conduita.
- id: psy-motivation-11
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un candidat crede că un examen greu este foarte ușor. Care este urmarea cea mai probabilă?
  answer: submotivare și pregătire insuficientă
  distractors:
    - text: supramotivare și tensiune prea ridicată
      feedback: Acestea apar când dificultatea este supraapreciată.
    - text: motivare optimă și randament maxim
      feedback: Mobilizarea lui rămâne sub cerințele reale.
    - text: motivare negativă și teamă de eșec
      feedback: El nu percepe nicio amenințare.
  explanation: Cine subapreciază sarcina mobilizează mai puțină energie decât este necesar.
- id: psy-motivation-12
  lessonId: psy-motivation
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce afirmă legea Yerkes-Dodson despre intensitatea cea mai potrivită a motivației?
  answer: Este mai scăzută la sarcinile complexe.
  distractors:
    - text: Este mai ridicată la sarcinile complexe.
      feedback: Tensiunea mare dezorganizează tocmai sarcinile complexe.
    - text: Este aceeași la orice fel de sarcină.
      feedback: Optimul depinde de dificultatea sarcinii.
    - text: Este întotdeauna cea maximă posibilă.
      feedback: Dincolo de optim, performanța scade.
  explanation: Sarcinile complexe sunt perturbate mai repede de tensiune decât cele simple.
- id: psy-will-01
  lessonId: psy-will
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este trăsătura specifică a voinței?
  answer: efortul conștient de depășire a obstacolelor
  distractors:
    - text: trăirea plăcută sau neplăcută a situației
      feedback: Trăirea aparține afectivității.
    - text: semnalarea unei lipse a organismului
      feedback: Aceasta este funcția trebuinței.
    - text: orientarea spontană spre un stimul nou
      feedback: Aceasta este atenția involuntară.
  explanation: Voința mobilizează resursele când un obstacol stă în calea scopului.
- id: psy-will-02
  lessonId: psy-will
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce fază a actului voluntar urmează imediat după lupta motivelor?
  answer: luarea hotărârii
  distractors:
    - text: executarea hotărârii
      feedback: Nu poți executa înainte de a alege.
    - text: apariția dorinței
      feedback: Dorința precedă lupta motivelor.
    - text: verificarea
      feedback: Verificarea încheie actul voluntar.
  explanation: Deliberarea se încheie prin alegerea unui scop, adică prin hotărâre.
- id: psy-will-03
  lessonId: psy-will
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Voința intervine numai în declanșarea acțiunilor, nu și în oprirea lor.
  answer: false
  explanation: Stăpânirea unui impuls sau amânarea unei plăceri cere și ea efort voluntar.
- id: psy-will-04
  lessonId: psy-will
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Nora exersează zilnic, de doi ani, deși progresează încet. Ce calitate a voinței dovedește în primul rând?
  answer: perseverența
  distractors:
    - text: promptitudinea
      feedback: Promptitudinea privește rapiditatea deciziei.
    - text: independența
      feedback: Nu este vorba despre rezistența la influențe.
    - text: puterea
      feedback: Puterea privește intensitatea, iar aici contează durata.
  explanation: Perseverența este menținerea efortului timp îndelungat.
- id: psy-will-05
  lessonId: psy-will
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un salvamontist cântărește în câteva secunde două trasee și îl alege pe cel potrivit. Ce calitate a voinței arată?
  answer: promptitudinea deciziei
  distractors:
    - text: perseverența în efort
      feedback: Nu este descris un efort îndelungat.
    - text: puterea voinței
      feedback: Accentul cade pe viteza alegerii, nu pe intensitatea efortului.
    - text: independența voinței
      feedback: Nimeni nu încearcă să îl influențeze.
  explanation: Promptitudinea înseamnă o hotărâre rapidă și totuși chibzuită.
- id: psy-will-06
  lessonId: psy-will
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază defectul voinței cu manifestarea lui.
  pairs:
    - { left: sugestibilitate, right: preia necritic orice sfat }
    - { left: negativism, right: respinge orice sfat }
    - { left: pripeală, right: decide fără să delibereze }
    - { left: nehotărâre, right: deliberează fără să decidă }
  explanation: Sugestibilitatea și negativismul sunt abateri de la independență; pripeala și nehotărârea, de la promptitudine.
- id: psy-will-07
  lessonId: psy-will
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cezar cântărește dacă să plece la mare sau să lucreze în vacanță și încă nu a ales. În ce fază a actului voluntar se află?
  answer: lupta motivelor
  distractors:
    - text: luarea hotărârii
      feedback: Cezar nu a ales încă.
    - text: execuția
      feedback: El nu a trecut la fapte.
    - text: verificarea rezultatului
      feedback: Nu există încă un rezultat.
  explanation: În lupta motivelor, persoana compară dorințe care nu pot fi împlinite deodată.
- id: psy-will-08
  lessonId: psy-will
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează un act de voință?
  answer: Îți termini proiectul, deși ești obosit.
  distractors:
    - text: Îți retragi mâna de pe un vas fierbinte.
      feedback: Acesta este un reflex.
    - text: Urmărești captivat un serial toată seara.
      feedback: Lipsesc obstacolul și efortul.
    - text: Îți legi șireturile fără să te gândești.
      feedback: Aceasta este o deprindere automatizată.
  explanation: Actul voluntar reunește un scop conștient, un obstacol și un efort.
- id: psy-will-09
  lessonId: psy-will
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum procedează o persoană cu voință independentă când își alege facultatea?
  answer: Cântărește sfaturile și decide ea însăși.
  distractors:
    - text: Respinge din principiu toate sfaturile primite.
      feedback: Acesta este negativism.
    - text: Urmează alegerea celui mai bun prieten.
      feedback: Aceasta arată sugestibilitate.
    - text: Amână alegerea până expiră înscrierile.
      feedback: Aceasta arată nehotărâre.
  explanation: Independența îmbină judecata proprie cu examinarea critică a părerilor altora.
- id: psy-will-10
  lessonId: psy-will
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce deosebește încăpățânarea de perseverență?
  answer: ignorarea dovezilor că acțiunea este greșită
  distractors:
    - text: menținerea efortului pe o durată lungă
      feedback: Durata poate fi mare în ambele cazuri.
    - text: întâlnirea unor obstacole repetate
      feedback: Obstacolele apar în ambele cazuri.
    - text: existența unui scop urmărit conștient
      feedback: Și omul perseverent are un scop conștient.
  explanation: Perseverentul își corectează drumul după argumente; încăpățânatul le ignoră.
- id: psy-will-11
  lessonId: psy-will
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Același traseu cere un mare efort unui începător și aproape niciunul unui alpinist. Ce arată acest fapt despre obstacol?
  answer: Depinde de posibilitățile persoanei.
  distractors:
    - text: Este o însușire fixă a mediului exterior.
      feedback: Atunci ar cere tuturor același efort.
    - text: Este doar un produs al imaginației.
      feedback: Dificultatea începătorului este reală.
    - text: Apare numai când lipsește scopul.
      feedback: Obstacolul apare tocmai în calea unui scop.
  explanation: Psihologic, obstacolul rezultă din raportul dintre cerințele situației și resursele persoanei.
- id: psy-will-12
  lessonId: psy-will
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Interesat de robotică, Ștefan vrea să ajungă la concursul național. Robotul se strică mereu, dar el își învinge oboseala și îl repară seară de seară, trei luni. Când înțelege cauza defecțiunii, se bucură enorm.

    Numește patru procese psihice din text, justifică o calitate a voinței lui Ștefan și explică relația dintre motivație și voință.
  rubric:
    - requirement: Numește motivația, voința, gândirea și afectivitatea (câte 1 punct).
      maxPoints: 4
    - requirement: Numește o calitate a voinței și o justifică prin text.
      maxPoints: 2
    - requirement: Explică rolul motivației pentru voință și al voinței pentru atingerea scopului (câte 2 puncte).
      maxPoints: 4
  modelAnswer: |-
    Textul se referă la **motivație** („interesat”), **voință** („își învinge oboseala”), **gândire** („înțelege cauza”) și **afectivitate** („se bucură”). Ștefan dovedește **perseverență**, căci menține efortul trei luni.

    Motivația fixează direcția și dă sens efortului: fără interes, Ștefan nu ar avea de ce să continue. Voința adaugă energia necesară când apar obstacole pe care interesul singur nu le poate depăși.
  explanation: O relație se explică în ambele sensuri, arătând ce primește fiecare proces de la celălalt.

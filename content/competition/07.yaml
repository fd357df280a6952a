- id: competition-07-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Te rog să … punctual mâine.”'
  answer: fii
  distractors:
    - text: fi
      feedback: Aceasta este forma de infinitiv.
    - text: fiii
      feedback: Acesta este un substantiv articulat.
    - text: fi-i
      feedback: Forma verbală nu are cratimă.
  explanation: Conjunctivul prezent la persoana a II-a este „să fii”.

- id: competition-07-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce moșier o duce pe Otilia la Paris?
  answer: Pascalopol
  distractors:
    - text: Stănică Rațiu
      feedback: El este un avocat fără procese.
    - text: Simion Tulea
      feedback: El este soțul Aglaei.
    - text: Weissmann
      feedback: El este colegul lui Felix.
  explanation: Leonida Pascalopol îi oferă Otiliei ocrotire și libertate.

- id: competition-07-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă „a pune paie pe foc”?
  answer: a înteți un conflict
  distractors:
    - text: a împăca doi rivali
      feedback: Paiele nu sting focul.
    - text: a risipi o avere
      feedback: Risipitorul „aruncă banii pe fereastră”.
    - text: a ascunde o urmă
      feedback: Expresia nu privește tăinuirea.
  explanation: Cine pune paie pe foc agravează o ceartă.

- id: competition-07-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Versurile unui catren se termină în „nor”, „dor”, „stea”, „mea”. Ce rimă au?
  answer: împerecheată
  distractors:
    - text: încrucișată
      feedback: Primul vers ar rima cu al treilea.
    - text: îmbrățișată
      feedback: Primul vers ar rima cu al patrulea.
    - text: monorimă
      feedback: Toate versurile ar rima între ele.
  explanation: Versurile rimează două câte două după schema aabb.

- id: competition-07-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Experții vor … pagubele, ca să le afle valoarea.”'
  answer: evalua
  distractors:
    - text: evolua
      feedback: A evolua înseamnă a se dezvolta.
    - text: evacua
      feedback: A evacua înseamnă a goli un loc.
    - text: evoca
      feedback: A evoca înseamnă a readuce în amintire.
  explanation: A evalua înseamnă a stabili valoarea.

- id: competition-07-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce semn lipsește după „lucruri” în „Îmi trebuie trei lucruri hârtie, cerneală și liniște”?
  answer: două puncte
  distractors:
    - text: punct și virgulă
      feedback: Acest semn nu anunță o enumerare.
    - text: cratima
      feedback: Cratima leagă cuvinte.
    - text: semnul întrebării
      feedback: Enunțul nu întreabă nimic.
  explanation: Cele două puncte anunță enumerarea explicativă.

- id: competition-07-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poet modernist a fost și filosof, autor al eseului „Spațiul mioritic”?
  answer: Lucian Blaga
  distractors:
    - text: Ion Barbu
      feedback: El a fost și matematician.
    - text: Tudor Arghezi
      feedback: El a fost și pamfletar.
    - text: George Bacovia
      feedback: El nu a construit un sistem filosofic.
  explanation: „Spațiul mioritic” face parte din „Trilogia culturii” a lui Blaga.

- id: competition-07-08
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum își găsește mezinul craiului calul năzdrăvan?
  answer: cu o tavă de jăratic
  distractors:
    - text: cu o aripă de albină
      feedback: Aripa o cheamă pe crăiasa albinelor.
    - text: cu trei smicele de măr
      feedback: Smicelele ajută la învierea lui.
    - text: cu un vas de apă vie
      feedback: Apa vie apare în final.
  explanation: Calul cel mai jigărit din herghelie vine să mănânce jar.

- id: competition-07-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Deschise poarta. Cu zece ani în urmă, tot pe aici fugise de acasă.” Cum se numește întoarcerea în timp?
  answer: analepsă
  distractors:
    - text: prolepsă
      feedback: Prolepsa anticipează.
    - text: elipsă
      feedback: Elipsa sare peste un interval.
    - text: pauză descriptivă
      feedback: Aici se relatează o faptă.
  explanation: Analepsa evocă un eveniment anterior momentului povestit.

- id: competition-07-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care formă articulată a unui împrumut este scrisă corect?
  answer: site-ul
  distractors:
    - text: blog-ul
      feedback: Se scrie „blogul”.
    - text: laptop-ul
      feedback: Se scrie „laptopul”.
    - text: showul
      feedback: Se scrie „show-ul”.
  explanation: Cratima apare când finala împrumutului se scrie altfel decât se pronunță în română.

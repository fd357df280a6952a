- id: competition-22-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se scrie în litere numărul 16?
  answer: șaisprezece
  distractors:
    - text: șasesprezece
      feedback: Forma nu este acceptată de normă.
    - text: șaisprăzece
      feedback: Elementul de legătură este „spre”.
    - text: șaispreșece
      feedback: Ultimul element este „zece”.
  explanation: Norma cere formele „șaisprezece” și „șaizeci”.

- id: competition-22-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine este, de fapt, cerșetoarea miluită de fiul craiului?
  answer: Sfânta Duminică
  distractors:
    - text: crăiasa furnicilor
      feedback: Pe ea o întâlnește la un pod.
    - text: fata Împăratului Roș
      feedback: Ea apare spre final.
    - text: mama Spânului
      feedback: Basmul nu are acest personaj.
  explanation: Bătrâna îi răsplătește milostenia cu sfaturi.

- id: competition-22-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sinonim are „a tergiversa” în „Comisia tergiversează decizia”?
  answer: a tărăgăna
  distractors:
    - text: a grăbi
      feedback: Acesta este un antonim.
    - text: a anunța
      feedback: Decizia încă nu este luată.
    - text: a contesta
      feedback: Verbul nu exprimă dezacordul.
  explanation: A tergiversa înseamnă a amâna mereu.

- id: competition-22-04
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care enunț ține de portretul fizic?
  answer: Avea fruntea înaltă.
  distractors:
    - text: Avea inima largă.
      feedback: Expresia arată generozitatea.
    - text: Avea mintea ageră.
      feedback: Aceasta este o însușire intelectuală.
    - text: Avea voință de fier.
      feedback: Aceasta este o trăsătură morală.
  explanation: Portretul fizic descrie înfățișarea.

- id: competition-22-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Frauda a produs firmei un … de un milion de lei.”'
  answer: prejudiciu
  distractors:
    - text: preludiu
      feedback: Preludiul este o introducere.
    - text: prezidiu
      feedback: Prezidiul conduce o adunare.
    - text: prestigiu
      feedback: Prestigiul este buna reputație.
  explanation: Prejudiciul este o pagubă.

- id: competition-22-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În „Eu am ales marea; sora mea, muntele”, ce marchează virgula?
  answer: lipsa predicatului
  distractors:
    - text: izolarea unui vocativ
      feedback: Nimeni nu este strigat.
    - text: începutul unei apoziții
      feedback: „Muntele” nu o explică pe soră.
    - text: o enumerare
      feedback: Termenii au funcții diferite.
  explanation: Virgula ține locul verbului „a ales”.

- id: competition-22-07
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poet interbelic este, alături de Ion Pillat, un reprezentant al tradiționalismului?
  answer: Vasile Voiculescu
  distractors:
    - text: Tristan Tzara
      feedback: El a întemeiat dadaismul.
    - text: Ion Minulescu
      feedback: El este simbolist.
    - text: Ilarie Voronca
      feedback: El este avangardist.
  explanation: Voiculescu cultivă poezia de inspirație religioasă și rurală.

- id: competition-22-08
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine vine în curtea lui Moromete să încaseze dările?
  answer: Jupuitu
  distractors:
    - text: Cocoșilă
      feedback: El este prietenul lui Moromete.
    - text: Iocan
      feedback: El este fierarul.
    - text: Birică
      feedback: El este iubitul Polinei.
  explanation: În fața agentului fiscal Moromete joacă o comedie a amânării.

- id: competition-22-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum se numește pauza care împarte un vers lung în două emistihuri?
  answer: cezură
  distractors:
    - text: măsură
      feedback: Măsura este numărul silabelor.
    - text: asonanță
      feedback: Asonanța repetă vocale.
    - text: ingambament
      feedback: Acesta continuă enunțul în versul următor.
  explanation: Cezura este pauza ritmică din interiorul versului.

- id: competition-22-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce numește expresia „patul lui Procust”?
  answer: un tipar rigid impus tuturor
  distractors:
    - text: o primejdie mereu prezentă
      feedback: Aceasta este sabia lui Damocles.
    - text: o muncă reluată la nesfârșit
      feedback: Aceasta este munca lui Sisif.
    - text: un izvor al tuturor relelor
      feedback: Aceasta este cutia Pandorei.
  explanation: Tâlharul mitic își silea victimele să se potrivească lungimii patului.

- id: competition-25-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care substantiv este scris corect?
  answer: oprobriu
  distractors:
    - text: repercursiune
      feedback: Se scrie „repercusiune”.
    - text: delicvent
      feedback: Se scrie „delincvent”.
    - text: fustrare
      feedback: Se scrie „frustrare”.
  explanation: „Oprobriu” înseamnă dispreț public și are doi r.

- id: competition-25-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce viciu îl definește pe moș Costache Giurgiuveanu?
  answer: avariția
  distractors:
    - text: beția
      feedback: Patima lui este banul.
    - text: risipa
      feedback: El se ferește de orice cheltuială.
    - text: trufia
      feedback: El este temător și umil.
  explanation: Bătrânul nu se poate despărți de bani nici pentru Otilia.

- id: competition-25-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă „a-și pune pofta în cui”?
  answer: a renunța la o dorință
  distractors:
    - text: a-și face un plan
      feedback: Expresia arată o renunțare.
    - text: a mânca pe săturate
      feedback: Pofta rămâne neîmplinită.
    - text: a se încăpățâna să ceară
      feedback: Sensul este opus.
  explanation: Cine își pune pofta în cui se resemnează.

- id: competition-25-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură apare în „Departe, departe se pierde cărarea”?
  answer: repetiția
  distractors:
    - text: enumerația
      feedback: Nu se înșiră termeni diferiți.
    - text: antiteza
      feedback: Nu apar termeni opuși.
    - text: comparația
      feedback: Nu există o asemănare.
  explanation: Reluarea adverbului adâncește impresia de distanță.

- id: competition-25-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Ne-a primit cu un zâmbet rece, de-a dreptul … .”'
  answer: glacial
  distractors:
    - text: glaciar
      feedback: „Glaciar” privește ghețarii.
    - text: glazurat
      feedback: Cuvântul descrie o prăjitură.
    - text: gracil
      feedback: „Gracil” înseamnă subțire și delicat.
  explanation: „Glacial” înseamnă lipsit de orice căldură.

- id: competition-25-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Dacă ai … venit mai devreme, l-ai … prins.”'
  answer: fi / fi
  distractors:
    - text: fii / fii
      feedback: Auxiliarul nu are doi i.
    - text: fii / fi
      feedback: Și primul verb este la condițional perfect.
    - text: fi / fii
      feedback: Și al doilea verb este la condițional perfect.
  explanation: La condiționalul perfect „fi” este invariabil.

- id: competition-25-07
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poetă aparține generației neomoderniste a anilor 1960?
  answer: Ana Blandiana
  distractors:
    - text: Veronica Micle
      feedback: Ea a fost contemporană cu Eminescu.
    - text: Elena Văcărescu
      feedback: Ea a debutat în secolul al XIX-lea.
    - text: Iulia Hasdeu
      feedback: Ea a murit în 1888.
  explanation: Ana Blandiana a debutat editorial în 1964.

- id: competition-25-08
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce personaj al lui Caragiale tot întreabă cu cine să voteze?
  answer: Cetățeanul turmentat
  distractors:
    - text: Agamemnon Dandanache
      feedback: El așteaptă să fie votat.
    - text: Zaharia Trahanache
      feedback: El anunță candidatul.
    - text: Ghiță Pristanda
      feedback: El execută ordine.
  explanation: Întrebarea lui exprimă deruta alegătorului de rând.

- id: competition-25-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură folosești când spui „a împrumutat fără să ceară” ca să eviți cuvântul „a furat”?
  answer: eufemismul
  distractors:
    - text: hiperbola
      feedback: Fapta nu este amplificată.
    - text: sinecdoca
      feedback: Nu numești partea pentru întreg.
    - text: imprecația
      feedback: Imprecația este un blestem.
  explanation: Eufemismul îndulcește o realitate neplăcută.

- id: competition-25-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Orașele … primar a demisionat organizează alegeri.”'
  answer: al căror
  distractors:
    - text: ale căror
      feedback: Articolul se acordă cu „primar”.
    - text: al cărui
      feedback: Pronumele se acordă cu „orașele”.
    - text: ale cărui
      feedback: Ambele acorduri sunt inversate.
  explanation: „Al” se acordă cu „primar”, iar „căror” cu „orașele”.

- id: competition-24-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Sper … găsesc acasă pe Victor.”'
  answer: să-l
  distractors:
    - text: săl
      feedback: Sunt două cuvinte.
    - text: s-ăl
      feedback: Conjuncția „să” rămâne întreagă.
    - text: să-i
      feedback: Complementul direct este la singular.
  explanation: Conjuncția „să” se leagă prin cratimă de pronumele „l”.

- id: competition-24-02
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste opere este scrisă pentru scenă?
  answer: „Iona”
  distractors:
    - text: „Ion”
      feedback: Este un roman.
    - text: „Testament”
      feedback: Este o poezie.
    - text: „Moara cu noroc”
      feedback: Este o nuvelă.
  explanation: „Iona” este o parabolă dramatică de Marin Sorescu.

- id: competition-24-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este „mărul discordiei”?
  answer: un motiv de ceartă
  distractors:
    - text: o plăcere interzisă
      feedback: Acesta este „fructul oprit”.
    - text: un dar de împăcare
      feedback: Discordia este neînțelegere.
    - text: o idee genială
      feedback: Te gândești la mărul lui Newton.
  explanation: În mitul grec un măr de aur învrăjbește trei zeițe.

- id: competition-24-04
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Rămas singur pe scenă, un personaj își rostește pe larg gândurile. Ce este intervenția lui?
  answer: un monolog
  distractors:
    - text: un dialog
      feedback: Nu îi răspunde nimeni.
    - text: o didascalie
      feedback: Didascalia aparține autorului.
    - text: un antract
      feedback: Antractul este pauza dintre acte.
  explanation: Monologul este intervenția amplă a unui singur personaj.

- id: competition-24-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce enunț despre doi vecini este pleonastic?
  answer: Conviețuiesc laolaltă.
  distractors:
    - text: Conviețuiesc pașnic.
      feedback: Adverbul arată felul conviețuirii.
    - text: Muncesc laolaltă.
      feedback: Se poate munci și separat.
    - text: Călătoresc împreună.
      feedback: Se poate călători și singur.
  explanation: A conviețui înseamnă deja a trăi laolaltă.

- id: competition-24-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Mie … trebuie două zile, iar lor … trebuie trei.”'
  answer: îmi / le
  distractors:
    - text: îmi / îi
      feedback: „Îi” în dativ este singular.
    - text: mă / le
      feedback: „Mă” este acuzativ.
    - text: mă / îi
      feedback: Verbul cere dativul.
  explanation: „Mie” se reia prin „îmi”, iar „lor” prin „le”.

- id: competition-24-07
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce specie, impusă de Alecsandri, transmite sentimente prin descrierea unui peisaj?
  answer: pastelul
  distractors:
    - text: balada
      feedback: Balada povestește o întâmplare.
    - text: fabula
      feedback: Fabula are o morală.
    - text: imnul
      feedback: Imnul preamărește solemn.
  explanation: Pastelul este o poezie lirică descriptivă.

- id: competition-24-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poezie a primit de la autorul ei forma unui cântec bătrânesc, spus la o nuntă?
  answer: „Riga Crypto și lapona Enigel”
  distractors:
    - text: „Aci sosi pe vremuri”
      feedback: Aici vocea lirică evocă trecutul familiei.
    - text: „Leoaică tânără, iubirea”
      feedback: Aceasta este o confesiune.
    - text: „Floare albastră”
      feedback: Aici alternează vocile a doi îndrăgostiți.
  explanation: În balada lui Ion Barbu, un nuntaș îi cere menestrelului să-și spună cântecul.

- id: competition-24-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum se numesc versurile care păstrează ritmul și măsura, dar nu au rimă?
  answer: versuri albe
  distractors:
    - text: versuri libere
      feedback: Acestea renunță și la măsura regulată.
    - text: monorime
      feedback: Acestea au aceeași rimă.
    - text: emistihuri
      feedback: Acestea sunt jumătăți de vers.
  explanation: Versului alb îi lipsește numai rima.

- id: competition-24-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce înseamnă „inerente” în „greutăți inerente începutului”?
  answer: care țin firesc de el
  distractors:
    - text: care îl fac imposibil
      feedback: Cuvântul nu arată gravitatea.
    - text: care rămân nemișcate
      feedback: Confunzi cu „inerte”.
    - text: care sunt străine de el
      feedback: Sensul este opus.
  explanation: „Inerent” se spune despre ce face parte din natura unui lucru.

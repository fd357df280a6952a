- id: competition-15-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Fetița are ochi … .”'
  answer: albaștri
  distractors:
    - text: albaștrii
      feedback: Adjectivul așezat după substantiv nu se articulează.
    - text: albastri
      feedback: La plural s devine ș.
    - text: albaștrăi
      feedback: Terminația de plural este doar i.
  explanation: Pluralul nearticulat are un singur i final.

- id: competition-15-02
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine a scris atât „Lacustră”, cât și „Plumb”?
  answer: George Bacovia
  distractors:
    - text: Tudor Arghezi
      feedback: El a scris „Testament”.
    - text: Lucian Blaga
      feedback: El a scris „Poemele luminii”.
    - text: Ion Minulescu
      feedback: El este poetul romanțelor.
  explanation: Ambele poezii apar în volumul lui Bacovia din 1916.

- id: competition-15-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face cel care „caută nod în papură”?
  answer: găsește cusururi cu orice preț
  distractors:
    - text: rezolvă o problemă încurcată
      feedback: Confunzi cu tăierea nodului gordian.
    - text: caută un obiect foarte mic
      feedback: Confunzi cu acul din carul cu fân.
    - text: își pregătește o ascunzătoare
      feedback: Papura nu are aici sens propriu.
  explanation: Papura nu are noduri, deci cusurul este inventat.

- id: competition-15-04
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: '„ELENA (tremurând, cu ochii la ușă): Cine-i acolo?” Ce stare sugerează didascalia?'
  answer: teama
  distractors:
    - text: plictiseala
      feedback: Personajul este încordat.
    - text: mândria
      feedback: Tremurul nu arată siguranță.
    - text: nepăsarea
      feedback: Privirea fixă arată îngrijorare.
  explanation: Tremurul și privirea ațintită trădează frica.

- id: competition-15-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Uleiul vărsat pe șosea a făcut mașina să … .”'
  answer: derapeze
  distractors:
    - text: deraieze
      feedback: Deraiază vehiculele care merg pe șine.
    - text: deroge
      feedback: A deroga înseamnă a se abate de la o lege.
    - text: decapeze
      feedback: A decapa înseamnă a curăța un metal.
  explanation: A derapa înseamnă a aluneca din cauza pierderii aderenței.

- id: competition-15-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț dublează inutil o conjuncție?
  answer: Plouă, dar însă plecăm.
  distractors:
    - text: Plouă, dar tot plecăm.
      feedback: „Tot” este adverb.
    - text: Deși plouă, noi plecăm.
      feedback: Apare o singură conjuncție.
    - text: Plouă, însă noi plecăm.
      feedback: „Însă” apare singur.
  explanation: „Dar” și „însă” exprimă aceeași opoziție.

- id: competition-15-07
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce orientare reînnoadă, în anii 1960, legătura cu marea poezie interbelică?
  answer: neomodernismul
  distractors:
    - text: proletcultismul
      feedback: Acesta rupsese legătura.
    - text: sămănătorismul
      feedback: El apare pe la 1900.
    - text: postmodernismul
      feedback: El se afirmă la noi în anii 1980.
  explanation: Neomoderniștii redescoperă lirismul și metafora.

- id: competition-15-08
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce îl înfurie pe Lăpușneanul când se trezește din boală, la Hotin?
  answer: A fost călugărit.
  distractors:
    - text: A fost legat în lanțuri.
      feedback: El zace în pat.
    - text: I-a fost furată vistieria.
      feedback: Scena nu privește averea.
    - text: Moțoc i-a luat tronul.
      feedback: Moțoc murise deja.
  explanation: Deși ceruse el însuși călugăria, îi amenință pe cei din jur când își revine.

- id: competition-15-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce ritm are versul „Pe deal cobor încet spre sat”, accentuat pe silabele 2, 4, 6 și 8?
  answer: iambic
  distractors:
    - text: trohaic
      feedback: Troheul accentuează silabele impare.
    - text: anapestic
      feedback: Anapestul accentuează fiecare a treia silabă.
    - text: dactilic
      feedback: Dactilul începe cu o silabă accentuată.
  explanation: Iambul are o silabă neaccentuată urmată de una accentuată.

- id: competition-15-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este o intervenție „salutară”?
  answer: salvatoare
  distractors:
    - text: politicoasă
      feedback: Sensul nu este cel al salutului.
    - text: introductivă
      feedback: Cuvântul nu arată ordinea.
    - text: singuratică
      feedback: Confunzi cu „solitară”.
  explanation: „Salutar” înseamnă binefăcător sau salvator.

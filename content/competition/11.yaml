- id: competition-11-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Toți … din cor au cântat.”'
  answer: copiii
  distractors:
    - text: copii
      feedback: După „toți” substantivul este articulat.
    - text: copi
      feedback: Pluralul are deja doi i.
    - text: copii-i
      feedback: Articolul se scrie legat.
  explanation: La pluralul „copii” se adaugă articolul hotărât i.

- id: competition-11-02
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce țară domnește Lăpușneanul lui Negruzzi?
  answer: în Moldova
  distractors:
    - text: în Țara Românească
      feedback: Nuvela urmează o cronică moldovenească.
    - text: în Transilvania
      feedback: Acțiunea se petrece la est de Carpați.
    - text: în Polonia
      feedback: Acolo fug doi dintre boieri.
  explanation: Nuvela înfățișează a doua lui domnie în Moldova.

- id: competition-11-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă „a-și lua inima în dinți”?
  answer: a-și face curaj
  distractors:
    - text: a-și pierde firea
      feedback: Sensul este aproape opus.
    - text: a se îndrăgosti
      feedback: Inima nu trimite aici la iubire.
    - text: a se înfuria
      feedback: Confunzi cu „a scrâșni din dinți”.
  explanation: Expresia arată învingerea fricii.

- id: competition-11-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce cuvânt este o onomatopee în „Ah, poc! s-a spart iar geamul”?
  answer: „poc”
  distractors:
    - text: „ah”
      feedback: Această interjecție exprimă o stare.
    - text: „spart”
      feedback: Cuvântul numește acțiunea.
    - text: „iar”
      feedback: Cuvântul arată repetarea.
  explanation: Onomatopeea imită un zgomot.

- id: competition-11-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Parlamentul va … noul guvern, acordându-i votul de încredere.”'
  answer: învesti
  distractors:
    - text: investi
      feedback: A investi înseamnă a plasa bani.
    - text: investiga
      feedback: A investiga înseamnă a cerceta.
    - text: inventaria
      feedback: Se inventariază bunuri.
  explanation: A învesti înseamnă a acorda oficial o autoritate.

- id: competition-11-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Mă grăbesc, fiindcă am … cinci minute.”'
  answer: numai
  distractors:
    - text: nu mai
      feedback: Cu sensul „doar” se scrie un cuvânt.
    - text: decât
      feedback: „Decât” restrictiv cere un verb negat.
    - text: nu-mai
      feedback: Adverbul nu are cratimă.
  explanation: „Numai” înseamnă doar și însoțește aici un verb afirmativ.

- id: competition-11-07
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce oraș s-a născut societatea Junimea?
  answer: la Iași
  distractors:
    - text: la București
      feedback: Acolo și-a mutat activitatea mai târziu.
    - text: la Blaj
      feedback: Blajul este legat de Școala Ardeleană.
    - text: la Sibiu
      feedback: Acolo s-a înființat ASTRA.
  explanation: Cinci tineri întorși de la studii au întemeiat-o la Iași.

- id: competition-11-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste titluri îi aparține lui Tudor Arghezi?
  answer: „Flori de mucigai”
  distractors:
    - text: „Floare albastră”
      feedback: Poezia este a lui Eminescu.
    - text: „Scântei galbene”
      feedback: Volumul este al lui Bacovia.
    - text: „În marea trecere”
      feedback: Volumul este al lui Blaga.
  explanation: „Flori de mucigai” este al doilea volum de versuri al lui Arghezi, din 1931.

- id: competition-11-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură apare în sintagma „tăcere asurzitoare”?
  answer: oximoronul
  distractors:
    - text: eufemismul
      feedback: Nu este îndulcită o realitate.
    - text: sinecdoca
      feedback: Nu apare o relație parte-întreg.
    - text: comparația
      feedback: Nu sunt asemănați doi termeni.
  explanation: Doi termeni incompatibili sunt uniți în aceeași sintagmă.

- id: competition-11-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce înseamnă „mutual” în „respect mutual”?
  answer: reciproc
  distractors:
    - text: nerostit
      feedback: Cuvântul nu vine de la „mut”.
    - text: schimbător
      feedback: Cuvântul nu vine de la „a muta”.
    - text: prefăcut
      feedback: Sensul nu privește sinceritatea.
  explanation: Un sentiment mutual vine din ambele părți.

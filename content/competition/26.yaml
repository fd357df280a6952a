- id: competition-26-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Azi … văzut pe nimeni în parc.”'
  answer: n-am
  distractors:
    - text: nam
      feedback: Negația și auxiliarul cer cratimă.
    - text: na-m
      feedback: Auxiliarul „am” rămâne întreg.
    - text: ne-am
      feedback: „Nimeni” cere negația verbului.
  explanation: „Nu” pierde vocala înaintea auxiliarului „am”.

- id: competition-26-02
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este, de fapt, Moara cu noroc pe care o ia Ghiță în arendă?
  answer: o cârciumă
  distractors:
    - text: o fierărie
      feedback: Fierăria apare în „Moromeții”.
    - text: o cizmărie
      feedback: Ghiță tocmai lasă cizmăria.
    - text: o stână
      feedback: Ghiță nu este oier.
  explanation: Vechea moară a lăsat locul unei cârciumi pentru drumeți.

- id: competition-26-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă că ai trecut un examen „cu brio”?
  answer: în mod strălucit
  distractors:
    - text: la limită
      feedback: Aceasta înseamnă „ca prin urechile acului”.
    - text: cu ajutorul altora
      feedback: Expresia îți laudă meritul.
    - text: din întâmplare
      feedback: Expresia nu privește norocul.
  explanation: „Cu brio” arată o reușită deosebită.

- id: competition-26-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sentiment exprimă „O, de-aș mai fi copil în curtea veche!”?
  answer: nostalgia
  distractors:
    - text: revolta
      feedback: Nimeni nu este acuzat.
    - text: groaza
      feedback: Trecutul este dorit.
    - text: disprețul
      feedback: Locul este evocat cu drag.
  explanation: Vocea lirică tânjește după o vârstă pierdută.

- id: competition-26-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Zăcământul conține mult … de fier.”'
  answer: minereu
  distractors:
    - text: minaret
      feedback: Minaretul este turnul unei moschei.
    - text: minerit
      feedback: Mineritul este activitatea de extracție.
    - text: menuet
      feedback: Menuetul este un dans.
  explanation: Minereul este roca din care se extrage un metal.

- id: competition-26-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț cu „ci” are punctuația corectă?
  answer: Nu renunț, ci încerc iar.
  distractors:
    - text: Nu renunț ci, încerc iar.
      feedback: Virgula precedă conjuncția.
    - text: Nu renunț ci încerc iar.
      feedback: Lipsește virgula.
    - text: Nu renunț, ci, încerc iar.
      feedback: După „ci” nu se pune aici virgulă.
  explanation: Conjuncția adversativă „ci” este precedată de virgulă.

- id: competition-26-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche leagă corect o poezie de orientarea ei?
  answer: „Lacustră” – simbolism
  distractors:
    - text: „Testament” – romantism
      feedback: Poezia este modernistă.
    - text: „Floare albastră” – modernism
      feedback: Poezia este romantică.
    - text: „Plumb” – tradiționalism
      feedback: Poezia este simbolistă.
  explanation: Ploaia obsedantă și singurătatea din „Lacustră” țin de simbolismul bacovian.

- id: competition-26-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce roman a apărut în 1930, în același an cu „Baltagul”?
  answer: „Ultima noapte de dragoste…”
  distractors:
    - text: „Enigma Otiliei”
      feedback: Romanul apare în 1938.
    - text: „Pădurea spânzuraților”
      feedback: Romanul apare în 1922.
    - text: „Moromeții”
      feedback: Primul volum apare în 1955.
  explanation: Romanele lui Sadoveanu și Camil Petrescu arată diversitatea prozei din același an.

- id: competition-26-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce picior metric formează cuvântul „pădure”, cu accentul pe silaba din mijloc?
  answer: amfibrah
  distractors:
    - text: dactil
      feedback: Dactilul are accentul pe prima silabă.
    - text: anapest
      feedback: Anapestul are accentul pe ultima silabă.
    - text: troheu
      feedback: Troheul are două silabe.
  explanation: Amfibrahul are o silabă accentuată între două neaccentuate.

- id: competition-26-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum se numește construcția expresivă din „Legea e lege”?
  answer: tautologie
  distractors:
    - text: anacolut
      feedback: Construcția nu se rupe.
    - text: dezacord
      feedback: Acordul este corect.
    - text: hipercorectitudine
      feedback: Nicio regulă nu este aplicată în exces.
  explanation: Tautologia reia același cuvânt cu altă funcție sintactică.

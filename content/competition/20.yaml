- id: competition-20-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Mâine … ninge la munte.”'
  answer: va
  distractors:
    - text: v-a
      feedback: Aceasta apare în „v-a spus”.
    - text: vă
      feedback: Acesta este un pronume.
    - text: v-ar
      feedback: Verbul nu cere aici pronume.
  explanation: Auxiliarul de viitor „va” se scrie fără cratimă.

- id: competition-20-02
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum îl numește Demiurgul pe Luceafăr în poemul lui Eminescu?
  answer: Hyperion
  distractors:
    - text: Cătălin
      feedback: Acesta este pajul.
    - text: Dionis
      feedback: Acesta este eroul unei nuvele.
    - text: Călin
      feedback: Acesta este eroul altui poem.
  explanation: Numele Hyperion îi arată natura veșnică.

- id: competition-20-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum sunt „lacrimile de crocodil”?
  answer: prefăcute
  distractors:
    - text: amare
      feedback: Ele nu vin din suferință.
    - text: ascunse
      feedback: Ele sunt arătate dinadins.
    - text: fericite
      feedback: Ele mimează durerea.
  explanation: Expresia numește un plâns ipocrit.

- id: competition-20-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: „Cine poate opri vremea-n loc?” Ce este această întrebare care nu așteaptă răspuns?
  answer: o interogație retorică
  distractors:
    - text: o invocație retorică
      feedback: Nimeni nu este chemat în ajutor.
    - text: o întrebare indirectă
      feedback: Ea nu depinde de un alt verb.
    - text: o comparație dezvoltată
      feedback: Nu sunt asemănați doi termeni.
  explanation: Întrebarea afirmă de fapt că nimeni nu poate opri timpul.

- id: competition-20-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Cele două metode sunt …: fiecare aduce ce îi lipsește celeilalte.”'
  answer: complementare
  distractors:
    - text: complimentate
      feedback: Cuvântul vine de la „compliment”.
    - text: compromise
      feedback: Cuvântul înseamnă discreditate.
    - text: complezente
      feedback: Cuvântul înseamnă amabile.
  explanation: Lucrurile complementare se întregesc.

- id: competition-20-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Coperta … cărți este ruptă.”'
  answer: acestei
  distractors:
    - text: acesteia
      feedback: Forma cu a final stă după substantiv.
    - text: această
      feedback: Adjectivul trebuie să fie în genitiv.
    - text: acestui
      feedback: Substantivul este feminin.
  explanation: Înaintea substantivului se folosește forma „acestei”.

- id: competition-20-07
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine NU face parte dintre „marii clasici” ai literaturii române?
  answer: Liviu Rebreanu
  distractors:
    - text: Ioan Slavici
      feedback: El este marele nuvelist al epocii.
    - text: Ion Creangă
      feedback: El este marele povestitor al epocii.
    - text: I. L. Caragiale
      feedback: El este marele dramaturg al epocii.
  explanation: Formula îi numește pe Eminescu, Creangă, Caragiale și Slavici. Rebreanu este interbelic.

- id: competition-20-08
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poezie pune în oglindă două povești de iubire din generații diferite?
  answer: „Aci sosi pe vremuri”
  distractors:
    - text: „Leoaică tânără, iubirea”
      feedback: Aici apare o singură experiență a iubirii.
    - text: „Floare albastră”
      feedback: Aici este evocată o singură pereche.
    - text: „Testament”
      feedback: Aici generațiile sunt legate prin creație.
  explanation: La Ion Pillat, nepotul retrăiește povestea bunicilor.

- id: competition-20-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură folosești când spui „bardul de la Mircești” în loc de „Alecsandri”?
  answer: perifraza
  distractors:
    - text: antifraza
      feedback: Nu spui contrariul.
    - text: elipsa
      feedback: Enunțul se lungește.
    - text: hiperbola
      feedback: Nu exagerezi nimic.
  explanation: Perifraza înlocuiește un nume printr-un grup de cuvinte.

- id: competition-20-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este o vizită „intempestivă”?
  answer: neașteptată și nepotrivită
  distractors:
    - text: îndelungată și obositoare
      feedback: Cuvântul nu privește durata.
    - text: solemnă și oficială
      feedback: Cuvântul nu privește protocolul.
    - text: discretă și prietenoasă
      feedback: O asemenea vizită deranjează.
  explanation: „Intempestiv” se spune despre ce survine pe neașteptate și la un moment nepotrivit.

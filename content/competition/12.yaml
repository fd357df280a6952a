- id: competition-12-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care verb este scris corect?
  answer: a înnoi
  distractors:
    - text: a înnota
      feedback: „A înota” are un singur n.
    - text: a înopta
      feedback: Se scrie „a înnopta”.
    - text: a înnainta
      feedback: Se scrie „a înainta”.
  explanation: Prefixul „în-” și cuvântul „nou” aduc fiecare câte un n.

- id: competition-12-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este obiectul care dă titlul romanului „Baltagul”?
  answer: un topor
  distractors:
    - text: un fluier
      feedback: Obiectul este și o armă.
    - text: un cojoc
      feedback: Nu este un veșmânt.
    - text: un bici
      feedback: Obiectul are tăiș.
  explanation: Baltagul este un topor cu coadă lungă folosit și ca armă.

- id: competition-12-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face cel care îți „vinde gogoși”, în sens figurat?
  answer: te minte
  distractors:
    - text: te răsfață
      feedback: Gogoșile nu sunt aici dulciuri.
    - text: te ceartă
      feedback: Cine te ceartă te „ia la rost”.
    - text: te împrumută
      feedback: Expresia nu privește banii.
  explanation: În limbaj familiar, gogoșile sunt minciuni.

- id: competition-12-04
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: „Matei își împărți ultima pâine cu străinul.” Ce trăsătură reiese?
  answer: generozitatea
  distractors:
    - text: prudența
      feedback: El nu păstrează nimic de rezervă.
    - text: lăudăroșenia
      feedback: El nu vorbește despre fapta sa.
    - text: curiozitatea
      feedback: El nu încearcă să afle ceva.
  explanation: Fapta îl caracterizează indirect ca om darnic.

- id: competition-12-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care cerință a unui profesor conține un pleonasm?
  answer: Rezumați pe scurt textul.
  distractors:
    - text: Rezumați oral textul.
      feedback: Un rezumat poate fi și scris.
    - text: Povestiți pe scurt textul.
      feedback: Se poate povesti și pe larg.
    - text: Recitiți atent textul.
      feedback: „Atent” aduce o informație nouă.
  explanation: A rezuma înseamnă deja a reda pe scurt.

- id: competition-12-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Ne vedem pe data de … martie.”'
  answer: întâi
  distractors:
    - text: întâia
      feedback: Femininul nu se folosește în această dată.
    - text: întîi
      feedback: În interiorul cuvântului se scrie â.
    - text: ântâi
      feedback: La începutul cuvântului se scrie î.
  explanation: „Întâi” se scrie cu î la început și cu â în interior, iar în dată nu primește forma de feminin.

- id: competition-12-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poet ermetic a fost și matematician, sub numele Dan Barbilian?
  answer: Ion Barbu
  distractors:
    - text: Ion Pillat
      feedback: El este un poet tradiționalist.
    - text: Tudor Arghezi
      feedback: Numele lui era Ion N. Theodorescu.
    - text: George Bacovia
      feedback: Numele lui de familie era Vasiliu.
  explanation: Autorul volumului „Joc secund” a fost un important geometru.

- id: competition-12-08
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche pune la cale o depeșă anonimă către „centru”?
  answer: Farfuridi și Brânzovenescu
  distractors:
    - text: Ionescu și Popescu
      feedback: Ei îl susțin pe Cațavencu.
    - text: Tipătescu și Pristanda
      feedback: Prefectul este cel reclamat.
    - text: Trahanache și Dandanache
      feedback: Ei se întâlnesc abia la sfârșit.
  explanation: Cei doi bănuiesc că prefectul trădează partidul.

- id: competition-12-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Câte silabe are versul „Pe lângă plopi coboară seara”?
  answer: nouă
  distractors:
    - text: opt
      feedback: „Coboară” are trei silabe.
    - text: zece
      feedback: „Plopi” are o singură silabă.
    - text: unsprezece
      feedback: Diftongii nu se despart.
  explanation: 'Numeri așa: Pe lân-gă plopi co-boa-ră sea-ra.'

- id: competition-12-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Un nou roman … scriitoarei a apărut ieri.”'
  answer: al
  distractors:
    - text: a
      feedback: Articolul nu se acordă cu posesorul.
    - text: ai
      feedback: „Ai” cere masculin plural.
    - text: ale
      feedback: „Ale” cere feminin sau neutru plural.
  explanation: Articolul genitival se acordă cu obiectul posedat „roman”.

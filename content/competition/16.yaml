- id: competition-16-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Bunicul … așteptat pe Mihai … gară.”'
  answer: l-a / la
  distractors:
    - text: la / l-a
      feedback: Formele sunt inversate.
    - text: la / la
      feedback: Înaintea participiului sunt un pronume și un auxiliar.
    - text: l-a / l-a
      feedback: Prepoziția nu are cratimă.
  explanation: „L-a” însoțește verbul, iar „la” arată locul.

- id: competition-16-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine răcește casa de aramă înroșită în foc, în basmul lui Creangă?
  answer: Gerilă
  distractors:
    - text: Setilă
      feedback: El golește buțile de vin.
    - text: Ochilă
      feedback: El o zărește pe fata ascunsă.
    - text: Păsărilă
      feedback: El o prinde pe fata prefăcută în pasăre.
  explanation: Gerilă suflă de trei ori și își scapă tovarășii.

- id: competition-16-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce proverb recomandă să nu te pripești?
  answer: Graba strică treaba.
  distractors:
    - text: Bate fierul cât e cald.
      feedback: Acesta îndeamnă la acțiune promptă.
    - text: Vorba dulce mult aduce.
      feedback: Acesta laudă amabilitatea.
    - text: Cui pe cui se scoate.
      feedback: Acesta privește leacul asemănător răului.
  explanation: Lucrul făcut în pripă iese prost.

- id: competition-16-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce numește metafora din „Secera de aur a răsărit printre stele”?
  answer: luna
  distractors:
    - text: grâul
      feedback: Imaginea este pe cer.
    - text: soarele
      feedback: Cadrul este nocturn.
    - text: fulgerul
      feedback: Fulgerul nu răsare.
  explanation: Forma și strălucirea apropie luna de o seceră.

- id: competition-16-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Cheltuia puțin și vorbea măsurat: era un om … .”'
  answer: temperat
  distractors:
    - text: temporar
      feedback: „Temporar” înseamnă provizoriu.
    - text: temporal
      feedback: „Temporal” privește timpul.
    - text: temerar
      feedback: „Temerar” înseamnă cutezător.
  explanation: Un om temperat este cumpătat.

- id: competition-16-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Fiecare dintre concurenți … un număr.”'
  answer: a primit
  distractors:
    - text: au primit
      feedback: Subiectul nu este „concurenți”.
    - text: au primită
      feedback: Participiul rămâne invariabil.
    - text: a primiți
      feedback: Participiul nu se acordă la perfectul compus.
  explanation: Subiectul „fiecare” cere singularul.

- id: competition-16-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un critic cere ca literatura română să țină pasul cu cea occidentală și să se inspire din oraș. Cu cine seamănă?
  answer: cu E. Lovinescu
  distractors:
    - text: cu Nicolae Iorga
      feedback: Iorga apără satul patriarhal.
    - text: cu Nichifor Crainic
      feedback: Crainic susține ortodoxismul.
    - text: cu Constantin Stere
      feedback: Stere este poporanist.
  explanation: Sincronizarea și tema urbană sunt cerințe lovinesciene.

- id: competition-16-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Din ce sat pornește Vitoria Lipan în căutarea soțului?
  answer: Măgura Tarcăului
  distractors:
    - text: Siliștea-Gumești
      feedback: Este satul Moromeților.
    - text: Pripas
      feedback: Este satul lui Ion.
    - text: Humulești
      feedback: Este satul lui Creangă.
  explanation: Lipanii sunt oieri din Măgura Tarcăului.

- id: competition-16-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Semnă zâmbind. Peste trei ani avea să blesteme clipa aceasta.” Ce procedeu apare?
  answer: prolepsa
  distractors:
    - text: analepsa
      feedback: Analepsa se întoarce în trecut.
    - text: digresiunea
      feedback: Naratorul nu părăsește subiectul.
    - text: introspecția
      feedback: Personajul nu se analizează.
  explanation: Prolepsa anunță un eveniment viitor.

- id: competition-16-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Rezultatele …, nu promisiunile, ne-au convins.”'
  answer: înseși
  distractors:
    - text: înșiși
      feedback: Este forma de masculin plural.
    - text: însuși
      feedback: Este forma de masculin singular.
    - text: însăși
      feedback: Este forma de feminin singular.
  explanation: 'La plural, substantivele neutre se acordă la fel ca femininele: înseși sau însele.'

- id: competition-13-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum ceri corect, în scris, un creion?
  answer: Dă-mi un creion!
  distractors:
    - text: Dămi un creion!
      feedback: Verbul și pronumele cer cratimă.
    - text: Dăm-i un creion!
      feedback: Pronumele este „mi”.
    - text: Dă-m un creion!
      feedback: Lipsește i din pronume.
  explanation: Imperativul „dă” se leagă prin cratimă de „mi”.

- id: competition-13-02
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce poet își imaginează iubirea ca pe o felină care îi sare în față?
  answer: Nichita Stănescu
  distractors:
    - text: George Bacovia
      feedback: La el amorul este de plumb.
    - text: Mihai Eminescu
      feedback: La el iubirea este o floare albastră.
    - text: Ion Pillat
      feedback: El evocă iubirea bunicilor.
  explanation: Imaginea deschide poezia „Leoaică tânără, iubirea”.

- id: competition-13-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sens are „poartă” în „Cei doi poartă o discuție aprinsă”?
  answer: întrețin
  distractors:
    - text: îmbracă
      feedback: Sensul se potrivește hainelor.
    - text: transportă
      feedback: Sensul se potrivește poverilor.
    - text: întrerup
      feedback: Discuția este în desfășurare.
  explanation: A purta o discuție înseamnă a o întreține.

- id: competition-13-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În care sintagmă apare o inversiune?
  answer: albastra depărtare
  distractors:
    - text: depărtarea albastră
      feedback: Aceasta este ordinea obișnuită.
    - text: cerul de vară
      feedback: Atributul urmează substantivului.
    - text: lumina stelelor
      feedback: Genitivul este la locul obișnuit.
  explanation: Adjectivul așezat înaintea substantivului este pus în relief.

- id: competition-13-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Fără să-l numească, a făcut o … la întârzierea lui.”'
  answer: aluzie
  distractors:
    - text: iluzie
      feedback: Iluzia este o percepție falsă.
    - text: eliziune
      feedback: Eliziunea este căderea unei vocale.
    - text: aluviune
      feedback: Aluviunea este adusă de ape.
  explanation: Aluzia este o referire indirectă.

- id: competition-13-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce enunț îi cere lui Andrei să mănânce?
  answer: Mănâncă, Andrei!
  distractors:
    - text: Mănâncă Andrei.
      feedback: Andrei este aici subiect.
    - text: Andrei mănâncă?
      feedback: Aceasta este o întrebare despre el.
    - text: Andrei mănâncă!
      feedback: Aceasta este o constatare exclamativă.
  explanation: Virgula arată că numele este în vocativ.

- id: competition-13-07
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce romancier francez este modelul lui Camil Petrescu pentru memoria involuntară?
  answer: Marcel Proust
  distractors:
    - text: Honoré de Balzac
      feedback: El este modelul lui Călinescu.
    - text: Émile Zola
      feedback: El este teoreticianul naturalismului.
    - text: Victor Hugo
      feedback: El este un scriitor romantic.
  explanation: Camil Petrescu îi dedică lui Proust un eseu despre noua structură a romanului.

- id: competition-13-08
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum i se pare Luceafărul fetei de împărat la a doua întrupare?
  answer: un demon
  distractors:
    - text: un înger
      feedback: Așa îl vede prima dată.
    - text: un paj
      feedback: Pajul este Cătălin.
    - text: un sihastru
      feedback: El apare ca un tânăr încoronat.
  explanation: Născut din soare și din noapte, el are acum o frumusețe demonică.

- id: competition-13-09
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Într-o comedie, un servitor este luat drept ministru. Cum se numește procedeul?
  answer: quiproquo
  distractors:
    - text: aparteu
      feedback: Aparteul este o replică pentru public.
    - text: deus ex machina
      feedback: Acesta este o rezolvare venită din afară.
    - text: solilocviu
      feedback: Acesta este vorbirea cu sine.
  explanation: Quiproquoul este confuzia dintre două persoane.

- id: competition-13-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce este o condiție „sine qua non”?
  answer: una indispensabilă
  distractors:
    - text: una fără termen
      feedback: Confunzi cu „sine die”.
    - text: una imposibil de atins
      feedback: Expresia nu privește dificultatea.
    - text: una negociabilă
      feedback: La ea nu se poate renunța.
  explanation: Expresia latină numește condiția fără de care ceva nu se poate face.

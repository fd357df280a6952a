- id: competition-10-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Dacă aș avea timp, … ajuta cu drag.”'
  answer: v-aș
  distractors:
    - text: v-ași
      feedback: Auxiliarul nu are i final.
    - text: vaș
      feedback: Lipsește cratima.
    - text: va-ș
      feedback: Auxiliarul „aș” rămâne întreg.
  explanation: Pronumele „vă” pierde vocala înaintea auxiliarului „aș”.

- id: competition-10-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce trebuie să aducă Harap-Alb din Grădina Ursului?
  answer: sălăți
  distractors:
    - text: mere de aur
      feedback: Merele apar în basmul lui Prâslea.
    - text: nestemate
      feedback: Nestematele sunt ale cerbului.
    - text: faguri
      feedback: Albinele apar în alt episod.
  explanation: Aducerea sălăților este prima poruncă a Spânului.

- id: competition-10-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este antonimul lui „efemer” din „un succes efemer”?
  answer: durabil
  distractors:
    - text: trecător
      feedback: Acesta este un sinonim.
    - text: modest
      feedback: Cuvântul privește mărimea.
    - text: meritat
      feedback: Cuvântul nu privește durata.
  explanation: „Efemer” înseamnă de scurtă durată.

- id: competition-10-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește strofa de trei versuri?
  answer: terțină
  distractors:
    - text: catren
      feedback: Catrenul are patru versuri.
    - text: distih
      feedback: Distihul are două versuri.
    - text: sextină
      feedback: Sextina are șase versuri.
  explanation: Terțina sau terțetul grupează trei versuri.

- id: competition-10-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „A tradus textul …, cuvânt cu cuvânt.”'
  answer: literal
  distractors:
    - text: literar
      feedback: O traducere literară recreează stilul.
    - text: lateral
      feedback: „Lateral” înseamnă într-o parte.
    - text: liberal
      feedback: Cuvântul nu arată fidelitatea.
  explanation: „Literal” înseamnă întocmai după text.

- id: competition-10-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce enunț cu „desigur” are punctuația corectă?
  answer: Vom veni, desigur, la timp.
  distractors:
    - text: Vom, veni desigur la timp.
      feedback: Virgula rupe forma verbală.
    - text: Vom veni desigur la, timp.
      feedback: Prepoziția nu se desparte de substantiv.
    - text: Desigur vom, veni la timp.
      feedback: Auxiliarul nu se desparte de verb.
  explanation: Cuvântul incident se izolează prin două virgule.

- id: competition-10-07
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce curent cere în teatru unitatea de loc, de timp și de acțiune?
  answer: clasicismul
  distractors:
    - text: romantismul
      feedback: Romanticii resping aceste constrângeri.
    - text: simbolismul
      feedback: Simboliștii caută atmosfera.
    - text: expresionismul
      feedback: Expresioniștii fragmentează acțiunea.
  explanation: Regula celor trei unități exprimă idealul clasic de ordine.

- id: competition-10-08
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care fiu al lui Moromete pleacă primul la București, cu oile?
  answer: Achim
  distractors:
    - text: Nilă
      feedback: El fuge mai târziu cu caii.
    - text: Paraschiv
      feedback: El fuge la sfârșitul volumului.
    - text: Niculae
      feedback: Mezinul vrea la școală.
  explanation: Achim promite câștig din lapte și brânză și nu trimite banii așteptați.

- id: competition-10-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un han, un drumeț începe să le spună celorlalți o pățanie, apoi narațiunea revine la han. Ce tehnică este?
  answer: povestirea în ramă
  distractors:
    - text: fluxul conștiinței
      feedback: Nu sunt redate gânduri spontane.
    - text: romanul epistolar
      feedback: Nu se schimbă scrisori.
    - text: stilul indirect liber
      feedback: Vocile nu se contopesc.
  explanation: O narațiune-cadru cuprinde o a doua narațiune.

- id: competition-10-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce construcție este greșită, fiindcă adjectivul exprimă deja o comparație?
  answer: mai superior
  distractors:
    - text: mai silitor
      feedback: „Silitor” admite comparația.
    - text: mai sonor
      feedback: Un sunet poate fi mai sonor decât altul.
    - text: mai folositor
      feedback: Folosul poate avea grade.
  explanation: „Superior” provine dintr-un comparativ latin.

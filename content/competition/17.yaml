- id: competition-17-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește corect cel care deține o casă?
  answer: proprietar
  distractors:
    - text: propietar
      feedback: Lipsește al doilea r.
    - text: propriietar
      feedback: Este un i în plus.
    - text: propretar
      feedback: Lipsește i.
  explanation: Cuvântul face parte din familia lui „propriu”.

- id: competition-17-02
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce funcție are Ștefan Tipătescu?
  answer: prefect
  distractors:
    - text: primar
      feedback: El conduce întregul județ.
    - text: polițai
      feedback: Polițaiul este Pristanda.
    - text: ministru
      feedback: El a rămas în provincie.
  explanation: Tipătescu este prefectul unui județ de munte.

- id: competition-17-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum este un răspuns „laconic”?
  answer: foarte scurt
  distractors:
    - text: plângăreț
      feedback: Cuvântul nu are legătură cu lacrimile.
    - text: foarte amănunțit
      feedback: Sensul este opus.
    - text: batjocoritor
      feedback: Confunzi cu „ironic”.
  explanation: Cine vorbește laconic folosește puține cuvinte.

- id: competition-17-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Versul „Și ninge peste târg” revine după fiecare strofă. Ce este el?
  answer: un refren
  distractors:
    - text: un moto
      feedback: Motoul precedă textul.
    - text: un epilog
      feedback: Epilogul apare o singură dată.
    - text: un acrostih
      feedback: Acrostihul se citește din inițiale.
  explanation: Refrenul este reluat la intervale regulate.

- id: competition-17-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Zvonul era fals, așa că ministerul l-a … .”'
  answer: infirmat
  distractors:
    - text: informat
      feedback: Informezi o persoană.
    - text: inflamat
      feedback: Verbul nu înseamnă a dezminți.
    - text: infiltrat
      feedback: A infiltra înseamnă a strecura.
  explanation: A infirma înseamnă a arăta că ceva nu este adevărat.

- id: competition-17-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste abrevieri pentru „doamna” este corectă?
  answer: dna
  distractors:
    - text: dna.
      feedback: Nu se pune punct când se păstrează ultima literă.
    - text: d.na
      feedback: Punctul nu stă în interior.
    - text: dn-a
      feedback: Varianta cu cratimă este „d-na”.
  explanation: Abrevierile care păstrează finalul cuvântului nu primesc punct.

- id: competition-17-07
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste reviste a apărut cel mai devreme?
  answer: „Dacia literară”
  distractors:
    - text: „Convorbiri literare”
      feedback: Revista apare în 1867.
    - text: „Literatorul”
      feedback: Revista apare în 1880.
    - text: „Sămănătorul”
      feedback: Revista apare în 1901.
  explanation: „Dacia literară” apare la Iași în 1840.

- id: competition-17-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cu ce spune Blaga că NU ucide tainele întâlnite în cale?
  answer: cu mintea
  distractors:
    - text: cu sabia
      feedback: Violența din poezie este una a gândirii.
    - text: cu tăcerea
      feedback: La Blaga, tăcerea ocrotește misterul.
    - text: cu uitarea
      feedback: Poetul respinge explicarea tainelor.
  explanation: În „Eu nu strivesc corola de minuni a lumii”, mintea reprezintă cunoașterea rațională.

- id: competition-17-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Halal punctualitate! Ce devreme ai venit!”, îi spui cuiva care a întârziat. Ce figură folosești?
  answer: antifraza
  distractors:
    - text: perifraza
      feedback: Nu înlocuiești un nume cu o descriere.
    - text: anafora
      feedback: Enunțurile nu încep la fel.
    - text: metonimia
      feedback: Nu substitui un termen cu altul înrudit logic.
  explanation: Antifraza spune ironic contrariul a ceea ce gândești.

- id: competition-17-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce greșeală apare în „Eu, când am auzit vestea, mi-a venit să râd”?
  answer: anacolutul
  distractors:
    - text: pleonasmul
      feedback: Nu se repetă un sens.
    - text: cacofonia
      feedback: Problema nu este sonoră.
    - text: confuzia paronimică
      feedback: Cuvintele au sensurile potrivite.
  explanation: Construcția se rupe, iar subiectul „eu” rămâne fără predicat.

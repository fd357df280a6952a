- id: competition-09-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Tata pleacă la … la ora șapte.”'
  answer: serviciu
  distractors:
    - text: servici
      feedback: Forma fără u este neliterară.
    - text: servicu
      feedback: Lipsește i.
    - text: serviciiu
      feedback: Este un i în plus.
  explanation: Singularul nearticulat este „serviciu”.

- id: competition-09-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce fată frumoasă și săracă întruchipează pentru Ion „glasul iubirii”?
  answer: Florica
  distractors:
    - text: Ana
      feedback: Ana îi aduce pământul.
    - text: Laura
      feedback: Ea este fiica învățătorului.
    - text: Zenobia
      feedback: Ea este mama lui.
  explanation: Ion renunță la Florica pentru avere și se întoarce apoi la ea.

- id: competition-09-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face un vorbitor care „bate câmpii”?
  answer: se abate de la subiect
  distractors:
    - text: ridică prea mult tonul
      feedback: Expresia nu privește vocea.
    - text: își învinge rivalul
      feedback: „A bate” nu înseamnă aici a învinge.
    - text: face o aluzie fină
      feedback: Cine face aluzii „bate șaua”.
  explanation: A bate câmpii înseamnă a divaga.

- id: competition-09-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură organizează versul „Tu ești lumină, eu sunt întuneric”?
  answer: antiteza
  distractors:
    - text: aliterația
      feedback: Efectul nu vine din consoane repetate.
    - text: gradația
      feedback: Termenii nu cresc în intensitate.
    - text: interogația
      feedback: Versul nu este o întrebare.
  explanation: Cele două ființe sunt puse în opoziție.

- id: competition-09-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce formulare dintr-un buletin medical este pleonastică?
  answer: hemoragie de sânge
  distractors:
    - text: hemoragie internă
      feedback: Adjectivul arată locul.
    - text: analiză de sânge
      feedback: Există și alte analize.
    - text: durere de cap
      feedback: Atributul localizează durerea.
  explanation: Hemoragia este prin definiție o pierdere de sânge.

- id: competition-09-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „I-am dus flori … mele mai mici.”'
  answer: surorii
  distractors:
    - text: sorei
      feedback: „Sorei” se folosește pentru sora medicală, nu pentru rudă.
    - text: sorii
      feedback: Forma nu este literară.
    - text: surori
      feedback: Lipsește articolul hotărât.
  explanation: Cu sensul de rudă, „soră” are genitiv-dativul articulat „surorii”.

- id: competition-09-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce artă iau simboliștii drept model suprem al poeziei?
  answer: muzica
  distractors:
    - text: sculptura
      feedback: Ea este modelul parnasienilor.
    - text: oratoria
      feedback: Simboliștii resping retorismul.
    - text: arhitectura
      feedback: Simboliștii preferă vagul formelor ferme.
  explanation: Muzica transmite stări fără să le numească.

- id: competition-09-08
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum sfârșește Lică Sămădăul?
  answer: Se izbește cu capul de un stejar.
  distractors:
    - text: Este împușcat de jandarmul Pintea.
      feedback: Pintea nu apucă să se răzbune.
    - text: Piere în incendiul cârciumii.
      feedback: El doar poruncește incendierea.
    - text: Este înjunghiat de Ghiță.
      feedback: Ghiță o înjunghie pe Ana.
  explanation: Lică alege moartea ca să nu fie prins.

- id: competition-09-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Aici am râs întâia oară, / Aici am învățat să tac.” Cum se numește reluarea de la începutul versurilor?
  answer: anaforă
  distractors:
    - text: epiforă
      feedback: Epifora apare la sfârșit.
    - text: chiasm
      feedback: Ordinea nu se inversează.
    - text: cezură
      feedback: Cezura este o pauză.
  explanation: Anafora repetă aceleași cuvinte în poziție inițială.

- id: competition-09-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „… cu primăvara, s-au întors berzele; le-am văzut doar …, nu de două ori.”'
  answer: Odată / o dată
  distractors:
    - text: O dată / odată
      feedback: Formele sunt inversate.
    - text: Odată / odată
      feedback: Numeralul se scrie în două cuvinte.
    - text: O dată / o dată
      feedback: Locuțiunea este „odată cu”.
  explanation: „Odată cu” arată simultaneitatea, iar „o dată” numără.

- id: logic-reasoning-01
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: După ce criteriu se împart deducțiile în imediate și mediate?
  answer: numărul premiselor
  distractors:
    - { text: corectitudinea logică, feedback: Aceasta le împarte în valide și nevalide. }
    - { text: adevărul concluziei, feedback: Ambele tipuri pot avea concluzii adevărate sau false. }
    - { text: calitatea premiselor, feedback: Calitatea deosebește afirmativele de negative. }
  explanation: Deducțiile imediate au o premisă, iar cele mediate au cel puțin două.
- id: logic-reasoning-02
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce caracterizează un raționament inductiv?
  answer: Concluzia este mai generală decât premisele.
  distractors:
    - { text: Concluzia aplică o regulă la un caz., feedback: Aceasta este o deducție. }
    - { text: Concluzia inversează termenii premisei., feedback: Aceasta este conversiunea. }
    - { text: Concluzia este o propoziție particulară., feedback: Inducția ajunge de regulă la o universală. }
  explanation: Inducția trece de la cazuri la o afirmație despre întreaga clasă.
- id: logic-reasoning-03
  lessonId: logic-reasoning
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare criteriu cu tipurile de raționamente pe care le deosebește.
  pairs:
    - { left: corectitudinea deducției, right: valide și nevalide }
    - { left: numărul cazurilor examinate, right: complete și incomplete }
    - { left: gradul de probabilitate a concluziei, right: tari și slabe }
    - { left: generalitatea concluziei față de premise, right: deductive și inductive }
  explanation: Deducțiile se judecă după validitate, iar inducțiile după cazurile cercetate și sprijinul dat concluziei.
- id: logic-reasoning-04
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce fel de raționament este „Niciun brad nu este foios, deci niciun foios nu este brad”?
  answer: deductiv imediat
  distractors:
    - { text: deductiv mediat, feedback: Ai numărat și concluzia printre premise. }
    - { text: inductiv complet, feedback: Nu sunt examinate cazuri individuale. }
    - { text: inductiv incomplet, feedback: Concluzia nu depășește premisa. }
  explanation: Concluzia rezultă dintr-o singură premisă și nu este mai generală decât ea.
- id: logic-reasoning-05
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce combinație este imposibilă într-un raționament valid?
  answer: premise adevărate, concluzie falsă
  distractors:
    - { text: 'premise false, concluzie adevărată', feedback: Din fals se poate ajunge valid și la adevăr. }
    - { text: 'premise false, concluzie falsă', feedback: Validitatea nu garantează adevărul premiselor. }
    - { text: 'premise adevărate, concluzie adevărată', feedback: Acesta este cazul pe care validitatea îl garantează. }
  explanation: O formă validă transmite adevărul de la premise la concluzie.
- id: logic-reasoning-06
  lessonId: logic-reasoning
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Un raționament deductiv poate fi nevalid chiar dacă toate propozițiile lui sunt adevărate.
  answer: true
  explanation: Concluzia poate fi adevărată fără să decurgă din premise.
- id: logic-reasoning-07
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este raționamentul „Toate plantele sunt albastre; toți macii sunt plante; deci toți macii sunt albaștri”?
  answer: valid, cu o premisă falsă
  distractors:
    - { text: 'nevalid, cu o premisă falsă', feedback: Falsitatea unei premise nu strică forma. }
    - { text: 'valid, cu premise adevărate', feedback: Nu toate plantele sunt albastre. }
    - { text: 'nevalid, cu premise adevărate', feedback: 'Prima premisă este falsă, iar concluzia decurge din premise.' }
  explanation: Dacă macii sunt incluși în plante, iar plantele în lucrurile albastre, concluzia este inevitabilă. Greșit este conținutul primei premise.
- id: logic-reasoning-08
  lessonId: logic-reasoning
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Adevărul premiselor este condiția {{1}} a unei concluzii sigure, iar validitatea este condiția {{2}}.
  blanks:
    - { kind: text, value: materială, alternatives: [de conținut] }
    - { kind: text, value: formală, alternatives: [de formă, logică] }
  explanation: Condiția materială privește conținutul, iar cea formală privește structura raționamentului.
- id: logic-reasoning-09
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care raționament este deductiv mediat?
  answer: Orice leu e felină, orice felină e mamifer, deci orice leu e mamifer.
  distractors:
    - { text: 'Leul vânează, tigrul vânează, râsul vânează, deci orice felină vânează.', feedback: Trecerea de la cazuri la clasă este o inducție. }
    - { text: 'Toți leii din savană sunt feline, deci unele feline sunt lei din savană.', feedback: Există o singură premisă. }
    - { text: 'Niciun leu nu este erbivor, deci toți leii sunt neerbivori.', feedback: Obversiunea este o inferență imediată. }
  explanation: O deducție mediată are cel puțin două premise și o concluzie care nu le depășește.
- id: logic-reasoning-10
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Într-un raționament valid înlocuiești peste tot un termen cu alt termen nevid. Ce se păstrează sigur?
  answer: validitatea raționamentului
  distractors:
    - { text: adevărul premiselor, feedback: Noul conținut poate face o premisă falsă. }
    - { text: adevărul concluziei, feedback: Concluzia poate deveni falsă odată cu o premisă. }
    - { text: înțelesul propozițiilor, feedback: Alt termen aduce alt înțeles. }
  explanation: Validitatea depinde de formă, iar înlocuirea uniformă nu schimbă forma.
- id: logic-reasoning-11
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un raționament valid cu două premise are concluzia falsă. Ce știi sigur?
  answer: Cel puțin o premisă este falsă.
  distractors:
    - { text: Amândouă premisele sunt false., feedback: O singură premisă falsă poate fi de ajuns. }
    - { text: Exact o premisă este falsă., feedback: Pot fi false amândouă. }
    - { text: Premisele se contrazic între ele., feedback: O premisă poate fi falsă fără să o contrazică pe cealaltă. }
  explanation: Dacă ambele ar fi adevărate, validitatea ar impune o concluzie adevărată.
- id: logic-reasoning-12
  lessonId: logic-reasoning
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce termeni dau un contraexemplu pentru forma „Toți S sunt P, deci toți P sunt S”?
  answer: S = vrăbii, P = păsări
  distractors:
    - { text: 'S = păsări, P = vrăbii', feedback: Premisa ar fi falsă. }
    - { text: 'S = vrăbii, P = reptile', feedback: Un contraexemplu cere o premisă adevărată. }
    - { text: 'S = numere pare, P = multipli de 2', feedback: Și concluzia ar fi adevărată. }
  explanation: „Toate vrăbiile sunt păsări” este adevărată, iar „Toate păsările sunt vrăbii” este falsă.
- id: logic-conversion-01
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce tip de propoziție categorică nu are conversă validă?
  answer: particulara negativă
  distractors:
    - { text: particulara afirmativă, feedback: SiP se convertește simplu. }
    - { text: universala negativă, feedback: SeP se convertește simplu. }
    - { text: universala afirmativă, feedback: SaP se convertește prin accident. }
  explanation: În PoS, termenul S ar fi distribuit, deși în SoP este nedistribuit.
- id: logic-conversion-02
  lessonId: logic-conversion
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare formulă cu obversa ei.
  pairs:
    - { left: SaP, right: '`Se~P`' }
    - { left: SeP, right: '`Sa~P`' }
    - { left: SiP, right: '`So~P`' }
    - { left: SoP, right: '`Si~P`' }
  explanation: Obversiunea păstrează cantitatea, schimbă calitatea și neagă predicatul.
- id: logic-conversion-03
  lessonId: logic-conversion
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Trecerea de la SaP la PiS se numește conversiune prin {{1}}.
  blanks:
    - { kind: text, value: accident, alternatives: [limitare] }
  explanation: Conversiunea prin accident trece de la o universală la o particulară.
- id: logic-conversion-04
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este conversa validă a propoziției „Toți chirurgii sunt medici”?
  answer: Unii medici sunt chirurgi.
  distractors:
    - { text: Toți medicii sunt chirurgi., feedback: Ai distribuit termenul „medici” doar în concluzie. }
    - { text: Unii chirurgi sunt medici., feedback: Aceasta este subalterna. }
    - { text: Unii medici nu sunt chirurgi., feedback: Conversiunea păstrează calitatea. }
  explanation: SaP se convertește prin accident în PiS.
- id: logic-conversion-05
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este obversa propoziției „Unele decizii sunt corecte”?
  answer: Unele decizii nu sunt incorecte.
  distractors:
    - { text: Unele decizii sunt incorecte., feedback: Ai negat predicatul fără să schimbi calitatea. }
    - { text: Unele decizii nu sunt corecte., feedback: Ai schimbat calitatea fără să negi predicatul. }
    - { text: Nicio decizie nu este incorectă., feedback: Ai schimbat și cantitatea. }
  explanation: SiP devine `So~P`; cele două negații păstrează înțelesul.
- id: logic-conversion-06
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este nevalidă trecerea de la SaP la PaS?
  answer: P este distribuit numai în concluzie.
  distractors:
    - { text: S este distribuit numai în concluzie., feedback: În PaS termenul S este nedistribuit. }
    - { text: P este distribuit numai în premisă., feedback: Predicatul unei afirmative este nedistribuit. }
    - { text: Concluzia schimbă calitatea premisei., feedback: Ambele propoziții sunt afirmative. }
  explanation: Concluzia vorbește despre toți P, deși premisa nu o face.
- id: logic-conversion-07
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce greșeală apare în obversiunea „Niciun perete nu este alb, deci toți pereții sunt negri”?
  answer: Predicatul a fost înlocuit cu un contrar.
  distractors:
    - { text: Calitatea a rămas neschimbată., feedback: Negativa a devenit afirmativă. }
    - { text: Cantitatea a fost schimbată., feedback: Ambele propoziții sunt universale. }
    - { text: Subiectul trebuia și el negat., feedback: Obversiunea nu modifică subiectul. }
  explanation: Contradictoriul lui „alb” este „non-alb”. Pereții ar putea fi verzi.
- id: logic-conversion-08
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce operație s-a aplicat în „Unii profesori sunt pictori, deci unii pictori sunt profesori”?
  answer: conversiunea simplă
  distractors:
    - { text: conversiunea prin accident, feedback: Cantitatea nu s-a schimbat. }
    - { text: obversiunea, feedback: Predicatul nu a fost negat. }
    - { text: subalternarea, feedback: Premisa nu este universală. }
  explanation: SiP devine PiS, cu aceeași cantitate și aceeași calitate.
- id: logic-conversion-09
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care este obversa conversei propoziției SaP?
  answer: '`Po~S`'
  distractors:
    - { text: '`~PeS`', feedback: Ai aplicat operațiile în ordine inversă. }
    - { text: '`Pe~S`', feedback: Ai convertit simplu o universală afirmativă. }
    - { text: '`Pi~S`', feedback: La obversiune nu ai schimbat calitatea. }
  explanation: Conversa lui SaP este PiS, iar obversa acesteia este `Po~S`.
- id: logic-conversion-10
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce obții dacă obvertești SoP și apoi convertești rezultatul?
  answer: '`~PiS`'
  distractors:
    - { text: '`Pi~S`', feedback: Negația trebuie să rămână la termenul P. }
    - { text: '`~PoS`', feedback: Obversa lui SoP este afirmativă. }
    - { text: '`~PaS`', feedback: Dintr-o particulară nu obții o universală. }
  explanation: Obversa `Si~P` este particulară afirmativă, deci se convertește simplu.
- id: logic-conversion-11
  lessonId: logic-conversion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care este conversa contradictoriei propoziției „Niciun student nu este antrenor”?
  answer: Unii antrenori sunt studenți.
  distractors:
    - { text: Unii studenți sunt antrenori., feedback: Te-ai oprit la contradictorie. }
    - { text: Niciun antrenor nu este student., feedback: Ai convertit direct propoziția dată. }
    - { text: Toți antrenorii sunt studenți., feedback: Contradictoria unei universale este particulară. }
  explanation: Contradictoria lui SeP este SiP, care se convertește în PiS.
- id: logic-conversion-12
  lessonId: logic-conversion
  type: structured
  difficulty: 3
  points: 8
  prompt: |-
    X spune: „Unii muzicieni nu sunt violoniști, deci unii violoniști nu sunt muzicieni”.
    Y spune: „Toate dovezile sunt relevante, deci nicio dovadă nu este irelevantă”.

    Formalizează cele două raționamente, precizează dacă sunt valide și explică verdictul pentru X.
  rubric:
    - { requirement: Formalizează cele două raționamente (câte 2 puncte)., maxPoints: 4 }
    - { requirement: 'Precizează că raționamentul lui X este nevalid, iar al lui Y este valid (câte 1 punct).', maxPoints: 2 }
    - { requirement: Explică încălcarea legii distribuirii pentru termenul S., maxPoints: 2 }
  modelAnswer: |-
    X trece de la SoP la PoS: conversiune nevalidă.
    Y trece de la SaP la `Se~P`: obversiune validă.

    X încalcă legea distribuirii: „muzicieni” este distribuit în concluzie, ca predicat de negativă, dar nedistribuit în premisă, ca subiect de particulară.
  explanation: O explicație completă numește legea, termenul care o încalcă și distribuirea lui în ambele propoziții.

- id: logic-proof-01
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este fundamentul unei demonstrații?
  answer: ansamblul premiselor folosite
  distractors:
    - { text: propoziția care trebuie dovedită, feedback: Aceasta este teza. }
    - { text: lanțul raționamentelor folosite, feedback: Acesta este procedeul. }
    - { text: criteriul de grupare a obiectelor, feedback: Acesta este fundamentul unei clasificări. }
  explanation: Fundamentul cuprinde definițiile, axiomele, teoremele și faptele din care derivă teza.
- id: logic-proof-02
  lessonId: logic-proof
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: O propoziție acceptată fără demonstrație, ca punct de plecare al unei teorii, se numește {{1}}.
  blanks:
    - { kind: text, value: axiomă, alternatives: [postulat] }
  explanation: Axiomele sunt punctele de plecare din care se demonstrează teoremele.
- id: logic-proof-03
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care cerință privește teza unei demonstrații?
  answer: Să rămână aceeași până la sfârșit.
  distractors:
    - { text: Să se afle printre premisele folosite., feedback: Aceasta ar produce un cerc vicios. }
    - { text: Să fie o propoziție universală., feedback: Se pot demonstra și propoziții particulare. }
    - { text: Să fie acceptată de auditoriu., feedback: Acordul publicului nu este o condiție logică. }
  explanation: Teza trebuie să fie clară, neinfirmată și identică cu ea însăși în toată demonstrația.
- id: logic-proof-04
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cineva anunță că va dovedi că un pod este sigur, dar dovedește doar că este ieftin. Ce greșeală face?
  answer: substituie teza
  distractors:
    - { text: intră într-un cerc vicios, feedback: Siguranța podului nu este folosită ca premisă. }
    - { text: generalizează pripit, feedback: Nu trece de la câteva poduri la toate. }
    - { text: se contrazice, feedback: 'Un pod poate fi și sigur, și ieftin.' }
  explanation: Propoziția dovedită este alta decât cea anunțată.
- id: logic-proof-05
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Teza T este dedusă din premisa Q, iar Q este justificată numai prin T. Ce cerință este încălcată?
  answer: independența fundamentului față de teză
  distractors:
    - { text: formularea clară și precisă a tezei, feedback: Teza poate fi perfect clară. }
    - { text: păstrarea aceleiași teze, feedback: Teza nu a fost înlocuită. }
    - { text: lipsa contradicțiilor din fundament, feedback: 'Propozițiile se sprijină reciproc, nu se contrazic.' }
  explanation: Este un cerc vicios; fundamentul trebuie să poată fi dovedit fără teză.
- id: logic-proof-06
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O demonstrație pornește de la premise adevărate, dar convertește SaP în PaS. Ce componentă este sigur defectuoasă?
  answer: procedeul
  distractors:
    - { text: teza, feedback: Teza poate fi clară și chiar adevărată. }
    - { text: definitorul, feedback: Definitorul aparține unei definiții. }
    - { text: axiomele, feedback: Premisele sunt adevărate. }
  explanation: Un pas nevalid încalcă regula corectitudinii procedeului.
- id: logic-proof-07
  lessonId: logic-proof
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Dacă fundamentul unei demonstrații conține o propoziție falsă, teza este cu necesitate falsă.
  answer: false
  explanation: Teza rămâne doar nedemonstrată; ar putea fi dovedită din alte premise.
- id: logic-proof-08
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce nu poate servi drept temei într-o demonstrație directă corectă?
  answer: o presupunere neverificată
  distractors:
    - { text: o teoremă deja demonstrată, feedback: Adevărul ei a fost stabilit. }
    - { text: o axiomă a teoriei, feedback: Axiomele sunt puncte de plecare acceptate. }
    - { text: o definiție corectă, feedback: Definițiile fac parte din fundament. }
  explanation: O premisă nesigură nu poate garanta adevărul tezei.
- id: logic-proof-09
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce realizează replica „Nu toate numerele impare sunt prime, căci 9 este impar și compus” față de teza „Toate numerele impare sunt prime”?
  answer: o combatere prin contraexemplu
  distractors:
    - { text: o confirmare prin inducție completă, feedback: Replica respinge teza și cercetează un singur caz. }
    - { text: o substituire a tezei, feedback: Replica privește exact teza dată. }
    - { text: o generalizare pripită, feedback: Un singur caz ajunge pentru a respinge o universală. }
  explanation: Numărul 9 dovedește contradictoria tezei, deci falsitatea ei.
- id: logic-proof-10
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Vrei să demonstrezi prin reducere la absurd că „Unii S sunt P”. Ce presupui?
  answer: Niciun S nu este P.
  distractors:
    - { text: Unii S nu sunt P., feedback: Subcontrara nu este negația tezei. }
    - { text: Toți S sunt P., feedback: 'Supraalterna implică teza, nu o neagă.' }
    - { text: Unii P nu sunt S., feedback: Propoziția poate fi adevărată împreună cu teza. }
  explanation: Presupui contradictoria tezei; pentru SiP, aceasta este SeP.
- id: logic-proof-11
  lessonId: logic-proof
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce principiu permite trecerea de la „negația tezei este falsă” la „teza este adevărată”?
  answer: al terțului exclus
  distractors:
    - { text: al identității, feedback: Acesta cere păstrarea înțelesului. }
    - { text: al noncontradicției, feedback: Acesta exclude doar ca ambele să fie adevărate. }
    - { text: al rațiunii suficiente, feedback: 'Acesta cere temeiuri, fără să lege valorile celor două propoziții.' }
  explanation: O propoziție și negația ei nu pot fi ambele false.
- id: logic-proof-12
  lessonId: logic-proof
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    „Să presupunem că există un cel mai mare număr natural. Orice număr natural are un succesor mai mare decât el, deci și acesta ar avea unul, ceea ce este absurd.”

    Precizează teza și fundamentul, apoi stabilește dacă demonstrația este directă sau indirectă și numește metoda folosită.
  rubric:
    - { requirement: Formulează teza că nu există un cel mai mare număr natural., maxPoints: 2 }
    - { requirement: Indică drept fundament existența unui succesor mai mare., maxPoints: 2 }
    - { requirement: Recunoaște demonstrația indirectă prin reducere la absurd., maxPoints: 2 }
  modelAnswer: Teza este „Nu există un cel mai mare număr natural”. Fundamentul este „Orice număr natural are un succesor mai mare decât el”. Demonstrația este indirectă, prin reducere la absurd, deoarece din contradictoria tezei se obține o contradicție.
  explanation: Propoziția introdusă prin „să presupunem” este aici negația tezei, nu teza.
- id: logic-induction-01
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum este concluzia unei inducții incomplete cu premise adevărate?
  answer: probabilă
  distractors:
    - { text: certă, feedback: Un caz necercetat o poate infirma. }
    - { text: sigur falsă, feedback: Generalizarea poate fi adevărată. }
    - { text: echivalentă cu premisele, feedback: Concluzia spune mai mult decât ele. }
  explanation: Concluzia privește și cazuri neexaminate, deci nu este garantată.
- id: logic-induction-02
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: De ce se spune că inducția incompletă este amplificatoare?
  answer: Concluzia depășește informația din premise.
  distractors:
    - { text: Are mai multe premise decât silogismul., feedback: Nu numărul premiselor contează. }
    - { text: Transformă probabilul în certitudine., feedback: Concluzia rămâne probabilă. }
    - { text: Cercetează fiecare element al clasei., feedback: Aceasta este inducția completă. }
  explanation: Ea extinde la întreaga clasă ceea ce s-a constatat la o parte.
- id: logic-induction-03
  lessonId: logic-induction
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare formă de inducție cu temeiul ei.
  pairs:
    - { left: completă, right: verificarea tuturor cazurilor }
    - { left: prin simplă enumerare, right: câteva repetări fără contraexemplu }
    - { left: științifică, right: cercetarea experimentală a cauzelor }
  explanation: Doar inducția completă epuizează clasa; cea științifică depășește enumerarea căutând legături cauzale.
- id: logic-induction-04
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Despre care clasă poți raționa prin inducție completă, cercetând fiecare element?
  answer: județele României
  distractors:
    - { text: numerele pare, feedback: Clasa este infinită. }
    - { text: stelele din Univers, feedback: Elementele nu sunt toate accesibile. }
    - { text: ploile din viitor, feedback: Cazurile viitoare nu pot fi observate acum. }
  explanation: Clasa trebuie să fie finită și să aibă toate elementele accesibile.
- id: logic-induction-05
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Verifici 199 dintre cele 200 de becuri ale unui lot, alese la întâmplare. Toate funcționează și conchizi că întregul lot funcționează. Ce raționament ai făcut?
  answer: o inducție incompletă tare
  distractors:
    - { text: o inducție incompletă slabă, feedback: Aproape toate cazurile au fost verificate. }
    - { text: o inducție completă, feedback: Un bec a rămas neverificat. }
    - { text: o deducție validă, feedback: Ultimul bec poate fi ars. }
  explanation: Concluzia este foarte probabilă, dar nu certă.
- id: logic-induction-06
  lessonId: logic-induction
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Concluzia unei inducții științifice poate fi infirmată de observații ulterioare.
  answer: true
  explanation: Inducția științifică este incompletă; concluzia ei rămâne probabilă.
- id: logic-induction-07
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare conține „Am spălat mașina și apoi a plouat, deci spălatul mașinii a adus ploaia”?
  answer: cauza falsă
  distractors:
    - { text: cercul vicios, feedback: Concluzia nu este folosită ca premisă. }
    - { text: majorul ilicit, feedback: Raționamentul nu este un silogism. }
    - { text: substituirea tezei, feedback: Nu a fost anunțată o altă teză. }
  explanation: Simpla succesiune a două evenimente nu dovedește o legătură cauzală.
- id: logic-induction-08
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eșantion susține cel mai bine o concluzie despre cât citesc locuitorii unui oraș?
  answer: 500 de locuitori trași la sorți
  distractors:
    - { text: 800 de abonați ai bibliotecii, feedback: 'Grupul este mare, dar nereprezentativ.' }
    - { text: 5 locuitori trași la sorți, feedback: Cazurile sunt prea puține. }
    - { text: 500 de elevi ai aceluiași liceu, feedback: Cazurile nu sunt variate. }
  explanation: O inducție tare cere cazuri atât numeroase, cât și reprezentative.
- id: logic-induction-09
  lessonId: logic-induction
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Cine conchide, după două întâlniri, că toți locuitorii unui oraș sunt nepoliticoși comite o generalizare {{1}}.
  blanks:
    - { kind: text, value: pripită, alternatives: [grăbită] }
  explanation: Generalizarea pripită se sprijină pe cazuri prea puține sau atipice.
- id: logic-induction-10
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce are inducția completă o valoare de cunoaștere redusă?
  answer: Doar rezumă cazuri deja cunoscute.
  distractors:
    - { text: Are o concluzie doar probabilă., feedback: Concluzia ei este certă. }
    - { text: Lasă unele cazuri necercetate., feedback: Ea le cercetează pe toate. }
    - { text: Se aplică numai claselor infinite., feedback: Se aplică numai claselor finite. }
  explanation: Concluzia nu spune nimic despre vreun obiect care nu a fost deja examinat.
- id: logic-induction-11
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ana, Dan și Ilie știu să înoate. Ce premisă face certă concluzia „Toți membrii echipajului știu să înoate”?
  answer: Cei trei sunt singurii membri ai echipajului.
  distractors:
    - { text: Cei trei sunt cu toții membri ai echipajului., feedback: Echipajul poate avea și alți membri. }
    - { text: Cei trei au fost aleși la întâmplare din echipaj., feedback: Un eșantion dă numai probabilitate. }
    - { text: Cei trei formează majoritatea echipajului., feedback: Ceilalți rămân necercetați. }
  explanation: Inducția devine completă când premisele spun că enumerarea epuizează clasa.
- id: logic-induction-12
  lessonId: logic-induction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: După o mie de cazuri favorabile, apare un caz sigur care contrazice o generalizare universală. Ce urmează?
  answer: Generalizarea este falsă.
  distractors:
    - { text: Generalizarea rămâne foarte probabilă., feedback: O universală nu admite nicio excepție. }
    - { text: Observațiile vechi erau false., feedback: Premisele unei inducții pot fi adevărate și concluzia falsă. }
    - { text: Inducția devine completă., feedback: Un caz în plus nu epuizează clasa. }
  explanation: Un singur contraexemplu infirmă o propoziție universală.

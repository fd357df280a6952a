- id: logic-argumentation-01
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește propoziția susținută într-o argumentare?
  answer: teză
  distractors:
    - { text: temei, feedback: 'Temeiul susține, nu este cel susținut.' }
    - { text: premisă, feedback: Premisa este punctul de plecare. }
    - { text: indicator, feedback: Indicatorul doar semnalează rolul unei propoziții. }
  explanation: Teza sau concluzia este ideea în sprijinul căreia aduci temeiuri.
- id: logic-argumentation-02
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care expresie este un indicator de premisă?
  answer: dat fiind că
  distractors:
    - { text: prin urmare, feedback: După „prin urmare” vine concluzia. }
    - { text: în consecință, feedback: 'Expresia anunță ceea ce rezultă, nu temeiul.' }
    - { text: rezultă că, feedback: Ceea ce rezultă este concluzia. }
  explanation: „Dat fiind că” se poate înlocui cu „deoarece” și introduce un temei.
- id: logic-argumentation-03
  lessonId: logic-argumentation
  type: trueFalse
  difficulty: 1
  points: 1
  prompt: Într-un text argumentativ, concluzia este întotdeauna ultima propoziție.
  answer: false
  explanation: Concluzia poate sta oriunde. În „Drumul este alunecos, fiindcă a înghețat”, ea deschide enunțul.
- id: logic-argumentation-04
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care enunț are valoare de adevăr?
  answer: Luna este o planetă.
  distractors:
    - { text: 'Este Luna o planetă?', feedback: O întrebare nu afirmă și nu neagă nimic. }
    - { text: Privește Luna!, feedback: Un îndemn nu poate fi adevărat sau fals. }
    - { text: De-aș ajunge pe Lună!, feedback: O dorință nu descrie o stare de fapt. }
  explanation: Propoziția „Luna este o planetă” este falsă, iar falsul este o valoare de adevăr.
- id: logic-argumentation-05
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este teza din „Întrucât ninge și vântul bate tare, traseul este periculos, mai ales că se lasă seara”?
  answer: Traseul este periculos.
  distractors:
    - { text: Vântul bate tare., feedback: Informația este introdusă de indicatorul de premisă „întrucât”. }
    - { text: Se lasă seara., feedback: „Mai ales că” adaugă încă un temei. }
    - { text: Pe traseu ninge., feedback: Ninsoarea este unul dintre motivele invocate. }
  explanation: Ninsoarea, vântul și lăsarea serii sunt trei temeiuri pentru ideea că traseul este periculos.
- id: logic-argumentation-06
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț conține o argumentare?
  answer: Dan este acasă, căci are lumina aprinsă.
  distractors:
    - { text: Dan a ajuns acasă și apoi a aprins lumina., feedback: Enunțul doar povestește două fapte succesive. }
    - { text: 'Dacă Dan este acasă, are lumina aprinsă.', feedback: Un enunț condițional nu afirmă niciuna dintre părțile sale. }
    - { text: Casa lui Dan este mare și luminoasă., feedback: Aceasta este o descriere. }
  explanation: Lumina aprinsă este oferită ca temei pentru teza că Dan este acasă; „căci” introduce premisa.
- id: logic-argumentation-07
  lessonId: logic-argumentation
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare exemplu cu ceea ce reprezintă el în logică.
  pairs:
    - { left: număr par, right: termen }
    - { left: Opt este număr par., right: propoziție }
    - { left: 'Opt este par, deci nu este impar.', right: raționament }
    - { left: așadar, right: indicator de concluzie }
  explanation: Termenul desemnează obiecte, propoziția afirmă sau neagă, iar raționamentul derivă o concluzie, adesea anunțată de un indicator.
- id: logic-argumentation-08
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un martor susține atât că la ora 20 era în clădire, cât și că la aceeași oră nu era în acea clădire. Ce principiu încalcă?
  answer: principiul noncontradicției
  distractors:
    - { text: principiul identității, feedback: Niciun termen nu își schimbă înțelesul. }
    - { text: principiul terțului exclus, feedback: L-ar încălca dacă ar respinge ambele propoziții. }
    - { text: principiul rațiunii suficiente, feedback: 'Problema este incompatibilitatea afirmațiilor, nu lipsa dovezilor.' }
  explanation: O propoziție și negația ei nu pot fi acceptate împreună, în același timp și sub același raport.
- id: logic-argumentation-09
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care replică este un contraargument la teza „Biblioteca trebuie închisă la ora 16”?
  answer: Nu, fiindcă mulți elevi pot veni doar seara.
  distractors:
    - { text: 'Nu, și nu voi fi niciodată de acord cu așa ceva.', feedback: Un refuz fără temei nu este contraargument. }
    - { text: 'Da, fiindcă seara sala rămâne goală.', feedback: Replica susține teza. }
    - { text: 'Cine a propus ca programul să fie scurtat?', feedback: Întrebarea nu aduce un temei împotriva tezei. }
  explanation: Un contraargument respinge teza și oferă un motiv pentru respingere.
- id: logic-argumentation-10
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care apreciere folosește corect vocabularul logicii?
  answer: Acest raționament este valid.
  distractors:
    - { text: Acest raționament este adevărat., feedback: Adevărul este o proprietate a propozițiilor. }
    - { text: Acest termen este fals., feedback: Un termen nu afirmă nimic. }
    - { text: Această întrebare este adevărată., feedback: Întrebările nu au valoare de adevăr. }
  explanation: Propozițiile sunt adevărate sau false; raționamentele deductive sunt valide sau nevalide.
- id: logic-argumentation-11
  lessonId: logic-argumentation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce premisă subînțeleasă face sigură concluzia din „Cuprul conduce curentul, deoarece este metal”?
  answer: Toate metalele conduc curentul.
  distractors:
    - { text: Unele metale conduc curentul., feedback: Cuprul ar putea să nu fie printre acele metale. }
    - { text: Tot ce conduce curentul este metal., feedback: Ai inversat legătura dintre cele două clase. }
    - { text: Unele conductoare sunt metale., feedback: Enunțul nu garantează nimic despre cupru. }
  explanation: Ca să treci de la „este metal” la „conduce curentul”, proprietatea trebuie să aparțină tuturor metalelor.
- id: logic-argumentation-12
  lessonId: logic-argumentation
  type: structured
  difficulty: 3
  points: 6
  prompt: Fie argumentul „Fiindcă nicio insectă nu are opt picioare, niciun păianjen nu este insectă, căci toți păianjenii au opt picioare”. Precizează concluzia, premisele și indicatorii, cu rolul lor.
  rubric:
    - { requirement: Identifică drept concluzie „Niciun păianjen nu este insectă”., maxPoints: 2 }
    - { requirement: Scrie cele două premise (câte 1 punct)., maxPoints: 2 }
    - { requirement: Numește indicatorii de premisă „fiindcă” și „căci” (câte 1 punct)., maxPoints: 2 }
  modelAnswer: |-
    Premisele sunt „Nicio insectă nu are opt picioare” și „Toți păianjenii au opt picioare”.
    Concluzia este „Niciun păianjen nu este insectă”.
    „Fiindcă” și „căci” sunt indicatori de premisă.
  explanation: După ce separi propozițiile introduse de indicatorii de premisă, rămâne concluzia, așezată aici la mijloc.

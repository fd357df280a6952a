- id: logic-fallacies-01
  lessonId: logic-fallacies
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: O eroare de argumentare comisă intenționat se numește {{1}}, iar una comisă fără intenție se numește {{2}}.
  blanks:
    - { kind: text, value: sofism, alternatives: [sofismul] }
    - { kind: text, value: paralogism, alternatives: [paralogismul] }
  explanation: Aceeași greșeală este sofism sau paralogism după cum autorul urmărește sau nu să înșele.
- id: logic-fallacies-02
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care eroare de argumentare este formală?
  answer: majorul ilicit
  distractors:
    - { text: apelul la milă, feedback: Este o eroare materială de relevanță. }
    - { text: cauza falsă, feedback: Ține de conținutul dovezilor. }
    - { text: falsa dilemă, feedback: Ține de o premisă care omite variante. }
  explanation: Majorul ilicit încalcă legea distribuirii și se vede în schemă, indiferent de conținut.
- id: logic-fallacies-03
  lessonId: logic-fallacies
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază numele latinesc al sofismului cu ceea ce pune în locul dovezilor.
  pairs:
    - { left: ad baculum, right: amenințarea }
    - { left: ad populum, right: părerea mulțimii }
    - { left: ad misericordiam, right: compasiunea }
    - { left: ad verecundiam, right: prestigiul cuiva }
  explanation: Toate sunt erori de relevanță; ele influențează ascultătorul fără să întemeieze teza.
- id: logic-fallacies-04
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare conține „Liliacul este mamifer; arbustul din curte este liliac; deci arbustul din curte este mamifer”?
  answer: echivocație
  distractors:
    - { text: amfibolie, feedback: 'Ambiguu este un cuvânt, nu construcția frazei.' }
    - { text: compoziție, feedback: Nu se trece de la părți la întreg. }
    - { text: circularitate, feedback: Concluzia nu se află printre premise. }
  explanation: „Liliac” numește întâi un animal, apoi o plantă, deci apar patru termeni.
- id: logic-fallacies-05
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare conține „Nimeni nu a dovedit că în castel nu sunt fantome, deci sunt”?
  answer: apel la ignoranță
  distractors:
    - { text: apel la majoritate, feedback: Nu se invocă numărul celor care cred. }
    - { text: apel la autoritate, feedback: Nu este invocat prestigiul nimănui. }
    - { text: apel la forță, feedback: Interlocutorul nu este amenințat. }
  explanation: Lipsa unei dovezi împotriva tezei este luată drept dovadă în favoarea ei.
- id: logic-fallacies-06
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care replică este un atac la persoană?
  answer: Teoria lui este falsă, fiindcă e un om zgârcit.
  distractors:
    - { text: 'Teoria lui este falsă, fiindcă puțini o acceptă.', feedback: Acesta este un apel la majoritate. }
    - { text: 'Teoria lui este falsă, fiindcă datele o contrazic.', feedback: Datele sunt un temei relevant. }
    - { text: 'Teoria lui este falsă, fiindcă nu e adevărată.', feedback: Acesta este un argument circular. }
  explanation: Un defect al autorului nu are legătură cu adevărul teoriei.
- id: logic-fallacies-07
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare conține „Ori intri la Medicină, ori nu vei avea niciodată o meserie”?
  answer: falsa dilemă
  distractors:
    - { text: întrebarea complexă, feedback: Enunțul nu este o întrebare. }
    - { text: echivocația, feedback: Niciun cuvânt nu își schimbă sensul. }
    - { text: diviziunea, feedback: Nu se trece de la întreg la părți. }
  explanation: Două variante sunt prezentate ca singurele, deși există multe altele.
- id: logic-fallacies-08
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care situație este nepotrivit apelul la autoritate?
  answer: Citezi un fotbalist despre efectul unui medicament.
  distractors:
    - { text: Citezi un cardiolog despre bolile inimii., feedback: Specialistul vorbește în domeniul său. }
    - { text: Citezi un arbitru despre regulile jocului., feedback: Arbitrul este competent în această privință. }
    - { text: Citezi un lingvist despre originea unui cuvânt., feedback: Competența invocată este relevantă. }
  explanation: Celebritatea într-un domeniu nu dă competență în altul.
- id: logic-fallacies-09
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare conține „Tot ce scrie în revistă este adevărat, fiindcă așa scrie chiar în revistă”?
  answer: argumentul circular
  distractors:
    - { text: apelul la ignoranță, feedback: Nu se invocă lipsa dovezilor contrare. }
    - { text: cauza falsă, feedback: Nu se afirmă o legătură cauzală. }
    - { text: amfibolia, feedback: Construcția frazei este clară. }
  explanation: Te poți baza pe afirmația revistei numai dacă ai acceptat deja concluzia.
- id: logic-fallacies-10
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce eroare conține „Fiecare capitol al cărții este scurt, deci cartea este scurtă”?
  answer: compoziția
  distractors:
    - { text: diviziunea, feedback: Diviziunea merge de la întreg la părți. }
    - { text: generalizarea pripită, feedback: 'Concluzia privește întregul, nu alte capitole.' }
    - { text: falsa dilemă, feedback: Nu sunt propuse două variante. }
  explanation: Însușirea părților este atribuită întregului, deși multe capitole scurte pot forma o carte lungă.
- id: logic-fallacies-11
  lessonId: logic-fallacies
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Din „Paznicul l-a văzut pe turist cu binoclul”, cineva conchide că turistul avea sigur un binoclu. Pe ce eroare se sprijină?
  answer: amfibolie
  distractors:
    - { text: echivocație, feedback: „Binoclu” și „turist” au câte un singur sens aici. }
    - { text: diviziune, feedback: Nu apare un întreg cu părțile lui. }
    - { text: cauză falsă, feedback: Concluzia nu indică o cauză. }
  explanation: Construcția permite două citiri; binoclul poate fi al turistului sau instrumentul paznicului.
- id: logic-fallacies-12
  lessonId: logic-fallacies
  type: structured
  difficulty: 3
  points: 6
  prompt: Fie argumentul „Brățara aceasta vindecă răceala, pentru că milioane de oameni cred asta”. Precizează teza și premisa, numește eroarea și explică de ce argumentul nu este corect.
  rubric:
    - { requirement: Identifică teza și premisa (câte 1 punct)., maxPoints: 2 }
    - { requirement: Numește apelul la majoritate., maxPoints: 2 }
    - { requirement: Explică lipsa de relevanță a premisei., maxPoints: 2 }
  modelAnswer: Teza este „Brățara vindecă răceala”, iar premisa este „Milioane de oameni cred că brățara vindecă răceala”. Eroarea este apelul la majoritate. Răspândirea unei păreri nu îi dovedește adevărul; relevante ar fi rezultatele unor experimente controlate.
  explanation: Întreabă-te dacă premisa vorbește despre faptul discutat sau doar despre părerile oamenilor.

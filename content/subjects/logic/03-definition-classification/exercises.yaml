- id: logic-definition-01
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce raport există între definit și definitor într-o definiție corectă?
  answer: de identitate
  distractors:
    - { text: de ordonare, feedback: Definiția ar fi prea largă sau prea îngustă. }
    - { text: de încrucișare, feedback: 'Definiția ar fi și prea largă, și prea îngustă.' }
    - { text: de contrarietate, feedback: Termenii nu ar avea niciun obiect comun. }
  explanation: Definitorul trebuie să acopere tot definitul și numai pe el.
- id: logic-definition-02
  lessonId: logic-definition
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Procedeul clasic de definire indică genul {{1}} și diferența {{2}}.
  blanks:
    - { kind: text, value: proxim }
    - { kind: text, value: specifică }
  explanation: Genul proxim este clasa cea mai apropiată, iar diferența specifică separă definitul de celelalte specii ale ei.
- id: logic-definition-03
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este definitorul în „Triunghiul este poligonul cu trei laturi”?
  answer: poligonul cu trei laturi
  distractors:
    - { text: triunghiul, feedback: Acesta este definitul. }
    - { text: cu trei laturi, feedback: Aceasta este doar diferența specifică. }
    - { text: poligonul, feedback: Acesta este doar genul proxim. }
  explanation: Definitorul este întreaga expresie care lămurește termenul, adică genul împreună cu diferența.
- id: logic-definition-04
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este definiția „Chitara este un instrument muzical cu coarde”?
  answer: prea largă
  distractors:
    - { text: prea îngustă, feedback: Nicio chitară nu este lăsată afară. }
    - { text: circulară, feedback: Definitorul nu se sprijină pe termenul „chitară”. }
    - { text: corectă, feedback: Enunțul este adevărat și despre vioară. }
  explanation: Definitorul cuprinde și viori sau harpe, deci este supraordonat definitului.
- id: logic-definition-05
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care definiție a dreptunghiului este prea îngustă, fără a fi și prea largă?
  answer: patrulaterul cu unghiuri drepte și laturi egale
  distractors:
    - { text: patrulaterul cu laturile opuse paralele, feedback: Include toate paralelogramele; este prea largă. }
    - { text: paralelogramul care are un unghi drept, feedback: Aceasta este o definiție corectă. }
    - { text: patrulaterul cu toate laturile egale, feedback: Include și romburi care nu sunt dreptunghiuri. }
  explanation: Unghiurile drepte și laturile egale descriu doar pătratele, o specie a dreptunghiurilor.
- id: logic-definition-06
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce regulă încalcă, prin limbajul folosit, definiția „Memoria este cufărul de aur al minții”?
  answer: regula clarității și preciziei
  distractors:
    - { text: regula definirii afirmative, feedback: Enunțul nu conține o negație. }
    - { text: regula noncircularității, feedback: Definitul nu este repetat. }
    - { text: regula criteriului unic, feedback: Aceasta este o regulă a clasificării. }
  explanation: O metaforă sugerează, dar nu precizează notele termenului.
- id: logic-definition-07
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care definiție este circulară?
  answer: Hărnicia este însușirea celui harnic.
  distractors:
    - { text: Hărnicia este mama tuturor izbânzilor., feedback: Aceasta este o metaforă. }
    - { text: Hărnicia nu este lene și nici nepăsare., feedback: Aceasta încalcă regula afirmării. }
    - { text: Hărnicia este o trăsătură morală., feedback: Aceasta este prea largă. }
  explanation: Ca să înțelegi „harnic”, trebuie să știi deja ce este hărnicia.
- id: logic-definition-08
  lessonId: logic-definition
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Un termen negativ, precum „inodor”, poate fi definit corect printr-o negație.
  answer: true
  explanation: Înțelesul lui este chiar lipsa unei însușiri, deci definiția „care nu are miros” este potrivită.
- id: logic-definition-09
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Îi arăți unui copil un obiect și spui „Acesta este un compas”. Ce fel de definire folosești?
  answer: ostensivă
  distractors:
    - { text: genetică, feedback: Nu spui cum ia naștere obiectul. }
    - { text: prin enumerare, feedback: Nu numești obiectele din extensiune. }
    - { text: prin gen proxim, feedback: Nu numești o clasă mai largă. }
  explanation: Definirea ostensivă lămurește termenul prin indicarea unui exemplar.
- id: logic-definition-10
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O definiție nouă contrazice o propoziție deja acceptată în aceeași teorie. Ce regulă este încălcată?
  answer: a consistenței
  distractors:
    - { text: a afirmării, feedback: Și o definiție afirmativă poate produce o contradicție. }
    - { text: a noncircularității, feedback: Circularitatea înseamnă reluarea definitului. }
    - { text: a clarității, feedback: Două enunțuri clare se pot contrazice. }
  explanation: Consistența cere ca definiția să fie compatibilă cu restul sistemului.
- id: logic-definition-11
  lessonId: logic-definition
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În definiția „Mamiferul este un animal care trăiește pe uscat”, cum este definitorul față de definit?
  answer: încrucișat cu el
  distractors:
    - { text: supraordonat lui, feedback: 'Balena este mamifer, dar nu intră în definitor.' }
    - { text: subordonat lui, feedback: 'Șopârla intră în definitor, dar nu este mamifer.' }
    - { text: identic cu el, feedback: Există contraexemple în ambele sensuri. }
  explanation: Definiția este prea largă (include șopârla) și prea îngustă (exclude balena).
- id: logic-definition-12
  lessonId: logic-definition
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    Fie definiția „Termometrul este un instrument de măsură”.

    1. Menționează o regulă pe care o încalcă.
    2. Precizează o altă regulă a definirii și construiește o definiție a termometrului care să o încalce.
  rubric:
    - { requirement: Menționează regula adecvării., maxPoints: 2 }
    - { requirement: Precizează o altă regulă a definirii., maxPoints: 2 }
    - { requirement: Construiește o definiție a termometrului care încalcă regula aleasă., maxPoints: 2 }
  modelAnswer: |-
    1. Este încălcată regula adecvării: definiția este prea largă, deoarece și cântarul este un instrument de măsură.
    2. Regula clarității și preciziei este încălcată de „Termometrul este judecătorul tăcut al febrei”.
  explanation: Păstrează același definit și alege o regulă cu adevărat diferită; o definiție prea îngustă ar încălca tot adecvarea.
- id: logic-classification-01
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce este alcătuită structura unei clasificări?
  answer: elemente, clase, criteriu
  distractors:
    - { text: 'definit, definitor, relație', feedback: Aceasta este structura definiției. }
    - { text: 'teză, fundament, procedeu', feedback: Aceasta este structura demonstrației. }
    - { text: 'cuvânt, noțiune, obiect', feedback: Acestea sunt componentele termenului. }
  explanation: Elementele sunt grupate în clase pe baza unui criteriu.
- id: logic-classification-02
  lessonId: logic-classification
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: O clasificare din care rezultă exact două clase se numește {{1}}.
  blanks:
    - { kind: text, value: dihotomică, alternatives: [dihotomie, dicotomică, dicotomie, clasificare dihotomică] }
  explanation: Clasificarea dihotomică are două clase, iar cea politomică are mai multe.
- id: logic-classification-03
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce raport trebuie să existe între clasele de pe aceeași treaptă a unei clasificări?
  answer: de opoziție
  distractors:
    - { text: de ordonare, feedback: Specia și genul stau pe trepte diferite. }
    - { text: de încrucișare, feedback: Unele elemente ar intra în două clase. }
    - { text: de identitate, feedback: Aceeași clasă ar fi repetată. }
  explanation: Clasele trebuie să se excludă, pentru ca fiecare element să aibă un singur loc.
- id: logic-classification-04
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este clasificarea vertebratelor în pești, păsări și mamifere?
  answer: incompletă
  distractors:
    - { text: prea abundentă, feedback: Toate clasele enumerate conțin vertebrate. }
    - { text: dihotomică, feedback: Sunt enumerate trei clase. }
    - { text: corectă, feedback: Broasca nu intră în nicio clasă. }
  explanation: Amfibienii și reptilele rămân neclasificate.
- id: logic-classification-05
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce greșeală are clasificarea triunghiurilor în ascuțitunghice, dreptunghice, obtuzunghice și trapeze?
  answer: Conține o clasă străină de domeniu.
  distractors:
    - { text: Lasă unele triunghiuri pe dinafară., feedback: Cele trei feluri de triunghiuri acoperă domeniul. }
    - { text: Așază un triunghi în două clase., feedback: Clasele enumerate nu au elemente comune. }
    - { text: Folosește clase cu limite vagi., feedback: Toate clasele sunt definite precis. }
  explanation: Trapezele nu sunt triunghiuri, deci clasificarea este prea abundentă.
- id: logic-classification-06
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care grupare a mașinilor folosește mai multe criterii pe aceeași treaptă?
  answer: roșii, electrice, de teren
  distractors:
    - { text: 'albe, negre, de altă culoare', feedback: Singurul criteriu este culoarea. }
    - { text: 'fabricate în țară, fabricate în afară', feedback: Singurul criteriu este locul fabricării. }
    - { text: 'sub o tonă, de cel puțin o tonă', feedback: Singurul criteriu este masa. }
  explanation: Culoarea, tipul motorului și destinația sunt trei criterii diferite.
- id: logic-classification-07
  lessonId: logic-classification
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: O clasificare corectă poate folosi criterii diferite pe trepte diferite.
  answer: true
  explanation: Criteriul trebuie să fie unic doar în cadrul aceleiași trepte.
- id: logic-classification-08
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care clasificare este artificială?
  answer: a plantelor, după inițiala denumirii lor
  distractors:
    - { text: 'a animalelor, după structura corpului', feedback: Structura corpului este o însușire esențială. }
    - { text: 'a atomilor, după numărul de protoni', feedback: Numărul de protoni determină elementul chimic. }
    - { text: 'a poligoanelor, după numărul laturilor', feedback: Criteriul ține de natura figurii. }
  explanation: Inițiala este utilă într-un index, dar nu spune nimic esențial despre plantă.
- id: logic-classification-09
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Într-o clasă au fost puse obiecte ale căror deosebiri sunt mai importante decât asemănările. Ce regulă este încălcată?
  answer: a omogenității
  distractors:
    - { text: a completitudinii, feedback: Nu se spune că ar lipsi elemente. }
    - { text: a excluderii, feedback: Nu se spune că un obiect ar fi în două clase. }
    - { text: a afirmării, feedback: Aceasta este o regulă a definirii. }
  explanation: Omogenitatea cere ca obiectele unei clase să fie unite prin asemănări mai importante decât deosebirile.
- id: logic-classification-10
  lessonId: logic-classification
  type: matching
  difficulty: 2
  points: 3
  prompt: Numerele naturale sunt grupate în pare și impare, după restul împărțirii la 2. Asociază componentele acestei clasificări.
  pairs:
    - { left: elementele, right: numerele naturale }
    - { left: clasele, right: pare și impare }
    - { left: criteriul, right: restul împărțirii la 2 }
  explanation: Întreabă-te ce grupezi, ce grupuri obții și după ce proprietate.
- id: logic-classification-11
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care clasificare a numerelor naturale este corectă?
  answer: mai mici decât 10 și cel puțin egale cu 10
  distractors:
    - { text: mai mici decât 10 și mai mari decât 10, feedback: Numărul 10 rămâne neclasificat. }
    - { text: cel mult egale cu 10 și cel puțin egale cu 10, feedback: Numărul 10 intră în ambele clase. }
    - { text: numere prime și numere compuse, feedback: Numerele 0 și 1 rămân neclasificate. }
  explanation: Verifică valorile de graniță. Fiecare număr trebuie să intre în exact o clasă.
- id: logic-classification-12
  lessonId: logic-classification
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este clasificarea numerelor întregi în pare, impare și multipli de 5?
  answer: completă, cu clase care se suprapun
  distractors:
    - { text: 'incompletă, cu clase care se suprapun', feedback: Orice întreg este par sau impar. }
    - { text: 'completă, cu clase care se exclud', feedback: Numărul 10 intră în două clase. }
    - { text: 'incompletă, cu clase care se exclud', feedback: 'Nu lipsește niciun întreg, iar 15 intră în două clase.' }
  explanation: Numerele pare și cele impare acoperă domeniul, iar clasa multiplilor de 5 se încrucișează cu ambele clase.

- id: bio-circulation-01
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce componente ale sângelui mamiferelor conțin hemoglobină?
  answer: eritrocitele
  distractors:
    - { text: leucocitele, feedback: Leucocitele apără organismul și nu au hemoglobină. }
    - { text: trombocitele, feedback: Trombocitele participă la oprirea sângerării. }
    - { text: anticorpii, feedback: Anticorpii sunt proteine de apărare. }
  explanation: Eritrocitele (hematiile) transportă gazele respiratorii cu ajutorul hemoglobinei.
- id: bio-circulation-02
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Prin ce proces intră apa din sol în perișorii absorbanți?
  answer: osmoză
  distractors:
    - { text: gutație, feedback: Gutația este eliminarea picăturilor de apă. }
    - { text: fagocitoză, feedback: Prin fagocitoză sunt înglobate particule solide. }
    - { text: fotoliză, feedback: Fotoliza este descompunerea apei în fotosinteză. }
  explanation: Apa trece prin membrană din soluția mai diluată a solului spre sucul vacuolar mai concentrat.
- id: bio-circulation-03
  lessonId: bio-circulation
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: La mamifere, circulația mică începe în ventriculul {{1}} și se încheie în atriul {{2}}.
  blanks:
    - { kind: text, value: drept, alternatives: [dreapta, din dreapta, ventriculul drept] }
    - { kind: text, value: stâng, alternatives: [stânga, din stânga, atriul stâng] }
  explanation: Ventriculul drept trimite sângele la plămâni, iar venele pulmonare îl aduc, oxigenat, în atriul stâng.
- id: bio-circulation-04
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care pereche transportă ambele vase sânge oxigenat, la un mamifer adult?
  answer: aorta și vena pulmonară
  distractors:
    - { text: aorta și artera pulmonară, feedback: Artera pulmonară duce sânge neoxigenat la plămâni. }
    - { text: vena cavă și vena pulmonară, feedback: Venele cave aduc sânge neoxigenat din corp. }
    - { text: vena cavă și artera pulmonară, feedback: Ambele transportă sânge neoxigenat. }
  explanation: Sângele oxigenat vine de la plămâni prin venele pulmonare, trece prin inima stângă și pleacă prin aortă.
- id: bio-circulation-05
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce spunem că circulația mamiferelor este completă?
  answer: Sângele oxigenat este separat de cel neoxigenat.
  distractors:
    - { text: Sângele circulă numai în interiorul vaselor., feedback: Aceasta înseamnă că circulația este închisă. }
    - { text: Sângele parcurge două circuite diferite., feedback: Aceasta înseamnă că circulația este dublă. }
    - { text: Ventriculele se golesc total la fiecare bătaie., feedback: Termenul nu se referă la golirea inimii. }
  explanation: Jumătatea dreaptă și cea stângă ale inimii sunt complet separate, astfel că cele două feluri de sânge nu se amestecă.
- id: bio-circulation-06
  lessonId: bio-circulation
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare boală circulatorie cu modificarea care o definește.
  pairs:
    - { left: varice, right: dilatarea venelor superficiale }
    - { left: ateroscleroză, right: depuneri de colesterol în artere }
    - { left: infarct miocardic, right: moartea unei zone din mușchiul inimii }
    - { left: hipertensiune arterială, right: presiune sangvină persistent crescută }
  explanation: Varicele afectează venele. Ateroscleroza și hipertensiunea afectează arterele și cresc riscul de infarct.
- id: bio-circulation-07
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Primăvara, înainte de înfrunzire, din coardele tăiate ale viței-de-vie curge sevă. Ce o împinge afară?
  answer: presiunea radiculară
  distractors:
    - { text: forța de sucțiune, feedback: Sucțiunea depinde de transpirația frunzelor. }
    - { text: contracția vaselor lemnoase, feedback: Vasele lemnoase sunt moarte și rigide. }
    - { text: presiunea atmosferică, feedback: Seva iese tocmai fiindcă presiunea ei o depășește pe cea a aerului. }
  explanation: Rădăcina absoarbe intens apă și împinge seva brută în sus, chiar și în lipsa frunzelor.
- id: bio-circulation-08
  lessonId: bio-circulation
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Seva elaborată poate circula și în sens ascendent.
  answer: true
  explanation: Ea ajunge la toate organele care consumă sau depozitează substanțe organice, inclusiv la florile și fructele aflate deasupra frunzelor.
- id: bio-circulation-09
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Dintr-odată, un om hipertensiv nu își mai poate mișca o jumătate a corpului și vorbește greu. Ce boală sugerează aceste semne?
  answer: accidentul vascular cerebral
  distractors:
    - { text: infarctul miocardic acut, feedback: Infarctul se manifestă tipic prin durere în piept. }
    - { text: boala varicoasă, feedback: Varicele nu afectează vorbirea. }
    - { text: insuficiența renală acută, feedback: Aceasta se manifestă mai ales prin scăderea cantității de urină. }
  explanation: Astuparea sau ruperea unui vas din creier afectează centrii mișcării și ai vorbirii. Este o urgență, pentru care suni la 112.
- id: bio-circulation-10
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce are ventriculul stâng al mamiferelor peretele mai gros decât cel drept?
  answer: Pompează sângele la o presiune mai mare.
  distractors:
    - { text: Pompează un volum de sânge mult mai mare., feedback: Cele două ventricule pompează volume practic egale. }
    - { text: Se contractă de mai multe ori pe minut., feedback: Ventriculele se contractă simultan. }
    - { text: Trimite sângele spre ambii plămâni., feedback: Acesta este rolul ventriculului drept. }
  explanation: Circulația mare opune o rezistență mai mare decât cea pulmonară, deci cere o contracție mai puternică.
- id: bio-circulation-11
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un câine, valva bicuspidă nu se închide complet. Unde se întoarce o parte din sânge în sistola ventriculară?
  answer: în atriul stâng
  distractors:
    - { text: în atriul drept, feedback: Acolo s-ar întoarce dacă ar fi afectată tricuspida. }
    - { text: în ventriculul drept, feedback: Ventriculele nu comunică între ele. }
    - { text: în venele cave, feedback: Venele cave țin de partea dreaptă a inimii. }
  explanation: Bicuspida se află între atriul și ventriculul stâng. Dacă nu se închide, ventriculul împinge sânge și înapoi în atriu.
- id: bio-circulation-12
  lessonId: bio-circulation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De pe trunchiul unui pom se scoate un inel de scoarță, cu tot cu vasele liberiene. Lemnul rămâne intact. Ce transport se întrerupe?
  answer: al glucidelor spre rădăcină
  distractors:
    - { text: al apei spre frunze, feedback: Apa urcă prin lemnul rămas intact. }
    - { text: al sărurilor minerale spre ramuri, feedback: Sărurile urcă odată cu seva brută. }
    - { text: al glucidelor din frunze spre fructe, feedback: Frunzele și fructele sunt deasupra inelului. }
  explanation: Seva elaborată nu mai poate coborî dincolo de inel. Ea se acumulează deasupra tăieturii, iar rădăcina rămâne fără hrană.
- id: bio-circulation-13
  lessonId: bio-circulation
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    O sportivă cântărește 60 kg. Sângele reprezintă 7% din masa corpului, elementele figurate, 45% din masa sângelui, iar apa, 90% din masa plasmei.
    a) Calculează masa apei din plasmă, în kg, fără rotunjire. Scrie toate etapele.
    b) Formulează o cerință nouă, folosind informații de biologie, și rezolv-o.
  finalAnswer: { kind: number, value: '2.079', unit: kg }
  rubric:
    - { requirement: 'Calculează masa sângelui: 4,2 kg.', maxPoints: 2 }
    - { requirement: 'Deduce că plasma reprezintă 55% și obține 2,31 kg.', maxPoints: 2 }
    - { requirement: 'Calculează masa apei: 2,079 kg.', maxPoints: 2 }
    - { requirement: Formulează o cerință nouă (2 puncte) și o rezolvă corect (2 puncte)., maxPoints: 4 }
  modelAnswer: |-
    a) Sânge: $60\cdot0{,}07=4{,}2$ kg.
    Plasma reprezintă restul de 55%: $4{,}2\cdot0{,}55=2{,}31$ kg.
    Apă: $2{,}31\cdot0{,}9=2{,}079$ kg.
    b) Care este masa elementelor figurate? Ea este $4{,}2-2{,}31=1{,}89$ kg.
  explanation: Sângele este format din plasmă și elemente figurate, deci procentul plasmei se află prin scădere. Aplică apoi fiecare procent mărimii la care se referă.
- id: bio-excretion-01
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pe unde elimină o frunză cea mai mare parte a vaporilor de apă?
  answer: prin stomate
  distractors:
    - { text: prin cuticulă, feedback: Cuticula lasă să treacă foarte puțină apă. }
    - { text: prin nervuri, feedback: Nervurile conduc sevele în interiorul frunzei. }
    - { text: prin pețiol, feedback: Pețiolul leagă frunza de tulpină. }
  explanation: Vaporii din spațiile dintre celule ies prin ostiolele stomatelor, a căror deschidere este reglată de plantă.
- id: bio-excretion-02
  lessonId: bio-excretion
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază componentele sistemului excretor al mamiferelor cu rolurile lor.
  pairs:
    - { left: nefron, right: formează urina }
    - { left: ureter, right: duce urina de la rinichi la vezică }
    - { left: vezică urinară, right: depozitează temporar urina }
    - { left: uretră, right: duce urina la exterior }
  explanation: Urina produsă de nefroni coboară prin uretere, se adună în vezică și se elimină prin uretră.
- id: bio-excretion-03
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce este format corpusculul renal al unui mamifer?
  answer: din glomerul și capsula Bowman
  distractors:
    - { text: din glomerul și ansa Henle, feedback: Ansa Henle aparține tubului urinifer. }
    - { text: din calice și pelvisul renal, feedback: Acestea sunt căi urinare. }
    - { text: din capsula renală și piramide, feedback: Acestea sunt părți ale rinichiului întreg. }
  explanation: Corpusculul este începutul nefronului, unde capsula Bowman primește lichidul filtrat din capilarele glomerulului.
- id: bio-excretion-04
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce condiții transpiră cel mai intens o mușcată bine udată?
  answer: la lumină, în aer cald și uscat
  distractors:
    - { text: 'la lumină, în aer cald și umed', feedback: Aerul umed încetinește evaporarea. }
    - { text: 'la întuneric, în aer cald și uscat', feedback: La întuneric stomatele se închid. }
    - { text: 'la lumină, în aer rece și umed', feedback: Frigul și umezeala reduc evaporarea. }
  explanation: Lumina deschide stomatele, iar căldura și aerul uscat grăbesc evaporarea apei.
- id: bio-excretion-05
  lessonId: bio-excretion
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Plantele elimină apă sub formă de vapori prin procesul numit {{1}} și sub formă de picături prin procesul numit {{2}}.
  blanks:
    - { kind: text, value: transpirație, alternatives: [transpirația] }
    - { kind: text, value: gutație, alternatives: [gutația] }
  explanation: Gutația apare când rădăcina absoarbe multă apă, dar aerul umed împiedică transpirația.
- id: bio-excretion-06
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce schimbare a celulelor stomatei deschide ostiola?
  answer: Absorb apă și se curbează.
  distractors:
    - { text: Pierd apă și se micșorează., feedback: Pierderea apei închide ostiola. }
    - { text: Se divid și se îndepărtează., feedback: Deschiderea este o mișcare reversibilă fără diviziune. }
    - { text: Își contractă miofibrilele., feedback: Miofibrilele aparțin fibrelor musculare. }
  explanation: Pereții celulelor sunt îngroșați inegal. Când se umplu cu apă, celulele se curbează și lasă un spațiu între ele.
- id: bio-excretion-07
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce obicei favorizează apariția litiazei urinare?
  answer: consumul unei cantități prea mici de apă
  distractors:
    - { text: reducerea cantității de sare din hrană, feedback: Mai puțină sare înseamnă un risc mai mic. }
    - { text: golirea regulată a vezicii urinare, feedback: Stagnarea urinei este cea care favorizează calculii. }
    - { text: mersul zilnic pe jos, feedback: Mișcarea moderată nu produce calculi. }
  explanation: Când bei puțină apă, urina se concentrează, iar sărurile pot cristaliza și pot forma calculi.
- id: bio-excretion-08
  lessonId: bio-excretion
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Corpusculii renali ai mamiferelor se află în zona medulară a rinichiului.
  answer: false
  explanation: Corpusculii se află în zona corticală. În medulară coboară ansele Henle și tuburile colectoare.
- id: bio-excretion-09
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: După o intoxicație, un om face insuficiență renală acută. Ce modificare este de așteptat?
  answer: acumularea ureei în sânge
  distractors:
    - { text: creșterea filtrării glomerulare, feedback: În această boală filtrarea scade brusc. }
    - { text: dispariția ureei din sânge, feedback: Ureea continuă să fie produsă în ficat. }
    - { text: eliminarea mai rapidă a toxinelor, feedback: Rinichii afectați elimină mai greu toxinele. }
  explanation: Rinichii nu mai curăță sângele, astfel că ureea și alte substanțe nefolositoare rămân în organism.
- id: bio-excretion-10
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un mamifer sănătos, ce se găsește în urina primară, dar practic lipsește din urina finală?
  answer: glucoza
  distractors:
    - { text: ureea, feedback: Ureea se elimină prin urina finală. }
    - { text: hematiile, feedback: Hematiile nu trec prin filtrul glomerular. }
    - { text: sărurile, feedback: O parte dintre săruri rămâne în urina finală. }
  explanation: Glucoza are molecule mici și se filtrează, dar este reabsorbită în sânge din tubul urinifer.
- id: bio-excretion-11
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Frunzele unei ramuri puse în apă sunt unse pe ambele fețe cu vaselină. Ce efect apare?
  answer: Seva brută urcă mai încet.
  distractors:
    - { text: Forța de sucțiune crește., feedback: Sucțiunea scade odată cu transpirația. }
    - { text: Frunzele se răcesc mai repede., feedback: Răcirea depinde de evaporarea apei. }
    - { text: Fotosinteza se intensifică., feedback: Prin stomatele astupate nu mai intră dioxid de carbon. }
  explanation: Vaselina astupă stomatele. Transpirația scade, iar frunzele nu mai trag apa prin vasele lemnoase.
- id: bio-excretion-12
  lessonId: bio-excretion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Rinichii unui mamifer formează împreună 50 ml de urină primară pe minut și reabsorb 99% din ea. Câtă urină finală rezultă în 24 de ore?
  answer: 720 ml
  distractors:
    - { text: 30 ml, feedback: Aceasta este cantitatea dintr-o oră. }
    - { text: 1440 ml, feedback: Debitul dat este deja cel al ambilor rinichi. }
    - { text: 7200 ml, feedback: Ai păstrat 10% din filtrat în loc de 1%. }
  explanation: Rămâne 1%, adică 0,5 ml pe minut. În 1440 de minute se formează $0{,}5\cdot1440=720$ ml.

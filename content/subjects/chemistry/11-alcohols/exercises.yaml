- id: chem-alcohols-01
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce fierbe etanolul la o temperatură mult mai mare decât propanul?
  answer: Moleculele lui se asociază prin legături de hidrogen
  distractors:
  - text: Moleculele lui au o masă de două ori mai mare
    feedback: Masele molare sunt apropiate.
  - text: Este format din ioni etil și ioni hidroxid
    feedback: Etanolul este un compus molecular.
  - text: La fierbere i se rup legăturile covalente
    feedback: Fierberea doar desparte moleculele.
  explanation: Atracțiile dintre grupele hidroxil sunt mai puternice decât cele dintre moleculele nepolare de propan.
- id: chem-alcohols-02
  lessonId: chem-alcohols
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Fermentația acetică a etanolului consumă oxigen.
  answer: true
  explanation: Bacteriile acetice oxidează etanolul cu oxigenul din aer. Fermentația alcoolică nu cere oxigen.
- id: chem-alcohols-03
  lessonId: chem-alcohols
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază alcoolul sau derivatul lui cu descrierea potrivită.
  pairs:
  - left: metanol
    right: poate provoca orbire chiar în doze mici
  - left: etanol
    right: produs principal al fermentației mustului
  - left: glicerină
    right: lichid vâscos care hidratează pielea
  - left: trinitrat de glicerină
    right: explozivul din dinamită
  explanation: Metanolul este foarte toxic, etanolul provine din glucoză, glicerina reține apa, iar trinitratul ei explodează la șoc.
- id: chem-alcohols-04
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care izomer cu formula $\mathrm{C_4H_{10}O}$ este un alcool secundar?
  answer: 2-butanolul
  distractors:
  - text: 1-butanolul
    feedback: Hidroxilul se află la un carbon primar.
  - text: 2-metil-2-propanolul
    feedback: Carbonul 2 este aici terțiar.
  - text: 2-metil-1-propanolul
    feedback: Ramificația nu se află la carbonul care poartă hidroxilul.
  explanation: În 2-butanol, carbonul cu hidroxil este legat de doi atomi de carbon.
- id: chem-alcohols-05
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce schimbare de culoare apare când etanolul reduce o soluție acidă de dicromat de potasiu?
  answer: Din portocaliu în verde
  distractors:
  - text: Din verde în portocaliu
    feedback: Verde este sarea de crom formată la sfârșit.
  - text: Din violet în incolor
    feedback: Așa se comportă permanganatul în mediu acid.
  - text: Din albastru în roșu
    feedback: Aceasta este schimbarea turnesolului într-un acid.
  explanation: Ionii dicromat, portocalii, se reduc la ioni de crom(III), verzi.
- id: chem-alcohols-06
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din ce clasă face parte produsul reacției glicerinei cu acidul azotic, în prezența acidului sulfuric?
  answer: Esteri anorganici
  distractors:
  - text: Nitroderivați
    feedback: Într-un nitroderivat azotul este legat direct de carbon.
  - text: Săruri ionice
    feedback: Glicerina nu este o bază și nu formează azotați ionici.
  - text: Trigliceride
    feedback: Trigliceridele provin de la acizi grași.
  explanation: Un alcool și un acid oxigenat formează un ester și apă. Produsul conține legături C–O–N.
- id: chem-alcohols-07
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care alcool este cel mai puțin solubil în apă?
  answer: 1-hexanolul
  distractors:
  - text: 1-propanolul
    feedback: Catena lui este încă destul de scurtă ca să se amestece cu apa.
  - text: glicerina
    feedback: Cele trei grupe hidroxil o fac foarte solubilă.
  - text: metanolul
    feedback: Metanolul se amestecă cu apa în orice proporție.
  explanation: În 1-hexanol, un singur hidroxil nu poate compensa catena nepolară lungă.
- id: chem-alcohols-08
  lessonId: chem-alcohols
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Câți moli de oxigen, $\mathrm{O_2}$, consumă arderea completă a 4 mol de metanol?
  blanks:
  - kind: number
    value: '6'
    unit: mol
  explanation: Ținând seama și de oxigenul din alcool, doi moli de metanol consumă trei moli de oxigen.
- id: chem-alcohols-09
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce masă de etanol conțin 200 mL de dezinfectant cu 70% etanol, în procente de volum? Densitatea etanolului este 0,8 g/mL.
  answer: 112 g
  distractors:
  - text: 140 g
    feedback: Ai aflat volumul etanolului în mililitri.
  - text: 175 g
    feedback: Ai împărțit volumul la densitate.
  - text: 160 g
    feedback: Ai considerat că tot lichidul este etanol.
  explanation: Sunt 140 mL de etanol, care cântăresc $140\cdot0{,}8=112$ g.
- id: chem-alcohols-10
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: 'Un alcool monohidroxilic aciclic saturat are raportul masic C : O = 3 : 1. Care este formula lui? C = 12, O = 16.'
  answer: $\mathrm{C_4H_{10}O}$
  distractors:
  - text: $\mathrm{C_3H_8O}$
    feedback: Ai luat raportul masic drept raport atomic.
  - text: $\mathrm{C_4H_8O}$
    feedback: Această formulă cere o legătură dublă sau un ciclu.
  - text: $\mathrm{C_8H_{18}O}$
    feedback: Ai folosit masa a doi atomi de oxigen.
  explanation: Din $12n/16=3$ rezultă $n=4$, iar numărul atomilor de hidrogen este $2n+2=10$.
- id: chem-alcohols-11
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce cantitate de hidrogen, $\mathrm{H_2}$, se degajă dacă toate grupele hidroxil din 0,2 mol de glicerină reacționează cu sodiu?
  answer: 0,3 mol
  distractors:
  - text: 0,6 mol
    feedback: Ai numărat atomii de hidrogen în locul moleculelor.
  - text: 0,1 mol
    feedback: Ai luat în calcul un singur hidroxil.
  - text: 0,8 mol
    feedback: Hidrogenul legat de carbon nu reacționează cu sodiul.
  explanation: Cei 0,6 mol de grupe hidroxil eliberează 0,3 mol de $\mathrm{H_2}$.
- id: chem-alcohols-12
  lessonId: chem-alcohols
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce substanțe simple se formează la explozia trinitratului de glicerină, alături de dioxid de carbon și apă?
  answer: Azot și oxigen
  distractors:
  - text: Azot și hidrogen
    feedback: Tot hidrogenul trece în apă.
  - text: Carbon și azot
    feedback: Oxigenul din moleculă ajunge pentru oxidarea întregului carbon.
  - text: Numai azot
    feedback: După formarea oxizilor rămâne și oxigen.
  explanation: Patru moli de trinitrat dau 12 mol de dioxid de carbon, 10 mol de apă, 6 mol de azot și un mol de oxigen.
- id: chem-alcohols-13
  lessonId: chem-alcohols
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația obținerii trinitratului de glicerină. Calculați masa de glicerină, în grame, necesară stoechiometric pentru 68,1 g de produs. Mase atomice: H = 1, C = 12, N = 14, O = 16.'
  finalAnswer:
    kind: number
    value: '27.6'
    unit: g
  rubric:
  - requirement: Scrie ecuația esterificării și aplică raportul molar dintre glicerină și trinitrat.
    maxPoints: 3
  - requirement: Obține 27,6 g.
    maxPoints: 1
  modelAnswer: |-
    În prezența acidului sulfuric:
    $$\begin{aligned}&\mathrm{C_3H_5(OH)_3 + 3HNO_3}\\&\quad\mathrm{{}\to  C_3H_5(ONO_2)_3 + 3H_2O}\end{aligned}$$
    Se obțin $68{,}1/227=0{,}3$ mol de trinitrat, din $0{,}3\cdot92=27{,}6$ g de glicerină.
  explanation: Toate cele trei grupe hidroxil se esterifică, dar dintr-o moleculă de glicerină rezultă una singură de trinitrat.
- id: chem-alcohols-14
  lessonId: chem-alcohols
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Se supun fermentației alcoolice 1500 g de soluție de glucoză 30%. Determinați volumul de etanol pur, în mililitri, obținut la un randament de 80%. Densitatea etanolului: 0,8 g/mL. Mase atomice: H = 1, C = 12, O = 16.'
  finalAnswer:
    kind: number
    value: '230'
    unit: mL
  rubric:
  - requirement: Scrie ecuația și folosește concentrația, randamentul și densitatea.
    maxPoints: 3
  - requirement: Obține 230 mL.
    maxPoints: 1
  modelAnswer: |-
    $$\mathrm{C_6H_{12}O_6 \to  2C_2H_5OH + 2CO_2}$$
    Soluția conține 450 g de glucoză, adică 2,5 mol.
    Se obțin $2\cdot2{,}5\cdot0{,}8=4$ mol de etanol, cu masa de 184 g și volumul de $184/0{,}8=230$ mL.
  explanation: Etanolul este lichid, deci volumul lui se află din densitate, nu din volumul molar al gazelor.

- id: chem-proteins-01
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care aminoacid nu are niciun atom de carbon asimetric?
  answer: Glicina
  distractors:
  - text: Alanina
    feedback: Grupa metil este al patrulea substituent diferit.
  - text: Valina
    feedback: Carbonul 2 al valinei are patru substituenți diferiți.
  - text: Cisteina
    feedback: Carbonul care poartă grupa amino este asimetric.
  explanation: În glicină, carbonul $\alpha$ poartă doi atomi de hidrogen.
- id: chem-proteins-02
  lessonId: chem-proteins
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare aminoacid cu particularitatea structurii lui.
  pairs:
  - left: cisteină
    right: conține sulf
  - left: serină
    right: are un hidroxil alcoolic
  - left: lisină
    right: are două grupe amino
  - left: acid glutamic
    right: are două grupe carboxil
  explanation: Acești aminoacizi au în radical câte o grupă în plus. Cisteina are un tiol, serina un hidroxil, lisina o grupă amino, iar acidul glutamic un carboxil.
- id: chem-proteins-03
  lessonId: chem-proteins
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Prin denaturare, o proteină se desface în aminoacizii din care este formată.
  answer: false
  explanation: Denaturarea modifică forma spațială. Legăturile peptidice se rup prin hidroliză.
- id: chem-proteins-04
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre aceste proteine este solubilă în apă?
  answer: Albumina din albușul de ou
  distractors:
  - text: Keratina din firul de păr
    feedback: Keratina este o proteină fibroasă insolubilă.
  - text: Colagenul din tendoane
    feedback: Colagenul formează fibre insolubile.
  - text: Fibroina din mătase
    feedback: Firul de mătase nu se dizolvă în apă.
  explanation: Albuminele sunt proteine globulare, solubile în apă.
- id: chem-proteins-05
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Sub ce formă se află predominant glicina la pH = 13?
  answer: $\mathrm{H_2N{-}CH_2{-}COO^-}$
  distractors:
  - text: $\mathrm{H_3N^+{-}CH_2{-}COOH}$
    feedback: Cationul predomină în mediu puternic acid.
  - text: $\mathrm{H_3N^+{-}CH_2{-}COO^-}$
    feedback: Amfionul cedează un proton în mediu puternic bazic.
  - text: $\mathrm{H_2N{-}CH_2{-}COOH}$
    feedback: Carboxilul nu rămâne neionizat în mediu bazic.
  explanation: Ionii hidroxid preiau protonul amfionului, care devine anion.
- id: chem-proteins-06
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este aminoacidul C-terminal din valil-seril-glicil-alanină?
  answer: Alanina
  distractors:
  - text: Valina
    feedback: Valina este aminoacidul N-terminal.
  - text: Serina
    feedback: Grupa liberă a serinei este un hidroxil.
  - text: Glicina
    feedback: Glicina participă aici la două legături peptidice.
  explanation: Aminoacidul cu carboxilul liber încheie numele peptidei și nu primește sufixul „-il”.
- id: chem-proteins-07
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este denumirea sistematică a serinei, $\mathrm{HOCH_2{-}CH(NH_2){-}COOH}$?
  answer: Acid 2-amino-3-hidroxipropanoic
  distractors:
  - text: Acid 3-amino-2-hidroxipropanoic
    feedback: Ai inversat pozițiile celor două grupe.
  - text: Acid 1-amino-2-hidroxietanoic
    feedback: Carbonul carboxilului face parte din catenă.
  - text: Acid 2-amino-1-hidroxipropanoic
    feedback: Numărul 1 aparține carboxilului.
  explanation: Numerotând de la carboxil, grupa amino este la carbonul 2, iar hidroxilul, la carbonul 3.
- id: chem-proteins-08
  lessonId: chem-proteins
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Câți moli de apă consumă hidroliza totală a 3 mol dintr-o pentapeptidă liniară a glicinei?
  blanks:
  - kind: number
    value: '12'
    unit: mol
  explanation: O pentapeptidă are patru legături peptidice, deci se consumă $3\cdot4=12$ mol de apă.
- id: chem-proteins-09
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cu ce cantitate maximă de hidroxid de sodiu reacționează 0,3 mol de acid glutamic?
  answer: 0,6 mol
  distractors:
  - text: 0,3 mol
    feedback: Ai omis carboxilul din radical.
  - text: 0,9 mol
    feedback: Grupa amino nu consumă bază în plus.
  - text: 0,15 mol
    feedback: Ai inversat raportul molar.
  explanation: Acidul glutamic are două grupe carboxil, deci consumă doi moli de bază pe mol.
- id: chem-proteins-10
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Câte tripeptide liniare conțin câte un rest de glicină, de alanină și de valină, fără a socoti stereoizomerii?
  answer: '6'
  distractors:
  - text: '3'
    feedback: O secvență și inversul ei sunt peptide diferite.
  - text: '1'
    feedback: Ordinea aminoacizilor contează.
  - text: '27'
    feedback: Ai permis repetarea aminoacizilor.
  explanation: Primul aminoacid se alege în trei moduri, al doilea în două, iar ultimul rămâne determinat.
- id: chem-proteins-11
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Hidroliza parțială a unei tetrapeptide liniare dă Ala-Ser, Val-Gly și Gly-Ala. Care este secvența ei?
  answer: Val-Gly-Ala-Ser
  distractors:
  - text: Ser-Ala-Gly-Val
    feedback: Ai citit fragmentele de la capătul C-terminal.
  - text: Ala-Ser-Val-Gly
    feedback: Această secvență nu poate da Gly-Ala.
  - text: Gly-Ala-Ser-Val
    feedback: Această secvență nu poate da Val-Gly.
  explanation: Suprapui resturile comune, păstrând sensul. Val-Gly continuă cu Gly-Ala, apoi cu Ala-Ser.
- id: chem-proteins-12
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O dipeptidă simplă are masa molară de 160 g/mol. Ce masă molară are aminoacidul din care provine? H = 1, O = 16.
  answer: 89 g/mol
  distractors:
  - text: 80 g/mol
    feedback: Ai omis apa eliminată la condensare.
  - text: 71 g/mol
    feedback: Ai scăzut apa în loc să o aduni.
  - text: 98 g/mol
    feedback: Dipeptida se formează cu eliminarea unei singure molecule de apă.
  explanation: Din $2M-18=160$ rezultă $M=89$ g/mol, masa molară a alaninei.
- id: chem-proteins-13
  lessonId: chem-proteins
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Calculați masa de glicină, în grame, obținută la hidroliza totală a 46,2 g de glicil-valil-glicină. Glicina are formula $\mathrm{C_2H_5NO_2}$, iar valina, $\mathrm{C_5H_{11}NO_2}$. Mase atomice: H = 1, C = 12, N = 14, O = 16.'
  finalAnswer:
    kind: number
    value: '30'
    unit: g
  rubric:
  - requirement: Află masa molară a tripeptidei și stabilește că un mol dă doi moli de glicină.
    maxPoints: 3
  - requirement: Obține 30 g de glicină.
    maxPoints: 1
  modelAnswer: |-
    Glicina are 75 g/mol, iar valina, 117 g/mol. Tripeptida are $150+117-36=231$ g/mol.
    Se hidrolizează $46{,}2/231=0{,}2$ mol și rezultă 0,4 mol de glicină, adică $0{,}4\cdot75=30$ g.
  explanation: La formarea unei tripeptide se elimină două molecule de apă, pe care le scazi din suma maselor.
- id: chem-saccharides-01
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce fel de monozaharidă este fructoza?
  answer: Cetohexoză
  distractors:
  - text: Aldohexoză
    feedback: Grupa aldehidă apare în glucoză.
  - text: Cetopentoză
    feedback: Fructoza are șase atomi de carbon și atunci când formează un ciclu de cinci atomi.
  - text: Aldopentoză
    feedback: Fructoza are grupă cetonă și șase atomi de carbon.
  explanation: Fructoza aciclică are șase atomi de carbon și o grupă cetonă în poziția 2.
- id: chem-saccharides-02
  lessonId: chem-saccharides
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare experiment cu zaharide cu ceea ce observi.
  pairs:
  - left: glucoză și reactiv Tollens
    right: oglindă metalică
  - left: glucoză și reactiv Fehling, la cald
    right: precipitat roșu-cărămiziu
  - left: amidon și iod
    right: apariția culorii albastre
  - left: celuloză și reactiv Schweizer
    right: dizolvarea fibrelor
  explanation: Glucoza reduce ionii de argint la metal și pe cei de cupru(II) la oxid de cupru(I). Iodul identifică amidonul, iar reactivul Schweizer dizolvă celuloza.
- id: chem-saccharides-03
  lessonId: chem-saccharides
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Amidonul și celuloza dau prin hidroliză totală aceeași monozaharidă.
  answer: true
  explanation: Ambele sunt formate din resturi de glucoză; diferă felul în care sunt legate acestea.
- id: chem-saccharides-04
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se întâmplă cu glucoza în reacția cu reactivul Tollens?
  answer: Se oxidează la acid gluconic
  distractors:
  - text: Se reduce la acid gluconic
    feedback: Trecerea de la aldehidă la acid este o oxidare.
  - text: Se reduce la sorbitol
    feedback: Sorbitolul se obține prin hidrogenare.
  - text: Se oxidează la acid glutamic
    feedback: Acidul glutamic este un aminoacid.
  explanation: Grupa aldehidă devine carboxil, în timp ce ionii de argint se reduc.
- id: chem-saccharides-05
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce nu reduce zaharoza reactivul Fehling?
  answer: Ambii hidroxili glicozidici sunt angajați în legătură
  distractors:
  - text: Molecula ei nu mai are nicio grupă hidroxil liberă
    feedback: Zaharoza are opt grupe hidroxil alcoolice.
  - text: Molecula ei nu conține niciun rest de glucoză
    feedback: Zaharoza conține un rest de glucoză și unul de fructoză.
  - text: Cristalele ei nu se dizolvă în soluții apoase
    feedback: Zahărul este foarte solubil în apă.
  explanation: Fără un hidroxil glicozidic liber, ciclurile nu se pot deschide ca să refacă grupa carbonil.
- id: chem-saccharides-06
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este zahărul invertit?
  answer: Un amestec echimolar de glucoză și fructoză
  distractors:
  - text: Un amestec de amiloză și amilopectină
    feedback: Acesta este amidonul.
  - text: Un amestec al celor doi anomeri ai glucozei
    feedback: Hidroliza zaharozei dă și fructoză.
  - text: Un produs al încălzirii uscate a zahărului
    feedback: Acesta este caramelul.
  explanation: Fiecare moleculă de zaharoză dă prin hidroliză o moleculă de glucoză și una de fructoză.
- id: chem-saccharides-07
  lessonId: chem-saccharides
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: În forma aciclică a glucozei, numărul grupelor hidroxil este {{1}}, iar cel al atomilor de carbon asimetrici este {{2}}.
  blanks:
  - kind: number
    value: '5'
  - kind: number
    value: '4'
  explanation: Atomii 2–6 poartă câte un hidroxil, iar atomii 2–5 au câte patru substituenți diferiți.
- id: chem-saccharides-08
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum sunt alcătuite macromoleculele de celuloză?
  answer: Lanțuri neramificate de $\beta$-glucoză
  distractors:
  - text: Lanțuri neramificate de $\alpha$-glucoză
    feedback: Așa este alcătuită amiloza.
  - text: Lanțuri ramificate de $\alpha$-glucoză
    feedback: Așa este alcătuită amilopectina.
  - text: Lanțuri ramificate de $\beta$-fructoză
    feedback: Celuloza nu conține fructoză.
  explanation: Lanțurile liniare de $\beta$-glucoză se așază paralel și formează fibre rezistente.
- id: chem-saccharides-09
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce masă de precipitat dau 36 g de glucoză ($M=180$ g/mol) cu reactiv Fehling în exces, prin oxidare la acid gluconic? Cu = 64, O = 16.
  answer: 28,8 g
  distractors:
  - text: 57,6 g
    feedback: Doi ioni de cupru formează o singură unitate de oxid.
  - text: 16 g
    feedback: Ai folosit oxidul de cupru(II).
  - text: 25,6 g
    feedback: Precipitatul este un oxid, nu cupru metalic.
  explanation: Din 0,2 mol de glucoză rezultă 0,2 mol de $\mathrm{Cu_2O}$, adică $0{,}2\cdot144=28{,}8$ g.
- id: chem-saccharides-10
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câte resturi de glucoză are, în medie, o celuloză cu masa molară de 810 000 g/mol? H = 1, C = 12, O = 16.
  answer: '5000'
  distractors:
  - text: '4500'
    feedback: Ai împărțit la masa glucozei libere.
  - text: '2500'
    feedback: Ai numărat perechile de resturi.
  - text: '5625'
    feedback: Ai scăzut două molecule de apă pentru fiecare rest.
  explanation: Un rest $\mathrm{C_6H_{10}O_5}$ are masa 162, iar $810000/162=5000$.
- id: chem-saccharides-11
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un amestec de 0,1 mol de glucoză și 0,2 mol de zaharoză se tratează, fără hidroliză, cu reactiv Tollens în exces. Cât argint se depune?
  answer: 0,2 mol
  distractors:
  - text: 0,6 mol
    feedback: Zaharoza nu este reducătoare.
  - text: 0,1 mol
    feedback: O grupă aldehidă reduce doi ioni de argint.
  - text: 0,4 mol
    feedback: Ai calculat cu zaharoza în locul glucozei.
  explanation: Reacționează numai glucoza, care dă doi moli de argint pe mol.
- id: chem-saccharides-12
  lessonId: chem-saccharides
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce masă de fructoză (180 g/mol) rezultă la hidroliza totală a 171 g de zaharoză (342 g/mol)?
  answer: 90 g
  distractors:
  - text: 180 g
    feedback: Aceasta este masa ambelor monozaharide.
  - text: 85,5 g
    feedback: Ai omis apa care intră în reacție.
  - text: 81 g
    feedback: Ai scăzut masa apei în loc să o aduni.
  explanation: Din 0,5 mol de zaharoză rezultă 0,5 mol de fructoză, adică 90 g.
- id: chem-saccharides-13
  lessonId: chem-saccharides
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Amidonul din 54 g de făină este hidrolizat total. Glucoza obținută depune 54 g de argint din reactivul Tollens în exces. Determinați masa de amidon din probă, în grame, considerând că nu există alte substanțe reducătoare. Mase atomice: H = 1, C = 12, O = 16, Ag = 108.'
  finalAnswer:
    kind: number
    value: '40.5'
    unit: g
  rubric:
  - requirement: Află molii de glucoză din cei de argint și îi transformă în masă de amidon.
    maxPoints: 3
  - requirement: Obține 40,5 g de amidon.
    maxPoints: 1
  modelAnswer: |-
    Se depun $54/108=0{,}5$ mol de argint. Un mol de glucoză dă doi moli de argint, deci s-au format 0,25 mol de glucoză.
    $$\begin{aligned}&\mathrm{(C_6H_{10}O_5)_{n} + n\,H_2O}\\&\quad\mathrm{{}\to  n\,C_6H_{12}O_6}\end{aligned}$$
    Amidonul cântărește $0{,}25\cdot162=40{,}5$ g, adică 75% din făină.
  explanation: Fiecare mol de glucoză provine din 162 g de amidon, oricare ar fi lungimea lanțurilor.
- id: chem-proteins-14
  lessonId: chem-proteins
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cu ce reactiv dă alanina, la cald, o colorație albastru-violet?
  answer: Cu ninhidrina
  distractors:
    - { text: Cu soluția de iod, feedback: 'Iodul dă o culoare albastră cu amidonul.' }
    - { text: Cu reactivul Tollens, feedback: 'Acesta identifică grupa aldehidă, prin oglinda de argint.' }
    - { text: Cu apa de brom, feedback: 'Apa de brom este decolorată de compușii nesaturați.' }
  explanation: Reacția cu ninhidrina este reacția obișnuită de identificare a aminoacizilor.
- id: chem-proteins-15
  lessonId: chem-proteins
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Amestecul obținut prin hidroliza totală a glicil-alanil-valinei dă colorația violetă a reacției biuretului.
  answer: false
  explanation: Reacția cere cel puțin două legături peptidice în moleculă. Tripeptida le are, dar după hidroliza totală rămân numai aminoacizi liberi.
- id: chem-proteins-16
  lessonId: chem-proteins
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare probă de identificare a aminoacizilor sau a proteinelor cu culoarea observată.
  pairs:
    - { left: glicină și ioni de cupru(II), right: albastru-intens }
    - { left: 'albuș și sulfat de cupru, în mediu bazic', right: violet }
    - { left: albuș și acid azotic concentrat, right: galben }
  explanation: Glicina formează o combinație complexă cu cuprul. Proteinele din albuș dau reacția biuretului și reacția xantoproteică.

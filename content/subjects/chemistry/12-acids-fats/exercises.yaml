- id: chem-carboxylic-01
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cu care substanță nu reacționează soluția de acid acetic, în lipsa aerului?
  answer: Cu cuprul metalic
  distractors:
  - text: Cu oxidul de cupru(II)
    feedback: Oxidul dă acetat de cupru și apă.
  - text: Cu zincul metalic
    feedback: Zincul scoate hidrogenul din acid.
  - text: Cu calcarul
    feedback: Carbonatul de calciu reacționează cu efervescență.
  explanation: Cuprul se află după hidrogen în seria activității metalelor.
- id: chem-carboxylic-02
  lessonId: chem-carboxylic
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un mol de acid acetic neutralizează patru moli de hidroxid de sodiu.
  answer: false
  explanation: Numai hidrogenul din carboxil este acid, deci un mol de acid neutralizează un mol de bază.
- id: chem-carboxylic-03
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum se numește acidul $\mathrm{(CH_3)_2CH{-}CH_2{-}COOH}$?
  answer: Acid 3-metilbutanoic
  distractors:
  - text: Acid 2-metilbutanoic
    feedback: Numerotarea începe de la carboxil.
  - text: Acid 2-metilpropanoic
    feedback: Nu ai inclus carbonul carboxilului în catenă.
  - text: Acid pentanoic
    feedback: Acesta este izomerul cu catenă liniară.
  explanation: Catena de bază are patru atomi, carboxilul este în poziția 1, iar metilul, în poziția 3.
- id: chem-carboxylic-04
  lessonId: chem-carboxylic
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare ester cu denumirea lui.
  pairs:
  - left: $\mathrm{HCOOCH_3}$
    right: metanoat de metil
  - left: $\mathrm{HCOOC_2H_5}$
    right: metanoat de etil
  - left: $\mathrm{CH_3COOCH_3}$
    right: etanoat de metil
  - left: $\mathrm{CH_3COOC_2H_5}$
    right: etanoat de etil
  explanation: Partea care conține grupa COO vine de la acid, iar radicalul legat de oxigen, de la alcool.
- id: chem-carboxylic-05
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce substanță degajă un gaz cu acidul acetic, dar nu și cu etanolul?
  answer: Hidrogenocarbonatul de sodiu
  distractors:
  - text: Hidroxidul de potasiu
    feedback: Neutralizarea nu produce niciun gaz.
  - text: Sodiul metalic
    feedback: Sodiul degajă hidrogen cu ambele substanțe.
  - text: Oxidul de magneziu
    feedback: Cu acidul rezultă numai sare și apă.
  explanation: Acidul acetic scoate dioxidul de carbon din hidrogenocarbonat; etanolul nu este destul de acid.
- id: chem-carboxylic-06
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum mărești cantitatea de ester obținută dintr-o cantitate dată de acid?
  answer: Îndepărtezi apa pe măsură ce se formează
  distractors:
  - text: Diluezi cu apă amestecul de reacție
    feedback: Apa favorizează hidroliza esterului.
  - text: Folosești o cantitate mai mică de alcool
    feedback: Esterificarea este favorizată de un exces de alcool.
  - text: Agiți amestecul ajuns la echilibru
    feedback: Agitarea nu schimbă compoziția de echilibru.
  explanation: Îndepărtarea unui produs deplasează echilibrul spre formarea esterului.
- id: chem-carboxylic-07
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rezultă la hidroliza acidă a acidului acetilsalicilic?
  answer: Acid salicilic și acid acetic
  distractors:
  - text: Acid salicilic și etanol
    feedback: Restul acetil provine de la un acid.
  - text: Acid benzoic și acid acetic
    feedback: Pe nucleu se reface grupa hidroxil.
  - text: Fenol și acid acetic
    feedback: Carboxilul rămâne legat de nucleu.
  explanation: Apa scindează grupa ester, refăcând hidroxilul fenolic și eliberând acid acetic.
- id: chem-carboxylic-08
  lessonId: chem-carboxylic
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Ce volum de hidrogen, în litri (c.n.), degajă 24 g de acid acetic ($M=60$ g/mol) cu magneziu în exces? $V_m=22{,}4$ L/mol.
  blanks:
  - kind: number
    value: '4.48'
    unit: L
  explanation: Din 0,4 mol de acid rezultă 0,2 mol de hidrogen, adică 4,48 L.
- id: chem-carboxylic-09
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este ordinea creșterii punctelor de fierbere pentru etanol, acid etanoic și etan?
  answer: etan, etanol, acid etanoic
  distractors:
  - text: etan, acid etanoic, etanol
    feedback: Moleculele acidului se asociază mai puternic decât cele ale alcoolului.
  - text: etanol, etan, acid etanoic
    feedback: Etanul este gaz la temperatura camerei.
  - text: acid etanoic, etanol, etan
    feedback: Aceasta este ordinea descrescătoare.
  explanation: Etanul nu formează legături de hidrogen, etanolul formează, iar acidul se asociază cel mai puternic.
- id: chem-carboxylic-10
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care compus este izomer cu acidul propanoic?
  answer: Acetatul de metil
  distractors:
  - text: Acetatul de etil
    feedback: Acest ester are patru atomi de carbon.
  - text: Metanoatul de metil
    feedback: Acest ester este izomer cu acidul acetic.
  - text: Propanona
    feedback: Cetona are un singur atom de oxigen.
  explanation: Atât acidul propanoic, cât și acetatul de metil au formula $\mathrm{C_3H_6O_2}$.
- id: chem-carboxylic-11
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O probă de 8,8 g de acid monocarboxilic aciclic saturat neutralizează 0,1 mol de $\mathrm{NaOH}$. Care poate fi acidul? H = 1, C = 12, O = 16.
  answer: Acidul butanoic
  distractors:
  - text: Acidul propanoic
    feedback: Ai numărat numai atomii de carbon ai radicalului.
  - text: Acidul pentanoic
    feedback: Ai numărat de două ori carbonul carboxilului.
  - text: Acidul etanoic
    feedback: Proba ar fi cântărit 6 g.
  explanation: Masa molară este 88 g/mol. Din $14n+32=88$ rezultă $n=4$.
- id: chem-carboxylic-12
  lessonId: chem-carboxylic
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se amestecă 2 mol de acid acetic cu 3 mol de etanol. La oprirea esterificării au rămas 0,5 mol de acid. Cât etanol a rămas?
  answer: 1,5 mol
  distractors:
  - text: 2,5 mol
    feedback: Ai scăzut acidul rămas în locul celui consumat.
  - text: 1 mol
    feedback: Ai presupus că tot acidul a reacționat.
  - text: 0,75 mol
    feedback: Reactanții se consumă în cantități egale, nu în procente egale.
  explanation: Au reacționat 1,5 mol de acid cu 1,5 mol de etanol, deci rămân $3-1{,}5=1{,}5$ mol de alcool.
- id: chem-carboxylic-13
  lessonId: chem-carboxylic
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația reacției acidului acetic cu carbonatul de calciu. Calculați masa de oțet cu 6% acid acetic (procente de masă), în grame, necesară stoechiometric pentru 15 g de carbonat. Mase atomice: H = 1, C = 12, O = 16, Ca = 40.'
  finalAnswer:
    kind: number
    value: '300'
    unit: g
  rubric:
  - requirement: Scrie ecuația, află masa de acid și aplică formula concentrației.
    maxPoints: 3
  - requirement: Obține 300 g de oțet.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{2CH_3COOH + CaCO_3}\\&\quad\mathrm{{}\to  (CH_3COO)_2Ca}\\&\quad\mathrm{{}+ CO_2 + H_2O}\end{aligned}$$
    Cei $15/100=0{,}15$ mol de carbonat consumă 0,3 mol de acid, adică 18 g.
    Oțetul cântărește $18/0{,}06=300$ g.
  explanation: Calciul este divalent, deci un mol de carbonat consumă doi moli de acid acetic.
- id: chem-fats-01
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce sunt trigliceridele din punct de vedere chimic?
  answer: Esteri ai glicerinei cu acizi grași
  distractors:
  - text: Săruri de sodiu ale acizilor grași
    feedback: Acestea sunt săpunurile.
  - text: Esteri ai etanolului cu acizi grași
    feedback: Etanolul are un singur hidroxil și nu poate da triesteri.
  - text: Alcani cu catene foarte lungi
    feedback: Aceștia alcătuiesc parafina.
  explanation: Fiecare dintre cele trei grupe hidroxil ale glicerinei este esterificată cu un acid gras.
- id: chem-fats-02
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care acid gras decolorează soluția de brom?
  answer: $\mathrm{C_{17}H_{33}COOH}$
  distractors:
  - text: $\mathrm{C_{17}H_{35}COOH}$
    feedback: Acidul stearic are catenă saturată.
  - text: $\mathrm{C_{15}H_{31}COOH}$
    feedback: Acidul palmitic are catenă saturată.
  - text: $\mathrm{C_{11}H_{23}COOH}$
    feedback: Radicalul respectă formula unui alchil saturat.
  explanation: Acidul oleic are o legătură dublă între atomi de carbon și adiționează brom.
- id: chem-fats-03
  lessonId: chem-fats
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Hidroliza grăsimilor cu hidroxid de sodiu este practic ireversibilă.
  answer: true
  explanation: Acizii grași trec în săruri, care nu mai formează esteri cu glicerina.
- id: chem-fats-04
  lessonId: chem-fats
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare agent tensioactiv cu tipul lui. R este un radical alchil lung.
  pairs:
  - left: $\mathrm{RCOO^-\,Na^+}$
    right: săpun
  - left: $\mathrm{ROSO_3^-\,Na^+}$
    right: detergent anionic
  - left: $\mathrm{RN(CH_3)_3^+\,Cl^-}$
    right: detergent cationic
  - left: $\mathrm{RO(C_2H_4O)_{n}H}$
    right: detergent neionic
  explanation: Săpunurile sunt carboxilați. La detergenți contează sarcina părții cu catena lungă, nu a ionului mic.
- id: chem-fats-05
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum se așază anionii săpunului la suprafața unei picături de grăsime din apă?
  answer: Cu catena în grăsime și carboxilatul în apă
  distractors:
  - text: Cu catena în apă și carboxilatul în grăsime
    feedback: Catena nepolară este hidrofobă.
  - text: Cu ambele părți cufundate în grăsime
    feedback: Grupa ionică este atrasă de apă.
  - text: Cu ambele părți îndreptate spre apă
    feedback: Așa săpunul nu ar putea antrena grăsimea.
  explanation: Partea hidrofobă se amestecă cu grăsimea, iar cea hidrofilă rămâne în contact cu apa.
- id: chem-fats-06
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce spală săpunul mai slab în apă dură?
  answer: Formează săruri insolubile de calciu și magneziu
  distractors:
  - text: Se transformă din nou în trigliceride
    feedback: Pentru aceasta ar fi necesară o esterificare cu glicerină.
  - text: Este oxidat de sărurile dizolvate în apă
    feedback: Are loc un schimb de ioni, nu o reacție redox.
  - text: Formează săruri insolubile de potasiu
    feedback: Săpunurile de potasiu sunt solubile.
  explanation: Ionii de calciu și de magneziu precipită anionii acizilor grași și îi scot din soluție.
- id: chem-fats-07
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rezultă prin hidrogenarea tuturor legăturilor C=C din dioleopalmitină?
  answer: Distearopalmitină
  distractors:
  - text: Dipalmitostearină
    feedback: Hidrogenarea nu scurtează catenele.
  - text: Tristearină
    feedback: Restul de acid palmitic își păstrează cei 16 atomi de carbon.
  - text: Tripalmitină
    feedback: Acidul oleic are 18 atomi de carbon.
  explanation: Cele două resturi de acid oleic devin resturi de acid stearic, iar cel de acid palmitic nu se schimbă.
- id: chem-fats-08
  lessonId: chem-fats
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: La saponificarea completă a 4 mol de trigliceridă, cantitatea de $\mathrm{NaOH}$ consumată, în moli, este {{1}}, iar cea de glicerină formată este {{2}}.
  blanks:
  - kind: number
    value: '12'
    unit: mol
  - kind: number
    value: '4'
    unit: mol
  explanation: Fiecare moleculă are trei grupe ester și un singur rest de glicerină.
- id: chem-fats-09
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rezultă la hidroliza totală a tripalmitinei în mediu acid?
  answer: Glicerină și acid palmitic
  distractors:
  - text: Glicerină și palmitat de sodiu
    feedback: Sarea se formează numai cu hidroxid de sodiu.
  - text: Glicol și acid palmitic
    feedback: Alcoolul din grăsimi are trei grupe hidroxil.
  - text: Glicină și acid palmitic
    feedback: Glicina este un aminoacid.
  explanation: Hidroliza acidă reface alcoolul și acidul din care provine esterul.
- id: chem-fats-10
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un săpun de sodiu al unui acid gras saturat are 278 g/mol. Câți atomi de carbon are anionul lui? H = 1, C = 12, O = 16, Na = 23.
  answer: '16'
  distractors:
  - text: '15'
    feedback: Ai omis carbonul grupei carboxilat.
  - text: '17'
    feedback: Ai numărat de două ori carbonul grupei carboxilat.
  - text: '18'
    feedback: Stearatul de sodiu are 306 g/mol.
  explanation: Pentru $\mathrm{C_{n}H_{2n{-}1}O_2Na}$, $14n+54=278$, deci $n=16$.
- id: chem-fats-11
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce volum de hidrogen (c.n.) transformă 442 g de trioleină ($M=884$ g/mol) în tristearină? $V_m=22{,}4$ L/mol.
  answer: 33,6 L
  distractors:
  - text: 11,2 L
    feedback: Ai socotit o singură legătură dublă.
  - text: 67,2 L
    feedback: Legăturile C=O din ester nu se hidrogenează aici.
  - text: 16,8 L
    feedback: Fiecare legătură dublă consumă o moleculă întreagă de hidrogen.
  explanation: Cei 0,5 mol de trioleină consumă 1,5 mol de hidrogen, adică 33,6 L.
- id: chem-fats-12
  lessonId: chem-fats
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Glicerina are 92 g/mol, acidul palmitic 256 g/mol, iar apa 18 g/mol. Ce masă molară are tripalmitina?
  answer: 806 g/mol
  distractors:
  - text: 860 g/mol
    feedback: Nu ai scăzut apa eliminată.
  - text: 842 g/mol
    feedback: Ai scăzut o singură moleculă de apă.
  - text: 330 g/mol
    feedback: Ai esterificat un singur hidroxil.
  explanation: 'Se elimină trei molecule de apă: $92+768-54=806$ g/mol.'
- id: chem-fats-13
  lessonId: chem-fats
  type: structured
  difficulty: 3
  points: 4
  prompt: 'O probă de 222,5 g de grăsime conține 80% tristearină, $\mathrm{C_{57}H_{110}O_6}$, restul fiind substanțe inerte. Calculați masa soluției de hidroxid de sodiu 20%, în grame, necesară stoechiometric saponificării. Mase atomice: H = 1, C = 12, O = 16, Na = 23.'
  finalAnswer:
    kind: number
    value: '120'
    unit: g
  rubric:
  - requirement: Află molii de tristearină, folosește trei moli de bază pe mol și aplică formula concentrației.
    maxPoints: 3
  - requirement: Obține 120 g de soluție.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{C_{57}H_{110}O_6 + 3NaOH}\\&\quad\mathrm{{}\to  C_3H_5(OH)_3}\\&\quad\mathrm{{}+ 3C_{17}H_{35}COONa}\end{aligned}$$
    Tristearina cântărește 178 g, adică $178/890=0{,}2$ mol.
    Se consumă 0,6 mol de bază, adică 24 g, aflate în $24/0{,}2=120$ g de soluție.
  explanation: Fiecare dintre cele trei grupe ester consumă câte un ion hidroxid.

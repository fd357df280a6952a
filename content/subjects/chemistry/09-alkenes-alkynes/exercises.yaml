- id: chem-alkenes-01
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cu ce poți deosebi etena de etan, la întuneric și la temperatura camerei?
  answer: Cu brom în tetraclorură de carbon
  distractors:
  - text: Cu soluție de hidroxid de sodiu
    feedback: Niciunul dintre gaze nu reacționează cu baza.
  - text: Cu hârtie umedă de turnesol
    feedback: Niciunul dintre gaze nu schimbă pH-ul.
  - text: Cu apă de var limpede
    feedback: Apa de var identifică dioxidul de carbon.
  explanation: Etena adiționează bromul și decolorează soluția; etanul nu reacționează în aceste condiții.
- id: chem-alkenes-02
  lessonId: chem-alkenes
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază reactivul cu produsul pe care îl formează din etenă.
  pairs:
  - left: hidrogen pe nichel
    right: etan
  - left: apă în mediu acid
    right: etanol
  - left: acid clorhidric
    right: cloroetan
  - left: reactiv Baeyer
    right: 1,2-etandiol
  explanation: În toate cazurile se desface legătura pi. Oxidarea blândă leagă câte un hidroxil de fiecare carbon.
- id: chem-alkenes-03
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum se numește alchena $\mathrm{CH_2{=}CH{-}CH(CH_3)_2}$?
  answer: 3-metil-1-butenă
  distractors:
  - text: 2-metil-3-butenă
    feedback: Legătura dublă are prioritate la numerotare.
  - text: 2-metil-1-butenă
    feedback: Ai numerotat ramificația și legătura dublă de la capete diferite.
  - text: 3,3-dimetil-1-propenă
    feedback: Catena de bază are patru atomi de carbon.
  explanation: Numerotezi de la legătura dublă, iar metilul ajunge în poziția 3.
- id: chem-alkenes-04
  lessonId: chem-alkenes
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Hexena are un procent masic de carbon mai mare decât etena.
  answer: false
  explanation: Toate alchenele au formula brută $\mathrm{CH_2}$, deci același procent de carbon.
- id: chem-alkenes-05
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se obține majoritar prin adiția apei la 2-metilpropenă, în mediu acid?
  answer: 2-metil-2-propanol
  distractors:
  - text: 2-metil-1-propanol
    feedback: Ai legat hidroxilul de carbonul mai bogat în hidrogen.
  - text: 2-metil-1,2-propandiol
    feedback: Diolul rezultă prin oxidare blândă.
  - text: 2-butanol
    feedback: Adiția păstrează catena ramificată.
  explanation: Hidrogenul se leagă de grupa $\mathrm{CH_2}$, iar hidroxilul, de carbonul central.
- id: chem-alkenes-06
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce compus rezultă din 2-butenă și brom, într-un solvent inert?
  answer: 2,3-dibromobutan
  distractors:
  - text: 2,2-dibromobutan
    feedback: Fiecare carbon al dublei legături primește un singur brom.
  - text: 1,2-dibromobutan
    feedback: Acesta provine din 1-butenă.
  - text: 2-bromobutan
    feedback: Acesta rezultă cu acid bromhidric.
  explanation: Bromul se leagă de atomii 2 și 3, între care se afla legătura dublă.
- id: chem-alkenes-07
  lessonId: chem-alkenes
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: O polipropenă are masa molară medie de 37 800 g/mol. Gradul ei mediu de polimerizare este {{1}}. Se dau C = 12, H = 1.
  blanks:
  - kind: number
    value: '900'
  explanation: Propena are 42 g/mol, deci $n=37800/42=900$.
- id: chem-alkenes-08
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care alchenă prezintă izomerie geometrică?
  answer: 2-pentena
  distractors:
  - text: 1-pentena
    feedback: Primul carbon poartă doi atomi de hidrogen.
  - text: 2-metil-2-butena
    feedback: Un carbon al dublei legături poartă două grupe metil.
  - text: propena
    feedback: Carbonul marginal al dublei legături are substituenți identici.
  explanation: În 2-pentenă, fiecare carbon al dublei legături poartă un hidrogen și un radical alchil.
- id: chem-alkenes-09
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce unitate se repetă în lanțul polipropenei?
  answer: $\mathrm{{-}CH_2{-}CH(CH_3){-}}$
  distractors:
  - text: $\mathrm{{-}CH_2{-}CH_2{-}CH_2{-}}$
    feedback: Grupa metil nu intră în lanțul principal.
  - text: $\mathrm{{-}CH{=}C(CH_3){-}}$
    feedback: Legătura dublă dispare la polimerizare.
  - text: $\mathrm{{-}CH_2{-}C(CH_3)_2{-}}$
    feedback: Această unitate provine din izobutenă.
  explanation: Lanțul se formează din cei doi atomi ai dublei legături, iar metilul rămâne lateral.
- id: chem-alkenes-10
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care alchenă formează n-pentan prin hidrogenare?
  answer: $\mathrm{CH_3{-}CH{=}CH{-}C_2H_5}$
  distractors:
  - text: $\mathrm{(CH_3)_2C{=}CH{-}CH_3}$
    feedback: Catena ramificată dă 2-metilbutan.
  - text: $\mathrm{CH_3{-}CH{=}CH{-}CH_3}$
    feedback: Această alchenă are doar patru atomi de carbon.
  - text: $\mathrm{CH_2{=}CH{-}C_4H_9}$
    feedback: Această alchenă are șase atomi de carbon.
  explanation: Hidrogenarea păstrează catena, deci alchena trebuie să fie liniară și să aibă cinci atomi de carbon.
- id: chem-alkenes-11
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O alchenă dă prin adiția bromului un compus cu masa molară de 216 g/mol. Ce formulă are alchena? H = 1, C = 12, Br = 80.
  answer: $\mathrm{C_4H_8}$
  distractors:
  - text: $\mathrm{C_4H_{10}}$
    feedback: Aceasta este formula unui alcan.
  - text: $\mathrm{C_3H_6}$
    feedback: Dibromopropanul are 202 g/mol.
  - text: $\mathrm{C_5H_{10}}$
    feedback: Dibromopentanul are 230 g/mol.
  explanation: Din $14n+160=216$ rezultă $n=4$.
- id: chem-alkenes-12
  lessonId: chem-alkenes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un amestec de etan și etenă, cu 0,5 mol de gaze în total, consumă, la întuneric, 32 g de brom (Br = 80). Care este procentul molar de etan?
  answer: 60%
  distractors:
  - text: 40%
    feedback: Acesta este procentul de etenă.
  - text: 20%
    feedback: Ai folosit 80 g/mol pentru bromul molecular.
  - text: 80%
    feedback: Un mol de etenă consumă un singur mol de brom.
  explanation: Cei 0,2 mol de brom reacționează cu 0,2 mol de etenă. Rămân 0,3 mol de etan din 0,5 mol.
- id: chem-alkenes-13
  lessonId: chem-alkenes
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația reacției propenei cu acidul clorhidric, cu formarea produsului majoritar. Calculați masa de produs, în grame, obținută din 11,2 L de propenă (c.n.), la un randament de 80%. Mase atomice: H = 1; C = 12; Cl = 35,5. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '31.4'
    unit: g
  rubric:
  - requirement: Scrie ecuația formării 2-cloropropanului și aplică raportul molar și randamentul.
    maxPoints: 3
  - requirement: Obține 31,4 g.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{CH_2{=}CH{-}CH_3 + HCl}\\&\quad\mathrm{{}\to  CH_3{-}CHCl{-}CH_3}\end{aligned}$$
    Din $11{,}2/22{,}4=0{,}5$ mol de propenă se obțin $0{,}8\cdot0{,}5=0{,}4$ mol de 2-cloropropan, adică $0{,}4\cdot78{,}5=31{,}4$ g.
  explanation: După regula lui Markovnikov, clorul se leagă de carbonul central.
- id: chem-alkynes-01
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care formulă moleculară poate aparține unei alchine?
  answer: $\mathrm{C_6H_{10}}$
  distractors:
  - text: $\mathrm{C_6H_{12}}$
    feedback: Formula corespunde unei alchene sau unui cicloalcan.
  - text: $\mathrm{C_6H_{14}}$
    feedback: Formula corespunde unui alcan.
  - text: $\mathrm{C_8H_{10}}$
    feedback: Octina are 14 atomi de hidrogen.
  explanation: Pentru $n=6$, formula $\mathrm{C_{n}H_{2n{-}2}}$ dă zece atomi de hidrogen.
- id: chem-alkynes-02
  lessonId: chem-alkynes
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Cei patru atomi ai moleculei de acetilenă se află pe aceeași dreaptă.
  answer: true
  explanation: La atomii legăturii triple, unghiul dintre legături este de 180°.
- id: chem-alkynes-03
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce se formează alături de acetilenă din carbură de calciu și apă în exces?
  answer: Hidroxid de calciu
  distractors:
  - text: Carbonat de calciu
    feedback: Tot carbonul trece în acetilenă.
  - text: Oxid de calciu
    feedback: Oxidul de calciu nu poate rămâne în apă.
  - text: Hidrură de calciu
    feedback: Hidrura de calciu este descompusă de apă.
  explanation: Un mol de carbură și doi moli de apă dau un mol de acetilenă și unul de $\mathrm{Ca(OH)_2}$.
- id: chem-alkynes-04
  lessonId: chem-alkynes
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază reactantul și catalizatorul cu produsul obținut din acetilenă.
  pairs:
  - left: $\mathrm{H_2}$ în exces, Ni
    right: etan
  - left: $\mathrm{H_2}$, $\mathrm{Pd/Pb^{2+}}$
    right: etenă
  - left: apă, $\mathrm{HgSO_4}$, $\mathrm{H_2SO_4}$
    right: etanal
  - left: $\mathrm{HCl}$, $\mathrm{HgCl_2}$
    right: clorură de vinil
  explanation: Nichelul duce hidrogenarea până la capăt, iar paladiul otrăvit o oprește la alchenă. Sărurile de mercur catalizează adiția apei și a acidului clorhidric.
- id: chem-alkynes-05
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este produsul stabil al reacției Kucerov pentru propină?
  answer: Propanona
  distractors:
  - text: Propanalul
    feedback: Oxigenul se leagă de carbonul central.
  - text: 2-propanolul
    feedback: Acesta rezultă prin hidratarea propenei.
  - text: Propena
    feedback: Aceasta rezultă prin hidrogenare parțială.
  explanation: Apa se adiționează după regula lui Markovnikov, iar enolul trece în cetonă.
- id: chem-alkynes-06
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rezultă majoritar când un mol de propină adiționează doi moli de acid clorhidric?
  answer: 2,2-dicloropropan
  distractors:
  - text: 1,2-dicloropropan
    feedback: Și a doua adiție urmează regula lui Markovnikov.
  - text: 1,1-dicloropropan
    feedback: La carbonul marginal se leagă hidrogenul.
  - text: 2-cloropropenă
    feedback: Acesta este produsul primei etape.
  explanation: În ambele etape, clorul se leagă de carbonul central și rezultă un derivat geminal.
- id: chem-alkynes-07
  lessonId: chem-alkynes
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Ce masă maximă de brom, în grame, pot adiționa 0,25 mol de acetilenă? Br = 80.
  blanks:
  - kind: number
    value: '80'
    unit: g
  explanation: Cele două legături pi consumă 0,5 mol de $\mathrm{Br_2}$, adică $0{,}5\cdot160=80$ g.
- id: chem-alkynes-08
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum se numește alchina $\mathrm{CH_3{-}C{\equiv}C{-}CH(CH_3)_2}$?
  answer: 4-metil-2-pentină
  distractors:
  - text: 2-metil-3-pentină
    feedback: Legătura triplă trebuie să primească numărul cel mai mic.
  - text: 4-metil-2-pentenă
    feedback: Sufixul „-enă” arată o legătură dublă.
  - text: 1,1-dimetil-2-butină
    feedback: Catena de bază are cinci atomi de carbon.
  explanation: Numerotând de la capătul apropiat de legătura triplă, aceasta este în poziția 2, iar metilul, în poziția 4.
- id: chem-alkynes-09
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum se transportă acetilena în siguranță?
  answer: Dizolvată în acetonă, în butelii cu masă poroasă
  distractors:
  - text: Comprimată puternic, în butelii obișnuite
    feedback: Acetilena comprimată poate exploda.
  - text: Dizolvată în apă, în rezervoare de oțel
    feedback: Solubilitatea ei în apă este prea mică.
  - text: Amestecată cu oxigen, în butelii de oțel
    feedback: Amestecul cu oxigenul este exploziv.
  explanation: Acetona dizolvă multă acetilenă, iar masa poroasă împiedică propagarea descompunerii.
- id: chem-alkynes-10
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce volum de oxigen consumă arderea completă a 10 L de acetilenă, în aceleași condiții de temperatură și presiune?
  answer: 25 L
  distractors:
  - text: 50 L
    feedback: Cinci moli de oxigen ard doi moli de acetilenă.
  - text: 20 L
    feedback: Ai omis oxigenul care formează apa.
  - text: 30 L
    feedback: Atât ar consuma etena.
  explanation: 'Volumele sunt în raportul coeficienților, 2 : 5, deci sunt necesari 25 L.'
- id: chem-alkynes-11
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Câte alchine izomere au formula $\mathrm{C_5H_8}$?
  answer: '3'
  distractors:
  - text: '2'
    feedback: Ai omis izomerul ramificat.
  - text: '4'
    feedback: Așa-zisa 3-pentină este tot 2-pentina.
  - text: '5'
    feedback: Un carbon al legăturii triple nu poate purta ramificații.
  explanation: Izomerii sunt 1-pentina, 2-pentina și 3-metil-1-butina.
- id: chem-alkynes-12
  lessonId: chem-alkynes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La hidrogenarea totală, masa unei alchine crește cu 10%. Care este alchina? H = 1, C = 12.
  answer: Propina
  distractors:
  - text: Etina
    feedback: Masa etinei crește cu aproximativ 15,4%.
  - text: 1-butina
    feedback: Masa butinei crește cu aproximativ 7,4%.
  - text: 1-pentina
    feedback: Masa pentinei crește cu aproximativ 5,9%.
  explanation: Un mol adiționează 4 g de hidrogen, deci cântărește 40 g. Din $14n-2=40$ rezultă $n=3$.
- id: chem-alkynes-13
  lessonId: chem-alkynes
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Acetilena obținută din carbid cu puritatea de 80% se transformă integral în 125 g de clorură de vinil. Scrieți ecuațiile reacțiilor și determinați masa de carbid folosită, în grame, considerând reacțiile totale. Mase atomice: H = 1; C = 12; Cl = 35,5; Ca = 40.'
  finalAnswer:
    kind: number
    value: '160'
    unit: g
  rubric:
  - requirement: Scrie ambele ecuații, află masa de carbură pură și aplică puritatea.
    maxPoints: 3
  - requirement: Obține 160 g de carbid.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{CaC_2 + 2H_2O}\\&\quad\mathrm{{}\to  C_2H_2 + Ca(OH)_2}\end{aligned}$$
    $$\mathrm{HC{\equiv}CH + HCl \to  CH_2{=}CHCl}$$
    Pentru $125/62{,}5=2$ mol de clorură de vinil sunt necesari 2 mol de carbură, adică 128 g.
    Carbidul cântărește $128/0{,}8=160$ g.
  explanation: În ambele etape, un mol de reactant cu carbon dă un mol de produs. Masa impură se află prin împărțire la puritate.

- id: chem-solutions-01
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce interacțiuni se stabilesc între apă și particulele de clorură de sodiu la dizolvare?
  answer: Ion–dipol
  distractors:
  - text: Dipol–dipol
    feedback: Sarea nu este alcătuită din molecule polare.
  - text: Ion–ion
    feedback: Acestea țin ionii împreună în cristal.
  - text: Covalente
    feedback: Apa nu pune electroni în comun cu ionii sării.
  explanation: Moleculele polare de apă înconjoară ionii și îi desprind din rețea.
- id: chem-solutions-02
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Când se dizolvă cel mai mult dioxid de carbon într-un litru de apă?
  answer: La rece și la presiune mare
  distractors:
  - text: La cald și la presiune mare
    feedback: Încălzirea scoate gazul din soluție.
  - text: La rece și la presiune mică
    feedback: La presiune mică gazul se degajă.
  - text: La cald și la presiune mică
    feedback: Ambele condiții micșorează solubilitatea gazului.
  explanation: Solubilitatea gazelor crește cu presiunea și scade la încălzire.
- id: chem-solutions-03
  lessonId: chem-solutions
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La temperatură constantă, agitarea mărește masa maximă de zahăr care se poate dizolva în 100 g de apă.
  answer: false
  explanation: Agitarea mărește viteza dizolvării. Solubilitatea rămâne aceeași.
- id: chem-solutions-04
  lessonId: chem-solutions
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază mărimea care descrie o soluție cu semnificația ei.
  pairs:
  - left: concentrație procentuală
    right: grame de solvat în 100 g de soluție
  - left: concentrație molară
    right: moli de solvat într-un litru de soluție
  - left: solubilitate
    right: masa maximă de solvat în 100 g de solvent
  explanation: Concentrațiile se raportează la soluție, iar solubilitatea, la solvent.
- id: chem-solutions-05
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O sare are solubilitatea de 25 g în 100 g de apă. Ce concentrație procentuală are soluția saturată, la aceeași temperatură?
  answer: 20%
  distractors:
  - text: 25%
    feedback: Ai împărțit la masa apei.
  - text: 80%
    feedback: Acesta este procentul de apă.
  - text: 100%
    feedback: O soluție saturată conține și solvent.
  explanation: Cele 25 g de sare se află în 125 g de soluție, iar $25/125=0{,}2$.
- id: chem-solutions-06
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În 200 mL de soluție sunt 9,8 g de acid sulfuric ($M=98$ g/mol). Care este concentrația molară?
  answer: 0,5 mol/L
  distractors:
  - text: 0,1 mol/L
    feedback: Ai aflat molii fără să împarți la volum.
  - text: 0,02 mol/L
    feedback: Ai înmulțit molii cu volumul.
  - text: 49 mol/L
    feedback: Ai împărțit gramele la volum.
  explanation: Sunt 0,1 mol în 0,2 L, deci $c_M=0{,}5$ mol/L.
- id: chem-solutions-07
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce volum de apă adaugi la 100 mL de soluție 2 M ca să devină 0,5 M? Volumele se consideră aditive.
  answer: 300 mL
  distractors:
  - text: 400 mL
    feedback: Acesta este volumul final al soluției.
  - text: 25 mL
    feedback: Ai inversat raportul concentrațiilor.
  - text: 150 mL
    feedback: Ai înmulțit volumul cu diferența concentrațiilor.
  explanation: Concentrația scade de patru ori, deci volumul ajunge la 400 mL. Adaugi diferența de 300 mL.
- id: chem-solutions-08
  lessonId: chem-solutions
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Ce masă de apă, în grame, trebuie evaporată din 500 g de soluție de sare 6% pentru a obține o soluție 15%?
  blanks:
  - kind: number
    value: '300'
    unit: g
  explanation: Cele 30 g de sare rămân în $30/0{,}15=200$ g de soluție. Se evaporă 300 g de apă.
- id: chem-solutions-09
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Se amestecă 100 g de soluție de zahăr 40% cu 400 g de soluție de zahăr 10%. Ce concentrație rezultă?
  answer: 16%
  distractors:
  - text: 25%
    feedback: Media aritmetică cere mase egale de soluții.
  - text: 50%
    feedback: Concentrațiile nu se adună.
  - text: 34%
    feedback: Ai inversat masele celor două soluții.
  explanation: Sunt $40+40=80$ g de zahăr în 500 g de soluție, adică 16%.
- id: chem-solutions-10
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În 200 g de soluție de zahăr 10% se mai dizolvă 50 g de zahăr. Care este noua concentrație?
  answer: 28%
  distractors:
  - text: 35%
    feedback: Nu ai mărit și masa soluției.
  - text: 20%
    feedback: Ai uitat zahărul dizolvat inițial.
  - text: 8%
    feedback: Ai calculat ca și cum s-ar adăuga apă.
  explanation: Masa dizolvată devine 70 g, iar masa soluției, 250 g. Raportul este 0,28.
- id: chem-solutions-11
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O soluție de $\mathrm{NaOH}$ 20% are densitatea de 1,22 g/mL. Ce concentrație molară are? $M=40$ g/mol.
  answer: 6,1 mol/L
  distractors:
  - text: 5 mol/L
    feedback: Ai presupus că un litru cântărește 1000 g.
  - text: 4,1 mol/L
    feedback: Ai împărțit la densitate.
  - text: 0,61 mol/L
    feedback: Ai calculat molii din 100 mL.
  explanation: Un litru cântărește 1220 g și conține 244 g de hidroxid, adică 6,1 mol.
- id: chem-solutions-12
  lessonId: chem-solutions
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se dizolvă 50 g de $\mathrm{CuSO_4\cdot5H_2O}$ (250 g/mol) în 350 g de apă. Care este concentrația procentuală de $\mathrm{CuSO_4}$ (160 g/mol)?
  answer: 8%
  distractors:
  - text: 12,5%
    feedback: Ai socotit apa de cristalizare drept solvat.
  - text: 9,1%
    feedback: Ai împărțit la masa apei adăugate.
  - text: 4,5%
    feedback: Ai folosit masa apei de cristalizare în locul masei sării.
  explanation: În 0,2 mol de cristalohidrat sunt 32 g de sare anhidră. Soluția cântărește 400 g, deci are 8%.
- id: chem-solutions-13
  lessonId: chem-solutions
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Într-un balon cotat de 500 mL se introduc 200 mL de soluție de hidroxid de sodiu 0,5 M și 40 g de soluție de hidroxid de sodiu 20%, apoi se completează cu apă până la semn. Determinați concentrația soluției finale, în mol/L. Mase atomice: H = 1, O = 16, Na = 23.'
  finalAnswer:
    kind: number
    value: '0.6'
    unit: mol/L
  rubric:
  - requirement: Află molii din fiecare soluție și raportează suma la volumul final.
    maxPoints: 3
  - requirement: Obține 0,6 mol/L.
    maxPoints: 1
  modelAnswer: |-
    Prima soluție conține $0{,}5\cdot0{,}2=0{,}1$ mol de $\mathrm{NaOH}$.
    A doua conține $0{,}2\cdot40=8$ g, adică $8/40=0{,}2$ mol.
    $$c_M=\frac{0{,}1+0{,}2}{0{,}5}=0{,}6\ \mathrm{mol/L}$$
  explanation: Când concentrațiile sunt exprimate diferit, transformă fiecare cantitate dizolvată în moli.
- id: chem-ph-01
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care acid ionizează numai parțial în soluție apoasă diluată?
  answer: Acidul cianhidric
  distractors:
  - text: Acidul clorhidric
    feedback: Acidul clorhidric ionizează practic total.
  - text: Acidul azotic
    feedback: Acidul azotic este un acid tare.
  - text: Acidul percloric
    feedback: Acidul percloric este unul dintre cei mai tari acizi uzuali.
  explanation: Acidul cianhidric este slab, deci cele mai multe molecule rămân neionizate.
- id: chem-ph-02
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce observi când adaugi fenolftaleină într-o soluție incoloră cu pH = 11?
  answer: Soluția devine roșu-carmin
  distractors:
  - text: Soluția devine albastră
    feedback: Albastru este turnesolul în mediu bazic.
  - text: Soluția rămâne incoloră
    feedback: Așa se comportă o soluție acidă sau neutră.
  - text: Soluția devine galbenă
    feedback: Galben este metiloranjul în mediu bazic.
  explanation: La pH 11, mediul este bazic și fenolftaleina se colorează.
- id: chem-ph-03
  lessonId: chem-ph
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: În reacția de ionizare a amoniacului, apa are rol de acid.
  answer: true
  explanation: Apa cedează un proton amoniacului și devine ion hidroxid.
- id: chem-ph-04
  lessonId: chem-ph
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare acid cu baza sa conjugată.
  pairs:
  - left: $\mathrm{H_3O^+}$
    right: $\mathrm{H_2O}$
  - left: $\mathrm{H_2O}$
    right: $\mathrm{HO^-}$
  - left: $\mathrm{H_2CO_3}$
    right: $\mathrm{HCO_3^-}$
  - left: $\mathrm{HCO_3^-}$
    right: $\mathrm{CO_3^{2-}}$
  explanation: Baza conjugată are un hidrogen mai puțin și sarcina cu o unitate mai mică.
- id: chem-ph-05
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care ion este amfolit acido-bazic în soluție apoasă?
  answer: $\mathrm{HCO_3^-}$
  distractors:
  - text: $\mathrm{CO_3^{2-}}$
    feedback: Ionul carbonat nu are hidrogen pe care să îl cedeze.
  - text: $\mathrm{NH_4^+}$
    feedback: Ionul amoniu nu mai poate accepta un proton.
  - text: $\mathrm{CN^-}$
    feedback: Ionul cianură poate doar să accepte un proton.
  explanation: Hidrogenocarbonatul poate ceda un proton, devenind carbonat, sau poate accepta unul, devenind acid carbonic.
- id: chem-ph-06
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce pH are, la 25 °C, o soluție de $\mathrm{KOH}$ 0,001 M?
  answer: '11'
  distractors:
  - text: '3'
    feedback: Acesta este pOH-ul.
  - text: '12'
    feedback: Ai scris 0,001 ca $10^{-2}$.
  - text: '10'
    feedback: Ai adunat pOH-ul la 7.
  explanation: Concentrația ionilor hidroxid este $10^{-3}$ mol/L, deci pOH = 3 și pH = 11.
- id: chem-ph-07
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este concentrația ionilor hidroxid într-o soluție cu pH = 5, la 25 °C?
  answer: $10^{-9}$ mol/L
  distractors:
  - text: $10^{-5}$ mol/L
    feedback: Aceasta este concentrația ionilor hidroniu.
  - text: $10^{-7}$ mol/L
    feedback: Această valoare corespunde unei soluții neutre.
  - text: $10^{-14}$ mol/L
    feedback: Ai folosit valoarea produsului ionic al apei.
  explanation: 'Împarți produsul ionic la concentrația ionilor hidroniu: $10^{-14}/10^{-5}=10^{-9}$.'
- id: chem-ph-08
  lessonId: chem-ph
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: În 10 L de soluție sunt dizolvate 3,65 g de $\mathrm{HCl}$ ($M=36{,}5$ g/mol). Soluția are pH = {{1}}.
  blanks:
  - kind: number
    value: '2'
  explanation: Sunt 0,1 mol în 10 L, adică $10^{-2}$ mol/L. Acidul ionizează total.
- id: chem-ph-09
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două soluții, una de $\mathrm{HCl}$ și una de $\mathrm{HCN}$, au aceeași concentrație, 0,1 M. Ce este adevărat despre soluția de $\mathrm{HCN}$?
  answer: Are pH-ul mai mare
  distractors:
  - text: Are pH-ul mai mic
    feedback: Mai puțini ioni hidroniu înseamnă un pH mai mare.
  - text: Are același pH
    feedback: Contează și măsura în care ionizează acidul.
  - text: Are caracter bazic
    feedback: Și un acid slab dă o soluție acidă.
  explanation: Acidul cianhidric ionizează parțial și formează mai puțini ioni hidroniu decât acidul clorhidric.
- id: chem-ph-10
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce cantitate de hidroxid de potasiu neutralizează complet 300 mL de soluție de acid sulfuric 1 M?
  answer: 0,6 mol
  distractors:
  - text: 0,3 mol
    feedback: Acidul sulfuric cedează doi protoni.
  - text: 0,15 mol
    feedback: Ai inversat raportul molar.
  - text: 2 mol
    feedback: Ai calculat pentru un litru de soluție.
  explanation: Sunt 0,3 mol de acid diprotic, care consumă o cantitate dublă de hidroxid.
- id: chem-ph-11
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se diluează 10 mL de soluție de $\mathrm{HCl}$ cu pH = 1 până la volumul de 1 L. Care este noul pH?
  answer: '3'
  distractors:
  - text: '2'
    feedback: Volumul crește de o sută de ori, nu de zece ori.
  - text: '1'
    feedback: Molii de acid se păstrează, însă concentrația scade.
  - text: '4'
    feedback: Ai făcut media dintre pH-ul acidului și cel al apei.
  explanation: Concentrația scade de 100 de ori, de la $10^{-1}$ la $10^{-3}$ mol/L.
- id: chem-ph-12
  lessonId: chem-ph
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se amestecă 100 mL de $\mathrm{HCl}$ 0,1 M cu 100 mL de $\mathrm{NaOH}$ 0,3 M. Ce pH au cei 200 mL de soluție, la 25 °C?
  answer: '13'
  distractors:
  - text: '7'
    feedback: Volume egale nu înseamnă cantități egale de acid și bază.
  - text: '1'
    feedback: Ai calculat pOH-ul.
  - text: 12,3
    feedback: Nu ai împărțit molii în exces la volum.
  explanation: Rămân 0,02 mol de bază în 0,2 L, adică 0,1 mol/L. Rezultă pOH = 1 și pH = 13.
- id: chem-ph-13
  lessonId: chem-ph
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Determinați masa soluției de hidroxid de sodiu 5%, în grame, necesară neutralizării a 3 L de soluție de acid clorhidric cu pH = 2. Mase atomice: H = 1, O = 16, Na = 23.'
  finalAnswer:
    kind: number
    value: '24'
    unit: g
  rubric:
  - requirement: Află molii de acid din pH, aplică ecuația neutralizării și concentrația procentuală.
    maxPoints: 3
  - requirement: Obține 24 g de soluție.
    maxPoints: 1
  modelAnswer: |-
    Acidul este tare, deci are concentrația de 0,01 mol/L. În 3 L sunt 0,03 mol.
    $$\mathrm{HCl + NaOH \to  NaCl + H_2O}$$
    Se consumă $0{,}03\cdot40=1{,}2$ g de hidroxid, aflate în $1{,}2/0{,}05=24$ g de soluție.
  explanation: Pentru un acid tare monoprotic, pH-ul îți dă direct concentrația molară.

- id: chem-enthalpy-01
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce caracterizează o reacție exotermă?
  answer: Cedează căldură și are $\Delta H<0$
  distractors:
  - text: Cedează căldură și are $\Delta H>0$
    feedback: Entalpia sistemului scade când acesta cedează căldură.
  - text: Absoarbe căldură și are $\Delta H>0$
    feedback: Aceasta este o reacție endotermă.
  - text: Absoarbe căldură și are $\Delta H<0$
    feedback: Absorbția de căldură mărește entalpia.
  explanation: Produșii au entalpia mai mică decât reactanții, iar diferența trece în mediu.
- id: chem-enthalpy-02
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care proces chimic este endoterm?
  answer: Descompunerea carbonatului de calciu
  distractors:
  - text: Neutralizarea acidului clorhidric
    feedback: Neutralizarea degajă căldură.
  - text: Arderea monoxidului de carbon
    feedback: Arderea degajă căldură chiar dacă trebuie amorsată.
  - text: Reacția sodiului cu apa
    feedback: Căldura degajată ajunge să topească sodiul.
  explanation: Calcarul se descompune numai cât timp primește căldură.
- id: chem-enthalpy-03
  lessonId: chem-enthalpy
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Entalpia de formare standard a azotului gazos, $\mathrm{N_2}$, este zero.
  answer: true
  explanation: Azotul molecular este forma stabilă a elementului în condiții standard.
- id: chem-enthalpy-04
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Entalpiile de formare, în kJ/mol, sunt $-273$ pentru HF, $-92$ pentru HCl și $-36$ pentru HBr. Care este ordinea creșterii stabilității?
  answer: HBr, HCl, HF
  distractors:
  - text: HF, HCl, HBr
    feedback: Aceasta este ordinea creșterii entalpiei.
  - text: HCl, HBr, HF
    feedback: HCl are entalpia mai mică decât HBr și este mai stabil.
  - text: HBr, HF, HCl
    feedback: HF are cea mai mică entalpie și este cel mai stabil.
  explanation: Stabilitatea crește pe măsură ce entalpia de formare devine mai negativă.
- id: chem-enthalpy-05
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Reacția $\mathrm{2H_2 + O_2 \to  2H_2O}$ are $\Delta H=-572$ kJ. Ce căldură degajă arderea a 8 g de hidrogen (H = 1)?
  answer: 1144 kJ
  distractors:
  - text: 2288 kJ
    feedback: Valoarea dată corespunde la doi moli de hidrogen.
  - text: 286 kJ
    feedback: Atât degajă un singur mol.
  - text: 4576 kJ
    feedback: Ai înmulțit entalpia direct cu masa.
  explanation: Ard 4 mol de hidrogen, de două ori cantitatea din ecuație, deci se degajă $2\cdot572$ kJ.
- id: chem-enthalpy-06
  lessonId: chem-enthalpy
  type: matching
  difficulty: 2
  points: 4
  prompt: Reacția $\mathrm{N_2 + 3H_2 \to  2NH_3}$ are $\Delta H=-92$ kJ. Asociază fiecare transformare cu variația ei de entalpie.
  pairs:
  - left: formarea unui mol de amoniac
    right: $-46$ kJ
  - left: descompunerea unui mol de amoniac
    right: $+46$ kJ
  - left: consumarea a 2 mol de azot
    right: $-184$ kJ
  - left: obținerea a 3 mol de hidrogen din amoniac
    right: $+92$ kJ
  explanation: Entalpia este proporțională cu cantitatea transformată și își schimbă semnul pentru reacția inversă.
- id: chem-enthalpy-07
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O masă de 5 kg de apă, aflată la 15 °C, primește 836 kJ. La ce temperatură ajunge? $c$ = 4,18 kJ/(kg·K).
  answer: 55 °C
  distractors:
  - text: 40 °C
    feedback: Aceasta este doar creșterea temperaturii.
  - text: 25 °C
    feedback: Ai scăzut temperatura inițială din variație.
  - text: 215 °C
    feedback: Ai omis masa apei.
  explanation: Temperatura crește cu $836/(5\cdot4{,}18)=40$ de grade, de la 15 °C la 55 °C.
- id: chem-enthalpy-08
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Entalpiile de formare, în kJ/mol, sunt $-1207$ pentru $\mathrm{CaCO_3}$, $-635$ pentru $\mathrm{CaO}$ și $-394$ pentru $\mathrm{CO_2}$. Ce entalpie are descompunerea unui mol de carbonat?
  answer: $+178$ kJ
  distractors:
  - text: $-178$ kJ
    feedback: Ai scăzut produșii din reactant.
  - text: $+572$ kJ
    feedback: Ai omis dioxidul de carbon.
  - text: $-2236$ kJ
    feedback: Ai adunat toate entalpiile.
  explanation: 'Din suma produșilor scazi reactantul: $-1029+1207=178$ kJ.'
- id: chem-enthalpy-09
  lessonId: chem-enthalpy
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Arderea unui mol de carbon degajă 393,5 kJ. Ce masă de carbon (C = 12), în grame, trebuie arsă pentru 1967,5 kJ?
  blanks:
  - kind: number
    value: '60'
    unit: g
  explanation: Sunt necesari $1967{,}5/393{,}5=5$ mol, adică 60 g.
- id: chem-enthalpy-10
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se amestecă soluții diluate cu 0,3 mol de $\mathrm{HCl}$ și 0,2 mol de $\mathrm{NaOH}$. Ce căldură se degajă, dacă neutralizarea dă 57,3 kJ pe mol de apă?
  answer: 11,46 kJ
  distractors:
  - text: 17,19 kJ
    feedback: Ai calculat cu reactantul în exces.
  - text: 28,65 kJ
    feedback: Ai adunat molii de acid și de bază.
  - text: 5,73 kJ
    feedback: Ai folosit acidul rămas nereacționat.
  explanation: Baza limitează reacția. Se formează 0,2 mol de apă și se degajă $0{,}2\cdot57{,}3$ kJ.
- id: chem-enthalpy-11
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Reacția $\mathrm{S + O_2 \to  SO_2}$ are entalpia $a$, iar $\mathrm{2SO_2 + O_2 \to  2SO_3}$ are entalpia $b$. Care este entalpia formării unui mol de $\mathrm{SO_3}$ din elemente?
  answer: $a+b/2$
  distractors:
  - text: $a+b$
    feedback: A doua ecuație formează doi moli de trioxid.
  - text: $a-b/2$
    feedback: A doua ecuație nu trebuie inversată.
  - text: $2a+b$
    feedback: Aceasta este entalpia pentru doi moli.
  explanation: După legea lui Hess, aduni prima ecuație cu jumătate din a doua; dioxidul de sulf dispare din sumă.
- id: chem-enthalpy-12
  lessonId: chem-enthalpy
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Arderea unui mol de $\mathrm{C_2H_2}$ are $\Delta H=-1257$ kJ. Entalpiile de formare sunt $-394$ kJ/mol pentru $\mathrm{CO_2}$ și $-242$ kJ/mol pentru apă. Care este entalpia de formare a acetilenei?
  answer: $+227$ kJ/mol
  distractors:
  - text: $-227$ kJ/mol
    feedback: Ai pierdut semnul când ai izolat necunoscuta.
  - text: $+621$ kJ/mol
    feedback: Se formează doi moli de dioxid de carbon.
  - text: $-15$ kJ/mol
    feedback: Se formează un singur mol de apă.
  explanation: Produșii însumează $-788-242=-1030$ kJ. Din $-1030-x=-1257$ rezultă $x=227$.
- id: chem-enthalpy-13
  lessonId: chem-enthalpy
  type: structured
  difficulty: 3
  points: 5
  prompt: 'Determinați căldura, în kilojouli, degajată la arderea completă a 22 g de propan, $\mathrm{C_3H_8}$, cu formare de vapori de apă. Entalpii de formare standard, în kJ/mol: $-103{,}8$ pentru propan, $-393{,}5$ pentru $\mathrm{CO_2}$, $-241{,}8$ pentru $\mathrm{H_2O(g)}$. Mase atomice: H = 1, C = 12. Dați rezultatul cu două zecimale.'
  finalAnswer:
    kind: number
    value: '1021.95'
    unit: kJ
    tolerance: 0.06
  rubric:
  - requirement: Scrie ecuația arderii, exprimă entalpia de reacție și o raportează la cantitatea de propan.
    maxPoints: 4
  - requirement: Obține 1021,95 kJ.
    maxPoints: 1
  modelAnswer: |-
    $$\mathrm{C_3H_8 + 5O_2 \to  3CO_2 + 4H_2O}$$
    Dioxidul de carbon contribuie cu $3\cdot(-393{,}5)$ kJ, iar apa, cu $4\cdot(-241{,}8)$ kJ, în total $-2147{,}7$ kJ.
    Scăzând entalpia propanului, $\Delta_rH^0=-2043{,}9$ kJ.
    Ard $22/44=0{,}5$ mol, deci se degajă 1021,95 kJ.
  explanation: Calculează întâi entalpia pentru un mol de combustibil. Oxigenul are entalpia de formare zero.
- id: chem-kinetics-01
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care transformare chimică este lentă?
  answer: Fermentarea mustului de struguri
  distractors:
  - text: Precipitarea clorurii de argint
    feedback: Precipitatul apare imediat la amestecarea soluțiilor.
  - text: Neutralizarea unui acid tare
    feedback: Transferul de protoni este foarte rapid.
  - text: Arderea magneziului în aer
    feedback: O panglică de magneziu arde în câteva secunde.
  explanation: Fermentarea durează zile sau săptămâni.
- id: chem-kinetics-02
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum mărește un catalizator viteza unei reacții?
  answer: Micșorează energia de activare
  distractors:
  - text: Micșorează entalpia de reacție
    feedback: Reactanții și produșii au aceleași entalpii ca înainte.
  - text: Mărește energia de activare
    feedback: O barieră mai înaltă ar încetini reacția.
  - text: Mărește concentrația reactanților
    feedback: Catalizatorul nu adaugă reactanți.
  explanation: Catalizatorul oferă o altă cale de reacție, cu o barieră de energie mai joasă.
- id: chem-kinetics-03
  lessonId: chem-kinetics
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Ordinele parțiale de reacție sunt întotdeauna egale cu coeficienții din ecuația chimică.
  answer: false
  explanation: Ordinele se determină experimental și pot diferi de coeficienți.
- id: chem-kinetics-04
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Concentrația unui reactant scade de la 0,9 la 0,3 mol/L în 2 minute. Care este viteza medie de consum, în mol/(L·s)?
  answer: 0,005
  distractors:
  - text: 0,3
    feedback: Ai lăsat timpul în minute.
  - text: 0,0025
    feedback: Ai folosit concentrația finală în locul variației.
  - text: 0,0075
    feedback: Ai folosit concentrația inițială în locul variației.
  explanation: Concentrația scade cu 0,6 mol/L în 120 s, iar $0{,}6/120=0{,}005$.
- id: chem-kinetics-05
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În reacția $\mathrm{N_2 + 3H_2 \to  2NH_3}$, hidrogenul se consumă cu 0,6 mol/(L·min). Cu ce viteză se formează amoniacul?
  answer: 0,4 mol/(L·min)
  distractors:
  - text: 0,9 mol/(L·min)
    feedback: Ai inversat raportul coeficienților.
  - text: 0,2 mol/(L·min)
    feedback: Aceasta este viteza de consum a azotului.
  - text: 1,2 mol/(L·min)
    feedback: Nu ai împărțit la coeficientul hidrogenului.
  explanation: 'Vitezele sunt proporționale cu coeficienții: $0{,}6\cdot2/3=0{,}4$.'
- id: chem-kinetics-06
  lessonId: chem-kinetics
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază ordinul total de reacție cu unitatea constantei de viteză.
  pairs:
  - left: ordinul 0
    right: mol/(L·s)
  - left: ordinul 1
    right: $\mathrm{s^{{-}1}}$
  - left: ordinul 2
    right: L/(mol·s)
  explanation: Împarți unitatea vitezei la unitatea concentrației ridicată la ordinul total.
- id: chem-kinetics-07
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce caz reacționează cel mai repede aceeași masă de zinc cu aceeași soluție de acid clorhidric?
  answer: Pulbere, la 50 °C
  distractors:
  - text: Granule, la 50 °C
    feedback: Granulele au o suprafață de contact mai mică.
  - text: Pulbere, la 20 °C
    feedback: La temperatură mai joasă sunt mai puține ciocniri eficace.
  - text: Granule, la 20 °C
    feedback: Ambele condiții încetinesc reacția.
  explanation: Viteza crește atât cu suprafața de contact, cât și cu temperatura.
- id: chem-kinetics-08
  lessonId: chem-kinetics
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: La triplarea concentrației singurului reactant, viteza crește de nouă ori, la aceeași temperatură. Ordinul reacției este {{1}}.
  blanks:
  - kind: number
    value: '2'
  explanation: Raportul vitezelor este $3^n=9$, deci $n=2$.
- id: chem-kinetics-09
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce schimbare modifică valoarea constantei de viteză a unei reacții?
  answer: Ridicarea temperaturii
  distractors:
  - text: Dublarea concentrațiilor
    feedback: Concentrațiile apar separat de constantă în legea vitezei.
  - text: Mărirea volumului vasului
    feedback: Volumul influențează doar concentrațiile.
  - text: Prelungirea reacției
    feedback: În timp se schimbă concentrațiile, nu constanta.
  explanation: Pentru o reacție dată, constanta depinde de temperatură și de catalizator.
- id: chem-kinetics-10
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două probe identice de apă oxigenată se descompun complet, una în prezența dioxidului de mangan, iar cealaltă fără catalizator. Ce dă proba catalizată?
  answer: Tot atât oxigen, într-un timp mai scurt
  distractors:
  - text: Mai mult oxigen, într-un timp mai scurt
    feedback: Catalizatorul nu furnizează oxigen.
  - text: Tot atât oxigen, într-un timp mai lung
    feedback: Acesta ar fi efectul unui inhibitor.
  - text: Mai mult oxigen, în același timp
    feedback: Cantitatea finală depinde numai de reactant.
  explanation: Catalizatorul schimbă viteza, nu cantitatea de produs dată de ecuație.
- id: chem-kinetics-11
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O reacție are legea $v=k[\mathrm A][\mathrm B]^2$. Cum se schimbă viteza dacă se dublează concentrația lui A și se înjumătățește cea a lui B?
  answer: Scade de două ori
  distractors:
  - text: Rămâne aceeași
    feedback: Ai ignorat exponentul lui B.
  - text: Crește de două ori
    feedback: Ai inversat ordinele parțiale.
  - text: Scade de patru ori
    feedback: Ai omis efectul lui A.
  explanation: Viteza se înmulțește cu $2\cdot(1/2)^2=1/2$.
- id: chem-kinetics-12
  lessonId: chem-kinetics
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pe un profil energetic, reactanții se află la 50 kJ/mol, complexul activat la 130 kJ/mol, iar produșii la 20 kJ/mol. Ce energie de activare are reacția directă?
  answer: 80 kJ/mol
  distractors:
  - text: 110 kJ/mol
    feedback: Aceasta este bariera reacției inverse.
  - text: 130 kJ/mol
    feedback: Bariera se măsoară de la nivelul reactanților.
  - text: 30 kJ/mol
    feedback: Aceasta este căldura degajată.
  explanation: Energia de activare este $130-50=80$ kJ/mol.
- id: chem-kinetics-13
  lessonId: chem-kinetics
  type: structured
  difficulty: 3
  points: 4
  prompt: Reacția dintre A și B are viteza de 0,004 mol/(L·s) când ambele concentrații sunt 0,1 mol/L. Dublarea concentrației lui A dublează viteza, iar dublarea concentrației lui B o mărește de patru ori. Determinați concentrația lui B, în mol/L, la care viteza este 0,072 mol/(L·s), dacă A are 0,2 mol/L și temperatura este aceeași.
  finalAnswer:
    kind: number
    value: '0.3'
    unit: mol/L
  rubric:
  - requirement: Determină ordinele parțiale, scrie legea vitezei și află constanta sau raportul vitezelor.
    maxPoints: 3
  - requirement: Obține 0,3 mol/L.
    maxPoints: 1
  modelAnswer: |-
    Din $2^{n_A}=2$ și $2^{n_B}=4$ rezultă $v=k[\mathrm A][\mathrm B]^2$.
    Constanta este $0{,}004/0{,}1^3=4$ L²/(mol²·s).
    $$[\mathrm B]^2=\frac{0{,}072}{4\cdot0{,}2}=0{,}09$$
    Concentrația lui B este 0,3 mol/L.
  explanation: La aceeași temperatură, constanta aflată din primul experiment rămâne valabilă.

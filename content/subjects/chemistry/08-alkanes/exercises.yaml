- id: chem-alkanes-01
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care alcan are 16 atomi de hidrogen în moleculă?
  answer: Heptanul
  distractors:
  - text: Octanul
    feedback: Ai folosit formula generală a alchenelor.
  - text: Nonanul
    feedback: Ai folosit formula generală a alchinelor.
  - text: Hexanul
    feedback: Hexanul are 14 atomi de hidrogen.
  explanation: Din $2n+2=16$ rezultă $n=7$.
- id: chem-alkanes-02
  lessonId: chem-alkanes
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Metanul pur are un miros puternic, după care se recunosc scurgerile de gaz.
  answer: false
  explanation: Metanul este inodor. Mirosul vine de la compușii cu sulf adăugați în gaz.
- id: chem-alkanes-03
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce catalizator se folosește la izomerizarea butanului, la 50–100 °C?
  answer: Clorura de aluminiu umedă
  distractors:
  - text: Nichelul fin divizat
    feedback: Nichelul este catalizator de hidrogenare.
  - text: Sulfatul de mercur(II)
    feedback: Acesta catalizează adiția apei la alchine.
  - text: Dioxidul de mangan
    feedback: Acesta catalizează descompunerea apei oxigenate.
  explanation: Clorura de aluminiu cu urme de apă catalizează transformarea reversibilă în izobutan.
- id: chem-alkanes-04
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este denumirea corectă a alcanului $\mathrm{CH_3{-}CH(C_2H_5)_2}$?
  answer: 3-metilpentan
  distractors:
  - text: 2-etilbutan
    feedback: Există o catenă mai lungă decât cea de patru atomi.
  - text: 2-metilpentan
    feedback: Ramificația se află la carbonul din mijloc.
  - text: 1,1-dietiletan
    feedback: Grupele etil fac parte din catena de bază.
  explanation: Catena cea mai lungă trece prin ambele grupe etil, are cinci atomi și poartă un metil în poziția 3.
- id: chem-alkanes-05
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care dintre acești alcani are cel mai mic punct de fierbere?
  answer: 2,2-dimetilpropanul
  distractors:
  - text: 2-metilbutanul
    feedback: Are un izomer și mai ramificat.
  - text: n-pentanul
    feedback: Izomerul liniar fierbe la temperatura cea mai mare.
  - text: 2,2-dimetilbutanul
    feedback: Atomul de carbon în plus ridică punctul de fierbere.
  explanation: Punctul de fierbere este cu atât mai mic cu cât molecula are mai puțini atomi de carbon și este mai ramificată.
- id: chem-alkanes-06
  lessonId: chem-alkanes
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază reacția butanului cu produșii ei.
  pairs:
  - left: cracare
    right: etan și etenă
  - left: dehidrogenare
    right: butene și hidrogen
  - left: izomerizare
    right: 2-metilpropan
  - left: ardere completă
    right: dioxid de carbon și apă
  explanation: Cracarea scurtează catena, dehidrogenarea o păstrează, izomerizarea o ramifică, iar arderea o distruge.
- id: chem-alkanes-07
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce cantitate de clor, $\mathrm{Cl_2}$, se consumă pentru a transforma 2 mol de metan în cloroform?
  answer: 6 mol
  distractors:
  - text: 3 mol
    feedback: Jumătate din clor ajunge în acidul clorhidric.
  - text: 8 mol
    feedback: Atât ar cere tetraclorometanul.
  - text: 2 mol
    feedback: Atât ar cere clorometanul.
  explanation: Cloroformul este $\mathrm{CHCl_3}$. Cele trei substituții consumă 3 mol de clor pentru fiecare mol de metan.
- id: chem-alkanes-08
  lessonId: chem-alkanes
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Numărul alcanilor cu formula $\mathrm{C_6H_{14}}$, inclusiv cel liniar, este {{1}}.
  blanks:
  - kind: number
    value: '5'
  explanation: Sunt hexanul, 2-metilpentanul, 3-metilpentanul, 2,2-dimetilbutanul și 2,3-dimetilbutanul.
- id: chem-alkanes-09
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O moleculă de hexan se crachează în etenă și încă o moleculă. Care este aceasta?
  answer: Butan
  distractors:
  - text: Butenă
    feedback: Ar rămâne doi atomi de hidrogen nefolosiți.
  - text: Propan
    feedback: Ar lipsi un atom de carbon.
  - text: Hidrogen
    feedback: Hidrogenul rezultă la dehidrogenare.
  explanation: Scăzând $\mathrm{C_2H_4}$ din $\mathrm{C_6H_{14}}$, rămâne $\mathrm{C_4H_{10}}$.
- id: chem-alkanes-10
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Câți derivați monoclorurați, fără stereoizomeri, formează 2-metilbutanul?
  answer: '4'
  distractors:
  - text: '5'
    feedback: Cele două grupe metil de la carbonul 2 sunt echivalente.
  - text: '3'
    feedback: Metilul de la capătul opus ramificației este o poziție diferită.
  - text: '1'
    feedback: Clorul nu înlocuiește doar hidrogenul carbonului terțiar.
  explanation: Pozițiile neechivalente sunt atomii de carbon 1, 2, 3 și 4; ramificația este echivalentă cu poziția 1.
- id: chem-alkanes-11
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un mol de alcan consumă la arderea completă 8 mol de oxigen. Care este formula alcanului?
  answer: $\mathrm{C_5H_{12}}$
  distractors:
  - text: $\mathrm{C_8H_{18}}$
    feedback: Ai omis oxigenul necesar formării apei.
  - text: $\mathrm{C_4H_{10}}$
    feedback: Butanul consumă 6,5 mol de oxigen.
  - text: $\mathrm{C_7H_{16}}$
    feedback: Heptanul formează 8 mol de apă și consumă 11 mol de oxigen.
  explanation: Din $(3n+1)/2=8$ rezultă $n=5$.
- id: chem-alkanes-12
  lessonId: chem-alkanes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Din 10 mol de butan se obțin, prin cracare și dehidrogenare la alchene, 18 mol de amestec gazos. Ce procent din butan a rămas netransformat?
  answer: 20%
  distractors:
  - text: 80%
    feedback: Acesta este procentul transformat.
  - text: 10%
    feedback: Ai considerat că toți cei 18 mol sunt produși.
  - text: 11,1%
    feedback: Ai raportat butanul rămas la amestecul final.
  explanation: Fiecare mol transformat adaugă un mol la total. Au reacționat 8 mol și au rămas 2 din 10.
- id: chem-alkanes-13
  lessonId: chem-alkanes
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația obținerii diclorometanului din metan și clor. Calculați volumul de metan, în litri (c.n.), necesar stoechiometric pentru 34 g de diclorometan. Mase atomice: H = 1; C = 12; Cl = 35,5. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '8.96'
    unit: L
  rubric:
  - requirement: Scrie ecuația și află cantitatea de metan din cea de diclorometan.
    maxPoints: 3
  - requirement: Obține 8,96 L.
    maxPoints: 1
  modelAnswer: |-
    La lumină:
    $$\mathrm{CH_4 + 2Cl_2 \to  CH_2Cl_2 + 2HCl}$$
    Se obțin $34/85=0{,}4$ mol de diclorometan, din 0,4 mol de metan, adică $0{,}4\cdot22{,}4=8{,}96$ L.
  explanation: Fiecare moleculă de produs clorurat provine dintr-o singură moleculă de metan.
- id: chem-gasoline-01
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce proprietate a unei benzine exprimă cifra octanică?
  answer: Rezistența la detonație
  distractors:
  - text: Căldura degajată la ardere
    feedback: Aceasta este exprimată de puterea calorică.
  - text: Conținutul de n-octan
    feedback: Cifra octanică nu descrie compoziția benzinei.
  - text: Gradul de puritate
    feedback: Benzina este oricum un amestec.
  explanation: O cifră octanică mare arată că amestecul cu aerul se autoaprinde greu la comprimare.
- id: chem-gasoline-02
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce hidrocarbură are, prin convenție, cifra octanică 100?
  answer: 2,2,4-trimetilpentanul
  distractors:
  - text: 2,2,3-trimetilbutanul
    feedback: Acest alcan are numai șapte atomi de carbon.
  - text: 2-metilheptanul
    feedback: Etalonul are trei ramificații metil.
  - text: n-heptanul
    feedback: Acesta este reperul pentru valoarea zero.
  explanation: Reperul superior este izooctanul, cu trei grupe metil pe o catenă de cinci atomi.
- id: chem-gasoline-03
  lessonId: chem-gasoline
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Separarea benzinei din petrol prin distilare fracționată este un proces fizic.
  answer: true
  explanation: Hidrocarburile se separă după punctele de fierbere, fără ca moleculele să se modifice.
- id: chem-gasoline-04
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce conține amestecul etalon al unei benzine cu cifra octanică 98?
  answer: 2% n-heptan, în volume
  distractors:
  - text: 98% n-heptan, în volume
    feedback: Ai inversat cele două repere.
  - text: 2% izooctan, în volume
    feedback: Cifra octanică este chiar procentul de izooctan.
  - text: 98% n-octan, în volume
    feedback: Etalonul conține un izomer ramificat al octanului.
  explanation: Etalonul are 98% izooctan, iar restul este n-heptan.
- id: chem-gasoline-05
  lessonId: chem-gasoline
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază procesul din rafinărie cu efectul lui principal.
  pairs:
  - left: distilare
    right: separă fracțiunile
  - left: cracare
    right: scurtează catenele
  - left: izomerizare
    right: ramifică fără a schimba formula
  - left: reformare catalitică
    right: produce arene și hidrogen
  explanation: Distilarea doar separă; celelalte procese schimbă moleculele, pentru a mări cantitatea sau calitatea benzinei.
- id: chem-gasoline-06
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: 'Un etalon conține izooctan și n-heptan în raportul de volume 4 : 1. Ce cifră octanică are?'
  answer: '80'
  distractors:
  - text: '20'
    feedback: Acesta este procentul de n-heptan.
  - text: '75'
    feedback: Ai considerat patru părți în total.
  - text: '25'
    feedback: Ai împărțit volumul de n-heptan la cel de izooctan.
  explanation: Izooctanul reprezintă patru părți din cinci, adică 80%.
- id: chem-gasoline-07
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care hidrocarbură cu șapte atomi de carbon detonează cel mai ușor în motor?
  answer: n-heptanul
  distractors:
  - text: toluenul
    feedback: Arenele au cifre octanice mari.
  - text: 2-metilhexanul
    feedback: Chiar și o ramificație mărește cifra octanică.
  - text: 2,3-dimetilpentanul
    feedback: Alcanii ramificați rezistă mai bine la detonație.
  explanation: La același număr de atomi de carbon, alcanul liniar are cifra octanică cea mai mică.
- id: chem-gasoline-08
  lessonId: chem-gasoline
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Câți mililitri de n-heptan sunt necesari pentru 2 L de amestec etalon cu cifra octanică 95? Volumele sunt aditive.
  blanks:
  - kind: number
    value: '100'
    unit: mL
  explanation: Heptanul reprezintă 5% din 2000 mL, adică 100 mL.
- id: chem-gasoline-09
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce nu se stinge cu apă benzina aprinsă?
  answer: Benzina plutește pe apă și continuă să ardă
  distractors:
  - text: Benzina se dizolvă în apă și o aprinde
    feedback: Hidrocarburile sunt insolubile în apă.
  - text: Benzina degajă hidrogen cu apa
    feedback: Benzina nu reacționează cu apa în aceste condiții.
  - text: Benzina coboară sub apă și fierbe
    feedback: Benzina este mai puțin densă decât apa.
  explanation: Fiind insolubilă și mai puțin densă, benzina rămâne în contact cu aerul, iar apa o împrăștie.
- id: chem-gasoline-10
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce transformare urmărește convertorul catalitic al unui automobil?
  answer: Din $\mathrm{CO}$ în $\mathrm{CO_2}$
  distractors:
  - text: Din $\mathrm{CO_2}$ în $\mathrm{CO}$
    feedback: Gazele ar deveni mai toxice.
  - text: Din $\mathrm{N_2}$ în $\mathrm{NO}$
    feedback: Această reacție nedorită are loc în motor.
  - text: Din $\mathrm{H_2O}$ în $\mathrm{H_2}$
    feedback: Vaporii de apă sunt evacuați ca atare.
  explanation: Convertorul oxidează monoxidul de carbon și reduce oxizii de azot la azot.
- id: chem-gasoline-11
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce volum de izooctan adaugi la 100 mL de etalon cu cifra octanică 80 ca să ajungă la 90? Volumele sunt aditive.
  answer: 100 mL
  distractors:
  - text: 10 mL
    feedback: Ai uitat că se mărește și volumul total.
  - text: 200 mL
    feedback: Acesta este volumul final.
  - text: 12,5 mL
    feedback: Volumul nu este proporțional cu cifra octanică.
  explanation: Cei 20 mL de n-heptan trebuie să reprezinte 10%, deci volumul final este 200 mL.
- id: chem-gasoline-12
  lessonId: chem-gasoline
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce masă de dioxid de carbon rezultă la arderea completă a 57 g de izooctan? H = 1, C = 12, O = 16.
  answer: 176 g
  distractors:
  - text: 22 g
    feedback: Fiecare moleculă de izooctan dă opt molecule de dioxid de carbon.
  - text: 352 g
    feedback: Ai calculat pentru un mol de izooctan.
  - text: 81 g
    feedback: Aceasta este masa apei formate.
  explanation: Ard $57/114=0{,}5$ mol și rezultă 4 mol de dioxid de carbon, adică 176 g.
- id: chem-gasoline-13
  lessonId: chem-gasoline
  type: structured
  difficulty: 3
  points: 5
  prompt: 'Un amestec conține 22,8 g de izooctan și 10 g de n-heptan. Calculați volumul de aer cu 20% oxigen (procente de volum), în litri (c.n.), necesar stoechiometric arderii complete. Mase atomice: H = 1, C = 12. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '403.2'
    unit: L
  rubric:
  - requirement: Scrie cele două ecuații, însumează oxigenul necesar și trece la volumul de aer.
    maxPoints: 4
  - requirement: Obține 403,2 L de aer.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{2C_8H_{18} + 25O_2}\\&\quad\mathrm{{}\to  16CO_2 + 18H_2O}\end{aligned}$$
    $$\mathrm{C_7H_{16} + 11O_2 \to  7CO_2 + 8H_2O}$$
    Cei $22{,}8/114=0{,}2$ mol de izooctan consumă 2,5 mol de oxigen, iar $10/100=0{,}1$ mol de heptan consumă 1,1 mol.
    Oxigenul ocupă $3{,}6\cdot22{,}4=80{,}64$ L, iar aerul, $80{,}64/0{,}2=403{,}2$ L.
  explanation: Scrie o ecuație separată pentru fiecare componentă a amestecului.

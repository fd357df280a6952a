- id: chem-redox-01
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce face agentul oxidant într-o reacție redox?
  answer: Acceptă electroni și se reduce
  distractors:
  - text: Cedează electroni și se oxidează
    feedback: Așa se comportă agentul reducător.
  - text: Acceptă electroni și se oxidează
    feedback: Acceptarea de electroni este o reducere.
  - text: Cedează electroni și se reduce
    feedback: Cedarea de electroni este o oxidare.
  explanation: Oxidantul ia electroni de la partener, iar numărul său de oxidare scade.
- id: chem-redox-02
  lessonId: chem-redox
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În peroxidul de sodiu, $\mathrm{Na_2O_2}$, oxigenul are numărul de oxidare $-2$.
  answer: false
  explanation: Sodiul are $+1$, deci fiecare oxigen are $-1$, ca în toți peroxizii.
- id: chem-redox-03
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce număr de oxidare are cromul în $\mathrm{K_2Cr_2O_7}$?
  answer: $+6$
  distractors:
  - text: $+12$
    feedback: Nu ai împărțit la cei doi atomi de crom.
  - text: $+7$
    feedback: Ai omis potasiul.
  - text: $+3$
    feedback: Aceasta este valoarea după reducerea dicromatului în mediu acid.
  explanation: Din $2+2x-14=0$ rezultă $x=+6$.
- id: chem-redox-04
  lessonId: chem-redox
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare specie cu numărul de oxidare al azotului.
  pairs:
  - left: $\mathrm{NH_4^+}$
    right: $-3$
  - left: $\mathrm{N_2}$
    right: $0$
  - left: $\mathrm{NO_2^-}$
    right: $+3$
  - left: $\mathrm{HNO_3}$
    right: $+5$
  explanation: Cu hidrogenul la $+1$ și oxigenul la $-2$, suma trebuie să fie sarcina speciei.
- id: chem-redox-05
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cu care substanță dă acidul clorhidric o reacție redox?
  answer: Cu magneziul metalic
  distractors:
  - text: Cu oxidul de magneziu
    feedback: Magneziul are deja $+2$ în oxid și rămâne așa.
  - text: Cu azotatul de argint
    feedback: Precipitarea nu schimbă numerele de oxidare.
  - text: Cu amoniacul
    feedback: Aici se transferă un proton.
  explanation: Magneziul trece de la 0 la $+2$, iar hidrogenul, de la $+1$ la 0.
- id: chem-redox-06
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În furnal, $\mathrm{Fe_2O_3}$ și $\mathrm{CO}$ formează $\mathrm{Fe}$ și $\mathrm{CO_2}$. Care este agentul reducător?
  answer: Monoxidul de carbon
  distractors:
  - text: Oxidul de fier(III)
    feedback: Fierul din oxid acceptă electroni.
  - text: Dioxidul de carbon
    feedback: Acesta este produsul oxidării.
  - text: Fierul metalic
    feedback: Acesta este produsul reducerii.
  explanation: Carbonul se oxidează de la $+2$ la $+4$, deci monoxidul de carbon cedează electroni.
- id: chem-redox-07
  lessonId: chem-redox
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Când un ion $\mathrm{MnO_4^-}$ se transformă în $\mathrm{Mn^{2+}}$, numărul electronilor acceptați este {{1}}.
  blanks:
  - kind: number
    value: '5'
  explanation: Numărul de oxidare al manganului scade de la $+7$ la $+2$.
- id: chem-redox-08
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce săruri formează fierul cu clorul, respectiv cu acidul clorhidric?
  answer: $\mathrm{FeCl_3}$, respectiv $\mathrm{FeCl_2}$
  distractors:
  - text: $\mathrm{FeCl_2}$, respectiv $\mathrm{FeCl_3}$
    feedback: Clorul este oxidantul mai puternic.
  - text: $\mathrm{FeCl_3}$ în ambele reacții
    feedback: Ionii de hidrogen oxidează fierul numai până la $+2$.
  - text: $\mathrm{FeCl_2}$ în ambele reacții
    feedback: Clorul oxidează fierul până la $+3$.
  explanation: Oxidantul puternic, clorul, dă fier(III); acidul clorhidric dă fier(II) și hidrogen.
- id: chem-redox-09
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rol are clorul când formează cu apa $\mathrm{HCl}$ și $\mathrm{HClO}$?
  answer: Este și oxidant, și reducător
  distractors:
  - text: Este numai agent oxidant
    feedback: În acidul hipocloros clorul a urcat la $+1$.
  - text: Este numai agent reducător
    feedback: În acidul clorhidric clorul a coborât la $-1$.
  - text: Este numai catalizator
    feedback: Clorul se consumă în reacție.
  explanation: Pornind de la 0, un atom de clor ajunge la $-1$, iar celălalt, la $+1$.
- id: chem-redox-10
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: În care substanță sulful se poate oxida, dar nu se mai poate reduce?
  answer: $\mathrm{H_2S}$
  distractors:
  - text: $\mathrm{SO_2}$
    feedback: De la $+4$, sulful poate și să urce, și să coboare.
  - text: $\mathrm{SO_3}$
    feedback: La $+6$ sulful se poate doar reduce.
  - text: $\mathrm{S_8}$
    feedback: De la 0 sulful poate coborî la $-2$.
  explanation: În hidrogenul sulfurat, sulful are numărul de oxidare minim, $-2$.
- id: chem-redox-11
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Din $\mathrm{KMnO_4}$ și $\mathrm{HCl}$ rezultă $\mathrm{KCl}$, $\mathrm{MnCl_2}$, $\mathrm{Cl_2}$ și apă. Câți moli de acid se consumă în total pentru 2 mol de permanganat?
  answer: 16 mol
  distractors:
  - text: 10 mol
    feedback: Ai numărat numai acidul care se oxidează.
  - text: 6 mol
    feedback: Ai numărat numai acidul care formează săruri.
  - text: 8 mol
    feedback: Atât consumă un singur mol de permanganat.
  explanation: Manganul acceptă 10 mol de electroni de la 10 mol de clorură. Alți 6 mol de clorură rămân în săruri.
- id: chem-redox-12
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Amoniacul se oxidează catalitic cu $\mathrm{O_2}$ la $\mathrm{NO}$ și apă. Care este raportul molar dintre reducător și oxidant?
  answer: '4 : 5'
  distractors:
  - text: '5 : 4'
    feedback: Ai inversat rolurile reactanților.
  - text: '2 : 5'
    feedback: Ai numărat electronii pentru un singur atom de oxigen.
  - text: '4 : 3'
    feedback: Acest raport corespunde formării azotului molecular.
  explanation: Un azot cedează cinci electroni, iar o moleculă de oxigen acceptă patru. Bilanțul cere $\mathrm{4NH_3}$ și $\mathrm{5O_2}$.
- id: chem-redox-13
  lessonId: chem-redox
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Dioxidul de mangan reacționează cu acidul clorhidric, formând clorură de mangan(II), clor și apă. Scrieți ecuațiile proceselor de oxidare și de reducere și calculați volumul de clor, în litri (c.n.), degajat când se consumă 29,2 g de acid. Mase atomice: H = 1; Cl = 35,5. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '4.48'
    unit: L
  rubric:
  - requirement: Scrie cele două procese și stabilește că patru moli de acid dau un mol de clor.
    maxPoints: 3
  - requirement: Obține 4,48 L de clor.
    maxPoints: 1
  modelAnswer: |-
    Oxidare: $\mathrm{2Cl^- \to  Cl_2 + 2e^-}$.
    Reducere:
    $$\mathrm{\overset{+4}{Mn} + 2e^- \to  \overset{+2}{Mn}}$$
    Ecuația reacției:
    $$\begin{aligned}&\mathrm{MnO_2 + 4HCl}\\&\quad\mathrm{{}\to  MnCl_2 + Cl_2 + 2H_2O}\end{aligned}$$
    Din $29{,}2/36{,}5=0{,}8$ mol de acid rezultă 0,2 mol de clor, adică $0{,}2\cdot22{,}4=4{,}48$ L.
  explanation: Numai jumătate din acidul consumat se oxidează; cealaltă jumătate formează sarea.
- id: chem-cells-01
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce proces are loc la catodul pilei Daniell?
  answer: Reducerea ionilor de cupru
  distractors:
  - text: Oxidarea atomilor de zinc
    feedback: Acest proces are loc la anod.
  - text: Reducerea ionilor de zinc
    feedback: Ionii de zinc se formează în timpul funcționării.
  - text: Oxidarea cuprului metalic
    feedback: La catod are loc întotdeauna o reducere.
  explanation: Ionii de cupru acceptă câte doi electroni și se depun pe electrod.
- id: chem-cells-02
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce rol are puntea de sare într-un element galvanic?
  answer: Menține neutralitatea electrică a soluțiilor
  distractors:
  - text: Transportă electronii între cele două vase
    feedback: Electronii trec prin conductorul metalic.
  - text: Catalizează reacția de oxidare de la anod
    feedback: Puntea este un conductor ionic.
  - text: Furnizează metalul depus pe catod
    feedback: Metalul provine din soluția în care stă catodul.
  explanation: Ionii din punte închid circuitul și compensează sarcinile apărute în cele două soluții.
- id: chem-cells-03
  lessonId: chem-cells
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază rolul din acumulatorul cu plumb, la descărcare, cu substanța potrivită.
  pairs:
  - left: se oxidează la anod
    right: $\mathrm{Pb}$
  - left: se reduce la catod
    right: $\mathrm{PbO_2}$
  - left: este electrolitul
    right: $\mathrm{H_2SO_4}$
  - left: se depune pe ambii electrozi
    right: $\mathrm{PbSO_4}$
  explanation: Plumbul trece de la 0 și de la $+4$ la $+2$, formând sulfat cu ionii din electrolit.
- id: chem-cells-04
  lessonId: chem-cells
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: La electroliză, oxidarea are loc la electrodul legat de polul pozitiv al sursei.
  answer: true
  explanation: Oxidarea are loc la anod, care la electroliză este electrodul pozitiv.
- id: chem-cells-05
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se obține la catod la electroliza soluției de clorură de sodiu, cu electrozi de grafit?
  answer: Hidrogen
  distractors:
  - text: Sodiu
    feedback: Sodiul se obține din topitură.
  - text: Clor
    feedback: Clorul se formează la anod.
  - text: Oxigen
    feedback: Formarea oxigenului din apă este o oxidare.
  explanation: Apa se reduce mai ușor decât ionii de sodiu și dă hidrogen și ioni hidroxid.
- id: chem-cells-06
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce metal poate servi drept anod de sacrificiu pentru o conductă de fier?
  answer: Magneziul
  distractors:
  - text: Cuprul
    feedback: Contactul cu cuprul grăbește coroziunea fierului.
  - text: Staniul
    feedback: Staniul protejează doar ca strat continuu.
  - text: Argintul
    feedback: Argintul se oxidează mai greu decât fierul.
  explanation: Anodul de sacrificiu trebuie să fie mai activ decât fierul, ca să se oxideze în locul lui.
- id: chem-cells-07
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În care caz se depune spontan un metal pe lama introdusă în soluție?
  answer: Fier în sulfat de cupru
  distractors:
  - text: Cupru în sulfat de zinc
    feedback: Cuprul este mai puțin activ decât zincul.
  - text: Argint în sulfat de cupru
    feedback: Argintul se află după cupru în seria activității.
  - text: Fier în sulfat de zinc
    feedback: Fierul se află după zinc în seria activității.
  explanation: Un metal reduce ionii unui metal mai puțin activ, iar fierul se află înaintea cuprului.
- id: chem-cells-08
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce scade densitatea electrolitului când acumulatorul cu plumb se descarcă?
  answer: Se consumă acid și se formează apă
  distractors:
  - text: Se consumă apă și se formează acid
    feedback: Aceasta se întâmplă la încărcare.
  - text: Se evaporă o parte din apa soluției
    feedback: Evaporarea ar mări densitatea.
  - text: Se dizolvă sulfatul de plumb
    feedback: Sulfatul de plumb rămâne pe electrozi.
  explanation: Reacția de descărcare diluează soluția de acid sulfuric.
- id: chem-cells-09
  lessonId: chem-cells
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: La electroliza apei se culeg la anod 15 mL de gaz. Ce volum de gaz, în mililitri, se formează la catod, în aceleași condiții?
  blanks:
  - kind: number
    value: '30'
    unit: mL
  explanation: La anod se degajă oxigen, iar la catod, un volum dublu de hidrogen.
- id: chem-cells-10
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Unde ruginește cel mai repede un cui de fier, la temperatura camerei?
  answer: În apă sărată, în contact cu aerul
  distractors:
  - text: În apă fiartă, sub un strat de ulei
    feedback: Aici lipsește oxigenul.
  - text: În aer uscat, într-un vas închis
    feedback: Aici lipsește apa.
  - text: În apă distilată, în contact cu aerul
    feedback: Fără săruri dizolvate coroziunea este mai lentă.
  explanation: Ruginirea cere apă și oxigen, iar electroliții o accelerează.
- id: chem-cells-11
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Potențialele standard de reducere sunt $+0{,}80$ V pentru $\mathrm{Ag^+/Ag}$ și $-0{,}76$ V pentru $\mathrm{Zn^{2+}/Zn}$. Ce tensiune electromotoare standard are pila zinc–argint?
  answer: 1,56 V
  distractors:
  - text: 0,04 V
    feedback: Ai adunat potențialele de reducere.
  - text: 2,36 V
    feedback: Potențialul nu se înmulțește cu coeficientul din ecuație.
  - text: 0,78 V
    feedback: Diferența nu se împarte la numărul electronilor.
  explanation: 'Scazi potențialul anodului din cel al catodului: $0{,}80-(-0{,}76)=1{,}56$ V.'
- id: chem-cells-12
  lessonId: chem-cells
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prin circuitul unei pile Daniell trec 0,4 mol de electroni. Cum se schimbă masa anodului? Zn = 65, Cu = 64.
  answer: Scade cu 13 g
  distractors:
  - text: Scade cu 26 g
    feedback: Fiecare atom de zinc cedează doi electroni.
  - text: Crește cu 12,8 g
    feedback: Aceasta este variația masei catodului.
  - text: Crește cu 13 g
    feedback: Zincul oxidat trece în soluție.
  explanation: Se oxidează $0{,}4/2=0{,}2$ mol de zinc, adică 13 g.
- id: chem-cells-13
  lessonId: chem-cells
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația reacției care are loc la descărcarea acumulatorului cu plumb și calculați masa de acid sulfuric, în grame, consumată când la anod se oxidează 41,4 g de plumb. Mase atomice: H = 1, O = 16, S = 32, Pb = 207.'
  finalAnswer:
    kind: number
    value: '39.2'
    unit: g
  rubric:
  - requirement: Scrie ecuația globală și folosește doi moli de acid pentru un mol de plumb oxidat.
    maxPoints: 3
  - requirement: Obține 39,2 g de acid sulfuric.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{Pb + PbO_2 + 2H_2SO_4}\\&\quad\mathrm{{}\to  2PbSO_4 + 2H_2O}\end{aligned}$$
    Se oxidează $41{,}4/207=0{,}2$ mol de plumb. Se consumă 0,4 mol de acid, adică $0{,}4\cdot98=39{,}2$ g.
  explanation: Acidul se consumă la ambii electrozi, așa că lucrezi pe ecuația globală.
- id: chem-redox-14
  lessonId: chem-redox
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază sodiul, clorul și compusul lor cu câte o utilizare.
  pairs:
    - { left: sodiul metalic, right: răcirea unor reactoare nucleare }
    - { left: clorul gazos, right: dezinfectarea apei potabile }
    - { left: clorura de sodiu, right: prepararea serului fiziologic }
  explanation: Sodiul topit conduce bine căldura, clorul distruge microbii prin oxidare, iar serul fiziologic este o soluție de sare de 0,9%.
- id: chem-redox-15
  lessonId: chem-redox
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Clorul decolorează o țesătură umedă mult mai repede decât pe una uscată. Ce substanță, formată cu apa, oxidează colorantul?
  answer: Acidul hipocloros
  distractors:
    - { text: Acidul clorhidric, feedback: 'Se formează și el, dar ionul clorură nu mai poate accepta electroni.' }
    - { text: Hidrogenul molecular, feedback: 'Reacția clorului cu apa nu degajă hidrogen.' }
    - { text: Hipocloritul de sodiu, feedback: 'Acesta se formează cu hidroxidul de sodiu, nu cu apa.' }
  explanation: Clorul dă cu apa $\mathrm{HCl}$ și $\mathrm{HClO}$. În al doilea compus, clorul are N.O. $+1$ și se reduce ușor, oxidând colorantul.
- id: chem-redox-16
  lessonId: chem-redox
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Printr-o soluție care conține 0,3 mol de bromură de sodiu trec 0,2 mol de clor. Ce masă de brom, în grame, se formează? Br = 80.
  blanks:
    - { kind: number, value: '24', unit: g }
  explanation: Un mol de clor reacționează cu doi moli de bromură, deci clorul este în exces. Rezultă 0,15 mol de $\mathrm{Br_2}$, adică $0{,}15\cdot160=24$ g.

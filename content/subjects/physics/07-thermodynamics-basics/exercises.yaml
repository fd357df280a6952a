- id: phys-gas-state-01
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce mărime are obligatoriu aceeași valoare pentru două gaze aflate în echilibru termic?
  answer: temperatura
  distractors:
    - { text: presiunea, feedback: Egalitatea presiunilor ține de echilibrul mecanic. }
    - { text: densitatea, feedback: Densitatea depinde și de presiune sau de natura gazului. }
    - { text: volumul, feedback: Gazele pot ocupa vase de mărimi diferite. }
  explanation: Schimbul de căldură încetează când temperaturile devin egale.
- id: phys-gas-state-02
  lessonId: phys-gas-state
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare raport cu mărimea pe care o dă pentru un gaz.
  pairs:
    - { left: $m/\mu$, right: cantitatea de substanță }
    - { left: $\mu/N_A$, right: masa unei molecule }
    - { left: $N/V$, right: concentrația moleculelor }
    - { left: $m/V$, right: densitatea }
  explanation: Un mol are masa $\mu$ și conține $N_A$ molecule. Concentrația și densitatea se raportează la unitatea de volum.
- id: phys-gas-state-03
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce poate schimba cu exteriorul un sistem termodinamic închis, dar neizolat?
  answer: energie, dar nu și substanță
  distractors:
    - { text: 'substanță, dar nu energie', feedback: Un sistem închis își păstrează substanța. }
    - { text: 'și substanță, și energie', feedback: Acesta este un sistem deschis. }
    - { text: 'nici energie, nici substanță', feedback: Acesta este un sistem izolat. }
  explanation: Gazul dintr-o butelie etanșă nu poate ieși, dar poate fi încălzit sau răcit prin pereți.
- id: phys-gas-state-04
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câte molecule sunt în 9 g de apă? Se dau $\mu=18$ g/mol și $N_A=6{,}02\cdot10^{23}\ \mathrm{mol^{-1}}$.
  answer: $3{,}01\cdot10^{23}$
  distractors:
    - { text: '$1{,}20\cdot10^{24}$', feedback: Ai inversat raportul dintre masă și masa molară. }
    - { text: '$5{,}42\cdot10^{24}$', feedback: Ai luat masa în grame drept număr de moli. }
    - { text: '$9{,}03\cdot10^{23}$', feedback: Acesta este numărul atomilor. }
  explanation: Sunt $\nu=9/18=0{,}5$ mol, iar $N=\nu N_A$.
- id: phys-gas-state-05
  lessonId: phys-gas-state
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Când un gaz se încălzește de la 20 °C la 50 °C, temperatura lui absolută crește cu 303 K.
  answer: false
  explanation: Temperatura crește de la 293 K la 323 K, deci cu 30 K. La o variație nu se adună 273.
- id: phys-gas-state-06
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce presiune are un mol de gaz ideal într-un vas de 16,62 L, la 127 °C? Se dă $R=8{,}31$ J/(mol·K).
  answer: 200 kPa
  distractors:
    - { text: '63,5 kPa', feedback: Ai lăsat temperatura în grade Celsius. }
    - { text: '0,2 kPa', feedback: Ai lăsat volumul în litri. }
    - { text: '136,5 kPa', feedback: Ai folosit temperatura de 273 K. }
  explanation: Cu $T=400$ K și volumul în metri cubi, $p=\nu RT/V=2\cdot10^5$ Pa.
- id: phys-gas-state-07
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Oxigenul ($\mu=32$ g/mol) și heliul ($\mu=4$ g/mol), gaze ideale, au aceeași presiune și aceeași temperatură. Cât este raportul dintre densitatea oxigenului și cea a heliului?
  answer: $8$
  distractors:
    - { text: $1/8$, feedback: Densitatea crește cu masa molară. }
    - { text: $1$, feedback: 'Egale sunt concentrațiile moleculelor, nu densitățile.' }
    - { text: $16$, feedback: Masa molară dată ține deja seama de ambii atomi ai moleculei. }
  explanation: Din $\rho=p\mu/(RT)$, raportul densităților este raportul maselor molare.
- id: phys-gas-state-08
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un piston de 4 kg, cu aria de 20 cm², stă în echilibru, fără frecare, deasupra gazului dintr-un cilindru vertical. Ce presiune are gazul, dacă $p_0=100$ kPa și $g=10$ m/s²?
  answer: 120 kPa
  distractors:
    - { text: 20 kPa, feedback: Ai omis presiunea atmosferică. }
    - { text: 80 kPa, feedback: 'Pistonul apasă pe gaz, deci presiunea lui se adună.' }
    - { text: 102 kPa, feedback: Ai folosit masa în locul greutății. }
  explanation: Pistonul adaugă presiunea $Mg/S=40/0{,}002$ Pa, adică 20 kPa.
- id: phys-gas-state-09
  lessonId: phys-gas-state
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O masă de 14 g de gaz ideal ocupă 8,31 L la 150 kPa și 300 K. Cât este masa molară, în g/mol? Se dă $R=8{,}31$ J/(mol·K).
  blanks:
    - { kind: number, value: '28', unit: g/mol }
  explanation: Din ecuația de stare, $\nu=pV/(RT)=0{,}5$ mol, deci $\mu=m/\nu=28$ g/mol.
- id: phys-gas-state-10
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce unitate SI are produsul dintre presiune și volum?
  answer: J
  distractors:
    - { text: 'N', feedback: Newtonul rezultă din produsul presiunii cu aria. }
    - { text: W, feedback: În produs nu apare nicio împărțire la timp. }
    - { text: J/K, feedback: Aceasta este unitatea raportului $pV/T$. }
  explanation: Înmulțești N/m² cu m³ și obții N·m, adică jouli.
- id: phys-gas-state-11
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Amesteci 12 g de heliu ($\mu=4$ g/mol) cu 32 g de oxigen ($\mu=32$ g/mol). Ce masă molară medie are amestecul?
  answer: 11 g/mol
  distractors:
    - { text: 18 g/mol, feedback: Media aritmetică este corectă doar pentru numere egale de moli. }
    - { text: 36 g/mol, feedback: Masele molare nu se adună. }
    - { text: 22 g/mol, feedback: 'Ai împărțit masa la numărul gazelor, nu al molilor.' }
  explanation: Amestecul are 44 g și $3+1=4$ mol, deci $\mu=11$ g/mol.
- id: phys-gas-state-12
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un vas de 2 L cu gaz ideal la 600 kPa este legat printr-un tub subțire de un vas de 3 L cu același gaz la 100 kPa. Temperatura este peste tot aceeași și nu se schimbă. Ce presiune se stabilește?
  answer: 300 kPa
  distractors:
    - { text: 350 kPa, feedback: Media aritmetică este corectă doar pentru volume egale. }
    - { text: 700 kPa, feedback: Ai adunat presiunile inițiale. }
    - { text: 240 kPa, feedback: Ai considerat al doilea vas vidat. }
  explanation: Numărul total de moli se conservă, deci produsele $pV$ se adună. Obții $(1200+300)/5=300$ kPa.
- id: phys-gas-state-13
  lessonId: phys-gas-state
  type: structured
  difficulty: 2
  points: 4
  prompt: O butelie de 24,93 L conține azot ($\mu=28$ g/mol), considerat gaz ideal, la $10^6$ Pa și 27 °C. După folosire, presiunea este $5{,}6\cdot10^5$ Pa, iar temperatura este 7 °C. Calculați masa de azot consumată, în grame. Se dă $R=8{,}31$ J/(mol·K).
  finalAnswer: { kind: number, value: '112', unit: g, tolerance: 0.1 }
  rubric:
    - { requirement: Aplică ecuația de stare în ambele stări și scrie $\Delta m=\mu(\nu_1-\nu_2)$., maxPoints: 3 }
    - { requirement: Obține 112 g., maxPoints: 1 }
  modelAnswer: |-
    Temperaturile sunt $T_1=300$ K și $T_2=280$ K.
    $$\begin{aligned}\nu_1&=\frac{p_1V}{RT_1}=10\ \mathrm{mol}\\\nu_2&=\frac{p_2V}{RT_2}=6\ \mathrm{mol}\end{aligned}$$
    S-au consumat 4 mol, adică $4\cdot28=112$ g.
  explanation: Cantitatea de gaz se schimbă, deci scrii ecuația de stare separat pentru fiecare stare.
- id: phys-gas-state-14
  lessonId: phys-gas-state
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Un cilindru orizontal închis, lung de 90 cm, este împărțit de un piston subțire, mobil fără frecare. Într-o parte sunt 2 g de heliu ($\mu_1=4$ g/mol), iar în cealaltă 32 g de oxigen ($\mu_2=32$ g/mol). Heliul este menținut la 480 K, iar oxigenul la 300 K. Gazele sunt ideale. Determinați lungimea compartimentului cu heliu la echilibrul pistonului, în centimetri.

    ![Cilindru cu două compartimente; poziția pistonului nu este la scară](figures/two-compartments.svg)
  finalAnswer: { kind: number, value: '40', unit: cm }
  rubric:
    - { requirement: 'Scrie egalitatea presiunilor, ecuațiile de stare și suma lungimilor.', maxPoints: 3 }
    - { requirement: Obține 40 cm., maxPoints: 1 }
  modelAnswer: |-
    Presiunile sunt egale. Împarți ecuațiile $pS\ell_1=\nu_1RT_1$ și $pS\ell_2=\nu_2RT_2$:
    $$\frac{\ell_1}{\ell_2}=\frac{0{,}5\cdot480}{1\cdot300}=\frac45$$
    Cum $\ell_1+\ell_2=90$ cm, rezultă $\ell_1=40$ cm.
  explanation: La presiuni egale, volumele sunt proporționale cu produsele $\nu T$, nu cu masele gazelor.
- id: phys-gas-state-15
  lessonId: phys-gas-state
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: În SI, masa moleculară relativă se măsoară în kilograme pe mol.
  answer: false
  explanation: Este raportul dintre masa moleculei și unitatea atomică de masă, deci nu are unitate. În kg/mol se măsoară masa molară.
- id: phys-gas-state-16
  lessonId: phys-gas-state
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Metanul are masa moleculară relativă 16. Ce masă au 250 de moli de metan?
  answer: 4 kg
  distractors:
    - { text: 4000 kg, feedback: 'Masa molară este de 16 g/mol, nu de 16 kg/mol.' }
    - { text: '15,6 kg', feedback: 'Ai împărțit cantitatea de substanță la masa moleculară relativă.' }
    - { text: '0,064 kg', feedback: 'Ai împărțit masa moleculară relativă la numărul de moli.' }
  explanation: Masa molară este de 16 g/mol, deci $m=250\cdot16=4000$ g, adică 4 kg.
- id: phys-gas-state-17
  lessonId: phys-gas-state
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O moleculă are masa de $4{,}98\cdot10^{-26}$ kg. Cât este masa ei moleculară relativă? Se dă $u=1{,}66\cdot10^{-27}$ kg.
  blanks:
    - { kind: number, value: '30' }
  explanation: Împarți masa moleculei la unitatea atomică de masă și obții $49{,}8/1{,}66=30$.

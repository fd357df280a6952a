- id: phys-gas-processes-01
  lessonId: phys-gas-processes
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare transformare a gazului ideal cu relația care o caracterizează.
  pairs:
    - { left: izocoră, right: $L=0$ }
    - { left: izotermă, right: $\Delta U=0$ }
    - { left: adiabatică, right: $Q=0$ }
    - { left: izobară, right: $Q=\nu C_p\Delta T$ }
  explanation: Fără variație de volum nu există lucru, fără variație de temperatură nu variază energia internă, iar adiabatic înseamnă fără schimb de căldură.
- id: phys-gas-processes-02
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Pentru o cantitate constantă de gaz ideal, graficul $V(T)$ este o dreaptă oblică a cărei prelungire trece prin origine. Ce transformare reprezintă?
  answer: o transformare izobară
  distractors:
    - { text: o transformare izocoră, feedback: La volum constant dreapta ar fi orizontală. }
    - { text: o transformare izotermă, feedback: La temperatură constantă dreapta ar fi verticală. }
    - { text: o transformare adiabatică, feedback: Pe o adiabată volumul scade când temperatura crește. }
  explanation: Raportul $V/T=\nu R/p$ este constant, deci presiunea este constantă.
- id: phys-gas-processes-03
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În care proces crește energia internă a unei cantități constante de gaz ideal?
  answer: comprimare adiabatică
  distractors:
    - { text: comprimare izotermă, feedback: La temperatură constantă energia internă nu variază. }
    - { text: comprimare izobară, feedback: Temperatura scade odată cu volumul. }
    - { text: destindere izotermă, feedback: Toată căldura primită devine lucru mecanic. }
  explanation: Gazul primește lucru mecanic și nu cedează căldură, deci $\Delta U=-L>0$.
- id: phys-gas-processes-04
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Gazul ideal dintr-o butelie rigidă închisă are 200 kPa la 27 °C. Ce presiune are la 177 °C?
  answer: 300 kPa
  distractors:
    - { text: 1311 kPa, feedback: Ai folosit temperaturile în grade Celsius. }
    - { text: 133 kPa, feedback: Ai inversat raportul temperaturilor. }
    - { text: 100 kPa, feedback: Aceasta este doar creșterea presiunii. }
  explanation: Izocor, presiunea este proporțională cu temperatura absolută și se înmulțește cu $450/300=1{,}5$.
- id: phys-gas-processes-05
  lessonId: phys-gas-processes
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Un gaz ideal comprimat izoterm cedează căldură.
  answer: true
  explanation: Energia internă nu variază, deci $Q=L$. La comprimare, ambele sunt negative.
- id: phys-gas-processes-06
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Volumul unei cantități de gaz ideal scade izoterm cu 20%. Cum variază presiunea?
  answer: crește cu 25%
  distractors:
    - { text: crește cu 20%, feedback: Mărimile invers proporționale nu variază cu același procent. }
    - { text: scade cu 20%, feedback: La comprimarea izotermă presiunea crește. }
    - { text: crește cu 400%, feedback: 'Volumul scade cu 20%, nu la 20%.' }
  explanation: Din $V_2=0{,}8V_1$ rezultă $p_2=p_1/0{,}8=1{,}25p_1$.
- id: phys-gas-processes-07
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un gaz ideal cu $C_V=5R/2$ primește izobar căldura de 1400 J. Ce lucru efectuează?
  answer: 400 J
  distractors:
    - { text: 1000 J, feedback: Aceasta este variația energiei interne. }
    - { text: 560 J, feedback: Ai exprimat căldura cu $C_V$ în loc de $C_p$. }
    - { text: 1400 J, feedback: Toată căldura devine lucru într-o transformare izotermă. }
  explanation: Izobar, $L/Q=R/C_p=2/7$, deci $L=400$ J.
- id: phys-gas-processes-08
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un gaz ideal aflat la 400 kPa se destinde izoterm de la 1 L la 4 L. Ce căldură primește, dacă $\ln2\approx0{,}7$?
  answer: 560 J
  distractors:
    - { text: 1200 J, feedback: Ai considerat presiunea constantă. }
    - { text: 280 J, feedback: Ai folosit $\ln2$ în loc de $\ln4$. }
    - { text: 0 J, feedback: 'Nulă este variația energiei interne, nu căldura.' }
  explanation: Căldura este $p_1V_1\ln4$, adică $400\cdot1{,}4=560$ J.
- id: phys-gas-processes-09
  lessonId: phys-gas-processes
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un mol de gaz ideal cu $C_V=5R/2$ se destinde adiabatic și se răcește cu 80 K. Ce lucru efectuează, în jouli? Se dă $R=8{,}31$ J/(mol·K).
  blanks:
    - { kind: number, value: '1662', unit: J }
  explanation: Adiabatic, $L=-\nu C_V\Delta T$. Cu $\Delta T=-80$ K obții 1662 J.
- id: phys-gas-processes-10
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În care stare are aceeași cantitate de gaz ideal temperatura cea mai mare?
  answer: 300 kPa și 3 L
  distractors:
    - { text: 500 kPa și 1 L, feedback: Presiunea cea mai mare nu înseamnă și temperatura cea mai mare. }
    - { text: 100 kPa și 7 L, feedback: Volumul cel mai mare nu înseamnă și temperatura cea mai mare. }
    - { text: 400 kPa și 2 L, feedback: Produsul $pV$ este aici de numai 800 J. }
  explanation: Temperatura este proporțională cu produsul $pV$, a cărui valoare maximă este aici de 900 J.
- id: phys-gas-processes-11
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un gaz ideal se destinde cvasistatic din aceeași stare până la același volum, în trei moduri. Care este ordinea crescătoare a lucrurilor efectuate?
  answer: adiabatic, izoterm, izobar
  distractors:
    - { text: 'izoterm, adiabatic, izobar', feedback: La destindere adiabata coboară sub izotermă. }
    - { text: 'izobar, izoterm, adiabatic', feedback: Aceasta este ordinea descrescătoare. }
    - { text: 'adiabatic, izobar, izoterm', feedback: Pe izotermă presiunea scade sub cea inițială. }
  explanation: Compari ariile de sub grafice. Presiunea scade cel mai repede pe adiabată și nu scade deloc pe izobară.
- id: phys-gas-processes-12
  lessonId: phys-gas-processes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un gaz ideal cu $\gamma=5/3$, aflat la 300 K, este comprimat după legea $pV^\gamma=\text{const.}$ până la o optime din volum. Ce temperatură atinge?
  answer: 1200 K
  distractors:
    - { text: 9600 K, feedback: 'De 32 de ori crește presiunea, nu temperatura.' }
    - { text: 2400 K, feedback: Ai omis exponentul raportului volumelor. }
    - { text: 75 K, feedback: La comprimarea adiabatică gazul se încălzește. }
  explanation: Produsul $TV^{\gamma-1}$ este constant, deci temperatura crește de $8^{2/3}=4$ ori.
- id: phys-gas-processes-13
  lessonId: phys-gas-processes
  type: structured
  difficulty: 2
  points: 4
  prompt: |-
    O cantitate de gaz ideal cu $C_V=3R/2$ parcurge procesul 1–2–3 din figură. Calculați căldura totală schimbată de gaz cu exteriorul, în jouli.

    ![Destindere de la 2 L la 6 L la 300 kPa, apoi scăderea presiunii la 100 kPa, la volum constant](figures/two-step-process.svg)
  finalAnswer: { kind: number, value: '1200', unit: J }
  rubric:
    - { requirement: Exprimă și adună căldurile de pe cele două etape sau aplică principiul I întregului proces., maxPoints: 3 }
    - { requirement: Obține $Q=1200$ J., maxPoints: 1 }
  modelAnswer: |-
    Prima etapă este izobară, iar a doua este izocoră:
    $$\begin{aligned}Q_{12}&=\tfrac52p_1(V_2-V_1)\\&=3000\ \mathrm J\\Q_{23}&=\tfrac32V_2(p_3-p_2)\\&=-1800\ \mathrm J\end{aligned}$$
    În total, $Q=1200$ J.
  explanation: Poți verifica rapid. Cum $p_1V_1=p_3V_3$, energia internă revine la valoarea inițială, deci căldura totală este egală cu lucrul.
- id: phys-gas-processes-14
  lessonId: phys-gas-processes
  type: structured
  difficulty: 3
  points: 4
  prompt: Doi moli de gaz ideal cu $C_V=5R/2$, aflați la 250 K, sunt încălziți izocor până la dublarea presiunii, apoi se destind izoterm până la presiunea inițială. Determinați căldura totală primită, în kilojouli, cu o zecimală. Se dau $R=8{,}31$ J/(mol·K) și $\ln2\approx0{,}7$.
  finalAnswer: { kind: number, value: '16.2', unit: kJ, tolerance: 0.06 }
  rubric:
    - { requirement: Află $T_2=2T_1$ și $V_3=2V_2$ și exprimă căldurile izocoră și izotermă., maxPoints: 3 }
    - { requirement: 'Obține $Q\approx16{,}2$ kJ.', maxPoints: 1 }
  modelAnswer: |-
    Izocor, temperatura se dublează: $T_2=500$ K. Izoterm, presiunea se înjumătățește, deci volumul se dublează.
    $$\begin{aligned}Q_{12}&=\nu C_V(T_2-T_1)\\&=10\,387{,}5\ \mathrm J\\Q_{23}&=\nu RT_2\ln2=5817\ \mathrm J\end{aligned}$$
    Rezultă $Q\approx16{,}2$ kJ.
  explanation: Pe izotermă folosești temperatura atinsă după încălzire, nu temperatura inițială.

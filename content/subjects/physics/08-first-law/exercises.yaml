- id: phys-first-law-01
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care pereche conține numai mărimi termodinamice de stare?
  answer: energia internă și temperatura
  distractors:
    - { text: căldura și energia internă, feedback: 'Căldura descrie un transfer, nu o stare.' }
    - { text: lucrul mecanic și presiunea, feedback: Lucrul depinde de drumul dintre stări. }
    - { text: căldura și lucrul mecanic, feedback: Ambele sunt mărimi de proces. }
  explanation: O mărime de stare are o valoare bine determinată în fiecare stare, oricum ar fi ajuns sistemul acolo.
- id: phys-first-law-02
  lessonId: phys-first-law
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază căldura și coeficienții calorici cu unitățile lor SI.
  pairs:
    - { left: capacitatea calorică, right: J/K }
    - { left: căldura specifică, right: J/(kg·K) }
    - { left: căldura molară, right: J/(mol·K) }
    - { left: căldura, right: J }
  explanation: Împarți căldura la variația temperaturii, apoi, după caz, la masă sau la cantitatea de substanță.
- id: phys-first-law-03
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce cere un gaz ideal mai multă căldură pentru aceeași încălzire la presiune constantă (izobar) decât la volum constant (izocor)?
  answer: Încălzit izobar, gazul efectuează și lucru mecanic.
  distractors:
    - { text: 'Încălzit izobar, gazul își mărește și masa.', feedback: Cantitatea de gaz rămâne aceeași. }
    - { text: 'Încălzit izocor, gazul primește lucru mecanic.', feedback: La volum constant lucrul este nul. }
    - { text: 'Încălzit izocor, gazul își păstrează energia.', feedback: Energia internă crește la orice încălzire. }
  explanation: Pentru aceeași încălzire, variația energiei interne este aceeași, dar la presiune constantă căldura acoperă și lucrul de destindere.
- id: phys-first-law-04
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Asupra unui gaz se efectuează un lucru de 500 J, iar gazul cedează căldura de 200 J. Cât este variația energiei lui interne?
  answer: $+300$ J
  distractors:
    - { text: $-700$ J, feedback: Ai luat lucrul primit cu semnul plus. }
    - { text: $+700$ J, feedback: Ai luat căldura cedată cu semnul plus. }
    - { text: $-300$ J, feedback: Ai inversat ambele semne. }
  explanation: Cu $Q=-200$ J și $L=-500$ J obții $\Delta U=Q-L=300$ J.
- id: phys-first-law-05
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce căldură este necesară pentru a încălzi 500 g de apă de la 20 °C la 60 °C? Se dă $c=4200$ J/(kg·K).
  answer: 84 kJ
  distractors:
    - { text: 126 kJ, feedback: Ai folosit temperatura finală în locul variației. }
    - { text: 657 kJ, feedback: Ai adunat 273 la variația temperaturii. }
    - { text: 168 kJ, feedback: Ai calculat pentru un kilogram. }
  explanation: Cu $m=0{,}5$ kg și $\Delta T=40$ K obții $Q=mc\Delta T=84$ kJ.
- id: phys-first-law-06
  lessonId: phys-first-law
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Un gaz ideal se poate răci în timp ce primește căldură.
  answer: true
  explanation: Dacă efectuează un lucru mai mare decât căldura primită, $\Delta U=Q-L$ este negativă și temperatura scade.
- id: phys-first-law-07
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Doi moli de gaz ideal cu $C_V=3R/2$ se încălzesc cu 100 K la presiune constantă. Cu cât crește energia internă? Se dă $R=8{,}31$ J/(mol·K).
  answer: 2493 J
  distractors:
    - { text: 4155 J, feedback: Aceasta este căldura primită. }
    - { text: 1662 J, feedback: Acesta este lucrul efectuat. }
    - { text: 5817 J, feedback: Ai adunat lucrul la căldură în loc să îl scazi. }
  explanation: În orice transformare, $\Delta U=\nu C_V\Delta T$, aici 2493 J.
- id: phys-first-law-08
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un gaz ideal are exponentul adiabatic $\gamma=4/3$. Cât este căldura lui molară la volum constant?
  answer: $3R$
  distractors:
    - { text: $4R$, feedback: Aceasta este căldura molară la presiune constantă. }
    - { text: $R/3$, feedback: Ai înmulțit cu $\gamma-1$ în loc să împarți. }
    - { text: $3R/4$, feedback: Ai împărțit la $\gamma$ în loc de $\gamma-1$. }
  explanation: Din $\gamma C_V=C_V+R$ rezultă $C_V=R/(\gamma-1)=3R$.
- id: phys-first-law-09
  lessonId: phys-first-law
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Amesteci 3 kg de apă la 20 °C cu 1 kg de apă la 80 °C, într-un vas izolat, cu capacitatea calorică neglijabilă. Ce temperatură de echilibru obții, în grade Celsius?
  blanks:
    - { kind: number, value: '35', unit: °C }
  explanation: Din $3c(t-20)=c(80-t)$ rezultă $4t=140$, deci 35 °C.
- id: phys-first-law-10
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Presiunea unui gaz crește liniar cu volumul, de la 100 kPa și 2 L la 300 kPa și 5 L. Ce lucru efectuează gazul?
  answer: 600 J
  distractors:
    - { text: 300 J, feedback: Ai folosit presiunea inițială în tot procesul. }
    - { text: 900 J, feedback: Ai folosit presiunea finală în tot procesul. }
    - { text: 1300 J, feedback: Ai calculat variația produsului $pV$. }
  explanation: Lucrul este aria trapezului, adică presiunea medie de 200 kPa înmulțită cu 3 L.
- id: phys-first-law-11
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Între două stări, un gaz primește căldura de 900 J și efectuează un lucru de 400 J. Pe alt drum între aceleași stări, efectuează 150 J. Ce căldură primește pe al doilea drum?
  answer: 650 J
  distractors:
    - { text: 900 J, feedback: Căldura depinde de drum. }
    - { text: 500 J, feedback: Aceasta este variația energiei interne. }
    - { text: 350 J, feedback: Ai scăzut lucrul din variația energiei interne. }
  explanation: Pe ambele drumuri $\Delta U=500$ J, deci $Q=500+150=650$ J.
- id: phys-first-law-12
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două corpuri primesc aceeași căldură. Primul are masa de două ori mai mare și o creștere de temperatură de trei ori mai mare decât al doilea. Cât este raportul căldurilor specifice $c_1/c_2$?
  answer: $1/6$
  distractors:
    - { text: $6$, feedback: Masa și variația temperaturii sunt la numitor. }
    - { text: $1/3$, feedback: Acesta este raportul capacităților calorice. }
    - { text: $2/3$, feedback: Ai pus masa la numărător. }
  explanation: În $c=Q/(m\Delta T)$, numitorul este de șase ori mai mare pentru primul corp.
- id: phys-first-law-13
  lessonId: phys-first-law
  type: structured
  difficulty: 2
  points: 4
  prompt: Un gaz ideal cu $C_V=3R/2$ trece din starea cu $p_1=100$ kPa și $V_1=2$ L în starea cu $V_2=4$ L, printr-un proces în care presiunea este direct proporțională cu volumul. Calculați căldura primită de gaz, în jouli.
  finalAnswer: { kind: number, value: '1200', unit: J }
  rubric:
    - { requirement: 'Află presiunea finală, lucrul din arie și variația energiei interne, apoi aplică principiul I.', maxPoints: 3 }
    - { requirement: Obține $Q=1200$ J., maxPoints: 1 }
  modelAnswer: |-
    Volumul se dublează, deci $p_2=200$ kPa.
    $$\begin{aligned}L&=\tfrac12(p_1+p_2)(V_2-V_1)\\&=300\ \mathrm J\\\Delta U&=\tfrac32(p_2V_2-p_1V_1)\\&=900\ \mathrm J\end{aligned}$$
    Rezultă $Q=\Delta U+L=1200$ J.
  explanation: Presiunea și volumul variază împreună, deci afli căldura din principiul I. Înlocuiești $\nu RT$ cu $pV$.
- id: phys-first-law-14
  lessonId: phys-first-law
  type: structured
  difficulty: 3
  points: 4
  prompt: Două vase rigide, izolate adiabatic de exterior, comunică printr-un tub subțire cu robinet. Primul conține 2 mol de heliu ($C_{V1}=3R/2$) la 300 K, iar al doilea 2 mol de azot ($C_{V2}=5R/2$) la 460 K. Gazele sunt ideale, iar capacitatea calorică a vaselor se neglijează. Determinați temperatura de echilibru după deschiderea robinetului, în kelvini.
  finalAnswer: { kind: number, value: '400', unit: K }
  rubric:
    - { requirement: Arată că energia internă totală se conservă și o exprimă în ambele stări., maxPoints: 3 }
    - { requirement: Obține $T=400$ K., maxPoints: 1 }
  modelAnswer: |-
    Pentru întregul sistem, $Q=0$ și $L=0$, deci energia internă se conservă.
    Produsele $\nu C_V$ sunt $3R$ pentru heliu și $5R$ pentru azot:
    $$3R\cdot300+5R\cdot460=8RT$$
    Rezultă $T=400$ K.
  explanation: Temperatura finală este o medie ponderată cu produsele $\nu C_V$, nu doar cu numerele de moli.
- id: phys-first-law-15
  lessonId: phys-first-law
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare tip de gaz ideal cu exponentul său adiabatic.
  pairs:
    - { left: monoatomic, right: '$5/3$' }
    - { left: biatomic, right: '$7/5$' }
    - { left: poliatomic, right: '$4/3$' }
  explanation: Exponentul este $(C_V+R)/C_V$, iar $C_V$ are, în ordine, valorile $3R/2$, $5R/2$ și $3R$.
- id: phys-first-law-16
  lessonId: phys-first-law
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un gaz ideal poliatomic, cu $C_V=3R$, ocupă 4 L la presiunea de 150 kPa. Cât este energia lui internă, în jouli?
  blanks:
    - { kind: number, value: '1800', unit: J }
  explanation: Din ecuația de stare, $U=3\nu RT=3pV$. Produsul $pV$ este de 600 J, deci energia este de 1800 J.
- id: phys-first-law-17
  lessonId: phys-first-law
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un amestec conține 2 mol de heliu, cu $C_V=3R/2$, și 1 mol de gaz poliatomic, cu $C_V=3R$. Cât este căldura molară la volum constant a amestecului?
  answer: $2R$
  distractors:
    - { text: '$2{,}25R$', feedback: 'Media aritmetică ar fi corectă numai pentru cantități egale.' }
    - { text: '$6R$', feedback: 'Mai trebuie să împarți la numărul total de moli.' }
    - { text: '$2{,}5R$', feedback: 'Ai inversat cantitățile celor două gaze.' }
  explanation: Energiile interne se adună, deci faci media ponderată cu numerele de moli, $(3R+3R)/3=2R$.

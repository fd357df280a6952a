- id: econ-productivity-card-01
  lessonId: econ-productivity
  front: Ce este productivitatea?
  back: Eficiența folosirii factorilor de producție, calculată ca raport între producție și factorii folosiți.
- id: econ-productivity-card-02
  lessonId: econ-productivity
  front: Care este formula productivității medii a muncii?
  back: $W_L=\frac{Q}{L}$
- id: econ-productivity-card-03
  lessonId: econ-productivity
  front: Care este formula productivității marginale a muncii?
  back: $W_{mgL}=\frac{\Delta Q}{\Delta L}$
- id: econ-productivity-card-04
  lessonId: econ-productivity
  front: Ce este productivitatea parțială?
  back: Producția raportată la un singur factor, de exemplu la muncă sau la capital.
- id: econ-productivity-card-05
  lessonId: econ-productivity
  front: Cum afli indicele productivității muncii din indicii producției și muncii?
  back: $I_W=\frac{I_Q}{I_L}\cdot100$
- id: econ-productivity-card-06
  lessonId: econ-productivity
  front: Ce spune legea randamentelor neproporționale?
  back: Dacă mărești un singur factor, de la un punct încolo productivitatea lui marginală scade.
- id: econ-productivity-card-07
  lessonId: econ-productivity
  front: Când este maximă productivitatea medie a unui factor?
  back: Când productivitatea lui marginală, în scădere, ajunge egală cu ea.
- id: econ-productivity-card-08
  lessonId: econ-productivity
  front: Pe ce căi crește productivitatea muncii?
  back: Prin progres tehnic, calificare, motivarea lucrătorilor și organizare mai bună.
- id: econ-productivity-card-09
  lessonId: econ-productivity
  front: Când scade costul salarial pe produs, deși salariile cresc?
  back: Când productivitatea muncii crește mai repede decât salariul mediu.
- id: econ-profit-card-01
  lessonId: econ-profit
  front: Ce este cifra de afaceri?
  back: Totalul încasărilor din vânzări, $CA=P\cdot Q$.
- id: econ-profit-card-02
  lessonId: econ-profit
  front: Cum calculezi masa profitului?
  back: Scazi costul total din cifra de afaceri, $Pr=CA-CT$.
- id: econ-profit-card-03
  lessonId: econ-profit
  front: Ce este profitul net?
  back: Profitul rămas după plata impozitului pe profit.
- id: econ-profit-card-04
  lessonId: econ-profit
  front: La ce se poate raporta profitul pentru a-i calcula rata?
  back: La costul total, la cifra de afaceri sau la capitalul utilizat.
- id: econ-profit-card-05
  lessonId: econ-profit
  front: Care este formula producției la pragul de rentabilitate?
  back: $Q_r=\frac{CF}{P-CVM}$
- id: econ-profit-card-06
  lessonId: econ-profit
  front: La ce producție este profitul maxim?
  back: La producția pentru care venitul marginal este egal cu costul marginal.
- id: econ-profit-card-07
  lessonId: econ-profit
  front: Ce este profitul normal?
  back: Câștigul minim care îl convinge pe întreprinzător să rămână în afacere.
- id: econ-profit-card-08
  lessonId: econ-profit
  front: Ce compară eficiența economică?
  back: Efectele obținute cu eforturile făcute pentru ele.
- id: econ-profit-card-09
  lessonId: econ-profit
  front: Ce este o externalitate?
  back: Un cost sau un beneficiu care le revine unor terți și nu este cuprins în preț.

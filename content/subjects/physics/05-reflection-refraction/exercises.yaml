- id: phys-refraction-01
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este imaginea unui obiect real într-o oglindă plană?
  answer: virtuală și egală cu obiectul
  distractors:
    - { text: reală și egală cu obiectul, feedback: Se intersectează doar prelungirile razelor reflectate. }
    - { text: virtuală și mai mică decât obiectul, feedback: Imaginea doar pare mai mică atunci când o privești de departe. }
    - { text: reală și mai mare decât obiectul, feedback: Oglinda plană nu strânge razele și nu mărește. }
  explanation: Imaginea este simetrica obiectului față de oglindă și se formează la intersecția prelungirilor razelor.
- id: phys-refraction-02
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce rămâne neschimbat când o rază de lumină trece oblic din aer în sticlă?
  answer: frecvența radiației
  distractors:
    - { text: lungimea de undă, feedback: Lungimea de undă scade odată cu viteza. }
    - { text: viteza de propagare, feedback: În sticlă lumina se propagă mai încet. }
    - { text: direcția de propagare, feedback: Direcția se păstrează doar la incidență normală. }
  explanation: Frecvența este stabilită de sursă. Mediul schimbă viteza și, prin ea, lungimea de undă.
- id: phys-refraction-03
  lessonId: phys-refraction
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: O rază care vine din aer se poate reflecta total pe suprafața apei, dacă unghiul de incidență este destul de mare.
  answer: false
  explanation: Reflexia totală este posibilă numai când lumina vine din mediul cu indice de refracție mai mare.
- id: phys-refraction-04
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O rază face 25° cu suprafața unei oglinzi plane. Cât este suma dintre unghiul de incidență și unghiul de reflexie?
  answer: 130°
  distractors:
    - { text: 50°, feedback: Ai măsurat unghiurile față de oglindă. }
    - { text: 65°, feedback: Acesta este doar unghiul de incidență. }
    - { text: 90°, feedback: 'Cele două unghiuri sunt egale, nu complementare.' }
  explanation: Față de normală, $i=90^\circ-25^\circ=65^\circ$. Unghiul de reflexie este egal cu el, deci suma este 130°.
- id: phys-refraction-05
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce viteză are lumina într-o sticlă cu $n=1{,}5$, dacă $c=3\cdot10^8$ m/s?
  answer: $2{,}0\cdot10^8$ m/s
  distractors:
    - { text: '$4{,}5\cdot10^8$ m/s', feedback: Ai înmulțit cu indicele și ai depășit viteza din vid. }
    - { text: '$1{,}5\cdot10^8$ m/s', feedback: Această viteză corespunde indicelui 2. }
    - { text: '$3{,}0\cdot10^8$ m/s', feedback: Aceasta este viteza în vid. }
  explanation: Din $n=c/v$ rezultă $v=c/n=2\cdot10^8$ m/s.
- id: phys-refraction-06
  lessonId: phys-refraction
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Stai la 2 m de o oglindă plană, apoi te apropii de ea cu 0,5 m. Ce distanță este acum între tine și imaginea ta, în metri?
  blanks:
    - { kind: number, value: '3', unit: m }
  explanation: Ești la 1,5 m în fața oglinzii, iar imaginea este la 1,5 m în spatele ei.
- id: phys-refraction-07
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O rază trece din aer ($n=1$) în apă ($n=4/3$), cu $\sin i=0{,}6$. Cât este sinusul unghiului de refracție?
  answer: '0,45'
  distractors:
    - { text: '0,80', feedback: Ai inversat indicii de refracție. }
    - { text: '0,75', feedback: Acesta este sinusul unghiului limită apă–aer. }
    - { text: '0,60', feedback: Acesta este sinusul unghiului de reflexie. }
  explanation: Din $\sin i=n\sin r$ obții $\sin r=0{,}6\cdot3/4=0{,}45$.
- id: phys-refraction-08
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cât este indicele de refracție relativ al sticlei ($n=3/2$) față de apă ($n=4/3$)?
  answer: $9/8$
  distractors:
    - { text: $8/9$, feedback: Acesta este indicele apei față de sticlă. }
    - { text: $2$, feedback: Ai înmulțit indicii. }
    - { text: $1/6$, feedback: Ai scăzut indicii. }
  explanation: Împarți indicele sticlei la indicele apei și obții $\frac32\cdot\frac34=\frac98$.
- id: phys-refraction-09
  lessonId: phys-refraction
  type: matching
  difficulty: 2
  points: 3
  prompt: O rază vine din sticlă spre aer, iar unghiul limită este $\ell$. Asociază unghiul de incidență cu drumul razei.
  pairs:
    - { left: $i=0$, right: trece nedeviată }
    - { left: $0<i<\ell$, right: iese oblic în aer }
    - { left: $i=\ell$, right: se refractă în lungul suprafeței }
    - { left: $i>\ell$, right: se reflectă total }
  explanation: Unghiul de refracție crește mai repede decât cel de incidență și ajunge la 90° pentru unghiul limită.
- id: phys-refraction-10
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O rază cade oblic pe un geam cu fețe plane și paralele, aflat în aer. Cum iese pe partea cealaltă?
  answer: paralelă cu raza incidentă, deplasată lateral
  distractors:
    - { text: exact în prelungirea razei incidente, feedback: 'În sticlă raza are altă direcție, deci se deplasează lateral.' }
    - { text: mai aproape de normală decât a intrat, feedback: Ai ținut seama doar de prima refracție. }
    - { text: mai departe de normală decât a intrat, feedback: Ai ținut seama doar de a doua refracție. }
  explanation: Mediul este același de ambele părți, deci unghiul de ieșire este egal cu unghiul de incidență.
- id: phys-refraction-11
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O rază vine din aer pe un material cu $n=\sqrt3$. La ce unghi de incidență raza reflectată este perpendiculară pe cea refractată?
  answer: 60°
  distractors:
    - { text: 30°, feedback: Acesta este unghiul de refracție. }
    - { text: 45°, feedback: Ai presupus că raza trece nedeviată. }
    - { text: 90°, feedback: Acesta este unghiul dintre raza reflectată și cea refractată. }
  explanation: Din $r=90^\circ-i$ rezultă $\sin r=\cos i$, deci $\operatorname{tg}i=\sqrt3$.
- id: phys-refraction-12
  lessonId: phys-refraction
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Unghiul limită la suprafața dintre un lichid și aer este de 45°. Cu ce unghi este deviată o rază care intră din aer în lichid sub incidența de 45°?
  answer: 15°
  distractors:
    - { text: 30°, feedback: Acesta este unghiul de refracție. }
    - { text: 45°, feedback: Ai considerat că raza vine din lichid. }
    - { text: 75°, feedback: Ai adunat unghiurile în loc să le scazi. }
  explanation: Indicele este $1/\sin45^\circ=\sqrt2$. Rezultă $\sin r=1/2$, deci $r=30^\circ$, iar deviația este $i-r=15^\circ$.
- id: phys-refraction-13
  lessonId: phys-refraction
  type: structured
  difficulty: 2
  points: 4
  prompt: O rază laser intră din aer ($n=1$) în apa ($n=4/3$) unui bazin cu fund orizontal, adânc de 1,8 m. Se cunosc $\sin i=0{,}8$ și $c=3\cdot10^8$ m/s. Calculați, în nanosecunde, timpul în care lumina ajunge de la suprafață la fundul bazinului.
  finalAnswer: { kind: number, value: '10', unit: ns }
  rubric:
    - { requirement: 'Aplică legea refracției și scrie $d=h/\cos r$, $v=c/n$ și $t=d/v$.', maxPoints: 3 }
    - { requirement: Obține $t=10$ ns., maxPoints: 1 }
  modelAnswer: |-
    Din legea refracției, $\sin r=0{,}6$, deci $\cos r=0{,}8$.
    $$\begin{aligned}d&=h/\cos r=2{,}25\ \mathrm m\\v&=c/n=2{,}25\cdot10^8\ \mathrm{m/s}\\t&=d/v=10\ \mathrm{ns}\end{aligned}$$
  explanation: Lumina parcurge ipotenuza triunghiului, nu adâncimea, iar viteza ei în apă este mai mică decât în vid.
- id: phys-refraction-14
  lessonId: phys-refraction
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    O sursă punctiformă se află la adâncimea $h=1{,}4$ m în apă ($n=4/3$). La suprafață plutește un disc opac subțire, centrat pe verticala sursei. Determinați raza minimă a discului pentru care lumina venită direct de la sursă nu iese în aer ($n=1$). Exprimați rezultatul în metri, cu două zecimale.

    ![Un disc de rază R plutește deasupra unei surse aflate la adâncimea h](figures/pool-light.svg)
  finalAnswer: { kind: number, value: '1.59', unit: m, tolerance: 0.015 }
  rubric:
    - { requirement: 'Scrie $\sin\ell=1/n$ și $R=h\operatorname{tg}\ell$.', maxPoints: 3 }
    - { requirement: 'Obține $R\approx1{,}59$ m.', maxPoints: 1 }
  modelAnswer: |-
    Raza care ajunge la marginea discului trebuie să aibă unghiul de incidență egal cu unghiul limită: $\sin\ell=3/4$, deci $\cos\ell=\sqrt7/4$.
    $$R=h\operatorname{tg}\ell=\frac{4{,}2}{\sqrt7}\approx1{,}59\ \mathrm m$$
  explanation: Discul oprește razele care s-ar refracta. Cele care ajung dincolo de marginea lui se reflectă total.

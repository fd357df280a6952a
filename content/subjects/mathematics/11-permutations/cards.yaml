- id: math-permutations-card-01
  lessonId: math-permutations
  front: Ce este o permutare de gradul $n$?
  back: O funcție bijectivă de la $\{1,2,\dots,n\}$ la aceeași mulțime.

- id: math-permutations-card-02
  lessonId: math-permutations
  front: În ce ordine aplici permutările din produsul $\sigma\tau$?
  back: Întâi $\tau$, apoi $\sigma$.

- id: math-permutations-card-03
  lessonId: math-permutations
  front: Cum afli inversa unei permutări?
  back: Schimbi liniile între ele și ordonezi coloanele după noua linie de sus.

- id: math-permutations-card-04
  lessonId: math-permutations
  front: Care este soluția ecuației $\sigma x=\tau$ în $S_n$?
  back: $x=\sigma^{-1}\tau$

- id: math-permutations-card-05
  lessonId: math-permutations
  front: Ce este o inversiune a permutării $\sigma$?
  back: O pereche $(i,j)$ cu $i<j$ și $\sigma(i)>\sigma(j)$.

- id: math-permutations-card-06
  lessonId: math-permutations
  front: Cum se definește semnul unei permutări?
  back: $\varepsilon(\sigma)=(-1)^{m(\sigma)}$, unde $m(\sigma)$ este numărul inversiunilor.

- id: math-permutations-card-07
  lessonId: math-permutations
  front: Care este semnul produsului a două permutări?
  back: $\varepsilon(\sigma\tau)=\varepsilon(\sigma)\varepsilon(\tau)$

- id: math-permutations-card-08
  lessonId: math-permutations
  front: Ce este o transpoziție?
  back: O permutare care schimbă între ele două numere și le lasă pe celelalte pe loc.

- id: math-permutations-card-09
  lessonId: math-permutations
  front: Câte permutări pare are $S_n$, pentru $n\ge2$?
  back: $\frac{n!}{2}$

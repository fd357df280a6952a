- id: math-vectors-01
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cu ce vector este egală suma $\overrightarrow{MN}+\overrightarrow{PQ}+\overrightarrow{NP}$, oricare ar fi punctele $M$, $N$, $P$, $Q$?
  answer: $\overrightarrow{MQ}$
  distractors:
    - { text: '$\overrightarrow{MP}$', feedback: 'Ai luat prima și ultima literă fără să așezi vectorii cap la cap.' }
    - { text: '$\overrightarrow{QM}$', feedback: 'Ai inversat sensul, deși drumul pornește din $M$.' }
    - { text: '$\vec0$', feedback: 'Suma este nulă doar dacă drumul se întoarce în punctul de plecare.' }
  explanation: Reordonezi suma ca $\overrightarrow{MN}+\overrightarrow{NP}+\overrightarrow{PQ}$ și aplici de două ori regula triunghiului.
- id: math-vectors-02
  lessonId: math-vectors
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Într-un triunghi echilateral $ABC$, vectorii $\overrightarrow{AB}$ și $\overrightarrow{AC}$ sunt egali.
  answer: false
  explanation: Vectorii au același modul, dar direcții diferite. Egalitatea cere aceeași direcție, același sens și același modul.
- id: math-vectors-03
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Se consideră punctele $A(-1,4)$ și $B(3,2)$. Care este vectorul $\overrightarrow{AB}$?
  answer: $4\vec i-2\vec j$
  distractors:
    - { text: '$-4\vec i+2\vec j$', feedback: 'Ai scăzut invers și ai obținut $\overrightarrow{BA}$.' }
    - { text: '$2\vec i+6\vec j$', feedback: 'Ai adunat coordonatele, în loc să le scazi.' }
    - { text: '$2\vec i-2\vec j$', feedback: 'Ai pierdut un semn în $3-(-1)$.' }
  explanation: Scazi coordonatele originii din cele ale extremității și obții $3-(-1)=4$ și $2-4=-2$.
- id: math-vectors-04
  lessonId: math-vectors
  type: matching
  difficulty: 2
  points: 5
  prompt: |-
    În paralelogramul $ABCD$, diagonalele se intersectează în $O$. Asociază fiecare expresie cu vectorul egal cu ea.

    ![Paralelogramul ABCD și diagonalele lui.](figures/parallelogram-diagonals.svg)
  pairs:
    - { left: '$\overrightarrow{BA}+\overrightarrow{BC}$', right: '$\overrightarrow{BD}$' }
    - { left: '$\overrightarrow{AB}-\overrightarrow{AD}$', right: '$\overrightarrow{DB}$' }
    - { left: '$\overrightarrow{OA}+\overrightarrow{OC}$', right: '$\vec0$' }
    - { left: '$\overrightarrow{AO}+\overrightarrow{OB}$', right: '$\overrightarrow{DC}$' }
  explanation: Laturile care pleacă din $B$ au ca sumă diagonala din $B$. Diferența este $\overrightarrow{DA}+\overrightarrow{AB}=\overrightarrow{DB}$. Vectorii $\overrightarrow{OA}$ și $\overrightarrow{OC}$ sunt opuși, iar $\overrightarrow{AO}+\overrightarrow{OB}=\overrightarrow{AB}$, egal cu $\overrightarrow{DC}$.
- id: math-vectors-05
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Dreptunghiul $ABCD$ are $AB=12$ și $AD=5$. Ce lungime are vectorul $\overrightarrow{AB}+\overrightarrow{AD}$?
  answer: $13$
  distractors:
    - { text: '$17$', feedback: 'Ai adunat lungimile, deși vectorii au direcții diferite.' }
    - { text: '$7$', feedback: 'Lungimile se scad doar când vectorii au sensuri opuse.' }
    - { text: '$169$', feedback: 'Acesta este pătratul lungimii.' }
  explanation: Suma este diagonala $\overrightarrow{AC}$, de lungime $\sqrt{144+25}=13$.
- id: math-vectors-06
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care vector este coliniar cu $\vec u=2\vec i-3\vec j$ și are sens opus lui?
  answer: $-4\vec i+6\vec j$
  distractors:
    - { text: '$4\vec i-6\vec j$', feedback: 'Acesta este $2\vec u$, deci are același sens.' }
    - { text: '$3\vec i+2\vec j$', feedback: 'Acest vector este perpendicular pe $\vec u$.' }
    - { text: '$2\vec i+3\vec j$', feedback: 'Schimbând semnul unei singure coordonate, ai schimbat direcția.' }
  explanation: Cauți un vector $k\vec u$ cu $k<0$. Pentru $k=-2$ obții $-4\vec i+6\vec j$.
- id: math-vectors-07
  lessonId: math-vectors
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Se consideră vectorii $\vec u=\vec i+3\vec j$ și $\vec v=-4\vec i-2\vec j$. Calculează modulul vectorului $2\vec u-\vec v$.
  blanks:
    - { kind: number, value: '10' }
  explanation: Pe coordonate, $2\vec u-\vec v=6\vec i+8\vec j$. Modulul este $\sqrt{36+64}=10$.
- id: math-vectors-08
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru ce număr real $m$ sunt perpendiculari vectorii $\vec u=m\vec i+4\vec j$ și $\vec v=2\vec i-\vec j$?
  answer: $2$
  distractors:
    - { text: '$-8$', feedback: 'Ai folosit condiția de coliniaritate.' }
    - { text: '$-2$', feedback: 'Ai pierdut semnul coordonatei $-1$.' }
    - { text: '$\frac32$', feedback: 'Ai egalat produsul scalar cu $-1$, ca pe un produs de pante.' }
  explanation: Produsul scalar trebuie să fie nul. Din $2m-4=0$ obții $m=2$.
- id: math-vectors-09
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul echilateral $ABC$ are latura $6$. Cât este $\overrightarrow{AB}\cdot\overrightarrow{AC}$?
  answer: $18$
  distractors:
    - { text: '$36$', feedback: 'Ai înmulțit modulele, fără cosinusul unghiului.' }
    - { text: '$18\sqrt3$', feedback: 'Ai folosit sinusul în locul cosinusului.' }
    - { text: '$9\sqrt3$', feedback: 'Aceasta este aria triunghiului.' }
  explanation: Vectorii formează un unghi de $60^\circ$, deci produsul scalar este $6\cdot6\cdot\frac12=18$.
- id: math-vectors-10
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce măsură are unghiul dintre vectorii $\vec u=\vec i+2\vec j$ și $\vec v=\vec i-3\vec j$?
  answer: $135^\circ$
  distractors:
    - { text: '$45^\circ$', feedback: 'Produsul scalar este negativ, deci unghiul este obtuz.' }
    - { text: '$90^\circ$', feedback: 'Pentru un unghi drept, produsul scalar ar fi fost zero.' }
    - { text: '$120^\circ$', feedback: 'Acest unghi are cosinusul $-\frac12$, nu $-\frac{\sqrt2}{2}$.' }
  explanation: Produsul scalar este $-5$, iar modulele sunt $\sqrt5$ și $\sqrt{10}$. Cosinusul este $\frac{-5}{5\sqrt2}=-\frac{\sqrt2}{2}$, deci unghiul are $135^\circ$.
- id: math-vectors-11
  lessonId: math-vectors
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați numerele reale $a$ pentru care vectorii $\vec u=a\vec i+3\vec j$ și $\vec v=4\vec i+(a+1)\vec j$ sunt coliniari.
  finalAnswer: { kind: solutionSet, value: '-4; 3' }
  rubric:
    - { requirement: 'Scrie condiția de coliniaritate și obține $a(a+1)=12$.', maxPoints: 3 }
    - { requirement: 'Obține $a=-4$ sau $a=3$.', maxPoints: 2 }
  modelAnswer: |-
    Vectorii sunt coliniari când au coordonatele proporționale, adică $a(a+1)=3\cdot4$.

    Ecuația $a^2+a-12=0$ are soluțiile $a=-4$ și $a=3$.
  explanation: Vectorii coliniari pot avea și sensuri opuse, deci păstrezi și soluția negativă.
- id: math-vectors-12
  lessonId: math-vectors
  type: structured
  difficulty: 2
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(1,-2)$ și $B(3,1)$. Determinați coordonatele punctului $C$ pentru care $\overrightarrow{AC}=3\overrightarrow{AB}$. Scrieți rezultatul în ordinea $x$; $y$.
  finalAnswer: { kind: tuple, value: '7; 7' }
  rubric:
    - { requirement: 'Obține $\overrightarrow{AB}=2\vec i+3\vec j$, deci $\overrightarrow{AC}=6\vec i+9\vec j$.', maxPoints: 2 }
    - { requirement: 'Egalează coordonatele și obține $C(7,7)$.', maxPoints: 3 }
  modelAnswer: |-
    Avem $\overrightarrow{AB}=2\vec i+3\vec j$, deci $\overrightarrow{AC}=6\vec i+9\vec j$.

    Din $x_C-1=6$ și $y_C+2=9$ rezultă $C(7,7)$.
  explanation: O egalitate de vectori dă câte o ecuație pentru fiecare coordonată. Nu confunda coordonatele vectorului $\overrightarrow{AC}$ cu ale punctului $C$.
- id: math-vectors-13
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Triunghiul $ABC$ are centrul de greutate $G$. Pentru ce număr real $k$ are loc egalitatea $\overrightarrow{AB}+\overrightarrow{AC}=k\overrightarrow{AG}$?
  answer: $3$
  distractors:
    - { text: '$2$', feedback: 'Ai confundat centrul de greutate cu mijlocul laturii $BC$.' }
    - { text: '$6$', feedback: 'Ai așezat $G$ la o treime de vârf, nu la două treimi.' }
    - { text: '$4$', feedback: 'Ai așezat $G$ la mijlocul medianei.' }
  explanation: Dacă $M$ este mijlocul lui $BC$, suma este $2\overrightarrow{AM}$. Cum $\overrightarrow{AM}=\frac32\overrightarrow{AG}$, obții $k=3$.
- id: math-vectors-14
  lessonId: math-vectors
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Vectorii nenuli $\vec u$ și $\vec v$ verifică $|\vec u+\vec v|=|\vec u-\vec v|$. Ce rezultă cu siguranță despre ei?
  answer: Sunt perpendiculari.
  distractors:
    - { text: 'Au același modul.', feedback: 'Modulele egale dau un romb, ale cărui diagonale pot avea lungimi diferite.' }
    - { text: 'Au sensuri opuse.', feedback: 'Atunci diferența ar fi mai lungă decât suma.' }
    - { text: 'Au același sens.', feedback: 'Atunci suma ar fi mai lungă decât diferența.' }
  explanation: Ridicând la pătrat, obții $\vec u\cdot\vec v=0$. Geometric, paralelogramul construit pe cei doi vectori are diagonalele egale, deci este dreptunghi.
- id: math-vectors-15
  lessonId: math-vectors
  type: structured
  difficulty: 3
  points: 5
  prompt: Vectorii $\vec u$ și $\vec v$ formează un unghi de $60^\circ$, iar $|\vec u|=3$ și $|\vec v|=2$. Determinați modulul vectorului $\vec u-2\vec v$.
  finalAnswer: { kind: number, value: 'sqrt(13)' }
  rubric:
    - { requirement: 'Calculează $\vec u\cdot\vec v=3$.', maxPoints: 2 }
    - { requirement: 'Obține $|\vec u-2\vec v|^2=13$, deci modulul este $\sqrt{13}$.', maxPoints: 3 }
  modelAnswer: |-
    Produsul scalar este $3\cdot2\cdot\cos60^\circ=3$. Notăm $\vec w=\vec u-2\vec v$.

    $$\begin{aligned}|\vec w|^2&=|\vec u|^2-4\,\vec u\cdot\vec v+4|\vec v|^2\\&=9-12+16=13\end{aligned}$$

    Modulul cerut este $\sqrt{13}$.
  explanation: Când nu ai coordonate, calculează pătratul modulului ca produs scalar al vectorului cu el însuși.
- id: math-vectors-16
  lessonId: math-vectors
  type: structured
  difficulty: 3
  points: 5
  prompt: În paralelogramul $ABCD$, punctul $M$ este mijlocul laturii $AB$, iar punctul $N$ verifică $\overrightarrow{DN}=\frac23\overrightarrow{DM}$. Determinați numărul real $k$ pentru care $\overrightarrow{AN}=k\overrightarrow{AC}$.
  finalAnswer: { kind: number, value: '1/3' }
  rubric:
    - { requirement: 'Obține $\overrightarrow{AN}=\frac13\overrightarrow{AB}+\frac13\overrightarrow{AD}$.', maxPoints: 3 }
    - { requirement: 'Aplică regula paralelogramului și obține $k=\frac13$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $\overrightarrow{DM}=\frac12\overrightarrow{AB}-\overrightarrow{AD}$, deci:

    $$\begin{aligned}\overrightarrow{AN}&=\overrightarrow{AD}+\frac23\overrightarrow{DM}\\&=\frac13\overrightarrow{AB}+\frac13\overrightarrow{AD}\end{aligned}$$

    Cum $\overrightarrow{AB}+\overrightarrow{AD}=\overrightarrow{AC}$, rezultă $k=\frac13$.
  explanation: Exprimă toți vectorii prin două laturi alăturate. Relația obținută arată și că punctele $A$, $N$ și $C$ sunt coliniare.
- id: math-collinearity-01
  lessonId: math-collinearity
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare teoremă de geometrie a triunghiului cu ceea ce demonstrezi prin reciproca ei.
  pairs:
    - { left: teorema lui Thales, right: două drepte sunt paralele }
    - { left: teorema lui Menelau, right: trei puncte sunt coliniare }
    - { left: teorema lui Ceva, right: trei drepte sunt concurente }
  explanation: Thales compară două rapoarte. Menelau și Ceva folosesc un produs de trei rapoarte, pentru o transversală, respectiv pentru trei ceviene.
- id: math-collinearity-02
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Punctul $M$ se află pe segmentul $AB$ și $\frac{AM}{MB}=\frac34$. Pentru ce număr $t$ are loc egalitatea $\overrightarrow{AM}=t\,\overrightarrow{AB}$?
  answer: $\frac37$
  distractors:
    - { text: '$\frac34$', feedback: 'Acesta este raportul părților, nu raportul față de întregul segment.' }
    - { text: '$\frac47$', feedback: 'Această fracție din segment este $MB$.' }
    - { text: '$\frac73$', feedback: 'Ai împărțit întregul la parte.' }
  explanation: Segmentul are $3+4=7$ părți egale, dintre care $AM$ ocupă trei. Vectorii au același sens.
- id: math-collinearity-03
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Punctele $A$ și $B$ sunt distincte, iar $\overrightarrow{AM}=4\overrightarrow{MB}$. Care este vectorul de poziție al punctului $M$, față de o origine oarecare?
  answer: $\frac15\vec r_A+\frac45\vec r_B$
  distractors:
    - { text: '$\frac45\vec r_A+\frac15\vec r_B$', feedback: 'Punctul este mai aproape de $B$, deci acesta primește coeficientul mai mare.' }
    - { text: '$\frac14\vec r_A+\frac34\vec r_B$', feedback: 'Segmentul are cinci părți egale, nu patru.' }
    - { text: '$-\frac13\vec r_A+\frac43\vec r_B$', feedback: 'Ai folosit raportul $-4$, care dă un punct din afara segmentului.' }
  explanation: În formula $\vec r_M=\frac{\vec r_A+k\,\vec r_B}{1+k}$ înlocuiești $k=4$.
- id: math-collinearity-04
  lessonId: math-collinearity
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Se consideră $A(-2,1)$ și $B(6,13)$. Punctul $M$ cu $\overrightarrow{AM}=3\overrightarrow{MB}$ are abscisa {{1}} și ordonata {{2}}.
  blanks:
    - { kind: number, value: '4' }
    - { kind: number, value: '10' }
  explanation: Cu $k=3$, obții $x_M=\frac{-2+18}4=4$ și $y_M=\frac{1+39}4=10$.
- id: math-collinearity-05
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul $ABC$ are centrul de greutate $G$. Cum se exprimă vectorul de poziție al vârfului $C$, față de o origine oarecare?
  answer: $3\vec r_G-\vec r_A-\vec r_B$
  distractors:
    - { text: '$2\vec r_G-\vec r_A-\vec r_B$', feedback: 'Centrul de greutate este media a trei vectori, nu a doi.' }
    - { text: '$3\vec r_G+\vec r_A+\vec r_B$', feedback: 'Termenii mutați în celălalt membru își schimbă semnul.' }
    - { text: '$\vec r_A+\vec r_B-\vec r_G$', feedback: 'Acesta dă simetricul lui $G$ față de mijlocul laturii $AB$.' }
  explanation: Suma vectorilor de poziție ai vârfurilor este $3\vec r_G$. Din ea îi scazi pe cei ai vârfurilor $A$ și $B$.
- id: math-collinearity-06
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În triunghiul $ABC$, o paralelă la $BC$ taie laturile $AB$ și $AC$ în $M$, respectiv $N$. Dacă $AM=4$, $MB=6$ și $AC=15$, cât este $AN$?
  answer: $6$
  distractors:
    - { text: '$10$', feedback: 'Ai egalat raportul părților cu raportul dintre o parte și întreg.' }
    - { text: '$9$', feedback: 'Aceasta este lungimea segmentului $NC$.' }
    - { text: '$4$', feedback: 'Paralela determină segmente proporționale, nu neapărat egale.' }
  explanation: Din teorema lui Thales, $\frac{AN}{AC}=\frac{AM}{AB}=\frac4{10}$, deci $AN=6$.
- id: math-collinearity-07
  lessonId: math-collinearity
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: În triunghiul $ABC$, dacă $\overrightarrow{AM}=\frac34\overrightarrow{AB}$ și $\overrightarrow{AN}=3\overrightarrow{NC}$, atunci dreptele $MN$ și $BC$ sunt paralele.
  answer: true
  explanation: A doua relație înseamnă $\overrightarrow{AN}=\frac34\overrightarrow{AC}$. Prin scădere, $\overrightarrow{MN}=\frac34\overrightarrow{BC}$.
- id: math-collinearity-08
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul $ABC$ are $AB=6$, $AC=9$ și $BC=10$. Bisectoarea unghiului $A$ taie latura $BC$ în $D$. Cât este $BD$?
  answer: $4$
  distractors:
    - { text: '$6$', feedback: 'Acesta este $DC$, segmentul de lângă latura mai lungă.' }
    - { text: '$5$', feedback: 'Bisectoarea ar fi mediană numai dacă $AB=AC$.' }
    - { text: '$\frac{20}3$', feedback: 'Raportul $\frac23$ compară $BD$ cu $DC$, nu cu $BC$.' }
  explanation: Din teorema bisectoarei, $\frac{BD}{DC}=\frac23$. Segmentul $BD$ este deci $\frac25$ din latura $BC$.
- id: math-collinearity-09
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Punctele $M$, $P$ și $N$ sunt pe laturile $AB$, $BC$, respectiv $CA$ ale unui triunghi, iar $AP$, $BN$ și $CM$ sunt concurente. Dacă $MA=2MB$ și $PB=3PC$, cât este $\frac{NC}{NA}$?
  answer: $\frac16$
  distractors:
    - { text: '$6$', feedback: 'Acesta este raportul invers, $\frac{NA}{NC}$.' }
    - { text: '$\frac23$', feedback: 'Ai inversat raportul de pe latura $AB$.' }
    - { text: '$\frac15$', feedback: 'În teorema lui Ceva rapoartele se înmulțesc, nu se adună.' }
  explanation: Teorema lui Ceva dă $2\cdot3\cdot\frac{NC}{NA}=1$.
- id: math-collinearity-10
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Punctele $M$, $P$ și $N$ se află în interiorul laturilor $AB$, $BC$, respectiv $CA$ ale unui triunghi. Ce rezultă cu siguranță din relația următoare?

    $$\frac{MA}{MB}\cdot\frac{PB}{PC}\cdot\frac{NC}{NA}=1$$
  answer: Dreptele $AP$, $BN$ și $CM$ sunt concurente.
  distractors:
    - { text: 'Punctele $M$, $N$ și $P$ sunt coliniare.', feedback: 'O dreaptă nu poate tăia interiorul tuturor celor trei laturi.' }
    - { text: 'Punctele $M$, $N$ și $P$ sunt mijloacele laturilor.', feedback: 'Produsul poate fi $1$ fără ca fiecare factor să fie $1$.' }
    - { text: 'Dreptele $MN$ și $BC$ sunt paralele.', feedback: 'Acest lucru se întâmplă numai dacă $P$ este mijlocul laturii $BC$.' }
  explanation: Toate punctele sunt pe laturi, deci aplici reciproca teoremei lui Ceva.
- id: math-collinearity-11
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: O dreaptă taie laturile $AB$ și $AC$ ale unui triunghi în $M$, respectiv $N$, iar dreapta $BC$, în $P$. Dacă $MB=2MA$ și $NA=2NC$, cât este $\frac{PB}{PC}$?
  answer: $4$
  distractors:
    - { text: '$\frac14$', feedback: 'Acesta este produsul celorlalte două rapoarte; mai trebuie inversat.' }
    - { text: '$1$', feedback: 'Ai inversat unul dintre rapoartele date.' }
    - { text: '$2$', feedback: 'Ai folosit numai unul dintre cele două rapoarte.' }
  explanation: Teorema lui Menelau dă $\frac12\cdot\frac{PB}{PC}\cdot\frac12=1$, deci raportul este $4$.
- id: math-collinearity-12
  lessonId: math-collinearity
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În planul triunghiului $ABC$, punctul $D$ verifică $\overrightarrow{AD}=\frac53\overrightarrow{AB}+m\,\overrightarrow{AC}$. Pentru ce valoare a lui $m$ sunt coliniare punctele $B$, $C$ și $D$?
  answer: $-\frac23$
  distractors:
    - { text: '$\frac23$', feedback: 'Ai pierdut semnul în calculul $1-\frac53$.' }
    - { text: '$-\frac53$', feedback: 'Dacă suma coeficienților este zero, dreapta $AD$ este paralelă cu $BC$.' }
    - { text: '$\frac35$', feedback: 'Suma coeficienților trebuie să fie $1$, nu produsul lor.' }
  explanation: Cu originea în $A$, un punct se află pe dreapta $BC$ exact când cei doi coeficienți au suma $1$. Rezultă $m=1-\frac53$.
- id: math-collinearity-13
  lessonId: math-collinearity
  type: structured
  difficulty: 3
  points: 5
  prompt: În triunghiul $ABC$, punctele $M$ și $N$ verifică $\overrightarrow{AM}=\frac13\overrightarrow{AB}$ și $\overrightarrow{AN}=\frac12\overrightarrow{AC}$, iar $P$ este simetricul lui $B$ față de $C$. Demonstrați că punctele $M$, $N$ și $P$ sunt coliniare.
  rubric:
    - { requirement: 'Obține $\frac{MA}{MB}=\frac12$, $\frac{PB}{PC}=2$ și $\frac{NC}{NA}=1$ sau descompune $\overrightarrow{MN}$ și $\overrightarrow{MP}$ după două laturi.', maxPoints: 3 }
    - { requirement: 'Deduce coliniaritatea din reciproca teoremei lui Menelau sau din $\overrightarrow{MP}=4\overrightarrow{MN}$.', maxPoints: 2 }
  modelAnswer: |-
    Punctele $M$ și $N$ sunt pe laturi, iar $P$ este pe prelungirea laturii $BC$. Avem $\frac{MA}{MB}=\frac12$, $\frac{PB}{PC}=2$ și $\frac{NC}{NA}=1$.

    Produsul rapoartelor este $1$, deci, din reciproca teoremei lui Menelau, punctele sunt coliniare.
  explanation: Transformă fiecare relație într-un raport între distanțele la capetele laturii și precizează care punct este pe prelungire.

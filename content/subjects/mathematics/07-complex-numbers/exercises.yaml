- id: math-complex-numbers-01
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este conjugatul numărului complex $z=5i-2$?
  answer: $-2-5i$
  distractors:
    - { text: '$2+5i$', feedback: 'Ai schimbat semnul ultimului termen, care este partea reală.' }
    - { text: '$2-5i$', feedback: 'Ai schimbat ambele semne și ai obținut opusul.' }
    - { text: '$5+2i$', feedback: 'Ai citit numărul ca $5-2i$.' }
  explanation: Scrii $z=-2+5i$ și schimbi doar semnul termenului care îl conține pe $i$.
- id: math-complex-numbers-02
  lessonId: math-complex-numbers
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare putere a numărului complex $i$ cu valoarea ei.
  pairs:
    - { left: '$i^{10}$', right: '$-1$' }
    - { left: '$i^{21}$', right: '$i$' }
    - { left: '$i^{100}$', right: '$1$' }
    - { left: '$i^{2027}$', right: '$-i$' }
  explanation: Contează restul împărțirii la $4$. Exponenții $10$, $21$, $100$ și $2027$ dau resturile $2$, $1$, $0$ și $3$.
- id: math-complex-numbers-03
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este modulul numărului complex $z=12-5i$?
  answer: $13$
  distractors:
    - { text: '$17$', feedback: 'Ai adunat modulele celor două părți.' }
    - { text: '$\sqrt{119}$', feedback: 'Ai scăzut pătratele, dar în formula modulului nu intră $i$.' }
    - { text: '$169$', feedback: 'Acesta este pătratul modulului.' }
  explanation: Modulul este $\sqrt{12^2+(-5)^2}=13$.
- id: math-complex-numbers-04
  lessonId: math-complex-numbers
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Produsul dintre un număr complex și conjugatul lui este întotdeauna un număr real.
  answer: true
  explanation: Pentru $z=a+bi$, cu $a$ și $b$ reale, produsul este $a^2+b^2$, adică pătratul modulului.
- id: math-complex-numbers-05
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $(3+2i)(1-4i)$, unde $i^2=-1$?
  answer: $11-10i$
  distractors:
    - { text: '$-5-10i$', feedback: 'Ai înlocuit $i^2$ cu $1$.' }
    - { text: '$3-8i$', feedback: 'Ai înmulțit separat părțile, ca la adunare.' }
    - { text: '$11+14i$', feedback: 'Ai pierdut minusul din produsul $3\cdot(-4i)$.' }
  explanation: Desfaci parantezele și obții $3-12i+2i-8i^2$, adică $11-10i$.
- id: math-complex-numbers-06
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este partea reală a numărului complex $\frac{4+7i}{2+i}$?
  answer: $3$
  distractors:
    - { text: '$2$', feedback: 'Ai împărțit între ele doar părțile reale.' }
    - { text: '$5$', feedback: 'Ai calculat numitorul ca $4-1$, în loc de $4+1$.' }
    - { text: '$15$', feedback: 'După amplificare nu ai mai împărțit la numitor.' }
  explanation: Amplifici cu $2-i$ și obții $\frac{15+10i}{5}=3+2i$.
- id: math-complex-numbers-07
  lessonId: math-complex-numbers
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Calculează $(1+i)^8$, unde $i^2=-1$.
  blanks:
    - { kind: number, value: '16', form: simplified }
  explanation: Cum $(1+i)^2=2i$, puterea este $(2i)^4=16i^4=16$.
- id: math-complex-numbers-08
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru ce număr real $m$ este real numărul complex $(m+6i)(1-2i)$?
  answer: $3$
  distractors:
    - { text: '$-12$', feedback: 'Ai anulat partea reală, nu coeficientul lui $i$.' }
    - { text: '$-3$', feedback: 'Ai pierdut semnul termenului $-2mi$.' }
    - { text: '$0$', feedback: 'Pentru $m=0$, produsul este $12+6i$, care nu este real.' }
  explanation: Produsul este $(m+12)+(6-2m)i$. El este real când $6-2m=0$, adică $m=3$.
- id: math-complex-numbers-09
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este modulul numărului complex $(2-i)^4$?
  answer: $25$
  distractors:
    - { text: '$625$', feedback: 'Ai luat modulul bazei $5$, fără radical.' }
    - { text: '$9$', feedback: 'Ai luat modulul bazei $\sqrt{4-1}$.' }
    - { text: '$17$', feedback: 'Ai ridicat separat fiecare termen la puterea a patra.' }
  explanation: Modulul puterii este puterea modulului, deci obții $(\sqrt5)^4=25$.
- id: math-complex-numbers-10
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Punctele $A$ și $B$ au afixele $3+2i$ și $3-2i$. Față de ce sunt simetrice cele două puncte?
  answer: Față de axa $Ox$
  distractors:
    - { text: 'Față de axa $Oy$', feedback: 'Această simetrie ar schimba semnul părții reale.' }
    - { text: 'Față de origine', feedback: 'Față de origine sunt simetrice punctele cu afixe opuse.' }
    - { text: 'Față de dreapta $y=x$', feedback: 'Această simetrie ar schimba coordonatele între ele.' }
  explanation: Afixele sunt conjugate. Punctele $A(3,2)$ și $B(3,-2)$ au aceeași abscisă și ordonate opuse.
- id: math-complex-numbers-11
  lessonId: math-complex-numbers
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră numărul complex $z=3-i$. Determinați numărul real $a=z^2+6i$.
  finalAnswer: { kind: number, value: '8', form: simplified }
  rubric:
    - { requirement: 'Obține $z^2=8-6i$.', maxPoints: 3 }
    - { requirement: 'Obține $a=8$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $z^2=9-6i+i^2=8-6i$.

    Atunci $a=8-6i+6i=8$.
  explanation: Aplică formula pătratului unei diferențe, apoi înlocuiește $i^2$ cu $-1$.
- id: math-complex-numbers-12
  lessonId: math-complex-numbers
  type: structured
  difficulty: 2
  points: 5
  prompt: Rezolvați în mulțimea numerelor complexe ecuația $z^2-4z+13=0$.
  finalAnswer: { kind: solutionSet, value: '2-3i; 2+3i' }
  rubric:
    - { requirement: 'Calculează $\Delta=-36$.', maxPoints: 2 }
    - { requirement: 'Obține soluțiile $2-3i$ și $2+3i$.', maxPoints: 3 }
  modelAnswer: |-
    Discriminantul este $\Delta=16-52=-36$.

    $$z_{1,2}=\frac{4\pm6i}{2}=2\pm3i$$
  explanation: Pentru un discriminant negativ, în locul radicalului din formula obișnuită scrii $i\sqrt{-\Delta}$. Împarte la $2a$ ambii termeni.
- id: math-complex-numbers-13
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ecuația $z^2+pz+q=0$, cu $p$ și $q$ reale, are soluția $1+3i$. Care sunt coeficienții?
  answer: $p=-2$, $q=10$
  distractors:
    - { text: '$p=2$, $q=10$', feedback: 'Suma soluțiilor este $-p$, nu $p$.' }
    - { text: '$p=-2$, $q=-8$', feedback: 'În produsul soluțiilor ai luat $i^2=1$.' }
    - { text: '$p=-10$, $q=2$', feedback: 'Ai inversat suma cu produsul.' }
  explanation: Cealaltă soluție este conjugatul $1-3i$. Suma este $2$, iar produsul este $10$, deci $p=-2$ și $q=10$.
- id: math-complex-numbers-14
  lessonId: math-complex-numbers
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cât este suma $i+i^2+i^3+\dots+i^{30}$, unde $i^2=-1$?
  answer: $-1+i$
  distractors:
    - { text: '$0$', feedback: 'Cei $30$ de termeni nu se împart exact în grupe de câte patru.' }
    - { text: '$1+i$', feedback: 'Ai început ciclul puterilor cu $i^0$, deși primul termen este $i$.' }
    - { text: '$-1$', feedback: 'Acesta este doar ultimul termen.' }
  explanation: Primii $28$ de termeni formează șapte grupe cu suma zero. Rămâne $i^{29}+i^{30}=i-1$.
- id: math-complex-numbers-15
  lessonId: math-complex-numbers
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați numărul complex $z$ pentru care $2z+i\overline z=4-i$, unde $\overline z$ este conjugatul lui $z$.
  finalAnswer: { kind: number, value: '3-2i' }
  rubric:
    - { requirement: 'Scrie $z=a+bi$, cu $a$ și $b$ reale, și obține $2a+b=4$ și $a+2b=-1$.', maxPoints: 3 }
    - { requirement: 'Obține $a=3$ și $b=-2$, deci $z=3-2i$.', maxPoints: 2 }
  modelAnswer: |-
    Fie $z=a+bi$, cu $a$ și $b$ reale. Atunci $i\overline z=b+ai$, iar ecuația devine:

    $$(2a+b)+(a+2b)i=4-i$$

    Din $2a+b=4$ și $a+2b=-1$ obținem $a=3$ și $b=-2$, deci $z=3-2i$.
  explanation: Grupează separat termenii reali și pe cei cu $i$. Egalitatea numerelor complexe devine un sistem de două ecuații reale.
- id: math-complex-numbers-16
  lessonId: math-complex-numbers
  type: structured
  difficulty: 3
  points: 5
  prompt: Numărul complex $z$ verifică $z^2+z+1=0$. Determinați numărul $z^{20}+z^{10}+4$.
  finalAnswer: { kind: number, value: '3' }
  rubric:
    - { requirement: 'Arată că $z^3=1$.', maxPoints: 2 }
    - { requirement: 'Reduce expresia la $z^2+z+4$ și obține $3$.', maxPoints: 3 }
  modelAnswer: |-
    Înmulțind relația cu $z-1$, obținem $z^3-1=0$, deci $z^3=1$.

    Atunci $z^{20}=(z^3)^6\cdot z^2=z^2$ și $z^{10}=(z^3)^3\cdot z=z$.

    Numărul este $z^2+z+4=-1+4=3$.
  explanation: Nu este nevoie să rezolvi ecuația. Din $z^3=1$ rezultă că puterile se repetă din trei în trei.

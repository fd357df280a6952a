- id: math-matrices-01
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Matricea $A$ are tipul $(2,3)$, iar $B$ are tipul $(3,4)$. Ce tip are $AB$?
  answer: $(2,4)$
  distractors:
    - text: $(4,2)$
      feedback: Ai inversat liniile cu coloanele.
    - text: $(3,3)$
      feedback: Dimensiunile egale arată doar că produsul există.
    - text: $(6,12)$
      feedback: Dimensiunile nu se înmulțesc.
  explanation: Produsul are câte linii are $A$ și câte coloane are $B$.

- id: math-matrices-02
  lessonId: math-matrices
  type: matching
  difficulty: 1
  points: 5
  prompt: Pentru $A=\begin{pmatrix}1&3\\0&1\end{pmatrix}$, asociază fiecare operație cu rezultatul ei.
  pairs:
    - { left: '$A^t$', right: '$\begin{pmatrix}1&0\\3&1\end{pmatrix}$' }
    - { left: '$2A$', right: '$\begin{pmatrix}2&6\\0&2\end{pmatrix}$' }
    - { left: '$A^2$', right: '$\begin{pmatrix}1&6\\0&1\end{pmatrix}$' }
    - { left: '$A+I_2$', right: '$\begin{pmatrix}2&3\\0&2\end{pmatrix}$' }
  explanation: Transpunerea face din linii coloane, $2A$ dublează toate elementele, $A^2$ se calculează linie cu coloană, iar $I_2$ adaugă $1$ doar pe diagonală.

- id: math-matrices-03
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este urma matricei $\begin{pmatrix}4&2\\1&5\end{pmatrix}$?
  answer: $9$
  distractors:
    - text: $18$
      feedback: Acesta este determinantul.
    - text: $12$
      feedback: Ai adunat toate elementele.
    - text: $3$
      feedback: Ai folosit diagonala secundară.
  explanation: 'Urma este suma de pe diagonala principală: $4+5=9$.'

- id: math-matrices-04
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $A=\begin{pmatrix}1&2\\0&3\end{pmatrix}$ și $B=\begin{pmatrix}2&1\\1&0\end{pmatrix}$. Cât este $AB$?
  answer: $\begin{pmatrix}4&1\\3&0\end{pmatrix}$
  distractors:
    - text: $\begin{pmatrix}2&7\\1&2\end{pmatrix}$
      feedback: Ai calculat $BA$.
    - text: $\begin{pmatrix}2&2\\0&0\end{pmatrix}$
      feedback: Ai înmulțit element cu element.
    - text: $\begin{pmatrix}4&3\\1&0\end{pmatrix}$
      feedback: Ai așezat rezultatele pe coloane, în loc de linii.
  explanation: Prima linie conține $1\cdot2+2\cdot1=4$ și $1\cdot1+2\cdot0=1$. La fel obții a doua linie, cu $3$ și $0$.

- id: math-matrices-05
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea numerelor reale $x$ pentru care matricele $\begin{pmatrix} x^2&1\\x+1&0\end{pmatrix}$ și $\begin{pmatrix}9&1\\-2&0\end{pmatrix}$ sunt egale?
  answer: $\{-3\}$
  distractors:
    - text: $\{-3,3\}$
      feedback: Ai folosit doar egalitatea $x^2=9$.
    - text: $\{3\}$
      feedback: Pentru $x=3$ obții $x+1=4$, nu $-2$.
    - text: $\varnothing$
      feedback: Ecuația $x^2=9$ are și o soluție negativă.
  explanation: Condițiile $x^2=9$ și $x+1=-2$ trebuie îndeplinite simultan, deci $x=-3$.

- id: math-matrices-06
  lessonId: math-matrices
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Există o matrice nenulă $A\in\mathcal{M}_2(\mathbb{R})$ cu $A^2=O_2$.
  answer: true
  explanation: Un exemplu este $\begin{pmatrix}0&1\\0&0\end{pmatrix}$. La matrice, un produs poate fi nul fără ca vreun factor să fie nul.

- id: math-matrices-07
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cu ce este egal $(A+B)(A-B)$ pentru orice matrice $A,B\in\mathcal{M}_2(\mathbb{R})$?
  answer: $A^2-AB+BA-B^2$
  distractors:
    - text: $A^2-B^2$
      feedback: Formula cere ca $AB=BA$.
    - text: $A^2+AB-BA-B^2$
      feedback: Ai schimbat ordinea parantezelor.
    - text: $A^2-AB-BA+B^2$
      feedback: Aceasta este dezvoltarea lui $(A-B)^2$.
  explanation: 'Desfaci parantezele păstrând ordinea factorilor: $A(A-B)+B(A-B)$.'

- id: math-matrices-08
  lessonId: math-matrices
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Află matricea $X$ pentru care $2X+I_2=\begin{pmatrix}5&4\\-2&7\end{pmatrix}$.
  blanks:
    - { kind: matrix, value: '[[2, 2], [-1, 3]]' }
  explanation: Scazi $1$ doar pe diagonala principală și obții $2X=\begin{pmatrix}4&4\\-2&6\end{pmatrix}$, apoi împarți fiecare element la $2$.

- id: math-matrices-09
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: O matrice nenulă verifică $A^2=3A$. Cu ce este egală $A^4$?
  answer: $27A$
  distractors:
    - text: $81A$
      feedback: Coeficientul este $3^{n-1}$, nu $3^n$.
    - text: $9A$
      feedback: $(3A)^2$ este $9A^2$, nu $9A$.
    - text: $6A$
      feedback: Ai dublat $A^2$, în loc să o ridici la pătrat.
  explanation: Avem $A^4=(3A)^2=9A^2=27A$.

- id: math-matrices-10
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $A=\begin{pmatrix}2&1\\3&4\end{pmatrix}$. Pentru ce număr real $k$ avem $A^2-6A=kI_2$?
  answer: $-5$
  distractors:
    - text: $5$
      feedback: Determinantul apare cu semnul minus în membrul drept.
    - text: $-8$
      feedback: Ai ridicat doar primul element la pătrat, fără a înmulți matricele.
    - text: $-11$
      feedback: În relația Cayley–Hamilton apare $ad-bc$, nu $ad+bc$.
  explanation: Din $A^2=\begin{pmatrix}7&6\\18&19\end{pmatrix}$ rezultă $A^2-6A=-5I_2$.

- id: math-matrices-11
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $A=\begin{pmatrix}0&-1\\1&0\end{pmatrix}$. Cu ce este egală suma $A+A^2+\dots+A^{10}$?
  answer: $A-I_2$
  distractors:
    - text: $A+I_2$
      feedback: $A^2$ este $-I_2$, nu $I_2$.
    - text: $O_2$
      feedback: Se reduc doar primii opt termeni.
    - text: $5A-5I_2$
      feedback: Puterile se repetă din patru în patru, nu din două în două.
  explanation: Puterile sunt $A,-I_2,-A,I_2$, apoi se repetă. Fiecare grup de patru are suma nulă și rămâne $A^9+A^{10}=A-I_2$.

- id: math-matrices-12
  lessonId: math-matrices
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Matricea nenulă $B$ verifică $B^2=O_2$. Cu ce este egală $(2I_2+B)^3$?
  answer: $8I_2+12B$
  distractors:
    - text: $8I_2+3B$
      feedback: Ai uitat factorul $2^2$ din al doilea termen.
    - text: $8I_2+6B$
      feedback: Coeficientul $6$ este al lui $B^2$.
    - text: $8I_2+19B$
      feedback: Ai folosit $B^2=B$ în loc de $B^2=O_2$.
  explanation: Matricele $I_2$ și $B$ comută, deci cubul este $8I_2+12B+6B^2+B^3$. Ultimii doi termeni sunt nuli.

- id: math-matrices-13
  lessonId: math-matrices
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră $A=\begin{pmatrix}2&-1\\2&-1\end{pmatrix}$ și $X(a)=I_2+aA$. Determinați numerele reale $a$ pentru care $X(a)\cdot X(a)=X(8)$.
  finalAnswer: { kind: solutionSet, value: '-4; 2' }
  rubric:
    - requirement: Arată că $A^2=A$ și că produsul este $X(a^2+2a)$.
      maxPoints: 3
    - requirement: Din $a^2+2a=8$ obține $a=-4$ sau $a=2$.
      maxPoints: 2
  modelAnswer: |-
    Prin calcul, $A^2=A$. Produsul este $I_2+2aA+a^2A^2$, adică $X(a^2+2a)$.
    Cum $A\ne O_2$, egalitatea revine la $a^2+2a-8=0$, de unde $a=-4$ sau $a=2$.
  explanation: Calculează întâi $A^2$, apoi desfă parantezele. Ecuația cu matrice devine una de gradul al doilea.

- id: math-matrices-14
  lessonId: math-matrices
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră matricea $A(x)=\begin{pmatrix}1&2x\\0&1\end{pmatrix}$, unde $x$ este număr real. Determinați matricea $A(1)\cdot A(2)\cdot\ldots\cdot A(10)$.
  finalAnswer: { kind: matrix, value: '[[1, 110], [0, 1]]' }
  rubric:
    - requirement: Arată că $A(x)A(y)=A(x+y)$.
      maxPoints: 2
    - requirement: Deduce că produsul este $A(55)$ și scrie matricea.
      maxPoints: 3
  modelAnswer: |-
    Înmulțind, $A(x)A(y)=\begin{pmatrix}1&2x+2y\\0&1\end{pmatrix}$, adică $A(x+y)$.
    Cum $1+2+\dots+10=55$, produsul este $A(55)=\begin{pmatrix}1&110\\0&1\end{pmatrix}$.
  explanation: Pentru un produs lung, găsește mai întâi regula de înmulțire a două matrice din familie.

- id: math-determinants-01
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este determinantul $\begin{vmatrix}3&-2\\4&5\end{vmatrix}$?
  answer: $23$
  distractors:
    - text: $7$
      feedback: Scăderea lui $-8$ înseamnă adunarea lui $8$.
    - text: $-23$
      feedback: Ai scăzut diagonalele în ordine inversă.
    - text: $8$
      feedback: Aceasta este urma matricei.
  explanation: Calculezi $3\cdot5-(-2)\cdot4=23$.

- id: math-determinants-02
  lessonId: math-determinants
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Pentru orice $A,B\in\mathcal{M}_2(\mathbb{R})$, numărul $\det(A+B)$ este egal cu $\det A+\det B$.
  answer: false
  explanation: Pentru $A=B=I_2$, determinantul sumei este $4$, iar suma determinanților este $2$.

- id: math-determinants-03
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este determinantul de ordinul trei $\begin{vmatrix}2&1&0\\1&3&1\\1&2&2\end{vmatrix}$?
  answer: $7$
  distractors:
    - text: $19$
      feedback: Ai adunat toate cele șase produse.
    - text: $12$
      feedback: Ai înmulțit doar elementele diagonalei principale.
    - text: $-7$
      feedback: Ai inversat semnele celor două grupe de produse.
  explanation: Cu regula lui Sarrus obții $12+0+1-0-4-2=7$.

- id: math-determinants-04
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Matricea $A$ are ordinul $3$ și $\det A=5$. Cât este $\det(2A)$?
  answer: $40$
  distractors:
    - text: $10$
      feedback: Factorul $2$ iese de pe fiecare linie, nu o singură dată.
    - text: $30$
      feedback: Ai folosit $2\cdot3$ în loc de $2^3$.
    - text: $20$
      feedback: Factorul $2^2$ corespunde ordinului doi.
  explanation: Toate cele trei linii se dublează, deci $\det(2A)=2^3\cdot5=40$.

- id: math-determinants-05
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea tuturor numerelor reale $m$ pentru care $\begin{pmatrix} m&3\\2&m-1\end{pmatrix}$ este inversabilă?
  answer: $\mathbb{R}\setminus\{-2,3\}$
  distractors:
    - text: $\{-2,3\}$
      feedback: Pentru aceste valori matricea nu este inversabilă.
    - text: $\mathbb{R}\setminus\{-3,2\}$
      feedback: Ai greșit semnele rădăcinilor, care au suma $1$.
    - text: $\mathbb{R}\setminus\{0,1\}$
      feedback: Ai omis produsul de pe diagonala secundară.
  explanation: Determinantul $m^2-m-6$ trebuie să fie nenul, deci $m\ne-2$ și $m\ne3$.

- id: math-determinants-06
  lessonId: math-determinants
  type: matching
  difficulty: 2
  points: 5
  prompt: Matricea $A$ are ordinul $3$ și $\det A=4$. Asociază fiecare determinant cu valoarea lui.
  pairs:
    - { left: '$\det(A^t)$', right: '$4$' }
    - { left: '$\det(A^2)$', right: '$16$' }
    - { left: '$\det(A^{-1})$', right: '$\frac14$' }
    - { left: '$\det(-A)$', right: '$-4$' }
  explanation: Transpunerea păstrează determinantul, determinantul produsului este produsul determinanților, iar $\det(-A)=(-1)^3\det A$.

- id: math-determinants-07
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este inversa matricei $\begin{pmatrix}3&1\\5&2\end{pmatrix}$?
  answer: $\begin{pmatrix}2&-1\\-5&3\end{pmatrix}$
  distractors:
    - text: $\begin{pmatrix}2&-5\\-1&3\end{pmatrix}$
      feedback: Ai uitat transpunerea.
    - text: $\begin{pmatrix}3&-1\\-5&2\end{pmatrix}$
      feedback: Nu ai schimbat între ele elementele diagonalei principale.
    - text: $\begin{pmatrix}-2&1\\5&-3\end{pmatrix}$
      feedback: Determinantul este $1$, nu $-1$.
  explanation: Determinantul este $1$. Schimbi între ele numerele $3$ și $2$, iar celorlalte le schimbi semnul.

- id: math-determinants-08
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este complementul algebric al elementului $a_{12}$ din $\begin{pmatrix}1&3&2\\4&0&1\\2&5&3\end{pmatrix}$?
  answer: $-10$
  distractors:
    - text: $10$
      feedback: Acesta este minorul, fără semnul $(-1)^{1+2}$.
    - text: $-30$
      feedback: Complementul nu se înmulțește cu elementul însuși.
    - text: $1$
      feedback: Acesta este complementul lui $a_{21}$.
  explanation: Tai prima linie și a doua coloană. Minorul este $4\cdot3-1\cdot2=10$, iar semnul este minus.

- id: math-determinants-09
  lessonId: math-determinants
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Folosind un determinant, află numărul real $a$ pentru care $A(1,2)$, $B(3,8)$ și $C(a,14)$ sunt coliniare.
  blanks:
    - { kind: number, value: '5' }
  explanation: Condiția $\begin{vmatrix}1&2&1\\3&8&1\\a&14&1\end{vmatrix}=0$ devine $30-6a=0$, deci $a=5$.

- id: math-determinants-10
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arie are triunghiul cu vârfurile $A(1,1)$, $B(2,5)$ și $C(5,3)$?
  answer: $7$
  distractors:
    - text: $14$
      feedback: Ai uitat factorul $\frac12$.
    - text: $-7$
      feedback: Ai uitat modulul; aria este pozitivă.
    - text: $28$
      feedback: Ai înmulțit cu $2$, în loc să împarți.
  explanation: Determinantul coordonatelor este $\Delta=-14$, deci aria este $\frac12|\Delta|=7$.

- id: math-determinants-11
  lessonId: math-determinants
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră matricea $A=\begin{pmatrix}1&2&0\\0&1&3\\0&0&1\end{pmatrix}$. Determinați inversa matricei $A$.
  finalAnswer: { kind: matrix, value: '[[1, -2, 6], [0, 1, -3], [0, 0, 1]]' }
  rubric:
    - requirement: Obține $\det A=1$ și deduce că $A$ este inversabilă.
      maxPoints: 2
    - requirement: Calculează adjuncta și scrie inversa.
      maxPoints: 3
  modelAnswer: |-
    Avem $\det A=1\ne0$, deci $A^{-1}=A^*$.
    Înlocuim fiecare element din $A^t=\begin{pmatrix}1&0&0\\2&1&0\\0&3&1\end{pmatrix}$ cu complementul său algebric și obținem $A^{-1}=\begin{pmatrix}1&-2&6\\0&1&-3\\0&0&1\end{pmatrix}$.
  explanation: Semnele complemenților alternează. Verifică la sfârșit că $A\cdot A^{-1}=I_3$.

- id: math-determinants-12
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Matricea $A$ verifică $A^2-3A+I_2=O_2$. Care este inversa ei?
  answer: $3I_2-A$
  distractors:
    - text: $A-3I_2$
      feedback: Produsul $A(A-3I_2)$ este $-I_2$.
    - text: $A+3I_2$
      feedback: Nu ai schimbat semnul lui $A^2$ la mutarea în celălalt membru.
    - text: $3A-I_2$
      feedback: Aceasta este $A^2$.
  explanation: Din $3A-A^2=I_2$ rezultă $A(3I_2-A)=I_2$ și $(3I_2-A)A=I_2$.

- id: math-determinants-13
  lessonId: math-determinants
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este forma descompusă a determinantului $\begin{vmatrix} x&1&1\\1&x&1\\1&1&x\end{vmatrix}$?
  answer: $(x+2)(x-1)^2$
  distractors:
    - text: $(x-2)(x+1)^2$
      feedback: Pentru $x=1$ liniile sunt egale, deci rezultatul trebuie să fie zero.
    - text: $(x+2)^2(x-1)$
      feedback: Factorul $x+2$ iese de pe o singură linie.
    - text: $(x+2)(x^2-1)$
      feedback: Produsul $(x-1)(x-1)$ nu este $x^2-1$.
  explanation: Aduni celelalte linii la prima și scoți factorul $x+2$. Scazi apoi prima linie din celelalte, iar pe diagonală rămân $1$, $x-1$, $x-1$.

- id: math-determinants-14
  lessonId: math-determinants
  type: structured
  difficulty: 3
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(1,0)$, $B(3,2)$ și $C(a,2a)$. Determinați numerele reale $a$ pentru care aria triunghiului $ABC$ este egală cu $4$.
  finalAnswer: { kind: solutionSet, value: '-5; 3' }
  rubric:
    - requirement: Calculează $\Delta=2a+2$ și scrie aria $|a+1|$.
      maxPoints: 3
    - requirement: Obține $a=-5$ sau $a=3$.
      maxPoints: 2
  modelAnswer: |-
    Avem $\Delta=\begin{vmatrix}1&0&1\\3&2&1\\a&2a&1\end{vmatrix}=2a+2$, deci aria este $|a+1|$.
    Din $|a+1|=4$ rezultă $a=-5$ sau $a=3$.
  explanation: Modulul dă două soluții, câte un punct de fiecare parte a dreptei $AB$.

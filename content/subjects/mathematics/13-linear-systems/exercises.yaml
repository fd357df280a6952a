- id: math-cramer-rule-01
  lessonId: math-cramer-rule
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare tip de sistem liniar cu numărul soluțiilor sale reale.
  pairs:
    - { left: compatibil determinat, right: exact o soluție }
    - { left: compatibil nedeterminat, right: o infinitate de soluții }
    - { left: incompatibil, right: nicio soluție }
  explanation: „Compatibil” înseamnă că există soluții, iar „determinat” înseamnă că soluția este unică.

- id: math-cramer-rule-02
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: La un sistem cu două necunoscute ai obținut $\Delta=-2$, $\Delta_x=6$ și $\Delta_y=-4$. Care este soluția $(x,y)$?
  answer: $(-3,2)$
  distractors:
    - text: $(3,-2)$
      feedback: Ai împărțit la $2$, nu la $-2$.
    - text: $\left(-\frac13,\frac12\right)$
      feedback: Ai răsturnat rapoartele; $\Delta$ stă la numitor.
    - text: $(-12,8)$
      feedback: Ai înmulțit cu $\Delta$, în loc să împarți.
  explanation: Din regula lui Cramer, $x=\frac{6}{-2}=-3$ și $y=\frac{-4}{-2}=2$.

- id: math-cramer-rule-03
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este matricea sistemului $\begin{cases} 3y+2x=1\\x=5\end{cases}$, cu necunoscutele în ordinea $x,y$?
  answer: $\begin{pmatrix}2&3\\1&0\end{pmatrix}$
  distractors:
    - text: $\begin{pmatrix}3&2\\1&0\end{pmatrix}$
      feedback: Nu ai ordonat necunoscutele în prima ecuație.
    - text: $\begin{pmatrix}2&3\\1&5\end{pmatrix}$
      feedback: Termenul liber nu intră în matricea sistemului.
    - text: $\begin{pmatrix}2&1\\3&0\end{pmatrix}$
      feedback: Fiecare ecuație dă o linie, nu o coloană.
  explanation: Scrii ecuațiile sub forma $2x+3y=1$ și $1\cdot x+0\cdot y=5$, apoi copiezi coeficienții pe linii.

- id: math-cramer-rule-04
  lessonId: math-cramer-rule
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Dacă determinantul matricei unui sistem liniar este $0$, atunci sistemul nu are nicio soluție.
  answer: false
  explanation: Sistemul poate avea și o infinitate de soluții, cum se întâmplă cu ecuațiile $x+y=1$ și $2x+2y=2$.

- id: math-cramer-rule-05
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Aplici regula lui Cramer sistemului $\begin{cases}2x+3y=8\\x+4y=9\end{cases}$. Cât este $\Delta_y$?
  answer: $10$
  distractors:
    - text: $5$
      feedback: Ai înlocuit prima coloană și ai obținut $\Delta_x$.
    - text: $-10$
      feedback: Ai schimbat ordinea coloanelor.
    - text: $2$
      feedback: Aceasta este valoarea lui $y$, nu a determinantului.
  explanation: 'Termenii liberi înlocuiesc a doua coloană: $\Delta_y=\begin{vmatrix}2&8\\1&9\end{vmatrix}=10$.'

- id: math-cramer-rule-06
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea tuturor numerelor reale $m$ pentru care sistemul $\begin{cases} mx+9y=1\\x+my=2\end{cases}$ are soluție unică?
  answer: $\mathbb{R}\setminus\{-3,3\}$
  distractors:
    - text: $\mathbb{R}\setminus\{3\}$
      feedback: Determinantul se anulează și pentru $m=-3$.
    - text: $\{-3,3\}$
      feedback: Tocmai aceste valori trebuie excluse.
    - text: $\mathbb{R}\setminus\{0\}$
      feedback: Determinantul trebuie să fie nenul, nu coeficientul $m$.
  explanation: Soluția este unică exact când $\Delta=m^2-9\ne0$.

- id: math-cramer-rule-07
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Tripletul $(1,2,-1)$ este soluție a sistemului $\begin{cases} x+y+z=2\\ax+y-z=7\\x+by+2z=5\end{cases}$. Care este perechea $(a,b)$?
  answer: $(4,3)$
  distractors:
    - text: $(6,1)$
      feedback: Ai înlocuit $z$ cu $1$, nu cu $-1$.
    - text: $(4,6)$
      feedback: Ai ajuns la $2b=6$, dar nu ai împărțit la $2$.
    - text: $(6,3)$
      feedback: Termenul $-z$ este egal cu $1$, nu cu $-1$.
  explanation: Înlocuiești soluția în ecuații. Din $a+2+1=7$ rezultă $a=4$, iar din $1+2b-2=5$ rezultă $b=3$.

- id: math-cramer-rule-08
  lessonId: math-cramer-rule
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Rezolvă cu regula lui Cramer sistemul $\begin{cases}3x+2y=4\\5x+4y=6\end{cases}$. Obții $x=$ {{1}} și $y=$ {{2}}.
  blanks:
    - { kind: number, value: '2' }
    - { kind: number, value: '-1' }
  explanation: Avem $\Delta=2$, $\Delta_x=16-12=4$ și $\Delta_y=18-20=-2$, deci $x=2$ și $y=-1$.

- id: math-cramer-rule-09
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Matricele $A$, $B$ și $C$ au ordinul $2$, iar $A$ și $B$ sunt inversabile. Care este soluția ecuației $AXB=C$?
  answer: $X=A^{-1}CB^{-1}$
  distractors:
    - text: $X=B^{-1}CA^{-1}$
      feedback: Aceasta este soluția ecuației $BXA=C$.
    - text: $X=B^{-1}A^{-1}C$
      feedback: Aceasta este soluția ecuației $ABX=C$.
    - text: $X=CB^{-1}A^{-1}$
      feedback: Aceasta este soluția ecuației $XAB=C$.
  explanation: Înmulțești ambii membri la stânga cu $A^{-1}$ și la dreapta cu $B^{-1}$.

- id: math-cramer-rule-10
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $A,B,X\in\mathcal{M}_2(\mathbb{R})$. Care egalitate este întotdeauna echivalentă cu $XA=3X+B$?
  answer: $X(A-3I_2)=B$
  distractors:
    - text: $(A-3I_2)X=B$
      feedback: Matricea $X$ trebuie să rămână la stânga lui $A$.
    - text: $X(A+3I_2)=B$
      feedback: Termenul $3X$ își schimbă semnul când trece în stânga.
    - text: $X(3I_2-A)=B$
      feedback: Acest produs este egal cu $-B$.
  explanation: Scrii $XA-3X=B$ și dai factor comun la stânga, folosind $3X=X\cdot3I_2$.

- id: math-cramer-rule-11
  lessonId: math-cramer-rule
  type: structured
  difficulty: 2
  points: 5
  prompt: |-
    Determinați soluția $(x,y,z)$ a sistemului:

    $$\begin{cases} x+y+z=4\\2x-y+z=8\\x+2y-z=-3\end{cases}$$
  finalAnswer: { kind: tuple, value: '2; -1; 3' }
  rubric:
    - requirement: Obține $\Delta=7$ și deduce că soluția este unică.
      maxPoints: 2
    - requirement: Obține $x=2$, $y=-1$ și $z=3$.
      maxPoints: 3
  modelAnswer: |-
    Determinantul matricei sistemului este $\Delta=7\ne0$, deci aplicăm regula lui Cramer.

    $$\Delta_x=\begin{vmatrix}4&1&1\\8&-1&1\\-3&2&-1\end{vmatrix}=14$$

    La fel, $\Delta_y=-7$ și $\Delta_z=21$. Împărțind la $7$, obținem soluția $(2,-1,3)$.
  explanation: Termenii liberi înlocuiesc, pe rând, câte o coloană. Metoda reducerii primește același punctaj.

- id: math-cramer-rule-12
  lessonId: math-cramer-rule
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră matricele $A=\begin{pmatrix}1&2\\2&5\end{pmatrix}$ și $B=\begin{pmatrix}3&0\\7&-1\end{pmatrix}$. Determinați matricea $X\in\mathcal{M}_2(\mathbb{R})$ pentru care $AX=B$.
  finalAnswer: { kind: matrix, value: '[[1, 2], [1, -1]]' }
  rubric:
    - requirement: Arată că $A$ este inversabilă și determină $A^{-1}$.
      maxPoints: 3
    - requirement: Calculează $X=A^{-1}B$.
      maxPoints: 2
  modelAnswer: |-
    Avem $\det A=1\ne0$, deci există $A^{-1}=\begin{pmatrix}5&-2\\-2&1\end{pmatrix}$.
    Înmulțim la stânga cu inversa și obținem $X=A^{-1}B$, adică $X=\begin{pmatrix}1&2\\1&-1\end{pmatrix}$.
  explanation: Matricea $A$ se află la stânga necunoscutei, deci inversa se scrie la stânga lui $B$.

- id: math-cramer-rule-13
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Pentru ce număr real $m$ are soluții nenule sistemul $\begin{cases} x+y+z=0\\x+2y+4z=0\\x+3y+mz=0\end{cases}$?
  answer: $7$
  distractors:
    - text: $0$
      feedback: Trebuie să fie nul determinantul, nu coeficientul $m$.
    - text: $-7$
      feedback: Din $m-7=0$ rezultă $m=7$.
    - text: $5$
      feedback: A treia linie nu este suma primelor două; verifică și coeficientul lui $x$.
  explanation: Un sistem omogen cu matrice pătratică are soluții nenule exact când determinantul este zero. Aici $\Delta=m-7$.

- id: math-cramer-rule-14
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea numerelor reale $a$ pentru care sistemul $\begin{cases} ax+4y=2\\x+ay=1\end{cases}$ nu are soluții?
  answer: $\{-2\}$
  distractors:
    - text: $\{2\}$
      feedback: Pentru $a=2$, prima ecuație este dublul celei de-a doua și există o infinitate de soluții.
    - text: $\{-2,2\}$
      feedback: Un determinant nul nu înseamnă neapărat că sistemul este incompatibil.
    - text: $\{0\}$
      feedback: Pentru $a=0$, determinantul este $-4$ și soluția este unică.
  explanation: Determinantul $a^2-4$ se anulează pentru $a=\pm2$. Pentru $a=2$, ecuațiile sunt echivalente. Pentru $a=-2$, ele devin $x-2y=-1$ și $x-2y=1$, deci se contrazic.

- id: math-cramer-rule-15
  lessonId: math-cramer-rule
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Se consideră sistemul de mai jos, unde $a$ este număr întreg, $a\ne1$.

    $$\begin{cases} x+y+z=2\\x+2y+z=3\\x+y+az=5\end{cases}$$

    Determinați valorile lui $a$ pentru care soluția sistemului are toate componentele întregi.
  finalAnswer: { kind: solutionSet, value: '-2; 0; 2; 4' }
  rubric:
    - requirement: Obține $y=1$, $z=\frac3{a-1}$ și $x=1-z$.
      maxPoints: 3
    - requirement: Din condiția ca $a-1$ să dividă $3$ obține $a\in\{-2,0,2,4\}$.
      maxPoints: 2
  modelAnswer: |-
    Determinantul este $a-1\ne0$, deci soluția este unică. Scăzând prima ecuație din celelalte, obținem $y=1$ și $z=\frac3{a-1}$, apoi $x=1-z$.
    Componentele sunt întregi exact când $a-1\in\{-3,-1,1,3\}$, adică pentru $a\in\{-2,0,2,4\}$.
  explanation: Rezolvi sistemul în funcție de parametru, apoi impui divizibilitatea. Nu uita divizorii negativi.

- id: math-rank-compatibility-01
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este cel mai mare rang pe care îl poate avea o matrice cu $3$ linii și $5$ coloane?
  answer: $3$
  distractors:
    - text: $5$
      feedback: Un minor de ordinul $5$ ar avea nevoie de cinci linii.
    - text: $15$
      feedback: Acesta este numărul elementelor.
    - text: $2$
      feedback: Rangul nu este diferența dintre dimensiuni.
  explanation: Minorii sunt determinanți ai unor matrice pătratice, deci ordinul lor nu poate depăși dimensiunea mai mică.

- id: math-rank-compatibility-02
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Un sistem liniar cu $n$ necunoscute are matricea $A$ și matricea extinsă $\overline{A}$. Care condiție este echivalentă cu compatibilitatea lui?
  answer: $\operatorname{rang} A=\operatorname{rang}\overline{A}$
  distractors:
    - text: $\operatorname{rang} A<\operatorname{rang}\overline{A}$
      feedback: Aceasta este condiția de incompatibilitate.
    - text: $\operatorname{rang}\overline{A}=n$
      feedback: Un sistem compatibil nedeterminat are rangul mai mic decât $n$.
    - text: $\operatorname{rang} A<n$
      feedback: Condiția exclude soluția unică, dar nu asigură existența soluțiilor.
  explanation: Conform teoremei Kronecker–Capelli, sistemul are soluții exact când coloana termenilor liberi nu mărește rangul.

- id: math-rank-compatibility-03
  lessonId: math-rank-compatibility
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Orice sistem liniar omogen cu două ecuații și trei necunoscute reale are soluții nenule.
  answer: true
  explanation: Sistemul omogen este compatibil, iar rangul este cel mult $2$. Rămâne cel puțin o necunoscută secundară, care poate lua orice valoare.

- id: math-rank-compatibility-04
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este rangul matricei $\begin{pmatrix}1&-2&3\\2&-4&6\\-1&2&-3\end{pmatrix}$?
  answer: $1$
  distractors:
    - text: $2$
      feedback: Toți minorii de ordinul doi sunt nuli.
    - text: $3$
      feedback: Ai confundat rangul cu ordinul matricei.
    - text: $0$
      feedback: Determinantul este zero, dar numai matricea nulă are rangul zero.
  explanation: Matricea este nenulă, iar toate liniile sunt multipli ai primei linii. Doar minorii de ordinul unu pot fi nenuli.

- id: math-rank-compatibility-05
  lessonId: math-rank-compatibility
  type: matching
  difficulty: 2
  points: 5
  prompt: Un sistem liniar are trei necunoscute. Notăm cu $r$ rangul matricei sistemului și cu $s$ rangul matricei extinse. Asociază fiecare caz cu tipul sistemului.
  pairs:
    - { left: '$r=3$, $s=3$', right: compatibil determinat }
    - { left: '$r=2$, $s=2$', right: compatibil simplu nedeterminat }
    - { left: '$r=1$, $s=1$', right: compatibil dublu nedeterminat }
    - { left: '$r=2$, $s=3$', right: incompatibil }
  explanation: Rangurile diferite înseamnă incompatibilitate. Când sunt egale, numărul necunoscutelor secundare este $3-r$.

- id: math-rank-compatibility-06
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru ce număr real $a$ are rangul $2$ matricea $\begin{pmatrix}1&0&2\\0&1&1\\3&2&a\end{pmatrix}$?
  answer: $8$
  distractors:
    - text: $4$
      feedback: Produsele $6$ și $2$ se scad amândouă în determinant.
    - text: $6$
      feedback: Ai anulat un minor de ordinul doi, nu determinantul.
    - text: $0$
      feedback: Ai păstrat numai produsul de pe diagonala principală.
  explanation: Minorul din stânga sus, de ordinul doi, este $1$. Rangul este $2$ exact când determinantul $a-8$ este nul.

- id: math-rank-compatibility-07
  lessonId: math-rank-compatibility
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Matricea $\begin{pmatrix}2&a&-1\\6&12&b\end{pmatrix}$ are rangul $1$ pentru $a=$ {{1}} și $b=$ {{2}}.
  blanks:
    - { kind: number, value: '4' }
    - { kind: number, value: '-3' }
  explanation: Liniile trebuie să fie proporționale. Din prima coloană, a doua linie este triplul primei, deci $3a=12$ și $b=-3$.

- id: math-rank-compatibility-08
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Un sistem liniar are $5$ ecuații, $3$ necunoscute și matricea de rang $2$. Câți minori caracteristici corespund unui minor principal fixat?
  answer: $3$
  distractors:
    - text: $1$
      feedback: Ai numărat necunoscutele secundare, nu ecuațiile secundare.
    - text: $2$
      feedback: Acesta este numărul ecuațiilor principale.
    - text: $5$
      feedback: Ecuațiile principale nu dau minori caracteristici.
  explanation: Există câte un minor caracteristic pentru fiecare ecuație secundară, deci $5-2=3$.

- id: math-rank-compatibility-09
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este soluția generală a sistemului $\begin{cases} x+y-z=3\\y-2z=1\end{cases}$, cu $\alpha\in\mathbb{R}$?
  answer: $(2-\alpha,1+2\alpha,\alpha)$
  distractors:
    - text: $(2+\alpha,1-2\alpha,\alpha)$
      feedback: Nu ai schimbat semnul termenilor cu $z$ când i-ai mutat în dreapta.
    - text: $(3+\alpha,1+2\alpha,\alpha)$
      feedback: Ai uitat să îl scazi pe $y$ în prima ecuație.
    - text: $(2+3\alpha,1+2\alpha,\alpha)$
      feedback: La scăderea lui $1+2\alpha$ se schimbă semnul ambilor termeni.
  explanation: Cu $z=\alpha$ obții $y=1+2\alpha$, apoi $x=3+\alpha-y=2-\alpha$.

- id: math-rank-compatibility-10
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru ce număr real $m$ este compatibil sistemul $\begin{cases} x+y=5\\x-y=1\\2x+3y=m\end{cases}$?
  answer: $12$
  distractors:
    - text: $13$
      feedback: Ai schimbat între ele valorile lui $x$ și $y$.
    - text: $6$
      feedback: A treia ecuație nu este suma primelor două.
    - text: $0$
      feedback: Trebuie să fie nul minorul caracteristic, nu termenul liber.
  explanation: Rangul este $2$, iar minorul caracteristic este $24-2m$. Altfel, soluția $(3,2)$ a ecuațiilor principale trebuie să o verifice și pe a treia.

- id: math-rank-compatibility-11
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Pentru ce numere reale $a$ și $b$ este incompatibil sistemul $\begin{cases} x+y+z=1\\x+2y+2z=3\\2x+3y+az=b\end{cases}$?
  answer: $a=3$ și $b\ne4$
  distractors:
    - text: $a=3$ și $b=4$
      feedback: Atunci a treia ecuație este suma primelor două, iar sistemul este nedeterminat.
    - text: $a\ne3$ și $b=4$
      feedback: Pentru $a\ne3$ determinantul este nenul, deci există o soluție.
    - text: $a\ne3$ și $b\ne4$
      feedback: Un sistem Cramer este compatibil oricare ar fi termenii liberi.
  explanation: Determinantul $a-3$ trebuie să fie nul. Atunci rangul este $2$, iar minorul caracteristic $b-4$ trebuie să fie nenul.

- id: math-rank-compatibility-12
  lessonId: math-rank-compatibility
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cum este sistemul $\begin{cases} x+y+z=1\\2x+2y+2z=2\\3x+3y+3z=4\end{cases}$?
  answer: Incompatibil, cu matricea sistemului de rang $1$
  distractors:
    - text: Incompatibil, cu matricea sistemului de rang $2$
      feedback: Rangul $2$ este al matricei extinse.
    - text: Compatibil, cu două necunoscute secundare
      feedback: Ai aflat rangul matricei sistemului, dar nu ai verificat termenii liberi.
    - text: Compatibil, cu o necunoscută secundară
      feedback: Anularea tuturor minorilor de ordinul trei nu asigură compatibilitatea.
  explanation: Liniile matricei sistemului sunt proporționale, deci rangul este $1$. Minorul caracteristic $\begin{vmatrix}1&1\\3&4\end{vmatrix}=1$ este nenul, așa că nu există soluții.

- id: math-rank-compatibility-13
  lessonId: math-rank-compatibility
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Se consideră sistemul:

    $$\begin{cases} x+y-2z=3\\x-y=3\\2x-y-z=6\end{cases}$$

    Determinați soluția reală $(x_0,y_0,z_0)$ pentru care suma $x_0^2+y_0^2+z_0^2$ este minimă.
  finalAnswer: { kind: tuple, value: '2; -1; -1' }
  rubric:
    - requirement: Arată că soluțiile sunt $(\alpha+3,\alpha,\alpha)$, cu $\alpha\in\mathbb{R}$.
      maxPoints: 3
    - requirement: Găsește minimul pentru $\alpha=-1$ și soluția $(2,-1,-1)$.
      maxPoints: 2
  modelAnswer: |-
    Determinantul matricei este $0$, iar $\begin{vmatrix}1&1\\1&-1\end{vmatrix}=-2$, deci rangul este $2$. Minorul caracteristic este nul, așadar sistemul este compatibil.
    Cu $z=\alpha$, din $x+y=3+2\alpha$ și $x-y=3$ obținem $x=\alpha+3$ și $y=\alpha$.
    Suma pătratelor este $3\alpha^2+6\alpha+9$, adică $3(\alpha+1)^2+6$. Ea este minimă pentru $\alpha=-1$, deci soluția cerută este $(2,-1,-1)$.
  explanation: După ce scrii soluția generală, suma cerută devine o funcție de gradul al doilea în parametru.
- id: math-cramer-rule-16
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care transformare poate schimba soluțiile unui sistem liniar și, de aceea, nu este permisă în metoda lui Gauss?
  answer: Înmulțirea unei ecuații cu zero
  distractors:
    - { text: 'Schimbarea a două ecuații între ele', feedback: 'Ordinea ecuațiilor nu influențează soluțiile.' }
    - { text: 'Scăderea unei ecuații din alta', feedback: 'Poți reveni la sistemul inițial printr-o adunare, deci soluțiile se păstrează.' }
    - { text: 'Împărțirea unei ecuații la $-2$', feedback: 'Este o înmulțire cu un număr nenul, deci este permisă.' }
  explanation: Înmulțită cu zero, ecuația devine $0=0$. Condiția pe care o impunea se pierde, așa că pot apărea soluții noi.
- id: math-cramer-rule-17
  lessonId: math-cramer-rule
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Prin metoda lui Gauss, un sistem ajunge la ecuațiile $x+y-z=2$, $y+3z=1$ și $(m-2)z=m^2-4$. Câte soluții reale are sistemul pentru $m=2$?
  answer: O infinitate
  distractors:
    - { text: 'Nicio soluție', feedback: 'Se anulează și membrul drept, deci nu apare o egalitate falsă.' }
    - { text: 'Exact una', feedback: 'Nu poți împărți la $m-2$, care este zero.' }
    - { text: 'Exact două', feedback: 'Un sistem liniar cu două soluții reale are o infinitate de soluții.' }
  explanation: Ultima ecuație devine $0=0$. Rămân două ecuații în trepte cu trei necunoscute, deci $z$ poate lua orice valoare.
- id: math-cramer-rule-18
  lessonId: math-cramer-rule
  type: structured
  difficulty: 2
  points: 5
  prompt: |-
    Determinați, prin metoda lui Gauss, soluția $(x,y,z)$ a sistemului:

    $$\begin{cases} x+2y-z=-3\\2x+5y+z=2\\3x+7y+2z=5\end{cases}$$
  finalAnswer: { kind: tuple, value: '2; -1; 3' }
  rubric:
    - { requirement: 'Elimină o necunoscută din două ecuații, obținând, de exemplu, $y+3z=8$ și $y+5z=14$.', maxPoints: 3 }
    - { requirement: 'Obține $z=3$, $y=-1$ și $x=2$.', maxPoints: 2 }
  modelAnswer: |-
    Scădem dublul primei ecuații din a doua și triplul ei din a treia. Obținem $y+3z=8$ și $y+5z=14$.

    Diferența lor este $2z=6$, deci $z=3$. Rezultă $y=-1$ și, din prima ecuație, $x=2$.
  explanation: Îl elimini pe $x$ cu ajutorul primei ecuații, apoi pe $y$, scăzând între ele ecuațiile obținute. Aplică fiecare operație și termenilor liberi.

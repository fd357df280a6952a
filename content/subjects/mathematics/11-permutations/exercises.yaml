- id: math-permutations-01
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Câte permutări pare conține $S_4$?
  answer: $12$
  distractors:
    - text: $24$
      feedback: Ai numărat și permutările impare.
    - text: $6$
      feedback: Acesta este numărul maxim de inversiuni.
    - text: $8$
      feedback: $S_4$ are $4!$ elemente, nu $4^2$.
  explanation: Jumătate dintre cele $4!=24$ de permutări sunt pare.

- id: math-permutations-02
  lessonId: math-permutations
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Orice transpoziție este o permutare pară.
  answer: false
  explanation: Orice transpoziție este impară. De exemplu, $(1\ 2)$ are o singură inversiune.

- id: math-permutations-03
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Fie $\sigma,\tau\in S_n$ oarecare. Care este soluția ecuației $x\sigma=\tau$?
  answer: $x=\tau\sigma^{-1}$
  distractors:
    - text: $x=\sigma^{-1}\tau$
      feedback: Aceasta este soluția ecuației $\sigma x=\tau$.
    - text: $x=\sigma\tau^{-1}$
      feedback: Ai obținut inversa soluției.
    - text: $x=\tau^{-1}\sigma$
      feedback: Se inversează factorul de lângă $x$, nu membrul drept.
  explanation: Înmulțești ambii membri la dreapta cu $\sigma^{-1}$.

- id: math-permutations-04
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $\sigma=\begin{pmatrix}1&2&3\\3&1&2\end{pmatrix}$ și $\tau=\begin{pmatrix}1&2&3\\1&3&2\end{pmatrix}$. Care este linia de jos a permutării $\sigma\tau$?
  answer: $3,\ 2,\ 1$
  distractors:
    - text: $2,\ 1,\ 3$
      feedback: Ai calculat $\tau\sigma$.
    - text: $2,\ 3,\ 1$
      feedback: Ai aplicat de două ori permutarea $\sigma$.
    - text: $3,\ 3,\ 4$
      feedback: Ai înmulțit numerele, în loc să compui funcțiile.
  explanation: Aplici întâi $\tau$, apoi $\sigma$, și obții pe rând $\sigma(1)=3$, $\sigma(3)=2$, $\sigma(2)=1$.

- id: math-permutations-05
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Câte inversiuni are permutarea $\begin{pmatrix}1&2&3&4&5\\4&2&5&3&1\end{pmatrix}$?
  answer: $7$
  distractors:
    - text: $3$
      feedback: Ai comparat doar numerele vecine.
    - text: $10$
      feedback: Ai numărat toate perechile, inclusiv pe cele crescătoare.
    - text: $4$
      feedback: Ai numărat elementele care nu rămân pe loc.
  explanation: 'Pentru fiecare număr de jos, numeri valorile mai mici din dreapta lui: $3+1+2+1=7$.'

- id: math-permutations-06
  lessonId: math-permutations
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Scrie, în ordine, numerele de pe linia de jos a inversei permutării $\begin{pmatrix}1&2&3&4\\2&4&3&1\end{pmatrix}$.
  blanks:
    - { kind: tuple, value: '4; 1; 3; 2' }
  explanation: Citești tabloul de jos în sus. Deasupra numerelor $1,2,3,4$ se află, în ordine, $4,1,3,2$.

- id: math-permutations-07
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru permutarea $\sigma=\begin{pmatrix}1&2&3&4\\2&3&4&1\end{pmatrix}$, cu ce este egală $\sigma^{2027}$?
  answer: $\sigma^3$
  distractors:
    - text: $\sigma^2$
      feedback: Puterile se repetă din patru în patru, nu din trei în trei.
    - text: $\sigma$
      feedback: Ai presupus că $\sigma^2=e$.
    - text: $e$
      feedback: Obții $e$ doar pentru exponenți divizibili cu $4$.
  explanation: Avem $\sigma^4=e$ și $2027=4\cdot506+3$, deci $\sigma^{2027}=\sigma^3$.

- id: math-permutations-08
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este numărul maxim de inversiuni ale unei permutări din $S_6$?
  answer: $15$
  distractors:
    - text: $30$
      feedback: Ai numărat fiecare pereche de două ori.
    - text: $21$
      feedback: Suma începe de la $5$, nu de la $6$.
    - text: $5$
      feedback: Ai numărat doar inversiunile primului element.
  explanation: Când linia de jos este descrescătoare, toate cele $C_6^2=15$ perechi sunt inversiuni.

- id: math-permutations-09
  lessonId: math-permutations
  type: matching
  difficulty: 2
  points: 5
  prompt: Fie $\sigma,\tau\in S_n$ oarecare. Asociază fiecare expresie cu forma ei echivalentă.
  pairs:
    - { left: '$(\sigma\tau)^{-1}$', right: '$\tau^{-1}\sigma^{-1}$' }
    - { left: '$(\tau\sigma)^{-1}$', right: '$\sigma^{-1}\tau^{-1}$' }
    - { left: '$(\sigma\tau)^2$', right: '$\sigma\tau\sigma\tau$' }
    - { left: '$(\sigma\tau\sigma^{-1})^2$', right: '$\sigma\tau^2\sigma^{-1}$' }
  explanation: Inversarea schimbă ordinea factorilor. La ridicarea la pătrat păstrezi ordinea și reduci doar factorii vecini $\sigma^{-1}\sigma$.

- id: math-permutations-10
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În $S_5$, permutarea $\sigma$ este pară, iar $\tau$ este impară. Care permutare este impară?
  answer: $\sigma^2\tau^3$
  distractors:
    - text: $\sigma^3\tau^2$
      feedback: O putere impară a unei permutări pare rămâne pară.
    - text: $\tau\sigma\tau$
      feedback: Cei doi factori impari dau împreună semnul $+1$.
    - text: $\sigma^{-1}\tau^4$
      feedback: Inversarea nu schimbă semnul.
  explanation: 'Semnele se înmulțesc: $1^2\cdot(-1)^3=-1$.'

- id: math-permutations-11
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $\sigma=\begin{pmatrix}1&2&3&4&5\\2&1&4&5&3\end{pmatrix}$. Care este cel mai mic $p\in\mathbb{N}^*$ cu $\sigma^p=e$?
  answer: $6$
  distractors:
    - text: $5$
      feedback: Acesta este gradul permutării, dar $\sigma^5(1)=2$.
    - text: $3$
      feedback: După trei aplicări, $1$ și $2$ sunt încă schimbate între ele.
    - text: $2$
      feedback: După două aplicări revin la loc doar $1$ și $2$.
  explanation: Numerele $1,2$ revin după două aplicări, iar $3,4,5$ după trei. Cel mai mic multiplu comun este $6$.

- id: math-permutations-12
  lessonId: math-permutations
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Câte permutări $x\in S_3$ verifică egalitatea $x^2=e$?
  answer: $4$
  distractors:
    - text: $3$
      feedback: Ai uitat permutarea identică.
    - text: $1$
      feedback: Ai uitat transpozițiile.
    - text: $6$
      feedback: Cele două permutări care mută toate numerele au $x^2\ne e$.
  explanation: Soluțiile sunt $e$ și transpozițiile $(1\ 2)$, $(1\ 3)$, $(2\ 3)$.

- id: math-permutations-13
  lessonId: math-permutations
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră permutările $\sigma=\begin{pmatrix}1&2&3&4\\3&1&4&2\end{pmatrix}$ și $\tau=\begin{pmatrix}1&2&3&4\\2&1&3&4\end{pmatrix}$. Determinați $x\in S_4$ pentru care $\sigma x=\tau$. Scrieți ca rezultat linia de jos a lui $x$.
  finalAnswer: { kind: tuple, value: '4; 2; 1; 3' }
  rubric:
    - requirement: Scrie $x=\sigma^{-1}\tau$ și determină $\sigma^{-1}$.
      maxPoints: 3
    - requirement: Obține linia de jos $4,2,1,3$.
      maxPoints: 2
  modelAnswer: |-
    Înmulțim la stânga cu $\sigma^{-1}=\begin{pmatrix}1&2&3&4\\2&4&1&3\end{pmatrix}$.
    Rezultă $x=\sigma^{-1}\tau$, adică $x=\begin{pmatrix}1&2&3&4\\4&2&1&3\end{pmatrix}$.
  explanation: Factorul cunoscut se află la stânga necunoscutei, deci tot la stânga înmulțești cu inversa lui.

- id: math-permutations-14
  lessonId: math-permutations
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați perechea $(i,j)$ pentru care permutarea $\begin{pmatrix}1&2&3&4&5\\3&i&1&j&4\end{pmatrix}$ este pară.
  finalAnswer: { kind: tuple, value: '2; 5' }
  rubric:
    - requirement: Observă că $\{i,j\}=\{2,5\}$.
      maxPoints: 2
    - requirement: Numără inversiunile în ambele cazuri și alege $i=2$, $j=5$.
      maxPoints: 3
  modelAnswer: |-
    Funcția este bijectivă, deci $\{i,j\}=\{2,5\}$.
    Linia $3,2,1,5,4$ are $2+1+0+1=4$ inversiuni, iar linia $3,5,1,2,4$ are $2+3=5$ inversiuni.
    Permutarea este pară pentru $i=2$ și $j=5$.
  explanation: Schimbarea a două valori între ele schimbă semnul, deci exact unul dintre cele două cazuri convine.

- id: math-permutations-15
  lessonId: math-permutations
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră permutarea $\sigma=\begin{pmatrix}1&2&3&4\\3&2&4&1\end{pmatrix}$. Determinați câte numere $n\in\{1,2,\dots,50\}$ verifică egalitatea $\sigma^n=\sigma^{-1}$.
  finalAnswer: { kind: number, value: '17' }
  rubric:
    - requirement: Arată că $\sigma^3=e$, $\sigma\ne e$ și $\sigma^2\ne e$.
      maxPoints: 2
    - requirement: Deduce că $3$ divide $n+1$ și obține $17$ numere.
      maxPoints: 3
  modelAnswer: |-
    Avem $\sigma^2=\begin{pmatrix}1&2&3&4\\4&2&1&3\end{pmatrix}$ și $\sigma^3=e$, deci $\sigma^k=e$ exact când $3$ divide $k$.
    Egalitatea devine $\sigma^{n+1}=e$, de unde $n\in\{2,5,\dots,50\}$. Sunt $17$ numere.
  explanation: Înmulțirea cu $\sigma$ transformă cerința într-o condiție de divizibilitate pentru exponent.

- id: math-permutations-16
  lessonId: math-permutations
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră permutarea $\sigma=\begin{pmatrix}1&2&3&4\\4&3&1&2\end{pmatrix}$. Determinați numărul permutărilor $x\in S_4$ pentru care $x\sigma x=e$.
  finalAnswer: { kind: number, value: '0' }
  rubric:
    - requirement: Obține $m(\sigma)=5$, deci $\varepsilon(\sigma)=-1$.
      maxPoints: 2
    - requirement: Arată că $x\sigma x$ este impară și deduce că nu există soluții.
      maxPoints: 3
  modelAnswer: |-
    Avem $m(\sigma)=3+2=5$, deci $\varepsilon(\sigma)=-1$.
    Pentru orice $x\in S_4$, semnul lui $x\sigma x$ este $(\varepsilon(x))^2\varepsilon(\sigma)=-1$. Cum $\varepsilon(e)=1$, ecuația nu are nicio soluție.
  explanation: Când necunoscuta apare de două ori, compară mai întâi semnele celor doi membri.

- id: math-powers-logarithms-01
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este $\left(\frac23\right)^{-2}$?
  answer: $\frac94$
  distractors:
    - { text: '$\frac49$', feedback: 'Ai ignorat semnul exponentului.' }
    - { text: '$-\frac49$', feedback: 'Exponentul negativ inversează numărul, nu îi schimbă semnul.' }
    - { text: '$-\frac43$', feedback: 'Ai înmulțit baza cu exponentul.' }
  explanation: Inversezi baza și ridici la pătrat, deci obții $\left(\frac32\right)^2=\frac94$.
- id: math-powers-logarithms-02
  lessonId: math-powers-logarithms
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Pentru orice $x>0$ și $y>0$ are loc egalitatea $\lg(x+y)=\lg x+\lg y$.
  answer: false
  explanation: Suma logaritmilor este logaritmul produsului. Pentru $x=y=1$, membrul stâng este $\lg2$, iar cel drept este $0$.
- id: math-powers-logarithms-03
  lessonId: math-powers-logarithms
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare logaritm cu valoarea lui.
  pairs:
    - { left: '$\log_5 25$', right: '$2$' }
    - { left: '$\lg0{,}01$', right: '$-2$' }
    - { left: '$\log_9 3$', right: '$\frac12$' }
    - { left: '$\ln1$', right: '$0$' }
  explanation: Scrie argumentul ca putere a bazei. Ai $25=5^2$, $0{,}01=10^{-2}$, $3=9^{\frac12}$ și $1=e^0$.
- id: math-powers-logarithms-04
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este $\sqrt{50}-\sqrt{18}$?
  answer: $2\sqrt2$
  distractors:
    - { text: '$4\sqrt2$', feedback: 'Ai scăzut numerele de sub radical și ai calculat $\sqrt{32}$.' }
    - { text: '$16\sqrt2$', feedback: 'Ai scos $25$ și $9$ de sub radical fără să le extragi rădăcina.' }
    - { text: '$2$', feedback: 'Se scad doar coeficienții, iar radicalul comun rămâne.' }
  explanation: Scoți factorii de sub radical și obții $5\sqrt2-3\sqrt2=2\sqrt2$.
- id: math-powers-logarithms-05
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $16^{\frac34}+\sqrt[3]{-27}$?
  answer: $5$
  distractors:
    - { text: '$11$', feedback: 'Radicalul de ordinul $3$ dintr-un număr negativ este negativ.' }
    - { text: '$9$', feedback: 'Ai înmulțit $16$ cu exponentul $\frac34$.' }
    - { text: '$-1$', feedback: 'Ai împărțit $-27$ la $3$, în loc să extragi radicalul.' }
  explanation: Ai $(2^4)^{\frac34}=8$ și $\sqrt[3]{-27}=-3$, deci suma este $5$.
- id: math-powers-logarithms-06
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce obții după raționalizarea numitorului fracției $\frac{4}{\sqrt7-\sqrt5}$?
  answer: $2(\sqrt7+\sqrt5)$
  distractors:
    - { text: '$2(\sqrt7-\sqrt5)$', feedback: 'Și numărătorul se înmulțește cu conjugata, care are semnul plus.' }
    - { text: '$4(\sqrt7+\sqrt5)$', feedback: 'Nu ai mai împărțit la noul numitor, $2$.' }
    - { text: '$2\sqrt2$', feedback: 'Ai înlocuit diferența radicalilor cu $\sqrt{7-5}$.' }
  explanation: Amplifici cu $\sqrt7+\sqrt5$. Numitorul devine $7-5=2$, apoi simplifici fracția prin $2$.
- id: math-powers-logarithms-07
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\log_2 40-\log_2 5$?
  answer: $3$
  distractors:
    - { text: '$8$', feedback: 'Acesta este câtul argumentelor, căruia trebuie să îi calculezi logaritmul.' }
    - { text: '$\log_2 35$', feedback: 'Ai scăzut argumentele, în loc să le împarți.' }
    - { text: '$4$', feedback: 'Ai calculat $\log_2 8$ împărțind argumentul la bază.' }
  explanation: Diferența logaritmilor este logaritmul câtului, $\log_2 8=3$.
- id: math-powers-logarithms-08
  lessonId: math-powers-logarithms
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Calculează $9^{\log_3 5}$.
  blanks:
    - { kind: number, value: '25', form: simplified }
  explanation: Cum $9=3^2$, numărul este $\left(3^{\log_3 5}\right)^2=5^2=25$.
- id: math-powers-logarithms-09
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este partea întreagă a numărului $\log_3 50$?
  answer: $3$
  distractors:
    - { text: '$4$', feedback: 'Ai rotunjit în sus, dar $3^4$ depășește $50$.' }
    - { text: '$16$', feedback: 'Ai împărțit argumentul la bază.' }
    - { text: '$27$', feedback: 'Ai găsit puterea bazei, dar logaritmul este exponentul ei.' }
  explanation: Din $3^3<50<3^4$ rezultă $3<\log_3 50<4$.
- id: math-powers-logarithms-10
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea tuturor numerelor reale $x$ pentru care există $\log_x(4-x)$?
  answer: $(0,1)\cup(1,4)$
  distractors:
    - { text: '$(0,4)$', feedback: 'Ai uitat că baza trebuie să fie diferită de $1$.' }
    - { text: '$(-\infty,4)$', feedback: 'Ai pus condiția doar pentru argument, nu și pentru bază.' }
    - { text: '$(0,1)\cup(1,4]$', feedback: 'Pentru $x=4$, argumentul este zero.' }
  explanation: Baza cere $x>0$ și $x\ne1$, iar argumentul cere $4-x>0$.
- id: math-powers-logarithms-11
  lessonId: math-powers-logarithms
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați media aritmetică a numerelor $a=\frac{1}{3-2\sqrt2}$ și $b=7-\sqrt8$.
  finalAnswer: { kind: number, value: '5', form: simplified }
  rubric:
    - { requirement: 'Obține $a=3+2\sqrt2$ și $b=7-2\sqrt2$.', maxPoints: 3 }
    - { requirement: 'Obține $\frac{a+b}{2}=5$.', maxPoints: 2 }
  modelAnswer: |-
    Amplificând cu conjugata, $a=\frac{3+2\sqrt2}{9-8}=3+2\sqrt2$. De asemenea, $b=7-2\sqrt2$.

    Media aritmetică este $\frac{a+b}{2}=\frac{10}{2}=5$.
  explanation: Raționalizează numitorul și scoate factorii de sub radical înainte să aduni. Termenii iraționali se reduc.
- id: math-powers-logarithms-12
  lessonId: math-powers-logarithms
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați numărul natural $n=2\lg5+\lg12-\lg3$.
  finalAnswer: { kind: number, value: '2', form: simplified }
  rubric:
    - { requirement: 'Scrie $n=\lg\frac{25\cdot12}{3}$.', maxPoints: 3 }
    - { requirement: 'Obține $n=\lg100=2$.', maxPoints: 2 }
  modelAnswer: |-
    Cum $2\lg5=\lg25$, obținem:

    $$n=\lg\frac{25\cdot12}{3}=\lg100=2$$
  explanation: Treci întâi coeficientul la exponent, apoi restrânge totul într-un singur logaritm.
- id: math-powers-logarithms-13
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este ordinea crescătoare a numerelor $a=\sqrt3$, $b=\sqrt[3]{5}$ și $c=\sqrt[6]{26}$?
  answer: $b<c<a$
  distractors:
    - { text: '$a<b<c$', feedback: 'Ai comparat doar numerele de sub radicali.' }
    - { text: '$c<b<a$', feedback: 'Ai comparat doar ordinele radicalilor.' }
    - { text: '$a<c<b$', feedback: 'Ai așezat numerele de la cel mai mare la cel mai mic.' }
  explanation: Adu radicalii la ordinul $6$. Obții $a=\sqrt[6]{27}$ și $b=\sqrt[6]{25}$, iar $25<26<27$.
- id: math-powers-logarithms-14
  lessonId: math-powers-logarithms
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cât este $\log_4 5\cdot\log_5 32$?
  answer: $\frac52$
  distractors:
    - { text: '$5$', feedback: 'Acesta este $\log_2 32$, dar baza rămasă este $4$.' }
    - { text: '$8$', feedback: 'Ai împărțit argumentul $32$ la baza $4$.' }
    - { text: '$10$', feedback: 'Exponentul bazei $2^2$ trece la numitor, nu la numărător.' }
  explanation: Prin schimbarea bazei, produsul este $\log_4 32=\frac{\log_2 32}{\log_2 4}=\frac52$.
- id: math-powers-logarithms-15
  lessonId: math-powers-logarithms
  type: structured
  difficulty: 3
  points: 5
  prompt: Se notează $x=\log_2 3$. Determinați, în funcție de $x$, numărul $\log_{12}18$.
  finalAnswer: { kind: expression, value: '(2*x+1)/(x+2)' }
  rubric:
    - { requirement: 'Scrie $\log_{12}18=\frac{\log_2 18}{\log_2 12}$.', maxPoints: 2 }
    - { requirement: 'Descompune argumentele și obține $\frac{2x+1}{x+2}$.', maxPoints: 3 }
  modelAnswer: |-
    Trecem în baza $2$ și descompunem în factori primi:

    $$\begin{aligned}\log_{12}18&=\frac{\log_2(2\cdot3^2)}{\log_2(2^2\cdot3)}\\&=\frac{1+2x}{2+x}\end{aligned}$$
  explanation: Alege baza logaritmului cunoscut. După descompunere rămân doar $\log_2 2=1$ și $\log_2 3=x$.
- id: math-powers-logarithms-16
  lessonId: math-powers-logarithms
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Determinați numărul natural nenul $n$ pentru care:

    $$\sum_{k=1}^{n}\log_2\left(1+\frac1k\right)=6$$
  finalAnswer: { kind: number, value: '63' }
  rubric:
    - { requirement: 'Arată că suma este $\log_2(n+1)$.', maxPoints: 3 }
    - { requirement: 'Din $n+1=64$ obține $n=63$.', maxPoints: 2 }
  modelAnswer: |-
    Cum $1+\frac1k=\frac{k+1}{k}$, suma este logaritmul produsului:

    $$\frac21\cdot\frac32\cdot\ldots\cdot\frac{n+1}{n}=n+1$$

    Din $\log_2(n+1)=6$ rezultă $n+1=64$, deci $n=63$.
  explanation: Transformă suma de logaritmi în logaritmul unui produs. Fiecare numărător se simplifică cu numitorul următor.

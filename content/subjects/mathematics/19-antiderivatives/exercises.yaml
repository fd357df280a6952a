- id: math-antiderivatives-01
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=6x^2-4x+1$?
  answer: $2x^3-2x^2+x$
  distractors:
    - text: $12x-4$
      feedback: Ai derivat, în loc să integrezi.
    - text: $6x^3-4x^2+x$
      feedback: Ai mărit exponenții, dar nu ai împărțit la ei.
    - text: $2x^3-2x^2+1$
      feedback: O primitivă a constantei $1$ este $x$.
  explanation: Mărești fiecare exponent cu $1$ și împarți la noul exponent. Verifici derivând rezultatul.

- id: math-antiderivatives-02
  lessonId: math-antiderivatives
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare funcție, definită pe $\left(0,\frac\pi2\right)$, cu o primitivă a ei.
  pairs:
    - { left: '$\sin x$', right: '$-\cos x$' }
    - { left: '$\cos x$', right: '$\sin x$' }
    - { left: '$\frac1{\cos^2x}$', right: '$\operatorname{tg} x$' }
    - { left: '$\frac{\cos x}{\sin x}$', right: '$\ln(\sin x)$' }
  explanation: Derivează fiecare primitivă propusă. Raportul $\frac{\cos x}{\sin x}$ are forma $\frac{u'}u$, cu $u=\sin x$.

- id: math-antiderivatives-03
  lessonId: math-antiderivatives
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=|x|$, admite primitive pe $\mathbb{R}$.
  answer: true
  explanation: Funcția este continuă, deci admite primitive. Primitiva trebuie să fie derivabilă, nu funcția însăși.

- id: math-antiderivatives-04
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=\sqrt x$ pe $(0,+\infty)$?
  answer: $\frac23x\sqrt x$
  distractors:
    - text: $\frac32x\sqrt x$
      feedback: Ai înmulțit cu noul exponent, în loc să împarți la el.
    - text: $\frac1{2\sqrt x}$
      feedback: Aceasta este derivata radicalului.
    - text: $2\sqrt x$
      feedback: Aceasta este o primitivă a lui $\frac1{\sqrt x}$.
  explanation: Scrii $\sqrt x=x^{1/2}$. Noul exponent este $\frac32$, deci o primitivă este $\frac23x^{3/2}$.

- id: math-antiderivatives-05
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\int\frac1{x^2+9}\,dx$?
  answer: $\frac13\operatorname{arctg}\frac x3+\mathcal{C}$
  distractors:
    - text: $\operatorname{arctg}\frac x3+\mathcal{C}$
      feedback: Ai uitat factorul $\frac1a$ din fața arctangentei.
    - text: $\frac19\operatorname{arctg}\frac x9+\mathcal{C}$
      feedback: Din $a^2=9$ rezultă $a=3$, nu $a=9$.
    - text: $\ln(x^2+9)+\mathcal{C}$
      feedback: Logaritmul ar apărea dacă numărătorul ar fi $2x$.
  explanation: Aplici formula pentru $\frac1{x^2+a^2}$, cu $a=3$.

- id: math-antiderivatives-06
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=xe^{x^2}$?
  answer: $\frac12e^{x^2}$
  distractors:
    - text: $2e^{x^2}$
      feedback: Factorul $2$ care apare la derivare se compensează prin împărțire.
    - text: $\frac{x^2}2e^{x^2}$
      feedback: Factorii unui produs nu se integrează separat.
    - text: $e^{x^2}$
      feedback: Derivata acestei funcții este $2xe^{x^2}$.
  explanation: Pentru $u=x^2$ ai $u'=2x$, deci funcția este $\frac12e^uu'$.

- id: math-antiderivatives-07
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=x\cos x$?
  answer: $x\sin x+\cos x$
  distractors:
    - text: $x\sin x-\cos x$
      feedback: Scazi o primitivă a sinusului, adică scazi $-\cos x$.
    - text: $\frac{x^2}2\sin x$
      feedback: Primitiva produsului nu este produsul primitivelor.
    - text: $\cos x-x\sin x$
      feedback: Aceasta este derivata funcției.
  explanation: Integrezi prin părți, cu $u=x$ și $v=\sin x$, și obții $x\sin x-\int\sin x\,dx$.

- id: math-antiderivatives-08
  lessonId: math-antiderivatives
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Funcția $F(x)=x\ln x-x$ este o primitivă a funcției $f$ pe $(0,+\infty)$. Scrie expresia $f(x)$.
  blanks:
    - { kind: expression, value: 'ln(x)' }
  explanation: Din definiție, $f=F'$. Derivata este $\ln x+x\cdot\frac1x-1=\ln x$.

- id: math-antiderivatives-09
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=\frac{2x+7}{x+2}$ pe $(-2,+\infty)$?
  answer: $2x+3\ln(x+2)$
  distractors:
    - text: $2x+7\ln(x+2)$
      feedback: Restul împărțirii lui $2x+7$ la $x+2$ este $3$, nu $7$.
    - text: $(2x+7)\ln(x+2)$
      feedback: Numărătorul nu este constant, deci nu poate fi scos în fața integralei.
    - text: $2+3\ln(x+2)$
      feedback: Și câtul $2$ trebuie integrat.
  explanation: Scrii $f(x)=2+\frac3{x+2}$ și integrezi fiecare termen.

- id: math-antiderivatives-10
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $F$ o primitivă a funcției $f(x)=(x^2-4)e^x$. Cum este $F$ pe intervalul $[-2,2]$?
  answer: Strict descrescătoare
  distractors:
    - text: Strict crescătoare
      feedback: Exponențiala este pozitivă, dar $x^2-4$ este negativ între rădăcini.
    - text: Scade, apoi crește
      feedback: Așa se comportă $f$; pentru $F$ contează numai semnul lui $f$.
    - text: Crește, apoi scade
      feedback: Derivata lui $F$ nu își schimbă semnul în acest interval.
  explanation: Derivata $F'(x)=(x^2-4)e^x$ este negativă pe $(-2,2)$.

- id: math-antiderivatives-11
  lessonId: math-antiderivatives
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=4x+6e^{2x}$. Determinați primitiva $F$ a funcției $f$ pentru care $F(0)=1$.
  finalAnswer: { kind: expression, value: '2*x^2+3*e^(2*x)-2' }
  rubric:
    - requirement: Scrie $F(x)=2x^2+3e^{2x}+c$, cu $c$ real.
      maxPoints: 3
    - requirement: Din $F(0)=1$ obține $c=-2$ și scrie primitiva.
      maxPoints: 2
  modelAnswer: |-
    Primitivele au forma $F(x)=2x^2+3e^{2x}+c$, unde $c\in\mathbb{R}$.
    Din $F(0)=3+c=1$ rezultă $c=-2$, deci $F(x)=2x^2+3e^{2x}-2$.
  explanation: La integrarea lui $e^{2x}$ împarți la $2$. Constanta nu este egală cu $F(0)$, pentru că $e^0=1$.

- id: math-antiderivatives-12
  lessonId: math-antiderivatives
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați perechea de numere reale $(a,b)$ pentru care funcția $F:\mathbb{R}\to\mathbb{R}$, $F(x)=(ax+b)e^{-x}$, este o primitivă a funcției $f:\mathbb{R}\to\mathbb{R}$, $f(x)=(2x+1)e^{-x}$.
  finalAnswer: { kind: tuple, value: '-2; -3' }
  rubric:
    - requirement: Calculează $F'(x)=(-ax+a-b)e^{-x}$.
      maxPoints: 2
    - requirement: Din $F'=f$ obține $a=-2$ și $b=-3$.
      maxPoints: 3
  modelAnswer: |-
    Funcția $F$ este derivabilă și $F'(x)=(-ax+a-b)e^{-x}$.
    Egalitatea $F'(x)=f(x)$ are loc pentru orice $x$ exact când $-a=2$ și $a-b=1$. Rezultă $a=-2$ și $b=-3$.
  explanation: Când forma primitivei este dată, o derivezi și identifici coeficienții.

- id: math-antiderivatives-13
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $F$ o primitivă a funcției $f(x)=\frac{x}{x^2+4}$ pe $\mathbb{R}$. Care este mulțimea absciselor punctelor de inflexiune ale graficului lui $F$?
  answer: $\{-2,2\}$
  distractors:
    - text: $\{0\}$
      feedback: În $0$ își schimbă semnul $F'$, deci acolo este un punct de minim.
    - text: $\{2\}$
      feedback: Ecuația $4-x^2=0$ are și o soluție negativă.
    - text: $\varnothing$
      feedback: Numărătorul derivatei lui $f$ este $4-x^2$, nu $3x^2+4$.
  explanation: Avem $F''=f'$, iar $f'(x)=\frac{4-x^2}{(x^2+4)^2}$ își schimbă semnul în $-2$ și în $2$.

- id: math-antiderivatives-14
  lessonId: math-antiderivatives
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care funcție este o primitivă a lui $f(x)=\frac1{(x+1)(x+3)}$ pe $(-1,+\infty)$?
  answer: $\frac12\ln\frac{x+1}{x+3}$
  distractors:
    - text: $\ln\frac{x+1}{x+3}$
      feedback: Diferența celor două fracții simple are numărătorul $2$, deci trebuie înjumătățită.
    - text: $\frac12\ln\frac{x+3}{x+1}$
      feedback: Ai scăzut fracțiile simple în ordine inversă.
    - text: $\ln(x^2+4x+3)$
      feedback: Numărătorul nu este derivata numitorului.
  explanation: Descompui funcția în $\frac12\left(\frac1{x+1}-\frac1{x+3}\right)$, integrezi și restrângi diferența logaritmilor.

- id: math-antiderivatives-15
  lessonId: math-antiderivatives
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=4x\ln x$. Determinați primitiva $F$ a funcției $f$ care are valoarea minimă egală cu $0$.
  finalAnswer: { kind: expression, value: '2*x^2*ln(x)-x^2+1' }
  rubric:
    - requirement: Integrează prin părți și obține $F(x)=2x^2\ln x-x^2+c$.
      maxPoints: 3
    - requirement: Arată că minimul se atinge în $1$ și obține $c=1$.
      maxPoints: 2
  modelAnswer: |-
    Integrăm prin părți:

    $$\begin{aligned}&\int(2x^2)'\ln x\,dx\\&=2x^2\ln x-\int2x\,dx\\&=2x^2\ln x-x^2+\mathcal{C}\end{aligned}$$

    Derivata $F'=f$ este negativă pe $(0,1)$ și pozitivă pe $(1,+\infty)$, deci minimul este $F(1)$. Din $F(1)=0$ obținem constanta $1$, așadar $F(x)=2x^2\ln x-x^2+1$.
  explanation: Semnul lui $f$ arată unde se atinge minimul primitivei. Valoarea acestui minim fixează constanta.

- id: math-antiderivatives-16
  lessonId: math-antiderivatives
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Se consideră funcția continuă $f:\mathbb{R}\to\mathbb{R}$,

    $$f(x)=\begin{cases} e^x,&x\le0\\2x+1,&x>0\end{cases}$$

    Determinați $F(2)$, unde $F$ este primitiva lui $f$ pentru care $F(-1)=\frac1e$.
  finalAnswer: { kind: number, value: '7' }
  rubric:
    - requirement: Scrie primitiva pe fiecare ramură, cu câte o constantă.
      maxPoints: 2
    - requirement: Află constantele din condiția dată și din continuitate, apoi obține $F(2)=7$.
      maxPoints: 3
  modelAnswer: |-
    Avem $F(x)=e^x+c_1$ pentru $x\le0$ și $F(x)=x^2+x+c_2$ pentru $x>0$.
    Din $F(-1)=\frac1e$ rezultă $c_1=0$. Fiind derivabilă, $F$ este continuă în $0$, deci $c_2=e^0=1$.
    Așadar, $F(2)=4+2+1=7$.
  explanation: Constantele celor două ramuri nu sunt independente; ele se leagă prin continuitatea primitivei.

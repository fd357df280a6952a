- id: math-sequence-limits-01
  lessonId: math-sequence-limits
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Orice șir mărginit de numere reale este convergent.
  answer: false
  explanation: Șirul $(-1)^n$ este mărginit, dar nu are limită. Teorema lui Weierstrass cere și monotonia.

- id: math-sequence-limits-02
  lessonId: math-sequence-limits
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare termen general cu comportarea șirului când $n\to\infty$.
  pairs:
    - { left: '$\left(-\frac23\right)^n$', right: tinde la $0$ }
    - { left: '$\left(\frac32\right)^n$', right: tinde la $+\infty$ }
    - { left: '$(-2)^n$', right: nu are limită }
    - { left: '$\left(1+\frac1n\right)^n$', right: tinde la $e$ }
  explanation: Șirul $q^n$ tinde la $0$ pentru $|q|<1$, la $+\infty$ pentru $q>1$ și nu are limită pentru $q\le-1$. Șirul $\left(1+\frac1n\right)^n$ definește numărul $e$.

- id: math-sequence-limits-03
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este limita șirului $a_n=\frac{6n^2-n+1}{5-2n^2}$?
  answer: $-3$
  distractors:
    - text: $\frac65$
      feedback: Coeficientul dominant al numitorului este $-2$, nu primul număr scris.
    - text: $3$
      feedback: Ai pierdut semnul coeficientului dominant de la numitor.
    - text: $\frac15$
      feedback: Ai împărțit termenii liberi, care nu contează la infinit.
  explanation: Gradele sunt egale, deci limita este raportul coeficienților lui $n^2$, adică $\frac6{-2}=-3$.

- id: math-sequence-limits-04
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este limita șirului $a_n=\frac{2^n+3^{n+1}}{2^{n+1}+3^n}$?
  answer: $3$
  distractors:
    - text: $\frac12$
      feedback: Termenii dominanți sunt cei cu baza $3$, nu cei cu baza $2$.
    - text: $1$
      feedback: Ai uitat că $3^{n+1}=3\cdot3^n$.
    - text: $+\infty$
      feedback: Exponentul $n+1$ aduce doar un factor constant.
  explanation: Împarți numărătorul și numitorul la $3^n$. Cum $\left(\frac23\right)^n\to0$, limita este $\frac{0+3}{0+1}=3$.

- id: math-sequence-limits-05
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este limita șirului $a_n=\sqrt n\,(\sqrt{n+1}-\sqrt n)$?
  answer: $\frac12$
  distractors:
    - text: $0$
      feedback: Paranteza tinde la zero, dar celălalt factor tinde la infinit.
    - text: $1$
      feedback: După amplificare, la numitor sunt doi radicali, nu unul.
    - text: $2$
      feedback: Expresia conjugată rămâne la numitor, nu la numărător.
  explanation: Amplifici cu conjugata și obții $\frac{\sqrt n}{\sqrt{n+1}+\sqrt n}$. După simplificarea prin $\sqrt n$, numitorul tinde la $2$.

- id: math-sequence-limits-06
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\lim\limits_{n\to\infty}\left(1-\frac2n\right)^{3n}$?
  answer: $e^{-6}$
  distractors:
    - text: $e^6$
      feedback: Ai pierdut semnul minus din bază.
    - text: $1$
      feedback: Cazul $1^\infty$ este o nedeterminare.
    - text: $e^{-2}$
      feedback: Ai omis factorul $3$ din exponent.
  explanation: Ești în cazul $1^\infty$. Produsul $-\frac2n\cdot3n$ este $-6$, deci limita este $e^{-6}$.

- id: math-sequence-limits-07
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce poți spune despre șirul $a_n=\frac{2n+\sin n}{n}$, $n\ge1$?
  answer: Are limita $2$.
  distractors:
    - text: Are limita $3$.
      feedback: Raportul $\frac{\sin u}u$ tinde la $1$ când $u\to0$, nu când $u\to\infty$.
    - text: Nu are limită.
      feedback: Sinusul oscilează, dar împărțit la $n$ tinde la zero.
    - text: Are limita $0$.
      feedback: Numărătorul nu este mărginit; doar sinusul este.
  explanation: Avem $2-\frac1n\le a_n\le2+\frac1n$. Din criteriul cleștelui, limita este $2$.

- id: math-sequence-limits-08
  lessonId: math-sequence-limits
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Calculează limita șirului $s_n=1+\frac14+\dots+\frac1{4^n}$, în care termenii sumei sunt în progresie geometrică.
  blanks:
    - { kind: number, value: '4/3' }
  explanation: Suma este $\frac43\left(1-\frac1{4^{n+1}}\right)$, iar paranteza tinde la $1$.

- id: math-sequence-limits-09
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Un șir este strict descrescător și are toți termenii strict pozitivi. Ce rezultă cu siguranță?
  answer: Converge la un număr $\ell\ge0$.
  distractors:
    - text: Converge la numărul $\ell=0$.
      feedback: Șirul $1+\frac1n$ îndeplinește condițiile și are limita $1$.
    - text: Converge la un număr $\ell>0$.
      feedback: Șirul $\frac1n$ îndeplinește condițiile și are limita $0$.
    - text: Are limita $\ell=-\infty$.
      feedback: Termenii pozitivi nu pot tinde la $-\infty$.
  explanation: Șirul este monoton și mărginit, deci convergent. Prin trecere la limită, inegalitatea strictă $a_n>0$ devine $\ell\ge0$.

- id: math-sequence-limits-10
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este limita șirului $a_n=\frac{1+2+\dots+n}{3n^2}$?
  answer: $\frac16$
  distractors:
    - text: $0$
      feedback: Nu poți trece la limită termen cu termen când numărul termenilor crește.
    - text: $\frac13$
      feedback: Ai uitat împărțirea la $2$ din suma lui Gauss.
    - text: $\frac23$
      feedback: Factorul $2$ ajunge la numitor, nu la numărător.
  explanation: Numărătorul este $\frac{n(n+1)}2$, deci $a_n=\frac{n+1}{6n}$, cu limita $\frac16$.

- id: math-sequence-limits-11
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Șirul $(x_n)$ este definit prin $x_1=1$ și $x_{n+1}=\sqrt{6+x_n}$. Care este limita lui?
  answer: $3$
  distractors:
    - text: $-2$
      feedback: Un șir cu termeni pozitivi nu poate avea limită negativă.
    - text: $\sqrt7$
      feedback: Acesta este doar al doilea termen.
    - text: $+\infty$
      feedback: Șirul crește, dar toți termenii rămân mai mici decât $3$.
  explanation: Prin inducție, șirul este crescător și $1\le x_n<3$, deci converge. Din $\ell=\sqrt{6+\ell}$ rezultă $\ell=3$.

- id: math-sequence-limits-12
  lessonId: math-sequence-limits
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este limita șirului $a_n=\sum\limits_{k=1}^n\frac{n}{n^2+k}$?
  answer: $1$
  distractors:
    - text: $0$
      feedback: Fiecare termen tinde la zero, dar numărul termenilor crește nemărginit.
    - text: $\frac12$
      feedback: Numărătorii sunt toți egali cu $n$; nu apare suma lui Gauss.
    - text: $+\infty$
      feedback: Fiecare termen este mai mic decât $\frac1n$, deci suma este mai mică decât $1$.
  explanation: Cu termenul cel mai mic și cu cel mai mare obții $\frac{n^2}{n^2+n}\le a_n\le\frac{n^2}{n^2+1}$. Ambele margini tind la $1$.

- id: math-sequence-limits-13
  lessonId: math-sequence-limits
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=\ln\frac{x+1}{x}$, și șirul $s_n=f(1)+\dots+f(n)$. Calculați $\lim\limits_{n\to\infty}2n(s_n-\ln n)$.
  finalAnswer: { kind: number, value: '2' }
  rubric:
    - requirement: Restrânge suma și obține $s_n=\ln(n+1)$.
      maxPoints: 2
    - requirement: Scrie expresia ca $2\ln\left(1+\frac1n\right)^n$ și obține limita $2$.
      maxPoints: 3
  modelAnswer: |-
    Cum $f(k)=\ln(k+1)-\ln k$, termenii se reduc și rămâne $s_n=\ln(n+1)$.
    Expresia devine $2n\ln\frac{n+1}n$, adică $2\ln\left(1+\frac1n\right)^n$. Limita este $2\ln e=2$.
  explanation: Scrie logaritmul unui raport ca diferență, pentru a obține o sumă telescopică.

- id: math-function-limits-01
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este $\lim\limits_{x\to3}\frac{x^2-9}{x-3}$?
  answer: $6$
  distractors:
    - text: $0$
      feedback: Și numitorul tinde la zero, deci ai o nedeterminare.
    - text: $1$
      feedback: Cazul $\frac00$ nu dă automat rezultatul $1$.
    - text: $3$
      feedback: După simplificare rămâne $x+3$, nu $x$.
  explanation: Scrii $x^2-9=(x-3)(x+3)$, simplifici și obții $3+3=6$.

- id: math-function-limits-02
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: |-
    Ce ecuații au asimptotele graficului din figură?

    ![Un grafic cu două ramuri și două drepte punctate, într-un reper cu axele gradate.](figures/hyperbola-asymptotes.svg)
  answer: $x=2$ și $y=1$
  distractors:
    - text: $x=1$ și $y=2$
      feedback: Dreapta verticală se citește pe axa $Ox$, iar cea orizontală pe axa $Oy$.
    - text: $x=-2$ și $y=1$
      feedback: Dreapta verticală se află la dreapta originii.
    - text: $x=2$ și $y=0$
      feedback: Ramurile se apropie de dreapta punctată, nu de axa $Ox$.
  explanation: Dreapta verticală taie axa $Ox$ în $2$, deci are ecuația $x=2$. Dreapta orizontală taie axa $Oy$ în $1$, deci are ecuația $y=1$.

- id: math-function-limits-03
  lessonId: math-function-limits
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Dreapta $x=0$ este asimptotă verticală la graficul funcției $f:(0,+\infty)\to\mathbb{R}$, $f(x)=\ln x$.
  answer: true
  explanation: Limita la dreapta în $0$ este $-\infty$. O singură limită laterală infinită este suficientă.

- id: math-function-limits-04
  lessonId: math-function-limits
  type: matching
  difficulty: 2
  points: 5
  prompt: Asociază fiecare raport cu limita lui când $x\to0$.
  pairs:
    - { left: '$\frac{\sin3x}{x}$', right: '$3$' }
    - { left: '$\frac{\ln(1+x)}{3x}$', right: '$\frac13$' }
    - { left: '$\frac{3^x-1}{x}$', right: '$\ln3$' }
    - { left: '$\frac{e^{3x}-1}{3x}$', right: '$1$' }
  explanation: Faci să apară la numitor exact argumentul din limita remarcabilă. De exemplu, $\frac{\sin3x}x=3\cdot\frac{\sin3x}{3x}$. Pentru baza $a$, raportul $\frac{a^x-1}x$ tinde la $\ln a$.

- id: math-function-limits-05
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este limita la stânga în punctul $1$ a funcției $f(x)=\frac{x-4}{x-1}$, $x\ne1$?
  answer: $+\infty$
  distractors:
    - text: $-\infty$
      feedback: Și numărătorul este negativ, deci raportul este pozitiv.
    - text: $1$
      feedback: Aceasta este limita la infinit.
    - text: $0$
      feedback: Numitorul tinde la zero, nu întreaga fracție.
  explanation: Numărătorul tinde la $-3$, iar numitorul tinde la zero prin valori negative. Raportul tinde la $+\infty$.

- id: math-function-limits-06
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\lim\limits_{x\to0}\frac{\sqrt{x+9}-3}{x}$?
  answer: $\frac16$
  distractors:
    - text: $\frac13$
      feedback: Conjugata tinde la $3+3$, nu la $3$.
    - text: $6$
      feedback: După amplificare, conjugata rămâne la numitor.
    - text: $0$
      feedback: Nu ajunge ca numărătorul să tindă la zero; ești în cazul $\frac00$.
  explanation: Amplifici cu conjugata și simplifici prin $x$. Rămâne $\frac1{\sqrt{x+9}+3}$, care tinde la $\frac16$.

- id: math-function-limits-07
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este asimptota spre $+\infty$ la graficul funcției $f(x)=\frac{3x+\ln x}{x}$, $x>0$?
  answer: $y=3$
  distractors:
    - text: $y=4$
      feedback: Raportul $\frac{\ln x}x$ tinde la $0$, nu la $1$.
    - text: $y=3x$
      feedback: Numărul $3$ este limita funcției, nu panta unei asimptote oblice.
    - text: $x=3$
      feedback: Aceasta este ecuația unei drepte verticale.
  explanation: Scrii $f(x)=3+\frac{\ln x}x$. Logaritmul crește mai încet decât $x$, deci limita este $3$ și asimptota este orizontală.

- id: math-function-limits-08
  lessonId: math-function-limits
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Calculează $\lim\limits_{x\to+\infty}x\ln\frac{x+5}{x}$.
  blanks:
    - { kind: number, value: '5' }
  explanation: Ești în cazul $0\cdot\infty$. Cu $u=\frac5x\to0$, produsul se scrie $5\cdot\frac{\ln(1+u)}u$, deci limita este $5$.

- id: math-function-limits-09
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce asimptote verticale are graficul funcției $f(x)=\frac{x-2}{x^2-4}$, definită pe $\mathbb{R}\setminus\{-2,2\}$?
  answer: Numai dreapta $x=-2$
  distractors:
    - text: Numai dreapta $x=2$
      feedback: În $2$ limita este $\frac14$, deci este finită.
    - text: Dreptele $x=\pm2$
      feedback: Factorul $x-2$ se simplifică, așa că în $2$ limita este finită.
    - text: Numai dreapta $y=0$
      feedback: Aceasta este asimptota orizontală.
  explanation: Pe domeniu, $f(x)=\frac1{x+2}$. Limitele laterale sunt infinite numai în $-2$.

- id: math-function-limits-10
  lessonId: math-function-limits
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:(-2,+\infty)\to\mathbb{R}$, $f(x)=\frac{2x^2+x+1}{x+2}$. Determinați ecuația asimptotei oblice spre $+\infty$ la graficul funcției $f$. Scrieți ca rezultat expresia lui $y$ în funcție de $x$.
  finalAnswer: { kind: expression, value: '2*x-3' }
  rubric:
    - requirement: Calculează limita raportului $\frac{f(x)}x$ și obține $m=2$.
      maxPoints: 2
    - requirement: Obține $n=-3$ și scrie ecuația $y=2x-3$.
      maxPoints: 3
  modelAnswer: |-
    Calculăm panta:

    $$m=\lim_{x\to+\infty}\frac{2x^2+x+1}{x^2+2x}=2$$

    Apoi, $f(x)-2x=\frac{-3x+1}{x+2}$ are limita $n=-3$ la $+\infty$. Asimptota oblică are ecuația $y=2x-3$.
  explanation: Pentru termenul liber, aduci diferența $f(x)-mx$ la același numitor; termenii de gradul al doilea trebuie să se reducă.

- id: math-function-limits-11
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cât este $\lim\limits_{x\to-\infty}\frac{\sqrt{4x^2+1}}{x+3}$?
  answer: $-2$
  distractors:
    - text: $2$
      feedback: Pentru $x<0$, $\sqrt{x^2}$ este $-x$, nu $x$.
    - text: $-4$
      feedback: Ai uitat să extragi radicalul din coeficientul $4$.
    - text: $-\infty$
      feedback: Din cauza radicalului, numărătorul crește ca $|x|$, nu ca $x^2$.
  explanation: Pentru $x<0$, numărătorul este $-x\sqrt{4+\frac1{x^2}}$. Simplifici prin $x$ și obții limita $-2$.

- id: math-function-limits-12
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este asimptota spre $+\infty$ la graficul funcției $f(x)=\sqrt{x^2+6x}$, $x\ge0$?
  answer: $y=x+3$
  distractors:
    - text: $y=x+6$
      feedback: După amplificarea cu conjugata, numitorul se comportă ca $2x$.
    - text: $y=x$
      feedback: Ai considerat că nedeterminarea $\infty-\infty$ dă zero.
    - text: $y=1$
      feedback: Numărul $1$ este panta asimptotei, nu limita funcției.
  explanation: Panta este $m=1$. Diferența $f(x)-x$ se scrie $\frac{6x}{\sqrt{x^2+6x}+x}$ și tinde la $n=3$.

- id: math-function-limits-13
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Pentru ce număr real $a$ este dreapta $y=x+5$ asimptotă spre $+\infty$ la graficul funcției $f(x)=\frac{x^2+ax}{x-2}$, $x>2$?
  answer: $3$
  distractors:
    - text: $5$
      feedback: Ai neglijat termenul $-2$ de la numitor în calculul lui $n$.
    - text: $7$
      feedback: La scăderea lui $x(x-2)$ apare $+2x$, nu $-2x$.
    - text: $-10$
      feedback: Termenul liber al asimptotei nu este raportul $\frac a{-2}$.
  explanation: Avem $f(x)-x=\frac{(a+2)x}{x-2}$, cu limita $a+2$. Din $a+2=5$ rezultă $a=3$.

- id: math-continuity-01
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care condiție este echivalentă cu continuitatea funcției $f:\mathbb{R}\to\mathbb{R}$ în punctul $a$?
  answer: Ambele limite laterale în $a$ sunt egale cu $f(a)$.
  distractors:
    - text: Limitele laterale în $a$ sunt egale între ele.
      feedback: Atunci limita există, dar poate fi diferită de $f(a)$.
    - text: Ambele limite laterale în $a$ sunt finite.
      feedback: Limitele pot fi finite și diferite, ca la un salt.
    - text: Limita la stânga în $a$ este egală cu $f(a)$.
      feedback: Aceasta înseamnă doar continuitate la stânga.
  explanation: 'Continuitatea cere egalitatea a trei numere: $l_s(a)=l_d(a)=f(a)$.'

- id: math-continuity-02
  lessonId: math-continuity
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Funcția $f:\mathbb{R}\setminus\{3\}\to\mathbb{R}$, $f(x)=\frac1{x-3}$, este continuă în fiecare punct al domeniului ei.
  answer: true
  explanation: O funcție rațională este continuă pe tot domeniul ei. Punctul $3$ nu aparține domeniului, deci acolo nu se studiază continuitatea.

- id: math-continuity-03
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Pentru ce număr real $a$ este continuă pe $\mathbb{R}$ funcția de mai jos?

    $$f(x)=\begin{cases} 2x+a,&x<1\\5+\ln x,&x\ge1\end{cases}$$
  answer: $3$
  distractors:
    - text: $4$
      feedback: $\ln1$ este $0$, nu $1$.
    - text: $5$
      feedback: Termenul $2x$ tinde la $2$, nu la $0$.
    - text: $7$
      feedback: Ai mutat termenul $2$ fără să îi schimbi semnul.
  explanation: În $1$, limita la stânga este $2+a$, iar limita la dreapta și valoarea sunt $5$. Rezultă $a=3$.

- id: math-continuity-04
  lessonId: math-continuity
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$ este continuă și $f(x)=\frac{x^3-8}{x-2}$ pentru orice $x\ne2$. Cât este $f(2)$?
  blanks:
    - { kind: number, value: '12' }
  explanation: Pentru $x\ne2$, $f(x)=x^2+2x+4$. Din continuitate, $f(2)$ este limita în $2$, adică $12$.

- id: math-continuity-05
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În care interval se află soluția reală a ecuației $x^3+x-5=0$?
  answer: $(1,2)$
  distractors:
    - text: $(0,1)$
      feedback: Pe acest interval, membrul stâng crește de la $-5$ la $-3$ și rămâne negativ.
    - text: $(2,3)$
      feedback: În $2$, membrul stâng este deja pozitiv și continuă să crească.
    - text: $(-2,-1)$
      feedback: Aici se află soluția ecuației $x^3+x+5=0$.
  explanation: Funcția continuă $f(x)=x^3+x-5$ are $f(1)=-3$ și $f(2)=5$, deci se anulează între $1$ și $2$.

- id: math-continuity-06
  lessonId: math-continuity
  type: matching
  difficulty: 2
  points: 5
  prompt: O funcție $f:\mathbb{R}\to\mathbb{R}$ are $f(0)=2$. Asociază limitele ei laterale în $0$ cu natura acestui punct.
  pairs:
    - { left: '$l_s=2$, $l_d=2$', right: punct de continuitate }
    - { left: '$l_s=3$, $l_d=3$', right: discontinuitate de speța întâi }
    - { left: '$l_s=2$, $l_d=+\infty$', right: discontinuitate de speța a doua }
  explanation: Funcția este continuă doar dacă ambele limite sunt egale cu $f(0)$. Altfel, limitele finite dau speța întâi, iar o limită infinită dă speța a doua.

- id: math-continuity-07
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția $f:[0,3]\to\mathbb{R}$ este continuă, $f(0)=1$ și $f(3)=7$. Care ecuație are cu siguranță o soluție?
  answer: $f(x)=5$
  distractors:
    - text: $f(x)=0$
      feedback: Zero aparține domeniului, dar nu se află între valorile $1$ și $7$.
    - text: $f(x)=8$
      feedback: Funcția nu este obligată să depășească valorile de la capete.
    - text: $f(x)=x$
      feedback: Pentru $f(x)=2x+1$, această ecuație nu are soluții în $[0,3]$.
  explanation: Din proprietatea lui Darboux, funcția ia toate valorile dintre $1$ și $7$, deci și valoarea $5$.

- id: math-continuity-08
  lessonId: math-continuity
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Dacă $f$ este continuă pe $[a,b]$ și $f(a)\cdot f(b)>0$, atunci $f$ nu se anulează în $(a,b)$.
  answer: false
  explanation: Funcția $x^2-1$ este pozitivă în $-2$ și în $2$, dar se anulează de două ori între aceste puncte.

- id: math-continuity-09
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția continuă $f:\mathbb{R}\to\mathbb{R}$ se anulează numai în $1$ și în $5$, iar $f(2)=-3$. Ce rezultă cu siguranță?
  answer: $f(4)<0$
  distractors:
    - text: $f(6)>0$
      feedback: O funcție nu își schimbă neapărat semnul într-un zero.
    - text: $f(0)<0$
      feedback: Între $0$ și $2$ există un zero, deci semnul se poate schimba.
    - text: $f(3)>0$
      feedback: Ar mai exista atunci un zero între $2$ și $3$.
  explanation: Pe $(1,5)$ funcția este continuă și nu se anulează, deci are peste tot semnul lui $f(2)$.

- id: math-continuity-10
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Pentru ce număr real $m$ este continuă în $0$ funcția de mai jos?

    $$f(x)=\begin{cases}\frac{\sin6x}{2x},&x<0\\m+e^x,&x\ge0\end{cases}$$
  answer: $2$
  distractors:
    - text: $3$
      feedback: $e^0$ este $1$, nu $0$.
    - text: $0$
      feedback: Limita raportului ar fi $1$ doar cu numitorul $6x$.
    - text: $5$
      feedback: Ai omis factorul $2$ de la numitor.
  explanation: Scrii raportul ca $3\cdot\frac{\sin6x}{6x}$, deci limita la stânga este $3$. Din $m+1=3$ obții $m=2$.

- id: math-continuity-11
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care mulțime poate fi imaginea unei funcții continue $f:\mathbb{R}\to\mathbb{R}$?
  answer: $(0,+\infty)$
  distractors:
    - text: $\{-1,1\}$
      feedback: O funcție continuă care ia valorile $-1$ și $1$ ia și toate valorile dintre ele.
    - text: $\mathbb{R}\setminus\{0\}$
      feedback: Trecând de la valori negative la valori pozitive, funcția trebuie să se anuleze.
    - text: $\mathbb{Z}$
      feedback: Funcția nu poate sări peste numerele dintre doi întregi.
  explanation: Imaginea unui interval printr-o funcție continuă este un interval. De exemplu, $e^x$ are imaginea $(0,+\infty)$.

- id: math-continuity-12
  lessonId: math-continuity
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=(2^x-8)(x+1)$. Determinați mulțimea soluțiilor inecuației $f(x)\le0$.
  finalAnswer: { kind: interval, value: '[-1; 3]' }
  rubric:
    - requirement: Arată că $f$ este continuă și se anulează numai în $-1$ și în $3$.
      maxPoints: 2
    - requirement: Stabilește semnul pe cele trei intervale și obține $[-1,3]$.
      maxPoints: 3
  modelAnswer: |-
    Funcția este continuă, iar $f(x)=0$ pentru $x=-1$ sau $x=3$. Pe fiecare dintre cele trei intervale determinate de zerouri, ea are semn constant.
    Avem $f(-2)=\frac{31}4>0$, $f(0)=-7<0$ și $f(4)=40>0$. Mulțimea soluțiilor este $[-1,3]$.
  explanation: O singură valoare dă semnul pe un întreg interval fără zerouri. Inegalitatea nu este strictă, deci incluzi și zerourile.

- id: math-continuity-13
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Funcția continuă $f:\mathbb{R}\to\mathbb{R}$ are $f(0)=2$, $f(1)=-1$, $f(2)=3$, $f(3)=5$ și $f(4)=-2$. Care este cel mai mic număr posibil de soluții ale ecuației $f(x)=4$?
  answer: $2$
  distractors:
    - text: $3$
      feedback: Ai numărat schimbările de semn ale lui $f$, nu pe ale lui $f-4$.
    - text: $1$
      feedback: Funcția trece prin valoarea $4$ și la urcare, și la coborâre.
    - text: $0$
      feedback: Valoarea $4$ nu apare în listă, dar continuitatea obligă funcția să o ia.
  explanation: Diferența $f(x)-4$ ia valorile $-2,-5,-1,1,-6$. Ea își schimbă semnul pe $(2,3)$ și pe $(3,4)$, deci există cel puțin două soluții, iar altele nu sunt obligatorii.

- id: math-continuity-14
  lessonId: math-continuity
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: |-
    Care este mulțimea numerelor reale $a$ pentru care funcția de mai jos este continuă pe $\mathbb{R}$?

    $$f(x)=\begin{cases} x^2,&x\le a\\3x+4,&x>a\end{cases}$$
  answer: $\{-1,4\}$
  distractors:
    - text: $\{-4,1\}$
      feedback: Rădăcinile ecuației $a^2-3a-4=0$ au suma $3$.
    - text: $\{4\}$
      feedback: Punctul în care se schimbă formula poate fi și negativ.
    - text: $\mathbb{R}$
      feedback: Nu ajunge ca ramurile să fie continue; ele trebuie să se și întâlnească în $a$.
  explanation: În punctul $a$, limita la stânga și valoarea sunt $a^2$, iar limita la dreapta este $3a+4$. Egalându-le, obții $a=-1$ sau $a=4$.

- id: math-continuity-15
  lessonId: math-continuity
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$,

    $$f(x)=\begin{cases}\frac{x^2+ax-3}{x-1},&x<1\\bx-1,&x\ge1\end{cases}$$

    Determinați perechea de numere reale $(a,b)$ pentru care $f$ este continuă în $x=1$.
  finalAnswer: { kind: tuple, value: '2; 5' }
  rubric:
    - requirement: Din condiția ca limita la stânga să fie finită obține $a=2$.
      maxPoints: 2
    - requirement: Calculează $l_s(1)=4$ și, din $b-1=4$, obține $b=5$.
      maxPoints: 3
  modelAnswer: |-
    Când $x\to1$, numitorul tinde la $0$, iar numărătorul tinde la $a-2$. Limita la stânga poate fi finită numai dacă $a=2$.
    Atunci numărătorul este $(x-1)(x+3)$, deci $l_s(1)=4$. Cum $l_d(1)=f(1)=b-1$, rezultă $b=5$.
  explanation: Dacă numitorul tinde la zero și limita trebuie să fie finită, atunci și numărătorul trebuie să tindă la zero.
- id: math-function-limits-14
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care dintre următoarele mulțimi este o vecinătate a numărului $3$?
  answer: $[2,4)$
  distractors:
    - { text: '$[3,5)$', feedback: 'Mulțimea nu conține numere aflate la stânga lui $3$.' }
    - { text: '$(1,3)$', feedback: 'O vecinătate trebuie să conțină chiar punctul.' }
    - { text: '$\{2,3,4\}$', feedback: 'O mulțime finită nu include niciun interval deschis nevid.' }
  explanation: Mulțimea $[2,4)$ include intervalul deschis $(2,4)$, care îl conține pe $3$.
- id: math-function-limits-15
  lessonId: math-function-limits
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Mulțimea numerelor de forma $\frac1n$, cu $n$ natural nenul, este nemărginită, deoarece are o infinitate de elemente.
  answer: false
  explanation: Toate elementele se află în $[0,1]$, deci $0$ este minorant, iar $1$ este majorant. O mulțime infinită poate fi mărginită.
- id: math-function-limits-16
  lessonId: math-function-limits
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: O funcție are domeniul $D=(1,4]\cup\{6\}$. Care dintre numerele următoare este punct de acumulare pentru $D$?
  answer: $1$
  distractors:
    - { text: '$6$', feedback: 'Este un punct izolat, fiindcă $(5,7)$ nu conține alt element al domeniului.' }
    - { text: '$5$', feedback: 'Vecinătatea $(4,6)$ nu conține niciun element al domeniului.' }
    - { text: '$0$', feedback: 'Vecinătatea $(-1,1)$ nu conține niciun element al domeniului.' }
  explanation: Orice vecinătate a lui $1$ conține numere din $(1,4]$. Un punct de acumulare nu trebuie să aparțină mulțimii.

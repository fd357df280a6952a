- id: math-derivatives-01
  lessonId: math-derivatives
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare funcție, definită pentru $x>0$, cu derivata ei.
  pairs:
    - { left: '$\sqrt x$', right: '$\frac1{2\sqrt x}$' }
    - { left: '$\ln x$', right: '$\frac1x$' }
    - { left: '$\frac1x$', right: '$-\frac1{x^2}$' }
    - { left: '$\operatorname{arctg} x$', right: '$\frac1{1+x^2}$' }
  explanation: Derivatele lui $\sqrt x=x^{1/2}$ și $\frac1x=x^{-1}$ rezultă din regula puterii. Pe cele ale logaritmului și arctangentei le reții din tabel.

- id: math-derivatives-02
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este derivata funcției $f(x)=x^3+3^x+\ln3$?
  answer: $3x^2+3^x\ln3$
  distractors:
    - text: $3x^2+x3^{x-1}$
      feedback: Regula puterii nu se aplică atunci când variabila este la exponent.
    - text: $3x^2+3^x$
      feedback: Factorul logaritmic lipsește numai când baza este $e$.
    - text: $3x^2+3^x\ln3+\frac13$
      feedback: $\ln3$ este o constantă, deci are derivata zero.
  explanation: 'Derivezi termen cu termen: $(x^3)''=3x^2$, $(3^x)''=3^x\ln3$ și $(\ln3)''=0$.'

- id: math-derivatives-03
  lessonId: math-derivatives
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Orice funcție derivabilă într-un punct este continuă în acel punct.
  answer: true
  explanation: Derivabilitatea implică întotdeauna continuitatea. Doar reciproca este falsă, după cum arată funcția $|x|$ în origine.

- id: math-derivatives-04
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este derivata funcției $f(x)=x^2\ln x$, $x>0$?
  answer: $x(2\ln x+1)$
  distractors:
    - text: $2$
      feedback: Ai înmulțit derivatele celor doi factori.
    - text: $x(2\ln x-1)$
      feedback: În regula produsului, cei doi termeni se adună.
    - text: $2x\ln x$
      feedback: Ai derivat numai primul factor.
  explanation: Cu regula produsului obții $2x\ln x+x^2\cdot\frac1x$, apoi dai factor comun $x$.

- id: math-derivatives-05
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este derivata funcției $f(x)=\frac{x+2}{e^x}$?
  answer: $-\frac{x+1}{e^x}$
  distractors:
    - text: $\frac{x+1}{e^x}$
      feedback: Ai inversat termenii de la numărător în regula câtului.
    - text: $\frac{3-x}{e^x}$
      feedback: Minusul din fața parantezei schimbă și semnul lui $2$.
    - text: $\frac{1}{e^x}$
      feedback: Derivata câtului nu este câtul derivatelor.
  explanation: Avem $f'(x)=\frac{e^x-(x+2)e^x}{e^{2x}}$. Simplifici prin $e^x$ și rămâne $\frac{-x-1}{e^x}$.

- id: math-derivatives-06
  lessonId: math-derivatives
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Scrie derivata funcției $f:\mathbb{R}\to\mathbb{R}$, $f(x)=\ln(x^2+4)$.
  blanks:
    - { kind: expression, value: '2*x/(x^2+4)' }
  explanation: Folosești $(\ln u)'=\frac{u'}u$ cu $u=x^2+4$, deci $f'(x)=\frac{2x}{x^2+4}$.

- id: math-derivatives-07
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $f(x)=\sqrt{x^2+9}$. Cât este $\lim\limits_{x\to4}\frac{f(x)-f(4)}{x-4}$?
  answer: $\frac45$
  distractors:
    - text: $\frac1{10}$
      feedback: Ai uitat să înmulțești cu derivata expresiei de sub radical.
    - text: $\frac85$
      feedback: Ai uitat factorul $2$ de la numitorul derivatei radicalului.
    - text: $5$
      feedback: Aceasta este valoarea $f(4)$, nu derivata.
  explanation: Limita este, prin definiție, $f'(4)$. Din $f'(x)=\frac x{\sqrt{x^2+9}}$ rezultă $\frac45$.

- id: math-derivatives-08
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este ecuația tangentei la graficul funcției $f(x)=x^3+2$ în punctul de abscisă $-1$?
  answer: $y=3x+4$
  distractors:
    - text: $y=3x-2$
      feedback: Diferența $x-(-1)$ este $x+1$, nu $x-1$.
    - text: $y=x+4$
      feedback: Ai schimbat între ele valoarea funcției și valoarea derivatei.
    - text: $y=-3x-2$
      feedback: Panta este $3\cdot(-1)^2=3$, nu $-3$.
  explanation: Cum $f(-1)=1$ și $f'(-1)=3$, tangenta are ecuația $y-1=3(x+1)$.

- id: math-derivatives-09
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este derivata a doua a funcției $f(x)=\sin3x$?
  answer: $-9\sin3x$
  distractors:
    - text: $9\sin3x$
      feedback: Derivata cosinusului are semnul minus.
    - text: $-\sin3x$
      feedback: La fiecare derivare trebuie să înmulțești cu $(3x)'=3$.
    - text: $3\cos3x$
      feedback: Aceasta este prima derivată.
  explanation: Prima derivată este $3\cos3x$. Derivând încă o dată, obții $3\cdot(-3\sin3x)$.

- id: math-derivatives-10
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\lim\limits_{x\to1}\frac{x^5-1}{\ln x}$?
  answer: $5$
  distractors:
    - text: $\frac15$
      feedback: Ai inversat raportul derivatelor.
    - text: $4$
      feedback: Constanta $-1$ dispare prin derivare.
    - text: $0$
      feedback: Și numitorul tinde la zero, deci ai o nedeterminare.
  explanation: Ești în cazul $\frac00$. Raportul derivatelor este $\frac{5x^4}{1/x}=5x^5$, cu limita $5$.

- id: math-derivatives-11
  lessonId: math-derivatives
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=(x^2-3x+1)e^x$. Determinați $f'(x)$, pentru $x\in\mathbb{R}$.
  finalAnswer: { kind: expression, value: '(x^2-x-2)*e^x' }
  rubric:
    - requirement: Aplică regula produsului și derivează corect ambii factori.
      maxPoints: 3
    - requirement: Obține $f'(x)=(x^2-x-2)e^x$.
      maxPoints: 2
  modelAnswer: |-
    Aplicăm regula produsului și dăm factor comun $e^x$:

    $$\begin{aligned} f'(x)&=(2x-3)e^x\\&\quad+(x^2-3x+1)e^x\\&=(x^2-x-2)e^x\end{aligned}$$
  explanation: Pentru orice funcție derivabilă $g$, derivata produsului $g(x)e^x$ este $(g'(x)+g(x))e^x$.

- id: math-derivatives-12
  lessonId: math-derivatives
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=x^2-4\ln x$. Determinați abscisa punctului în care tangenta la graficul funcției $f$ este paralelă cu dreapta $y=2x+5$.
  finalAnswer: { kind: number, value: '2' }
  rubric:
    - requirement: Calculează derivata și scrie condiția $f'(a)=2$.
      maxPoints: 2
    - requirement: Rezolvă ecuația $a^2-a-2=0$ și reține $a=2$.
      maxPoints: 3
  modelAnswer: |-
    Avem $f'(x)=2x-\frac4x$. Dreptele paralele au aceeași pantă, deci $f'(a)=2$.
    Ecuația devine $a^2-a-2=0$, cu soluțiile $-1$ și $2$. Cum $a>0$, convine numai $a=2$.
  explanation: Egalezi derivata cu panta dreptei și păstrezi numai soluțiile din domeniul funcției.

- id: math-derivatives-13
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este limita în $0$ a funcției $f:(0,+\infty)\to\mathbb{R}$, $f(x)=x\ln x$?
  answer: $0$
  distractors:
    - text: $-\infty$
      feedback: Logaritmul tinde la $-\infty$, dar celălalt factor tinde la zero.
    - text: $1$
      feedback: Ai derivat factorii unui produs; regula lui l’Hospital se aplică unui raport.
    - text: $-1$
      feedback: Raportul dintre $\frac1x$ și $-\frac1{x^2}$ este $-x$, nu $-1$.
  explanation: Scrii $x\ln x=\frac{\ln x}{1/x}$ și aplici regula lui l’Hospital. Raportul derivatelor este $-x$, care tinde la $0$.

- id: math-derivatives-14
  lessonId: math-derivatives
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: |-
    Pentru ce pereche $(a,b)$ este derivabilă pe $\mathbb{R}$ funcția de mai jos?

    $$f(x)=\begin{cases} x^2+3,&x\le2\\ax+b,&x>2\end{cases}$$
  answer: $(4,-1)$
  distractors:
    - text: $(2,3)$
      feedback: Funcția este continuă, dar derivatele laterale sunt $4$ și $2$.
    - text: $(4,3)$
      feedback: Pantele ramurilor coincid, dar funcția nu este continuă în $2$.
    - text: $(4,7)$
      feedback: Valoarea $7$ trebuie egalată cu $2a+b$, nu cu $b$.
  explanation: Continuitatea în $2$ cere $2a+b=7$, iar egalitatea derivatelor laterale cere $a=4$. Rezultă $b=-1$.

- id: math-derivatives-15
  lessonId: math-derivatives
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=e^{2x}-2x-\cos x$. Calculați $\lim\limits_{x\to0}\frac{f(x)}{x^2}$.
  finalAnswer: { kind: number, value: '5/2' }
  rubric:
    - requirement: Recunoaște cazul $\frac00$ și aplică regula lui l’Hospital.
      maxPoints: 2
    - requirement: Elimină a doua nedeterminare și obține $\frac52$.
      maxPoints: 3
  modelAnswer: |-
    Cum $f(0)=0$ și $f'(0)=0$, aplicăm de două ori regula lui l’Hospital. Limita cerută este:

    $$\begin{aligned}&\lim_{x\to0}\frac{2e^{2x}-2+\sin x}{2x}\\&=\lim_{x\to0}\frac{4e^{2x}+\cos x}2=\frac52\end{aligned}$$
  explanation: După fiecare derivare, verifică dacă mai ai o nedeterminare. Te oprești imediat ce poți înlocui.

- id: math-mean-value-theorems-01
  lessonId: math-mean-value-theorems
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare teoremă despre funcții derivabile cu ideea ei.
  pairs:
    - { left: Teorema lui Fermat, right: 'Într-un extrem interior, derivata este nulă.' }
    - { left: Teorema lui Rolle, right: 'Între două puncte cu valori egale, derivata se anulează.' }
    - { left: Teorema lui Lagrange, right: Orice coardă are panta unei tangente. }
  explanation: Fermat pornește de la un extrem, Rolle de la egalitatea $f(a)=f(b)$, iar Lagrange de la panta $\frac{f(b)-f(a)}{b-a}$ a unei coarde oarecare.

- id: math-mean-value-theorems-02
  lessonId: math-mean-value-theorems
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Dacă $f:\mathbb{R}\to\mathbb{R}$ este derivabilă și $f'(a)=0$, atunci $a$ este punct de extrem local.
  answer: false
  explanation: Reciproca teoremei lui Fermat este falsă. Funcția $x^3$ are derivata nulă în $0$, dar este strict crescătoare.

- id: math-mean-value-theorems-03
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Funcțiile derivabile $f,g:\mathbb{R}\to\mathbb{R}$ au aceeași derivată. Ce rezultă cu siguranță?
  answer: Diferența lor este constantă.
  distractors:
    - text: Suma lor este constantă.
      feedback: Suma este constantă când derivatele sunt opuse.
    - text: Raportul lor este constant.
      feedback: Funcțiile $e^x+1$ și $e^x$ au aceeași derivată, dar raportul lor variază.
    - text: Graficele lor coincid.
      feedback: Adunarea unei constante mută graficul, fără să schimbe derivata.
  explanation: Funcția $f-g$ are derivata nulă pe un interval, deci este constantă, conform unei consecințe a teoremei lui Lagrange.

- id: math-mean-value-theorems-04
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție îndeplinește toate ipotezele teoremei lui Rolle pe $[-2,2]$?
  answer: $f(x)=x^3-4x$
  distractors:
    - text: $f(x)=|x|-2$
      feedback: Funcția nu este derivabilă în $0$.
    - text: $f(x)=x^2-2x$
      feedback: Valorile de la capete sunt diferite, $8$ și $0$.
    - text: $f(x)=\frac4{x^2}$
      feedback: Funcția nu este definită în $0$.
  explanation: Funcția $x^3-4x$ este polinomială, deci continuă și derivabilă, iar în ambele capete are valoarea $0$.

- id: math-mean-value-theorems-05
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este punctul $c$ din teorema lui Rolle pentru funcția $f(x)=x^3-6x^2$ pe $[0,6]$?
  answer: $4$
  distractors:
    - text: $0$
      feedback: Derivata se anulează în $0$, dar acest punct nu este în intervalul deschis.
    - text: $3$
      feedback: Punctul $c$ nu este neapărat mijlocul intervalului.
    - text: $2$
      feedback: În $2$ se anulează derivata a doua.
  explanation: Avem $f(0)=f(6)=0$ și $f'(x)=3x(x-4)$. Singurul zero al derivatei din $(0,6)$ este $4$.

- id: math-mean-value-theorems-06
  lessonId: math-mean-value-theorems
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Află punctul $c$ din teorema lui Lagrange pentru funcția $f(x)=\sqrt x$ pe intervalul $[1,25]$.
  blanks:
    - { kind: number, value: '9' }
  explanation: Panta coardei este $\frac{5-1}{25-1}=\frac16$. Din $\frac1{2\sqrt c}=\frac16$ rezultă $c=9$.

- id: math-mean-value-theorems-07
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $f(x)=x(x^2-1)(x-5)$. Câte soluții reale distincte are ecuația $f'(x)=0$?
  answer: $3$
  distractors:
    - text: $4$
      feedback: Ai numărat zerourile funcției, nu pe ale derivatei.
    - text: $2$
      feedback: Factorul $x^2-1$ dă două zerouri, deci sunt trei intervale între zerouri.
    - text: $1$
      feedback: Teorema lui Rolle se aplică între oricare două zerouri consecutive.
  explanation: Funcția se anulează în $-1,0,1,5$. Din teorema lui Rolle, derivata are cel puțin trei zerouri; având gradul trei, nu poate avea mai multe.

- id: math-mean-value-theorems-08
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția $f(x)=x^2+a\ln x$, $x>0$, are un punct de extrem local în $x=3$. Cât este $a$?
  answer: $-18$
  distractors:
    - text: $18$
      feedback: Din $6+\frac a3=0$ rezultă o valoare negativă.
    - text: $-6$
      feedback: Derivata lui $a\ln x$ este $\frac ax$, nu $a$.
    - text: $-2$
      feedback: Din $\frac a3=-6$ îl afli pe $a$ înmulțind cu $3$.
  explanation: Din teorema lui Fermat, $f'(3)=0$. Cum $f'(x)=2x+\frac ax$, obții $a=-18$.

- id: math-mean-value-theorems-09
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția derivabilă $f:\mathbb{R}\to\mathbb{R}$ are $f(1)=2$ și $f'(x)\le3$ pentru orice $x$. Care este cea mai mare valoare posibilă a lui $f(5)$?
  answer: $14$
  distractors:
    - text: $12$
      feedback: Aceasta este creșterea maximă; mai trebuie adunat $f(1)$.
    - text: $17$
      feedback: Intervalul $[1,5]$ are lungimea $4$, nu $5$.
    - text: $5$
      feedback: Derivata trebuie înmulțită cu lungimea intervalului.
  explanation: Din teorema lui Lagrange, $f(5)-2=4f'(c)\le12$. Valoarea $14$ se atinge pentru $f(x)=3x-1$.

- id: math-mean-value-theorems-10
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Folosind șirul lui Rolle, află câte soluții reale are ecuația $x^4-4x-2=0$.
  answer: Două
  distractors:
    - text: Patru
      feedback: Gradul dă numărul rădăcinilor complexe, nu al celor reale.
    - text: Una
      feedback: Derivata are un singur zero, dar el desparte două intervale.
    - text: Niciuna
      feedback: În șir intră și limitele la capete, ambele egale cu $+\infty$.
  explanation: Derivata $4x^3-4$ se anulează numai în $1$, unde funcția este $-5$. Șirul semnelor este $+,-,+$ și are două schimbări de semn.

- id: math-mean-value-theorems-11
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Funcția $f(x)=\operatorname{arctg} x+\operatorname{arctg}\frac1x$ are derivata nulă pe $\mathbb{R}^*$. Cât este $f(-7)$?
  answer: $-\frac\pi2$
  distractors:
    - text: $\frac\pi2$
      feedback: Aceasta este valoarea pe $(0,+\infty)$; mulțimea $\mathbb{R}^*$ nu este un interval.
    - text: $0$
      feedback: Derivata este zero, nu funcția.
    - text: $-\pi$
      feedback: $\operatorname{arctg}(-1)$ este $-\frac\pi4$, nu $-\frac\pi2$.
  explanation: Funcția este constantă pe intervalul $(-\infty,0)$, deci $f(-7)=f(-1)$, adică $-\frac\pi4-\frac\pi4=-\frac\pi2$.

- id: math-mean-value-theorems-12
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În ce interval se află numărul $\operatorname{arctg}3-\operatorname{arctg}2$, conform teoremei lui Lagrange?
  answer: $\left(\frac1{10},\frac15\right)$
  distractors:
    - text: $\left(\frac13,\frac12\right)$
      feedback: Ai folosit derivata logaritmului.
    - text: $\left(\frac14,\frac13\right)$
      feedback: Numitorul derivatei este $1+x^2$, nu $1+x$.
    - text: $(2,3)$
      feedback: Aici se află punctul $c$, nu valoarea derivatei în el.
  explanation: Diferența este $\frac1{1+c^2}$ pentru un $c\in(2,3)$. Cum $5<1+c^2<10$, ea se află între $\frac1{10}$ și $\frac15$.

- id: math-mean-value-theorems-13
  lessonId: math-mean-value-theorems
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați numărul real $a>0$ pentru care $a^x+4^x\ge2\cdot6^x$, oricare ar fi numărul real $x$.
  finalAnswer: { kind: number, value: '9' }
  rubric:
    - requirement: Arată că $0$ este punct de minim pentru diferența membrilor și aplică teorema lui Fermat.
      maxPoints: 3
    - requirement: Obține $a=9$ și verifică inegalitatea.
      maxPoints: 2
  modelAnswer: |-
    Funcția $f(x)=a^x+4^x-2\cdot6^x$ este derivabilă pe $\mathbb{R}$ și verifică $f(x)\ge0=f(0)$. Din teorema lui Fermat, $f'(0)=0$.
    Rezultă $\ln a+\ln4-2\ln6=0$, deci $4a=36$ și $a=9$.
    Pentru această valoare, $f(x)=(3^x-2^x)^2\ge0$, deci ea convine.
  explanation: Caută punctul în care inegalitatea devine egalitate. Teorema lui Fermat dă doar o condiție necesară, așa că la sfârșit verifici valoarea găsită.
- id: math-mean-value-theorems-14
  lessonId: math-mean-value-theorems
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția bijectivă și derivabilă $f:\mathbb{R}\to\mathbb{R}$ verifică $f(2)=5$, $f'(2)=3$ și $f'(5)=7$. Cât este $(f^{-1})'(5)$?
  answer: $\frac13$
  distractors:
    - { text: '$\frac17$', feedback: 'Derivata funcției se calculează în $2$, punctul în care ea ia valoarea $5$.' }
    - { text: '$3$', feedback: 'Ai ales punctul corect, dar nu ai inversat derivata.' }
    - { text: '$2$', feedback: 'Aceasta este valoarea inversei, nu a derivatei ei.' }
  explanation: Din $f(2)=5$ rezultă că derivata inversei în $5$ este inversul numărului $f'(2)=3$.
- id: math-mean-value-theorems-15
  lessonId: math-mean-value-theorems
  type: fillInBlank
  difficulty: 3
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=e^x+4x$, are inversa $g$. Calculează $g'(1)$.
  blanks:
    - { kind: number, value: '1/5' }
  explanation: Observi că $f(0)=1$. Cum $f'(x)=e^x+4$, ai $f'(0)=5$, deci $g'(1)=\frac15$.
- id: math-mean-value-theorems-16
  lessonId: math-mean-value-theorems
  type: trueFalse
  difficulty: 3
  points: 5
  prompt: Inversa oricărei funcții bijective și derivabile $f:\mathbb{R}\to\mathbb{R}$ este derivabilă pe $\mathbb{R}$.
  answer: false
  explanation: Este nevoie și ca derivata să nu se anuleze. Funcția $x^3$ are derivata zero în origine, iar inversa ei, $\sqrt[3]{x}$, nu este derivabilă acolo.

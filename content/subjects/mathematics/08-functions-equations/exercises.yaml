- id: math-function-properties-01
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Funcția $f:A\to B$ este surjectivă dacă și numai dacă, pentru orice $y\in B$, ecuația $f(x)=y$ are în mulțimea $A$…
  answer: cel puțin o soluție
  distractors:
    - { text: 'cel mult o soluție', feedback: 'Această condiție descrie injectivitatea.' }
    - { text: 'exact o soluție', feedback: 'Această condiție descrie bijectivitatea, care cere mai mult.' }
    - { text: 'cel puțin două soluții', feedback: 'Este suficient ca fiecare valoare să fie luată o dată.' }
  explanation: Surjectivitatea cere ca fiecare element al codomeniului să fie valoare a funcției, indiferent de câte ori.
- id: math-function-properties-02
  lessonId: math-function-properties
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare expresie cu domeniul ei maxim de definiție.
  pairs:
    - { left: '$\sqrt x$', right: '$[0,+\infty)$' }
    - { left: '$\ln x$', right: '$(0,+\infty)$' }
    - { left: '$\sqrt[3]{x}$', right: '$\mathbb{R}$' }
    - { left: '$\arcsin x$', right: '$[-1,1]$' }
  explanation: Radicalul de ordinul doi acceptă și zero, dar logaritmul nu. Radicalul de ordinul trei acceptă orice număr real, iar arcsinusul, doar valorile pe care le poate lua sinusul.
- id: math-function-properties-03
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Graficul unei funcții bijective trece prin punctul $(2,-5)$. Prin ce punct trece cu siguranță graficul inversei?
  answer: $(-5,2)$
  distractors:
    - { text: '$(-2,5)$', feedback: 'Ai luat simetricul față de origine.' }
    - { text: '$(2,5)$', feedback: 'Ai luat simetricul față de axa $Ox$.' }
    - { text: '$\left(2,-\frac15\right)$', feedback: 'Ai confundat funcția inversă cu $\frac1f$.' }
  explanation: Din $f(2)=-5$ rezultă $f^{-1}(-5)=2$. Coordonatele se schimbă între ele.
- id: math-function-properties-04
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care formulă definește o funcție injectivă $f:\mathbb{R}\to\mathbb{R}$?
  answer: $f(x)=x^3+2x$
  distractors:
    - { text: '$f(x)=x^2+2$', feedback: 'Funcția este pară, deci $f(-1)=f(1)$.' }
    - { text: '$f(x)=x^3-x$', feedback: 'Gradul impar nu ajunge, iar aici $f(0)=f(1)$.' }
    - { text: '$f(x)=|x-1|$', feedback: 'Numerele opuse au același modul, deci $f(0)=f(2)$.' }
  explanation: Funcțiile date de $x^3$ și $2x$ sunt strict crescătoare. Suma lor este strict crescătoare, deci injectivă.
- id: math-function-properties-05
  lessonId: math-function-properties
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{Z}\to\mathbb{Z}$, $f(x)=2x+1$, este surjectivă.
  answer: false
  explanation: Funcția ia numai valori impare. De exemplu, ecuația $2x+1=0$ nu are soluție în domeniul $\mathbb{Z}$.
- id: math-function-properties-06
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este expresia $f^{-1}(x)$ pentru funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=4x+3$?
  answer: $\frac{x-3}{4}$
  distractors:
    - { text: '$\frac{x+3}{4}$', feedback: 'Nu ai schimbat semnul termenului liber la trecerea în celălalt membru.' }
    - { text: '$\frac{1}{4x+3}$', feedback: 'Ai inversat valoarea funcției, nu funcția.' }
    - { text: '$\frac{x}{4}-3$', feedback: 'La $4$ se împarte întreaga diferență.' }
  explanation: Din $4x+3=y$ obții $x=\frac{y-3}{4}$, apoi schimbi numele variabilei.
- id: math-function-properties-07
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pentru ce mulțime $B$ formula $f(x)=3^x+2$ definește o funcție bijectivă $f:\mathbb{R}\to B$?
  answer: $(2,+\infty)$
  distractors:
    - { text: '$[2,+\infty)$', feedback: 'Valoarea $2$ ar cere $3^x=0$, ceea ce este imposibil.' }
    - { text: '$(0,+\infty)$', feedback: 'Aceasta este imaginea exponențialei înainte de adunarea lui $2$.' }
    - { text: '$[3,+\infty)$', feedback: 'Ai ținut seama doar de exponenții $x\ge0$.' }
  explanation: Funcția este strict crescătoare, deci injectivă. Cum $3^x$ ia toate valorile strict pozitive, imaginea este $(2,+\infty)$, iar codomeniul trebuie să coincidă cu ea.
- id: math-function-properties-08
  lessonId: math-function-properties
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=x^3+x+1$, este bijectivă. Calculează $f^{-1}(11)$.
  blanks:
    - { kind: number, value: '2' }
  explanation: Cauți numărul $x$ cu $f(x)=11$. Observi că $f(2)=8+2+1=11$, iar bijectivitatea arată că acesta este singurul.
- id: math-function-properties-09
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\arccos\left(-\frac12\right)$?
  answer: $\frac{2\pi}{3}$
  distractors:
    - { text: '$-\frac{\pi}{3}$', feedback: 'Arccosinusul nu este funcție impară și nu ia valori negative.' }
    - { text: '$-\frac{\pi}{6}$', feedback: 'Acesta este arcsinusul numărului.' }
    - { text: '$\frac{4\pi}{3}$', feedback: 'Unghiul are cosinusul cerut, dar nu aparține intervalului $[0,\pi]$.' }
  explanation: Cauți unghiul din $[0,\pi]$ cu cosinusul $-\frac12$. El este $\pi-\frac\pi3=\frac{2\pi}{3}$.
- id: math-function-properties-10
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea valorilor reale ale lui $m$ pentru care $f(x)=(m-2)^x$ definește o funcție exponențială strict descrescătoare?
  answer: $(2,3)$
  distractors:
    - { text: '$(-\infty,2)$', feedback: 'Ai aplicat regula de la funcția de gradul I, dar baza nu poate fi negativă.' }
    - { text: '$(3,+\infty)$', feedback: 'O bază mai mare decât $1$ dă o funcție strict crescătoare.' }
    - { text: '$(0,1)$', feedback: 'Condiția se pune pe baza $m-2$, nu pe $m$.' }
  explanation: Baza trebuie să verifice $0<m-2<1$, deci $2<m<3$.
- id: math-function-properties-11
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este cel mai mic număr real $a$ pentru care funcția $f:[a,+\infty)\to\mathbb{R}$, $f(x)=x^2-6x+5$, este injectivă?
  answer: $3$
  distractors:
    - { text: '$1$', feedback: 'Intervalul ar conține ambele rădăcini, iar $f(1)=f(5)$.' }
    - { text: '$5$', feedback: 'Funcția este injectivă pe acest interval, dar el poate fi extins spre stânga.' }
    - { text: '$-4$', feedback: 'Ai luat ordonata vârfului în locul abscisei.' }
  explanation: Începând cu abscisa vârfului, $x_V=3$, funcția este strict crescătoare. Pentru $a<3$, domeniul conține numere simetrice față de $3$, în care funcția are aceeași valoare.
- id: math-function-properties-12
  lessonId: math-function-properties
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea numerelor reale $x$ pentru care $\log_{\frac12}x>\log_{\frac12}4$?
  answer: $(0,4)$
  distractors:
    - { text: '$(4,+\infty)$', feedback: 'Baza este între $0$ și $1$, deci sensul inegalității se schimbă.' }
    - { text: '$(-\infty,4)$', feedback: 'Ai omis condiția de existență $x>0$.' }
    - { text: '$[0,4)$', feedback: 'Logaritmul nu este definit în zero.' }
  explanation: Funcția logaritmică în baza $\frac12$ este strict descrescătoare pe $(0,+\infty)$, deci $0<x<4$.
- id: math-function-properties-13
  lessonId: math-function-properties
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:(1,+\infty)\to(2,+\infty)$, $f(x)=\frac{2x+1}{x-1}$. Arătați că $f$ este bijectivă și determinați expresia $f^{-1}(x)$.
  finalAnswer: { kind: expression, value: '(x+1)/(x-2)' }
  rubric:
    - { requirement: 'Pentru $y>2$, obține din $f(x)=y$ soluția unică $x=\frac{y+1}{y-2}$.', maxPoints: 3 }
    - { requirement: 'Verifică $x>1$, deduce bijectivitatea și scrie $f^{-1}(x)=\frac{x+1}{x-2}$.', maxPoints: 2 }
  modelAnswer: |-
    Fie $y>2$. Ecuația $f(x)=y$ se scrie $2x+1=xy-y$, adică $x(y-2)=y+1$. Ea are soluția unică:

    $$x=\frac{y+1}{y-2}=1+\frac{3}{y-2}>1$$

    Soluția aparține domeniului, deci $f$ este bijectivă. Inversa este $f^{-1}:(2,+\infty)\to(1,+\infty)$, $f^{-1}(x)=\frac{x+1}{x-2}$.
  explanation: Ecuația $f(x)=y$ îți dă deodată bijectivitatea și inversa. Nu uita să arăți că soluția se află în domeniu.
- id: math-equations-01
  lessonId: math-equations
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este soluția reală a ecuației $\log_3(x-1)=2$?
  answer: $10$
  distractors:
    - { text: '$7$', feedback: 'Ai înmulțit baza cu $2$, în loc să o ridici la pătrat.' }
    - { text: '$8$', feedback: 'Din $x-1=9$ ai scăzut $1$, în loc să aduni.' }
    - { text: '$3$', feedback: 'Ai egalat argumentul cu $2$, ignorând logaritmul.' }
  explanation: Din definiție, $x-1=3^2$. Obții $x=10$, care verifică și condiția $x>1$.
- id: math-equations-02
  lessonId: math-equations
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Numărul $-3$ este soluție a ecuației $2^x=-8$.
  answer: false
  explanation: Ai $2^{-3}=\frac18$. O putere cu baza pozitivă este întotdeauna pozitivă, deci ecuația nu are soluții reale.
- id: math-equations-03
  lessonId: math-equations
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale ecuației $\sqrt[3]{2x+1}=-3$?
  answer: $\{-14\}$
  distractors:
    - { text: '$\varnothing$', feedback: 'Un radical de ordin impar poate fi negativ.' }
    - { text: '$\{4\}$', feedback: 'Ai ridicat membrul drept la pătrat, nu la cub.' }
    - { text: '$\{-5\}$', feedback: 'Ai calculat $(-3)^3$ ca $-3\cdot3$.' }
  explanation: Ridici la cub și obții $2x+1=-27$, deci $x=-14$.
- id: math-equations-04
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este soluția reală a ecuației $9^{x-1}=3^{x+2}$?
  answer: $4$
  distractors:
    - { text: '$3$', feedback: 'În $2(x-1)$ ai înmulțit cu $2$ doar primul termen.' }
    - { text: '$-5$', feedback: 'Ai dublat exponentul din membrul drept, în locul celui din stânga.' }
    - { text: '$\frac52$', feedback: 'Ai scris $9=3^3$, în loc de $9=3^2$.' }
  explanation: În baza $3$, egalitatea exponenților este $2x-2=x+2$, deci $x=4$.
- id: math-equations-05
  lessonId: math-equations
  type: matching
  difficulty: 2
  points: 5
  prompt: Într-o ecuație notezi $t=2^x$. Asociază fiecare putere cu scrierea ei în funcție de $t$.
  pairs:
    - { left: '$4^x$', right: '$t^2$' }
    - { left: '$2^{x+2}$', right: '$4t$' }
    - { left: '$2^{-x}$', right: '$\frac1t$' }
    - { left: '$2^{x-1}$', right: '$\frac t2$' }
  explanation: Ai $4^x=(2^x)^2$. O sumă la exponent devine produs de puteri, o diferență devine cât, iar exponentul opus inversează puterea.
- id: math-equations-06
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale ecuației $\sqrt{x+7}=x+1$?
  answer: $\{2\}$
  distractors:
    - { text: '$\{-3,2\}$', feedback: 'Pentru $x=-3$, membrul drept este negativ.' }
    - { text: '$\{3\}$', feedback: 'Ai omis dublul produs din $(x+1)^2$.' }
    - { text: '$\varnothing$', feedback: 'Ai ridicat la pătrat doar membrul stâng.' }
  explanation: Pentru $x\ge-1$, ridici la pătrat și obții $x^2+x-6=0$. Dintre $-3$ și $2$, convine doar $2$.
- id: math-equations-07
  lessonId: math-equations
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Determină soluția reală a ecuației $2^{x+3}-2^x=112$.
  blanks:
    - { kind: number, value: '4' }
  explanation: Dai factor comun și obții $2^x(8-1)=112$. Rezultă $2^x=16$, deci $x=4$.
- id: math-equations-08
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale ecuației $\log_5(x^2+9)=2$?
  answer: $\{-4,4\}$
  distractors:
    - { text: '$\{4\}$', feedback: 'Argumentul trebuie să fie pozitiv, dar $x$ poate fi negativ.' }
    - { text: '$\{-1,1\}$', feedback: 'Ai calculat $5^2$ ca $5\cdot2$.' }
    - { text: '$\{16\}$', feedback: 'Te-ai oprit la valoarea lui $x^2$.' }
  explanation: Din $x^2+9=25$ obții $x=\pm4$. Argumentul este pozitiv pentru orice $x$, deci ambele valori convin.
- id: math-equations-09
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale ecuației $\lg(x^2-6)=\lg x$?
  answer: $\{3\}$
  distractors:
    - { text: '$\{-2,3\}$', feedback: 'Pentru $x=-2$, argumentele sunt egale, dar negative.' }
    - { text: '$\{2\}$', feedback: 'Ai greșit semnul lui $x$ când l-ai trecut în stânga.' }
    - { text: '$\{\sqrt6\}$', feedback: 'Ai anulat primul argument, în loc să egalezi argumentele.' }
  explanation: Egalezi argumentele și obții $x^2-x-6=0$. Dintre $-2$ și $3$, doar $3$ face ambele argumente pozitive.
- id: math-equations-10
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este soluția reală a ecuației $3^{x-1}=7$?
  answer: $1+\log_3 7$
  distractors:
    - { text: '$1+\log_7 3$', feedback: 'Ai inversat baza cu argumentul logaritmului.' }
    - { text: '$-1+\log_3 7$', feedback: 'Nu ai schimbat semnul când ai trecut $-1$ în dreapta.' }
    - { text: '$\log_3 8$', feedback: 'Ai tratat $3^{x-1}$ ca pe $3^x-1$.' }
  explanation: Din definiția logaritmului, exponentul este $x-1=\log_3 7$.
- id: math-equations-11
  lessonId: math-equations
  type: structured
  difficulty: 2
  points: 5
  prompt: |-
    Rezolvați în mulțimea numerelor reale ecuația:

    $$\log_2(x-1)+\log_2(x+3)=5$$
  finalAnswer: { kind: solutionSet, value: '5' }
  rubric:
    - { requirement: 'Obține $(x-1)(x+3)=32$, adică $x^2+2x-35=0$.', maxPoints: 3 }
    - { requirement: 'Obține $x=-7$, care nu convine, și $x=5$, care convine.', maxPoints: 2 }
  modelAnswer: |-
    Condițiile de existență dau $x>1$.

    Restrângând suma, obținem $(x-1)(x+3)=2^5$, adică $x^2+2x-35=0$.

    Rezultă $x=-7$, care nu convine, sau $x=5$, care convine.
  explanation: Condițiile se pun pentru fiecare logaritm din enunț. Pentru $x=-7$, produsul este pozitiv, dar niciunul dintre logaritmi nu există.
- id: math-equations-12
  lessonId: math-equations
  type: structured
  difficulty: 2
  points: 5
  prompt: Rezolvați în mulțimea numerelor reale ecuația $9^x-4\cdot3^{x+1}+27=0$.
  finalAnswer: { kind: solutionSet, value: '1; 2' }
  rubric:
    - { requirement: 'Notează $t=3^x$ și obține $t=3$ sau $t=9$.', maxPoints: 3 }
    - { requirement: 'Obține $x=1$ sau $x=2$.', maxPoints: 2 }
  modelAnswer: |-
    Notăm $t=3^x$, cu $t>0$. Cum $9^x=t^2$ și $3^{x+1}=3t$, ecuația devine $t^2-12t+27=0$, cu soluțiile $3$ și $9$.

    Din $3^x=3$ obținem $x=1$, iar din $3^x=9$ obținem $x=2$.
  explanation: Desparte constanta de la exponent înainte de substituție. La sfârșit, revino la necunoscuta inițială.
- id: math-equations-13
  lessonId: math-equations
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale ecuației $(\lg x)^2-\lg x-2=0$?
  answer: $\{\frac1{10},100\}$
  distractors:
    - { text: '$\{-1,2\}$', feedback: 'Acestea sunt valorile logaritmului, nu ale lui $x$.' }
    - { text: '$\{100\}$', feedback: 'Ai respins $\lg x=-1$, deși un logaritm poate fi negativ.' }
    - { text: '$\{-10,100\}$', feedback: 'Puterea $10^{-1}$ este inversul lui $10$, nu opusul lui.' }
  explanation: Cu $t=\lg x$ obții $t=-1$ sau $t=2$. Așadar, $x=10^{-1}$ sau $x=10^2$.
- id: math-equations-14
  lessonId: math-equations
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este soluția reală a ecuației $\log_2x+\log_4x=6$?
  answer: $16$
  distractors:
    - { text: '$4$', feedback: 'Aceasta este valoarea lui $\log_2x$, nu a lui $x$.' }
    - { text: '$8$', feedback: 'Ai restrâns suma ca și cum ambii logaritmi ar avea baza $2$.' }
    - { text: '$64$', feedback: 'Ai restrâns suma ca și cum ambii logaritmi ar avea baza $4$.' }
  explanation: Cum $\log_4x=\frac12\log_2x$, ecuația devine $\frac32\log_2x=6$. Obții $\log_2x=4$, deci $x=16$.
- id: math-equations-15
  lessonId: math-equations
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați numerele reale $x$ pentru care $\sqrt{3x+1}-\sqrt{x+4}=1$.
  finalAnswer: { kind: solutionSet, value: '5' }
  rubric:
    - { requirement: 'Izolează un radical, ridică la pătrat și obține $\sqrt{x+4}=x-2$.', maxPoints: 2 }
    - { requirement: 'Obține $x=0$, care nu convine, și $x=5$, care convine.', maxPoints: 3 }
  modelAnswer: |-
    Radicalii există pentru $x\ge-\frac13$. Scriem $\sqrt{3x+1}=1+\sqrt{x+4}$ și ridicăm la pătrat:

    $$3x+1=x+5+2\sqrt{x+4}$$

    Rezultă $\sqrt{x+4}=x-2$, deci $x\ge2$. Ridicând din nou la pătrat, $x^2-5x=0$.

    Obținem $x=0$, care nu convine, și $x=5$, care convine.
  explanation: Fiecare ridicare la pătrat poate aduce soluții străine. Pentru $x=0$ radicalii există, dar diferența lor este $-1$.
- id: math-equations-16
  lessonId: math-equations
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor reale ale inecuației $\left(\frac12\right)^{x-1}\ge8$?
  answer: $(-\infty,-2]$
  distractors:
    - { text: '$[-2,+\infty)$', feedback: 'Baza este subunitară, deci sensul inegalității se schimbă.' }
    - { text: '$(-\infty,4]$', feedback: 'În baza $\frac12$, numărul $8$ are exponentul $-3$, nu $3$.' }
    - { text: '$(-\infty,-4]$', feedback: 'Din $x-1\le-3$ îl afli pe $x$ adunând $1$.' }
  explanation: Scrii $8=\left(\frac12\right)^{-3}$. Funcția este descrescătoare, deci $x-1\le-3$.
- id: math-equations-17
  lessonId: math-equations
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Scrie, ca interval, mulțimea soluțiilor reale ale inecuației $\log_3(2x+1)\le2$.
  blanks:
    - { kind: interval, value: '(-1/2; 4]' }
  explanation: Condiția de existență și monotonia logaritmului dau $0<2x+1\le9$, adică $-\frac12<x\le4$.
- id: math-equations-18
  lessonId: math-equations
  type: fillInBlank
  difficulty: 3
  points: 5
  prompt: Scrie, ca interval, mulțimea soluțiilor reale ale inecuației $4^x-9\cdot2^x+8<0$.
  blanks:
    - { kind: interval, value: '(0; 3)' }
  explanation: Cu $t=2^x$ obții $(t-1)(t-8)<0$, deci $1<2^x<8$. Baza este supraunitară, așa că $0<x<3$.

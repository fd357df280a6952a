- id: math-composition-laws-01
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Pe $\mathbb{R}$ se definește legea $x\circ y=xy+2x-y$. Cât este $3\circ(-1)$?
  answer: $4$
  distractors:
    - text: $-8$
      feedback: Ai calculat $(-1)\circ3$; legea nu este comutativă.
    - text: $2$
      feedback: Pentru $y=-1$, termenul $-y$ este $+1$.
    - text: $-3$
      feedback: Ai calculat doar produsul obișnuit.
  explanation: Înlocuiești $x=3$ și $y=-1$ și obții $-3+6+1=4$.

- id: math-composition-laws-02
  lessonId: math-composition-laws
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare noțiune cu egalitatea care o definește, valabilă pentru orice $x$, $y$ și $z$.
  pairs:
    - { left: comutativitate, right: '$x\circ y=y\circ x$' }
    - { left: asociativitate, right: '$(x\circ y)\circ z$ $=x\circ(y\circ z)$' }
    - { left: $a$ este element neutru, right: '$x\circ a=a\circ x=x$' }
    - { left: $a$ este element absorbant, right: '$x\circ a=a\circ x=a$' }
  explanation: Comutativitatea schimbă ordinea, iar asociativitatea mută parantezele. Elementul neutru lasă celălalt element neschimbat, pe când cel absorbant este chiar rezultatul.

- id: math-composition-laws-03
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care dintre legile următoare, definite pe $\mathbb{R}$, este comutativă?
  answer: $x\circ y=x^2+y^2-xy$
  distractors:
    - text: $x\circ y=xy+x-y$
      feedback: Aici $1\circ0=1$, dar $0\circ1=-1$.
    - text: $x\circ y=x^2y+1$
      feedback: Aici $2\circ1=5$, dar $1\circ2=3$.
    - text: $x\circ y=2x+3y$
      feedback: Coeficienții diferiți fac ca ordinea să conteze.
  explanation: Schimbi $x$ cu $y$ în formulă. Expresia $x^2+y^2-xy$ rămâne aceeași.

- id: math-composition-laws-04
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este elementul neutru al legii $x\circ y=xy+4x+4y+12$, definită pe $\mathbb{R}$?
  answer: $-3$
  distractors:
    - text: $-4$
      feedback: Acesta este elementul absorbant.
    - text: $1$
      feedback: Numărul $1$ este neutru pentru înmulțirea obișnuită.
    - text: $-5$
      feedback: Paranteza $e+4$ trebuie să fie $1$, nu $-1$.
  explanation: Legea se scrie $(x+4)(y+4)-4$. Egalitatea $x\circ e=x$ are loc pentru orice $x$ exact când $e+4=1$.

- id: math-composition-laws-05
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pe $\mathbb{R}$ se definește legea $x\circ y=x+y-5$. Care este simetricul lui $8$?
  answer: $2$
  distractors:
    - text: $-8$
      feedback: Acesta este simetricul față de adunarea obișnuită.
    - text: $-3$
      feedback: Ai egalat compunerea cu $0$, dar elementul neutru este $5$.
    - text: $5$
      feedback: Acesta este elementul neutru.
  explanation: Din $x+e-5=x$ afli $e=5$. Apoi, $8+x'-5=5$ dă $x'=2$.

- id: math-composition-laws-06
  lessonId: math-composition-laws
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Legea $x\circ y=\frac{x+y}2$, definită pe $\mathbb{R}$, este asociativă.
  answer: false
  explanation: 'Un contraexemplu ajunge: $(0\circ0)\circ4=2$, dar $0\circ(0\circ4)=1$.'

- id: math-composition-laws-07
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care mulțime este parte stabilă a lui $\mathbb{R}$ în raport cu înmulțirea?
  answer: $[-1,1]$
  distractors:
    - text: $[0,2]$
      feedback: Produsul $2\cdot2=4$ iese din interval.
    - text: $[-1,0]$
      feedback: Produsul a două numere negative este pozitiv.
    - text: $[-1,+\infty)$
      feedback: Produsul $(-1)\cdot2=-2$ iese din interval.
  explanation: Dacă $|x|\le1$ și $|y|\le1$, atunci $|xy|\le1$, deci produsul rămâne în $[-1,1]$.

- id: math-composition-laws-08
  lessonId: math-composition-laws
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Legea $x\circ y=2xy-6x-6y+21$ se scrie sub forma $2(x-a)(y-a)+a$. Cât este $a$?
  blanks:
    - { kind: number, value: '3' }
  explanation: 'Coeficientul lui $x$ este $-2a=-6$, deci $a=3$. Termenul liber se verifică: $2\cdot9+3=21$.'

- id: math-composition-laws-09
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Care este elementul neutru al legii date prin tabla de mai jos?

    | $\circ$ | $a$ | $b$ | $c$ |
    | --- | --- | --- | --- |
    | $a$ | $a$ | $a$ | $a$ |
    | $b$ | $a$ | $c$ | $b$ |
    | $c$ | $a$ | $b$ | $c$ |
  answer: Elementul $c$
  distractors:
    - text: Elementul $a$
      feedback: Orice compunere cu $a$ dă $a$, deci acesta este absorbant.
    - text: Elementul $b$
      feedback: Ar trebui ca $b\circ b=b$, dar rezultatul este $c$.
    - text: Nu există
      feedback: O lege poate avea element neutru chiar dacă pe o linie se repetă valori.
  explanation: Linia și coloana lui $c$ conțin, în ordine, $a,b,c$. Compunerea cu $c$ lasă orice element neschimbat.

- id: math-composition-laws-10
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Legea $x\circ y=(x-5)(y-5)+5$ este asociativă. Cât este $\sqrt1\circ\sqrt2\circ\dots\circ\sqrt{40}$?
  answer: $5$
  distractors:
    - text: $0$
      feedback: Produsul parantezelor este zero, dar la el se adună $5$.
    - text: $6$
      feedback: Acesta este elementul neutru, nu cel absorbant.
    - text: $25$
      feedback: Elementul absorbant este $\sqrt{25}$, nu numărul de sub radical.
  explanation: Printre termeni se află $\sqrt{25}=5$, iar $x\circ5=5\circ x=5$ pentru orice $x$.

- id: math-composition-laws-11
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Pe $\mathbb{Z}$ se definește legea $x\circ y=xy+x+y$. Care este mulțimea elementelor simetrizabile?
  answer: $\{-2,0\}$
  distractors:
    - text: $\{-1,1\}$
      feedback: Acestea sunt valorile lui $x+1$, nu ale lui $x$.
    - text: $\mathbb{Z}\setminus\{-1\}$
      feedback: Simetricul trebuie să fie și el număr întreg.
    - text: $\{0\}$
      feedback: Ai omis cazul $(-1)\cdot(-1)=1$.
  explanation: Elementul neutru este $0$, iar $x\circ x'=0$ devine $(x+1)(x'+1)=1$. În numere întregi, $x+1=\pm1$.

- id: math-composition-laws-12
  lessonId: math-composition-laws
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $x\circ y=xy-x-y+2$. Câte perechi ordonate $(m,n)$ de numere întregi verifică $m\circ n=7$?
  answer: $8$
  distractors:
    - text: $4$
      feedback: Ai folosit numai divizorii pozitivi ai lui $6$.
    - text: $2$
      feedback: Ai omis divizorii negativi și schimbarea ordinii factorilor.
    - text: $16$
      feedback: Produsul este pozitiv, deci factorii trebuie să aibă același semn.
  explanation: Ecuația devine $(m-1)(n-1)=6$. Fiecare dintre cei opt divizori întregi ai lui $6$ dă exact o pereche.

- id: math-composition-laws-13
  lessonId: math-composition-laws
  type: structured
  difficulty: 3
  points: 5
  prompt: Pe mulțimea numerelor reale se definește legea de compoziție asociativă $x\circ y=2xy+2x+2y+1$. Determinați numerele reale $x$ pentru care $x\circ x\circ x=x$.
  finalAnswer: { kind: solutionSet, value: '-3/2; -1; -1/2' }
  rubric:
    - requirement: Arată că membrul stâng este $4(x+1)^3-1$.
      maxPoints: 2
    - requirement: Obține soluțiile $-\frac32$, $-1$ și $-\frac12$.
      maxPoints: 3
  modelAnswer: |-
    Legea se scrie $2(x+1)(y+1)-1$. Atunci $x\circ x=2(x+1)^2-1$, iar $x\circ x\circ x=4(x+1)^3-1$.
    Cu $t=x+1$, ecuația devine $t(4t^2-1)=0$, deci $t=0$ sau $t=\pm\frac12$.
    Rezultă $x\in\left\{-\frac32,-1,-\frac12\right\}$.
  explanation: La fiecare compunere apare încă un factor $2$. Dă factor comun $x+1$, în loc să împarți la el.

- id: math-groups-rings-fields-01
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care dintre următoarele perechi este grup?
  answer: $(\mathbb{Q}^*,\cdot)$
  distractors:
    - text: $(\mathbb{Z}^*,\cdot)$
      feedback: Inversul lui $2$ nu este număr întreg.
    - text: $(\mathbb{R},\cdot)$
      feedback: Numărul $0$ nu are invers.
    - text: $(\mathbb{N},+)$
      feedback: Opusul lui $1$ nu este număr natural.
  explanation: Produsul a două numere raționale nenule este rațional și nenul, înmulțirea este asociativă, $1$ este neutru, iar inversul lui $\frac ab$ este $\frac ba$.

- id: math-groups-rings-fields-02
  lessonId: math-groups-rings-fields
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare inel, cu operațiile lui obișnuite, cu descrierea potrivită.
  pairs:
    - { left: '$\mathbb{Q}$', right: corp infinit }
    - { left: '$\mathbb{Z}_5$', right: corp finit }
    - { left: '$\mathbb{Z}_4$', right: inel finit cu divizori ai lui zero }
    - { left: '$\mathcal{M}_2(\mathbb{R})$', right: inel necomutativ }
  explanation: Orice număr rațional nenul are invers rațional. $\mathbb{Z}_5$ este corp fiindcă $5$ este prim, în $\mathbb{Z}_4$ avem $\hat2\cdot\hat2=\hat0$, iar înmulțirea matricelor nu este comutativă.

- id: math-groups-rings-fields-03
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este $\hat5\cdot\hat7+\hat6$ în $\mathbb{Z}_8$?
  answer: $\hat1$
  distractors:
    - text: $\hat5$
      feedback: Ai păstrat câtul împărțirii la $8$, nu restul.
    - text: $\hat3$
      feedback: Acesta este doar produsul.
    - text: $\hat2$
      feedback: Ai adunat toate cele trei clase.
  explanation: Calculezi $5\cdot7+6=41$, care dă restul $1$ la împărțirea la $8$.

- id: math-groups-rings-fields-04
  lessonId: math-groups-rings-fields
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Inelul $(\mathbb{Z}_{13},+,\cdot)$ este corp.
  answer: true
  explanation: Numărul $13$ este prim, deci orice clasă nenulă este inversabilă.

- id: math-groups-rings-fields-05
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este inversul lui $\hat4$ față de înmulțirea din $\mathbb{Z}_9$?
  answer: $\hat7$
  distractors:
    - text: $\hat5$
      feedback: Acesta este opusul, adică simetricul față de adunare.
    - text: $\hat2$
      feedback: Produsul este $\hat8$, adică $-\hat1$, nu $\hat1$.
    - text: Nu există.
      feedback: Deși $9$ nu este prim, numerele $4$ și $9$ sunt prime între ele.
  explanation: Cum $4\cdot7=28=3\cdot9+1$, avem $\hat4\cdot\hat7=\hat1$.

- id: math-groups-rings-fields-06
  lessonId: math-groups-rings-fields
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Câte elemente inversabile față de înmulțire are inelul $\mathbb{Z}_{12}$?
  blanks:
    - { kind: number, value: '4' }
  explanation: Sunt inversabile clasele numerelor prime cu $12$, adică $\hat1$, $\hat5$, $\hat7$ și $\widehat{11}$.

- id: math-groups-rings-fields-07
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor ecuației $\hat3x=\hat6$ în $\mathbb{Z}_9$?
  answer: $\{\hat2,\hat5,\hat8\}$
  distractors:
    - text: $\{\hat2\}$
      feedback: Ai simplificat prin $\hat3$, care nu este inversabil.
    - text: $\{\hat2,\hat5\}$
      feedback: Te-ai oprit prea devreme; și $3\cdot8$ dă restul $6$.
    - text: $\{\hat2,\hat7\}$
      feedback: Opusul unei soluții nu este neapărat soluție; $3\cdot7$ dă restul $3$.
  explanation: Coeficientul nu este inversabil, așa că încerci toate clasele. Produsele $6$, $15$ și $24$ dau restul $6$.

- id: math-groups-rings-fields-08
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care funcție este morfism de la grupul $(\mathbb{R},+)$ la grupul $((0,+\infty),\cdot)$?
  answer: $f(x)=3^x$
  distractors:
    - text: $f(x)=x^2+1$
      feedback: Aici $f(1+1)=5$, dar $f(1)f(1)=4$.
    - text: $f(x)=3e^x$
      feedback: Un morfism trebuie să ducă elementul neutru $0$ în $1$.
    - text: $f(x)=3^{|x|}$
      feedback: Aici $f(1-1)=1$, dar $f(1)f(-1)=9$.
  explanation: Condiția este $f(x+y)=f(x)f(y)$, iar $3^{x+y}=3^x\cdot3^y$.

- id: math-groups-rings-fields-09
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care clasă este divizor al lui zero în $\mathbb{Z}_{15}$?
  answer: $\hat6$
  distractors:
    - text: $\hat4$
      feedback: Deși $4$ este compus, el este prim cu $15$, deci clasa este inversabilă.
    - text: $\hat7$
      feedback: Suma $\hat7+\hat8$ este nulă, dar definiția cere un produs nul.
    - text: $\hat1$
      feedback: Produsul lui $\hat1$ cu o clasă nenulă este nenul.
  explanation: Numerele $6$ și $15$ au divizorul comun $3$. Într-adevăr, $\hat6\cdot\hat5=\hat0$, deși ambii factori sunt nenuli.

- id: math-groups-rings-fields-10
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce nu este $\mathbb{R}$ grup în raport cu legea $x\circ y=(x-7)(y-7)+7$?
  answer: Numărul $7$ nu este simetrizabil.
  distractors:
    - text: Legea nu are element neutru.
      feedback: Numărul $8$ este element neutru.
    - text: Legea nu este asociativă.
      feedback: Ambele grupări dau produsul celor trei paranteze, adunat cu $7$.
    - text: Numărul $0$ nu are simetric.
      feedback: Pentru această lege, $0$ are simetricul $\frac{48}7$.
  explanation: Elementul neutru este $8$, dar $7\circ y=7$ pentru orice $y$, deci ecuația $7\circ y=8$ nu are soluții.

- id: math-groups-rings-fields-11
  lessonId: math-groups-rings-fields
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați perechea $(a,b)$, cu $a,b\in\{0,1,2,3,4\}$, pentru care în $\mathbb{Z}_5$ au loc egalitățile $\hat2\hat a+\hat b=\hat0$ și $\hat a+\hat4\hat b=\hat4$.
  finalAnswer: { kind: tuple, value: '3; 4' }
  rubric:
    - requirement: Elimină o necunoscută și obține, de exemplu, $\hat3\hat a=\hat4$.
      maxPoints: 2
    - requirement: Obține $a=3$ și $b=4$.
      maxPoints: 3
  modelAnswer: |-
    Adunăm ecuațiile. Cum $\hat1+\hat4=\hat0$, rămâne $\hat3\hat a=\hat4$.
    Inversul lui $\hat3$ este $\hat2$, deci $\hat a=\hat2\cdot\hat4=\hat3$. Prima ecuație devine $\hat1+\hat b=\hat0$, de unde $\hat b=\hat4$.
    Perechea $(3,4)$ verifică ambele ecuații.
  explanation: Într-un corp de clase de resturi folosești metoda reducerii ca la numere reale, dar înlocuiești împărțirea cu înmulțirea cu inversul.

- id: math-groups-rings-fields-12
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Funcția $f$ este morfism de la $(\mathbb{Z},+)$ la $(\mathbb{Q}^*,\cdot)$ și $f(1)=2$. Cât este $f(-3)$?
  answer: $\frac18$
  distractors:
    - text: $-6$
      feedback: În al doilea grup operația este înmulțirea, nu adunarea.
    - text: $-8$
      feedback: Simetricul lui $8$ față de înmulțire este inversul, nu opusul.
    - text: $8$
      feedback: Aceasta este valoarea $f(3)$.
  explanation: Avem $f(3)=(f(1))^3=8$. Un morfism duce simetricul în simetric, deci $f(-3)=\frac18$.

- id: math-groups-rings-fields-13
  lessonId: math-groups-rings-fields
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Matricele $A(x)=\begin{pmatrix} x&x\\x&x\end{pmatrix}$, cu $x\in\mathbb{R}^*$, formează un grup cu înmulțirea. Care este elementul lui neutru?
  answer: $A\left(\frac12\right)$
  distractors:
    - text: $I_2$
      feedback: Matricea unitate nu aparține acestei mulțimi.
    - text: $A(1)$
      feedback: Produsul $A(x)A(1)$ este $A(2x)$.
    - text: $A(2)$
      feedback: Din $2e=1$ rezultă $e=\frac12$, nu $e=2$.
  explanation: Prin calcul, $A(x)A(y)=A(2xy)$. Condiția $2xe=x$ dă $e=\frac12$.

- id: math-groups-rings-fields-14
  lessonId: math-groups-rings-fields
  type: structured
  difficulty: 3
  points: 5
  prompt: Mulțimea $G=(1,+\infty)$ este grup cu legea $x\circ y=3(x-1)(y-1)+1$. Determinați funcția de forma $f(x)=ax+b$, cu $a>0$, care este izomorfism de la $(G,\circ)$ la $((0,+\infty),\cdot)$. Scrieți ca rezultat expresia $f(x)$.
  finalAnswer: { kind: expression, value: '3*x-3' }
  rubric:
    - requirement: Din $f(x\circ y)=f(x)f(y)$ obține $a=3$ și $b=-3$.
      maxPoints: 3
    - requirement: Verifică faptul că $f(x)=3x-3$ este morfism bijectiv.
      maxPoints: 2
  modelAnswer: |-
    În egalitatea $f(x\circ y)=f(x)f(y)$, coeficienții lui $xy$ dau $3a=a^2$, deci $a=3$. Coeficienții lui $x$ dau $-3a=ab$, deci $b=-3$.
    Pentru $f(x)=3(x-1)$, ambii membri sunt egali cu $9(x-1)(y-1)$, așadar $f$ este morfism.
    Pentru orice $t>0$, ecuația $f(x)=t$ are soluția unică $x=1+\frac t3$, aflată în $G$. Funcția este bijectivă, deci este izomorfism.
  explanation: Condiția de morfism determină coeficienții. Pentru izomorfism trebuie să justifici și bijectivitatea.

- id: math-subgroups-01
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care mulțime este subgrup al grupului $(\mathbb{Z},+)$?
  answer: Mulțimea multiplilor întregi ai lui $5$
  distractors:
    - text: Mulțimea numerelor întregi impare
      feedback: Ea nu conține elementul neutru $0$.
    - text: Mulțimea numerelor naturale pare
      feedback: Ea este parte stabilă, dar nu conține opusul lui $2$.
    - text: Mulțimea numerelor $-1$, $0$ și $1$
      feedback: Suma $1+1$ nu rămâne în mulțime.
  explanation: Mulțimea $5\mathbb{Z}$ este nevidă, iar diferența a doi multipli de $5$ este tot multiplu de $5$.

- id: math-subgroups-02
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Un grup are $20$ de elemente. Care număr poate fi ordinul unui subgrup al său?
  answer: $5$
  distractors:
    - text: $8$
      feedback: Nu ajunge un divizor comun; $8$ nu divide $20$.
    - text: $3$
      feedback: Nu orice număr prim convine; $3$ nu divide $20$.
    - text: $40$
      feedback: Ordinul subgrupului este divizor, nu multiplu al ordinului grupului.
  explanation: Din teorema lui Lagrange, ordinul unui subgrup divide ordinul grupului.

- id: math-subgroups-03
  lessonId: math-subgroups
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Intersecția a două subgrupuri ale aceluiași grup este întotdeauna un subgrup.
  answer: true
  explanation: Intersecția conține elementul neutru. Dacă $x$ și $y$ sunt în ambele subgrupuri, atunci și $xy^{-1}$ este în amândouă.

- id: math-subgroups-04
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este ordinul lui $\hat8$ în grupul $(\mathbb{Z}_{12},+)$?
  answer: $3$
  distractors:
    - text: $4$
      feedback: Acesta este cel mai mare divizor comun, la care trebuie să îl împarți pe $12$.
    - text: $12$
      feedback: Acesta este ordinul grupului.
    - text: $6$
      feedback: Șase termeni dau suma $\hat0$, dar există un număr mai mic cu această proprietate.
  explanation: Multiplii succesivi sunt $\hat8$, $\hat4$, $\hat0$. Cu formula, ordinul este $\frac{12}{(12,8)}=3$.

- id: math-subgroups-05
  lessonId: math-subgroups
  type: matching
  difficulty: 2
  points: 5
  prompt: Asociază fiecare element al grupului $(\mathbb{C}^*,\cdot)$ cu ordinul său.
  pairs:
    - { left: '$1$', right: ordinul $1$ }
    - { left: '$-1$', right: ordinul $2$ }
    - { left: '$\frac{-1+i\sqrt3}2$', right: ordinul $3$ }
    - { left: '$-i$', right: ordinul $4$ }
    - { left: '$1+i$', right: ordin infinit }
  explanation: Cauți prima putere egală cu $1$. Numărul $\frac{-1+i\sqrt3}2$ este o rădăcină cubică a unității, iar $1+i$ are modulul $\sqrt2$, deci modulele puterilor sale cresc mereu.

- id: math-subgroups-06
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este subgrupul generat de $\hat6$ în $(\mathbb{Z}_8,+)$?
  answer: $\{\hat0,\hat2,\hat4,\hat6\}$
  distractors:
    - text: $\{\hat0,\hat4,\hat6\}$
      feedback: Ai calculat puterile, dar operația este adunarea.
    - text: $\{\hat0,\hat2,\hat6\}$
      feedback: Nu ajunge să adaugi opusul; lipsește $\hat6+\hat6=\hat4$.
    - text: $\{\hat0,\hat6\}$
      feedback: Multiplii mai mari decât $8$ se reduc la restul lor, nu se elimină.
  explanation: Aduni repetat $\hat6$ și obții $\hat6$, $\hat4$, $\hat2$, $\hat0$.

- id: math-subgroups-07
  lessonId: math-subgroups
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Află ordinul lui $\hat3$ în grupul multiplicativ $(\mathbb{Z}_{11}^*,\cdot)$.
  blanks:
    - { kind: number, value: '5' }
  explanation: Puterile succesive sunt $\hat3$, $\hat9$, $\hat5$, $\hat4$, $\hat1$. Elementul neutru apare prima dată la exponentul $5$.

- id: math-subgroups-08
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Într-un grup, elementul $x$ are ordinul $18$. Care este ordinul lui $x^4$?
  answer: $9$
  distractors:
    - text: $72$
      feedback: Ordinul unei puteri nu poate depăși ordinul elementului.
    - text: $18$
      feedback: Ordinul se păstrează doar dacă exponentul este prim cu $18$.
    - text: $2$
      feedback: Acesta este cel mai mare divizor comun al numerelor $18$ și $4$.
  explanation: Cauți cel mai mic $k\ge1$ pentru care $18$ divide $4k$. Obții $k=\frac{18}{(18,4)}=9$.

- id: math-subgroups-09
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care clasă generează întregul grup $(\mathbb{Z}_{10},+)$?
  answer: $\hat9$
  distractors:
    - text: $\hat5$
      feedback: Deși $5$ este prim, el divide $10$ și generează doar două clase.
    - text: $\hat2$
      feedback: Multiplii ei sunt numai clasele pare.
    - text: $\hat4$
      feedback: Nu ajunge ca numărul să nu dividă $10$; trebuie să fie prim cu $10$.
  explanation: O clasă generează grupul exact când reprezentantul ei este prim cu $10$, iar $(9,10)=1$.

- id: math-subgroups-10
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care condiție definește un subgrup al grupului multiplicativ al matricelor reale inversabile de ordinul $2$?
  answer: $\det A=1$
  distractors:
    - text: $\det A=-1$
      feedback: Matricea unitate nu îndeplinește condiția.
    - text: $\det A\ge1$
      feedback: Inversa unei matrice cu determinantul $2$ are determinantul $\frac12$.
    - text: $\det A\in\mathbb{Z}^*$
      feedback: Mulțimea este parte stabilă, dar determinantul inversei poate să nu fie întreg.
  explanation: Matricea unitate are determinantul $1$, iar această valoare se păstrează la înmulțire și la inversare.

- id: math-subgroups-11
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Într-un grup cu elementul neutru $e$, un element $x\ne e$ verifică $x^{15}=e$ și $x^{21}=e$. Care este ordinul lui?
  answer: $3$
  distractors:
    - text: $6$
      feedback: Din $x^6=e$ rezultă doar că ordinul divide $6$.
    - text: $15$
      feedback: Ordinul trebuie să dividă și numărul $21$.
    - text: $105$
      feedback: Ordinul este divizor comun al exponenților, nu multiplu comun.
  explanation: Ordinul divide $15$ și $21$, deci divide $3$. Cum $x\ne e$, ordinul nu este $1$.

- id: math-subgroups-12
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce nu sunt izomorfe grupurile $(\mathbb{R}^*,\cdot)$ și $(\mathbb{R},+)$?
  answer: Numai unul are un element de ordinul $2$.
  distractors:
    - text: Numai unul dintre ele este comutativ.
      feedback: Ambele grupuri sunt comutative.
    - text: Elementele lor neutre sunt diferite.
      feedback: Un izomorfism poate duce $0$ în $1$, cum face funcția exponențială.
    - text: Numai unul are elemente de ordin infinit.
      feedback: Numărul $2$ are ordin infinit în ambele grupuri.
  explanation: În $(\mathbb{R}^*,\cdot)$, numărul $-1$ are ordinul $2$. În $(\mathbb{R},+)$, din $x+x=0$ rezultă $x=0$, deci nu există elemente de acest ordin. Un izomorfism ar păstra ordinele.

- id: math-subgroups-13
  lessonId: math-subgroups
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră matricea $A=\begin{pmatrix}1&-1\\1&0\end{pmatrix}$. Determinați numărul elementelor subgrupului generat de $A$ în grupul multiplicativ al matricelor reale inversabile de ordinul $2$.
  finalAnswer: { kind: number, value: '6' }
  rubric:
    - requirement: Calculează $A^2$ și $A^3=-I_2$.
      maxPoints: 2
    - requirement: Arată că $A$ are ordinul $6$ și deduce că subgrupul are $6$ elemente.
      maxPoints: 3
  modelAnswer: |-
    Avem $A^2=\begin{pmatrix}0&-1\\1&-1\end{pmatrix}$ și $A^3=-I_2$, deci $A^6=I_2$.
    Ordinul lui $A$ în grup divide $6$. Cum $A$, $A^2$ și $A^3$ sunt diferite de $I_2$, el este chiar $6$. Subgrupul generat de $A$ are $6$ elemente.
  explanation: Numărul elementelor subgrupului generat este ordinul elementului. După ce găsești o putere egală cu $I_2$, exclude divizorii mai mici ai exponentului.
- id: math-subgroups-14
  lessonId: math-subgroups
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{Z}\to\mathbb{Z}$, $f(x)=2x$, este morfism de inele, față de adunarea și înmulțirea obișnuite.
  answer: false
  explanation: Funcția păstrează adunarea, dar nu și înmulțirea, fiindcă $f(xy)=2xy$, iar $f(x)f(y)=4xy$. În plus, $f(1)\ne1$.
- id: math-subgroups-15
  lessonId: math-subgroups
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Funcția $f:\mathbb{C}\to\mathbb{C}$ este morfism de corpuri. Cărei mulțimi îi aparține cu siguranță $f(i)$?
  answer: $\{-i,i\}$
  distractors:
    - { text: '$\{-1,1\}$', feedback: 'Aceste numere au pătratul $1$, dar pătratul lui $f(i)$ este $-1$.' }
    - { text: '$\{0,i\}$', feedback: 'Conjugarea este morfism de corpuri și îl duce pe $i$ în $-i$.' }
    - { text: '$\{0,1\}$', feedback: 'Acestea sunt imaginile lui $0$ și $1$, iar morfismul este injectiv.' }
  explanation: Morfismul păstrează produsul și opusul, deci $f(i)^2=f(-1)=-1$. Singurele numere complexe cu pătratul $-1$ sunt $i$ și $-i$.
- id: math-subgroups-16
  lessonId: math-subgroups
  type: fillInBlank
  difficulty: 3
  points: 5
  prompt: Mulțimea $\mathbb{R}$ este corp cu adunarea $x\ast y=x+y-5$ și cu înmulțirea $x\circ y=(x-5)(y-5)+5$. Funcția $f(x)=ax+b$ este izomorfism de la $(\mathbb{R},+,\cdot)$ la acest corp. Atunci $a$ este {{1}}, iar $b$ este {{2}}.
  blanks:
    - { kind: number, value: '1' }
    - { kind: number, value: '5' }
  explanation: Elementele neutre ale noilor operații sunt $5$ și $6$. Din $f(0)=5$ și $f(1)=6$ obții $f(x)=x+5$, care este bijectivă și păstrează ambele operații.

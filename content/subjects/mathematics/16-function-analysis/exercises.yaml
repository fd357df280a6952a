- id: math-function-analysis-01
  lessonId: math-function-analysis
  type: matching
  difficulty: 1
  points: 5
  prompt: Funcția $f$ este de două ori derivabilă pe un interval. Asociază fiecare condiție cu proprietatea pe care o garantează.
  pairs:
    - { left: "$f'>0$", right: strict crescătoare }
    - { left: "$f'<0$", right: strict descrescătoare }
    - { left: "$f''>0$", right: convexă }
    - { left: "$f''<0$", right: concavă }
  explanation: Semnul primei derivate dă monotonia, iar semnul derivatei a doua dă convexitatea sau concavitatea.

- id: math-function-analysis-02
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Derivata funcției $f:\mathbb{R}\to\mathbb{R}$ este $f'(x)=(x-4)e^x$. Ce este $x=4$ pentru funcția $f$?
  answer: Punct de minim
  distractors:
    - text: Punct de maxim
      feedback: La un maxim, derivata trece de la plus la minus.
    - text: Punct de inflexiune
      feedback: În $4$ își schimbă semnul prima derivată, nu a doua.
    - text: Punct de discontinuitate
      feedback: O funcție derivabilă este continuă.
  explanation: Cum $e^x>0$, derivata are semnul lui $x-4$. Funcția scade până în $4$, apoi crește.

- id: math-function-analysis-03
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pe care interval este descrescătoare funcția $f(x)=x^3-3x^2-9x$?
  answer: $[-1,3]$
  distractors:
    - text: $[-3,1]$
      feedback: Ai greșit semnele rădăcinilor derivatei.
    - text: $[3,+\infty)$
      feedback: În afara rădăcinilor, derivata este pozitivă.
    - text: $(-\infty,1]$
      feedback: Acesta este intervalul de concavitate.
  explanation: Derivata $3(x+1)(x-3)$ este negativă între rădăcinile $-1$ și $3$.

- id: math-function-analysis-04
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    În figură este graficul **derivatei** unei funcții $f:\mathbb{R}\to\mathbb{R}$. Derivata se anulează numai în punctele marcate. Ce puncte de extrem local are $f$?

    ![Graficul derivatei traversează axa Ox în −2, de jos în sus, și o atinge în 1.](figures/derivative-graph.svg)
  answer: Doar un minim, în $-2$
  distractors:
    - text: Doar un maxim, în $-2$
      feedback: Derivata trece de la minus la plus, deci funcția întâi scade.
    - text: Maxim în $-1$, minim în $1$
      feedback: Acestea sunt extremele derivatei, nu ale funcției.
    - text: Minim în $-2$, maxim în $1$
      feedback: În $1$ derivata se anulează fără să își schimbe semnul.
  explanation: Urmărești semnul derivatei. Graficul ei traversează axa numai în $-2$, de la valori negative la valori pozitive.

- id: math-function-analysis-05
  lessonId: math-function-analysis
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=x^2+\frac{16}x$, își atinge minimul în $x=$ {{1}}, iar valoarea minimă este {{2}}.
  blanks:
    - { kind: number, value: '2' }
    - { kind: number, value: '12' }
  explanation: Derivata $\frac{2(x^3-8)}{x^2}$ trece de la minus la plus în $2$, iar $f(2)=4+8=12$.

- id: math-function-analysis-06
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este abscisa punctului de inflexiune al graficului funcției $f(x)=xe^x$?
  answer: $-2$
  distractors:
    - text: $-1$
      feedback: Acolo se anulează prima derivată; este punctul de minim.
    - text: $0$
      feedback: Acolo se anulează funcția.
    - text: $2$
      feedback: Ecuația $x+2=0$ are soluția $-2$, nu $2$.
  explanation: Avem $f'(x)=(x+1)e^x$ și $f''(x)=(x+2)e^x$. Derivata a doua își schimbă semnul în $-2$.

- id: math-function-analysis-07
  lessonId: math-function-analysis
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=x^4$, are un punct de inflexiune în $x=0$.
  answer: false
  explanation: Derivata a doua, $12x^2$, se anulează în $0$, dar nu își schimbă semnul. Funcția este convexă pe $\mathbb{R}$.

- id: math-function-analysis-08
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este cea mai mare valoare a funcției $f:[-3,5]\to\mathbb{R}$, $f(x)=x^3-12x$?
  answer: $65$
  distractors:
    - text: $16$
      feedback: Acesta este doar un maxim local; verifică și capetele.
    - text: $9$
      feedback: Aceasta este valoarea de la capătul stâng.
    - text: $5$
      feedback: Acesta este punctul în care se atinge maximul, nu valoarea funcției.
  explanation: Derivata se anulează în $\pm2$. Compari $f(-3)=9$, $f(-2)=16$, $f(2)=-16$ și $f(5)=65$.

- id: math-function-analysis-09
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Pe care interval este convexă funcția $f(x)=\ln(x^2+1)$?
  answer: $[-1,1]$
  distractors:
    - text: $[0,+\infty)$
      feedback: Ai studiat semnul primei derivate.
    - text: $[1,+\infty)$
      feedback: Aici derivata a doua este cel mult zero, deci funcția este concavă.
    - text: $(-\infty,1]$
      feedback: Inecuația $x^2\le1$ impune și condiția $x\ge-1$.
  explanation: Derivata a doua este $\frac{2(1-x^2)}{(x^2+1)^2}$ și este nenegativă exact pe $[-1,1]$.

- id: math-function-analysis-10
  lessonId: math-function-analysis
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=e^x+2x$, este bijectivă.
  answer: true
  explanation: Derivata $e^x+2$ este pozitivă, deci funcția este injectivă. Este și continuă, cu limitele $-\infty$ și $+\infty$ la capete, deci ia orice valoare reală.

- id: math-function-analysis-11
  lessonId: math-function-analysis
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=\frac{x^2-8}{e^x}$. Determinați intervalele de monotonie ale funcției $f$. Scrieți ca rezultat cel mai mare interval închis pe care $f$ este crescătoare.
  finalAnswer: { kind: interval, value: '[-2; 4]' }
  rubric:
    - requirement: Calculează derivata și îi află zerourile, $-2$ și $4$.
      maxPoints: 2
    - requirement: Stabilește semnul derivatei și cele trei intervale de monotonie.
      maxPoints: 3
  modelAnswer: |-
    Avem $f'(x)=\frac{-x^2+2x+8}{e^x}$, care se anulează în $-2$ și în $4$.
    Derivata este pozitivă între aceste valori și negativă în afara lor. Funcția este descrescătoare pe $(-\infty,-2]$, crescătoare pe $[-2,4]$ și descrescătoare pe $[4,+\infty)$.
  explanation: Numitorul este pozitiv, deci semnul derivatei este dat de trinomul de la numărător.

- id: math-function-analysis-12
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea tuturor numerelor reale $m$ pentru care $f(x)=x^3+mx^2+3x$ este crescătoare pe $\mathbb{R}$?
  answer: $[-3,3]$
  distractors:
    - text: $(-3,3)$
      feedback: Derivata se poate anula într-un punct, deci convine și $\Delta=0$.
    - text: $[0,+\infty)$
      feedback: Coeficienții pozitivi nu asigură o derivată pozitivă pentru $x<0$.
    - text: $[-6,6]$
      feedback: Coeficientul lui $x$ din derivată este $2m$, nu $m$.
  explanation: Trebuie ca $3x^2+2mx+3\ge0$ pentru orice $x$, adică $\Delta=4m^2-36\le0$.

- id: math-function-analysis-13
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $f(x)=\frac{\ln x}x$, $x>0$. Care ordonare este corectă?
  answer: $f(\pi)<f(3)<f(e)$
  distractors:
    - text: $f(e)<f(3)<f(\pi)$
      feedback: După $e$, funcția scade, deci inversează ordinea.
    - text: $f(\pi)<f(e)<f(3)$
      feedback: Maximul funcției se atinge în $e$, nu în $3$.
    - text: $f(3)<f(\pi)<f(e)$
      feedback: Din $3<\pi$ rezultă $f(3)>f(\pi)$.
  explanation: Derivata $\frac{1-\ln x}{x^2}$ este negativă pentru $x>e$. Cum $e<3<\pi$, valorile funcției sunt în ordine inversă.

- id: math-function-analysis-14
  lessonId: math-function-analysis
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Câte soluții reale are ecuația $e^x=x+3$?
  answer: Exact două
  distractors:
    - text: Exact una
      feedback: Funcția $e^x-x-3$ nu este monotonă pe $\mathbb{R}$; există și o soluție negativă.
    - text: Niciuna
      feedback: Inegalitatea $e^x\ge x+1$ nu implică $e^x>x+3$.
    - text: Exact trei
      feedback: Există doar două intervale de monotonie strictă, fiecare cu cel mult o soluție.
  explanation: Funcția continuă $g(x)=e^x-x-3$ scade de la $+\infty$ la $g(0)=-2$, apoi crește spre $+\infty$. Ea se anulează o dată pe fiecare ramură.

- id: math-function-analysis-15
  lessonId: math-function-analysis
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=\frac{2x^2+6}{x^2+1}$. Determinați imaginea funcției $f$.
  finalAnswer: { kind: interval, value: '(2; 6]' }
  rubric:
    - requirement: Stabilește monotonia și maximul $f(0)=6$.
      maxPoints: 2
    - requirement: Calculează limitele la $\pm\infty$ și, folosind continuitatea, obține $(2,6]$.
      maxPoints: 3
  modelAnswer: |-
    Avem $f'(x)=\frac{-8x}{(x^2+1)^2}$, deci $f$ este strict crescătoare pe $(-\infty,0]$ și strict descrescătoare pe $[0,+\infty)$. Maximul este $f(0)=6$.
    Limitele la $-\infty$ și la $+\infty$ sunt egale cu $2$. Funcția este continuă și nu atinge această valoare, deci imaginea ei este $(2,6]$.
  explanation: Maximul este atins și aparține imaginii. Valoarea $2$ este doar o limită, deci acel capăt rămâne deschis.

- id: math-function-analysis-16
  lessonId: math-function-analysis
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=(x-2)^2e^x$. Determinați mulțimea valorilor reale ale lui $m$ pentru care ecuația $f(x)=m$ are exact trei soluții reale distincte.
  finalAnswer: { kind: interval, value: '(0; 4)' }
  rubric:
    - requirement: Stabilește monotonia, valorile $f(0)=4$, $f(2)=0$ și limitele la $\pm\infty$.
      maxPoints: 3
    - requirement: Folosește continuitatea și obține $m\in(0,4)$.
      maxPoints: 2
  modelAnswer: |-
    Avem $f'(x)=x(x-2)e^x$. Funcția este strict crescătoare pe $(-\infty,0]$, strict descrescătoare pe $[0,2]$ și strict crescătoare pe $[2,+\infty)$.
    Limita la $-\infty$ este $0$, $f(0)=4$, $f(2)=0$, iar limita la $+\infty$ este $+\infty$.
    Fiind continuă, funcția ia fiecare valoare din $(0,4)$ o dată pe fiecare dintre cele trei intervale. Valoarea $4$ este luată de două ori, iar celelalte cel mult o dată. Rezultă $m\in(0,4)$.
  explanation: Numără intersecțiile graficului cu dreapta $y=m$ și verifică separat valorile extreme.

- id: math-function-analysis-17
  lessonId: math-function-analysis
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=x\ln x-2x$. Determinați cel mai mare număr real $a$ pentru care $f(x)\ge a$, oricare ar fi $x>0$.
  finalAnswer: { kind: number, value: '-e' }
  rubric:
    - requirement: Calculează $f'(x)=\ln x-1$ și arată că $e$ este punct de minim global.
      maxPoints: 3
    - requirement: Deduce că $a=f(e)=-e$.
      maxPoints: 2
  modelAnswer: |-
    Derivata $f'(x)=\ln x-1$ este negativă pe $(0,e)$ și pozitivă pe $(e,+\infty)$. Minimul global este $f(e)=e-2e=-e$.
    Inegalitatea are loc pentru orice $x>0$ exact când $a\le-e$, deci numărul cerut este $-e$.
  explanation: Cea mai mare constantă care nu depășește nicio valoare a funcției este chiar minimul ei global.
- id: math-conics-01
  lessonId: math-conics
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare ecuație cu conica pe care o descrie.
  pairs:
    - { left: '$x^2+y^2=4$', right: cerc }
    - { left: '$x^2+4y^2=4$', right: elipsă cu semiaxe diferite }
    - { left: '$x^2-y^2=4$', right: hiperbolă }
    - { left: '$y^2=4x$', right: parabolă }
  explanation: O sumă de pătrate dă un cerc, când coeficienții sunt egali, și o elipsă, când diferă. O diferență dă o hiperbolă, iar un singur pătrat, o parabolă.
- id: math-conics-02
  lessonId: math-conics
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este ecuația cercului cu centrul $C(-2,3)$ și raza $4$?
  answer: $(x+2)^2+(y-3)^2=16$
  distractors:
    - { text: '$(x-2)^2+(y+3)^2=16$', feedback: 'Coordonatele centrului se scad din $x$ și din $y$.' }
    - { text: '$(x+2)^2+(y-3)^2=4$', feedback: 'În membrul drept apare pătratul razei.' }
    - { text: '$(x+2)^2-(y-3)^2=16$', feedback: 'În formula distanței, pătratele se adună.' }
  explanation: Scrii că pătratul distanței de la $(x,y)$ la centru este egal cu pătratul razei.
- id: math-conics-03
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care dintre funcțiile următoare, definite pe $\mathbb{R}$, are un punct de întoarcere în origine?
  answer: $f(x)=\sqrt[3]{x^2}$
  distractors:
    - { text: '$f(x)=\sqrt[3]{x}$', feedback: 'Ambele derivate laterale sunt $+\infty$, deci au același semn.' }
    - { text: '$f(x)=x+|x|$', feedback: 'Derivatele laterale sunt $0$ și $2$, deci punctul este unghiular.' }
    - { text: '$f(x)=x\cdot|x|$', feedback: 'Ambele derivate laterale sunt zero, deci funcția este derivabilă.' }
  explanation: Funcția este continuă, iar raportul $\frac{f(x)}x=\frac1{\sqrt[3]{x}}$ tinde la $-\infty$ la stânga originii și la $+\infty$ la dreapta ei.
- id: math-conics-04
  lessonId: math-conics
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=x\,|x-3|$, are în punctul unghiular $3$ derivata la stânga {{1}} și derivata la dreapta {{2}}.
  blanks:
    - { kind: number, value: '-3' }
    - { kind: number, value: '3' }
  explanation: Raportul $\frac{f(x)-f(3)}{x-3}$ este $-x$ pentru $x<3$ și $x$ pentru $x>3$. Limitele lui laterale sunt $-3$ și $3$.
- id: math-conics-05
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rază are cercul de ecuație $x^2+y^2-6x+8y=11$?
  answer: $6$
  distractors:
    - { text: '$36$', feedback: 'Acesta este pătratul razei.' }
    - { text: '$\sqrt{11}$', feedback: 'Trebuie să completezi pătratele înainte să citești raza.' }
    - { text: '$5$', feedback: 'Aceasta este distanța de la origine la centru.' }
  explanation: Aduni $9$ și $16$ în ambii membri și obții $(x-3)^2+(y+4)^2=36$.
- id: math-conics-06
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care sunt focarele elipsei $\frac{x^2}{169}+\frac{y^2}{25}=1$?
  answer: $(\pm12,0)$
  distractors:
    - { text: '$(\pm13,0)$', feedback: 'Acestea sunt vârfurile de pe axa mare.' }
    - { text: '$(0,\pm12)$', feedback: 'Focarele se află pe axa mare, care este aici $Ox$.' }
    - { text: '$(\pm\sqrt{194},0)$', feedback: 'Pătratele semiaxelor se adună la hiperbolă, nu la elipsă.' }
  explanation: La elipsă, $c^2=a^2-b^2=144$, deci $c=12$.
- id: math-conics-07
  lessonId: math-conics
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Hiperbola $\frac{x^2}4-\frac{y^2}9=1$ taie axa $Oy$ în punctele $(0,3)$ și $(0,-3)$.
  answer: false
  explanation: Pentru $x=0$ ai obține $y^2=-9$, fără soluții reale. Curba taie numai axa $Ox$, în $(\pm2,0)$.
- id: math-conics-08
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care sunt asimptotele hiperbolei $\frac{x^2}{16}-\frac{y^2}9=1$?
  answer: $y=\pm\frac34x$
  distractors:
    - { text: '$y=\pm\frac43x$', feedback: 'Panta este $\frac ba$, nu $\frac ab$.' }
    - { text: '$y=\pm\frac9{16}x$', feedback: 'Numitorii sunt pătratele semiaxelor.' }
    - { text: '$y=\pm\frac54x$', feedback: 'Ai folosit abscisa focarului în locul semiaxei $b$.' }
  explanation: Aici $a=4$ și $b=3$, iar asimptotele sunt $y=\pm\frac bax$.
- id: math-conics-09
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este focarul parabolei $y^2=12x$?
  answer: $(3,0)$
  distractors:
    - { text: '$(6,0)$', feedback: 'Ai găsit $p=6$, dar abscisa focarului este $\frac p2$.' }
    - { text: '$(0,3)$', feedback: 'Focarul se află pe axa de simetrie, care este $Ox$.' }
    - { text: '$(-3,0)$', feedback: 'Prin acest punct trece directoarea.' }
  explanation: Din $2p=12$ obții $p=6$, deci focarul are abscisa $\frac p2=3$.
- id: math-conics-10
  lessonId: math-conics
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce curbă este graficul funcției $f:[-3,3]\to\mathbb{R}$, $f(x)=\frac23\sqrt{9-x^2}$?
  answer: Jumătate dintr-o elipsă cu semiaxele $3$ și $2$
  distractors:
    - { text: 'Jumătate dintr-un cerc cu raza $3$', feedback: 'Factorul $\frac23$ micșorează toate ordonatele, deci turtește cercul.' }
    - { text: 'O elipsă întreagă, cu semiaxele $3$ și $2$', feedback: 'Radicalul nu ia valori negative, deci lipsește partea de sub axă.' }
    - { text: 'Un arc de parabolă cu vârful în $(0,2)$', feedback: 'După ridicarea la pătrat, ambele variabile apar la puterea a doua.' }
  explanation: Ridicând $y=f(x)$ la pătrat, obții $\frac{x^2}9+\frac{y^2}4=1$, cu condiția $y\ge0$.
- id: math-conics-11
  lessonId: math-conics
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Un punct al elipsei $\frac{x^2}{36}+\frac{y^2}{20}=1$ se află la distanța $5$ de un focar. La ce distanță se află de celălalt focar?
  answer: $7$
  distractors:
    - { text: '$1$', feedback: 'Suma distanțelor este $2a$, nu $a$.' }
    - { text: '$3$', feedback: 'Ai scăzut din distanța dintre focare, care este $8$.' }
    - { text: '$17$', feedback: 'Diferența distanțelor este constantă la hiperbolă; la elipsă este constantă suma.' }
  explanation: Semiaxa mare este $6$, deci suma distanțelor la focare este $12$. Rămâne $12-5=7$.
- id: math-conics-12
  lessonId: math-conics
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea absciselor punctelor unghiulare ale graficului funcției $f:\mathbb{R}\to\mathbb{R}$, $f(x)=|x^3-2x^2|$?
  answer: $\{2\}$
  distractors:
    - { text: '$\{0,2\}$', feedback: 'În zero, ambele derivate laterale sunt nule, deci funcția este derivabilă.' }
    - { text: '$\{0\}$', feedback: 'Expresia din modul își schimbă semnul în $2$, nu în zero.' }
    - { text: '$\left\{0,\frac43\right\}$', feedback: 'Acestea sunt zerourile derivatei, unde tangenta este orizontală.' }
  explanation: Scrii $f(x)=x^2|x-2|$. Derivatele laterale în $2$ sunt $-4$ și $4$, iar în toate celelalte puncte funcția este derivabilă.

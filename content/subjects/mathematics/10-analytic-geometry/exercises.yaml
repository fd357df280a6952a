- id: math-analytic-geometry-01
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este distanța dintre punctele $A(-2,1)$ și $B(4,9)$?
  answer: $10$
  distractors:
    - { text: '$14$', feedback: 'Ai adunat diferențele coordonatelor, fără teorema lui Pitagora.' }
    - { text: '$100$', feedback: 'Ai uitat să extragi radicalul.' }
    - { text: '$2\sqrt{17}$', feedback: 'Diferența absciselor este $4-(-2)=6$, nu $2$.' }
  explanation: Diferențele coordonatelor sunt $6$ și $8$, deci $AB=\sqrt{36+64}=10$.
- id: math-analytic-geometry-02
  lessonId: math-analytic-geometry
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare dreaptă care trece prin punctul $A(2,6)$ cu ecuația ei.
  pairs:
    - { left: 'paralela la axa $Ox$', right: '$y=6$' }
    - { left: 'paralela la axa $Oy$', right: '$x=2$' }
    - { left: 'dreapta care trece prin origine', right: '$y=3x$' }
    - { left: 'dreapta de pantă $1$', right: '$y=x+4$' }
  explanation: Pe o dreaptă orizontală este constantă ordonata, iar pe una verticală, abscisa. Dreapta $OA$ are panta $\frac62=3$. Pentru panta $1$ scrii $y-6=x-2$.
- id: math-analytic-geometry-03
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: |-
    Care este panta dreptei $AB$ din figură?

    ![Dreapta care trece prin punctele A(0, 3) și B(4, 0).](figures/line-intercepts.svg)
  answer: $-\frac34$
  distractors:
    - { text: '$\frac34$', feedback: 'Dreapta coboară de la stânga la dreapta, deci panta este negativă.' }
    - { text: '$-\frac43$', feedback: 'Ai pus diferența absciselor la numărător.' }
    - { text: '$3$', feedback: 'Aceasta este ordonata punctului de intersecție cu axa $Oy$.' }
  explanation: Împarți diferența ordonatelor la diferența absciselor și obții $m=\frac{0-3}{4-0}=-\frac34$.
- id: math-analytic-geometry-04
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este simetricul punctului $A(1,5)$ față de punctul $B(3,1)$?
  answer: $(5,-3)$
  distractors:
    - { text: '$(2,3)$', feedback: 'Acesta este mijlocul segmentului $AB$.' }
    - { text: '$(-1,9)$', feedback: 'Acesta este simetricul lui $B$ față de $A$.' }
    - { text: '$(2,-4)$', feedback: 'Acestea sunt coordonatele vectorului $\overrightarrow{AB}$.' }
  explanation: Punctul $B$ este mijlocul segmentului dintre $A$ și simetricul lui. Din $\frac{1+x}{2}=3$ și $\frac{5+y}{2}=1$ obții $(5,-3)$.
- id: math-analytic-geometry-05
  lessonId: math-analytic-geometry
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Dreptele de ecuații $y=3x+1$ și $x+3y-6=0$ sunt perpendiculare.
  answer: true
  explanation: A doua ecuație se scrie $y=-\frac13x+2$. Produsul pantelor este $3\cdot\left(-\frac13\right)=-1$.
- id: math-analytic-geometry-06
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este ecuația dreptei care trece prin $A(2,-1)$ și este paralelă cu dreapta $y=4x+3$?
  answer: $y=4x-9$
  distractors:
    - { text: '$y=4x-1$', feedback: 'Ordonata punctului este termen liber doar când abscisa lui este zero.' }
    - { text: '$y=4x+6$', feedback: 'Ai inversat coordonatele punctului.' }
    - { text: '$y=4x-7$', feedback: 'Ai scris $y-1$ în loc de $y-(-1)$.' }
  explanation: Paralela are tot panta $4$. Din $y+1=4(x-2)$ obții $y=4x-9$.
- id: math-analytic-geometry-07
  lessonId: math-analytic-geometry
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Dreptele $x+y-5=0$ și $2x-y+2=0$ se intersectează în punctul cu abscisa {{1}} și ordonata {{2}}.
  blanks:
    - { kind: number, value: '1' }
    - { kind: number, value: '4' }
  explanation: Adunând ecuațiile, obții $3x-3=0$, deci $x=1$. Din prima ecuație rezultă $y=4$.
- id: math-analytic-geometry-08
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este distanța de la punctul $P(1,2)$ la dreapta $3x-4y-10=0$?
  answer: $3$
  distractors:
    - { text: '$15$', feedback: 'Nu ai împărțit la $\sqrt{a^2+b^2}$.' }
    - { text: '$1$', feedback: 'Ai omis termenul liber din ecuația dreptei.' }
    - { text: '$\frac35$', feedback: 'Ai uitat radicalul de la numitor.' }
  explanation: Distanța este $\frac{|3-8-10|}{\sqrt{9+16}}=\frac{15}{5}=3$.
- id: math-analytic-geometry-09
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul $ABC$ are vârfurile $A(1,4)$, $B(-2,3)$ și centrul de greutate $G(2,1)$. Care este vârful $C$?
  answer: $(7,-4)$
  distractors:
    - { text: '$(5,-5)$', feedback: 'Ai împărțit suma coordonatelor la $2$, ca la mijlocul unui segment.' }
    - { text: '$(3,-6)$', feedback: 'Ai egalat suma coordonatelor cu cele ale lui $G$, fără împărțirea la $3$.' }
    - { text: '$(5,10)$', feedback: 'Ai adunat coordonatele lui $A$ și $B$, în loc să le scazi.' }
  explanation: Din $\frac{1-2+x}{3}=2$ și $\frac{4+3+y}{3}=1$ obții $x=7$ și $y=-4$.
- id: math-analytic-geometry-10
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul $ABC$ are vârfurile $A(0,1)$, $B(1,6)$ și $C(3,4)$. Care este ecuația medianei din $A$?
  answer: $y=2x+1$
  distractors:
    - { text: '$y=x+1$', feedback: 'Aceasta este înălțimea din $A$.' }
    - { text: '$y=x+3$', feedback: 'Aceasta este mediatoarea laturii $BC$.' }
    - { text: '$y=5x+1$', feedback: 'Aceasta este dreapta $AB$.' }
  explanation: Mijlocul laturii $BC$ este $M(2,5)$. Dreapta $AM$ are panta $2$ și trece prin $(0,1)$.
- id: math-analytic-geometry-11
  lessonId: math-analytic-geometry
  type: structured
  difficulty: 2
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(-1,2)$, $B(3,0)$ și $C(6,4)$. Determinați coordonatele punctului $D$ pentru care $ABCD$ este paralelogram. Scrieți rezultatul în ordinea $x$; $y$.
  finalAnswer: { kind: tuple, value: '2; 6' }
  rubric:
    - { requirement: 'Obține mijlocul diagonalei $AC$, punctul $M\left(\frac52,3\right)$.', maxPoints: 2 }
    - { requirement: 'Folosește faptul că $M$ este și mijlocul lui $BD$ și obține $D(2,6)$.', maxPoints: 3 }
  modelAnswer: |-
    Diagonalele paralelogramului au același mijloc. Mijlocul lui $AC$ este $M\left(\frac52,3\right)$.

    Din $\frac{3+x_D}{2}=\frac52$ și $\frac{0+y_D}{2}=3$ obținem $D(2,6)$.
  explanation: Ordinea literelor arată că diagonalele sunt $AC$ și $BD$. Poți folosi, la fel de bine, egalitatea $\overrightarrow{AD}=\overrightarrow{BC}$.
- id: math-analytic-geometry-12
  lessonId: math-analytic-geometry
  type: structured
  difficulty: 2
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(2,5)$, $B(-1,0)$ și $C(5,2)$. Determinați ecuația $y=mx+n$ a înălțimii din $A$ a triunghiului $ABC$. Scrieți ca rezultat membrul drept al ecuației.
  finalAnswer: { kind: expression, value: '-3*x+11' }
  rubric:
    - { requirement: 'Obține $m_{BC}=\frac13$, deci înălțimea are panta $-3$.', maxPoints: 3 }
    - { requirement: 'Obține ecuația $y=-3x+11$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $m_{BC}=\frac{2-0}{5+1}=\frac13$. Înălțimea este perpendiculară pe $BC$, deci are panta $-3$.

    Ea trece prin $A$, așadar $y-5=-3(x-2)$, adică $y=-3x+11$.
  explanation: Panta vine de la latura opusă, prin condiția de perpendicularitate, iar punctul este vârful din care duci înălțimea.
- id: math-analytic-geometry-13
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce punct de pe axa $Ox$ este egal depărtat de $A(0,2)$ și de $B(6,4)$?
  answer: $(4,0)$
  distractors:
    - { text: '$(3,0)$', feedback: 'Ai păstrat abscisa mijlocului, dar mediatoarea nu este verticală.' }
    - { text: '$(-6,0)$', feedback: 'Aici taie axa dreapta $AB$, nu mediatoarea segmentului.' }
    - { text: '$(2,0)$', feedback: 'Ai luat panta mediatoarei $3$, fără să schimbi semnul.' }
  explanation: Pentru $P(x,0)$, condiția $PA^2=PB^2$ dă $x^2+4=(x-6)^2+16$. Rezultă $12x=48$, deci $x=4$.
- id: math-analytic-geometry-14
  lessonId: math-analytic-geometry
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este mulțimea valorilor reale ale lui $a$ pentru care dreptele $ax+y-1=0$ și $4x+ay-2=0$ sunt paralele și distincte?
  answer: $\{-2\}$
  distractors:
    - { text: '$\{-2,2\}$', feedback: 'Pantele egale nu ajung, fiindcă dreptele pot să coincidă.' }
    - { text: '$\{2\}$', feedback: 'Pentru această valoare, ecuațiile descriu aceeași dreaptă.' }
    - { text: '$\{0\}$', feedback: 'Pentru această valoare, dreptele sunt perpendiculare.' }
  explanation: Egalitatea pantelor dă $a^2=4$. Pentru $a=2$ dreptele coincid, iar pentru $a=-2$ obții paralelele $y=2x+1$ și $y=2x-1$.
- id: math-analytic-geometry-15
  lessonId: math-analytic-geometry
  type: structured
  difficulty: 3
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(1,2)$, $B(6,2)$ și $C(a,4)$. Determinați numerele reale $a$ pentru care triunghiul $ABC$ este dreptunghic în $C$.
  finalAnswer: { kind: solutionSet, value: '2; 5' }
  rubric:
    - { requirement: 'Scrie o condiție pentru unghiul drept din $C$ și obține $a^2-7a+10=0$.', maxPoints: 3 }
    - { requirement: 'Obține $a=2$ sau $a=5$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $AB^2=25$, $AC^2=(a-1)^2+4$ și $BC^2=(a-6)^2+4$.

    Unghiul $C$ este drept dacă și numai dacă $AC^2+BC^2=AB^2$, adică $a^2-7a+10=0$.

    Obținem $a=2$ sau $a=5$.
  explanation: Lucrează cu pătratele distanțelor, ca să eviți radicalii. Spre deosebire de pante, ele nu cer tratarea separată a dreptelor verticale.
- id: math-analytic-geometry-16
  lessonId: math-analytic-geometry
  type: structured
  difficulty: 3
  points: 5
  prompt: În reperul cartezian $xOy$ se consideră punctele $A(1,1)$, $B(5,4)$ și $C(3,7)$. Determinați aria triunghiului $ABC$.
  finalAnswer: { kind: number, value: '9' }
  rubric:
    - { requirement: 'Obține $AB=5$ și ecuația dreptei $AB$, $3x-4y+1=0$, sau scrie aria cu un determinant.', maxPoints: 2 }
    - { requirement: 'Calculează înălțimea $\frac{18}{5}$ sau determinantul și obține aria $9$.', maxPoints: 3 }
  modelAnswer: |-
    Avem $AB=\sqrt{16+9}=5$. Dreapta $AB$ are panta $\frac34$ și ecuația $3x-4y+1=0$.

    Înălțimea din $C$ este distanța de la $C$ la această dreaptă:

    $$h=\frac{|9-28+1|}{\sqrt{9+16}}=\frac{18}{5}$$

    Aria este $\frac12\cdot5\cdot\frac{18}{5}=9$.
  explanation: Alege o latură drept bază și calculează înălțimea cu formula distanței de la un punct la o dreaptă.

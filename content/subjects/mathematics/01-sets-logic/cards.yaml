- id: math-sets-logic-card-01
  lessonId: math-sets-logic
  front: Cum arată scrierea zecimală a unui număr irațional?
  back: Este infinită și neperiodică.
- id: math-sets-logic-card-02
  lessonId: math-sets-logic
  front: Cu ce este egal $\sqrt{x^2}$, pentru $x$ real?
  back: $\sqrt{x^2}=|x|$
- id: math-sets-logic-card-03
  lessonId: math-sets-logic
  front: Cum scrii fără modul condiția $|x|\le a$, cu $a>0$?
  back: $-a\le x\le a$
- id: math-sets-logic-card-04
  lessonId: math-sets-logic
  front: Ce numere reale verifică $|x|>a$, cu $a>0$?
  back: $x\in(-\infty,-a)\cup(a,+\infty)$
- id: math-sets-logic-card-05
  lessonId: math-sets-logic
  front: Ce este partea întreagă a numărului real $x$?
  back: Cel mai mare număr întreg mai mic sau egal cu $x$.
- id: math-sets-logic-card-06
  lessonId: math-sets-logic
  front: Cum se definește partea fracționară a numărului real $x$?
  back: $\{x\}=x-[x]$, un număr din intervalul $[0,1)$.
- id: math-sets-logic-card-07
  lessonId: math-sets-logic
  front: Care este negația enunțului „pentru orice $x$, $P(x)$ este adevărată”?
  back: Există $x$ pentru care $P(x)$ este falsă.
- id: math-sets-logic-card-08
  lessonId: math-sets-logic
  front: Care sunt cele două etape ale inducției matematice?
  back: Verifici propoziția pentru prima valoare, apoi demonstrezi că din $P(k)$ rezultă $P(k+1)$.
- id: math-sets-logic-card-09
  lessonId: math-sets-logic
  front: Cât este suma $1^2+2^2+\dots+n^2$?
  back: $\frac{n(n+1)(2n+1)}{6}$
- id: math-sets-logic-card-10
  lessonId: math-sets-logic
  front: Care sunt aproximările prin lipsă și prin adaos la sutimi ale numărului $\pi$?
  back: Prin lipsă, $3{,}14$. Prin adaos, $3{,}15$.
- id: math-sets-logic-card-11
  lessonId: math-sets-logic
  front: Ce este un predicat în logica matematică?
  back: Un enunț cu variabile, care devine propoziție când le dai valori sau când le legi prin cuantificatori.
- id: math-sets-logic-card-12
  lessonId: math-sets-logic
  front: Cum decurge o demonstrație matematică prin reducere la absurd?
  back: Păstrezi ipoteza, presupui concluzia falsă și ajungi la o contradicție.

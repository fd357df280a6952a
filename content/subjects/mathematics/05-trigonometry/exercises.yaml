- id: math-trigonometry-01
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este măsura în radiani a unui unghi de $135^\circ$?
  answer: $\frac{3\pi}{4}$
  distractors:
    - { text: '$\frac{3\pi}{8}$', feedback: 'Ai considerat că $\pi$ radiani înseamnă $360^\circ$.' }
    - { text: '$\frac{4\pi}{3}$', feedback: 'Ai inversat raportul $\frac{135}{180}$.' }
    - { text: '$\frac{\pi}{4}$', feedback: 'Aceasta este măsura suplementului, unghiul de $45^\circ$.' }
  explanation: Înmulțești cu $\frac{\pi}{180}$ și obții $\frac{135\pi}{180}=\frac{3\pi}{4}$.
- id: math-trigonometry-02
  lessonId: math-trigonometry
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare expresie trigonometrică cu valoarea ei.
  pairs:
    - { left: '$\sin\frac\pi6$', right: '$\frac12$' }
    - { left: '$\cos\frac\pi6$', right: '$\frac{\sqrt3}{2}$' }
    - { left: '$\operatorname{tg}\frac\pi3$', right: '$\sqrt3$' }
    - { left: '$\sin\frac\pi2$', right: '$1$' }
    - { left: '$\cos\pi$', right: '$-1$' }
  explanation: Unghiurile au $30^\circ$, $60^\circ$, $90^\circ$ și $180^\circ$. Pe cercul trigonometric, cosinusul este abscisa, sinusul este ordonata, iar tangenta este sinusul împărțit la cosinus.
- id: math-trigonometry-03
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În ce cadran se află unghiul $x$ dacă $\sin x<0$ și $\operatorname{tg}x>0$?
  answer: În cadranul III
  distractors:
    - { text: 'În cadranul I', feedback: 'Aici tangenta este pozitivă, dar și sinusul este pozitiv.' }
    - { text: 'În cadranul II', feedback: 'Aici cosinusul este negativ, nu sinusul.' }
    - { text: 'În cadranul IV', feedback: 'Aici sinusul este negativ, dar și tangenta este negativă.' }
  explanation: Tangenta pozitivă arată că sinusul și cosinusul au același semn. Ambele sunt negative în cadranul III.
- id: math-trigonometry-04
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\cos\frac{8\pi}{3}$?
  answer: $-\frac12$
  distractors:
    - { text: '$\frac12$', feedback: 'Ai omis semnul cosinusului din cadranul II.' }
    - { text: '$\frac{\sqrt3}{2}$', feedback: 'Acesta este sinusul unghiului.' }
    - { text: '$-\frac{\sqrt3}{2}$', feedback: 'Ai confundat $\cos\frac\pi3$ cu $\cos\frac\pi6$.' }
  explanation: Scazi perioada $2\pi$ și rămâne $\cos\frac{2\pi}{3}=-\cos\frac\pi3=-\frac12$.
- id: math-trigonometry-05
  lessonId: math-trigonometry
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Are loc egalitatea $\sin^2 20^\circ+\sin^2 70^\circ=1$.
  answer: true
  explanation: Unghiurile sunt complementare, deci $\sin70^\circ=\cos20^\circ$. Egalitatea devine formula fundamentală.
- id: math-trigonometry-06
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Dacă $x\in\left(\frac{3\pi}{2},2\pi\right)$ și $\cos x=\frac45$, cât este $\sin x$?
  answer: $-\frac{3}{5}$
  distractors:
    - { text: '$\frac{3}{5}$', feedback: 'În cadranul IV, sinusul este negativ.' }
    - { text: '$\frac{1}{5}$', feedback: 'Ai aplicat formula fundamentală fără pătrate.' }
    - { text: '$-\frac{3}{4}$', feedback: 'Aceasta este tangenta unghiului.' }
  explanation: Ai $\sin^2x=1-\frac{16}{25}=\frac9{25}$. În cadranul IV alegi valoarea negativă.
- id: math-trigonometry-07
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Dacă $\sin x=\frac13$, cât este $\cos2x$?
  answer: $\frac79$
  distractors:
    - { text: '$\frac89$', feedback: 'Acesta este $\cos^2x$, nu $\cos2x$.' }
    - { text: '$-\frac79$', feedback: 'Ai pus sinusul în formula $2\cos^2x-1$.' }
    - { text: '$\frac13$', feedback: 'Nu ai ridicat sinusul la pătrat.' }
  explanation: Folosești $\cos2x=1-2\sin^2x$ și obții $1-\frac29=\frac79$.
- id: math-trigonometry-08
  lessonId: math-trigonometry
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Se consideră expresia $E(x)=4\sin\frac x2-2\cos2x$. Calculează $E\left(\frac\pi3\right)$.
  blanks:
    - { kind: number, value: '3', form: simplified }
  explanation: Ai $\sin\frac\pi6=\frac12$ și $\cos\frac{2\pi}{3}=-\frac12$, deci valoarea este $2+1=3$.
- id: math-trigonometry-09
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Cu ce este egală expresia următoare?

    $$\cos50^\circ\cos10^\circ-\sin50^\circ\sin10^\circ$$
  answer: $\cos60^\circ$
  distractors:
    - { text: '$\cos40^\circ$', feedback: 'Cosinusul diferenței are plus între produse.' }
    - { text: '$\sin60^\circ$', feedback: 'În sinusul sumei, fiecare produs conține un sinus și un cosinus.' }
    - { text: '$\sin40^\circ$', feedback: 'Sinusul diferenței are minus, dar între produse de forma $\sin a\cos b$.' }
  explanation: Recunoști dezvoltarea lui $\cos(a+b)$, cu $a=50^\circ$ și $b=10^\circ$.
- id: math-trigonometry-10
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\sin15^\circ\cdot\cos15^\circ$?
  answer: $\frac14$
  distractors:
    - { text: '$\frac12$', feedback: 'Acesta este dublul produsului cerut.' }
    - { text: '$1$', feedback: 'Ai înmulțit $\sin30^\circ$ cu $2$, în loc să îl împarți.' }
    - { text: '$\frac{\sqrt3}{4}$', feedback: 'Ai folosit $\cos30^\circ$ în loc de $\sin30^\circ$.' }
  explanation: Din formula unghiului dublu, produsul este $\frac12\sin30^\circ=\frac14$.
- id: math-trigonometry-11
  lessonId: math-trigonometry
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați $\sin2x$, știind că $x\in\left(\frac\pi2,\pi\right)$ și $\sin x=\frac5{13}$.
  finalAnswer: { kind: number, value: '-120/169' }
  rubric:
    - { requirement: 'Obține $\cos x=-\frac{12}{13}$, justificând semnul.', maxPoints: 3 }
    - { requirement: 'Aplică formula unghiului dublu și obține $-\frac{120}{169}$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $\cos^2x=1-\frac{25}{169}=\frac{144}{169}$. În cadranul II, $\cos x<0$, deci $\cos x=-\frac{12}{13}$.

    $$\begin{aligned}\sin2x&=2\cdot\frac5{13}\cdot\left(-\frac{12}{13}\right)\\&=-\frac{120}{169}\end{aligned}$$
  explanation: Formula $\sin2x=2\sin x\cos x$ cere și cosinusul. Îl afli din formula fundamentală, cu semnul dat de cadran.
- id: math-trigonometry-12
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Dacă $\sin x+\cos x=\frac12$, cât este $\sin2x$?
  answer: $-\frac34$
  distractors:
    - { text: '$\frac14$', feedback: 'Acesta este pătratul sumei, din care mai trebuie scăzut $1$.' }
    - { text: '$-\frac38$', feedback: 'Acesta este produsul $\sin x\cos x$.' }
    - { text: '$-\frac12$', feedback: 'Ai ridicat la pătrat doar membrul stâng.' }
  explanation: Ridicând la pătrat, obții $1+\sin2x=\frac14$, deci $\sin2x=-\frac34$.
- id: math-trigonometry-13
  lessonId: math-trigonometry
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Unghiurile ascuțite $a$ și $b$ au $\operatorname{tg}a=2$ și $\operatorname{tg}b=3$. Cât este $a+b$?
  answer: $\frac{3\pi}{4}$
  distractors:
    - { text: '$\frac{\pi}{4}$', feedback: 'Ai pierdut semnul numitorului $1-6$.' }
    - { text: '$\frac{\pi}{2}$', feedback: 'Unghiurile complementare au produsul tangentelor egal cu $1$.' }
    - { text: '$\frac{7\pi}{4}$', feedback: 'Suma a două unghiuri ascuțite este mai mică decât $\pi$.' }
  explanation: Ai $\operatorname{tg}(a+b)=\frac{2+3}{1-6}=-1$. Cum $a+b\in(0,\pi)$, suma este $\frac{3\pi}{4}$.
- id: math-trigonometry-14
  lessonId: math-trigonometry
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați $x\in\left(0,\frac\pi2\right)$ pentru care $\sin2x=\sqrt3\sin(\pi-x)$. Scrieți rezultatul în radiani.
  finalAnswer: { kind: number, value: 'pi/6' }
  rubric:
    - { requirement: 'Aduce relația la forma $2\sin x\cos x=\sqrt3\sin x$.', maxPoints: 2 }
    - { requirement: 'Folosește $\sin x\ne0$, obține $\cos x=\frac{\sqrt3}{2}$ și $x=\frac\pi6$.', maxPoints: 3 }
  modelAnswer: |-
    Cum $\sin(\pi-x)=\sin x$, relația devine $2\sin x\cos x=\sqrt3\sin x$.

    Pe intervalul dat, $\sin x>0$, deci $\cos x=\frac{\sqrt3}{2}$. Rezultă $x=\frac\pi6$.
  explanation: Adu toate funcțiile la același unghi. Intervalul din enunț îți permite să împarți la $\sin x$ și asigură o singură soluție.
- id: math-triangles-01
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Triunghiul $ABC$ este dreptunghic în $A$, cu $AB=8$ și $AC=6$. Cât este $\sin B$?
  answer: $\frac35$
  distractors:
    - { text: '$\frac45$', feedback: 'Ai folosit cateta alăturată și ai obținut cosinusul.' }
    - { text: '$\frac34$', feedback: 'Raportul catetelor este tangenta.' }
    - { text: '$\frac53$', feedback: 'Ai inversat raportul, dar un sinus nu poate depăși $1$.' }
  explanation: Ipotenuza este $BC=10$, iar cateta opusă lui $B$ este $AC$. Deci $\sin B=\frac6{10}=\frac35$.
- id: math-triangles-02
  lessonId: math-triangles
  type: matching
  difficulty: 1
  points: 5
  prompt: Un triunghi are laturile $a$, $b$, $c$, aria $S$ și semiperimetrul $p$. Asociază fiecare mărime cu formula ei.
  pairs:
    - { left: 'raza cercului înscris', right: '$\frac Sp$' }
    - { left: 'raza cercului circumscris', right: '$\frac{abc}{4S}$' }
    - { left: 'înălțimea pe latura $a$', right: '$\frac{2S}{a}$' }
    - { left: 'sinusul unghiului opus laturii $a$', right: '$\frac{2S}{bc}$' }
  explanation: Toate provin din formulele ariei, $S=pr$, $S=\frac{abc}{4R}$, $S=\frac{ah_a}{2}$ și $S=\frac{bc\sin A}{2}$.
- id: math-triangles-03
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Triunghiul $ABC$ este dreptunghic în $A$, cu $C=30^\circ$ și $AB=7$. Ce lungime are ipotenuza?
  answer: $14$
  distractors:
    - { text: '$\frac72$', feedback: 'Cateta este jumătate din ipotenuză, nu invers.' }
    - { text: '$7\sqrt3$', feedback: 'Aceasta este lungimea catetei $AC$.' }
    - { text: '$7\sqrt2$', feedback: 'Ai folosit relația din triunghiul dreptunghic isoscel.' }
  explanation: Cateta $AB$ se opune unghiului de $30^\circ$, deci este jumătate din ipotenuză. Rezultă $BC=14$.
- id: math-triangles-04
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arie are triunghiul $ABC$ cu $AB=6$, $AC=10$ și $A=150^\circ$?
  answer: $15$
  distractors:
    - { text: '$30$', feedback: 'Ai omis fie sinusul, fie împărțirea la $2$.' }
    - { text: '$15\sqrt3$', feedback: 'Ai luat $\sin150^\circ=\frac{\sqrt3}{2}$, în loc de $\frac12$.' }
    - { text: '$60$', feedback: 'Ai înmulțit doar laturile, ca la un dreptunghi.' }
  explanation: Cum $\sin150^\circ=\frac12$, aria este $\frac12\cdot6\cdot10\cdot\frac12=15$.
- id: math-triangles-05
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În triunghiul $ABC$, $BC=12$ și $A=60^\circ$. Cât este raza cercului circumscris?
  answer: $4\sqrt3$
  distractors:
    - { text: '$8\sqrt3$', feedback: 'Acesta este diametrul, adică $2R$.' }
    - { text: '$12$', feedback: 'Ai folosit cosinusul în locul sinusului.' }
    - { text: '$6$', feedback: 'Raza este jumătate din latură doar când unghiul opus este drept.' }
  explanation: Din teorema sinusurilor, $2R=\frac{12}{\sin60^\circ}=8\sqrt3$, deci $R=4\sqrt3$.
- id: math-triangles-06
  lessonId: math-triangles
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Triunghiul cu laturile de lungimi $4$, $5$ și $7$ este obtuzunghic.
  answer: true
  explanation: Unghiul opus celei mai mari laturi are cosinusul $\frac{16+25-49}{40}=-\frac15$. Cosinusul este negativ, deci unghiul este obtuz.
- id: math-triangles-07
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În triunghiul $ABC$, $AB=3$, $AC=4$ și $A=120^\circ$. Cât este $BC$?
  answer: $\sqrt{37}$
  distractors:
    - { text: '$\sqrt{13}$', feedback: 'Ai luat cosinusul unghiului obtuz cu semnul plus.' }
    - { text: '$\sqrt{31}$', feedback: 'Ai omis factorul $2$ din $2bc\cos A$.' }
    - { text: '$5$', feedback: 'Ai aplicat teorema lui Pitagora, deși unghiul nu este drept.' }
  explanation: Cu $\cos120^\circ=-\frac12$, teorema cosinusului dă $BC^2=9+16+12=37$.
- id: math-triangles-08
  lessonId: math-triangles
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Un triunghi dreptunghic are catetele $15$ și $20$. Ipotenuza are lungimea {{1}}, iar înălțimea dusă pe ea are lungimea {{2}}.
  blanks:
    - { kind: number, value: '25' }
    - { kind: number, value: '12' }
  explanation: Ipotenuza este $\sqrt{225+400}=25$. Înălțimea este produsul catetelor împărțit la ipotenuză, $\frac{300}{25}=12$.
- id: math-triangles-09
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Triunghiul $ABC$ are $AB=4$, $AC=5$ și $BC=6$. Cât este $\cos A$?
  answer: $\frac18$
  distractors:
    - { text: '$\frac14$', feedback: 'Ai omis factorul $2$ de la numitor.' }
    - { text: '$\frac34$', feedback: 'Acesta este cosinusul unghiului $C$, opus laturii $AB$.' }
    - { text: '$\frac23$', feedback: 'Cosinusul este un raport de două laturi doar în triunghiul dreptunghic.' }
  explanation: Latura opusă lui $A$ este $BC$, deci $\cos A=\frac{16+25-36}{2\cdot4\cdot5}=\frac18$.
- id: math-triangles-10
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Un triunghi echilateral are aria $16\sqrt3$. Cât este perimetrul lui?
  answer: $24$
  distractors:
    - { text: '$8$', feedback: 'Aceasta este lungimea unei singure laturi.' }
    - { text: '$12$', feedback: 'Ai omis numitorul $4$ din formula ariei.' }
    - { text: '$6$', feedback: 'Ai împărțit $16$ la $4$, în loc să înmulțești.' }
  explanation: Din $\frac{l^2\sqrt3}{4}=16\sqrt3$ obții $l^2=64$, deci $l=8$ și perimetrul este $24$.
- id: math-triangles-11
  lessonId: math-triangles
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră triunghiul $ABC$, cu $AB=6$, $A=105^\circ$ și $B=45^\circ$. Determinați lungimea laturii $AC$.
  finalAnswer: { kind: number, value: '6*sqrt(2)' }
  rubric:
    - { requirement: 'Obține $C=30^\circ$ și scrie $\frac{AC}{\sin B}=\frac{AB}{\sin C}$.', maxPoints: 3 }
    - { requirement: 'Obține $AC=6\sqrt2$.', maxPoints: 2 }
  modelAnswer: |-
    Al treilea unghi este $C=30^\circ$. Din teorema sinusurilor:

    $$\frac{AC}{\sin45^\circ}=\frac{6}{\sin30^\circ}=12$$

    Rezultă $AC=12\cdot\frac{\sqrt2}{2}=6\sqrt2$.
  explanation: Fiecare latură se împarte la sinusul unghiului opus. Latura cunoscută se opune lui $C$, așa că afli mai întâi acest unghi.
- id: math-triangles-12
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Triunghiul $ABC$ are $AB=4$, $AC=6$, aria $6\sqrt3$ și unghiul $A$ obtuz. Ce măsură are unghiul $A$?
  answer: $120^\circ$
  distractors:
    - { text: '$60^\circ$', feedback: 'Sinusul este cel potrivit, dar unghiul trebuie să fie obtuz.' }
    - { text: '$150^\circ$', feedback: 'Acest unghi are sinusul $\frac12$ și ar da aria $6$.' }
    - { text: '$135^\circ$', feedback: 'Acest unghi are sinusul $\frac{\sqrt2}{2}$ și ar da aria $6\sqrt2$.' }
  explanation: Din $12\sin A=6\sqrt3$ obții $\sin A=\frac{\sqrt3}{2}$. Unghiul obtuz cu acest sinus este suplementul celui de $60^\circ$.
- id: math-triangles-13
  lessonId: math-triangles
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În triunghiul $ABC$ are loc relația $\sin^2B=\sin^2A+\sin^2C$. Cum este triunghiul?
  answer: Dreptunghic în $B$
  distractors:
    - { text: 'Dreptunghic în $A$', feedback: 'Unghiul drept este cel care apare singur într-un membru al relației.' }
    - { text: 'Echilateral', feedback: 'Cu trei sinusuri egale, membrul drept ar fi dublul celui stâng.' }
    - { text: 'Obtuzunghic în $B$', feedback: 'Pentru un unghi obtuz ai avea $b^2>a^2+c^2$.' }
  explanation: Din teorema sinusurilor, fiecare sinus este latura opusă împărțită la $2R$. Relația devine $b^2=a^2+c^2$, deci unghiul $B$ este drept.
- id: math-triangles-14
  lessonId: math-triangles
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați raza cercului înscris în triunghiul $ABC$, știind că $AB=7$, $AC=8$ și $BC=9$.
  finalAnswer: { kind: number, value: 'sqrt(5)' }
  rubric:
    - { requirement: 'Calculează $p=12$ și $S=12\sqrt5$.', maxPoints: 3 }
    - { requirement: 'Obține $r=\frac Sp=\sqrt5$.', maxPoints: 2 }
  modelAnswer: |-
    Semiperimetrul este $p=12$. Din formula lui Heron:

    $$S=\sqrt{12\cdot5\cdot4\cdot3}=12\sqrt5$$

    Raza cercului înscris este $r=\frac Sp=\sqrt5$.
  explanation: Când cunoști doar laturile, treci prin arie. În ambele formule apare semiperimetrul, nu perimetrul.

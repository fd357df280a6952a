- id: phys-motion-01
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Un autocar circulă cu 90 km/h. Cât este viteza lui în SI?
  answer: 25 m/s
  distractors:
    - { text: 324 m/s, feedback: 'Ai înmulțit cu 3,6 în loc să împarți.' }
    - { text: 1500 m/s, feedback: 'O oră are 3600 s, nu 60 s.' }
    - { text: 9 m/s, feedback: 'Factorul de transformare este 3,6, nu 10.' }
  explanation: Împarți 90 000 m la 3600 s și obții 25 m/s.
- id: phys-motion-02
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este orientat întotdeauna vectorul viteză momentană?
  answer: tangent la traiectorie
  distractors:
    - { text: normal la traiectorie, feedback: Viteza nu are componentă normală. }
    - { text: în sensul accelerației, feedback: La frânare sensurile sunt opuse. }
    - { text: spre originea axelor, feedback: Viteza nu depinde de alegerea originii. }
  explanation: Pentru o durată foarte mică, deplasarea are direcția tangentei, deci și viteza.
- id: phys-motion-03
  lessonId: phys-motion
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare element al unui grafic de mișcare cu mărimea pe care o dă.
  pairs:
    - { left: panta graficului $x(t)$, right: viteza }
    - { left: panta graficului $v(t)$, right: accelerația }
    - { left: aria de sub graficul $v(t)$, right: deplasarea }
  explanation: Panta este raportul variațiilor mărimilor de pe axe, iar aria are unitatea produsului lor.
- id: phys-motion-04
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un elev merge 60 m spre est, apoi 80 m spre nord. Cât este modulul deplasării?
  answer: 100 m
  distractors:
    - { text: 140 m, feedback: Aceasta este distanța parcursă. }
    - { text: 20 m, feedback: Scazi modulele doar pentru sensuri opuse. }
    - { text: 70 m, feedback: Ai făcut media lungimilor. }
  explanation: Deplasările sunt perpendiculare, deci modulul este $\sqrt{60^2+80^2}=100$ m.
- id: phys-motion-05
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Legea mișcării unui mobil este $x=5+2t+3t^2$, în SI. Ce viteză are la $t=2$ s?
  answer: 14 m/s
  distractors:
    - { text: 8 m/s, feedback: Coeficientul lui $t^2$ este jumătate din accelerație. }
    - { text: 21 m/s, feedback: Ai calculat coordonata. }
    - { text: 12 m/s, feedback: Ai omis viteza inițială. }
  explanation: Identifici $v_0=2$ m/s și $a=6\ \mathrm{m/s^2}$, deci $v=v_0+at=14$ m/s.
- id: phys-motion-06
  lessonId: phys-motion
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: O mașină care ia o curbă cu viteză constantă în modul are accelerația nulă.
  answer: false
  explanation: Direcția vitezei se schimbă, deci vectorul viteză variază și există accelerație.
- id: phys-motion-07
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O piatră cade liber de la 45 m ($g=10\ \mathrm{m/s^2}$). Cât durează căderea?
  answer: 3 s
  distractors:
    - { text: 9 s, feedback: Nu ai extras radicalul. }
    - { text: '4,5 s', feedback: Ai tratat accelerația ca pe o viteză. }
    - { text: '1,5 s', feedback: Ai împărțit înălțimea la viteza finală. }
  explanation: Din $h=gt^2/2$ rezultă $t=\sqrt{2h/g}=3$ s.
- id: phys-motion-08
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un tren lung de 100 m merge cu 20 m/s. În cât timp traversează complet un pod de 300 m?
  answer: 20 s
  distractors:
    - { text: 15 s, feedback: Ai neglijat lungimea trenului. }
    - { text: 10 s, feedback: Atât timp se află trenul cu totul pe pod. }
    - { text: 5 s, feedback: Atât durează trecerea pe lângă un stâlp. }
  explanation: Până iese ultimul vagon, locomotiva parcurge 400 m, deci $t=400/20=20$ s.
- id: phys-motion-09
  lessonId: phys-motion
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Doi bicicliști aflați la 600 m unul de altul merg unul spre celălalt cu 4 m/s și 6 m/s. După câte secunde se întâlnesc?
  blanks:
    - { kind: number, value: '60', unit: s }
  explanation: Distanța dintre ei scade cu 10 m în fiecare secundă, deci $t=600/10=60$ s.
- id: phys-motion-10
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O minge este aruncată vertical în sus, cu viteza $v_0$. Ce valori au modulele vitezei și accelerației în punctul cel mai înalt?
  answer: $v=0$ și $a=g$
  distractors:
    - { text: $v=0$ și $a=0$, feedback: Fără accelerație mingea ar rămâne suspendată. }
    - { text: $v=v_0$ și $a=g$, feedback: Viteza scade în timpul urcării. }
    - { text: $v=v_0$ și $a=0$, feedback: Mișcarea nu este uniformă. }
  explanation: Viteza se anulează pentru o clipă, dar greutatea acționează în continuare și produce accelerația $g$.
- id: phys-motion-11
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O mașină parcurge jumătate dintr-un drum drept cu 40 km/h și restul cu 60 km/h. Cât este viteza medie?
  answer: 48 km/h
  distractors:
    - { text: 50 km/h, feedback: Media aritmetică este valabilă pentru durate egale. }
    - { text: 24 km/h, feedback: Ai împărțit doar jumătate din drum la timpul total. }
    - { text: 52 km/h, feedback: Ai dat o pondere mai mare etapei care durează mai puțin. }
  explanation: Împarți drumul $2d$ la timpul $d/v_1+d/v_2$ și obții $\frac{2v_1v_2}{v_1+v_2}=48$ km/h.
- id: phys-motion-12
  lessonId: phys-motion
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un mobil pleacă din repaus cu accelerația constantă de $4\ \mathrm{m/s^2}$. Ce distanță parcurge în a treia secundă?
  answer: 10 m
  distractors:
    - { text: 18 m, feedback: Aceasta este distanța din primele trei secunde. }
    - { text: 12 m, feedback: Ai folosit viteza finală pentru toată secunda. }
    - { text: 8 m, feedback: Aceasta este distanța din primele două secunde. }
  explanation: Cu $x=at^2/2$, distanța este $x(3)-x(2)=18-8=10$ m.
- id: phys-motion-13
  lessonId: phys-motion
  type: structured
  difficulty: 2
  points: 4
  prompt: |-
    Viteza unui tramvai care se deplasează rectiliniu între două stații variază ca în grafic. Calculați viteza medie a tramvaiului, în m/s.

    ![Viteza crește la 12 m/s în 4 s, rămâne constantă până la 14 s și se anulează la 20 s](figures/tram-velocity.svg)
  finalAnswer: { kind: number, value: '9', unit: m/s }
  rubric:
    - { requirement: Află $d=180$ m din arie și scrie $v_m=d/\Delta t$., maxPoints: 3 }
    - { requirement: Obține $v_m=9$ m/s., maxPoints: 1 }
  modelAnswer: |-
    Distanța este aria trapezului cu bazele de 20 s și 10 s:
    $$d=\frac{(20+10)\cdot12}{2}=180\ \mathrm m$$
    Rezultă $v_m=180/20=9$ m/s.
  explanation: Aria de sub graficul vitezei dă distanța, pe care o împarți la durata totală.
- id: phys-motion-14
  lessonId: phys-motion
  type: structured
  difficulty: 3
  points: 4
  prompt: Un șofer care circulă rectiliniu cu 72 km/h observă un obstacol la 70 m. După 0,8 s începe să frâneze, cu o accelerație constantă de modul $5\ \mathrm{m/s^2}$. Determinați, în metri, distanța dintre mașina oprită și obstacol.
  finalAnswer: { kind: number, value: '14', unit: m }
  rubric:
    - { requirement: Scrie $d_1=v_0t$ și $d_2=v_0^2/(2|a|)$ și le scade din distanța inițială., maxPoints: 3 }
    - { requirement: Obține 14 m., maxPoints: 1 }
  modelAnswer: |-
    Viteza inițială este $v_0=20$ m/s.
    Până la frânare, mașina parcurge $d_1=v_0t=16$ m.
    Din formula lui Galilei, $d_2=v_0^2/(2|a|)=40$ m.
    Rămân $70-16-40=14$ m.
  explanation: Mișcarea are două etape, una uniformă, în timpul de reacție, și una uniform încetinită.

- id: psy-attention-01
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce constă atenția?
  answer: în orientarea și concentrarea activității psihice
  distractors:
    - text: în întipărirea și păstrarea informațiilor primite
      feedback: Acestea sunt procese ale memoriei.
    - text: în combinarea și transformarea imaginilor
      feedback: Aceasta este imaginația.
    - text: în reflectarea unitară a obiectelor prezente
      feedback: Aceasta este percepția.
  explanation: Atenția dirijează selectiv energia psihonervoasă, pentru ca alte procese să lucreze bine.
- id: psy-attention-02
  lessonId: psy-attention
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Spre deosebire de percepție, atenția nu are un conținut informațional propriu.
  answer: true
  explanation: Atenția nu produce imagini sau idei; ea asigură claritatea celor produse de procesele cognitive.
- id: psy-attention-03
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este un factor extern al atenției involuntare?
  answer: mișcarea stimulului
  distractors:
    - text: interesul persoanei
      feedback: Interesul este un factor intern.
    - text: starea afectivă de moment
      feedback: Ea ține de persoană, deci este internă.
    - text: scopul propus
      feedback: Scopul susține atenția voluntară.
  explanation: Factorii externi sunt însușiri ale stimulului, precum mișcarea, intensitatea sau contrastul.
- id: psy-attention-04
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un geam se sparge, iar toți elevii întorc capul. Ce formă a atenției s-a manifestat?
  answer: involuntară, externă
  distractors:
    - text: voluntară, externă
      feedback: Elevii nu și-au propus să urmărească geamul.
    - text: involuntară, internă
      feedback: Obiectul atenției se află în mediu.
    - text: postvoluntară, internă
      feedback: Nu a existat un efort anterior, iar stimulul este exterior.
  explanation: Un stimul exterior brusc și puternic declanșează atenția fără intenție.
- id: psy-attention-05
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Lucrând la o problemă, Ada nu se lasă distrasă de gălăgia din pauză. Ce însușire a atenției dovedește?
  answer: concentrarea
  distractors:
    - text: distributivitatea
      feedback: Ada face o singură activitate.
    - text: mobilitatea
      feedback: Atenția ei nu se mută.
    - text: volumul
      feedback: Nu contează aici numărul elementelor cuprinse.
  explanation: Concentrarea se măsoară prin rezistența la factorii perturbatori.
- id: psy-attention-06
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O dispeceră încheie un apel și trece imediat, fără greșeli, la un caz cu totul diferit. Ce însușire a atenției folosește?
  answer: mobilitatea
  distractors:
    - text: distributivitatea
      feedback: Cazurile sunt tratate pe rând, nu simultan.
    - text: stabilitatea
      feedback: Stabilitatea menține atenția pe același obiect.
    - text: volumul
      feedback: Volumul privește elementele cuprinse deodată.
  explanation: Mobilitatea este reorientarea rapidă a atenției, după cerințele activității.
- id: psy-attention-07
  lessonId: psy-attention
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Atenția involuntară are la bază reflexul de {{1}}.
  blanks:
    - { kind: text, value: orientare }
  explanation: Reflexul de orientare îndreaptă organele de simț spre un stimul nou.
- id: psy-attention-08
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un psiholog arată o planșă o fracțiune de secundă și verifică numărul de figuri cuprinse clar dintr-o privire. Ce măsoară?
  answer: volumul atenției
  distractors:
    - text: stabilitatea atenției
      feedback: Ea s-ar măsura printr-o sarcină îndelungată.
    - text: inerția atenției
      feedback: Ea s-ar vedea la schimbarea sarcinii.
    - text: concentrarea atenției
      feedback: Ea s-ar măsura cu factori perturbatori.
  explanation: Volumul este numărul elementelor cuprinse clar în același timp.
- id: psy-attention-09
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează stabilitatea atenției?
  answer: Un corector urmărește același text o oră întreagă.
  distractors:
    - text: Un chitarist cântă și vorbește cu publicul.
      feedback: Două activități simultane arată distributivitate.
    - text: Un elev trece repede de la hartă la tabel.
      feedback: Trecerea rapidă arată mobilitate.
    - text: Un trecător tresare la un claxon puternic.
      feedback: Aceasta este atenție involuntară.
  explanation: Stabilitatea este menținerea îndelungată a atenției asupra aceleiași activități.
- id: psy-attention-10
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: De ce poate bunica să tricoteze și să converseze, iar nepoata, începătoare, nu?
  answer: La bunică, tricotatul s-a automatizat.
  distractors:
    - text: La bunică, atenția este mai inertă.
      feedback: Inerția îngreunează schimbarea, nu permite două activități.
    - text: La bunică, tricotatul cere mai mult efort.
      feedback: Un efort mai mare ar lăsa mai puține resurse conversației.
    - text: La bunică, tricotatul este un reflex înnăscut.
      feedback: Tricotatul este o deprindere învățată.
  explanation: Atenția se poate distribui când cel puțin una dintre activități este automatizată.
- id: psy-attention-11
  lessonId: psy-attention
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prin ce se deosebește atenția postvoluntară de cea involuntară?
  answer: Provine dintr-un efort anterior și păstrează un scop.
  distractors:
    - text: Se desfășoară fără o încordare resimțită.
      feedback: Aceasta este o asemănare între ele.
    - text: Este declanșată de stimuli bruști și intenși.
      feedback: Aceștia declanșează atenția involuntară.
    - text: Cere un efort tot mai mare pe parcurs.
      feedback: În atenția postvoluntară, efortul scade.
  explanation: Atenția postvoluntară este o atenție voluntară devenită deprindere.
- id: psy-attention-12
  lessonId: psy-attention
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Deși lecția i se pare aridă, Corina își impune să urmărească explicația, fiindcă vrea să o rețină. Un fulger o face să privească o clipă spre geam.

    Numește cele două forme ale atenției din text, indică fragmentele, precizează o deosebire între ele și explică rolul atenției în memorare.
  rubric:
    - requirement: Numește atenția voluntară și pe cea involuntară, cu fragmentele lor (câte 2 puncte).
      maxPoints: 4
    - requirement: Precizează o deosebire între cele două forme.
      maxPoints: 2
    - requirement: Precizează rolul atenției în memorare (2 puncte) și îl explică (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    „Își impune să urmărească” indică **atenția voluntară**, iar „un fulger o face să privească” indică **atenția involuntară**. Prima presupune scop și efort, pe când a doua apare de la sine.

    Atenția face memorarea mai temeinică. Ea selectează explicația dintre ceilalți stimuli, astfel încât informația este percepută clar, înțeleasă și întipărită.
  explanation: Forma atenției se stabilește după prezența scopului și a efortului.

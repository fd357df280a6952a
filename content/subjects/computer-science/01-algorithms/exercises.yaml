- id: cs-pseudocode-01
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce proprietate îi lipsește unei secvențe de pași care, pentru unele date permise, nu se oprește niciodată?
  answer: finitudinea
  distractors:
    - { text: claritatea, feedback: Pași perfect clari se pot repeta la nesfârșit. }
    - { text: modularitatea, feedback: Împărțirea în module nu garantează oprirea. }
    - { text: liniaritatea, feedback: Un algoritm corect poate conține repetări. }
  explanation: Finitudinea cere încheierea după un număr finit de pași.
- id: cs-pseudocode-02
  lessonId: cs-pseudocode
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare structură din pseudocod cu descrierea ei.
  pairs:
    - { left: '`dacă`', right: alege o ramură }
    - { left: '`cât timp`', right: 'repetă cu test inițial, fără contor propriu' }
    - { left: '`repetă`', right: execută corpul cel puțin o dată }
    - { left: '`pentru`', right: modifică automat un contor }
  explanation: Decizia nu repetă nimic. Structurile repetitive diferă prin locul testului și prin prezența contorului.
- id: cs-pseudocode-03
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: De câte ori se execută corpul structurii `pentru i←4,11 execută`?
  answer: de 8 ori
  distractors:
    - { text: de 7 ori, feedback: Ai omis unul dintre capete. }
    - { text: de 11 ori, feedback: Contorul nu pornește de la 1. }
    - { text: de 6 ori, feedback: Ai omis ambele capete. }
  explanation: Ambele capete sunt incluse, deci sunt $11-4+1=8$ pași.
- id: cs-pseudocode-04
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după aceste atribuiri?

    ```pseudocode
    a←3; b←8
    a←b; b←a
    scrie a,' ',b
    ```
  answer: '8 8'
  distractors:
    - { text: '8 3', feedback: Vechea valoare a lui a nu a fost salvată. }
    - { text: '3 3', feedback: Atribuirea copiază din dreapta în stânga. }
    - { text: '3 8', feedback: A doua atribuire nu o anulează pe prima. }
  explanation: Variabila a devine 8, apoi b primește noua valoare a lui a, tot 8.
- id: cs-pseudocode-05
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează algoritmul cu test final?

    ```pseudocode
    x←20
    ┌repetă
    │ x←x-6
    └până când x<5
    scrie x
    ```
  answer: '2'
  distractors:
    - { text: '14', feedback: Ai citit condiția ca pe una de continuare. }
    - { text: '8', feedback: Pentru 8 condiția de oprire este încă falsă. }
    - { text: '-4', feedback: Ai mai făcut un pas după îndeplinirea condiției. }
  explanation: Variabila x ia valorile 14, 8 și 2. La 2 condiția devine adevărată.
- id: cs-pseudocode-06
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează algoritmul cu pas negativ?

    ```pseudocode
    s←0
    ┌pentru i←9,3,-2 execută
    │ s←s+[i/2]
    └■
    scrie s
    ```
  answer: '10'
  distractors:
    - { text: '12', feedback: Ai ignorat partea întreagă. }
    - { text: '9', feedback: Contorul ia și valoarea 3. }
    - { text: '4', feedback: Ai adunat resturile în locul câturilor. }
  explanation: Pentru 9, 7, 5 și 3 se adună 4, 3, 2 și 1.
- id: cs-pseudocode-07
  lessonId: cs-pseudocode
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Pentru a înlocui orice structură `cât timp` cu una `repetă ... până când`, este suficient să negi condiția.
  answer: false
  explanation: Dacă inițial condiția este falsă, corpul s-ar executa o dată în plus. În general trebuie adăugat un `dacă` înainte.
- id: cs-pseudocode-08
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce calculează algoritmul pentru a și b naturale nenule?

    ```pseudocode
    citește a,b
    ┌cât timp a≥b execută
    │ a←a-b
    └■
    scrie a
    ```
  answer: restul împărțirii lui a la b
  distractors:
    - { text: câtul împărțirii lui a la b, feedback: Câtul ar fi numărul scăderilor. }
    - { text: diferența dintre a și b, feedback: Scăderea se poate repeta. }
    - { text: minimul dintre a și b, feedback: Pentru 17 și 5 se afișează 2. }
  explanation: Din a se scade b până rămâne o valoare mai mică decât b, adică restul.
- id: cs-pseudocode-09
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Înlocuiești `pentru i←1,n execută` cu `cât timp`, mărind contorul la sfârșitul corpului. Ce inițializare și ce condiție folosești?
  answer: '`i←1` și `i≤n`'
  distractors:
    - { text: '`i←1` și `i<n`', feedback: Pierzi pasul cu valoarea n. }
    - { text: '`i←0` și `i<n`', feedback: 'Numărul pașilor este bun, dar valorile contorului diferă.' }
    - { text: '`i←1` și `i>n`', feedback: Aceasta este condiția de oprire. }
  explanation: Contorul trebuie să ia aceleași valori, de la 1 la n inclusiv.
- id: cs-pseudocode-10
  lessonId: cs-pseudocode
  type: fillInBlank
  difficulty: 2
  points: 6
  prompt: |-
    Scrie valoarea afișată de structurile imbricate.

    ```pseudocode
    k←0
    ┌pentru i←1,4 execută
    │┌pentru j←i,4 execută
    ││ k←k+i
    │└■
    └■
    scrie k
    ```
  blanks:
    - { kind: number, value: '20' }
  explanation: Valoarea i se adună de $5-i$ ori, deci obții $4+6+6+4=20$.
- id: cs-pseudocode-11
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: O structură se încheie cu `până când a=0 sau b>5`. Ce condiție are instrucțiunea `do ... while` echivalentă?
  answer: '`a != 0 && b <= 5`'
  distractors:
    - { text: '`a != 0 || b <= 5`', feedback: Prin negare „sau” devine „și”. }
    - { text: '`a == 0 || b > 5`', feedback: Ai copiat condiția de oprire. }
    - { text: '`a != 0 && b < 5`', feedback: Ai pierdut cazul în care b este 5. }
  explanation: Repetarea continuă numai cât timp ambele motive de oprire sunt false.
- id: cs-pseudocode-12
  lessonId: cs-pseudocode
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Care este cel mai mare număr natural citit pentru care se afișează 3?

    ```pseudocode
    citește n
    k←0
    ┌cât timp n>0 execută
    │ n←[n/3]; k←k+1
    └■
    scrie k
    ```
  answer: '26'
  distractors:
    - { text: '27', feedback: Pentru 27 sunt necesare patru împărțiri. }
    - { text: '9', feedback: Acesta este cel mai mic număr potrivit. }
    - { text: '8', feedback: Pentru 8 se fac doar două împărțiri. }
  explanation: Exact trei împărțiri la 3 duc la zero numerele de la 9 la 26.
- id: cs-pseudocode-13
  lessonId: cs-pseudocode
  type: structured
  difficulty: 2
  points: 10
  prompt: |-
    Scrie programul C++ corespunzător algoritmului. Numărul n este natural și are cel mult nouă cifre.

    ```pseudocode
    citește n
    k←0
    ┌repetă
    │┌dacă n%2=0 atunci
    ││ k←k+1
    │└■
    │ n←[n/2]
    └până când n=0
    scrie k
    ```
  rubric:
    - { requirement: 'Declară variabilele, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: Scrie corect instrucțiunea de decizie., maxPoints: 2 }
    - { requirement: 'Scrie instrucțiunea repetitivă, cu condiția negată.', maxPoints: 3 }
    - { requirement: Scrie corect atribuirile., maxPoints: 1 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, k = 0;
      cin >> n;
      do {
        if (n % 2 == 0)
          k = k + 1;
        n = n / 2;
      } while (n != 0);
      cout << k;
      return 0;
    }
    ```
  explanation: Structura cu test final devine `do ... while`, cu condiția negată. Algoritmul numără zerourile din scrierea lui n în baza 2.
- id: cs-pseudocode-14
  lessonId: cs-pseudocode
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie în pseudocod un algoritm care citește un număr natural nenul n și afișează cel mai mic număr natural k pentru care $1+2+\dots+k\ge n$. De exemplu, pentru 12 se afișează 5.
  rubric:
    - { requirement: Citește n și afișează rezultatul (câte 1 punct)., maxPoints: 2 }
    - { requirement: 'Inițializează suma, adună termeni consecutivi și se oprește la primul k potrivit (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Scrie corect structurile de control., maxPoints: 2 }
  modelAnswer: |-
    ```pseudocode
    citește n
    s←0; k←0
    ┌cât timp s<n execută
    │ k←k+1
    │ s←s+k
    └■
    scrie k
    ```
  explanation: Nu cunoști numărul pașilor, deci folosești `cât timp`. Mărești k înainte de adunare, ca la ieșire să fie chiar ultimul termen folosit.

- id: cs-matrices-01
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care declarare C++ creează un tablou cu 4 linii și 6 coloane de numere reale?
  answer: '`float a[4][6];`'
  distractors:
    - { text: '`float a[6][4];`', feedback: Prima dimensiune este numărul liniilor. }
    - { text: '`float a[4, 6];`', feedback: Fiecare dimensiune are propriile paranteze. }
    - { text: '`float a[3][5];`', feedback: 'În declarare scrii dimensiunile, nu ultimii indici.' }
  explanation: Scrii întâi numărul liniilor, apoi pe cel al coloanelor, în paranteze drepte separate.
- id: cs-matrices-02
  lessonId: cs-matrices
  type: matching
  difficulty: 1
  points: 4
  prompt: Un tablou pătratic are liniile și coloanele numerotate de la 1 la n. Asociază elementul cu zona parcursă când k merge de la 1 la n.
  pairs:
    - { left: '`a[k][k]`', right: diagonala principală }
    - { left: '`a[k][n+1-k]`', right: diagonala secundară }
    - { left: '`a[n][k]`', right: ultima linie }
    - { left: '`a[k][n]`', right: ultima coloană }
  explanation: Un indice fix alege o linie sau o coloană; pe diagonale se schimbă amândoi.
- id: cs-matrices-03
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un tablou are 10 linii și 10 coloane, numerotate de la 0. Care element se află pe diagonala secundară?
  answer: '`a[3][6]`'
  distractors:
    - { text: '`a[3][8]`', feedback: Ai folosit formula pentru numerotarea de la 1. }
    - { text: '`a[3][7]`', feedback: Suma indicilor trebuie să fie cu 1 mai mică decât n. }
    - { text: '`a[3][3]`', feedback: Elementul este pe diagonala principală. }
  explanation: Cu indici de la 0, pe diagonala secundară suma lor este $n-1=9$.
- id: cs-matrices-04
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce sumă de elemente se afișează?

    ```cpp
    int a[3][3] = {{1, 2, 3},
                   {4, 0, 6},
                   {7, 9, 5}};
    int s = 0;
    for (int i = 0; i < 3; i++)
      s += a[i][1];
    cout << s;
    ```
  answer: '11'
  distractors:
    - { text: '10', feedback: Ai adunat linia cu indicele 1. }
    - { text: '12', feedback: Indicele 1 desemnează a doua coloană. }
    - { text: '6', feedback: Al doilea indice rămâne fix. }
  explanation: Se adună elementele coloanei cu indicele 1, adică 2, 0 și 9.
- id: cs-matrices-05
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Cu indici de la 1, ce expresie dă elementul `a[i][j]` al tabloului?

    ```text
    0 1 0 1
    1 0 1 0
    0 1 0 1
    ```
  answer: '`(i + j) % 2`'
  distractors:
    - { text: '`(i * j) % 2`', feedback: A doua linie ar conține numai zerouri. }
    - { text: '`(j + 1) % 2`', feedback: Toate liniile ar fi identice. }
    - { text: '`i + j % 2`', feedback: Restul s-ar aplica numai coloanei. }
  explanation: Orice pas pe linie sau pe coloană schimbă paritatea sumei indicilor.
- id: cs-matrices-06
  lessonId: cs-matrices
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Într-un tablou cu 6 linii și 6 coloane, cele două diagonale au un element comun.
  answer: false
  explanation: Există un element central numai când numărul liniilor este impar.
- id: cs-matrices-07
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Câte elemente se află strict deasupra diagonalei principale într-un tablou cu 7 linii și 7 coloane?
  answer: '21'
  distractors:
    - { text: '28', feedback: Ai inclus diagonala. }
    - { text: '42', feedback: Ai numărat și elementele de sub diagonală. }
    - { text: '24', feedback: Ai înjumătățit fără să scazi diagonala. }
  explanation: Din 49 de elemente scazi cele 7 de pe diagonală și împarți la 2.
- id: cs-matrices-08
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Elimini coloana k dintr-un tablou. Ce atribuire repeți pe fiecare linie i, pentru j crescând de la k până la penultima coloană?
  answer: '`a[i][j] = a[i][j + 1];`'
  distractors:
    - { text: '`a[i][j] = a[i + 1][j];`', feedback: Aceasta mută elementele în sus. }
    - { text: '`a[i][j + 1] = a[i][j];`', feedback: Aceasta copiază coloana k spre dreapta. }
    - { text: '`a[i][j] = a[j + 1][i];`', feedback: Ai inversat rolurile indicilor. }
  explanation: Fiecare element primește valoarea vecinului din dreapta; apoi scade numărul coloanelor.
- id: cs-matrices-09
  lessonId: cs-matrices
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Câte elemente se află pe conturul unui tablou cu 5 linii și 8 coloane?
  blanks:
    - { kind: number, value: '22' }
  explanation: Prima și ultima linie au împreună 16 elemente, iar celelalte trei linii adaugă câte două.
- id: cs-matrices-10
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Într-un tablou pătratic cu indici de la 1 la n, ce condiție descrie zona de est (din dreapta), fără diagonale?
  answer: '`i < j && i + j > n + 1`'
  distractors:
    - { text: '`i < j && i + j < n + 1`', feedback: Aceasta este zona de nord. }
    - { text: '`i > j && i + j > n + 1`', feedback: Aceasta este zona de sud. }
    - { text: '`i > j && i + j < n + 1`', feedback: Aceasta este zona de vest. }
  explanation: Zona de est este deasupra diagonalei principale și sub cea secundară.
- id: cs-matrices-11
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce valoare ajunge în ultimul element al tabloului?

    ```cpp
    int a[3][4];
    for (int i = 0; i < 3; i++)
      for (int j = 0; j < 4; j++)
        if (i == 0 || j == 0)
          a[i][j] = 1;
        else
          a[i][j] = a[i - 1][j]
                  + a[i][j - 1];
    cout << a[2][3];
    ```
  answer: '10'
  distractors:
    - { text: '6', feedback: Acesta este vecinul din stânga. }
    - { text: '4', feedback: Acesta este vecinul de sus. }
    - { text: '3', feedback: Ai citit indicii ca fiind numerotați de la 1. }
  explanation: Liniile sunt (1, 1, 1, 1), (1, 2, 3, 4) și (1, 3, 6, 10).
- id: cs-matrices-12
  lessonId: cs-matrices
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un tablou cu m linii și n coloane, numerotate de la 1, este completat linie cu linie, de la stânga la dreapta, cu 1, 2, 3 și așa mai departe. Cât este `a[i][j]`?
  answer: '`(i - 1) * n + j`'
  distractors:
    - { text: '`(i - 1) * m + j`', feedback: O linie are n elemente. }
    - { text: '`(j - 1) * m + i`', feedback: Aceasta este completarea pe coloane. }
    - { text: '`i * n + j`', feedback: Linia curentă nu este încă plină. }
  explanation: Înaintea liniei i sunt $i-1$ linii complete, cu câte n elemente.
- id: cs-matrices-13
  lessonId: cs-matrices
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește n ($2\le n\le20$), construiește în memorie și afișează un tablou cu n linii și n coloane, având 0 pe ambele diagonale, iar în rest numărul liniei (de la 1). Pentru n egal cu 3, liniile sunt `0 1 0`, `2 0 2` și `0 3 0`.
  rubric:
    - { requirement: 'Declară tabloul, citește n și afișează pe linii (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Completează diagonala principală, diagonala secundară și celelalte elemente (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, a[21][21];
      cin >> n;
      for (int i = 1; i <= n; i++)
        for (int j = 1; j <= n; j++)
          if (i == j || i + j == n + 1)
            a[i][j] = 0;
          else
            a[i][j] = i;
      for (int i = 1; i <= n; i++) {
        for (int j = 1; j <= n; j++)
          cout << a[i][j] << ' ';
        cout << '\n';
      }
      return 0;
    }
    ```
  explanation: Un element este nul dacă se află pe măcar una dintre diagonale, deci condițiile se leagă prin „sau”.
- id: cs-matrices-14
  lessonId: cs-matrices
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește m și n (de la 2 la 20), apoi un tablou cu m linii și n coloane de numere întregi, și afișează câte coloane sunt strict crescătoare de sus în jos. Pentru liniile `1 5 2`, `3 5 4` și `8 6 9` se afișează `2`.
  rubric:
    - { requirement: 'Declară tabloul, citește datele și afișează rezultatul (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Parcurge o coloană, îi verifică ordinea și numără coloanele potrivite (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int m, n, a[21][21];
      int nrColoane = 0;
      cin >> m >> n;
      for (int i = 1; i <= m; i++)
        for (int j = 1; j <= n; j++)
          cin >> a[i][j];
      for (int j = 1; j <= n; j++) {
        bool crescatoare = true;
        for (int i = 2; i <= m; i++)
          if (a[i][j] <= a[i - 1][j])
            crescatoare = false;
        if (crescatoare)
          nrColoane++;
      }
      cout << nrColoane;
      return 0;
    }
    ```
  explanation: Pentru fiecare coloană presupui că este crescătoare și cauți o pereche de vecini care contrazice presupunerea.

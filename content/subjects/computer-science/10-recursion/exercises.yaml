- id: cs-recursion-01
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce este cazul de bază al unei funcții recursive?
  answer: situația rezolvată fără un nou autoapel
  distractors:
    - { text: primul apel făcut din funcția main, feedback: Apelul inițial pornește recursivitatea. }
    - { text: apelul cu cel mai mare parametru, feedback: Mărimea parametrului nu definește cazul de bază. }
    - { text: situația în care stiva se umple, feedback: Aceasta este o eroare de execuție. }
  explanation: Cazul de bază dă direct rezultatul și oprește șirul apelurilor.
- id: cs-recursion-02
  lessonId: cs-recursion
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Toate apelurile unei funcții recursive folosesc aceeași copie a unui parametru transmis prin valoare.
  answer: false
  explanation: Fiecare apel are pe stivă propria copie a parametrului.
- id: cs-recursion-03
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valoare are `f(7)`?

    ```cpp
    int f(int n) {
      if (n <= 0)
        return 1;
      return n + f(n - 3);
    }
    ```
  answer: '13'
  distractors:
    - { text: '12', feedback: Cazul de bază returnează 1. }
    - { text: '11', feedback: Ai adunat doar primii doi termeni. }
    - { text: '10', feedback: Ultimul apel nu își returnează parametrul. }
  explanation: Parametrii sunt 7, 4, 1 și -2, deci rezultatul este $7+4+1+1$.
- id: cs-recursion-04
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează apelul `f(11)`?

    ```cpp
    void f(int n) {
      if (n > 0) {
        f(n / 2);
        cout << n % 2;
      }
    }
    ```
  answer: '1011'
  distractors:
    - { text: '1101', feedback: Afișarea are loc la revenire. }
    - { text: '01011', feedback: Apelul cu 0 nu afișează nimic. }
    - { text: '101', feedback: Și apelul inițial afișează o cifră. }
  explanation: Resturile sunt afișate pentru 1, 2, 5 și 11, formând scrierea în baza 2.
- id: cs-recursion-05
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează apelul `f(2)`? Urmărește acoladele.

    ```cpp
    void f(int n) {
      if (n > 0) {
        cout << 'a';
        f(n - 1);
      }
      cout << n;
    }
    ```
  answer: '`aa012`'
  distractors:
    - { text: '`aa12`', feedback: Ultima afișare se execută și pentru 0. }
    - { text: '`a2a10`', feedback: Cifra este afișată după autoapel. }
    - { text: '`aa000`', feedback: Fiecare apel își păstrează valoarea lui n. }
  explanation: Literele apar înaintea autoapelurilor, iar cifrele apar la încheierea lor, începând cu 0.
- id: cs-recursion-06
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce calculează funcția pentru a și b naturale nenule?

    ```cpp
    int f(int a, int b) {
      if (b == 0)
        return 0;
      return a + f(a, b - 1);
    }
    ```
  answer: produsul lui a cu b
  distractors:
    - { text: suma lui a cu b, feedback: 'La fiecare pas se adună a, nu 1.' }
    - { text: a ridicat la puterea b, feedback: Puterea ar cere înmulțiri repetate. }
    - { text: câtul lui a la b, feedback: Din a nu se scade nimic. }
  explanation: Valoarea a este adunată de b ori.
- id: cs-recursion-07
  lessonId: cs-recursion
  type: matching
  difficulty: 2
  points: 4
  prompt: O funcție f returnează 0 pentru n egal cu 0. Asociază expresia returnată pentru n pozitiv cu rezultatul funcției.
  pairs:
    - { left: '`1 + f(n/10)`', right: numărul cifrelor }
    - { left: '`n%10 + f(n/10)`', right: suma cifrelor }
    - { left: '`n%2 + f(n/10)`', right: numărul cifrelor impare }
    - { left: '`n + f(n-1)`', right: suma numerelor de la 1 la n }
  explanation: Argumentul arată cum se micșorează problema, iar termenul adăugat arată contribuția fiecărui pas.
- id: cs-recursion-08
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Pentru ce valoare a lui n este ratat cazul de bază?

    ```cpp
    int f(int n) {
      if (n == 1)
        return 0;
      return 1 + f(n - 2);
    }
    ```
  answer: '6'
  distractors:
    - { text: '7', feedback: Parametrul trece prin 5 și 3 și ajunge la 1. }
    - { text: '1', feedback: Acesta este chiar cazul de bază. }
    - { text: '99', feedback: Orice număr impar pozitiv ajunge la 1. }
  explanation: Din 6 se ajunge la 4, 2, 0 și apoi la valori negative, sărind peste 1.
- id: cs-recursion-09
  lessonId: cs-recursion
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie valoarea lui `f(38164)`.

    ```cpp
    int f(int n) {
      if (n == 0)
        return 0;
      if (n % 2 == 1)
        return f(n / 10);
      return f(n / 10) * 10 + n % 10;
    }
    ```
  blanks:
    - { kind: number, value: '864' }
  explanation: Cifrele impare sunt sărite, iar cele pare sunt lipite la revenire, în ordinea inițială.
- id: cs-recursion-10
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Câte apeluri se execută pentru `f(5)`, cu tot cu cel inițial?

    ```cpp
    int f(int n) {
      if (n <= 2)
        return 1;
      return f(n - 1) + f(n - 2);
    }
    ```
  answer: '9'
  distractors:
    - { text: '5', feedback: Unele valori sunt calculate de mai multe ori. }
    - { text: '8', feedback: Ai omis apelul inițial. }
    - { text: '15', feedback: Apelul cu 2 nu mai face autoapeluri. }
  explanation: Pentru 3 sunt 3 apeluri, pentru 4 sunt 5, iar pentru 5 sunt $1+5+3=9$.
- id: cs-recursion-11
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce afișează apelul `f(3)`, cu două autoapeluri?

    ```cpp
    void f(int n) {
      if (n > 0) {
        f(n - 1);
        cout << n;
        f(n - 2);
      }
    }
    ```
  answer: '1231'
  distractors:
    - { text: '123', feedback: Ai omis al doilea autoapel. }
    - { text: '3211', feedback: Afișarea vine după primul autoapel. }
    - { text: '1213121', feedback: Al doilea autoapel scade parametrul cu 2. }
  explanation: Apelul cu 2 afișează 12, urmează cifra 3, apoi apelul cu 1 afișează 1.
- id: cs-recursion-12
  lessonId: cs-recursion
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce afișează recursivitatea cu parametru transmis prin referință?

    ```cpp
    void f(int &n) {
      if (n > 1) {
        n--;
        f(n);
        cout << n;
      }
    }
    int main() {
      int x = 4;
      f(x);
    }
    ```
  answer: '111'
  distractors:
    - { text: '123', feedback: Așa ar fi la transmiterea prin valoare. }
    - { text: '321', feedback: Afișările au loc după toate scăderile. }
    - { text: '1111', feedback: Ultimul apel nu afișează nimic. }
  explanation: Toate apelurile folosesc aceeași variabilă, care a ajuns la 1 înaintea primei afișări.
- id: cs-recursion-13
  lessonId: cs-recursion
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie în C++ definiția completă a subprogramului recursiv `aflaMaxim`, care primește prin n un număr natural de cel mult nouă cifre și returnează cifra lui maximă. De exemplu, `aflaMaxim(2951)` are valoarea 9.
  rubric:
    - { requirement: 'Scrie antetul, cu tipul rezultatului și parametrul (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Scrie cazul de bază, autoapelul și comparația cu ultima cifră (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Returnează rezultatul pe fiecare ramură., maxPoints: 1 }
    - { requirement: Subprogramul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    int aflaMaxim(int n) {
      if (n < 10)
        return n;
      int maxim = aflaMaxim(n / 10);
      if (n % 10 > maxim)
        return n % 10;
      return maxim;
    }
    ```
  explanation: Compari ultima cifră cu maximul celorlalte. Păstrezi rezultatul autoapelului într-o variabilă, ca să nu îl calculezi de două ori.
- id: cs-recursion-14
  lessonId: cs-recursion
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie în C++ definiția completă a subprogramului recursiv `esteSimetric`, cu parametrii v (tablou de întregi), st și dr (indici). El returnează 1 dacă secvența dintre cei doi indici, inclusiv, se citește la fel în ambele sensuri și 0 altfel. Pentru (4, 7, 7, 4), cu indicii 0 și 3, returnează 1.
  rubric:
    - { requirement: 'Scrie antetul, cu tipul rezultatului și parametrii (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Se oprește pentru lungimi pare și impare, compară capetele și continuă în interior (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Returnează rezultatul pe fiecare ramură., maxPoints: 1 }
    - { requirement: Subprogramul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    int esteSimetric(int v[], int st,
                     int dr) {
      if (st >= dr)
        return 1;
      if (v[st] != v[dr])
        return 0;
      return esteSimetric(v, st + 1,
                          dr - 1);
    }
    ```
  explanation: La o lungime pară indicii trec unul de celălalt fără să devină egali, de aceea cazul de bază folosește `>=`.

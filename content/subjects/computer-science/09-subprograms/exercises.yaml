- id: cs-subprograms-01
  lessonId: cs-subprograms
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare noțiune despre subprograme cu descrierea ei.
  pairs:
    - { left: parametru formal, right: nume declarat în lista din antet }
    - { left: parametru efectiv, right: expresie dată la apel }
    - { left: prototip, right: antet urmat de punct și virgulă }
    - { left: variabilă globală, right: dată declarată în afara funcțiilor }
  explanation: La apel, parametrii efectivi sunt puși în corespondență cu cei formali, în ordine.
- id: cs-subprograms-02
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Subprogramul f primește un întreg prin n și furnizează un întreg prin r. Care antet este potrivit?
  answer: '`void f(int n, int &r)`'
  distractors:
    - { text: '`void f(int &n, int r)`', feedback: Referința trebuie pusă la rezultat. }
    - { text: '`void f(int n, int r)`', feedback: Rezultatul ar rămâne într-o copie. }
    - { text: '`void f(int n, &r)`', feedback: Fiecare parametru are nevoie de tip. }
  explanation: Un rezultat furnizat prin parametru se transmite prin referință.
- id: cs-subprograms-03
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care variabilă de tip `int`, declarată fără inițializare, are sigur valoarea 0?
  answer: una declarată în afara oricărei funcții
  distractors:
    - { text: una declarată la începutul lui main, feedback: Și variabilele din main sunt locale. }
    - { text: una declarată într-o funcție void, feedback: Tipul funcției nu influențează inițializarea. }
    - { text: una declarată în corpul unui for, feedback: Aceasta este locală blocului. }
  explanation: Variabilele globale sunt inițializate automat cu 0.
- id: cs-subprograms-04
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Funcția are antetul `void f(int a, int &b)`, iar x și y sunt variabile de tip `int`. Care apel este corect?
  answer: '`f(x + 1, y);`'
  distractors:
    - { text: '`f(x, y + 1);`', feedback: 'Referința cere o variabilă, nu rezultatul unui calcul.' }
    - { text: '`f(x, 5);`', feedback: O constantă nu poate fi modificată prin referință. }
    - { text: '`x = f(1, y);`', feedback: O funcție void nu are valoare. }
  explanation: Parametrul transmis prin valoare acceptă o expresie; cel transmis prin referință cere o variabilă.
- id: cs-subprograms-05
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după încercarea de interschimbare?

    ```cpp
    void f(int &a, int b) {
      int aux = a;
      a = b;
      b = aux;
    }
    int main() {
      int x = 1, y = 6;
      f(x, y);
      cout << x << ' ' << y;
    }
    ```
  answer: '6 6'
  distractors:
    - { text: '6 1', feedback: Parametrul b este doar o copie. }
    - { text: '1 6', feedback: Parametrul a este transmis prin referință. }
    - { text: '1 1', feedback: Ai inversat modurile de transmitere. }
  explanation: Variabila x primește 6 prin referință, iar y nu este modificată.
- id: cs-subprograms-06
  lessonId: cs-subprograms
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O funcție cu antetul `void f(int v[], int n)` poate modifica elementele tabloului dat la apel.
  answer: true
  explanation: Funcția primește adresa primului element, nu o copie a tabloului.
- id: cs-subprograms-07
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valori au la sfârșit variabilele globale?

    ```cpp
    int x = 3, y = 4;
    void f(int x) {
      x *= 2;
      y += x;
    }
    int main() {
      f(y);
      cout << x << ' ' << y;
    }
    ```
  answer: '3 12'
  distractors:
    - { text: '8 12', feedback: Parametrul ascunde variabila globală x. }
    - { text: '6 10', feedback: Parametrul x primește valoarea lui y. }
    - { text: '3 4', feedback: Variabila y din funcție este cea globală. }
  explanation: Parametrul pornește de la 4 și devine 8, apoi este adunat la variabila globală y.
- id: cs-subprograms-08
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valoare are `f(45)`?

    ```cpp
    int f(int n) {
      for (int d = 2; d < n; d++)
        if (n % d == 0)
          return n / d;
      return 1;
    }
    ```
  answer: '15'
  distractors:
    - { text: '3', feedback: 'Se returnează câtul, nu divizorul găsit.' }
    - { text: '1', feedback: Funcția se încheie înainte de ultima instrucțiune. }
    - { text: '9', feedback: Repetarea nu mai ajunge la 5. }
  explanation: Primul divizor găsit este 3, iar `return` încheie funcția cu valoarea 15.
- id: cs-subprograms-09
  lessonId: cs-subprograms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie valoarea expresiei `f(f(3, 1), f(1, 4))`.

    ```cpp
    int f(int a, int b) {
      return 2 * a - b;
    }
    ```
  blanks:
    - { kind: number, value: '12' }
  explanation: Apelurile interioare dau 5 și -2, iar cel exterior dă $10-(-2)=12$.
- id: cs-subprograms-10
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Funcția `cmmdc` returnează cel mai mare divizor comun a două numere. Care expresie îl dă pe cel al numerelor a, b și c?
  answer: '`cmmdc(cmmdc(a, b), c)`'
  distractors:
    - { text: '`cmmdc(a, b, c)`', feedback: Funcția are numai doi parametri. }
    - { text: '`cmmdc(a * b, c)`', feedback: Rezultatul poate să nu îl dividă pe a sau pe b. }
    - { text: '`cmmdc(a, b) * cmmdc(b, c)`', feedback: Factorii comuni ar fi numărați de două ori. }
  explanation: Rezultatul unui apel poate fi parametru efectiv al altui apel.
- id: cs-subprograms-11
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce se afișează când aceeași variabilă este transmisă de două ori?

    ```cpp
    void f(int &a, int &b) {
      a += 2;
      b *= a;
    }
    int main() {
      int x = 3;
      f(x, x);
      cout << x;
    }
    ```
  answer: '25'
  distractors:
    - { text: '15', feedback: Și b vede modificarea făcută prin a. }
    - { text: '5', feedback: Înmulțirea îl modifică tot pe x. }
    - { text: '3', feedback: Parametrii nu sunt copii. }
  explanation: Ambii parametri sunt nume ale lui x, care devine 5 și apoi se înmulțește cu el însuși.
- id: cs-subprograms-12
  lessonId: cs-subprograms
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Pentru ce valoare dă funcția un răspuns greșit?

    ```cpp
    bool estePrim(int n) {
      for (int d = 2; d < n; d++)
        if (n % d == 0)
          return false;
        else
          return true;
      return n == 2;
    }
    ```
  answer: '15'
  distractors:
    - { text: '14', feedback: Divizorul 2 este găsit corect. }
    - { text: '13', feedback: 'Funcția răspunde adevărat, iar 13 este prim.' }
    - { text: '2', feedback: Ultima instrucțiune tratează corect acest caz. }
  explanation: Funcția se încheie după testarea lui 2, deci declară prim orice număr impar mai mare decât 1.
- id: cs-subprograms-13
  lessonId: cs-subprograms
  type: structured
  difficulty: 2
  points: 10
  prompt: Subprogramul `adunaDivizori` primește prin singurul său parametru, n, un număr natural ($1\le n\le10^6$) și returnează suma divizorilor pozitivi impari ai lui n. Scrie definiția completă în C++. De exemplu, `adunaDivizori(18)` are valoarea 13.
  rubric:
    - { requirement: 'Scrie antetul, cu tipul rezultatului și parametrul (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Recunoaște un divizor, îi alege pe toți cei impari și îi adună (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Returnează rezultatul., maxPoints: 1 }
    - { requirement: Declară variabilele locale; subprogramul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    int adunaDivizori(int n) {
      int suma = 0;
      for (int d = 1; d <= n; d += 2)
        if (n % d == 0)
          suma += d;
      return suma;
    }
    ```
  explanation: Pornind de la 1 cu pasul 2 încerci numai numere impare. Rezultatul se returnează, nu se afișează.
- id: cs-subprograms-14
  lessonId: cs-subprograms
  type: structured
  difficulty: 3
  points: 10
  prompt: Subprogramul `extrageImpare` primește prin n un număr natural de cel mult nouă cifre și furnizează prin r numărul format din cifrele impare ale lui n, în aceeași ordine, sau -1 dacă nu există asemenea cifre. Scrie definiția completă în C++. Pentru n egal cu 52718, r devine 571.
  rubric:
    - { requirement: 'Scrie antetul: structura, parametrul de intrare și cel de ieșire (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Alege cifrele impare, le păstrează ordinea și tratează lipsa lor (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele locale; subprogramul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    void extrageImpare(int n, int &r) {
      int putere = 1;
      r = 0;
      while (n > 0) {
        if (n % 2 == 1) {
          r += n % 10 * putere;
          putere *= 10;
        }
        n /= 10;
      }
      if (r == 0)
        r = -1;
    }
    ```
  explanation: Parametrul r este transmis prin referință și inițializat în subprogram. El rămâne 0 numai dacă nu a primit nicio cifră impară.

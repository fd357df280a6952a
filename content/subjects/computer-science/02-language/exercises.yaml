- id: cs-language-01
  lessonId: cs-language
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care nume poate fi dat unei variabile în C++?
  answer: '`suma_2`'
  distractors:
    - { text: '`2suma`', feedback: Un identificator nu începe cu o cifră. }
    - { text: '`suma-2`', feedback: Minusul este un operator. }
    - { text: '`double`', feedback: Acesta este un cuvânt-cheie. }
  explanation: Un identificator conține litere, cifre și liniuțe de subliniere și nu începe cu o cifră.
- id: cs-language-02
  lessonId: cs-language
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare constantă C++ cu tipul ei.
  pairs:
    - { left: '`7`', right: '`int`' }
    - { left: '`7.0`', right: '`double`' }
    - { left: "`'7'`", right: '`char`' }
    - { left: '`true`', right: '`bool`' }
  explanation: Punctul zecimal indică un număr real, iar apostrofurile indică un caracter.
- id: cs-language-03
  lessonId: cs-language
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care expresie C++ produce o eroare de compilare?
  answer: '`9.0 % 2`'
  distractors:
    - { text: '`9.0 / 2`', feedback: Împărțirea acceptă operanzi reali. }
    - { text: '`2 % 9`', feedback: Restul există și este 2. }
    - { text: '`9 % 2 * 1.0`', feedback: Restul se calculează înaintea înmulțirii cu numărul real. }
  explanation: Operatorul `%` cere doi operanzi întregi.
- id: cs-language-04
  lessonId: cs-language
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valoare are expresia afișată?

    ```cpp
    cout << 3 + 22 / 4 * 2;
    ```
  answer: '13'
  distractors:
    - { text: '14', feedback: Ai făcut o împărțire reală. }
    - { text: '5', feedback: Ai înmulțit înainte de a împărți. }
    - { text: '12', feedback: Ai făcut adunarea prima. }
  explanation: Câtul lui 22 la 4 este 5, dublul lui este 10, iar suma este 13.
- id: cs-language-05
  lessonId: cs-language
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce medie afișează secvența?

    ```cpp
    int a = 8, b = 9;
    double media = (a + b) / 2;
    cout << media;
    ```
  answer: '`8`'
  distractors:
    - { text: '`8.5`', feedback: Împărțirea întreagă are loc înaintea atribuirii. }
    - { text: '`9`', feedback: Împărțirea întreagă nu rotunjește în sus. }
    - { text: '`12`', feedback: Ai ignorat parantezele. }
  explanation: Ambii operanzi sunt întregi, deci câtul este 8. Pentru zecimale ai împărți la `2.0`.
- id: cs-language-06
  lessonId: cs-language
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Care expresie este echivalentă cu `!(x > 3 && x <= 8)`?
  answer: '`x <= 3 || x > 8`'
  distractors:
    - { text: '`x <= 3 && x > 8`', feedback: Prin negare „și” devine „sau”. }
    - { text: '`x < 3 || x >= 8`', feedback: Ai greșit includerea capetelor. }
    - { text: '`x > 3 || x <= 8`', feedback: Trebuie negate și comparațiile. }
  explanation: După legile lui De Morgan, negi fiecare comparație și schimbi operatorul logic.
- id: cs-language-07
  lessonId: cs-language
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Pentru x egal cu 50, expresia C++ `1 < x < 10` are valoarea 1.
  answer: true
  explanation: Comparația `1 < x` dă 1, iar `1 < 10` este adevărată. Expresia nu testează un interval.
- id: cs-language-08
  lessonId: cs-language
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după incrementări?

    ```cpp
    int x = 4;
    int a = x++;
    int b = ++x;
    cout << a << ' ' << b;
    ```
  answer: '4 6'
  distractors:
    - { text: '5 6', feedback: Incrementarea postfixată dă valoarea veche. }
    - { text: '4 5', feedback: Incrementarea prefixată dă valoarea nouă. }
    - { text: '5 5', feedback: Ai inversat cele două forme. }
  explanation: Variabila a primește 4 și x devine 5. Apoi x devine 6, valoare pe care o primește b.
- id: cs-language-09
  lessonId: cs-language
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie numărul afișat. Urmărește atent punctuația.

    ```cpp
    int i, s = 0;
    for (i = 1; i <= 5; i++);
    s += i;
    cout << s;
    ```
  blanks:
    - { kind: number, value: '6' }
  explanation: Repetarea are corp vid. La ieșire i este 6, iar adunarea se execută o singură dată.
- id: cs-language-10
  lessonId: cs-language
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Care expresie are valoarea 1 exact când numerele naturale a și b au aceeași paritate?
  answer: '`(a + b) % 2 == 0`'
  distractors:
    - { text: '`a + b % 2 == 0`', feedback: Fără paranteze restul se aplică numai lui b. }
    - { text: '`a * b % 2 == 0`', feedback: Produsul este par și când doar un număr este par. }
    - { text: '`a / 2 == b / 2`', feedback: Ai comparat câturile în locul resturilor. }
  explanation: Suma este pară exact când numerele sunt ambele pare sau ambele impare.
- id: cs-language-11
  lessonId: cs-language
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce afișează această instrucțiune de decizie?

    ```cpp
    int x = 7;
    if (x = 0)
      cout << x + 1;
    else
      cout << x + 2;
    ```
  answer: '2'
  distractors:
    - { text: '9', feedback: Ai citit atribuirea ca pe o comparație. }
    - { text: '1', feedback: Atribuirea are valoarea 0 și condiția este falsă. }
    - { text: '8', feedback: Variabila x a fost modificată în condiție. }
  explanation: Condiția îi atribuie lui x valoarea 0, deci se execută ramura `else`, cu noul x.
- id: cs-language-12
  lessonId: cs-language
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Variabila n, de tip `int` pe 32 de biți, are valoarea 100000, iar p este de tip `long long`. Care atribuire calculează corect pătratul lui n?
  answer: '`p = (long long)n * n;`'
  distractors:
    - { text: '`p = (long long)(n * n);`', feedback: Conversia vine după ce produsul a depășit tipul int. }
    - { text: '`p = n * n;`', feedback: Tipul lui p nu schimbă tipul înmulțirii. }
    - { text: '`p = (long long)n ^ 2;`', feedback: În C++ acest operator nu înseamnă ridicare la putere. }
  explanation: Un operand trebuie convertit înaintea înmulțirii, pentru ca produsul să fie calculat în tipul mai larg.
- id: cs-language-13
  lessonId: cs-language
  type: structured
  difficulty: 2
  points: 10
  prompt: Un tren pleacă la ora h și m minute, iar călătoria durează d minute ($d\le10^4$). Scrie un program C++ care citește numerele naturale h, m și d și afișează ora (de la 0 la 23) și minutul sosirii. Pentru `22 50 135` se afișează `1 5`.
  rubric:
    - { requirement: 'Declară variabilele, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Calculează momentul sosirii, separă ora de minute și tratează trecerea de miezul nopții (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int h, m, d;
      cin >> h >> m >> d;
      int total = h * 60 + m + d;
      cout << total / 60 % 24 << ' ';
      cout << total % 60;
      return 0;
    }
    ```
  explanation: Transformi totul în minute. Câtul la 60 dă orele, iar restul acestora la 24 elimină zilele întregi.
- id: cs-language-14
  lessonId: cs-language
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește n ($1\le n\le100$), apoi n numere naturale de cel mult patru cifre, și afișează media aritmetică a celor pare sau mesajul `nu exista`. Pentru n egal cu 6 și numerele `2 7 4 4 9 8` se afișează `4.5`.
  rubric:
    - { requirement: 'Declară variabilele, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Adună și numără valorile pare, împarte real și tratează lipsa lor (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, x, suma = 0, nrPare = 0;
      cin >> n;
      for (int i = 1; i <= n; i++) {
        cin >> x;
        if (x % 2 == 0) {
          suma += x;
          nrPare++;
        }
      }
      if (nrPare == 0)
        cout << "nu exista";
      else
        cout << (double)suma / nrPare;
      return 0;
    }
    ```
  explanation: Verifici contorul înainte de împărțire și convertești suma la un tip real, ca să păstrezi zecimalele.
- id: cs-characters-library-01
  lessonId: cs-characters-library
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare element al unui program C++ cu rolul lui.
  pairs:
    - { left: '`typedef`', right: dă un nume nou unui tip }
    - { left: '`const`', right: interzice modificarea unei valori }
    - { left: '`//`', right: începe un comentariu }
    - { left: '`#include`', right: adaugă un antet }
  explanation: Antetele, constantele și tipurile se scriu de obicei înaintea funcției `main`. Comentariile sunt ignorate de compilator.
- id: cs-characters-library-02
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care definiție permite apoi declararea `real x;`, cu x de tip `double`?
  answer: '`typedef double real;`'
  distractors:
    - { text: '`typedef real double;`', feedback: 'Tipul existent se scrie primul, iar numele nou, al doilea.' }
    - { text: '`const double real = 0;`', feedback: 'Aceasta definește o constantă, nu un tip.' }
    - { text: '`double real;`', feedback: 'Aceasta declară o variabilă cu numele real.' }
  explanation: După `typedef` scrii tipul existent, apoi numele nou pe care i-l dai.
- id: cs-characters-library-03
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: |-
    Ce afișează secvența, care conține două comentarii?

    ```cpp
    int x = 3; // x = x + 4;
    x = x /* + 1 */ * 2;
    cout << x;
    ```
  answer: '6'
  distractors:
    - { text: '14', feedback: 'Atribuirea de după `//` face parte din comentariu.' }
    - { text: '5', feedback: 'Adunarea cu 1 se află într-un comentariu.' }
    - { text: '3', feedback: 'Al doilea comentariu se încheie înaintea înmulțirii, care se execută.' }
  explanation: După eliminarea comentariilor rămân inițializarea cu 3 și atribuirea `x = x * 2`.
- id: cs-characters-library-04
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Litera a are codul ASCII 97. Ce afișează secvența?

    ```cpp
    char c = 'b';
    c++;
    cout << c << ' ' << c + 1;
    ```
  answer: '`c 100`'
  distractors:
    - { text: '`c d`', feedback: 'Suma dintre un caracter și un întreg este de tip `int`.' }
    - { text: '`99 100`', feedback: 'Variabila rămâne de tip `char` și se afișează ca literă.' }
    - { text: '`b 99`', feedback: 'Incrementarea modifică variabila înainte de afișare.' }
  explanation: Variabila ajunge la litera c, cu codul 99. Expresia `c + 1` este un întreg, deci se afișează 100.
- id: cs-characters-library-05
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Variabila c, de tip `char`, memorează o literă mare a alfabetului englez. Care atribuire o transformă în litera mică corespunzătoare?
  answer: "`c = c - 'A' + 'a';`"
  distractors:
    - { text: "`c = c - 'a' + 'A';`", feedback: 'Aceasta transformă o literă mică în literă mare.' }
    - { text: "`c = c + 'a';`", feedback: 'Trebuie să aduni poziția literei în alfabet, nu întregul ei cod.' }
    - { text: "`c = c + 'z' - 'a';`", feedback: 'Ai adunat distanța dintre prima și ultima literă mică.' }
  explanation: Diferența față de litera A este poziția în alfabet. O aduni apoi la codul literei a.
- id: cs-characters-library-06
  lessonId: cs-characters-library
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Ce număr afișează secvența care prelucrează două caractere cifră?

    ```cpp
    char x = '8', y = '3';
    int n = (y - '0') * 10;
    cout << n + (x - y);
    ```
  blanks:
    - { kind: number, value: '35' }
  explanation: Variabila n primește valoarea 30. Cifrele au coduri consecutive, deci diferența celor două caractere este 5.
- id: cs-characters-library-07
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Ce valoare are expresia `pow(2, 3) + floor(-sqrt(10))`?
  answer: '4'
  distractors:
    - { text: '5', feedback: 'Funcția `floor` rotunjește în jos, nu spre zero.' }
    - { text: '2', feedback: 'Apelul `pow(2, 3)` este o putere, nu un produs.' }
    - { text: '11', feedback: 'Ai pierdut semnul minus din fața radicalului.' }
  explanation: Puterea este 8. Opusul radicalului se află între -4 și -3, deci rotunjirea în jos dă -4.
- id: cs-characters-library-08
  lessonId: cs-characters-library
  type: trueFalse
  difficulty: 2
  points: 4
  prompt: După instrucțiunile `double x = 49; double y = sqrt(x);`, ambele variabile au valoarea 7.
  answer: false
  explanation: Funcția primește o copie a valorii lui x și returnează rezultatul. Variabila y devine 7, iar x rămâne 49.
- id: cs-characters-library-09
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Variabila întreagă n memorează un număr natural de cel mult patru cifre. Care expresie are valoarea 1 exact când n este pătrat perfect?
  answer: '`floor(sqrt(n)) == sqrt(n)`'
  distractors:
    - { text: '`sqrt(n) % 1 == 0`', feedback: 'Operatorul `%` nu acceptă un operand real, deci expresia nu se compilează.' }
    - { text: '`sqrt(n * n) == n`', feedback: 'Egalitatea este adevărată pentru toate valorile permise.' }
    - { text: '`floor(sqrt(n)) < ceil(sqrt(n))`', feedback: 'Aceasta este adevărată exact când radicalul nu este întreg.' }
  explanation: Un număr este pătrat perfect când radicalul lui este întreg, adică nu se schimbă prin rotunjire în jos.
- id: cs-characters-library-10
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează această instrucțiune `switch`?

    ```cpp
    int n = 14;
    switch (n % 4) {
      case 1: cout << 'A';
      case 2: cout << 'B';
      case 3: cout << 'C'; break;
      default: cout << 'D';
    }
    ```
  answer: '`BC`'
  distractors:
    - { text: '`B`', feedback: 'Cazul 2 nu se încheie cu `break`, deci execuția continuă.' }
    - { text: '`BCD`', feedback: 'Instrucțiunea `break` oprește execuția înainte de `default`.' }
    - { text: '`C`', feedback: 'Expresia dă restul 2, nu câtul 3.' }
  explanation: Execuția începe la cazul 2 și continuă până la primul `break`.
- id: cs-characters-library-11
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Variabilele x și y sunt reale. Care expresie C++ calculează $\sqrt{|x-y|^3}$?
  answer: '`sqrt(pow(abs(x - y), 3))`'
  distractors:
    - { text: '`sqrt(pow(3, abs(x - y)))`', feedback: 'Primul parametru este baza, iar al doilea, exponentul.' }
    - { text: '`abs(sqrt(pow(x - y, 3)))`', feedback: 'Modulul vine prea târziu, iar radicalul poate primi un număr negativ.' }
    - { text: '`sqrt(abs(x - y) ^ 3)`', feedback: 'Semnul `^` nu înseamnă putere în C++.' }
  explanation: Apelurile se evaluează din interior spre exterior, deci întâi modulul, apoi puterea și la sfârșit radicalul.
- id: cs-characters-library-12
  lessonId: cs-characters-library
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce afișează secvența care parcurge cinci litere?

    ```cpp
    int s = 0;
    char c;
    for (c = 'a'; c <= 'e'; c++)
      switch (c) {
        case 'a':
        case 'e': s += 10; break;
        default: s++;
      }
    cout << s;
    ```
  answer: '23'
  distractors:
    - { text: '10', feedback: 'Instrucțiunea `break` încheie numai `switch`, nu și repetarea.' }
    - { text: '13', feedback: 'Și litera a ajunge la instrucțiunea care adună 10.' }
    - { text: '25', feedback: 'Pentru cele două vocale nu se execută și ramura `default`.' }
  explanation: Literele a și e adaugă câte 10, iar b, c și d adaugă câte 1.

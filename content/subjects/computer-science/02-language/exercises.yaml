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

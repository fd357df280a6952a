- id: cs-digits-01
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care expresie dă cifra sutelor oricărui număr natural n cu cel puțin trei cifre?
  answer: '`n / 100 % 10`'
  distractors:
    - { text: '`n % 100 / 10`', feedback: Aceasta este cifra zecilor. }
    - { text: '`n / 10 % 100`', feedback: Rezultatul păstrează și cifra zecilor. }
    - { text: '`n % 10 / 100`', feedback: Rezultatul este întotdeauna 0. }
  explanation: Elimini ultimele două cifre, apoi o iei pe ultima dintre cele rămase.
- id: cs-digits-02
  lessonId: cs-digits
  type: matching
  difficulty: 1
  points: 4
  prompt: Variabila întreagă n are valoarea 7352. Asociază expresiile cu valorile lor.
  pairs:
    - { left: '`n % 100`', right: '52' }
    - { left: '`n / 100`', right: '73' }
    - { left: '`n / 10 % 100`', right: '35' }
    - { left: '`n / 1000`', right: '7' }
  explanation: Împărțirea la o putere a lui 10 elimină ultimele cifre, iar restul le păstrează.
- id: cs-digits-03
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Numerele naturale nenule a și b au cel mai mare divizor comun d. Care expresie dă cel mai mic multiplu comun?
  answer: '`a / d * b`'
  distractors:
    - { text: '`a * b * d`', feedback: Factorul comun trebuie eliminat o dată. }
    - { text: '`(a + b) / d`', feedback: Formula folosește produsul numerelor. }
    - { text: '`a / d * b / d`', feedback: Ai eliminat factorul comun de două ori. }
  explanation: Produsul dintre cel mai mare divizor comun și cel mai mic multiplu comun este egal cu produsul numerelor.
- id: cs-digits-04
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce număr construiește și afișează secvența?

    ```cpp
    int n = 30420, r = 0;
    while (n > 0) {
      r = r * 10 + n % 10;
      n /= 10;
    }
    cout << r;
    ```
  answer: '2403'
  distractors:
    - { text: '02403', feedback: Un întreg nu păstrează zerourile de la început. }
    - { text: '243', feedback: Zeroul din interior se păstrează. }
    - { text: '30420', feedback: Cifrele sunt lipite în ordine inversă. }
  explanation: Variabila r ia valorile 0, 2, 24, 240 și 2403.
- id: cs-digits-05
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valori rămân la sfârșitul algoritmului lui Euclid?

    ```cpp
    int a = 84, b = 60;
    while (b != 0) {
      int rest = a % b;
      a = b;
      b = rest;
    }
    cout << a << ' ' << b;
    ```
  answer: '12 0'
  distractors:
    - { text: '24 12', feedback: Te-ai oprit cu un pas prea devreme. }
    - { text: '12 12', feedback: Așa se încheie varianta prin scăderi. }
    - { text: '0 12', feedback: Repetarea se oprește când b este 0. }
  explanation: Perechile succesive sunt (60, 24), (24, 12) și (12, 0).
- id: cs-digits-06
  lessonId: cs-digits
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Orice număr natural n care nu are niciun divizor între 2 și $\sqrt n$ inclusiv este prim.
  answer: false
  explanation: Numărul 1 nu are un asemenea divizor, dar nu este prim. Testul trebuie să ceară și `n >= 2`.
- id: cs-digits-07
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează secvența pentru un număr natural n?

    ```cpp
    int n;
    cin >> n;
    while (n > 9)
      n /= 10;
    cout << n;
    ```
  answer: prima cifră a numărului
  distractors:
    - { text: ultima cifră a numărului, feedback: Ultima cifră este eliminată prima. }
    - { text: cifra maximă a numărului, feedback: Cifrele nu sunt comparate între ele. }
    - { text: numărul de cifre, feedback: Secvența nu are un contor. }
  explanation: Se elimină cifre din dreapta până rămâne una singură.
- id: cs-digits-08
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după împărțirile repetate?

    ```cpp
    int n = 360, k = 0;
    while (n % 2 == 0) {
      n /= 2;
      k++;
    }
    cout << k << ' ' << n;
    ```
  answer: '3 45'
  distractors:
    - { text: '1 180', feedback: Ai tratat repetarea ca pe o decizie. }
    - { text: '4 22', feedback: Numărul 45 nu mai este împărțit. }
    - { text: '3 360', feedback: Variabila n se modifică la fiecare pas. }
  explanation: Cum $360=2^3\cdot45$, k este exponentul lui 2, iar n este partea rămasă.
- id: cs-digits-09
  lessonId: cs-digits
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie numărul construit cu ajutorul puterii p.

    ```cpp
    int n = 71836, r = 0, p = 1;
    while (n > 0) {
      if (n % 10 > 5) {
        r += n % 10 * p;
        p *= 10;
      }
      n /= 10;
    }
    cout << r;
    ```
  blanks:
    - { kind: number, value: '786' }
  explanation: Cifrele mai mari decât 5 sunt adăugate la stânga, deci își păstrează ordinea.
- id: cs-digits-10
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un test de număr prim caută divizori de la 2 cât timp `d * d < n`. Pentru care valoare dă un răspuns greșit?
  answer: '49'
  distractors:
    - { text: '36', feedback: Divizorul 2 este găsit imediat. }
    - { text: '47', feedback: Numărul este prim și este recunoscut corect. }
    - { text: '81', feedback: Divizorul 3 este găsit înaintea radicalului. }
  explanation: Singurul divizor propriu al lui 49 este 7, pe care inegalitatea strictă îl omite.
- id: cs-digits-11
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un program afișează numerele naturale care au exact trei divizori pozitivi. Ce numere afișează?
  answer: pătratele numerelor prime
  distractors:
    - { text: toate pătratele perfecte, feedback: Numărul 16 are cinci divizori. }
    - { text: cuburile numerelor prime, feedback: Acestea au patru divizori. }
    - { text: numerele prime impare, feedback: Orice număr prim are doi divizori. }
  explanation: Pentru p prim, divizorii lui $p^2$ sunt 1, $p$ și $p^2$.
- id: cs-digits-12
  lessonId: cs-digits
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Secvența ar trebui să adune divizorii lui 16. Ce afișează de fapt?

    ```cpp
    int n = 16, s = 0;
    for (int d = 1; d * d <= n; d++)
      if (n % d == 0)
        s += d + n / d;
    cout << s;
    ```
  answer: '35'
  distractors:
    - { text: '31', feedback: 'Aceasta este suma corectă, dar secvența repetă un divizor.' }
    - { text: '27', feedback: Condiția permite și valoarea 4. }
    - { text: '7', feedback: Se adună și perechea fiecărui divizor. }
  explanation: Se adună 17, 10 și 8. Divizorul 4 este propria pereche și este numărat de două ori.
- id: cs-digits-13
  lessonId: cs-digits
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește un număr natural n ($0\le n\le10^9$) și afișează cifra lui maximă și numărul ei de apariții. Pentru `72757` se afișează `7 3`.
  rubric:
    - { requirement: 'Declară variabilele, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Parcurge cifrele, inclusiv pentru 0, află maximul și îi numără aparițiile (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, maxim = -1, aparitii = 0;
      cin >> n;
      do {
        int cifra = n % 10;
        if (cifra > maxim) {
          maxim = cifra;
          aparitii = 1;
        } else if (cifra == maxim)
          aparitii++;
        n /= 10;
      } while (n > 0);
      cout << maxim << ' ' << aparitii;
      return 0;
    }
    ```
  explanation: La fiecare maxim nou, numărătoarea reîncepe de la 1. Testul final tratează și numărul 0.
- id: cs-digits-14
  lessonId: cs-digits
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește un număr natural n ($2\le n\le10^9$) și afișează cel mai mic număr natural nenul cu care trebuie înmulțit n pentru a obține un pătrat perfect. Pentru `360` se afișează `10`.
  rubric:
    - { requirement: 'Declară variabilele, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Găsește factorii primi, calculează exponenții și formează numărul cerut (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, produs = 1;
      cin >> n;
      for (int d = 2; d * d <= n; d++) {
        int exponent = 0;
        while (n % d == 0) {
          n /= d;
          exponent++;
        }
        if (exponent % 2 == 1)
          produs *= d;
      }
      if (n > 1)
        produs *= n;
      cout << produs;
      return 0;
    }
    ```
  explanation: Într-un pătrat perfect toți exponenții sunt pari. Înmulțești, o singură dată, factorii primi cu exponent impar.

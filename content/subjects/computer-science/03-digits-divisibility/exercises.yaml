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
- id: cs-recurrences-sums-01
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Numerele 55 și 89 sunt termeni consecutivi ai șirului lui Fibonacci. Ce termen se află imediat înaintea lui 55?
  answer: '34'
  distractors:
    - { text: '144', feedback: 'Suma dă termenul de după 89.' }
    - { text: '21', feedback: 'Ai mers înapoi cu două poziții.' }
    - { text: '54', feedback: 'Rangul scade cu 1, nu valoarea termenului.' }
  explanation: Termenul căutat, adunat cu 55, dă 89. El este deci diferența celor două numere.
- id: cs-recurrences-sums-02
  lessonId: cs-recurrences-sums
  type: matching
  difficulty: 1
  points: 4
  prompt: Variabila t pornește de la 1, iar i ia valorile de la 1 la 4. Asociază instrucțiunea repetată cu valorile succesive pe care i le dă lui t.
  pairs:
    - { left: '`t = t * i;`', right: '1, 2, 6, 24' }
    - { left: '`t = t * 2;`', right: '2, 4, 8, 16' }
    - { left: '`t = t + i;`', right: '2, 4, 7, 11' }
    - { left: '`t = i * i;`', right: '1, 4, 9, 16' }
  explanation: Înmulțirea cu rangul dă factoriale, iar înmulțirea cu o constantă dă puteri. Pătratele se calculează direct din rang.
- id: cs-recurrences-sums-03
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Variabilele a și b memorează, în ordine, doi termeni Fibonacci consecutivi. Care secvență mută perechea cu o poziție înainte?
  answer: '`b = a + b; a = b - a;`'
  distractors:
    - { text: '`a = b; b = a + b;`', feedback: 'Vechea valoare a lui a se pierde, iar b se dublează.' }
    - { text: '`b = a + b; a = b;`', feedback: 'Ambele variabile ajung să memoreze termenul nou.' }
    - { text: '`a = a + b; b = a + b;`', feedback: 'Perechea avansează cu două poziții.' }
  explanation: După prima atribuire, b este termenul nou. Scăzând din el vechiul a, regăsești vechiul b. Din 3 și 5 obții 5 și 8.
- id: cs-recurrences-sums-04
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Secvența ar trebui să adune inversele numerelor 1, 2 și 4. Ce afișează de fapt?

    ```cpp
    double s = 0;
    for (int i = 1; i <= 4; i *= 2)
      s += 1 / i;
    cout << s;
    ```
  answer: '`1`'
  distractors:
    - { text: '`1.75`', feedback: 'Acest rezultat ar cere o împărțire reală, `1.0 / i`.' }
    - { text: '`0`', feedback: 'Primul termen, `1 / 1`, este 1.' }
    - { text: '`2`', feedback: 'Împărțirea întreagă elimină zecimalele, fără rotunjire.' }
  explanation: Ambii operanzi sunt întregi, deci termenii sunt 1, 0 și 0. Tipul variabilei s nu schimbă împărțirea.
- id: cs-recurrences-sums-05
  lessonId: cs-recurrences-sums
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Ce valoare afișează secvența care calculează o sumă cu semne alternante?

    ```cpp
    int s = 0, semn = 1;
    for (int i = 1; i <= 6; i++) {
      s += semn * i * i;
      semn = -semn;
    }
    cout << s;
    ```
  blanks:
    - { kind: number, value: '-21' }
  explanation: Se calculează $1-4+9-16+25-36$. Grupând termenii câte doi, obții $-3-7-11=-21$.
- id: cs-recurrences-sums-06
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Pentru suma $1\cdot3+3\cdot5+5\cdot7+\dots$, cu n termeni, contorul i merge de la 1 la n, cu pasul 1. Ce expresie aduni la fiecare pas?
  answer: '`(2*i - 1) * (2*i + 1)`'
  distractors:
    - { text: '`(2*i + 1) * (2*i + 3)`', feedback: 'Această formulă ar fi potrivită dacă i ar porni de la 0.' }
    - { text: '`i * (i + 2)`', feedback: 'Primul termen este corect, dar al doilea ar fi 8, nu 15.' }
    - { text: '`2*i - 1 * 2*i + 1`', feedback: 'Fără paranteze, înmulțirile se fac înaintea scăderii și a adunării.' }
  explanation: Al i-lea număr impar este $2i-1$, iar următorul este $2i+1$. Verifică formula pe primii doi termeni.
- id: cs-recurrences-sums-07
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce pereche de termeni Fibonacci afișează secvența?

    ```cpp
    int x = 30, a = 1, b = 1;
    while (b < x) {
      int c = a + b;
      a = b;
      b = c;
    }
    cout << a << ' ' << b;
    ```
  answer: '`21 34`'
  distractors:
    - { text: '`13 21`', feedback: 'Când b este 21, condiția este încă adevărată.' }
    - { text: '`34 55`', feedback: 'Condiția îl testează pe b, nu pe a.' }
    - { text: '`34 34`', feedback: 'Variabila a primește valoarea lui b înainte ca acesta să se schimbe.' }
  explanation: Repetarea se oprește la primul termen cel puțin egal cu 30. Acesta este 34, iar precedentul este 21.
- id: cs-recurrences-sums-08
  lessonId: cs-recurrences-sums
  type: trueFalse
  difficulty: 1
  points: 4
  prompt: Termenul de rang n al șirului lui Fibonacci se poate calcula cu un număr de variabile simple care nu depinde de n.
  answer: true
  explanation: Fiecare termen depinde numai de ultimii doi, așa că termenii mai vechi nu trebuie păstrați.
- id: cs-recurrences-sums-09
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce sumă memorează s la sfârșit, pentru un număr natural n între 3 și 15?

    ```cpp
    int t = 1, s = 0;
    for (int i = 1; i <= n; i++) {
      s += t;
      t *= 3;
    }
    ```
  answer: $1+3+\dots+3^{n-1}$
  distractors:
    - { text: '$3+3^2+\dots+3^n$', feedback: 'Termenul este adunat înainte să fie înmulțit cu 3.' }
    - { text: '$1+3+3^2+\dots+3^n$', feedback: 'Ultima putere este calculată, dar nu mai este adunată.' }
    - { text: '$1^3+2^3+\dots+n^3$', feedback: 'Crește exponentul, iar baza rămâne 3.' }
  explanation: Se adună n termeni. Primul este 1, iar fiecare dintre următorii este triplul precedentului.
- id: cs-recurrences-sums-10
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un șir respectă relația $t_n=3t_{n-1}-t_{n-2}$. Variabilele a și b memorează, în ordine, doi termeni consecutivi. Ce expresie dă termenul dinaintea lui a?
  answer: '`3 * a - b`'
  distractors:
    - { text: '`3 * b - a`', feedback: 'Acesta este termenul de după b.' }
    - { text: '`b - 3 * a`', feedback: 'Termenul căutat apare cu minus în relație; ai obținut opusul lui.' }
    - { text: '`(a + b) / 3`', feedback: 'Formula ar da un termen aflat între a și b.' }
  explanation: Dacă x este termenul căutat, relația devine $b=3a-x$, deci $x=3a-b$.
- id: cs-recurrences-sums-11
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Șirul lui Fibonacci începe cu 1, 1, 2. Câți dintre primii 40 de termeni sunt pari?
  answer: '13'
  distractors:
    - { text: '20', feedback: 'Termenii pari și cei impari nu alternează.' }
    - { text: '14', feedback: 'Termenul de rang 40 începe o grupă nouă și este impar.' }
    - { text: '27', feedback: 'Acesta este numărul termenilor impari.' }
  explanation: Paritățile se repetă în grupe de trei, în ordinea impar, impar, par. Sunt pari termenii cu rangul divizibil cu 3, adică 13 termeni.
- id: cs-recurrences-sums-12
  lessonId: cs-recurrences-sums
  type: structured
  difficulty: 3
  points: 10
  prompt: Șirul 1, 4, 13, 40, … are $t_1=1$ și $t_n=3t_{n-1}+1$. Scrieți un program C++ care citește un număr natural x, cu $1\le x\le10^9$, și afișează descrescător termenii cel mult egali cu x. Folosiți un algoritm eficient ca timp și ca memorie și justificați eficiența lui. Pentru 50 se afișează `40 13 4 1`.
  rubric:
    - { requirement: 'Determină cel mai mare termen care nu îl depășește pe x, fără depășirea tipului de date.', maxPoints: 3 }
    - { requirement: 'Afișează descrescător toți termenii ceruți, inversând recurența, fără tablou.', maxPoints: 4 }
    - { requirement: 'Declară variabilele, citește numărul și scrie un program corect în ansamblu.', maxPoints: 1 }
    - { requirement: 'Descrie algoritmul și îi justifică eficiența.', maxPoints: 2 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      long long x, t = 1;
      cin >> x;
      while (3 * t + 1 <= x)
        t = 3 * t + 1;
      while (t > 0) {
        cout << t << ' ';
        t = (t - 1) / 3;
      }
      return 0;
    }
    ```

    Înaintăm până la ultimul termen care nu îl depășește pe x, apoi revenim prin relația inversă. Timpul este liniar în numărul termenilor afișați, iar în memorie sunt numai două variabile simple.
  explanation: Termenul precedent se obține scăzând 1 și împărțind la 3, deci șirul nu trebuie memorat.
- id: cs-recurrences-sums-13
  lessonId: cs-recurrences-sums
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Vrei ultima cifră a termenului Fibonacci de rang 1000, folosind variabile de tip `int`. Ce valoare îi dai lui c la fiecare pas, înainte de `a = b; b = c;`?
  answer: '`(a + b) % 10`'
  distractors:
    - { text: '`(a + b) / 10`', feedback: 'Câtul elimină tocmai cifra de care ai nevoie.' }
    - { text: '`(a * b) % 10`', feedback: 'Termenii șirului se adună, nu se înmulțesc.' }
    - { text: '`a + b`', feedback: 'Termenii depășesc limita tipului `int` cu mult înainte de rangul cerut.' }
  explanation: Ultima cifră a sumei depinde numai de ultimele cifre ale termenilor, așa că este suficient să le păstrezi pe acestea.

- id: cs-files-01
  lessonId: cs-files
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care declarare deschide pentru citire fișierul `date.in`?
  answer: '`ifstream f("date.in");`'
  distractors:
    - { text: '`ofstream f("date.in");`', feedback: Fișierul ar fi deschis pentru scriere și golit. }
    - { text: '`ifstream f(date.in);`', feedback: Numele fișierului trebuie pus între ghilimele. }
    - { text: '`iostream f("date.in");`', feedback: Acest tip nu deschide fișiere. }
  explanation: Un flux de intrare din fișier are tipul `ifstream`.
- id: cs-files-02
  lessonId: cs-files
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Fișierul `bac.out` conține deja date. Ce efect are `ofstream fout("bac.out");`?
  answer: Vechiul conținut este șters.
  distractors:
    - { text: Scrierea continuă după vechiul conținut., feedback: Adăugarea nu este modul implicit. }
    - { text: Programul se oprește cu eroare., feedback: Un fișier existent poate fi rescris. }
    - { text: Se creează o copie a fișierului., feedback: Fluxul lucrează chiar cu fișierul numit. }
  explanation: Deschiderea obișnuită pentru scriere golește fișierul.
- id: cs-files-03
  lessonId: cs-files
  type: matching
  difficulty: 1
  points: 4
  prompt: Fluxul fin este de tip `ifstream`, iar fout de tip `ofstream`. Asociază instrucțiunile cu efectele lor.
  pairs:
    - { left: '`fin >> x;`', right: citește din fișier }
    - { left: '`fout << x;`', right: scrie în fișier }
    - { left: '`cin >> x;`', right: citește de la tastatură }
    - { left: '`cout << x;`', right: afișează pe ecran }
  explanation: Operatorii sunt aceiași; fluxul stabilește sursa sau destinația.
- id: cs-files-04
  lessonId: cs-files
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Repetarea `while (fin >> x)` se oprește când citește numărul 0.
  answer: false
  explanation: Condiția testează reușita citirii, nu valoarea lui x.
- id: cs-files-05
  lessonId: cs-files
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Fișierul conține `3 10 20 30 40`. Ce sumă se afișează?

    ```cpp
    ifstream fin("bac.txt");
    int n, x, s = 0;
    fin >> n;
    for (int i = 0; i < n; i++) {
      fin >> x;
      s += x;
    }
    cout << s;
    ```
  answer: '60'
  distractors:
    - { text: '33', feedback: Primul număr a fost deja consumat. }
    - { text: '100', feedback: Se citesc doar trei termeni. }
    - { text: '63', feedback: Valoarea lui n nu intră în sumă. }
  explanation: Variabila n primește 3, apoi se adună 10, 20 și 30.
- id: cs-files-06
  lessonId: cs-files
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după recitirea fișierului?

    ```cpp
    ofstream fout("bac.out");
    fout << 4 << 15 << ' ' << 6;
    fout.close();
    ifstream fin("bac.out");
    int x;
    fin >> x;
    cout << x;
    ```
  answer: '415'
  distractors:
    - { text: '4', feedback: Între 4 și 15 nu s-a scris un separator. }
    - { text: '4156', feedback: Citirea se oprește la spațiu. }
    - { text: '6', feedback: Citirea pornește de la începutul fișierului. }
  explanation: Fișierul conține `415 6`, deoarece scrierea nu adaugă singură spații.
- id: cs-files-07
  lessonId: cs-files
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Fișierul conține `582 7`. Ce se afișează?

    ```cpp
    ifstream fin("bac.txt");
    char c;
    int x;
    fin >> c >> x;
    cout << x;
    ```
  answer: '82'
  distractors:
    - { text: '7', feedback: Un caracter nu consumă tot primul număr. }
    - { text: '582', feedback: Prima cifră a fost deja citită. }
    - { text: '8', feedback: Citirea unui întreg continuă până la separator. }
  explanation: Variabila c primește caracterul 5, iar x primește cifrele rămase până la spațiu.
- id: cs-files-08
  lessonId: cs-files
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un fișier are două numere întregi pe prima linie, o linie goală și trei numere întregi pe a treia. De câte ori se execută corpul lui `while (fin >> x)`, dacă x este întreg și corpul nu face alte citiri?
  answer: de 5 ori
  distractors:
    - { text: de 2 ori, feedback: Linia goală nu încheie fișierul. }
    - { text: de 3 ori, feedback: 'Se citesc numere, nu linii.' }
    - { text: de 6 ori, feedback: La citirea nereușită corpul nu se execută. }
  explanation: Operatorul de citire sare peste toate spațiile și liniile goale.
- id: cs-files-09
  lessonId: cs-files
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Fișierul conține `2 2 5 5 5 8 9 9`. Scrie numărul afișat.

    ```cpp
    ifstream fin("bac.txt");
    int anterior, x, k = 1;
    fin >> anterior;
    while (fin >> x) {
      if (x != anterior)
        k++;
      anterior = x;
    }
    cout << k;
    ```
  blanks:
    - { kind: number, value: '4' }
  explanation: Contorul pornește de la 1 și crește la fiecare schimbare, deci numără valorile distincte ale șirului ordonat.
- id: cs-files-10
  lessonId: cs-files
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Citești o singură dată un fișier cu numere oarecare. Care cerință te obligă să memorezi șirul?
  answer: afișarea numerelor în ordine inversă
  distractors:
    - { text: calcularea mediei aritmetice, feedback: Ajung o sumă și un contor. }
    - { text: afișarea ultimului număr par, feedback: Ajunge o variabilă actualizată la fiecare număr par. }
    - { text: numărarea aparițiilor maximului, feedback: Ajung maximul curent și un contor. }
  explanation: Primul număr trebuie afișat ultimul, deci toate trebuie păstrate până la încheierea citirii.
- id: cs-files-11
  lessonId: cs-files
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Fișierul conține `1 2 3 4 5`. Ce afișează citirea în perechi?

    ```cpp
    ifstream fin("bac.txt");
    int a, b, s = 0;
    while (fin >> a >> b)
      s += a * b;
    cout << s;
    ```
  answer: '14'
  distractors:
    - { text: '40', feedback: Perechile citite nu se suprapun. }
    - { text: '34', feedback: Pentru perechea incompletă corpul nu se execută. }
    - { text: '19', feedback: Ultimul număr nu este adunat separat. }
  explanation: Se prelucrează (1, 2) și (3, 4). După 5, a doua citire eșuează.
- id: cs-files-12
  lessonId: cs-files
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Fișierul conține `6 1 8`, urmat de o trecere la linie nouă. Ce se afișează?

    ```cpp
    ifstream fin("bac.txt");
    int x, k = 0;
    while (!fin.eof()) {
      fin >> x;
      k++;
    }
    cout << k;
    ```
  answer: '4'
  distractors:
    - { text: '3', feedback: După citirea lui 8 sfârșitul nu a fost încă atins. }
    - { text: '2', feedback: Și ultimul număr este citit. }
    - { text: '1', feedback: 'O citire consumă un număr, nu o linie.' }
  explanation: A patra citire eșuează, dar contorul crește și atunci. De aceea citirea se pune în condiție.
- id: cs-files-13
  lessonId: cs-files
  type: structured
  difficulty: 3
  points: 10
  prompt: Fișierul `bac.txt` conține între 1 și $10^6$ numere naturale de cel mult nouă cifre. Scrie un program C++, eficient ca timp și memorie, care afișează pe ecran lungimea maximă a unei secvențe strict crescătoare de termeni aflați pe poziții consecutive. Descrie algoritmul și justifică eficiența. Pentru `5 8 8 1 3 6 9` se afișează `4`.
  rubric:
    - { requirement: Descrie coerent algoritmul și îi justifică eficiența (câte 1 punct)., maxPoints: 2 }
    - { requirement: Deschide fișierul și citește din el., maxPoints: 1 }
    - { requirement: 'Determină lungimea cerută, inclusiv pentru o secvență aflată la sfârșit.', maxPoints: 5 }
    - { requirement: 'Folosește un algoritm liniar, fără tablouri.', maxPoints: 1 }
    - { requirement: Declară variabilele și afișează; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <fstream>
    #include <iostream>
    using namespace std;
    int main() {
      ifstream fin("bac.txt");
      int anterior, x;
      int lungime = 1, maxim = 1;
      fin >> anterior;
      while (fin >> x) {
        if (x > anterior)
          lungime++;
        else
          lungime = 1;
        if (lungime > maxim)
          maxim = lungime;
        anterior = x;
      }
      fin.close();
      cout << maxim;
      return 0;
    }
    ```

    Rețin termenul anterior, lungimea secvenței curente și lungimea maximă. Un termen mai mare prelungește secvența; altfel începe una nouă. Algoritmul este liniar, fiindcă parcurge șirul o dată, și folosește numai variabile simple.
  explanation: La întrerupere lungimea devine 1, deoarece termenul curent începe deja o secvență nouă.
- id: cs-efficiency-01
  lessonId: cs-efficiency
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare operație pe un vector cu n elemente cu ordinul timpului ei de executare.
  pairs:
    - { left: accesul la un element, right: $O(1)$ }
    - { left: căutarea binară, right: $O(\log n)$ }
    - { left: suma elementelor, right: $O(n)$ }
    - { left: sortarea prin selecție, right: $O(n^2)$ }
  explanation: Accesul este direct, căutarea binară înjumătățește, suma parcurge o dată, iar selecția face parcurgeri repetate.
- id: cs-efficiency-02
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Într-un vector de frecvență, ce înseamnă că `f[7]` are valoarea 3?
  answer: Valoarea 7 apare de trei ori.
  distractors:
    - { text: Valoarea 3 apare de șapte ori., feedback: Ai inversat indicele și frecvența. }
    - { text: Al șaptelea termen este 3., feedback: Vectorul de frecvență nu păstrează ordinea. }
    - { text: Al treilea termen este 7., feedback: Elementul memorează un număr de apariții. }
  explanation: Indicele este valoarea din șir, iar elementul arată de câte ori apare ea.
- id: cs-efficiency-03
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un fișier are un milion de numere naturale de cel mult trei cifre. Care este cel mai mic tablou cu care le poți număra prin `f[x]++`?
  answer: '`int f[1000];`'
  distractors:
    - { text: '`int f[999];`', feedback: Indicele 999 ar fi în afara tabloului. }
    - { text: '`int f[1000000];`', feedback: 'Dimensiunea depinde de valori, nu de numărul lor.' }
    - { text: '`int f[10];`', feedback: Acesta ajunge doar pentru cifre. }
  explanation: Valorile de la 0 la 999 cer 1.000 de contoare.
- id: cs-efficiency-04
  lessonId: cs-efficiency
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Două parcurgeri succesive, neimbricate, ale unui vector cu n elemente formează un algoritm pătratic.
  answer: false
  explanation: Se fac aproximativ $2n$ pași, deci algoritmul este liniar.
- id: cs-efficiency-05
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un algoritm pătratic prelucrează 10.000 de valori într-o secundă. Cât durează, aproximativ, pentru 30.000?
  answer: 9 secunde
  distractors:
    - { text: 3 secunde, feedback: Așa crește un timp liniar. }
    - { text: 6 secunde, feedback: Ai dublat factorul în loc să îl ridici la pătrat. }
    - { text: 27 de secunde, feedback: Așa crește un timp cubic. }
  explanation: De trei ori mai multe date cer de $3^2$ ori mai multe operații.
- id: cs-efficiency-06
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Cum crește numărul pașilor în funcție de n?

    ```cpp
    int k = 0;
    for (int p = 1; p < n; p *= 2)
      k++;
    ```
  answer: logaritmic
  distractors:
    - { text: liniar, feedback: 'Variabila p se dublează, nu crește cu 2.' }
    - { text: exponențial, feedback: 'Așa crește p, nu numărul pașilor.' }
    - { text: pătratic, feedback: Nu sunt parcurse perechi de valori. }
  explanation: După k pași, p este $2^k$, deci sunt aproximativ $\log_2 n$ pași.
- id: cs-efficiency-07
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Cum afli eficient, ca timp și memorie, cele mai mari două valori dintr-un milion de numere de nouă cifre?
  answer: Actualizezi două variabile în timpul citirii.
  distractors:
    - { text: Sortezi șirul și iei ultimele două valori., feedback: Sortarea cere memorarea întregului șir. }
    - { text: Construiești un vector de frecvență., feedback: Intervalul valorilor este prea mare. }
    - { text: Compari toate perechile de numere., feedback: Timpul ar fi pătratic. }
  explanation: Primele două maxime se pot afla dintr-o singură parcurgere.
- id: cs-efficiency-08
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Fișierul conține `6 2 6 9 2 6 4`. Ce se afișează?

    ```cpp
    ifstream fin("bac.txt");
    int f[10] = {0}, x;
    while (fin >> x)
      f[x]++;
    for (x = 0; x < 10; x++)
      if (f[x] == 1)
        cout << x << ' ';
    ```
  answer: '4 9'
  distractors:
    - { text: '9 4', feedback: Afișarea urmează ordinea indicilor. }
    - { text: '2 4 6 9', feedback: Condiția cere exact o apariție. }
    - { text: '1 1', feedback: 'Se afișează valoarea, nu frecvența.' }
  explanation: Sunt afișate crescător cifrele care apar o singură dată.
- id: cs-efficiency-09
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Care afirmație justifică eficiența în memorie a unui program care prelucrează un șir?
  answer: Reține doar trei variabile, oricât de lung ar fi șirul.
  distractors:
    - { text: Parcurge o singură dată tabloul cu toți termenii., feedback: Aceasta privește timpul; șirul este memorat. }
    - { text: Are un număr mic de linii de cod., feedback: Lungimea sursei nu măsoară memoria datelor. }
    - { text: Afișează un singur număr la sfârșit., feedback: Mărimea rezultatului nu arată memoria folosită. }
  explanation: Memoria folosită nu crește odată cu numărul datelor.
- id: cs-efficiency-10
  lessonId: cs-efficiency
  type: fillInBlank
  difficulty: 3
  points: 4
  prompt: |-
    Fișierul conține `3 -5 4 -1 6 -7 2`. Scrie valoarea afișată.

    ```cpp
    ifstream fin("bac.txt");
    int x, s;
    fin >> s;
    int maxim = s;
    while (fin >> x) {
      if (s < 0)
        s = 0;
      s += x;
      if (s > maxim)
        maxim = s;
    }
    cout << maxim;
    ```
  blanks:
    - { kind: number, value: '9' }
  explanation: Algoritmul află suma maximă a unei secvențe, aici $4-1+6=9$.
- id: cs-efficiency-11
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un program caută cea mai lungă secvență de numere pare, dar actualizează maximul numai când citește un număr impar. Pentru care șir greșește?
  answer: 2 1 4 6 8
  distractors:
    - { text: 2 4 6 1 8, feedback: Secvența maximă este încheiată de 1. }
    - { text: 1 2 4 6 3, feedback: Secvența maximă este încheiată de 3. }
    - { text: 2 4 1 6 8, feedback: Ultima secvență nu o depășește pe prima. }
  explanation: Secvența 4, 6, 8 ajunge până la sfârșit și nu mai este comparată cu maximul.
- id: cs-efficiency-12
  lessonId: cs-efficiency
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un șir are p termeni pari și q termeni impari. Ce expresie dă, fără a le parcurge, numărul perechilor neordonate de termeni cu suma impară?
  answer: '`p * q`'
  distractors:
    - { text: '`p + q`', feedback: Acesta este numărul termenilor. }
    - { text: '`q * (q - 1) / 2`', feedback: Două numere impare au suma pară. }
    - { text: '`p * q / 2`', feedback: Produsul nu numără nicio pereche de două ori. }
  explanation: Fiecare termen par formează o pereche cu fiecare termen impar.
- id: cs-efficiency-13
  lessonId: cs-efficiency
  type: structured
  difficulty: 3
  points: 10
  prompt: Fișierul `bac.txt` conține între 1 și $10^6$ numere naturale de cel mult două cifre. Scrie un program C++, eficient ca timp, care afișează pe ecran valoarea cu cele mai multe apariții; la egalitate, pe cea mai mare. Descrie algoritmul și justifică eficiența. Pentru `12 7 40 7 12 3` se afișează `12`.
  rubric:
    - { requirement: Descrie coerent algoritmul și îi justifică eficiența (câte 1 punct)., maxPoints: 2 }
    - { requirement: Deschide fișierul și citește din el., maxPoints: 1 }
    - { requirement: 'Determină valoarea cerută, inclusiv la frecvențe egale.', maxPoints: 5 }
    - { requirement: Folosește un algoritm liniar., maxPoints: 1 }
    - { requirement: Declară variabilele și afișează; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <fstream>
    #include <iostream>
    using namespace std;
    int main() {
      ifstream fin("bac.txt");
      int f[100] = {0}, x, valoare = 0;
      while (fin >> x)
        f[x]++;
      fin.close();
      for (x = 1; x < 100; x++)
        if (f[x] >= f[valoare])
          valoare = x;
      cout << valoare;
      return 0;
    }
    ```

    Număr aparițiile într-un vector de frecvență, apoi aleg ultimul indice cu frecvența maximă. Algoritmul este liniar: citește fiecare termen o dată și mai parcurge doar 100 de contoare.
  explanation: Valorile mici sugerează frecvențele. Comparația nestrictă alege, la egalitate, valoarea mai mare.

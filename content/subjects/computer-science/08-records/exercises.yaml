- id: cs-records-01
  lessonId: cs-records
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce permite o înregistrare C++, spre deosebire de un tablou?
  answer: componente de tipuri diferite între ele
  distractors:
    - { text: un număr nelimitat de componente, feedback: Câmpurile sunt fixate în definiție. }
    - { text: alegerea componentelor prin indice, feedback: Așa se aleg elementele unui tablou. }
    - { text: două componente cu același nume, feedback: Numele câmpurilor trebuie să difere. }
  explanation: Elementele unui tablou au același tip, pe când fiecare câmp are tipul său.
- id: cs-records-02
  lessonId: cs-records
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: |-
    Care expresie dă abscisa punctului memorat?

    ```cpp
    struct Punct {
      int x, y;
    } p;
    ```
  answer: '`p.x`'
  distractors:
    - { text: '`Punct.x`', feedback: Ai folosit tipul în locul variabilei. }
    - { text: '`x.p`', feedback: Variabila se scrie înaintea câmpului. }
    - { text: '`p[x]`', feedback: Variabila nu este un tablou. }
  explanation: Accesul are forma variabilă, punct, câmp.
- id: cs-records-03
  lessonId: cs-records
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un câmp al unei înregistrări poate fi o înregistrare de alt tip.
  answer: true
  explanation: Structurile pot fi imbricate, ca data nașterii în înregistrarea unui elev.
- id: cs-records-04
  lessonId: cs-records
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Care expresie dă ora plecării primului tren?

    ```cpp
    struct Timp {
      int ora, minut;
    };
    struct Tren {
      Timp plecare, sosire;
    } t[50];
    ```
  answer: '`t[0].plecare.ora`'
  distractors:
    - { text: '`t.plecare[0].ora`', feedback: 'Tabloul este t, nu câmpul plecare.' }
    - { text: '`t[0].Timp.ora`', feedback: Timp este un tip. }
    - { text: '`t[0].ora.plecare`', feedback: Câmpurile se scriu de la exterior spre interior. }
  explanation: Alegi trenul prin indice, apoi momentul plecării și ora acestuia.
- id: cs-records-05
  lessonId: cs-records
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Care instrucțiune se compilează, având doar această definiție?

    ```cpp
    struct Fractie {
      int numarator, numitor;
    } a, b;
    ```
  answer: '`a = b;`'
  distractors:
    - { text: '`cin >> a;`', feedback: Citirea se face pe câmpuri. }
    - { text: '`a = a + b;`', feedback: Adunarea nu este definită pentru această structură. }
    - { text: '`a++;`', feedback: 'Poți incrementa un câmp, nu înregistrarea.' }
  explanation: Atribuirea între înregistrări de același tip este permisă și copiază toate câmpurile.
- id: cs-records-06
  lessonId: cs-records
  type: matching
  difficulty: 2
  points: 4
  prompt: |-
    Asociază fiecare expresie cu ceea ce desemnează.

    ```cpp
    struct Produs {
      char nume[21];
      float pret;
    } p[10];
    ```
  pairs:
    - { left: '`p[1]`', right: o înregistrare }
    - { left: '`p[1].nume`', right: un șir de caractere }
    - { left: '`p[1].nume[1]`', right: un caracter }
    - { left: '`p[1].pret`', right: un număr real }
  explanation: Tipul unei expresii de acces este tipul ultimei componente alese.
- id: cs-records-07
  lessonId: cs-records
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după copierea înregistrării?

    ```cpp
    struct Punct {
      int x, y;
    };
    Punct a = {2, 5}, b;
    b = a;
    a.x = 9;
    b.y += b.x;
    cout << a.y << ' ' << b.y;
    ```
  answer: '5 7'
  distractors:
    - { text: '5 14', feedback: Modificarea lui a nu schimbă copia b. }
    - { text: '7 7', feedback: Modificarea lui b nu schimbă originalul a. }
    - { text: '14 14', feedback: Variabilele ocupă zone de memorie diferite. }
  explanation: Copia păstrează abscisa 2, deci ordonata ei devine 7. Ordonata originalului rămâne 5.
- id: cs-records-08
  lessonId: cs-records
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Înregistrarea e are câmpul `char nume[21]`. Cum memorezi în el numele Pop?
  answer: '`strcpy(e.nume, "Pop");`'
  distractors:
    - { text: '`e.nume = "Pop";`', feedback: Un tablou nu poate primi o valoare prin atribuire. }
    - { text: '`strcpy("Pop", e.nume);`', feedback: Destinația este primul argument. }
    - { text: '`strcmp(e.nume, "Pop");`', feedback: Această funcție doar compară. }
  explanation: Câmpul este un șir de caractere obișnuit și se completează prin copiere.
- id: cs-records-09
  lessonId: cs-records
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie totalul afișat.

    ```cpp
    struct Produs {
      int pret, stoc;
    };
    Produs p[] = {{4, 3}, {9, 1},
                  {5, 2}};
    int total = 0;
    for (int i = 0; i < 3; i++)
      if (p[i].stoc > 1)
        total += p[i].pret * p[i].stoc;
    cout << total;
    ```
  blanks:
    - { kind: number, value: '22' }
  explanation: Valorile dintre acolade urmează ordinea câmpurilor. Se adună $4\cdot3$ și $5\cdot2$.
- id: cs-records-10
  lessonId: cs-records
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: La sortarea unui tablou de elevi după medie, un program interschimbă numai câmpurile `medie`. Ce se întâmplă?
  answer: Mediile se ordonează, dar pot ajunge la alți elevi.
  distractors:
    - { text: Numele se mută automat odată cu mediile., feedback: Atribuirea unui câmp nu le afectează pe celelalte. }
    - { text: Programul are o eroare de compilare., feedback: Câmpurile numerice pot fi interschimbate. }
    - { text: Tabloul rămâne întotdeauna neschimbat., feedback: Câmpurile medie sunt modificate. }
  explanation: Ca datele unui elev să rămână împreună, trebuie interschimbate înregistrările întregi.
- id: cs-records-11
  lessonId: cs-records
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Expresia `f.varf[2].x` este corectă și are tipul `int`. Ce poate fi `varf`?
  answer: un câmp al lui f, tablou de înregistrări
  distractors:
    - { text: 'un câmp al lui f, tablou de numere întregi', feedback: Un număr întreg nu are câmpul x. }
    - { text: numele tipului variabilei f, feedback: După punct apare un câmp. }
    - { text: 'un câmp al lui x, tablou de înregistrări', feedback: Expresia se citește de la stânga la dreapta. }
  explanation: Indicele arată un tablou, iar punctul de după el arată că elementele sunt înregistrări.
- id: cs-records-12
  lessonId: cs-records
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Înregistrările a și b memorează două momente din aceeași zi, prin câmpurile h (ora) și m (minutul). Care expresie este adevărată exact când a este înaintea lui b?
  answer: '`a.h*60+a.m < b.h*60+b.m`'
  distractors:
    - { text: '`a.h < b.h && a.m < b.m`', feedback: Greșește pentru 8:50 și 9:10. }
    - { text: '`a.h < b.h || a.m < b.m`', feedback: Greșește pentru 9:10 și 8:50. }
    - { text: '`a.h+a.m*60 < b.h+b.m*60`', feedback: 'Orele se transformă în minute, nu invers.' }
  explanation: Transformi ambele momente în minute scurse de la miezul nopții și le compari.
- id: cs-records-13
  lessonId: cs-records
  type: structured
  difficulty: 2
  points: 10
  prompt: Definește o structură pentru o fracție și scrie un program C++ care citește numărătorul și numitorul a două fracții (numere de la 1 la 1.000) și afișează produsul lor ca fracție ireductibilă. Pentru `2 3 9 10` se afișează `3/5`.
  rubric:
    - { requirement: 'Definește structura, citește câmpurile și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Calculează produsul, află cel mai mare divizor comun și simplifică (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    struct Fractie {
      int numarator, numitor;
    };
    int main() {
      Fractie f, g;
      cin >> f.numarator >> f.numitor;
      cin >> g.numarator >> g.numitor;
      f.numarator *= g.numarator;
      f.numitor *= g.numitor;
      int a = f.numarator;
      int b = f.numitor;
      while (b != 0) {
        int rest = a % b;
        a = b;
        b = rest;
      }
      cout << f.numarator / a << '/';
      cout << f.numitor / a;
      return 0;
    }
    ```
  explanation: Aplici algoritmul lui Euclid pe copii ale câmpurilor, ca să poți împărți apoi valorile inițiale.
- id: cs-records-14
  lessonId: cs-records
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește n ($1\le n\le30$), apoi numele (cel mult 20 de litere mici) și punctajul întreg al fiecăruia dintre n elevi, într-un tablou de înregistrări. Afișează numele elevului cu punctaj maxim; la egalitate, pe primul în ordine alfabetică. Pentru `3 dan 90 ana 70 bia 90` se afișează `bia`.
  rubric:
    - { requirement: 'Declară tabloul de înregistrări, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Accesează câmpurile, află punctajul maxim și departajează alfabetic (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <cstring>
    #include <iostream>
    using namespace std;
    struct Elev {
      char nume[21];
      int scor;
    };
    int main() {
      Elev e[30];
      int n;
      cin >> n;
      for (int i = 0; i < n; i++)
        cin >> e[i].nume >> e[i].scor;
      Elev prim = e[0];
      for (int i = 1; i < n; i++) {
        int ordine =
          strcmp(e[i].nume, prim.nume);
        if (e[i].scor > prim.scor ||
            (e[i].scor == prim.scor &&
             ordine < 0))
          prim = e[i];
      }
      cout << prim.nume;
      return 0;
    }
    ```
  explanation: Este algoritmul maximului, cu două criterii. Numele hotărăște numai la punctaje egale.

- id: cs-arrays-01
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce indici sunt valizi pentru tabloul declarat prin `int v[20];`?
  answer: de la 0 la 19
  distractors:
    - { text: de la 1 la 20, feedback: În C++ primul indice este 0. }
    - { text: de la 0 la 20, feedback: Acestea ar fi 21 de elemente. }
    - { text: de la 1 la 19, feedback: Ai omis primul element. }
  explanation: Cele 20 de elemente sunt numerotate începând cu 0.
- id: cs-arrays-02
  lessonId: cs-arrays
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: După declararea `int v[5] = {3, 1};`, elementul `v[4]` are sigur valoarea 0.
  answer: true
  explanation: Elementele care lipsesc dintr-o listă de inițializare primesc valoarea 0.
- id: cs-arrays-03
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Cu ce inițializezi maximul unui vector nevid de numere întregi oarecare?
  answer: cu valoarea primului element
  distractors:
    - { text: cu valoarea zero, feedback: Rezultatul ar fi greșit dacă toate elementele sunt negative. }
    - { text: cu numărul de elemente, feedback: Lungimea nu are legătură cu valorile. }
    - { text: cu un număr foarte mare, feedback: Niciun element nu l-ar mai depăși. }
  explanation: Primul element este un candidat real, indiferent de semnul valorilor.
- id: cs-arrays-04
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce element este afișat?

    ```cpp
    int v[] = {4, 3, 0, 1, 2};
    cout << v[v[1] + 1];
    ```
  answer: '2'
  distractors:
    - { text: '4', feedback: 'Acesta este indicele calculat, nu elementul.' }
    - { text: '1', feedback: Ai omis adunarea din indice. }
    - { text: '0', feedback: Ai folosit indicele 1 în locul valorii de acolo. }
  explanation: Elementul `v[1]` este 3, deci se afișează `v[4]`.
- id: cs-arrays-05
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce conține vectorul după deplasare?

    ```cpp
    int v[] = {5, 6, 7, 8};
    for (int i = 1; i < 4; i++)
      v[i] = v[i - 1];
    for (int i = 0; i < 4; i++)
      cout << v[i] << ' ';
    ```
  answer: '5 5 5 5'
  distractors:
    - { text: '5 5 6 7', feedback: Acest rezultat cere parcurgerea de la sfârșit. }
    - { text: '6 7 8 8', feedback: Aceasta este o deplasare spre stânga. }
    - { text: '8 5 6 7', feedback: Ultimul element nu este salvat nicăieri. }
  explanation: Fiecare element copiază un vecin deja modificat, așa că 5 se propagă până la capăt.
- id: cs-arrays-06
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce valoare are contorul afișat?

    ```cpp
    int v[] = {2, 5, 5, 3, 8, 9};
    int k = 0;
    for (int i = 1; i < 6; i++)
      if (v[i] > v[i - 1])
        k++;
    cout << k;
    ```
  answer: '3'
  distractors:
    - { text: '4', feedback: Vecinii egali nu respectă inegalitatea strictă. }
    - { text: '5', feedback: Ai comparat cu primul element în locul vecinului. }
    - { text: '1', feedback: Ai numărat scăderile. }
  explanation: Perechile strict crescătoare sunt (2, 5), (3, 8) și (8, 9).
- id: cs-arrays-07
  lessonId: cs-arrays
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare operație asupra vectorului (3, 5, 7, 9) cu rezultatul ei.
  pairs:
    - { left: inversare, right: '(9, 7, 5, 3)' }
    - { left: permutare circulară la stânga, right: '(5, 7, 9, 3)' }
    - { left: permutare circulară la dreapta, right: '(9, 3, 5, 7)' }
    - { left: interschimbarea capetelor, right: '(9, 5, 7, 3)' }
  explanation: La permutarea circulară, elementul care iese pe la un capăt intră pe la celălalt.
- id: cs-arrays-08
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un vector are n elemente, numerotate de la 0. Cu ce element compari `v[i]` pentru a verifica dacă vectorul este simetric?
  answer: '`v[n - 1 - i]`'
  distractors:
    - { text: '`v[n - i]`', feedback: Pentru primul element ai ieși din vector. }
    - { text: '`v[n + 1 - i]`', feedback: Formula este pentru numerotarea de la 1. }
    - { text: '`v[n / 2 + i]`', feedback: Ai parcurge cele două jumătăți în același sens. }
  explanation: Indicii a două elemente simetrice au suma $n-1$.
- id: cs-arrays-09
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează această căutare a minimului?

    ```cpp
    int v[] = {6, 2, 7, 2, 5}, p = 0;
    for (int i = 1; i < 5; i++)
      if (v[i] <= v[p])
        p = i;
    cout << p;
    ```
  answer: '3'
  distractors:
    - { text: '1', feedback: La egalitate indicele este actualizat. }
    - { text: '2', feedback: 'Acesta este minimul, nu indicele lui.' }
    - { text: '4', feedback: Ai numerotat elementele de la 1. }
  explanation: Comparația nestrictă reține ultima apariție a minimului.
- id: cs-arrays-10
  lessonId: cs-arrays
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: |-
    Scrie diferența afișată după modificarea vectorului.

    ```cpp
    int v[] = {3, 1, 4, 2, 6};
    for (int i = 1; i < 5; i++)
      v[i] += v[i - 1];
    cout << v[4] - v[1];
    ```
  blanks:
    - { kind: number, value: '12' }
  explanation: Vectorul devine (3, 4, 8, 10, 16), iar $16-4=12$ este suma ultimelor trei valori inițiale.
- id: cs-arrays-11
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Vectorul v are n elemente, cel puțin unul. Care condiție este echivalentă cu faptul că ok are la sfârșit valoarea 1?

    ```cpp
    int ok = 1;
    for (int i = 0; i < n; i++)
      if (v[i] % 2 == 0)
        ok = 1;
      else
        ok = 0;
    ```
  answer: Ultimul element este par.
  distractors:
    - { text: Toate elementele sunt pare., feedback: Un element par șterge efectul celor impare dinainte. }
    - { text: Cel puțin un element este par., feedback: Un element impar ulterior readuce valoarea 0. }
    - { text: Primul element este par., feedback: Rezultatul este rescris la fiecare pas. }
  explanation: Ambele ramuri modifică variabila, deci contează numai ultimul pas.
- id: cs-arrays-12
  lessonId: cs-arrays
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce se afișează după interschimbări?

    ```cpp
    int v[] = {1, 2, 3, 4};
    for (int i = 0; i < 3; i++) {
      int aux = v[i];
      v[i] = v[3 - i];
      v[3 - i] = aux;
    }
    for (int i = 0; i < 4; i++)
      cout << v[i] << ' ';
    ```
  answer: '4 2 3 1'
  distractors:
    - { text: '4 3 2 1', feedback: Repetarea nu se oprește la jumătate. }
    - { text: '1 2 3 4', feedback: Capetele sunt schimbate o singură dată. }
    - { text: '1 3 2 4', feedback: Primul pas schimbă chiar capetele. }
  explanation: Capetele sunt schimbate o dată, iar perechea din mijloc de două ori, deci ea revine la loc.
- id: cs-arrays-13
  lessonId: cs-arrays
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește n ($1\le n\le100$) și cele n elemente întregi ale unui vector, îl transformă în memorie păstrând un singur element din fiecare secvență de valori egale alăturate, apoi îl afișează. Din `4 4 1 1 1 4 7` se obține `4 1 4 7`.
  rubric:
    - { requirement: 'Declară tabloul, îl citește și îl afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Recunoaște repetările, le elimină în memorie și actualizează lungimea (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, v[100], k = 1;
      cin >> n;
      for (int i = 0; i < n; i++)
        cin >> v[i];
      for (int i = 1; i < n; i++)
        if (v[i] != v[k - 1]) {
          v[k] = v[i];
          k++;
        }
      n = k;
      for (int i = 0; i < n; i++)
        cout << v[i] << ' ';
      return 0;
    }
    ```
  explanation: Variabila k numără elementele păstrate. Un element este copiat numai dacă diferă de ultimul păstrat.
- id: cs-sorting-01
  lessonId: cs-sorting
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare algoritm pe vectori cu ideea lui.
  pairs:
    - { left: metoda bulelor, right: schimbă vecinii aflați în ordine greșită }
    - { left: sortarea prin selecție, right: alege minimul părții nesortate }
    - { left: căutarea binară, right: înjumătățește intervalul }
    - { left: interclasarea, right: combină doi vectori sortați }
  explanation: Sortările produc ordinea, iar căutarea binară și interclasarea o folosesc.
- id: cs-sorting-02
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: În care vector poți folosi metoda căutării binare fără să rearanjezi elementele?
  answer: (20, 14, 9, 9, 2)
  distractors:
    - { text: '(2, 9, 20, 14, 9)', feedback: Valorile cresc și apoi scad. }
    - { text: '(9, 2, 9, 14, 20)', feedback: Primele două valori strică ordinea. }
    - { text: '(20, 14, 2, 9, 9)', feedback: După 2 valorile cresc. }
  explanation: Metoda cere un vector sortat, crescător sau descrescător; valorile egale sunt permise.
- id: cs-sorting-03
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: La căutarea binară între indicii st și dr inclusiv, ce condiție arată că nu a mai rămas niciun element de cercetat?
  answer: '`st > dr`'
  distractors:
    - { text: '`st == dr`', feedback: A mai rămas un element. }
    - { text: '`st < dr`', feedback: Au rămas cel puțin două elemente. }
    - { text: '`dr == 0`', feedback: Primul element poate fi încă necercetat. }
  explanation: Intervalul devine vid când limita stângă o depășește pe cea dreaptă.
- id: cs-sorting-04
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce se afișează după o parcurgere din metoda bulelor?

    ```cpp
    int v[] = {7, 3, 9, 2, 5};
    for (int i = 0; i < 4; i++)
      if (v[i] > v[i + 1]) {
        int aux = v[i];
        v[i] = v[i + 1];
        v[i + 1] = aux;
      }
    for (int i = 0; i < 5; i++)
      cout << v[i] << ' ';
    ```
  answer: '3 7 2 5 9'
  distractors:
    - { text: '2 3 5 7 9', feedback: O singură parcurgere nu sortează tot vectorul. }
    - { text: '3 7 2 9 5', feedback: Ai omis ultima comparație. }
    - { text: '2 3 9 7 5', feedback: Acesta este primul pas al selecției minimului. }
  explanation: Valoarea 7 trece peste 3, apoi 9 trece peste 2 și peste 5.
- id: cs-sorting-05
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Cauți binar valoarea 10 în (3, 6, 11, 15, 19, 24, 30). Cu ce elemente este comparată, în ordine?
  answer: 15, 6, 11
  distractors:
    - { text: '3, 6, 11', feedback: Aceasta este o căutare secvențială. }
    - { text: '15, 11, 6', feedback: Din jumătatea stângă se alege tot mijlocul. }
    - { text: '15, 6, 3', feedback: După 6 căutarea continuă în dreapta. }
  explanation: Valoarea 10 este mai mică decât 15 și mai mare decât 6. După comparația cu 11, intervalul devine vid.
- id: cs-sorting-06
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Sortezi crescător (8, 5, 1, 9, 3) prin selecția minimului, cu o singură interschimbare la fiecare pas. Cum arată vectorul după doi pași?
  answer: (1, 3, 8, 9, 5)
  distractors:
    - { text: '(1, 5, 8, 9, 3)', feedback: Acesta este rezultatul primului pas. }
    - { text: '(1, 3, 8, 5, 9)', feedback: Ai deplasat elementele în loc să le interschimbi. }
    - { text: '(1, 3, 5, 9, 8)', feedback: Ai făcut trei pași. }
  explanation: Întâi se schimbă 8 cu 1, apoi 5 cu 3.
- id: cs-sorting-07
  lessonId: cs-sorting
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Dacă o parcurgere completă din metoda bulelor nu face nicio interschimbare, vectorul este sortat.
  answer: true
  explanation: Toate perechile de vecini sunt în ordine, deci întregul vector este în ordine.
- id: cs-sorting-08
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: În sortarea crescătoare prin inserție s-a ajuns la (2, 6, 9, 4, 1), cu primele trei elemente ordonate. Ce se obține după inserarea următorului?
  answer: (2, 4, 6, 9, 1)
  distractors:
    - { text: '(2, 4, 9, 6, 1)', feedback: Ai interschimbat două valori în loc să le deplasezi. }
    - { text: '(2, 6, 4, 9, 1)', feedback: Valoarea 4 trebuie să treacă și de 6. }
    - { text: '(1, 2, 6, 9, 4)', feedback: 'Se inserează elementul următor, nu minimul.' }
  explanation: Valorile 9 și 6 se mută spre dreapta, iar 4 ocupă locul eliberat.
- id: cs-sorting-09
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Câte elemente cercetează, cel mult, căutarea binară într-un vector sortat cu 1.000 de elemente?
  answer: '10'
  distractors:
    - { text: '500', feedback: Înjumătățirea se repetă la fiecare pas. }
    - { text: '32', feedback: Ai folosit radicalul în locul logaritmului. }
    - { text: '1.000', feedback: Atâtea poate cerceta căutarea secvențială. }
  explanation: Cu k pași acoperi cel mult $2^k-1$ elemente; nouă pași ajung pentru 511, iar zece pentru 1.023.
- id: cs-sorting-10
  lessonId: cs-sorting
  type: fillInBlank
  difficulty: 3
  points: 4
  prompt: Interclasezi crescător vectorii (2, 7, 8) și (1, 4, 10, 12, 15). Câte perechi de elemente compari până când se termină unul dintre vectori?
  blanks:
    - { kind: number, value: '5' }
  explanation: Comparațiile copiază, pe rând, 1, 2, 4, 7 și 8. Restul se copiază direct.
- id: cs-sorting-11
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Vectorul a este crescător, iar b este descrescător. De unde îi parcurgi pentru a afișa prin interclasare toate valorile în ordine descrescătoare?
  answer: a de la sfârșit, b de la început
  distractors:
    - { text: 'a de la început, b de la sfârșit', feedback: Așa obții ordinea crescătoare. }
    - { text: ambii vectori de la început, feedback: Vectorul a ar oferi întâi minimul. }
    - { text: ambii vectori de la sfârșit, feedback: Vectorul b ar oferi întâi minimul. }
  explanation: În fiecare vector pornești de la cea mai mare valoare.
- id: cs-sorting-12
  lessonId: cs-sorting
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Câte comparații între elemente face sortarea prin selecția minimului pentru un vector cu 6 elemente, deja sortat?
  answer: '15'
  distractors:
    - { text: '5', feedback: Selecția nu se oprește după prima parcurgere. }
    - { text: '36', feedback: Partea nesortată se micșorează la fiecare pas. }
    - { text: '0', feedback: Algoritmul nu știe că vectorul este sortat. }
  explanation: Indiferent de valori, se fac $5+4+3+2+1=15$ comparații.
- id: cs-sorting-13
  lessonId: cs-sorting
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește n și m (de la 1 la 100), apoi doi vectori strict crescători, cu n, respectiv m numere întregi, și afișează crescător valorile comune sau mesajul `nu exista`. Folosește ideea interclasării. Pentru (1, 4, 6, 9) și (4, 5, 9) se afișează `4 9`.
  rubric:
    - { requirement: 'Declară tablourile, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Avansează corect în cei doi vectori, găsește valorile comune și tratează lipsa lor (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, m, a[100], b[100];
      cin >> n >> m;
      for (int i = 0; i < n; i++)
        cin >> a[i];
      for (int j = 0; j < m; j++)
        cin >> b[j];
      int i = 0, j = 0;
      bool gasit = false;
      while (i < n && j < m) {
        if (a[i] < b[j])
          i++;
        else if (a[i] > b[j])
          j++;
        else {
          cout << a[i] << ' ';
          gasit = true;
          i++;
          j++;
        }
      }
      if (!gasit)
        cout << "nu exista";
      return 0;
    }
    ```
  explanation: Elementul curent mai mic nu mai poate apărea în celălalt vector, deci îl sari. La egalitate avansezi în amândoi.

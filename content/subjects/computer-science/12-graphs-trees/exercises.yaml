- id: cs-graphs-01
  lessonId: cs-graphs
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare tip de graf neorientat cu definiția lui.
  pairs:
    - { left: complet, right: oricare două noduri sunt adiacente }
    - { left: conex, right: oricare două noduri sunt unite printr-un lanț }
    - { left: hamiltonian, right: are un ciclu elementar cu toate nodurile }
    - { left: eulerian, right: are un ciclu cu toate muchiile }
  explanation: Adiacența cere o muchie directă, iar conexitatea doar un lanț. Ciclul hamiltonian privește nodurile, iar cel eulerian, muchiile.
- id: cs-graphs-02
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Nodurile unui graf neorientat au gradele 4, 3, 3, 2, 1, 1. Câte muchii are graful?
  answer: '7'
  distractors:
    - { text: '14', feedback: Suma gradelor numără fiecare muchie de două ori. }
    - { text: '5', feedback: Graful nu este un arbore. }
    - { text: '15', feedback: Atâtea ar avea graful complet. }
  explanation: Suma gradelor este 14, adică dublul numărului de muchii.
- id: cs-graphs-03
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce reprezintă suma elementelor de pe coloana k a matricei de adiacență a unui graf orientat?
  answer: gradul interior al vârfului k
  distractors:
    - { text: gradul exterior al vârfului k, feedback: Acesta este suma liniei k. }
    - { text: numărul drumurilor care ajung în k, feedback: Matricea arată doar arcele directe. }
    - { text: numărul circuitelor prin k, feedback: O singură coloană nu descrie circuitele. }
  explanation: Fiecare 1 de pe coloana k reprezintă un arc care intră în k.
- id: cs-graphs-04
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un graf neorientat cu nodurile de la 1 la 8 are muchiile [1, 2], [2, 5], [1, 5], [3, 6], [6, 7]. Câte componente conexe are?
  answer: '4'
  distractors:
    - { text: '2', feedback: Ai omis nodurile izolate. }
    - { text: '3', feedback: Diferența dintre noduri și muchii dă răspunsul doar fără cicluri. }
    - { text: '5', feedback: Acesta este numărul muchiilor. }
  explanation: Componentele sunt formate din nodurile 1, 2, 5; din 3, 6, 7; din 4; din 8.
- id: cs-graphs-05
  lessonId: cs-graphs
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Există un graf neorientat cu 5 noduri în care fiecare nod are gradul 3.
  answer: false
  explanation: Suma gradelor ar fi 15, dar ea trebuie să fie pară.
- id: cs-graphs-06
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce lungime are cel mai lung lanț elementar din graf?

    ![Un graf neorientat cu șase noduri](figures/undirected-graph.svg)
  answer: '4'
  distractors:
    - { text: '5', feedback: Ai numărat nodurile lanțului sau ai repetat nodul 3. }
    - { text: '3', feedback: 'Lanțul poate trece și prin 1, și prin 2.' }
    - { text: '6', feedback: Nodul izolat nu poate fi atins. }
  explanation: Lanțul 1, 2, 3, 4, 5 are patru muchii și cuprinde toată componenta.
- id: cs-graphs-07
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce arc trebuie adăugat pentru ca graful să devină tare conex?

    ![Un graf orientat cu patru vârfuri](figures/directed-graph.svg)
  answer: (4, 2)
  distractors:
    - { text: '(2, 4)', feedback: În 4 se putea ajunge deja. }
    - { text: '(1, 3)', feedback: Vârfurile sunt deja în aceeași componentă. }
    - { text: '(2, 1)', feedback: Din 4 tot nu s-ar putea pleca. }
  explanation: Lipsește un arc care să iasă din 4 spre circuitul celorlalte vârfuri.
- id: cs-graphs-08
  lessonId: cs-graphs
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Matricea de adiacență a unui graf neorientat cu 7 noduri conține 16 valori egale cu 1. Câte muchii trebuie adăugate pentru ca graful să devină complet?
  blanks:
    - { kind: number, value: '13' }
  explanation: Graful are 8 muchii, iar graful complet cu 7 noduri are 21.
- id: cs-graphs-09
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Câte grafuri parțiale are un graf neorientat cu 4 noduri și 5 muchii, incluzând graful însuși?
  answer: '32'
  distractors:
    - { text: '16', feedback: 'Se aleg muchii, nu noduri.' }
    - { text: '31', feedback: Și graful fără muchii este graf parțial. }
    - { text: '64', feedback: Acesta este numărul tuturor grafurilor cu 4 noduri. }
  explanation: Fiecare muchie este păstrată sau eliminată, deci sunt $2^5$ variante.
- id: cs-graphs-10
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un graf neorientat are 12 muchii. Elimini două noduri adiacente, de grade 3 și 4. Câte muchii are subgraful obținut?
  answer: '6'
  distractors:
    - { text: '5', feedback: Ai scăzut de două ori muchia dintre ele. }
    - { text: '11', feedback: Dispar toate muchiile incidente cu cele două noduri. }
    - { text: '7', feedback: Dispare și muchia dintre ele. }
  explanation: Dispar $3+4-1=6$ muchii, deoarece una este comună.
- id: cs-graphs-11
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Care este numărul maxim de noduri izolate într-un graf neorientat cu 12 noduri și 11 muchii?
  answer: '6'
  distractors:
    - { text: '7', feedback: Cinci noduri permit numai 10 muchii. }
    - { text: '1', feedback: Muchiile pot fi concentrate pe puține noduri. }
    - { text: '0', feedback: Graful nu trebuie să fie un arbore. }
  explanation: Pentru 11 muchii sunt necesare cel puțin 6 noduri; celelalte 6 pot rămâne izolate.
- id: cs-graphs-12
  lessonId: cs-graphs
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Care este numărul minim de muchii ce trebuie eliminate din graful complet cu 6 noduri pentru a obține un graf eulerian?
  answer: '3'
  distractors:
    - { text: '0', feedback: Toate nodurile au gradul impar 5. }
    - { text: '6', feedback: O muchie eliminată schimbă două grade. }
    - { text: '9', feedback: Nu este nevoie să rămână un singur ciclu elementar. }
  explanation: Elimini trei muchii fără capete comune. Toate gradele devin 4, iar graful rămâne conex.
- id: cs-graphs-13
  lessonId: cs-graphs
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește numărul n de noduri ($1\le n\le100$), numărul m de muchii și cele m muchii ale unui graf neorientat, apoi afișează crescător nodurile de grad maxim. Pentru 4 noduri și muchiile [1, 2], [2, 3], [3, 4] se afișează `2 3`.
  rubric:
    - { requirement: 'Declară tabloul, citește graful și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Calculează gradele, află maximul și alege toate nodurile cerute (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, m, x, y, maxim = 0;
      int grad[101] = {0};
      cin >> n >> m;
      for (int i = 1; i <= m; i++) {
        cin >> x >> y;
        grad[x]++;
        grad[y]++;
      }
      for (int i = 1; i <= n; i++)
        if (grad[i] > maxim)
          maxim = grad[i];
      for (int i = 1; i <= n; i++)
        if (grad[i] == maxim)
          cout << i << ' ';
      return 0;
    }
    ```
  explanation: Fiecare muchie mărește gradele ambelor capete, deci nu ai nevoie de matricea de adiacență.
- id: cs-trees-01
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care este rădăcina arborelui cu nodurile de la 1 la 6 și vectorul de tați (2, 4, 2, 0, 4, 2)?
  answer: nodul 4
  distractors:
    - { text: nodul 2, feedback: Rădăcina nu este neapărat nodul cu cei mai mulți fii. }
    - { text: nodul 1, feedback: Nodul 1 are tatăl 2. }
    - { text: nodul 3, feedback: Pozițiile se numără de la 1. }
  explanation: Rădăcina este poziția pe care se află valoarea 0.
- id: cs-trees-02
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Cât este suma gradelor nodurilor unui arbore cu 10 noduri?
  answer: '18'
  distractors:
    - { text: '9', feedback: Acesta este numărul muchiilor. }
    - { text: '20', feedback: 'Arborele are 9 muchii, nu 10.' }
    - { text: '90', feedback: Aceasta este suma pentru graful complet. }
  explanation: Cele 9 muchii contribuie fiecare cu 2 la suma gradelor.
- id: cs-trees-03
  lessonId: cs-trees
  type: matching
  difficulty: 1
  points: 4
  prompt: |-
    Asociază fiecare descriere cu nodul din arbore.

    ![Un arbore cu șapte noduri, așezate pe niveluri](figures/rooted-tree.svg)
  pairs:
    - { left: tatăl lui 6, right: nodul 5 }
    - { left: fratele lui 2, right: nodul 4 }
    - { left: fiul lui 6, right: nodul 7 }
    - { left: fratele lui 5, right: nodul 1 }
  explanation: Tatăl este vecinul de deasupra, fiii sunt vecinii de dedesubt, iar frații au același tată.
- id: cs-trees-04
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Care sunt toate frunzele arborelui cu nodurile de la 1 la 8 și vectorul de tați (0, 1, 1, 2, 2, 3, 6, 6)?
  answer: 4, 5, 7, 8
  distractors:
    - { text: '1, 2, 3, 6', feedback: Acestea sunt nodurile care au fii. }
    - { text: '7, 8', feedback: Frunzele nu sunt doar pe ultimul nivel. }
    - { text: '4, 5, 6, 7, 8', feedback: Nodul 6 are doi fii. }
  explanation: Frunzele sunt nodurile care nu apar ca valori în vectorul de tați.
- id: cs-trees-05
  lessonId: cs-trees
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Orice graf neorientat cu 6 noduri și 5 muchii este arbore.
  answer: false
  explanation: Un ciclu cu cinci noduri și un nod izolat formează un contraexemplu. Graful trebuie să fie și conex.
- id: cs-trees-06
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Un graf conex are 9 noduri și 14 muchii. Câte muchii elimini pentru a obține un graf parțial care este arbore?
  answer: '6'
  distractors:
    - { text: '5', feedback: Cu 9 muchii ar rămâne un ciclu. }
    - { text: '8', feedback: Atâtea muchii trebuie să rămână. }
    - { text: '7', feedback: Cu 7 muchii graful nu ar mai fi conex. }
  explanation: Arborele păstrează 8 dintre cele 14 muchii.
- id: cs-trees-07
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Câți descendenți, direcți sau indirecți, are nodul 2 în arborele cu nodurile de la 1 la 8 și vectorul de tați (5, 5, 2, 2, 0, 3, 6, 1)?
  answer: '4'
  distractors:
    - { text: '2', feedback: Ai numărat numai fiii. }
    - { text: '3', feedback: 'Ai omis nodul 7, fiul lui 6.' }
    - { text: '5', feedback: Nodul 8 descinde din 1; nici nodul 2 nu se numără. }
  explanation: Descendenții sunt fiii 3 și 4, apoi 6 și 7.
- id: cs-trees-08
  lessonId: cs-trees
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Câte muchii are lanțul elementar dintre nodurile 5 și 7 în arborele cu nodurile de la 1 la 7 și vectorul de tați (0, 1, 2, 2, 3, 4, 6)?
  blanks:
    - { kind: number, value: '5' }
  explanation: Urci din ambele noduri până la 2 și obții lanțul 5, 3, 2, 4, 6, 7.
- id: cs-trees-09
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Ce obții dacă elimini trei muchii dintr-un arbore cu 12 noduri?
  answer: exact patru componente conexe
  distractors:
    - { text: exact trei componente conexe, feedback: Arborele avea deja o componentă. }
    - { text: un arbore cu nouă noduri, feedback: Eliminarea muchiilor nu elimină noduri. }
    - { text: întotdeauna trei noduri izolate, feedback: Componentele pot avea mai multe noduri. }
  explanation: Fiecare muchie eliminată desparte o componentă în două.
- id: cs-trees-10
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un arbore cu nodurile de la 1 la 5 are vectorul de tați (0, 1, 1, 3, 3). Care este vectorul de tați dacă rădăcina devine nodul 4?
  answer: (3, 1, 4, 0, 3)
  distractors:
    - { text: '(4, 1, 1, 0, 3)', feedback: Între 1 și 4 nu există muchie. }
    - { text: '(3, 1, 4, 0, 4)', feedback: Nodul 5 rămâne legat de 3. }
    - { text: '(0, 1, 4, 0, 3)', feedback: Vechea rădăcină trebuie să primească un tată. }
  explanation: Inversezi relațiile numai pe lanțul 4, 3, 1. Nodurile 2 și 5 își păstrează tații.
- id: cs-trees-11
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Într-un arbore cu rădăcină, fiecare nod are cel mult doi fii, iar înălțimea este de 3 muchii. Câte noduri poate avea cel mult?
  answer: '15'
  distractors:
    - { text: '7', feedback: Înălțimea 3 înseamnă patru niveluri. }
    - { text: '8', feedback: Ai numărat doar ultimul nivel. }
    - { text: '14', feedback: Ai omis rădăcina. }
  explanation: Nivelurile pot avea cel mult 1, 2, 4 și 8 noduri.
- id: cs-trees-12
  lessonId: cs-trees
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Un arbore cu rădăcină are 22 de noduri, iar fiecare nod care nu este frunză are exact trei fii. Câte frunze are?
  answer: '15'
  distractors:
    - { text: '7', feedback: Acestea sunt nodurile care au fii. }
    - { text: '14', feedback: Rădăcina este deja printre cele 7 noduri cu fii. }
    - { text: '21', feedback: Acesta este numărul tuturor fiilor. }
  explanation: Cele 21 de muchii pleacă, câte trei, din 7 noduri. Celelalte 15 sunt frunze.
- id: cs-trees-13
  lessonId: cs-trees
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește n ($1\le n\le100$) și vectorul de tați al unui arbore cu nodurile de la 1 la n, apoi afișează înălțimea arborelui, măsurată în muchii. Pentru n egal cu 5 și vectorul (2, 0, 2, 3, 4) se afișează `3`.
  rubric:
    - { requirement: 'Declară vectorul, îl citește și afișează rezultatul (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Urcă până la rădăcină, calculează nivelul fiecărui nod și află maximul (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int main() {
      int n, tata[101], inaltime = 0;
      cin >> n;
      for (int i = 1; i <= n; i++)
        cin >> tata[i];
      for (int i = 1; i <= n; i++) {
        int nod = i, nivel = 0;
        while (tata[nod] != 0) {
          nod = tata[nod];
          nivel++;
        }
        if (nivel > inaltime)
          inaltime = nivel;
      }
      cout << inaltime;
      return 0;
    }
    ```
  explanation: Nivelul unui nod este numărul pașilor până la rădăcină, iar înălțimea este cel mai mare nivel.

- id: cs-backtracking-01
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce face metoda backtracking după ce a epuizat valorile pentru a treia poziție?
  answer: Încearcă valoarea următoare pe a doua poziție.
  distractors:
    - { text: Trece la completarea poziției a patra., feedback: Avansarea cere o valoare acceptată pe a treia poziție. }
    - { text: Reia generarea de la prima soluție., feedback: Soluțiile s-ar repeta. }
    - { text: Încheie imediat întreaga generare., feedback: Generarea se încheie la epuizarea primei poziții. }
  explanation: Metoda revine cu un singur pas și schimbă ultima alegere făcută.
- id: cs-backtracking-02
  lessonId: cs-backtracking
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare problemă cu generarea echivalentă.
  pairs:
    - { left: ordinea a 5 melodii, right: permutări }
    - { left: podiumul unei curse cu 8 sportivi, right: aranjamente }
    - { left: o echipă de 3 din 8 elevi, right: combinări }
    - { left: o supă și un desert din două liste, right: produs cartezian }
  explanation: Verifică dacă sunt folosite toate elementele, dacă ordinea contează și dacă alegerile sunt independente.
- id: cs-backtracking-03
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Se generează lexicografic permutările cifrelor 1, 2, 3, 4. Care urmează imediat după 2431?
  answer: '3124'
  distractors:
    - { text: '3142', feedback: Restul se completează cu cele mai mici valori. }
    - { text: '2413', feedback: Aceasta este permutarea precedentă. }
    - { text: '3421', feedback: Aceasta este ultima permutare care începe cu 3. }
  explanation: 2431 este ultima permutare care începe cu 2, deci urmează prima care începe cu 3.
- id: cs-backtracking-04
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Se generează lexicografic combinările de câte trei ale numerelor de la 1 la 6, fiecare scrisă crescător. Care urmează după (1, 5, 6)?
  answer: (2, 3, 4)
  distractors:
    - { text: '(1, 6, 5)', feedback: Aceasta este aceeași mulțime. }
    - { text: '(2, 1, 3)', feedback: Elementele trebuie să fie crescătoare. }
    - { text: '(2, 5, 6)', feedback: Pozițiile următoare se reiau de la valorile minime. }
  explanation: Ultimele două poziții sunt maxime. Prima devine 2, urmată de cele mai mici valori mai mari decât ea.
- id: cs-backtracking-05
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Se generează steaguri cu trei benzi, încercând culorile în ordinea roșu, alb, verde. Benzile vecine au culori diferite. Primele sunt (roșu, alb, roșu) și (roșu, alb, verde). Care este al patrulea?
  answer: (roșu, verde, alb)
  distractors:
    - { text: '(roșu, verde, roșu)', feedback: Acesta este al treilea. }
    - { text: '(alb, roșu, alb)', feedback: Acesta este al cincilea. }
    - { text: '(roșu, verde, verde)', feedback: Două benzi vecine au aceeași culoare. }
  explanation: A doua bandă devine verde, iar pentru ultima se încearcă roșu, apoi alb.
- id: cs-backtracking-06
  lessonId: cs-backtracking
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: La generarea permutărilor prin backtracking, soluția parțială (2, 2) este completată până la capăt și abia apoi respinsă.
  answer: false
  explanation: Condițiile de continuare resping repetarea imediat, fără să mai fie încercate completările.
- id: cs-backtracking-07
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Ce condiție de continuare face ca fiecare combinare să fie generată o singură dată?
  answer: '`x[k] > x[k - 1]`'
  distractors:
    - { text: '`x[k] >= x[k - 1]`', feedback: Un element s-ar putea repeta. }
    - { text: '`x[k] != x[k - 1]`', feedback: Aceleași elemente ar apărea în ordini diferite. }
    - { text: '`x[k] == x[k - 1] + 1`', feedback: S-ar obține numai elemente consecutive. }
  explanation: Fiecare mulțime are o singură scriere strict crescătoare.
- id: cs-backtracking-08
  lessonId: cs-backtracking
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Un program generează prin backtracking toate numerele de trei cifre distincte formate cu cifrele 0, 2, 5 și 7. Câte soluții afișează?
  blanks:
    - { kind: number, value: '18' }
  explanation: Prima cifră are 3 variante, fiindcă nu poate fi 0; a doua are 3, iar ultima are 2.
- id: cs-backtracking-09
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Se generează crescător numerele de patru cifre formate cu 1, 2 și 3, fără două cifre impare alăturate. Care este ultima soluție?
  answer: '3232'
  distractors:
    - { text: '3333', feedback: Cifrele impare nu pot fi vecine. }
    - { text: '3223', feedback: Pe a treia poziție se poate pune 3. }
    - { text: '3231', feedback: Ultimele două cifre sunt impare. }
  explanation: Pentru ultima soluție alegi pe fiecare poziție cea mai mare valoare permisă.
- id: cs-backtracking-10
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Se generează alfabetic cuvintele de trei litere distincte formate cu a, b, c, d, e. Care este generat imediat înainte de `dab`?
  answer: '`ced`'
  distractors:
    - { text: '`cde`', feedback: Pe a doua poziție se poate pune e. }
    - { text: '`cee`', feedback: Literele trebuie să fie distincte. }
    - { text: '`cab`', feedback: Acesta este primul cuvânt care începe cu c. }
  explanation: Cuvântul dat este primul care începe cu d, deci îl precedă ultimul care începe cu c.
- id: cs-backtracking-11
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Se generează lexicografic scrierile lui 10 ca sumă de cel puțin doi termeni naturali nenuli, în ordine strict crescătoare. Primele sunt 1+2+3+4, 1+2+7 și 1+3+6. Care este a cincea?
  answer: 1+9
  distractors:
    - { text: 1+4+5, feedback: Aceasta este a patra. }
    - { text: 2+3+5, feedback: Mai există o soluție care începe cu 1. }
    - { text: 2+8, feedback: Aceasta apare după 2+3+5. }
  explanation: După 1+4+5, al doilea termen crește fără să dea soluții până când ajunge la 9.
- id: cs-backtracking-12
  lessonId: cs-backtracking
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: Se generează lexicografic permutările cifrelor de la 1 la 5, numerotate începând cu 1. Ce număr de ordine are 31245?
  answer: '49'
  distractors:
    - { text: '48', feedback: Atâtea permutări sunt înaintea ei. }
    - { text: '25', feedback: Aceasta este prima care începe cu 2. }
    - { text: '73', feedback: Aceasta este prima care începe cu 4. }
  explanation: Câte $4!=24$ de permutări încep cu 1 și cu 2. Urmează prima care începe cu 3.
- id: cs-backtracking-13
  lessonId: cs-backtracking
  type: structured
  difficulty: 2
  points: 10
  prompt: Scrie un program C++ care citește n ($1\le n\le15$) și afișează prin backtracking, în ordine lexicografică, toate șirurile de n cifre binare fără două cifre 1 alăturate, câte unul pe linie. Pentru 3 se obțin `000`, `001`, `010`, `100`, `101`.
  rubric:
    - { requirement: 'Declară vectorul soluție, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Încearcă valorile în ordine, verifică vecinii și recunoaște soluția completă (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int n, x[16];
    void genereazaSir(int k) {
      if (k > n) {
        for (int i = 1; i <= n; i++)
          cout << x[i];
        cout << '\n';
        return;
      }
      for (int v = 0; v <= 1; v++)
        if (v == 0 || x[k - 1] == 0) {
          x[k] = v;
          genereazaSir(k + 1);
        }
    }
    int main() {
      cin >> n;
      genereazaSir(1);
      return 0;
    }
    ```
  explanation: Cifra 1 este permisă numai după 0. Elementul global `x[0]` este 0, deci prima poziție acceptă ambele cifre.
- id: cs-backtracking-14
  lessonId: cs-backtracking
  type: structured
  difficulty: 3
  points: 10
  prompt: Scrie un program C++ care citește n și p ($1\le p\le n\le15$) și afișează lexicografic submulțimile cu p elemente ale mulțimii numerelor de la 1 la n care nu conțin două numere consecutive, câte una pe linie. Pentru `4 2` se obțin `1 3`, `1 4`, `2 4`.
  rubric:
    - { requirement: 'Declară vectorul soluție, citește și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Generează elementele crescător, exclude numerele consecutive și recunoaște soluția completă (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <iostream>
    using namespace std;
    int n, p, x[16];
    void alegeElement(int k, int prim) {
      if (k > p) {
        for (int i = 1; i <= p; i++)
          cout << x[i] << ' ';
        cout << '\n';
        return;
      }
      for (int v = prim; v <= n; v++) {
        x[k] = v;
        alegeElement(k + 1, v + 2);
      }
    }
    int main() {
      cin >> n >> p;
      alegeElement(1, 1);
      return 0;
    }
    ```
  explanation: Este generarea combinărilor, în care elementul următor pornește de la o valoare cu 2 mai mare decât cea aleasă.

- id: cs-strings-01
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Care este cea mai mică declarare ce poate memora ca șir de caractere cuvântul `examen`?
  answer: '`char s[7];`'
  distractors:
    - { text: '`char s[6];`', feedback: Nu rămâne loc pentru terminator. }
    - { text: '`char s[5];`', feedback: Ai folosit indicele ultimei litere drept dimensiune. }
    - { text: '`char s[8];`', feedback: Terminatorul ocupă un singur element. }
  explanation: Sunt necesare șase elemente pentru litere și unul pentru terminator.
- id: cs-strings-02
  lessonId: cs-strings
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare funcție pentru șiruri de caractere cu rolul ei.
  pairs:
    - { left: '`strcat`', right: adaugă un șir la sfârșitul altuia }
    - { left: '`strcmp`', right: compară lexicografic }
    - { left: '`strchr`', right: caută un caracter }
    - { left: '`strtok`', right: desparte după separatori }
  explanation: Numele provin din cuvintele englezești pentru concatenare, comparare, caracter și unitate de text.
- id: cs-strings-03
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 1
  points: 4
  prompt: Ce condiție verifică dacă tablourile de caractere a și b conțin același cuvânt?
  answer: '`strcmp(a, b) == 0`'
  distractors:
    - { text: '`strcmp(a, b) == 1`', feedback: Un rezultat nenul arată că șirurile diferă. }
    - { text: '`a == b`', feedback: Aceasta compară adresele tablourilor. }
    - { text: '`strlen(a) == strlen(b)`', feedback: Cuvinte diferite pot avea aceeași lungime. }
  explanation: Funcția de comparare returnează 0 exact când șirurile sunt egale.
- id: cs-strings-04
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce parte a cuvântului se afișează?

    ```cpp
    char s[] = "informatica";
    s[7] = '\0';
    cout << s + 2;
    ```
  answer: '`forma`'
  distractors:
    - { text: '`format`', feedback: Litera de la indicele 7 a fost înlocuită. }
    - { text: '`nform`', feedback: Ai numerotat literele de la 1. }
    - { text: '`formatica`', feedback: Afișarea se oprește la primul terminator. }
  explanation: Se afișează caracterele cu indicii de la 2 la 6.
- id: cs-strings-05
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce afișează căutarea caracterului?

    ```cpp
    char s[] = "caravana";
    cout << strchr(s + 2, 'a');
    ```
  answer: '`avana`'
  distractors:
    - { text: '`aravana`', feedback: Căutarea începe de la indicele 2. }
    - { text: '`3`', feedback: 'Funcția returnează o adresă, nu un indice.' }
    - { text: '`a`', feedback: Afișarea continuă până la terminator. }
  explanation: Primul a din „ravana” este găsit, iar de la adresa lui se afișează restul șirului.
- id: cs-strings-06
  lessonId: cs-strings
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Apelul `strcmp("mare", "masa")` returnează o valoare negativă.
  answer: true
  explanation: Prima diferență este între r și s, iar r are codul mai mic.
- id: cs-strings-07
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce caracter se afișează?

    ```cpp
    char c = 'd';
    c = c - 'a' + 'A' + 2;
    cout << c;
    ```
  answer: '`F`'
  distractors:
    - { text: '`D`', feedback: Ai omis deplasarea cu două litere. }
    - { text: '`G`', feedback: Distanța dintre d și a este 3. }
    - { text: '`70`', feedback: O variabilă char se afișează drept caracter. }
  explanation: Litera d devine D, apoi codul crește cu 2.
- id: cs-strings-08
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    De la tastatură se introduce `Baia Mare`. Ce se afișează?

    ```cpp
    char s[21];
    cin >> s;
    cout << strlen(s);
    ```
  answer: '4'
  distractors:
    - { text: '9', feedback: Întreaga linie s-ar citi cu getline. }
    - { text: '8', feedback: Citirea nu continuă după spațiu. }
    - { text: '5', feedback: Terminatorul nu intră în lungime. }
  explanation: Operatorul de citire preia numai primul cuvânt.
- id: cs-strings-09
  lessonId: cs-strings
  type: fillInBlank
  difficulty: 2
  points: 6
  prompt: |-
    Scrie șirul afișat.

    ```cpp
    char s[21] = "parcare", t[21];
    strcpy(t, s + 3);
    t[3] = '\0';
    strcat(t, "ton");
    cout << t;
    ```
  blanks:
    - { kind: text, value: carton }
  explanation: Șirul t devine pe rând „care”, „car” și „carton”.
- id: cs-strings-10
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: |-
    Ce număr rezultă din prelucrarea textului?

    ```cpp
    char s[] = "a12b30";
    int suma = 0;
    for (int i = 0; s[i] != '\0'; i++)
      if (s[i] >= '0' && s[i] <= '9')
        suma += s[i] - '0';
    cout << suma;
    ```
  answer: '6'
  distractors:
    - { text: '42', feedback: Cifrele sunt prelucrate separat. }
    - { text: '4', feedback: Ai numărat cifrele în loc să le aduni. }
    - { text: '1230', feedback: Suma nu este înmulțită cu 10. }
  explanation: Se adună valorile caracterelor cifră, adică 1, 2, 3 și 0.
- id: cs-strings-11
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Ce se afișează după cele două apeluri?

    ```cpp
    char s[] = "un,,mic test";
    char *p = strtok(s, ", ");
    p = strtok(NULL, ", ");
    cout << s << '-' << p;
    ```
  answer: '`un-mic`'
  distractors:
    - { text: '`un,,mic test-mic`', feedback: Primul apel pune un terminator după „un”. }
    - { text: '`un-`', feedback: Separatorii alăturați nu produc un cuvânt vid. }
    - { text: '`un-mic test`', feedback: Și spațiul este separator. }
  explanation: Șirul s se încheie acum după primul cuvânt, iar p indică al doilea cuvânt.
- id: cs-strings-12
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 3
  points: 4
  prompt: |-
    Secvența ar trebui să șteargă vocalele. Ce afișează de fapt?

    ```cpp
    char s[] = "soare", t[6];
    for (int i = 0; i < strlen(s); i++)
      if (strchr("aeiou", s[i])) {
        strcpy(t, s + i + 1);
        strcpy(s + i, t);
      }
    cout << s;
    ```
  answer: '`sar`'
  distractors:
    - { text: '`sr`', feedback: Litera mutată pe locul celei șterse este sărită. }
    - { text: '`sare`', feedback: Parcurgerea continuă și șterge ultima vocală. }
    - { text: '`sor`', feedback: Prima vocală întâlnită este ștearsă. }
  explanation: După ștergerea lui o, litera a ajunge la indicele 1, dar i trece la 2. Indicele ar trebui mărit numai când nu ștergi.
- id: cs-strings-13
  lessonId: cs-strings
  type: structured
  difficulty: 2
  points: 10
  prompt: Un text are cel mult 100 de caractere, litere mici ale alfabetului englez și spații. Scrie un program C++ care îl citește și afișează câte cuvinte încep și se termină cu o vocală (a, e, i, o, u). Pentru `ana are un arc si o acuarela` se afișează `4`.
  rubric:
    - { requirement: 'Declară șirul, citește întreaga linie și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Separă cuvintele, le verifică ambele capete și le numără (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <cstring>
    #include <iostream>
    using namespace std;
    int main() {
      char s[101];
      int nrCuvinte = 0;
      cin.getline(s, 101);
      char *p = strtok(s, " ");
      while (p != NULL) {
        int n = strlen(p);
        if (strchr("aeiou", p[0]) &&
            strchr("aeiou", p[n - 1]))
          nrCuvinte++;
        p = strtok(NULL, " ");
      }
      cout << nrCuvinte;
      return 0;
    }
    ```
  explanation: Ultima literă are indicele cu 1 mai mic decât lungimea. La un cuvânt de o literă, cele două capete coincid.
- id: cs-strings-14
  lessonId: cs-strings
  type: structured
  difficulty: 3
  points: 10
  prompt: Un text de cel mult 100 de caractere conține cuvinte din litere mici, separate prin câte un spațiu. Scrie un program C++ care îl citește, îl transformă în memorie înlocuind fiecare cuvânt de peste patru litere cu primele trei litere urmate de punct, apoi îl afișează. Din `strada mare numarul doi` se obține `str. mare num. doi`.
  rubric:
    - { requirement: 'Declară șirul, citește întreaga linie și afișează (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Separă cuvintele, le prescurtează pe cele lungi și reface textul în memorie (câte 2 puncte).', maxPoints: 6 }
    - { requirement: Declară variabilele simple; programul este corect în ansamblu., maxPoints: 1 }
  modelAnswer: |-
    ```cpp
    #include <cstring>
    #include <iostream>
    using namespace std;
    int main() {
      char s[101], rezultat[101] = "";
      cin.getline(s, 101);
      char *p = strtok(s, " ");
      while (p != NULL) {
        if (strlen(p) > 4)
          strcpy(p + 3, ".");
        if (rezultat[0] != '\0')
          strcat(rezultat, " ");
        strcat(rezultat, p);
        p = strtok(NULL, " ");
      }
      strcpy(s, rezultat);
      cout << s;
      return 0;
    }
    ```
  explanation: Copierea punctului la indicele 3 pune după el și terminatorul, deci scurtează cuvântul. La sfârșit copiezi rezultatul în șirul inițial.
- id: cs-strings-15
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Ce valoare are expresia `atoi("12ab3") + atoi("x5")`?
  answer: '12'
  distractors:
    - { text: '128', feedback: 'Funcția nu sare peste litere ca să strângă toate cifrele.' }
    - { text: '17', feedback: 'Al doilea șir începe cu o literă, deci dă 0.' }
    - { text: '0', feedback: 'Literele de după număr nu anulează conversia cifrelor de la început.' }
  explanation: Prima conversie se oprește la litera a și dă 12. A doua nu găsește niciun număr la începutul șirului și dă 0.
- id: cs-strings-16
  lessonId: cs-strings
  type: fillInBlank
  difficulty: 3
  points: 4
  prompt: |-
    Ce număr se afișează după cele două conversii?

    ```cpp
    char s[21];
    sprintf(s, "%d", 25 * 21);
    strcat(s, "4");
    cout << atoi(s + 1) + 1;
    ```
  blanks:
    - { kind: number, value: '255' }
  explanation: Șirul devine „525”, apoi „5254”. De la indicele 1 începe numărul 254, la care se adună 1.
- id: cs-strings-17
  lessonId: cs-strings
  type: multipleChoice
  difficulty: 2
  points: 4
  prompt: Șirul s are cel mult nouă caractere, toate cifre, și este parcurs de la stânga la dreapta. Dacă n pornește de la 0, ce valoare îi atribui la fiecare pas ca să obții numărul scris în s?
  answer: "`n * 10 + (s[i] - '0')`"
  distractors:
    - { text: '`n * 10 + s[i]`', feedback: 'Aduni codul caracterului, nu valoarea cifrei.' }
    - { text: "`n + (s[i] - '0')`", feedback: 'Așa obții suma cifrelor.' }
    - { text: "`n + (s[i] - '0') * 10`", feedback: 'Cu 10 se înmulțește numărul deja format, nu cifra nouă.' }
  explanation: Transformi caracterul în cifră, apoi lipești cifra la dreapta numărului deja format.

- { id: cs-language-card-01, lessonId: cs-language, front: 'Ce dă operatorul `/` între doi întregi?', back: 'Câtul, fără zecimale.' }
- { id: cs-language-card-02, lessonId: cs-language, front: 'Ce operanzi acceptă `%` în C++?', back: Numai operanzi întregi. }
- { id: cs-language-card-03, lessonId: cs-language, front: 'Care are prioritate mai mare: `&&` sau `||`?', back: 'Operatorul `&&`.' }
- { id: cs-language-card-04, lessonId: cs-language, front: 'Cum scrii `!(a || b)` fără paranteze?', back: '`!a && !b`' }
- { id: cs-language-card-05, lessonId: cs-language, front: 'Cum testezi în C++ dacă $x\in[a,b]$?', back: '`x >= a && x <= b`' }
- { id: cs-language-card-06, lessonId: cs-language, front: 'Ce valoare are expresia `x++`?', back: Valoarea lui x dinaintea măririi. }
- { id: cs-language-card-07, lessonId: cs-language, front: 'Ce tip C++ alegi pentru un întreg de 15 cifre?', back: '`long long`' }
- { id: cs-language-card-08, lessonId: cs-language, front: 'Cărui `if` îi aparține un `else`?', back: Celui mai apropiat `if` fără pereche din același bloc. }
- { id: cs-language-card-09, lessonId: cs-language, front: 'Ce memorează x după `int x = 3.9;`?', back: 'Valoarea 3: zecimalele se pierd.' }
- id: cs-characters-library-card-01
  lessonId: cs-characters-library
  front: Cum se scriu comentariile în C++?
  back: După `//`, până la sfârșitul liniei, sau între `/*` și `*/`.
- id: cs-characters-library-card-02
  lessonId: cs-characters-library
  front: Ce efect are `typedef long long mare;`?
  back: Numele `mare` poate fi folosit în locul tipului `long long`.
- id: cs-characters-library-card-03
  lessonId: cs-characters-library
  front: Ce memorează, de fapt, o variabilă de tip `char`?
  back: Codul caracterului, adică un număr întreg.
- id: cs-characters-library-card-04
  lessonId: cs-characters-library
  front: Ce tip are expresia `c + 1`, dacă c este de tip `char`?
  back: Tipul `int`, deci se afișează ca număr.
- id: cs-characters-library-card-05
  lessonId: cs-characters-library
  front: Ce condiție verifică dacă variabila c memorează o literă mare a alfabetului englez?
  back: "`c >= 'A' && c <= 'Z'`"
- id: cs-characters-library-card-06
  lessonId: cs-characters-library
  front: Ce calculează apelul `pow(x, y)`?
  back: Valoarea lui x la puterea y, ca număr real.
- id: cs-characters-library-card-07
  lessonId: cs-characters-library
  front: De ce nu se compilează expresia `sqrt(n) % 2`?
  back: Funcția returnează un număr real, iar `%` cere operanzi întregi.
- id: cs-characters-library-card-08
  lessonId: cs-characters-library
  front: Ce se întâmplă dacă un caz din `switch` nu se încheie cu `break`?
  back: Execuția continuă cu instrucțiunile cazului următor.
- id: cs-characters-library-card-09
  lessonId: cs-characters-library
  front: Când sare un `switch` la eticheta `default`?
  back: Când valoarea expresiei nu este egală cu nicio constantă de după `case`.

- { id: cs-strings-card-01, lessonId: cs-strings, front: 'Ce marchează sfârșitul unui șir de caractere?', back: 'Terminatorul `''\0''`, caracterul cu codul 0.' }
- { id: cs-strings-card-02, lessonId: cs-strings, front: 'Cum citești o linie cu spații în `char s[101]`?', back: '`cin.getline(s, 101);`' }
- { id: cs-strings-card-03, lessonId: cs-strings, front: 'Care este ultimul caracter al șirului nevid s?', back: '`s[strlen(s) - 1]`' }
- { id: cs-strings-card-04, lessonId: cs-strings, front: 'În ce sens copiază `strcpy(a, b)`?', back: Din b în a. }
- { id: cs-strings-card-05, lessonId: cs-strings, front: 'Ce returnează `strcmp(a, b)`?', back: 'O valoare negativă dacă a este înaintea lui b, 0 la egalitate, una pozitivă altfel.' }
- { id: cs-strings-card-06, lessonId: cs-strings, front: 'Ce returnează `strstr(s, t)`?', back: Adresa primei apariții a lui t în s sau `NULL`. }
- { id: cs-strings-card-07, lessonId: cs-strings, front: 'Ce desemnează `s + k`, pentru un șir de caractere s?', back: Șirul care începe la indicele k. }
- { id: cs-strings-card-08, lessonId: cs-strings, front: 'Ce prim argument primește `strtok` ca să continue în același text?', back: '`NULL`' }
- { id: cs-strings-card-09, lessonId: cs-strings, front: 'Cum obții valoarea numerică a caracterului cifră c?', back: '`c - ''0''`' }
- id: cs-strings-card-10
  lessonId: cs-strings
  front: Ce returnează apelul `atoi(s)`?
  back: Numărul întreg scris la începutul șirului s sau 0, dacă acolo nu se află un număr.
- id: cs-strings-card-11
  lessonId: cs-strings
  front: Cum scrii cifrele numărului întreg n în șirul de caractere s?
  back: Cu apelul `sprintf(s, "%d", n)`.

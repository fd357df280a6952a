- { id: cs-digits-card-01, lessonId: cs-digits, front: 'Ce expresie C++ dă ultima cifră a numărului natural n?', back: '`n % 10`' }
- { id: cs-digits-card-02, lessonId: cs-digits, front: 'Cum elimini în C++ ultima cifră a lui n?', back: '`n = n / 10;`' }
- { id: cs-digits-card-03, lessonId: cs-digits, front: 'Cum lipești cifra c la dreapta numărului r?', back: '`r = r * 10 + c;`' }
- { id: cs-digits-card-04, lessonId: cs-digits, front: 'Când este un număr palindrom?', back: Când este egal cu oglinditul său. }
- { id: cs-digits-card-05, lessonId: cs-digits, front: 'Până unde cauți divizori în testul de număr prim?', back: 'Până la radical inclusiv: `d * d <= n`.' }
- { id: cs-digits-card-06, lessonId: cs-digits, front: 'Care este pasul algoritmului lui Euclid prin împărțiri?', back: 'Perechea (a, b) devine (b, `a % b`), cât timp b este nenul.' }
- { id: cs-digits-card-07, lessonId: cs-digits, front: 'Cum afli numărul divizorilor din descompunerea în factori primi?', back: 'Înmulțești exponenții, fiecare mărit cu 1.' }
- { id: cs-digits-card-08, lessonId: cs-digits, front: 'Ce numere naturale nenule au un număr impar de divizori?', back: Pătratele perfecte. }
- { id: cs-digits-card-09, lessonId: cs-digits, front: 'De ce parcurgi cifrele cu `do ... while` când n poate fi 0?', back: Ca să fie prelucrată și singura cifră a lui 0. }
- id: cs-recurrences-sums-card-01
  lessonId: cs-recurrences-sums
  front: Cum este definit șirul lui Fibonacci?
  back: Primii doi termeni sunt 1, iar fiecare dintre următorii este suma celor doi dinaintea lui.
- id: cs-recurrences-sums-card-02
  lessonId: cs-recurrences-sums
  front: Ce trei atribuiri mută înainte perechea a, b de termeni Fibonacci consecutivi?
  back: '`c = a + b; a = b; b = c;`'
- id: cs-recurrences-sums-card-03
  lessonId: cs-recurrences-sums
  front: Ce termen Fibonacci se află înaintea termenilor consecutivi a și b?
  back: Diferența `b - a`.
- id: cs-recurrences-sums-card-04
  lessonId: cs-recurrences-sums
  front: Cum verifici dacă un număr natural nenul x este termen Fibonacci?
  back: Generezi termeni până la primul care este cel puțin egal cu x, apoi verifici dacă acesta este chiar x.
- id: cs-recurrences-sums-card-05
  lessonId: cs-recurrences-sums
  front: Cum afișezi descrescător termenii unui șir recurent crescător, fără tablou?
  back: Pornești de la ultimii termeni și inversezi recurența, exprimând termenul cu rangul cel mai mic.
- id: cs-recurrences-sums-card-06
  lessonId: cs-recurrences-sums
  front: Cum calculezi o sumă de factoriale consecutive cu o singură repetare?
  back: Obții fiecare factorial din precedentul, înmulțindu-l cu rangul curent, apoi îl aduni la sumă.
- id: cs-recurrences-sums-card-07
  lessonId: cs-recurrences-sums
  front: Cum scrii în C++ termenul $\frac1i$ al unei sume, dacă i este întreg?
  back: '`1.0 / i`, pentru ca împărțirea să fie reală.'
- id: cs-recurrences-sums-card-08
  lessonId: cs-recurrences-sums
  front: Cum obții semnele alternante ale termenilor unei sume într-un program?
  back: Înmulțești termenul cu o variabilă egală cu 1 sau cu -1, căreia îi schimbi semnul după fiecare pas.
- id: cs-recurrences-sums-card-09
  lessonId: cs-recurrences-sums
  front: Care este cel mai mare factorial care încape într-un `int` pe 32 de biți?
  back: $12!$
- id: cs-recurrences-sums-card-10
  lessonId: cs-recurrences-sums
  front: Cum afli ultima cifră a unui termen Fibonacci de rang foarte mare?
  back: La fiecare pas păstrezi numai restul împărțirii sumei la 10.

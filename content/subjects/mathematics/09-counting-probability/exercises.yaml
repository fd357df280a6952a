- id: math-counting-01
  lessonId: math-counting
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În câte moduri pot fi așezate în șir, pe un raft, cinci cărți diferite?
  answer: $120$
  distractors:
    - { text: '$25$', feedback: 'Ai înmulțit numărul cărților cu numărul locurilor.' }
    - { text: '$15$', feedback: 'Ai adunat numerele de variante, în loc să le înmulțești.' }
    - { text: '$20$', feedback: 'Ai ales cărțile doar pentru primele două locuri.' }
  explanation: Ordonezi toate cele cinci cărți, deci numeri permutări. Sunt $5!=120$.
- id: math-counting-02
  lessonId: math-counting
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare număr de permutări, aranjamente sau combinări cu valoarea lui.
  pairs:
    - { left: '$P_3$', right: '$6$' }
    - { left: '$A_6^2$', right: '$30$' }
    - { left: '$C_6^2$', right: '$15$' }
    - { left: '$C_6^0$', right: '$1$' }
  explanation: Ai $P_3=1\cdot2\cdot3$, $A_6^2=6\cdot5$ și $C_6^2=\frac{6\cdot5}{2}$. Singura submulțime fără elemente este mulțimea vidă.
- id: math-counting-03
  lessonId: math-counting
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Câte submulțimi nevide are o mulțime cu șase elemente?
  answer: $63$
  distractors:
    - { text: '$64$', feedback: 'Ai numărat și mulțimea vidă.' }
    - { text: '$62$', feedback: 'Ai eliminat și mulțimea însăși, care este o submulțime nevidă.' }
    - { text: '$35$', feedback: 'Ai pornit de la $6^2$, în loc de $2^6$.' }
  explanation: Sunt $2^6=64$ de submulțimi, dintre care doar una este vidă.
- id: math-counting-04
  lessonId: math-counting
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: O mulțime cu $20$ de elemente are tot atâtea submulțimi cu $3$ elemente câte submulțimi cu $17$ elemente.
  answer: true
  explanation: Alegând $3$ elemente, le stabilești și pe cele $17$ rămase. Combinările sunt complementare, deci $C_{20}^3=C_{20}^{17}$.
- id: math-counting-05
  lessonId: math-counting
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: La o cursă participă opt alergători. În câte moduri pot fi ocupate locurile I, II și III, dacă nu există egalități?
  answer: $336$
  distractors:
    - { text: '$56$', feedback: 'Ai folosit combinări, deși ordinea pe podium contează.' }
    - { text: '$512$', feedback: 'Ai permis aceluiași alergător să ocupe mai multe locuri.' }
    - { text: '$21$', feedback: 'Ai adunat variantele pentru cele trei locuri.' }
  explanation: Alegi trei alergători într-o anumită ordine, deci sunt $A_8^3=8\cdot7\cdot6=336$ de moduri.
- id: math-counting-06
  lessonId: math-counting
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Câte numere naturale de trei cifre au toate cifrele în mulțimea $\{0,2,5,7\}$?
  answer: $48$
  distractors:
    - { text: '$64$', feedback: 'Ai permis ca prima cifră să fie zero.' }
    - { text: '$18$', feedback: 'Ai cerut cifre distincte, deși enunțul permite repetarea.' }
    - { text: '$27$', feedback: 'Ai exclus cifra zero de pe toate pozițiile.' }
  explanation: Pentru sute ai trei variante, iar pentru zeci și unități, câte patru. Obții $3\cdot4\cdot4=48$.
- id: math-counting-07
  lessonId: math-counting
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Dintr-un grup de cinci fete și patru băieți se alege o echipă de două fete și doi băieți. Câte echipe sunt posibile?
  answer: $60$
  distractors:
    - { text: '$16$', feedback: 'Ai adunat numărul alegerilor fetelor cu al alegerilor băieților.' }
    - { text: '$126$', feedback: 'Ai ales oricare patru persoane, fără condiția din enunț.' }
    - { text: '$240$', feedback: 'Ai folosit aranjamente, deși ordinea în echipă nu contează.' }
  explanation: Orice pereche de fete se poate alătura oricărei perechi de băieți, deci sunt $C_5^2\cdot C_4^2=60$ de echipe.
- id: math-counting-08
  lessonId: math-counting
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: O mulțime are exact $45$ de submulțimi cu două elemente. Câte elemente are mulțimea?
  blanks:
    - { kind: number, value: '10' }
  explanation: Din $C_n^2=45$ obții $n(n-1)=90$. Singura soluție naturală este $n=10$.
- id: math-counting-09
  lessonId: math-counting
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $A=\{1,2,3,4\}$ și $B=\{5,6,7\}$. Câte funcții $f:A\to B$ au proprietatea $f(1)=5$?
  answer: $27$
  distractors:
    - { text: '$81$', feedback: 'Ai numărat toate funcțiile, fără condiția din enunț.' }
    - { text: '$8$', feedback: 'Valoarea $5$ poate fi luată și în celelalte puncte.' }
    - { text: '$9$', feedback: 'Ai adunat variantele pentru cele trei argumente rămase.' }
  explanation: Valoarea $f(1)$ este fixată. Pentru fiecare dintre celelalte trei argumente ai trei variante, deci $3^3=27$ de funcții.
- id: math-counting-10
  lessonId: math-counting
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Câte submulțimi cu trei elemente ale mulțimii $\{1,2,\dots,7\}$ conțin elementul $1$?
  answer: $15$
  distractors:
    - { text: '$35$', feedback: 'Ai numărat toate submulțimile cu trei elemente.' }
    - { text: '$20$', feedback: 'Ai numărat submulțimile care nu îl conțin pe $1$.' }
    - { text: '$30$', feedback: 'Ai ținut seama de ordinea celorlalte două elemente.' }
  explanation: Elementul $1$ este deja ales. Mai alegi două dintre cele șase rămase, în $C_6^2=15$ moduri.
- id: math-counting-11
  lessonId: math-counting
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați câte numere naturale pare, de trei cifre distincte, se pot forma cu cifre din mulțimea $\{0,1,2,3,4,5\}$.
  finalAnswer: { kind: number, value: '52' }
  rubric:
    - { requirement: 'Obține $20$ de numere cu cifra unităților $0$.', maxPoints: 2 }
    - { requirement: 'Obține $32$ de numere cu cifra unităților $2$ sau $4$, deci $52$ în total.', maxPoints: 3 }
  modelAnswer: |-
    Dacă cifra unităților este $0$, cifra sutelor se alege în $5$ moduri, iar a zecilor, în $4$. Obținem $20$ de numere.

    Dacă cifra unităților este $2$ sau $4$, cifra sutelor, nenulă, se alege în $4$ moduri, iar a zecilor, tot în $4$. Obținem $2\cdot4\cdot4=32$ de numere.

    În total sunt $52$ de numere.
  explanation: Numărul variantelor pentru sute depinde de folosirea cifrei zero la unități. De aceea desparți problema în două cazuri și aduni rezultatele.
- id: math-counting-12
  lessonId: math-counting
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Care este coeficientul lui $x^2$ în dezvoltarea $(x-2)^5$?
  answer: $-80$
  distractors:
    - { text: '$80$', feedback: 'Puterea $(-2)^3$ este negativă.' }
    - { text: '$10$', feedback: 'Acesta este doar coeficientul binomial.' }
    - { text: '$40$', feedback: 'Ai luat $k=2$, care dă termenul cu $x^3$.' }
  explanation: Termenul general este $C_5^kx^{5-k}(-2)^k$. Pentru $x^2$ ai $k=3$, deci coeficientul este $10\cdot(-8)=-80$.
- id: math-counting-13
  lessonId: math-counting
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Câte numere naturale de trei cifre au cel puțin o cifră egală cu $7$?
  answer: $252$
  distractors:
    - { text: '$280$', feedback: 'Ai adunat cazurile pe poziții și ai numărat de mai multe ori numere precum $770$.' }
    - { text: '$648$', feedback: 'Acestea sunt numerele fără nicio cifră $7$.' }
    - { text: '$225$', feedback: 'Ai numărat doar numerele cu exact o cifră $7$.' }
  explanation: Din cele $900$ de numere le scazi pe cele fără cifra $7$, care sunt $8\cdot9\cdot9=648$. Rămân $252$.
- id: math-counting-14
  lessonId: math-counting
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați valoarea termenului care nu îl conține pe $x$ din dezvoltarea $\left(\sqrt x+\frac2x\right)^9$, unde $x>0$.
  finalAnswer: { kind: number, value: '672' }
  rubric:
    - { requirement: 'Scrie $T_{k+1}=C_9^k\cdot2^k\cdot x^{\frac{9-3k}{2}}$.', maxPoints: 3 }
    - { requirement: 'Obține $k=3$ și $T_4=672$.', maxPoints: 2 }
  modelAnswer: |-
    Termenul general este:

    $$\begin{aligned}T_{k+1}&=C_9^k(\sqrt x)^{9-k}\left(\frac2x\right)^k\\&=C_9^k\cdot2^k\cdot x^{\frac{9-3k}{2}}\end{aligned}$$

    Exponentul este zero pentru $k=3$, deci termenul căutat este $T_4=84\cdot8=672$.
  explanation: Scrie radicalul și fracția ca puteri ale lui $x$, adună exponenții și pune condiția ca suma lor să fie zero.
- id: math-finance-probability-01
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Prețul unui bilet crește de la $40$ de lei la $50$ de lei. Cu ce procent s-a scumpit biletul?
  answer: $25\%$
  distractors:
    - { text: '$20\%$', feedback: 'Ai raportat creșterea la prețul final.' }
    - { text: '$10\%$', feedback: 'Ai luat diferența în lei drept procent.' }
    - { text: '$80\%$', feedback: 'Ai calculat cât la sută din prețul nou reprezintă prețul vechi.' }
  explanation: Împarți creșterea la prețul inițial și obții $\frac{10}{40}=25\%$.
- id: math-finance-probability-02
  lessonId: math-finance-probability
  type: matching
  difficulty: 1
  points: 5
  prompt: Se aruncă un zar obișnuit. Asociază fiecare eveniment cu probabilitatea lui.
  pairs:
    - { left: 'apare un număr prim', right: '$\frac12$' }
    - { left: 'apare un multiplu de $3$', right: '$\frac13$' }
    - { left: 'apare un divizor al lui $6$', right: '$\frac23$' }
    - { left: 'apare un număr mai mare decât $5$', right: '$\frac16$' }
  explanation: Sunt șase cazuri posibile. Numerele prime sunt $2,3,5$, multiplii de $3$ sunt $3$ și $6$, iar divizorii lui $6$ sunt $1,2,3,6$. Doar $6$ este mai mare decât $5$.
- id: math-finance-probability-03
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: La un test, cinci elevi au luat nota $6$, trei au luat nota $8$, iar doi au luat nota $10$. Care este media notelor?
  answer: $7{,}4$
  distractors:
    - { text: '$8$', feedback: 'Ai făcut media celor trei note, fără frecvențele lor.' }
    - { text: '$7$', feedback: 'Aceasta este mediana notelor.' }
    - { text: '$6$', feedback: 'Aceasta este nota cea mai frecventă.' }
  explanation: Suma celor zece note este $30+24+20=74$, deci media este $7{,}4$.
- id: math-finance-probability-04
  lessonId: math-finance-probability
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Două ieftiniri succesive cu câte $20\%$ au același efect ca o singură ieftinire cu $40\%$.
  answer: false
  explanation: A doua ieftinire se aplică prețului deja redus. Prețul se înmulțește cu $0{,}8\cdot0{,}8=0{,}64$, deci scade cu $36\%$.
- id: math-finance-probability-05
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Depui $2000$ de lei cu o dobândă compusă de $5\%$ pe an, capitalizată anual. Ce sumă ai după doi ani, fără taxe sau comisioane?
  answer: $2205$ lei
  distractors:
    - { text: '$2200$ de lei', feedback: 'Ai calculat cu dobândă simplă.' }
    - { text: '$2100$ de lei', feedback: 'Aceasta este suma după primul an.' }
    - { text: '$4500$ de lei', feedback: 'Ai scris $5\%$ ca $0{,}5$, în loc de $0{,}05$.' }
  explanation: În fiecare an, suma se înmulțește cu $1{,}05$. Obții $2000\cdot1{,}05^2=2205$ lei.
- id: math-finance-probability-06
  lessonId: math-finance-probability
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Un produs costă $363$ de lei, preț care include TVA de $21\%$. Care este prețul fără TVA, în lei?
  blanks:
    - { kind: number, value: '300', unit: lei }
  explanation: Taxa se calculează din prețul fără TVA, notat $x$. Din $1{,}21x=363$ obții $x=300$ de lei.
- id: math-finance-probability-07
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este probabilitatea ca un număr natural de două cifre, ales la întâmplare, să fie pătrat perfect?
  answer: $\frac{1}{15}$
  distractors:
    - { text: '$\frac{1}{10}$', feedback: 'Ai numărat și pătratele de o singură cifră, $1$, $4$ și $9$.' }
    - { text: '$\frac{6}{89}$', feedback: 'De la $10$ la $99$ sunt $90$ de numere, nu $89$.' }
    - { text: '$\frac{3}{50}$', feedback: 'Ai luat $100$ de cazuri posibile.' }
  explanation: Pătratele de două cifre sunt cele de la $4^2$ la $9^2$, adică șase. Probabilitatea este $\frac6{90}=\frac1{15}$.
- id: math-finance-probability-08
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Se aruncă două zaruri obișnuite. Care este probabilitatea ca suma numerelor obținute să fie $9$?
  answer: $\frac19$
  distractors:
    - { text: '$\frac1{18}$', feedback: 'Perechile $(3,6)$ și $(6,3)$ sunt cazuri diferite.' }
    - { text: '$\frac1{11}$', feedback: 'Cele $11$ sume posibile nu sunt la fel de probabile.' }
    - { text: '$\frac13$', feedback: 'Sunt $6\cdot6$ cazuri posibile, nu $6+6$.' }
  explanation: Sunt favorabile perechile $(3,6)$, $(4,5)$, $(5,4)$ și $(6,3)$. Probabilitatea este $\frac4{36}=\frac19$.
- id: math-finance-probability-09
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este probabilitatea ca un număr $n$, ales la întâmplare din mulțimea $\{0,1,2,3,4,5\}$, să verifice $2^n>n^2$?
  answer: $\frac12$
  distractors:
    - { text: '$\frac56$', feedback: 'Ai numărat și cazurile de egalitate, $n=2$ și $n=4$.' }
    - { text: '$\frac13$', feedback: 'Ai pierdut un caz favorabil, de exemplu luând $2^0=0$.' }
    - { text: '$\frac35$', feedback: 'Mulțimea are șase elemente, nu cinci.' }
  explanation: Verifici pe rând cele șase valori. Inegalitatea are loc pentru $0$, $1$ și $5$, deci probabilitatea este $\frac36=\frac12$.
- id: math-finance-probability-10
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: La aruncarea unui zar obișnuit s-a obținut un număr mai mare decât $3$. Știind aceasta, care este probabilitatea ca numărul să fie par?
  answer: $\frac23$
  distractors:
    - { text: '$\frac12$', feedback: 'Ai ignorat informația că numărul este mai mare decât $3$.' }
    - { text: '$\frac13$', feedback: 'Ai păstrat șase cazuri posibile, deși au rămas trei.' }
    - { text: '$\frac14$', feedback: 'Ai înmulțit probabilitățile celor două evenimente.' }
  explanation: Au rămas posibile numerele $4$, $5$ și $6$. Două dintre cele trei sunt pare.
- id: math-finance-probability-11
  lessonId: math-finance-probability
  type: structured
  difficulty: 2
  points: 5
  prompt: După o scumpire cu $20\%$, urmată de o ieftinire cu $25\%$, un obiect costă $216$ lei. Determinați prețul inițial al obiectului, în lei.
  finalAnswer: { kind: number, value: '240', unit: lei }
  rubric:
    - { requirement: 'Scrie $1{,}2\cdot0{,}75\cdot x=216$, unde $x$ este prețul inițial.', maxPoints: 3 }
    - { requirement: 'Obține $x=240$ de lei.', maxPoints: 2 }
  modelAnswer: |-
    Fie $x$ prețul inițial. După scumpire, prețul este $1{,}2x$, iar după ieftinire este $0{,}75\cdot1{,}2x=0{,}9x$.

    Din $0{,}9x=216$ obținem $x=240$ de lei.
  explanation: Fiecare procent se aplică prețului din acel moment. Înmulțește factorii, fără să aduni sau să scazi procentele.
- id: math-finance-probability-12
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Dintr-o urnă cu patru bile albe și șase bile negre se extrag simultan, la întâmplare, două bile. Care este probabilitatea ca ambele să fie albe?
  answer: $\frac{2}{15}$
  distractors:
    - { text: '$\frac{4}{25}$', feedback: 'Ai calculat ca și cum prima bilă ar fi pusă înapoi.' }
    - { text: '$\frac{2}{5}$', feedback: 'Aceasta este probabilitatea pentru o singură bilă extrasă.' }
    - { text: '$\frac{4}{15}$', feedback: 'Ai ținut seama de ordine doar la cazurile favorabile.' }
  explanation: Sunt $C_{10}^2=45$ de perechi posibile și $C_4^2=6$ perechi albe. Probabilitatea este $\frac6{45}=\frac2{15}$.
- id: math-finance-probability-13
  lessonId: math-finance-probability
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Doi arcași trag câte o săgeată, independent, și nimeresc ținta cu probabilitățile $0{,}6$ și $0{,}3$. Care este probabilitatea ca măcar unul să o nimerească?
  answer: $0{,}72$
  distractors:
    - { text: '$0{,}90$', feedback: 'Adunând, ai numărat de două ori cazul în care nimeresc amândoi.' }
    - { text: '$0{,}18$', feedback: 'Aceasta este probabilitatea să nimerească amândoi.' }
    - { text: '$0{,}54$', feedback: 'Aceasta este probabilitatea să nimerească exact unul.' }
  explanation: Ratează amândoi cu probabilitatea $0{,}4\cdot0{,}7=0{,}28$. Evenimentul contrar are probabilitatea $0{,}72$.
- id: math-finance-probability-14
  lessonId: math-finance-probability
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați probabilitatea ca, alegând un număr din mulțimea numerelor naturale de două cifre, acesta să fie divizibil cu $4$ sau cu $6$.
  finalAnswer: { kind: number, value: '29/90' }
  rubric:
    - { requirement: 'Stabilește că sunt $90$ de cazuri posibile.', maxPoints: 2 }
    - { requirement: 'Obține $29$ de cazuri favorabile și probabilitatea $\frac{29}{90}$.', maxPoints: 3 }
  modelAnswer: |-
    Sunt $90$ de numere naturale de două cifre, deci $90$ de cazuri posibile.

    Dintre ele, $22$ sunt divizibile cu $4$ (de la $4\cdot3$ la $4\cdot24$) și $15$ sunt divizibile cu $6$ (de la $6\cdot2$ la $6\cdot16$). Cei $8$ multipli de $12$ apar în ambele liste.

    Sunt $22+15-8=29$ de cazuri favorabile, deci probabilitatea este $\frac{29}{90}$.
  explanation: Scade cazurile numărate de două ori. Ele sunt multiplii celui mai mic multiplu comun, $12$, nu doar ai produsului $24$.

- id: phys-kirchhoff-01
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce exprimă prima lege a lui Kirchhoff?
  answer: conservarea sarcinii electrice
  distractors:
    - { text: conservarea energiei electrice, feedback: De conservarea energiei ține legea pentru ochiuri. }
    - { text: egalitatea curenților din laturi, feedback: Curenții din laturi diferite pot avea valori diferite. }
    - { text: egalitatea tensiunilor pe laturi, feedback: Prima lege se referă la intensități. }
  explanation: Sarcina nu se acumulează într-un nod, deci într-o secundă iese atâta sarcină câtă intră.
- id: phys-kirchhoff-02
  lessonId: phys-kirchhoff
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare element al unei rețele electrice cu descrierea lui.
  pairs:
    - { left: nod, right: întâlnirea a cel puțin trei conductoare }
    - { left: latură, right: porțiune neramificată cu un singur curent }
    - { left: ochi, right: contur închis }
  explanation: Legea I se scrie în noduri, legea a II-a pe ochiuri, iar necunoscutele sunt curenții din laturi.
- id: phys-kirchhoff-03
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Rezolvi corect ecuațiile unei rețele și obții $I_2=-0{,}5$ A. Ce arată semnul minus?
  answer: Curentul circulă invers față de sensul ales.
  distractors:
    - { text: Curentul scade pe măsură ce trece timpul., feedback: În regim staționar intensitățile sunt constante. }
    - { text: Latura respectivă nu este parcursă de curent., feedback: 'Prin latură trece un curent de 0,5 A.' }
    - { text: Ochiul a fost parcurs într-un sens nepermis., feedback: Orice sens de parcurgere este permis. }
  explanation: Sensurile curenților se aleg arbitrar, iar semnul rezultatului arată dacă alegerea coincide cu sensul real.
- id: phys-kirchhoff-04
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-un nod cu patru laturi intră curenții de 2 A și 5 A și iese un curent de 3 A. Ce curent trece prin a patra latură?
  answer: 4 A, care iese din nod
  distractors:
    - { text: '4 A, care intră în nod', feedback: Atunci ar intra 11 A și ar ieși doar 3 A. }
    - { text: '10 A, care iese din nod', feedback: Ai adunat curenții fără să ții seama de sensuri. }
    - { text: '7 A, care iese din nod', feedback: Ai omis curentul de 3 A care iese deja. }
  explanation: Intră 7 A, deci trebuie să iasă tot 7 A. Lipsesc $7-3=4$ A.
- id: phys-kirchhoff-05
  lessonId: phys-kirchhoff
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Dacă inversezi sensul de parcurgere a unui ochi, legea a II-a a lui Kirchhoff dă o ecuație echivalentă.
  answer: true
  explanation: Toți termenii își schimbă semnul, ceea ce înseamnă înmulțirea ecuației cu $-1$.
- id: phys-kirchhoff-06
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O rețea are 4 noduri și 7 laturi. Câte ecuații independente dă legea lui Kirchhoff pentru ochiuri?
  answer: '4'
  distractors:
    - { text: '3', feedback: Atâtea ecuații independente dă legea pentru noduri. }
    - { text: '7', feedback: Acesta este numărul total al ecuațiilor. }
    - { text: '6', feedback: 'Se scade 1 din numărul nodurilor, nu al laturilor.' }
  explanation: Pentru 7 curenți ai nevoie de 7 ecuații. Nodurile dau 3, iar ochiurile dau restul de 4.
- id: phys-kirchhoff-07
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un circuit cu un singur ochi are două surse în opoziție, de 18 V și 6 V, fiecare cu $r=1\ \Omega$, și un rezistor de $4\ \Omega$. Cât este intensitatea?
  answer: 2 A
  distractors:
    - { text: 4 A, feedback: Ai adunat tensiunile electromotoare. }
    - { text: 3 A, feedback: Rezistențele interioare se adună și la sursele în opoziție. }
    - { text: '2,4 A', feedback: Ai omis una dintre rezistențele interioare. }
  explanation: Din legea a II-a, $18-6=(4+1+1)I$, deci $I=2$ A.
- id: phys-kirchhoff-08
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un acumulator cu $E=12$ V și $r=0{,}5\ \Omega$ este încărcat cu un curent de 4 A. Ce tensiune are la borne?
  answer: 14 V
  distractors:
    - { text: 10 V, feedback: Atât ar avea dacă ar debita curentul. }
    - { text: 12 V, feedback: Ai neglijat rezistența interioară. }
    - { text: 2 V, feedback: Aceasta este doar căderea de tensiune interioară. }
  explanation: La încărcare, curentul intră prin borna pozitivă, deci $U=E+rI=14$ V.
- id: phys-kirchhoff-09
  lessonId: phys-kirchhoff
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O sursă cu $r=1\ \Omega$ alimentează două ramuri în paralel. Prin prima, de $10\ \Omega$, trec 2 A, iar prin a doua trec 3 A. Cât este t.e.m. a sursei, în volți?
  blanks:
    - { kind: number, value: '25', unit: V }
  explanation: Prin sursă trec 5 A. Pe ochiul format cu prima ramură, $E=1\cdot5+10\cdot2=25$ V.
- id: phys-kirchhoff-10
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: |-
    Cu ce este egală diferența $E_1-E_2$ în rețeaua din figură?

    ![Două surse au bornele pozitive spre nodul A; curenții lor intră în A, iar curentul I trece prin R spre B](figures/two-loop-network.svg)
  answer: $r_1I_1-r_2I_2$
  distractors:
    - { text: $r_1I_1+r_2I_2$, feedback: A doua sursă este parcursă împotriva curentului ei. }
    - { text: $r_2I_2-r_1I_1$, feedback: Ai folosit sensuri de parcurgere diferite în cei doi membri. }
    - { text: $r_1I_1+RI$, feedback: Această sumă este egală cu $E_1$. }
  explanation: Pe conturul exterior mergi în sensul lui $I_1$ și împotriva lui $I_2$. Rezistorul nu face parte din acest ochi.
- id: phys-kirchhoff-11
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Din nodul M pleacă un curent de 2 A spre A, printr-un rezistor de $3\ \Omega$, și unul de 1 A spre B, printr-un rezistor de $10\ \Omega$. Cât este $U_{AB}=V_A-V_B$?
  answer: $+4$ V
  distractors:
    - { text: $-4$ V, feedback: 'Potențialul scade mai mult spre B, deci A are potențialul mai mare.' }
    - { text: $+16$ V, feedback: De la A la M mergi împotriva curentului. }
    - { text: $+10$ V, feedback: Aceasta este tensiunea dintre M și B. }
  explanation: Față de M, potențialul este mai mic cu 6 V în A și cu 10 V în B. Rezultă $U_{AB}=-6+10=4$ V.
- id: phys-kirchhoff-12
  lessonId: phys-kirchhoff
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două surse sunt legate în paralel, plus la plus, la un rezistor $R$. Prima are $E_1=12$ V și $r_1=2\ \Omega$, iar a doua are $E_2=9$ V. Pentru ce valoare a lui $R$ nu trece curent prin a doua sursă?
  answer: $6\ \Omega$
  distractors:
    - { text: $8\ \Omega$, feedback: Aceasta este suma $R+r_1$. }
    - { text: $2\ \Omega$, feedback: Cu prima sursă singură tensiunea ar fi de numai 6 V. }
    - { text: '$1{,}5\ \Omega$', feedback: Ai găsit valoarea intensității. }
  explanation: Tensiunea pe rezistor trebuie să fie de 9 V. Atunci $I=(12-9)/2=1{,}5$ A, deci $R=6\ \Omega$.
- id: phys-kirchhoff-13
  lessonId: phys-kirchhoff
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    În rețeaua din figură se cunosc $E_1=15$ V, $r_1=1\ \Omega$, $E_2=10$ V, $r_2=2\ \Omega$ și $R=6\ \Omega$. Determinați tensiunea $U_{AB}$, în volți.

    ![Două surse și un rezistor, legate între nodurile A și B, cu bornele pozitive spre A](figures/two-loop-network.svg)
  finalAnswer: { kind: number, value: '12', unit: V }
  rubric:
    - { requirement: 'Scrie legea I pentru un nod, legea a II-a pentru două ochiuri și $U_{AB}=RI$.', maxPoints: 3 }
    - { requirement: Obține 12 V., maxPoints: 1 }
  modelAnswer: |-
    Cu sensurile din figură:
    $$\begin{aligned}I&=I_1+I_2\\15&=I_1+6I\\10&=2I_2+6I\end{aligned}$$
    Rezultă $I=2$ A, $I_1=3$ A și $I_2=-1$ A, deci $U_{AB}=RI=12$ V.
  explanation: Tensiunea dintre noduri depășește t.e.m. a celei de-a doua surse, de aceea curentul ei iese negativ și sursa se încarcă.
- id: phys-grouping-01
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce mărime are aceeași valoare pentru două rezistoare cu rezistențe diferite, legate în paralel la o sursă?
  answer: tensiunea electrică dintre capete
  distractors:
    - { text: intensitatea curentului electric, feedback: Intensitatea este comună la legarea în serie. }
    - { text: sarcina care trece pe secundă, feedback: Aceasta este chiar intensitatea și diferă între ramuri. }
    - { text: raportul tensiune–intensitate, feedback: Acest raport este rezistența fiecăruia. }
  explanation: Rezistoarele în paralel sunt legate între aceleași două noduri, deci au aceeași tensiune.
- id: phys-grouping-02
  lessonId: phys-grouping
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Dacă adaugi încă un rezistor în paralel cu o grupare, rezistența echivalentă crește.
  answer: false
  explanation: Noua ramură mărește curentul total la aceeași tensiune, deci rezistența echivalentă scade.
- id: phys-grouping-03
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Trei surse identice, cu t.e.m. $E$ și rezistența interioară $r$, sunt legate în paralel, plus la plus. Ce parametri are sursa echivalentă?
  answer: $E$ și $r/3$
  distractors:
    - { text: $3E$ și $3r$, feedback: Aceștia sunt parametrii grupării serie. }
    - { text: $3E$ și $r/3$, feedback: În paralel tensiunile electromotoare nu se adună. }
    - { text: $E/3$ și $r/3$, feedback: 'Între surse se împarte curentul, nu tensiunea.' }
  explanation: Tensiunea în gol rămâne $E$, iar cele trei rezistențe interioare sunt în paralel.
- id: phys-grouping-04
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rezistență echivalentă au trei rezistoare de $4\ \Omega$, $6\ \Omega$ și $12\ \Omega$, legate în paralel?
  answer: $2\ \Omega$
  distractors:
    - { text: '$0{,}5\ \Omega$', feedback: Nu ai inversat suma inverselor. }
    - { text: $22\ \Omega$, feedback: Ai calculat gruparea serie. }
    - { text: $13\ \Omega$, feedback: Regula „produs supra sumă” nu se aplică la trei rezistoare. }
  explanation: Suma inverselor este $\frac14+\frac16+\frac1{12}=\frac12$, deci $R_p=2\ \Omega$.
- id: phys-grouping-05
  lessonId: phys-grouping
  type: matching
  difficulty: 2
  points: 3
  prompt: Ai trei rezistoare de câte $6\ \Omega$. Asociază fiecare grupare cu rezistența ei.
  pairs:
    - { left: toate în serie, right: $18\ \Omega$ }
    - { left: toate în paralel, right: $2\ \Omega$ }
    - { left: unul în serie cu o pereche în paralel, right: $9\ \Omega$ }
    - { left: unul în paralel cu o pereche în serie, right: $4\ \Omega$ }
  explanation: O pereche are $3\ \Omega$ în paralel și $12\ \Omega$ în serie. O grupezi apoi cu al treilea rezistor.
- id: phys-grouping-06
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pe gruparea serie a două rezistoare de $20\ \Omega$ și $60\ \Omega$ se aplică 24 V. Ce tensiune are rezistorul de $20\ \Omega$?
  answer: 6 V
  distractors:
    - { text: 18 V, feedback: Aceasta este tensiunea pe rezistorul mai mare. }
    - { text: 12 V, feedback: Tensiunea se împarte egal doar între rezistențe egale. }
    - { text: 8 V, feedback: 'Ai împărțit la cealaltă rezistență, nu la suma lor.' }
  explanation: Curentul comun este $24/80=0{,}3$ A, deci tensiunea este $20\cdot0{,}3=6$ V.
- id: phys-grouping-07
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un curent de 5 A se împarte între două rezistoare în paralel, de $2\ \Omega$ și $8\ \Omega$. Ce curent trece prin cel de $2\ \Omega$?
  answer: 4 A
  distractors:
    - { text: 1 A, feedback: Prin rezistența mai mică trece curentul mai mare. }
    - { text: '2,5 A', feedback: Curentul se împarte egal doar între rezistențe egale. }
    - { text: 5 A, feedback: O parte din curent trece și prin rezistența mai mare. }
  explanation: Gruparea are $1{,}6\ \Omega$ și tensiunea de 8 V, deci curentul cerut este $8/2=4$ A.
- id: phys-grouping-08
  lessonId: phys-grouping
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Ce rezistență, în ohmi, trebuie legată în paralel cu una de $30\ \Omega$ pentru a obține $12\ \Omega$?
  blanks:
    - { kind: number, value: '20', unit: Ω }
  explanation: Scazi inversele, $\frac1R=\frac1{12}-\frac1{30}=\frac1{20}$.
- id: phys-grouping-09
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două rezistoare identice sunt în serie la o sursă ideală. Legi un fir ideal între capetele primului. Ce se întâmplă cu intensitatea prin al doilea?
  answer: Se dublează.
  distractors:
    - { text: Se anulează., feedback: Se anulează doar curentul prin rezistorul scurtcircuitat. }
    - { text: Nu se schimbă., feedback: Rezistența totală a circuitului s-a schimbat. }
    - { text: Se înjumătățește., feedback: 'Rezistența se înjumătățește, deci curentul crește.' }
  explanation: Firul scurtcircuitează primul rezistor, iar rezistența circuitului scade de la $2R$ la $R$.
- id: phys-grouping-10
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cinci elemente cu $E=2$ V și $r=0{,}2\ \Omega$ sunt înseriate, dar unul este montat invers. Ce curent dau printr-un rezistor de $3\ \Omega$?
  answer: 1,5 A
  distractors:
    - { text: '2,5 A', feedback: Ai considerat toate elementele montate corect. }
    - { text: '2,0 A', feedback: 'T.e.m. a elementului întors se scade, nu doar se omite.' }
    - { text: '1,67 A', feedback: Rezistența elementului întors se adună în continuare. }
  explanation: T.e.m. totală este $8-2=6$ V, iar rezistența totală este $3+1=4\ \Omega$.
- id: phys-grouping-11
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un fir omogen de $16\ \Omega$ este închis în formă de pătrat. Ce rezistență măsori între două vârfuri vecine?
  answer: $3\ \Omega$
  distractors:
    - { text: $4\ \Omega$, feedback: Ai omis drumul prin celelalte trei laturi. }
    - { text: $12\ \Omega$, feedback: Ai omis latura care unește direct vârfurile. }
    - { text: $1\ \Omega$, feedback: Cele patru laturi nu sunt toate în paralel. }
  explanation: O latură de $4\ \Omega$ este în paralel cu celelalte trei, care au $12\ \Omega$. Obții $48/16=3\ \Omega$.
- id: phys-grouping-12
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Patru surse identice, fiecare cu rezistența interioară $r$, dau același curent printr-un rezistor fie că sunt toate în serie, fie că sunt toate în paralel. Ce rezistență are rezistorul?
  answer: $R=r$
  distractors:
    - { text: $R=4r$, feedback: Pentru această valoare gruparea serie dă un curent mai mare. }
    - { text: $R=r/4$, feedback: Pentru această valoare gruparea paralel dă un curent mai mare. }
    - { text: $R=3r$, feedback: Factorul 3 apare în ambii membri și se simplifică. }
  explanation: Curenții sunt $\frac{4E}{R+4r}$ și $\frac{4E}{4R+r}$. Egalezi numitorii și obții $3R=3r$.
- id: phys-grouping-13
  lessonId: phys-grouping
  type: structured
  difficulty: 2
  points: 4
  prompt: |-
    În circuitul din figură se cunosc $E=36$ V, $r=2\ \Omega$, $R_1=10\ \Omega$, $R_2=20\ \Omega$ și $R_3=30\ \Omega$. Calculați intensitatea curentului prin $R_3$, în amperi.

    ![O sursă alimentează rezistorul R1, urmat de două ramuri cu rezistoarele R2 și R3](figures/mixed-circuit.svg)
  finalAnswer: { kind: number, value: '0.6', unit: A }
  rubric:
    - { requirement: 'Află rezistența echivalentă, curentul prin sursă și tensiunea pe gruparea paralel.', maxPoints: 3 }
    - { requirement: 'Obține $I_3=0{,}6$ A.', maxPoints: 1 }
  modelAnswer: |-
    Gruparea paralel are $R_{23}=600/50=12\ \Omega$.
    $$I=\frac{36}{10+12+2}=1{,}5\ \mathrm A$$
    Tensiunea pe ea este $R_{23}I=18$ V, deci $I_3=18/30=0{,}6$ A.
  explanation: Restrângi circuitul ca să afli curentul total, apoi revii la ramuri, care au aceeași tensiune.
- id: phys-grouping-14
  lessonId: phys-grouping
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Domeniul de măsurare al unui voltmetru se extinde legând un rezistor în paralel cu aparatul.
  answer: false
  explanation: În paralel, voltmetrul ar primi tot întreaga tensiune. Rezistența adițională se leagă în serie, ca să preia o parte din ea.
- id: phys-grouping-15
  lessonId: phys-grouping
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un ampermetru cu rezistența de $1{,}8\ \Omega$ măsoară cel mult 0,5 A. Ce șunt îi permite să măsoare până la 5 A?
  answer: $0{,}2\ \Omega$
  distractors:
    - { text: '$0{,}18\ \Omega$', feedback: 'Ai împărțit la $n$, nu la $n-1$.' }
    - { text: '$16{,}2\ \Omega$', feedback: 'Ai folosit formula rezistenței adiționale.' }
    - { text: '$0{,}4\ \Omega$', feedback: 'La curentul prin șunt se împarte tensiunea, nu rezistența aparatului.' }
  explanation: Tensiunea maximă pe aparat este de 0,9 V. Prin șunt trebuie să treacă 4,5 A, deci rezistența lui este $0{,}9/4{,}5=0{,}2\ \Omega$.
- id: phys-grouping-16
  lessonId: phys-grouping
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un voltmetru cu rezistența de $2\ \mathrm{k}\Omega$ este legat în serie cu o rezistență adițională de $10\ \mathrm{k}\Omega$. Tensiunea pe voltmetru este de 7 V. Cât este tensiunea pe întreaga grupare, în volți?
  blanks:
    - { kind: number, value: '42', unit: V }
  explanation: Rezistența adițională este de cinci ori mai mare, deci preia 35 V. Împreună cu cei 7 V de pe aparat, obții 42 V.

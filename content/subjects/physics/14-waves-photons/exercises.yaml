- id: phys-interference-01
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce condiții definesc două unde luminoase coerente?
  answer: aceeași frecvență și diferență de fază constantă
  distractors:
    - { text: aceeași intensitate și diferență de fază variabilă, feedback: O diferență de fază variabilă șterge franjele. }
    - { text: aceeași amplitudine și frecvențe diferite, feedback: La frecvențe diferite diferența de fază se schimbă în timp. }
    - { text: aceeași viteză și direcții de propagare paralele, feedback: Acestea nu fixează diferența de fază. }
  explanation: Numai așa maximele și minimele rămân în aceleași locuri și pot fi observate.
- id: phys-interference-02
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum arată franja centrală a unui dispozitiv Young iluminat cu lumină albă?
  answer: luminoasă și albă
  distractors:
    - { text: luminoasă și roșie, feedback: În centru au maxim și celelalte culori. }
    - { text: luminoasă și violetă, feedback: Violetul apare pe marginea interioară a maximelor laterale. }
    - { text: complet întunecată, feedback: Diferența de drum nulă dă un maxim. }
  explanation: În centru diferența de drum este nulă pentru orice lungime de undă, deci se suprapun maximele tuturor culorilor.
- id: phys-interference-03
  lessonId: phys-interference
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: În același dispozitiv Young, lumina roșie dă o interfranjă mai mare decât lumina albastră.
  answer: true
  explanation: Interfranja este proporțională cu lungimea de undă, care este mai mare pentru roșu.
- id: phys-interference-04
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un dispozitiv Young are fantele la 0,5 mm una de alta și ecranul la 2 m. Cât este interfranja pentru $\lambda=500$ nm?
  answer: 2 mm
  distractors:
    - { text: 1 mm, feedback: Ai dublat distanța dintre fante. }
    - { text: 4 mm, feedback: Ai folosit jumătate din distanța dintre fante. }
    - { text: '0,002 mm', feedback: Nu ai transformat distanța dintre fante în metri. }
  explanation: În $i=\lambda D/(2\ell)$ înlocuiești $2\ell=5\cdot10^{-4}$ m și obții $2\cdot10^{-3}$ m.
- id: phys-interference-05
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două surse coerente emit în fază lumină cu $\lambda=600$ nm. Pentru ce diferență de drum optic se obține un minim?
  answer: 1500 nm
  distractors:
    - { text: 1200 nm, feedback: Două lungimi de undă dau un maxim. }
    - { text: 1800 nm, feedback: Un număr impar de lungimi de undă întregi dă tot un maxim. }
    - { text: 150 nm, feedback: Un sfert de lungime de undă nu pune undele în opoziție de fază. }
  explanation: Minimul cere un număr impar de semilungimi de undă, iar $1500=5\cdot300$.
- id: phys-interference-06
  lessonId: phys-interference
  type: matching
  difficulty: 2
  points: 3
  prompt: Un dispozitiv Young aflat în aer are interfranja $i$. Asociază fiecare modificare cu noua interfranjă.
  pairs:
    - { left: dublezi distanța până la ecran, right: $2i$ }
    - { left: dublezi distanța dintre fante, right: $i/2$ }
    - { left: îl scufunzi în apă cu $n=4/3$, right: $3i/4$ }
    - { left: dublezi intensitatea sursei, right: $i$ }
  explanation: Într-un mediu de indice $n$, interfranja este $\lambda D/(2\ell n)$. Intensitatea schimbă doar strălucirea franjelor.
- id: phys-interference-07
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pe un ecran numeri cinci franje luminoase consecutive. Între centrele celor de la capete sunt 6 mm. Cât este interfranja?
  answer: 1,5 mm
  distractors:
    - { text: '1,2 mm', feedback: 'Ai împărțit la numărul franjelor, nu al intervalelor.' }
    - { text: '0,75 mm', feedback: Aceasta este distanța dintre un maxim și minimul vecin. }
    - { text: '3,0 mm', feedback: Aceasta este distanța de la franja din mijloc la una de la capăt. }
  explanation: Cinci franje delimitează patru interfranje, deci $i=6/4=1{,}5$ mm.
- id: phys-interference-08
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se întâmplă cu franjele unui dispozitiv Young aflat în aer dacă acoperi o fantă cu o lamă subțire de sticlă?
  answer: Se deplasează spre fanta acoperită.
  distractors:
    - { text: Se deplasează spre fanta liberă., feedback: Unda întârziată de lamă trebuie să aibă drumul geometric mai scurt. }
    - { text: Se îndesesc în jurul centrului., feedback: Interfranja scade doar dacă mediul umple tot spațiul până la ecran. }
    - { text: Se răresc în jurul centrului., feedback: 'Lama adaugă un drum optic constant, deci nu schimbă interfranja.' }
  explanation: Maximul central se mută acolo unde drumul geometric mai scurt compensează drumul optic adăugat de lamă.
- id: phys-interference-09
  lessonId: phys-interference
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: În punctul în care se formează maximul de interferență de ordinul 4, diferența de drum optic este de $2{,}2\cdot10^{-6}$ m. Cât este lungimea de undă, în nanometri?
  blanks:
    - { kind: number, value: '550', unit: nm }
  explanation: Din $\delta=k\lambda$ rezultă $\lambda=2200/4=550$ nm.
- id: phys-interference-10
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O undă luminoasă parcurge 6 mm prin sticlă ($n=1{,}5$), iar alta parcurge 6 mm prin aer ($n=1$). Cât este diferența drumurilor optice?
  answer: 3 mm
  distractors:
    - { text: 0 mm, feedback: Egale sunt doar drumurile geometrice. }
    - { text: 9 mm, feedback: Acesta este drumul optic prin sticlă. }
    - { text: 2 mm, feedback: Ai împărțit distanța la indice în loc să o înmulțești. }
  explanation: Drumurile optice sunt $1{,}5\cdot6=9$ mm și 6 mm, deci diferă cu 3 mm.
- id: phys-interference-11
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Interfranja este de 2 mm. Ce distanță separă maximul de ordinul 3 de a doua franjă întunecată aflată de cealaltă parte a maximului central?
  answer: 9 mm
  distractors:
    - { text: 3 mm, feedback: Ai așezat franjele de aceeași parte. }
    - { text: 11 mm, feedback: Ai folosit a treia franjă întunecată. }
    - { text: 10 mm, feedback: Ai folosit maximul de ordinul 2 în locul minimului. }
  explanation: Maximul este la $3i$ de centru, iar a doua franjă întunecată la $1{,}5i$. Distanța este $4{,}5i=9$ mm.
- id: phys-interference-12
  lessonId: phys-interference
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O foiță cu $n=1{,}5$, pusă în dreptul unei fante a unui dispozitiv Young din aer, mută maximul central în locul maximului de ordinul 6. Ce grosime are, dacă $\lambda=500$ nm?
  answer: $6\ \mu\mathrm m$
  distractors:
    - { text: $2\ \mu\mathrm m$, feedback: Ai folosit $n$ în loc de $n-1$. }
    - { text: $3\ \mu\mathrm m$, feedback: Acesta este drumul optic suplimentar. }
    - { text: $1\ \mu\mathrm m$, feedback: Această grosime mută figura cu o singură interfranjă. }
  explanation: Din $e(n-1)=6\lambda$ rezultă $e=6000$ nm, adică 6 micrometri.
- id: phys-interference-13
  lessonId: phys-interference
  type: structured
  difficulty: 3
  points: 4
  prompt: Un dispozitiv Young aflat în aer are $2\ell=1$ mm și $D=2$ m. Sursa, așezată pe axa de simetrie, emite simultan radiații cu $\lambda_1=450$ nm și $\lambda_2=600$ nm. Determinați, în milimetri, cea mai mică distanță nenulă față de maximul central la care se suprapun maxime ale celor două radiații.
  finalAnswer: { kind: number, value: '3.6', unit: mm }
  rubric:
    - { requirement: 'Scrie $k_1\lambda_1=k_2\lambda_2$, găsește ordinele 4 și 3 și exprimă poziția maximului.', maxPoints: 3 }
    - { requirement: 'Obține $x=3{,}6$ mm.', maxPoints: 1 }
  modelAnswer: |-
    Maximele coincid când $k_1\lambda_1=k_2\lambda_2$, adică $3k_1=4k_2$. Cele mai mici ordine nenule sunt $k_1=4$ și $k_2=3$.
    $$x=\frac{k_1\lambda_1D}{2\ell}=3{,}6\ \mathrm{mm}$$
  explanation: Interfranjele sunt de 0,9 mm și 1,2 mm. Cauți cea mai mică distanță care le cuprinde pe amândouă de un număr întreg de ori.
- id: phys-photoelectric-01
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce constă efectul fotoelectric extern?
  answer: Un corp iluminat emite electroni.
  distractors:
    - { text: Un corp încălzit emite electroni., feedback: Aceasta este emisia termoelectronică. }
    - { text: Un corp parcurs de curent emite fotoni., feedback: În efectul fotoelectric fotonii sunt absorbiți. }
    - { text: Un corp iluminat emite protoni., feedback: Protonii rămân legați în nuclee. }
  explanation: Electronii absorb fotoni și primesc energia necesară ca să părăsească materialul.
- id: phys-photoelectric-02
  lessonId: phys-photoelectric
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare expresie din studiul efectului fotoelectric cu semnificația ei.
  pairs:
    - { left: $h\nu$, right: energia fotonului incident }
    - { left: $h\nu_0$, right: lucrul de extracție }
    - { left: $eU_s$, right: energia cinetică maximă }
    - { left: $c/\nu_0$, right: lungimea de undă de prag }
  explanation: Ecuația lui Einstein se poate scrie $h\nu=h\nu_0+eU_s$, iar la prag $\lambda_0=c/\nu_0$.
- id: phys-photoelectric-03
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: O celulă produce efect fotoelectric. Ce mărime se dublează dacă dublezi fluxul radiației, la aceeași frecvență?
  answer: intensitatea curentului de saturație
  distractors:
    - { text: tensiunea de stopare a electronilor, feedback: Ea depinde de frecvență și de material. }
    - { text: energia fiecărui foton incident, feedback: Energia fotonului depinde doar de frecvență. }
    - { text: lucrul mecanic de extracție, feedback: Acesta este o caracteristică a catodului. }
  explanation: De două ori mai mulți fotoni extrag de două ori mai mulți electroni în fiecare secundă.
- id: phys-photoelectric-04
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce energie are un foton cu $\lambda=600$ nm în vid? Se dau $h=6{,}6\cdot10^{-34}$ J·s și $c=3\cdot10^8$ m/s.
  answer: $3{,}3\cdot10^{-19}$ J
  distractors:
    - { text: '$3{,}3\cdot10^{-28}$ J', feedback: Ai lăsat lungimea de undă în nanometri. }
    - { text: '$1{,}1\cdot10^{-27}$ J', feedback: Ai omis viteza luminii. }
    - { text: '$4{,}0\cdot10^{-40}$ J', feedback: Ai pus lungimea de undă în locul frecvenței. }
  explanation: Frecvența este $c/\lambda=5\cdot10^{14}$ Hz, iar energia este $h\nu=3{,}3\cdot10^{-19}$ J.
- id: phys-photoelectric-05
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un catod are lungimea de undă de prag de 500 nm. Care fascicul produce efect fotoelectric?
  answer: unul slab, de 420 nm
  distractors:
    - { text: 'unul intens, de 650 nm', feedback: Numărul mare de fotoni nu compensează energia lor prea mică. }
    - { text: 'unul slab, de 540 nm', feedback: Lungimea de undă trebuie să fie sub cea de prag. }
    - { text: 'unul intens, de 1000 nm', feedback: Acești fotoni au doar jumătate din energia necesară. }
  explanation: Condiția $\nu\ge\nu_0$ înseamnă $\lambda\le\lambda_0$, oricare ar fi fluxul.
- id: phys-photoelectric-06
  lessonId: phys-photoelectric
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Graficele energiei cinetice maxime a fotoelectronilor în funcție de frecvență, pentru două metale diferite, sunt paralele.
  answer: true
  explanation: În $E_{c,\max}=h\nu-L$, panta este constanta lui Planck, aceeași pentru orice metal.
- id: phys-photoelectric-07
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Fotoni de 5 eV cad pe un metal cu lucrul de extracție de 2 eV. Cât este modulul tensiunii de stopare?
  answer: 3 V
  distractors:
    - { text: 7 V, feedback: Lucrul de extracție se scade din energia fotonului. }
    - { text: 5 V, feedback: Ai neglijat lucrul de extracție. }
    - { text: 2 V, feedback: 'Tensiunea de stopare măsoară energia cinetică, nu lucrul de extracție.' }
  explanation: Energia cinetică maximă este de 3 eV, deci electronii sunt opriți de 3 V.
- id: phys-photoelectric-08
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce expresie are panta graficului tensiunii de stopare în funcție de frecvența radiației?
  answer: $h/e$
  distractors:
    - { text: $e/h$, feedback: Ai inversat axele graficului. }
    - { text: $L/e$, feedback: Acesta este modulul termenului liber. }
    - { text: $L/h$, feedback: Aceasta este frecvența de prag. }
  explanation: Din $eU_s=h\nu-L$, coeficientul frecvenței în expresia tensiunii este $h/e$.
- id: phys-photoelectric-09
  lessonId: phys-photoelectric
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un metal are lucrul de extracție de $4{,}4\cdot10^{-19}$ J. Cât este lungimea de undă de prag, în nanometri? Se dau $h=6{,}6\cdot10^{-34}$ J·s și $c=3\cdot10^8$ m/s.
  blanks:
    - { kind: number, value: '450', unit: nm }
  explanation: La prag, $\lambda_0=hc/L$, adică $4{,}5\cdot10^{-7}$ m.
- id: phys-photoelectric-10
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un fascicul laser de 2 mW este format din fotoni cu energia de $4\cdot10^{-19}$ J. Câți fotoni transportă în 10 s?
  answer: $5\cdot10^{16}$
  distractors:
    - { text: '$5\cdot10^{15}$', feedback: Acesta este numărul dintr-o singură secundă. }
    - { text: '$5\cdot10^{19}$', feedback: Nu ai transformat puterea în wați. }
    - { text: '$5\cdot10^{14}$', feedback: Ai împărțit puterea la durată în loc să o înmulțești. }
  explanation: Energia totală este $P\,\Delta t=0{,}02$ J. O împarți la energia unui foton.
- id: phys-photoelectric-11
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Frecvența radiației care cade pe un catod crește de la $2\nu_0$ la $5\nu_0$, unde $\nu_0$ este frecvența de prag. De câte ori crește viteza maximă a fotoelectronilor?
  answer: de 2 ori
  distractors:
    - { text: de 4 ori, feedback: De atâtea ori crește energia cinetică. }
    - { text: 'de 2,5 ori', feedback: Viteza nu este proporțională cu frecvența. }
    - { text: de 16 ori, feedback: Ai ridicat raportul energiilor la pătrat în loc să extragi radicalul. }
  explanation: Energia cinetică maximă crește de la $h\nu_0$ la $4h\nu_0$, deci viteza crește de $\sqrt4=2$ ori.
- id: phys-photoelectric-12
  lessonId: phys-photoelectric
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Când frecvența radiației se dublează, energia cinetică maximă a fotoelectronilor crește de la 1 eV la 5 eV. Cât este lucrul de extracție?
  answer: 3 eV
  distractors:
    - { text: 4 eV, feedback: Aceasta este energia inițială a unui foton. }
    - { text: 8 eV, feedback: Aceasta este energia finală a unui foton. }
    - { text: 5 eV, feedback: Ai adunat energia cinetică la energia fotonului. }
  explanation: Scazi cele două ecuații ale lui Einstein și obții $h\nu=4$ eV. Atunci $L=4-1=3$ eV.
- id: phys-photoelectric-13
  lessonId: phys-photoelectric
  type: structured
  difficulty: 2
  points: 4
  prompt: Catodul unei celule fotoelectrice are frecvența de prag de $6\cdot10^{14}$ Hz și este iluminat cu o radiație cu $\lambda=300$ nm. Calculați modulul tensiunii de stopare, în volți, cu două zecimale. Se dau $h=6{,}6\cdot10^{-34}$ J·s, $c=3\cdot10^8$ m/s și $e=1{,}6\cdot10^{-19}$ C.
  finalAnswer: { kind: number, value: '1.65', unit: V }
  rubric:
    - { requirement: Scrie $\nu=c/\lambda$ și $h\nu=h\nu_0+eU_s$., maxPoints: 3 }
    - { requirement: 'Obține $U_s=1{,}65$ V.', maxPoints: 1 }
  modelAnswer: |-
    Frecvența radiației este $\nu=c/\lambda=10^{15}$ Hz. Din ecuația lui Einstein:
    $$\begin{aligned}eU_s&=h(\nu-\nu_0)\\&=2{,}64\cdot10^{-19}\ \mathrm J\\U_s&=1{,}65\ \mathrm V\end{aligned}$$
  explanation: Numai partea din energia fotonului care depășește lucrul de extracție devine energie cinetică.

- id: econ-property-01
  lessonId: econ-property
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce atribut al proprietății exerciți când îți donezi bicicleta?
  answer: Dispoziția
  distractors:
    - text: Folosința
      feedback: Folosința înseamnă să utilizezi bunul.
    - text: Posesiunea
      feedback: Posesiunea înseamnă să stăpânești bunul, nu să îl înstrăinezi.
    - text: Uzufructul
      feedback: Uzufructul privește roadele și veniturile aduse de bun.
  explanation: Dispoziția este dreptul de a hotărî soarta bunului, inclusiv prin vânzare sau donație.
- id: econ-property-02
  lessonId: econ-property
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Cum se numește trecerea unei întreprinderi din proprietatea statului în cea a unor particulari, prin vânzare?
  blanks:
    - { kind: text, value: privatizare, alternatives: [privatizarea] }
  explanation: Privatizarea este operația inversă naționalizării.
- id: econ-property-03
  lessonId: econ-property
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este temelia liberei inițiative?
  answer: Proprietatea privată
  distractors:
    - text: Planificarea centralizată
      feedback: Planul central înlocuiește deciziile agenților economici.
    - text: Proprietatea publică
      feedback: Asupra bunurilor publice decid autoritățile.
    - text: Profitul garantat
      feedback: Libera inițiativă presupune risc, nu garanții de câștig.
  explanation: Poți decide liber ce faci cu resursele numai dacă dispui de ele și suporți urmările.
- id: econ-property-06
  lessonId: econ-property
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce înseamnă pluralismul formelor de proprietate?
  answer: Coexistența proprietății private, publice și mixte
  distractors:
    - text: Împărțirea egală a bunurilor între stat și particulari
      feedback: Formele coexistă, dar nu trebuie să aibă ponderi egale.
    - text: Deținerea mai multor bunuri de aceeași persoană
      feedback: Pluralismul privește formele de proprietate, nu numărul bunurilor.
    - text: Exercitarea tuturor atributelor de către titular
      feedback: Ai confundat formele proprietății cu atributele ei.
  explanation: Într-o economie de piață există simultan mai multe forme de proprietate, dintre care predomină cea privată.
- id: econ-property-04
  lessonId: econ-property
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare formă de proprietate cu exemplul potrivit.
  pairs:
    - { left: privată individuală, right: atelierul unui singur meșter }
    - { left: privată asociativă, right: cooperativa a zece fermieri }
    - { left: publică, right: un drum național }
    - { left: mixtă, right: o firmă deținută de stat și de particulari }
  explanation: Forma de proprietate se stabilește după titular, care poate fi un particular, mai mulți particulari, statul sau statul împreună cu particulari.
- id: econ-property-05
  lessonId: econ-property
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce drept asupra unui spațiu comercial dobândește firma care îl ia cu chirie?
  answer: Să îl folosească pe durata contractului
  distractors:
    - text: Să îl vândă la prețul pieței
      feedback: Dreptul de dispoziție rămâne la proprietar.
    - text: Să îl ipotecheze pentru un credit
      feedback: Ipotecarea ține de dispoziție, pe care chiriașul nu o are.
    - text: Să îl păstreze după expirarea contractului
      feedback: Închirierea transmite atribute doar temporar.
  explanation: Închirierea transmite temporar folosința, în schimbul chiriei, fără să schimbe proprietarul.
- id: econ-property-07
  lessonId: econ-property
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Hotărârea unui întreprinzător de a-și închide legal afacerea este o manifestare a liberei inițiative.
  answer: true
  explanation: Libera inițiativă cuprinde și dreptul de a restrânge sau de a înceta o activitate.
- id: econ-property-08
  lessonId: econ-property
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care trăsătură este specifică economiei de comandă?
  answer: Producția și prețurile sunt stabilite prin plan central.
  distractors:
    - text: Statul încasează impozite de la firme și de la cetățeni.
      feedback: Impozitele există și în economia de piață.
    - text: Unele bunuri se află în proprietate publică.
      feedback: Proprietatea publică există și în economia de piață.
    - text: Firmele concurează pentru cumpărători.
      feedback: Concurența caracterizează economia de piață.
  explanation: În economia de comandă, autoritatea centrală hotărăște ce, cât, cum și pentru cine se produce.
- id: econ-property-09
  lessonId: econ-property
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce îl deosebește pe întreprinzător de un director angajat?
  answer: Inițiază afacerea și îi suportă riscul.
  distractors:
    - text: Coordonează zilnic munca altor oameni.
      feedback: Și un director angajat coordonează oameni.
    - text: Primește un venit stabilit prin contract.
      feedback: Venitul contractual este salariul; profitul este nesigur.
    - text: Are studii economice superioare.
      feedback: Calitatea de întreprinzător nu depinde de diplomă.
  explanation: Întreprinzătorul angajează resurse pe propria răspundere. Lui îi revin atât profitul, cât și pierderea.
- id: econ-property-10
  lessonId: econ-property
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O societate comercială a cumpărat un camion, pe care îl conduce un șofer angajat. Cine sau ce este subiectul proprietății?
  answer: Societatea comercială
  distractors:
    - text: Camionul cumpărat
      feedback: Camionul este obiectul proprietății.
    - text: Șoferul angajat
      feedback: Șoferul lucrează cu bunul, fără să fie proprietar.
    - text: Producătorul camionului
      feedback: Prin vânzare, el a transmis toate atributele proprietății.
  explanation: Subiectul este titularul dreptului de proprietate, aici o persoană juridică.
- id: econ-property-11
  lessonId: econ-property
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Statul, unic acționar al unei companii, vinde unor particulari 30% dintre acțiuni. Ce formă de proprietate rezultă?
  answer: Mixtă
  distractors:
    - text: Exclusiv publică
      feedback: Statul rămâne majoritar, dar nu mai este singurul proprietar.
    - text: Privată asociativă
      feedback: Pentru aceasta, toți acționarii ar trebui să fie particulari.
    - text: Privată individuală
      feedback: Compania nu aparține unei singure persoane.
  explanation: Capitalul aparține acum și statului, și unor particulari, deci proprietatea este mixtă.
- id: econ-property-12
  lessonId: econ-property
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Dana a plătit integral 5.000 de lei pentru 10% din acțiunile unei societăți, la a cărei conducere nu participă. Firma dă faliment cu datorii de 200.000 de lei. Cât poate pierde Dana, cel mult?
  answer: 5.000 de lei
  distractors:
    - text: 20.000 de lei
      feedback: Acționarul nu preia o cotă din datoriile societății.
    - text: 200.000 de lei
      feedback: Aceasta ar însemna răspundere nelimitată.
    - text: 500 de lei
      feedback: Ea poate pierde întregul aport, nu doar 10% din el.
  explanation: Acționarii răspund numai în limita aportului la capital. Restul averii lor nu acoperă datoriile firmei.
- id: econ-supply-01
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce relație exprimă legea ofertei?
  answer: Relația directă dintre preț și cantitatea oferită
  distractors:
    - text: Relația inversă dintre preț și cantitatea oferită
      feedback: Relația inversă cu prețul caracterizează cererea.
    - text: Relația directă dintre cost și cantitatea oferită
      feedback: Un cost mai mare reduce oferta.
    - text: Relația directă dintre venit și cantitatea cerută
      feedback: Această relație privește cererea de bunuri normale.
  explanation: Când celelalte condiții nu se schimbă, un preț mai mare îi determină pe producători să ofere mai mult.
- id: econ-supply-02
  lessonId: econ-supply
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Oferta unui bun este, de regulă, mai elastică pe termen scurt decât pe termen lung.
  answer: false
  explanation: Pe termen lung, firmele își pot schimba capacitățile de producție, deci reacționează mai puternic la preț.
- id: econ-supply-03
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: La un meci se pun în vânzare exact 8.000 de locuri, oricare ar fi prețul biletului. Cum este oferta?
  answer: Perfect inelastică
  distractors:
    - text: Perfect elastică
      feedback: Aceasta ar însemna o reacție nelimitată a cantității la preț.
    - text: Cu elasticitate unitară
      feedback: Numărul locurilor ar trebui să se schimbe în același procent cu prețul.
    - text: Elastică
      feedback: Numărul locurilor ar trebui să se schimbe procentual mai mult decât prețul.
  explanation: Cantitatea nu reacționează la preț, deci coeficientul de elasticitate este zero.
- id: econ-supply-04
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deplasează spre stânga curba ofertei de pâine?
  answer: Scumpirea făinii
  distractors:
    - text: Ieftinirea pâinii
      feedback: Prețul pâinii produce o contracție pe aceeași curbă.
    - text: Subvenționarea brutăriilor
      feedback: Subvențiile măresc oferta.
    - text: Scăderea populației
      feedback: Numărul cumpărătorilor este o condiție a cererii.
  explanation: Făina mai scumpă mărește costul, așa că brutăriile oferă mai puțin la fiecare preț.
- id: econ-supply-05
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Prețul crește de la 20 la 24 u.m., iar cantitatea oferită, de la 100 la 140 de bucăți. Cât este coeficientul de elasticitate a ofertei, calculat față de valorile inițiale?
  answer: '2'
  distractors:
    - text: '0,5'
      feedback: Ai pus modificarea prețului la numărător.
    - text: '10'
      feedback: Ai împărțit variațiile absolute.
    - text: '1,4'
      feedback: Acesta este doar raportul dintre cantitatea nouă și cea veche.
  explanation: Cantitatea crește cu 40%, iar prețul, cu 20%. Coeficientul este $40:20=2$.
- id: econ-supply-06
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Fermierii pot cultiva pe același teren porumb sau floarea-soarelui. Ce efect are scumpirea durabilă a florii-soarelui?
  answer: Oferta de porumb scade.
  distractors:
    - text: Oferta de porumb crește.
      feedback: Culturile concurează pentru teren, nu se obțin împreună.
    - text: Oferta de porumb nu se schimbă.
      feedback: Oferta depinde și de prețurile bunurilor care folosesc aceleași resurse.
    - text: Se oferă mai puțină floarea-soarelui.
      feedback: Un preț mai mare sporește cantitatea oferită.
  explanation: Fermierii mută teren către cultura devenită mai avantajoasă, deci rămâne mai puțin pentru porumb.
- id: econ-supply-07
  lessonId: econ-supply
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Pe o piață există doar două firme, cu ofertele $Q_A=3P-6$ și $Q_B=2P+4$, în bucăți. Câte bucăți se oferă pe piață la prețul $P=8$ u.m.?
  blanks:
    - { kind: number, value: '38' }
  explanation: Firma A oferă 18 bucăți, iar firma B, 20. Oferta pieței este suma lor, 38 de bucăți.
- id: econ-supply-08
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce împrejurare face oferta unui bun mai elastică în funcție de preț?
  answer: Bunul se poate depozita mult timp, cu costuri mici.
  distractors:
    - text: Bunul se alterează la câteva ore după obținere.
      feedback: Un bun perisabil trebuie vândut aproape la orice preț.
    - text: Utilajele lucrează deja la capacitatea maximă.
      feedback: Fără capacități libere, producția sporește greu.
    - text: Bunul are o pondere mare în bugetul familiei.
      feedback: Ponderea în buget influențează elasticitatea cererii.
  explanation: Cu stocuri ieftine, vânzătorul poate retrage marfa când prețul scade și o poate scoate pe piață când el crește.
- id: econ-supply-09
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Producătorii au silozuri și se așteaptă ca grâul să se scumpească mult peste două luni. Cum reacționează ei acum?
  answer: Stochează grâu, iar oferta prezentă scade.
  distractors:
    - text: Golesc silozurile, iar oferta prezentă crește.
      feedback: Așa ar reacționa dacă ar aștepta o ieftinire.
    - text: Stochează grâu, iar oferta prezentă crește.
      feedback: Grâul păstrat pentru mai târziu nu este oferit acum.
    - text: Vând la fel, căci prețul de azi este același.
      feedback: Așteptările deplasează curba ofertei.
  explanation: Amânarea vânzării promite un câștig mai mare, deci curba ofertei prezente se mută spre stânga.
- id: econ-supply-10
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Coeficientul de elasticitate a ofertei este 0,5. Cum trebuie să se modifice prețul pentru ca de la 400 de bucăți oferite să se ajungă la 460?
  answer: Să crească cu 30%
  distractors:
    - text: Să crească cu 7,5%
      feedback: Ai înmulțit modificarea cantității cu coeficientul, în loc să o împarți.
    - text: Să crească cu 15%
      feedback: Aceasta este modificarea cantității.
    - text: Să scadă cu 30%
      feedback: Prețul și cantitatea oferită se modifică în același sens.
  explanation: Cantitatea crește cu 15%, deci prețul trebuie să urce cu $15\%:0{,}5=30\%$.
- id: econ-supply-11
  lessonId: econ-supply
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Zerul rezultă din fabricarea brânzei. Cererea mai mare scumpește brânza. Ce se întâmplă pe piața zerului?
  answer: Curba ofertei se deplasează spre dreapta.
  distractors:
    - text: Curba ofertei se deplasează spre stânga.
      feedback: Zerul nu concurează cu brânza pentru resurse, ci se obține odată cu ea.
    - text: Cantitatea oferită crește pe aceeași curbă.
      feedback: O mișcare pe curbă ar fi provocată de prețul zerului.
    - text: Oferta rămâne neschimbată.
      feedback: Mai multă brânză înseamnă inevitabil și mai mult zer.
  explanation: Scumpirea produsului principal îi sporește producția, deci crește și oferta produsului secundar.
- id: econ-supply-12
  lessonId: econ-supply
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    La prețul de 50 u.m., o firmă vinde tot ce oferă și încasează 10.000 u.m. La prețul de 60 u.m., vinde din nou tot ce oferă și încasează 15.600 u.m. Condițiile ofertei nu s-au schimbat.

    1. Determină cele două cantități oferite.
    2. Scrie formula coeficientului de elasticitate a ofertei și calculează-l față de valorile inițiale. Acesta este rezultatul final.
    3. Precizează tipul de ofertă.
  finalAnswer: { kind: number, value: '1.5' }
  rubric:
    - requirement: Obține cantitățile de 200 și 260 de bucăți.
      maxPoints: 2
    - requirement: Scrie formula coeficientului de elasticitate a ofertei.
      maxPoints: 3
    - requirement: Obține valoarea 1,5.
      maxPoints: 2
    - requirement: Precizează că oferta este elastică.
      maxPoints: 2
  modelAnswer: |-
    1. $Q_0=10\,000:50=200$ de bucăți și $Q_1=15\,600:60=260$ de bucăți.
    2. $K_{eo/p}=\frac{\Delta\%Q}{\Delta\%P}$, unde $Q$ este cantitatea oferită, iar $P$, prețul. Cantitatea crește cu 30%, iar prețul, cu 20%, deci $K_{eo/p}=1{,}5$.
    3. Coeficientul depășește 1, deci oferta este elastică.
  explanation: Elasticitatea se calculează din cantități, nu din încasări. Află mai întâi cantitățile, împărțind încasările la preț.

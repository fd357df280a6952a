- id: econ-equilibrium-01
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce caracterizează prețul de echilibru al unei piețe?
  answer: Cantitatea cerută este egală cu cea oferită.
  distractors:
    - text: Numărul vânzătorilor este egal cu cel al cumpărătorilor.
      feedback: Se egalează cantitățile, nu numărul participanților.
    - text: Toți cei care au nevoie de bun îl pot cumpăra.
      feedback: Unii oameni nu pot plăti nici prețul de echilibru.
    - text: Toate firmele obțin același profit.
      feedback: Firmele pot avea costuri diferite.
  explanation: La prețul de echilibru nu există nici exces de cerere, nici exces de ofertă.
- id: econ-equilibrium-02
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce se întâmplă pe o piață liberă când prețul se află peste cel de echilibru?
  answer: Apare exces de ofertă, iar prețul tinde să scadă.
  distractors:
    - text: Apare exces de cerere, iar prețul tinde să crească.
      feedback: Aceasta este situația unui preț aflat sub echilibru.
    - text: Apare exces de ofertă, iar prețul tinde să crească.
      feedback: Marfa nevândută îi împinge pe vânzători să coboare prețul.
    - text: Apare exces de cerere, iar prețul tinde să scadă.
      feedback: La un preț ridicat se cere mai puțin decât se oferă.
  explanation: Prețul ridicat încurajează vânzătorii și descurajează cumpărătorii. Stocurile rămase împing prețul în jos.
- id: econ-equilibrium-03
  lessonId: econ-equilibrium
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare schimbare de pe piață cu efectul ei asupra echilibrului, când cealaltă curbă rămâne pe loc.
  pairs:
    - { left: cererea crește, right: prețul și cantitatea cresc }
    - { left: cererea scade, right: prețul și cantitatea scad }
    - { left: oferta crește, right: 'prețul scade, cantitatea crește' }
    - { left: oferta scade, right: 'prețul crește, cantitatea scade' }
  explanation: Cantitatea urmează sensul curbei care se deplasează. Prețul merge în același sens cu cererea și în sens opus ofertei.
- id: econ-equilibrium-04
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cererea este $Q_C=90-2P$, iar oferta este $Q_O=10+3P$. Cât este prețul de echilibru?
  answer: 16 u.m.
  distractors:
    - text: 20 u.m.
      feedback: Ai adunat termenii liberi, în loc să îi scazi.
    - text: 58 u.m.
      feedback: Valoarea 58 este cantitatea de echilibru.
    - text: 80 u.m.
      feedback: Ai scăzut coeficienții prețului, în loc să îi aduni.
  explanation: Din $90-2P=10+3P$ rezultă $5P=80$, deci $P=16$ u.m.
- id: econ-equilibrium-05
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: La un anumit preț se cer 700 de bucăți și se oferă 450. Câte bucăți se pot vinde, cel mult, la acest preț?
  answer: '450'
  distractors:
    - text: '700'
      feedback: Nu se poate cumpăra mai mult decât se oferă.
    - text: '250'
      feedback: Acesta este excesul de cerere.
    - text: '575'
      feedback: Vânzările nu sunt media celor două cantități.
  explanation: În afara echilibrului se vinde cea mai mică dintre cantitatea cerută și cea oferită.
- id: econ-equilibrium-06
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Statul plafonează chiriile sub nivelul de echilibru. Ce efect este de așteptat?
  answer: Se caută mai multe locuințe decât se oferă spre închiriere.
  distractors:
    - text: Multe locuințe oferite rămân fără doritori.
      feedback: Surplusul apare la un preț aflat peste echilibru.
    - text: Proprietarii scot mai multe locuințe la închiriat.
      feedback: La un preț mai mic, cantitatea oferită scade.
    - text: Toți doritorii găsesc o locuință mai ieftină.
      feedback: Locuințele oferite nu ajung pentru toți doritorii.
  explanation: Chiria mică mărește cantitatea cerută și o reduce pe cea oferită, deci apare penurie.
- id: econ-equilibrium-07
  lessonId: econ-equilibrium
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un preț minim legal de 8 lei produce exces de ofertă pe o piață al cărei preț de echilibru este de 10 lei.
  answer: false
  explanation: Prețul de 10 lei respectă deja limita, deci piața rămâne în echilibru. Un preț minim are efect numai peste prețul de echilibru.
- id: econ-equilibrium-08
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Prin ce măsură poate statul să ieftinească laptele fără să creeze penurie?
  answer: Acordă producătorilor o subvenție pentru fiecare litru.
  distractors:
    - text: Fixează un preț maxim sub cel de echilibru.
      feedback: Plafonul ieftinește laptele, dar produce exces de cerere.
    - text: Introduce o taxă pentru fiecare litru vândut.
      feedback: Taxa reduce oferta și ridică prețul.
    - text: Limitează cantitatea de lapte importată.
      feedback: O ofertă mai mică duce la un preț mai mare.
  explanation: Subvenția deplasează oferta spre dreapta. Noul echilibru are un preț mai mic și o cantitate mai mare.
- id: econ-equilibrium-09
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prețul de echilibru al cafelei a crescut, iar cantitatea de echilibru a scăzut. Care eveniment explică, singur, ambele schimbări?
  answer: Un îngheț a distrus o parte din plantații.
  distractors:
    - text: Un studiu a făcut cafeaua mai populară.
      feedback: Cererea mai mare ar fi ridicat și cantitatea.
    - text: Mulți consumatori au trecut de la cafea la ceai.
      feedback: Cererea mai mică ar fi coborât și prețul.
    - text: O tehnologie nouă a ieftinit recoltarea.
      feedback: Oferta mai mare ar fi coborât prețul și ar fi ridicat cantitatea.
  explanation: Un preț mai mare însoțit de o cantitate mai mică arată o scădere a ofertei.
- id: econ-equilibrium-10
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cererea și oferta de biciclete cresc în același timp. Ce se poate afirma sigur despre noul echilibru?
  answer: Cantitatea este mai mare.
  distractors:
    - text: Prețul este mai mare.
      feedback: Prețul crește numai dacă sporul cererii îl depășește pe cel al ofertei.
    - text: Prețul rămâne neschimbat.
      feedback: Aceasta se întâmplă numai dacă deplasările se compensează exact.
    - text: Prețul este mai mic.
      feedback: Prețul scade numai dacă oferta crește mai mult decât cererea.
  explanation: Ambele deplasări măresc cantitatea, dar împing prețul în sensuri opuse.
- id: econ-equilibrium-11
  lessonId: econ-equilibrium
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Consolele de jocuri se ieftinesc datorită unor costuri mai mici. Ce se întâmplă pe piața jocurilor pentru console, dacă oferta lor are pantă pozitivă și nu se deplasează?
  answer: Cresc și prețul, și cantitatea de echilibru.
  distractors:
    - text: Scad și prețul, și cantitatea de echilibru.
      feedback: Așa ar reacționa piața unui bun substituibil.
    - text: Prețul scade, iar cantitatea de echilibru crește.
      feedback: Aceasta se întâmplă pe piața consolelor, unde a crescut oferta.
    - text: Prețul crește, iar cantitatea de echilibru scade.
      feedback: Acesta ar fi efectul unei oferte mai mici de jocuri.
  explanation: Bunurile sunt complementare. Mai multe console vândute măresc cererea de jocuri.
- id: econ-equilibrium-12
  lessonId: econ-equilibrium
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Pe o piață, cererea este $Q_C=200-4P$, iar oferta este $Q_O=20+2P$. Cantitățile sunt în bucăți, iar prețul, în u.m.

    1. Scrie condiția de echilibru și află prețul și cantitatea de echilibru.
    2. Statul fixează un preț maxim de 22 u.m. Precizează ce fel de exces apare și calculează-l. Mărimea lui, în bucăți, este rezultatul final.
  finalAnswer: { kind: number, value: '48' }
  rubric:
    - requirement: Scrie condiția de echilibru.
      maxPoints: 2
    - requirement: Obține prețul de 30 u.m. și cantitatea de 80 de bucăți, pentru câte 2 puncte.
      maxPoints: 4
    - requirement: Precizează că apare exces de cerere.
      maxPoints: 2
    - requirement: Calculează excesul de 48 de bucăți.
      maxPoints: 2
  modelAnswer: |-
    1. La echilibru, $Q_C=Q_O$. Din $200-4P=20+2P$ rezultă $P_e=30$ u.m. și $Q_e=80$ de bucăți.
    2. La prețul de 22 u.m. se cer 112 bucăți și se oferă 64. Apare un exces de cerere de $112-64=48$ de bucăți.
  explanation: Înlocuiește prețul impus în ambele funcții și scade cantitatea mai mică din cea mai mare.
- id: econ-competition-01
  lessonId: econ-competition
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare formă de piață cu participanții ei.
  pairs:
    - { left: monopol, right: un vânzător și mulți cumpărători }
    - { left: oligopol, right: câțiva vânzători și mulți cumpărători }
    - { left: monopson, right: mulți vânzători și un cumpărător }
    - { left: oligopson, right: mulți vânzători și câțiva cumpărători }
  explanation: „Mono-” înseamnă unul, iar „oligo-”, puțini. Terminația „-pol” privește vânzătorii, iar „-pson”, cumpărătorii.
- id: econ-competition-02
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce înseamnă atomicitatea unei piețe?
  answer: Participanții sunt mulți și niciunul nu poate influența prețul.
  distractors:
    - text: Produsele tuturor firmelor au însușiri identice.
      feedback: Aceasta este omogenitatea.
    - text: Participanții cunosc toate prețurile și calitățile.
      feedback: Aceasta este transparența.
    - text: Factorii de producție trec liber dintr-o ramură în alta.
      feedback: Aceasta este mobilitatea factorilor.
  explanation: Fiecare participant deține o parte neglijabilă din cerere sau din ofertă.
- id: econ-competition-03
  lessonId: econ-competition
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Câteva firme independente care se înțeleg să fixeze prețurile și să își împartă piața formează un {{1}}.
  blanks:
    - { kind: text, value: cartel, alternatives: [cartelul, oligopol cooperant] }
  explanation: Cartelul înlătură concurența dintre membrii săi și este interzis de lege.
- id: econ-competition-04
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care practică reprezintă concurență neloială?
  answer: Răspândirea unor informații false despre un rival
  distractors:
    - text: Reducerea prețului în urma scăderii costurilor proprii
      feedback: Avantajul obținut prin eficiență este loial.
    - text: Deschiderea unui magazin lângă cel al unui rival
      feedback: Alegerea amplasării ține de libera inițiativă.
    - text: Oferirea unei garanții mai lungi
      feedback: Serviciile mai bune sunt un mijloc loial de concurență.
  explanation: Denigrarea atrage clienți prin înșelare, nu printr-o ofertă mai bună.
- id: econ-competition-05
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-un oraș sunt sute de cafenele, fiecare cu stilul și rețetele sale, iar altele se deschid ușor. Ce formă are această piață?
  answer: Concurență monopolistică
  distractors:
    - text: Concurență perfectă
      feedback: Concurența perfectă cere produse identice.
    - text: Piață de oligopol
      feedback: Oligopolul are doar câțiva vânzători mari.
    - text: Piață de monopol
      feedback: Fiecare cafenea are mulți înlocuitori apropiați.
  explanation: Numărul mare de firme, intrarea ușoară și produsele diferențiate definesc concurența monopolistică.
- id: econ-competition-06
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce trăsătură deosebește oligopolul de celelalte forme de piață?
  answer: Fiecare firmă decide anticipând reacția câtorva rivale.
  distractors:
    - text: Fiecare firmă urmărește un profit cât mai mare.
      feedback: Profitul este urmărit pe orice piață.
    - text: Fiecare firmă preia prețul, fără să îl influențeze.
      feedback: Aceasta se întâmplă în concurența perfectă.
    - text: Fiecare firmă vinde aceluiași unic client.
      feedback: Un singur cumpărător înseamnă monopson.
  explanation: Firmele fiind puține și mari, decizia uneia le afectează vizibil pe celelalte. Ele sunt interdependente.
- id: econ-competition-07
  lessonId: econ-competition
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Chiar și o firmă aflată în situație de monopol trebuie să țină seama de cerere când își stabilește prețul.
  answer: true
  explanation: Monopolul poate alege prețul, dar cumpărătorii hotărăsc ce cantitate cumpără la acel preț.
- id: econ-competition-08
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O piață concurențială devine monopol, iar cererea și costurile rămân aceleași. Ce se întâmplă, de regulă?
  answer: Prețul crește, iar cantitatea vândută scade.
  distractors:
    - text: Prețul scade, iar cantitatea vândută crește.
      feedback: Acesta este efectul unei concurențe mai puternice.
    - text: Cresc atât prețul, cât și cantitatea vândută.
      feedback: La aceeași cerere, un preț mai mare reduce cantitatea cumpărată.
    - text: Scad atât prețul, cât și cantitatea vândută.
      feedback: Monopolul restrânge cantitatea tocmai ca să ridice prețul.
  explanation: Fără rivali, firma își mărește profitul vânzând mai puțin și mai scump.
- id: econ-competition-09
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este distribuția apei într-un oraș asigurată, de obicei, de o singură firmă?
  answer: O singură rețea costă mai puțin decât mai multe rețele paralele.
  distractors:
    - text: Apa de la robinet este un bun liber, care nu aduce încasări.
      feedback: Apa tratată și transportată este un bun economic.
    - text: Apa potabilă este protejată printr-un brevet de invenție.
      feedback: Bariera vine din costul rețelei, nu dintr-o invenție.
    - text: Într-un oraș există un singur cumpărător de apă.
      feedback: Cumpărătorii sunt numeroși; unic este vânzătorul.
  explanation: Costul fix al rețelei este foarte mare, iar dublarea ei ar ridica mult costul mediu. Este un monopol natural.
- id: econ-competition-10
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cumpărătorii de mașini la mâna a doua nu cunosc defectele pe care vânzătorii le știu. Ce condiție a concurenței perfecte este încălcată prin această neștiință?
  answer: Transparența pieței
  distractors:
    - text: Atomicitatea pieței
      feedback: Numărul participanților poate rămâne foarte mare.
    - text: Mobilitatea factorilor
      feedback: Situația nu privește deplasarea muncii sau a capitalului.
    - text: Intrarea liberă
      feedback: Nimeni nu este împiedicat să vândă.
  explanation: Transparența cere ca toți participanții să fie pe deplin informați despre prețuri și calitate.
- id: econ-competition-11
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: În concurență perfectă, prețul este de 12 u.m. Costurile marginale ale primelor cinci unități produse de o firmă sunt 6, 8, 11, 14 și 18 u.m. Câte unități îi aduc profitul maxim?
  answer: '3'
  distractors:
    - text: '1'
      feedback: Prima unitate aduce cel mai mult, dar și următoarele două măresc profitul.
    - text: '4'
      feedback: A patra unitate costă 14 u.m. și aduce numai 12.
    - text: '5'
      feedback: Încasările ar fi maxime, dar ultimele două unități reduc profitul.
  explanation: Firma produce cât timp prețul acoperă costul marginal, adică până la a treia unitate inclusiv.
- id: econ-competition-12
  lessonId: econ-competition
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Firmele de pe o piață cu concurență perfectă obțin profituri peste cel normal. Ce urmează pe termen lung?
  answer: Intră firme noi, oferta crește și prețul scade.
  distractors:
    - text: Intră firme noi, cererea crește și prețul urcă.
      feedback: Firmele noi măresc oferta, nu cererea.
    - text: Firmele existente blochează intrarea altora.
      feedback: În concurența perfectă nu există bariere la intrare.
    - text: Unele firme pleacă, oferta scade și prețul urcă.
      feedback: Firmele pleacă atunci când au pierderi.
  explanation: Intrarea liberă sporește oferta până când profitul coboară la nivelul normal.

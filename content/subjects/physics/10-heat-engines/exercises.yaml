- id: phys-engines-01
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Din ce transformări este format ciclul Otto idealizat?
  answer: două adiabate și două izocore
  distractors:
    - { text: două adiabate și două izoterme, feedback: 'În timpul arderii temperatura crește, nu rămâne constantă.' }
    - { text: două izobare și două izocore, feedback: Compresia și detenta sunt adiabatice. }
    - { text: 'două adiabate, o izobară și o izocoră', feedback: Acesta este ciclul Diesel. }
  explanation: Compresia și detenta sunt adiabatice, iar căldura este primită și cedată la volum constant.
- id: phys-engines-02
  lessonId: phys-engines
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare timp al motorului Otto cu ceea ce se petrece în cilindru.
  pairs:
    - { left: timpul 1, right: intră amestecul carburant }
    - { left: timpul 2, right: amestecul este comprimat }
    - { left: timpul 3, right: gazele fierbinți împing pistonul }
    - { left: timpul 4, right: gazele arse sunt eliminate }
  explanation: Ordinea este admisie, compresie, aprindere și detentă, evacuare. Numai al treilea este timp motor.
- id: phys-engines-03
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce aprinde combustibilul într-un motor Diesel?
  answer: aerul încălzit prin comprimare rapidă
  distractors:
    - { text: scânteia electrică dată de bujie, feedback: Așa se aprinde amestecul în motorul Otto. }
    - { text: aerul încălzit prin destindere, feedback: Destinderea adiabatică răcește aerul. }
    - { text: frecarea pistonului de cilindru, feedback: 'Frecarea este o pierdere, nu mecanismul aprinderii.' }
  explanation: Comprimarea aproape adiabatică ridică temperatura aerului peste cea la care motorina se aprinde.
- id: phys-engines-04
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-un ciclu, un motor efectuează un lucru de 300 J și cedează căldura de 900 J. Ce randament are?
  answer: 25%
  distractors:
    - { text: 33%, feedback: Ai împărțit lucrul la căldura cedată. }
    - { text: 75%, feedback: Aceasta este partea cedată din căldura primită. }
    - { text: 50%, feedback: Ai scăzut lucrul din căldura cedată în loc să îl aduni. }
  explanation: Căldura primită este $300+900=1200$ J, deci $\eta=300/1200=25\%$.
- id: phys-engines-05
  lessonId: phys-engines
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: După fiecare ciclu complet, energia internă a gazului dintr-un motor termic scade cu valoarea lucrului efectuat.
  answer: false
  explanation: Gazul revine în aceeași stare, deci la aceeași energie internă. Lucrul provine din căldura primită.
- id: phys-engines-06
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: |-
    Ce lucru total efectuează gazul în ciclul 1–2–3–1 din figură?

    ![Ciclu triunghiular prin stările 1 (2 L, 100 kPa), 2 (2 L, 300 kPa) și 3 (6 L, 100 kPa)](figures/triangular-cycle.svg)
  answer: 400 J
  distractors:
    - { text: 800 J, feedback: Acesta este doar lucrul din destindere. }
    - { text: 1200 J, feedback: Ai luat lucrul de la comprimare cu semnul plus. }
    - { text: 0 J, feedback: 'Pe un ciclu este nulă variația energiei interne, nu lucrul.' }
  explanation: Lucrul este aria triunghiului cu catetele de 200 kPa și 4 L, adică 400 J.
- id: phys-engines-07
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce etapă a ciclului Diesel idealizat primește gazul căldură?
  answer: în destinderea izobară
  distractors:
    - { text: în comprimarea adiabatică, feedback: Aici gazul se încălzește primind lucru mecanic. }
    - { text: în destinderea adiabatică, feedback: Pe o adiabată nu se schimbă căldură. }
    - { text: în transformarea izocoră, feedback: Pe izocora ciclului Diesel gazul cedează căldură. }
  explanation: Motorina arde treptat, în timp ce pistonul se deplasează, la presiune constantă.
- id: phys-engines-08
  lessonId: phys-engines
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un motor cu randamentul de 30% primește 2 kJ în fiecare ciclu și parcurge 25 de cicluri pe secundă. Ce putere mecanică dezvoltă, în kilowați?
  blanks:
    - { kind: number, value: '15', unit: kW }
  explanation: Într-un ciclu efectuează 0,6 kJ, iar într-o secundă $25\cdot0{,}6=15$ kJ.
- id: phys-engines-09
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În timpul compresiei, volumul gazului dintr-un cilindru scade cu 450 cm³ și ajunge la 50 cm³. Cât este raportul de compresie?
  answer: '10'
  distractors:
    - { text: '9', feedback: Ai folosit variația volumului în locul volumului maxim. }
    - { text: '8', feedback: Ai scăzut cele două valori în loc să le aduni. }
    - { text: '0,1', feedback: Ai împărțit volumul minim la cel maxim. }
  explanation: Volumul maxim este de 500 cm³, deci $\varepsilon=500/50=10$.
- id: phys-engines-10
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un ciclu motor este format dintr-o încălzire izocoră, o destindere izotermă și o comprimare izobară. Pe ce etape primește gazul ideal căldură?
  answer: pe izocoră și pe izotermă
  distractors:
    - { text: numai pe izocoră, feedback: Și destinderea izotermă cere căldură. }
    - { text: pe izocoră și pe izobară, feedback: La comprimarea izobară gazul cedează căldură. }
    - { text: numai pe izotermă, feedback: Încălzirea izocoră se face prin căldură primită. }
  explanation: Pe izocoră, $Q=\Delta U>0$, iar pe izotermă, $Q=L>0$. Pe izobară gazul se răcește.
- id: phys-engines-11
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un motor cu randamentul de 25% dezvoltă 25 kW timp de o oră. Ce masă de combustibil cu puterea calorică de 45 MJ/kg consumă?
  answer: 8 kg
  distractors:
    - { text: 2 kg, feedback: Ai considerat că toată căldura devine lucru. }
    - { text: '0,5 kg', feedback: Ai înmulțit lucrul cu randamentul în loc să îl împarți. }
    - { text: 6 kg, feedback: Ai folosit doar căldura cedată. }
  explanation: Lucrul este de 90 MJ, deci căldura primită este de 360 MJ. Rezultă $m=360/45=8$ kg.
- id: phys-engines-12
  lessonId: phys-engines
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Într-un ciclu Otto, gazul ideal se încălzește izocor de la 600 K la 1600 K și se răcește izocor de la 800 K la 300 K. Ce randament are ciclul?
  answer: 50%
  distractors:
    - { text: 81%, feedback: Temperaturile extreme dau doar o limită a randamentului. }
    - { text: 33%, feedback: Ai împărțit lucrul la suma modulelor căldurilor. }
    - { text: 80%, feedback: Nu ai scăzut lucrul consumat la compresie. }
  explanation: Căldurile izocore sunt proporționale cu variațiile temperaturii, deci $\eta=1-500/1000$.
- id: phys-engines-13
  lessonId: phys-engines
  type: structured
  difficulty: 3
  points: 4
  prompt: Un gaz ideal cu $C_V=3R/2$ pornește din starea cu $p_1=100$ kPa și $V_1=2$ L. El este încălzit izocor până la $p_2=4p_1$, se destinde izoterm până la presiunea inițială, apoi revine izobar în starea inițială. Determinați randamentul ciclului, în procente, cu o zecimală. Considerați $\ln2\approx0{,}7$.
  finalAnswer: { kind: number, value: '25.7', unit: '%', tolerance: 0.1 }
  rubric:
    - { requirement: Calculează căldura primită și lucrul total și scrie $\eta=L/Q_p$., maxPoints: 3 }
    - { requirement: 'Obține $\eta\approx25{,}7\%$.', maxPoints: 1 }
  modelAnswer: |-
    Pe izotermă, volumul crește la $V_3=4V_1=8$ L.
    $$\begin{aligned}Q_{12}&=\tfrac32V_1\Delta p=900\ \mathrm J\\Q_{23}&=p_2V_1\ln4=1120\ \mathrm J\\L_{31}&=p_1(V_1-V_3)\\&=-600\ \mathrm J\end{aligned}$$
    Cum $L_{23}=Q_{23}$, lucrul total este de 520 J. Căldura primită este de 2020 J.
    Rezultă $\eta=520/2020\approx25{,}7\%$.
  explanation: Gazul primește căldură și pe izotermă. În lucrul total intră, cu semnul minus, comprimarea izobară.
- id: phys-second-law-01
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce determină randamentul unui ciclu Carnot?
  answer: temperaturile celor două surse
  distractors:
    - { text: natura substanței de lucru, feedback: Randamentul este același pentru orice substanță. }
    - { text: cantitatea de gaz din cilindru, feedback: Ea schimbă lucrul și căldura în același raport. }
    - { text: volumul maxim atins de gaz, feedback: Volumele nu apar în expresia finală a randamentului. }
  explanation: Conform teoremei lui Carnot, contează doar raportul temperaturilor absolute ale surselor.
- id: phys-second-law-02
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce ar face un perpetuum mobile de speța a II-a?
  answer: Ar produce ciclic lucru cu o singură sursă de căldură.
  distractors:
    - { text: Ar produce ciclic lucru fără să primească energie., feedback: Acesta ar fi un perpetuum mobile de speța I. }
    - { text: Ar răci un corp consumând lucru mecanic., feedback: Așa funcționează un frigider obișnuit. }
    - { text: Ar transforma tot lucrul primit în căldură., feedback: Frecarea face deja acest lucru. }
  explanation: O asemenea mașină ar conserva energia, dar ar contrazice formularea Thomson a principiului al II-lea.
- id: phys-second-law-03
  lessonId: phys-second-law
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Căldura poate fi transferată de la un corp rece la unul cald dacă se consumă lucru mecanic.
  answer: true
  explanation: Principiul al II-lea interzice doar trecerea de la sine. Frigiderul face acest transfer consumând lucru.
- id: phys-second-law-04
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce randament are un motor Carnot care funcționează între 327 °C și 87 °C?
  answer: 40%
  distractors:
    - { text: 73%, feedback: Ai folosit temperaturile în grade Celsius. }
    - { text: 60%, feedback: Nu ai scăzut raportul temperaturilor din 1. }
    - { text: 67%, feedback: Ai împărțit diferența la temperatura sursei reci. }
  explanation: În kelvini, $\eta=1-360/600=40\%$.
- id: phys-second-law-05
  lessonId: phys-second-law
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare etapă a ciclului Carnot cu ceea ce face gazul.
  pairs:
    - { left: destinderea izotermă, right: primește căldură }
    - { left: destinderea adiabatică, right: își micșorează temperatura }
    - { left: comprimarea izotermă, right: cedează căldură }
    - { left: comprimarea adiabatică, right: își mărește temperatura }
  explanation: Căldura se schimbă numai pe izoterme, iar temperatura variază numai pe adiabate.
- id: phys-second-law-06
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un motor primește 1000 J pe ciclu și funcționează între 400 K și 300 K. Ce lucru pe ciclu este posibil?
  answer: 200 J
  distractors:
    - { text: 330 J, feedback: Ai raportat diferența temperaturilor la sursa rece. }
    - { text: 750 J, feedback: Aceasta este cea mai mică valoare a căldurii cedate. }
    - { text: 1000 J, feedback: Un motor ciclic nu poate transforma toată căldura în lucru. }
  explanation: Randamentul nu poate depăși $1-300/400=25\%$, deci lucrul este de cel mult 250 J.
- id: phys-second-law-07
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care proces termodinamic poate fi considerat reversibil?
  answer: comprimarea cvasistatică, fără frecare
  distractors:
    - { text: destinderea liberă a unui gaz în vid, feedback: Gazul nu se strânge singur înapoi. }
    - { text: amestecarea lentă a două gaze diferite, feedback: Gazele nu se separă de la sine. }
    - { text: răcirea unui corp fierbinte în aer rece, feedback: Căldura nu se întoarce de la sine la corpul cald. }
  explanation: Un proces reversibil trece numai prin stări de echilibru și nu are pierderi prin frecare.
- id: phys-second-law-08
  lessonId: phys-second-law
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un motor Carnot are randamentul de 30%, iar sursa rece are 280 K. Ce temperatură are sursa caldă, în kelvini?
  blanks:
    - { kind: number, value: '400', unit: K }
  explanation: Raportul dintre temperatura sursei reci și cea a sursei calde este 0,7, deci obții $280/0{,}7=400$ K.
- id: phys-second-law-09
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce modificare mărește randamentul unui motor Carnot?
  answer: răcirea ambelor surse cu câte 20 K
  distractors:
    - { text: încălzirea ambelor surse cu câte 20 K, feedback: 'Diferența rămâne aceeași, dar se împarte la o temperatură mai mare.' }
    - { text: dublarea ambelor temperaturi absolute, feedback: Raportul temperaturilor nu se schimbă. }
    - { text: încălzirea sursei reci cu 20 K, feedback: Apropierea temperaturilor micșorează randamentul. }
  explanation: Randamentul este diferența temperaturilor împărțită la temperatura sursei calde. Diferența se păstrează, iar numitorul scade.
- id: phys-second-law-10
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-un ciclu, un frigider preia 300 J de la alimente și consumă un lucru de 100 J. Câtă căldură primește camera?
  answer: 400 J
  distractors:
    - { text: 200 J, feedback: Lucrul consumat se adaugă la căldura preluată. }
    - { text: 300 J, feedback: Ai omis energia primită ca lucru mecanic. }
    - { text: 100 J, feedback: Ai omis căldura preluată de la alimente. }
  explanation: Pe un ciclu, energia cedată este egală cu energia primită, $300+100=400$ J.
- id: phys-second-law-11
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Sursa caldă a unui motor Carnot are temperatura absolută triplă față de cea rece. Motorul efectuează 600 J pe ciclu. Cât este modulul căldurii cedate?
  answer: 300 J
  distractors:
    - { text: 900 J, feedback: Aceasta este căldura primită. }
    - { text: 200 J, feedback: 'Căldura cedată este o treime din cea primită, nu din lucru.' }
    - { text: 1200 J, feedback: Ai luat randamentul egal cu o treime. }
  explanation: Randamentul este $2/3$, deci motorul primește 900 J și cedează $900-600=300$ J.
- id: phys-second-law-12
  lessonId: phys-second-law
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Într-un ciclu Carnot între 500 K și 300 K, gazul ideal efectuează 1000 J în destinderea izotermă și 500 J în cea adiabatică. Cât este lucrul total pe ciclu?
  answer: 400 J
  distractors:
    - { text: 1500 J, feedback: Ai omis ambele comprimări. }
    - { text: 900 J, feedback: Ai omis comprimarea adiabatică. }
    - { text: 600 J, feedback: Acesta este modulul lucrului din comprimarea izotermă. }
  explanation: Căldura primită este egală cu lucrul destinderii izoterme, 1000 J. Cu randamentul de 40%, lucrul total este de 400 J.
- id: phys-second-law-13
  lessonId: phys-second-law
  type: structured
  difficulty: 3
  points: 4
  prompt: Un gaz ideal parcurge un ciclu format din două izobare, la 100 kPa și 250 kPa, și două izocore, la 2 L și 4 L. Determinați, în procente, randamentul unui motor Carnot care ar funcționa între temperaturile extreme atinse în acest ciclu.
  finalAnswer: { kind: number, value: '80', unit: '%' }
  rubric:
    - { requirement: 'Identifică stările cu temperaturi extreme și scrie $\eta_C=1-T_{\min}/T_{\max}$.', maxPoints: 3 }
    - { requirement: Obține $\eta_C=80\%$., maxPoints: 1 }
  modelAnswer: |-
    Temperatura este proporțională cu produsul $pV$. Cel mai mic este $100\cdot2=200$ J, iar cel mai mare este $250\cdot4=1000$ J.
    $$\eta_C=1-\frac{200}{1000}=80\%$$
  explanation: Nu ai nevoie de numărul de moli, deoarece se simplifică în raportul temperaturilor.

- id: econ-production-factors-01
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce este munca factorul activ și determinant al producției?
  answer: Pentru că îi pune în mișcare pe ceilalți factori
  distractors:
    - text: Pentru că are mereu costul cel mai mare
      feedback: În multe activități, costurile materiale le depășesc pe cele salariale.
    - text: Pentru că este singurul factor primar
      feedback: Și natura este un factor primar.
    - text: Pentru că nu poate fi deloc substituită
      feedback: Munca poate fi înlocuită parțial cu utilaje.
  explanation: Natura și capitalul produc bunuri economice numai prin activitatea conștientă a oamenilor.
- id: econ-production-factors-02
  lessonId: econ-production-factors
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare element folosit de o fermă cu categoria de factori din care face parte.
  pairs:
    - { left: terenul arabil, right: natură }
    - { left: combina, right: capital fix }
    - { left: motorina, right: capital circulant }
    - { left: activitatea tractoristului, right: muncă }
  explanation: Terenul este dat de natură, combina servește mai mulți ani, motorina se consumă dintr-odată, iar tractoristul muncește.
- id: econ-production-factors-03
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care element face parte dintre neofactorii de producție?
  answer: Informația
  distractors:
    - text: Pământul
      feedback: Pământul ține de natură, un factor tradițional.
    - text: Materia primă
      feedback: Materia primă este capital circulant.
    - text: O hală nouă
      feedback: O clădire, chiar nouă, este capital fix.
  explanation: Neofactorii sunt informația, tehnologiile și abilitatea întreprinzătorului.
- id: econ-production-factors-04
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care situație ilustrează uzura morală?
  answer: Un utilaj intact pierde valoare când apare un model mai bun.
  distractors:
    - text: Un utilaj nefolosit ruginește într-un depozit umed.
      feedback: Acțiunea agenților naturali produce uzură fizică.
    - text: Un utilaj își pierde precizia după ani de funcționare.
      feedback: Deteriorarea prin folosire este uzură fizică.
    - text: Un stoc de materie primă se alterează.
      feedback: Uzura privește capitalul fix, nu pe cel circulant.
  explanation: Uzura morală este deprecierea capitalului fix din cauza progresului tehnic.
- id: econ-production-factors-05
  lessonId: econ-production-factors
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Salariile muncitorilor fac parte din capitalul tehnic circulant al firmei.
  answer: false
  explanation: Salariile plătesc factorul muncă. Capitalul tehnic circulant cuprinde bunuri, precum materiile prime și combustibilul.
- id: econ-production-factors-06
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un utilaj de 60.000 u.m. se amortizează în 5 ani, în tranșe egale. Ce valoare rămâne de amortizat după 2 ani?
  answer: 36.000 u.m.
  distractors:
    - text: 24.000 u.m.
      feedback: Aceasta este valoarea deja amortizată.
    - text: 12.000 u.m.
      feedback: Aceasta este amortizarea unui singur an.
    - text: 48.000 u.m.
      feedback: Ai scăzut amortizarea pentru un singur an.
  explanation: Amortizarea anuală este de 12.000 u.m. În doi ani se recuperează 24.000 u.m., deci rămân 36.000 u.m.
- id: econ-production-factors-07
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În care caz crește producția pe cale intensivă?
  answer: Aceiași lucrători produc mai mult după un curs.
  distractors:
    - text: Aceiași lucrători fac zilnic două ore suplimentare.
      feedback: Mai multe ore înseamnă o cantitate mai mare de muncă.
    - text: Ferma cultivă încă o sută de hectare.
      feedback: Mărirea suprafeței este o cale extensivă.
    - text: Firma mai cumpără trei utilaje identice.
      feedback: Crește cantitatea de capital, nu eficiența lui.
  explanation: Creșterea intensivă vine din calitatea și eficiența factorilor, nu din cantitatea lor.
- id: econ-production-factors-08
  lessonId: econ-production-factors
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Într-un an, investiția brută a unei firme este de 900 u.m., iar amortizarea, de 350 u.m. Cât este investiția netă, în u.m.?
  blanks:
    - { kind: number, value: '550', unit: u.m. }
  explanation: Investiția netă este partea rămasă după înlocuirea capitalului uzat, $900-350=550$ u.m.
- id: econ-production-factors-09
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Fiecare autobuz aflat în cursă are nevoie de exact un șofer. Ce proprietate a factorilor de producție este ilustrată?
  answer: Complementaritatea
  distractors:
    - text: Substituibilitatea
      feedback: Un șofer în plus nu poate ține locul unui autobuz.
    - text: Divizibilitatea
      feedback: Exemplul nu privește împărțirea unui factor în unități mai mici.
    - text: Mobilitatea
      feedback: Mobilitatea este trecerea factorilor de la o întrebuințare la alta.
  explanation: Factorii sunt complementari când o cantitate dintr-unul cere o cantitate determinată din celălalt.
- id: econ-production-factors-10
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Amortizarea anuală a unei instalații este de 5.000 u.m., iar rata anuală a amortizării este de 12,5%. Care este valoarea inițială a instalației?
  answer: 40.000 u.m.
  distractors:
    - text: 62.500 u.m.
      feedback: Ai luat rata amortizării drept număr de ani.
    - text: 625 u.m.
      feedback: Ai aplicat rata la amortizare, nu la valoarea instalației.
    - text: 35.000 u.m.
      feedback: Aceasta este valoarea rămasă după primul an.
  explanation: O rată de 12,5% înseamnă 8 ani de amortizare, deci $K_f=8\cdot5\,000=40\,000$ u.m.
- id: econ-production-factors-11
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Capitalul tehnic utilizat într-un an este de 200.000 u.m., din care 60% este capital fix, amortizabil în 10 ani, în tranșe egale. Cât este capitalul consumat în acel an?
  answer: 92.000 u.m.
  distractors:
    - text: 80.000 u.m.
      feedback: Ai omis amortizarea capitalului fix.
    - text: 20.000 u.m.
      feedback: Ai amortizat și capitalul circulant, care se consumă integral.
    - text: 128.000 u.m.
      feedback: Ai inversat ponderile capitalului fix și circulant.
  explanation: Capitalul fix este de 120.000 u.m., cu amortizarea de 12.000 u.m. Adaugi capitalul circulant, de 80.000 u.m., și obții 92.000 u.m.
- id: econ-production-factors-12
  lessonId: econ-production-factors
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La aceeași producție, 3 roboți înlocuiesc 12 lucrători. Un lucrător costă 50 u.m. pe an. La ce cost anual al unui robot ar rămâne neschimbat costul total al firmei?
  answer: 200 u.m.
  distractors:
    - text: 600 u.m.
      feedback: Aceasta este economia de salarii adusă de toți cei trei roboți.
    - text: 12,5 u.m.
      feedback: Ai inversat raportul, ca și cum patru roboți ar înlocui un lucrător.
    - text: 450 u.m.
      feedback: Ai folosit diferența dintre numărul lucrătorilor și cel al roboților, nu raportul.
  explanation: Un robot înlocuiește 4 lucrători, care costă împreună 200 u.m. Acesta este pragul sub care costul total scade.
- id: econ-costs-01
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care cheltuială a unei croitorii este, pe termen scurt, un cost fix?
  answer: Chiria lunară plătită pentru atelier
  distractors:
    - text: Stofa folosită pentru costume
      feedback: Consumul de stofă crește odată cu producția.
    - text: Plata croitorilor, la bucată
      feedback: Plata la bucată depinde direct de producție.
    - text: Ambalajele produselor livrate
      feedback: Mai multe produse cer mai multe ambalaje.
  explanation: Chiria este aceeași, oricâte haine s-ar coase în atelier.
- id: econ-costs-02
  lessonId: econ-costs
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Pe termen scurt, costul total al unei firme care nu produce nimic este egal cu costul fix.
  answer: true
  explanation: La producție zero, costul variabil este zero, dar costul fix trebuie suportat în continuare.
- id: econ-costs-03
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este un cost implicit pentru proprietarul unei cafenele?
  answer: Chiria pe care ar fi putut-o încasa pentru propriul spațiu
  distractors:
    - text: Chiria pe care o plătește pentru un depozit
      feedback: O plată către altcineva este un cost explicit.
    - text: Dobânda pe care o plătește lunar băncii
      feedback: Dobânda plătită este un cost explicit.
    - text: Factura de cafea pe care o va achita luna viitoare
      feedback: O plată amânată rămâne un cost explicit.
  explanation: Costul implicit este venitul la care renunți folosindu-ți resursele proprii în afacere.
- id: econ-costs-04
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O firmă produce 50 de bucăți, cu un cost fix de 1.000 u.m. și un cost variabil mediu de 30 u.m. Cât este costul total?
  answer: 2.500 u.m.
  distractors:
    - text: 1.030 u.m.
      feedback: Ai adunat un cost global cu unul mediu.
    - text: 1.500 u.m.
      feedback: Acesta este numai costul variabil.
    - text: 51.500 u.m.
      feedback: Ai înmulțit și costul fix cu producția.
  explanation: Costul variabil este $30\cdot50=1\,500$ u.m. Împreună cu costul fix, obții 2.500 u.m.
- id: econ-costs-05
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Producția crește de la 40 la 60 de bucăți, iar costul total, de la 1.200 la 1.500 u.m. Cât este costul marginal?
  answer: 15 u.m.
  distractors:
    - text: 25 u.m.
      feedback: Acesta este noul cost total mediu.
    - text: 300 u.m.
      feedback: Nu ai împărțit sporul de cost la sporul de producție.
    - text: 5 u.m.
      feedback: Ai împărțit sporul de cost la întreaga producție.
  explanation: Împarți sporul de cost la sporul de producție, $C_{mg}=300:20=15$ u.m.
- id: econ-costs-06
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Costul variabil crește direct proporțional cu producția. Ce se întâmplă cu costul variabil mediu?
  answer: Rămâne constant.
  distractors:
    - text: Crește în același ritm.
      feedback: În același ritm crește costul variabil global, nu cel pe bucată.
    - text: Scade continuu.
      feedback: Costul fix mediu este cel care scade continuu.
    - text: Scade, apoi crește.
      feedback: Forma de U apare când costul variabil nu este proporțional cu producția.
  explanation: În raportul $CV:Q$, ambii termeni se înmulțesc cu același număr, deci raportul nu se schimbă.
- id: econ-costs-07
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Costul total mediu este de 20 u.m., iar următoarea bucată are un cost marginal de 14 u.m. Ce se întâmplă dacă firma o produce?
  answer: Costul total crește, iar costul total mediu scade.
  distractors:
    - text: Costul total scade, iar costul total mediu crește.
      feedback: O bucată în plus adaugă 14 u.m. la costul total.
    - text: Cresc și costul total, și costul total mediu.
      feedback: Media ar crește numai la un cost marginal de peste 20 u.m.
    - text: Scad și costul total, și costul total mediu.
      feedback: Costul marginal este pozitiv, deci costul total crește.
  explanation: Bucata suplimentară costă ceva, dar mai puțin decât media de până atunci, pe care o coboară.
- id: econ-costs-08
  lessonId: econ-costs
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: La o producție de 80 de bucăți, costul total mediu este de 25 u.m., iar costul variabil mediu, de 19 u.m. Cât este costul fix global, în u.m.?
  blanks:
    - { kind: number, value: '480', unit: u.m. }
  explanation: Costul fix mediu este $25-19=6$ u.m., deci $CF=6\cdot80=480$ u.m.
- id: econ-costs-09
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O firmă consumă materii prime de 500 u.m. și energie de 100 u.m., are o amortizare de 150 u.m. și plătește salarii de 250 u.m. Cât sunt costurile materiale, adică valoarea capitalului consumat?
  answer: 750 u.m.
  distractors:
    - text: 600 u.m.
      feedback: Ai omis amortizarea, care exprimă consumul de capital fix.
    - text: 500 u.m.
      feedback: Costurile materiale nu se reduc la materiile prime.
    - text: 1.000 u.m.
      feedback: Acesta este costul total, care include și salariile.
  explanation: Aduni capitalul circulant consumat și amortizarea, $500+100+150=750$ u.m.
- id: econ-costs-10
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pe termen scurt, producția crește cu 25%. Cum evoluează costul fix mediu?
  answer: Scade cu 20%.
  distractors:
    - text: Scade cu 25%.
      feedback: La mărimi invers proporționale, procentele de modificare nu sunt egale.
    - text: Crește cu 25%.
      feedback: Același cost fix se împarte la mai multe produse.
    - text: Nu se modifică.
      feedback: Constant rămâne costul fix global, nu cel mediu.
  explanation: Costul fix mediu ajunge la $1:1{,}25=0{,}8$ din valoarea inițială, deci scade cu 20%.
- id: econ-costs-11
  lessonId: econ-costs
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Salariile reprezintă 40% din costul total, iar restul sunt costuri materiale. Salariile cresc cu 25%, iar costurile materiale scad cu 10%. Cum evoluează costul total?
  answer: Crește cu 4%.
  distractors:
    - text: Crește cu 15%.
      feedback: Ai scăzut procentele fără să ții seama de ponderi.
    - text: Crește cu 10%.
      feedback: Ai omis scăderea costurilor materiale.
    - text: Crește cu 11%.
      feedback: Ai inversat ponderile celor două categorii de costuri.
  explanation: La un cost inițial de 100 u.m., salariile urcă de la 40 la 50, iar costurile materiale coboară de la 60 la 54. Totalul devine 104.
- id: econ-costs-12
  lessonId: econ-costs
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    O firmă produce 200 de bucăți, cu un cost total de 10.000 u.m., din care 30% este cost fix. Pe termen scurt, producția crește cu 50%, iar costul variabil crește direct proporțional cu ea.

    Scriind formulele și explicând notațiile, determină:

    1. noul cost variabil;
    2. costul marginal;
    3. noul cost total mediu, în u.m., care este rezultatul final.
  finalAnswer: { kind: number, value: '45', unit: u.m. }
  rubric:
    - requirement: Scrie formulele celor trei indicatori, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Explică notațiile din fiecare formulă, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Obține 10.500 u.m., 35 u.m. și 45 u.m., pentru câte 1 punct.
      maxPoints: 3
  modelAnswer: |-
    Notăm cu $Q$ producția și cu $CF$, $CV$, $CT$ costurile fix, variabil și total. Avem $CF=3\,000$ u.m., $CV_0=7\,000$ u.m. și $Q_1=300$ de bucăți.

    1. $CV_1=1{,}5\cdot CV_0=10\,500$ u.m.
    2. Costul marginal este $C_{mg}=\Delta CV:\Delta Q$, adică $3\,500:100=35$ u.m.
    3. Costul total mediu este $CTM_1=CT_1:Q_1$, adică $13\,500:300=45$ u.m.
  explanation: Pe termen scurt, costul fix rămâne de 3.000 u.m. Numai costul variabil se înmulțește cu 1,5.

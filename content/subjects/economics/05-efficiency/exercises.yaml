- id: econ-productivity-01
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce exprimă productivitatea globală?
  answer: Eficiența tuturor factorilor de producție folosiți
  distractors:
    - text: Producția totală obținută de firmă într-un an
      feedback: Producția este un rezultat, pe când productivitatea este un raport.
    - text: Eficiența muncii tuturor salariaților firmei
      feedback: Productivitatea muncii este parțială, căci privește un singur factor.
    - text: Sporul adus de ultima unitate de factor
      feedback: Aceasta este productivitatea marginală.
  explanation: Productivitatea globală raportează producția la toți factorii, exprimați în bani.
- id: econ-productivity-02
  lessonId: econ-productivity
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Orice creștere a producției unei firme înseamnă și o creștere a productivității muncii.
  answer: false
  explanation: Dacă volumul de muncă sporește mai repede decât producția, productivitatea muncii scade.
- id: econ-productivity-03
  lessonId: econ-productivity
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare modificare a unei mărimi economice cu indicele ei.
  pairs:
    - { left: crește cu 40%, right: 140% }
    - { left: scade cu 40%, right: 60% }
    - { left: se dublează, right: 200% }
    - { left: crește cu 200%, right: 300% }
  explanation: Indicele se obține adăugând modificarea procentuală, cu semnul ei, la 100%.
- id: econ-productivity-04
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce efect are creșterea productivității, la prețuri neschimbate ale factorilor?
  answer: Scade costul pe unitatea de produs.
  distractors:
    - text: Crește timpul de muncă pe unitatea de produs.
      feedback: Timpul pe produs evoluează în sens opus productivității muncii.
    - text: Scade oferta firmei la fiecare preț.
      feedback: Producția mai eficientă mărește oferta.
    - text: Crește consumul de factori pe produs.
      feedback: Același produs se obține cu mai puțini factori.
  explanation: Fiecare produs cere mai puțini factori, deci costul mediu scade.
- id: econ-productivity-05
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cinci lucrători, muncind câte 8 ore, ambalează împreună 1.200 de cutii. Câte cutii revin pe o oră de muncă a unui lucrător?
  answer: '30'
  distractors:
    - text: '240'
      feedback: Aceasta este producția unui lucrător în toate cele 8 ore.
    - text: '150'
      feedback: Aceasta este producția întregii echipe într-o oră.
    - text: '750'
      feedback: Ai înmulțit cu numărul lucrătorilor, în loc să împarți.
  explanation: S-au lucrat $5\cdot8=40$ de ore, deci productivitatea orară este $1\,200:40=30$ de cutii.
- id: econ-productivity-06
  lessonId: econ-productivity
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O firmă obține 900 de piese cu 30 de lucrători. De câți lucrători are nevoie pentru 1.440 de piese, dacă productivitatea medie a muncii crește cu 20%?
  blanks:
    - { kind: number, value: '40' }
  explanation: Productivitatea urcă de la 30 la 36 de piese pe lucrător, deci sunt necesari $1\,440:36=40$ de lucrători.
- id: econ-productivity-07
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Producția crește cu 20%, iar numărul lucrătorilor scade cu 20%. Cum se modifică productivitatea medie a muncii?
  answer: Crește cu 50%.
  distractors:
    - text: Crește cu 40%.
      feedback: Ai adunat procentele, în loc să împarți indicii.
    - text: Scade cu 4%.
      feedback: Ai înmulțit indicii, în loc să îi împarți.
    - text: Crește cu 150%.
      feedback: Indicele este 150%, deci creșterea este de 50%.
  explanation: Indicele productivității este $1{,}2:0{,}8=1{,}5$, adică 150%.
- id: econ-productivity-08
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce scade, de la un punct încolo, productivitatea marginală a muncii pe termen scurt?
  answer: Tot mai mulți lucrători folosesc același capital fix.
  distractors:
    - text: Produsele suplimentare se vând la prețuri mai mici.
      feedback: Prețul nu schimbă numărul de produse obținute de un lucrător.
    - text: Cheltuielile cu salariile devin tot mai mari.
      feedback: Salariile influențează costul, nu sporul fizic de producție.
    - text: Toți factorii cresc în aceeași proporție.
      feedback: Pe termen scurt, cel puțin un factor rămâne fix.
  explanation: Fiecărui lucrător nou îi revin mai puține utilaje și mai puțin spațiu, deci el adaugă mai puțin la producție.
- id: econ-productivity-09
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Productivitatea medie este de 25 de piese pe lucrător. Un nou angajat mărește producția cu 15 piese. Cum evoluează productivitatea medie?
  answer: Scade, dar rămâne peste 15 piese.
  distractors:
    - text: Crește, fiindcă producția a crescut.
      feedback: Media ar crește numai dacă sporul ar depăși 25 de piese.
    - text: Scade până la exact 15 piese.
      feedback: Cele 15 piese sunt productivitatea marginală, nu noua medie.
    - text: Rămâne la nivelul de 25 de piese.
      feedback: Media ar rămâne aceeași doar la un spor de 25 de piese.
  explanation: O productivitate marginală mai mică decât media coboară media, care ajunge între cele două valori.
- id: econ-productivity-10
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Numărul lucrătorilor crește de la 10 la 12, iar productivitatea medie, de la 40 la 45 de bucăți. Cât este productivitatea marginală a muncii, în bucăți pe lucrător?
  answer: '70'
  distractors:
    - text: '2,5'
      feedback: Ai folosit variația productivității medii în locul variației producției.
    - text: '140'
      feedback: Acesta este sporul de producție adus de ambii lucrători noi.
    - text: '5'
      feedback: Aceasta este creșterea productivității medii.
  explanation: Producția crește de la 400 la 540 de bucăți, deci $W_{mgL}=140:2=70$.
- id: econ-productivity-11
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Timpul de muncă necesar pentru o piesă scade de la 15 la 12 minute. Cum se modifică productivitatea orară?
  answer: Crește cu 25%.
  distractors:
    - text: Crește cu 20%.
      feedback: Cu 20% scade timpul, iar productivitatea este invers proporțională cu el.
    - text: Scade cu 20%.
      feedback: Un timp mai scurt pe piesă înseamnă o productivitate mai mare.
    - text: Crește cu 125%.
      feedback: Ai confundat indicele cu modificarea procentuală.
  explanation: Într-o oră se fac 5 piese în loc de 4, deci cu un sfert mai mult.
- id: econ-productivity-12
  lessonId: econ-productivity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Salariul mediu crește cu 10%, iar productivitatea muncii, cu 25%. Cum evoluează costul salarial pe unitatea de produs?
  answer: Scade cu 12%.
  distractors:
    - text: Scade cu 15%.
      feedback: Ai scăzut procentele, în loc să împarți indicii.
    - text: Crește cu 10%.
      feedback: Salariul mai mare se împarte acum la mai multe produse.
    - text: Crește cu 37,5%.
      feedback: Ai înmulțit indicii, în loc să îi împarți.
  explanation: Costul salarial pe produs este salariul împărțit la productivitate. Indicele lui este $1{,}1:1{,}25=0{,}88$.
- id: econ-profit-01
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce egalitate definește pragul de rentabilitate?
  answer: Încasările sunt egale cu costul total.
  distractors:
    - text: Încasările sunt egale cu costul fix.
      feedback: Costul variabil ar rămâne neacoperit.
    - text: Venitul marginal este egal cu costul marginal.
      feedback: Aceasta este condiția profitului maxim.
    - text: Costul fix este egal cu costul variabil.
      feedback: Această egalitate nu spune nimic despre încasări.
  explanation: La pragul de rentabilitate, firma nu are nici profit, nici pierdere.
- id: econ-profit-02
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care situație este o externalitate negativă?
  answer: Fumul unei fabrici strică recolta vecinilor, fără despăgubiri.
  distractors:
    - text: O fabrică plătește mai mult pentru materia primă importată.
      feedback: Acesta este un cost suportat chiar de firmă.
    - text: O fabrică pierde bani din cauza produselor cu defecte.
      feedback: Pierderea nu este suportată de terți.
    - text: Drumul făcut de o fabrică le folosește și sătenilor.
      feedback: Aceasta este o externalitate pozitivă.
  explanation: O externalitate negativă este un cost suportat de terți și necuprins în prețul produsului.
- id: econ-profit-03
  lessonId: econ-profit
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: O firmă vinde 120 de bucăți cu 15 u.m. bucata, iar costul total mediu este de 11 u.m. Cât este profitul brut total, în u.m.?
  blanks:
    - { kind: number, value: '480', unit: u.m. }
  explanation: Profitul unitar este de 4 u.m., deci masa profitului este $4\cdot120=480$ u.m.
- id: econ-profit-04
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O firmă are cifra de afaceri de 50.000 u.m., costul total de 40.000 u.m. și un capital de 100.000 u.m. Cât este rata profitului la cost?
  answer: 25%
  distractors:
    - text: 20%
      feedback: Aceasta este rata profitului la cifra de afaceri.
    - text: 10%
      feedback: Aceasta este rata profitului la capital.
    - text: 80%
      feedback: Aceasta este ponderea costului în cifra de afaceri.
  explanation: Profitul este de 10.000 u.m., adică un sfert din costul de 40.000 u.m.
- id: econ-profit-05
  lessonId: econ-profit
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: La o firmă care obține profit, rata profitului la cost este mai mare decât rata profitului la cifra de afaceri.
  answer: true
  explanation: Același profit se împarte la o bază mai mică, deoarece costul este sub cifra de afaceri.
- id: econ-profit-06
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Costul fix este de 6.000 u.m., prețul este de 40 u.m., iar costul variabil mediu este constant, de 25 u.m. La ce producție este profitul zero?
  answer: 400 de bucăți
  distractors:
    - text: 150 de bucăți
      feedback: Ai împărțit costul fix la preț, uitând costul variabil.
    - text: 240 de bucăți
      feedback: Ai împărțit costul fix la costul variabil mediu.
    - text: 0 bucăți
      feedback: La producție zero, firma pierde întregul cost fix.
  explanation: Fiecare bucată contribuie cu 15 u.m. la acoperirea costului fix, deci $Q_r=6\,000:15=400$.
- id: econ-profit-07
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce mărește profitul anual al unei firme rentabile, dacă celelalte condiții nu se schimbă?
  answer: Scurtarea duratei unei rotații a capitalului
  distractors:
    - text: Scăderea vitezei de rotație a capitalului
      feedback: Mai puține rotații pe an aduc mai puțin profit.
    - text: Prelungirea timpului de depozitare
      feedback: Marfa rămasă în depozit încetinește rotația capitalului.
    - text: Creșterea costului variabil mediu
      feedback: La același preț, profitul unitar ar scădea.
  explanation: O rotație mai scurtă înseamnă mai multe rotații pe an, iar fiecare aduce profit.
- id: econ-profit-08
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O bucată în plus ar mări încasările firmei cu 30 u.m. și costul total cu 22 u.m. Ce decizie este rațională?
  answer: Să o producă, fiindcă profitul crește cu 8 u.m.
  distractors:
    - text: Să o producă, fiindcă profitul crește cu 30 u.m.
      feedback: Din încasarea suplimentară trebuie scăzut costul suplimentar.
    - text: Să nu o producă, fiindcă ar crește costul total.
      feedback: Firma urmărește profitul maxim, nu costul total minim.
    - text: Să nu o producă, fiindcă profitul este deja maxim.
      feedback: Cât timp venitul marginal depășește costul marginal, profitul mai poate crește.
  explanation: Venitul marginal depășește costul marginal cu $30-22=8$ u.m., sumă care se adaugă profitului.
- id: econ-profit-09
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care evoluție arată sigur o creștere a eficienței economice a unei firme?
  answer: Scad cheltuielile la 1.000 de lei încasați.
  distractors:
    - text: Scad cheltuielile totale ale firmei.
      feedback: Încasările ar fi putut să scadă și mai mult.
    - text: Crește cifra de afaceri a firmei.
      feedback: Costurile ar fi putut să crească și mai mult.
    - text: Crește capitalul folosit de firmă.
      feedback: Un efort mai mare nu garantează un rezultat mai bun.
  explanation: Eficiența este un raport între efect și efort. Ea nu poate fi judecată după un singur termen al raportului.
- id: econ-profit-10
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: După plata unui impozit pe profit de 16%, unei firme îi rămân 4.200 u.m. Cât a fost profitul brut?
  answer: 5.000 u.m.
  distractors:
    - text: 4.872 u.m.
      feedback: Ai calculat impozitul din profitul net, nu din cel brut.
    - text: 3.528 u.m.
      feedback: Ai scăzut impozitul încă o dată.
    - text: 26.250 u.m.
      feedback: Ai tratat suma rămasă ca și cum ar fi impozitul.
  explanation: Profitul net este 84% din cel brut, deci profitul brut este $4\,200:0{,}84=5\,000$ u.m.
- id: econ-profit-11
  lessonId: econ-profit
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Rata profitului la cifra de afaceri este de 60%. Cât este rata profitului la cost?
  answer: 150%
  distractors:
    - text: 40%
      feedback: Aceasta este ponderea costului în cifra de afaceri.
    - text: 37,5%
      feedback: Ai făcut transformarea inversă, ca și cum 60% ar fi rata la cost.
    - text: 250%
      feedback: Ai raportat la cost cifra de afaceri, nu profitul.
  explanation: Din 100 u.m. încasate, 60 sunt profit și 40 sunt cost. Raportul este $60:40=1{,}5$, adică 150%.
- id: econ-profit-12
  lessonId: econ-profit
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    O firmă are 10 lucrători, cu o productivitate medie de 60 de bucăți. Ea vinde toată producția cu 25 u.m. bucata. Costul fix este de 3.000 u.m., iar costul variabil mediu, de 15 u.m.

    Scriind formulele și explicând notațiile, determină:

    1. cifra de afaceri;
    2. profitul brut;
    3. rata profitului la cifra de afaceri, în procente, care este rezultatul final.
  finalAnswer: { kind: number, value: '20', unit: '%' }
  rubric:
    - requirement: Scrie formulele celor trei indicatori, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Explică notațiile din fiecare formulă, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Obține 15.000 u.m., 3.000 u.m. și 20%, pentru câte 1 punct.
      maxPoints: 3
  modelAnswer: |-
    Producția este $Q=W_L\cdot L=600$ de bucăți, unde $W_L$ este productivitatea, iar $L$, numărul lucrătorilor.

    1. La prețul $P$, cifra de afaceri este $CA=P\cdot Q=15\,000$ u.m.
    2. Costul total $CT$ este $3\,000+15\cdot600=12\,000$ u.m., iar profitul este $Pr=CA-CT=3\,000$ u.m.
    3. Rata profitului este $\frac{Pr}{CA}\cdot100$, adică 20%.
  explanation: Află mai întâi producția, fiindcă de ea depind atât încasările, cât și costul variabil.

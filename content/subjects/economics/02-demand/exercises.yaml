- id: econ-demand-01
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce efect are ieftinirea unui bun normal, dacă toate celelalte condiții rămân neschimbate?
  answer: Cantitatea cerută crește, pe aceeași curbă.
  distractors:
    - text: Cantitatea cerută scade, pe aceeași curbă.
      feedback: Prețul și cantitatea cerută se modifică în sensuri opuse.
    - text: Curba cererii se deplasează spre dreapta.
      feedback: Prețul bunului nu îi deplasează curba cererii.
    - text: Curba cererii se deplasează spre stânga.
      feedback: Curba se deplasează doar când se schimbă alt factor decât prețul bunului.
  explanation: Potrivit legii cererii, scăderea prețului produce o extindere a cantității cerute, de-a lungul curbei.
- id: econ-demand-02
  lessonId: econ-demand
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare valoare a coeficientului de elasticitate în funcție de preț cu tipul de cerere.
  pairs:
    - { left: '0', right: perfect inelastică }
    - { left: '0,4', right: inelastică }
    - { left: '1', right: cu elasticitate unitară }
    - { left: '2,5', right: elastică }
  explanation: Compari coeficientul cu 1. Valoarea zero arată că prețul nu influențează deloc cantitatea cerută.
- id: econ-demand-03
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine contribuie la cererea de laptopuri, la prețul de 3.000 de lei?
  answer: Cine vrea un laptop și poate plăti acest preț
  distractors:
    - text: Cine are nevoie de un laptop, dar nu îl poate plăti
      feedback: O nevoie fără putere de cumpărare nu este cerere.
    - text: Cine are banii necesari, dar nu vrea un laptop
      feedback: Cererea presupune și dorința de a cumpăra.
    - text: Cine vrea să vândă un laptop la acest preț
      feedback: Vânzătorul contribuie la ofertă.
  explanation: Cererea reunește dorința și posibilitatea de a cumpăra.
- id: econ-demand-04
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deplasează spre dreapta curba cererii de călătorii cu trenul?
  answer: Scumpirea biletelor de autocar
  distractors:
    - text: Ieftinirea biletelor de tren
      feedback: Prețul propriu produce o mișcare pe aceeași curbă.
    - text: Ieftinirea biletelor de avion
      feedback: Un înlocuitor mai ieftin reduce cererea de călătorii cu trenul.
    - text: Reducerea numărului de navetiști
      feedback: Mai puțini cumpărători înseamnă o cerere mai mică.
  explanation: Autocarul și trenul sunt substituibile. Când unul se scumpește, cererea pentru celălalt crește.
- id: econ-demand-05
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Scumpirea bunului X reduce cererea pentru bunul Y. Ce fel de bunuri sunt X și Y?
  answer: Complementare
  distractors:
    - text: Substituibile
      feedback: La bunuri substituibile, cererea pentru Y ar crește.
    - text: Independente
      feedback: La bunuri independente, cererea pentru Y nu s-ar schimba.
    - text: Inferioare
      feedback: Un bun inferior se recunoaște după reacția la venit.
  explanation: Bunurile complementare se folosesc împreună. Cumpărând mai puțin X, oamenii au nevoie de mai puțin Y.
- id: econ-demand-06
  lessonId: econ-demand
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Când cumpărătorii se așteaptă ca uleiul să se scumpească luna viitoare, cererea prezentă de ulei tinde să crească.
  answer: true
  explanation: Cumpărătorii își fac provizii înainte de scumpire, deci curba cererii prezente se deplasează spre dreapta.
- id: econ-demand-07
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Prețul crește de la 40 la 50 u.m., iar cantitatea cerută scade de la 200 la 180 de bucăți. Cât este coeficientul de elasticitate a cererii, calculat față de valorile inițiale?
  answer: '0,4'
  distractors:
    - text: '2,5'
      feedback: Ai pus modificarea prețului la numărător.
    - text: '2'
      feedback: Ai împărțit variațiile absolute, nu pe cele procentuale.
    - text: '0,1'
      feedback: Aceasta este doar scăderea relativă a cantității.
  explanation: Cantitatea scade cu 10%, iar prețul crește cu 25%. Coeficientul este $10:25=0{,}4$, deci cererea este inelastică.
- id: econ-demand-08
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pentru care bun este cererea cel mai puțin elastică în funcție de preț?
  answer: Un medicament vital, fără înlocuitor
  distractors:
    - text: O anumită marcă de apă minerală
      feedback: Apa este necesară, dar o marcă se înlocuiește ușor cu alta.
    - text: O vacanță într-o țară exotică
      feedback: Vacanța costă mult și poate fi amânată.
    - text: Un abonament la o platformă de filme
      feedback: Abonamentul nu este indispensabil și are înlocuitori.
  explanation: Cu cât un bun este mai necesar și mai greu de înlocuit, cu atât cantitatea cerută reacționează mai slab la preț.
- id: econ-demand-09
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Venitul crește cu 20%, iar cererea pentru un bun scade cu 10%, la prețuri neschimbate. Cât este elasticitatea în funcție de venit și ce fel de bun este?
  answer: $-0{,}5$; bun inferior
  distractors:
    - text: $0{,}5$; bun normal
      feedback: La elasticitatea în funcție de venit nu se schimbă semnul.
    - text: $-2$; bun inferior
      feedback: Ai inversat raportul dintre cele două modificări.
    - text: $-0{,}5$; bun de lux
      feedback: La un bun de lux, coeficientul este mai mare decât 1.
  explanation: Coeficientul este $\frac{-10}{20}=-0{,}5$. Semnul negativ arată un bun inferior.
- id: econ-demand-10
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se cer 800 de bucăți dintr-un bun, iar coeficientul de elasticitate a cererii în funcție de preț este 1,5. Ce cantitate se va cere după o ieftinire cu 10%?
  answer: 920 de bucăți
  distractors:
    - text: 680 de bucăți
      feedback: La ieftinire, cantitatea cerută crește.
    - text: 880 de bucăți
      feedback: Ai presupus o elasticitate unitară.
    - text: 1.200 de bucăți
      feedback: Ai înmulțit coeficientul cu cantitatea, nu cu modificarea prețului.
  explanation: Cantitatea crește cu $1{,}5\cdot10\%=15\%$, deci ajunge la $800\cdot1{,}15=920$ de bucăți.
- id: econ-demand-11
  lessonId: econ-demand
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: După o scumpire cu 20%, încasările din vânzarea unui bun cresc cu 8%. Cum s-a modificat cantitatea vândută?
  answer: A scăzut cu 10%.
  distractors:
    - text: A scăzut cu 12%.
      feedback: Ai scăzut procentele, deși încasările sunt un produs.
    - text: A crescut cu 8%.
      feedback: Cantitatea ar urma încasările numai la preț constant.
    - text: A scăzut cu 90%.
      feedback: Cantitatea a ajuns la 90% din cea inițială, nu a scăzut cu atât.
  explanation: Cantitatea este raportul dintre încasări și preț. Ea ajunge la $1{,}08:1{,}2=0{,}9$ din valoarea inițială.
- id: econ-demand-12
  lessonId: econ-demand
  type: structured
  difficulty: 3
  points: 8
  prompt: |-
    Un teatru reduce prețul biletului de la 50 la 40 de lei, iar numărul biletelor vândute crește de la 200 la 300.

    1. Scrie formula coeficientului de elasticitate a cererii în funcție de preț și calculează-l față de valorile inițiale. Valoarea lui pozitivă este rezultatul final.
    2. Precizează tipul de cerere.
    3. Determină modificarea încasărilor.
  finalAnswer: { kind: number, value: '2.5' }
  rubric:
    - requirement: Scrie formula coeficientului de elasticitate.
      maxPoints: 3
    - requirement: Obține valoarea 2,5.
      maxPoints: 1
    - requirement: Precizează că cererea este elastică.
      maxPoints: 2
    - requirement: Arată că încasările cresc cu 2.000 de lei.
      maxPoints: 2
  modelAnswer: |-
    1. $K_{ec/p}=-\frac{\Delta\%Q}{\Delta\%P}$, unde $Q$ este cantitatea cerută, iar $P$, prețul. Cantitatea crește cu 50%, iar prețul scade cu 20%, deci $K_{ec/p}=-\frac{50}{-20}=2{,}5$.
    2. Coeficientul depășește 1, deci cererea este elastică.
    3. Încasările cresc de la 10.000 la 12.000 de lei, deci cu 2.000 de lei.
  explanation: Aici, sporul de bilete vândute compensează din plin ieftinirea, astfel că încasările cresc.

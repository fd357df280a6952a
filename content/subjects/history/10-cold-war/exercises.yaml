- id: hist-cold-war-01
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce alianță militară a făcut parte România începând cu 1955?
  answer: Tratatul de la Varșovia
  distractors:
    - text: Alianța Nord-Atlantică
      feedback: România a intrat în NATO în 2004.
    - text: Consiliul de Ajutor Economic Reciproc
      feedback: CAER era o organizație economică.
    - text: Pactul Tripartit
      feedback: România aderase la acesta în 1940.
  explanation: România a fost membră fondatoare a alianței militare conduse de URSS.

- id: hist-cold-war-02
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce erau sovromurile?
  answer: societăți economice mixte sovieto-române
  distractors:
    - text: unități militare comune sovieto-române
      feedback: Sovromurile aveau caracter economic.
    - text: gospodării colective ale țăranilor
      feedback: Acestea se numeau gospodării agricole colective.
    - text: școli de partid cu profesori sovietici
      feedback: Sovromurile erau întreprinderi.
  explanation: Prin ele, URSS a exploatat petrolul, lemnul, uraniul și alte resurse ale României.

- id: hist-cold-war-03
  lessonId: hist-cold-war
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: După invadarea Cehoslovaciei, Ceaușescu a retras România din Tratatul de la Varșovia.
  answer: false
  explanation: România a condamnat invazia, dar a rămas în alianță până la desființarea acesteia, în 1991.

- id: hist-cold-war-04
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce atitudine a avut conducerea României față de revoluția din Ungaria din 1956?
  answer: A sprijinit intervenția sovietică.
  distractors:
    - text: A condamnat public intervenția sovietică.
      feedback: Așa a procedat în 1968 în cazul Cehoslovaciei.
    - text: A trimis arme revoluționarilor.
      feedback: Dej se temea de extinderea revoltei.
    - text: A cerut medierea Statelor Unite.
      feedback: România era atunci fidelă Moscovei.
  explanation: Dej a ajutat Moscova și a acceptat reținerea lui Imre Nagy la Snagov.

- id: hist-cold-war-05
  lessonId: hist-cold-war
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare an cu un fapt din politica externă a României comuniste.
  pairs:
    - left: '1949'
      right: intrarea în CAER
    - left: '1955'
      right: primirea în ONU
    - left: '1958'
      right: retragerea trupelor sovietice
    - left: '1975'
      right: semnarea Actului final de la Helsinki
  explanation: Intrarea în CAER și în ONU și plecarea trupelor sovietice sunt din timpul lui Gheorghiu-Dej, iar conferința de la Helsinki, din timpul lui Ceaușescu.

- id: hist-cold-war-06
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce a respins conducerea de la București planul Valev?
  answer: Îi limita controlul asupra economiei țării.
  distractors:
    - text: Impunea revenirea la proprietatea privată.
      feedback: Era un proiect de economie socialistă.
    - text: Condiționa ajutorul american de alegeri libere.
      feedback: Planul era sovietic.
    - text: Prevedea excluderea României din CAER.
      feedback: Planul urmărea o integrare mai strânsă.
  explanation: Complexul interstatal de la Dunărea de Jos contrazicea suveranitatea economică și industrializarea dorite de regim.

- id: hist-cold-war-07
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Documentul adoptat la București susținea că niciun partid comunist nu poate da ordine altuia. Fiecare țară socialistă urma să-și aleagă singură calea de dezvoltare. Gheorghiu-Dej a pus ca textul să fie dezbătut în toată țara.

    La ce document se referă sursa?
  answer: Declarația din aprilie 1964
  distractors:
    - text: Tezele din iulie 1971
      feedback: Ele îi aparțin lui Ceaușescu și privesc cultura.
    - text: Constituția din septembrie 1952
      feedback: Ea glorifica Uniunea Sovietică.
    - text: Actul final din august 1975
      feedback: El a fost semnat la Helsinki după moartea lui Dej.
  explanation: Declarația a făcut publică distanțarea conducerii române de Moscova.

- id: hist-cold-war-08
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce decizie din 1967 a arătat autonomia României în blocul sovietic?
  answer: stabilirea relațiilor diplomatice cu Germania de Vest
  distractors:
    - text: ruperea relațiilor diplomatice cu statul Israel
      feedback: România le-a păstrat.
    - text: acceptarea ajutorului oferit prin Planul Marshall
      feedback: Planul fusese respins în 1947.
    - text: aderarea la Fondul Monetar Internațional
      feedback: Aderarea a avut loc în 1972.
  explanation: România a făcut acest pas înaintea celorlalți sateliți ai Moscovei.

- id: hist-cold-war-09
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmărea doctrina Truman?
  answer: stăvilirea expansiunii comunismului
  distractors:
    - text: restructurarea economiei sovietice
      feedback: Acesta era scopul perestroikăi.
    - text: retragerea SUA din problemele Europei
      feedback: Doctrina sporea implicarea americană.
    - text: împărțirea Balcanilor în sfere de influență
      feedback: Acesta era obiectul acordului de procentaj.
  explanation: În 1947, SUA s-au angajat să sprijine statele amenințate de comunism, începând cu Grecia și Turcia.

- id: hist-cold-war-10
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce a scăzut interesul Occidentului pentru Ceaușescu după 1985?
  answer: Moscova se reforma, iar el rămânea represiv.
  distractors:
    - text: El aplica reformele mai repede decât Moscova.
      feedback: Ceaușescu a respins reformele.
    - text: El rechemase trupele sovietice în țară.
      feedback: Trupele nu au revenit după 1958.
    - text: El trimisese armata să lupte în Afganistan.
      feedback: România nu a participat la invazia sovietică.
  explanation: Occidentul putea negocia direct cu Gorbaciov și nu mai avea motive să treacă peste abuzurile de la București.

- id: hist-cold-war-11
  lessonId: hist-cold-war
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce le-a fost util disidenților Actul final de la Helsinki?
  answer: Regimul se angajase să respecte drepturile omului.
  distractors:
    - text: Regimul se obligase să desființeze Securitatea.
      feedback: Actul nu desființa instituții interne.
    - text: NATO primise dreptul de a interveni în Est.
      feedback: Actul afirma neintervenția.
    - text: Partidele de opoziție fuseseră legalizate prin el.
      feedback: Partidul unic s-a menținut până în 1989.
  explanation: Disidenții puteau cere autorităților să respecte un document pe care ele însele îl semnaseră.

- id: hist-cold-war-12
  lessonId: hist-cold-war
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre România în Războiul Rece, având în vedere:

    - precizarea unei cauze a intrării României în blocul sovietic;
    - menționarea a două acțiuni de politică externă din perioada 1947–1956;
    - prezentarea unei acțiuni prin care România s-a distanțat de URSS;
    - menționarea a două fapte care arată apropierea de Occident;
    - formularea unui punct de vedere despre poziția internațională a României în anii 1980 și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Precizezi o cauză a intrării în blocul sovietic.
      maxPoints: 2
    - requirement: Menționezi două acțiuni din 1947–1956.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi o acțiune de distanțare față de URSS.
      maxPoints: 2
    - requirement: Prezinți acțiunea menționată.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Menționezi două fapte care arată apropierea de Occident.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Formulezi un punct de vedere referitor la tema cerută.
      maxPoints: 1
    - requirement: 'Susții punctul de vedere printr-un argument istoric: prezinți un fapt relevant și folosești conectori de cauzalitate și de concluzie.'
      maxPoints: 4
    - requirement: Folosești limbajul istoric adecvat.
      maxPoints: 2
      levels:
        - points: 2
          description: Limbaj istoric adecvat
        - points: 1
          description: Limbaj istoric folosit parțial
    - requirement: Structurezi eseul în introducere, cuprins și concluzie.
      maxPoints: 1
    - requirement: Respecți succesiunea cronologică și logică a faptelor.
      maxPoints: 2
      levels:
        - points: 2
          description: Succesiune respectată
        - points: 1
          description: Succesiune respectată parțial
    - requirement: Respecți limita de spațiu de aproximativ două pagini.
      maxPoints: 1
  modelAnswer: |-
    După al Doilea Război Mondial, rivalitatea dintre Statele Unite și Uniunea Sovietică a împărțit Europa în două blocuri. România s-a aflat în cel răsăritean, dar politica ei externă a trecut de la supunere la autonomie și, în cele din urmă, la izolare.

    Principala cauză a intrării în blocul sovietic a fost ocuparea țării de către Armata Roșie, în 1944. Prezența trupelor i-a permis Moscovei să impună un guvern dominat de comuniști.

    În primul deceniu, România a urmat întocmai linia sovietică. O primă acțiune a fost participarea, în 1949, la înființarea Consiliului de Ajutor Economic Reciproc. A doua a fost semnarea, în 1955, a Tratatului de la Varșovia, alianța militară opusă NATO.

    După retragerea trupelor sovietice, în 1958, conducerea de la București și-a lărgit libertatea de mișcare. Cea mai cunoscută acțiune de distanțare a fost condamnarea invadării Cehoslovaciei. În august 1968, trupe ale Tratatului de la Varșovia au pus capăt Primăverii de la Praga. Deoarece se temea că o asemenea intervenție ar putea lovi și România, Nicolae Ceaușescu a denunțat-o la un mare miting din București, iar armata română nu a luat parte la ea. Ca urmare, popularitatea lui a crescut în țară și în străinătate.

    Apropierea de Occident este dovedită de vizita președintelui american Richard Nixon la București, în 1969. Un al doilea fapt este aderarea României la Fondul Monetar Internațional, în 1972, care i-a înlesnit accesul la credite.

    În opinia mea, în anii 1980 România a ajuns izolată față de ambele blocuri. Susțin aceasta deoarece, după 1985, Ceaușescu a respins reformele lui Mihail Gorbaciov și a continuat să încalce drepturile omului, deși semnase Actul final de la Helsinki. Criticat tot mai aspru de americani, el a renunțat în 1988 la clauza națiunii celei mai favorizate. Prin urmare, în 1989 regimul nu mai avea sprijin nici la Moscova, nici în Occident.

    În concluzie, autonomia din timpul Războiului Rece a adus României un prestigiu trecător, dar nu a scos-o din blocul comunist și nu le-a adus libertate cetățenilor ei.
  explanation: Eseul privește relațiile internaționale. Măsurile interne, precum colectivizarea, nu răspund acestor cerințe.

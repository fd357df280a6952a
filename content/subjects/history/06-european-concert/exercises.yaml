- id: hist-alliances-01
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce diplomat român a prezidat de două ori Adunarea Societății Națiunilor?
  answer: Nicolae Titulescu
  distractors:
    - text: Take Ionescu
      feedback: El a contribuit la crearea Micii Înțelegeri.
    - text: Ion I. C. Brătianu
      feedback: El a condus delegația la Conferința de Pace din 1919.
    - text: Nicolae Iorga
      feedback: El a fost prim-ministru în 1931–1932.
  explanation: Susținător al securității colective, Titulescu a fost ales în 1930 și în 1931.

- id: hist-alliances-02
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care erau partenerii României în Mica Înțelegere?
  answer: Cehoslovacia și Iugoslavia
  distractors:
    - text: Polonia și Cehoslovacia
      feedback: Cu Polonia exista o alianță separată.
    - text: Grecia și Turcia
      feedback: Acestea erau în Înțelegerea Balcanică.
    - text: Franța și Marea Britanie
      feedback: Ele nu erau membre ale alianței regionale.
  explanation: Cele trei state se apărau împreună de revizionismul Ungariei.

- id: hist-alliances-03
  lessonId: hist-alliances
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Bulgaria a fost membră a Înțelegerii Balcanice din 1934.
  answer: false
  explanation: Bulgaria era un stat revizionist. Alianța reunea România, Iugoslavia, Grecia și Turcia.

- id: hist-alliances-04
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce s-a apropiat România de Puterile Centrale în 1883?
  answer: Se temea de expansiunea Rusiei.
  distractors:
    - text: I se promisese Transilvania.
      feedback: Promisiunea a venit de la Antanta în 1916.
    - text: Voia să-și proclame independența.
      feedback: Independența era deja recunoscută.
    - text: Fusese atacată de Bulgaria.
      feedback: Un asemenea atac nu avusese loc.
  explanation: După ce Rusia îi luase sudul Basarabiei, România căuta o garanție de securitate.

- id: hist-alliances-05
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce teritoriu a obținut România prin pacea de la București din 1913?
  answer: sudul Dobrogei
  distractors:
    - text: sudul Basarabiei
      feedback: Acesta aparținea atunci Rusiei.
    - text: Delta Dunării
      feedback: Delta fusese obținută în 1878.
    - text: nordul Bucovinei
      feedback: Bucovina s-a unit cu România în 1918.
  explanation: Bulgaria a cedat Cadrilaterul după înfrângerea din al Doilea Război Balcanic.

- id: hist-alliances-06
  lessonId: hist-alliances
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare act internațional cu urmarea sa pentru români.
  pairs:
    - left: ultimatumul din iunie 1940
      right: pierderea Basarabiei
    - left: Dictatul de la Viena
      right: pierderea nord-vestului Transilvaniei
    - left: tratatul de la Craiova
      right: pierderea Cadrilaterului
    - left: tratatul de la Adrianopol
      right: libertatea comerțului
  explanation: Ultimatumul sovietic și actele de la Viena și Craiova au destrămat România Mare în 1940. Tratatul din 1829 a înlăturat monopolul comercial otoman.

- id: hist-alliances-07
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce schimbare a adus statutului Principatelor tratatul de la Paris din 1856?
  answer: Garanția colectivă a înlocuit protectoratul rus.
  distractors:
    - text: Protectoratul rus a înlocuit suzeranitatea otomană.
      feedback: Protectoratul a fost tocmai înlăturat.
    - text: Independența lor a fost recunoscută de puteri.
      feedback: Aceasta s-a întâmplat în 1878.
    - text: Domniile fanariote au fost desființate.
      feedback: Ele încetaseră în 1821–1822.
  explanation: Rusia pierduse Războiul Crimeii. Principatele au rămas sub suzeranitate otomană, dar cu garanția celor șapte puteri.

- id: hist-alliances-08
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE] Sursa A
    > În 1921, România s-a aliat cu Polonia. Cele două state își promiteau ajutor dacă erau atacate la hotarul de răsărit.

    > [!SOURCE] Sursa B
    > În 1934, patru state au semnat la Atena un pact prin care își garantau frontierele din Balcani. România era unul dintre ele.

    Ce obiectiv al României reiese din ambele surse?
  answer: apărarea granițelor existente
  distractors:
    - text: revizuirea tratatelor de pace
      feedback: Alianțele apărau situația creată de tratate.
    - text: oprirea unui atac dinspre răsărit
      feedback: Acest obiectiv apare doar în prima sursă.
    - text: crearea unei uniuni vamale
      feedback: Sursele nu vorbesc despre comerț.
  explanation: Ambele alianțe erau defensive și urmăreau păstrarea statu-quoului teritorial.

- id: hist-alliances-09
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmare a avut actul de la 23 august 1944?
  answer: România a trecut de partea Națiunilor Unite.
  distractors:
    - text: România a aderat la Pactul Tripartit.
      feedback: Aderarea avusese loc în noiembrie 1940.
    - text: România a rămas neutră până la sfârșitul războiului.
      feedback: Armata a continuat lupta împotriva Germaniei.
    - text: România a fost proclamată republică.
      feedback: Republica datează din decembrie 1947.
  explanation: După arestarea lui Antonescu, armata română a întors armele împotriva Germaniei.

- id: hist-alliances-10
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce nu obliga tratatul din 1883 România să intre în război în 1914?
  answer: Era defensiv, iar Austro-Ungaria atacase prima.
  distractors:
    - text: Fusese anulat prin pacea de la București.
      feedback: Pacea din 1913 privea statele balcanice.
    - text: Fusese deja înlocuit de alianța cu Antanta.
      feedback: Alianța cu Antanta datează din 1916.
    - text: Privea numai un război cu Imperiul Otoman.
      feedback: Primejdia avută în vedere era Rusia.
  explanation: Ajutorul era datorat doar în cazul unui atac neprovocat, iar Austro-Ungaria declarase ea război Serbiei.

- id: hist-alliances-11
  lessonId: hist-alliances
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce prevedere a tratatului de pace din 1947 era favorabilă României?
  answer: anularea Dictatului de la Viena
  distractors:
    - text: recunoașterea cobeligeranței
      feedback: Acest statut i-a fost refuzat.
    - text: restituirea nordului Bucovinei
      feedback: Teritoriul a rămas la URSS.
    - text: scutirea de despăgubiri de război
      feedback: România a plătit despăgubiri Uniunii Sovietice.
  explanation: România a redobândit nord-vestul Transilvaniei, dar a fost tratată ca stat învins.

- id: hist-alliances-12
  lessonId: hist-alliances
  type: structured
  difficulty: 2
  points: 17
  prompt: |-
    > [!SOURCE]
    > Înfrângerea Franței, în iunie 1940, a lăsat România fără principalul ei sprijin extern. La 26 iunie, Moscova a cerut Basarabia și nordul Bucovinei. Întrucât niciun aliat nu îi promitea ajutor, guvernul a acceptat evacuarea acestor teritorii.

    1. Scrie o relație cauză–efect între două informații din sursă, precizând rolul fiecăreia.
    2. Prezintă două acțiuni ale României în relațiile internaționale din perioada 1880–1920.
    3. Menționează o asemănare între două alianțe încheiate de România în perioada interbelică.
  rubric:
    - requirement: Scrii două informații din sursă aflate în relație cauzală, precizând cauza și efectul.
      maxPoints: 7
    - requirement: Prezinți o primă acțiune din 1880–1920.
      maxPoints: 3
      levels:
        - points: 3
          description: Fapt menționat și prezentat printr-o scurtă expunere
        - points: 1
          description: Fapt doar menționat
    - requirement: Prezinți o a doua acțiune din 1880–1920.
      maxPoints: 3
      levels:
        - points: 3
          description: Fapt menționat și prezentat printr-o scurtă expunere
        - points: 1
          description: Fapt doar menționat
    - requirement: Menționezi o asemănare între două alianțe interbelice.
      maxPoints: 4
  modelAnswer: |-
    1. Cauza: „niciun aliat nu îi promitea ajutor”. Efectul: „guvernul a acceptat evacuarea acestor teritorii”.
    2. Temându-se de Rusia, România a încheiat în 1883 un tratat secret și defensiv cu Austro-Ungaria, la care a aderat Germania, ieșind astfel din izolare. În 1913, fiindcă Bulgaria amenința echilibrul balcanic, România a intrat în al Doilea Război Balcanic și a obținut Cadrilaterul prin pacea de la București.
    3. Atât Mica Înțelegere, cât și Înțelegerea Balcanică au urmărit apărarea granițelor împotriva statelor revizioniste.
  explanation: Caută în sursă cuvinte ca „întrucât”, „a determinat” sau „astfel”, apoi scrie explicit care informație este cauza și care este efectul.

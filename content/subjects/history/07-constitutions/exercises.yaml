- id: hist-constitutions-01
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce model a urmat Constituția din 1866?
  answer: belgian
  distractors:
    - text: sovietic
      feedback: Acesta a inspirat constituțiile comuniste.
    - text: american
      feedback: Statele Unite erau republică prezidențială.
    - text: otoman
      feedback: Imperiul Otoman nu avea încă o constituție.
  explanation: Constituția Belgiei din 1831 era socotită una dintre cele mai liberale din Europa.

- id: hist-constitutions-02
  lessonId: hist-constitutions
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Votul condiționat de avere, prevăzut de Constituția din 1866, se numește vot {{1}}.
  blanks:
    - kind: text
      value: cenzitar
      alternatives:
        - censitar
  explanation: Alegătorii erau împărțiți în colegii, mai ales după venit.

- id: hist-constitutions-03
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce a făcut necesară adoptarea Constituției din 1923?
  answer: realizarea Marii Uniri
  distractors:
    - text: proclamarea Regatului
      feedback: Aceasta avusese loc în 1881.
    - text: abolirea monarhiei
      feedback: Aceasta a dus la Constituția din 1948.
    - text: aducerea prințului străin
      feedback: Aceasta a dus la Constituția din 1866.
  explanation: Provinciile unite în 1918 aveau legi diferite și trebuiau integrate în același stat.

- id: hist-constitutions-04
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce prevedere deosebește Constituția din 1923 de textul adoptat în 1866?
  answer: votul universal masculin
  distractors:
    - text: separarea puterilor în stat
      feedback: Principiul apare în ambele.
    - text: monarhia ereditară
      feedback: Ea exista din 1866.
    - text: Parlamentul bicameral
      feedback: Ambele prevăd două camere.
  explanation: Constituția din 1923 a păstrat structura celei vechi, dar a înscris votul universal introdus la sfârșitul războiului.

- id: hist-constitutions-05
  lessonId: hist-constitutions
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare constituție cu o trăsătură a ei.
  pairs:
    - left: Constituția din 1866
      right: colegii electorale după avere
    - left: Constituția din 1938
      right: monarhie autoritară
    - left: Constituția din 1965
      right: republică socialistă
    - left: Constituția din 1991
      right: Avocatul Poporului
  explanation: Fiecare constituție oglindește regimul politic care a adoptat-o.

- id: hist-constitutions-06
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Noua lege fundamentală vorbea mai întâi despre datoriile românilor și abia apoi despre drepturile lor. Miniștrii depindeau numai de suveran, iar vârsta alegătorilor era ridicată la treizeci de ani.

    La ce constituție se referă sursa?
  answer: la cea din 1938
  distractors:
    - text: la cea din 1866
      feedback: Aceea limita votul prin avere.
    - text: la cea din 1923
      feedback: Sub aceea se vota de la 21 de ani.
    - text: la cea din 1948
      feedback: Atunci România nu mai avea suveran.
  explanation: Întărirea puterii regale și restrângerea drepturilor caracterizează Constituția lui Carol al II-lea.

- id: hist-constitutions-07
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce principiu lipsește din toate constituțiile comuniste ale României?
  answer: separarea puterilor în stat
  distractors:
    - text: forma republicană de guvernământ
      feedback: Toate defineau statul ca republică.
    - text: planificarea economiei
      feedback: Ea era înscrisă încă din 1948.
    - text: universalitatea votului
      feedback: Votul universal era proclamat, deși alegerile nu erau libere.
  explanation: Puterea era concentrată formal în Marea Adunare Națională și, în realitate, în conducerea partidului.

- id: hist-constitutions-08
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce funcție a fost creată prin modificarea constituțională din 1974?
  answer: președinte al republicii
  distractors:
    - text: secretar general al partidului
      feedback: Ceaușescu avea această funcție din 1965.
    - text: președinte al Senatului
      feedback: Regimul comunist nu avea Senat.
    - text: Avocat al Poporului
      feedback: Instituția apare în 1991.
  explanation: Noua funcție a sporit puterea personală a lui Nicolae Ceaușescu.

- id: hist-constitutions-09
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care a fost un scop al revizuirii constituționale din 2003?
  answer: pregătirea integrării euroatlantice
  distractors:
    - text: reintroducerea pluralismului politic
      feedback: Pluralismul era înscris din 1991.
    - text: trecerea la un parlament unicameral
      feedback: Parlamentul a rămas bicameral.
    - text: înființarea Curții Constituționale
      feedback: Ea era prevăzută din 1991.
  explanation: Revizuirea a creat cadrul juridic al aderării la NATO și la Uniunea Europeană.

- id: hist-constitutions-10
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce este socotită Constituția din 1866 un pas spre independență?
  answer: Nu amintea suzeranitatea otomană.
  distractors:
    - text: Îi dădea lui Carol titlul de rege.
      feedback: Titlul a fost adoptat în 1881.
    - text: Desființa explicit tributul către Poartă.
      feedback: Tributul a fost plătit până în 1877.
    - text: Includea Dobrogea în teritoriul țării.
      feedback: Dobrogea a fost obținută în 1878.
  explanation: Adoptată fără aprobarea puterilor, ea organiza România ca pe un stat suveran.

- id: hist-constitutions-11
  lessonId: hist-constitutions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce principiu ilustrează obligația ca actele monarhului să fie contrasemnate de un membru al guvernului?
  answer: responsabilitatea ministerială
  distractors:
    - text: ereditatea funcției supreme
      feedback: Aceasta privește succesiunea la tron.
    - text: independența judecătorilor
      feedback: Aceasta privește instanțele.
    - text: indivizibilitatea teritoriului
      feedback: Aceasta privește unitatea statului.
  explanation: Persoana monarhului era inviolabilă, iar răspunderea pentru act îi revenea ministrului semnatar.

- id: hist-constitutions-12
  lessonId: hist-constitutions
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre constituțiile României, având în vedere:

    - precizarea unei cauze a adoptării constituției din secolul al XIX-lea și menționarea a două principii ale ei;
    - prezentarea unei constituții din perioada interbelică;
    - menționarea a două caracteristici ale constituțiilor comuniste;
    - formularea unui punct de vedere despre rolul constituției adoptate în ultimul deceniu al secolului al XX-lea și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Precizezi o cauză a adoptării Constituției din 1866.
      maxPoints: 2
    - requirement: Menționezi două principii ale ei.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi o constituție interbelică.
      maxPoints: 2
    - requirement: Prezinți constituția menționată.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Menționezi două caracteristici ale constituțiilor comuniste.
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
    Constituția stabilește cum este condus un stat și ce drepturi au cetățenii săi. De aceea, fiecare mare schimbare de regim din istoria României a fost însoțită de o nouă lege fundamentală.

    Constituția din 1866 a fost adoptată pentru că, după abdicarea lui Cuza și aducerea lui Carol I, noua monarhie avea nevoie de un cadru legal stabil. Un principiu al ei era separarea puterilor: cea legislativă aparținea domnului și Parlamentului, cea executivă domnului și guvernului, iar cea judecătorească instanțelor. Un al doilea principiu era suveranitatea națională, potrivit căruia toate puterile provin de la națiune.

    În perioada interbelică a fost adoptată Constituția din 1923. Deoarece Marea Unire adusese în același stat provincii cu legi diferite și cu minorități numeroase, era necesară unificarea lor. Textul promulgat de Ferdinand I definea România ca stat național unitar și indivizibil, înscria votul universal masculin și garanta egalitatea cetățenilor fără deosebire de etnie, limbă sau religie. Ca urmare, el a consolidat unirea și regimul democratic, până la înlocuirea sa de către Carol al II-lea, în 1938.

    După al Doilea Război Mondial, regimul comunist a impus constituțiile din 1948, 1952 și 1965. O caracteristică a lor era înlăturarea separării puterilor, Marea Adunare Națională fiind declarată organul suprem al puterii de stat. O a doua era caracterul formal al drepturilor: libertatea cuvântului era proclamată, dar criticarea regimului era pedepsită.

    Consider că legea fundamentală din 1991 a avut un rol esențial în revenirea României la democrație. Susțin aceasta deoarece textul aprobat prin referendum la 8 decembrie 1991 a garantat pluralismul politic și alegerile libere și a creat Curtea Constituțională. În acest cadru, opoziția a câștigat alegerile din 1996 și a preluat pașnic puterea. Așadar, constituția a pus conducătorii sub controlul legii și al cetățenilor.

    În concluzie, constituțiile României oglindesc drumul statului de la liberalism la democrație, căderea în dictatură și refacerea statului de drept.
  explanation: 'Identifică mai întâi constituțiile cerute: 1866, apoi 1923 sau 1938, cele comuniste și 1991.'

- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În fruntea cărui volum se află poezia „Eu nu strivesc corola de minuni a lumii”?
  answer: „Poemele luminii”
  distractors:
    - { text: „Pașii profetului”, feedback: 'Acesta este al doilea volum de versuri al lui Blaga.' }
    - { text: „În marea trecere”, feedback: 'Volumul apare mai târziu, în 1924.' }
    - { text: „Joc secund”, feedback: 'Volumul îi aparține lui Ion Barbu.' }
  explanation: Poezia deschide volumul de debut din 1919 și îi explică metafora centrală, lumina.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-02
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce enumerație apare atât la începutul, cât și la sfârșitul poeziei „Eu nu strivesc corola de minuni a lumii”?
  answer: flori, ochi, buze, morminte
  distractors:
    - { text: 'stele, nori, mare, piramide', feedback: 'Aceste imagini apar în „Floare albastră”.' }
    - { text: 'sicrie, flori, coroane, aripi', feedback: 'Acestea alcătuiesc decorul din „Plumb”.' }
    - { text: 'sapă, condei, brazdă, călimară', feedback: 'Termenii apar în „Testament”.' }
  explanation: Cele patru simboluri numesc înfățișările misterului, iar reluarea lor dă textului simetrie.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: De ce curent european îl apropie pe tânărul Blaga eul puternic, aflat în comuniune cu misterul cosmic?
  answer: de expresionism
  distractors:
    - { text: de parnasianism, feedback: 'Parnasienii cultivă impersonalitatea și forma fixă.' }
    - { text: de naturalism, feedback: 'Naturalismul explică omul prin ereditate și mediu.' }
    - { text: de dadaism, feedback: 'Dadaiștii neagă sensul și cultivă hazardul.' }
  explanation: Intensitatea trăirii și raportarea eului la absolut sunt trăsături expresioniste ale primelor sale volume.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum apare universul în metafora „corola de minuni a lumii”?
  answer: ca un întreg armonios și fragil de taine
  distractors:
    - { text: ca un mecanism cu legi ușor de aflat, feedback: 'Aceasta ar fi viziunea celor de care poetul se desparte.' }
    - { text: ca o închisoare fără nicio ieșire, feedback: 'Aceasta este o viziune bacoviană.' }
    - { text: ca o grădină a satului natal, feedback: 'Corola nu este un element de peisaj.' }
  explanation: Tainele se leagă între ele ca petalele unei flori, pe care o atingere brutală o poate distruge.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-05
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce desemnează la Blaga metafora „lumina altora”?
  answer: gândirea care explică logic lumea
  distractors:
    - { text: intuiția care ocrotește tainele lumii, feedback: 'Aceasta este „lumina mea”.' }
    - { text: gloria poeților din trecut, feedback: 'Opoziția privește cunoașterea, nu faima.' }
    - { text: credința oamenilor simpli, feedback: 'Credința nu este acuzată că distruge misterul.' }
  explanation: Este cunoașterea rațională, numită mai târziu paradisiacă, despre care poetul spune că sugrumă farmecul necunoscutului.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce au în comun poetul și luna, în ampla comparație din arta poetică a lui Blaga?
  answer: Luminând, fac lumea și mai tainică.
  distractors:
    - { text: 'Luminând, înlătură orice îndoială.', feedback: 'Textul spune că luna nu micșorează taina nopții.' }
    - { text: Privesc cu răceală suferința omului., feedback: 'Atitudinea poetului este iubirea.' }
    - { text: Ocrotesc întâlnirea îndrăgostiților., feedback: 'Acesta este rolul lunii în idila romantică.' }
  explanation: Lumina slabă a lunii lasă să se ghicească adâncimea nopții. La fel, poezia sugerează fără să explice.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-07
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează seria verbelor „a strivi”, „a ucide”, „a sugruma” din arta poetică a lui Blaga?
  answer: Explicația rece este o violență asupra lumii.
  distractors:
    - { text: Natura îl amenință neîncetat pe om., feedback: 'Lumea este aici victima, nu agresorul.' }
    - { text: Poetul vrea să-și pedepsească rivalii., feedback: 'El refuză tocmai aceste gesturi.' }
    - { text: Războiul a distrus frumusețea vieții., feedback: 'Poezia nu evocă războiul.' }
  explanation: Verbele tratează misterul ca pe o ființă vie, pe care analiza rațională o poate omorî.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-08
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce efect are izolarea cuvintelor „dar eu” într-un singur vers, în poezia lui Blaga?
  answer: Reliefează despărțirea de ceilalți.
  distractors:
    - { text: Introduce replica unui alt vorbitor., feedback: 'Întregul text este rostit de aceeași voce.' }
    - { text: Păstrează măsura egală a versurilor., feedback: 'Versurile au lungimi foarte diferite.' }
    - { text: Exprimă regretul pentru o greșeală., feedback: 'Eul își afirmă cu hotărâre alegerea.' }
  explanation: Conjuncția adversativă și pronumele, urmate de pauză, marchează trecerea de la o atitudine la opusul ei.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce sens are iubirea în secvența finală „căci eu iubesc” a poeziei lui Blaga?
  answer: Este o cunoaștere care lasă tainele întregi.
  distractors:
    - { text: Este pasiunea pentru o femeie pierdută., feedback: 'Iubirea se îndreaptă spre întreaga existență.' }
    - { text: Este o piedică în calea creației., feedback: 'Conjuncția „căci” o prezintă drept izvorul ei.' }
    - { text: Este un mod de a uita de moarte., feedback: 'Mormintele se află printre lucrurile iubite.' }
  explanation: Finalul dă cauza întregii atitudini. Poetul se apropie de lume prin participare afectivă, nu prin analiză.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce raport există între „Eu nu strivesc corola de minuni a lumii” și teoria lui Blaga despre cele două feluri de cunoaștere?
  answer: Poezia anticipează teoria prin imagini.
  distractors:
    - { text: Poezia versifică o teorie deja publicată., feedback: 'Sistemul filosofic apare abia în anii 1930.' }
    - { text: Poezia definește explicit termenii teoriei., feedback: 'Cuvintele „paradisiacă” și „luciferică” lipsesc din text.' }
    - { text: Poezia susține contrariul teoriei., feedback: 'Amândouă prețuiesc adâncirea misterului.' }
  explanation: Opoziția dintre cele două lumini, din 1919, va primi mai târziu o formulare filosofică.
- id: work-eu-nu-strivesc-corola-de-minuni-a-lumii-11
  lessonId: ro-modernism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Eu nu strivesc corola de minuni a lumii”, de Lucian Blaga. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, relații de opoziție și de simetrie, figuri de stil).
  rubric:
    - requirement: 'Precizezi perioada, curentul sau orientarea în care se încadrează textul.'
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Numești două trăsături care susțin încadrarea.
      maxPoints: 2
      levels:
        - { points: 2, description: Două trăsături numite }
        - { points: 1, description: O singură trăsătură numită }
    - requirement: Evidențiezi în text cele două trăsături.
      maxPoints: 2
      levels:
        - { points: 2, description: Ambele sunt ilustrate prin text }
        - { points: 1, description: Una singură este ilustrată prin text }
    - requirement: Precizezi tema textului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Comentezi o primă imagine sau idee poetică relevantă pentru temă.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu adecvat }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Comentezi o a doua imagine sau idee poetică relevantă pentru temă.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu adecvat }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Analizezi un prim element de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - { requirement: 'Eseul are introducere, cuprins și încheiere.', maxPoints: 1, minWordCount: 400 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 400 }
    - requirement: Dovedești abilități de analiză și de argumentare.
      maxPoints: 3
      minWordCount: 400
      levels:
        - { points: 3, description: Idei susținute convingător prin argumente }
        - { points: 2, description: Idei susținute parțial }
        - { points: 1, description: Schematism }
    - requirement: Folosești limba literară.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Stil și vocabular adecvate }
        - { points: 1, description: Vocabular restrâns sau monoton }
    - requirement: Respecți ortografia.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - requirement: Respecți punctuația.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1, minWordCount: 400 }
  modelAnswer: |-
    Poet și filosof, Lucian Blaga și-a clădit întreaga operă în jurul ideii de mister. Poezia „Eu nu strivesc corola de minuni a lumii” deschide volumul său de debut, „Poemele luminii”, publicat în 1919, și este o artă poetică aparținând modernismului interbelic. Autorul nu discută aici meșteșugul versului, ci raportul dintre creator și univers.

    O primă trăsătură modernistă este intelectualizarea emoției. Confesiunea nu pornește de la o întâmplare sau de la un peisaj, ci de la o problemă filosofică, aceea a cunoașterii, și înaintează ca un raționament, cu o afirmație, o opoziție și o cauză. Ideea este însă trăită cu intensitate de un eu care, asemenea celui expresionist, se simte legat de întregul cosmos. A doua trăsătură este renunțarea la prozodia clasică. Cele douăzeci de versuri sunt libere, fără rimă și cu măsură variabilă, iar ingambamentul lasă fraza să urmeze mișcarea gândului. Un vers poate fi redus la două cuvinte, „dar eu”, atunci când sensul cere o asemenea reliefare.

    Tema poeziei este atitudinea creatorului față de tainele lumii. O primă imagine relevantă este ampla comparație cu luna, așezată în centrul textului. Razele ei tremurătoare nu risipesc noaptea, ci o fac mai adâncă, fiindcă lasă lucrurile să se întrezărească fără să le dezvăluie. În același fel, poetul îmbogățește lumea cu fiorul unui „sfânt mister”. Imaginea lămurește un paradox: există o lumină care sporește necunoscutul. Poezia nu oferă, așadar, răspunsuri, ci trezește uimirea, iar epitetul arată că taina este privită cu venerație.

    A doua imagine este enumerația florilor, a ochilor, a buzelor și a mormintelor. Cele patru simboluri cuprind întreaga existență: natura, viața sufletului, iubirea și cuvântul, apoi moartea. La început, ele sunt locurile în care eul întâlnește misterul; în final, revin ca obiecte ale mărturisirii „căci eu iubesc”. Reluarea dezvăluie că iubirea este adevărata cale a cunoașterii poetice, singura care se apropie de lucruri fără să le distrugă. Repetarea conjuncției „și” le face egale, astfel încât până și moartea este primită ca parte a armoniei lumii.

    Un element de compoziție semnificativ este titlul, reluat în incipit. Pronumele „eu”, așezat pe primul loc, anunță un crez personal, iar verbul la forma negativă exprimă refuzul oricărei agresiuni. Metafora revelatorie „corola de minuni a lumii” înfățișează universul ca pe o floare ale cărei petale sunt tainele. Ea sugerează perfecțiunea cercului, dar și fragilitatea unui lucru viu. Titlul fixează astfel răspunderea poetului, care trebuie să păstreze neatinsă frumusețea întregului.

    Al doilea element este relația de opoziție dintre metaforele „lumina altora” și „lumina mea”. Prima desemnează cunoașterea rațională, pe care filosoful o va numi mai târziu paradisiacă, și este asociată cu verbe ale distrugerii, precum „a ucide” și „a sugruma”. A doua numește cunoașterea poetică, luciferică, definită prin verbe ale creșterii, „a spori” și „a îmbogăți”. Antiteza organizează întregul discurs și îl așază pe creator, singur, în fața unei mulțimi anonime, subliniind că drumul său este o alegere asumată.

    În concluzie, poezia este o artă poetică modernă prin adâncimea ideii, prin metaforele revelatorii și prin libertatea formei. Pentru Blaga, lumea nu este o problemă care trebuie rezolvată, ci o minune care trebuie iubită, iar menirea poetului este să o lase mai bogată în taine decât a găsit-o. Acest crez al tinereții îi va călăuzi întreaga creație.
  explanation: Termenii filosofici apar o singură dată și sunt legați de metaforele din text. Punctele vin din comentarea poeziei, nu din expunerea filosofiei lui Blaga.

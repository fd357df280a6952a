- id: work-enigma-otiliei-01
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce legătură există între Otilia și Costache Giurgiuveanu?
  answer: Este fiica lui vitregă, neînfiată.
  distractors:
    - { text: 'Este fiica lui, înfiată cu acte.', feedback: 'Costache amână înfierea până la moarte.' }
    - { text: 'Este nepoata lui, fiica Aglaei.', feedback: 'Fiicele Aglaei sunt Olimpia și Aurica.' }
    - { text: 'Este chiriașa lui, venită de la Iași.', feedback: 'De la Iași vine Felix; Otilia a crescut în casă.' }
  explanation: Otilia este fiica celei de-a doua soții a lui Costache. Fără înfiere sau testament, nu are drept la moștenire.
- id: work-enigma-otiliei-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine fură banii de sub salteaua lui moș Costache?
  answer: Stănică Rațiu
  distractors:
    - { text: Aglae Tulea, feedback: 'Ea caută banii, dar ginerele i-o ia înainte.' }
    - { text: Leonida Pascalopol, feedback: 'Moșierul păstrează cinstit suma încredințată pentru Otilia.' }
    - { text: Titi Tulea, feedback: 'Apaticul Titi nu ia parte la furt.' }
  explanation: Furtul îi provoacă bătrânului moartea și îi deschide arivistului drumul spre avere.
- id: work-enigma-otiliei-03
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cu ce scop vine Felix Sima la București?
  answer: să studieze medicina
  distractors:
    - { text: să urmeze Conservatorul, feedback: 'La Conservator studiază Otilia.' }
    - { text: să devină avocat, feedback: 'Avocat este Stănică.' }
    - { text: să o ceară pe Otilia, feedback: 'Se îndrăgostește de ea după sosire.' }
  explanation: Rămas orfan, absolventul de liceu se mută la tutorele său ca să urmeze facultatea. Va ajunge medic și profesor.
- id: work-enigma-otiliei-04
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol are descrierea casei din strada Antim, la începutul romanului „Enigma Otiliei”?
  answer: Îl caracterizează indirect pe proprietar.
  distractors:
    - { text: Dovedește sărăcia reală a bătrânului., feedback: 'Costache este bogat; paragina vine din zgârcenie.' }
    - { text: Elogiază bunul-gust al burgheziei., feedback: 'Descrierea arată imitația ieftină și amestecul de stiluri.' }
    - { text: Pregătește o întâmplare fantastică., feedback: 'Romanul rămâne în limitele verosimilului.' }
  explanation: Ca la Balzac, locuința îl dezvăluie pe om. Degradarea casei anunță avariția stăpânului.
- id: work-enigma-otiliei-05
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce idee sublinia titlul inițial al romanului lui Călinescu, „Părinții Otiliei”?
  answer: Mai mulți oameni hotărăsc soarta orfanei.
  distractors:
    - { text: Eroina pornește în căutarea mamei sale., feedback: 'Mama ei a murit, iar o asemenea căutare nu există.' }
    - { text: Nașterea eroinei ascunde o taină de familie., feedback: 'Enigma privește firea ei, nu originea.' }
    - { text: Soții Tulea o cresc ca pe propria fiică., feedback: 'Aglae o dușmănește.' }
  explanation: Titlul trimitea la motivul balzacian al paternității. Costache și Pascalopol, îndeosebi, sunt părinți incompleți.
- id: work-enigma-otiliei-06
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce îl deosebește pe Costache Giurgiuveanu de avarul cu totul dezumanizat?
  answer: afecțiunea sinceră pentru Otilia
  distractors:
    - { text: dărnicia arătată față de Felix, feedback: 'El trage foloase chiar din veniturile tânărului.' }
    - { text: încrederea deplină în sora sa, feedback: 'Se teme de Aglae și își ascunde banii de ea.' }
    - { text: renunțarea la avere înaintea morții, feedback: 'Își păzește banii până în ultima clipă.' }
  explanation: Bătrânul o iubește pe fată, dar nu se poate despărți de bani. Contradicția îl face deopotrivă comic și trist.
- id: work-enigma-otiliei-07
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce se instalează familia Tulea în casa lui Costache după primul lui atac?
  answer: ca să păzească averea
  distractors:
    - { text: ca să-l îngrijească zi și noapte, feedback: 'Rudele mănâncă și joacă cărți, nepăsătoare față de bolnav.' }
    - { text: ca să o consoleze pe Otilia, feedback: 'Otilia este privită ca o rivală la moștenire.' }
    - { text: ca să grăbească înfierea, feedback: 'Aglae se împotrivește înfierii.' }
  explanation: Aglae se teme să nu fie scos ceva din casă. Scena arată că interesul a înlocuit sentimentele de familie.
- id: work-enigma-otiliei-08
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În prima seară din „Enigma Otiliei”, cei din casă sunt prezentați la persoana a III-a, așa cum îi vede Felix. Ce rol are el?
  answer: personaj-reflector
  distractors:
    - { text: narator-personaj, feedback: 'Ar trebui să povestească el însuși, la persoana I.' }
    - { text: narator omniscient, feedback: 'Felix nu povestește și abia îi cunoaște pe ceilalți.' }
    - { text: personaj episodic, feedback: 'El este prezent de la prima până la ultima pagină.' }
  explanation: Naratorul împrumută privirea noului-venit, iar cititorul descoperă casa odată cu el.
- id: work-enigma-otiliei-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce alegere a naratorului întreține misterul Otiliei?
  answer: Îi arată gesturile fără să-i explice gândurile.
  distractors:
    - { text: Îi transcrie pe larg monologurile interioare., feedback: 'Tocmai accesul la gândurile ei lipsește.' }
    - { text: Îi ascunde înfățișarea până în epilog., feedback: 'Portretul ei apare din primul capitol.' }
    - { text: O lasă să povestească singură întâmplările., feedback: 'Otilia nu este naratoare.' }
  explanation: Tehnica se numește comportamentism. Motivele faptelor rămân deschise interpretărilor celorlalți și ale cititorului.
- id: work-enigma-otiliei-10
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce sens capătă replica „Aici nu stă nimeni” când este reluată în finalul romanului „Enigma Otiliei”?
  answer: Constată dispariția unei lumi și a tinereții.
  distractors:
    - { text: Dovedește că bătrânul se ascunde încă în casă., feedback: 'Costache a murit de mult; replica este o amintire.' }
    - { text: Exprimă refuzul Otiliei de a-l primi pe Felix., feedback: 'Otilia trăiește în străinătate.' }
    - { text: Arată că Felix a greșit din nou adresa., feedback: 'El recunoaște casa, acum părăsită.' }
  explanation: Vorbele absurde de la început au devenit adevărate. Simetria transformă comicul în melancolie.
- id: work-enigma-otiliei-11
  lessonId: ro-interwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale romanului „Enigma Otiliei”, de G. Călinescu. Urmărește reperele:

    - două trăsături care încadrează romanul într-o perioadă sau într-un curent literar;
    - două secvențe comentate, relevante pentru temă;
    - două elemente de structură, de compoziție sau de limbaj (de exemplu: incipit și final, perspectivă narativă, conflict).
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
    - requirement: Ilustrezi tema printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi tema printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de structură, de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de structură, de compoziție sau de limbaj.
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
    Publicat în 1938, „Enigma Otiliei” ilustrează convingerea lui G. Călinescu că romanul trebuie să studieze caractere și medii sociale. Opera aparține realismului interbelic de tip balzacian și înfățișează burghezia bucureșteană de la începutul secolului al XX-lea, îmbogățind modelul ales cu procedee moderne.

    O primă trăsătură realistă este tehnica detaliului semnificativ. După ce fixează exact timpul și locul, o seară din iulie 1909, pe strada Antim, naratorul descrie casa lui Costache Giurgiuveanu cu precizia unui arhitect. Ornamentele pretențioase, executate în materiale ieftine, și starea de paragină trădează lipsa de gust și zgârcenia proprietarului, astfel că mediul devine un mijloc de caracterizare. A doua trăsătură este construirea unor personaje tipice, dominate de o singură pornire. Costache este avarul, Stănică Rațiu, arivistul, iar Aurica, fata bătrână; împreună, ei alcătuiesc tabloul unei societăți conduse de interes.

    Tema centrală este lupta pentru moștenire, care degradează legăturile de familie. O secvență relevantă urmează primului atac suferit de Costache. Sora lui, Aglae Tulea, ocupă casa împreună cu ai săi și veghează să nu fie înstrăinat niciun lucru. Rudele se ospătează din proviziile bolnavului și joacă cărți, vorbind despre el ca despre un mort. Scena este grotescă prin contrastul dintre gravitatea situației și nepăsarea celor prezenți. Singurii care se îngrijesc de bătrân sunt Otilia, Felix și Pascalopol, adică tocmai cei care nu îi pândesc averea.

    A doua secvență este furtul banilor. Deși o iubește pe Otilia, fiica sa vitregă, Costache amână să-i asigure viitorul și își ține cea mai mare parte a banilor sub saltea. Stănică profită de o clipă în care bolnavul este singur și îi smulge pachetul, provocându-i moartea. Episodul arată că avariția se întoarce împotriva celui stăpânit de ea și a ființei pe care acesta voia să o ocrotească. Totodată, victoria celui care elogia neîncetat familia dezvăluie ipocrizia unei lumi în care reușește omul fără scrupule.

    Un element de compoziție semnificativ este simetria dintre incipit și final. La sosire, tânărul Felix Sima este întâmpinat de tutorele său cu afirmația absurdă că în casă nu locuiește nimeni. După mulți ani, ajuns un medic cunoscut, el revede clădirea părăsită și își amintește cuvintele „Aici nu stă nimeni”. Replica, la început comică, a devenit un adevăr melancolic. Construcția circulară subliniază zădărnicia luptei pentru avere și măsoară drumul parcurs de erou, care a dobândit o carieră, dar și-a pierdut iluziile.

    Al doilea element este perspectiva narativă. Naratorul omniscient relatează la persoana a III-a, însă împrumută adesea privirea lui Felix, iar în cazul Otiliei se mărginește la gesturi și la replici. Portretul ei se compune prin reflectare poliedrică: este o copilă pentru Costache, o intrusă primejdioasă pentru Aglae și un ideal pentru Felix. De aceea, hotărârea fetei de a se căsători cu Pascalopol poate fi înțeleasă atât ca nevoie de ocrotire, cât și ca sacrificiu. Limitarea omniscienței creează ambiguitatea anunțată de titlu și dă romanului modernitate.

    În concluzie, „Enigma Otiliei” îmbină observația balzaciană cu relativismul prozei moderne. Călinescu privește lucid și ironic o lume stăpânită de bani, în care doar tinerețea și iubirea scapă oricărei încercări de clasificare. Romanul rămâne astfel atât o frescă a Bucureștiului de altădată, cât și povestea unei maturizări, la capătul căreia eroul înțelege că un suflet nu poate fi cunoscut pe deplin.
  explanation: Romanul are mai multe teme. Modelul alege una, moștenirea, și îi potrivește ambele secvențe; povestea Otiliei este folosită la perspectiva narativă.

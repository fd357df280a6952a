- id: work-luceafarul-01
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Unde a fost publicat pentru prima dată poemul „Luceafărul”?
  answer: în almanahul „României June”
  distractors:
    - { text: în revista „Convorbiri literare”, feedback: 'Revista l-a reluat câteva luni mai târziu.' }
    - { text: în revista „Dacia literară”, feedback: 'Aceasta apăruse în 1840, înainte de nașterea poetului.' }
    - { text: în revista „Familia”, feedback: 'Acolo a debutat Eminescu, în 1866.' }
  explanation: Poemul apare în 1883, la Viena, în almanahul societății studențești „România Jună”.
- id: work-luceafarul-02
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Din ce elemente se naște Luceafărul la prima întrupare?
  answer: din cer și din mare
  distractors:
    - { text: din soare și din noapte, feedback: 'Aceștia sunt părinții celei de-a doua întrupări.' }
    - { text: din lună și din codru, feedback: 'Luna și codrul alcătuiesc cadrul idilei finale.' }
    - { text: din lut și din foc, feedback: 'Lutul numește condiția muritorilor.' }
  explanation: Prima întrupare, angelică, are ca tată cerul și ca mamă marea. A doua este demonică.
- id: work-luceafarul-03
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce ritm și ce rimă are poemul „Luceafărul”?
  answer: ritm iambic și rimă încrucișată
  distractors:
    - { text: ritm trohaic și rimă îmbrățișată, feedback: 'Aceasta este prozodia poeziei „Floare albastră”.' }
    - { text: ritm iambic și rimă împerecheată, feedback: 'Primul vers rimează cu al treilea, nu cu al doilea.' }
    - { text: ritm trohaic și monorimă, feedback: 'Acestea sunt frecvente în poezia populară.' }
  explanation: Catrenele au versuri de 7–8 silabe, în ritm iambic; „povești” rimează cu „împărătești”, iar „niciodată”, cu „fată”.
- id: work-luceafarul-04
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează asemănarea numelor Cătălin și Cătălina?
  answer: apartenența la aceeași condiție omenească
  distractors:
    - { text: o legătură de sânge ținută ascunsă, feedback: 'Cei doi nu sunt rude; asemănarea este simbolică.' }
    - { text: egalitatea rangului lor la curte, feedback: 'Ea este fată de împărat, iar el, paj.' }
    - { text: originea cerească a amândurora, feedback: 'Amândoi aparțin planului terestru.' }
  explanation: Primind un nume pereche cu al pajului, fata își pierde unicitatea din primul tablou și intră în rândul muritorilor obișnuiți.
- id: work-luceafarul-05
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce nu îi împlinește Demiurgul cererea lui Hyperion?
  answer: Hyperion ține de ordinea veșnică a lumii.
  distractors:
    - { text: Hyperion trebuie pedepsit pentru trufia lui., feedback: 'Demiurgul îi explică o lege și îi oferă daruri, nu îl pedepsește.' }
    - { text: Fata fusese deja promisă altui împărat., feedback: 'În poem nu există o asemenea făgăduială.' }
    - { text: Hyperion nu a trecut încă toate probele., feedback: 'Poemul nu păstrează probele din basme.' }
  explanation: Hyperion este de aceeași esență cu Creatorul. Poate primi înțelepciune sau putere, dar nu și moartea.
- id: work-luceafarul-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce exprimă metafora „chip de lut” din finalul „Luceafărului”?
  answer: firea trecătoare a omului
  distractors:
    - { text: frumusețea de statuie a fetei, feedback: 'Lutul nu este aici un elogiu, ci materia pieritoare.' }
    - { text: originea umilă a pajului, feedback: 'Cuvintele îi sunt adresate fetei și nu privesc rangul.' }
    - { text: noua întrupare a astrului, feedback: 'Astrul nu se mai întrupează în final.' }
  explanation: Metafora trimite la omul făcut din țărână și se opune nemuririi lui Hyperion.
- id: work-luceafarul-07
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce efect are incipitul „A fost odată ca-n povești”?
  answer: Așază întâmplarea într-un timp mitic.
  distractors:
    - { text: Fixează acțiunea în Evul Mediu românesc., feedback: 'Formula nu indică o epocă istorică.' }
    - { text: Arată că textul este o creație anonimă., feedback: 'Poemul este cult, chiar dacă pornește de la un basm.' }
    - { text: Anunță o amintire din copilăria poetului., feedback: 'Vocea nu evocă o întâmplare personală.' }
  explanation: Formula de basm scoate povestea din istorie și îi dă un sens general, potrivit alegoriei.
- id: work-luceafarul-08
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce specie lirică se apropie scena în care Cătălin o învață pe Cătălina jocul dragostei?
  answer: de idilă
  distractors:
    - { text: de odă, feedback: 'Scena nu preamărește solemn pe nimeni.' }
    - { text: de meditație, feedback: 'Reflecția filosofică domină vorbirea Demiurgului.' }
    - { text: de pastel, feedback: 'În centru se află dialogul tinerilor, nu un peisaj.' }
  explanation: Gesturile tandre, tonul jucăuș și limbajul familiar sunt semnele idilei.
- id: work-luceafarul-09
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: La ultima chemare, fata îi cere Luceafărului să-i lumineze „norocul”, nu „viața”. Ce arată schimbarea?
  answer: Îl vrea doar ocrotitor al fericirii ei pământești.
  distractors:
    - { text: S-a hotărât să primească nemurirea oferită., feedback: 'Fata rămâne alături de iubitul ei muritor.' }
    - { text: Îi cere bogățiile făgăduite la început., feedback: 'Norocul înseamnă aici soartă fericită, nu avere.' }
    - { text: Regretă că a fugit în lume cu un paj., feedback: 'Ea vorbește îmbătată de iubire, fără căință.' }
  explanation: Astrul nu mai este mirele visat, ci o stea norocoasă. Hyperion reia cuvântul pentru a defini lumea îngustă a oamenilor.
- id: work-luceafarul-10
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În basmul cules de Kunisch, zmeul părăsit se răzbună. De ce renunță Eminescu la răzbunare în „Luceafărul”?
  answer: Superioritatea geniului cere detașare.
  distractors:
    - { text: Astrul speră că fata se va întoarce la el., feedback: 'Ultima replică exprimă o despărțire definitivă.' }
    - { text: Demiurgul i-a luat eroului toate puterile., feedback: 'Hyperion își păstrează neatinsă condiția.' }
    - { text: Eroul nu află de iubirea celor doi tineri., feedback: 'El îi vede sub tei și îi răspunde fetei.' }
  explanation: Răzbunarea l-ar coborî pe erou la patimile omenești. Geniul răspunde prin înțelegere și prin retragere în lumea sa.
- id: work-luceafarul-11
  lessonId: ro-romanticism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poemului „Luceafărul”, de Mihai Eminescu. Urmărește reperele:

    - două trăsături care încadrează poemul într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: incipit, relații de opoziție și de simetrie, prozodie).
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
    Publicat în 1883, în almanahul societății „România Jună” din Viena, „Luceafărul” este sinteza creației lui Mihai Eminescu. Poetul pornește de la basmul „Fata în grădina de aur”, cules de Richard Kunisch, și îl transformă, sub influența filosofiei lui Schopenhauer, într-un poem alegoric care aparține romantismului.

    O primă trăsătură romantică este amestecul genurilor și al speciilor. Povestea iubirii dintre un astru și o fată de împărat oferă un fir epic, iar dialogurile creează tensiune dramatică, însă substanța rămâne lirică, deoarece personajele sunt măști ale poetului. Idila dintre Cătălin și Cătălina stă alături de pastelul cosmic al zborului și de meditația Demiurgului. A doua trăsătură este imaginarul nocturn, dominat de vis. Îndrăgostiții din primul tablou se întâlnesc numai în somnul fetei, unde Luceafărul ia pe rând chip de înger și de demon. Visul devine astfel singurul loc în care limitele realității pot fi suspendate.

    Tema poemului este condiția geniului, privită în raport cu iubirea și cu cunoașterea. O primă idee poetică relevantă este puterea de jertfă a ființei superioare. Ajuns în fața Demiurgului, Hyperion cere să fie dezlegat de veșnicie în schimbul a ceea ce numește „o oră de iubire”. Disproporția dintre eternitate și clipă măsoară intensitatea sentimentului și arată că nemurirea este trăită ca o povară. Refuzul Creatorului nu este o pedeapsă, ci constatarea unei legi: geniul face parte din ordinea lumii și nu își poate părăsi propria natură.

    A doua idee, detașarea dobândită prin cunoaștere, se concentrează în replica finală. Văzând-o pe fată alături de un muritor, Hyperion o numește „chip de lut”, metaforă a ființei trecătoare, supuse întâmplării. Oamenii trăiesc într-un cerc strâmt, însoțiți de noroc, în timp ce el se recunoaște „nemuritor și rece”. Cele două cuvinte cuprind deopotrivă privilegiul și suferința geniului: el a înțeles deosebirea dintre lumi, dar seninătatea lui este plătită cu renunțarea definitivă la fericire.

    Un element de compoziție esențial îl constituie relațiile de opoziție și de simetrie dintre planul cosmic și cel terestru. Cele nouăzeci și opt de catrene formează patru tablouri: planurile se întâlnesc în primul și în ultimul, pe când al doilea este rezervat pământului, iar al treilea, cerului. Simetria scoate în evidență schimbarea petrecută. La început, fata îi cere astrului să-i lumineze viața, iar el coboară; la sfârșit, îi cere să-i lumineze norocul, iar el rămâne în înalt. Aceeași situație, reluată cu alt răspuns, dovedește că apropierea celor două lumi a fost o iluzie.

    Semnificativ este și incipitul, „A fost odată ca-n povești”, care preia formula basmului și așază întâmplările într-un timp mitic. Comparația îl previne însă pe cititor că textul doar seamănă cu o poveste și că trebuie descifrat ca o alegorie. Portretul care urmează, construit prin superlativul popular „o prea frumoasă fată” și prin asemănarea cu luna între stele, sugerează unicitatea pământencei. Începutul explică astfel atracția Luceafărului și face mai dureroasă descoperirea că până și cea mai aleasă dintre muritoare rămâne legată de lumea ei.

    În concluzie, „Luceafărul” exprimă, cu mijloacele romantismului, o viziune gravă asupra existenței. Omul obișnuit cunoaște fericirea, dar este trecător, în vreme ce geniul are parte de veșnicie și de adevăr, însă rămâne pentru totdeauna singur. Frumusețea poemului vine din faptul că fiecare dintre cele două lumi tânjește după ceea ce are cealaltă.
  explanation: Modelul nu rezumă cele patru tablouri. Alege două momente, citează sintagme scurte și arată ce spune fiecare despre condiția geniului.

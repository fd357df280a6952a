- id: work-flori-de-mucigai-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce experiență a lui Arghezi stă la originea volumului „Flori de mucigai”?
  answer: detenția de la Văcărești
  distractors:
    - { text: anii de călugărie de la Cernica, feedback: 'Aceștia sunt legați mai ales de neliniștea religioasă din „Psalmi”.' }
    - { text: șederea în Elveția, feedback: 'Lumea volumului este a deținuților, nu a străinătății.' }
    - { text: viața de la Mărțișor, feedback: 'Ea a inspirat poezia familiei și a micilor vietăți.' }
  explanation: Poetul a fost închis în 1918–1919. Volumul din 1931 transfigurează lumea cunoscută atunci.
- id: work-flori-de-mucigai-02
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce figură de stil rezultă din alăturarea termenilor din titlul „Flori de mucigai”?
  answer: oximoronul
  distractors:
    - { text: hiperbola, feedback: 'Titlul nu exagerează o însușire.' }
    - { text: personificarea, feedback: 'Florile nu primesc însușiri omenești.' }
    - { text: inversiunea, feedback: 'Ordinea cuvintelor este cea obișnuită.' }
  explanation: Frumusețea florii și descompunerea sugerată de mucegai sunt sensuri contrare, unite într-o singură imagine.
- id: work-flori-de-mucigai-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: De volumul cărui poet francez amintește titlul „Flori de mucigai”?
  answer: Charles Baudelaire
  distractors:
    - { text: Alphonse de Lamartine, feedback: 'El este romanticul recitat de bunic în poezia lui Pillat.' }
    - { text: Francis Jammes, feedback: 'El este un poet al vieții rustice, evocat de Pillat.' }
    - { text: Paul Verlaine, feedback: 'El este cunoscut mai ales pentru muzicalitatea versului.' }
  explanation: „Florile răului”, de Baudelaire, este modelul european al esteticii urâtului.
- id: work-flori-de-mucigai-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează, la Arghezi, imaginea scrisului „cu unghia pe tencuială”?
  answer: creația ca efort dureros al întregii ființe
  distractors:
    - { text: joaca unui om care se plictisește, feedback: 'Durerea mâinii exclude ideea de joc.' }
    - { text: pregătirea în taină a unei evadări, feedback: 'Pe zid se scriu versuri; el nu este spart.' }
    - { text: ușurința cu care vine inspirația, feedback: 'Gestul este anevoios, iar harul lipsește.' }
  explanation: Lipsit de unelte, poetul scrie cu propriul trup, care se consumă odată cu fiecare vers.
- id: work-flori-de-mucigai-05
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce înseamnă, în „Flori de mucigai”, că poetul nu este ajutat de taur, de leu și de vultur?
  answer: Scrie fără sprijinul inspirației divine.
  distractors:
    - { text: Refuză să se mai inspire din natura sălbatică., feedback: 'Cele trei făpturi sunt simboluri religioase.' }
    - { text: A pierdut ocrotirea domnitorului., feedback: 'Ele nu sunt aici însemne ale puterii politice.' }
    - { text: Nu întâlnește ajutoarele din basme., feedback: 'Textul le leagă de Luca, de Marcu și de Ioan.' }
  explanation: Făpturile îi însoțesc pe evangheliști. Spre deosebire de aceștia, poetul se bizuie doar pe puterile sale.
- id: work-flori-de-mucigai-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce desemnează metafora argheziană „unghia îngerească”?
  answer: harul creator
  distractors:
    - { text: vina deținutului, feedback: 'Epitetul trimite la sacru, nu la păcat.' }
    - { text: arma răzbunării, feedback: 'Unghia slujește scrisului, nu luptei.' }
    - { text: chipul iubitei, feedback: 'Poezia nu are o temă erotică.' }
  explanation: Metafora unește unealta umilă cu originea cerească a talentului. Tocirea ei înseamnă secătuirea inspirației.
- id: work-flori-de-mucigai-07
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează sintagma „stihuri fără an” din „Flori de mucigai”?
  answer: ieșirea din timpul obișnuit
  distractors:
    - { text: vârsta fragedă a celui care scrie, feedback: 'Sintagma privește versurile, nu vârsta autorului.' }
    - { text: graba cu care s-a scris, feedback: 'Scrisul este lent și chinuitor.' }
    - { text: originea populară a textului, feedback: 'Eul își asumă versurile încă din primul cuvânt.' }
  explanation: În izolare, calendarul își pierde sensul, iar suferința exprimată devine a oricărei vremi.
- id: work-flori-de-mucigai-08
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce efect are ploaia auzită departe, afară, în catrenul final din „Flori de mucigai”?
  answer: Adâncește sentimentul despărțirii de lume.
  distractors:
    - { text: Anunță eliberarea apropiată a eului., feedback: 'Eul rămâne în întuneric.' }
    - { text: Aduce înapoi inspirația pierdută., feedback: 'El scrie mai departe prin voință, nu prin har.' }
    - { text: Creează un tablou senin al naturii., feedback: 'Atmosfera este apăsătoare.' }
  explanation: Lumea liberă ajunge la cel închis doar ca un zgomot îndepărtat.
- id: work-flori-de-mucigai-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce idee susține scrisul cu mâna stângă din finalul poeziei „Flori de mucigai”?
  answer: Creația continuă și după pierderea harului.
  distractors:
    - { text: Suferința îl face pe poet să aleagă tăcerea., feedback: 'El se silește să scrie mai departe.' }
    - { text: Rugăciunea îi redă poetului puterea dintâi., feedback: 'Nu există o rugăciune, iar unghia îngerească nu este regăsită.' }
    - { text: Poetul vrea să-și arate îndemânarea., feedback: 'Gestul vine din nevoie, nu din virtuozitate.' }
  explanation: Stânga, opusă laturii îngerești, sugerează o poezie aspră, obținută prin voință și prin puteri întunecate.
- id: work-flori-de-mucigai-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Prin ce se deosebește creatorul din „Flori de mucigai” de cel din „Testament”?
  answer: Nu se mai sprijină pe o comunitate.
  distractors:
    - { text: Nu mai privește scrisul ca pe o trudă., feedback: 'Efortul este prezent în ambele poezii.' }
    - { text: Nu mai primește urâtul în poezie., feedback: 'Estetica urâtului le este comună.' }
    - { text: Nu mai vorbește la persoana I., feedback: 'Ambele texte au lirism subiectiv.' }
  explanation: În „Testament”, poetul are străbuni și un urmaș. În „Flori de mucigai”, scrie într-o singurătate deplină.
- id: work-flori-de-mucigai-11
  lessonId: ro-modernism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Flori de mucigai”, de Tudor Arghezi. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, incipit și final, figuri de stil, prozodie).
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
    Poezia „Flori de mucigai” deschide volumul cu același titlu, publicat de Tudor Arghezi în 1931 și inspirat de detenția sa la închisoarea Văcărești. Textul depășește însă mărturia biografică și devine o artă poetică reprezentativă pentru modernismul interbelic, în care autorul arată ce rămâne din creație atunci când omului i s-a luat totul.

    O primă trăsătură modernistă este estetica urâtului. În locul naturii armonioase din lirica tradițională apare un spațiu sordid, alcătuit din tencuială, întuneric și o firidă goală, iar cuvinte precum „groapă” sau „scrum” ajung să definească poezia însăși. Realitatea respingătoare capătă valoare artistică, fiindcă exprimă un adevăr al suferinței. A doua trăsătură este înnoirea prozodiei. Cele două strofe sunt vădit inegale, măsura trece de la câteva silabe la versuri foarte lungi, iar fraza continuă dintr-un vers în altul, prin ingambament. Deși rima se păstrează, forma nu mai ascultă de un tipar, ci de respirația chinuită a celui care vorbește.

    Tema poeziei este condiția creatorului, silit să scrie în singurătate și în lipsa harului. O primă imagine relevantă apare în versul „Le-am scris cu unghia pe tencuială”. Înlocuirea condeiului cu unghia arată că poezia se face cu prețul propriului trup și că nevoia de exprimare învinge orice lipsă. Izolarea este și una spirituală, deoarece eul nu primește ajutorul taurului, al leului și al vulturului, simbolurile evangheliștilor Luca, Marcu și Ioan. Spre deosebire de autorii textelor sfinte, artistul modern se poate bizui numai pe puterile sale omenești.

    A doua imagine semnificativă este „unghia îngerească”, metaforă a talentului de origine divină. Tocită de asprimea zidului, ea nu mai crește, ceea ce sugerează că inspirația de altădată nu rezistă într-o lume a degradării. Eul adaugă însă că poate doar nu a mai recunoscut-o. Ezitarea adâncește drama, căci lasă deschise două explicații: fie divinitatea l-a părăsit, fie suferința l-a schimbat atât de mult, încât nu mai poate percepe sacrul. În ambele cazuri, poetul trebuie să caute alt izvor al creației.

    Un element de compoziție esențial este titlul, construit ca un oximoron. Florile evocă frumusețea, lumina și viața, în timp ce mucigaiul, numit printr-o formă regională, trimite la umezeală și la descompunere. Sintagma amintește de „Florile răului”, volumul lui Charles Baudelaire, și desemnează chiar poeziile ivite pe zidul temniței. Așa cum mucegaiul este singura vegetație posibilă în întuneric, aceste versuri sunt singura frumusețe îngăduită unei lumi căzute. Titlul concentrează, prin urmare, programul întregii cărți.

    Al doilea element este relația dintre incipit și final, întemeiată pe reluarea aceluiași gest. Poezia începe și se încheie cu scrisul, dar între cele două momente unealta îngerească s-a pierdut, iar mâna a ajuns să semene cu o gheară. În ultimul vers, eul se silește să continue „cu unghiile de la mâna stângă”, asociată în tradiție cu stângăcia și cu forțele demonice. Simetria pune în lumină atât degradarea ființei, cât și statornicia vocației: inspirația este înlocuită de voință, iar creația merge mai departe.

    În concluzie, „Flori de mucigai” propune imaginea modernă a poetului damnat, care își transformă nefericirea în artă. Prin limbajul aspru și prin simbolurile sale ambigue, Arghezi afirmă că poezia este o necesitate a ființei și că poate înflori chiar în locurile din care frumusețea părea alungată. Mărturia unui singur om devine astfel un elogiu al rezistenței prin cuvânt.
  explanation: Biografia ocupă o singură frază. Mâna stângă este păstrată pentru analiza finalului, astfel încât niciun exemplu să nu fie comentat de două ori.

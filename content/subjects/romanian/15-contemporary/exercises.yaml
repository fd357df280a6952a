- id: ro-postwar-poetry-01
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce serie cuprinde numai poeți ai generației șaizeciste?
  answer: Nichita Stănescu, Marin Sorescu, Ana Blandiana
  distractors:
    - text: Tudor Arghezi, Lucian Blaga, Ion Barbu
      feedback: Aceștia sunt moderniștii interbelici.
    - text: Nichita Stănescu, Ion Pillat, George Bacovia
      feedback: Pillat și Bacovia s-au afirmat în prima jumătate a secolului.
    - text: Marin Sorescu, Ion Minulescu, Ana Blandiana
      feedback: Minulescu este simbolist.
  explanation: Cei trei debutează editorial în anii 1960 și readuc lirismul în poezie.
- id: ro-postwar-poetry-02
  lessonId: ro-postwar-poetry
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Orientarea poetică a anilor 1960, care reface legătura cu marea lirică interbelică, se numește {{1}}.
  blanks:
    - { kind: text, value: neomodernism, alternatives: [neomodernismul, neomodernistă, șaizecism, șaizecismul] }
  explanation: Neomodernismul continuă modernismul după întreruperea impusă de regimul comunist.
- id: ro-postwar-poetry-03
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: De ce fel de poezie se desprind tinerii poeți afirmați după 1960?
  answer: de poezia de propagandă
  distractors:
    - text: de poezia modernistă interbelică
      feedback: Pe aceasta o iau drept model.
    - text: de poezia postmodernă
      feedback: Aceasta se afirmă abia în jurul anului 1980.
    - text: de poezia pașoptistă
      feedback: Pașoptismul se încheiase de un secol.
  explanation: Șaizeciștii înlocuiesc lozincile proletcultiste cu trăirea personală și cu metafora.
- id: ro-postwar-poetry-04
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Mi-a căzut o secundă pe umăr
    > și de atunci umblu aplecat.

    Ce procedeu neomodernist stă la baza imaginii?
  answer: concretizarea unei abstracțiuni
  distractors:
    - text: reinterpretarea unui mit biblic
      feedback: Versurile nu trimit la o poveste biblică.
    - text: inventarea unor cuvinte noi
      feedback: Toate cuvintele sunt obișnuite; nouă este asocierea lor.
    - text: folosirea unui refren muzical
      feedback: Niciun vers nu se repetă.
  explanation: Timpul primește greutatea unui obiect, iar apăsarea lui devine vizibilă.
- id: ro-postwar-poetry-05
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este titlul „Leoaică tânără, iubirea” o metaforă explicită?
  answer: Cuprinde atât imaginea, cât și sentimentul numit prin ea.
  distractors:
    - text: Leagă cei doi termeni printr-un cuvânt de comparație.
      feedback: Un asemenea cuvânt lipsește și ar crea o comparație.
    - text: Numește numai animalul și lasă sentimentul să fie ghicit.
      feedback: Aceasta ar fi o metaforă implicită.
    - text: Descrie în sens propriu înfățișarea femeii iubite.
      feedback: Leoaica este imaginea figurată a sentimentului.
  explanation: Apoziția „iubirea” dezvăluie termenul pe care îl reprezintă leoaica.
- id: ro-postwar-poetry-06
  lessonId: ro-postwar-poetry
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază imaginea din poezia lui Nichita Stănescu cu ideea pe care o face vizibilă.
  pairs:
    - { left: saltul leoaicei, right: ivirea bruscă a iubirii }
    - { left: natura devenită cerc, right: reașezarea lumii în jurul eului }
    - { left: auzul ajuns lângă ciocârlii, right: înălțarea simțurilor }
    - { left: chipul nerecunoscut de mână, right: pierderea vechii identități }
  explanation: Imaginile urmăresc drumul de la întâlnirea cu iubirea la transformarea lumii și a sinelui.
- id: ro-postwar-poetry-07
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce numește Nichita Stănescu prin termenul „necuvinte”?
  answer: un limbaj poetic aflat dincolo de vorbirea obișnuită
  distractors:
    - text: cuvintele pe care cenzura le ștergea din poezii
      feedback: Noțiunea este poetică, nu politică.
    - text: termenii urâți pe care poezia îi transformă în frumusețe
      feedback: Aceasta este estetica urâtului, a lui Arghezi.
    - text: greșelile de exprimare care produc comicul
      feedback: Acestea țin de comicul de limbaj.
  explanation: Poetul caută o expresie care să transmită trăirea fără limitele cuvintelor comune.
- id: ro-postwar-poetry-08
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Azi-dimineață, Destinul a sunat la ușă.
    > Venise să citească apometrul.

    De maniera cărui poet se apropie tratarea familiară și ironică a unei teme grave?
  answer: Marin Sorescu
  distractors:
    - text: Lucian Blaga
      feedback: Blaga privește misterul cu solemnitate.
    - text: Ion Pillat
      feedback: Pillat evocă nostalgic lumea strămoșilor.
    - text: Ion Barbu
      feedback: Barbu cultivă un limbaj încifrat.
  explanation: Sorescu demitizează marile teme, aducându-le în vorbirea și în decorul de fiecare zi.
- id: ro-postwar-poetry-09
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este ordinea afirmării acestor orientări în poezia română?
  answer: simbolism, modernism interbelic, proletcultism, neomodernism
  distractors:
    - text: simbolism, modernism interbelic, neomodernism, proletcultism
      feedback: Neomodernismul este o reacție la proletcultism, deci îi urmează.
    - text: modernism interbelic, simbolism, proletcultism, neomodernism
      feedback: Simbolismul se afirmă înaintea Primului Război Mondial.
    - text: simbolism, proletcultism, modernism interbelic, neomodernism
      feedback: Proletcultismul este impus la noi după al Doilea Război Mondial.
  explanation: Propaganda anilor 1950 întrerupe evoluția modernismului, pe care generația următoare o reia.
- id: ro-postwar-poetry-10
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Întâlnirea cu leoaica stănesciană poate fi citită și ca îndrăgostire, și ca ivire a inspirației. Ce trăsătură dovedește aceasta?
  answer: ambiguitatea limbajului
  distractors:
    - text: libertatea prozodiei
      feedback: Prozodia privește forma versurilor, nu numărul sensurilor.
    - text: simetria compoziției
      feedback: Simetria vine din reluarea imaginii în final.
    - text: oralitatea exprimării
      feedback: Oralitatea înseamnă impresia de vorbire spontană.
  explanation: Ambiguitatea este capacitatea aceluiași text de a susține mai multe interpretări.
- id: ro-postwar-poetry-11
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La Nichita Stănescu, leoaica tânără care atacă devine în final o leoaică arămie care trece alene. Ce sugerează schimbarea?
  answer: Iubirea s-a maturizat și stăpânește ființa.
  distractors:
    - text: Eul liric a revenit la starea de dinaintea iubirii.
      feedback: El nu își mai recunoaște chipul, deci rămâne transformat.
    - text: Eul liric a învins sentimentul prin rațiune.
      feedback: Textul nu prezintă o victorie asupra iubirii.
    - text: O rivală a luat locul femeii iubite.
      feedback: Leoaica reprezintă sentimentul, nu o persoană.
  explanation: Culoarea caldă și mișcarea lentă înlocuiesc violența începutului cu o prezență care durează.
- id: ro-postwar-poetry-12
  lessonId: ro-postwar-poetry
  type: structured
  difficulty: 3
  points: 6
  prompt: Analizează două elemente de compoziție sau de limbaj semnificative pentru o poezie postbelică studiată.
  rubric:
    - requirement: Analizezi un prim element.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
  modelAnswer: |-
    Un prim element semnificativ în „Leoaică tânără, iubirea”, de Nichita Stănescu, este titlul. Metafora explicită identifică sentimentul cu un animal de pradă, iar epitetul „tânără” îi adaugă energie și prospețime. Reluat în primul vers, titlul anunță viziunea întregului text: iubirea este o forță care îl surprinde și îl supune pe om.

    Al doilea element este relația de simetrie dintre început și final. Leoaica apare în ambele, dar mai întâi sare și mușcă, iar la sfârșit, devenită „arămie”, trece alene. Reluarea cu schimbare măsoară drumul parcurs de eul liric, de la șocul îndrăgostirii la o transformare adâncă a ființei.
  explanation: Încheie analiza fiecărui element arătând ce aduce el temei. Această legătură face diferența dintre 2 și 3 puncte.
- id: ro-postmodernism-01
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce autor de proze absurde este socotit precursorul avangardei românești?
  answer: Urmuz
  distractors:
    - text: Gellu Naum
      feedback: El este un suprarealist dintr-o generație ulterioară.
    - text: Ion Vinea
      feedback: El conduce revista „Contimporanul”, în plină avangardă.
    - text: Mircea Nedelciu
      feedback: El este prozator optzecist.
  explanation: Prin texte ca „Pâlnia și Stamate”, Urmuz devine un model pentru avangardiști.
- id: ro-postmodernism-02
  lessonId: ro-postmodernism
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază mișcarea de avangardă cu principiul ei.
  pairs:
    - { left: dadaism, right: hazardul }
    - { left: futurism, right: cultul vitezei }
    - { left: suprarealism, right: explorarea visului }
    - { left: constructivism, right: rigoarea geometrică }
  explanation: Toate resping tradiția, dar fiecare pune altceva în locul ei.
- id: ro-postmodernism-03
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce generație impune postmodernismul în literatura română?
  answer: generația optzecistă
  distractors:
    - text: generația șaizecistă
      feedback: Aceasta impune neomodernismul.
    - text: generația pașoptistă
      feedback: Aceasta impune romantismul.
    - text: generația junimistă
      feedback: Aceasta impune spiritul critic în secolul al XIX-lea.
  explanation: Scriitori precum Mircea Cărtărescu și Mircea Nedelciu se afirmă în jurul anului 1980.
- id: ro-postmodernism-04
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce constă dicteul automat al suprarealiștilor?
  answer: în notarea gândurilor fără controlul rațiunii
  distractors:
    - text: în tragerea la sorți a unor cuvinte decupate
      feedback: Aceasta este metoda dadaistă.
    - text: în transcrierea conversațiilor de pe stradă
      feedback: Înregistrarea cotidianului îi atrage pe optzeciști.
    - text: în imitarea stilului unui autor clasic
      feedback: Aceasta este pastișa.
  explanation: Scriind fără cenzura logicii, suprarealistul vrea să lase inconștientul să vorbească.
- id: ro-postmodernism-05
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Îl las pe erou în stație până la capitolul următor. Încă nu am hotărât dacă merită un final fericit, iar fraza aceasta va trebui oricum tăiată.

    Ce trăsătură postmodernă domină fragmentul?
  answer: autoreferențialitatea
  distractors:
    - text: intertextualitatea
      feedback: Fragmentul nu trimite la o altă operă.
    - text: amestecul de limbi străine
      feedback: Textul folosește numai româna standard.
    - text: multiplicarea naratorilor
      feedback: Se aude o singură voce.
  explanation: Textul vorbește despre propria scriere și își arată caracterul de ficțiune.
- id: ro-postmodernism-06
  lessonId: ro-postmodernism
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Romanul postmodern îi cere cititorului să participe la construirea sensului, legând fragmente și versiuni diferite.
  answer: true
  explanation: În lipsa unei voci care să garanteze adevărul, cititorul compară mărturiile și reface povestea.
- id: ro-postmodernism-07
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Eu nu strivesc corola de minuni a lumii,
    > eu doar aștept tramvaiul și mănânc un covrig.

    Primul vers îi aparține lui Lucian Blaga. Cum se numește procedeul folosit?
  answer: intertextualitate
  distractors:
    - text: dicteu automat
      feedback: Citatul este ales cu intenție, nu dictat de inconștient.
    - text: ermetism
      feedback: Sensul nu este încifrat.
    - text: estetica urâtului
      feedback: Tramvaiul și covrigul sunt banale, nu respingătoare.
  explanation: Un vers celebru este mutat într-un context cotidian, unde capătă un sens ironic.
- id: ro-postmodernism-08
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce temă unește destinele celor trei tineri din „Zmeura de câmpie”?
  answer: căutarea originii și a identității
  distractors:
    - text: lupta pentru o moștenire bogată
      feedback: Aceasta este tema balzaciană din „Enigma Otiliei”.
    - text: răzbunarea uciderii unui părinte
      feedback: Pedepsirea ucigașilor este miza din „Baltagul”.
    - text: experiența directă a frontului
      feedback: Tinerii suportă urmările războiului, fără să fi luptat.
  explanation: Crescuți fără părinți, ei încearcă să-și refacă trecutul din mărturii nesigure.
- id: ro-postmodernism-09
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Prin ce este postmodernă epopeea „Levantul”, de Mircea Cărtărescu?
  answer: Rescrie ludic stilurile poeziei românești.
  distractors:
    - text: Respinge toată poezia scrisă înaintea ei.
      feedback: Negarea trecutului este un gest avangardist.
    - text: Reconstituie obiectiv o epocă, după documente.
      feedback: Textul își arată mereu caracterul inventat.
    - text: Respectă cu gravitate regulile epopeii antice.
      feedback: Specia veche este reluată ironic.
  explanation: Tradiția devine materialul unui joc de pastișe, citate și intervenții ale autorului.
- id: ro-postmodernism-10
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum se raportează avangarda și postmodernismul la tradiție?
  answer: Avangarda o neagă, iar postmodernismul o reia ironic.
  distractors:
    - text: Avangarda o reia ironic, iar postmodernismul o neagă.
      feedback: Ai inversat cele două atitudini.
    - text: Avangarda o neagă, iar postmodernismul o venerează solemn.
      feedback: Recuperarea postmodernă este jucăușă, nu solemnă.
    - text: Avangarda o continuă, iar postmodernismul o ignoră.
      feedback: Avangarda cere ruptura, iar postmodernii citează mereu.
  explanation: Avangardistul vrea un început absolut; postmodernul acceptă că scrie după alții și le refolosește textele.
- id: ro-postmodernism-11
  lessonId: ro-postmodernism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un poet scrie versuri noi în stilul lui Eminescu, sub propriul nume și fără să-și ridiculizeze modelul. Ce realizează?
  answer: o pastișă
  distractors:
    - text: o parodie
      feedback: Parodia deformează modelul cu intenție comică.
    - text: un colaj
      feedback: Colajul alătură fragmente deja existente.
    - text: un manifest
      feedback: Manifestul proclamă un program artistic.
  explanation: Pastișa imită maniera unui autor, ca exercițiu sau ca omagiu.
- id: ro-postmodernism-12
  lessonId: ro-postmodernism
  type: structured
  difficulty: 3
  points: 6
  prompt: Evidențiază două trăsături care permit încadrarea unui roman apărut după 1980 într-o orientare literară.
  rubric:
    - requirement: Precizezi orientarea literară.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Evidențiezi fiecare trăsătură în roman (câte un punct)., maxPoints: 2 }
  modelAnswer: |-
    „Zmeura de câmpie”, publicat de Mircea Nedelciu în 1984, este un roman postmodern. O primă trăsătură este fragmentarismul. Capitolele sunt ordonate după literele alfabetului, iar trecutul lui Zare, al lui Gelu și al lui Grințu se adună din scrisori și din mărturii care nu se potrivesc. Forma cărții reflectă astfel biografiile lor rupte.

    A doua trăsătură este autoreferențialitatea. Naratorul își întrerupe relatarea pentru a comenta ironic felul în care este construit textul și are în vedere reacțiile cititorului. Căutarea originilor devine totodată povestea scrierii unui roman.
  explanation: Anul apariției nu ajunge pentru încadrare. Numește două procedee și arată cum apar în carte.
- id: ro-postwar-poetry-13
  lessonId: ro-postwar-poetry
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În poezia română, postmodernismul se afirmă după neomodernism.
  answer: true
  explanation: Neomodernismul aparține generației anilor 1960, iar postmodernismul se impune în jurul anului 1980, prin optzeciști.
- id: ro-postwar-poetry-14
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În „Poema chiuvetei”, iubirea unui obiect de bucătărie pentru o stea trimite în joacă la „Luceafărul”. Cum se numește o asemenea legătură între opere?
  answer: intertextualitate
  distractors:
    - text: sinestezie
      feedback: Sinestezia contopește senzații diferite.
    - text: paralelism sintactic
      feedback: Paralelismul reia o construcție în interiorul aceluiași text.
    - text: ingambament
      feedback: Ingambamentul continuă un enunț în versul următor.
  explanation: Cărtărescu se bazează pe faptul că cititorul recunoaște modelul eminescian și observă schimbarea lui ironică.
- id: ro-postwar-poetry-15
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Ce justifică încadrarea acestor versuri în postmodernism?

    > [!SOURCE]
    > Pe lângă blocuri fără soț
    > treceam cu plasa de cartofi,
    > iar tu, madam, nici că-mi ieșeai la geam.
  answer: Un vers celebru este rescris ironic, într-un decor banal.
  distractors:
    - text: Un sentiment abstract capătă trup printr-o metaforă solemnă.
      feedback: Concretizarea abstractului este neomodernistă, iar tonul de aici este glumeț.
    - text: Munca și viața cartierului sunt lăudate în numele maselor.
      feedback: Lozinca și vocea colectivă țin de proletcultism.
    - text: Natura ocrotitoare ia parte la suferința îndrăgostitului.
      feedback: Cadrul natural romantic a fost înlocuit tocmai de blocuri.
  explanation: Versurile parodiază „Pe lângă plopii fără soț”, de Eminescu. Intertextualitatea, ironia și cotidianul sunt trăsături postmoderne.

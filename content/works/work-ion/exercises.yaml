- id: work-ion-01
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine îl ucide pe protagonistul romanului „Ion”?
  answer: George Bulbuc
  distractors:
    - { text: Vasile Baciu, feedback: 'Socrul se luptă cu Ion pentru pământ, dar nu îl omoară.' }
    - { text: Simion Lungu, feedback: 'El este vecinul căruia Ion îi ia câteva brazde.' }
    - { text: Titu Herdelea, feedback: 'Fiul învățătorului îi este binevoitor.' }
  explanation: George îl lovește cu sapa când Ion vine noaptea la Florica.
- id: work-ion-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cui îi revin pământurile lui Ion al Glanetașului după moartea lui?
  answer: bisericii
  distractors:
    - { text: Floricăi, feedback: 'Ea este soția lui George și nu îl moștenește pe Ion.' }
    - { text: lui Petrișor, feedback: 'Copilul moare înaintea tatălui.' }
    - { text: învățătorului, feedback: 'Herdelea nu are niciun drept asupra lor.' }
  explanation: Prin înțelegerea mijlocită de preotul Belciug, averea pentru care Ion a distrus atâtea vieți ajunge la biserică.
- id: work-ion-03
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce urmărește al doilea plan narativ al romanului „Ion”?
  answer: viața intelectualilor din sat
  distractors:
    - { text: răscoala țăranilor din 1907, feedback: 'Acesta este subiectul romanului „Răscoala”.' }
    - { text: drama unui ofițer aflat pe front, feedback: 'Acesta este subiectul din „Pădurea spânzuraților”.' }
    - { text: decăderea unei familii boierești, feedback: 'În Pripas nu este urmărită o familie de boieri.' }
  explanation: Planul țăranilor alternează cu acela al familiei Herdelea și al preotului Belciug.
- id: work-ion-04
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce o ocolește Ion pe Ana după ce a sedus-o?
  answer: Așteaptă ca rușinea să-l silească pe tatăl ei.
  distractors:
    - { text: Îl mustră conștiința pentru fapta săvârșită., feedback: 'Ion este mulțumit că planul îi reușește.' }
    - { text: S-a hotărât să se însoare cu Florica., feedback: 'În această etapă, glasul pământului este mai tare.' }
    - { text: Crede că fata îl iubește pe George., feedback: 'Știe că Ana îl iubește și tocmai de aceea o poate folosi.' }
  explanation: Nepăsarea este calculată. Cu cât satul vorbește mai mult, cu atât Ion poate cere o zestre mai mare.
- id: work-ion-05
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce numesc titlurile celor două părți ale romanului „Ion”?
  answer: forțele conflictului interior
  distractors:
    - { text: cele două clase sociale din sat, feedback: 'Ambele „glasuri” se aud în același om.' }
    - { text: vocile a doi naratori diferiți, feedback: 'Romanul are un singur narator.' }
    - { text: taberele conflictului național, feedback: 'Acest conflict ține de planul secundar.' }
  explanation: „Glasul pământului” și „Glasul iubirii” sunt patimile care îl stăpânesc pe rând pe protagonist.
- id: work-ion-06
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Prin ce seamănă trecutul lui Vasile Baciu cu drumul ales de Ion?
  answer: A dobândit averea prin căsătorie.
  distractors:
    - { text: A risipit la cârciumă zestrea soției., feedback: 'Aceasta este povestea lui Alexandru Glanetașu.' }
    - { text: A fost închis pentru uciderea unui rival., feedback: 'Pentru omor este arestat George.' }
    - { text: A lăsat satul pentru o slujbă., feedback: 'Baciu rămâne toată viața țăran.' }
  explanation: Și Baciu a fost un flăcău sărac, însurat cu o fată bogată. Repetarea arată că purtarea lui Ion are rădăcini în rânduiala satului.
- id: work-ion-07
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce îl îngrijorează pe Ion, mai presus de orice, boala lui Petrișor?
  answer: Copilul îi garantează păstrarea pământurilor.
  distractors:
    - { text: Copilul este amintirea unei soții iubite., feedback: 'Ion nu a iubit-o pe Ana.' }
    - { text: Florica îi ceruse să aibă grijă de băiat., feedback: 'Florica nu are un asemenea rol.' }
    - { text: Visează să-și trimită fiul la școli înalte., feedback: 'Ion însuși a părăsit școala pentru pământ.' }
  explanation: După moartea Anei, fiul este legătura lui cu zestrea. Până și sentimentul patern este înlocuit de calcul.
- id: work-ion-08
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum se raportează naratorul din „Ion” la faptele protagonistului?
  answer: Le prezintă detașat, fără să dea verdicte.
  distractors:
    - { text: Le condamnă în comentarii adresate cititorului., feedback: 'Naratorul nu moralizează.' }
    - { text: Le povestește ca martor care locuiește în sat., feedback: 'El nu este personaj și știe mai mult decât un martor.' }
    - { text: Le înfrumusețează din simpatie pentru țărani., feedback: 'Idealizarea este sămănătoristă, iar Rebreanu se desparte de ea.' }
  explanation: Naratorul omniscient și impersonal cunoaște gândurile tuturor, dar îi lasă cititorului judecata.
- id: work-ion-09
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Când Ion sărută pământul, lutul îi acoperă mâinile ca niște „mănuși de doliu”. Ce rol are comparația?
  answer: Prevestește moartea chiar în clipa triumfului.
  distractors:
    - { text: Exprimă durerea lui după înmormântarea Anei., feedback: 'În acel moment, Ana este încă în viață.' }
    - { text: Arată dezgustul lui față de munca la câmp., feedback: 'Ion atinge pământul cu voluptate.' }
    - { text: Sugerează dorința lui de a ajunge domn la oraș., feedback: 'Ion nu vrea să iasă din lumea satului.' }
  explanation: Pământul pe care crede că îl stăpânește pare să-l ia el în stăpânire. Detaliul este o anticipare a deznodământului.
- id: work-ion-10
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În „Ion”, nunții țărănești a Anei îi corespunde nunta Laurei Herdelea. Ce tehnică recunoști?
  answer: contrapunctul
  distractors:
    - { text: povestirea în ramă, feedback: 'Niciuna dintre nunți nu este povestită în interiorul celeilalte.' }
    - { text: memoria involuntară, feedback: 'Scenele nu sunt amintiri ale unui personaj.' }
    - { text: elipsa, feedback: 'Elipsa omite o perioadă, nu pune două scene în paralel.' }
  explanation: Același eveniment este înfățișat în două planuri sociale, iar alăturarea le scoate în evidență deosebirile.
- id: work-ion-11
  lessonId: ro-interwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți construcția unui personaj din romanul „Ion”, de Liviu Rebreanu. Urmărește reperele:

    - statutul social, psihologic și moral al personajului;
    - o trăsătură, evidențiată prin două secvențe comentate;
    - două elemente de structură, de compoziție sau de limbaj semnificative pentru personaj.
  rubric:
    - requirement: Prezinți statutul social, psihologic și moral.
      maxPoints: 6
      levels:
        - { points: 6, description: Prezentare adecvată și nuanțată }
        - { points: 3, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Precizezi o trăsătură a personajului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi trăsătura printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi trăsătura printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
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
    Publicat în 1920, „Ion”, de Liviu Rebreanu, este romanul care impune realismul obiectiv în literatura română. Pe fundalul satului ardelean de la începutul secolului al XX-lea, un narator omniscient și impersonal urmărește destinul unui țăran pentru care pământul ajunge mai prețios decât orice ființă omenească.

    Din punct de vedere social, Ion Pop al Glanetașului este un flăcău sărac din Pripas, al cărui tată a risipit zestrea soției. Într-o comunitate care măsoară omul după avere, hărnicia și istețimea nu îi pot aduce respectul dorit, astfel că el caută să se ridice prin căsătorie. Psihologic, este o fire orgolioasă și impulsivă, capabilă totuși de calcule răbdătoare atunci când își urmărește scopul. Sub aspect moral, cunoaște o degradare continuă: o seduce pe Ana pentru zestre, o împinge la sinucidere prin brutalitate și nepăsare, iar în propriul copil vede doar garanția averii.

    Trăsătura sa dominantă este patima pentru pământ, vizibilă încă din scena horei. Deși o iubește pe Florica, o fată frumoasă și săracă, Ion o alege la joc pe Ana, fiica bogatului Vasile Baciu. Gestul arată că și-a supus deja sentimentele interesului. Când Baciu îl numește „sărăntoc” în fața satului, flăcăul trăiește jignirea ca pe o negare a întregii sale ființe. Secvența dezvăluie astfel rădăcina patimii: pentru el, a avea pământ înseamnă a avea demnitate, iar umilința publică îi transformă dorința în obsesie.

    A doua secvență semnificativă este sărutarea pământului. După ce a obținut toată averea socrului, Ion iese la câmp în haine de sărbătoare, îngenunchează și își lipește buzele de țărâna udă. El se simte puternic ca un uriaș, dar poziția trupului este a unui rob. Gestul unește adorația religioasă cu pasiunea unui îndrăgostit și dovedește că pământul a luat locul tuturor celorlalte valori. Lutul care îi acoperă mâinile ca niște „mănuși de doliu” sugerează, chiar în clipa triumfului, că această patimă îi va aduce moartea.

    Un element relevant pentru construcția personajului este structura romanului, ale cărui părți, „Glasul pământului” și „Glasul iubirii”, numesc forțele conflictului interior. Metafora glasului arată că Ion ascultă de chemări mai puternice decât rațiunea. Cât timp luptă cu Vasile Baciu, își înăbușă dragostea; după ce învinge, o dorește pe Florica, ajunsă soția lui George, cu aceeași lăcomie cu care râvnise ogoarele. Împărțirea romanului evidențiază, așadar, neputința lui de a găsi o măsură. Conflictul lăuntric îl reaprinde pe cel exterior, iar rivalul îl ucide cu sapa.

    Al doilea element este simetria dintre incipit și final. Cartea se deschide cu drumul care intră în Pripas și se închide cu același drum, care iese din sat și se pierde în șoseaua cea mare. Horei de la început îi corespunde sărbătoarea sfințirii bisericii, căreia îi rămân pământurile lui Ion. Compoziția circulară așază zbuciumul protagonistului într-o lume care își continuă nepăsătoare cursul. Privită din această perspectivă, lupta lui apare zadarnică, iar personajul capătă o dimensiune tragică.

    În concluzie, Ion este un personaj realist complex, tipic prin condiția sa și excepțional prin intensitatea dorinței. Produs al unei rânduieli nedrepte, dar și autor al propriilor alegeri, el ilustrează felul în care o aspirație îndreptățită, urmărită fără omenie, se întoarce împotriva celui stăpânit de ea. Tocmai fiindcă naratorul nu îl condamnă și nu îl iartă, destinul său continuă să-l pună pe gânduri pe cititor.
  explanation: Modelul acoperă pe rând cele trei laturi ale statutului și evită verdictul simplist. Ambele secvențe dovedesc aceeași trăsătură, în două etape ale ei.

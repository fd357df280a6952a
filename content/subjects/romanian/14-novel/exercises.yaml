- id: ro-interwar-novel-01
  lessonId: ro-interwar-novel
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază romanul interbelic cu descrierea formulei sale.
  pairs:
    - { left: „Ion”, right: frescă obiectivă a satului ardelean }
    - { left: „Baltagul”, right: anchetă cu substrat mitic }
    - { left: „Enigma Otiliei”, right: roman citadin balzacian }
    - { left: „Ultima noapte de dragoste…”, right: confesiune la persoana I }
  explanation: Formula romanului îți arată ce trăsături să alegi pentru primul reper al eseului.
- id: ro-interwar-novel-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce teme preia G. Călinescu din romanul balzacian?
  answer: moștenirea și paternitatea
  distractors:
    - text: războiul și gelozia
      feedback: Acestea sunt centrale la Camil Petrescu.
    - text: pământul și lupta națională
      feedback: Acestea apar în „Ion”.
    - text: transhumanța și datina
      feedback: Acestea țin de lumea din „Baltagul”.
  explanation: Personajele se definesc prin raportarea la averea lui Costache și la cei doi orfani.
- id: ro-interwar-novel-03
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă anticalofilismul susținut de Camil Petrescu?
  answer: refuzul stilului împodobit
  distractors:
    - text: refuzul analizei psihologice
      feedback: Analiza este esențială în proza lui.
    - text: refuzul relatării la persoana I
      feedback: Scriitorul cere tocmai persoana I.
    - text: refuzul subiectelor citadine
      feedback: Eroii lui sunt intelectuali de la oraș.
  explanation: Exactitatea trăirii contează mai mult decât frumusețea căutată a frazei.
- id: ro-interwar-novel-04
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce îi dă romanului lui Rebreanu despre satul Pripas o compoziție circulară?
  answer: descrierea drumului la început și la sfârșit
  distractors:
    - text: alternarea vieții țăranilor cu a intelectualilor
      feedback: Aceasta creează planuri paralele, nu circularitate.
    - text: relatarea faptelor în ordine cronologică
      feedback: Cronologia dă o desfășurare liniară.
    - text: prezența unui narator impersonal
      feedback: Aceasta ține de perspectiva narativă.
  explanation: Același drum îl introduce pe cititor în lumea romanului și îl conduce afară din ea.
- id: ro-interwar-novel-05
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Felix o vede pe Otilia ca pe un ideal, Aglae, ca pe o fată ușuratică, iar Costache, ca pe un copil. Cum se numește tehnica?
  answer: reflectare poliedrică
  distractors:
    - text: memorie involuntară
      feedback: Aceasta readuce spontan trecutul în conștiință.
    - text: caracterizare prin mediu
      feedback: Aceasta ar porni de la descrierea camerei ei.
    - text: monolog interior
      feedback: Acesta ar reda gândurile Otiliei.
  explanation: Imaginile diferite, ca în mai multe oglinzi, fac personajul ambiguu.
- id: ro-interwar-novel-06
  lessonId: ro-interwar-novel
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Revenirea spontană a trecutului în conștiință, procedeu pe care Camil Petrescu îl admiră la Proust, se numește memorie {{1}}.
  blanks:
    - { kind: text, value: involuntară, alternatives: [afectivă] }
  explanation: Un stimul din prezent trezește o amintire, iar relatarea părăsește ordinea cronologică.
- id: ro-interwar-novel-07
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce faptă a Vitoriei Lipan ține de planul mitic al romanului?
  answer: Citește în vise și în semnele naturii moartea soțului.
  distractors:
    - text: Vinde produse ca să aibă bani de drum.
      feedback: Pregătirea practică ține de planul realist.
    - text: Îi întreabă pe hangii câți oieri au trecut pe acolo.
      feedback: Strângerea mărturiilor ține de anchetă.
    - text: Deduce între ce sate a dispărut Nechifor.
      feedback: Deducția este un demers rațional.
  explanation: În gândirea arhaică, lumea îi vorbește omului prin semne.
- id: ro-interwar-novel-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Nu pot scrie decât ce am simțit eu. Reiau a zecea oară seara aceea: întârzierea ei a fost o întâmplare sau am eu nevoie să cred asta?

    Ce formulă de roman ilustrează fragmentul?
  answer: romanul subiectiv de analiză
  distractors:
    - text: romanul realist de tip balzacian
      feedback: Lipsesc descrierea mediului și naratorul omniscient.
    - text: romanul social obiectiv
      feedback: Vocea este implicată și nesigură.
    - text: romanul mitic tradițional
      feedback: Nu apar ritualuri sau o lume arhaică.
  explanation: Persoana I, introspecția și incertitudinea definesc proza autenticității.
- id: ro-interwar-novel-09
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este scena horei potrivită pentru a dovedi realismul lui Rebreanu?
  answer: Așezarea oamenilor reflectă ierarhia socială a satului.
  distractors:
    - text: Jocul arată o comunitate idilică, lipsită de conflicte.
      feedback: Tocmai la horă ies la iveală conflictele.
    - text: Întâmplările sunt filtrate prin amintirea lui Ion.
      feedback: Scena este relatată de naratorul omniscient.
    - text: Dansul capătă puteri magice asupra personajelor.
      feedback: Scena nu are elemente supranaturale.
  explanation: Fruntașii, sărăcimea și intelectualii stau în grupuri distincte, iar scena devine imaginea întregii societăți.
- id: ro-interwar-novel-10
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce urmare are perspectiva unică a lui Gheorghidiu asupra imaginii Elei?
  answer: Vinovăția ei rămâne nesigură.
  distractors:
    - text: Infidelitatea ei este dovedită obiectiv.
      feedback: Avem numai interpretările unui soț gelos.
    - text: Gândurile ei sunt cunoscute în amănunt.
      feedback: Naratorul-personaj nu are acces la conștiința ei.
    - text: Portretul ei rămâne mereu idealizat.
      feedback: Imaginea ei se degradează odată cu iubirea lui.
  explanation: Ela este cunoscută doar prin ochii lui Ștefan, așa că adevărul despre ea nu poate fi verificat.
- id: ro-interwar-novel-11
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce depășește romanul lui Călinescu modelul balzacian?
  answer: prin ambiguitatea personajului feminin
  distractors:
    - text: prin descrierea minuțioasă a arhitecturii
      feedback: Descrierea detaliată este chiar un procedeu balzacian.
    - text: prin prezența avarului și a arivistului
      feedback: Aceste tipuri vin din romanul lui Balzac.
    - text: prin datarea precisă a acțiunii
      feedback: Fixarea timpului și a locului este balzaciană.
  explanation: Otilia nu poate fi redusă la un tip, fiindcă este văzută din afară și din unghiuri contradictorii.
- id: ro-interwar-novel-12
  lessonId: ro-interwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte despre relația dintre două personaje dintr-un roman interbelic studiat. Urmărește reperele:

    - statutul social, psihologic și moral al fiecărui personaj;
    - evoluția relației, prin două secvențe comentate;
    - două elemente de structură, de compoziție sau de limbaj semnificative pentru relație.
  rubric:
    - requirement: Prezinți statutul primului personaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Prezentare adecvată și nuanțată }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Prezinți statutul celui de-al doilea personaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Prezentare adecvată și nuanțată }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Evidențiezi evoluția relației.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi relația printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi relația printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru relație }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru relație }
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
    Apărut în 1920, „Ion” de Liviu Rebreanu este un roman realist obiectiv despre satul ardelean de la începutul secolului al XX-lea. Într-o lume în care omul este prețuit după avere, relația dintre Ion și Ana arată ce se întâmplă când căsătoria devine o tranzacție.

    Ion este un țăran sărac, al cărui tată a risipit pământul familiei. Harnic și isteț, el trăiește sărăcia ca pe o umilință, iar dorința de a avea pământ îi devine obsesie. Este impulsiv, dar și capabil de calcul. Sub aspect moral, ajunge să-i trateze pe ceilalți ca pe niște unelte. Ana este fiica bogatului Vasile Baciu, care vrea să o mărite cu George Bulbuc. Crescută fără mamă, lângă un tată aspru, este sfioasă și însetată de afecțiune. Sinceritatea și devotamentul o fac o victimă ușoară.

    Relația lor evoluează de la seducția interesată la violență și la nepăsare. O primă secvență semnificativă este hora de la începutul romanului. Deși o iubește pe Florica, frumoasă, dar săracă, Ion o joacă pe Ana. Ea ia atenția lui drept dragoste, în timp ce el se gândește la zestre. Când Vasile Baciu îl jignește în fața satului, ambiției i se adaugă dorința de răzbunare. Scena dezvăluie astfel neînțelegerea pe care se va clădi întreaga lor legătură.

    A doua secvență este nunta. Ion înțelege că, odată cu pământul, trebuie să o primească și pe Ana, pe care o simte ca pe o povară. Văzându-l cum o privește pe Florica, mireasa își presimte nenorocirea. Momentul care ar trebui să îi unească marchează, de fapt, începutul înstrăinării. Bătută și alungată apoi atât de soț, cât și de tată, Ana nu mai găsește altă ieșire decât sinuciderea. Nici moartea ei nu trezește în Ion o căință adevărată, grija lui îndreptându-se spre copilul de care depinde păstrarea averii.

    Un element semnificativ pentru această relație este conflictul. Lupta pentru pământ dintre Ion și Vasile Baciu o transformă pe Ana într-un obiect de schimb, fiindcă niciunul nu se gândește la suferința ei. Conflictul interior al protagonistului, între avere și iubire, o exclude de asemenea: ea este doar calea spre cea dintâi și piedica din fața celei de-a doua. Titlurile celor două părți, „Glasul pământului” și „Glasul iubirii”, numesc aceste chemări și explică de ce apropierea dintre soți nu este posibilă nici înainte, nici după obținerea zestrei.

    Al doilea element este perspectiva narativă obiectivă. Naratorul omniscient dezvăluie pe rând socotelile lui Ion și speranțele Anei, fără să comenteze. Știind de la început ceea ce fata află prea târziu, cititorul simte caracterul inevitabil al dramei. Tonul impersonal face cruzimea faptelor și mai apăsătoare.

    În concluzie, Ion și Ana alcătuiesc un cuplu tragic, în care unul caută pământ, iar celălalt, iubire. Prin destinul lor, Rebreanu arată că patima posesiunii îl distruge atât pe cel folosit, cât și pe cel care se crede învingător.
  explanation: Spune de unde pornește relația și unde ajunge, apoi alege câte o scenă pentru fiecare etapă. Leagă de cuplu și elementele de la ultimul reper.
- id: ro-postwar-novel-01
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce le cerea scriitorilor realismul socialist?
  answer: să ilustreze ideologia partidului
  distractors:
    - text: să observe nepărtinitor societatea
      feedback: În ciuda numelui, doctrina cerea propagandă.
    - text: să cultive autonomia esteticului
      feedback: Arta era subordonată politicii.
    - text: să exploreze visul și inconștientul
      feedback: Acesta este programul suprarealist.
  explanation: Doctrina impunea teme oficiale și personaje împărțite schematic în eroi și dușmani de clasă.
- id: ro-postwar-novel-02
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce perioadă numește formula „obsedantul deceniu”?
  answer: anii 1950, ai abuzurilor staliniste
  distractors:
    - text: anii 1930, ai crizei economice
      feedback: Formula privește regimul comunist.
    - text: anii 1960, ai destinderii culturale
      feedback: Atunci începe să se scrie despre deceniul anterior.
    - text: anii 1980, ai marilor lipsuri
      feedback: Formula lui Preda este mai veche.
  explanation: Romanele „obsedantului deceniu” cercetează nedreptățile din primii ani ai comunismului.
- id: ro-postwar-novel-03
  lessonId: ro-postwar-novel
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Colectivizarea este cauza fugii fiilor lui Moromete din primul volum al romanului.
  answer: false
  explanation: Primul volum se petrece înainte de război. Fiii fug atrași de câștigul de la oraș, iar colectivizarea apare în al doilea volum.
- id: ro-postwar-novel-04
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este încadrat romanul „Moromeții” în perioada postbelică?
  answer: Ambele volume au apărut după al Doilea Război Mondial.
  distractors:
    - text: Întreaga acțiune are loc după al Doilea Război Mondial.
      feedback: Primul volum se petrece înainte de război.
    - text: Protagonistul a luptat în Primul Război Mondial.
      feedback: Biografia personajului nu stabilește perioada literară.
    - text: Romanul respectă regulile realismului socialist.
      feedback: Valoarea lui vine tocmai din depășirea acestor scheme.
  explanation: Perioada literară se stabilește după apariția operei, aici 1955 și 1967.
- id: ro-postwar-novel-05
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este un personaj-reflector?
  answer: cel prin a cărui conștiință sunt văzute faptele
  distractors:
    - text: cel care i se împotrivește protagonistului
      feedback: Acesta este antagonistul.
    - text: cel care reprezintă o categorie socială
      feedback: Acesta este personajul tipic.
    - text: cel care apare într-un singur episod al acțiunii
      feedback: Acesta este personajul episodic.
  explanation: Naratorul păstrează persoana a III-a, dar arată lumea așa cum o percepe personajul.
- id: ro-postwar-novel-06
  lessonId: ro-postwar-novel
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază scena din romanul lui Preda cu ideea pe care o poți susține prin ea.
  pairs:
    - { left: cina din tindă, right: taberele din interiorul familiei }
    - { left: tăierea salcâmului, right: dispariția unui reper al satului }
    - { left: poiana lui Iocan, right: plăcerea dezbaterii politice }
    - { left: venirea lui Jupuitu, right: amânarea plății prin disimulare }
  explanation: Alege scena după ceea ce ai de demonstrat, tema romanului sau o trăsătură a personajului.
- id: ro-postwar-novel-07
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Moromete se preface că nu înțelege și spune altceva decât gândește. Cum se numește această purtare?
  answer: disimulare
  distractors:
    - text: contemplare
      feedback: Contemplarea este privirea meditativă asupra lumii.
    - text: introspecție
      feedback: Introspecția este analiza propriilor trăiri.
    - text: resemnare
      feedback: Prin jocul său, Moromete se apără, nu se supune.
  explanation: Disimulând, personajul câștigă timp și își păstrează libertatea interioară.
- id: ro-postwar-novel-08
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce mentalități se înfruntă în conflictul dintre Moromete și fiii săi mai mari?
  answer: păstrarea pământului și goana după câștig
  distractors:
    - text: munca la câmp și dorința de a învăța carte
      feedback: Școala este miza conflictului cu Niculae.
    - text: credința religioasă și nepăsarea față de biserică
      feedback: Această diferență îi desparte pe Catrina și pe Ilie.
    - text: proprietatea țărănească și idealul comunist
      feedback: Această dispută îl opune lui Niculae, în al doilea volum.
  explanation: Tatăl apără gospodăria tradițională, iar fiii sunt atrași de lumea banului.
- id: ro-postwar-novel-09
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se schimbă narațiunea în al doilea volum din „Moromeții”?
  answer: Devine fragmentară și sare peste ani întregi.
  distractors:
    - text: Încetinește și se limitează la o singură vară.
      feedback: Primul volum este cel care acoperă o singură vară.
    - text: Ia forma jurnalului ținut de Catrina.
      feedback: Relatarea rămâne la persoana a III-a.
    - text: Părăsește realismul pentru fantastic.
      feedback: Lumea romanului rămâne verosimilă.
  explanation: Elipsele și ritmul grăbit exprimă năvala istoriei peste viața satului.
- id: ro-postwar-novel-10
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce deosebește raportarea lui Moromete la pământ de cea a lui Ion al lui Rebreanu?
  answer: Pentru Moromete, pământul este garanția independenței.
  distractors:
    - text: Pentru Moromete, pământul este o ființă iubită cu patimă.
      feedback: Aceasta este trăirea lui Ion.
    - text: Pentru Moromete, pământul este o marfă aducătoare de profit.
      feedback: Moromete respinge gândirea negustorească.
    - text: Pentru Moromete, pământul este o povară de care vrea să scape.
      feedback: El vinde numai când este silit.
  explanation: Ion luptă să dobândească pământ, iar Moromete, să-l păstreze ca să poată trăi după voia lui.
- id: ro-postwar-novel-11
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce anunță cuvintele „se pare” din fraza lui Preda despre timpul care avea cu oamenii „nesfârșită răbdare”?
  answer: Stabilitatea lumii este o iluzie.
  distractors:
    - text: Întâmplările se petrec într-un timp fabulos.
      feedback: Acțiunea este fixată cu câțiva ani înaintea războiului.
    - text: Povestea este spusă de un copil.
      feedback: Naratorul nu este un personaj.
    - text: Satul va rămâne în afara istoriei.
      feedback: Finalul arată tocmai contrariul.
  explanation: Îndoiala strecurată în incipit este confirmată la sfârșitul volumului, când timpul nu mai are răbdare.
- id: ro-postwar-novel-12
  lessonId: ro-postwar-novel
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează tema unui roman postbelic studiat și comentează două secvențe relevante pentru ea.
  rubric:
    - requirement: Precizezi tema romanului.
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
  modelAnswer: |-
    Tema romanului „Moromeții” este destrămarea familiei tradiționale sub presiunea timpului. O primă secvență relevantă este cina. Deși mănâncă la aceeași masă, membrii familiei stau în tabere: fiii cei mari, spre ieșire, iar Catrina și ceilalți copii, lângă vatră. Tatăl îi domină de pe prag, dar unitatea pe care o menține este aparentă, iar locul băieților le anunță fuga.

    A doua secvență este tăierea salcâmului, vândut din nevoia de bani. Bocetele din cimitir dau scenei un aer funerar, iar după căderea copacului totul în jur pare mai mic. Salcâmul poate fi socotit un dublu al lui Moromete: prăbușirea lui prevestește pierderea autorității tatălui și sfârșitul unei lumi.
  explanation: Reține din fiecare scenă unul sau două detalii și explică ce anunță ele.

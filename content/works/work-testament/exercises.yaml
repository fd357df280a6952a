- id: work-testament-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce volum se deschide cu poezia „Testament”?
  answer: „Cuvinte potrivite”
  distractors:
    - { text: „Flori de mucigai”, feedback: 'Volumul din 1931 se deschide cu poezia care îi dă titlul.' }
    - { text: „Poemele luminii”, feedback: 'Acesta este volumul de debut al lui Blaga.' }
    - { text: „Cărticică de seară”, feedback: 'Este un volum arghezian mai târziu.' }
  explanation: Așezată în fruntea volumului din 1927, poezia are rol de program și cuprinde chiar sintagma din titlul lui.
- id: work-testament-02
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce formă are discursul liric din „Testament”?
  answer: monolog adresat unui urmaș
  distractors:
    - { text: dialog între un rob și un domn, feedback: 'Cei doi sunt numiți în final, dar nu schimbă replici.' }
    - { text: rugăciune către divinitate, feedback: 'Vocativul din text este „fiule”.' }
    - { text: descriere fără mărci ale eului, feedback: 'Persoana I apare încă din primul vers.' }
  explanation: Eul, în ipostaza de tată, îi vorbește unui fiu spiritual, care poate fi orice cititor.
- id: work-testament-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este motivul central al poeziei „Testament”, reluat printr-un șir de metafore?
  answer: cartea
  distractors:
    - { text: lumina, feedback: 'Lumina este metafora centrală a artei poetice a lui Blaga.' }
    - { text: clopotul, feedback: 'Acesta este laitmotivul poeziei lui Pillat.' }
    - { text: unghia, feedback: 'Unghia este unealta scrisului în „Flori de mucigai”.' }
  explanation: Cartea este singura moștenire lăsată și apare, pe rând, ca treaptă și ca hrisov.
- id: work-testament-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce idee exprimă versul arghezian „Cartea mea-i, fiule, o treaptă”?
  answer: Opera ajută generațiile următoare să se înalțe.
  distractors:
    - { text: Opera îi aduce autorului un rang la curte., feedback: 'Urcușul este spiritual, nu social.' }
    - { text: Opera încheie pentru totdeauna cunoașterea., feedback: 'O treaptă presupune că drumul continuă.' }
    - { text: Opera îl desparte pe fiu de străbunii săi., feedback: 'Cartea este tocmai legătura dintre ei.' }
  explanation: Treapta se sprijină pe efortul înaintașilor și pregătește pasul urmașului.
- id: work-testament-05
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce semnifică, în „Testament”, schimbarea sapei în condei și a brazdei în călimară?
  answer: trecerea de la truda fizică la creație
  distractors:
    - { text: disprețul cărturarului față de țărani, feedback: 'Poetul se recunoaște dator muncii lor.' }
    - { text: înlocuirea uneltelor vechi cu mașini, feedback: 'Condeiul și călimara țin de scris, nu de tehnica agricolă.' }
    - { text: renunțarea poetului la orice efort, feedback: 'Scrisul rămâne o muncă grea.' }
  explanation: Uneltele se schimbă, dar truda continuă. Poetul lucrează limba așa cum străbunii lucrau pământul.
- id: work-testament-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce este numită cartea „hrisov” în poezia „Testament”?
  answer: Atestă noblețea unui neam de truditori.
  distractors:
    - { text: Le dă urmașilor dreptul asupra unei moșii., feedback: 'Ai citit metafora în sens propriu; moștenirea este spirituală.' }
    - { text: Povestește faptele unor voievozi., feedback: 'Cartea dă glas robilor, nu domnitorilor.' }
    - { text: Este scrisă într-o limbă uitată., feedback: 'Ea se naște din graiul viu al satului.' }
  explanation: Hrisovul era un act domnesc. Pentru cei lipsiți de documente și de drepturi, opera devine prima dovadă a identității lor.
- id: work-testament-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce imagine a poetului sugerează sintagma „cuvinte potrivite” din „Testament”?
  answer: meșteșugarul răbdător
  distractors:
    - { text: profetul cuprins de extaz, feedback: 'A potrivi presupune lucru atent, nu transă.' }
    - { text: geniul retras din lume, feedback: 'Aceasta este o ipostază romantică.' }
    - { text: culegătorul de folclor, feedback: 'Poetul transformă graiul moștenit, nu îl transcrie.' }
  explanation: Cuvintele sunt alese, frământate și îmbinate cu migală, ca piesele unui lucru făcut de mână.
- id: work-testament-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rost al artei exprimă, în „Testament”, imaginea biciului îndurat care se întoarce în cuvinte?
  answer: acela de a face dreptate celor asupriți
  distractors:
    - { text: acela de a-i înveseli pe stăpâni, feedback: 'Jocul stăpânului este un chin, nu o petrecere.' }
    - { text: acela de a șterge trecutul, feedback: 'Poezia păstrează amintirea suferinței.' }
    - { text: acela de a spori tainele lumii, feedback: 'Aceasta este concepția lui Blaga.' }
  explanation: Suferința tăcută a străbunilor capătă glas și îi pedepsește simbolic pe vinovați.
- id: work-testament-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În „Testament”, veninul este preschimbat în miere, dar își păstrează puterea. Ce înseamnă aceasta?
  answer: Arta transfigurează revolta fără să o stingă.
  distractors:
    - { text: Arta ascunde adevărul sub vorbe măgulitoare., feedback: 'Forța veninului nu este ascunsă, ci păstrată.' }
    - { text: Arta reproduce suferința fără să o prelucreze., feedback: 'Preschimbarea în miere este tocmai prelucrarea artistică.' }
    - { text: Arta trebuie să ocolească stările violente., feedback: 'Ele sunt chiar materia de la care pornește poetul.' }
  explanation: Mânia devine frumusețe, iar frumusețea rămâne încărcată de energia din care s-a născut.
- id: work-testament-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: „Testament” evocă țărani și străbuni. Ce argument susține totuși încadrarea poeziei în modernism?
  answer: Cuvinte socotite nepoetice intră în metafore noi.
  distractors:
    - { text: Versurile renunță cu desăvârșire la rimă., feedback: 'Poezia are rimă.' }
    - { text: Peisajul marelui oraș ia locul ogorului., feedback: 'În text nu apare un peisaj citadin.' }
    - { text: Poetul neagă orice legătură cu trecutul., feedback: 'El se declară moștenitorul străbunilor.' }
  explanation: Materialul este tradițional, dar limbajul, ambiguu și deschis către urât, este modernist.
- id: work-testament-11
  lessonId: ro-modernism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Testament”, de Tudor Arghezi. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, relații de opoziție, figuri de stil, prozodie).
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
    Tudor Arghezi este poetul care a înnoit cel mai adânc limbajul liricii românești după Eminescu. Așezată în fruntea volumului „Cuvinte potrivite”, din 1927, poezia „Testament” este o artă poetică aparținând modernismului interbelic. Sub forma unui monolog adresat de un tată fiului său spiritual, autorul își exprimă concepția despre originea creației și despre menirea creatorului.

    O primă trăsătură modernistă este estetica urâtului, cultivată în descendența lui Charles Baudelaire. Poetul declară că a scos frumuseți noi din „bube, mucegaiuri și noroi”, enumerație care aduce în vers cuvinte ale bolii și ale descompunerii. Valoarea artistică nu mai depinde, așadar, de noblețea subiectului, ci de puterea de a-l transfigura. A doua trăsătură este ambiguitatea, obținută prin metafore surprinzătoare. Cenușa morților devine un „Dumnezeu de piatră”, imagine care poate numi deopotrivă memoria sacră a neamului, legea morală și trăinicia operei. Cititorul este chemat astfel să participe la construirea sensului.

    Tema poeziei este creația, înțeleasă ca moștenire spirituală și ca rod al trudei. O primă idee relevantă este cuprinsă în versul „Cartea mea-i, fiule, o treaptă”. Metafora așază opera într-un lung urcuș, început de străbunii care au înaintat pe brânci prin râpele istoriei. Scriitorul nu este un ales singuratic, ci veriga prin care munca lor tăcută ajunge la urmași. Numită apoi hrisov, cartea devine actul de noblețe al unui neam de robi și, totodată, o obligație, fiindcă tânărul care o primește este dator să urce mai departe.

    A doua idee privește alcătuirea poeziei, care se naște din unirea a două puteri, „slova de foc” și „slova făurită”. Cea dintâi metaforă desemnează cuvântul inspirat, viu și spontan, iar cealaltă, cuvântul lucrat cu răbdare. Comparația cu fierul încins, cuprins de clește, mută creația într-un atelier și arată că niciuna dintre ele nu ajunge singură: harul dă materia fierbinte, iar meșteșugul îi dă forma. Arghezi înlocuiește astfel imaginea romantică a poetului vizitat de muze cu aceea a artizanului răspunzător de fiecare cuvânt.

    Un element de compoziție semnificativ este titlul. În sens propriu, substantivul numește actul prin care cineva își lasă averea moștenitorilor, însă încă din incipit bunurile materiale sunt înlocuite de un nume și de o carte. Cuvântul are și o rezonanță religioasă, deoarece amintește de Vechiul și de Noul Testament, adică de un legământ transmis din generație în generație. Prin cele două sensuri, titlul dă mesajului solemnitatea unei ultime dorințe și sugerează că poezia trebuie primită cu respectul cuvenit unei scrieri sfinte.

    Al doilea element îl constituie relațiile de opoziție, care organizează întregul discurs. Sapa se schimbă în condei, brazda, în călimară, zdrențele devin muguri și coroane, iar veninul se preface în miere. În fiecare pereche, primul termen aparține unei realități aspre, iar al doilea, lumii artei, trecerea fiind marcată de verbe ale transformării. Termenii nu se exclud, căci mierea păstrează puterea veninului. Repetarea acestui tipar arată că poezia nu fuge de suferință, ci o preschimbă în frumusețe și în act de dreptate.

    În concluzie, „Testament” este o artă poetică modernistă care dă un înțeles nou legăturii cu tradiția. Pentru Arghezi, poetul este în același timp urmaș și întemeietor, iar opera sa răscumpără, prin munca asupra cuvântului, tăcerea și durerea unor generații întregi. Primind cartea, fiecare cititor devine moștenitorul acestei averi.
  explanation: La o artă poetică, cele două idei pot răspunde întrebărilor „ce este opera?” și „cum se naște ea?”. Modelul folosește la fiecare reper alte metafore.

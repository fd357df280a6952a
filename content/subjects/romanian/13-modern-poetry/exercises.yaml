- id: ro-symbolism-01
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine este teoreticianul simbolismului românesc?
  answer: Alexandru Macedonski
  distractors:
    - text: Nichifor Crainic
      feedback: El este ideologul gândirismului.
    - text: Mihail Kogălniceanu
      feedback: El formulează programul romantismului pașoptist.
    - text: Garabet Ibrăileanu
      feedback: El susține poporanismul.
  explanation: Macedonski promovează noua poezie prin revista și cenaclul „Literatorul”.
- id: ro-symbolism-02
  lessonId: ro-symbolism
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Procedeul simbolist care contopește senzații diferite, ca în „un parfum albastru și sonor”, se numește {{1}}.
  blanks:
    - { kind: text, value: sinestezie, alternatives: [sinestezia] }
  explanation: Sinestezia unește aici mirosul, văzul și auzul într-o singură impresie.
- id: ro-symbolism-03
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce stare numesc simboliștii „spleen”?
  answer: plictiseala adâncă și dezgustul de viață
  distractors:
    - text: dorul senin de satul copilăriei
      feedback: Această nostalgie este tradiționalistă.
    - text: revolta înflăcărată împotriva nedreptății
      feedback: Spleenul este lipsit de energie și de țintă.
    - text: uimirea în fața tainelor lumii
      feedback: Aceasta este atitudinea din poezia lui Blaga.
  explanation: Spleenul este o tristețe apăsătoare, fără o cauză precisă.
- id: ro-symbolism-04
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț transmite tristețea prin sugestie, în manieră simbolistă?
  answer: Un pian se stinge în ploaia cenușie.
  distractors:
    - text: Sunt trist, fiindcă iubita m-a părăsit.
      feedback: Sentimentul este numit și explicat.
    - text: O, cât de cumplită este durerea mea!
      feedback: Exclamația declară emoția în manieră romantică.
    - text: Omul înțelept își învinge tristețea.
      feedback: Aceasta este o maximă de tip clasic.
  explanation: Sunetul, ploaia și culoarea creează starea fără să o numească.
- id: ro-symbolism-05
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sunt corespondențele în estetica simbolistă?
  answer: legături ascunse între lume și suflet
  distractors:
    - text: scrisori în versuri schimbate între poeți
      feedback: Ai luat cuvântul în sensul lui obișnuit.
    - text: potriviri de sunete la capăt de vers
      feedback: Acestea sunt rimele.
    - text: asemănări între operă și biografie
      feedback: Principiul nu privește viața autorului.
  explanation: Lucrurile, sunetele și culorile își răspund și devin echivalente ale stărilor lăuntrice.
- id: ro-symbolism-06
  lessonId: ro-symbolism
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Versul liber este un argument potrivit pentru încadrarea poeziei „Plumb” în simbolism.
  answer: false
  explanation: Poezia are două catrene cu rimă îmbrățișată. Folosește ca argumente simbolul, sugestia sau muzicalitatea.
- id: ro-symbolism-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce decor este caracteristic simbolismului bacovian?
  answer: un târg pustiu sub ploaia de toamnă
  distractors:
    - text: un codru ocrotitor sub lumina lunii
      feedback: Acesta este cadrul romantic eminescian.
    - text: o casă bătrânească înconjurată de vii
      feedback: Acesta este un decor tradiționalist.
    - text: un câmp de luptă din Evul Mediu
      feedback: Evocarea istorică îi atrage pe pașoptiști.
  explanation: Orașul de provincie, ploaia și toamna sugerează monotonia și destrămarea.
- id: ro-symbolism-08
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Și plouă rar, și plouă lung,
    > Pe străzi pe care nu ajung…
    > Și plouă rar, și plouă lung.

    Ce trăsătură simbolistă este cea mai evidentă?
  answer: muzicalitatea creată prin refren
  distractors:
    - text: cromatica având valoare afectivă
      feedback: Nu este numită nicio culoare.
    - text: contopirea mirosului cu auzul
      feedback: Nu apare nicio imagine olfactivă.
    - text: renunțarea la rimă și la măsură
      feedback: Versurile rimează și au aceeași măsură.
  explanation: Reluarea versului și a verbului „plouă” imită căderea monotonă a ploii.
- id: ro-symbolism-09
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În „Plumb”, a doua strofă reia tiparul gramatical al celei dintâi. Cum se numește procedeul?
  answer: paralelism sintactic
  distractors:
    - text: inversiune poetică
      feedback: Inversiunea schimbă ordinea cuvintelor într-o construcție.
    - text: ingambament
      feedback: Ingambamentul continuă o construcție în versul următor.
    - text: interogație retorică
      feedback: Poezia nu conține întrebări.
  explanation: Construcția identică sugerează că lumea interioară este la fel de împietrită ca aceea exterioară.
- id: ro-symbolism-10
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce sugerează timpul verbelor „dormeau” și „stam” din poezia lui Bacovia?
  answer: o stare care se prelungește fără sfârșit
  distractors:
    - text: o întâmplare scurtă, deja încheiată
      feedback: Aceasta ar fi valoarea perfectului, nu a imperfectului.
    - text: o dorință care se va împlini curând
      feedback: Verbele nu exprimă nici dorința, nici viitorul.
    - text: o succesiune rapidă de acțiuni
      feedback: Ambele verbe sunt statice.
  explanation: Imperfectul arată o durată neîncheiată, iar sensul verbelor adaugă nemișcarea.
- id: ro-symbolism-11
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce funcționează plumbul ca simbol în poezia lui Bacovia?
  answer: Însușirile lui evocă mai multe stări sufletești.
  distractors:
    - text: Sensul lui este explicat limpede în ultimul vers.
      feedback: Simbolistul nu își explică imaginile.
    - text: Arată exact din ce sunt făcute obiectele descrise.
      feedback: Lectura în sens propriu nu poate explica un amor de plumb.
    - text: Are un singur înțeles, fixat prin tradiție.
      feedback: Simbolul poetic rămâne deschis mai multor sensuri.
  explanation: Greutatea, culoarea și răceala metalului sugerează deodată apăsarea, monotonia și moartea.
- id: ro-symbolism-12
  lessonId: ro-symbolism
  type: structured
  difficulty: 3
  points: 6
  prompt: Evidențiază două trăsături care permit încadrarea unei poezii de George Bacovia într-un curent literar.
  rubric:
    - requirement: Precizezi curentul literar.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Evidențiezi fiecare trăsătură în poezie (câte un punct)., maxPoints: 2 }
  modelAnswer: |-
    Poezia „Plumb” aparține simbolismului. O primă trăsătură este folosirea simbolului. Repetat de șase ori, cuvântul din titlu sugerează, prin greutatea și culoarea metalului, apăsarea sufletească și monotonia unei existențe fără ieșire.

    A doua trăsătură este corespondența dintre lumea exterioară și cea interioară. Sicriele și florile de plumb din prima strofă își găsesc ecoul în amorul de plumb din a doua, astfel că decorul funerar devine imaginea unui suflet împietrit.
  explanation: Alege numai trăsături pe care le poți dovedi în poezia ta și dă pentru fiecare un exemplu.
- id: ro-modernism-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În jurul cărei reviste se formează gruparea modernistă a lui E. Lovinescu?
  answer: „Sburătorul”
  distractors:
    - text: „Gândirea”
      feedback: Este revista tradiționaliștilor.
    - text: „Literatorul”
      feedback: Este revista lui Macedonski.
    - text: „Sămănătorul”
      feedback: Este revista care idealizează satul patriarhal.
  explanation: Revista și cenaclul „Sburătorul”, întemeiate în 1919, susțin înnoirea literaturii.
- id: ro-modernism-02
  lessonId: ro-modernism
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază autorul modernist cu noțiunea care îl definește.
  pairs:
    - { left: Tudor Arghezi, right: estetica urâtului }
    - { left: Lucian Blaga, right: cunoașterea luciferică }
    - { left: Ion Barbu, right: ermetismul }
    - { left: E. Lovinescu, right: sincronismul }
  explanation: Lovinescu dă teoria, iar cei trei poeți înnoiesc lirica pe căi diferite.
- id: ro-modernism-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Când este o poezie numită artă poetică?
  answer: când exprimă concepția autorului despre creație
  distractors:
    - text: când respectă perfect regulile de versificație
      feedback: Termenul privește tema, nu corectitudinea formei.
    - text: când descrie un tablou sau o sculptură
      feedback: Descrierea unei opere de artă nu este un crez poetic.
    - text: când conține foarte multe figuri de stil
      feedback: Bogăția stilistică nu îi dă caracter de program.
  explanation: Arta poetică arată ce este poezia și care este menirea poetului.
- id: ro-modernism-04
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce presupune estetica urâtului?
  answer: transformarea urâtului în valoare artistică
  distractors:
    - text: eliminarea cuvintelor nepoetice din versuri
      feedback: Dimpotrivă, asemenea cuvinte sunt primite în poezie.
    - text: scrierea voit neglijentă, fără meșteșug
      feedback: Arghezi își lucrează cu migală versurile.
    - text: condamnarea morală a oamenilor decăzuți
      feedback: Scopul este artistic, nu moralizator.
  explanation: Frumusețea ține de prelucrarea artistică, așa că se poate naște din orice material.
- id: ro-modernism-05
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se raportează la mister cunoașterea numită de Blaga „luciferică”?
  answer: Îl adâncește și îl ocrotește.
  distractors:
    - text: Îl reduce prin explicații logice.
      feedback: Aceasta este cunoașterea paradisiacă.
    - text: Îl pune în slujba răului.
      feedback: Termenul nu are aici sens moral.
    - text: Îl neagă ca pe o superstiție.
      feedback: Pentru Blaga, misterul este esența lumii.
  explanation: Asemenea luminii lunii, cunoașterea poetică sporește taina, în loc să o risipească.
- id: ro-modernism-06
  lessonId: ro-modernism
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O poezie poate fi modernistă chiar dacă păstrează rima.
  answer: true
  explanation: „Testament” are rimă, dar este modernistă prin estetica urâtului și prin limbajul metaforic.
- id: ro-modernism-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce unește poezia, potrivit metaforelor argheziene „slova de foc” și „slova făurită”?
  answer: inspirația și meșteșugul
  distractors:
    - text: credința și îndoiala
      feedback: Această tensiune aparține psalmilor arghezieni.
    - text: viața satului și a orașului
      feedback: Metaforele privesc cuvântul, nu spațiul.
    - text: iubirea și gelozia
      feedback: Tema este creația, nu erosul.
  explanation: Cuvântul viu, inspirat, trebuie îmbinat cu cel lucrat cu trudă.
- id: ro-modernism-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce opoziție încifrează simbolurile umbrei și soarelui din balada lui Ion Barbu despre Crypto și Enigel?
  answer: viața instinctivă și aspirația spirituală
  distractors:
    - text: sărăcia supușilor și bogăția regilor
      feedback: Obstacolul dintre cei doi nu este social.
    - text: trecutul glorios și prezentul decăzut
      feedback: Balada nu are temă istorică.
    - text: iubirea sinceră și căsătoria din interes
      feedback: Enigel nu urmărește un avantaj material.
  explanation: Crypto poate trăi numai la umbră, în timp ce Enigel tinde spre lumina cunoașterii.
- id: ro-modernism-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce înnoire a formei susține modernismul poeziei „Eu nu strivesc corola de minuni a lumii”?
  answer: versul liber și ingambamentul
  distractors:
    - text: distihurile cu rimă împerecheată
      feedback: Aceasta este forma poeziei lui Pillat.
    - text: cele două catrene simetrice
      feedback: Aceasta este forma poeziei „Plumb”.
    - text: povestirea în ramă, cu dialog
      feedback: Aceasta este construcția baladei lui Barbu.
  explanation: Versurile inegale, care continuă unul în altul, urmează ritmul gândirii.
- id: ro-modernism-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce idee se desparte Lovinescu de Maiorescu?
  answer: Formele împrumutate își pot crea fondul.
  distractors:
    - text: Opera se judecă după valoarea ei estetică.
      feedback: În această privință, Lovinescu îl continuă pe Maiorescu.
    - text: Formele fără fond sunt dăunătoare culturii.
      feedback: Aceasta este chiar teza lui Maiorescu.
    - text: Ortodoxia definește specificul național.
      feedback: Aceasta este teza lui Nichifor Crainic.
  explanation: Pentru Lovinescu, imitația este prima etapă a sincronizării și stimulează creația proprie.
- id: ro-modernism-11
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce proiect de carte ar urma cel mai bine recomandările lui Lovinescu?
  answer: un roman de analiză despre un intelectual de la oraș
  distractors:
    - text: o povestire lirică despre fericirea satului de altădată
      feedback: Lovinescu combate idilismul rural și lirismul prozei.
    - text: un lung poem epic despre faptele unui voievod
      feedback: El cere evoluția poeziei de la epic la liric.
    - text: o culegere de versuri care imită doina populară
      feedback: El cere sincronizarea cu literatura europeană a vremii.
  explanation: Tema urbană, personajul intelectual și analiza psihologică sunt direcțiile modernizării prozei.
- id: ro-modernism-12
  lessonId: ro-modernism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte despre particularitățile unei arte poetice interbelice studiate. Urmărește reperele:

    - două trăsături care permit încadrarea într-un curent literar;
    - două imagini sau idei poetice relevante pentru temă;
    - două elemente de compoziție sau de limbaj.
  rubric:
    - requirement: Precizezi curentul literar.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Evidențiezi fiecare trăsătură în poezie (câte un punct)., maxPoints: 2 }
    - requirement: Precizezi tema.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Comentezi o primă imagine sau idee poetică.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu legat de temă }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Comentezi o a doua imagine sau idee poetică.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu legat de temă }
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
    Poezia „Eu nu strivesc corola de minuni a lumii” deschide volumul de debut al lui Lucian Blaga, „Poemele luminii”, apărut în 1919. Este o artă poetică, deoarece autorul își exprimă în ea concepția despre creație și despre atitudinea poetului față de univers.

    Textul aparține modernismului interbelic. O primă trăsătură este intelectualizarea emoției. Confesiunea nu pornește de la o întâmplare sentimentală, ci de la o problemă filosofică: felul în care omul poate cunoaște lumea. Opoziția dintre „lumina mea” și „lumina altora” anticipează deosebirea pe care Blaga o va face între cunoașterea luciferică și cea paradisiacă. A doua trăsătură este înnoirea prozodiei. Poetul renunță la strofe și la rimă, iar versurile libere, de lungimi foarte diferite, se leagă prin ingambament și urmează mișcarea gândirii.

    Tema poeziei este cunoașterea, înțeleasă ca ocrotire a misterului prin iubire. O primă imagine relevantă este cea a corolei de minuni. Metafora înfățișează universul ca pe o floare ale cărei petale sunt tainele, sugerând deopotrivă perfecțiunea și fragilitatea lui. Cine ar încerca să desfacă această floare pentru a o explica ar distruge-o. De aceea, eul liric se definește de la început printr-un refuz al gesturilor agresive ale rațiunii.

    A doua imagine este cea a lunii, dezvoltată într-o amplă comparație. Lumina ei nu alungă întunericul, ci dă lucrurilor contururi nesigure și face noaptea mai tainică. În același fel, poezia nu oferă răspunsuri definitive, ci descoperă în lume înțelesuri tot mai adânci. Creatorul îmbogățește astfel realitatea pe care o contemplă. Alegerea lunii este semnificativă, fiindcă lumina ei blândă se deosebește de claritatea soarelui, care nu lasă nimic ascuns. Chiar și ceea ce părea cunoscut redevine, sub privirea poetului, un prilej de uimire, iar cititorul este chemat să privească lumea cu aceeași grijă și cu același respect.

    Un element de compoziție semnificativ este relația de opoziție, care organizează întregul discurs. Pronumele „eu”, reluat insistent, este pus în contrast cu mulțimea nedefinită a celorlalți. Verbele întăresc antiteza: lumina altora „sugrumă” vraja ascunsă a lumii, în timp ce poetul spune despre sine „sporesc” și „iubesc”. Prin această construcție, textul devine o declarație de principii, încheiată cu motivul alegerii făcute: numai iubirea se poate apropia de taină fără să o rănească.

    La nivelul limbajului, este esențială enumerația florilor, a ochilor, a buzelor și a mormintelor, prezentă la început și reluată în ultimul vers. Fiecare termen este un simbol: florile trimit la viața naturii, ochii, la conștiință, buzele, la cuvânt și la iubire, iar mormintele, la moarte. Împreună, ele cuprind toată existența și dau un chip concret ideii abstracte de mister. Reluarea lor închide poezia ca pe un cerc, asemenea corolei din titlu.

    În concluzie, poezia este o artă poetică modernistă prin profunzimea reflecției, prin forța metaforelor și prin libertatea formei. Pentru Blaga, menirea poetului este să păstreze vie uimirea în fața lumii.
  explanation: Modelul nu folosește același exemplu pentru toate reperele. Poți alege și „Testament” sau „Flori de mucigai”, de Tudor Arghezi.
- id: ro-traditionalism-01
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce valori apără tradiționalismul interbelic?
  answer: satul, strămoșii și credința
  distractors:
    - text: orașul, analiza și sincronizarea
      feedback: Acestea sunt valorile modernismului.
    - text: revolta, hazardul și ruptura
      feedback: Acestea țin de avangardă.
    - text: ironia, parodia și jocul
      feedback: Acestea țin de postmodernism.
  explanation: Tradiționaliștii caută specificul național în lumea rurală și în moștenirea ei spirituală.
- id: ro-traditionalism-02
  lessonId: ro-traditionalism
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Cum se numește revista tradiționalistă apărută la Cluj în 1921, al cărei ideolog a devenit Nichifor Crainic?
  blanks:
    - { kind: text, value: Gândirea, alternatives: [revista Gândirea, Gîndirea] }
  explanation: De la numele revistei „Gândirea” vine și denumirea de gândirism.
- id: ro-traditionalism-03
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce element așază gândirismul în centrul specificului național, spre deosebire de sămănătorism?
  answer: spiritualitatea ortodoxă
  distractors:
    - text: prețuirea vieții rurale
      feedback: Aceasta exista deja la sămănătoriști.
    - text: evocarea istoriei naționale
      feedback: Istoria era prețuită și de Nicolae Iorga.
    - text: imitarea Occidentului
      feedback: Gândiriștii se opun acestei orientări.
  explanation: Nichifor Crainic adaugă istoriei și folclorului dimensiunea religioasă.
- id: ro-traditionalism-04
  lessonId: ro-traditionalism
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază orientarea culturală cu îndrumătorul ei.
  pairs:
    - { left: sămănătorism, right: Nicolae Iorga }
    - { left: poporanism, right: Constantin Stere }
    - { left: gândirism, right: Nichifor Crainic }
    - { left: modernism, right: E. Lovinescu }
  explanation: Iorga, Stere și Crainic pornesc, în feluri diferite, de la lumea satului. Lovinescu polemizează cu orientările lor.
- id: ro-traditionalism-05
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește strofa de două versuri, folosită de Ion Pillat în „Aci sosi pe vremuri”?
  answer: distih
  distractors:
    - text: catren
      feedback: Catrenul are patru versuri.
    - text: terțină
      feedback: Terțina are trei versuri.
    - text: emistih
      feedback: Emistihul este o jumătate de vers.
  explanation: Distihurile cu rimă împerecheată ilustrează preferința tradiționaliștilor pentru forma regulată.
- id: ro-traditionalism-06
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce idee exprimă Ion Pillat așezând în paralel iubirea bunicilor și pe cea a nepotului?
  answer: Oamenii trec, dar experiențele lor se repetă.
  distractors:
    - text: Tinerii resping obiceiurile celor bătrâni.
      feedback: Nepotul reface tocmai gesturile bunicului.
    - text: Iubirea adevărată oprește trecerea timpului.
      feedback: Bunicul a murit, iar bunica a îmbătrânit, deși se simțeau veșnici.
    - text: Viața de la oraș distruge sentimentele.
      feedback: Poezia nu critică orașul.
  explanation: Simetria celor două întâlniri arată continuitatea generațiilor.
- id: ro-traditionalism-07
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sugerează la Ion Pillat clopotul care sună „de nuntă sau de moarte”?
  answer: legătura strânsă dintre iubire și sfârșitul vieții
  distractors:
    - text: împotrivirea satului față de căsătoria tinerilor
      feedback: Nu există un conflict cu lumea satului.
    - text: chemarea oamenilor la apărarea țării
      feedback: Clopotul nu are aici rol de alarmă.
    - text: nehotărârea fetei înaintea logodnei
      feedback: Cuvântul „sau” privește destinul, nu alegerea fetei.
  explanation: Același sunet însoțește marile momente ale vieții și amintește că orice fericire este trecătoare.
- id: ro-traditionalism-08
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Sub icoana din perete arde candela străbună,
    > Iar în brazda de sub vie moșii mei cu noi se-adună.

    Cărei orientări îi aparține imaginarul acestor versuri?
  answer: tradiționalismului
  distractors:
    - text: simbolismului
      feedback: Lipsesc stările vagi și decorul citadin apăsător.
    - text: avangardismului
      feedback: Versurile cinstesc trecutul, în loc să-l nege.
    - text: postmodernismului
      feedback: Tonul este solemn, fără ironie sau parodie.
  explanation: Credința, pământul și legătura cu strămoșii apar într-o formă prozodică regulată.
- id: ro-traditionalism-09
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rol au cuvintele „berlină” și „crinolină” în poezia lui Pillat?
  answer: Refac atmosfera unei epoci trecute.
  distractors:
    - text: Ilustrează estetica urâtului.
      feedback: Cuvintele nu numesc realități respingătoare.
    - text: Ironizează incultura personajelor.
      feedback: Nu sunt cuvinte stâlcite, iar tonul este nostalgic.
    - text: Elogiază progresul tehnicii moderne.
      feedback: Ele numesc o trăsură și o fustă de altădată.
  explanation: Obiectele ieșite din uz fac simțită distanța dintre vremea bunicilor și prezent.
- id: ro-traditionalism-10
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce se deosebește poporanismul de sămănătorism?
  answer: Privește țăranul realist, fără să-l idealizeze.
  distractors:
    - text: Înfățișează satul ca pe un paradis patriarhal.
      feedback: Aceasta este viziunea sămănătoristă.
    - text: Respinge țăranul ca subiect al literaturii culte.
      feedback: Poporaniștii cer tocmai interes pentru țărănime.
    - text: Își întemeiază programul pe mistica ortodoxă.
      feedback: Ortodoxismul definește gândirismul.
  explanation: Poporaniștii văd greutățile satului și cer luminarea lui, în locul unei imagini idilice.
- id: ro-traditionalism-11
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La Pillat, bunicul recită din Lamartine, iar nepotul, din Francis Jammes. Ce arată această diferență?
  answer: Gustul literar se schimbă, iar ritualul iubirii rămâne.
  distractors:
    - text: Nepotul ia în râs sensibilitatea romantică a bunicului.
      feedback: Evocarea este duioasă, nu batjocoritoare.
    - text: Literatura străină a distrus tradițiile familiei.
      feedback: Amândoi citesc poeți francezi, iar tradiția continuă.
    - text: Bunicul iubea folclorul, iar nepotul, poezia cultă.
      feedback: Și Lamartine este un poet cult.
  explanation: Lecturile datează cele două epoci, în timp ce gestul recitării le unește.
- id: ro-traditionalism-12
  lessonId: ro-traditionalism
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează tema unei poezii tradiționaliste studiate și comentează două imagini sau idei poetice relevante pentru ea.
  rubric:
    - requirement: Precizezi tema poeziei alese.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Comentezi o primă imagine sau idee poetică.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu legat de temă }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Comentezi o a doua imagine sau idee poetică.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu legat de temă }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
  modelAnswer: |-
    Tema poeziei „Aci sosi pe vremuri”, de Ion Pillat, este trecerea timpului. O primă imagine relevantă este „casa amintirii”. Cu obloanele ei și cu pânzele de păianjen de la poartă, locuința bunicilor pare închisă în trecut. Metafora arată însă că memoria poate readuce la viață lumea strămoșilor.

    A doua imagine este cea a clopotului din turnul vechi al satului. El se aude atât la întâlnirea bunicilor, cât și la cea a nepotului cu iubita lui, sunând „de nuntă sau de moarte”. Revenirea sunetului sugerează că fiecare generație parcurge același drum, de la iubire la dispariție.
  explanation: Alege imagini din părți diferite ale poeziei și încheie fiecare comentariu revenind la temă.

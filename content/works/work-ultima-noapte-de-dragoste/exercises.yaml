- id: work-ultima-noapte-de-dragoste-01
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce eveniment schimbă viața modestă a soților Ștefan și Ela Gheorghidiu?
  answer: moștenirea unchiului Tache
  distractors:
    - { text: alegerea lui Ștefan ca deputat, feedback: 'Deputat este unchiul Nae.' }
    - { text: nașterea primului lor copil, feedback: 'Cei doi nu au copii.' }
    - { text: plecarea la studii în străinătate, feedback: 'Amândoi studiază la București.' }
  explanation: Averea îi aduce în lumea mondenă și îi dezvăluie lui Ștefan o latură a Elei pe care nu o cunoștea.
- id: work-ultima-noapte-de-dragoste-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În ce război luptă Ștefan Gheorghidiu?
  answer: în Primul Război Mondial
  distractors:
    - { text: în Războiul de Independență, feedback: 'Acesta avusese loc în 1877–1878.' }
    - { text: în al Doilea Război Mondial, feedback: 'Romanul a apărut în 1930, înaintea acestuia.' }
    - { text: în Războiul Crimeii, feedback: 'Acesta ține de mijlocul secolului al XIX-lea.' }
  explanation: Eroul ia parte la campania din 1916, pe care autorul o cunoscuse ca ofițer.
- id: work-ultima-noapte-de-dragoste-03
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Unde are loc excursia în care se aprinde gelozia lui Gheorghidiu față de domnul G.?
  answer: la Odobești
  distractors:
    - { text: la Câmpulung, feedback: 'Acolo se întâlnesc soții chiar înaintea războiului.' }
    - { text: la Dâmbovicioara, feedback: 'În această zonă este concentrat eroul.' }
    - { text: la Constanța, feedback: 'Acolo se află casele lăsate Elei în final.' }
  explanation: În excursia de la Odobești, Ela caută mereu compania lui G., iar Ștefan îi urmărește fiecare gest.
- id: work-ultima-noapte-de-dragoste-04
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol are discuția de la popotă în compoziția romanului „Ultima noapte de dragoste, întâia noapte de război”?
  answer: Declanșează rememorarea căsniciei.
  distractors:
    - { text: Aduce dovada vinovăției Elei., feedback: 'Ofițerii discută cazul altui bărbat.' }
    - { text: Încheie experiența frontului., feedback: 'Scena are loc înainte de începerea luptelor.' }
    - { text: Introduce un al doilea narator al cărții., feedback: 'Gheorghidiu rămâne cel care povestește.' }
  explanation: Cazul soțului care și-a ucis soția atinge obsesia eroului și deschide lunga întoarcere în trecut.
- id: work-ultima-noapte-de-dragoste-05
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sentiment recunoaște Gheorghidiu la originea iubirii sale pentru Ela?
  answer: orgoliul de a fi iubit de o fată admirată
  distractors:
    - { text: dorința de a pune mâna pe o zestre, feedback: 'La căsătorie erau amândoi săraci.' }
    - { text: supunerea față de voința familiei, feedback: 'Căsătoria nu a fost aranjată de rude.' }
    - { text: ambiția de a-l învinge pe domnul G., feedback: 'G. apare mult după căsătorie.' }
  explanation: Îl măgulește dragostea uneia dintre cele mai frumoase studente. Mărturisirea dovedește luciditatea cu care se analizează.
- id: work-ultima-noapte-de-dragoste-06
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum apare războiul în capitolul „Ne-a acoperit pământul lui Dumnezeu”?
  answer: ca o experiență a fricii și a neputinței
  distractors:
    - { text: ca un prilej de glorie pentru cei viteji, feedback: 'Romanul respinge tocmai imaginea eroică a luptei.' }
    - { text: ca o strategie văzută de la comandament, feedback: 'Perspectiva este a celui aflat sub obuze.' }
    - { text: ca o aventură evocată cu nostalgie, feedback: 'Relatarea este dură, lipsită de nostalgie.' }
  explanation: Sub bombardament, oamenii nu pot decât să aștepte moartea. Războiul este demitizat.
- id: work-ultima-noapte-de-dragoste-07
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arată despre Ștefan Gheorghidiu opoziția față de unchiul Nae și de Tănase Vasilescu Lumânăraru?
  answer: Este un inadaptat în lumea afacerilor.
  distractors:
    - { text: Este un rival mai viclean decât ei., feedback: 'Ștefan cedează și se retrage dezgustat.' }
    - { text: Este un apărător al satului patriarhal., feedback: 'Eroul este citadin și nu are un asemenea ideal.' }
    - { text: Este un arivist aflat la început., feedback: 'El nu urmărește averea sau poziția socială.' }
  explanation: Intelectualul care judecă totul după idei absolute nu își găsește locul printre oamenii profitului.
- id: work-ultima-noapte-de-dragoste-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează cuvântul „noapte”, repetat în titlul romanului lui Camil Petrescu?
  answer: incertitudinea trăită în ambele experiențe
  distractors:
    - { text: durata de două zile a întregii acțiuni, feedback: 'Întâmplările cuprind mai mulți ani.' }
    - { text: liniștea regăsită alături de soție, feedback: 'Iubirea îi aduce eroului frământare.' }
    - { text: caracterul fantastic al faptelor, feedback: 'Romanul nu cuprinde întâmplări fantastice.' }
  explanation: Atât în iubire, cât și pe front, eroul înaintează fără certitudini, ca prin întuneric.
- id: work-ultima-noapte-de-dragoste-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Gheorghidiu dedică multe pagini câtorva ore de gelozie și rezumă luni întregi. Ce ilustrează această disproporție?
  answer: timpul psihologic
  distractors:
    - { text: timpul mitic, feedback: 'Întâmplările sunt datate istoric.' }
    - { text: compoziția circulară, feedback: 'Aceasta privește reluarea începutului în final.' }
    - { text: omnisciența naratorului, feedback: 'Naratorul își cunoaște numai propriile trăiri.' }
  explanation: În romanul subiectiv, întinderea unui episod depinde de ecoul lui în conștiință, nu de durata măsurată pe ceas.
- id: work-ultima-noapte-de-dragoste-10
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce nu mai verifică Gheorghidiu acuzațiile din scrisoarea anonimă primită la întoarcerea de pe front?
  answer: Războiul i-a schimbat măsura suferinței.
  distractors:
    - { text: Ela îi mărturisise deja întregul adevăr., feedback: 'Ela nu recunoaște nicio infidelitate.' }
    - { text: S-a convins pe front că soția este nevinovată., feedback: 'Nu a dobândit o certitudine, ci a încetat să o caute.' }
    - { text: Se teme să nu piardă averea la divorț., feedback: 'El îi lasă de bunăvoie case și bani.' }
  explanation: După drama colectivă, gelozia i se pare neînsemnată. Indiferența arată că s-a desprins de trecut.
- id: work-ultima-noapte-de-dragoste-11
  lessonId: ro-interwar-novel
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale romanului „Ultima noapte de dragoste, întâia noapte de război”, de Camil Petrescu. Urmărește reperele:

    - două trăsături care încadrează romanul într-o perioadă sau într-un curent literar;
    - două secvențe comentate, relevante pentru temă;
    - două elemente de structură, de compoziție sau de limbaj (de exemplu: perspectivă narativă, titlu, relații temporale).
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
    Camil Petrescu este unul dintre înnoitorii prozei românești interbelice, convins că literatura trebuie să țină pasul cu filosofia și cu psihologia vremii. Publicat în 1930, „Ultima noapte de dragoste, întâia noapte de război” este un roman subiectiv, aparținând modernismului, alcătuit din confesiunea lui Ștefan Gheorghidiu, un tânăr însetat de certitudini.

    O primă trăsătură modernistă este mutarea interesului de la întâmplări la ecoul lor în conștiință. Faptele sunt obișnuite, o căsătorie, o moștenire, o bănuială, însă protagonistul, intelectual format la școala filosofiei, le supune unei analize neîntrerupte, prin introspecție și monolog interior. A doua trăsătură este autenticitatea. Eroul relatează numai ceea ce a trăit, fără să-și ascundă orgoliul sau frica, iar paginile despre front valorifică experiența de ofițer a autorului. Stilul este anticalofil: fraza caută exactitatea, iar comparațiile lămuresc o stare, în loc să o împodobească.

    Tema romanului este cunoașterea de sine prin două experiențe fundamentale, iubirea și războiul. Pentru cea dintâi, este relevantă excursia la Odobești. Ela, soția lui Ștefan, caută compania domnului G., stă lângă el în mașină și gustă din farfuria lui. Gesturile, poate simple cochetării, capătă pentru soț proporțiile unei catastrofe, deoarece contrazic credința lui într-o iubire unică și absolută. Secvența arată că luciditatea nu alină suferința, ci o sporește. Eroul nu se îndoiește numai de femeia iubită, ci și de propria putere de a alege și de a înțelege.

    A doua secvență se află în capitolul „Ne-a acoperit pământul lui Dumnezeu”. Prinși sub focul artileriei, soldații se lipesc de pământ și așteaptă moartea, în timp ce unul dintre ei repetă îngrozit cuvintele din titlu. Lupta nu are nimic eroic, fiind redusă la zgomot, noroi și spaimă. Gheorghidiu își observă reacțiile cu aceeași sinceritate și descoperă că este la fel de vulnerabil ca oamenii pe care îi comandă. În fața suferinței colective, gelozia își pierde însemnătatea, iar ierarhia valorilor sale se schimbă definitiv.

    Un element de construcție esențial este perspectiva narativă subiectivă. Relatarea la persoana I îl închide pe cititor în conștiința naratorului-personaj, care nu are acces la gândurile celorlalți. Ela apare pe rând devotată, frivolă și străină, după cum se schimbă sentimentele celui care o privește, iar fiecare indiciu al trădării admite și o explicație nevinovată. Naratorul este, prin urmare, necreditabil, iar infidelitatea rămâne o ipoteză. Tehnica exprimă ideea modernă că omul nu cunoaște realitatea însăși, ci numai imaginea ei din propria minte.

    Semnificativ este și titlul, care anunță structura în două cărți. Substantivul „noapte”, repetat, sugerează incertitudinea comună iubirii și frontului, în vreme ce opoziția dintre „ultima” și „întâia” marchează trecerea de la o etapă a vieții la alta. Prima carte reconstituie retrospectiv căsnicia, iar a doua are înfățișarea unui jurnal de campanie. Legătura dintre ele se vede în final: întors rănit, Ștefan nu mai verifică o scrisoare anonimă și îi lasă Elei „tot trecutul”. A doua experiență l-a vindecat de obsesia celei dintâi.

    În concluzie, romanul lui Camil Petrescu este modern prin analiza psihologică, prin autenticitate și prin perspectiva unică. El înfățișează drama intelectualului care caută absolutul într-o lume nesigură și care, neputând afla adevărul despre celălalt, ajunge să se cunoască mai bine pe sine. Finalul rămâne deschis, căci eroul se eliberează de trecut fără să fi dobândit o nouă certitudine.
  explanation: Modelul ia câte o secvență din fiecare carte și prezintă vinovăția Elei ca pe o ipoteză. Perspectiva narativă este păstrată pentru ultimul reper, ca să nu fie repetată.

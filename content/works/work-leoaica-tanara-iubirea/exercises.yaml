- id: work-leoaica-tanara-iubirea-01
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În ce volum a apărut poezia „Leoaică tânără, iubirea”?
  answer: „O viziune a sentimentelor”
  distractors:
    - { text: „Sensul iubirii”, feedback: 'Acesta este volumul de debut, din 1960.' }
    - { text: „În dulcele stil clasic”, feedback: 'Volumul apare mai târziu, în 1970.' }
    - { text: „Noduri și semne”, feedback: 'Acesta aparține ultimei etape a poetului.' }
  explanation: Poezia face parte din al doilea volum al lui Nichita Stănescu, publicat în 1964.
- id: work-leoaica-tanara-iubirea-02
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce simțuri se întâlnesc în înalt, lângă ciocârlii, în „Leoaică tânără, iubirea”?
  answer: văzul și auzul
  distractors:
    - { text: auzul și mirosul, feedback: 'Poezia nu cuprinde imagini olfactive.' }
    - { text: văzul și pipăitul, feedback: 'Atingerea apare abia în ultima secvență.' }
    - { text: gustul și văzul, feedback: 'Gustul nu este numit în text.' }
  explanation: Privirea țâșnește în sus, iar auzul o ajunge. Desprinderea simțurilor de trup exprimă extazul.
- id: work-leoaica-tanara-iubirea-03
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce înfățișează secvența din mijloc a poeziei „Leoaică tânără, iubirea”?
  answer: transformarea lumii din jur
  distractors:
    - { text: portretul femeii iubite, feedback: 'Iubita nu apare în poezie.' }
    - { text: despărțirea îndrăgostiților, feedback: 'Textul nu evocă o despărțire.' }
    - { text: pânda și atacul fiarei, feedback: 'Acestea formează prima secvență.' }
  explanation: După întâlnirea cu iubirea se schimbă mai întâi natura, apoi chipul celui îndrăgostit.
- id: work-leoaica-tanara-iubirea-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce însușiri ale iubirii scoate în evidență imaginea stănesciană a leoaicei care sare și mușcă?
  answer: forța și ivirea neașteptată
  distractors:
    - { text: blândețea și grija ocrotitoare, feedback: 'Leoaica apare ca prădător, nu ca mamă.' }
    - { text: gelozia și dorința de răzbunare, feedback: 'Nu există un rival sau o trădare.' }
    - { text: sfiala și nehotărârea, feedback: 'Atacul este sigur și fulgerător.' }
  explanation: Sentimentul îl ia în stăpânire pe om fără să-i ceară voia, ca o fiară pe prada ei.
- id: work-leoaica-tanara-iubirea-05
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează mai-mult-ca-perfectul „pândise” din „Leoaică tânără, iubirea”?
  answer: Sentimentul exista înainte de a fi conștientizat.
  distractors:
    - { text: Sentimentul s-a stins cu mult timp în urmă., feedback: 'În final, leoaica este încă prezentă.' }
    - { text: Eul a plănuit cu grijă întâlnirea., feedback: 'Cea care pândește este leoaica.' }
    - { text: Întâlnirea este doar dorită pentru viitor., feedback: 'Ea a avut loc deja, „azi”.' }
  explanation: Pânda precedă atacul. Iubirea s-a pregătit în ascuns, deși izbucnirea ei pare bruscă.
- id: work-leoaica-tanara-iubirea-06
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce semnifică natura devenită cerc în „Leoaică tânără, iubirea”?
  answer: reașezarea lumii în jurul îndrăgostitului
  distractors:
    - { text: monotonia unei vieți în care nimic nu se schimbă, feedback: 'Cercul apare deodată și este în mișcare.' }
    - { text: succesiunea firească a anotimpurilor, feedback: 'Schimbarea este lăuntrică și se petrece într-o clipă.' }
    - { text: mărginirea oamenilor obișnuiți, feedback: 'Acesta este sensul cercului strâmt din „Luceafărul”.' }
  explanation: Cercul sugerează desăvârșirea unei lumi create din nou, al cărei centru este cel care iubește.
- id: work-leoaica-tanara-iubirea-07
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce nu mai recunoaște mâna sprânceana, tâmpla și bărbia, în poezia lui Nichita Stănescu?
  answer: Iubirea a schimbat identitatea eului.
  distractors:
    - { text: Bătrânețea i-a șters trăsăturile chipului., feedback: 'Schimbarea vine din întâlnirea de azi, nu din trecerea anilor.' }
    - { text: Eul atinge de fapt chipul iubitei., feedback: 'El își duce mâna la propria față.' }
    - { text: Eul poartă o mască de teatru., feedback: 'În text nu apare nicio mască.' }
  explanation: Vechile repere ale ființei au dispărut. Cel atins de iubire a devenit altcineva.
- id: work-leoaica-tanara-iubirea-08
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce efect au verbele la perfect simplu „se făcu” și „țâșni” din „Leoaică tânără, iubirea”?
  answer: Redau repeziciunea transformării.
  distractors:
    - { text: Arată o acțiune repetată zi de zi., feedback: 'Repetarea în trecut se exprimă prin imperfect.' }
    - { text: Indică originea oltenească a eului., feedback: 'Timpul are aici valoare stilistică, nu regională.' }
    - { text: Prezintă faptele ca nesigure., feedback: 'Indicativul le prezintă ca împlinite.' }
  explanation: Perfectul simplu exprimă acțiuni scurte, încheiate într-o clipă, potrivite unei revelații.
- id: work-leoaica-tanara-iubirea-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce interpretare ține seama de ambii termeni ai metaforei stănesciene „deșert în strălucire”?
  answer: Ființa este golită de trecut și umplută de lumină.
  distractors:
    - { text: Ființa este pustiită și cuprinsă de deznădejde., feedback: 'Interpretarea ignoră strălucirea.' }
    - { text: Ființa rămâne aceeași și devine mai veselă., feedback: 'Interpretarea ignoră deșertul, adică ștergerea trăsăturilor.' }
    - { text: Ființa visează la o călătorie exotică., feedback: 'Deșertul este chiar chipul, nu un loc geografic.' }
  explanation: Metafora unește pierderea vechii identități cu iluminarea adusă de iubire.
- id: work-leoaica-tanara-iubirea-10
  lessonId: ro-postwar-poetry
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce deosebește „Leoaică tânără, iubirea” de o idilă romantică precum „Floare albastră”?
  answer: În locul iubitei apare sentimentul însuși.
  distractors:
    - { text: Natura nu mai are legătură cu trăirea eului., feedback: 'Natura se transformă tocmai sub efectul iubirii.' }
    - { text: Lipsesc cu totul mărcile persoanei I., feedback: 'Textul este o confesiune la persoana I.' }
    - { text: Iubirea este privită cu dispreț ironic., feedback: 'Eul o trăiește cu uimire.' }
  explanation: Poezia nu înfățișează un cuplu. Iubirea devine o ființă concretă, iar textul îi urmărește efectele asupra conștiinței.
- id: work-leoaica-tanara-iubirea-11
  lessonId: ro-postwar-poetry
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Leoaică tânără, iubirea”, de Nichita Stănescu. Urmărește reperele:

    - două trăsături care încadrează poezia într-o perioadă sau într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, relații de simetrie, figuri de stil, prozodie).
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
    Nichita Stănescu este reprezentantul de frunte al generației care, în anii 1960, a eliberat poezia românească de sarcinile propagandei și a refăcut legătura cu marea lirică interbelică. Inclusă în volumul „O viziune a sentimentelor”, din 1964, „Leoaică tânără, iubirea” aparține neomodernismului și ilustrează prima etapă a creației sale, dominată de bucuria descoperirii de sine.

    O primă trăsătură neomodernistă este reprezentarea abstracțiilor în forme concrete. Sentimentul nu este mărturisit prin declarații, ci capătă trup, stă la pândă și mușcă. La fel, privirea și auzul se desprind de om și se înalță ca niște ființe de sine stătătoare, până la ciocârlii. Trăirea lăuntrică devine astfel un spectacol care poate fi văzut. A doua trăsătură este ambiguitatea limbajului. Deoarece iubita lipsește din text, întâlnirea cu leoaica poate însemna atât îndrăgostirea, cât și ivirea inspirației, iar o imagine precum „curcubeu tăiat în două” sugerează în același timp extazul și rana. Poezia îngăduie mai multe lecturi, fără să impună vreuna.

    Tema este iubirea, înțeleasă ca forță care transformă lumea și ființa. O primă imagine relevantă este aceea a naturii care, imediat după atac, devine un cerc în mișcare. Figura geometrică simbolizează desăvârșirea, iar comparația „ca o strângere de ape” amintește de începuturile lumii. Îndrăgostitul asistă, așadar, la o nouă geneză și se descoperă în centrul unui univers care se lărgește și se restrânge în ritmul emoției sale. Realitatea nu mai este un decor indiferent, ci se ordonează în jurul celui care iubește.

    A doua imagine, „deșert în strălucire”, exprimă schimbarea ființei. Eul își atinge sprânceana, tâmpla și bărbia, dar mâna nu le mai recunoaște și alunecă pe o întindere necunoscută. Deșertul sugerează ștergerea vechii identități, cu felul ei de a vedea, de a gândi și de a vorbi, în vreme ce strălucirea arată că pierderea este, de fapt, o iluminare. Iubirea apare ca o experiență fără întoarcere, după care omul trebuie să se cunoască din nou.

    Un element de compoziție semnificativ este titlul, reluat în primul vers. El are forma unei metafore explicite, în care substantivul „iubirea”, așezat ca apoziție, dezvăluie sensul imaginii. Leoaica reunește forța, grația și cruzimea, iar epitetul „tânără” adaugă energia unui sentiment trăit pentru prima dată. Ordinea termenilor reface chiar experiența eului, care vede mai întâi fiara și abia apoi îi află numele. Titlul se desparte astfel de reprezentarea duioasă a dragostei și îl așază pe îndrăgostit în postura unei prăzi.

    Al doilea element este simetria dintre incipit și final. Leoaica tânără, care sare și își înfige colții, revine în ultima secvență ca „leoaică arămie” și străbate fără grabă deșertul chipului. Schimbarea culorii și a mișcării sugerează maturizarea sentimentului, devenit stăpân al ființei. Ei îi corespunde trecerea verbelor de la trecut la prezent, adică de la eveniment la stare. Repetiția din ultimele versuri prelungește această stare pe o durată nedeterminată, încât compoziția, deși circulară, lasă finalul deschis.

    În concluzie, „Leoaică tânără, iubirea” înnoiește una dintre cele mai vechi teme ale literaturii prin îndrăzneala metaforelor și prin concretețea viziunii. Pentru Nichita Stănescu, a iubi înseamnă a te naște a doua oară, într-o lume pe care o privești ca și cum ar fi fost creată în acea clipă. Sentimentul devine, prin urmare, o formă de cunoaștere.
  explanation: Cele două imagini arată cele două efecte ale iubirii, asupra lumii și asupra eului. Leoaica este păstrată pentru analiza titlului și a simetriei.

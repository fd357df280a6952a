- id: work-floare-albastra-01
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce scriitor romantic german a impus motivul florii albastre, reluat de Eminescu?
  answer: Novalis
  distractors:
    - { text: Schopenhauer, feedback: 'Filosoful i-a influențat concepția despre geniu.' }
    - { text: Kunisch, feedback: 'El a cules basmul de la care pornește „Luceafărul”.' }
    - { text: Kant, feedback: 'Kant este un filosof din care Eminescu a tradus.' }
  explanation: În romanul „Heinrich von Ofterdingen”, de Novalis, floarea albastră simbolizează aspirația spre infinit.
- id: work-floare-albastra-02
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cu ce se deschide poezia „Floare albastră”?
  answer: cu reproșul iubitei
  distractors:
    - { text: cu regretul bărbatului, feedback: 'Vocea lui se aude abia în strofa a patra.' }
    - { text: cu descrierea codrului, feedback: 'Codrul apare începând cu strofa a cincea.' }
    - { text: cu portretul fetei, feedback: 'Fata se conturează mai târziu, prin propriile vorbe.' }
  explanation: În primele trei strofe, fata îl mustră pe cel cufundat „în stele” și îl previne că fericirea nu se află în depărtare.
- id: work-floare-albastra-03
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: În prima strofă din „Floare albastră”, versurile se încheie cu „stele”, „nalte”, „încalte”, „mele”. Ce fel de rimă este?
  answer: îmbrățișată
  distractors:
    - { text: încrucișată, feedback: 'Ar trebui ca primul vers să rimeze cu al treilea.' }
    - { text: împerecheată, feedback: 'Ar trebui ca primul vers să rimeze cu al doilea.' }
    - { text: monorimă, feedback: 'Strofa are două rime diferite.' }
  explanation: Primul vers rimează cu al patrulea, iar al doilea, cu al treilea.
- id: work-floare-albastra-04
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce reprezintă „câmpiile asire” și piramidele în „Floare albastră”?
  answer: lumea cunoașterii care îl absoarbe pe bărbat
  distractors:
    - { text: locurile în care fata ar vrea să fugă, feedback: 'Fata îl cheamă aproape, în codru.' }
    - { text: amintirile unei călătorii în doi, feedback: 'Ele există în gândirea lui, nu în trecutul cuplului.' }
    - { text: trecutul glorios al poporului român, feedback: 'Imaginile trimit la Asiria și la Egipt.' }
  explanation: Depărtate în spațiu și în timp, aceste imagini simbolizează istoria, cultura și creația.
- id: work-floare-albastra-05
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arată verbele la viitor din chemarea în codru a fetei din „Floare albastră”?
  answer: Întâlnirea este doar visată.
  distractors:
    - { text: Întâlnirea se repetă zilnic., feedback: 'Obișnuința s-ar exprima prin prezent sau prin imperfect.' }
    - { text: Nunta a fost deja hotărâtă., feedback: 'Textul nu vorbește despre nuntă.' }
    - { text: Bărbatul a primit invitația., feedback: 'Nu aflăm de la el nicio încuviințare.' }
  explanation: Viitorul proiectează fericirea în închipuire. Finalul, la trecut, arată că iubirea s-a pierdut.
- id: work-floare-albastra-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce atitudine exprimă diminutivul „mititica” din „Floare albastră”?
  answer: duioșie amestecată cu superioritate
  distractors:
    - { text: dispreț amestecat cu mânie, feedback: 'Bărbatul o evocă afectuos și îi dă dreptate.' }
    - { text: venerație față de o ființă sacră, feedback: 'Diminutivul este familiar, nu solemn.' }
    - { text: teamă de reproșurile iubitei, feedback: 'El răspunde reproșului râzând.' }
  explanation: Bărbatul o privește cu drag, dar ca pe un copil ale cărui vorbe nu trebuie luate în serios.
- id: work-floare-albastra-07
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol au expresiile populare, precum „cui ce-i pasă”, în vorbirea fetei din „Floare albastră”?
  answer: Dau chemării un ton firesc și șăgalnic.
  distractors:
    - { text: Satirizează lipsa de învățătură a iubitei., feedback: 'Limbajul ei este o sursă de farmec, nu de ridicol.' }
    - { text: Reconstituie o epocă istorică îndepărtată., feedback: 'Sunt forme familiare, nu mijloace de evocare istorică.' }
    - { text: Dau replicilor o gravitate filosofică., feedback: 'Tonul grav aparține vocii masculine.' }
  explanation: Vorbirea spontană a fetei exprimă viața trăită și se opune solemnității lumii ideilor.
- id: work-floare-albastra-08
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum se schimbă tonul în ultimele două strofe din „Floare albastră”?
  answer: Idila lasă locul elegiei.
  distractors:
    - { text: Elegia lasă locul idilei., feedback: 'Ordinea este inversă: regretul vine la sfârșit.' }
    - { text: Pastelul lasă locul satirei., feedback: 'Finalul nu critică moravuri.' }
    - { text: Meditația lasă locul odei., feedback: 'Poezia se încheie cu tristețe, nu cu o preamărire.' }
  explanation: După visul luminos al întâlnirii, eul constată moartea iubirii și își exprimă regretul.
- id: work-floare-albastra-09
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În „Floare albastră”, bărbatul spune că a râs de vorbele fetei, dar exclamă „Ah! ea spuse adevărul”. Cum se explică nepotrivirea?
  answer: Judecă trecutul cu înțelegerea de mai târziu.
  distractors:
    - { text: 'Îi dă dreptate în glumă, ca să încheie cearta.', feedback: 'Interjecția exprimă durere, iar fetei el nu i-a spus nimic.' }
    - { text: Renunțase încă de atunci la lumea ideilor., feedback: 'Râsul și tăcerea arată că nu i-a urmat sfatul.' }
    - { text: Repetă cuvintele unui martor al întâlnirii., feedback: 'În poezie se aud numai două voci.' }
  explanation: Strofa suprapune două momente, cel al nepăsării și cel al amintirii. Adevărul fetei este recunoscut după pierderea ei.
- id: work-floare-albastra-10
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce aduc în plus cuvintele „este trist în lume” față de constatarea că iubirea a murit, în „Floare albastră”?
  answer: Fac din pierderea personală o lege a existenței.
  distractors:
    - { text: Aruncă vina despărțirii asupra satului., feedback: '„Lumea” înseamnă aici existența, nu gura satului.' }
    - { text: Anunță că iubita se va întoarce curând., feedback: 'Chemarea ei pe nume rămâne fără răspuns.' }
    - { text: Arată că știința l-a consolat pe deplin., feedback: 'Tristețea dovedește tocmai lipsa consolării.' }
  explanation: Ultimul vers trece de la „iubirea noastră” la întreaga lume. Generalizarea îi dă poeziei caracterul de meditație.
- id: work-floare-albastra-11
  lessonId: ro-romanticism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Floare albastră”, de Mihai Eminescu. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, relații de opoziție, motive poetice, prozodie).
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
    Publicată în 1873, în revista „Convorbiri literare”, „Floare albastră” este una dintre capodoperele de tinerețe ale lui Mihai Eminescu. Poezia aparține romantismului și anunță opoziția dintre geniu și lumea obișnuită, pe care autorul o va dezvolta, un deceniu mai târziu, în „Luceafărul”.

    O primă trăsătură romantică este prezentarea naturii ca părtașă la sentiment. Codrul, izvoarele personificate care plâng în vale, balta senină și luna ivită printre crengi nu formează un simplu decor, ci un adăpost al îndrăgostiților, ferit de privirile lumii. Întâlnirea urmează chiar ritmul firii, de la căldura soarelui până la căderea nopții. A doua trăsătură este amestecul speciilor. Chemarea jucăușă a fetei ține de idilă, reflecțiile bărbatului aparțin meditației, iar regretul din ultimele strofe transformă textul într-o elegie. Libertatea formei îi permite poetului să cuprindă în aceeași poezie bucuria și pierderea ei.

    Tema este iubirea neîmplinită, pusă în cumpănă cu aspirația spre cunoaștere. O primă imagine relevantă apare în reproșul cu care se deschide textul: „Iar te-ai cufundat în stele”. Verbul sugerează absorbirea deplină în gândire, iar adverbul arată că înstrăinarea a devenit obișnuință. Enumerația care urmează, cu „câmpiile asire”, marea întunecată și piramidele, conturează un univers al istoriei și al tainelor cosmice, măreț, dar lipsit de căldură. Fata intuiește că acest univers îi amenință iubirea și îl previne pe bărbat că fericirea nu se găsește în depărtare.

    A doua imagine, deschisă de îndemnul „Hai în codrul cu verdeață”, înfățișează fericirea pe care ea o oferă în schimb. Spațiul se restrânge la un ochi de pădure, iar ideile abstracte sunt înlocuite de gesturi: ghicitul pe un fir de romaniță, despletirea părului, sărutarea ascunsă sub pălărie. Iubirea apare ca un joc nevinovat, aflat la îndemâna oricui. Totuși, verbele la viitor arată că totul rămâne o promisiune. Paradisul este numai visat, iar frumusețea lui dă măsura pierderii de mai târziu.

    Compoziția se întemeiază pe opoziția dintre două voci, care alternează în patru secvențe. Fata vorbește mult, familiar și șăgalnic, folosind expresii populare precum „cui ce-i pasă”. Bărbatul rostește numai trei strofe, grave, așezate sub semnul amintirii. Mai întâi recunoaște că a întâmpinat cu un râs adevărul iubitei, apoi constată că dragostea a murit. Între viitorul ei și trecutul lui lipsește tocmai prezentul împlinirii. De aceea, versul final, „Totuși este trist în lume!”, depășește suferința personală și exprimă neputința omului de a împăca viața cu setea de absolut.

    Un alt element semnificativ este titlul, care reia un motiv romantic impus de Novalis. Substantivul „floare” sugerează frumusețea vie și trecătoare, în timp ce epitetul „albastră” trimite la infinitul cerului și al mării. La Eminescu, simbolul o numește pe iubita care, fiind cândva aproape, a ajuns de neatins. Repetat în ultima strofă, ca o chemare fără răspuns, el concentrează sensul poeziei: fericirea pământească devine ea însăși un ideal din clipa în care este pierdută.

    În concluzie, „Floare albastră” depășește limitele unei poezii de dragoste și devine o meditație romantică asupra alegerilor omenești. Prin dialogul celor două voci, Eminescu arată că nici cunoașterea nu poate ține locul iubirii și că prețul clipei este înțeles, de cele mai multe ori, prea târziu. Din această înțelegere întârziată se naște farmecul dureros al amintirii, atât de caracteristic întregii sale lirici de iubire.
  explanation: Cele două imagini sunt alese din lumi opuse, astfel încât comentarea lor pregătește analiza compoziției. Timpurile verbale sunt folosite ca argument, nu doar numite.

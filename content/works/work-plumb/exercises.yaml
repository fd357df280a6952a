- id: work-plumb-01
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce loc ocupă poezia „Plumb” în opera lui George Bacovia?
  answer: Deschide volumul de debut, din 1916.
  distractors:
    - { text: 'Încheie volumul de debut, din 1916.', feedback: 'Poezia stă la începutul volumului, căruia îi anunță atmosfera.' }
    - { text: Deschide volumul „Scântei galbene”., feedback: '„Scântei galbene” este un volum ulterior, din 1926.' }
    - { text: Încheie ultimul volum publicat de poet., feedback: 'Textul aparține începuturilor lui Bacovia.' }
  explanation: Poezia dă titlul primului volum și concentrează motivele întregii creații bacoviene.
- id: work-plumb-02
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cum este alcătuită poezia „Plumb”?
  answer: din două catrene cu rimă îmbrățișată
  distractors:
    - { text: din două catrene cu rimă încrucișată, feedback: 'Primul vers rimează cu al patrulea, nu cu al treilea.' }
    - { text: din patru distihuri cu rimă împerecheată, feedback: 'Cele opt versuri sunt grupate câte patru.' }
    - { text: din trei strofe inegale fără rimă, feedback: 'Textul are strofe egale și rimă.' }
  explanation: În fiecare catren, cuvântul „plumb” încheie primul și ultimul vers, închizând strofa.
- id: work-plumb-03
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care secvență din „Plumb” conține o marcă a eului liric?
  answer: „amorul meu”
  distractors:
    - { text: „era vânt”, feedback: 'Construcția este impersonală.' }
    - { text: „dormeau adânc”, feedback: 'Verbul este la persoana a III-a.' }
    - { text: „flori de plumb”, feedback: 'Sintagma nu cuprinde nicio formă de persoana I.' }
  explanation: Adjectivul posesiv „meu”, de persoana I, arată prezența eului și susține lirismul subiectiv.
- id: work-plumb-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce fel de imagine creează verbul „scârțâiau” în „Plumb” și cu ce efect?
  answer: auditivă, care sporește senzația de pustiu
  distractors:
    - { text: 'auditivă, care aduce o armonie liniștitoare', feedback: 'Sunetul este strident, nu armonios.' }
    - { text: 'vizuală, care luminează decorul funerar', feedback: 'Scârțâitul se aude, nu se vede.' }
    - { text: 'tactilă, care transmite răceala pietrei', feedback: 'Senzația tactilă apare prin frig, în strofa a doua.' }
  explanation: Zgomotul aspru al coroanelor este singurul sunet al decorului și scoate în evidență lipsa vieții.
- id: work-plumb-05
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce trecere se produce de la prima la a doua strofă a poeziei „Plumb”?
  answer: de la decorul exterior la lumea lăuntrică
  distractors:
    - { text: de la deznădejde la speranța salvării, feedback: 'A doua strofă adâncește deznădejdea.' }
    - { text: de la planul terestru la cel cosmic, feedback: 'Spațiul rămâne închis; nu apare un plan cosmic.' }
    - { text: de la prezent la anii copilăriei, feedback: 'Poezia nu evocă vârsta copilăriei.' }
  explanation: După cavou și obiectele lui, privirea se oprește asupra iubirii. Sufletul se dovedește la fel de împietrit ca lumea.
- id: work-plumb-06
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce are sintagma bacoviană „flori de plumb” valoare de oximoron?
  answer: Unește gingășia viului cu inerția metalului.
  distractors:
    - { text: Exagerează mărimea unor obiecte din decor., feedback: 'Exagerarea definește hiperbola.' }
    - { text: Atribuie florilor gesturi și simțiri omenești., feedback: 'Aceasta ar fi o personificare.' }
    - { text: Schimbă ordinea obișnuită a cuvintelor., feedback: 'Topica este cea firească; nu există inversiune.' }
  explanation: Oximoronul alătură termeni incompatibili. Floarea, semn al vieții fragile, primește greutatea materiei moarte.
- id: work-plumb-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce sugerează aripile care atârnă, în ultimul vers din „Plumb”?
  answer: imposibilitatea înălțării prin iubire
  distractors:
    - { text: ocrotirea oferită de un înger păzitor, feedback: 'Aripile sunt ale amorului mort și nu ocrotesc pe nimeni.' }
    - { text: odihna dinaintea unui nou avânt al iubirii, feedback: 'Nimic din text nu anunță o renaștere.' }
    - { text: eliberarea sufletului de trup, feedback: 'Mișcarea este în jos, opusă eliberării.' }
  explanation: Aripile trimit la zbor, dar plumbul le trage spre pământ. Ultima cale de salvare se închide.
- id: work-plumb-08
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care enunț interpretează simbolic cavoul din poezia „Plumb”?
  answer: Este lumea în care eul se simte captiv.
  distractors:
    - { text: Este mormântul familiei poetului din Bacău., feedback: 'Aceasta este o lectură biografică, fără sprijin în text.' }
    - { text: Este adăpostul în care eul își află pacea., feedback: 'Vântul, frigul și scârțâitul exclud ideea de pace.' }
    - { text: Este locul întâlnirii cu strămoșii neamului., feedback: 'Cultul strămoșilor ține de tradiționalism; aici eul este singur.' }
  explanation: Cavoul este un spațiu închis, care poate figura târgul, societatea sau propriul trup.
- id: work-plumb-09
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În „Plumb”, strigătul eului întrerupe șirul verbelor la imperfect. Ce marchează această ruptură?
  answer: o încercare zadarnică de a învinge încremenirea
  distractors:
    - { text: clipa în care iubirea se trezește din somn, feedback: 'Strigătul nu primește răspuns; eul rămâne „lângă mort”.' }
    - { text: o chemare la revoltă adresată mulțimii, feedback: 'Cel strigat este amorul, iar mulțimea lipsește din text.' }
    - { text: trecerea de la monolog la un dialog real, feedback: 'Nu se aude o a doua voce.' }
  explanation: Strigătul este singurul gest al eului. Revenirea imediată la imperfect arată că nimic nu s-a schimbat.
- id: work-plumb-10
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Vântul și frigul ocupă poziții simetrice în cele două strofe din „Plumb”. Ce rol au?
  answer: Transpun în senzații golul sufletesc.
  distractors:
    - { text: Fixează realist data unei întâmplări., feedback: 'Poezia nu relatează un eveniment datat.' }
    - { text: Opun natura primitoare orașului ostil., feedback: 'Vântul și frigul sunt ele însele ostile.' }
    - { text: Anunță înnoirea adusă de primăvară., feedback: 'În text nu există niciun semn de înnoire.' }
  explanation: Potrivit principiului corespondențelor, pustiul și răceala de afară exprimă starea lăuntrică, fără ca ea să fie numită.
- id: work-plumb-11
  lessonId: ro-symbolism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Plumb”, de George Bacovia. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent literar;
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
    George Bacovia este poetul care a dat simbolismului românesc expresia cea mai personală, transformând târgul de provincie într-o imagine a întregii existențe. Poezia „Plumb” deschide volumul de debut cu același titlu, apărut în 1916, și concentrează în două catrene atmosfera întregii sale creații. Textul este o elegie simbolistă, construită ca monolog al unui eu care își constată singurătatea.

    O primă trăsătură care susține încadrarea în simbolism este folosirea simbolului ca mijloc al sugestiei. Poetul nu numește tristețea sau spaima, ci le transmite prin însușirile unui metal. Greutatea plumbului sugerează apăsarea sufletească, culoarea lui cenușie trimite la monotonie, iar răceala, la absența vieții. Atribuit pe rând sicrielor, florilor și iubirii, cuvântul își pierde sensul propriu și devine semnul unei lumi împietrite. A doua trăsătură este cultivarea corespondențelor dintre exterior și interior. Notațiile „era vânt” și „era frig” nu descriu vremea, ci traduc în senzații pustiul și înghețul lăuntric, astfel încât decorul ajunge să fie o stare de suflet.

    Tema poeziei este izolarea omului într-o lume ostilă, din care nu se poate evada. O primă imagine relevantă este cuprinsă în secvența „Stam singur în cavou”. Singura ființă vie a tabloului se află într-un spațiu destinat morților, iar verbul static arată că a împrumutat deja nemișcarea lucrurilor din jur. Cavoul poate fi târgul sufocant, societatea indiferentă sau propriul trup. Oricare ar fi sensul ales, existența apare ca o captivitate, pe care imperfectul o prelungește la nesfârșit.

    A doua imagine, „aripile de plumb”, exprimă eșecul ultimei încercări de salvare. Eul își caută un sprijin în iubire, însă amorul doarme „întors”, cu fața spre moarte, și nu răspunde strigătului. Aripile, asociate în mod obișnuit cu zborul și cu elanul sufletesc, atârnă sub propria greutate. Înălțarea se preface în cădere, iar sentimentul care îi deschidea romanticului drumul spre absolut devine, la Bacovia, materie inertă. Singurătatea este, prin urmare, definitivă.

    Un element de compoziție semnificativ este simetria celor două strofe, realizată prin paralelism sintactic. Amândouă încep cu verbul „a dormi”, reiau imaginea florilor și așază în versul al treilea aceeași mărturisire a singurătății. Prima strofă înfățișează realitatea exterioară, iar a doua, realitatea interioară. Fiindcă sunt turnate în același tipar, cititorul înțelege că retragerea în sine nu oferă niciun adăpost: sufletul repetă întocmai alcătuirea cavoului. Construcția textului exprimă astfel ea însăși ideea lipsei de ieșire.

    La nivelul limbajului, se remarcă muzicalitatea gravă, obținută prin repetiție și prin prozodie. Cuvântul din titlu revine de șase ori, iar unica lui vocală, închisă între consoane, produce impresia unei căderi surde. Așezat la capătul primului și al ultimului vers din fiecare catren, el face ca rima îmbrățișată să închidă strofa ca între ziduri. Verbul „scârțâiau” introduce o stridență care irită auzul, în timp ce punctele de suspensie frâng rostirea și sugerează sleirea puterilor. Rezultă o melodie monotonă, de marș funebru, prin care apăsarea este simțită înainte de a fi înțeleasă.

    În concluzie, „Plumb” ilustrează simbolismul prin forța sugestiei și prin acordul dintre decor și suflet. Cu un vocabular restrâns și cu o compoziție riguroasă, Bacovia comunică o viziune tragică, potrivit căreia omul este prizonier atât în lume, cât și în propria ființă. Tocmai această economie a mijloacelor, care refuză lamentația și explicația, îl apropie pe poet de sensibilitatea modernă.
  explanation: La o poezie scurtă, împarte exemplele dinainte. Modelul păstrează sensurile plumbului pentru încadrare, cavoul și aripile pentru temă, iar repetițiile pentru ultimul reper.

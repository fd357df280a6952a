- id: ro-romanticism-01
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Împotriva regulilor cărui curent se afirmă romantismul?
  answer: clasicismul
  distractors:
    - text: simbolismul
      feedback: Simbolismul apare după romantism.
    - text: naturalismul
      feedback: Naturalismul aparține sfârșitului de secol al XIX-lea.
    - text: modernismul
      feedback: Modernismul este ulterior romantismului.
  explanation: Romanticii opun sentimentul și libertatea de creație rațiunii și regulilor clasice.
- id: ro-romanticism-02
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce serie cuprinde motive specifice romantismului eminescian?
  answer: luna, codrul, visul
  distractors:
    - text: plumbul, ploaia, nevroza
      feedback: Acestea sunt motive ale simbolismului bacovian.
    - text: zestrea, averea, moștenirea
      feedback: Acestea sunt frecvente în proza realistă.
    - text: mașina, viteza, afișul
      feedback: Acestea țin de imaginarul avangardei.
  explanation: Cadrul nocturn, natura ocrotitoare și visul oferă o ieșire din realitatea obișnuită.
- id: ro-romanticism-03
  lessonId: ro-romanticism
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază specia lirică cu ceea ce exprimă.
  pairs:
    - { left: elegia, right: tristețea și regretul }
    - { left: meditația, right: reflecția filosofică }
    - { left: idila, right: iubirea senină în cadru rustic }
    - { left: pastelul, right: contemplarea unui peisaj }
  explanation: Romanticii îmbină adesea mai multe dintre aceste specii în același text.
- id: ro-romanticism-04
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce poate fi citit poemul „Luceafărul” ca o alegorie?
  answer: Povestea de iubire exprimă figurat condiția geniului.
  distractors:
    - text: Întâmplările sunt preluate dintr-un basm popular.
      feedback: Sursa folclorică nu creează singură un al doilea sens.
    - text: Personajele vorbesc între ele ca pe o scenă.
      feedback: Dialogul este un element dramatic.
    - text: Strofele sunt grupate în patru tablouri.
      feedback: Aceasta este o trăsătură de compoziție.
  explanation: Alegoria prezintă o idee abstractă printr-un șir de imagini și de întâmplări concrete.
- id: ro-romanticism-05
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un poem are fir narativ, scene dialogate și pasaje de confesiune. Ce principiu romantic ilustrează?
  answer: amestecul genurilor
  distractors:
    - text: evadarea în trecut
      feedback: Descrierea nu spune nimic despre epoca evocată.
    - text: culoarea locală
      feedback: Aceasta ar presupune detalii de loc și de epocă.
    - text: comuniunea cu natura
      feedback: Descrierea privește modurile de expunere, nu peisajul.
  explanation: Epicul, dramaticul și liricul se întâlnesc în același text, deși clasicismul cerea separarea lor.
- id: ro-romanticism-06
  lessonId: ro-romanticism
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Figura de stil preferată de romantici, care pune în opoziție doi termeni precum îngerul și demonul, se numește {{1}}.
  blanks:
    - { kind: text, value: antiteză, alternatives: [antiteza] }
  explanation: Antiteza pune fiecare termen în lumină prin contrastul cu celălalt.
- id: ro-romanticism-07
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este înțeles geniul în viziunea preluată de Eminescu de la Schopenhauer?
  answer: Ajunge la cunoaștere, dar rămâne singur.
  distractors:
    - text: Conduce mulțimile și este răsplătit de ele.
      feedback: Geniul rămâne neînțeles de oamenii obișnuiți.
    - text: Își găsește împlinirea în viața de familie.
      feedback: Fericirea în cuplu îi este dată omului comun.
    - text: Se adaptează ușor și își urmărește interesul.
      feedback: Geniul se definește prin depășirea interesului personal.
  explanation: Superioritatea spirituală îl desparte de ceilalți și îi închide drumul spre fericirea obișnuită.
- id: ro-romanticism-08
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce opoziție romantică exprimă cele două voci din „Floare albastră”?
  answer: cunoașterea absolută și iubirea pământească
  distractors:
    - text: trecutul glorios și prezentul decăzut
      feedback: Această opoziție aparține poeziei de inspirație istorică.
    - text: satul patriarhal și orașul modern
      feedback: Orașul nu apare în poezie.
    - text: datoria față de țară și dragostea de mamă
      feedback: Poezia nu are o temă patriotică.
  explanation: El este absorbit de idei înalte, iar ea îl cheamă spre fericirea imediată.
- id: ro-romanticism-09
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care episod din „Luceafărul” se desfășoară numai în planul cosmic?
  answer: dialogul lui Hyperion cu Demiurgul
  distractors:
    - text: lecția de iubire dată de Cătălin
      feedback: Idila aparține planului terestru.
    - text: întruparea astrului în odaia fetei
      feedback: Aici cele două planuri se întâlnesc.
    - text: ultima chemare rostită de Cătălina
      feedback: Fata cheamă astrul de pe pământ, deci apar ambele planuri.
  explanation: Al treilea tablou urmărește zborul spre începuturile lumii și cererea dezlegării de nemurire.
- id: ro-romanticism-10
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > De când te-ai dus, și codrul plânge,
    > Iar luna s-a ascuns în nori.

    Ce trăsătură romantică ilustrează versurile?
  answer: acordul naturii cu starea sufletească
  distractors:
    - text: inspirația din istoria națională
      feedback: Nu este evocat niciun eveniment istoric.
    - text: revolta geniului împotriva societății
      feedback: Versurile exprimă durerea despărțirii, nu revolta.
    - text: viziunea despre nașterea universului
      feedback: Luna este aici parte a peisajului, nu a unei cosmogonii.
  explanation: Codrul personificat și luna ascunsă preiau tristețea eului liric.
- id: ro-romanticism-11
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care argument susține cel mai bine încadrarea unei poezii în romantism?
  answer: Opune, în cadru nocturn, visul și realitatea.
  distractors:
    - text: Vorbește despre iubirea dintre doi tineri.
      feedback: Tema iubirii apare în toate curentele.
    - text: Este scrisă în catrene cu rimă încrucișată.
      feedback: Această formă nu aparține unui singur curent.
    - text: Laudă cumpătarea și supunerea față de rațiune.
      feedback: Acestea sunt valori clasice.
  explanation: Antiteza, noaptea și visul alcătuiesc împreună o viziune specific romantică.
- id: ro-romanticism-12
  lessonId: ro-romanticism
  type: structured
  difficulty: 3
  points: 6
  prompt: Scrie al doilea reper al unui eseu despre o poezie de Mihai Eminescu. Precizează tema și comentează două imagini sau idei poetice relevante pentru ea.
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
    Tema poeziei „Floare albastră” este iubirea neîmplinită, privită în opoziție cu aspirația spre cunoaștere.

    O primă imagine relevantă este cea a bărbatului cufundat „în stele”. În reproșul fetei, înălțimile cerului simbolizează lumea ideilor, vastă, dar rece, care îl îndepărtează de viață. Ea intuiește că fericirea nu trebuie căutată atât de departe.

    A doua imagine este cea a chemării în „codrul cu verdeață”. Natura devine un spațiu ocrotitor, în care iubirea ar putea fi trăită ca un joc inocent. Întâlnirea rămâne însă o promisiune, iar regretul din final arată că eul liric înțelege prea târziu prețul fericirii pământești.
  explanation: Alege două imagini aflate în opoziție și arată ce spune fiecare despre temă. „Luceafărul” este o alegere la fel de potrivită.
- id: ro-cosbuc-goga-01
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce poeți ilustrează prelungirile romantismului și ale clasicismului?
  answer: George Coșbuc și Octavian Goga
  distractors:
    - text: George Bacovia și Ion Minulescu
      feedback: Aceștia sunt poeți simboliști.
    - text: Ion Pillat și Vasile Voiculescu
      feedback: Aceștia reprezintă tradiționalismul interbelic.
    - text: Tudor Arghezi și Ion Barbu
      feedback: Aceștia sunt poeți moderniști.
  explanation: Cei doi ardeleni îmbină, în jurul anului 1900, teme romantice cu o formă de rigoare clasică.
- id: ro-cosbuc-goga-02
  lessonId: ro-cosbuc-goga
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Atitudinea lui Goga, care se socotește glasul poporului său și vestitorul izbăvirii lui, se numește {{1}}.
  blanks:
    - { kind: text, value: mesianism, alternatives: [mesianismul, mesianică, atitudine mesianică, profetism, profetismul] }
  explanation: Mesianismul continuă imaginea romantică a poetului-profet, care își pune creația în slujba comunității.
- id: ro-cosbuc-goga-03
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce proiect al lui Coșbuc trebuiau să facă parte „Nunta Zamfirei” și „Moartea lui Fulger”?
  answer: dintr-o epopee națională
  distractors:
    - text: dintr-o dramă istorică
      feedback: Baladele nu au fost gândite pentru scenă.
    - text: dintr-o culegere de folclor
      feedback: Sunt creații culte, nu texte culese din popor.
    - text: dintr-un roman al satului
      feedback: Proiectul era unul în versuri.
  explanation: Coșbuc voia să lege într-o epopee poeme inspirate din basme și din datini, dar nu a încheiat proiectul.
- id: ro-cosbuc-goga-04
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este tema poeziei „Rugăciune”, de Octavian Goga?
  answer: menirea poetului față de ai săi
  distractors:
    - text: mântuirea sufletului după moarte
      feedback: Ai luat forma de rugăciune drept temă.
    - text: nostalgia după satul copilăriei
      feedback: Poezia nu evocă amintiri personale.
    - text: izolarea geniului de oamenii de rând
      feedback: Eul liric cere tocmai să se apropie de cei umiliți.
  explanation: Textul este o artă poetică. Eul liric cere puterea de a preface în cântec suferința comunității.
- id: ro-cosbuc-goga-05
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Într-o idilă de Coșbuc, o fată de la țară își spune singură necazul din dragoste, fără ca poetul să se confeseze. Ce ilustrează textul?
  answer: lirismul obiectiv
  distractors:
    - text: lirismul subiectiv
      feedback: Persoana I îi aparține aici unui personaj, nu eului care îl reprezintă pe poet.
    - text: mesianismul
      feedback: Fata nu vestește izbăvirea unui popor.
    - text: ermetismul
      feedback: Sensul textului nu este încifrat.
  explanation: În lirismul obiectiv, sentimentul este exprimat printr-un personaj, ca într-un rol.
- id: ro-cosbuc-goga-06
  lessonId: ro-cosbuc-goga
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare secvență din „Rugăciune”, de Goga, cu semnificația ei.
  pairs:
    - { left: '„Rătăcitor, cu ochii tulburi”', right: deruta de la început }
    - { left: „Dă-mi cântecul și dă-mi lumina”, right: cererea harului poetic }
    - { left: „Alungă patimile mele”, right: renunțarea la frământările proprii }
    - { left: „Cântarea pătimirii noastre”, right: poezia ca glas al suferinței comune }
  explanation: Secvențele marchează treptele poeziei, de la slăbiciunea unui singur om la cântecul unei comunități.
- id: ro-cosbuc-goga-07
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce trăsătură a poeziei „Rugăciune”, de Goga, vine din clasicism?
  answer: construcția riguroasă, în strofe egale
  distractors:
    - text: imaginea poetului ca profet al neamului
      feedback: Poetul-profet este o figură romantică.
    - text: revolta sugerată de vifor și de furtună
      feedback: Revolta și natura dezlănțuită sunt romantice.
    - text: antiteza dintre ură și iubire
      feedback: Antiteza pasiunilor este un procedeu romantic.
  explanation: Clasicismul lasă moștenire echilibrul compoziției, limpezimea și prozodia regulată.
- id: ro-cosbuc-goga-08
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce atitudini în fața morții se confruntă în balada „Moartea lui Fulger”?
  answer: revolta mamei și acceptarea înțeleaptă a sfetnicului
  distractors:
    - text: resemnarea mamei și revolta bătrânului sfetnic
      feedback: Ai inversat atitudinile celor două personaje.
    - text: teama eroului și nepăsarea tatălui său, craiul
      feedback: Eroul este deja mort, iar tatăl este copleșit de durere.
    - text: dorința de răzbunare a mamei și iertarea craiului
      feedback: Balada discută rostul vieții, nu pedepsirea ucigașului.
  explanation: Mama neagă rostul vieții, iar bătrânul îi răspunde că moartea este o lege a firii. Patosul romantic se întâlnește cu măsura clasică.
- id: ro-cosbuc-goga-09
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Prin ce se deosebește, în general, satul lui Goga de satul din idilele lui Coșbuc?
  answer: Este apăsat de o suferință socială și națională.
  distractors:
    - text: Este un loc al jocului și al iubirilor senine.
      feedback: Așa arată satul din idilele lui Coșbuc.
    - text: Este privit cu ironie, ca o lume rămasă în urmă.
      feedback: Goga se identifică cu țăranii, nu îi ironizează.
    - text: Este un simplu decor pentru plictiseala poetului.
      feedback: Spleenul ține de simbolism și de lumea târgului.
  explanation: Goga scrie despre românii ardeleni aflați sub stăpânire străină, de aceea tonul dominant este jalea.
- id: ro-cosbuc-goga-10
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Rugăciune” are în prima strofă cuvintele „Eu cad neputincios” și se încheie cu „Cântarea pătimirii noastre”. Ce arată trecerea de la singular la plural?
  answer: Poetul își contopește glasul cu al comunității.
  distractors:
    - text: Poetul vorbește solemn, dar numai despre sine.
      feedback: „Noastre” îi cuprinde și pe cei umiliți, deci nu este un plural al maiestății.
    - text: Poetul își regăsește iubita de care se despărțise.
      feedback: În poezie nu apare un cuplu.
    - text: Poetul îi lasă divinității ultimul cuvânt al textului.
      feedback: Textul rămâne până la capăt un monolog al eului liric.
  explanation: Relația dintre incipit și final rezumă ideea poetică. Durerea personală lasă locul suferinței unui întreg neam.
- id: ro-cosbuc-goga-11
  lessonId: ro-cosbuc-goga
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce mărci din versul lui Goga „Tu, Doamne, văzul meu îndreaptă” dovedesc că poezia este un monolog adresat?
  answer: vocativul și verbul la imperativ
  distractors:
    - text: posesivul și substantivul articulat
      feedback: „Văzul meu” îl indică pe vorbitor, nu pe destinatar.
    - text: epitetul și comparația dezvoltată
      feedback: Versul nu conține aceste figuri de stil.
    - text: persoana a III-a și timpul trecut
      feedback: Verbul exprimă o rugăminte la persoana a II-a.
  explanation: Vocativul „Doamne” numește destinatarul, iar imperativul „îndreaptă” îi adresează o cerere.
- id: ro-cosbuc-goga-12
  lessonId: ro-cosbuc-goga
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează tema unei poezii studiate, aparținând lui George Coșbuc sau lui Octavian Goga, și comentează două imagini sau idei poetice relevante pentru ea.
  rubric:
    - requirement: Precizezi tema poeziei.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Comentezi o imagine sau o idee poetică (simpla numire aduce un punct)., maxPoints: 2 }
    - { requirement: Comentezi încă o imagine sau o idee poetică (simpla numire aduce un punct)., maxPoints: 2 }
  modelAnswer: |-
    Tema poeziei „Rugăciune”, de Octavian Goga, este menirea poetului. O primă imagine relevantă este cea a călătorului „rătăcitor, cu ochii tulburi”. Prăpăstiile și negura din jurul lui sugerează deruta creatorului care nu și-a aflat încă rostul și care cere, de aceea, o călăuză.

    A doua este metafora finală, „cântarea pătimirii noastre”. Ea definește poezia ca expresie a unei dureri colective. Pluralul arată că poetul și-a găsit drumul renunțând la propriile frământări și devenind glasul celor umiliți.
  explanation: Alege imagini din momente diferite ale textului și arată ce spune fiecare despre temă.

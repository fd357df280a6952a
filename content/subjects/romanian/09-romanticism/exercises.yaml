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

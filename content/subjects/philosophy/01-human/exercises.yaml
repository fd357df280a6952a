- id: philo-human-nature-01
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce desemnează, în filosofie, conceptul de natură umană?
  answer: Însușirile esențiale comune tuturor oamenilor
  distractors:
    - text: Mediul natural în care trăiesc comunitățile umane
      feedback: Aici „natură” înseamnă esență, nu mediu înconjurător.
    - text: Trăsăturile de caracter ale unui individ
      feedback: Caracterul îi deosebește pe oameni între ei, nu de alte ființe.
    - text: Obiceiurile moștenite de un anumit popor
      feedback: Obiceiurile diferă de la o cultură la alta, deci nu sunt universale.
  explanation: Natura umană cuprinde ceea ce au în comun, în mod esențial, toți oamenii și îi deosebește de celelalte ființe.
- id: philo-human-nature-02
  lessonId: philo-human-nature
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare filosof cu felul în care înțelege omul.
  pairs:
    - { left: Aristotel, right: ființă socială din natură }
    - { left: Pascal, right: trestie gânditoare }
    - { left: Blaga, right: existență întru mister }
    - { left: Sartre, right: proiect fără esență prestabilită }
  explanation: Aristotel pune accentul pe comunitate, Pascal pe fragilitate și gândire, Blaga pe revelarea misterului, iar Sartre pe alegere.
- id: philo-human-nature-03
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine susține că omul este bun de la natură, dar societatea îl corupe?
  answer: Rousseau
  distractors:
    - text: Hobbes
      feedback: La Hobbes, tocmai înclinațiile naturale îi împing pe oameni la conflict.
    - text: Aristotel
      feedback: La Aristotel, cetatea îl desăvârșește pe om.
    - text: Sartre
      feedback: Sartre neagă orice natură umană dată, bună sau rea.
  explanation: Pentru Rousseau, omul natural este pașnic și capabil de milă. Proprietatea și inegalitatea îl corup.
- id: philo-human-nature-04
  lessonId: philo-human-nature
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Potrivit lui Sartre, în cazul omului {{1}} precedă {{2}}.
  blanks:
    - { kind: text, value: existența, alternatives: [existența sa, existența lui] }
    - { kind: text, value: esența, alternatives: [esența sa, esența lui, esenței] }
  explanation: Existența precedă esența, fiindcă omul mai întâi există și abia apoi se definește prin ceea ce face.
- id: philo-human-nature-05
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Prin ce argument arată Aristotel că omul este mai sociabil decât orice animal care trăiește în grup?
  answer: Omul are grai, prin care exprimă dreptul și nedreptul.
  distractors:
    - text: Omul are voce, prin care exprimă plăcerea și durerea.
      feedback: Vocea este comună omului și animalelor.
    - text: Omul încheie un contract, de teama unei morți violente.
      feedback: Acesta este argumentul lui Hobbes pentru apariția statului.
    - text: Omul creează mituri, prin care revelează misterul.
      feedback: Revelarea misterului ține de concepția lui Blaga.
  explanation: Graiul face posibilă împărtășirea ideilor de bine și de dreptate, pe care se întemeiază familia și cetatea.
- id: philo-human-nature-06
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este omul, după Pascal, mai nobil decât universul care îl poate strivi?
  answer: Pentru că este conștient de propria fragilitate
  distractors:
    - text: Pentru că poate supune natura prin tehnică
      feedback: Pascal nu leagă demnitatea de puterea asupra naturii.
    - text: Pentru că poate cuprinde întregul infinit
      feedback: La Pascal, ambele infinituri depășesc mintea omului.
    - text: Pentru că trupul său se adaptează oricând
      feedback: Imaginea trestiei arată tocmai slăbiciunea trupului.
  explanation: Omul știe că moare, pe când universul nu știe nimic. Măreția omului stă în gândire.
- id: philo-human-nature-07
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce afirmă dualismul lui Descartes?
  answer: Sufletul și corpul sunt substanțe distincte.
  distractors:
    - text: Gândirea este doar o funcție a corpului.
      feedback: Aceasta este o teză materialistă, care admite o singură substanță.
    - text: Omul este în același timp bun și rău din fire.
      feedback: Dualismul cartezian privește substanțele, nu înclinațiile morale.
    - text: Individul și statul au interese opuse.
      feedback: Dualismul cartezian nu este o teorie politică.
  explanation: Descartes deosebește substanța cugetătoare (sufletul) de substanța întinsă (corpul).
- id: philo-human-nature-08
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care activitate ilustrează modul de existență pe care Blaga îl atribuie numai omului?
  answer: Compunerea unui poem despre moarte
  distractors:
    - text: Strângerea proviziilor pentru iarnă
      feedback: Proviziile servesc conservării, ca la multe animale.
    - text: Ridicarea unui adăpost împotriva frigului
      feedback: Adăpostul ține de existența pentru securitate.
    - text: Apărarea urmașilor de o primejdie
      feedback: Și animalele își apără puii, în orizontul lumii imediate.
  explanation: Poemul este o creație de cultură, prin care omul încearcă să reveleze un mister.
- id: philo-human-nature-09
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cineva spune „M-am născut laș, nu am ce face”. Ce i-ar răspunde Sartre?
  answer: Te-ai făcut laș prin fapte și poți alege altfel.
  distractors:
    - text: Ereditatea ți-a fixat caracterul pentru totdeauna.
      feedback: Pentru Sartre, invocarea eredității este o scuză.
    - text: Societatea poartă toată vina pentru ce ești.
      feedback: Sartre nu mută răspunderea de la individ la societate.
    - text: Lașitatea face parte din esența oricărui om.
      feedback: Sartre respinge ideea unei esențe umane date.
  explanation: Omul este ceea ce face din sine. Nimeni nu se naște laș sau erou, ci devine astfel prin acte.
- id: philo-human-nature-10
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La care întrebare dau Aristotel și Hobbes răspunsuri opuse?
  answer: Este omul înclinat din fire spre viața în stat?
  distractors:
    - text: Este omul capabil să folosească limbajul?
      feedback: Amândoi acordă limbajului un rol important.
    - text: Îi este omului de folos să trăiască în stat?
      feedback: Amândoi socotesc statul folositor, deși din motive diferite.
    - text: Are o comunitate politică nevoie de legi?
      feedback: Niciunul nu susține o comunitate politică fără legi.
  explanation: La Aristotel, statul împlinește o înclinație naturală. La Hobbes, este o construcție artificială, care oprește conflictul.
- id: philo-human-nature-11
  lessonId: philo-human-nature
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce rezultă din teza lui Blaga că omul deplin apare printr-o mutație ontologică?
  answer: Omul are alt mod de a exista decât animalul.
  distractors:
    - text: Omul este doar un animal mai inteligent.
      feedback: Aceasta ar fi o diferență de grad, nu una de mod de existență.
    - text: Omul nu mai are deloc nevoi de ordin biologic.
      feedback: Omul păstrează și existența pentru securitate.
    - text: Omul se definește printr-un organ nou.
      feedback: Un organ nou ar ține de o mutație biologică.
  explanation: Termenul „ontologic” privește existența. Omul intră în orizontul misterului și devine creator de cultură.
- id: philo-human-nature-12
  lessonId: philo-human-nature
  type: structured
  difficulty: 3
  points: 20
  prompt: |-
    > [!SOURCE]
    > Un copil crescut departe de oameni ar avea trup omenesc, dar nu ar avea cu cine să vorbească despre bine și rău. Numai între semeni învățăm cuvintele și, odată cu ele, dreptatea. Comunitatea nu ni se adaugă din afară: prin ea ajungem ceea ce suntem meniți să fim.

    1. Menționează, pe baza textului, două caracteristici ale omului.
    2. Arată, în cel mult 150 de cuvinte, o corelație între termenii _natură umană_ și _sociabilitate_.
    3. Formulează un punct de vedere despre actualitatea perspectivei din text.
  rubric:
    - requirement: Menționează două caracteristici din text, pentru câte 2 puncte.
      maxPoints: 4
    - requirement: Folosește cei doi termeni în sens filosofic, pentru câte 1 punct.
      maxPoints: 2
    - requirement: Arată explicit legătura dintre termeni.
      maxPoints: 4
    - requirement: Scrie un text coerent (2 puncte), în limita de spațiu (2 puncte).
      maxPoints: 4
    - requirement: Formulează și susține un punct de vedere despre actualitatea perspectivei.
      maxPoints: 6
  modelAnswer: |-
    1. Omul este o ființă socială. El are limbaj, prin care deosebește binele de rău.
    2. Natura umană cuprinde însușirile esențiale ale omului, iar sociabilitatea este înclinația de a trăi împreună cu alții. Pentru Aristotel, sociabilitatea face parte din natura umană: individul nu își este suficient, iar graiul și simțul dreptății se dezvoltă numai în cetate. Așadar, omul își împlinește natura doar în comunitate.
    3. Consider că perspectiva este actuală, deoarece și astăzi ne formăm prin relațiile cu ceilalți. De exemplu, un elev învață ce înseamnă corectitudinea lucrând în echipă, nu doar citind despre ea.
  explanation: Textul este apropiat de concepția lui Aristotel. Definește termenii, apoi spune cum depinde unul de celălalt.
- id: philo-life-meaning-01
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care personaj mitologic dă titlul eseului lui Camus despre absurd?
  answer: Sisif
  distractors:
    - text: Prometeu
      feedback: Prometeu fură focul; eseul poartă numele celui care împinge stânca.
    - text: Icar
      feedback: Icar simbolizează avântul nechibzuit, nu efortul reluat la nesfârșit.
    - text: Narcis
      feedback: Narcis simbolizează iubirea de sine.
  explanation: În _Mitul lui Sisif_, munca fără sfârșit și fără rezultat devine imaginea condiției umane.
- id: philo-life-meaning-02
  lessonId: philo-life-meaning
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Ce termen de origine greacă denumește, la Epicur, starea de netulburare a sufletului?
  blanks:
    - { kind: text, value: ataraxia, alternatives: [ataraxie] }
  explanation: Ataraxia este liniștea dobândită prin eliberarea de temeri și de dorințe deșarte.
- id: philo-life-meaning-03
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Între ce stări oscilează viața, potrivit lui Schopenhauer?
  answer: Între suferință și plictiseală
  distractors:
    - text: Între revoltă și resemnare
      feedback: Opoziția aceasta este discutată de Camus.
    - text: Între păcat și mântuire
      feedback: Aceștia sunt termenii gândirii creștine.
    - text: Între îndoială și certitudine
      feedback: Aceste stări țin de cunoaștere, la Descartes.
  explanation: Dorința neîmplinită produce suferință, iar cea împlinită lasă loc plictiselii.
- id: philo-life-meaning-04
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care fapt ține de condiția umană, nu doar de situația unor oameni?
  answer: Caracterul finit al vieții
  distractors:
    - text: Lipsa mijloacelor materiale
      feedback: Sărăcia nu îi privește pe toți oamenii.
    - text: Practicarea unei religii
      feedback: Există și oameni care nu practică nicio religie.
    - text: Exercitarea unei profesii
      feedback: Profesia este un rol social, nu un dat al oricărei vieți.
  explanation: Condiția umană cuprinde limitele oricărei existențe omenești, între care faptul că suntem muritori.
- id: philo-life-meaning-05
  lessonId: philo-life-meaning
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Pentru Camus, din faptul că lumea nu ne oferă un sens rezultă că viața nu merită trăită.
  answer: false
  explanation: Camus respinge această concluzie. Viața merită trăită lucid, prin revoltă, libertate și pasiune.
- id: philo-life-meaning-06
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din ce se naște absurdul, în concepția lui Camus?
  answer: Din confruntarea nevoii de sens cu tăcerea lumii
  distractors:
    - text: Din alcătuirea lumii, independent de orice om
      feedback: Fără omul care cere sens, nu există absurd.
    - text: Din încălcarea regulilor gândirii corecte
      feedback: Ai confundat absurdul existențial cu o contradicție logică.
    - text: Din împărțirea nedreaptă a bunurilor
      feedback: Absurdul ține de condiția umană, nu de o orânduire socială.
  explanation: Absurdul este un raport între omul care cere claritate și lumea care nu îi răspunde.
- id: philo-life-meaning-07
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care afirmație atribuie vieții un sens transcendent?
  answer: Trăim pentru a ne afla odihna în Dumnezeu.
  distractors:
    - text: Trăim pentru a lăsa urmașilor o lume mai bună.
      feedback: Scopul depășește individul, dar rămâne în lumea aceasta.
    - text: Trăim pentru a ne bucura de prietenie.
      feedback: Prietenia este un bun al vieții pământești, deci imanent.
    - text: Trăim pentru a ne împlini proiectele.
      feedback: Sensul dat prin propriile proiecte este imanent.
  explanation: Un sens transcendent își are temeiul dincolo de lumea aceasta, ca la Augustin.
- id: philo-life-meaning-08
  lessonId: philo-life-meaning
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare gânditor cu răspunsul său la problema sensului vieții.
  pairs:
    - { left: Augustin, right: împlinirea în Dumnezeu }
    - { left: Schopenhauer, right: negarea voinței de a trăi }
    - { left: Nietzsche, right: idealul supraomului }
    - { left: Camus, right: revolta în fața absurdului }
  explanation: Augustin caută un sens transcendent, Schopenhauer propune asceza, Nietzsche crearea de valori, iar Camus revolta lucidă.
- id: philo-life-meaning-09
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce consideră Epicur neîntemeiată teama de moarte?
  answer: Fără simțire, nu putem suferi niciun rău.
  distractors:
    - text: Sufletul nemuritor se eliberează de trup.
      feedback: Acesta este temeiul lui Platon; pentru Epicur, sufletul este muritor.
    - text: Zeii îi răsplătesc după moarte pe cei drepți.
      feedback: La Epicur, zeii nu răsplătesc și nu pedepsesc.
    - text: Gloria ne păstrează numele viu.
      feedback: Epicur socotește gloria o dorință deșartă.
  explanation: Binele și răul presupun simțire. Moartea este încetarea simțirii, deci nu poate fi trăită ca un rău.
- id: philo-life-meaning-10
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum poate fi depășit nihilismul, potrivit lui Nietzsche?
  answer: Prin crearea unor valori care afirmă viața
  distractors:
    - text: Prin întoarcerea la valorile tradiționale
      feedback: Tocmai aceste valori și-au pierdut puterea.
    - text: Prin stingerea ascetică a tuturor dorințelor
      feedback: Asceza este soluția lui Schopenhauer, criticată de Nietzsche.
    - text: Prin urmarea opiniilor majorității
      feedback: Nietzsche respinge conformismul.
  explanation: Supraomul nu așteaptă un sens din altă lume, ci creează el însuși valori.
- id: philo-life-meaning-11
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce teză despre sensul vieții acceptă atât Sartre, cât și Camus?
  answer: Nu ne putem sprijini pe un sens dat dinainte.
  distractors:
    - text: Sensul este înscris în natura rațională a omului.
      feedback: Teza este aristotelică; amândoi o resping.
    - text: Lipsa sensului ne obligă la resemnare.
      feedback: Sartre cere angajare, iar Camus, revoltă.
    - text: Sensul ni se dezvăluie abia după moarte.
      feedback: Niciunul nu se bazează pe o viață viitoare.
  explanation: Amândoi pornesc de la lipsa unui sens garantat și răspund printr-o atitudine activă.
- id: philo-life-meaning-12
  lessonId: philo-life-meaning
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pe ce premisă se sprijină ideea lui Platon că filosofia este o pregătire pentru moarte?
  answer: Sufletul cunoaște mai bine când se desprinde de trup.
  distractors:
    - text: Sufletul se risipește odată cu moartea trupului.
      feedback: Aceasta este teza lui Epicur; la Platon, sufletul este nemuritor.
    - text: Simțurile sunt singura cale către adevăr.
      feedback: Pentru Platon, simțurile ne țin în lumea aparențelor.
    - text: Nicio viață nu este mai bună decât alta.
      feedback: Platon socotește superioară viața închinată înțelepciunii.
  explanation: Moartea desparte sufletul de trup, iar filosoful exersează această desprindere căutând adevărul prin gândire.

- id: philo-philosophy-life-01
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este sensul etimologic al cuvântului „filosofie”?
  answer: Iubire de înțelepciune
  distractors:
    - text: Știință despre suflet
      feedback: Acesta este sensul cuvântului „psihologie”.
    - text: Iubire de oameni
      feedback: Acesta este sensul cuvântului „filantropie”.
    - text: Stăpânire a înțelepciunii
      feedback: Filosoful caută înțelepciunea, fără să pretindă că o deține.
  explanation: Cuvântul unește termenii grecești pentru iubire și înțelepciune, _philia_ și _sophia_.
- id: philo-philosophy-life-02
  lessonId: philo-philosophy-life
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare ramură a filosofiei cu obiectul ei.
  pairs:
    - { left: ontologia, right: existența }
    - { left: gnoseologia, right: cunoașterea }
    - { left: etica, right: binele și răul }
    - { left: estetica, right: frumosul }
  explanation: Ontologia întreabă ce există, gnoseologia ce putem ști, etica ce trebuie să facem, iar estetica ce este frumosul.
- id: philo-philosophy-life-03
  lessonId: philo-philosophy-life
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Cum se numește arta „moșirii” ideilor, prin care Socrate își ajută interlocutorul să găsească singur adevărul?
  blanks:
    - { kind: text, value: maieutica, alternatives: [maieutică, maieutica socratică, metoda maieutică] }
  explanation: Prin maieutică, Socrate nu predă răspunsuri, ci le scoate la lumină cu ajutorul întrebărilor.
- id: philo-philosophy-life-04
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce simbolizează soarele în mitul peșterii al lui Platon?
  answer: Ideea de Bine
  distractors:
    - text: Opinia mulțimii
      feedback: Opinia rămâne la nivelul umbrelor din peșteră.
    - text: Lumea sensibilă
      feedback: Lumea sensibilă este reprezentată de peșteră.
    - text: Plăcerea
      feedback: Platon nu identifică binele suprem cu plăcerea.
  explanation: Așa cum soarele face lucrurile vizibile, Ideea de Bine face posibilă cunoașterea celorlalte Idei.
- id: philo-philosophy-life-05
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care experiență este o situație-limită, în sensul lui Jaspers?
  answer: Confruntarea cu faptul că moartea este de neocolit
  distractors:
    - text: Apropierea termenului de predare a unui proiect
      feedback: Un termen-limită este o dificultate trecătoare.
    - text: Ezitarea între două oferte bune de serviciu
      feedback: Această situație se rezolvă printr-o decizie.
    - text: Pierderea ultimului tren spre casă
      feedback: Neplăcerea putea fi evitată și poate fi depășită.
  explanation: Situațiile-limită, precum moartea, suferința și vina, nu pot fi înlăturate din viața omului.
- id: philo-philosophy-life-06
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce constă valoarea filosofiei, potrivit lui Russell?
  answer: Lărgește gândirea și o eliberează de prejudecăți.
  distractors:
    - text: Dă răspunsuri definitive la întrebările fundamentale.
      feedback: Russell îi găsește valoarea tocmai în incertitudine.
    - text: Sporește direct bunăstarea materială a oamenilor.
      feedback: Filosofia oferă bunuri ale spiritului.
    - text: Întărește convingerile primite prin tradiție.
      feedback: Filosofia pune aceste convingeri sub semnul întrebării.
  explanation: Întrebările filosofice ne arată că lucrurile obișnuite ar putea fi altfel și slăbesc siguranța dogmatică.
- id: philo-philosophy-life-07
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deosebește filosofia de religie atunci când amândouă vorbesc despre sensul vieții?
  answer: Filosofia se sprijină pe argumente, nu pe revelație.
  distractors:
    - text: Filosofia neagă întotdeauna existența lui Dumnezeu.
      feedback: Mulți filosofi au argumentat că Dumnezeu există.
    - text: Filosofia își verifică tezele prin experimente de laborator.
      feedback: Experimentul este metoda științelor naturii.
    - text: Filosofia nu propune niciun mod de viață.
      feedback: Socrate, Epicur și stoicii propun tocmai moduri de viață.
  explanation: Întrebările pot fi aceleași, dar filosofia își supune răspunsurile examinării raționale.
- id: philo-philosophy-life-08
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce sens se socotește Socrate mai înțelept decât cei pe care îi cercetează?
  answer: Își recunoaște propria neștiință.
  distractors:
    - text: Cunoaște definițiile tuturor virtuților.
      feedback: Socrate caută aceste definiții, fără să pretindă că le are.
    - text: Poate face orice teză să pară adevărată.
      feedback: Această pricepere le era atribuită sofiștilor.
    - text: A aflat originea universului.
      feedback: Socrate se ocupă de viața omului, nu de originea lumii.
  explanation: Ceilalți cred că știu ceea ce nu știu. Socrate nu are această iluzie, deci poate începe să caute.
- id: philo-philosophy-life-09
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un elev este tulburat de o ironie a colegilor. Ce sfat i-ar da Epictet?
  answer: Cercetează-ți părerea că ți s-a întâmplat un rău.
  distractors:
    - text: Fă orice ca să recâștigi admirația colegilor.
      feedback: Admirația altora nu depinde de tine.
    - text: Răspunde-le la fel, ca să îți descarci mânia.
      feedback: Stoicul nu se lasă condus de mânie.
    - text: Caută o plăcere intensă, ca să uiți totul.
      feedback: Distracția lasă neatinsă judecata care te tulbură.
  explanation: Pentru stoici, tulburarea vine din judecata noastră despre întâmplare, iar judecata poate fi schimbată.
- id: philo-philosophy-life-10
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce semnifică, la Platon, întoarcerea în peșteră a prizonierului eliberat?
  answer: Datoria celui care cunoaște de a-și îndruma semenii
  distractors:
    - text: Recunoașterea faptului că umbrele erau realitatea
      feedback: Cel întors știe acum că umbrele sunt aparențe.
    - text: Dorința de a primi onorurile împărțite de prizonieri
      feedback: El nu mai prețuiește aceste onoruri și riscă să fie batjocorit.
    - text: Neputința minții de a ajunge la adevăr
      feedback: El se întoarce după ce a văzut soarele.
  explanation: Filosoful nu păstrează cunoașterea pentru sine, ci o pune în slujba cetății.
- id: philo-philosophy-life-11
  lessonId: philo-philosophy-life
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cum se deosebesc Aristotel și Marx în privința rostului filosofiei?
  answer: Aristotel prețuiește cunoașterea în sine, iar Marx, schimbarea lumii.
  distractors:
    - text: Aristotel urmărește folosul material, iar Marx, contemplarea dezinteresată.
      feedback: Contemplarea dezinteresată este idealul lui Aristotel.
    - text: Aristotel cere suspendarea judecății, iar Marx, certitudinea.
      feedback: Suspendarea judecății este cerută de sceptici.
    - text: Aristotel caută mântuirea, iar Marx, liniștea sufletului.
      feedback: Mântuirea este un ideal religios, iar liniștea, unul epicureic și stoic.
  explanation: Pentru Aristotel, filosofia este liberă fiindcă nu slujește altui scop. Pentru Marx, gândirea se împlinește în acțiunea care transformă societatea.
- id: philo-philosophy-life-12
  lessonId: philo-philosophy-life
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Știința îmi spune cum pot ajunge mai repede într-un loc, dar nu și dacă merită să merg acolo. Filosofia mă pune să îmi cântăresc scopurile. Tot ea mă învață să cer temeiuri chiar și pentru ceea ce toată lumea repetă.

    1. Menționează, pe baza textului, două roluri ale filosofiei.
    2. Formulează un punct de vedere despre actualitatea acestei perspective.
  rubric:
    - requirement: Menționează două roluri din text, pentru câte 2 puncte.
      maxPoints: 4
    - requirement: Formulează și susține un punct de vedere despre actualitatea perspectivei.
      maxPoints: 6
  modelAnswer: |-
    1. Filosofia ne ajută să ne evaluăm scopurile și să examinăm critic opiniile răspândite.
    2. Consider că perspectiva este actuală, deoarece tehnica ne oferă tot mai multe mijloace, fără să ne spună la ce este bine să le folosim. De exemplu, putem distribui o știre către mii de oameni într-o clipă, dar numai reflecția critică ne face să ne întrebăm dacă este întemeiată. Prin urmare, îndemnul lui Socrate de a ne cerceta viața își păstrează valoarea.
  explanation: Ia rolurile din text, apoi leagă ideea de o situație din prezent și justifică-ți poziția.

- id: psy-affectivity-01
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce reflectă procesele afective?
  answer: raportul dintre situație și trebuințele persoanei
  distractors:
    - text: însușirile concrete ale obiectelor prezente
      feedback: Acestea sunt redate de procesele senzoriale.
    - text: legăturile esențiale dintre fenomene
      feedback: Acestea sunt descoperite de gândire.
    - text: experiența trecută, redată cât mai fidel
      feedback: Aceasta ține de memorie.
  explanation: Trăirea arată dacă realitatea corespunde sau nu nevoilor tale.
- id: psy-affectivity-02
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care sunt procesele afective superioare?
  answer: sentimentele și pasiunile
  distractors:
    - text: emoțiile superioare și dispozițiile
      feedback: Acestea sunt procese afective complexe.
    - text: afectele și pasiunile
      feedback: Afectele sunt procese primare.
    - text: dispozițiile și sentimentele
      feedback: Dispozițiile sunt procese complexe.
  explanation: Sentimentele și pasiunile sunt stabile, condiționate social și legate de întreaga personalitate.
- id: psy-affectivity-03
  lessonId: psy-affectivity
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază tipul de expresie emoțională cu exemplul potrivit.
  pairs:
    - { left: mimică, right: sprâncene încruntate }
    - { left: pantomimică, right: mers săltăreț }
    - { left: modificare vegetativă, right: puls accelerat }
  explanation: Mimica ține de față, pantomimica, de întregul corp, iar modificările vegetative, de organele interne.
- id: psy-affectivity-04
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un jucător izbucnește brusc de furie, își rupe racheta și se liniștește după un minut. Ce a trăit?
  answer: un afect
  distractors:
    - text: o pasiune
      feedback: Pasiunea este intensă, dar durabilă.
    - text: o dispoziție
      feedback: Dispoziția este difuză și puțin intensă.
    - text: un sentiment
      feedback: Sentimentul este stabil în timp.
  explanation: Afectul apare brusc, este foarte intens, scurt și greu de controlat.
- id: psy-affectivity-05
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De două zile, Horia este ușor abătut, fără să poată spune de ce. Ce formă a afectivității este descrisă?
  answer: dispoziția afectivă
  distractors:
    - text: emoția curentă
      feedback: Emoția este scurtă și are o cauză precisă.
    - text: sentimentul moral
      feedback: Sentimentul are un obiect și este mult mai stabil.
    - text: emoția superioară
      feedback: Ea apare într-o activitate intelectuală, estetică sau morală.
  explanation: Dispoziția este o stare de fond, difuză, a cărei cauză rămâne adesea neștiută.
- id: psy-affectivity-06
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Neliniștită înaintea rezultatelor, Sara trece la bucurie imediat ce își vede nota. Ce proprietate afectivă numește această trecere?
  answer: mobilitatea
  distractors:
    - text: expresivitatea
      feedback: Ea privește manifestarea în exterior.
    - text: intensitatea
      feedback: Ea privește forța trăirii.
    - text: durata
      feedback: Ea privește persistența aceleiași trăiri.
  explanation: Mobilitatea este trecerea de la o trăire la alta, în acord cu schimbarea situației.
- id: psy-affectivity-07
  lessonId: psy-affectivity
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Trăirile care demobilizează se numesc astenice, iar cele care dau energie se numesc {{1}}.
  blanks:
    - { kind: text, value: stenice, alternatives: [trăiri stenice] }
  explanation: Opoziția dintre stenic și astenic este un aspect al polarității afective.
- id: psy-affectivity-08
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care trăire este un sentiment moral?
  answer: recunoștința statornică față de un binefăcător
  distractors:
    - text: admirația statornică pentru frumusețea picturii
      feedback: Acesta este un sentiment estetic.
    - text: dragostea statornică pentru cunoaștere
      feedback: Acesta este un sentiment intelectual.
    - text: bucuria de moment la primirea unui dar
      feedback: Aceasta este o emoție curentă.
  explanation: Sentimentele morale sunt durabile și privesc binele, datoria și relațiile cu ceilalți.
- id: psy-affectivity-09
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un elev râde în hohote și, curând, toată clasa se înveselește fără să știe gluma. Ce fenomen s-a produs?
  answer: contagiunea afectivă
  distractors:
    - text: polaritatea afectivă
      feedback: Polaritatea este gruparea trăirilor în perechi opuse.
    - text: formarea unui sentiment
      feedback: Un sentiment cere timp și emoții repetate.
    - text: stăpânirea expresiilor
      feedback: Expresiile se răspândesc, nu sunt reținute.
  explanation: Expresiile emoționale pot trezi stări asemănătoare la cei din jur.
- id: psy-affectivity-10
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce au în comun afectul și pasiunea?
  answer: intensitatea foarte mare
  distractors:
    - text: stabilitatea îndelungată
      feedback: Afectul se stinge repede.
    - text: apariția bruscă și explozivă
      feedback: Pasiunea se formează în timp.
    - text: caracterul elementar
      feedback: Pasiunea este un proces superior.
  explanation: Amândouă sunt foarte intense, dar afectul este scurt, iar pasiunea este durabilă.
- id: psy-affectivity-11
  lessonId: psy-affectivity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cum se formează un sentiment?
  answer: prin repetarea și generalizarea unor emoții
  distractors:
    - text: prin descărcarea bruscă a unui singur afect
      feedback: O izbucnire trecătoare nu este o atitudine stabilă.
    - text: prin transmiterea ereditară a trăirilor părinților
      feedback: Sentimentele se dobândesc în viața socială.
    - text: prin schimbarea fără motiv a dispozițiilor
      feedback: Aceasta este fluctuație, opusul stabilității.
  explanation: Emoțiile trăite repetat față de același obiect se consolidează într-o atitudine afectivă durabilă.
- id: psy-affectivity-12
  lessonId: psy-affectivity
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > De ani întregi, Marius îi poartă o afecțiune adâncă bunicului. Când îl zărește pe peron, se bucură, zâmbește larg și aleargă spre el cu brațele deschise.

    Identifică două forme ale afectivității și două tipuri de expresii emoționale, cu fragmentele potrivite. Precizează o deosebire între cele două forme.
  rubric:
    - requirement: Identifică sentimentul și emoția, cu fragmentele lor (câte 2 puncte).
      maxPoints: 4
    - requirement: Identifică mimica și pantomimica, cu fragmentele lor (câte 2 puncte).
      maxPoints: 4
    - requirement: Precizează o deosebire între emoție și sentiment.
      maxPoints: 2
  modelAnswer: |-
    Afecțiunea purtată „de ani întregi” este un **sentiment**, iar „se bucură” indică o **emoție curentă**. „Zâmbește larg” ține de **mimică**, iar „aleargă spre el cu brațele deschise”, de **pantomimică**.

    Emoția este scurtă și legată de situație, pe când sentimentul este durabil și persistă în absența persoanei iubite.
  explanation: Indicațiile de timp din text te ajută să deosebești emoția de sentiment.

- id: logic-terms-01
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este extensiunea unui termen?
  answer: mulțimea obiectelor la care se aplică
  distractors:
    - { text: ansamblul notelor sale caracteristice, feedback: Notele formează intensiunea. }
    - { text: grupul de cuvinte prin care se exprimă, feedback: Aceasta este componenta lingvistică. }
    - { text: mulțimea propozițiilor în care apare, feedback: 'Extensiunea conține obiecte, nu enunțuri despre ele.' }
  explanation: Extensiunea sau sfera cuprinde toate obiectele care au proprietățile din intensiune.
- id: logic-terms-02
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care termen este colectiv?
  answer: stol
  distractors:
    - { text: păsări, feedback: Pluralul nu transformă un termen într-unul colectiv. }
    - { text: vrabie, feedback: Termenul se aplică fiecărei vrăbii în parte. }
    - { text: aripă, feedback: O parte a corpului nu este o colecție. }
  explanation: Stolul este o colecție privită ca întreg; o pasăre din stol nu este ea însăși stol.
- id: logic-terms-03
  lessonId: logic-terms
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Un termen a cărui extensiune conține exact un obiect se numește termen {{1}}.
  blanks:
    - { kind: text, value: singular, alternatives: [individual] }
  explanation: Termenii singulari, precum „Dunărea”, desemnează un singur obiect; cei generali, cel puțin două.
- id: logic-terms-04
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care serie este ordonată crescător după extensiune?
  answer: pătrat, romb, patrulater, poligon
  distractors:
    - { text: 'poligon, patrulater, romb, pătrat', feedback: Aici crește intensiunea. }
    - { text: 'romb, pătrat, patrulater, poligon', feedback: 'Pătratul este specie a rombului, nu invers.' }
    - { text: 'pătrat, romb, poligon, patrulater', feedback: Poligonul are sfera mai largă decât patrulaterul. }
  explanation: Orice pătrat este romb, orice romb este patrulater și orice patrulater este poligon.
- id: logic-terms-05
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este, din punct de vedere intensional, termenul „caiet”?
  answer: absolut, concret, pozitiv, simplu
  distractors:
    - { text: 'nevid, general, distributiv, precis', feedback: Aceasta este caracterizarea extensională. }
    - { text: 'relativ, concret, pozitiv, simplu', feedback: „Caiet” nu exprimă o relație. }
    - { text: 'absolut, abstract, pozitiv, simplu', feedback: 'Termenul desemnează obiecte, nu o însușire în sine.' }
  explanation: „Caiet” are sens de sine stătător, desemnează obiecte, nu exprimă o lipsă și nu este derivat din alți termeni.
- id: logic-terms-06
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care termen este vid?
  answer: număr impar divizibil cu 4
  distractors:
    - { text: număr prim și par, feedback: Extensiunea conține numărul 2. }
    - { text: număr natural sub 1, feedback: Extensiunea conține numărul 0. }
    - { text: număr par divizibil cu 3, feedback: Numărul 6 intră în extensiune. }
  explanation: Orice multiplu de 4 este par, deci notele termenului se contrazic și niciun obiect nu le are.
- id: logic-terms-07
  lessonId: logic-terms
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare tip de termen cu trăsătura lui.
  pairs:
    - { left: abstract, right: desemnează o însușire în sine }
    - { left: negativ, right: arată lipsa unei însușiri }
    - { left: vag, right: are cazuri de graniță }
    - { left: vid, right: nu desemnează niciun obiect }
  explanation: „Abstract” și „negativ” privesc intensiunea; „vag” și „vid” privesc extensiunea.
- id: logic-terms-08
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care termen este relativ?
  answer: bunic
  distractors:
    - { text: om, feedback: Se aplică unei ființe luate separat. }
    - { text: stejar, feedback: Un arbore nu este stejar în raport cu altul. }
    - { text: triunghi, feedback: O figură este triunghi prin propriile însușiri. }
  explanation: Cineva este bunic numai în relație cu un nepot.
- id: logic-terms-09
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care termen este vag?
  answer: număr mare
  distractors:
    - { text: număr prim, feedback: Definiția decide pentru orice număr dacă este prim. }
    - { text: număr par, feedback: O extensiune infinită poate fi precisă. }
    - { text: număr negativ, feedback: Comparația cu zero decide fiecare caz. }
  explanation: Nu există un prag stabilit de la care un număr devine mare.
- id: logic-terms-10
  lessonId: logic-terms
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Termenul „durere” este logic negativ, deoarece desemnează ceva neplăcut.
  answer: false
  explanation: Un termen negativ arată absența unei însușiri. „Durere” arată prezența unei stări, deci este pozitiv.
- id: logic-terms-11
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce se întâmplă când treci de la termenul „roman” la „roman istoric”?
  answer: Intensiunea crește, iar extensiunea scade.
  distractors:
    - { text: 'Intensiunea scade, iar extensiunea crește.', feedback: Așa se întâmplă când elimini o notă. }
    - { text: Intensiunea și extensiunea cresc împreună., feedback: O condiție în plus nu poate adăuga obiecte. }
    - { text: 'Intensiunea crește, iar extensiunea se păstrează.', feedback: Nu toate romanele sunt istorice. }
  explanation: Adaugi nota „istoric”, așa că rămâne doar o parte dintre romane.
- id: logic-terms-12
  lessonId: logic-terms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este, din punct de vedere extensional, termenul „echipă de handbal”?
  answer: nevid, general, colectiv
  distractors:
    - { text: 'nevid, singular, colectiv', feedback: Există mai multe echipe de handbal. }
    - { text: 'nevid, singular, distributiv', feedback: 'Echipele sunt mai multe, iar fiecare este o colecție.' }
    - { text: 'concret, pozitiv, compus', feedback: Aceste trăsături țin de intensiune. }
  explanation: Există multe echipe (nevid, general), iar fiecare este un grup privit ca întreg (colectiv).
- id: logic-term-relations-01
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce raport se află termenii „vioară” și „instrument muzical”?
  answer: ordonare
  distractors:
    - { text: identitate, feedback: Există instrumente care nu sunt viori. }
    - { text: încrucișare, feedback: Nu există viori în afara clasei instrumentelor. }
    - { text: opoziție, feedback: Termenii au obiecte comune. }
  explanation: „Vioară” este specia, inclusă în genul „instrument muzical”.
- id: logic-term-relations-02
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care pereche de termeni se află în raport de încrucișare?
  answer: medic și pianist
  distractors:
    - { text: crap și pește, feedback: Toți crapii sunt pești; raportul este de ordonare. }
    - { text: nea și zăpadă, feedback: Termenii au aceeași extensiune. }
    - { text: lup și vulpe, feedback: Termenii nu au obiecte comune. }
  explanation: Există medici pianiști, medici care nu sunt pianiști și pianiști care nu sunt medici.
- id: logic-term-relations-03
  lessonId: logic-term-relations
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: În raportul de ordonare, termenul supraordonat se numește {{1}}, iar cel subordonat se numește {{2}}.
  blanks:
    - { kind: text, value: gen, alternatives: [genul, termen gen] }
    - { kind: text, value: specie, alternatives: [specia, termen specie] }
  explanation: Genul are extensiunea mai largă și include extensiunea speciei.
- id: logic-term-relations-04
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În universul numerelor întregi, în ce raport sunt „număr mai mare decât 0” și „număr mai mic decât 0”?
  answer: contrarietate
  distractors:
    - { text: contradicție, feedback: Numărul 0 rămâne în afara ambelor extensiuni. }
    - { text: încrucișare, feedback: Niciun număr nu are ambele proprietăți. }
    - { text: ordonare, feedback: Nicio extensiune nu o include pe cealaltă. }
  explanation: Termenii se exclud, dar nu epuizează universul de discurs.
- id: logic-term-relations-05
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Care propoziție este adevărată potrivit diagramei?

    ![Diagramă Euler cu termenii K, L, M și N](figures/euler-exercise.svg)
  answer: Unii M nu sunt K.
  distractors:
    - { text: Toți K sunt L., feedback: Ai citit incluziunea invers. }
    - { text: Unii L sunt M., feedback: Cercurile L și M sunt separate. }
    - { text: Niciun K nu este M., feedback: K și M au o zonă comună. }
  explanation: Cercul M are o zonă în afara cercului K.
- id: logic-term-relations-06
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Care termeni din diagramă se află în raport de încrucișare?

    ![Diagramă Euler cu termenii K, L, M și N](figures/euler-exercise.svg)
  answer: K și M
  distractors:
    - { text: K și L, feedback: L este inclus în K; raportul este de ordonare. }
    - { text: L și M, feedback: Faptul că M taie genul K nu înseamnă că taie și specia L. }
    - { text: M și N, feedback: Cercurile separate arată opoziția. }
  explanation: K și M au o zonă comună și fiecare are o zonă proprie.
- id: logic-term-relations-07
  lessonId: logic-term-relations
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Dacă termenul nevid X este subordonat termenului Y, propoziția „Unii X sunt Y” este adevărată.
  answer: true
  explanation: „Unii” înseamnă „cel puțin unul”, fără să excludă cazul „toți”.
- id: logic-term-relations-08
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum reprezinți prin metoda Euler termenii „pedală” și „bicicletă”?
  answer: prin două cercuri separate
  distractors:
    - { text: printr-un cerc inclus în celălalt, feedback: Ai confundat partea cu specia. }
    - { text: prin două cercuri intersectate, feedback: 'Niciun obiect nu este și pedală, și bicicletă.' }
    - { text: printr-un singur cerc, feedback: Un singur cerc arată identitatea. }
  explanation: Pedala este o parte a bicicletei, nu un fel de bicicletă; extensiunile nu au elemente comune.
- id: logic-term-relations-09
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Toți X sunt Y și toți Y sunt X. În ce raport sunt cei doi termeni?
  answer: identitate
  distractors:
    - { text: ordonare, feedback: La ordonare genul are și obiecte din afara speciei. }
    - { text: încrucișare, feedback: Niciun termen nu are aici obiecte proprii. }
    - { text: contradicție, feedback: Termenii contradictorii nu au obiecte comune. }
  explanation: Două extensiuni incluse fiecare în cealaltă coincid.
- id: logic-term-relations-10
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: X este subordonat lui Y, iar Y este în opoziție cu Z. Ce rezultă cu necesitate?
  answer: Niciun X nu este Z.
  distractors:
    - { text: Unii Z sunt X., feedback: 'Un asemenea obiect ar fi și Y, deși Y exclude Z.' }
    - { text: Toți Y sunt X., feedback: Genul este mai larg decât specia. }
    - { text: Unii X nu sunt Y., feedback: Specia este cuprinsă în întregime în gen. }
  explanation: Cercul X se află în Y, iar Y nu atinge Z; prin urmare nici X nu atinge Z.
- id: logic-term-relations-11
  lessonId: logic-term-relations
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: X este specie a lui Y, iar Z este în încrucișare cu X. Care propoziție este sigur adevărată?
  answer: Unii Z sunt Y.
  distractors:
    - { text: Toți Z sunt Y., feedback: Z poate ieși din Y. }
    - { text: Unii Z nu sunt Y., feedback: Z poate fi cuprins în întregime în Y. }
    - { text: Toți X sunt Z., feedback: Încrucișarea cere ca X să aibă și obiecte proprii. }
  explanation: Obiectele comune lui Z și X sunt și în Y, deoarece Y include X.
- id: logic-term-relations-12
  lessonId: logic-term-relations
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Termenii A și C sunt în încrucișare. B este subordonat lui A și în opoziție cu C. D este supraordonat tuturor celorlalți. Desenează pe hârtie diagrama Euler comună, apoi stabilește valoarea de adevăr a propozițiilor:

    1. Toți B sunt D.
    2. Unii C sunt B.
    3. Unii A nu sunt C.
    4. Toți D sunt A.
    5. Niciun C nu este A.
    6. Unii D sunt B.
    7. Unii C nu sunt D.
    8. Unii B nu sunt C.
  rubric:
    - { requirement: Reprezintă corect cei patru termeni pe o singură diagramă., maxPoints: 2 }
    - { requirement: 'Stabilește că 1, 3, 6 și 8 sunt adevărate (câte 1 punct).', maxPoints: 4 }
    - { requirement: 'Stabilește că 2, 4, 5 și 7 sunt false (câte 1 punct).', maxPoints: 4 }
  modelAnswer: |-
    ![D include A și C, iar B este în A, în afara lui C](figures/euler-solution.svg)

    Adevărate: 1, 3, 6, 8. False: 2, 4, 5, 7.
  explanation: Desenează întâi D, apoi A și C. Așază B în partea lui A din afara lui C. Cum niciun B nu este C, este adevărat și că unii B nu sunt C.

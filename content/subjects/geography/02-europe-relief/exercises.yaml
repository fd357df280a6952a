- id: geo-europe-relief-01
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce munți se află vârful Mont Blanc?
  answer: Alpi
  distractors:
    - text: Pirinei
      feedback: Pirineii culminează în vârful Aneto.
    - text: Apenini
      feedback: Apeninii culminează în masivul Gran Sasso.
    - text: Ural
      feedback: Uralul culminează în vârful Narodnaia.
  explanation: Mont Blanc, de peste 4.800 m, este cel mai înalt vârf al Alpilor.
- id: geo-europe-relief-02
  lessonId: geo-europe-relief
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Marele vulcan activ din estul insulei Sicilia se numește {{1}}.
  blanks:
    - { kind: text, value: Etna, alternatives: [vulcanul Etna, muntele Etna] }
  explanation: Etna se află în Sicilia. Vezuviul este pe continent, lângă Napoli.
- id: geo-europe-relief-03
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce câmpie europeană are cea mai mare întindere?
  answer: Câmpia Europei de Est
  distractors:
    - text: Câmpia Nord-Europeană
      feedback: Ea formează doar o fâșie în lungul Mării Nordului și al Balticii.
    - text: Câmpia Panonică
      feedback: Ea este închisă între Alpi, Carpați și Dinarici.
    - text: Câmpia Padului
      feedback: Ea ocupă numai nordul Italiei.
  explanation: Câmpia Europei de Est se întinde de la Oceanul Arctic la Marea Neagră și, spre est, până la Ural.
- id: geo-europe-relief-04
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce munți s-au format în orogeneza caledonică?
  answer: Alpii Scandinaviei
  distractors:
    - text: Alpii Dinarici
      feedback: Dinaricii sunt munți tineri, alpini.
    - text: Munții Pădurea Neagră
      feedback: Pădurea Neagră este un masiv hercinic.
    - text: Munții Pirinei
      feedback: Pirineii aparțin sistemului alpin.
  explanation: În ciuda numelui, Alpii Scandinaviei sunt caledonici, ca și munții Scoției.
- id: geo-europe-relief-05
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce pereche ambele unități montane sunt hercinice?
  answer: Vosgi și Ural
  distractors:
    - text: Ural și Pind
      feedback: Munții Pind sunt alpini.
    - text: Vosgi și Apenini
      feedback: Apeninii sunt alpini.
    - text: Harz și Grampian
      feedback: Munții Grampian sunt caledonici.
  explanation: Vosgii și Uralul s-au cutat spre sfârșitul Paleozoicului și au fost tociți până sub 2.000 m.
- id: geo-europe-relief-06
  lessonId: geo-europe-relief
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare tip de țărm cu statul pentru care este caracteristic.
  pairs:
    - { left: cu fiorduri, right: Norvegia }
    - { left: dalmatic, right: Croația }
    - { left: cu rias, right: Spania }
    - { left: cu poldere, right: Țările de Jos }
  explanation: Fiordurile norvegiene sunt văi glaciare inundate, iar riasurile spaniole, văi de râu. Croația are insule paralele cu țărmul, iar Țările de Jos, terenuri îndiguite.
- id: geo-europe-relief-07
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum s-au format șirurile de coline dintre lacurile din nordul Poloniei?
  answer: prin depunerea morenelor de către calota glaciară
  distractors:
    - text: prin cutarea scoarței în orogeneza alpină
      feedback: Cutările alpine au afectat sudul Poloniei, unde sunt Carpații.
    - text: prin acumularea lavei unor vulcani stinși
      feedback: Câmpia din nordul Poloniei nu are relief vulcanic.
    - text: prin dizolvarea unor platouri de calcar
      feedback: Dizolvarea creează relief carstic, nu coline din pietriș și argilă.
  explanation: Calota cuaternară a acoperit nordul Europei și a lăsat, la topire, morene între care s-au adunat lacuri.
- id: geo-europe-relief-08
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rocă explică numărul mare de peșteri și doline din Alpii Dinarici?
  answer: calcarul
  distractors:
    - text: granitul
      feedback: Granitul nu este o rocă solubilă.
    - text: bazaltul
      feedback: Bazaltul formează platouri vulcanice.
    - text: argila
      feedback: Argila favorizează alunecările de teren.
  explanation: Apa încărcată cu dioxid de carbon dizolvă calcarul și creează relieful carstic.
- id: geo-europe-relief-09
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce lanț muntos european este orientat de la nord la sud?
  answer: Munții Ural
  distractors:
    - text: Munții Pirinei
      feedback: Pirineii se întind de la vest la est, între Atlantic și Mediterană.
    - text: Munții Balcani
      feedback: Balcanii traversează Bulgaria de la vest la est.
    - text: Munții Alpi
      feedback: Alpii formează un arc desfășurat mai ales de la vest la est.
  explanation: Uralul urmează aproximativ meridianul de 60° E, pe mai mult de 2.000 km.
- id: geo-europe-relief-10
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce asemănare există între relieful Alpilor și cel al Alpilor Scandinaviei?
  answer: Ambele lanțuri au circuri și văi glaciare.
  distractors:
    - text: Ambele lanțuri au vârfuri de peste 4.000 m.
      feedback: Alpii Scandinaviei nu ating 2.500 m.
    - text: Ambele lanțuri provin din aceeași orogeneză.
      feedback: Alpii sunt alpini, iar Alpii Scandinaviei sunt caledonici.
    - text: Ambele lanțuri au vulcani activi.
      feedback: Niciunul dintre ele nu are vulcani activi.
  explanation: Deși diferă ca vârstă și ca înălțime, ambele lanțuri au fost modelate de ghețari și îi păstrează și azi.
- id: geo-europe-relief-11
  lessonId: geo-europe-relief
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce au Munții Vosgi culmi mai joase și mai rotunjite decât Alpii?
  answer: Sunt mai vechi și au fost erodați mai mult timp.
  distractors:
    - text: Sunt mai tineri și abia încep să se înalțe.
      feedback: Vosgii sunt hercinici, deci mai vechi decât Alpii.
    - text: Sunt alcătuiți numai din nisipuri și argile.
      feedback: Vosgii au roci dure, între care granitul.
    - text: Sunt morene lăsate de calota glaciară.
      feedback: Morenele formează coline, nu masive muntoase.
  explanation: Masivele hercinice au fost supuse eroziunii încă din Paleozoic, pe când Alpii s-au înălțat mult mai recent.
- id: geo-europe-relief-12
  lessonId: geo-europe-relief
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează trei deosebiri între relieful Munților Pirinei și relieful Alpilor Scandinaviei. Formulează-le comparativ.
  rubric:
    - requirement: O deosebire corectă, de exemplu orogeneza.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
    - requirement: A doua deosebire corectă, de exemplu altitudinea.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
    - requirement: A treia deosebire corectă, de exemplu orientarea.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
  modelAnswer: |-
    1. Pirineii s-au format în orogeneza alpină, pe când Alpii Scandinaviei s-au format în cea caledonică.
    2. Pirineii depășesc 3.400 m, în timp ce Alpii Scandinaviei rămân sub 2.500 m.
    3. Pirineii sunt orientați de la vest la est, iar Alpii Scandinaviei de la sud-vest la nord-est.
  explanation: Fiecare frază folosește un singur criteriu și numește ambele unități. Relieful glaciar ar fi o asemănare.

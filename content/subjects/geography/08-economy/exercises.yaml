- id: geo-economy-01
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste activități aparține sectorului terțiar?
  answer: transportul feroviar
  distractors:
    - text: fabricarea vagoanelor
      feedback: Industria aparține sectorului secundar.
    - text: creșterea animalelor
      feedback: Agricultura aparține sectorului primar.
    - text: construirea locuințelor
      feedback: Construcțiile aparțin sectorului secundar.
  explanation: Sectorul terțiar cuprinde serviciile, între care transporturile, comerțul și turismul.
- id: geo-economy-02
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce orașe din România se fabrică autoturisme?
  answer: Mioveni și Craiova
  distractors:
    - text: Galați și Tulcea
      feedback: Aici se construiesc nave.
    - text: Ploiești și Năvodari
      feedback: Aici se rafinează petrolul.
    - text: Reșița și Hunedoara
      feedback: Acestea sunt vechi centre siderurgice.
  explanation: Cele două uzine de autoturisme se află la Mioveni, lângă Pitești, și la Craiova.
- id: geo-economy-03
  lessonId: geo-economy
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare mare port european cu statul în care se află.
  pairs:
    - { left: Anvers, right: Belgia }
    - { left: Hamburg, right: Germania }
    - { left: Pireu, right: Grecia }
    - { left: Marsilia, right: Franța }
  explanation: Anvers (Belgia) și Hamburg (Germania) sunt legate de Marea Nordului, iar Pireu (Grecia) și Marsilia (Franța), de Mediterană.
- id: geo-economy-04
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce culturi se potrivesc climei răcoroase și solurilor sărace din nordul Poloniei și din Belarus?
  answer: secara și cartoful
  distractors:
    - text: orezul și bumbacul
      feedback: Ambele cer veri lungi și foarte calde.
    - text: măslinul și lămâiul
      feedback: Acești arbori nu suportă iernile geroase.
    - text: vița-de-vie și piersicul
      feedback: Ambele au nevoie de mult soare și de căldură.
  explanation: Secara și cartoful au nevoie de puțină căldură și cresc și pe solurile nisipoase ale câmpiilor glaciare.
- id: geo-economy-05
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Ce pondere din populația ocupată lucrează în sectorul secundar?

    ![Populația ocupată dintr-o țară nenumită, pe activități. Date de exercițiu](figures/employment-pie-chart.svg)
  answer: 30%
  distractors:
    - text: 22%
      feedback: Ai uitat construcțiile.
    - text: 40%
      feedback: Ai inclus și agricultura, care ține de sectorul primar.
    - text: 60%
      feedback: Serviciile formează sectorul terțiar.
  explanation: Sectorul secundar cuprinde industria și construcțiile, deci 22% + 8% = 30%.
- id: geo-economy-06
  lessonId: geo-economy
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: |-
    Cu câte mii de tone depășește cea mai mare recoltă din grafic recolta cea mai mică?

    ![Producția de porumb a unei țări nenumite. Date de exercițiu](figures/maize-bar-chart.svg)
  blanks:
    - { kind: number, value: '500', unit: mii de tone }
  explanation: Maximul este de 750 de mii de tone (2021), iar minimul, de 250 de mii de tone (2020). Diferența este de 500 de mii de tone.
- id: geo-economy-07
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce unitate de relief se află podgoria Cotnari?
  answer: Podișul Moldovei
  distractors:
    - text: Podișul Dobrogei
      feedback: Aici se află podgoria Murfatlar.
    - text: Subcarpații Curburii
      feedback: Aici se află podgoria Dealu Mare.
    - text: Podișul Getic
      feedback: Aici se află podgoria Drăgășani.
  explanation: Podgoria Cotnari ocupă versanți însoriți din județul Iași, în Podișul Moldovei.
- id: geo-economy-08
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce avantaj face ca Dunărea să fie folosită pentru transportul cerealelor spre Constanța?
  answer: costul mic pentru încărcături foarte mari
  distractors:
    - text: viteza mai mare decât pe calea ferată
      feedback: Barjele sunt lente.
    - text: preluarea mărfii direct de la fermă
      feedback: Acesta este avantajul camioanelor.
    - text: independența față de vreme și secetă
      feedback: Apele mici pot opri navigația.
  explanation: Un convoi de barje duce mii de tone cu un consum mic de combustibil pe tonă.
- id: geo-economy-09
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce factor a atras în primul rând firmele de tehnologia informației la Cluj-Napoca și la Iași?
  answer: specialiștii formați în universități
  distractors:
    - text: zăcămintele de metale din apropiere
      feedback: Aceste firme nu prelucrează minereuri.
    - text: accesul la căi navigabile importante
      feedback: Niciunul dintre cele două orașe nu este port.
    - text: energia ieftină obținută din cărbune
      feedback: Cărbunele a atras industria grea.
  explanation: Activitățile de vârf depind de forța de muncă bine pregătită, așa că se grupează în centrele universitare.
- id: geo-economy-10
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce a fost amplasat la Galați un mare combinat siderurgic?
  answer: Minereul importat putea fi adus ieftin pe apă.
  distractors:
    - text: Lângă oraș existau mari zăcăminte de fier.
      feedback: Zona Galațiului nu are minereu de fier.
    - text: Orașul se afla într-un bazin de huilă.
      feedback: Huila se găsește departe, în Valea Jiului.
    - text: Lângă oraș funcționa o mare hidrocentrală.
      feedback: Hidrocentralele Dunării sunt la Porțile de Fier.
  explanation: Siderurgia consumă cantități uriașe de materii prime. Dunărea maritimă ușura importul lor și exportul oțelului.
- id: geo-economy-11
  lessonId: geo-economy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Cu ce procent a fost mai mare producția din 2021 decât cea din 2018?

    ![Producția de porumb a unei țări nenumite. Date de exercițiu](figures/maize-bar-chart.svg)
  answer: cu 50%
  distractors:
    - text: cu 33%
      feedback: Ai raportat creșterea la valoarea finală.
    - text: cu 150%
      feedback: Producția a ajuns la 150% din cea inițială, dar creșterea este mai mică.
    - text: cu 250%
      feedback: Diferența de 250 este în mii de tone, nu în procente.
  explanation: Creșterea este de 750 − 500 = 250 de mii de tone. Raportată la valoarea inițială, 500, ea înseamnă 50%.
- id: geo-economy-12
  lessonId: geo-economy
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    ![Populația ocupată dintr-o țară nenumită, pe activități. Date de exercițiu](figures/employment-pie-chart.svg)

    Țara are 5 milioane de persoane ocupate.

    1. Precizează activitatea cu cea mai mare pondere și valoarea ponderii.
    2. Calculează numărul persoanelor din industrie.
    3. Prezintă o cauză a ponderii mici a lucrătorilor din agricultură.
  rubric:
    - requirement: Numește serviciile.
      maxPoints: 1
    - requirement: Precizează ponderea de 60%.
      maxPoints: 1
    - requirement: Obține 1.100.000 de persoane.
      maxPoints: 2
    - requirement: Prezintă o cauză, ca mecanizarea sau veniturile mai mari din alte activități.
      maxPoints: 2
  modelAnswer: |-
    1. Serviciile au cea mai mare pondere, 60%.
    2. În industrie lucrează 5.000.000 × 22 : 100 = 1.100.000 de persoane.
    3. Agricultura este mecanizată, așa că aceeași suprafață poate fi lucrată de mult mai puțini oameni.
  explanation: Ca să treci de la pondere la număr, înmulțești totalul cu procentul și împarți la 100.

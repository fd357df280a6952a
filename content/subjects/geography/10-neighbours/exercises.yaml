- id: geo-neighbours-01
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce stat vecin cu România se află lacul Balaton?
  answer: Ungaria
  distractors:
    - text: Serbia
      feedback: Serbia ocupă sudul Câmpiei Panonice, iar lacul este mai la nord.
    - text: Bulgaria
      feedback: Balatonul se află în Bazinul Panonic, nu în Balcani.
    - text: Ucraina
      feedback: Marile lacuri ale Ucrainei sunt limanuri și acumulări pe Nipru.
  explanation: Balatonul este un lac tectonic întins și puțin adânc din vestul Ungariei.
- id: geo-neighbours-02
  lessonId: geo-neighbours
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Aproape toată granița dintre România și Republica Moldova urmează râul {{1}}.
  blanks:
    - { kind: text, value: Prut, alternatives: [Prutul, râul Prut] }
  explanation: Prutul desparte cele două state până la vărsarea lui în Dunăre, lângă Galați.
- id: geo-neighbours-03
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care sunt marile porturi ale Bulgariei la Marea Neagră?
  answer: Varna și Burgas
  distractors:
    - text: Ruse și Vidin
      feedback: Acestea sunt porturi la Dunăre.
    - text: Sofia și Plovdiv
      feedback: Aceste orașe se află în interiorul țării.
    - text: Odesa și Herson
      feedback: Aceste porturi sunt în Ucraina.
  explanation: Varna se află în nordul litoralului bulgăresc, iar Burgas, în sud.
- id: geo-neighbours-04
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce state vecine cu România sunt membre ale Uniunii Europene?
  answer: Ungaria și Bulgaria
  distractors:
    - text: Ungaria și Serbia
      feedback: Serbia este doar candidată.
    - text: Bulgaria și Ucraina
      feedback: Ucraina este doar candidată.
    - text: Bulgaria și Republica Moldova
      feedback: Republica Moldova este doar candidată.
  explanation: Ungaria a aderat în 2004, iar Bulgaria în 2007, odată cu România.
- id: geo-neighbours-05
  lessonId: geo-neighbours
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare oraș cu statul vecin României în care se află.
  pairs:
    - { left: Novi Sad, right: Serbia }
    - { left: Plovdiv, right: Bulgaria }
    - { left: Debrețin, right: Ungaria }
    - { left: Harkov, right: Ucraina }
    - { left: Bălți, right: Republica Moldova }
  explanation: Novi Sad este în nordul Serbiei, Plovdiv în sudul Bulgariei, Debrețin în estul Ungariei, Harkov în estul Ucrainei, iar Bălți în nordul Republicii Moldova.
- id: geo-neighbours-06
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce râu se varsă în Dunăre chiar lângă centrul Belgradului?
  answer: Sava
  distractors:
    - text: Tisa
      feedback: Tisa se varsă mai în amonte, în Voivodina.
    - text: Drava
      feedback: Drava se varsă la granița Croației cu Serbia.
    - text: Marița
      feedback: Marița curge prin Bulgaria spre Marea Egee.
  explanation: Capitala Serbiei s-a dezvoltat în jurul unei cetăți de la confluența Savei cu Dunărea.
- id: geo-neighbours-07
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste state vecine are munți mai înalți decât cei din România?
  answer: Bulgaria
  distractors:
    - text: Ucraina
      feedback: Vârful Hoverla are 2.061 m.
    - text: Ungaria
      feedback: Munții Mátra abia trec de 1.000 m.
    - text: Republica Moldova
      feedback: Altitudinea ei maximă este de circa 430 m.
  explanation: Vârful Musala din Munții Rila are 2.925 m, față de cei 2.544 m ai vârfului Moldoveanu.
- id: geo-neighbours-08
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Împreună cu ce stat folosește România hidrocentralele de la Porțile de Fier?
  answer: Serbia
  distractors:
    - text: Bulgaria
      feedback: Granița cu Bulgaria începe în aval de baraje.
    - text: Ungaria
      feedback: Dunărea nu formează granița româno-ungară.
    - text: Republica Moldova
      feedback: Cu ea împărțim barajul Stânca-Costești, de pe Prut.
  explanation: Cele două baraje de la Porțile de Fier se află pe sectorul româno-sârb al Dunării.
- id: geo-neighbours-09
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce condiții naturale explică recoltele mari de cereale ale Ucrainei?
  answer: câmpiile întinse, cu cernoziomuri
  distractors:
    - text: câmpiile întinse, cu podzoluri
      feedback: Podzolurile sunt soluri sărace, de pădure.
    - text: clima oceanică, cu ploi tot anul
      feedback: Ucraina are climă continentală.
    - text: platourile cu soluri vulcanice
      feedback: Solurile fertile ale Ucrainei s-au format pe loess, sub stepă.
  explanation: Cernoziomul este bogat în humus, iar relieful neted permite lucrările mecanizate.
- id: geo-neighbours-10
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum pot ajunge nave maritime în Republica Moldova, deși țara nu are litoral?
  answer: pe Dunăre, până la Giurgiulești
  distractors:
    - text: pe Prut, până la Ungheni
      feedback: Prutul este prea puțin adânc pentru nave maritime.
    - text: pe Nistru, până la Chișinău
      feedback: Chișinăul se află pe micul râu Bâc.
    - text: pe Nipru, până la Tiraspol
      feedback: Niprul nu trece prin Republica Moldova.
  explanation: În extremitatea sudică, țara are câteva sute de metri de mal la Dunărea maritimă.
- id: geo-neighbours-11
  lessonId: geo-neighbours
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce sunt iernile mai blânde în Câmpia Mariței decât în nordul Bulgariei?
  answer: Munții Balcani opresc aerul rece din nord.
  distractors:
    - text: Munții Rodopi opresc aerul rece din nord.
      feedback: Rodopii se află la sud de această câmpie.
    - text: Dunărea încălzește câmpia pe care o străbate.
      feedback: Dunărea curge pe la granița nordică.
    - text: Curentul Golfului ajunge în Marea Neagră.
      feedback: Acest curent rămâne în Oceanul Atlantic.
  explanation: Orientați de la vest la est, Balcanii adăpostesc sudul țării, unde pătrunde aer cald dinspre Marea Egee.
- id: geo-neighbours-12
  lessonId: geo-neighbours
  type: structured
  difficulty: 3
  points: 10
  prompt: Pentru Bulgaria, precizează trei state vecine, două unități de relief, un tip de climă, un curs de apă, două orașe și o plantă cultivată.
  rubric:
    - requirement: Trei vecini dintre România, Serbia, Macedonia de Nord, Grecia și Turcia, câte 1 punct.
      maxPoints: 3
    - requirement: Două unități de relief, ca Munții Balcani, Munții Rila sau Câmpia Mariței, câte 1 punct.
      maxPoints: 2
    - requirement: Un tip de climă, de exemplu temperat-continentală.
      maxPoints: 1
    - requirement: Un curs de apă, ca Dunărea, Marița sau Iskăr.
      maxPoints: 1
    - requirement: Două orașe, ca Sofia, Plovdiv, Varna sau Burgas, câte 1 punct.
      maxPoints: 2
    - requirement: O plantă cultivată, ca grâul, tutunul sau trandafirul.
      maxPoints: 1
  modelAnswer: |-
    - Vecini: România, Serbia, Grecia.
    - Relief: Munții Balcani, Câmpia Mariței.
    - Climă: temperat-continentală.
    - Curs de apă: Marița.
    - Orașe: Sofia, Varna.
    - Plantă cultivată: floarea-soarelui.
  explanation: La „precizează” sunt suficiente numele. Fiecare element corect aduce un punct.

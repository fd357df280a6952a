- id: geo-western-central-states-01
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce stat se află orașele Graz, Linz și Innsbruck?
  answer: Austria
  distractors:
    - text: Germania
      feedback: Orașele sunt de limbă germană, dar nu se află în Germania.
    - text: Elveția
      feedback: Marile orașe elvețiene sunt Zürich, Geneva și Basel.
    - text: Cehia
      feedback: Marile orașe cehe sunt Praga, Brno și Ostrava.
  explanation: Graz este în sud-estul Austriei, Linz pe Dunăre, iar Innsbruck în Tirol.
- id: geo-western-central-states-02
  lessonId: geo-western-central-states
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Capitala Franței este străbătută de fluviul {{1}}.
  blanks:
    - { kind: text, value: Sena, alternatives: [Seine, fluviul Sena] }
  explanation: Sena traversează Bazinul Parizian și se varsă printr-un estuar în Marea Mânecii.
- id: geo-western-central-states-03
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: La ce mări are ieșire Germania?
  answer: Marea Nordului și Marea Baltică
  distractors:
    - text: Marea Nordului și Marea Mânecii
      feedback: Marea Mânecii se află între Franța și Anglia.
    - text: Marea Baltică și Marea Adriatică
      feedback: Austria și Italia despart Germania de Adriatică.
    - text: Marea Norvegiei și Marea Baltică
      feedback: Marea Norvegiei se află mult mai la nord.
  explanation: Peninsula Iutlanda desparte țărmul german al Mării Nordului de cel al Mării Baltice.
- id: geo-western-central-states-04
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce centrale produc cea mai mare parte a energiei electrice a Franței?
  answer: centralele nucleare
  distractors:
    - text: centralele pe cărbune
      feedback: Franța și-a închis minele de cărbune.
    - text: hidrocentralele
      feedback: Ele sunt importante în Alpi, dar dau o parte mult mai mică.
    - text: centralele mareomotrice
      feedback: Centrala de la Rance este cunoscută, dar produce puțin.
  explanation: Săracă în combustibili fosili, Franța a construit zeci de reactoare nucleare.
- id: geo-western-central-states-05
  lessonId: geo-western-central-states
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare unitate montană cu statul în care se află.
  pairs:
    - { left: Munții Vosgi, right: Franța }
    - { left: Munții Harz, right: Germania }
    - { left: Munții Penini, right: Regatul Unit }
    - { left: masivul Grossglockner, right: Austria }
  explanation: Vosgii sunt în estul Franței, Harz în centrul Germaniei, Peninii în Anglia, iar Grossglockner în Alpii austrieci.
- id: geo-western-central-states-06
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se succed unitățile de relief ale Germaniei, de la nord la sud?
  answer: câmpie, masive hercinice, Podișul Bavariei, Alpi
  distractors:
    - text: Alpi, Podișul Bavariei, masive hercinice, câmpie
      feedback: Aceasta este ordinea de la sud la nord.
    - text: câmpie, Alpi, masive hercinice, Podișul Bavariei
      feedback: Alpii se află chiar la granița sudică.
    - text: masive hercinice, câmpie, Podișul Bavariei, Alpi
      feedback: Lângă mările din nord se întinde câmpia.
  explanation: Relieful urcă în trepte spre sud. De aceea Rinul, Weserul și Elba curg spre nord.
- id: geo-western-central-states-07
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce parte a Regatului Unit nu se află pe insula Marea Britanie?
  answer: Irlanda de Nord
  distractors:
    - text: Țara Galilor
      feedback: Ea ocupă o peninsulă din vestul Marii Britanii.
    - text: Scoția
      feedback: Scoția ocupă nordul Marii Britanii.
    - text: Anglia
      feedback: Anglia ocupă centrul și sudul Marii Britanii.
  explanation: Irlanda de Nord, cu orașul Belfast, se află pe insula Irlanda.
- id: geo-western-central-states-08
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce fluviu din Franța se varsă în Marea Mediterană?
  answer: Ronul
  distractors:
    - text: Rinul
      feedback: Rinul curge spre Marea Nordului.
    - text: Loara
      feedback: Loara se varsă în Atlantic, lângă Nantes.
    - text: Sena
      feedback: Sena se varsă în Marea Mânecii.
  explanation: Ronul vine din Alpii Elveției, trece prin Lyon și formează o deltă la vest de Marsilia.
- id: geo-western-central-states-09
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce oraș francez este principalul centru al construcției de avioane de pasageri?
  answer: Toulouse
  distractors:
    - text: Strasbourg
      feedback: El este cunoscut pentru instituțiile europene.
    - text: Lille
      feedback: Lille este un vechi centru textil.
    - text: Nisa
      feedback: Nisa este un centru turistic de pe Coasta de Azur.
  explanation: La Toulouse, pe Garonne, se asamblează avioane din componente fabricate în mai multe state europene.
- id: geo-western-central-states-10
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce se cultivă cereale mai ales în estul Angliei, iar în Țara Galilor predomină pășunile?
  answer: Estul este mai jos și mai puțin ploios.
  distractors:
    - text: Estul are o climă mediteraneeană.
      feedback: Întreaga insulă are climă oceanică.
    - text: Țara Galilor are veri prea secetoase.
      feedback: Vestul insulei este foarte ploios.
    - text: Țara Galilor are solul mereu înghețat.
      feedback: Iernile ei sunt blânde.
  explanation: Munții din vest primesc ploile Atlanticului, bune pentru iarbă. Câmpiile din est sunt mai însorite și mai ușor de arat.
- id: geo-western-central-states-11
  lessonId: geo-western-central-states
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce stat are graniță și cu Franța, și cu Germania, și cu Austria?
  answer: Elveția
  distractors:
    - text: Italia
      feedback: Italia nu are graniță cu Germania.
    - text: Belgia
      feedback: Belgia nu are graniță cu Austria.
    - text: Cehia
      feedback: Cehia nu are graniță cu Franța.
  explanation: Elveția are Franța la vest, Germania la nord, Austria și Liechtenstein la est și Italia la sud.
- id: geo-western-central-states-12
  lessonId: geo-western-central-states
  type: structured
  difficulty: 3
  points: 10
  prompt: Pentru Franța, precizează două state vecine, două unități montane, două tipuri de climă, două fluvii și două orașe în afară de capitală.
  rubric:
    - requirement: Doi vecini, ca Belgia, Luxemburg, Germania, Elveția, Italia sau Spania, câte 1 punct.
      maxPoints: 2
    - requirement: Două unități montane, ca Alpii, Pirineii, Jura, Vosgii sau Masivul Central, câte 1 punct.
      maxPoints: 2
    - requirement: Două tipuri de climă, ca oceanică, mediteraneeană sau montană, câte 1 punct.
      maxPoints: 2
    - requirement: Două fluvii, ca Sena, Loara, Garonne, Ronul sau Rinul, câte 1 punct.
      maxPoints: 2
    - requirement: Două orașe, altele decât Paris, câte 1 punct.
      maxPoints: 2
  modelAnswer: |-
    - Vecini: Spania, Germania.
    - Unități montane: Munții Alpi, Munții Pirinei.
    - Climă: temperat-oceanică, mediteraneeană.
    - Fluvii: Sena, Loara.
    - Orașe: Lyon, Marsilia.
  explanation: Urmează ordinea cerințelor și alege numele de care ești sigur. Parisul nu se punctează, fiindcă enunțul exclude capitala.
- id: geo-southern-states-01
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce unitate de relief ocupă centrul Spaniei?
  answer: Podișul Meseta
  distractors:
    - text: Câmpia Andaluziei
      feedback: Ea se află în sud, pe Guadalquivir.
    - text: Munții Pirinei
      feedback: Ei se află la granița cu Franța.
    - text: Munții Pind
      feedback: Ei se află în Grecia.
  explanation: Meseta este un podiș vechi, hercinic, în mijlocul căruia se află Madridul.
- id: geo-southern-states-02
  lessonId: geo-southern-states
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Portugalia are ieșire la Marea Mediterană.
  answer: false
  explanation: Deși are climă mediteraneeană, Portugalia este scăldată numai de Oceanul Atlantic.
- id: geo-southern-states-03
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce mare desparte Grecia continentală de țărmul vestic al Turciei?
  answer: Marea Egee
  distractors:
    - text: Marea Ionică
      feedback: Ea se află între Grecia și sudul Italiei.
    - text: Marea Tireniană
      feedback: Ea se află la vest de Italia.
    - text: Marea Adriatică
      feedback: Ea se află între Italia și Croația.
  explanation: Marea Egee, presărată cu insule, scaldă estul Greciei.
- id: geo-southern-states-04
  lessonId: geo-southern-states
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare insulă sau arhipelag cu statul căruia îi aparține.
  pairs:
    - { left: Azore, right: Portugalia }
    - { left: Canare, right: Spania }
    - { left: Sardinia, right: Italia }
    - { left: Rodos, right: Grecia }
  explanation: În Atlantic, Azorele sunt portugheze, iar Canarele spaniole. În Mediterană, Sardinia este italiană, iar Rodos este o insulă grecească.
- id: geo-southern-states-05
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce orașe formează triunghiul industrial tradițional al Italiei?
  answer: Milano, Torino, Genova
  distractors:
    - text: Roma, Napoli, Bari
      feedback: Ele se află în centru și în sud, mai puțin industrializate.
    - text: Veneția, Florența, Pisa
      feedback: Ele sunt cunoscute mai ales pentru turism.
    - text: Palermo, Catania, Messina
      feedback: Acestea sunt orașe din Sicilia.
  explanation: Industria italiană s-a dezvoltat întâi în nord-vest, între Milano, Torino și portul Genova.
- id: geo-southern-states-06
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce fluviu din Peninsula Iberică se varsă în Mediterană?
  answer: Ebru
  distractors:
    - text: Tajo
      feedback: Tajo ajunge în Atlantic la Lisabona.
    - text: Duero
      feedback: Duero ajunge în Atlantic la Porto.
    - text: Guadalquivir
      feedback: El se varsă în Atlantic, la vest de Gibraltar.
  explanation: Cele mai multe fluvii iberice curg spre vest. Ebrul curge spre sud-est, pe la poalele Pirineilor.
- id: geo-southern-states-07
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Pentru ce produs obținut din pădurile ei este renumită Portugalia?
  answer: pluta din scoarță de stejar
  distractors:
    - text: cheresteaua de molid
      feedback: Ea este specifică țărilor nordice și alpine.
    - text: cauciucul natural
      feedback: Arborele de cauciuc crește în zona ecuatorială.
    - text: placajul de mesteacăn
      feedback: El este specific Finlandei și statelor baltice.
  explanation: Stejarul de plută crește bine în clima blândă a Portugaliei, iar scoarța lui se reface după recoltare.
- id: geo-southern-states-08
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce pereche ambele state se învecinează cu Grecia?
  answer: Albania și Bulgaria
  distractors:
    - text: Serbia și Bulgaria
      feedback: Macedonia de Nord desparte Serbia de Grecia.
    - text: Croația și Albania
      feedback: Croația se află mult mai la nord-vest.
    - text: Turcia și România
      feedback: Bulgaria desparte România de Grecia.
  explanation: De la vest la est, vecinii Greciei sunt Albania, Macedonia de Nord, Bulgaria și Turcia.
- id: geo-southern-states-09
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce condiții permit cultura orezului în Câmpia Padului?
  answer: verile calde și apa adusă de râurile alpine
  distractors:
    - text: verile răcoroase și ceața frecventă
      feedback: Orezul are nevoie de multă căldură.
    - text: cenușa vulcanică adusă de pe Vezuviu
      feedback: Vezuviul este departe, în sudul Italiei.
    - text: ploile musonice din timpul verii
      feedback: Italia nu are climă musonică.
  explanation: Orezul cere căldură și terenuri netede, care pot fi inundate. Râurile din Alpi au apă din belșug tocmai vara.
- id: geo-southern-states-10
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce sunt iernile mai reci la Madrid decât la Lisabona?
  answer: Madridul se află pe un podiș, departe de ocean.
  distractors:
    - text: Madridul se află cu zece grade mai la nord.
      feedback: Diferența de latitudine este sub două grade.
    - text: Madridul se află în calea crivățului.
      feedback: Crivățul bate în estul Europei.
    - text: Lisabona este încălzită de Marea Mediterană.
      feedback: Lisabona se află la Oceanul Atlantic.
  explanation: Altitudinea de peste 600 m și izolarea față de aerul oceanic dau climei din Meseta nuanțe continentale.
- id: geo-southern-states-11
  lessonId: geo-southern-states
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Ce pondere din turiștii întregului an sosește în trimestrul cel mai aglomerat?

    ![Sosirile de turiști într-o țară mediteraneeană nenumită. Date de exercițiu](figures/tourism-bar-chart.svg)
  answer: 50%
  distractors:
    - text: 10%
      feedback: Valoarea 10 este în milioane de turiști, nu în procente.
    - text: 25%
      feedback: Atât ar fi dacă turiștii ar sosi uniform în cursul anului.
    - text: 75%
      feedback: Ai adunat și trimestrul aprilie–iunie.
  explanation: Totalul este 2 + 5 + 10 + 3 = 20 de milioane. Cele 10 milioane din iulie–septembrie înseamnă 50%, semn al unui turism sezonier.
- id: geo-southern-states-12
  lessonId: geo-southern-states
  type: structured
  difficulty: 3
  points: 10
  prompt: Pentru Italia, precizează două state vecine, două insule, două unități de relief, un vulcan activ, un fluviu și două orașe în afară de capitală.
  rubric:
    - requirement: Doi vecini dintre Franța, Elveția, Austria, Slovenia, San Marino și Vatican, câte 1 punct.
      maxPoints: 2
    - requirement: Două insule, ca Sicilia, Sardinia sau Elba, câte 1 punct.
      maxPoints: 2
    - requirement: Două unități de relief, ca Alpii, Apeninii sau Câmpia Padului, câte 1 punct.
      maxPoints: 2
    - requirement: Un vulcan activ, ca Etna, Vezuviu sau Stromboli.
      maxPoints: 1
    - requirement: Un fluviu, ca Pad, Tibru sau Arno.
      maxPoints: 1
    - requirement: Două orașe, altele decât Roma, câte 1 punct.
      maxPoints: 2
  modelAnswer: |-
    - Vecini: Franța, Austria.
    - Insule: Sicilia, Sardinia.
    - Relief: Munții Apenini, Câmpia Padului.
    - Vulcan: Etna.
    - Fluviu: Pad.
    - Orașe: Milano, Napoli.
  explanation: Fiecare nume corect aduce un punct. Corsica aparține Franței, iar Malta este stat independent.

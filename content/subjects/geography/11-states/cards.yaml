- id: geo-western-central-states-card-01
  lessonId: geo-western-central-states
  front: După ce plan înveți prezentarea geografică a unui stat?
  back: Vecini și mări, relief, climă, ape, orașe, resurse și economie.
- id: geo-western-central-states-card-02
  lessonId: geo-western-central-states
  front: Numește trei masive hercinice din Franța.
  back: Masivul Central, Munții Vosgi și Masivul Armorican.
- id: geo-western-central-states-card-03
  lessonId: geo-western-central-states
  front: Care este marele port francez de la Mediterană?
  back: Marsilia.
- id: geo-western-central-states-card-04
  lessonId: geo-western-central-states
  front: Care sunt cei nouă vecini ai Germaniei?
  back: Danemarca, Polonia, Cehia, Austria, Elveția, Franța, Luxemburg, Belgia și Țările de Jos.
- id: geo-western-central-states-card-05
  lessonId: geo-western-central-states
  front: Pe ce fluviu se află portul Hamburg?
  back: Pe Elba.
- id: geo-western-central-states-card-06
  lessonId: geo-western-central-states
  front: Din ce părți este alcătuit Regatul Unit?
  back: Anglia, Scoția, Țara Galilor și Irlanda de Nord.
- id: geo-western-central-states-card-07
  lessonId: geo-western-central-states
  front: În ce munți se află Ben Nevis, cel mai înalt vârf britanic?
  back: În Munții Grampian, din Scoția.
- id: geo-western-central-states-card-08
  lessonId: geo-western-central-states
  front: Care este principala sursă de energie electrică a Austriei?
  back: Hidroenergia Dunării și a râurilor alpine.
- id: geo-western-central-states-card-09
  lessonId: geo-western-central-states
  front: Ce regiune austriacă, cu centrul la Innsbruck, este renumită pentru schi?
  back: Tirolul.
- id: geo-southern-states-card-01
  lessonId: geo-southern-states
  front: Ce munți străbat Peninsula Italică în lungime?
  back: Munții Apenini.
- id: geo-southern-states-card-02
  lessonId: geo-southern-states
  front: Ce este Mezzogiorno?
  back: Sudul Italiei, mai puțin dezvoltat decât nordul.
- id: geo-southern-states-card-03
  lessonId: geo-southern-states
  front: Care sunt marile lacuri glaciare din nordul Italiei?
  back: Garda, Maggiore și Como.
- id: geo-southern-states-card-04
  lessonId: geo-southern-states
  front: Ce două mari arhipelaguri aparțin Spaniei?
  back: Balearele, în Mediterană, și Canarele, în Atlantic.
- id: geo-southern-states-card-05
  lessonId: geo-southern-states
  front: Ce fluviu străbate Câmpia Andaluziei?
  back: Guadalquivir.
- id: geo-southern-states-card-06
  lessonId: geo-southern-states
  front: Ce două arhipelaguri vulcanice aparțin Portugaliei?
  back: Azore și Madeira.
- id: geo-southern-states-card-07
  lessonId: geo-southern-states
  front: Ce mare oraș portughez se află la gura fluviului Douro?
  back: Porto.
- id: geo-southern-states-card-08
  lessonId: geo-southern-states
  front: Care este cel mai înalt masiv din Grecia?
  back: Olimpul, de peste 2.900 m.
- id: geo-southern-states-card-09
  lessonId: geo-southern-states
  front: Care este cea mai întinsă insulă a Greciei?
  back: Creta.

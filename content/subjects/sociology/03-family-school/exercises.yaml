- id: soc-family-01
  lessonId: soc-family
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine alcătuiește o familie nucleară?
  answer: soții și copiii lor necăsătoriți
  distractors:
    - text: bunicii, părinții și copiii la un loc
      feedback: Trei generații formează o familie extinsă.
    - text: toți urmașii aceluiași strămoș
      feedback: Aceștia formează un neam.
    - text: doi frați cu soțiile și copiii lor
      feedback: Două nuclee reunite formează o familie extinsă.
  explanation: Familia nucleară se limitează la cuplu și la copiii lui.
- id: soc-family-02
  lessonId: soc-family
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază funcția familiei cu situația care o ilustrează.
  pairs:
    - { left: biologică, right: nașterea unui copil }
    - { left: economică, right: administrarea bugetului }
    - { left: de socializare, right: învățarea salutului }
    - { left: afectivă, right: consolarea după un eșec }
  explanation: Familia asigură urmașii, resursele, transmiterea normelor și sprijinul emoțional.
- id: soc-family-03
  lessonId: soc-family
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum se numește căsătoria unei femei cu mai mulți bărbați în același timp?
  answer: poliandrie
  distractors:
    - text: poliginie
      feedback: Poliginia unește un bărbat cu mai multe femei.
    - text: exogamie
      feedback: Exogamia privește grupul din care vine partenerul.
    - text: matriarhat
      feedback: Matriarhatul privește autoritatea.
  explanation: Poliandria și poliginia sunt cele două forme ale poligamiei.
- id: soc-family-04
  lessonId: soc-family
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Doi oameni divorțați se căsătoresc și cresc împreună copiii din căsătoriile anterioare. Ce tip de familie formează?
  answer: reconstituită
  distractors:
    - text: monoparentală
      feedback: În gospodărie sunt doi adulți cu rol de părinte.
    - text: extinsă
      feedback: Nu locuiesc cu bunici sau cu alte rude.
    - text: poligamă
      feedback: Căsătoriile sunt succesive, nu simultane.
  explanation: În familia reconstituită, cel puțin un partener aduce copii dintr-o relație anterioară.
- id: soc-family-05
  lessonId: soc-family
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O comunitate le cere tinerilor să se căsătorească numai cu persoane din interiorul ei. Ce regulă aplică?
  answer: endogamia
  distractors:
    - text: exogamia
      feedback: Exogamia cere un partener din afara grupului.
    - text: monogamia
      feedback: Monogamia privește numărul partenerilor.
    - text: patrilocalitatea
      feedback: Aceasta privește locuința cuplului.
  explanation: Endogamia limitează alegerea partenerului la propriul grup.
- id: soc-family-06
  lessonId: soc-family
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Aceeași familie poate fi de origine pentru un membru și de procreare pentru altul.
  answer: true
  explanation: Ea este de origine pentru copil și de procreare pentru părinții care au întemeiat-o.
- id: soc-family-07
  lessonId: soc-family
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După nuntă, soții se mută singuri într-un alt oraș și iau toate deciziile împreună. Cum este familia lor?
  answer: neolocală și egalitară
  distractors:
    - text: patrilocală și egalitară
      feedback: Ei nu locuiesc la părinții soțului.
    - text: neolocală și patriarhală
      feedback: Autoritatea nu aparține doar bărbatului.
    - text: matrilocală și matriarhală
      feedback: Nici locuința, nici autoritatea nu țin de partea soției.
  explanation: Locuința separată o face neolocală, iar deciziile comune o fac egalitară.
- id: soc-family-08
  lessonId: soc-family
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce tendință caracterizează familia europeană contemporană față de cea tradițională?
  answer: creșterea vârstei la prima căsătorie
  distractors:
    - text: creșterea numărului de copii
      feedback: Numărul copiilor a scăzut.
    - text: alegerea soțului de către rude
      feedback: Aceasta era o practică tradițională.
    - text: întărirea autorității tatălui
      feedback: Relațiile au devenit mai egalitare.
  explanation: Studiile prelungite și intrarea mai târzie în profesie amână căsătoria.
- id: soc-family-09
  lessonId: soc-family
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Un tată văduv și cei doi copii pe care îi crește singur formează o familie {{1}}.
  blanks:
    - { kind: text, value: monoparentală, alternatives: [uniparentală] }
  explanation: Familia monoparentală are un singur părinte, indiferent de numărul copiilor.
- id: soc-family-10
  lessonId: soc-family
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce îi lipsește uniunii consensuale, față de căsătorie?
  answer: oficializarea juridică
  distractors:
    - text: locuința comună
      feedback: Partenerii locuiesc împreună.
    - text: legătura afectivă
      feedback: Afecțiunea nu depinde de un act.
    - text: cooperarea economică
      feedback: Partenerii pot avea un buget comun.
  explanation: Uniunea consensuală este traiul în cuplu fără încheierea căsătoriei.
- id: soc-family-11
  lessonId: soc-family
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cum a schimbat industrializarea funcția economică a familiei?
  answer: Familia a devenit mai ales o unitate de consum.
  distractors:
    - text: Familia a devenit mai ales o unitate de producție.
      feedback: Producția în gospodărie era tipică familiei tradiționale.
    - text: Familia și-a pierdut orice rol economic.
      feedback: Ea are în continuare venituri și cheltuieli comune.
    - text: Familia a preluat calificarea profesională.
      feedback: Calificarea a trecut în grija școlii.
  explanation: Munca s-a mutat în afara gospodăriei, iar familia cumpără ceea ce înainte producea.
- id: soc-family-12
  lessonId: soc-family
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce enunț privește familia ca instituție socială, nu ca grup concret?
  answer: Părinții au datoria de a-și întreține copiii minori.
  distractors:
    - text: Soții Pop iau cina împreună cu cei doi copii.
      feedback: Este descrisă viața unui grup anume.
    - text: Frații Ionescu se înțeleg foarte bine.
      feedback: Este descrisă o relație între persoane anume.
    - text: Bunica Mariei s-a mutat la fiica ei.
      feedback: Este descrisă componența unei gospodării.
  explanation: Instituția este sistemul general de norme și roluri, indiferent de persoanele care le îndeplinesc.
- id: soc-school-01
  lessonId: soc-school
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce caracterizează educația formală?
  answer: programele oficiale și actele de studii
  distractors:
    - text: influențele spontane din viața zilnică
      feedback: Acestea țin de educația informală.
    - text: activitățile opționale din cluburi și tabere
      feedback: Acestea țin de educația nonformală.
    - text: imitarea părinților în gospodărie
      feedback: Aceasta este o învățare informală.
  explanation: Educația formală are loc în sistemul de învățământ și este certificată oficial.
- id: soc-school-02
  lessonId: soc-school
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Educația permanentă se încheie odată cu obținerea primei calificări.
  answer: false
  explanation: Educația permanentă înseamnă învățare pe tot parcursul vieții.
- id: soc-school-03
  lessonId: soc-school
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este un exemplu de educație nonformală?
  answer: un atelier de teatru organizat de o asociație
  distractors:
    - text: o oră de matematică din orarul clasei
      feedback: Aceasta este educație formală.
    - text: o discuție întâmplătoare cu un vecin
      feedback: Aceasta este educație informală.
    - text: un curs obligatoriu de la facultate
      feedback: Și universitatea oferă educație formală.
  explanation: Educația nonformală este organizată, dar opțională și în afara programei oficiale.
- id: soc-school-04
  lessonId: soc-school
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este o funcție latentă a școlii?
  answer: formarea unor cupluri și prietenii
  distractors:
    - text: transmiterea cunoștințelor științifice
      feedback: Acesta este un scop declarat.
    - text: pregătirea pentru o profesie
      feedback: Este o funcție urmărită explicit.
    - text: învățarea scrisului și a cititului
      feedback: Alfabetizarea este o funcție manifestă.
  explanation: Funcțiile latente sunt efecte pe care instituția nu și le-a propus.
- id: soc-school-05
  lessonId: soc-school
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Examenele de admitere îi îndreaptă pe tineri spre trasee și poziții diferite. Ce funcție a școlii este ilustrată?
  answer: selecția socială
  distractors:
    - text: inovarea științifică
      feedback: Admiterea nu produce cunoștințe noi.
    - text: transmiterea culturii
      feedback: Examenul ierarhizează, nu predă.
    - text: integrarea civică
      feedback: Integrarea privește valorile comune.
  explanation: Prin evaluări și diplome, școala distribuie tinerii spre statusuri diferite.
- id: soc-school-06
  lessonId: soc-school
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din rutina școlii, elevii învață să își aștepte rândul și să se supună unui orar, deși nicio programă nu o prevede. Ce concept se aplică?
  answer: curriculum ascuns
  distractors:
    - text: educație permanentă
      feedback: Aceasta privește învățarea de-a lungul vieții.
    - text: mobilitate socială
      feedback: Elevii nu își schimbă poziția socială.
    - text: selecție școlară
      feedback: Nu are loc nicio ierarhizare.
  explanation: Curriculumul ascuns cuprinde normele transmise implicit prin viața școlară.
- id: soc-school-07
  lessonId: soc-school
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Vocabularul, lecturile și gusturile primite în familie formează, după Bourdieu, capitalul {{1}}.
  blanks:
    - { kind: text, value: cultural }
  explanation: Capitalul cultural îi avantajează la școală pe copiii din familii instruite.
- id: soc-school-08
  lessonId: soc-school
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce factori depind pozițiile sociale într-o meritocrație?
  answer: de capacitate și efort
  distractors:
    - text: de averea părinților
      feedback: Averea moștenită nu este un merit propriu.
    - text: de relații și protecție
      feedback: Acestea țin de favoritism.
    - text: de vârstă și origine
      feedback: Acestea sunt statusuri atribuite.
  explanation: Meritocrația răsplătește realizările personale, indiferent de origine.
- id: soc-school-09
  lessonId: soc-school
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce măsură sprijină direct egalitatea șanselor în educație?
  answer: transportul gratuit pentru elevii din sate izolate
  distractors:
    - text: gruparea elevilor după venitul părinților
      feedback: Aceasta este segregare.
    - text: aceeași taxă de studii pentru toți elevii
      feedback: O taxă egală îi apasă mai mult pe cei săraci.
    - text: meditațiile oferite numai contra cost
      feedback: Ele îi avantajează pe cei care pot plăti.
  explanation: Șansele se apropie când sunt înlăturate piedicile care nu depind de elev.
- id: soc-school-10
  lessonId: soc-school
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce afirmație exprimă perspectiva conflictualistă asupra școlii?
  answer: Școala transformă avantajele de familie în diplome.
  distractors:
    - text: Școala unește societatea în jurul unor valori comune.
      feedback: Aceasta este o teză funcționalistă.
    - text: Școala îi așază pe cei mai capabili în posturile-cheie.
      feedback: Aceasta este teza meritocratică.
    - text: Școala oferă economiei calificările necesare.
      feedback: Aceasta descrie o funcție utilă întregii societăți.
  explanation: Perspectiva conflictualistă arată cum reproduce școala inegalitățile existente.
- id: soc-school-11
  lessonId: soc-school
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Socotit fără temei „slab”, un elev este tot mai rar solicitat și ajunge să aibă rezultate slabe. Ce explică evoluția lui?
  answer: efectul etichetării
  distractors:
    - text: selecția meritocratică
      feedback: Judecata inițială nu s-a bazat pe merit.
    - text: capitalul economic
      feedback: Nu este vorba despre resursele familiei.
    - text: educația nonformală
      feedback: Situația ține de interacțiunea de la ore.
  explanation: Eticheta schimbă purtarea celorlalți și imaginea de sine, până ajunge să se confirme.
- id: soc-school-12
  lessonId: soc-school
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Într-o comună, mulți adolescenți renunță la liceu. Familiile nu le pot plăti cazarea în oraș, iar unii părinți, plecați la muncă, nu mai țin legătura cu profesorii.

    Numește fenomenul, precizează două cauze din text și o consecință posibilă, apoi construiește un enunț despre relația dintre familie și școală.
  rubric:
    - requirement: Numește abandonul școlar.
      maxPoints: 2
    - requirement: Precizează două cauze din text (câte 2 puncte).
      maxPoints: 4
    - requirement: Precizează o consecință a fenomenului.
      maxPoints: 2
    - requirement: Construiește un enunț care arată cum se influențează familia și școala.
      maxPoints: 2
  modelAnswer: |-
    Fenomenul este **abandonul școlar**. O cauză este economică, lipsa banilor pentru cazare, iar alta este familială, absența părinților. Fără calificare, tinerii riscă șomajul.

    Familia condiționează reușita școlii, deoarece îi oferă elevului resursele și sprijinul necesare pentru a-și continua studiile.
  explanation: Cauzele preced fenomenul, iar consecințele îi urmează. Enunțul trebuie să arate o influență, nu doar să alăture termenii.

- id: soc-status-role-01
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este rolul social?
  answer: conduita așteptată de la ocupantul unei poziții
  distractors:
    - text: poziția ocupată de o persoană în societate
      feedback: Poziția este statusul.
    - text: prețuirea de care se bucură o profesie
      feedback: Acesta este prestigiul.
    - text: trecerea de la o poziție socială la alta
      feedback: Aceasta este mobilitatea socială.
  explanation: Rolul este aspectul dinamic al statusului, adică punerea lui în acțiune.
- id: soc-status-role-02
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre aceste statusuri este atribuit?
  answer: adolescent
  distractors:
    - text: student
      feedback: Devii student prin alegere și efort.
    - text: consilier local
      feedback: Funcția se obține prin candidatură și alegeri.
    - text: soț
      feedback: Căsătoria este o alegere.
  explanation: Vârsta nu depinde de voința persoanei, deci îi conferă un status atribuit.
- id: soc-status-role-03
  lessonId: soc-status-role
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un status dobândit poate avea un prestigiu foarte scăzut.
  answer: true
  explanation: „Dobândit” arată că statusul rezultă din fapte proprii. Și cel de infractor este dobândit.
- id: soc-status-role-04
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un polițist își oprește în trafic fratele, care îi cere să nu îl amendeze. Ce trăiește polițistul?
  answer: un conflict interrol
  distractors:
    - text: un conflict intrarol
      feedback: Cerințele vin din două statusuri, nu din unul.
    - text: o incongruență de status
      feedback: Nu sunt comparate poziții pe ierarhii diferite.
    - text: o mobilitate orizontală
      feedback: El nu își schimbă poziția.
  explanation: Rolul de polițist și cel de frate îi cer în același moment conduite opuse.
- id: soc-status-role-05
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează un status informal?
  answer: Ioana este socotită împăciuitoarea clasei.
  distractors:
    - text: Ioana este numită casiera unei asociații.
      feedback: Numirea îi dă o funcție oficială.
    - text: Ioana este înmatriculată ca studentă la drept.
      feedback: Înmatricularea este un act oficial.
    - text: Ioana este angajată ca bibliotecară.
      feedback: Contractul stabilește un status formal.
  explanation: Statusul informal vine din aprecierea spontană a celorlalți, fără un act oficial.
- id: soc-status-role-06
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Sorin este în același timp tată, inginer, vecin și alegător. Ce alcătuiesc aceste poziții?
  answer: un set de statusuri
  distractors:
    - text: un status dominant
      feedback: Statusul dominant este o singură poziție.
    - text: o categorie socială
      feedback: O categorie cuprinde mai mulți oameni cu o însușire comună.
    - text: un strat social
      feedback: Stratul cuprinde oameni cu poziții asemănătoare în ierarhie.
  explanation: Setul de statusuri reunește toate pozițiile ocupate simultan de o persoană.
- id: soc-status-role-07
  lessonId: soc-status-role
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază schimbarea profesională cu tipul de mobilitate socială.
  pairs:
    - { left: vânzătorul devine director, right: verticală ascendentă }
    - { left: patronul ajunge zilier, right: verticală descendentă }
    - { left: zidarul devine dulgher, right: orizontală }
  explanation: Mobilitatea este verticală numai când se schimbă nivelul în ierarhie.
- id: soc-status-role-08
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deosebește sistemul castelor de cel al claselor sociale?
  answer: Poziția este fixată pe viață prin naștere.
  distractors:
    - text: Pozițiile sociale sunt inegale între ele.
      feedback: Inegalitatea există în ambele sisteme.
    - text: Poziția depinde mai ales de studiile făcute.
      feedback: Studiile contează în sistemele deschise.
    - text: Mobilitatea verticală este frecventă.
      feedback: În sistemul castelor, ea este aproape imposibilă.
  explanation: Castele formează un sistem închis, bazat pe statusuri atribuite.
- id: soc-status-role-09
  lessonId: soc-status-role
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Așezarea oamenilor în clase sau caste, după avere, putere și prestigiu, se numește {{1}} socială.
  blanks:
    - { kind: text, value: stratificare, alternatives: [stratificarea, stratificație, ierarhizare, ierarhizarea] }
  explanation: Stratificarea socială împarte societatea în straturi cu acces inegal la resurse.
- id: soc-status-role-10
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Fiica unor zilieri își începe cariera ca medic. Ce mobilitate socială ilustrează cazul?
  answer: intergenerațională ascendentă
  distractors:
    - text: intragenerațională ascendentă
      feedback: Comparația se face cu părinții, nu în propria carieră.
    - text: intergenerațională orizontală
      feedback: Cele două poziții nu sunt de același nivel.
    - text: intragenerațională descendentă
      feedback: Este o urcare, și anume față de altă generație.
  explanation: Copilul ocupă o poziție mai înaltă decât părinții săi.
- id: soc-status-role-11
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce situație ilustrează un conflict intrarol?
  answer: Unui antrenor jucătorii îi cer odihnă, iar clubul, efort.
  distractors:
    - text: Un antrenor are meci în ziua nunții fiicei sale.
      feedback: Sunt implicate două statusuri, deci conflictul este interrol.
    - text: Un antrenor pleacă la un club de același nivel.
      feedback: Aceasta este mobilitate orizontală.
    - text: Un antrenor, student la master, are examen la ora meciului.
      feedback: Se ciocnesc rolurile de antrenor și de student.
  explanation: În conflictul intrarol, așteptările opuse privesc unul și același status.
- id: soc-status-role-12
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O cercetătoare are doctorat și mult prestigiu, dar a avut mereu un venit foarte mic. Ce concept îi descrie situația?
  answer: incongruența de status
  distractors:
    - text: mobilitatea descendentă
      feedback: Ea nu a coborât de pe o poziție anterioară.
    - text: conflictul interrol
      feedback: Nu i se cer conduite incompatibile.
    - text: statusul atribuit
      feedback: Poziția ei a fost obținută prin efort.
  explanation: Incongruența apare când aceeași persoană se află sus pe o ierarhie și jos pe alta.
- id: soc-relations-01
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce deosebește o relație socială de un simplu contact?
  answer: durata și așteptările reciproce stabile
  distractors:
    - text: prezența a cel puțin două persoane
      feedback: Și contactul presupune două persoane.
    - text: apropierea fizică dintre oameni
      feedback: O relație poate exista și la distanță.
    - text: simpatia dintre participanți
      feedback: Există și relații fără simpatie.
  explanation: Contactul este trecător, iar relația se formează din interacțiuni repetate, reglementate de norme.
- id: soc-relations-02
  lessonId: soc-relations
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Legătura dintre două grupuri aflate în conflict nu este o relație socială.
  answer: false
  explanation: Adversarii își orientează acțiunile unul după celălalt, deci conflictul este o relație socială.
- id: soc-relations-03
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu se împart relațiile sociale în formale și informale?
  answer: modul de reglementare
  distractors:
    - text: numărul partenerilor
      feedback: Două persoane pot avea relații de ambele feluri.
    - text: domeniul de activitate
      feedback: Acesta deosebește relațiile economice de cele politice.
    - text: poziția în ierarhie
      feedback: Aceasta deosebește egalitatea de subordonare.
  explanation: Relațiile formale urmează reguli oficiale, iar cele informale apar spontan.
- id: soc-relations-04
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Zece candidați susțin aceeași probă pentru un singur post, respectând regulamentul. Ce relație există între ei?
  answer: competiție
  distractors:
    - text: conflict
      feedback: Niciunul nu încearcă să îi blocheze pe ceilalți.
    - text: cooperare
      feedback: Reușita unuia nu îi ajută pe ceilalți.
    - text: subordonare
      feedback: Candidații au poziții egale.
  explanation: Competiția este întrecerea după reguli pentru un bun limitat.
- id: soc-relations-05
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum este relația de serviciu dintre un ofițer și un soldat din unitatea sa?
  answer: formală și verticală
  distractors:
    - text: formală și orizontală
      feedback: Cei doi nu au poziții egale.
    - text: informală și verticală
      feedback: Relația este stabilită prin regulamente.
    - text: informală și orizontală
      feedback: Așa este relația dintre doi prieteni.
  explanation: Relația este reglementată oficial și presupune subordonare.
- id: soc-relations-06
  lessonId: soc-relations
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază sancțiunea socială cu tipul ei.
  pairs:
    - { left: decorația, right: pozitivă formală }
    - { left: lauda unui prieten, right: pozitivă informală }
    - { left: amenda, right: negativă formală }
    - { left: ironia vecinilor, right: negativă informală }
  explanation: Verifică dacă sancțiunea răsplătește sau pedepsește, apoi dacă vine de la o instituție.
- id: soc-relations-07
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este o relație intergrupală?
  answer: alianța dintre două sindicate
  distractors:
    - text: prietenia dintre doi sindicaliști
      feedback: Aceasta este interpersonală.
    - text: legătura dintre dirijor și cor
      feedback: Aceasta leagă un individ de un grup.
    - text: rivalitatea dintre doi frați
      feedback: Aceasta leagă două persoane.
  explanation: Într-o relație intergrupală, ambii parteneri sunt grupuri.
- id: soc-relations-08
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce este, sociologic, cerința „Oferă locul persoanelor în vârstă”?
  answer: o normă socială
  distractors:
    - text: o valoare socială
      feedback: Valoarea este respectul, din care decurge regula.
    - text: o sancțiune pozitivă
      feedback: Sancțiune ar fi mulțumirea primită după gest.
    - text: un status atribuit
      feedback: Statusul este o poziție, nu o regulă.
  explanation: Norma traduce o valoare generală într-o regulă concretă de conduită.
- id: soc-relations-09
  lessonId: soc-relations
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Înțelegerea în care fiecare parte renunță la unele pretenții se numește {{1}}.
  blanks:
    - { kind: text, value: compromis, alternatives: [compromisul, un compromis] }
  explanation: Compromisul atenuează opoziția prin concesii reciproce.
- id: soc-relations-10
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează cooperarea?
  answer: Sătenii ridică împreună un dig.
  distractors:
    - text: Sătenii licitează pentru același teren.
      feedback: Licitația este o competiție.
    - text: Sătenii își blochează unii altora drumul.
      feedback: Acesta este un conflict.
    - text: Sătenii așteaptă același tren.
      feedback: Ei se află în același loc, fără să își unească eforturile.
  explanation: Cooperarea înseamnă eforturi coordonate pentru un scop comun.
- id: soc-relations-11
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care conduită este o acțiune socială, în sensul lui Weber?
  answer: Încetinești ca să lași un pieton să traverseze.
  distractors:
    - text: Strănuți într-o sală plină de oameni.
      feedback: Un reflex nu are un sens dat de autor.
    - text: Îți pui gluga fiindcă a început ploaia.
      feedback: Conduita este orientată după vreme, nu după oameni.
    - text: Aluneci și lovești fără voie un trecător.
      feedback: Ciocnirea întâmplătoare nu are un sens urmărit.
  explanation: Acțiunea socială are un sens pentru autor și este orientată după comportamentul altuia.
- id: soc-relations-12
  lessonId: soc-relations
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: După trei generații, urmașii unor imigranți nu mai păstrează limba, obiceiurile și identitatea de origine. Ce proces a avut loc?
  answer: asimilarea
  distractors:
    - text: acomodarea
      feedback: Prin acomodare, grupul și-ar fi păstrat identitatea.
    - text: segregarea
      feedback: Segregarea ar fi ținut grupurile separate.
    - text: marginalizarea
      feedback: Ei nu au fost împinși la periferia societății.
  explanation: Prin asimilare, un grup preia cultura altuia până își pierde trăsăturile distinctive.
- id: soc-groups-01
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine formează un grup social?
  answer: membrii unei trupe de teatru
  distractors:
    - text: călătorii aflați pe un peron
      feedback: Ei formează un agregat.
    - text: persoanele născute în luna mai
      feedback: Ele formează o categorie.
    - text: posesorii de biciclete din țară
      feedback: Ei au doar o însușire comună.
  explanation: Actorii interacționează stabil, au un scop comun și se consideră un întreg.
- id: soc-groups-02
  lessonId: soc-groups
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază cercetătorul cu tema din studiul grupurilor.
  pairs:
    - { left: Charles Cooley, right: grupul primar }
    - { left: Jacob Moreno, right: sociometria }
    - { left: Solomon Asch, right: conformarea la majoritate }
    - { left: Kurt Lewin, right: stilurile de conducere }
  explanation: Cooley a definit grupul primar, Moreno a măsurat preferințele, Asch a studiat presiunea grupului, iar Lewin, conducerea.
- id: soc-groups-03
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum sunt relațiile dintr-un grup primar?
  answer: directe, afective și durabile
  distractors:
    - text: impersonale, oficiale și utilitare
      feedback: Acestea descriu grupul secundar.
    - text: întâmplătoare, scurte și anonime
      feedback: Acestea descriu un agregat.
    - text: indirecte, scrise și ierarhice
      feedback: Acestea descriu o organizație mare.
  explanation: În grupul primar, membrii se cunosc îndeaproape și se prețuiesc ca persoane.
- id: soc-groups-04
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un licean preia limbajul și valorile studenților la medicină, printre care speră să ajungă. Ce sunt aceștia pentru el?
  answer: un grup de referință
  distractors:
    - text: un grup de apartenență
      feedback: El nu este încă student.
    - text: un grup primar
      feedback: Nu are cu ei relații apropiate.
    - text: un grup de control
      feedback: Grupul de control ține de experiment.
  explanation: Grupul de referință oferă modele și criterii de comparație, chiar și celor din afara lui.
- id: soc-groups-05
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Coordonatoarea unei echipe cere propuneri, le discută cu membrii și stabilește planul împreună cu ei. Ce stil de conducere are?
  answer: democratic
  distractors:
    - text: autoritar
      feedback: Liderul autoritar decide singur.
    - text: permisiv
      feedback: Liderul permisiv nu se implică.
    - text: birocratic
      feedback: Ea se sprijină pe consultare, nu pe proceduri scrise.
  explanation: Liderul democratic coordonează grupul și îi implică pe membri în decizii.
- id: soc-groups-06
  lessonId: soc-groups
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Reprezentarea grafică a alegerilor și a respingerilor dintr-un grup se numește {{1}}.
  blanks:
    - { kind: text, value: sociogramă, alternatives: [o sociogramă, sociogramă colectivă] }
  explanation: Sociograma se construiește din răspunsurile la testul sociometric.
- id: soc-groups-07
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Fără să aibă vreo funcție, Matei este ales de cei mai mulți colegi la testul sociometric și este ascultat de toți. Ce poziție are?
  answer: lider informal
  distractors:
    - text: lider formal
      feedback: Liderul formal are o funcție oficială.
    - text: membru izolat
      feedback: Izolatul nu primește alegeri.
    - text: membru marginal
      feedback: Matei se află în centrul preferințelor.
  explanation: Influența liderului informal vine din prețuirea membrilor.
- id: soc-groups-08
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Deși vede că rezultatul colegilor este greșit, Iulia îl susține ca să nu fie singura cu altă părere. Ce fenomen apare?
  answer: conformarea
  distractors:
    - text: competiția
      feedback: Iulia nu încearcă să întreacă pe nimeni.
    - text: medierea
      feedback: Ea nu împacă două părți.
    - text: compromisul
      feedback: Într-un compromis cedează ambele părți.
  explanation: Conformarea este alinierea la majoritate sub presiunea grupului.
- id: soc-groups-09
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce sporește, de regulă, coeziunea unui grup mic?
  answer: un succes obținut prin efortul tuturor
  distractors:
    - text: schimbarea deasă a membrilor
      feedback: Legăturile nu mai au timp să se formeze.
    - text: rivalitatea dintre membri
      feedback: Competiția internă slăbește încrederea.
    - text: împărțirea în subgrupuri închise
      feedback: Subgrupurile închise fărâmițează întregul.
  explanation: Scopurile și reușitele comune întăresc sentimentul de „noi”.
- id: soc-groups-10
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce devine posibil într-o triadă, dar nu într-o diadă?
  answer: coaliția împotriva unui membru
  distractors:
    - text: comunicarea față în față
      feedback: Ea există și între două persoane.
    - text: conflictul deschis dintre membri
      feedback: Și două persoane pot intra în conflict.
    - text: urmărirea unui scop comun
      feedback: Și diada poate avea un scop comun.
  explanation: Al treilea membru permite alianța a doi împotriva unuia, precum și medierea.
- id: soc-groups-11
  lessonId: soc-groups
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care grup este mic, fără să fie primar?
  answer: o comisie de licitație
  distractors:
    - text: o familie cu doi copii
      feedback: Familia este și mică, și primară.
    - text: un cerc de prieteni vechi
      feedback: Relațiile afective îl fac primar.
    - text: un sindicat național
      feedback: Este secundar, dar nu este mic.
  explanation: Comisia are puțini membri, dar relațiile lor sunt oficiale și subordonate unei sarcini.
- id: soc-groups-12
  lessonId: soc-groups
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Andreea, în vârstă de 30 de ani, este contabilă într-o firmă cu sute de angajați. Vineri, șeful îi cere să rămână peste program, deși familia o așteaptă la aniversarea fiului ei.

    Identifică un grup primar și unul secundar și precizează o deosebire între ele. Numește două statusuri ale Andreei, unul atribuit și unul dobândit, apoi explică tipul conflictului de rol.
  rubric:
    - requirement: Identifică familia ca grup primar și firma ca grup secundar (câte 1 punct).
      maxPoints: 2
    - requirement: Precizează o deosebire între cele două tipuri de grup.
      maxPoints: 2
    - requirement: Numește un status atribuit și unul dobândit (câte 1 punct).
      maxPoints: 2
    - requirement: Numește conflictul interrol (2 puncte) și îl explică (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    Familia este un **grup primar**, cu relații personale și afective, pe când firma este un **grup secundar**, cu relații impersonale. Vârsta îi dă Andreei un status **atribuit**, iar profesia de contabilă, unul **dobândit**.

    Conflictul este **interrol**: rolul de angajată și cel de mamă, legate de statusuri diferite, îi cer să fie în două locuri deodată.
  explanation: Numește conceptul, apoi arată ce element din text îi corespunde.
- id: soc-status-role-13
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care serie cuprinde numai indicatori ai statusului social?
  answer: ocupația, venitul, studiile
  distractors:
    - text: ocupația, temperamentul, venitul
      feedback: Temperamentul este o însușire psihică, nu un semn al poziției sociale.
    - text: funcția, studiile, buna dispoziție
      feedback: Dispoziția este o stare afectivă trecătoare.
    - text: cooperarea, competiția, conflictul
      feedback: Acestea sunt tipuri de relații sociale.
  explanation: Indicatorii de status sunt caracteristici observabile după care stabilești locul unei persoane în ierarhia socială.
- id: soc-status-role-14
  lessonId: soc-status-role
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce reprezintă, pentru un sociolog, roba purtată de un judecător?
  answer: un simbol de status
  distractors:
    - text: un status atribuit
      feedback: Roba nu este o poziție, iar poziția de judecător se dobândește.
    - text: un set de roluri
      feedback: Setul de roluri cuprinde comportamente așteptate, nu obiecte.
    - text: o incongruență de status
      feedback: Nu apare nicio nepotrivire între pozițiile persoanei.
  explanation: Roba face vizibilă poziția celui care o poartă și le arată celorlalți ce conduită să aștepte de la el.
- id: soc-status-role-15
  lessonId: soc-status-role
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Venitul este un indicator suficient, astfel că două persoane care câștigă la fel au întotdeauna același status social.
  answer: false
  explanation: Ele pot avea ocupații, studii, putere și prestigiu foarte diferite. Statusul se stabilește comparând mai mulți indicatori.

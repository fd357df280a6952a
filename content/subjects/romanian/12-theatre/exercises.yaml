- id: ro-comedy-01
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce satirizează o comedie de moravuri?
  answer: năravurile unei societăți
  distractors:
    - text: lupta eroului cu destinul
      feedback: Aceasta este materia tragediei.
    - text: stilul unei opere celebre
      feedback: Imitarea comică a unei opere este parodie.
    - text: defectul unui singur individ
      feedback: Acesta este centrul comediei de caracter.
  explanation: Moravurile sunt deprinderile unei lumi, precum corupția politică sau ipocrizia din familie.
- id: ro-comedy-02
  lessonId: ro-comedy
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază personajul lui Caragiale cu tipul comic pe care îl reprezintă.
  pairs:
    - { left: Cațavencu, right: demagogul }
    - { left: Trahanache, right: încornoratul }
    - { left: Pristanda, right: slujbașul servil }
    - { left: Tipătescu, right: junele-prim }
  explanation: Fiecare personaj are o dominantă, completată de un limbaj și de un statut social proprii.
- id: ro-comedy-03
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce tip de comic produc pierderea și găsirea repetată a unei scrisori?
  answer: de situație
  distractors:
    - text: de limbaj
      feedback: Acesta vine din felul în care vorbesc personajele.
    - text: de caracter
      feedback: Acesta vine dintr-un defect dominant.
    - text: de nume
      feedback: Acesta vine din sugestiile numelor proprii.
  explanation: Încurcăturile, coincidențele și răsturnările neașteptate țin de comicul de situație.
- id: ro-comedy-04
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce dezvăluie despre Pristanda formele „famelie” și „renumerație”?
  answer: lipsa de instruire
  distractors:
    - text: ironia față de prefect
      feedback: Polițaiul nu greșește intenționat.
    - text: gustul pentru arhaisme
      feedback: Sunt neologisme deformate, nu cuvinte vechi.
    - text: talentul de orator
      feedback: Stâlcirea cuvintelor nu este o calitate retorică.
  explanation: Personajul deformează cuvintele „familie” și „remunerație”, iar limbajul îl caracterizează indirect.
- id: ro-comedy-05
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce înseamnă tehnica bulgărelui de zăpadă într-o comedie?
  answer: Un fapt mărunt atrage complicații tot mai mari.
  distractors:
    - text: Un personaj repetă mereu aceeași expresie.
      feedback: Acesta este ticul verbal.
    - text: Un personaj este luat drept altcineva.
      feedback: Aceasta este confuzia de identitate.
    - text: Ultima scenă o reia întocmai pe cea dintâi.
      feedback: Aceasta este construcția circulară.
  explanation: Conflictul crește prin acumulare, antrenând tot mai multe personaje și interese.
- id: ro-comedy-06
  lessonId: ro-comedy
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: În comedia lui Caragiale, Zoe pierde scrisoarea înainte de începutul acțiunii prezentate pe scenă.
  answer: true
  explanation: Când se ridică cortina, scrisoarea se află deja la Cațavencu, așa că piesa începe în plină tensiune.
- id: ro-comedy-07
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > CANDIDATUL: Cer o schimbare din temelii, domnilor, care să lase totul așa cum este!

    Ce produce comicul de limbaj al replicii?
  answer: contradicția logică
  distractors:
    - text: pronunțarea greșită
      feedback: Toate cuvintele au forma corectă.
    - text: repetarea unui tic verbal
      feedback: Nicio formulă nu revine mecanic.
    - text: enunțarea unui truism
      feedback: Truismul este un adevăr evident, iar cererea este imposibilă.
  explanation: A doua parte a frazei o anulează pe prima și dezvăluie lipsa de gândire a vorbitorului.
- id: ro-comedy-08
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce efect are plasarea comediei lui Caragiale într-un oraș de provincie nenumit?
  answer: Dă satirei o valoare generală.
  distractors:
    - text: Mută acțiunea într-o lume fabuloasă.
      feedback: Lumea piesei rămâne verosimilă.
    - text: Arată că faptele sunt o excepție.
      feedback: Lipsa numelui sugerează tocmai contrariul.
    - text: Creează o enigmă de rezolvat.
      feedback: Identitatea orașului nu contează pentru intrigă.
  explanation: Aceleași moravuri s-ar putea întâlni în oricare județ al țării.
- id: ro-comedy-09
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce situație se vede contrastul comic dintre aparență și esență?
  answer: Cațavencu se declară patriot în timp ce șantajează.
  distractors:
    - text: Zoe se teme că scrisoarea va fi publicată.
      feedback: Teama ei este sinceră.
    - text: Tipătescu se înfurie când află de șantaj.
      feedback: Reacția îi exprimă direct firea impulsivă.
    - text: Cetățeanul turmentat înapoiază scrisoarea găsită.
      feedback: Gestul lui nu ascunde un interes.
  explanation: Râsul apare când ceea ce pretinde personajul este dezmințit de ceea ce face.
- id: ro-comedy-10
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce semnificație are faptul că și Dandanache își obține candidatura cu ajutorul unei scrisori?
  answer: Șantajul este o practică a întregii lumi politice.
  distractors:
    - text: Conducerea de la centru îndreaptă abuzurile provinciei.
      feedback: Centrul cedează el însuși unui șantaj.
    - text: Dandanache a fost de la început aliatul lui Cațavencu.
      feedback: Cei doi acționează independent.
    - text: Scrisoarea Zoei a ajuns până în capitală.
      feedback: Este vorba despre altă scrisoare.
  explanation: Repetarea situației la un nivel mai înalt transformă un incident local în regulă.
- id: ro-comedy-11
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce aspect al comediei lui Caragiale este moștenit din clasicism?
  answer: caracterele cu o trăsătură dominantă
  distractors:
    - text: observarea mecanismului electoral al epocii
      feedback: Observația socială concretă ține de realism.
    - text: redarea vorbirii unor medii sociale
      feedback: Individualizarea prin limbajul mediului este realistă.
    - text: transformarea morală a eroilor
      feedback: Personajele piesei nu evoluează.
  explanation: Clasicismul construiește tipuri general-umane, egale cu ele însele de la început până la sfârșit.
- id: ro-comedy-12
  lessonId: ro-comedy
  type: structured
  difficulty: 3
  points: 6
  prompt: Prezintă statutul social, psihologic și moral al unui personaj dintr-o comedie studiată, ca pentru primul reper al eseului.
  rubric:
    - requirement: Prezinți statutul social, psihologic și moral al personajului.
      maxPoints: 6
      levels:
        - { points: 6, description: Prezentare adecvată și nuanțată }
        - { points: 3, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică sau superficială }
  modelAnswer: |-
    Nae Cațavencu, din „O scrisoare pierdută”, este avocat și proprietar al ziarului „Răcnetul Carpaților”. Din punct de vedere social, conduce gruparea care se opune puterii locale și urmărește un loc de deputat.

    Psihologic, este un ambițios cu talent de actor, a cărui siguranță depinde de împrejurări. Cât timp are scrisoarea, este arogant și neînduplecat; după ce o pierde, devine umil și acceptă să conducă serbarea în cinstea rivalului.

    Moral, este lipsit de scrupule: sustrage un document intim, șantajează și falsifică o poliță, în timp ce vorbește despre binele țării. Distanța dintre vorbe și fapte face din el tipul demagogului.
  explanation: Tratează pe rând cele trei laturi și sprijină fiecare afirmație pe un fapt din piesă.
- id: ro-drama-01
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce caracterizează drama ca specie?
  answer: un conflict grav, care admite și elemente comice
  distractors:
    - text: un conflict derizoriu, încheiat prin împăcare
      feedback: Acesta este conflictul comediei.
    - text: un erou ilustru, zdrobit inevitabil de destin
      feedback: Acesta este tiparul tragediei.
    - text: un narator care relatează întâmplări triste
      feedback: Relatarea prin narator ține de genul epic.
  explanation: Drama înfățișează viața în complexitatea ei, amestecând registrele pe care clasicii le despărțeau.
- id: ro-drama-02
  lessonId: ro-drama
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Piesele „Iona”, „Paracliserul” și „Matca” alcătuiesc trilogia „Setea muntelui de sare”.
  answer: true
  explanation: Cele trei piese ale lui Marin Sorescu sunt meditații despre omul aflat într-o situație-limită.
- id: ro-drama-03
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce dramaturg este un reprezentant al teatrului absurdului?
  answer: Eugen Ionescu
  distractors:
    - text: Camil Petrescu
      feedback: El ilustrează drama de idei.
    - text: Vasile Alecsandri
      feedback: El scrie comedii și drame în secolul al XIX-lea.
    - text: Lucian Blaga
      feedback: Teatrul lui este mitic și expresionist.
  explanation: Eugen Ionescu arată golirea limbajului de sens și imposibilitatea comunicării.
- id: ro-drama-04
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce face dintr-o piesă de teatru o parabolă?
  answer: Întâmplarea concretă transmite un sens general.
  distractors:
    - text: Întâmplările reconstituie fidel o epocă istorică.
      feedback: Aceasta este ambiția dramei istorice.
    - text: Replicile sunt rostite de un singur actor.
      feedback: Monologul nu creează singur un sens figurat.
    - text: Acțiunea este împărțită în tablouri.
      feedback: Împărțirea ține de compoziție, nu de sens.
  explanation: Parabola se citește pe două niveluri. Povestea pescarului înghițit vorbește, de pildă, despre condiția omului.
- id: ro-drama-05
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum transformă Marin Sorescu povestea biblică a lui Iona?
  answer: Eroul este captiv fără vină și fără ajutor divin.
  distractors:
    - text: Eroul este pedepsit pentru că fuge de o poruncă.
      feedback: Așa se întâmplă în Biblie, nu în piesă.
    - text: Eroul se căiește și este eliberat după trei zile.
      feedback: Aceasta este salvarea prorocului biblic.
    - text: Eroul este scos din pește de ceilalți doi pescari.
      feedback: Pescarii trec fără să-i vorbească.
  explanation: Fără vină și fără salvare, captivitatea devine o imagine a existenței omului modern.
- id: ro-drama-06
  lessonId: ro-drama
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază elementul scenic din parabola lui Sorescu cu sensul său.
  pairs:
    - { left: marea, right: libertatea visată }
    - { left: pescuitul din acvariu, right: amăgirea de sine }
    - { left: șirul de burți, right: limitele succesive ale existenței }
    - { left: pescarii cu bârne, right: povara purtată fără întrebări }
  explanation: În teatrul modern, decorul și figuranții dau formă vizibilă unor idei.
- id: ro-drama-07
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Iona își pune întrebări și își răspunde singur. Ce exprimă această dedublare?
  answer: nevoia de comunicare a unui om însingurat
  distractors:
    - text: dorința de a-i păcăli pe ceilalți pescari
      feedback: Iona nu joacă un rol ca să înșele pe cineva.
    - text: prezența pe scenă a unui frate geamăn
      feedback: Ambele voci îi aparțin aceluiași personaj.
    - text: intervenția unui narator în acțiune
      feedback: Piesa nu are narator.
  explanation: Lipsit de un partener, personajul și-l creează din sine, iar monologul ia forma dialogului.
- id: ro-drama-08
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce trăsătură deosebește teatrul modern postbelic de cel tradițional?
  answer: reducerea acțiunii la o situație simbolică
  distractors:
    - text: folosirea indicațiilor scenice
      feedback: Didascaliile există și în teatrul tradițional.
    - text: separarea strictă a tragicului de comic
      feedback: Separarea este o regulă clasică.
    - text: construirea unor tipuri sociale verosimile
      feedback: Tipurile sociale sunt proprii teatrului realist.
  explanation: Intriga bogată lasă locul unei situații-limită prin care este cercetată condiția umană.
- id: ro-drama-09
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Unde se desfășoară confruntarea esențială într-o dramă de idei?
  answer: în conștiința protagonistului
  distractors:
    - text: între două familii rivale
      feedback: Acesta ar fi un conflict exterior.
    - text: între pretendenții la o moștenire
      feedback: Miza materială nu definește drama de idei.
    - text: între oameni și zeii răzbunători
      feedback: Această confruntare ține de tragedia antică.
  explanation: Eroul este sfâșiat între un ideal absolut și realitatea care îl dezminte.
- id: ro-drama-10
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce interpretare a gestului final al lui Iona este susținută de replica „Răzbim noi cumva la lumină”?
  answer: Căutarea libertății continuă în interiorul ființei.
  distractors:
    - text: Eroul renunță la orice speranță de a găsi o ieșire.
      feedback: Verbul „răzbim” exprimă tocmai perseverența.
    - text: Eroul așteaptă să fie scos la mal de ceilalți oameni.
      feedback: Pluralul vine din dedublare, nu din prezența unor salvatori.
    - text: Eroul își ispășește neascultarea față de Dumnezeu.
      feedback: Personajul lui Sorescu nu are vina prorocului.
  explanation: După eșecul ieșirilor în afară, Iona schimbă direcția și caută lumina prin cunoașterea de sine.
- id: ro-drama-11
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > EL: Cât e ceasul?
    > EA: Da, și vecinii au un dulap.
    > EL: Atunci mai așteptăm.
    > EA: Pe cine?
    > EL: Cât e ceasul?

    Ce trăsătură a teatrului absurdului ilustrează fragmentul?
  answer: eșecul comunicării
  distractors:
    - text: reinterpretarea unui mit
      feedback: Nu apare nicio trimitere mitică.
    - text: înmulțirea obiectelor pe scenă
      feedback: Dulapul este doar pomenit.
    - text: metamorfoza eroilor
      feedback: Personajele nu se transformă.
  explanation: Replicile nu își răspund și se întorc la punctul de plecare. Personajele vorbesc fără să-și transmită ceva.
- id: ro-drama-12
  lessonId: ro-drama
  type: structured
  difficulty: 3
  points: 6
  prompt: Evidențiază două trăsături care permit încadrarea unei piese de Marin Sorescu într-o perioadă sau într-o orientare a teatrului.
  rubric:
    - requirement: Precizezi perioada sau orientarea.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Evidențiezi fiecare trăsătură în piesă (câte un punct)., maxPoints: 2 }
  modelAnswer: |-
    Publicată în 1968, „Iona” aparține teatrului modern postbelic. O primă trăsătură este înlocuirea dialogului cu solilocviul. Protagonistul se dedublează, își pune întrebări și își răspunde, iar cei doi pescari care trec prin scenă rămân muți. Forma piesei exprimă astfel chiar tema singurătății.

    A doua trăsătură este caracterul simbolic al spațiului. Burțile de pește, cuprinse una în alta, nu alcătuiesc un decor verosimil, ci reprezintă limitele de care omul se lovește la nesfârșit. Întâmplarea unui pescar devine o parabolă a căutării libertății.
  explanation: Alege inovații care deosebesc piesa de teatrul tradițional și arată unde se văd.

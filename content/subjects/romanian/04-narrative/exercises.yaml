- id: ro-perspective-01
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este naratorul unui roman?
  answer: vocea creată de autor pentru a relata
  distractors:
    - text: persoana reală care a scris cartea
      feedback: Acesta este autorul.
    - text: personajul aflat în centrul acțiunii
      feedback: Acesta este protagonistul, care nu povestește neapărat.
    - text: cel căruia i se adresează povestea
      feedback: Acesta este destinatarul relatării.
  explanation: Naratorul există numai în text și nu se confundă cu autorul, nici când spune „eu”.
- id: ro-perspective-02
  lessonId: ro-perspective
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Naratorul care cunoaște gândurile, trecutul și viitorul tuturor personajelor se numește narator {{1}}.
  blanks:
    - { kind: text, value: omniscient, alternatives: [atotștiutor, atoateștiutor] }
  explanation: Omnisciența înseamnă cunoașterea nelimitată a lumii povestite.
- id: ro-perspective-03
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce efect are, de regulă, relatarea la persoana I făcută de protagonist?
  answer: impresia de confesiune autentică
  distractors:
    - text: impresia de cronică imparțială
      feedback: Imparțialitatea ține de perspectiva obiectivă.
    - text: accesul la gândurile tuturor personajelor
      feedback: Protagonistul își cunoaște numai propriile gânduri.
    - text: certitudinea că faptele sunt reale
      feedback: Persoana I nu transformă ficțiunea în document.
  explanation: Cititorul vede lumea prin conștiința celui care a trăit întâmplările.
- id: ro-perspective-04
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Primarul zâmbea, deși îl rodea invidia. Notarul îl credea sincer și se bucura. Peste un an aveau să ajungă dușmani.

    Cum este perspectiva narativă?
  answer: obiectivă, cu narator omniscient
  distractors:
    - text: subiectivă, cu narator-personaj
      feedback: Prezența sentimentelor nu face perspectiva subiectivă.
    - text: subiectivă, cu narator-martor
      feedback: Un martor nu ar cunoaște gândurile amândurora.
    - text: obiectivă, cu focalizare externă
      feedback: Focalizarea externă ar reda zâmbetul, dar nu invidia.
  explanation: Naratorul relatează la persoana a III-a, cunoaște două conștiințe și anticipează viitorul.
- id: ro-perspective-05
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Povestea nu e a mea. Eu ședeam doar într-un colț al hanului și am văzut cum străinul l-a înfruntat pe vechil.

    Ce fel de narator vorbește?
  answer: narator-martor
  distractors:
    - text: narator-protagonist
      feedback: Cel care povestește nu este eroul întâmplării.
    - text: narator omniscient
      feedback: El știe numai ce a văzut din colțul său.
    - text: narator impersonal
      feedback: El își arată prezența prin persoana I.
  explanation: Martorul aparține lumii povestite, dar relatează faptele altora.
- id: ro-perspective-06
  lessonId: ro-perspective
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > — Eu nu mai aștept, zise Maria. Își luă broboada și ieși.

    Pronumele „eu” dovedește că fragmentul are un narator-personaj.
  answer: false
  explanation: „Eu” apare în replica Mariei. Naratorul folosește persoana a III-a, în „zise”, „luă” și „ieși”.
- id: ro-perspective-07
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Trenul plecase. Am rămas pe peron, iar valiza mi se părea tot mai grea. Un hamal trecu fluierând.

    Ce serie cuprinde numai mărci ale naratorului-personaj?
  answer: „am rămas”, „mi”
  distractors:
    - text: „plecase”, „trecu”
      feedback: Ambele verbe sunt la persoana a III-a.
    - text: „am rămas”, „trecu”
      feedback: „Trecu” se referă la hamal.
    - text: „mi”, „plecase”
      feedback: „Plecase” se referă la tren.
  explanation: Mărcile naratorului-personaj sunt verbele și pronumele la persoana I.
- id: ro-perspective-08
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce raport între narator și personaj definește viziunea „împreună cu”?
  answer: Naratorul știe cât știe personajul.
  distractors:
    - text: Naratorul știe mai mult decât personajul.
      feedback: Aceasta este viziunea „dindărăt”.
    - text: Naratorul știe mai puțin decât personajul.
      feedback: Aceasta este viziunea „din afară”.
    - text: Naratorul aprobă mereu personajul.
      feedback: Viziunea privește cunoașterea, nu judecata morală.
  explanation: În viziunea „împreună cu”, informația trece prin conștiința unui personaj, deci focalizarea este internă.
- id: ro-perspective-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Răspunsul tău de la Subiectul al II-lea are un conținut fără cusur, dar numai 42 de cuvinte. Ce punctaj maxim poți primi?
  answer: 6 puncte
  distractors:
    - text: 9 puncte
      feedback: Sub prag nu pierzi un punct, ci toată redactarea.
    - text: 4 puncte
      feedback: Patru sunt punctele pierdute.
    - text: 0 puncte
      feedback: Conținutul se punctează și sub prag.
  explanation: Cele 4 puncte de redactare se acordă numai de la 50 de cuvinte în sus.
- id: ro-perspective-10
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > Un bărbat intră și puse un plic pe masă. Femeia îl deschise, citi, apoi trase perdeaua. Bărbatul ieși.

    Ce focalizare are fragmentul?
  answer: externă, fiindcă sunt redate numai gesturi
  distractors:
    - text: zero, fiindcă se folosește persoana a III-a
      feedback: Persoana a III-a nu dovedește singură omnisciența.
    - text: internă, fiindcă femeia citește scrisoarea
      feedback: Nu aflăm nici ce citește, nici ce simte femeia.
    - text: internă, fiindcă scena are loc în casă
      feedback: „Internă” se referă la conștiință, nu la spațiu.
  explanation: Naratorul înregistrează ce se vede și spune mai puțin decât știu personajele.
- id: ro-perspective-11
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > N-am fost niciodată gelos. Îi citeam scrisorile numai din plictiseală și o urmăream pe stradă doar ca să iau aer.

    De ce este necreditabil acest narator?
  answer: Faptele lui contrazic ceea ce susține despre sine.
  distractors:
    - text: Relatează întâmplările după ce s-au petrecut.
      feedback: O relatare retrospectivă poate fi demnă de încredere.
    - text: Nu dezvăluie numele femeii despre care vorbește.
      feedback: Lipsa unui nume nu deformează faptele.
    - text: Cunoaște gândurile celorlalte personaje.
      feedback: Fragmentul nu redă gândurile altcuiva.
  explanation: Cititorul recunoaște gelozia pe care naratorul o neagă și învață să-i pună la îndoială explicațiile.
- id: ro-perspective-12
  lessonId: ro-perspective
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Am urcat scara încet, cu scrisoarea în buzunar. Îmi auzeam inima. Tata m-a privit peste ochelari și n-a spus nimic. Știa oare? Mi s-a părut că zâmbește, dar poate era numai lumina lămpii. Niciodată nu mă simțisem atât de vinovat.

    Prezintă, în minimum 50 de cuvinte, perspectiva narativă din fragment.
  rubric:
    - requirement: Precizezi că perspectiva este subiectivă.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Prezinți perspectiva prin raportare la text.
      maxPoints: 4
      levels:
        - { points: 4, description: Prezentare adecvată și nuanțată cu exemple }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică sau superficială }
    - { requirement: Folosești limba literară., maxPoints: 1, minWordCount: 50 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
  modelAnswer: |-
    Perspectiva narativă este subiectivă, deoarece întâmplarea este relatată de un narator-personaj. Prezența lui este marcată prin verbe și pronume la persoana I: „am urcat”, „îmi auzeam”, „mă simțisem”.

    Viziunea este „împreună cu”: naratorul își cunoaște vinovăția, dar nu are acces la gândurile tatălui. Întrebarea „Știa oare?” și secvența „mi s-a părut” arată că el doar interpretează ceea ce vede. Astfel, cititorul îi împărtășește nesiguranța, iar relatarea capătă autenticitatea unei confesiuni.
  explanation: Numește perspectiva, citează mărcile, arată limitele cunoașterii și încheie cu efectul.
- id: ro-characterization-01
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce modalitate de caracterizare apare în replica „Sunt un om încăpățânat, recunosc”?
  answer: autocaracterizarea
  distractors:
    - text: caracterizarea de către narator
      feedback: Trăsătura este numită într-o replică a personajului.
    - text: caracterizarea prin fapte
      feedback: Nu este relatată nicio faptă.
    - text: caracterizarea prin mediu
      feedback: Nu este descris locul în care trăiește personajul.
  explanation: Personajul își numește singur trăsătura, ceea ce este o formă de caracterizare directă.
- id: ro-characterization-02
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește personajul complex, cu însușiri contradictorii, care îl poate surprinde pe cititor?
  answer: rotund
  distractors:
    - text: plat
      feedback: Personajul plat are o singură trăsătură dominantă.
    - text: episodic
      feedback: Termenul arată cât de puțin apare personajul.
    - text: tipic
      feedback: Termenul arată că personajul reprezintă o categorie.
  explanation: Opoziția dintre plat și rotund privește complexitatea, nu importanța în acțiune.
- id: ro-characterization-03
  lessonId: ro-characterization
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare secvență cu sursa caracterizării indirecte.
  pairs:
    - { left: În odaia lui praful acoperea totul., right: mediul }
    - { left: Purta mănuși albe și joben., right: vestimentația }
    - { left: „Bonjur și mersi de vizită!”, right: limbajul }
    - { left: Sări în apă după copil., right: faptele }
  explanation: În fiecare caz deduci o trăsătură dintr-un detaliu, fără ca ea să fie numită.
- id: ro-characterization-04
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț este Ilinca direct caracterizată de narator?
  answer: Ilinca era o fată isteață și neobișnuit de curajoasă.
  distractors:
    - text: Ilinca intră singură în pădurea întunecată.
      feedback: Curajul se deduce aici dintr-o faptă.
    - text: „Ești tare curajoasă, Ilinco!”, zise bunicul.
      feedback: Trăsătura este numită de alt personaj.
    - text: Ilinca strânse pumnii și ridică fruntea.
      feedback: Gesturile caracterizează indirect.
  explanation: Naratorul numește el însuși trăsăturile, fără să lase cititorul să le deducă.
- id: ro-characterization-05
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Deși avea trei case și bani la bancă, jupân Stan tăia chibriturile în două și ședea seara pe întuneric.

    Ce trăsătură reiese din faptele personajului?
  answer: avariția
  distractors:
    - text: modestia
      feedback: Modestia privește părerea despre sine, nu teama de cheltuială.
    - text: sărăcia
      feedback: Textul precizează că personajul este înstărit.
    - text: hărnicia
      feedback: Gesturile urmăresc economisirea, nu munca.
  explanation: Contrastul dintre avere și economiile absurde indică zgârcenia.
- id: ro-characterization-06
  lessonId: ro-characterization
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Aceeași replică poate caracteriza direct un personaj și indirect pe cel care o rostește.
  answer: true
  explanation: Cine strigă „Ești un neghiob!” îi atribuie celuilalt o trăsătură și își dezvăluie propria grosolănie.
- id: ro-characterization-07
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > — Radu e cel mai cinstit om din sat, spuse învățătorul.

    Cum este caracterizat Radu?
  answer: direct, de alt personaj
  distractors:
    - text: direct, de către narator
      feedback: Naratorul doar introduce replica învățătorului.
    - text: indirect, prin limbajul său
      feedback: Radu nu vorbește în fragment.
    - text: indirect, prin fapte
      feedback: Cinstea este numită, nu dedusă dintr-o faptă.
  explanation: Trăsătura este spusă explicit de învățător, care este personaj.
- id: ro-characterization-08
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care informație ține de statutul social al unui personaj?
  answer: Este cizmar și cap de familie.
  distractors:
    - text: Este chinuit de îndoieli și temeri.
      feedback: Aceasta ține de statutul psihologic.
    - text: Este necinstit cu prietenii.
      feedback: Aceasta ține de statutul moral.
    - text: Este înalt și lat în umeri.
      feedback: Acesta este portretul fizic.
  explanation: Statutul social cuprinde ocupația, averea și locul în familie sau în comunitate.
- id: ro-characterization-09
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Harnică, chibzuită și mândră din fire, Safta aștepta acum îngrijorată la poartă.

    Ce cuvânt numește o stare, nu o trăsătură de caracter?
  answer: „îngrijorată”
  distractors:
    - text: „harnică”
      feedback: Hărnicia este o însușire statornică.
    - text: „chibzuită”
      feedback: Chibzuința descrie felul obișnuit de a fi.
    - text: „mândră”
      feedback: Secvența „din fire” arată că este o trăsătură.
  explanation: Starea ține de un moment, marcat aici prin adverbul „acum”.
- id: ro-characterization-10
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În care secvență sunt redate gândurile personajului în stil indirect liber?
  answer: Petre se opri. Să vândă el livada? Nici în ruptul capului!
  distractors:
    - text: Petre se opri și își spuse că nu va vinde niciodată livada.
      feedback: Verbul de declarație urmat de „că” marchează stilul indirect.
    - text: „Nu vând livada nici în ruptul capului!”, își zise Petre.
      feedback: Gândul este reprodus în stil direct.
    - text: Petre se opri, privi livada și închise poarta.
      feedback: Sunt relatate numai gesturi.
  explanation: Stilul indirect liber păstrează intonația personajului, dar folosește persoana a III-a, fără verb de declarație.
- id: ro-characterization-11
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care formulare prezintă complet și corect o modalitate de caracterizare?
  answer: Fapta din secvența „își dărui haina” îi arată indirect bunătatea.
  distractors:
    - text: Personajul este caracterizat indirect, prin fapte, gesturi și limbaj.
      feedback: Lipsesc citatul și trăsătura.
    - text: În secvența „își dărui haina”, naratorul îi numește direct bunătatea.
      feedback: Bunătatea nu este numită, ci dedusă.
    - text: Personajul întâlnește un cerșetor și îi dăruiește haina.
      feedback: Aceasta este o simplă repovestire.
  explanation: Un răspuns complet leagă modalitatea de un citat și de trăsătura dezvăluită.
- id: ro-characterization-12
  lessonId: ro-characterization
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Domnul Tache, arhivarul, era un om mărunt și fricos. Când intră prefectul, sări de pe scaun și se plecă până la pământ. De îndată ce ușa se închise, se răsti la bătrâna care aștepta de dimineață și îi trânti ghișeul în nas.

    Prezintă, în minimum 50 de cuvinte, două modalități de caracterizare a personajului.
  rubric:
    - { requirement: Precizezi două modalități de caracterizare (câte un punct)., maxPoints: 2 }
    - requirement: Prezinți prima modalitate.
      maxPoints: 2
      levels:
        - { points: 2, description: Exemplu din text și trăsătură explicată }
        - { points: 1, description: Încercare de prezentare }
    - requirement: Prezinți a doua modalitate.
      maxPoints: 2
      levels:
        - { points: 2, description: Exemplu din text și trăsătură explicată }
        - { points: 1, description: Încercare de prezentare }
    - { requirement: Folosești limba literară., maxPoints: 1, minWordCount: 50 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
  modelAnswer: |-
    Domnul Tache este caracterizat mai întâi direct, de către narator. Secvența „un om mărunt și fricos” numește o trăsătură fizică și una morală, sugerând o ființă lipsită de demnitate.

    A doua modalitate este caracterizarea indirectă, prin comportamentul față de ceilalți. Arhivarul se pleacă „până la pământ” înaintea prefectului, dar o umilește pe bătrâna lipsită de apărare. Din acest contrast reies slugărnicia față de cei puternici și disprețul față de cei slabi.
  explanation: Pentru fiecare modalitate, scrie numele ei, un citat scurt și trăsătura pe care o dezvăluie.

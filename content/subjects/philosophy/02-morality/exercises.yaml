- id: philo-moral-theories-01
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu judecă faptele o teorie deontologică?
  answer: După respectarea datoriei
  distractors:
    - text: După plăcerea pe care o aduc
      feedback: Plăcerea este criteriul hedonismului.
    - text: După folosul adus tuturor
      feedback: Folosul general este criteriul utilitarismului.
    - text: După aprobarea majorității
      feedback: Datoria morală nu depinde de părerea celorlalți.
  explanation: Termenul vine din grecescul _deon_, datorie. Fapta este judecată după principiul ei, indiferent de urmări.
- id: philo-moral-theories-02
  lessonId: philo-moral-theories
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare filosof cu ideea caracteristică eticii sale.
  pairs:
    - { left: Aristotel, right: virtutea drept cale de mijloc }
    - { left: Epicur, right: plăcerea ca netulburare }
    - { left: Mill, right: principiul utilității }
    - { left: Kant, right: imperativul categoric }
  explanation: Aristotel este eudemonist, Epicur hedonist, Mill utilitarist, iar Kant susține o etică a datoriei.
- id: philo-moral-theories-03
  lessonId: philo-moral-theories
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: La Aristotel, virtutea aflată între lașitate și temeritate este {{1}}.
  blanks:
    - { kind: text, value: curajul, alternatives: [curaj, vitejia, vitejie, bărbăția, bărbăție] }
  explanation: Curajul este măsura potrivită în fața primejdiei. Lașul are prea puțină îndrăzneală, iar temerarul, prea multă.
- id: philo-moral-theories-04
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este bun fără nicio rezervă, potrivit lui Kant?
  answer: Voința bună
  distractors:
    - text: Inteligența
      feedback: Inteligența poate fi pusă și în slujba răului.
    - text: Fericirea
      feedback: Pentru Kant, fericirea nu este bună necondiționat, căci poate fi nemeritată.
    - text: Stăpânirea de sine
      feedback: Și un răufăcător poate avea sânge rece.
  explanation: Talentele și însușirile sunt bune numai dacă le folosește o voință bună, care este bună prin ea însăși.
- id: philo-moral-theories-05
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este fericirea binele suprem pentru Aristotel?
  answer: Este dorită mereu pentru ea însăși.
  distractors:
    - text: Este mijlocul de a dobândi onoruri.
      feedback: Un mijloc este subordonat scopului, deci nu poate fi binele suprem.
    - text: Este cea mai intensă plăcere a trupului.
      feedback: Aristotel nu reduce fericirea la plăcere.
    - text: Este un dar primit fără efort.
      feedback: Fericirea este o activitate și cere exersarea virtuții.
  explanation: Fericirea este scop în sine. Alegem celelalte bunuri în vederea ei, dar pe ea nu o alegem în vederea altui lucru.
- id: philo-moral-theories-06
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care îndemn este un imperativ ipotetic, în sensul lui Kant?
  answer: Fii cinstit, ca să îți păstrezi clienții.
  distractors:
    - text: Ține-ți promisiunile, oricare ar fi urmările.
      feedback: Porunca nu depinde de vreun scop, deci este categorică.
    - text: Nu trata pe nimeni doar ca pe un mijloc.
      feedback: Aceasta este ideea unei formulări a imperativului categoric.
    - text: Respectă demnitatea oricărei persoane.
      feedback: Cerința este necondiționată.
  explanation: Imperativul ipotetic cere o acțiune ca mijloc pentru un scop dorit, chiar dacă nu conține cuvântul „dacă”.
- id: philo-moral-theories-07
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce aduce nou Mill față de utilitarismul lui Bentham?
  answer: Deosebirea plăcerilor după calitatea lor
  distractors:
    - text: Judecarea faptelor după consecințe
      feedback: Criteriul consecințelor există deja la Bentham.
    - text: Compararea plăcerilor după durată
      feedback: Durata face parte din calculul cantitativ al lui Bentham.
    - text: Întâietatea fericirii personale
      feedback: Mill cere imparțialitate între fericirea ta și a altora.
  explanation: Pentru Mill, plăcerile spiritului sunt superioare calitativ, fiind preferate de cei care cunosc ambele feluri de plăcere.
- id: philo-moral-theories-08
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce ar refuza un discipol al lui Epicur un ospăț peste măsură?
  answer: Plăcerea ar fi urmată de o suferință mai mare.
  distractors:
    - text: Orice plăcere a trupului este rea prin ea însăși.
      feedback: Pentru Epicur, nicio plăcere nu este rea în sine.
    - text: Datoria trebuie împlinită indiferent de urmări.
      feedback: Acesta este un temei kantian, nu unul hedonist.
    - text: Zeii i-ar pedepsi lăcomia după moarte.
      feedback: Epicur respinge teama de pedeapsa zeilor.
  explanation: Epicur cântărește plăcerile după urmările lor, pentru a păstra lipsa durerii și liniștea sufletului.
- id: philo-moral-theories-09
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum ajunge un om să fie darnic, potrivit lui Aristotel?
  answer: Dăruind cu măsură, până când își formează deprinderea
  distractors:
    - text: Învățând definiția corectă a dărniciei
      feedback: Învățătura formează virtuțile intelectuale; cele morale cer exercițiu.
    - text: Dăruind oricui, fără să țină seama de împrejurări
      feedback: Aceasta este risipa, viciul prin exces.
    - text: Moștenind virtutea gata formată de la părinți
      feedback: Din natură avem doar capacitatea de a dobândi virtutea.
  explanation: Virtuțile morale se formează prin obișnuință, repetând fapte care păstrează măsura potrivită.
- id: philo-moral-theories-10
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ioana înapoiază un portofel numai fiindcă speră la o recompensă. Cum ar evalua Kant fapta ei?
  answer: Conformă datoriei, dar fără valoare morală
  distractors:
    - text: Făcută din datorie, deci cu valoare morală
      feedback: Motivul este recompensa, nu respectul pentru legea morală.
    - text: Contrară datoriei, deci vrednică de pedeapsă
      feedback: Înapoierea portofelului este chiar ceea ce cere datoria.
    - text: Morală, fiindcă îl bucură pe păgubit
      feedback: Ai judecat după consecințe, ca un utilitarist.
  explanation: Fapta coincide cu ceea ce cere datoria, dar este făcută din interes. Valoare morală are numai fapta făcută din datorie.
- id: philo-moral-theories-11
  lessonId: philo-moral-theories
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care obiecție vizează utilitarismul?
  answer: Poate justifica nedreptățirea unui om în folosul celor mulți.
  distractors:
    - text: Interzice minciuna chiar și atunci când ea ar salva un nevinovat.
      feedback: Rigorismul i se reproșează lui Kant.
    - text: Ține seama numai de interesul celui care acționează.
      feedback: Ai confundat utilitarismul cu egoismul.
    - text: Nu arată precis unde se află mijlocul dintre două vicii.
      feedback: Obiecția privește etica lui Aristotel.
  explanation: Dacă importă numai fericirea totală, pierderea unui individ pare să poată fi compensată de câștigul celorlalți.
- id: philo-moral-theories-12
  lessonId: philo-moral-theories
  type: structured
  difficulty: 3
  points: 8
  prompt: Argumentează, în cel mult 120 de cuvinte, pentru sau împotriva tezei că moralitatea unei fapte depinde numai de consecințele ei.
  rubric:
    - requirement: Susține o poziție clară față de teză.
      maxPoints: 6
      levels:
        - { points: 6, description: 'Argumentare convingătoare, cu temeiuri legate de concluzie.' }
        - { points: 2, description: Argumentare superficială. }
    - requirement: Se încadrează în limita de spațiu.
      maxPoints: 2
      maxWordCount: 120
  modelAnswer: Consider că moralitatea unei fapte nu depinde numai de consecințe. Putem răspunde doar pentru ceea ce stă în puterea noastră, iar urmările depind adesea de întâmplare. Cine sare în apă ca să salveze un copil, dar nu reușește, merită respect, pe când cel care vrea să înșele și ajută din greșeală nu îl merită. Prin urmare, așa cum arată Kant, trebuie să ținem seama de intenția celui care acționează.
  explanation: Poți apăra și teza, cu Mill. Punctajul depinde de legătura dintre temeiuri și concluzie.
- id: philo-applied-ethics-01
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care întrebare aparține eticii aplicate?
  answer: Este acceptabilă moral clonarea umană?
  distractors:
    - text: Ce înseamnă, în general, cuvântul „bine”?
      feedback: Întrebarea este teoretică și nu privește un caz concret.
    - text: Prin ce tehnică se obține o clonă?
      feedback: Aceasta este o întrebare științifică, nu una morală.
    - text: În ce state este interzisă clonarea?
      feedback: Întrebarea cere o informație juridică.
  explanation: Etica aplicată evaluează moral practici concrete și controversate.
- id: philo-applied-ethics-02
  lessonId: philo-applied-ethics
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare domeniu al eticii aplicate cu problema care îi este specifică.
  pairs:
    - { left: bioetica, right: alocarea organelor pentru transplant }
    - { left: etica mediului, right: protejarea pădurilor seculare }
    - { left: etica afacerilor, right: ascunderea defectelor unei mărfi }
    - { left: etica presei, right: dezvăluirea surselor unui reportaj }
  explanation: Domeniile se deosebesc după activitatea în care apare problema morală.
- id: philo-applied-ethics-03
  lessonId: philo-applied-ethics
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: O practică permisă de lege poate fi, totuși, criticată întemeiat din punct de vedere moral.
  answer: true
  explanation: Legalitatea și moralitatea sunt criterii diferite. Sclavia, de exemplu, a fost multă vreme legală.
- id: philo-applied-ethics-04
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce însușire face ca interesele unei ființe să conteze moral, după Peter Singer?
  answer: Capacitatea de a suferi
  distractors:
    - text: Apartenența la specia umană
      feedback: Singer respinge acest criteriu, pe care îl consideră speciist.
    - text: Folosirea limbajului
      feedback: Și o ființă care nu vorbește are interesul de a nu suferi.
    - text: Capacitatea de a munci
      feedback: Interesele unei ființe nu depind de folosul adus altora.
  explanation: Orice ființă care poate suferi are interese, deci și suferința animalelor trebuie luată în seamă.
- id: philo-applied-ethics-05
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care situație este o dilemă morală?
  answer: Poți feri un om de pericol doar trădând un secret încredințat.
  distractors:
    - text: Poți lua o notă mare doar copiind lucrarea unui coleg.
      feedback: Aici o obligație se opune unui interes, nu altei obligații.
    - text: Poți merge doar la unul dintre două concerte preferate.
      feedback: Alegerea este între preferințe, nu între datorii.
    - text: Poți înapoia un împrumut în numerar sau prin bancă.
      feedback: Ambele căi împlinesc aceeași obligație.
  explanation: Într-o dilemă morală se ciocnesc două obligații, aici protejarea unui om și păstrarea secretului.
- id: philo-applied-ethics-06
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deosebește eutanasia activă de cea pasivă?
  answer: Moartea este provocată direct, nu lăsată să survină.
  distractors:
    - text: Bolnavul își dă acordul, în loc să decidă familia lui.
      feedback: Consimțământul este criteriul celeilalte clasificări.
    - text: Boala este incurabilă, nu doar de lungă durată.
      feedback: Ambele forme privesc bolnavi incurabili.
    - text: Fapta este permisă de lege, nu interzisă.
      feedback: Distincția privește mijlocul, nu statutul juridic.
  explanation: Forma activă presupune o intervenție care provoacă moartea, iar cea pasivă, renunțarea la tratamentul care menține viața.
- id: philo-applied-ethics-07
  lessonId: philo-applied-ethics
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Cum se numește atitudinea medicului care decide în locul unui pacient adult și lucid, pe motiv că îi vrea binele?
  blanks:
    - { kind: text, value: paternalism, alternatives: [paternalismul, paternalistă, paternalism medical, paternalismul medical, atitudine paternalistă] }
  explanation: Paternalismul limitează autonomia unei persoane în numele propriului ei bine.
- id: philo-applied-ethics-08
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce argument folosește cel care spune că acceptarea eutanasiei la cerere va duce, pas cu pas, la eliminarea celor vulnerabili?
  answer: Argumentul pantei alunecoase
  distractors:
    - text: Argumentul sacralității vieții
      feedback: Acesta invocă valoarea vieții în sine, nu un lanț de urmări.
    - text: Argumentul autonomiei personale
      feedback: Autonomia privește dreptul bolnavului de a decide.
    - text: Argumentul calității vieții
      feedback: Acesta privește suferința bolnavului, nu abuzurile viitoare.
  explanation: Panta alunecoasă respinge un prim pas din cauza urmărilor tot mai grave la care ar conduce.
- id: philo-applied-ethics-09
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce avem, după Hans Jonas, obligații față de generațiile viitoare?
  answer: Tehnica noastră le poate distruge condițiile de viață.
  distractors:
    - text: Am încheiat cu ele un contract avantajos pentru ambele părți.
      feedback: Cei care nu s-au născut nu pot încheia contracte.
    - text: Ele ne vor răsplăti pentru sacrificiile făcute.
      feedback: La Jonas, responsabilitatea nu presupune reciprocitate.
    - text: Progresul va repara de la sine orice pagubă.
      feedback: Jonas cere prudență tocmai fiindcă unele pagube sunt ireversibile.
  explanation: Responsabilitatea crește odată cu puterea, iar efectele tehnicii moderne ajung departe în viitor.
- id: philo-applied-ethics-10
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care justificare a donării de organe este utilitaristă?
  answer: Donarea aduce mult mai multă fericire decât suferință.
  distractors:
    - text: Donarea este o datorie, oricare i-ar fi urmările.
      feedback: Ignorarea urmărilor arată o justificare deontologică.
    - text: Donarea exprimă un caracter generos și împlinit.
      feedback: Accentul pe caracter ține de etica virtuții.
    - text: Donarea împlinește o poruncă dată de Dumnezeu.
      feedback: Aceasta este o întemeiere religioasă.
  explanation: Utilitaristul compară consecințele bune și rele pentru toți cei afectați.
- id: philo-applied-ethics-11
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un medicament este testat pe pacienți fără știrea lor. Din ce motiv ar condamna un kantian experimentul?
  answer: Pacienții sunt folosiți doar ca mijloace.
  distractors:
    - text: Riscurile sunt mai mari decât beneficiile.
      feedback: Un kantian l-ar condamna chiar dacă beneficiile ar fi uriașe.
    - text: Încrederea în spitale ar putea să scadă.
      feedback: Acesta este un argument bazat pe consecințe.
    - text: Medicii își pierd liniștea sufletească.
      feedback: Liniștea sufletului este criteriul lui Epicur.
  explanation: Fără consimțământ informat, pacienții nu sunt respectați ca scopuri, adică drept persoane autonome.
- id: philo-applied-ethics-12
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cineva argumentează „Orice persoană are drept la viață, deci embrionul are drept la viață”. Ce premisă a lăsat nespusă?
  answer: Embrionul este o persoană.
  distractors:
    - text: Orice persoană a fost embrion.
      feedback: De aici nu rezultă că embrionul este deja o persoană.
    - text: Embrionul poate deveni persoană.
      feedback: Premisa dată vorbește despre persoane, nu despre persoane potențiale.
    - text: Embrionul este viu.
      feedback: Nu orice ființă vie este o persoană.
  explanation: Concluzia decurge dacă embrionul este inclus în clasa persoanelor. Tocmai această premisă este disputată în dezbaterea despre avort.
- id: philo-applied-ethics-13
  lessonId: philo-applied-ethics
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Etica aplicată s-a dezvoltat și pentru că teoriile morale generale păreau prea abstracte în fața unor cazuri concrete.
  answer: true
  explanation: Principiile teleologice și deontologice nu spun singure ce trebuie făcut în situațiile noi create de medicină și de tehnică.
- id: philo-applied-ethics-14
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După ce criteriu se deosebește sinuciderea asistată de eutanasia activă voluntară?
  answer: după cine face gestul final
  distractors:
    - text: după existența cererii bolnavului
      feedback: În ambele situații, cererea vine de la bolnav.
    - text: după gravitatea diagnosticului
      feedback: Boala poate fi aceeași în ambele situații.
    - text: după acordul dat de familie
      feedback: Părerea familiei nu intră în definiția niciuneia.
  explanation: În sinuciderea asistată acționează bolnavul însuși, iar în eutanasia activă, o altă persoană.
- id: philo-applied-ethics-15
  lessonId: philo-applied-ethics
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: De ce întrebarea „Este rău să chinuiești un om din amuzament?” nu este socotită o problemă de etică aplicată?
  answer: Are caracter moral, dar nu este controversată.
  distractors:
    - text: Este controversată, dar nu are caracter moral.
      feedback: Întrebarea privește tocmai binele și răul, iar răspunsul nu stârnește dispute.
    - text: Este reglementată de lege, deci iese din sfera moralei.
      feedback: Și eutanasia este reglementată de lege, dar rămâne o problemă morală.
    - text: Nu privește medicina, singurul domeniu al disciplinei.
      feedback: Etica aplicată se ocupă și de mediu, de afaceri sau de presă.
  explanation: Cele două condiții trebuie îndeplinite împreună. Aici lipsesc argumentele serioase de ambele părți.

- id: soc-knowledge-01
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce studiază sociologia?
  answer: relațiile, grupurile și instituțiile sociale
  distractors:
    - text: procesele și însușirile psihice individuale
      feedback: Acestea sunt studiate de psihologie.
    - text: formele și regulile gândirii corecte
      feedback: Acestea sunt studiate de logică.
    - text: alocarea resurselor limitate
      feedback: Aceasta este studiată de economie.
  explanation: Sociologia cercetează felul în care oamenii trăiesc împreună și regularitățile vieții sociale.
- id: soc-knowledge-02
  lessonId: soc-knowledge
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază sociologul cu contribuția sa.
  pairs:
    - { left: Auguste Comte, right: consacrarea numelui sociologiei }
    - { left: Émile Durkheim, right: definirea faptului social }
    - { left: Max Weber, right: înțelegerea acțiunii sociale }
    - { left: Dimitrie Gusti, right: monografiile satelor }
  explanation: Comte a numit știința, Durkheim și Weber i-au precizat obiectul, iar Gusti a organizat cercetarea de teren în România.
- id: soc-knowledge-03
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum sunt faptele sociale, după Durkheim?
  answer: exterioare individului și constrângătoare
  distractors:
    - text: înnăscute și transmise biologic
      feedback: Ele se învață în societate.
    - text: personale și alese în mod liber
      feedback: Ele există înaintea individului și i se impun.
    - text: întâmplătoare și irepetabile
      feedback: Ele sunt răspândite și au regularitate.
  explanation: Legile sau obiceiurile există independent de fiecare om și exercită o presiune asupra lui.
- id: soc-knowledge-04
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: „Tinerii nu mai citesc, știu eu de la nepoții mei.” Ce ilustrează afirmația?
  answer: cunoașterea comună
  distractors:
    - text: cunoașterea științifică
      feedback: Câteva rude nu formează un eșantion ales metodic.
    - text: neutralitatea axiologică
      feedback: Vorbitorul nu își controlează impresiile.
    - text: operaționalizarea
      feedback: Nu este stabilit niciun indicator.
  explanation: Cunoașterea comună generalizează experiența personală, fără verificare sistematică.
- id: soc-knowledge-05
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care enunț este o ipoteză sociologică?
  answer: Participarea la vot crește odată cu nivelul de studii.
  distractors:
    - text: Toți cetățenii ar trebui să participe la fiecare vot.
      feedback: Acesta este un îndemn, nu o relație testabilă.
    - text: Absența de la vot este o purtare cu totul condamnabilă.
      feedback: Aceasta este o judecată de valoare.
    - text: Votul este exprimarea unei opțiuni electorale.
      feedback: Aceasta este o definiție.
  explanation: Ipoteza leagă două variabile și poate fi confirmată sau infirmată de date.
- id: soc-knowledge-06
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rol are venitul în ipoteza „Dacă venitul familiei crește, atunci sporesc cheltuielile pentru educație”?
  answer: variabilă independentă
  distractors:
    - text: variabilă dependentă
      feedback: Dependente sunt cheltuielile, adică efectul.
    - text: instrument de cercetare
      feedback: Instrument ar fi formularul cu care culegi datele.
    - text: constantă a cercetării
      feedback: Venitul ia valori diferite.
  explanation: Variabila independentă este cauza presupusă, introdusă aici prin „dacă”.
- id: soc-knowledge-07
  lessonId: soc-knowledge
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O cercetare sociologică își pierde valoarea dacă datele îi infirmă ipoteza.
  answer: false
  explanation: Infirmarea înlătură o explicație greșită, deci este și ea un rezultat științific.
- id: soc-knowledge-08
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este un indicator potrivit pentru conceptul „implicare civică”?
  answer: numărul lunar de ore de voluntariat
  distractors:
    - text: spiritul de răspundere față de societate
      feedback: Acesta este tot un concept abstract.
    - text: numărul lunar de ore de somn
      feedback: Este măsurabil, dar nu arată implicarea civică.
    - text: chestionarul aplicat locuitorilor
      feedback: Chestionarul culege date, nu este un indicator.
  explanation: Indicatorul trebuie să fie observabil și să aibă legătură cu conceptul măsurat.
- id: soc-knowledge-09
  lessonId: soc-knowledge
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Traducerea unui concept abstract în dimensiuni și indicatori măsurabili se numește {{1}}.
  blanks:
    - { kind: text, value: operaționalizare, alternatives: [operaționalizarea, operaționalizarea conceptelor, operaționalizarea conceptului] }
  explanation: Prin operaționalizare stabilești ce anume vei observa sau vei număra pe teren.
- id: soc-knowledge-10
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O cercetătoare descrie fidel un obicei pe care îl dezaprobă, fără să îl judece. Ce cerință respectă?
  answer: neutralitatea axiologică
  distractors:
    - text: reprezentativitatea datelor
      feedback: Aceasta privește alegerea eșantionului.
    - text: confidențialitatea
      feedback: Aceasta protejează identitatea participanților.
    - text: testabilitatea ipotezei
      feedback: Aceasta privește posibilitatea verificării unui enunț.
  explanation: Neutralitatea axiologică desparte constatarea faptelor de valorile cercetătorului.
- id: soc-knowledge-11
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pe ce scală se măsoară studiile, dacă răspunsurile sunt „primare, gimnaziale, liceale, universitare”?
  answer: ordinală
  distractors:
    - text: nominală
      feedback: Categoriile au aici o ordine, nu doar nume.
    - text: de interval
      feedback: Distanțele dintre trepte nu sunt unități egale.
    - text: de rapoarte
      feedback: Lipsesc unitatea de măsură și zeroul natural.
  explanation: Scala ordinală ierarhizează categoriile, fără să măsoare distanța dintre ele.
- id: soc-knowledge-12
  lessonId: soc-knowledge
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Orașele cu mai multe școli înregistrează și mai multe furturi. Ce interpretare este corectă metodologic?
  answer: Ambele pot depinde de numărul locuitorilor.
  distractors:
    - text: Școlile sunt cauza dovedită a furturilor.
      feedback: Variația comună nu dovedește cauzalitatea.
    - text: Furturile duc sigur la deschiderea de școli.
      feedback: Nici sensul invers nu rezultă din aceste date.
    - text: Datele sunt false, fiindcă sunt neașteptate.
      feedback: Datele nu se resping pentru că surprind.
  explanation: O corelație poate fi produsă de o a treia variabilă, aici mărimea orașului.
- id: soc-methods-01
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este un instrument al cercetării sociologice?
  answer: grila de observație
  distractors:
    - text: ancheta sociologică
      feedback: Ancheta este o metodă.
    - text: experimentul de teren
      feedback: Acesta este o formă a metodei experimentale.
    - text: populația studiată
      feedback: Populația este obiectul cercetării.
  explanation: Instrumentul este mijlocul material cu care se înregistrează datele.
- id: soc-methods-02
  lessonId: soc-methods
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază scopul unei cercetări cu calea cea mai potrivită.
  pairs:
    - { left: intenția de vot de azi, right: sondajul de opinie }
    - { left: temele presei interbelice, right: analiza documentelor }
    - { left: jocul spontan al copiilor, right: observația }
    - { left: efectul unei intervenții controlate, right: experimentul }
  explanation: Opiniile se află întrebând, trecutul se află din documente, conduita se observă, iar cauzele se testează experimental.
- id: soc-methods-03
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Prin ce se deosebește recensământul de sondaj?
  answer: Înregistrează întreaga populație.
  distractors:
    - text: Folosește întrebări standardizate.
      feedback: Și sondajul le folosește.
    - text: Alege persoanele prin tragere la sorți.
      feedback: Tragerea la sorți ține de eșantionare.
    - text: Oferă rezultate numerice.
      feedback: Amândouă oferă date cantitative.
  explanation: Recensământul este complet, pe când sondajul studiază un eșantion.
- id: soc-methods-04
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un sociolog lucrează șase luni alături de pescari și le notează zilnic purtarea. Ce folosește?
  answer: observația participativă
  distractors:
    - text: observația neparticipativă
      feedback: El ia parte la viața grupului.
    - text: experimentul de teren
      feedback: El nu modifică intenționat nicio variabilă.
    - text: interviul structurat
      feedback: El nu aplică o listă fixă de întrebări.
  explanation: În observația participativă, cercetătorul cunoaște grupul din interior.
- id: soc-methods-05
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce fel de întrebare este „Ați călătorit cu trenul luna trecută? Da / Nu”?
  answer: închisă și factuală
  distractors:
    - text: închisă și de opinie
      feedback: Se cere un fapt, nu o părere.
    - text: deschisă și factuală
      feedback: Răspunsurile sunt date dinainte.
    - text: deschisă și de opinie
      feedback: Răspunsul nu este liber și nu exprimă o părere.
  explanation: Întrebarea oferă răspunsuri fixe și privește un comportament verificabil.
- id: soc-methods-06
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce avantaj are interviul nestructurat față de chestionar?
  answer: Permite aprofundarea motivelor și a trăirilor.
  distractors:
    - text: Se aplică repede multor persoane.
      feedback: Acesta este avantajul chestionarului.
    - text: Oferă răspunsuri ușor de numărat.
      feedback: Răspunsurile libere se compară greu.
    - text: Înlătură influența operatorului.
      feedback: În interviu, influența lui este mai mare.
  explanation: Convorbirea liberă lasă loc lămuririlor și oferă date calitative.
- id: soc-methods-07
  lessonId: soc-methods
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un liceu are 800 de elevi, dintre care 240 sunt navetiști. Câți navetiști trebuie să cuprindă un eșantion proporțional de 150 de elevi?
  blanks:
    - { kind: number, value: '45' }
  explanation: Navetiștii reprezintă 30% din populație, iar 30% din 150 înseamnă 45.
- id: soc-methods-08
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: La ce folosește grupul de control într-un experiment sociologic?
  answer: Arată ce se întâmplă fără intervenție.
  distractors:
    - text: Supraveghează grupul experimental.
      feedback: Membrii lui sunt participanți, nu supraveghetori.
    - text: Primește primul intervenția studiată.
      feedback: Intervenția este primită de grupul experimental.
    - text: Verifică toate calculele cercetătorului.
      feedback: Rolul lui este de termen de comparație.
  explanation: Diferența dintre cele două grupuri poate fi pusă pe seama variabilei independente.
- id: soc-methods-09
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Dintr-o listă cu toți locuitorii, calculatorul extrage la întâmplare 400 de nume. Ce fel de eșantionare este?
  answer: aleatorie simplă
  distractors:
    - text: aleatorie stratificată
      feedback: Populația nu a fost împărțită întâi în categorii.
    - text: pe cote
      feedback: Persoanele nu sunt alese de operator.
    - text: pe bază de voluntariat
      feedback: Persoanele nu se oferă singure.
  explanation: În eșantionarea aleatorie simplă, toți au aceeași șansă de a fi extrași dintr-o singură listă.
- id: soc-methods-10
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce defect are întrebarea „Sunteți mulțumit de școlile și de spitalele din oraș? Da / Nu”?
  answer: Cere două lucruri deodată.
  distractors:
    - text: Lasă răspunsul complet liber.
      feedback: Întrebarea este închisă.
    - text: Folosește termeni de specialitate.
      feedback: Cuvintele sunt cunoscute de oricine.
    - text: Încalcă anonimatul.
      feedback: Nu se cer date de identificare.
  explanation: Cine este mulțumit de școli, dar nu și de spitale, nu poate răspunde. Sunt necesare două întrebări.
- id: soc-methods-11
  lessonId: soc-methods
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un site de ciclism primește 30.000 de voturi despre pistele de biciclete. De ce nu descrie rezultatul opinia întregii țări?
  answer: Respondenții nu reproduc structura populației.
  distractors:
    - text: Numărul răspunsurilor este prea mic.
      feedback: Un eșantion mult mai mic, bine ales, ar fi suficient.
    - text: Opiniile nu pot fi exprimate în cifre.
      feedback: Sondajele măsoară tocmai răspândirea opiniilor.
    - text: Cercetarea nu are un grup de control.
      feedback: Grupul de control ține de experiment.
  explanation: Au răspuns doar vizitatori interesați de ciclism, deci eșantionul nu este reprezentativ.
- id: soc-methods-12
  lessonId: soc-methods
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > O echipă studiază voluntariatul în rândul liceenilor. Ea adresează aceleași întrebări scrise unui număr de 900 de elevi, apoi urmărește, fără să intervină, activitatea a trei cluburi de voluntari.

    Numește cele două metode, precizează câte o limită a fiecăreia și formulează o ipoteză pentru această cercetare.
  rubric:
    - requirement: Numește ancheta prin chestionar și observația (câte 1 punct).
      maxPoints: 2
    - requirement: Precizează câte o limită a fiecărei metode (câte 2 puncte).
      maxPoints: 4
    - requirement: Formulează o ipoteză legată de temă (2 puncte), ca relație testabilă între două variabile (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    Echipa folosește **ancheta** prin chestionar și **observația** neparticipativă. În anchetă, elevii pot declara mai mult voluntariat decât fac. Observația nu dezvăluie motivele conduitei.

    Ipoteză: dacă părinții au făcut voluntariat, atunci este mai probabil ca și copiii lor să fie voluntari.
  explanation: O ipoteză bună numește o cauză și un efect care pot fi măsurate.

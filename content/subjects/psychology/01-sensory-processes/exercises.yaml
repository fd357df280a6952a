- id: psy-sensations-01
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce reflectă senzațiile?
  answer: însușiri separate ale obiectelor prezente
  distractors:
    - text: ansamblul însușirilor unui obiect prezent
      feedback: Obiectul ca întreg este reflectat de percepție.
    - text: însușiri caracteristice ale obiectelor absente
      feedback: Obiectele absente sunt redate de reprezentare.
    - text: însușiri esențiale ale unei clase
      feedback: Esențialul este surprins de gândire.
  explanation: Senzația semnalizează câte o însușire concretă, cât timp stimulul acționează asupra analizatorului.
- id: psy-sensations-02
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce componentă a analizatorului transformă influxul nervos în senzație?
  answer: veriga centrală
  distractors:
    - text: receptorul
      feedback: Receptorul transformă energia stimulului în influx nervos.
    - text: calea de conducere
      feedback: Ea doar transmite influxul spre creier.
    - text: conexiunea inversă
      feedback: Ea reglează activitatea receptorului.
  explanation: Senzația, ca fapt psihic, apare în scoarța cerebrală, adică în veriga centrală.
- id: psy-sensations-03
  lessonId: psy-sensations
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare tip de senzație cu informația oferită.
  pairs:
    - { left: organică, right: setea }
    - { left: chinestezică, right: mișcarea brațului }
    - { left: olfactivă, right: mirosul înțepător }
    - { left: cutanată, right: asprimea unei suprafețe }
  explanation: Senzațiile organice vin din mediul intern, cele chinestezice din mușchi și articulații, cele olfactive de la nas, iar cele cutanate de la piele.
- id: psy-sensations-04
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce proprietate a senzației constă în caracterul ei plăcut sau neplăcut?
  answer: tonalitatea afectivă
  distractors:
    - text: calitatea senzorială
      feedback: Calitatea arată felul senzației, de pildă dulce sau amar.
    - text: intensitatea trăită
      feedback: Intensitatea arată cât de puternică este senzația.
    - text: durata în timp
      feedback: Durata arată cât persistă senzația.
  explanation: Tonalitatea afectivă este ecoul emoțional, agreabil sau dezagreabil, al unei senzații.
- id: psy-sensations-05
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După un sfert de oră într-o florărie, Dana aproape nu mai simte parfumul. Ce lege a sensibilității acționează?
  answer: legea adaptării
  distractors:
    - text: legea contrastului
      feedback: Contrastul cere doi stimuli cu însușiri opuse.
    - text: legea compensării
      feedback: Niciun simț nu suplinește aici lipsa altuia.
    - text: legea semnificației
      feedback: Contează durata stimulării, nu importanța mirosului.
  explanation: Sub acțiunea îndelungată a aceluiași stimul, sensibilitatea olfactivă scade prin adaptare.
- id: psy-sensations-06
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un măr pare mai acru după o prăjitură foarte dulce. Cum se numește fenomenul?
  answer: contrast succesiv
  distractors:
    - text: contrast simultan
      feedback: Stimulii acționează pe rând, nu deodată.
    - text: compensare senzorială
      feedback: Compensarea presupune un simț deficitar.
    - text: sinestezie
      feedback: Sinestezia leagă două simțuri, iar aici intervine doar gustul.
  explanation: Un stimul îl scoate în evidență pe cel opus care îi urmează, deci contrastul este succesiv.
- id: psy-sensations-07
  lessonId: psy-sensations
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Adaptarea senzorială înseamnă întotdeauna scăderea sensibilității.
  answer: false
  explanation: La stimuli slabi sensibilitatea crește, așa cum se întâmplă cu vederea în întuneric.
- id: psy-sensations-08
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un tată doarme în zgomotul traficului, dar se trezește la scâncetul slab al copilului. Ce lege explică reacția?
  answer: legea semnificației
  distractors:
    - text: legea intensității
      feedback: După intensitate, traficul ar fi trebuit să-l trezească.
    - text: legea compensării
      feedback: Tatălui nu îi lipsește niciun simț.
    - text: legea contrastului
      feedback: Un alt sunet slab, dar indiferent, nu l-ar trezi.
  explanation: Un stimul slab, dar important pentru persoană, este recepționat mai bine decât unul puternic și indiferent.
- id: psy-sensations-09
  lessonId: psy-sensations
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Când aude sunete înalte, o pianistă are și impresia culorii galben. Această formă aparte de interacțiune a analizatorilor se numește {{1}}.
  blanks:
    - { kind: text, value: sinestezie, alternatives: [sinestezia, audiție colorată, audiția colorată] }
  explanation: În sinestezie, stimularea unui analizator produce efecte proprii altuia, care nu a fost stimulat.
- id: psy-sensations-10
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează compensarea senzorială?
  answer: Un nevăzător își dezvoltă un pipăit foarte fin.
  distractors:
    - text: Un înotător nu mai simte, după un timp, apa rece.
      feedback: Aceasta este adaptarea termică.
    - text: Un șofer vede ușor semnul negru pe galben.
      feedback: Acesta este contrastul simultan.
    - text: Un elev își aude numele șoptit în gălăgie.
      feedback: Aici acționează legea semnificației.
  explanation: Prin compensare, lipsa unui simț este suplinită de perfecționarea altuia.
- id: psy-sensations-11
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Mara aude sunete atât de slabe încât Dan nu le sesizează. Cum sunt pragul absolut minimal și sensibilitatea auditivă ale Marei față de ale lui Dan?
  answer: prag mai mic, sensibilitate mai mare
  distractors:
    - text: prag mai mare, sensibilitate mai mare
      feedback: Un prag mai mare ar cere sunete mai puternice.
    - text: prag mai mic, sensibilitate mai mică
      feedback: Pragul și sensibilitatea variază în sens invers.
    - text: prag mai mare, sensibilitate mai mică
      feedback: Aceasta este situația lui Dan.
  explanation: Marei îi ajunge un stimul mai slab, deci are pragul mai mic și, implicit, sensibilitatea mai mare.
- id: psy-sensations-12
  lessonId: psy-sensations
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Simți greutatea ghiozdanului, dar nu și faptul că cineva a mai pus în el un creion. Care este explicația?
  answer: Nu a fost atins pragul diferențial.
  distractors:
    - text: Ghiozdanul este sub pragul minimal.
      feedback: Îi simți greutatea, deci pragul minimal este depășit.
    - text: A fost depășit pragul maximal.
      feedback: Depășirea lui ar produce durere.
    - text: S-a produs un contrast succesiv.
      feedback: Contrastul ar accentua diferența.
  explanation: O modificare a stimulului este sesizată numai dacă atinge pragul diferențial.
- id: psy-perception-01
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este imaginea perceptivă?
  answer: primară și bogată în detalii
  distractors:
    - text: secundară și schematică
      feedback: Aceasta este imaginea din reprezentare.
    - text: primară și redusă la o însușire
      feedback: O singură însușire este redată de senzație.
    - text: secundară și lipsită de context
      feedback: Percepția redă obiectul prezent, în contextul lui.
  explanation: Percepția apare în contact direct cu obiectul și îi cuprinde atât însușirile importante, cât și detaliile.
- id: psy-perception-02
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este ordinea fazelor procesului perceptiv?
  answer: detecție, discriminare, identificare, interpretare
  distractors:
    - text: detecție, identificare, discriminare, interpretare
      feedback: Nu recunoști obiectul înainte de a-l desprinde de fond.
    - text: discriminare, detecție, identificare, interpretare
      feedback: Mai întâi trebuie să sesizezi că stimulul există.
    - text: detecție, discriminare, interpretare, identificare
      feedback: Semnificația se stabilește după recunoaștere.
  explanation: Sesizezi stimulul, îl deosebești de rest, îl recunoști și abia apoi îi stabilești semnificația.
- id: psy-perception-03
  lessonId: psy-perception
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Activitatea perceptivă intenționată, planificată și sistematică se numește {{1}}.
  blanks:
    - { kind: text, value: observație, alternatives: [observația, observare, observarea] }
  explanation: Observația se deosebește de percepția spontană prin scop și prin plan.
- id: psy-perception-04
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un prieten se îndepărtează câțiva metri, dar nu ți se pare că devine mai scund. Ce lege a percepției acționează?
  answer: legea constanței
  distractors:
    - text: legea selectivității
      feedback: Selectivitatea desprinde obiectul de fond.
    - text: legea integralității
      feedback: Nu ai de completat nicio parte ascunsă.
    - text: legea semnificației
      feedback: Efectul apare și pentru obiecte indiferente.
  explanation: Mărimea percepută rămâne stabilă, în anumite limite, deși imaginea de pe retină se micșorează.
- id: psy-perception-05
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Printre șipcile unui gard percepi un câine întreg, nu fâșii separate. Ce lege a percepției este ilustrată?
  answer: legea integralității
  distractors:
    - text: legea proiectivității
      feedback: Ea explică localizarea imaginii la locul obiectului.
    - text: legea constanței
      feedback: Nu se schimbă distanța, unghiul sau lumina.
    - text: legea semnificației
      feedback: Întregirea nu depinde de importanța câinelui pentru tine.
  explanation: Datorită integralității, obiectul este perceput unitar chiar dacă unele părți sunt acoperite.
- id: psy-perception-06
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: La un meci vezi clar mingea, iar tribunele rămân un fundal vag. Ce lege a percepției explică acest lucru?
  answer: legea selectivității
  distractors:
    - text: legea constanței
      feedback: Constanța păstrează mărimea, forma și culoarea.
    - text: legea integralității
      feedback: Integralitatea unește părțile aceluiași obiect.
    - text: legea proiectivității
      feedback: Proiectivitatea nu explică diferența de claritate.
  explanation: Selectivitatea împarte câmpul perceptiv în obiect, perceput clar, și fond.
- id: psy-perception-07
  lessonId: psy-perception
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O iluzie perceptivă presupune prezența unui obiect real.
  answer: true
  explanation: Iluzia deformează un obiect prezent. Trăirea unei percepții fără obiect este halucinație.
- id: psy-perception-08
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație descrie o percepție?
  answer: Irina privește tabloul aflat în fața ei.
  distractors:
    - text: Irina revede în minte un tablou.
      feedback: Obiectul lipsește, deci este o reprezentare.
    - text: Irina simte doar ceva rece.
      feedback: O însușire izolată este redată de senzație.
    - text: Irina definește noțiunea de artă.
      feedback: Definirea este o activitate a gândirii.
  explanation: Percepția cere ca obiectul să fie prezent și să fie reflectat ca întreg.
- id: psy-perception-09
  lessonId: psy-perception
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază faza percepției cu gândul unui șofer.
  pairs:
    - { left: detecția, right: „Parcă se aude ceva.” }
    - { left: discriminarea, right: „E diferit de restul zgomotelor.” }
    - { left: identificarea, right: „Este o sirenă.” }
    - { left: interpretarea, right: „Înseamnă că trebuie să fac loc.” }
  explanation: Șoferul sesizează sunetul, îl separă de fond, îl recunoaște și înțelege ce înseamnă pentru el.
- id: psy-perception-10
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O restauratoare remarcă imediat fisuri fine, dar importante, pe care alții le trec cu vederea. Ce dovedește ea?
  answer: spirit de observație
  distractors:
    - text: constanță perceptivă
      feedback: Constanța păstrează imaginea stabilă, nu descoperă detalii.
    - text: iluzie perceptivă
      feedback: Fisurile sunt reale și sunt percepute corect.
    - text: compensare senzorială
      feedback: Nu este suplinit niciun simț deficitar.
  explanation: Spiritul de observație este aptitudinea de a sesiza repede aspecte puțin vizibile, dar relevante.
- id: psy-perception-11
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Însușirile aceluiași obiect sunt ierarhizate în percepție după cantitatea de informație pe care o poartă. Ce lege afirmă acest lucru?
  answer: legea structuralității
  distractors:
    - text: legea integralității
      feedback: Ea afirmă unitatea imaginii, nu ierarhia însușirilor.
    - text: legea constanței
      feedback: Ea privește stabilitatea imaginii în condiții schimbate.
    - text: legea proiectivității
      feedback: Ea privește locul în care este situată imaginea.
  explanation: Potrivit structuralității, punctele bogate în informație, precum unghiurile și contururile, trec pe primul plan.
- id: psy-perception-12
  lessonId: psy-perception
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce au în comun senzația și percepția?
  answer: Cer acțiunea directă a stimulului.
  distractors:
    - text: Redau obiectul ca pe un întreg unitar.
      feedback: Senzația redă numai însușiri separate.
    - text: Produc imagini mintale secundare.
      feedback: Ambele produc imagini primare.
    - text: Surprind însușirile esențiale.
      feedback: Esențialul este accesibil gândirii.
  explanation: Ambele sunt imagini primare, apărute numai când stimulul acționează asupra analizatorilor.
- id: psy-representation-01
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Din ce categorie de procese psihice face parte reprezentarea?
  answer: cognitive senzoriale
  distractors:
    - text: cognitive superioare
      feedback: Superioare sunt gândirea, memoria și imaginația.
    - text: afective complexe
      feedback: Reprezentarea oferă informații, nu trăiri emoționale.
    - text: reglatorii voluntare
      feedback: Reglajul prin efort aparține voinței.
  explanation: Reprezentarea redă însușiri concrete sub formă de imagini, deci este un proces cognitiv senzorial.
- id: psy-representation-02
  lessonId: psy-representation
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Reprezentarea unui obiect este, de regulă, mai bogată în detalii decât percepția lui.
  answer: false
  explanation: Reprezentarea este schematică. Ea păstrează însușirile caracteristice și omite detaliile.
- id: psy-representation-03
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu se împart reprezentările în vizuale, auditive și chinestezice?
  answer: analizatorul dominant
  distractors:
    - text: gradul de generalitate
      feedback: Acesta le împarte în individuale și generale.
    - text: operațiile implicate
      feedback: Acestea le împart în reproductive și anticipative.
    - text: prezența intenției
      feedback: Aceasta le împarte în voluntare și involuntare.
  explanation: Fiecare denumire indică analizatorul care a furnizat cea mai mare parte a informației.
- id: psy-representation-04
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este numită reprezentarea imagine secundară?
  answer: Se formează pe baza unor percepții anterioare.
  distractors:
    - text: Are un rol neînsemnat în cunoaștere.
      feedback: „Secundară” arată originea, nu importanța.
    - text: Reține numai detaliile obiectului.
      feedback: Ea reține ce este caracteristic și omite detaliile.
    - text: Este a doua fază a procesului perceptiv.
      feedback: A doua fază a percepției este discriminarea.
  explanation: Percepția oferă imaginea primară, iar reprezentarea derivă din ea.
- id: psy-representation-05
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Stând pe bancă, o gimnastă retrăiește mintal încordarea și mișcările din săritură. Ce folosește ea în principal?
  answer: reprezentări chinestezice
  distractors:
    - text: percepții ale mișcării
      feedback: Săritura nu se desfășoară în acel moment.
    - text: senzații de echilibru
      feedback: Acestea semnalează poziția reală a corpului.
    - text: reprezentări auditive
      feedback: Ea evocă mișcări, nu sunete.
  explanation: Imaginile mintale ale propriilor mișcări sunt reprezentări chinestezice.
- id: psy-representation-06
  lessonId: psy-representation
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: După gradul de generalitate, imaginea mintală a Castelului Peleș este o reprezentare {{1}}.
  blanks:
    - { kind: text, value: individuală, alternatives: [singulară, particulară] }
  explanation: Ea redă un obiect anume. Imaginea unui castel oarecare ar fi o reprezentare generală.
- id: psy-representation-07
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Victor vede în minte corpul care s-ar obține pliind un carton într-un fel pe care nu l-a mai întâlnit. Ce fel de imagine are?
  answer: reprezentare anticipativă
  distractors:
    - text: reprezentare reproductivă
      feedback: Ea ar reda o transformare deja percepută.
    - text: percepție a spațiului
      feedback: Corpul pliat nu se află în fața lui.
    - text: iluzie optico-geometrică
      feedback: Nu este deformat niciun obiect prezent.
  explanation: Reprezentările anticipative redau rezultatul unor mișcări sau transformări încă nepercepute.
- id: psy-representation-08
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: |-
    > [!SOURCE]
    > În liniștea bibliotecii, Sonia „aude” în minte vocea bunicii, deși știe că aceasta este departe.

    Ce fenomen psihic ilustrează textul?
  answer: o reprezentare auditivă
  distractors:
    - text: o percepție auditivă
      feedback: Vocea nu acționează acum asupra auzului.
    - text: o senzație auditivă
      feedback: Senzația cere un stimul prezent.
    - text: o iluzie auditivă
      feedback: Iluzia ar deforma un sunet real.
  explanation: Imaginea apare fără stimul și este însoțită de conștiința absenței lui, deci este o reprezentare.
- id: psy-representation-09
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Auzi cuvântul „far” și îți apare în minte un turn pe malul mării. Ce rol are aici cuvântul?
  answer: Evocă o reprezentare formată.
  distractors:
    - text: Produce percepția unui turn.
      feedback: Turnul ar trebui să fie prezent ca să-l percepi.
    - text: Definește o noțiune științifică.
      feedback: Nu sunt enunțate însușiri esențiale.
    - text: Coboară un prag senzorial.
      feedback: Sensibilitatea analizatorilor nu se modifică.
  explanation: Cuvântul readuce în minte imagini formate anterior și le poate dirija transformarea.
- id: psy-representation-10
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prin ce se apropie reprezentarea de gândire?
  answer: prin schematizare și generalizare
  distractors:
    - text: prin caracterul intuitiv și figurativ
      feedback: Acesta o apropie de percepție.
    - text: prin contactul direct cu obiectul
      feedback: Nici reprezentarea, nici gândirea nu îl cer.
    - text: prin redarea tuturor detaliilor
      feedback: Bogăția de detalii este proprie percepției.
  explanation: Reprezentarea selectează însușirile caracteristice și comune, pregătind astfel noțiunea.
- id: psy-representation-11
  lessonId: psy-representation
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce deosebește reprezentarea generală a triunghiului de noțiunea de triunghi?
  answer: Reprezentarea rămâne o imagine intuitivă.
  distractors:
    - text: Reprezentarea cere prezența unui desen.
      feedback: Un desen prezent ar fi perceput.
    - text: Reprezentarea privește o clasă de obiecte.
      feedback: Aceasta este o asemănare cu noțiunea.
    - text: Reprezentarea este mult mai abstractă.
      feedback: Noțiunea este cea abstractă.
  explanation: Oricât de generală, reprezentarea este figurativă. Noțiunea reține însușiri esențiale, fără a fi o imagine.
- id: psy-representation-12
  lessonId: psy-representation
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Ajuns la cabană, Matei simte o sete puternică. Privește ceainicul albastru de pe sobă, apoi închide ochii și revede în minte bucătăria de acasă.

    Numește cele trei procese cognitive senzoriale din text, indică fragmentul potrivit fiecăruia și precizează o asemănare și o deosebire între ultimele două.
  rubric:
    - requirement: Numește senzația, percepția și reprezentarea (câte 1 punct).
      maxPoints: 3
    - requirement: Leagă fiecare proces de fragmentul potrivit (câte 1 punct).
      maxPoints: 3
    - requirement: Precizează o asemănare între percepție și reprezentare.
      maxPoints: 2
    - requirement: Precizează o deosebire, cu referire la ambele procese.
      maxPoints: 2
  modelAnswer: |-
    „Simte o sete puternică” ilustrează **senzația** organică, „privește ceainicul albastru” ilustrează **percepția**, iar „revede în minte bucătăria” ilustrează **reprezentarea**.

    Atât percepția, cât și reprezentarea oferă imagini unitare ale unor însușiri concrete. Percepția apare în prezența obiectului, pe când reprezentarea apare în absența lui.
  explanation: Întreabă-te dacă este redată o însușire sau un obiect întreg, apoi dacă obiectul este prezent.

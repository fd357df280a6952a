- id: psy-personality-01
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce termen desemnează omul doar ca reprezentant biologic al speciei?
  answer: individ
  distractors:
    - text: persoană
      feedback: Persoana este ființa socială și conștientă.
    - text: personaj
      feedback: Personajul este persoana aflată într-un rol.
    - text: eu
      feedback: Eul este conștiința de sine.
  explanation: Termenul „individ” se aplică oricărui organism, nu numai omului.
- id: psy-personality-02
  lessonId: psy-personality
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare componentă a personalității cu latura pe care o reprezintă.
  pairs:
    - { left: temperamentul, right: dinamico-energetică }
    - { left: aptitudinile, right: instrumental-operațională }
    - { left: caracterul, right: relațional-valorică }
    - { left: creativitatea, right: transformativ-constructivă }
  explanation: Temperamentul dă energia, aptitudinile dau mijloacele, caracterul dă valorile, iar creativitatea produce noul.
- id: psy-personality-03
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine a împărțit trăsăturile de personalitate în cardinale, centrale și secundare?
  answer: Gordon Allport
  distractors:
    - text: Abraham Maslow
      feedback: Maslow a ierarhizat trebuințele.
    - text: Ivan Pavlov
      feedback: Pavlov a descris tipurile de sistem nervos.
    - text: Carl Gustav Jung
      feedback: Jung a descris introversiunea și extraversiunea.
  explanation: Allport a ordonat trăsăturile după cât de mult influențează conduita.
- id: psy-personality-04
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Aceeași femeie se poartă sobru ca judecătoare și jucăuș ca mamă. Ce termen numește fiecare dintre aceste ipostaze?
  answer: personaj
  distractors:
    - text: individ
      feedback: Individul biologic rămâne același.
    - text: temperament
      feedback: Temperamentul nu se schimbă odată cu rolul.
    - text: individualitate
      feedback: Individualitatea numește unicitatea, nu rolul.
  explanation: Personajul este persoana așa cum se manifestă într-un rol social.
- id: psy-personality-05
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce enunț descrie o trăsătură de personalitate?
  answer: Dinu este de obicei prudent, oriunde s-ar afla.
  distractors:
    - text: Dinu este emoționat înaintea probei de azi.
      feedback: Aceasta este o stare legată de situație.
    - text: Dinu este obosit după un drum foarte lung.
      feedback: Oboseala este o stare trecătoare.
    - text: Dinu este atent acum la explicația primită.
      feedback: Este descrisă o activitate de moment.
  explanation: O trăsătură este stabilă în timp și apare în situații variate.
- id: psy-personality-06
  lessonId: psy-personality
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În sens psihologic, au personalitate numai oamenii cu realizări deosebite.
  answer: false
  explanation: Fiecare om are o organizare proprie a însușirilor sale. Sensul de „om celebru” aparține vorbirii curente.
- id: psy-personality-07
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Zgârcenia îi conduce unui om toate alegerile și îi subordonează celelalte însușiri. Ce fel de trăsătură este?
  answer: cardinală
  distractors:
    - text: centrală
      feedback: Trăsăturile centrale descriu omul, fără să domine totul.
    - text: secundară
      feedback: Trăsăturile secundare apar slab și ocazional.
    - text: temperamentală
      feedback: Zgârcenia are conținut moral, deci nu ține de temperament.
  explanation: Trăsătura cardinală domină întreaga conduită a persoanei.
- id: psy-personality-08
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: |-
    > [!SOURCE]
    > Filip este lent în mișcări, desenează excepțional și este întotdeauna sincer.

    Ce laturi ale personalității apar, în ordine, în text?
  answer: temperament, aptitudini, caracter
  distractors:
    - text: caracter, aptitudini, temperament
      feedback: Ritmul mișcărilor nu are valoare morală, dar sinceritatea are.
    - text: temperament, caracter, aptitudini
      feedback: Reușita la desen este o aptitudine.
    - text: aptitudini, temperament, caracter
      feedback: Lentoarea ține de dinamica reacțiilor.
  explanation: Ritmul indică temperamentul, performanța indică aptitudinile, iar însușirea morală ține de caracter.
- id: psy-personality-09
  lessonId: psy-personality
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Alături de ereditate și mediu, al treilea factor al formării personalității, care acționează organizat și cu un scop, este {{1}}.
  blanks:
    - { kind: text, value: educația, alternatives: [educație] }
  explanation: Educația dirijează influențele mediului pentru a valorifica predispozițiile ereditare.
- id: psy-personality-10
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Anca se descrie ca fiind sociabilă și nepricepută la sport, deși antrenorul o crede talentată. Ce exprimă descrierea ei?
  answer: imaginea de sine
  distractors:
    - text: zestrea ereditară
      feedback: O părere despre sine nu se moștenește.
    - text: rolul ei social
      feedback: Rolul cuprinde conduitele așteptate de alții.
    - text: trăsătura cardinală
      feedback: Nicio însușire nu îi domină aici întreaga viață.
  explanation: Imaginea de sine este ceea ce crede persoana despre sine și poate diferi de părerea altora.
- id: psy-personality-11
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Doi gemeni identici, crescuți în familii diferite, ajung să aibă valori diferite. Ce concluzie este îndreptățită?
  answer: Mediul și educația contribuie la personalitate.
  distractors:
    - text: Ereditatea nu influențează deloc personalitatea.
      feedback: Diferența de valori nu exclude alte asemănări moștenite.
    - text: Ereditatea hotărăște singură personalitatea.
      feedback: Atunci gemenii ar fi avut aceleași valori.
    - text: Valorile unui om sunt fixate de temperament.
      feedback: Valorile țin de caracter și se dobândesc.
  explanation: Ereditatea fiind aceeași, diferențele trimit la experiențele de viață.
- id: psy-personality-12
  lessonId: psy-personality
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: După ani de teatru, un adolescent timid devine sigur pe el. Ce însușire a trăsăturilor de personalitate este ilustrată?
  answer: plasticitatea
  distractors:
    - text: stabilitatea
      feedback: Stabilitatea ar explica păstrarea timidității.
    - text: generalitatea
      feedback: Ea înseamnă manifestarea în situații variate.
    - text: caracterul ereditar
      feedback: Schimbarea a venit din experiență.
  explanation: Trăsăturile sunt doar relativ stabile și se pot modifica prin experiență îndelungată.
- id: psy-temperament-01
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce însușire ține de temperament?
  answer: rapiditatea reacțiilor
  distractors:
    - text: respectul față de oameni
      feedback: Respectul este o atitudine de caracter.
    - text: finețea auzului muzical
      feedback: Aceasta este o aptitudine.
    - text: bogăția cunoștințelor
      feedback: Cunoștințele se dobândesc prin învățare.
  explanation: Temperamentul privește energia și dinamica conduitei, nu conținutul ei.
- id: psy-temperament-02
  lessonId: psy-temperament
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază temperamentul cu tipul de sistem nervos descris de Pavlov.
  pairs:
    - { left: coleric, right: 'puternic, neechilibrat' }
    - { left: sangvinic, right: 'puternic, echilibrat, mobil' }
    - { left: flegmatic, right: 'puternic, echilibrat, inert' }
    - { left: melancolic, right: slab }
  explanation: Forța îl separă pe melancolic, echilibrul pe coleric, iar mobilitatea îi desparte pe ceilalți doi.
- id: psy-temperament-03
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Pe ce însușiri ale proceselor nervoase își întemeiază Pavlov tipologia?
  answer: forță, echilibru, mobilitate
  distractors:
    - text: volum, stabilitate, concentrare
      feedback: Acestea sunt însușiri ale atenției.
    - text: polaritate, durată, expresivitate
      feedback: Acestea sunt proprietăți afective.
    - text: volum, trăinicie, fidelitate
      feedback: Acestea sunt calități ale memoriei.
  explanation: Cele trei însușiri descriu excitația și inhibiția și dau, combinate, patru tipuri.
- id: psy-temperament-04
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Raluca este plină de energie, nu are răbdare, lucrează în salturi și izbucnește ușor. Ce temperament predomină?
  answer: coleric
  distractors:
    - text: sangvinic
      feedback: Sangvinicul este energic, dar echilibrat.
    - text: flegmatic
      feedback: Flegmaticul este calm și răbdător.
    - text: melancolic
      feedback: Melancolicul are puțină energie și se retrage.
  explanation: Energia mare, unită cu lipsa de echilibru, indică temperamentul coleric.
- id: psy-temperament-05
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum este melancolicul în modelul lui Eysenck?
  answer: introvertit și instabil
  distractors:
    - text: introvertit și stabil
      feedback: Acesta este flegmaticul.
    - text: extravertit și instabil
      feedback: Acesta este colericul.
    - text: extravertit și stabil
      feedback: Acesta este sangvinicul.
  explanation: Melancolicul este orientat spre interior și reacționează emoțional puternic.
- id: psy-temperament-06
  lessonId: psy-temperament
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cunoscând temperamentul unui om, poți stabili dacă este cinstit.
  answer: false
  explanation: Temperamentul este neutru moral. Cinstea ține de caracter și poate însoți orice temperament.
- id: psy-temperament-07
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum se poartă, cel mai probabil, un sangvinic în prima zi de tabără?
  answer: Leagă repede prietenii și se adaptează cu voie bună.
  distractors:
    - text: Rămâne calm și intră încet în noul program.
      feedback: Adaptarea lentă și calmul îl descriu pe flegmatic.
    - text: Se retrage și se neliniștește din orice.
      feedback: Acestea îl descriu pe melancolic.
    - text: Se agită și se înfurie la prima întârziere.
      feedback: Izbucnirile îl descriu pe coleric.
  explanation: Sangvinicul este sociabil, echilibrat și mobil.
- id: psy-temperament-08
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu deosebește Jung tipurile de oameni?
  answer: orientarea spre exterior sau spre interior
  distractors:
    - text: umoarea care predomină în organism
      feedback: Acesta este criteriul medicilor antici.
    - text: raportul dintre excitație și inhibiție
      feedback: Acesta este un criteriu al lui Pavlov.
    - text: treapta trebuințelor satisfăcute
      feedback: Ierarhia trebuințelor îi aparține lui Maslow.
  explanation: Jung descrie extravertitul, îndreptat spre lume, și introvertitul, îndreptat spre sine.
- id: psy-temperament-09
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce însușire a proceselor nervoase îl deosebește pe sangvinic de flegmatic, după Pavlov?
  answer: mobilitatea
  distractors:
    - text: forța
      feedback: Amândoi au un sistem nervos puternic.
    - text: echilibrul
      feedback: Amândoi sunt echilibrați.
    - text: nevrozismul
      feedback: Aceasta este o dimensiune din modelul lui Eysenck.
  explanation: Amândoi sunt puternici și echilibrați, dar sangvinicul este mobil, iar flegmaticul, inert.
- id: psy-temperament-10
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce au în comun colericul și melancolicul, după Eysenck?
  answer: instabilitatea emoțională
  distractors:
    - text: orientarea extravertită
      feedback: Numai colericul este extravertit.
    - text: orientarea introvertită
      feedback: Numai melancolicul este introvertit.
    - text: stabilitatea emoțională
      feedback: Stabili sunt sangvinicul și flegmaticul.
  explanation: Amândoi au un nevrozism ridicat, dar orientări opuse.
- id: psy-temperament-11
  lessonId: psy-temperament
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un om impulsiv din fire a învățat, din respect pentru ceilalți, să nu mai ridice vocea. Cum se explică schimbarea?
  answer: Caracterul îi controlează temperamentul.
  distractors:
    - text: Tipul lui de sistem nervos a fost înlocuit.
      feedback: Baza înnăscută rămâne; se schimbă manifestarea.
    - text: Temperamentul îi controlează caracterul.
      feedback: Atunci impulsul ar fi învins respectul.
    - text: O aptitudine i-a anulat temperamentul.
      feedback: Respectul este o atitudine, nu o aptitudine.
  explanation: Prin atitudini și voință, caracterul ia în stăpânire manifestările temperamentale.
- id: psy-temperament-12
  lessonId: psy-temperament
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Delia este retrasă, obosește repede și suferă mult după orice critică. Fratele ei, Cristi, este vioi, sociabil, își păstrează cumpătul și trece ușor de la o activitate la alta. Amândoi sunt premianți.

    Identifică și justifică temperamentul fiecăruia, precizează tipurile corespunzătoare la Pavlov și argumentează că temperamentul nu hotărăște performanța.
  rubric:
    - requirement: Identifică și justifică temperamentele melancolic și sangvinic (câte 2 puncte).
      maxPoints: 4
    - requirement: Precizează tipul slab și tipul puternic, echilibrat, mobil (câte 1 punct).
      maxPoints: 2
    - requirement: Formulează un argument (2 puncte) și îl susține prin text (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    Delia este predominant **melancolică**: este retrasă, sensibilă și obosește repede, ceea ce corespunde tipului **slab**. Cristi este **sangvinic**: este vioi, stăpânit și adaptabil, adică de tip **puternic, echilibrat, mobil**.

    Temperamentul nu hotărăște performanța, deoarece privește stilul activității, pe când rezultatul depinde de aptitudini, motivație și muncă. De aceea frații sunt amândoi premianți, deși au temperamente opuse.
  explanation: Caută în text indicii despre energie, echilibru și mobilitate.

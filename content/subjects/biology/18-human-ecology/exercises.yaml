- id: bio-human-ecology-01
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Este un ecosistem antropizat:'
  answer: un lac de acumulare
  distractors:
    - { text: un lac glaciar, feedback: Lacul glaciar s-a format natural. }
    - { text: o pădure virgină de fag, feedback: Pădurea virgină s-a dezvoltat fără intervenția omului. }
    - { text: un recif de corali, feedback: Reciful este construit de organisme marine. }
  explanation: Lacul de acumulare apare prin construirea unui baraj, care schimbă biotopul și biocenoza râului.
- id: bio-human-ecology-02
  lessonId: bio-human-ecology
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Componenta nevie a unui ecosistem se numește {{1}}, iar totalitatea populațiilor lui se numește {{2}}.
  blanks:
    - { kind: text, value: biotop, alternatives: [biotopul] }
    - { kind: text, value: biocenoză }
  explanation: Biotopul cuprinde factorii abiotici, iar biocenoza, producătorii, consumatorii și descompunătorii.
- id: bio-human-ecology-03
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Un exemplu de poluare fizică a unui râu este deversarea de:'
  answer: apă caldă de la o centrală
  distractors:
    - { text: pesticide de pe un câmp, feedback: Aceasta este poluare chimică. }
    - { text: bacterii patogene de la o fermă, feedback: Aceasta este poluare biologică. }
    - { text: detergenți de la o spălătorie, feedback: Detergenții sunt poluanți chimici. }
  explanation: Poluarea termică este fizică. Apa încălzită conține mai puțin oxigen dizolvat.
- id: bio-human-ecology-04
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Față de o pajiște naturală, un lan de porumb are:'
  answer: o capacitate de autoreglare mai mică
  distractors:
    - { text: o diversitate de specii mai mare, feedback: Omul favorizează o singură specie de plantă. }
    - { text: o rețea trofică mai ramificată, feedback: Puține specii înseamnă puține legături trofice. }
    - { text: o dependență mai mică de energia adăugată, feedback: Lucrările agricole cer energie suplimentară. }
  explanation: Cu puține specii și o rețea trofică simplă, agroecosistemul se menține numai prin intervenția omului.
- id: bio-human-ecology-05
  lessonId: bio-human-ecology
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare poluant cu efectul lui caracteristic asupra ecosistemelor.
  pairs:
    - { left: dioxid de sulf, right: ploi acide }
    - { left: freoni, right: subțierea stratului de ozon }
    - { left: fosfați, right: eutrofizarea lacurilor }
    - { left: metan, right: accentuarea efectului de seră }
  explanation: Dioxidul de sulf formează acizi, freonii distrug ozonul, fosfații hrănesc algele, iar metanul reține căldura.
- id: bio-human-ecology-06
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Într-o grădină, roșiile și știrul folosesc aceeași apă și aceleași săruri din sol. Relația lor este de:'
  answer: concurență
  distractors:
    - { text: parazitism, feedback: Știrul nu își ia hrana din corpul roșiilor. }
    - { text: comensalism, feedback: În comensalism niciuna dintre specii nu pierde. }
    - { text: mutualism, feedback: În mutualism ambele specii câștigă. }
  explanation: Speciile care folosesc aceeași resursă limitată se stânjenesc reciproc.
- id: bio-human-ecology-07
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce s-a înmulțit excesiv gândacul de Colorado după ce a ajuns în Europa?
  answer: a găsit hrană multă și puțini dușmani naturali
  distractors:
    - { text: a găsit mulți prădători specializați, feedback: Prădătorii i-ar fi limitat înmulțirea. }
    - { text: a intrat în mutualism cu cartoful, feedback: Cartoful pierde din această relație. }
    - { text: a devenit producător în noul ecosistem, feedback: Gândacul rămâne un consumator. }
  explanation: Culturile de cartof i-au oferit hrană, iar dușmanii din regiunea lui de origine lipseau.
- id: bio-human-ecology-08
  lessonId: bio-human-ecology
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Folosirea buburuzelor împotriva afidelor dintr-o seră este o metodă de combatere biologică.
  answer: true
  explanation: Combaterea biologică folosește dușmanii naturali ai dăunătorilor și reduce nevoia de pesticide.
- id: bio-human-ecology-09
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce boală se poate răspândi când apele menajere se infiltrează într-o fântână?
  answer: hepatita A
  distractors:
    - { text: gușa endemică, feedback: Gușa endemică este cauzată de lipsa iodului. }
    - { text: emfizemul, feedback: Emfizemul este legat de fumat și de aerul poluat. }
    - { text: cataracta, feedback: Cataracta nu este o boală transmisibilă. }
  explanation: Virusul hepatitei A se elimină prin materiile fecale și poate contamina apa. Este un caz de poluare biologică.
- id: bio-human-ecology-10
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Pășunatul excesiv pe un versant duce la:'
  answer: rărirea vegetației și eroziunea solului
  distractors:
    - { text: afânarea solului și infiltrarea apei, feedback: Copitele animalelor tasează solul. }
    - { text: înmulțirea plantelor preferate de animale, feedback: Tocmai aceste plante dispar primele. }
    - { text: refacerea rapidă a pădurii, feedback: Animalele distrug și puieții. }
  explanation: Plantele nu mai au timp să se refacă, iar solul dezgolit este îndepărtat de apă și de vânt.
- id: bio-human-ecology-11
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un lac este contaminat cu DDT. În care organisme va atinge poluantul cea mai mare concentrație?
  answer: în păsările care mănâncă pești
  distractors:
    - { text: în algele care plutesc în apă, feedback: Producătorii au concentrația cea mai mică din lanț. }
    - { text: în crustaceele care mănâncă alge, feedback: Ele sunt abia la al doilea nivel trofic. }
    - { text: în peștii care mănâncă plancton, feedback: Prădătorii lor concentrează și mai mult poluantul. }
  explanation: DDT-ul se elimină greu. Fiecare consumator adună poluantul din toată hrana, deci concentrația crește spre vârful lanțului trofic.
- id: bio-human-ecology-12
  lessonId: bio-human-ecology
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În 25 de probe dintr-o livadă sunt 400 de insecte. Dintre ele, 80 sunt buburuze, găsite în 10 probe. Care este frecvența buburuzelor, ca indice al prezenței în probe?
  answer: 40%
  distractors:
    - { text: 20%, feedback: Aceasta este abundența relativă. }
    - { text: 60%, feedback: Acesta este procentul probelor fără buburuze. }
    - { text: 10%, feedback: Ai luat numărul probelor drept procent. }
  explanation: 'Împarți numărul probelor în care apare specia la numărul total de probe: $10:25=0{,}4$, adică 40%.'
- id: bio-human-ecology-13
  lessonId: bio-human-ecology
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Ploile duc într-un iaz îngrășăminte minerale de pe câmpurile vecine. Apa se înverzește, iar după câteva săptămâni peștii mor.
    a) Numește fenomenul și tipul de poluare care l-a declanșat.
    b) Explică moartea peștilor.
    c) Propune două măsuri de prevenire.
    d) Precizează trei caracteristici ale unui agroecosistem.
  rubric:
    - { requirement: Numește eutrofizarea și poluarea chimică (câte 1 punct)., maxPoints: 2 }
    - { requirement: 'Leagă înmulțirea algelor, descompunerea lor și scăderea oxigenului (câte 1 punct).', maxPoints: 3 }
    - { requirement: Propune două măsuri potrivite (câte 1 punct)., maxPoints: 2 }
    - { requirement: Precizează trei caracteristici corecte (câte 1 punct)., maxPoints: 3 }
  modelAnswer: |-
    a) Este eutrofizarea, declanșată de poluarea chimică cu nitrați și fosfați.
    b) Algele se înmulțesc excesiv. După ce mor, sunt descompuse de bacterii, care consumă oxigenul din apă. Peștii se asfixiază.
    c) Dozarea corectă a îngrășămintelor și păstrarea unei fâșii de vegetație pe mal.
    d) Are puține specii, are lanțuri trofice scurte și depinde de energia adăugată de om.
  explanation: Scrie fiecare verigă dintre cauză și efect. Peștii mor mai ales din lipsa oxigenului consumat în descompunere.

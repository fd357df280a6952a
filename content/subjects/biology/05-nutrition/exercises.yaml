- id: bio-nutrition-01
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce substanțe consumă o plantă în fotosinteză?
  answer: apă și dioxid de carbon
  distractors:
    - { text: glucoză și oxigen, feedback: Acestea se consumă în respirația aerobă. }
    - { text: apă și oxigen, feedback: Oxigenul este un produs al fotosintezei. }
    - { text: amidon și dioxid de carbon, feedback: Amidonul se formează în urma fotosintezei. }
  explanation: Planta pornește de la substanțe anorganice și, cu energia luminii, produce substanțe organice și oxigen.
- id: bio-nutrition-02
  lessonId: bio-nutrition
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare organism cu modul său de nutriție.
  pairs:
    - { left: mucegaiul de pe pâine, right: saprofită }
    - { left: lupoaia, right: parazită }
    - { left: lichenul galben, right: simbiontă }
    - { left: mătasea-broaștei, right: exclusiv autotrofă }
  explanation: Mucegaiul folosește materie organică nevie, lupoaia ia hrana de la o gazdă, lichenul este o asociere, iar alga face fotosinteză.
- id: bio-nutrition-03
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Prin ce structuri extrage torțelul hrana din planta-gazdă?
  answer: haustori
  distractors:
    - { text: rizoizi, feedback: Rizoizii fixează mușchii de sol. }
    - { text: hife, feedback: 'Hifele aparțin ciupercilor, iar torțelul este o plantă.' }
    - { text: perișori absorbanți, feedback: Perișorii absorbanți iau apa din sol. }
  explanation: Haustorii sunt prelungiri ale plantei parazite, care pătrund până în vasele conducătoare ale gazdei.
- id: bio-nutrition-04
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce proces aparține fazei de lumină a fotosintezei?
  answer: descompunerea moleculelor de apă
  distractors:
    - { text: fixarea dioxidului de carbon, feedback: Fixarea are loc în faza de întuneric. }
    - { text: oxidarea completă a glucozei, feedback: Aceasta are loc în respirația aerobă. }
    - { text: sinteza glucidelor în stromă, feedback: Glucidele se formează în faza de întuneric. }
  explanation: În faza de lumină are loc fotoliza apei, se eliberează oxigen și se formează ATP.
- id: bio-nutrition-05
  lessonId: bio-nutrition
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Oxigenul eliberat în fotosinteză provine din dioxidul de carbon.
  answer: false
  explanation: Oxigenul provine din fotoliza apei. Dioxidul de carbon este folosit la formarea substanțelor organice.
- id: bio-nutrition-06
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce primește ciuperca de la algă într-un lichen?
  answer: substanțe organice
  distractors:
    - { text: săruri minerale, feedback: Ciuperca este cea care le furnizează algei. }
    - { text: pigmenți asimilatori, feedback: Clorofila rămâne în celulele algei. }
    - { text: apă din substrat, feedback: Apa este absorbită și reținută de hife. }
  explanation: Alga face fotosinteză și hrănește ciuperca. În schimb, primește apă, săruri minerale și protecție.
- id: bio-nutrition-07
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce transformare de energie are loc cu ajutorul clorofilei a?
  answer: din luminoasă în chimică
  distractors:
    - { text: din chimică în luminoasă, feedback: Ai inversat sensul transformării. }
    - { text: din termică în chimică, feedback: Căldura nu poate înlocui lumina în fotosinteză. }
    - { text: din chimică în mecanică, feedback: Această transformare are loc în mușchi. }
  explanation: Energia luminii absorbite ajunge în ATP, apoi în substanțele organice produse de plantă.
- id: bio-nutrition-08
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rol au ciupercile saprofite într-o pădure?
  answer: Descompun resturile organismelor moarte.
  distractors:
    - { text: Produc hrană din substanțe anorganice., feedback: Acesta este rolul autotrofelor. }
    - { text: Extrag hrana din țesuturi vii., feedback: Așa se hrănesc parazitele. }
    - { text: Îmbogățesc aerul în oxigen., feedback: Ciupercile nu fac fotosinteză. }
  explanation: Saprofitele mineralizează resturile, astfel că substanțele din ele pot fi folosite din nou de plante.
- id: bio-nutrition-09
  lessonId: bio-nutrition
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Fotosinteza poate fi evidențiată după gazul degajat, numit {{1}}, și după substanța care se albăstrește cu iod, numită {{2}}.
  blanks:
    - { kind: text, value: oxigen, alternatives: [oxigenul, O2, dioxigen] }
    - { kind: text, value: amidon, alternatives: [amidonul] }
  explanation: Oxigenul se vede sub formă de bule la plantele acvatice. Amidonul se pune în evidență în frunza decolorată și tratată cu iod.
- id: bio-nutrition-10
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este vâscul numit plantă semiparazită?
  answer: Ia sevă brută, dar face fotosinteză.
  distractors:
    - { text: Ia sevă elaborată și nu are clorofilă., feedback: Așa se hrănește o plantă complet parazită. }
    - { text: Trăiește pe gazdă doar jumătate de an., feedback: Vâscul rămâne fixat pe arbore ani la rând. }
    - { text: 'Ia apă, dar hrănește în schimb gazda.', feedback: Arborele nu are niciun folos de pe urma vâscului. }
  explanation: Vâscul depinde de gazdă pentru apă și săruri minerale, dar are frunze verzi și produce substanțe organice.
- id: bio-nutrition-11
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O ramură de *Elodea*, bine luminată, nu degajă bule într-o apă fiartă și apoi răcită. Ce îi lipsește pentru fotosinteză?
  answer: dioxidul de carbon
  distractors:
    - { text: oxigenul dizolvat, feedback: 'Oxigenul este produs, nu consumat, în fotosinteză.' }
    - { text: glucoza dizolvată, feedback: Planta își produce singură glucoza. }
    - { text: pigmentul asimilator, feedback: Apa răcită nu distruge clorofila din plantă. }
  explanation: Fierberea îndepărtează gazele dizolvate. Fără dioxid de carbon, fotosinteza se oprește.
- id: bio-nutrition-12
  lessonId: bio-nutrition
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: După două zile la întuneric, o frunză este acoperită parțial cu staniol și luminată câteva ore. Apoi este decolorată și tratată cu iod. Ce se albăstrește?
  answer: doar zona rămasă descoperită
  distractors:
    - { text: doar zona acoperită cu staniol, feedback: Faza de întuneric nu poate continua fără produșii fazei de lumină. }
    - { text: întreaga suprafață a frunzei, feedback: Amidonul vechi s-a consumat în cele două zile. }
    - { text: doar nervurile și pețiolul, feedback: Amidonul se formează în țesutul asimilator luminat. }
  explanation: Iodul colorează amidonul, care s-a format numai acolo unde a ajuns lumina.
- id: bio-digestion-01
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care organ al unui mamifer este o glandă anexă a tubului digestiv?
  answer: ficatul
  distractors:
    - { text: stomacul, feedback: 'Stomacul are glande, dar este un segment al tubului digestiv.' }
    - { text: splina, feedback: Splina nu produce sucuri digestive. }
    - { text: duodenul, feedback: Duodenul este prima parte a intestinului subțire. }
  explanation: Glandele anexe sunt glandele salivare, ficatul și pancreasul. Ele își varsă secrețiile în tubul digestiv.
- id: bio-digestion-02
  lessonId: bio-digestion
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: La mamifere, digestia completă a proteinelor dă molecule numite {{1}}, iar cea a amidonului dă monozaharida numită {{2}}.
  blanks:
    - { kind: text, value: aminoacizi, alternatives: [aminoacizii, aminoacid] }
    - { kind: text, value: glucoză }
  explanation: Enzimele desfac moleculele mari în unitățile din care sunt construite. Abia aceste molecule mici pot fi absorbite.
- id: bio-digestion-03
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce segment al tubului digestiv al mamiferelor se varsă sucul pancreatic?
  answer: în duoden
  distractors:
    - { text: în stomac, feedback: În stomac se secretă sucul gastric. }
    - { text: în cecum, feedback: Cecumul aparține intestinului gros. }
    - { text: în esofag, feedback: Esofagul doar conduce bolul alimentar. }
  explanation: Sucul pancreatic și bila ajung în duoden, prima porțiune a intestinului subțire.
- id: bio-digestion-04
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum ajută bila la digestia hranei unui mamifer?
  answer: Împarte grăsimile în picături fine.
  distractors:
    - { text: Descompune grăsimile cu o lipază proprie., feedback: Bila nu conține enzime digestive. }
    - { text: Transformă pepsinogenul în pepsină., feedback: Acesta este rolul acidului clorhidric. }
    - { text: Desface amidonul în maltoză., feedback: Acesta este rolul amilazelor. }
  explanation: Sărurile biliare emulsionează grăsimile și măresc astfel suprafața pe care acționează lipaza.
- id: bio-digestion-05
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care cameră a stomacului rumegătoarelor secretă suc gastric?
  answer: cheagul
  distractors:
    - { text: ierbarul, feedback: În ierbar acționează microorganismele simbionte. }
    - { text: ciurul, feedback: Ciurul ajută la trimiterea hranei înapoi în gură. }
    - { text: foiosul, feedback: În foios se absoarbe mai ales apă. }
  explanation: Cheagul este stomacul propriu-zis, singura dintre cele patru camere care are glande gastrice.
- id: bio-digestion-06
  lessonId: bio-digestion
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare boală digestivă cu descrierea care o definește.
  pairs:
    - { left: gastrită, right: inflamația mucoasei stomacului }
    - { left: ulcer, right: rană adâncă în peretele duodenului }
    - { left: hepatită virală, right: inflamația ficatului }
    - { left: toxiinfecție alimentară, right: diaree și febră după consumul de ouă contaminate }
  explanation: Gastrita și hepatita sunt inflamații ale unor organe diferite. Ulcerul este o rană, iar toxiinfecția apare după consumul unui aliment contaminat.
- id: bio-digestion-07
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce particularitate a intestinului subțire al mamiferelor favorizează absorbția?
  answer: suprafața mărită prin vilozități și microvili
  distractors:
    - { text: epiteliul format din multe straturi, feedback: Epiteliul intestinal are un singur strat. }
    - { text: mucoasa lipsită de vase de sânge, feedback: Mucoasa este bogat vascularizată. }
    - { text: secreția bogată de acid clorhidric, feedback: Acidul clorhidric este secretat în stomac. }
  explanation: Cu cât suprafața de contact este mai mare, cu atât trec mai multe nutrimente în sânge și în limfă.
- id: bio-digestion-08
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un mamifer are incisivi cu creștere continuă și nu are canini. Care poate fi acesta?
  answer: veverița
  distractors:
    - { text: vulpea, feedback: Vulpea are canini bine dezvoltați. }
    - { text: mistrețul, feedback: Colții mistrețului sunt canini. }
    - { text: ursul brun, feedback: Ursul are toate tipurile de dinți. }
  explanation: La rozătoare, incisivii se tocesc prin roadere și cresc toată viața, iar caninii lipsesc.
- id: bio-digestion-09
  lessonId: bio-digestion
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Digestia din stomacul unui mamifer este extracelulară.
  answer: true
  explanation: Enzimele sunt eliminate din celulele glandulare și acționează în cavitatea stomacului, deci în afara celulelor.
- id: bio-digestion-10
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce măsură previne transmiterea hepatitei virale A?
  answer: spălarea mâinilor înainte de masă
  distractors:
    - { text: administrarea preventivă de antibiotice, feedback: Antibioticele nu acționează asupra virusurilor. }
    - { text: evitarea mâncărurilor condimentate, feedback: Condimentele nu transmit virusul. }
    - { text: mestecarea îndelungată a hranei, feedback: Mestecarea nu distruge virusul. }
  explanation: Virusul hepatitei A ajunge în organism prin mâini, apă și alimente contaminate. Igiena și vaccinarea previn boala.
- id: bio-digestion-11
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Patru eprubete cu albuș de ou fiert sunt ținute la 37 °C. Cu ce amestec va fi digerat cel mai repede albușul?
  answer: pepsină și acid clorhidric diluat
  distractors:
    - { text: pepsină și soluție bazică, feedback: Pepsina este activă doar în mediu acid. }
    - { text: amilază și acid clorhidric diluat, feedback: Amilaza nu acționează asupra proteinelor. }
    - { text: lipază și săruri biliare, feedback: Acest amestec acționează asupra grăsimilor. }
  explanation: Albușul conține proteine. Ele sunt descompuse de pepsină, care are nevoie de mediu acid.
- id: bio-digestion-12
  lessonId: bio-digestion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un tratament distruge microorganismele simbionte din tubul digestiv al unei vaci. Ce substanță nu va mai putea fi digerată?
  answer: celuloza
  distractors:
    - { text: amidonul, feedback: Vaca produce amilază pancreatică. }
    - { text: maltoza, feedback: Maltaza este produsă de mucoasa intestinală. }
    - { text: albumina, feedback: Proteinele sunt digerate de enzimele proprii ale animalului. }
  explanation: Mamiferele nu produc enzime pentru celuloză. Aceasta este descompusă numai de microorganisme, mai ales în ierbar.
- id: bio-digestion-13
  lessonId: bio-digestion
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „Digestia intestinală la mamifere”. Construiește un text coerent, de cel mult trei-patru fraze, în care să folosești corect și în corelație aceste șase noțiuni:
    **duoden, bilă, emulsionare, suc pancreatic, nutrimente, vilozități intestinale**.
  rubric:
    - { requirement: 'Prezintă duodenul ca loc de vărsare a secrețiilor și sucul pancreatic ca sursă de enzime (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Leagă bila de emulsionarea grăsimilor (câte 1 punct pentru fiecare noțiune).', maxPoints: 2 }
    - { requirement: 'Arată că nutrimentele se absorb prin vilozitățile intestinale (câte 1 punct pentru fiecare noțiune).', maxPoints: 2 }
    - { requirement: 'Textul este coerent, are cel mult patru fraze și leagă corect noțiunile.', maxPoints: 4 }
  modelAnswer: Chimul gastric ajunge în **duoden**, unde se amestecă cu secrețiile ficatului și ale pancreasului. **Bila** realizează **emulsionarea** grăsimilor, iar **sucul pancreatic** aduce enzime pentru glucide, lipide și proteine. După acțiunea enzimelor intestinale rezultă **nutrimente**, care trec în sânge și în limfă prin **vilozitățile intestinale**.
  explanation: Urmează ordinea procesului, de la locul digestiei la secreții și apoi la absorbție. O noțiune doar menționată, fără legătură cu celelalte, nu arată că ai înțeles-o.

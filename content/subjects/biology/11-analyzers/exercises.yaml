- id: bio-human-vision-01
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Segmentul central al analizatorului vizual se află în lobul:'
  answer: occipital
  distractors:
    - { text: temporal, feedback: În lobul temporal se formează senzația auditivă. }
    - { text: parietal, feedback: În lobul parietal se proiectează sensibilitatea cutanată. }
    - { text: frontal, feedback: În lobul frontal este aria motorie principală. }
  explanation: Calea optică se termină în scoarța lobului occipital, unde apare senzația vizuală.
- id: bio-human-vision-02
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Celulele cu bastonașe din retina omului:'
  answer: conțin pigmentul rodopsină
  distractors:
    - { text: asigură deosebirea culorilor, feedback: Culorile sunt deosebite cu ajutorul conurilor. }
    - { text: predomină în foveea centralis, feedback: Foveea conține conuri. }
    - { text: formează fibrele nervului optic, feedback: Nervul optic este format din axonii neuronilor multipolari. }
  explanation: Bastonașele conțin rodopsină, sunt foarte sensibile la lumină și asigură vederea nocturnă.
- id: bio-human-vision-03
  lessonId: bio-human-vision
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Tunica externă a globului ocular are o parte transparentă, numită {{1}}, și una opacă, numită {{2}}.
  blanks:
    - { kind: text, value: cornee, alternatives: [corneea] }
    - { kind: text, value: sclerotică, alternatives: [scleră] }
  explanation: Corneea lasă lumina să intre și o refractă, iar sclerotica protejează globul ocular.
- id: bio-human-vision-04
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Imaginea formată pe retina unui ochi emetrop este:'
  answer: reală, mai mică și răsturnată
  distractors:
    - { text: 'reală, mai mică și dreaptă', feedback: Sistemul optic al ochiului răstoarnă imaginea. }
    - { text: 'virtuală, mai mică și răsturnată', feedback: O imagine prinsă pe retină este reală. }
    - { text: 'virtuală, mai mare și dreaptă', feedback: Aceasta este imaginea dată de o lupă. }
  explanation: Mediile transparente lucrează ca o lentilă convergentă, care proiectează pe retină o imagine micșorată și răsturnată.
- id: bio-human-vision-05
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rol are segmentul periferic al unui analizator?
  answer: transformă stimulul în impuls nervos
  distractors:
    - { text: transformă impulsul nervos în senzație, feedback: Senzația apare în segmentul central. }
    - { text: conduce impulsul nervos la scoarță, feedback: Acesta este rolul segmentului intermediar. }
    - { text: transmite comanda motorie la efector, feedback: Căile motorii nu fac parte din analizator. }
  explanation: Segmentul periferic este receptorul, specializat pentru o anumită formă de energie.
- id: bio-human-vision-06
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Într-un ochi cu axul prea scurt, focarul razelor paralele este înapoia retinei. Defectul și corecția sunt:'
  answer: hipermetropie, lentile convergente
  distractors:
    - { text: 'hipermetropie, lentile divergente', feedback: O lentilă divergentă ar îndepărta și mai mult focarul. }
    - { text: 'miopie, lentile convergente', feedback: În miopie focarul este înaintea retinei. }
    - { text: 'miopie, lentile divergente', feedback: Aceasta este situația ochiului cu axul prea lung. }
  explanation: Ochiul hipermetrop are nevoie de mai multă convergență, pentru ca focarul să fie adus pe retină.
- id: bio-human-vision-07
  lessonId: bio-human-vision
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare afecțiune a ochiului uman cu modificarea caracteristică.
  pairs:
    - { left: cataractă, right: opacifierea cristalinului }
    - { left: glaucom, right: creșterea presiunii intraoculare }
    - { left: astigmatism, right: curbura neuniformă a corneei }
    - { left: prezbitism, right: scăderea elasticității cristalinului }
  explanation: Cataracta schimbă transparența cristalinului, iar prezbitismul, elasticitatea lui. Glaucomul ține de drenarea umorii apoase, iar astigmatismul, de forma corneei.
- id: bio-human-vision-08
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care măsură previne transmiterea conjunctivitei infecțioase?
  answer: folosirea unui prosop personal
  distractors:
    - { text: măsurarea presiunii intraoculare, feedback: Aceasta ajută la depistarea glaucomului. }
    - { text: purtarea unor lentile cilindrice, feedback: Acestea corectează astigmatismul. }
    - { text: păstrarea distanței față de ecran, feedback: Distanța reduce efortul de acomodare și nu oprește microbii. }
  explanation: Microbii ajung pe conjunctivă prin mâini și obiecte contaminate, de aceea contează igiena personală.
- id: bio-human-vision-09
  lessonId: bio-human-vision
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Acuitatea vizuală este maximă în locul prin care nervul optic părăsește globul ocular.
  answer: false
  explanation: Acolo este pata oarbă, fără fotoreceptori. Acuitatea este maximă în **foveea centralis**.
- id: bio-human-vision-10
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce slăbește vederea în amurg atunci când lipsește vitamina A?
  answer: rodopsina se reface insuficient
  distractors:
    - { text: cristalinul se bombează insuficient, feedback: Acomodarea nu depinde de vitamina A. }
    - { text: umoarea apoasă se drenează greu, feedback: Drenarea dificilă duce la glaucom. }
    - { text: pupila rămâne permanent dilatată, feedback: Diametrul pupilei este reglat pe cale nervoasă. }
  explanation: Pigmentul bastonașelor conține un derivat al vitaminei A. Fără el, sensibilitatea la lumină slabă scade.
- id: bio-human-vision-11
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Îți muți privirea de la un munte la telefon. Ce se întâmplă cu ligamentul suspensor și cu cristalinul?
  answer: ligamentul se relaxează, cristalinul se bombează
  distractors:
    - { text: 'ligamentul se întinde, cristalinul se bombează', feedback: Ligamentul întins aplatizează cristalinul. }
    - { text: 'ligamentul se relaxează, cristalinul se aplatizează', feedback: Cristalinul eliberat de tensiune se bombează. }
    - { text: 'ligamentul se întinde, cristalinul se aplatizează', feedback: Așa se întâmplă când privești departe. }
  explanation: Contracția fibrelor circulare ale mușchiului ciliar slăbește ligamentul. Cristalinul, elastic, se bombează și refractă mai puternic.
- id: bio-human-vision-12
  lessonId: bio-human-vision
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În ce ordine trece semnalul de la fotoreceptori spre scoarța cerebrală?
  answer: neuron bipolar, neuron multipolar, corp geniculat lateral
  distractors:
    - { text: 'neuron multipolar, neuron bipolar, corp geniculat lateral', feedback: Primul neuron al căii este cel bipolar. }
    - { text: 'neuron bipolar, neuron multipolar, corp geniculat medial', feedback: Corpul geniculat medial aparține căii auditive. }
    - { text: 'neuron bipolar, corp geniculat lateral, neuron multipolar retinian', feedback: Primii doi neuroni se află amândoi în retină. }
  explanation: Axonii neuronilor multipolari formează nervul optic și ajung la al treilea neuron, în corpul geniculat lateral.
- id: bio-human-ear-skin-01
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'La om, organul Corti este așezat pe:'
  answer: membrana bazilară
  distractors:
    - { text: membrana timpanică, feedback: Timpanul separă urechea externă de cea medie. }
    - { text: membrana otolitică, feedback: Aceasta aparține maculelor vestibulare. }
    - { text: membrana tectoria, feedback: Membrana tectoria se află deasupra cililor. }
  explanation: Organul Corti stă pe membrana bazilară, în canalul cohlear, și vibrează odată cu ea.
- id: bio-human-ear-skin-02
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Stimulii dureroși de la nivelul pielii omului sunt recepționați de:'
  answer: terminațiile nervoase libere
  distractors:
    - { text: corpusculii Vater-Pacini, feedback: Aceștia detectează presiunea și vibrațiile. }
    - { text: corpusculii Meissner, feedback: Aceștia detectează atingerea fină. }
    - { text: discurile Merkel, feedback: Acestea sunt receptori tactili. }
  explanation: Terminațiile nervoase libere răspund la stimulii care pot leza țesuturile.
- id: bio-human-ear-skin-03
  lessonId: bio-human-ear-skin
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Labirintul membranos al urechii interne conține endolimfă.
  answer: true
  explanation: Endolimfa este în interiorul labirintului membranos, iar perilimfa, între acesta și labirintul osos.
- id: bio-human-ear-skin-04
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Herpesul este:'
  answer: o infecție virală, cu vezicule grupate
  distractors:
    - { text: 'o infecție bacteriană, cu vezicule grupate', feedback: Agentul herpesului este un virus. }
    - { text: 'o infecție cu ciuperci, cu piele descuamată', feedback: Aceasta este o micoză. }
    - { text: 'o reacție alergică, cu mâncărime intensă', feedback: Herpesul este o boală contagioasă. }
  explanation: Virusul herpetic se transmite prin contact direct și produce vezicule, adesea pe buze.
- id: bio-human-ear-skin-05
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'O balerină începe o piruetă. Rotația capului este detectată în primul rând de:'
  answer: crestele ampulare
  distractors:
    - { text: maculele din saculă, feedback: Maculele detectează gravitația și accelerația liniară. }
    - { text: celulele organului Corti, feedback: Acestea sunt receptori auditivi. }
    - { text: oscioarele urechii medii, feedback: Oscioarele transmit vibrațiile sonore. }
  explanation: Rotația deplasează endolimfa față de pereții canalelor semicirculare și stimulează crestele ampulare.
- id: bio-human-ear-skin-06
  lessonId: bio-human-ear-skin
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Senzația auditivă se formează în lobul {{1}}, iar senzația tactilă, în lobul {{2}}.
  blanks:
    - { kind: text, value: temporal }
    - { kind: text, value: parietal }
  explanation: Aria auditivă este în girul temporal superior, iar aria sensibilității cutanate, în girul postcentral al lobului parietal.
- id: bio-human-ear-skin-07
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Un copil face otită medie după o faringită. Microbii au ajuns în ureche prin:'
  answer: trompa lui Eustachio
  distractors:
    - { text: conductul auditiv extern, feedback: Acesta nu comunică cu faringele. }
    - { text: canalele semicirculare, feedback: Acestea sunt în urechea internă. }
    - { text: fereastra ovală, feedback: Aceasta se află între urechea medie și cea internă. }
  explanation: Trompa lui Eustachio leagă faringele de urechea medie, deci poate fi și o cale de infecție.
- id: bio-human-ear-skin-08
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Primul neuron al căii vestibulare are corpul în:'
  answer: ganglionul Scarpa
  distractors:
    - { text: ganglionul Corti, feedback: Acolo este primul neuron al căii auditive. }
    - { text: ganglionul spinal, feedback: Acolo începe calea sensibilității trunchiului și a membrelor. }
    - { text: nucleii vestibulari, feedback: Acolo este al doilea neuron al căii. }
  explanation: Neuronii din ganglionul Scarpa preiau semnalul de la macule și de la creste și îl duc la nucleii vestibulari.
- id: bio-human-ear-skin-09
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce deosebești două atingeri apropiate pe vârful degetului, dar nu și pe spate?
  answer: degetul are o densitate mai mare de receptori
  distractors:
    - { text: degetul are un hipoderm mult mai gros, feedback: Grăsimea nu crește acuitatea tactilă. }
    - { text: pielea spatelui nu are receptori tactili, feedback: 'Receptorii există și acolo, dar sunt mai rari.' }
    - { text: spatele nu are proiecție în scoarță, feedback: Toată pielea are proiecție corticală. }
  explanation: Unde densitatea receptorilor este mare, două puncte apropiate stimulează receptori diferiți și sunt percepute separat.
- id: bio-human-ear-skin-10
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Distrugerea celulelor receptoare de la baza melcului afectează mai ales perceperea:'
  answer: sunetelor cu frecvență înaltă
  distractors:
    - { text: sunetelor cu frecvență joasă, feedback: Acestea sunt recepționate spre vârful melcului. }
    - { text: accelerațiilor liniare, feedback: Acestea sunt detectate în utriculă și saculă. }
    - { text: mișcărilor de rotație, feedback: Acestea sunt detectate în canalele semicirculare. }
  explanation: Fiecare zonă a membranei bazilare răspunde la anumite frecvențe. Baza răspunde la cele înalte.
- id: bio-human-ear-skin-11
  lessonId: bio-human-ear-skin
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un pacient, scărița nu se mai poate mișca. Ce proces este afectat direct?
  answer: transmiterea vibrațiilor la fereastra ovală
  distractors:
    - { text: conducerea undelor sonore până la timpan, feedback: Aceasta se face prin urechea externă. }
    - { text: egalizarea presiunii pe fețele timpanului, feedback: Acesta este rolul trompei lui Eustachio. }
    - { text: conducerea impulsurilor prin nervul cohlear, feedback: Nervul rămâne capabil să conducă impulsuri. }
  explanation: Scărița se sprijină pe fereastra ovală și pune în mișcare perilimfa. Blocarea ei scade auzul, deși receptorii sunt sănătoși.
- id: bio-human-ear-skin-12
  lessonId: bio-human-ear-skin
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Urechea conține receptorii a doi analizatori.
    a) Numește cele trei segmente ale analizatorului auditiv și precizează câte o structură din fiecare.
    b) Explică de ce o leziune a urechii interne poate produce și surditate, și amețeli.
    c) Precizează o cauză și o manifestare a otitei.
  rubric:
    - { requirement: 'Numește segmentele periferic, intermediar și central (câte 1 punct).', maxPoints: 3 }
    - { requirement: Asociază fiecărui segment o structură corectă (câte 1 punct)., maxPoints: 3 }
    - { requirement: Explică prin prezența receptorilor auditivi și a celor vestibulari în urechea internă., maxPoints: 2 }
    - { requirement: Precizează o cauză și o manifestare a otitei (câte 1 punct)., maxPoints: 2 }
  modelAnswer: |-
    a) Periferic: celulele auditive din organul Corti. Intermediar: nervul cohlear. Central: aria auditivă din lobul temporal.
    b) Urechea internă conține atât organul Corti, cât și maculele și crestele ampulare. O leziune poate afecta deci și auzul, și echilibrul.
    c) Cauză: o infecție bacteriană. Manifestare: durerea de ureche.
  explanation: La „numește” și „precizează” ajunge un răspuns scurt. La „explică” trebuie să legi structura afectată de funcția ei.

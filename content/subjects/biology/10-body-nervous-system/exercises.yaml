- id: bio-human-body-01
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'La om, în cavitatea pelviană se află:'
  answer: vezica urinară
  distractors:
    - { text: vezica biliară, feedback: 'Vezica biliară este sub ficat, în abdomen.' }
    - { text: splina, feedback: Splina este în hipocondrul stâng. }
    - { text: pancreasul, feedback: Pancreasul este în spatele stomacului. }
  explanation: Pelvisul adăpostește vezica urinară, rectul și organe genitale interne.
- id: bio-human-body-02
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Planul simetriei bilaterale a corpului uman este cel:'
  answer: mediosagital
  distractors:
    - { text: frontal, feedback: Partea anterioară nu este simetrică cu cea posterioară. }
    - { text: transversal, feedback: Acesta este planul metameriei. }
    - { text: oblic, feedback: Un plan oblic nu dă două jumătăți simetrice. }
  explanation: Planul mediosagital trece prin mijlocul corpului și separă jumătatea dreaptă de cea stângă.
- id: bio-human-body-03
  lessonId: bio-human-body
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Segmentul membrului inferior dintre șold și genunchi se numește {{1}}, iar cel dintre genunchi și gleznă se numește {{2}}.
  blanks:
    - { kind: text, value: coapsă, alternatives: [coapsa] }
    - { kind: text, value: gambă, alternatives: [gamba] }
  explanation: Partea liberă a membrului inferior cuprinde, dinspre centură, coapsa, gamba și piciorul.
- id: bio-human-body-04
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'La funcțiile de nutriție ale omului participă sistemul:'
  answer: excretor
  distractors:
    - { text: osos, feedback: Sistemul osos ține de funcțiile de relație. }
    - { text: reproducător, feedback: Reproducerea este o funcție fundamentală separată. }
    - { text: nervos somatic, feedback: Acesta realizează funcții de relație. }
  explanation: Funcțiile de nutriție sunt digestia, circulația, respirația și excreția.
- id: bio-human-body-05
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Față de cot, încheietura mâinii este situată:'
  answer: distal
  distractors:
    - { text: proximal, feedback: Proximal înseamnă mai aproape de centură. }
    - { text: cranial, feedback: Cranial înseamnă mai aproape de cap. }
    - { text: plantar, feedback: Plantar se referă la talpă. }
  explanation: Încheietura mâinii este mai departe de centura scapulară decât cotul, deci este distală.
- id: bio-human-body-06
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Axul sagital al corpului are polii:'
  answer: anterior și posterior
  distractors:
    - { text: cranial și caudal, feedback: Aceștia sunt polii axului longitudinal. }
    - { text: stâng și drept, feedback: Aceștia sunt polii axului transversal. }
    - { text: superficial și profund, feedback: Acești termeni arată depărtarea de suprafața corpului. }
  explanation: Axul sagital este axul grosimii și străbate corpul din față spre spate.
- id: bio-human-body-07
  lessonId: bio-human-body
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Mușchiul diafragm separă cavitatea abdominală de cavitatea pelviană.
  answer: false
  explanation: Diafragmul separă cavitatea abdominală de cea **toracică**. Abdomenul se continuă direct cu pelvisul.
- id: bio-human-body-08
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce regiune a abdomenului se află cea mai mare parte a ficatului?
  answer: în hipocondrul drept
  distractors:
    - { text: în hipocondrul stâng, feedback: Acolo se află splina. }
    - { text: în hipogastru, feedback: Hipogastrul este în etajul inferior. }
    - { text: în regiunea ombilicală, feedback: Acolo sunt anse ale intestinului subțire. }
  explanation: Ficatul stă imediat sub diafragm, în partea dreaptă a etajului abdominal superior.
- id: bio-human-body-09
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care raport anatomic al inimii este corect?
  answer: este medială față de plămâni
  distractors:
    - { text: este inferioară față de diafragm, feedback: Inima stă deasupra diafragmului. }
    - { text: este anterioară față de stern, feedback: Inima este în spatele sternului. }
    - { text: este dorsală față de coloană, feedback: Coloana vertebrală este în spatele inimii. }
  explanation: Inima este în mediastin, între plămâni, deci mai aproape decât ei de planul mediosagital.
- id: bio-human-body-10
  lessonId: bio-human-body
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare termen de orientare anatomică cu sinonimul lui.
  pairs:
    - { left: ventral, right: anterior }
    - { left: dorsal, right: posterior }
    - { left: caudal, right: inferior }
    - { left: volar, right: palmar }
  explanation: Omul stă vertical, deci abdomenul este în față, spatele în urmă, iar polul caudal în jos. Volar se referă la palmă.
- id: bio-human-body-11
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Planul care trece prin axele longitudinal și transversal separă:'
  answer: partea ventrală de cea dorsală
  distractors:
    - { text: partea cranială de cea caudală, feedback: Planul transversal nu conține axul longitudinal. }
    - { text: partea dreaptă de cea stângă, feedback: Planul sagital nu conține axul transversal. }
    - { text: partea medială de cea laterală, feedback: Aceste părți sunt separate de un plan sagital. }
  explanation: Axele lungimii și lățimii determină planul frontal, paralel cu fruntea.
- id: bio-human-body-12
  lessonId: bio-human-body
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'În poziție anatomică, degetul mare al mâinii este, față de degetul mic:'
  answer: lateral
  distractors:
    - { text: medial, feedback: Ar fi medial dacă palma ar privi înapoi. }
    - { text: posterior, feedback: Degetele sunt alăturate pe direcția lățimii corpului. }
    - { text: profund, feedback: Profund arată depărtarea de suprafața corpului. }
  explanation: Cu palmele înainte, degetul mare este mai departe de planul mediosagital decât degetul mic.
- id: bio-human-somatic-system-01
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Aparține sistemului nervos periferic al omului:'
  answer: ganglionul spinal
  distractors:
    - { text: măduva spinării, feedback: Măduva face parte din sistemul nervos central. }
    - { text: trunchiul cerebral, feedback: Trunchiul cerebral este parte a encefalului. }
    - { text: talamusul, feedback: Talamusul aparține diencefalului. }
  explanation: Sistemul nervos periferic este format din nervi și ganglioni nervoși.
- id: bio-human-somatic-system-02
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Este un reflex spinal monosinaptic:'
  answer: reflexul ahilian
  distractors:
    - { text: reflexul de flexie, feedback: Reflexul de flexie are și neuroni intercalari. }
    - { text: reflexul de tuse, feedback: Tusea are centrul în bulb. }
    - { text: reflexul de clipire, feedback: Clipitul are centrul în punte. }
  explanation: Reflexele miotatice, ca cel ahilian și cel rotulian, au doi neuroni și o singură sinapsă în măduvă.
- id: bio-human-somatic-system-03
  lessonId: bio-human-somatic-system
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Funcția reflexă a măduvei este realizată de substanța {{1}}, iar funcția de conducere, de substanța {{2}}.
  blanks:
    - { kind: text, value: cenușie }
    - { kind: text, value: albă }
  explanation: Substanța cenușie conține centrii nervoși, iar substanța albă, fasciculele de axoni.
- id: bio-human-somatic-system-04
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Corpul neuronului motor din arcul reflexului rotulian se află în:'
  answer: cornul medular anterior
  distractors:
    - { text: cornul medular posterior, feedback: Cornul posterior conține neuroni senzitivi. }
    - { text: cornul medular lateral, feedback: Cornul lateral conține neuroni vegetativi. }
    - { text: ganglionul spinal, feedback: Acolo este corpul neuronului senzitiv. }
  explanation: Neuronii somatomotori sunt în coarnele anterioare, iar axonii lor ies prin rădăcinile anterioare.
- id: bio-human-somatic-system-05
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Al treilea neuron al căii sensibilității termice se află în:'
  answer: talamus
  distractors:
    - { text: bulb, feedback: În bulb este al doilea neuron al căilor spinobulbare. }
    - { text: măduvă, feedback: În măduvă este al doilea neuron al acestei căi. }
    - { text: cerebel, feedback: Cerebelul primește sensibilitatea proprioceptivă inconștientă. }
  explanation: Cei trei neuroni sunt în ganglionul spinal, în cornul posterior și în talamus.
- id: bio-human-somatic-system-06
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Hotărăști să apeși o tastă. Comanda voluntară coboară prin fasciculele:'
  answer: corticospinale
  distractors:
    - { text: vestibulospinale, feedback: Acestea reglează involuntar postura. }
    - { text: spinobulbare, feedback: Acestea sunt căi ascendente. }
    - { text: spinotalamice, feedback: Acestea conduc sensibilitatea spre talamus. }
  explanation: Motricitatea voluntară este condusă de căile piramidale, de la scoarță la măduvă.
- id: bio-human-somatic-system-07
  lessonId: bio-human-somatic-system
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare fascicul medular cu ceea ce conduce.
  pairs:
    - { left: spinotalamic lateral, right: sensibilitatea dureroasă }
    - { left: spinotalamic anterior, right: sensibilitatea tactilă grosieră }
    - { left: spinocerebelos, right: sensibilitatea proprioceptivă inconștientă }
    - { left: rubrospinal, right: comenzi motorii involuntare }
  explanation: Numele arată originea și destinația. Fasciculele care încep cu „spino-” urcă, iar cele care se termină în „-spinal” coboară.
- id: bio-human-somatic-system-08
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Spre deosebire de arcul reflexului miotatic, arcul reflexului nociceptiv cuprinde:'
  answer: neuroni intercalari
  distractors:
    - { text: neuroni senzitivi, feedback: Ambele arcuri au o cale aferentă. }
    - { text: neuroni motori, feedback: Ambele arcuri au o cale eferentă. }
    - { text: mușchi scheletici, feedback: Ambele reflexe sunt somatice și au acești efectori. }
  explanation: Reflexul nociceptiv este polisinaptic, deoarece între neuronul senzitiv și cel motor se află neuroni intercalari.
- id: bio-human-somatic-system-09
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Reflexele condiționate ale omului:'
  answer: se închid în scoarța cerebrală
  distractors:
    - { text: sunt prezente de la naștere, feedback: Înnăscute sunt reflexele necondiționate. }
    - { text: sunt identice la toți oamenii, feedback: Ele depind de experiența fiecăruia. }
    - { text: se transmit la descendenți, feedback: Reflexele învățate nu se moștenesc. }
  explanation: Reflexele condiționate se formează prin învățare, la nivel cortical, și se pot stinge.
- id: bio-human-somatic-system-10
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Receptorii care declanșează reflexul rotulian sunt:'
  answer: fusurile neuromusculare
  distractors:
    - { text: corpusculii tactili din piele, feedback: Atingerea pielii nu declanșează acest reflex. }
    - { text: terminațiile pentru durere, feedback: Acestea declanșează reflexe de apărare. }
    - { text: plăcile motorii, feedback: Placa motorie este sinapsa dintre neuron și mușchi. }
  explanation: Lovirea tendonului întinde cvadricepsul, iar fusurile neuromusculare detectează întinderea.
- id: bio-human-somatic-system-11
  lessonId: bio-human-somatic-system
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce se pierde într-un membru dacă sunt secționate numai rădăcinile posterioare ale nervilor lui spinali?
  answer: sensibilitatea și reflexele miotatice
  distractors:
    - { text: numai sensibilitatea conștientă, feedback: Fără cale aferentă se întrerupe și arcul reflex. }
    - { text: numai comanda mișcărilor voluntare, feedback: Comenzile ies prin rădăcinile anterioare. }
    - { text: comanda voluntară și secreția sudorii, feedback: Fibrele eferente trec prin rădăcinile anterioare. }
  explanation: Rădăcina posterioară este senzitivă. Impulsurile de la receptori nu mai ajung nici la centrii reflecși, nici la scoarță.
- id: bio-human-somatic-system-12
  lessonId: bio-human-somatic-system
  type: trueFalse
  difficulty: 3
  points: 2
  prompt: O leziune a ariei motorii din emisfera stângă afectează mișcările voluntare ale mâinii drepte.
  answer: true
  explanation: Căile piramidale se încrucișează, deci fiecare emisferă comandă membrele de partea opusă.
- id: bio-human-autonomic-system-01
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Este efector al unui reflex vegetativ:'
  answer: miocardul
  distractors:
    - { text: bicepsul, feedback: Bicepsul este un efector somatic. }
    - { text: nervul vag, feedback: Un nerv este o cale de conducere. }
    - { text: bulbul rahidian, feedback: Bulbul conține centri nervoși. }
  explanation: Efectorii vegetativi sunt miocardul, mușchii netezi și glandele.
- id: bio-human-autonomic-system-02
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'O cauză frecventă a hemoragiei cerebrale este:'
  answer: hipertensiunea arterială
  distractors:
    - { text: tulburarea vorbirii, feedback: Aceasta este o manifestare a bolii. }
    - { text: paralizia membrelor, feedback: Paralizia este o urmare a leziunii. }
    - { text: lipsa iodului din hrană, feedback: Lipsa iodului afectează tiroida. }
  explanation: Presiunea mare a sângelui slăbește peretele vaselor cerebrale și îl poate rupe.
- id: bio-human-autonomic-system-03
  lessonId: bio-human-autonomic-system
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Calea eferentă a unui reflex vegetativ cuprinde, de regulă, doi neuroni.
  answer: true
  explanation: Neuronul preganglionar face sinapsă cu cel postganglionar într-un ganglion vegetativ.
- id: bio-human-autonomic-system-04
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Stimularea simpaticului produce:'
  answer: dilatarea bronhiilor
  distractors:
    - { text: micșorarea pupilei, feedback: Mioza este un efect parasimpatic. }
    - { text: rărirea bătăilor inimii, feedback: Simpaticul accelerează inima. }
    - { text: golirea vezicii urinare, feedback: Simpaticul relaxează peretele vezicii. }
  explanation: Simpaticul pregătește corpul pentru efort, când plămânii au nevoie de mai mult aer.
- id: bio-human-autonomic-system-05
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Centrii parasimpatici se află în:'
  answer: trunchiul cerebral și măduva sacrală
  distractors:
    - { text: măduva toracală și măduva lombară, feedback: Acolo sunt centrii simpatici. }
    - { text: trunchiul cerebral și măduva toracală, feedback: Măduva toracală are centri simpatici. }
    - { text: cerebel și măduva cervicală, feedback: Din acestea nu pleacă fibre parasimpatice. }
  explanation: Parasimpaticul are o componentă craniană și una sacrală.
- id: bio-human-autonomic-system-06
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'După o infecție bacteriană, un tânăr are febră, durere de cap și ceafa rigidă. Semnele indică inflamația:'
  answer: învelișurilor encefalului
  distractors:
    - { text: ganglionilor vegetativi, feedback: Aceștia controlează viscerele și nu explică ceafa rigidă. }
    - { text: nervilor membrelor, feedback: Aceasta ar da dureri și slăbiciune în membre. }
    - { text: mucoasei conjunctivale, feedback: Conjunctivita dă ochi roșii și lăcrimare. }
  explanation: Febra, durerea de cap și rigiditatea cefei sunt semnele tipice ale meningitei.
- id: bio-human-autonomic-system-07
  lessonId: bio-human-autonomic-system
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: La nivelul inimii, fibrele postganglionare simpatice eliberează {{1}}, iar cele parasimpatice eliberează {{2}}.
  blanks:
    - { kind: text, value: noradrenalină, alternatives: [norepinefrină] }
    - { kind: text, value: acetilcolină }
  explanation: Noradrenalina crește frecvența cardiacă, iar acetilcolina o scade.
- id: bio-human-autonomic-system-08
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce deosebește coma de somnul profund?
  answer: bolnavul nu poate fi trezit
  distractors:
    - { text: circulația sângelui se oprește, feedback: În comă inima continuă să bată. }
    - { text: bolnavul rămâne conștient, feedback: În comă conștiența este pierdută. }
    - { text: mișcările voluntare se intensifică, feedback: Mișcările voluntare lipsesc în comă. }
  explanation: În comă, stimulii nu readuc starea de conștiență, deși funcțiile vegetative continuă cel puțin în parte.
- id: bio-human-autonomic-system-09
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care structură primește numai fibre vegetative simpatice?
  answer: medulosuprarenala
  distractors:
    - { text: musculatura stomacului, feedback: Stomacul primește și fibre ale nervului vag. }
    - { text: glanda parotidă, feedback: Glandele salivare au inervație dublă. }
    - { text: vezica urinară, feedback: Vezica primește și fibre parasimpatice sacrale. }
  explanation: Medulosuprarenala este stimulată direct de fibre preganglionare simpatice.
- id: bio-human-autonomic-system-10
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un medicament blochează acțiunea parasimpaticului. La ce efecte te aștepți?
  answer: pupile dilatate și puls accelerat
  distractors:
    - { text: pupile micșorate și puls rărit, feedback: Acestea sunt efectele stimulării parasimpaticului. }
    - { text: pupile micșorate și puls accelerat, feedback: Fără parasimpatic pupila nu se mai micșorează. }
    - { text: pupile dilatate și puls rărit, feedback: Fără acțiunea vagului inima bate mai repede. }
  explanation: Când una dintre componente este blocată, predomină efectele celeilalte, aici ale simpaticului.
- id: bio-human-autonomic-system-11
  lessonId: bio-human-autonomic-system
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'O fibră vegetativă lungă, venită din bulb, face sinapsă într-un ganglion din peretele stomacului. Ea este:'
  answer: preganglionară parasimpatică
  distractors:
    - { text: postganglionară parasimpatică, feedback: Fibra postganglionară pleacă din ganglion. }
    - { text: preganglionară simpatică, feedback: Fibrele simpatice pornesc din măduvă. }
    - { text: postganglionară simpatică, feedback: Aceasta pornește dintr-un ganglion apropiat de coloană. }
  explanation: Fibra ajunge la ganglion, deci este preganglionară. Originea bulbară și ganglionul din peretele organului arată parasimpaticul.
- id: bio-human-autonomic-system-12
  lessonId: bio-human-autonomic-system
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „Reglarea nervoasă a organelor interne”.
    a) Enumeră șase noțiuni specifice temei.
    b) Construiește cu ele un text coerent de cel mult trei-patru fraze, în care să le folosești corect și în corelație.
  rubric:
    - { requirement: Enumeră șase noțiuni specifice temei (câte 1 punct)., maxPoints: 6 }
    - { requirement: Folosește corect și în corelație noțiunile într-un text coerent de cel mult patru fraze., maxPoints: 4 }
  modelAnswer: |-
    a) Sistem nervos vegetativ, simpatic, parasimpatic, efectori, noradrenalină, acetilcolină.
    b) Sistemul nervos vegetativ reglează organele interne prin reflexe ai căror efectori sunt miocardul, mușchii netezi și glandele. În efort, simpaticul eliberează noradrenalină, care accelerează inima și încetinește digestia. În repaus, parasimpaticul produce, prin acetilcolină, efectele opuse.
  explanation: Scrie mai întâi lista, fiindcă se punctează separat. Apoi leagă toate cele șase noțiuni, fără să depășești patru fraze.

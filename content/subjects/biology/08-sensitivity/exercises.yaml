- id: bio-senses-01
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce parte a ochiului unui mamifer se află celulele fotoreceptoare?
  answer: în retină
  distractors:
    - { text: în coroidă, feedback: Coroida hrănește ochiul. }
    - { text: în cornee, feedback: Corneea lasă lumina să treacă și o refractă. }
    - { text: în iris, feedback: Irisul reglează diametrul pupilei. }
  explanation: Retina conține celulele cu conuri și cu bastonașe, care transformă lumina în semnale nervoase.
- id: bio-senses-02
  lessonId: bio-senses
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare mișcare din lumea plantelor cu denumirea ei.
  pairs:
    - { left: tulpina se curbează spre fereastră, right: fototropism }
    - { left: păpădia se deschide la lumină, right: fotonastie }
    - { left: mimoza se strânge la atingere, right: seismonastie }
    - { left: gameții înoată spre o substanță, right: chimiotactism }
  explanation: Tropismele sunt creșteri orientate, nastiile nu depind de direcția stimulului, iar tactismele sunt deplasări ale celulelor libere.
- id: bio-senses-03
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Unde se găsesc receptorii auzului la mamifere?
  answer: în organul Corti
  distractors:
    - { text: în membrana timpanului, feedback: Timpanul doar preia și transmite vibrațiile. }
    - { text: în canalele semicirculare, feedback: Acestea țin de simțul echilibrului. }
    - { text: în utriculă, feedback: Utricula semnalează poziția capului. }
  explanation: Organul Corti se află în melcul urechii interne și conține celulele receptoare auditive.
- id: bio-senses-04
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un om are corneea curbată neuniform și vede contururile deformate. Ce defect de vedere are?
  answer: astigmatism
  distractors:
    - { text: strabism, feedback: Strabismul ține de alinierea celor doi ochi. }
    - { text: hipermetropie, feedback: În hipermetropie ochiul este prea scurt sau prea puțin convergent. }
    - { text: miopie, feedback: În miopie ochiul este prea lung sau prea convergent. }
  explanation: Din cauza curburii neuniforme, razele nu se adună într-un singur punct. Astigmatismul se corectează cu lentile cilindrice.
- id: bio-senses-05
  lessonId: bio-senses
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Un ochi care focalizează razele în fața retinei are nevoie de lentile {{1}}, iar unul care le focalizează în spatele retinei, de lentile {{2}}.
  blanks:
    - { kind: text, value: divergente, alternatives: [biconcave, concave, divergentă, lentile divergente, negative] }
    - { kind: text, value: convergente, alternatives: [biconvexe, convexe, convergentă, lentile convergente, pozitive] }
  explanation: Ochiul miop adună razele prea devreme, deci ele trebuie împrăștiate. Ochiul hipermetrop are nevoie de o convergență mai mare.
- id: bio-senses-06
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce particularitate ajută un mamifer nocturn să vadă în lumină slabă?
  answer: numărul mare de celule cu bastonașe
  distractors:
    - { text: numărul mare de celule cu conuri, feedback: Conurile au nevoie de lumină puternică. }
    - { text: pupila permanent îngustată, feedback: O pupilă îngustă lasă să intre mai puțină lumină. }
    - { text: pata oarbă foarte întinsă, feedback: Pata oarbă nu are fotoreceptori. }
  explanation: Bastonașele sunt mult mai sensibile la lumină decât conurile, deși nu deosebesc culorile.
- id: bio-senses-07
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În avion, urechile ți se „desfundă” când înghiți. Ce structură se deschide atunci?
  answer: trompa lui Eustachio
  distractors:
    - { text: conductul auditiv extern, feedback: Conductul este deschis permanent spre exterior. }
    - { text: fereastra ovală, feedback: Aceasta transmite vibrații și nu lasă să treacă aer. }
    - { text: melcul membranos, feedback: Melcul este plin cu lichid. }
  explanation: Prin trompa lui Eustachio trece aer între faringe și urechea medie, egalizând presiunea pe fețele timpanului.
- id: bio-senses-08
  lessonId: bio-senses
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Sensul în care se produce o nastie depinde de direcția din care vine stimulul.
  answer: false
  explanation: Nastiile sunt mișcări neorientate, declanșate de variația intensității stimulului. De direcția lui depind tropismele și tactismele.
- id: bio-senses-09
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce au în comun receptorii gustativi și cei olfactivi ai mamiferelor?
  answer: Sunt stimulați de substanțe dizolvate.
  distractors:
    - { text: Sunt grupați în papilele limbii., feedback: Receptorii olfactivi sunt în fosele nazale. }
    - { text: Sunt stimulați de vibrațiile aerului., feedback: Vibrațiile sunt stimulul auditiv. }
    - { text: Sunt așezați în dermul pielii., feedback: Ambele tipuri se află în mucoase. }
  explanation: Ambii sunt chemoreceptori. Substanțele ajung la ei după ce se dizolvă în salivă sau în mucus.
- id: bio-senses-10
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Îți muți privirea de la un munte la harta din mână. Ce schimbare păstrează imaginea clară?
  answer: Cristalinul se bombează.
  distractors:
    - { text: Cristalinul se aplatizează., feedback: Aplatizarea servește vederii la distanță. }
    - { text: Corneea se bombează., feedback: Corneea nu își schimbă curbura în acomodare. }
    - { text: Retina se apropie de iris., feedback: Retina nu se deplasează. }
  explanation: Prin acomodare, cristalinul devine mai convergent și focalizează pe retină razele venite de aproape.
- id: bio-senses-11
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O plantulă este așezată orizontal, la întuneric, în umiditate uniformă. După două zile, tulpina s-a curbat în sus. Ce mișcare a avut loc?
  answer: geotropism negativ
  distractors:
    - { text: fototropism pozitiv, feedback: La întuneric nu există un stimul luminos. }
    - { text: geotropism pozitiv, feedback: Pozitiv înseamnă în sensul gravitației. }
    - { text: hidrotropism negativ, feedback: Umiditatea este aceeași în toate direcțiile. }
  explanation: Singurul stimul orientat este gravitația. Tulpina crește în sens opus ei, deci are geotropism negativ.
- id: bio-senses-12
  lessonId: bio-senses
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un om cu auzul slăbit, scărița nu se mai poate mișca. Ce etapă a auzului este afectată direct?
  answer: transmiterea vibrațiilor la urechea internă
  distractors:
    - { text: captarea undelor sonore din mediul extern, feedback: Captarea este realizată de pavilion. }
    - { text: conducerea impulsurilor prin nervul auditiv, feedback: Nervul poate fi intact în această afecțiune. }
    - { text: formarea senzației în scoarța cerebrală, feedback: Scărița nu aparține sistemului nervos. }
  explanation: Scărița apasă pe fereastra ovală. Dacă este blocată, vibrațiile ajung greu la melc și apare o surditate de transmisie.
- id: bio-coordination-01
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce structură aparține sistemului nervos periferic al unui mamifer?
  answer: ganglionul spinal
  distractors:
    - { text: măduva spinării, feedback: Măduva face parte din sistemul nervos central. }
    - { text: bulbul rahidian, feedback: Bulbul este o parte a encefalului. }
    - { text: scoarța cerebrală, feedback: 'Scoarța este la suprafața creierului, dar aparține sistemului central.' }
  explanation: Sistemul nervos periferic este format din nervi și ganglioni. Encefalul și măduva formează sistemul nervos central.
- id: bio-coordination-02
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste mamifere este digitigrad?
  answer: lupul
  distractors:
    - { text: ursul, feedback: Ursul calcă pe toată talpa. }
    - { text: calul, feedback: Calul este unguligrad. }
    - { text: cerbul, feedback: Cerbul calcă pe copite. }
  explanation: Digitigradele, precum lupul și pisica, se sprijină pe degete și țin călcâiul ridicat.
- id: bio-coordination-03
  lessonId: bio-coordination
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La mamifere, substanța albă a măduvei spinării înconjoară substanța cenușie.
  answer: true
  explanation: Substanța cenușie, în formă de H, este la interior. În jurul ei se află substanța albă, cu căile de conducere.
- id: bio-coordination-04
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O pisică își poate mișca membrele, dar merge clătinat și își dozează greșit săriturile. Ce parte a encefalului este probabil lezată?
  answer: cerebelul
  distractors:
    - { text: hipotalamusul, feedback: Hipotalamusul reglează mai ales funcții vegetative. }
    - { text: bulbul olfactiv, feedback: Acesta primește informații despre mirosuri. }
    - { text: aria auditivă, feedback: Lezarea ei afectează auzul. }
  explanation: Cerebelul nu pornește mișcările, ci le coordonează și menține echilibrul.
- id: bio-coordination-05
  lessonId: bio-coordination
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare afecțiune neurologică cu trăsătura ei definitorie.
  pairs:
    - { left: boala Parkinson, right: tremur în repaus și rigiditate }
    - { left: epilepsie, right: crize repetate cu convulsii }
    - { left: scleroză în plăci, right: distrugerea tecii de mielină }
    - { left: paralizie, right: pierderea mișcării voluntare }
  explanation: Parkinsonul afectează controlul mișcării, epilepsia produce descărcări anormale, scleroza în plăci lezează mielina, iar în paralizie comanda nu mai ajunge la mușchi.
- id: bio-coordination-06
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un câine se înțeapă într-un spin și își retrage laba. În ce sens circulă impulsul pe calea eferentă a reflexului?
  answer: de la centrul nervos la mușchi
  distractors:
    - { text: de la piele la centrul nervos, feedback: Aceasta este calea aferentă. }
    - { text: de la mușchi la centrul nervos, feedback: Ai inversat sensul comenzii. }
    - { text: de la măduvă la scoarța cerebrală, feedback: Aceasta este o cale ascendentă. }
  explanation: Calea eferentă este motoare. Ea duce comanda de la centrul nervos la efector.
- id: bio-coordination-07
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care serie cuprinde numai oase ale membrului posterior al unui mamifer?
  answer: femur, tibie, tarsiene
  distractors:
    - { text: 'femur, radius, tarsiene', feedback: Radiusul este un os al antebrațului. }
    - { text: 'humerus, tibie, fibulă', feedback: Humerusul este osul brațului. }
    - { text: 'femur, fibulă, carpiene', feedback: Carpienele aparțin membrului anterior. }
  explanation: Membrul posterior cuprinde femurul, tibia, fibula, tarsienele, metatarsienele și falangele.
- id: bio-coordination-08
  lessonId: bio-coordination
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: În diencefalul mamiferelor, stația celor mai multe căi senzitive este {{1}}, iar centrul de reglare a temperaturii este {{2}}.
  blanks:
    - { kind: text, value: talamusul, alternatives: [talamus, în talamus] }
    - { kind: text, value: hipotalamusul, alternatives: [hipotalamus, în hipotalamus] }
  explanation: Talamusul trimite informațiile senzitive spre scoarță. Hipotalamusul reglează temperatura, foamea și setea.
- id: bio-coordination-09
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care reacție a unui câine este un reflex condiționat?
  answer: Salivează când aude zgomotul castronului.
  distractors:
    - { text: Salivează când are hrană în gură., feedback: Acest reflex este înnăscut. }
    - { text: Strănută când îi intră praf în nas., feedback: Strănutul este un reflex înnăscut de apărare. }
    - { text: Își micșorează pupilele la lumină., feedback: Reflexul pupilar nu se învață. }
  explanation: Zgomotul declanșează salivația doar după ce a fost asociat repetat cu hrana. Reflexul este dobândit.
- id: bio-coordination-10
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce înseamnă că doi mușchi ai membrului unui mamifer sunt antagoniști?
  answer: Produc mișcări de sens opus.
  distractors:
    - { text: Produc împreună aceeași mișcare., feedback: Asemenea mușchi sunt sinergici. }
    - { text: 'Unul este neted, celălalt striat.', feedback: Ambii sunt mușchi striați scheletici. }
    - { text: 'Unul trage osul, celălalt îl împinge.', feedback: Mușchii pot doar să tragă de oase. }
  explanation: Un mușchi îndoaie membrul, iar antagonistul lui îl întinde, așa cum fac bicepsul și tricepsul.
- id: bio-coordination-11
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce poate o leziune a bulbului rahidian să producă moartea rapidă a unui mamifer?
  answer: Afectează centrii respirației și ai circulației.
  distractors:
    - { text: Afectează centrii foamei și ai setei., feedback: Acești centri se află în hipotalamus. }
    - { text: Distruge ariile care comandă mișcările voluntare., feedback: Ariile motoare sunt în scoarța cerebrală. }
    - { text: Distruge centrii reflexului rotulian., feedback: Acest reflex se închide în măduvă și nu este vital. }
  explanation: Bulbul conține centri respiratori și cardiovasculari, fără de care organismul nu poate supraviețui.
- id: bio-coordination-12
  lessonId: bio-coordination
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un mamifer sunt lezate numai rădăcinile anterioare (ventrale) ale nervilor spinali ai unui membru. Ce se pierde în acel membru?
  answer: mișcarea voluntară și cea reflexă
  distractors:
    - { text: sensibilitatea tactilă și cea dureroasă, feedback: Informațiile senzitive intră prin rădăcinile posterioare. }
    - { text: numai mișcarea voluntară, feedback: Și comanda reflexă iese prin rădăcinile anterioare. }
    - { text: 'atât mișcarea, cât și sensibilitatea', feedback: Calea senzitivă a rămas intactă. }
  explanation: Toate comenzile spre mușchii membrului ies prin rădăcinile anterioare. Animalul simte, dar nu mai poate mișca membrul.
- id: bio-coordination-13
  lessonId: bio-coordination
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „Funcțiile măduvei spinării la mamifere”. Construiește un text coerent, de cel mult trei-patru fraze, în care să folosești corect și în corelație aceste șase noțiuni:
    **substanță cenușie, substanță albă, receptor, efector, căi ascendente, căi descendente**.
  rubric:
    - { requirement: 'Leagă substanța cenușie de funcția reflexă și substanța albă de conducere (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Așază corect receptorul și efectorul în arcul reflex (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Precizează rolul căilor ascendente și al celor descendente (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Textul este coerent, are cel mult patru fraze și leagă corect noțiunile.', maxPoints: 4 }
  modelAnswer: Măduva spinării îndeplinește funcția reflexă prin centrii din **substanța cenușie**. Aceștia primesc impulsuri de la un **receptor** și trimit comanda la un **efector**. Funcția de conducere este realizată de **substanța albă**, în care **căile ascendente** duc informații senzitive spre encefal, iar **căile descendente** aduc comenzi motoare.
  explanation: Grupează noțiunile după cele două funcții, reflexă și de conducere, apoi arată ce face fiecare structură.

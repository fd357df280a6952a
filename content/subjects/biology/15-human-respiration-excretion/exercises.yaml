- id: bio-human-respiration-01
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Aerul pe care îl mai poți elimina forțat după o expirație obișnuită este volumul:'
  answer: expirator de rezervă
  distractors:
    - { text: inspirator de rezervă, feedback: Acesta se introduce printr-o inspirație forțată. }
    - { text: rezidual, feedback: Volumul rezidual nu poate fi expirat. }
    - { text: curent, feedback: Volumul curent a ieșit deja în expirația obișnuită. }
  explanation: După volumul curent mai poți expira volumul expirator de rezervă. În plămâni rămâne volumul rezidual.
- id: bio-human-respiration-02
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Gripa poate fi prevenită prin:'
  answer: vaccinare anuală
  distractors:
    - { text: cure de antibiotice, feedback: Antibioticele nu acționează asupra virusurilor. }
    - { text: suplimente cu fier, feedback: Fierul previne un tip de anemie. }
    - { text: fierberea apei, feedback: Gripa se transmite pe cale respiratorie. }
  explanation: Virusurile gripale se modifică des, așa că vaccinul este actualizat pentru fiecare sezon.
- id: bio-human-respiration-03
  lessonId: bio-human-respiration
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La om, expirația de repaus se produce prin contracția mușchilor intercostali externi.
  answer: false
  explanation: Expirația de repaus se produce prin **relaxarea** mușchilor inspiratori și prin revenirea elastică a plămânilor.
- id: bio-human-respiration-04
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se modifică volumul plămânilor și presiunea din alveole la începutul inspirației?
  answer: volumul crește, presiunea scade
  distractors:
    - { text: 'volumul crește, presiunea crește', feedback: O presiune mai mare decât cea atmosferică ar scoate aerul. }
    - { text: 'volumul scade, presiunea crește', feedback: Așa începe expirația. }
    - { text: 'volumul scade, presiunea scade', feedback: Contracția diafragmului mărește volumul toracelui. }
  explanation: Plămânii se destind odată cu toracele. Presiunea alveolară scade sub cea atmosferică, iar aerul intră.
- id: bio-human-respiration-05
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Cea mai mare parte a dioxidului de carbon circulă în sângele omului sub formă de:'
  answer: bicarbonați în plasmă
  distractors:
    - { text: gaz dizolvat în plasmă, feedback: Doar o mică parte circulă dizolvată. }
    - { text: carbaminohemoglobină, feedback: 'Această formă există, dar nu este cea principală.' }
    - { text: carboxihemoglobină, feedback: Aceasta se formează cu monoxidul de carbon. }
  explanation: În hematii, dioxidul de carbon este transformat în ioni bicarbonat, care trec apoi în plasmă.
- id: bio-human-respiration-06
  lessonId: bio-human-respiration
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Un adult respiră de 15 ori pe minut și are debitul respirator de 7,2 litri pe minut. Care este volumul lui curent, în ml?
  blanks:
    - { kind: number, value: '480', unit: ml }
  explanation: 'Transformi debitul în mililitri și îl împarți la frecvență: $7200:15=480$ ml.'
- id: bio-human-respiration-07
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce trece oxigenul din capilare în fibrele unui mușchi activ?
  answer: presiunea lui parțială este mai mică în fibre
  distractors:
    - { text: presiunea lui parțială este mai mare în fibre, feedback: Atunci oxigenul ar difuza spre sânge. }
    - { text: este pompat în fibre cu consum de ATP, feedback: Gazele respiratorii trec pasiv. }
    - { text: hematiile pătrund cu el în interiorul fibrelor, feedback: Hematiile rămân în capilare. }
  explanation: Fibrele consumă oxigen și îi mențin presiunea parțială scăzută, deci gazul difuzează spre ele.
- id: bio-human-respiration-08
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Un fumător are alveolele dilatate, cu pereții distruși, și expiră greu. El suferă de:'
  answer: emfizem pulmonar
  distractors:
    - { text: fibroză pulmonară, feedback: În fibroză țesutul se îngroașă și devine rigid. }
    - { text: gripă sezonieră, feedback: Gripa este o infecție virală acută. }
    - { text: laringită cronică, feedback: 'Laringita afectează laringele, nu alveolele.' }
  explanation: În emfizem, plămânii își pierd elasticitatea și o parte din suprafața de schimb.
- id: bio-human-respiration-09
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care mărime nu poate fi aflată folosind numai un spirometru simplu?
  answer: capacitatea pulmonară totală
  distractors:
    - { text: capacitatea vitală, feedback: O măsori expirând forțat după o inspirație maximă. }
    - { text: volumul expirator de rezervă, feedback: 'Acest aer iese din plămâni, deci poate fi măsurat.' }
    - { text: volumul curent, feedback: Îl măsori într-o respirație obișnuită. }
  explanation: Capacitatea totală include volumul rezidual, care nu poate fi expirat în aparat.
- id: bio-human-respiration-10
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un bărbat are capacitatea pulmonară totală de 5400 ml, volumul rezidual de 1400 ml, volumul curent de 500 ml și volumul expirator de rezervă de 1300 ml. Cât este volumul inspirator de rezervă?
  answer: 2200 ml
  distractors:
    - { text: 3600 ml, feedback: Nu ai scăzut volumul rezidual. }
    - { text: 2700 ml, feedback: Nu ai scăzut volumul curent. }
    - { text: 4000 ml, feedback: Aceasta este capacitatea vitală. }
  explanation: Capacitatea vitală este $5400-1400=4000$ ml. Din ea rămân $4000-500-1300=2200$ ml.
- id: bio-human-respiration-11
  lessonId: bio-human-respiration
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce este periculos monoxidul de carbon degajat de o sobă defectă?
  answer: ocupă pe hemoglobină locurile de legare a oxigenului
  distractors:
    - { text: transformă pereții alveolelor în țesut fibros, feedback: Fibroza apare lent și are alte cauze. }
    - { text: aglutinează hematiile în capilarele pulmonare, feedback: Aglutinarea este o reacție între antigene și anticorpi. }
    - { text: dezlipește una de alta cele două foițe pleurale, feedback: Monoxidul de carbon nu acționează asupra pleurei. }
  explanation: Se formează carboxihemoglobină, mult mai stabilă decât oxihemoglobina, iar țesuturile nu mai primesc destul oxigen.
- id: bio-human-respiration-12
  lessonId: bio-human-respiration
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    O canotoare are volumul curent de 550 ml. Volumul inspirator de rezervă este de patru ori mai mare decât cel curent, iar volumul expirator de rezervă este de 1250 ml. Capacitatea vitală reprezintă 80% din capacitatea pulmonară totală.
    a) Calculează capacitatea vitală și capacitatea totală.
    b) Calculează volumul rezidual, în ml, și scrie-l ca rezultat final.
    c) Explică de ce fibroza pulmonară ar micșora capacitatea vitală.
  finalAnswer: { kind: number, value: '1000', unit: ml }
  rubric:
    - { requirement: Obține volumul inspirator de rezervă de 2200 ml., maxPoints: 2 }
    - { requirement: Obține capacitatea vitală de 4000 ml., maxPoints: 2 }
    - { requirement: Obține capacitatea totală de 5000 ml., maxPoints: 2 }
    - { requirement: Obține volumul rezidual de 1000 ml., maxPoints: 2 }
    - { requirement: 'Arată că țesutul fibros, rigid, limitează destinderea plămânilor.', maxPoints: 2 }
  modelAnswer: |-
    a) VIR: $4\cdot550=2200$ ml.
    CV: $550+2200+1250=4000$ ml.
    CPT: $4000:0{,}8=5000$ ml.
    b) VR: $5000-4000=1000$ ml.
    c) Țesutul fibros este rigid. Plămânii se destind mai puțin, deci scade volumul de aer care poate fi inspirat și apoi expirat.
  explanation: Procentul se referă la capacitatea totală, pe care nu o cunoști. De aceea împarți capacitatea vitală la 0,8.
- id: bio-human-excretion-01
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Corpusculul renal Malpighi este format din:'
  answer: glomerul și capsula Bowman
  distractors:
    - { text: glomerul și ansa Henle, feedback: Ansa Henle aparține tubului urinifer. }
    - { text: capsula Bowman și tubul colector, feedback: Tubul colector primește urina mai multor nefroni. }
    - { text: calice și pelvisul renal, feedback: Acestea sunt căi urinare. }
  explanation: Capsula Bowman înconjoară ghemul de capilare și primește lichidul filtrat din el.
- id: bio-human-excretion-02
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Cistita este inflamația:'
  answer: vezicii urinare
  distractors:
    - { text: vezicii biliare, feedback: Aceasta se numește colecistită. }
    - { text: glomerulilor, feedback: Aceasta este glomerulonefrita. }
    - { text: țesutului renal, feedback: Aceasta este nefrita. }
  explanation: Cistita este de obicei o infecție bacteriană a vezicii urinare, cu urinări dese și usturime.
- id: bio-human-excretion-03
  lessonId: bio-human-excretion
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare structură a sistemului excretor uman cu rolul ei.
  pairs:
    - { left: glomerul, right: filtrează plasma }
    - { left: ureter, right: duce urina de la rinichi la vezică }
    - { left: vezică urinară, right: depozitează urina }
    - { left: uretră, right: conduce urina la exterior }
  explanation: Urina se formează în nefroni, coboară prin uretere, se adună în vezică și se elimină prin uretră.
- id: bio-human-excretion-04
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La un om sănătos, ce se găsește în urina primară, dar practic lipsește din cea finală?
  answer: glucoza
  distractors:
    - { text: ureea, feedback: Ureea este mai concentrată în urina finală. }
    - { text: creatinina, feedback: Creatinina se elimină prin urina finală. }
    - { text: hematiile, feedback: Hematiile nu trec prin filtrul glomerular sănătos. }
  explanation: Glucoza se filtrează, fiind o moleculă mică, apoi este recuperată prin reabsorbție.
- id: bio-human-excretion-05
  lessonId: bio-human-excretion
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Trecerea unei substanțe din tubul urinifer în sânge se numește {{1}} tubulară, iar trecerea în sens invers se numește {{2}} tubulară.
  blanks:
    - { kind: text, value: reabsorbție, alternatives: [reabsorbția, resorbție] }
    - { kind: text, value: secreție, alternatives: [secreția] }
  explanation: Reabsorbția recuperează substanțele utile, iar secreția adaugă în urină substanțe care trebuie eliminate.
- id: bio-human-excretion-06
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Cea mai mare parte a apei filtrate de rinichi se reabsoarbe în:'
  answer: tubul contort proximal
  distractors:
    - { text: tubul contort distal, feedback: Aici ajunge doar o mică parte din apa filtrată. }
    - { text: tubul colector, feedback: Aici se face reglarea finală a eliminării apei. }
    - { text: capsula Bowman, feedback: Capsula doar primește filtratul. }
  explanation: În tubul proximal se reabsorb cele mai multe substanțe dizolvate, iar apa le urmează prin osmoză.
- id: bio-human-excretion-07
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Prin secreție tubulară ajung în urină:'
  answer: ioni de hidrogen și de potasiu
  distractors:
    - { text: glucoză și aminoacizi, feedback: Aceste substanțe sunt reabsorbite. }
    - { text: proteine plasmatice și anticorpi, feedback: Proteinele plasmatice rămân în sânge. }
    - { text: hematii și trombocite, feedback: Elementele figurate nu sunt secretate. }
  explanation: Secreția ionilor de hidrogen și de potasiu ajută la menținerea compoziției mediului intern.
- id: bio-human-excretion-08
  lessonId: bio-human-excretion
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Micțiunea poate fi amânată voluntar datorită unui sfincter format din mușchi striat.
  answer: true
  explanation: Sfincterul extern este striat și se află sub controlul scoarței cerebrale. Cel intern este neted și involuntar.
- id: bio-human-excretion-09
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'În reflexul de micțiune, parasimpaticul:'
  answer: contractă vezica și relaxează sfincterul intern
  distractors:
    - { text: relaxează vezica și contractă sfincterul intern, feedback: Acestea sunt efectele simpaticului. }
    - { text: contractă vezica și contractă sfincterul intern, feedback: Sfincterul contractat ar opri ieșirea urinei. }
    - { text: relaxează vezica și contractă sfincterul extern, feedback: Sfincterul extern are inervație somatică. }
  explanation: Pentru golirea vezicii, peretele ei trebuie să se contracte, iar sfincterele, să se relaxeze.
- id: bio-human-excretion-10
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'La două săptămâni după o amigdalită streptococică, un copil are edeme, iar urina lui conține sânge și proteine. Boala probabilă este:'
  answer: glomerulonefrita
  distractors:
    - { text: cistita bacteriană, feedback: 'Cistita dă usturime și urinări dese, nu edeme.' }
    - { text: diabetul insipid, feedback: În diabetul insipid urina este multă și diluată. }
    - { text: litiaza biliară, feedback: Aceasta este o boală digestivă. }
  explanation: Reacția imună de după infecție lezează glomerulii, care lasă să treacă hematii și proteine.
- id: bio-human-excretion-11
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Transpiri mult într-o drumeție și nu bei apă. Cum răspunde organismul?
  answer: ADH crește, iar urina devine concentrată
  distractors:
    - { text: 'ADH scade, iar urina devine concentrată', feedback: Scăderea ADH diluează urina. }
    - { text: 'ADH crește, iar urina devine mai abundentă', feedback: ADH reduce volumul urinei. }
    - { text: 'ADH scade, iar urina devine mai abundentă', feedback: Așa răspunde organismul după ce bei multă apă. }
  explanation: Pierderea apei stimulează eliberarea de ADH. Rinichii reabsorb mai multă apă și elimină puțină urină.
- id: bio-human-excretion-12
  lessonId: bio-human-excretion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Rinichii filtrează 120 ml de lichid pe minut și reabsorb 99% din el. Câtă urină finală se formează într-o oră?
  answer: 72 ml
  distractors:
    - { text: '1,2 ml', feedback: Acesta este volumul format într-un minut. }
    - { text: 7200 ml, feedback: Acesta este volumul de urină primară. }
    - { text: 7128 ml, feedback: Acesta este volumul reabsorbit. }
  explanation: Într-o oră se filtrează $120\cdot60=7200$ ml. Rămâne 1%, adică 72 ml.

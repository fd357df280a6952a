- id: bio-respiration-01
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce substanțe rezultă din oxidarea completă a glucozei în respirația aerobă?
  answer: dioxid de carbon și apă
  distractors:
    - { text: alcool și dioxid de carbon, feedback: Acestea rezultă din fermentația alcoolică. }
    - { text: acid lactic și apă, feedback: Acidul lactic rezultă dintr-o degradare incompletă. }
    - { text: oxigen și apă, feedback: Oxigenul se consumă în respirația aerobă. }
  explanation: Oxidarea completă lasă numai substanțe anorganice și eliberează multă energie.
- id: bio-respiration-02
  lessonId: bio-respiration
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Plantele verzi respiră atât la lumină, cât și la întuneric.
  answer: true
  explanation: Celulele au nevoie permanent de energie. Ziua, schimbul de gaze al respirației este doar mascat de fotosinteza mai intensă.
- id: bio-respiration-03
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce ordine străbate aerul inspirat căile respiratorii ale unui mamifer, după fosele nazale?
  answer: faringe, laringe, trahee, bronhii
  distractors:
    - { text: 'laringe, faringe, trahee, bronhii', feedback: Fosele nazale se deschid în faringe. }
    - { text: 'faringe, trahee, laringe, bronhii', feedback: Laringele se află înaintea traheei. }
    - { text: 'faringe, laringe, bronhii, trahee', feedback: Bronhiile sunt ramurile traheei. }
  explanation: Din faringe, aerul intră în laringe, apoi în trahee, care se împarte în două bronhii.
- id: bio-respiration-04
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce se întâmplă în timpul inspirației la mamifere?
  answer: Presiunea aerului din plămâni scade.
  distractors:
    - { text: Diafragma se relaxează și urcă., feedback: În inspirație diafragma se contractă și coboară. }
    - { text: Volumul cutiei toracice scade., feedback: Volumul scade în expirație. }
    - { text: Plămânii se contractă activ., feedback: Plămânii urmează pasiv mișcările toracelui. }
  explanation: Contracția mușchilor inspiratori mărește volumul toracelui. Presiunea din plămâni scade sub cea atmosferică și aerul intră.
- id: bio-respiration-05
  lessonId: bio-respiration
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază bolile respiratorii cu manifestările lor tipice.
  pairs:
    - { left: laringită, right: răgușeală până la pierderea vocii }
    - { left: astm bronșic, right: crize de sufocare la alergeni }
    - { left: pneumonie, right: febră bruscă și junghi toracic }
    - { left: tuberculoză, right: luni de tuse și scădere în greutate }
  explanation: Laringele conține coardele vocale, iar astmul îngustează bronhiile. Pneumonia începe de obicei brusc, pe când tuberculoza evoluează lent.
- id: bio-respiration-06
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce face să crească aluatul în care s-a pus drojdie?
  answer: dioxidul de carbon din fermentația alcoolică
  distractors:
    - { text: oxigenul eliberat în fermentația alcoolică, feedback: Fermentațiile nu eliberează oxigen. }
    - { text: acidul organic format în fermentația lactică, feedback: Acidul lactic nu este un gaz. }
    - { text: vaporii de oțet formați în fermentația acetică, feedback: Fermentația acetică este produsă de bacterii. }
  explanation: Drojdia transformă glucoza în alcool și dioxid de carbon. Bulele de gaz rămân prinse în aluat și îl afânează.
- id: bio-respiration-07
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Apa de var se tulbură într-un vas închis în care germinează semințe. Ce arată direct această observație?
  answer: eliminarea de dioxid de carbon
  distractors:
    - { text: consumul de oxigen din vas, feedback: Apa de var nu indică prezența sau lipsa oxigenului. }
    - { text: eliminarea vaporilor de apă, feedback: Vaporii aburesc vasul fără să tulbure soluția. }
    - { text: producerea de substanțe organice, feedback: Semințele în germinație își consumă rezervele. }
  explanation: Dioxidul de carbon din respirație reacționează cu apa de var și formează un precipitat alb de carbonat de calciu.
- id: bio-respiration-08
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se deplasează oxigenul la nivelul alveolelor unui mamifer?
  answer: din aer în sânge, prin difuziune
  distractors:
    - { text: 'din sânge în aer, prin difuziune', feedback: În acest sens trece dioxidul de carbon. }
    - { text: 'din aer în sânge, prin transport activ', feedback: Trecerea gazelor nu consumă energie. }
    - { text: 'din aer în sânge, prin osmoză', feedback: Osmoza este trecerea apei printr-o membrană. }
  explanation: Presiunea parțială a oxigenului este mai mare în alveolă decât în sângele care sosește, așa că el difuzează în capilar.
- id: bio-respiration-09
  lessonId: bio-respiration
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Iaurtul se obține prin fermentație {{1}}, iar mustul devine vin prin fermentație {{2}}.
  blanks:
    - { kind: text, value: lactică, alternatives: [fermentație lactică, fermentația lactică] }
    - { kind: text, value: alcoolică, alternatives: [etanolică, etilică, fermentație alcoolică, fermentația alcoolică] }
  explanation: Bacteriile lactice produc acidul care încheagă laptele. Drojdiile transformă zaharurile din must în alcool și dioxid de carbon.
- id: bio-respiration-10
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce se oțetește vinul lăsat într-un vas descoperit?
  answer: Bacteriile oxidează alcoolul în prezența aerului.
  distractors:
    - { text: Drojdiile transformă restul de zahăr în alcool., feedback: Astfel s-ar forma mai mult alcool și nu oțet. }
    - { text: Bacteriile transformă zahărul în acid lactic., feedback: Oțetul conține acid acetic. }
    - { text: Dioxidul de carbon din aer se dizolvă în vin., feedback: Dizolvarea lui nu produce acid acetic. }
  explanation: Fermentația acetică necesită oxigen. În contact cu aerul, bacteriile acetice transformă alcoolul etilic în acid acetic.
- id: bio-respiration-11
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce obține o drojdie mai puțină energie din aceeași cantitate de glucoză când lipsește oxigenul?
  answer: Multă energie rămâne în alcoolul format.
  distractors:
    - { text: Multă energie rămâne în dioxidul de carbon., feedback: Dioxidul de carbon este deja complet oxidat. }
    - { text: Glucoza nu mai poate intra în celulă., feedback: Glucoza intră în celulă și este fermentată. }
    - { text: 'Glucoza este oxidată complet, dar mai lent.', feedback: În fermentație degradarea este incompletă. }
  explanation: Fermentația degradează glucoza doar parțial. Produsul organic rezultat păstrează cea mai mare parte a energiei chimice.
- id: bio-respiration-12
  lessonId: bio-respiration
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Niște boabe de grâu germinează o săptămână la întuneric, în apă distilată. Cum este masa uscată totală a plantulelor și a resturilor de boabe față de cea inițială?
  answer: mai mică, din cauza respirației
  distractors:
    - { text: 'mai mare, datorită fotosintezei', feedback: La întuneric nu are loc fotosinteza. }
    - { text: 'mai mare, datorită apei absorbite', feedback: Masa uscată se măsoară după îndepărtarea apei. }
    - { text: 'mai mică, din cauza transpirației', feedback: Pierderea apei nu schimbă masa uscată. }
  explanation: Rezervele organice sunt oxidate, iar carbonul pleacă sub formă de dioxid de carbon. Fără lumină, ele nu sunt înlocuite.
- id: bio-respiration-13
  lessonId: bio-respiration
  type: structured
  difficulty: 3
  points: 8
  prompt: |-
    Un înotător are volumul curent de 600 ml și volumul inspirator de rezervă de 2000 ml. Volumul expirator de rezervă este 70% din cel inspirator de rezervă, iar volumul rezidual este 30% din capacitatea vitală.
    a) Calculează capacitatea pulmonară totală, în ml, scriind toate etapele.
    b) Precizează două adaptări ale alveolelor la schimbul de gaze.
  finalAnswer: { kind: number, value: '5200', unit: ml }
  rubric:
    - { requirement: 'Calculează volumul expirator de rezervă: 1400 ml.', maxPoints: 2 }
    - { requirement: 'Calculează capacitatea vitală: 4000 ml.', maxPoints: 2 }
    - { requirement: 'Obține volumul rezidual de 1200 ml și capacitatea totală de 5200 ml (câte 1 punct).', maxPoints: 2 }
    - { requirement: Precizează două adaptări corecte (câte 1 punct)., maxPoints: 2 }
  modelAnswer: |-
    a) VER: $0{,}7\cdot2000=1400$ ml.
    Capacitatea vitală: $600+2000+1400=4000$ ml.
    VR: $0{,}3\cdot4000=1200$ ml.
    Capacitatea totală: $4000+1200=5200$ ml.
    b) Alveolele au peretele foarte subțire și sunt înconjurate de o rețea bogată de capilare.
  explanation: Verifică din ce mărime se calculează fiecare procent. Capacitatea totală este suma dintre capacitatea vitală și volumul rezidual.

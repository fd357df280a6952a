- id: work-povestea-lui-harap-alb-01
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce lipsă pune în mișcare acțiunea din „Povestea lui Harap-Alb”?
  answer: Verde-Împărat nu are un urmaș la tron.
  distractors:
    - { text: Craiului i-au fost furate merele de aur., feedback: 'Furtul merelor apare în basmul despre Prâslea.' }
    - { text: Fata Împăratului Roș a fost răpită., feedback: 'Fata se află la curtea tatălui ei.' }
    - { text: Mezinul nu își găsește o mireasă., feedback: 'El pleacă pentru împărăție, nu în pețit.' }
  explanation: Având numai fete, împăratul îi cere fratelui său, printr-o scrisoare, pe cel mai vrednic dintre nepoți.
- id: work-povestea-lui-harap-alb-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine îl ucide pe Spân în basmul lui Creangă?
  answer: calul năzdrăvan
  distractors:
    - { text: Harap-Alb, feedback: 'În acel moment, eroul are capul tăiat.' }
    - { text: Sfânta Duminică, feedback: 'Ea îl ajută pe erou la plecare și la primele două probe.' }
    - { text: fata Împăratului Roș, feedback: 'Ea îl demască pe Spân și îl învie pe erou.' }
  explanation: Calul zboară cu Spânul în înaltul cerului și îi dă drumul de acolo.
- id: work-povestea-lui-harap-alb-03
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine îl ajută pe Harap-Alb să aleagă macul de nisip?
  answer: furnicile
  distractors:
    - { text: albinele, feedback: 'Crăiasa albinelor îl ajută să recunoască fata.' }
    - { text: Ochilă, feedback: 'Ochilă o zărește pe fata prefăcută în pasăre.' }
    - { text: turturica, feedback: 'Turturica este a fetei și se întrece cu calul.' }
  explanation: Furnicile îl răsplătesc pentru că a trecut prin apă ca să nu le strivească nunta.
- id: work-povestea-lui-harap-alb-04
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce semnificație are podul la care craiul își încearcă fiii?
  answer: trecerea de la ocrotirea casei la viața matură
  distractors:
    - { text: hotarul dintre cei vii și cei morți, feedback: 'Moartea simbolică a eroului vine mai târziu.' }
    - { text: împăcarea craiului cu fratele său, feedback: 'Frații sunt despărțiți de depărtare, nu de o ceartă.' }
    - { text: pierderea rangului de fiu de crai, feedback: 'Rangul este pierdut la fântână.' }
  explanation: Podul este un prag. Îl trece numai fiul care are curajul să înfrunte necunoscutul.
- id: work-povestea-lui-harap-alb-05
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce trăsătură dovedește fiul craiului când coboară în fântână, la îndemnul Spânului?
  answer: naivitatea
  distractors:
    - { text: lăcomia, feedback: 'El vrea doar să se răcorească.' }
    - { text: vitejia, feedback: 'Nu înfruntă o primejdie, fiindcă nici nu o bănuiește.' }
    - { text: generozitatea, feedback: 'Nu coboară ca să ajute pe cineva.' }
  explanation: Lipsit de experiență, tânărul ia drept bune vorbele Spânului. De aici începe ucenicia lui.
- id: work-povestea-lui-harap-alb-06
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce nu îi spune Harap-Alb lui Verde-Împărat cine este cu adevărat?
  answer: Își respectă jurământul făcut Spânului.
  distractors:
    - { text: Și-a uitat trecutul din pricina unei vrăji., feedback: 'Eroul își amintește mereu de casa și de sfatul tatălui.' }
    - { text: Vrea să-și pună unchiul la încercare., feedback: 'Tăcerea îi este impusă, nu face parte dintr-un plan.' }
    - { text: Nu își mai dorește să ajungă împărat., feedback: 'El nu a renunțat de bunăvoie la moștenire.' }
  explanation: Deși smuls cu forța, jurământul pe paloș este ținut până la capăt. Loialitatea este una dintre însușirile viitorului împărat.
- id: work-povestea-lui-harap-alb-07
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce stârnește râsul cuvântul „buzișoare”, folosit despre Gerilă?
  answer: Diminutivul numește ceva uriaș.
  distractors:
    - { text: Neologismul este rostit greșit., feedback: 'Cuvântul nu este un neologism.' }
    - { text: Arhaismul sună prea solemn., feedback: 'Forma este alintătoare, nu solemnă.' }
    - { text: Onomatopeea imită un viscol puternic., feedback: 'Cuvântul nu imită un sunet.' }
  explanation: Umorul vine din contrastul dintre forma care micșorează și buzele enorme ale personajului.
- id: work-povestea-lui-harap-alb-08
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rost au, potrivit Sfintei Duminici, necazurile îndurate de Harap-Alb?
  answer: Îl vor face să-i înțeleagă pe cei asupriți.
  distractors:
    - { text: Îi vor aduce puteri supranaturale., feedback: 'Eroul rămâne un om fără puteri proprii.' }
    - { text: Vor răscumpăra lașitatea fraților., feedback: 'El nu ispășește vina altora.' }
    - { text: Îl vor învăța să conducă prin frică., feedback: 'Aceasta este concepția Spânului despre putere.' }
  explanation: Cine a fost slugă știe ce este necazul și va judeca drept. Robia este școala viitorului împărat.
- id: work-povestea-lui-harap-alb-09
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce urmare neprevăzută de Spân are tăierea capului lui Harap-Alb?
  answer: Prin înviere, eroul este dezlegat de jurământ.
  distractors:
    - { text: Eroul este silit să ia toate probele de la capăt., feedback: 'Probele s-au încheiat; urmează răsplata.' }
    - { text: Fata află abia atunci cine este moștenitorul., feedback: 'Ea spusese adevărul înainte de lovitură.' }
    - { text: Frații eroului vin la curte să-l răzbune., feedback: 'Frații nu mai intervin după proba podului.' }
  explanation: Crăișorul jurase să slujească până când va muri și va învia. Lovitura Spânului face posibilă împlinirea acestei condiții.
- id: work-povestea-lui-harap-alb-10
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: „Povestea lui Harap-Alb” se încheie cu observația că, pe la noi, cine nu are bani „se uită și rabdă”. Ce rol are ea?
  answer: Readuce ironic cititorul în lumea reală.
  distractors:
    - { text: Arată că noul împărat a devenit zgârcit., feedback: 'La nunta lui mănâncă și bea oricine.' }
    - { text: Anunță o nouă serie de încercări ale eroului., feedback: 'Continuarea este anunțată de formulele mediane.' }
    - { text: Numește pedeapsa dată Împăratului Roș., feedback: 'Observația privește lumea povestitorului.' }
  explanation: Formula finală opune belșugul din basm nedreptății din realitate și închide convenția fabuloasă.
- id: work-povestea-lui-harap-alb-11
  lessonId: ro-fairy-tale
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți relația dintre două personaje din „Povestea lui Harap-Alb”, de Ion Creangă. Urmărește reperele:

    - statutul social, psihologic și moral al fiecărui personaj;
    - evoluția relației, evidențiată prin două secvențe comentate;
    - două elemente de structură, de compoziție sau de limbaj semnificative pentru această relație.
  rubric:
    - requirement: Prezinți statutul social, psihologic și moral al primului personaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Prezentare adecvată și nuanțată }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Prezinți statutul social, psihologic și moral al celui de-al doilea personaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Prezentare adecvată și nuanțată }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Precizezi cum evoluează relația dintre cele două personaje.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi relația printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi relația printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de structură, de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru relație }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de structură, de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru relație }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - { requirement: 'Eseul are introducere, cuprins și încheiere.', maxPoints: 1, minWordCount: 400 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 400 }
    - requirement: Dovedești abilități de analiză și de argumentare.
      maxPoints: 3
      minWordCount: 400
      levels:
        - { points: 3, description: Idei susținute convingător prin argumente }
        - { points: 2, description: Idei susținute parțial }
        - { points: 1, description: Schematism }
    - requirement: Folosești limba literară.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Stil și vocabular adecvate }
        - { points: 1, description: Vocabular restrâns sau monoton }
    - requirement: Respecți ortografia.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - requirement: Respecți punctuația.
      maxPoints: 2
      minWordCount: 400
      levels:
        - { points: 2, description: Cel mult o greșeală }
        - { points: 1, description: Două greșeli }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1, minWordCount: 400 }
  modelAnswer: |-
    Publicată în 1877, în revista „Convorbiri literare”, „Povestea lui Harap-Alb”, de Ion Creangă, este un basm cult în care lupta dintre bine și rău devine povestea unei maturizări. În centrul ei se află relația dintre protagonist și Spân, dușmanul care, vrând să-l piardă, îl pregătește fără voie pentru domnie.

    Harap-Alb este fiul cel mic al unui crai și moștenitorul unchiului său, Verde-Împărat, dar ajunge slugă înainte de a urca pe tron. Spre deosebire de eroii basmelor populare, nu are puteri supranaturale. Psihologic, este un tânăr lipsit de experiență, încrezător în aparențe și ușor de descurajat. Valoarea lui este morală: se dovedește milos cu cei slabi, prietenos și credincios cuvântului dat.

    Spânul este un om fără rang, care dobândește prin înșelăciune locul de nepot al împăratului. Inteligent și stăpân pe sine când urmărește un scop, el ghicește repede slăbiciunile celuilalt, însă devine trufaș de îndată ce are puterea. Din punct de vedere moral, întruchipează impostura și cruzimea, fiind convins că supușii trebuie ținuți în frâu prin frică.

    Relația lor evoluează de la supunere la eliberare. Secvența care o întemeiază este coborârea în fântână. Rătăcit în pădure, crăișorul încalcă sfatul tatălui și îl tocmește pe Spân, iar acesta îl ademenește în adânc, închide capacul și îi smulge jurământul de a-l sluji până când va muri și va învia. Viclenia învinge naivitatea, iar rolurile se răstoarnă. Scena are totodată sensul unui botez, căci tânărul iese la lumină cu un nume nou. Lipsit de privilegiile nașterii, el va trebui să dovedească prin fapte ceea ce până atunci i se cuvenea de la sine.

    A doua secvență este înfruntarea finală. Deși o îndrăgește pe fata Împăratului Roș, Harap-Alb o aduce stăpânului său, iar ea este cea care dezvăluie adevărul. Crezându-se trădat, Spânul îi retează capul, după care este ucis de calul năzdrăvan. Înviat de fată, eroul primește împărăția. Gestul prin care răufăcătorul voia să-și nimicească sluga împlinește tocmai condiția jurământului și o eliberează. Spânul dispare în clipa în care ucenicia s-a încheiat, semn că rostul lui a fost acela de inițiator.

    Un element de structură semnificativ pentru această relație este conflictul dintre bine și rău, care nu ia forma unei lupte directe, ci a unui șir de probe. Spânul cere sălățile din Grădina Ursului, pielea cerbului și pe fata Împăratului Roș, sperând de fiecare dată că sluga va pieri. Încercările, tot mai grele, îl învață însă pe tânăr răbdarea, stăpânirea de sine și prețul prieteniei. Conflictul capătă astfel o funcție formativă, explicată de Sfânta Duminică: numai cine a cunoscut necazul îi va crede pe cei asupriți.

    La fel de importante sunt mijloacele de caracterizare indirectă, îndeosebi numele și limbajul. Oximoronul „Harap-Alb”, născocit chiar de Spân, unește robia cu originea nobilă și arată că identitatea eroului se formează în această relație. Vorbirea antagonistului, mieroasă și plină de zicale în pădure, devine poruncitoare după scena fântânii, dezvăluindu-i prefăcătoria. Tânărul îi răspunde supus și își mărturisește amărăciunea doar ajutoarelor sale, astfel încât dialogul face vizibil raportul de putere dintre ei.

    În concluzie, relația dintre Harap-Alb și Spân depășește opoziția simplă din basmul popular. Creangă sugerează că omul se formează înfruntând răul și că dreptul de a-i conduce pe alții se câștigă după ce ai învățat să-i înțelegi.
  explanation: La eseul despre o relație, fiecare personaj are statutul lui, iar secvențele trebuie să-i cuprindă pe amândoi. Alege una de la începutul relației și una de la sfârșit.

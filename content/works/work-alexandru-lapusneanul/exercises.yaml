- id: work-alexandru-lapusneanul-01
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Din opera cărui cronicar se inspiră în primul rând nuvela „Alexandru Lăpușneanul”?
  answer: Grigore Ureche
  distractors:
    - { text: Ion Neculce, feedback: 'Letopisețul lui începe abia cu anul 1661.' }
    - { text: Radu Greceanu, feedback: 'El este cronicarul muntean al lui Brâncoveanu.' }
    - { text: Dimitrie Cantemir, feedback: 'Cantemir a scris „Descrierea Moldovei”, care nu este sursa nuvelei.' }
  explanation: Negruzzi ia din letopisețul lui Ureche întoarcerea domnului, uciderea boierilor și otrăvirea, apoi le transformă artistic.
- id: work-alexandru-lapusneanul-02
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care boieri evită ospățul lui Lăpușneanul și revin în ultimul capitol?
  answer: Spancioc și Stroici
  distractors:
    - { text: Moțoc și Veveriță, feedback: 'Moțoc este ucis de mulțime chiar în ziua ospățului.' }
    - { text: Veveriță și Spancioc, feedback: 'Veveriță face parte din solie, dar nu fuge cu Spancioc.' }
    - { text: Stroici și Moțoc, feedback: 'Moțoc asistă la măcel, alături de domn.' }
  explanation: Cei doi tineri nu cred în pocăința domnului și fug. La Hotin, ei o îndeamnă pe Ruxanda să-l otrăvească.
- id: work-alexandru-lapusneanul-03
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine rostește cuvintele „Ai să dai samă, doamnă!” din nuvela lui Negruzzi?
  answer: văduva unui boier ucis
  distractors:
    - { text: mitropolitul Teofan, feedback: 'Mitropolitul o sfătuiește pe doamnă în ultimul capitol.' }
    - { text: domnul aflat pe moarte, feedback: 'Amenințarea lui formează motoul ultimului capitol.' }
    - { text: vornicul dat mulțimii, feedback: 'Moțoc îl imploră pe domn, nu o amenință pe doamnă.' }
  explanation: Văduva o face pe Ruxanda răspunzătoare de crimele soțului, iar doamna îi cere acestuia să le înceteze.
- id: work-alexandru-lapusneanul-04
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce se dovedește a fi „leacul de frică” promis doamnei Ruxanda?
  answer: vederea piramidei de capete
  distractors:
    - { text: împăcarea rostită în biserică, feedback: 'Împăcarea este capcana întinsă boierilor.' }
    - { text: mutarea în cetatea Hotinului, feedback: 'Retragerea la Hotin are loc mult mai târziu.' }
    - { text: băutura adusă de Spancioc, feedback: 'Otrava îi este destinată domnului, în final.' }
  explanation: Lăpușneanul răspunde milei printr-un spectacol al groazei. Numele dat acestuia îi dezvăluie cinismul.
- id: work-alexandru-lapusneanul-05
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce îl cruță Lăpușneanul pe Moțoc la întoarcerea în țară?
  answer: Vrea să abată asupra lui ura poporului.
  distractors:
    - { text: Crede în căința sinceră a vornicului., feedback: 'Domnul îi amintește toate trădările și nu se lasă înșelat.' }
    - { text: Îi datorează viața din prima domnie., feedback: 'În prima domnie, Moțoc îl trădase.' }
    - { text: Cedează rugăminților doamnei., feedback: 'Ruxanda nu apare în primul capitol.' }
  explanation: Moțoc îi este trebuitor ca să-l ușureze de blestemele norodului. Calculul se împlinește în ziua ospățului.
- id: work-alexandru-lapusneanul-06
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol au cele patru motouri din „Alexandru Lăpușneanul”?
  answer: Concentrează conflictul fiecărui capitol.
  distractors:
    - { text: Precizează anul și locul fiecărei întâmplări., feedback: 'Motourile sunt replici, nu repere de timp și de spațiu.' }
    - { text: Exprimă direct părerea naratorului., feedback: 'Ele aparțin personajelor.' }
    - { text: Introduc patru povestitori diferiți., feedback: 'Nuvela are un singur narator, omniscient.' }
  explanation: Fiecare moto este o replică decisivă, reluată în capitol. Împreună, ele schițează drumul de la luarea puterii la pierderea ei.
- id: work-alexandru-lapusneanul-07
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce trăsătură a lui Lăpușneanul reiese din discursul de la mitropolie, pus alături de ospățul care urmează?
  answer: ipocrizia
  distractors:
    - { text: evlavia, feedback: 'Gesturile pioase sunt doar o mască.' }
    - { text: nehotărârea, feedback: 'Domnul nu se răzgândește; măcelul era plănuit.' }
    - { text: impulsivitatea, feedback: 'Scena arată stăpânire de sine și premeditare.' }
  explanation: Domnul cere iertare și citează din Scriptură tocmai pentru a-i atrage pe boieri în cursă.
- id: work-alexandru-lapusneanul-08
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce o hotărăște pe doamna Ruxanda să accepte otrăvirea soțului?
  answer: teama pentru viața fiului ei
  distractors:
    - { text: dorința de a conduce singură țara, feedback: 'Ruxanda nu are ambiții politice.' }
    - { text: iubirea ascunsă pentru Stroici, feedback: 'Nuvela nu cuprinde o asemenea iubire.' }
    - { text: dorința de a-l răzbuna pe Moțoc, feedback: 'Doamna nu este legată de vornic.' }
  explanation: Trezit călugăr, Lăpușneanul își amenință și copilul. Ruxanda șovăie, dar grija de mamă învinge.
- id: work-alexandru-lapusneanul-09
  lessonId: ro-characterization
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce dovedește replica lui Lăpușneanul „Proști, dar mulți”?
  answer: Cântărește lucid forța oamenilor de rând.
  distractors:
    - { text: Suferă sincer alături de cei asupriți., feedback: 'Domnul folosește nemulțumirea lor, fără să o împărtășească.' }
    - { text: Socotește revolta lipsită de importanță., feedback: 'Conjuncția „dar” pune accentul tocmai pe puterea numărului.' }
    - { text: Vrea să-l apere cu orice preț pe vornic., feedback: 'Replica pregătește sacrificarea lui Moțoc.' }
  explanation: În limba veche, „prost” însemna și „om simplu”. Domnul înțelege că mulțimea este o forță și o întoarce în folosul său.
- id: work-alexandru-lapusneanul-10
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Naratorul lui Negruzzi numește discursul domnului o „deșănțată cuvântare”. Ce arată epitetul?
  answer: Naratorul își părăsește o clipă neutralitatea.
  distractors:
    - { text: Naratorul este unul dintre boierii din biserică., feedback: 'El nu participă la acțiune.' }
    - { text: Naratorul se lasă înșelat de pocăința domnului., feedback: 'Epitetul condamnă discursul, deci naratorul îi știe falsitatea.' }
    - { text: Naratorul știe mai puțin decât personajele., feedback: 'El este omniscient și cunoaște intenția ascunsă.' }
  explanation: Relatarea este în general obiectivă, dar câteva epitete exprimă o judecată morală asupra tiranului.
- id: work-alexandru-lapusneanul-11
  lessonId: ro-novella
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți construcția protagonistului din „Alexandru Lăpușneanul”, de Costache Negruzzi. Urmărește reperele:

    - statutul social, psihologic și moral al personajului;
    - o trăsătură, evidențiată prin două secvențe comentate;
    - două elemente de structură, de compoziție sau de limbaj semnificative pentru personaj.
  rubric:
    - requirement: Prezinți statutul social, psihologic și moral.
      maxPoints: 6
      levels:
        - { points: 6, description: Prezentare adecvată și nuanțată }
        - { points: 3, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică }
    - requirement: Precizezi o trăsătură a personajului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Ilustrezi trăsătura printr-o primă secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Ilustrezi trăsătura printr-o a doua secvență.
      maxPoints: 2
      levels:
        - { points: 2, description: Secvență comentată }
        - { points: 1, description: Secvență doar povestită }
    - requirement: Analizezi un prim element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de construcție.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru personaj }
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
    Apărută în 1840, în primul număr al revistei „Dacia literară”, „Alexandru Lăpușneanul”, de Costache Negruzzi, este prima nuvelă istorică din literatura română. Pornind de la cronica lui Grigore Ureche, scriitorul pașoptist creează un personaj romantic, excepțional prin voință și prin cruzime, cu ajutorul căruia meditează asupra puterii lipsite de orice limită.

    Din punct de vedere social, Lăpușneanul se află în vârful ierarhiei feudale: este domnul Moldovei, revenit pe tron cu sprijin turcesc, după ce pierduse prima domnie prin trădarea boierilor. Această experiență îi explică profilul psihologic. Bănuitor și obsedat de răzbunare, el are izbucniri violente, dar știe să și le stăpânească atunci când interesul o cere și ghicește fără greș slăbiciunile celorlalți. Sub aspect moral, întruchipează tiranul pentru care credința, jurământul și viața supușilor sunt simple mijloace. Deși îi acuză cu temei pe boieri că jefuiesc țara, nu urmărește dreptatea, ci stăpânirea absolută.

    Trăsătura sa dominantă este cruzimea calculată. Ea se dezvăluie mai întâi în episodul uciderii boierilor. Îmbrăcat cu toată pompa domnească, Lăpușneanul se închină la icoane, cere iertare în biserică și își poftește dușmanii la un ospăț de împăcare, în timpul căruia patruzeci și șapte dintre ei sunt măcelăriți. Contrastul dintre smerenia vorbelor și sălbăticia faptei dovedește premeditarea. Mai mult, domnul privește râzând și așază apoi capetele într-o piramidă, după rangul victimelor. Grija pentru ordine arată că omorul a devenit pentru el un spectacol, pe care îl regizează și îl savurează.

    O a doua secvență semnificativă este sacrificarea lui Moțoc. Când mulțimea adunată la porți cere capul vornicului, domnul îi respinge acestuia rugămințile prin replica „Proști, dar mulți” și îl dă pe mâna răsculaților. Hotărârea pare impusă de împrejurări, însă împlinește un plan mai vechi, căci boierul fusese cruțat tocmai ca să atragă ura poporului. Printr-un singur gest, Lăpușneanul pedepsește un trădător, stinge revolta și își respectă cinic făgăduiala de a nu-și mânji sabia cu sângele lui. Cruzimea se unește aici cu o remarcabilă inteligență politică.

    Un element important pentru construcția personajului este compoziția în patru capitole, fiecare deschis de un moto. Cel dintâi, „Dacă voi nu mă vreți, eu vă vreu...”, opune voința unui singur om dorinței unei țări întregi. Următoarele două, rostite de o văduvă și de mulțime, arată urmările domniei sale. Ultimul, „De mă voi scula, pre mulți am să popesc și eu...”, este amenințarea unui muribund. Motourile marchează astfel ascensiunea și căderea tiranului și dovedesc că firea lui rămâne neschimbată chiar și după ce puterea l-a părăsit.

    Al doilea element este antiteza romantică dintre protagonist și doamna Ruxanda. Blândă și evlavioasă, ea îl roagă să oprească vărsarea de sânge, iar el îi răspunde promițându-i un „leac de frică”. În fața piramidei de capete, femeia leșină, în vreme ce soțul ei zâmbește. Sensibilitatea doamnei oferă măsura omenească față de care faptele lui apar monstruoase. Opoziția pregătește și deznodământul: amenințându-și propriul fiu, Lăpușneanul o împinge la crimă tocmai pe cea mai supusă ființă din preajma sa.

    În concluzie, Alexandru Lăpușneanul este un personaj memorabil prin amestecul de luciditate, prefăcătorie și violență. Construit mai ales prin fapte și prin replici, ca un erou de dramă, el ilustrează ideea că puterea întemeiată pe groază sfârșește prin a-l nimici pe cel care o deține.
  explanation: Trăsătura este numită o singură dată și dovedită prin ambele secvențe. La ultimul reper, motourile și antiteza sunt legate de personaj, nu doar descrise.

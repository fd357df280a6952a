- id: work-aci-sosi-pe-vremuri-01
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Din ce volum face parte poezia „Aci sosi pe vremuri”?
  answer: „Pe Argeș în sus”
  distractors:
    - { text: „Poeme cu îngeri”, feedback: 'Volumul îi aparține lui Vasile Voiculescu.' }
    - { text: „Balade și idile”, feedback: 'Acesta este un volum al lui George Coșbuc.' }
    - { text: „La curțile dorului”, feedback: 'Volumul este al lui Lucian Blaga.' }
  explanation: Volumul din 1923 evocă moșia Florica, locul copilăriei lui Ion Pillat.
- id: work-aci-sosi-pe-vremuri-02
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine este Calyopi în poezia lui Ion Pillat?
  answer: bunica eului liric
  distractors:
    - { text: iubita eului liric, feedback: 'Iubita din prezent nu are nume; eul îi spune „tu”.' }
    - { text: sora eului liric, feedback: 'În poezie nu apare o soră.' }
    - { text: eroina unei balade recitate, feedback: 'Ea ascultă versurile, nu este personajul lor.' }
  explanation: Calyopi este fata sosită odinioară cu berlina, a cărei poveste o reface nepotul.
- id: work-aci-sosi-pe-vremuri-03
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce figură de stil apare în imaginea lui Pillat „hornul nu mai trage alene din ciubuc”?
  answer: personificarea
  distractors:
    - { text: comparația, feedback: 'Nu există doi termeni legați prin „ca” sau „precum”.' }
    - { text: enumerația, feedback: 'Nu sunt înșirați mai mulți termeni.' }
    - { text: invocația retorică, feedback: 'Eul nu i se adresează hornului.' }
  explanation: Hornul este văzut ca un bătrân care fuma. Lipsa fumului arată că locuința a fost părăsită.
- id: work-aci-sosi-pe-vremuri-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce desemnează metafora „casa amintirii” din incipitul poeziei „Aci sosi pe vremuri”?
  answer: locul în care se păstrează trecutul familiei
  distractors:
    - { text: închisoarea din care eul vrea să fugă, feedback: 'Eul se întoarce aici cu drag.' }
    - { text: locuința nouă a celor doi tineri, feedback: 'Casa este veche și năpădită de păianjeni.' }
    - { text: biserica în care s-au cununat bunicii, feedback: 'Obloanele și hornul arată că este o locuință.' }
  explanation: Casa reală a bunicilor devine un spațiu al memoriei, în care întâmplările de altădată pot fi retrăite.
- id: work-aci-sosi-pe-vremuri-05
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce efect are versul „De mult e mort bunicul, bunica e bătrână”, așezat imediat după clipa de fericire a celor doi?
  answer: Spulberă brusc iluzia veșniciei.
  distractors:
    - { text: Arată că iubirea lor a fost o greșeală., feedback: 'Iubirea nu este judecată; ea este doar trecătoare.' }
    - { text: Introduce o notă de umor negru., feedback: 'Tonul este elegiac.' }
    - { text: Încetinește curgerea timpului., feedback: 'Dimpotrivă, zeci de ani sunt comprimați într-un vers.' }
  explanation: Saltul de la tinerețe la bătrânețe și moarte face simțită repeziciunea cu care trece viața.
- id: work-aci-sosi-pe-vremuri-06
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce se recunoaște omul în „ștersele portrete”, dar nu și în propriul chip, în meditația lui Pillat?
  answer: Trupul se schimbă, iar memoria păstrează tinerețea.
  distractors:
    - { text: Pictorii l-au înfățișat mai frumos decât era., feedback: 'Deosebirea vine din timp, nu din măgulirea artistului.' }
    - { text: Bătrânețea i-a șters toate amintirile., feedback: 'Textul spune tocmai că el nu poate uita.' }
    - { text: Viața de la oraș l-a înstrăinat de familie., feedback: 'Poezia nu vorbește despre dezrădăcinare.' }
  explanation: Imaginea lăuntrică despre sine rămâne cea de odinioară, în timp ce înfățișarea îmbătrânește.
- id: work-aci-sosi-pe-vremuri-07
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rol are în compoziție versul „Ca ieri sosi bunica... și vii acuma tu”?
  answer: Leagă planul trecutului de cel al prezentului.
  distractors:
    - { text: Deschide descrierea casei părăsite a bunicilor., feedback: 'Casa este descrisă în primele distihuri.' }
    - { text: Încheie poezia cu o concluzie morală., feedback: 'Poezia se încheie cu sunetul clopotului.' }
    - { text: Precizează ziua în care a sosit bunica., feedback: '„Ca ieri” exprimă o impresie, nu o dată.' }
  explanation: Cele două sosiri sunt așezate în același vers, ca și cum între ele ar fi trecut o singură zi.
- id: work-aci-sosi-pe-vremuri-08
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce pun în evidență imaginile „ochi de peruzea” și „ochi de ametist” din „Aci sosi pe vremuri”?
  answer: reluarea aceleiași scene cu mici deosebiri
  distractors:
    - { text: bogăția zestrei celor două fete, feedback: 'Pietrele descriu privirea, nu averea.' }
    - { text: răceala cu care sunt primiți tinerii, feedback: 'Amândouă fetele ascultă visătoare.' }
    - { text: schimbarea ochilor bunicii cu vârsta, feedback: 'Imaginile privesc două femei diferite.' }
  explanation: Tiparul este același, iar piatra diferă. Fiecare iubire este unică și, totodată, repetă una mai veche.
- id: work-aci-sosi-pe-vremuri-09
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: După scena iubirii din prezent, „Aci sosi pe vremuri” se încheie cu un vers izolat, reluat din povestea bunicilor. Ce lasă el să se înțeleagă?
  answer: Noua pereche va avea soarta celei vechi.
  distractors:
    - { text: Noua pereche a reușit să oprească timpul., feedback: 'Clopotul amintește tocmai că timpul trece.' }
    - { text: Iubita a respins dragostea nepotului., feedback: 'Ea îl ascultă și îi zâmbește.' }
    - { text: Satul și-a părăsit vechile obiceiuri., feedback: 'Clopotul din turnul vechi sună ca altădată.' }
  explanation: Prima dată, după clopot au urmat bătrânețea și moartea. Acum poetul tace, iar cititorul completează singur.
- id: work-aci-sosi-pe-vremuri-10
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Eul lui Pillat spune că bunicul „desigur” i-a recitat fetei „Le lac”. Ce dezvăluie acest cuvânt?
  answer: Scena este reconstituită prin închipuire.
  distractors:
    - { text: Nepotul a fost martor la întâlnirea lor., feedback: 'Întâlnirea a avut loc cu mult înaintea nașterii lui.' }
    - { text: Bunicul povestește el însuși întâmplarea., feedback: 'Bunicul a murit de mult; vorbește nepotul.' }
    - { text: Eul disprețuiește gusturile înaintașilor săi., feedback: 'Zâmbetul lui este duios, iar el le repetă gestul.' }
  explanation: Adverbul marchează o presupunere. Nepotul deduce ce s-a petrecut din ceea ce știe despre moda romantică a vremii.
- id: work-aci-sosi-pe-vremuri-11
  lessonId: ro-traditionalism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poeziei „Aci sosi pe vremuri”, de Ion Pillat. Urmărește reperele:

    - două trăsături care încadrează poezia într-un curent sau într-o orientare literară;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, relații de simetrie, laitmotiv, prozodie).
  rubric:
    - requirement: 'Precizezi perioada, curentul sau orientarea în care se încadrează textul.'
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Numești două trăsături care susțin încadrarea.
      maxPoints: 2
      levels:
        - { points: 2, description: Două trăsături numite }
        - { points: 1, description: O singură trăsătură numită }
    - requirement: Evidențiezi în text cele două trăsături.
      maxPoints: 2
      levels:
        - { points: 2, description: Ambele sunt ilustrate prin text }
        - { points: 1, description: Una singură este ilustrată prin text }
    - requirement: Precizezi tema textului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Comentezi o primă imagine sau idee poetică relevantă pentru temă.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu adecvat }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Comentezi o a doua imagine sau idee poetică relevantă pentru temă.
      maxPoints: 2
      levels:
        - { points: 2, description: Comentariu adecvat }
        - { points: 1, description: Simplă indicare sau încercare de comentare }
    - requirement: Analizezi un prim element de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
        - { points: 2, description: Analiză fără justificarea relevanței }
        - { points: 1, description: Abordare schematică }
    - requirement: Analizezi un al doilea element de compoziție sau de limbaj.
      maxPoints: 3
      levels:
        - { points: 3, description: Analiză care îi arată relevanța pentru text }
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
    În perioada interbelică, pe când moderniștii căutau înnoirea limbajului, Ion Pillat și-a descoperit originalitatea întorcându-se la locurile copilăriei. Poezia „Aci sosi pe vremuri”, inclusă în volumul „Pe Argeș în sus”, din 1923, este o meditație elegiacă reprezentativă pentru tradiționalism, în care două povești de dragoste se oglindesc una în cealaltă.

    O primă trăsătură tradiționalistă este evocarea spațiului rural ca loc al legăturii cu înaintașii. Pridvorul, lanurile de secară, berzele și turnul vechi din sat compun o lume statornică, în care eul se definește ca nepot, adică drept urmaș al unei familii. Forma populară „aci” și cuvinte precum „haiduc” sau „berlină” sporesc farmecul trecutului. A doua trăsătură este păstrarea prozodiei clasice. Textul cuprinde nouăsprezece distihuri și un vers final, cu rimă împerecheată, ritm iambic și măsură regulată. Curgerea egală a versurilor transmite sentimentul unei ordini pe care schimbarea generațiilor nu o tulbură.

    Tema poeziei este trecerea ireversibilă a timpului, însoțită de repetarea destinului omenesc. O primă imagine relevantă este metafora din incipit, „casa amintirii”. Păianjenii au zăbrelit poarta, hornul personificat nu mai „trage alene din ciubuc”, iar plopii au îmbătrânit, semn că vremea atinge deopotrivă lucrurile și natura. Locuința părăsită este însă și un spațiu al memoriei, în care trecutul s-a păstrat neatins. De aceea, apropierea de ea este suficientă pentru ca bunica să redevină fata subțire care sare din berlină.

    A doua imagine, aceea a portretelor, apare în meditația deschisă de exclamația „Ce straniu lucru: vremea!”. Omul ajunge să se regăsească numai în „ștersele portrete”, în timp ce propriul chip îi devine străin. Epitetul arată că până și mărturiile trecutului pălesc, iar opoziția dintre trupul care uită și sufletul care nu poate uita exprimă drama îmbătrânirii. Folosirea persoanei a II-a, cu valoare generală, transformă experiența unei familii într-un adevăr care îl privește pe fiecare cititor.

    Un element de compoziție esențial este simetria dintre planul trecutului și cel al prezentului, legate prin versul „Ca ieri sosi bunica... și vii acuma tu”. Iubita nepotului străbate același drum și calcă pe același nisip ca tânăra Calyopi, iar întâlnirea urmează același ritual. Se schimbă doar amănuntele: berlina devine trăsură, ochii de peruzea sunt acum de ametist, iar locul lui Lamartine este luat de Francis Jammes. Paralelismul sugerează că gusturile și oamenii trec, pe când sentimentele se transmit, astfel încât timpul individual, care curge fără întoarcere, este cuprins într-un timp ciclic.

    Al doilea element este laitmotivul clopotului, care sună în ambele scene „de nuntă sau de moarte”. Conjuncția „sau” apropie cele două evenimente până la confuzie și arată că sfârșitul este prezent chiar în clipa fericirii. După primul dangăt aflăm că bunicul a murit, iar bunica a îmbătrânit. După al doilea, poezia se oprește la un vers izolat, rămas fără pereche. Tăcerea care îi urmează este mai grăitoare decât o concluzie, fiindcă cititorul înțelege singur că noii îndrăgostiți vor avea aceeași soartă.

    În concluzie, „Aci sosi pe vremuri” exprimă, într-o formă clasică, o viziune tradiționalistă asupra existenței. Conștiința morții nu duce la disperare, ci la o melancolie senină, deoarece omul dăinuie prin urmașii care îi repetă gesturile și prin locul care îi păstrează amintirea. Farmecul poeziei vine din discreția cu care o întâmplare de familie ajunge să vorbească despre soarta tuturor.
  explanation: Prozodia este folosită la încadrare împreună cu efectul ei. Clopotul este păstrat pentru ultimul reper, unde poate fi analizat ca laitmotiv.

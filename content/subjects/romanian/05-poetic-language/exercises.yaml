- id: ro-poetic-language-01
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură de stil apare în secvența „salcia oftează și se roagă”?
  answer: personificarea
  distractors:
    - text: comparația
      feedback: Nu sunt apropiați doi termeni printr-un cuvânt de comparație.
    - text: hiperbola
      feedback: Nicio dimensiune nu este exagerată.
    - text: inversiunea
      feedback: Ordinea cuvintelor este cea obișnuită.
  explanation: Unui copac îi sunt atribuite acțiuni omenești.
- id: ro-poetic-language-02
  lessonId: ro-poetic-language
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare secvență cu tipul de imagine artistică.
  pairs:
    - { left: dangăt stins de clopot, right: auditivă }
    - { left: mireasmă de fân cosit, right: olfactivă }
    - { left: zare purpurie, right: vizuală }
    - { left: piatră rece și aspră, right: tactilă }
  explanation: Întreabă-te cu ce simț ai percepe lucrul descris.
- id: ro-poetic-language-03
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care secvență despre stele conține o metaforă?
  answer: stelele, cuie de argint ale nopții
  distractors:
    - text: stelele lucesc ca niște cuie de argint
      feedback: Cuvântul „ca” marchează o comparație.
    - text: stelele palide și îndepărtate
      feedback: Adjectivele sunt epitete.
    - text: stele, stele, numai stele
      feedback: Aceasta este o repetiție.
  explanation: Metafora identifică stelele cu niște cuie, fără un cuvânt de comparație.
- id: ro-poetic-language-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce figură de stil unește termenii din sintagma „lumină întunecată”?
  answer: oximoronul
  distractors:
    - text: sinestezia
      feedback: Ambii termeni țin de același simț, văzul.
    - text: hiperbola
      feedback: Termenii se contrazic, nu exagerează.
    - text: enumerația
      feedback: Nu sunt înșirați termeni de același fel.
  explanation: Oximoronul alătură în aceeași sintagmă două sensuri care se exclud.
- id: ro-poetic-language-05
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Versurile unui catren se încheie, în ordine, cu „seară”, „lin”, „suspin”, „vioară”. Cum este rima?
  answer: îmbrățișată
  distractors:
    - text: încrucișată
      feedback: Ar trebui să rimeze primul vers cu al treilea.
    - text: împerecheată
      feedback: Ar trebui să rimeze primul vers cu al doilea.
    - text: monorimă
      feedback: Ar trebui ca toate versurile să aibă aceeași rimă.
  explanation: Primul vers rimează cu al patrulea, iar al doilea cu al treilea, după schema abba.
- id: ro-poetic-language-06
  lessonId: ro-poetic-language
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Versul „Peste dealuri cade seara” are măsura de {{1}} silabe. Scrie numărul cu cifre.
  blanks:
    - { kind: number, value: '8' }
  explanation: Desparte în silabe „Pes-te dea-luri ca-de sea-ra”. Diftongul „ea” aparține unei singure silabe.
- id: ro-poetic-language-07
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț formulează o idee poetică?
  answer: Amintirea păstrează vie iubirea după despărțire.
  distractors:
    - text: Poezia dezvoltă tema iubirii și a naturii.
      feedback: Enunțul numește tema, fără să arate ce se spune despre ea.
    - text: În text apar motivele lacului și teiului.
      feedback: Enunțul doar identifică motive.
    - text: Textul are trei catrene cu rimă încrucișată.
      feedback: Enunțul descrie forma.
  explanation: Ideea poetică este afirmația pe care textul o face despre tema sa.
- id: ro-poetic-language-08
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Ninge lin pe casa veche,
    > Eu ascult cum trece ora.

    Ce cuvinte sunt mărci ale eului liric?
  answer: „eu”, „ascult”
  distractors:
    - text: „ninge”, „trece”
      feedback: Verbele sunt la persoana a III-a.
    - text: „lin”, „veche”
      feedback: Aceste cuvinte descriu, fără să indice vorbitorul.
    - text: „casa”, „ora”
      feedback: Substantivele fixează spațiul și timpul.
  explanation: Eul liric se arată prin pronume și verbe la persoana I.
- id: ro-poetic-language-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce procedeu sonor creează reluarea sunetului „v” în secvența „vântul vuiește prin văi viscolite”?
  answer: aliterația
  distractors:
    - text: asonanța
      feedback: Asonanța repetă vocale.
    - text: refrenul
      feedback: Refrenul reia un vers sau un grup de versuri.
    - text: rima interioară
      feedback: Rima potrivește finalurile cuvintelor.
  explanation: Repetarea unei consoane este aliterație și imită aici zgomotul vântului.
- id: ro-poetic-language-10
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > Am rămas la marginea
    > unei veri fără nume.

    Ce procedeu leagă cele două versuri?
  answer: ingambamentul
  distractors:
    - text: paralelismul
      feedback: Versurile nu repetă aceeași construcție.
    - text: antiteza
      feedback: Versurile nu opun două idei.
    - text: inversiunea
      feedback: Ordinea cuvintelor este firească.
  explanation: Grupul „marginea unei veri” începe într-un vers și continuă fără pauză în următorul.
- id: ro-poetic-language-11
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce comentariu al versului „Dorul meu e o fântână fără fund” leagă corect mijlocul artistic de idee?
  answer: Metafora fântânii sugerează un dor adânc, fără sfârșit.
  distractors:
    - text: Metafora fântânii face versul mai frumos și mai expresiv.
      feedback: Afirmația s-ar potrivi oricărui text și nu explică sensul.
    - text: Personificarea fântânii sugerează un dor foarte adânc.
      feedback: Fântâna nu primește însușiri omenești.
    - text: Descrierea fântânii arată că poetul a trăit la țară.
      feedback: Ai citit imaginea în sens propriu și biografic.
  explanation: Numește corect figura, apoi arată ce însușire transferă asupra sentimentului.
- id: ro-poetic-language-12
  lessonId: ro-poetic-language
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Casa noastră doarme-n iarbă,
    > Pragul tace, pustiit;
    > Port în mine, ca pe-o lampă,
    > Glasul mamei, liniștit.

    Comentează, în minimum 50 de cuvinte, textul dat, evidențiind relația dintre ideea poetică și mijloacele artistice.
  rubric:
    - requirement: Formulezi ideea poetică.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Evidențiezi relația dintre idee și mijloacele artistice.
      maxPoints: 4
      levels:
        - { points: 4, description: Mijloace citate și interpretate în legătură cu ideea }
        - { points: 2, description: Comentare ezitantă }
        - { points: 1, description: Simplă numire a unor mijloace }
    - { requirement: Folosești limba literară., maxPoints: 1, minWordCount: 50 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
  modelAnswer: |-
    Textul exprimă ideea că lumea copilăriei, deși pierdută, continuă să trăiască în amintire.

    Personificările „casa noastră doarme” și „pragul tace” conturează un spațiu părăsit, din care viața s-a retras. Acestei pustietăți i se opune comparația „ca pe-o lampă”, prin care glasul mamei devine o lumină lăuntrică, ocrotitoare. Mărcile persoanei I, „port” și „în mine”, dau versurilor tonul unei confesiuni, în care nostalgia se împletește cu recunoștința.
  explanation: Pornește de la opoziția dintre casa pustie și amintirea vie, apoi arată ce figură susține fiecare parte.

- id: work-istoria-literaturii-romane-contemporane-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce perioadă cercetează E. Lovinescu în „Istoria literaturii române contemporane”?
  answer: primele decenii de după 1900
  distractors:
    - { text: toate epocile începând cu cronicarii, feedback: 'De la origini pornește istoria lui G. Călinescu.' }
    - { text: anii generației pașoptiste, feedback: 'Pașoptiștii nu erau contemporanii criticului.' }
    - { text: deceniile regimului comunist, feedback: 'Lovinescu a murit în 1943.' }
  explanation: Criticul scrie despre literatura propriei epoci, de la sămănătorism la modernism.
- id: work-istoria-literaturii-romane-contemporane-02
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce orientare combate Lovinescu pentru idealizarea satului și a trecutului?
  answer: sămănătorismul
  distractors:
    - { text: simbolismul, feedback: 'Pe acesta îl prețuiește pentru înnoirea poeziei.' }
    - { text: suprarealismul, feedback: 'Această mișcare de avangardă nu idealizează satul.' }
    - { text: neomodernismul, feedback: 'El apare în anii 1960, după moartea criticului.' }
  explanation: Sămănătorismul, îndrumat de Nicolae Iorga, este pentru Lovinescu o piedică în calea modernizării literaturii.
- id: work-istoria-literaturii-romane-contemporane-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Prin ce mecanism începe, după Lovinescu, sincronizarea unei culturi tinere?
  answer: prin imitație
  distractors:
    - { text: prin izolare, feedback: 'Sincronizarea presupune contactul dintre culturi.' }
    - { text: prin întoarcerea la folclor, feedback: 'Aceasta este o soluție tradiționalistă.' }
    - { text: prin refacerea tuturor etapelor, feedback: 'Cultura tânără sare peste etape.' }
  explanation: Formele culturilor mai dezvoltate sunt mai întâi preluate, apoi adaptate.
- id: work-istoria-literaturii-romane-contemporane-04
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce înțelege Lovinescu prin „spiritul veacului”?
  answer: condițiile și ideile comune unei epoci
  distractors:
    - { text: firea neschimbătoare a unui popor, feedback: 'Conceptul privește timpul, nu specificul etnic.' }
    - { text: credința moștenită de la strămoși, feedback: 'Pe aceasta pun accentul gândiriștii.' }
    - { text: talentul celui mai mare scriitor, feedback: 'Este vorba despre un climat colectiv.' }
  explanation: Popoarele aflate în legătură trăiesc în același climat material și moral, care le apropie creațiile.
- id: work-istoria-literaturii-romane-contemporane-05
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce situație ilustrează „mutația valorilor estetice”?
  answer: Un poem admirat odinioară nu mai emoționează.
  distractors:
    - { text: Un roman este retipărit cu ortografia adusă la zi., feedback: 'Se schimbă scrierea, nu prețuirea operei.' }
    - { text: Un poet se mută din provincie în capitală., feedback: 'Mutația privește gustul, nu biografia.' }
    - { text: O dramă este judecată la fel în orice epocă., feedback: 'Situația ar contrazice teoria.' }
  explanation: Sensibilitatea se schimbă de la o epocă la alta, iar odată cu ea se schimbă și ceea ce este simțit ca frumos.
- id: work-istoria-literaturii-romane-contemporane-06
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Un cronicar declară un roman valoros numai pentru că „exprimă sufletul neamului”. Ce i-ar reproșa Lovinescu?
  answer: Confundă esteticul cu etnicul.
  distractors:
    - { text: Confundă epicul cu liricul., feedback: 'Judecata nu privește genul literar.' }
    - { text: Confundă autorul cu naratorul., feedback: 'Cronicarul nu discută instanțele narative.' }
    - { text: Confundă imitația cu traducerea., feedback: 'Nu este vorba despre un model străin.' }
  explanation: Caracterul național nu garantează reușita artistică. Opera trebuie judecată după criterii estetice.
- id: work-istoria-literaturii-romane-contemporane-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce principiu maiorescian este continuat în istoria literară a lui Lovinescu?
  answer: autonomia esteticului
  distractors:
    - { text: respingerea formelor împrumutate, feedback: 'Tocmai aici se despart cei doi critici.' }
    - { text: misiunea socială a artei, feedback: 'Amândoi refuză să judece arta după folosul ei social.' }
    - { text: întâietatea ortodoxiei, feedback: 'Ideea îi aparține lui Nichifor Crainic.' }
  explanation: Ca și Maiorescu, Lovinescu desparte valoarea artistică de meritele morale, politice sau patriotice.
- id: work-istoria-literaturii-romane-contemporane-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce îi cere unui scriitor principiul lovinescian al diferențierii?
  answer: să aducă o sensibilitate și o expresie noi
  distractors:
    - { text: să evite orice lectură din autori străini, feedback: 'Lovinescu socotește influențele firești și rodnice.' }
    - { text: să urmeze fidel maniera înaintașilor, feedback: 'Așa ar deveni un simplu epigon.' }
    - { text: să scrie în cât mai multe genuri, feedback: 'Contează noutatea, nu varietatea genurilor.' }
  explanation: Diferențierea completează sincronismul. Scriitorul aparține vremii sale, dar trebuie să aibă o voce proprie.
- id: work-istoria-literaturii-romane-contemporane-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce prețuiește Lovinescu romanul „Ion”, deși recomandă inspirația urbană?
  answer: Vede în el izbânda prozei obiective.
  distractors:
    - { text: Găsește în el un elogiu al satului patriarhal., feedback: 'Rebreanu nu idealizează satul.' }
    - { text: Îl citește ca pe o confesiune proustiană., feedback: 'Romanul are un narator impersonal.' }
    - { text: Îl socotește pe erou un model moral., feedback: 'Ion nu este un model, iar criteriul criticului este estetic.' }
  explanation: Noutatea stă în construcție și în privirea detașată, care rup cu lirismul sămănătorist.
- id: work-istoria-literaturii-romane-contemporane-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce rezultă din afirmația lui Lovinescu că, la popoarele tinere, imitația este „prima formă a originalității”?
  answer: Împrumutul asimilat pregătește creația proprie.
  distractors:
    - { text: Copia fidelă valorează mai mult decât modelul ei., feedback: 'Imitația este un început, nu o culme.' }
    - { text: Popoarele tinere nu pot deveni originale., feedback: 'Afirmația arată tocmai cum ajung originale.' }
    - { text: Originalitatea dispare la prima influență., feedback: 'Pentru critic, influența o stimulează.' }
  explanation: Cuvântul „prima” indică o etapă. Trecut printr-o altă sensibilitate, modelul se transformă în ceva nou.
- id: work-istoria-literaturii-romane-contemporane-11
  lessonId: ro-argumentation
  type: structured
  difficulty: 3
  points: 20
  prompt: |-
    În „Istoria literaturii române contemporane”, E. Lovinescu susține că o cultură tânără se dezvoltă preluând și adaptând formele celor mai înaintate, imitația fiind pentru ea „prima formă a originalității”.

    Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă imitația poate sau nu să conducă la originalitate, raportându-te atât la ideile lui Lovinescu, cât și la experiența personală sau culturală. Formulează o opinie, dezvoltă două argumente și încheie cu o concluzie.
  rubric:
    - { requirement: Formulezi o opinie față de problema dată., maxPoints: 1 }
    - requirement: Enunți două argumente adecvate opiniei.
      maxPoints: 4
      levels:
        - { points: 4, description: Două argumente distincte }
        - { points: 2, description: Un singur argument }
    - requirement: Dezvolți primul argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Dezvolți al doilea argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Valorifici textul dat.
      maxPoints: 3
      levels:
        - { points: 3, description: Exemplul din text este legat de argument }
        - { points: 1, description: Simplă citare }
    - { requirement: Te raportezi la experiența personală sau culturală., maxPoints: 1 }
    - { requirement: Formulezi o concluzie pertinentă., maxPoints: 1 }
    - requirement: Folosești corect conectorii.
      maxPoints: 2
      levels:
        - { points: 2, description: Utilizare adecvată }
        - { points: 1, description: Utilizare parțial adecvată }
    - { requirement: Respecți normele limbii literare (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Respecți ortografia și punctuația (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1 }
    - { requirement: Scrii minimum 150 de cuvinte pe tema dată., maxPoints: 1, minWordCount: 150 }
  modelAnswer: |-
    Imitația și originalitatea sunt privite de obicei ca două atitudini care se exclud: cel dintâi cuvânt ne duce cu gândul la lipsa de personalitate, iar al doilea, la creația ivită din nimic. În opinia mea, opoziția este înșelătoare. Imitația poate conduce la originalitate, cu condiția să fie o etapă a formării, urmată de adaptarea modelului la propria experiență.

    În primul rând, imitația este calea cea mai rapidă de a dobândi mijloacele fără de care nu se poate crea nimic nou. Cine refuză orice model este silit să descopere singur ceea ce alții știu de mult și își risipește puterile înainte de a ajunge la o contribuție personală. E. Lovinescu aplică acest raționament unor culturi întregi în „Istoria literaturii române contemporane”. Potrivit teoriei sincronismului, o literatură tânără nu reface toate etapele străbătute de cele mai vechi, ci preia direct formele epocii, pe care apoi le asimilează. Când criticul numește imitația „prima formă a originalității”, accentul cade pe ideea de început: împrumutul trezește puteri care altfel ar fi rămas nefolosite. Astfel se explică faptul că, la mai puțin de un secol după primele încercări de roman, scrise după tipare străine, literatura noastră avea deja prozatori de talia lui Liviu Rebreanu.

    În al doilea rând, un model se transformă inevitabil atunci când întâlnește o altă sensibilitate și o altă realitate. Oamenii nu sunt oglinzi care reflectă la fel tot ce primesc; ei aleg, înlătură și adaugă, iar din aceste abateri se naște stilul. De pildă, George Bacovia a învățat de la simboliștii francezi tehnica sugestiei, refrenul și motivele ploii și ale toamnei. Mutate în târgul moldovenesc și trecute prin neliniștea lui, aceleași procedee au dat o poezie de neconfundat. Nimeni nu citește astăzi „Plumb” ca pe o copie, deși izvoarele poeziei sunt bine cunoscute. Prin urmare, influența nu i-a înăbușit poetului vocea, ci l-a ajutat să și-o descopere.

    Experiența mea confirmă această idee. Când am început să cânt la chitară, am reprodus luni întregi, notă cu notă, piesele unei formații preferate. Treptat, am schimbat un acord, apoi un ritm, pentru că așa mi se părea că sună mai bine, iar într-o zi am constatat că alcătuisem o melodie proprie. Fără exercițiul copierii, nu aș fi avut nici îndemânarea, nici curajul de a încerca.

    Este adevărat că imitația poate deveni și o deprindere comodă. Numeroșii versificatori care au repetat cuvintele și tristețile lui Eminescu au fost uitați tocmai fiindcă nu au adăugat nimic. Eșecul lor nu dovedește însă că modelele sunt dăunătoare, ci că ucenicia trebuie să se încheie. De altfel, Lovinescu însuși le cerea scriitorilor să se diferențieze de înaintași, nu doar să țină pasul cu vremea.

    În concluzie, imitația conduce la originalitate atunci când este însoțită de discernământ și de dorința de a merge mai departe. Atât oamenii, cât și culturile încep prin a învăța de la alții, iar valoarea lor se măsoară prin ceea ce reușesc să facă din lucrurile primite. A fi original nu înseamnă, așadar, a nu avea maeștri, ci a ști când și cum să te desparți de ei. Într-o epocă în care modelele circulă mai repede ca oricând, această putere de a alege și de a transforma mi se pare mai prețioasă decât teama de influențe.
  explanation: Ideea criticului este explicată și pusă în slujba argumentului, nu doar citată. La examen poți scrie mai scurt, păstrând opinia, cele două argumente cu exemple și concluzia.

- id: work-riga-crypto-si-lapona-enigel-01
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cărei etape a creației lui Ion Barbu îi aparține „Riga Crypto și lapona Enigel”?
  answer: etapei baladice
  distractors:
    - { text: etapei parnasiene, feedback: 'Aceasta cuprinde poeziile de început, descriptive și solemne.' }
    - { text: etapei ermetice, feedback: 'Aceasta cuprinde poeziile târzii, scurte și foarte încifrate.' }
    - { text: etapei avangardiste, feedback: 'O asemenea etapă nu există în opera lui.' }
  explanation: În clasificarea lui Tudor Vianu, poemele ample, cu fir narativ, formează etapa baladică și orientală.
- id: work-riga-crypto-si-lapona-enigel-02
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine spune povestea lui Crypto și a lui Enigel în balada lui Ion Barbu?
  answer: un menestrel
  distractors:
    - { text: un nuntaș fruntaș, feedback: 'Nuntașul este cel care cere cântecul.' }
    - { text: un păstor de reni, feedback: 'Cu renii călătorește Enigel.' }
    - { text: mireasa, feedback: 'Mireasa de la nunta din ramă nu ia cuvântul.' }
  explanation: Menestrelul, mască a poetului, este rugat să cânte la sfârșitul unei nunți.
- id: work-riga-crypto-si-lapona-enigel-03
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce se întâmplă cu riga Crypto după ce este surprins de soare?
  answer: Devine otrăvitor și înnebunește.
  distractors:
    - { text: Capătă chip de om și pleacă spre sud., feedback: 'El nu își poate depăși regnul.' }
    - { text: Înflorește pentru prima oară., feedback: 'Lumina nu îl împlinește, ci îl vatămă.' }
    - { text: Se usucă și moare pe loc., feedback: 'El trăiește mai departe și ia altă mireasă.' }
  explanation: Umplut de venin, riga se însoțește cu măsălarița, o plantă otrăvitoare din lumea lui.
- id: work-riga-crypto-si-lapona-enigel-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce însușire a personajului sugerează numele Crypto?
  answer: firea închisă
  distractors:
    - { text: cruzimea de tiran, feedback: 'Riga este plăpând și nu asuprește pe nimeni.' }
    - { text: setea de drum, feedback: 'Cea care călătorește este Enigel.' }
    - { text: originea solară, feedback: 'El aparține umbrei.' }
  explanation: Numele vine de la cuvântul grecesc pentru „ascuns” și este întărit de sintagma „inimă ascunsă”.
- id: work-riga-crypto-si-lapona-enigel-05
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce contrast creează rama baladei „Riga Crypto și lapona Enigel”?
  answer: între o nuntă împlinită și una imposibilă
  distractors:
    - { text: între viața de la sat și cea de la oraș, feedback: 'Orașul nu apare în poem.' }
    - { text: între un botez și o înmormântare, feedback: 'Ceremonia din ramă este o nuntă.' }
    - { text: între gloria veche și decăderea țării, feedback: 'Poemul nu are o temă istorică.' }
  explanation: Cântecul despre o unire cu neputință este spus la sfârșitul unei nunți omenești, căreia îi dă un ecou grav.
- id: work-riga-crypto-si-lapona-enigel-06
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce semnifică drumul laponei Enigel spre sud?
  answer: aspirația către cunoaștere
  distractors:
    - { text: fuga de o căsătorie impusă, feedback: 'Textul nu pomenește o asemenea căsătorie.' }
    - { text: căutarea unui mire de rang regesc, feedback: 'Ea refuză tocmai chemarea unui rege.' }
    - { text: coborârea în lumea morților, feedback: 'Drumul duce spre lumină.' }
  explanation: Mutarea turmei devine, în plan simbolic, un drum inițiatic spre soare, adică spre viața spiritului.
- id: work-riga-crypto-si-lapona-enigel-07
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce exprimă, în balada lui Ion Barbu, imaginea sufletului ca fântână?
  answer: puterea omului de a primi în adânc lumina
  distractors:
    - { text: dorința omului de a trăi în umezeală, feedback: 'Umezeala este mediul lui Crypto, pe care fata îl refuză.' }
    - { text: secarea sentimentelor cu vârsta, feedback: 'Fântâna nu apare ca secată.' }
    - { text: capcana întinsă unui tânăr naiv, feedback: 'Acesta este rolul fântânii în basmul lui Creangă.' }
  explanation: Fântâna oglindește soarele fără să fie distrusă. Conștiința omenească poate cuprinde absolutul.
- id: work-riga-crypto-si-lapona-enigel-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce nu poate Crypto să urmeze sfatul lui Enigel de a aștepta să se coacă?
  answer: Soarele care l-ar coace îi este vătămător.
  distractors:
    - { text: Supușii nu îi îngăduie să părăsească tronul., feedback: 'Piedica este propria lui fire, nu o poruncă.' }
    - { text: Este deja logodit cu măsălarița., feedback: 'Însoțirea cu ea vine abia după pedeapsă.' }
    - { text: Iubirea lui s-a stins între timp., feedback: 'El continuă să o cheme pe fată.' }
  explanation: Condiția împlinirii este, pentru făptura umbrei, chiar cauza pieirii. De aici vine caracterul tragic al iubirii lui.
- id: work-riga-crypto-si-lapona-enigel-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce este balada lui Ion Barbu un „Luceafăr întors”?
  answer: Ființa superioară este aici femeia.
  distractors:
    - { text: Iubirea se încheie aici cu unirea celor doi., feedback: 'În ambele poeme, iubirea rămâne neîmplinită.' }
    - { text: Întâmplările sunt spuse de la sfârșit., feedback: 'Se răstoarnă rolurile, nu cronologia.' }
    - { text: Întâlnirea nu mai are loc în vis., feedback: 'Visul este comun celor două poeme.' }
  explanation: Schema iubirii dintre două lumi se păstrează, dar pământeanca ocupă treapta de sus, iar cel care o cheamă, pe cea de jos.
- id: work-riga-crypto-si-lapona-enigel-10
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Menestrelul lui Ion Barbu spune că, pentru o făptură firavă, gândul este un pahar cu otravă. Ce idee transmite?
  answer: Cunoașterea îl distruge pe cel nepregătit pentru ea.
  distractors:
    - { text: Gândirea este dăunătoare oricărei ființe., feedback: 'Omul o poate îndura și se înalță prin ea.' }
    - { text: Iubita s-a răzbunat printr-un vicleșug., feedback: 'Enigel nu îi vrea răul; otrava este o metaforă.' }
    - { text: Beția îl împiedică pe artist să creeze., feedback: 'Sentința îl privește pe Crypto, nu pe cântăreț.' }
  explanation: Aceeași lumină are efecte opuse, după puterea celui care o primește. Crypto a năzuit dincolo de limita firii sale.
- id: work-riga-crypto-si-lapona-enigel-11
  lessonId: ro-modernism
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Redactează un eseu de minimum 400 de cuvinte, în care să prezinți particularități ale poemului „Riga Crypto și lapona Enigel”, de Ion Barbu. Urmărește reperele:

    - două trăsături care încadrează poemul într-un curent literar;
    - două imagini sau idei poetice comentate, relevante pentru temă;
    - două elemente de compoziție sau de limbaj (de exemplu: titlu, povestire în ramă, relații de opoziție, figuri de stil).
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
    Poet și matematician, Ion Barbu a înțeles poezia ca pe o formă de cunoaștere, înrudită cu geometria. Publicat în 1924 și inclus apoi în volumul „Joc secund”, poemul „Riga Crypto și lapona Enigel” ilustrează etapa baladică și orientală a creației sale și aparține modernismului interbelic, deși împrumută înfățișarea unui vechi cântec de nuntă.

    O primă trăsătură modernistă este intelectualizarea emoției. Balada nu mai celebrează fapte eroice, ci devine o alegorie, în care povestea de dragoste dintre regele ciupercilor și o fată din ținuturile polare exprimă raportul dintre instinct și spirit. Personajele sunt măști lirice, iar confesiunea directă lipsește. A doua trăsătură este limbajul concentrat și ambiguu. Crypto este numit „inimă ascunsă”, formulă care sugerează deopotrivă închiderea în sine și o sensibilitate neștiută de ceilalți, iar omul este definit ca „fiară bătrână”, adică o ființă care a ajuns la conștiință după o lungă viață a instinctelor. Asemenea metafore se cer descifrate.

    Tema poemului este iubirea imposibilă dintre ființe aflate pe trepte diferite ale existenței. O primă idee relevantă, învingerea ispitei prin aspirația spre absolut, se desprinde din dialogul purtat în vis. Crypto o îmbie pe Enigel cu dulceață și cu fragi, i se oferă pe sine, apoi îi cere să rămână în umbră. Fata îl refuză, fiindcă se închină soarelui înțelept și își simte sufletul ca pe o fântână. În plan simbolic, somnul și răcoarea reprezintă mulțumirea vieții trupești, în timp ce fântâna este conștiința, destul de adâncă pentru a oglindi lumina.

    A doua idee este primejdia depășirii propriilor limite, concentrată în imaginea soarelui care se răsfrânge în pielea rigăi. Întârziind lângă ființa iubită, Crypto se umple de venin, înnebunește și este nevoit să se însoțească cu măsălarița, o plantă otrăvitoare. Lumina care îl înalță pe om distruge o făptură lipsită de adâncime, pentru care gândul este un pahar cu otravă. Căderea lui are totuși o măreție tragică, deoarece este urmarea singurei încercări de a ieși din cercul îngust al lumii vegetale.

    Un element de compoziție semnificativ este povestirea în ramă. În primele patru strofe, un nuntaș îl roagă pe menestrel să spună încet, la sfârșitul ospățului, cântecul despre Enigel și Crypto. Nunta omenească, împlinită, încadrează astfel povestea unei nunți cu neputință, iar contrastul sugerează că unirea este îngăduită numai celor asemănători. Totodată, retragerea din zgomotul petrecerii și tristețea cântărețului creează o atmosferă de inițiere, care îl pregătește pe cititor să caute un înțeles dincolo de întâmplări.

    Al doilea element îl constituie relațiile de opoziție, anunțate încă din titlu. Crypto aparține regnului vegetal, umbrei și nemișcării, pe când Enigel este o ființă omenească, aflată pe drumul dinspre ghețuri către soare. Ierarhia aparentă se răstoarnă, căci regele se dovedește inferior unei simple păstorițe. De aceea, balada a fost numită un „Luceafăr întors”: ca la Eminescu, două lumi se atrag fără să se poată uni, însă ființa superioară este acum femeia. Antiteza face vizibilă incompatibilitatea din care se naște drama.

    În concluzie, „Riga Crypto și lapona Enigel” transformă o specie tradițională într-un poem modern al cunoașterii. Ion Barbu sugerează că fiecare ființă are o limită și că demnitatea omului stă în puterea de a alege lumina, chiar cu prețul renunțării la iubire. Povestea cântată de menestrel vorbește, în fond, despre fiecare dintre noi.
  explanation: Fiecare moment al poveștii este urmat de sensul său simbolic. Comparația cu „Luceafărul” rămâne scurtă și slujește analizei opozițiilor.

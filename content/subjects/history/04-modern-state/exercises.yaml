- id: hist-political-projects-01
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care a fost programul mișcării conduse de Tudor Vladimirescu?
  answer: „Cererile norodului românesc”
  distractors:
    - text: „Constituția cărvunarilor”
      feedback: Acesta este un proiect moldovean din 1822.
    - text: „Supplex Libellus Valachorum”
      feedback: Acesta este memoriul ardelean din 1791.
    - text: „Dorințele partidei naționale”
      feedback: Acesta este programul lui Kogălniceanu din 1848.
  explanation: Programul din 1821 cerea funcții după merit, reformă fiscală și armată proprie.

- id: hist-political-projects-02
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce domn fanariot a desființat șerbia în ambele Principate?
  answer: Constantin Mavrocordat
  distractors:
    - text: Constantin Brâncoveanu
      feedback: El a domnit înaintea regimului fanariot.
    - text: Alexandru Ioan Cuza
      feedback: El a desființat claca în 1864.
    - text: Alexandru Ipsilanti
      feedback: Reformele lui sunt ulterioare desființării șerbiei.
  explanation: Reforma a fost aplicată în 1746 în Țara Românească și în 1749 în Moldova.

- id: hist-political-projects-03
  lessonId: hist-political-projects
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Adunările ad-hoc din 1857 aveau dreptul să aleagă domnii Principatelor.
  answer: false
  explanation: Ele aveau rol consultativ. Cuza a fost ales în 1859 de adunările elective.

- id: hist-political-projects-04
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmare politică a avut mișcarea din 1821?
  answer: revenirea la domniile pământene
  distractors:
    - text: înlăturarea suzeranității otomane
      feedback: Suzeranitatea a durat până în 1877.
    - text: desființarea rangurilor boierești
      feedback: Aceasta este prevăzută de Convenția din 1858.
    - text: instaurarea garanției colective
      feedback: Aceasta datează din 1856.
  explanation: În 1822, Poarta a renunțat la fanarioți și a numit domni dintre boierii țării.

- id: hist-political-projects-05
  lessonId: hist-political-projects
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare program de la 1848 cu locul în care a fost formulat.
  pairs:
    - left: Petițiunea-proclamațiune
      right: Iași
    - left: Petiția națională
      right: Blaj
    - left: Prințipiile noastre pentru reformarea patriei
      right: Brașov
    - left: Dorințele partidei naționale în Moldova
      right: Cernăuți
  explanation: După înăbușirea mișcării de la Iași, moldovenii și-au scris programele în exil, la Brașov și la Cernăuți. Ardelenii s-au adunat la Blaj.

- id: hist-political-projects-06
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce prevedea Proclamația de la Islaz despre șeful statului?
  answer: să fie ales pe cinci ani
  distractors:
    - text: să fie un prinț străin
      feedback: Cererea apare în rezoluțiile din 1857.
    - text: să fie ales pe viață
      feedback: Așa prevedeau Regulamentele Organice.
    - text: să fie numit de țar
      feedback: Revoluționarii respingeau amestecul Rusiei.
  explanation: Programul muntean cerea un domn responsabil, ales pe cinci ani din orice stare socială.

- id: hist-political-projects-07
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce cereau unioniștii un prinț dintr-o dinastie europeană?
  answer: pentru a curma luptele boierilor pentru tron
  distractors:
    - text: pentru a reface protectoratul Rusiei
      feedback: Ei doreau întărirea autonomiei.
    - text: pentru a respecta Regulamentele Organice
      feedback: Acestea prevedeau domni aleși dintre boieri.
    - text: pentru a îndeplini o cerere a sultanului
      feedback: Poarta se opunea prințului străin.
  explanation: O dinastie străină promitea stabilitate internă și sprijin extern.

- id: hist-political-projects-08
  lessonId: hist-political-projects
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Convenția de la Paris din 1858 stabilea sediul Comisiei Centrale în orașul {{1}}.
  blanks:
    - kind: text
      value: Focșani
  explanation: Orașul se afla la hotarul dintre Moldova și Țara Românească.

- id: hist-political-projects-09
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Autorii memoriului îi aminteau împăratului că neamul lor este cel mai vechi și cel mai numeros din provincie. Ei cereau să nu mai fie socotiți tolerați și să aibă în Dietă locuri pe măsura numărului lor.

    Ce document descrie sursa?
  answer: Supplexul din 1791
  distractors:
    - text: memoriul de la Focșani din 1772
      feedback: Acela cerea domni pământeni în Principate.
    - text: proiectul cărvunarilor din 1822
      feedback: Acela privea organizarea Moldovei.
    - text: rezoluția ad-hoc din 1857
      feedback: Aceea se adresa puterilor garante.
  explanation: Împăratul, Dieta și statutul de tolerați trimit la românii din Transilvania.

- id: hist-political-projects-10
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce au pregătit Regulamentele Organice unirea Principatelor?
  answer: Le-au dat instituții aproape identice.
  distractors:
    - text: Le-au dat un singur guvern.
      feedback: Guvernul unic datează din 1862.
    - text: Au creat o curte de casație comună.
      feedback: Aceasta este prevăzută în 1858.
    - text: Le-au pus sub garanția a șapte puteri.
      feedback: Garanția colectivă datează din 1856.
  explanation: Organizarea asemănătoare a ușurat mai târziu contopirea celor două administrații.

- id: hist-political-projects-11
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce cerere a Adunărilor ad-hoc a fost respinsă prin Convenția de la Paris?
  answer: aducerea unui prinț străin
  distractors:
    - text: păstrarea autonomiei
      feedback: Autonomia a fost confirmată.
    - text: înființarea unor adunări alese
      feedback: Fiecare principat primea o adunare electivă.
    - text: proclamarea republicii
      feedback: Adunările nu au cerut republica.
  explanation: Convenția prevedea câte un domn pământean în fiecare principat. Prințul străin a venit abia în 1866.

- id: hist-political-projects-12
  lessonId: hist-political-projects
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce obiectiv au în comun programul de la Brașov din 1848 și rezoluțiile din 1857?
  answer: unirea Moldovei cu Țara Românească
  distractors:
    - text: împroprietărirea fără despăgubire
      feedback: Ea nu se află între dorințele comune din 1857.
    - text: unirea Transilvaniei cu Principatele
      feedback: Cele două documente priveau Principatele.
    - text: menținerea Regulamentelor Organice
      feedback: Ambele urmăreau o organizare nouă.
  explanation: Unirea cerută de exilații moldoveni în 1848 a devenit dorința oficială a ambelor țări în 1857.

- id: hist-state-building-01
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce s-a petrecut la 24 ianuarie 1859?
  answer: Cuza a fost ales domn al Țării Românești.
  distractors:
    - text: Cuza a fost ales domn al Moldovei.
      feedback: Alegerea de la Iași a avut loc la 5 ianuarie.
    - text: S-a deschis prima adunare unică a țării.
      feedback: Aceasta s-a întâmplat în ianuarie 1862.
    - text: Poarta a recunoscut unirea administrativă.
      feedback: Recunoașterea a venit în 1861.
  explanation: Alegerea aceluiași domn și la București a înfăptuit Unirea Principatelor.

- id: hist-state-building-02
  lessonId: hist-state-building
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: România și-a proclamat independența în anul {{1}} și a devenit regat în anul {{2}}.
  blanks:
    - kind: number
      value: '1877'
    - kind: number
      value: '1881'
  explanation: Independența, proclamată în 1877 și recunoscută în 1878, a făcut posibilă proclamarea Regatului în 1881.

- id: hist-state-building-03
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce ministru de externe a declarat în Parlament, la 9 mai 1877, că România este independentă?
  answer: Mihail Kogălniceanu
  distractors:
    - text: Ion C. Brătianu
      feedback: El era prim-ministru.
    - text: Nicolae Titulescu
      feedback: El a condus diplomația interbelică.
    - text: Nicolae Bălcescu
      feedback: El murise în 1852.
  explanation: Kogălniceanu, fostul prim-ministru al lui Cuza, conducea diplomația în 1877.

- id: hist-state-building-04
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care a fost cauza loviturii de stat din 2 mai 1864?
  answer: opoziția Adunării față de reforma agrară
  distractors:
    - text: refuzul puterilor de a accepta dubla alegere
      feedback: Alegerea fusese recunoscută în 1859.
    - text: respingerea secularizării de către deputați
      feedback: Secularizarea fusese votată în 1863.
    - text: sosirea în țară a prințului străin
      feedback: Carol a sosit în 1866.
  explanation: Cuza a dizolvat Adunarea dominată de moșieri și a promulgat legea rurală în august.

- id: hist-state-building-05
  lessonId: hist-state-building
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare act din vremea lui Cuza cu efectul său.
  pairs:
    - left: legea secularizării
      right: moșiile mănăstirilor trec la stat
    - left: legea rurală
      right: claca este desființată
    - left: Statutul dezvoltător
      right: se înființează Senatul
    - left: legea instrucțiunii
      right: școala primară devine obligatorie
  explanation: Aceste acte din 1863–1864 au modernizat proprietatea, instituțiile și învățământul.

- id: hist-state-building-06
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine a format „monstruoasa coaliție”?
  answer: conservatorii și liberalii radicali
  distractors:
    - text: țăranii clăcași și clerul de mir
      feedback: Țăranii îl susțineau pe Cuza.
    - text: Austria și Imperiul Otoman
      feedback: Coaliția era una internă.
    - text: socialiștii și liberalii moderați
      feedback: Nu exista încă un partid socialist.
  explanation: Deși aveau programe opuse, cele două grupări s-au aliat pentru a-l înlătura pe Cuza.

- id: hist-state-building-07
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La ce se obliga Rusia prin convenția din 4 aprilie 1877?
  answer: să respecte integritatea teritorială a României
  distractors:
    - text: să îi înapoieze României întreaga Basarabie
      feedback: Convenția nu prevedea cedări rusești.
    - text: să își pună armata sub comanda lui Carol I
      feedback: Comanda de la Plevna a fost convenită în vară.
    - text: să sprijine unirea Transilvaniei cu România
      feedback: O asemenea promisiune apare în Primul Război Mondial.
  explanation: În schimbul dreptului de trecere, Rusia garanta hotarele țării. În 1878 a luat totuși sudul Basarabiei.

- id: hist-state-building-08
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce schimbare teritorială a hotărât pentru România Congresul de la Berlin?
  answer: A primit Dobrogea și a pierdut sudul Basarabiei.
  distractors:
    - text: A primit sudul Basarabiei și a pierdut Dobrogea.
      feedback: Ai inversat cele două teritorii.
    - text: A primit Cadrilaterul și a pierdut Delta Dunării.
      feedback: Cadrilaterul a fost obținut în 1913.
    - text: A primit Bucovina și a pierdut Oltenia.
      feedback: Bucovina s-a unit cu România în 1918.
  explanation: În 1878, România a obținut Dobrogea, Delta și Insula Șerpilor, iar Rusia a reluat sudul Basarabiei.

- id: hist-state-building-09
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > La început, comandamentul rus a refuzat colaborarea armatei române. Două asalturi eșuate la Plevna l-au silit însă pe marele duce Nicolae să-i ceară ajutor lui Carol. Oastea română avea mulți dorobanți, iar tunurile ei erau de fabricație germană.

    Ce efect au avut, potrivit sursei, eșecurile rusești?
  answer: solicitarea sprijinului românesc
  distractors:
    - text: refuzul colaborării cu românii
      feedback: Refuzul este anterior eșecurilor.
    - text: cumpărarea unor tunuri germane
      feedback: Sursa nu leagă tunurile de aceste eșecuri.
    - text: capitularea lui Osman Pașa
      feedback: Faptul nu apare în sursă.
  explanation: Verbul „l-au silit” leagă cauza (asalturile eșuate) de efect (cererea de ajutor).

- id: hist-state-building-10
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce a pus abdicarea lui Cuza unirea în primejdie?
  answer: Puterile o acceptaseră doar pe durata domniei lui.
  distractors:
    - text: Cele două țări aveau încă guverne separate.
      feedback: Guvernul era unic din 1862.
    - text: Autorii complotului urmăreau despărțirea țărilor.
      feedback: Ei doreau un prinț străin pentru statul unit.
    - text: Constituția din 1866 prevedea alegerea a doi domni.
      feedback: Constituția proclama statul indivizibil.
  explanation: Recunoașterea din 1861 era temporară, de aceea oamenii politici s-au grăbit să aducă un prinț străin.

- id: hist-state-building-11
  lessonId: hist-state-building
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce acțiune ilustrează politica „faptului împlinit”?
  answer: dubla alegere a lui Cuza
  distractors:
    - text: convocarea Adunărilor ad-hoc
      feedback: Ea a fost hotărâtă de marile puteri.
    - text: crearea Comisiei Centrale
      feedback: Ea era prevăzută de Convenția de la Paris.
    - text: cedarea sudului Basarabiei
      feedback: Ea a fost impusă României.
  explanation: Românii au acționat fără aprobarea prealabilă a puterilor și au negociat apoi recunoașterea.

- id: hist-state-building-12
  lessonId: hist-state-building
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre statul român modern, având în vedere:

    - precizarea unui proiect politic din prima jumătate a secolului al XIX-lea și menționarea a două prevederi ale lui;
    - prezentarea unui fapt istoric prin care s-a constituit statul român modern;
    - menționarea a două măsuri de politică internă din perioada 1860–1870;
    - formularea unui punct de vedere despre rolul politicii externe în consolidarea statului și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Precizezi un proiect din prima jumătate a secolului al XIX-lea.
      maxPoints: 2
    - requirement: Menționezi două prevederi ale proiectului.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi un fapt prin care s-a constituit statul.
      maxPoints: 2
    - requirement: Prezinți faptul menționat.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Menționezi două măsuri interne din 1860–1870.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Formulezi un punct de vedere referitor la tema cerută.
      maxPoints: 1
    - requirement: 'Susții punctul de vedere printr-un argument istoric: prezinți un fapt relevant și folosești conectori de cauzalitate și de concluzie.'
      maxPoints: 4
    - requirement: Folosești limbajul istoric adecvat.
      maxPoints: 2
      levels:
        - points: 2
          description: Limbaj istoric adecvat
        - points: 1
          description: Limbaj istoric folosit parțial
    - requirement: Structurezi eseul în introducere, cuprins și concluzie.
      maxPoints: 1
    - requirement: Respecți succesiunea cronologică și logică a faptelor.
      maxPoints: 2
      levels:
        - points: 2
          description: Succesiune respectată
        - points: 1
          description: Succesiune respectată parțial
    - requirement: Respecți limita de spațiu de aproximativ două pagini.
      maxPoints: 1
  modelAnswer: |-
    La începutul secolului al XIX-lea, Moldova și Țara Românească erau două țări dependente de Poartă, conduse de o boierime privilegiată. În câteva decenii, elitele lor au conceput și au înfăptuit un stat unit, modern și independent.

    Un proiect politic din prima jumătate a secolului a fost „Prințipiile noastre pentru reformarea patriei”, redactat în mai 1848 de revoluționarii moldoveni refugiați la Brașov. El prevedea unirea Moldovei cu Țara Românească într-un stat independent. O a doua prevedere era împroprietărirea țăranilor fără despăgubire. Deși revoluția a fost înfrântă, ideea unirii a fost reluată de Adunările ad-hoc, în 1857.

    Statul român modern s-a constituit prin dubla alegere a lui Alexandru Ioan Cuza. Convenția de la Paris din 1858 acceptase doar o unire formală, cu doi domni și două guverne. Deoarece textul nu interzicea ca aceeași persoană să ocupe ambele tronuri, unioniștii l-au ales pe Cuza la 5 ianuarie 1859, la Iași, și la 24 ianuarie, la București. Ca urmare, puterile garante au fost puse în fața faptului împlinit, iar din 1862 țara a avut un singur guvern și o singură adunare.

    Noul stat a fost modernizat prin reforme. O primă măsură a fost secularizarea averilor mănăstirești, în 1863, prin care aproximativ un sfert din teritoriul țării a trecut în proprietatea statului. A doua a fost legea rurală din 1864, care a desființat claca și i-a împroprietărit pe țărani. După abdicarea lui Cuza, modernizarea a continuat sub Carol I.

    Consider că politica externă a avut un rol hotărâtor în consolidarea statului. Susțin aceasta deoarece, după proclamarea independenței la 9 mai 1877, România a participat la războiul ruso-otoman, iar armata ei a contribuit la victoriile de la Plevna, Rahova și Smârdan. În 1878, Congresul de la Berlin i-a recunoscut independența și stăpânirea asupra Dobrogei. Așadar, implicarea în criza orientală a făcut din România un stat suveran.

    În concluzie, obiectivele generației pașoptiste au fost atinse treptat, prin unire, reforme și independență, iar proclamarea Regatului, în 1881, a încununat această evoluție.
  explanation: „Menționează” cere un enunț. „Prezintă” cere o scurtă expunere, cu cel puțin două informații și o legătură cauză–efect.

- id: econ-needs-resources-01
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce înseamnă, în economie, raritatea resurselor?
  answer: Resursele sunt insuficiente în raport cu nevoile.
  distractors:
    - text: Resursele se găsesc numai în câteva regiuni ale lumii.
      feedback: Și o resursă răspândită poate fi insuficientă.
    - text: Volumul tuturor resurselor scade de la an la an.
      feedback: Multe resurse sporesc, dar mai încet decât nevoile.
    - text: Resursele lipsesc doar din cauza risipei.
      feedback: Raritatea ar exista și fără risipă.
  explanation: Raritatea este relativă. Ea rezultă din compararea resurselor limitate cu nevoile nelimitate.
- id: econ-needs-resources-02
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre aceste resurse economice este derivată?
  answer: Un tractor
  distractors:
    - text: Un zăcământ de sare
      feedback: Zăcământul este o resursă naturală, deci primară.
    - text: Populația aptă de muncă
      feedback: Resursele umane sunt primare.
    - text: Un râu
      feedback: Râul există în natură, fără să fie produs de om.
  explanation: Resursele derivate sunt create de oameni pe baza celor primare.
- id: econ-needs-resources-03
  lessonId: econ-needs-resources
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Spre deosebire de bunurile economice, cele oferite de natură din belșug și accesibile fără efort se numesc bunuri {{1}}.
  blanks:
    - { kind: text, value: libere }
  explanation: Bunurile libere, precum lumina soarelui, nu sunt rare în raport cu nevoile.
- id: econ-needs-resources-04
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu se împart nevoile în individuale, de grup și ale societății?
  answer: După subiectul care le resimte
  distractors:
    - text: După importanța lor pentru viață
      feedback: După importanță, nevoile sunt de bază sau superioare.
    - text: După natura lor
      feedback: După natură, nevoile sunt biologice, sociale sau spirituale.
    - text: După frecvența cu care apar
      feedback: Frecvența arată cât de des apare o nevoie, nu cine o are.
  explanation: Purtătorul unei nevoi poate fi o persoană, un grup sau întreaga societate.
- id: econ-needs-resources-05
  lessonId: econ-needs-resources
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare caracteristică a nevoilor cu situația care o ilustrează cel mai bine.
  pairs:
    - { left: limitate în capacitate, right: după două pahare de apă nu îți mai este sete }
    - { left: complementare, right: cine schiază are nevoie și de clăpari }
    - { left: concurente, right: dai banii de vacanță pe un curs }
    - { left: dinamice, right: o generație are alte trebuințe decât precedenta }
  explanation: O nevoie ajunge la saturație, atrage alte nevoi, concurează cu ele pentru resurse și se schimbă în timp.
- id: econ-needs-resources-06
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este un vaccin oferit gratuit un bun economic?
  answer: Pentru obținerea lui se consumă resurse rare.
  distractors:
    - text: El satisface o nevoie biologică importantă.
      feedback: Și aerul satisface o astfel de nevoie, dar este bun liber.
    - text: El este disponibil în cantitate nelimitată.
      feedback: Abundența ar caracteriza un bun liber.
    - text: El are o formă materială.
      feedback: Forma nu decide, căci și serviciile sunt bunuri economice.
  explanation: Un bun este economic dacă este rar și cere resurse, indiferent cine îl plătește.
- id: econ-needs-resources-07
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un pomicultor alege între culesul manual și cel mecanizat al aceleiași recolte. La ce întrebare economică răspunde?
  answer: Cum să producă?
  distractors:
    - text: Ce să producă?
      feedback: Produsul rămâne același în ambele cazuri.
    - text: Cât să producă?
      feedback: Mărimea recoltei este deja dată.
    - text: Pentru cine să producă?
      feedback: Decizia nu îi privește pe destinatarii fructelor.
  explanation: Alegerea tehnologiei și a combinației de resurse răspunde la întrebarea „cum?”.
- id: econ-needs-resources-08
  lessonId: econ-needs-resources
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: În țările foarte bogate, progresul tehnic a înlăturat tensiunea dintre nevoi și resurse.
  answer: false
  explanation: Progresul sporește resursele, dar creează și nevoi noi. Tensiunea este permanentă.
- id: econ-needs-resources-09
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În care situație este bicicleta un bun de producție?
  answer: Un curier livrează cu ea comenzi.
  distractors:
    - text: O elevă se plimbă cu ea prin parc.
      feedback: Bicicleta satisface direct o nevoie personală.
    - text: Un pensionar merge cu ea la cumpărături.
      feedback: Folosirea în gospodărie înseamnă consum.
    - text: Un copil o primește cadou.
      feedback: Darul este destinat consumului personal.
  explanation: Destinația decide. Un bun de producție este folosit pentru a obține alte bunuri sau servicii.
- id: econ-needs-resources-10
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care decizie a unei brutării exprimă raționalitatea economică?
  answer: Coace aceeași pâine cu mai puțină energie.
  distractors:
    - text: Coace cât mai multă pâine, chiar dacă nu o vinde.
      feedback: Producția care nu satisface nicio nevoie irosește resurse.
    - text: Cumpără făina cea mai ieftină, chiar alterată.
      feedback: Cheltuiala minimă nu este rațională dacă strică rezultatul.
    - text: Ține aprinse și cuptoarele goale.
      feedback: Consumul crește fără niciun rezultat în plus.
  explanation: Este rațional să obții același rezultat cu mai puține resurse sau un rezultat mai bun cu aceleași resurse.
- id: econ-needs-resources-11
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cum se clasifică, după refacere și refolosire, cuprul ca resursă naturală?
  answer: Neregenerabil, dar recuperabil
  distractors:
    - text: Regenerabil și recuperabil
      feedback: Reciclarea metalului nu reface zăcământul.
    - text: Neregenerabil și nerecuperabil
      feedback: Așa sunt combustibilii arși; cuprul poate fi retopit.
    - text: Regenerabil, dar nerecuperabil
      feedback: Ai inversat cele două criterii.
  explanation: Zăcămintele de cupru se epuizează, însă metalul din produsele uzate poate fi folosit din nou.
- id: econ-needs-resources-12
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Apa disponibilă într-un oraș, deja insuficientă, sporește cu 10%, iar necesarul de apă, cu 25%. Ce se întâmplă cu raritatea apei?
  answer: Se accentuează, deși resursa a sporit.
  distractors:
    - text: Se atenuează, fiindcă resursa a sporit.
      feedback: Ai privit doar resursa, fără să o compari cu nevoile.
    - text: Rămâne la fel, fiindcă ambele au crescut.
      feedback: Cele două mărimi nu au crescut în același ritm.
    - text: Dispare, fiindcă apa se regenerează.
      feedback: Și o resursă regenerabilă poate fi insuficientă.
  explanation: Raritatea se judecă în raport cu nevoile. Ele au crescut mai repede, deci sunt acoperite într-o măsură mai mică.
- id: econ-utility-01
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce măsoară utilitatea marginală?
  answer: Satisfacția adăugată de încă o unitate consumată
  distractors:
    - text: Satisfacția adusă de toate unitățile consumate
      feedback: Aceasta este utilitatea totală.
    - text: Satisfacția medie pe unitatea consumată
      feedback: O mărime marginală este un spor, nu o medie.
    - text: Suma plătită pentru ultima unitate
      feedback: Suma plătită este prețul, nu utilitatea.
  explanation: Utilitatea marginală este variația utilității totale când consumul crește cu o unitate.
- id: econ-utility-02
  lessonId: econ-utility
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Aceeași sticlă de apă poate avea pentru aceeași persoană utilități economice diferite în momente diferite.
  answer: true
  explanation: Utilitatea economică este subiectivă și depinde de intensitatea nevoii din acel moment.
- id: econ-utility-03
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce arată un punct aflat sub frontiera posibilităților de producție?
  answer: O folosire incompletă sau ineficientă a resurselor
  distractors:
    - text: O producție imposibilă cu resursele existente
      feedback: Combinațiile imposibile se află dincolo de frontieră.
    - text: O folosire deplină și eficientă a resurselor
      feedback: Aceste combinații se află chiar pe frontieră.
    - text: O satisfacere completă a tuturor nevoilor
      feedback: Frontiera descrie producția posibilă, nu saturația nevoilor.
  explanation: Sub frontieră se poate produce mai mult dintr-un bun fără a renunța la celălalt.
- id: econ-utility-04
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Sâmbătă poți accepta doar una dintre trei munci la fel de grele, plătite cu 200, 150 și 120 de lei. O alegi pe cea de 200 de lei. Care este costul de oportunitate?
  answer: 150 de lei
  distractors:
    - text: 270 de lei
      feedback: Ai adunat alternativele, deși puteai alege doar una.
    - text: 50 de lei
      feedback: Acesta este avantajul alegerii, nu valoarea alternativei sacrificate.
    - text: 120 de lei
      feedback: Ai luat cea mai slabă alternativă.
  explanation: Costul de oportunitate este valoarea celei mai bune alternative la care renunți, adică 150 de lei.
- id: econ-utility-05
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum evoluează utilitatea totală cât timp utilitatea marginală scade, dar rămâne pozitivă?
  answer: Crește tot mai încet.
  distractors:
    - text: Scade tot mai încet.
      feedback: Totalul scade numai când utilitatea marginală este negativă.
    - text: Crește tot mai repede.
      feedback: Pentru aceasta, utilitatea marginală ar trebui să crească.
    - text: Rămâne constantă.
      feedback: Totalul nu se schimbă numai când utilitatea marginală este zero.
  explanation: Fiecare unitate adaugă satisfacție, însă mai puțină decât precedenta.
- id: econ-utility-06
  lessonId: econ-utility
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Prima felie de pepene are utilitatea 18, iar fiecare felie următoare aduce cu 4 mai puțin decât precedenta. Care este utilitatea totală a primelor patru felii?
  blanks:
    - { kind: number, value: '48' }
  explanation: Utilitatea totală este suma utilităților individuale, $18+14+10+6=48$.
- id: econ-utility-07
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Consumul crește de la 3 la 5 unități, iar utilitatea totală, de la 54 la 70. Cât este utilitatea marginală pe acest interval?
  answer: '8'
  distractors:
    - text: '16'
      feedback: Nu ai împărțit sporul de utilitate la cele două unități.
    - text: '14'
      feedback: Ai calculat utilitatea medie a celor cinci unități.
    - text: '35'
      feedback: Ai împărțit utilitatea totală, nu sporul ei, la variația cantității.
  explanation: Împarți variația utilității la variația cantității, $\frac{70-54}{5-3}=8$.
- id: econ-utility-08
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O fermă mărește producția de grâu de la 40 t la 50 t și, din această cauză, o reduce pe cea de porumb de la 90 t la 65 t. Care este costul de oportunitate al unei tone de grâu?
  answer: 2,5 t de porumb
  distractors:
    - text: 0,4 t de porumb
      feedback: Ai inversat raportul; la numărător stă cantitatea sacrificată.
    - text: 25 t de porumb
      feedback: Acesta este costul tuturor celor 10 t de grâu în plus.
    - text: 1,3 t de porumb
      feedback: Ai împărțit producțiile finale, nu variațiile lor.
  explanation: Ferma pierde 25 t de porumb pentru 10 t de grâu, deci $25:10=2{,}5$ t de porumb pe tona de grâu.
- id: econ-utility-09
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ai un buget de 60 de lei. Un caiet costă 6 lei, iar un pix, 4 lei. Care combinație se află pe linia bugetului?
  answer: 4 caiete și 9 pixuri
  distractors:
    - text: 9 caiete și 4 pixuri
      feedback: Ai inversat prețurile; combinația costă 70 de lei.
    - text: 10 caiete și 15 pixuri
      feedback: Fiecare dintre aceste cantități epuizează singură bugetul.
    - text: 5 caiete și 5 pixuri
      feedback: Combinația costă 50 de lei, deci se află sub linia bugetului.
  explanation: Pe linia bugetului, cheltuiala este egală cu venitul, iar $4\cdot6+9\cdot4=60$.
- id: econ-utility-10
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un consumator și-a cheltuit tot venitul. Bunul X are utilitatea marginală 30 și prețul 10 u.m., iar bunul Y are utilitatea marginală 20 și prețul 4 u.m. Cum își poate mări satisfacția?
  answer: Cumpără mai mult Y și mai puțin X.
  distractors:
    - text: Cumpără mai mult X și mai puțin Y.
      feedback: Ai comparat utilitățile marginale fără să le împarți la prețuri.
    - text: Cumpără mai mult din ambele bunuri.
      feedback: Venitul este deja cheltuit în întregime.
    - text: Cumpără mai puțin din ambele bunuri.
      feedback: Utilitățile marginale sunt pozitive, deci satisfacția ar scădea.
  explanation: O unitate monetară aduce $30:10=3$ la X și $20:4=5$ la Y. Merită mutați bani către Y.
- id: econ-utility-11
  lessonId: econ-utility
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un consumator este în echilibru. Bunul X este de trei ori mai scump decât Y, iar utilitatea marginală a lui X este 24. Cât este utilitatea marginală a lui Y?
  answer: '8'
  distractors:
    - text: '72'
      feedback: Ai inversat raportul; bunul mai ieftin are utilitatea marginală mai mică.
    - text: '24'
      feedback: Utilitățile marginale ar fi egale numai la prețuri egale.
    - text: '6'
      feedback: Ai împărțit la 4, deși raportul prețurilor este 3.
  explanation: La echilibru, raportul utilităților marginale este egal cu raportul prețurilor, deci $U_{mgY}=24:3=8$.
- id: econ-utility-12
  lessonId: econ-utility
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    Un consumator are 22 u.m. Bunul X costă 4 u.m., iar bunul Y, 2 u.m. Utilitățile marginale sunt:

    | Unitatea | X | Y |
    | --- | --- | --- |
    | 1 | 40 | 18 |
    | 2 | 32 | 14 |
    | 3 | 24 | 10 |
    | 4 | 20 | 6 |
    | 5 | 8 | 2 |

    Scrie condițiile de echilibru și explică notațiile. Determină programul optim de consum, apoi calculează utilitatea lui totală, care este rezultatul final.
  finalAnswer: { kind: number, value: '158' }
  rubric:
    - requirement: Scrie egalitatea rapoartelor și ecuația bugetului, pentru câte 1 punct.
      maxPoints: 2
    - requirement: Explică notațiile folosite.
      maxPoints: 1
    - requirement: Determină programul de 4 unități din X și 3 din Y.
      maxPoints: 4
    - requirement: Calculează utilitatea totală, 158.
      maxPoints: 2
  modelAnswer: |-
    Condițiile sunt $\frac{U_{mgX}}{P_X}=\frac{U_{mgY}}{P_Y}$ și $V=xP_X+yP_Y$, unde $U_{mg}$ este utilitatea marginală, $P$ prețul, $V$ venitul, iar $x$ și $y$ cantitățile.

    Rapoartele sunt 10, 8, 6, 5, 2 pentru X și 9, 7, 5, 3, 1 pentru Y. Ele sunt egale la **4X și 3Y**, iar $4\cdot4+3\cdot2=22$ u.m.

    X aduce $40+32+24+20=116$, iar Y aduce $18+14+10=42$. Utilitatea totală este **158**.
  explanation: Cumpără unitățile în ordinea descrescătoare a utilității pe unitatea monetară, până când epuizezi venitul.
- id: econ-needs-resources-13
  lessonId: econ-needs-resources
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare sector instituțional cu funcția lui principală.
  pairs:
    - { left: gospodăriile, right: consumul }
    - { left: firmele nefinanciare, right: producția de mărfuri }
    - { left: instituțiile financiare, right: transformarea economiilor în credite }
    - { left: administrațiile publice, right: redistribuirea veniturilor }
  explanation: Agenții economici se grupează în sectoare după ceea ce fac în principal, chiar dacă au și alte activități.
- id: econ-needs-resources-14
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O fundație oferă meditații gratuite, plătite din donații. Din ce sector instituțional face parte?
  answer: administrațiile private
  distractors:
    - text: administrațiile publice
      feedback: Acestea se finanțează mai ales din impozite, nu din donații.
    - text: firmele nefinanciare
      feedback: Firmele își vând serviciile și urmăresc profitul.
    - text: instituțiile financiare
      feedback: Fundația strânge bani, dar nu acordă credite și nu asigură riscuri.
  explanation: Serviciile nemarfare finanțate din contribuții voluntare sunt specifice administrațiilor private.
- id: econ-needs-resources-15
  lessonId: econ-needs-resources
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Trecătorii nu plătesc un preț pentru iluminatul străzii, asigurat de primărie. Cum se încadrează acest serviciu?
  answer: bun economic nemarfar
  distractors:
    - text: bun economic marfar
      feedback: Serviciul nu le este vândut celor care îl folosesc.
    - text: bun liber, fiind gratuit
      feedback: Pentru iluminat se consumă resurse rare.
    - text: resursă primară naturală
      feedback: Iluminatul este produs de oameni.
  explanation: Serviciul este economic fiindcă se obține cu un consum de resurse și este nemarfar fiindcă se plătește din impozite, nu printr-un preț.

- id: ro-pasoptism-01
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine a scris articolul-program al revistei „Dacia literară”?
  answer: Mihail Kogălniceanu
  distractors:
    - text: Costache Negruzzi
      feedback: Negruzzi a publicat în revistă o nuvelă istorică.
    - text: Titu Maiorescu
      feedback: Maiorescu este mentorul Junimii, din generația următoare.
    - text: Gheorghe Asachi
      feedback: Asachi a condus „Albina românească”.
  explanation: Kogălniceanu a întemeiat revista în 1840 și i-a fixat direcția în „Introducție”.
- id: ro-pasoptism-02
  lessonId: ro-pasoptism
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Revista „Dacia literară” a apărut în anul {{1}}, în orașul {{2}}.
  blanks:
    - { kind: number, value: '1840' }
    - { kind: text, value: Iași }
  explanation: Revista a apărut în 1840, în capitala Moldovei, dar se adresa românilor din toate provinciile.
- id: ro-pasoptism-03
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce surse de inspirație le recomandă scriitorilor articolul „Introducție”?
  answer: istoria națională, natura și folclorul
  distractors:
    - text: mitologia greacă, epopeea și tragedia
      feedback: Modelele antice sunt proprii clasicismului.
    - text: orașul, intelectualul și viața interioară
      feedback: Acestea vor fi recomandările lui Lovinescu.
    - text: visul, hazardul și inconștientul
      feedback: Acestea îi interesează pe suprarealiști.
  explanation: Cele trei surse autohtone trebuiau să dea literaturii originalitate și caracter național.
- id: ro-pasoptism-04
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce combate Kogălniceanu abuzul de traduceri și imitații?
  answer: Ele înăbușă creația originală.
  distractors:
    - text: Ele răspândesc idei revoluționare.
      feedback: Pașoptiștii susțineau înnoirea politică.
    - text: Ele sunt prea grele pentru public.
      feedback: Obiecția privește originalitatea, nu dificultatea.
    - text: Ele încalcă regulile clasicismului.
      feedback: Programul revistei nu apără regulile clasice.
  explanation: O literatură națională nu se poate alcătui numai din împrumuturi.
- id: ro-pasoptism-05
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce principiu exprimă Kogălniceanu prin cuvintele „vom critica cartea, iar nu persoana”?
  answer: obiectivitatea judecății critice
  distractors:
    - text: unitatea limbii literare
      feedback: Este o idee a programului, dar citatul nu se referă la limbă.
    - text: respingerea formelor fără fond
      feedback: Teoria îi aparține lui Maiorescu.
    - text: încurajarea oricărei scrieri românești
      feedback: Citatul anunță o evaluare, nu laude necondiționate.
  explanation: Opera trebuie judecată nepărtinitor, indiferent de simpatia pentru autor.
- id: ro-pasoptism-06
  lessonId: ro-pasoptism
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază scriitorul pașoptist cu opera sau cu realizarea sa.
  pairs:
    - { left: Costache Negruzzi, right: „Alexandru Lăpușneanul” }
    - { left: Grigore Alexandrescu, right: „Umbra lui Mircea. La Cozia” }
    - { left: Ion Heliade-Rădulescu, right: „Zburătorul” }
    - { left: Vasile Alecsandri, right: publicarea baladei „Miorița” }
  explanation: Negruzzi și Alexandrescu valorifică aici istoria, iar Heliade-Rădulescu și Alecsandri, folclorul.
- id: ro-pasoptism-07
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce ideal sugerează numele revistei „Dacia literară”?
  answer: unitatea culturală a tuturor românilor
  distractors:
    - text: întoarcerea la limba vorbită de daci
      feedback: Revista susține o limbă română comună.
    - text: întâietatea scriitorilor din Moldova
      feedback: Programul vrea tocmai depășirea spiritului provincial.
    - text: limitarea literaturii la subiecte antice
      feedback: Sunt recomandate toată istoria națională, natura și obiceiurile.
  explanation: Dacia numește simbolic spațiul comun al românilor despărțiți atunci de granițe.
- id: ro-pasoptism-08
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care element din „Alexandru Lăpușneanul” este romantic?
  answer: antiteza dintre tiran și soția sa
  distractors:
    - text: echilibrul celor patru capitole
      feedback: Echilibrul construcției ține de clasicism.
    - text: sobrietatea și concizia relatării
      feedback: Acestea sunt însușiri ale stilului clasic.
    - text: ordinea cronologică a întâmplărilor
      feedback: Cronologia nu este specifică romantismului.
  explanation: Romanticii construiesc personaje în contraste puternice, de tipul demonic și angelic.
- id: ro-pasoptism-09
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce creează arhaismele și descrierea veșmintelor domnești într-o nuvelă istorică?
  answer: culoarea locală
  distractors:
    - text: comicul de limbaj
      feedback: Arhaismele nu sunt greșeli menite să stârnească râsul.
    - text: conflictul interior
      feedback: Detaliile de epocă nu redau o luptă sufletească.
    - text: atmosfera fantastică
      feedback: Aceste detalii fac epoca mai credibilă.
  explanation: Culoarea locală reface atmosfera unui loc și a unei epoci prin limbaj, costume și obiceiuri.
- id: ro-pasoptism-10
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Grigore Alexandrescu scrie atât fabule moralizatoare, cât și meditații nocturne printre ruine. Ce particularitate a epocii ilustrează?
  answer: coexistența clasicismului cu romantismul
  distractors:
    - text: trecerea de la simbolism la modernism
      feedback: Ambele curente sunt ulterioare pașoptismului.
    - text: disputa dintre Junimea și latiniști
      feedback: Acea dispută privește limba și are loc mai târziu.
    - text: înlocuirea realismului cu naturalismul
      feedback: Fabula și meditația nu reprezintă aceste curente.
  explanation: Fabula este o specie clasică, iar meditația, una romantică. Pașoptiștii asimilează simultan cele două modele.
- id: ro-pasoptism-11
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Moțoc cel istoric a fost executat în Polonia, dar la Negruzzi este ucis de mulțime. Ce dovedește diferența?
  answer: Istoria este transformată în scop artistic.
  distractors:
    - text: Nuvela corectează științific vechea cronică.
      feedback: Scriitorul nu propune o descoperire istorică.
    - text: Textul aparține literaturii fantastice.
      feedback: Un fapt inventat nu este neapărat supranatural.
    - text: Autorul respinge programul „Daciei literare”.
      feedback: Programul cere inspirație din istorie, nu copierea ei.
  explanation: Ficțiunea modifică datele pentru a întări conflictul și pentru a caracteriza personajele.
- id: ro-pasoptism-12
  lessonId: ro-pasoptism
  type: structured
  difficulty: 3
  points: 6
  prompt: Scrie primul reper al unui eseu despre „Alexandru Lăpușneanul”. Evidențiază două trăsături care permit încadrarea nuvelei într-o perioadă sau într-un curent.
  rubric:
    - requirement: Precizezi perioada pașoptistă sau romantismul.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Evidențiezi fiecare trăsătură în nuvelă (câte un punct)., maxPoints: 2 }
  modelAnswer: |-
    Nuvela lui Costache Negruzzi, publicată în 1840, aparține romantismului pașoptist. O primă trăsătură este personajul excepțional, pus în situații excepționale. Lăpușneanul are o voință și o cruzime ieșite din comun: după ce le cere iertare boierilor în biserică, îi ucide la ospăț și le așază capetele într-o piramidă.

    A doua trăsătură este interesul pentru trecutul național, recreat prin culoare locală. Veșmintele domnești, rânduiala ospățului și numele vechilor dregătorii, precum vornic sau spătar, reînvie Moldova secolului al XVI-lea, așa cum cerea programul „Daciei literare”.
  explanation: După fiecare trăsătură, adaugă o scenă sau un detaliu. Fără aceste dovezi primești cel mult 4 puncte din 6.
- id: ro-junimea-01
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce revistă a editat societatea Junimea?
  answer: „Convorbiri literare”
  distractors:
    - text: „Dacia literară”
      feedback: Este revista pașoptistă a lui Kogălniceanu.
    - text: „Sburătorul”
      feedback: Este revista modernistă a lui Lovinescu.
    - text: „Curierul românesc”
      feedback: Este gazeta lui Heliade-Rădulescu.
  explanation: Revista apare din 1867 și publică operele marilor clasici.
- id: ro-junimea-02
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce erau „prelecțiunile populare” ale Junimii?
  answer: conferințe pentru educarea publicului
  distractors:
    - text: culegeri de doine și balade populare
      feedback: „Populare” înseamnă aici „pentru public”, nu „folclorice”.
    - text: adunări pentru alegerea deputaților
      feedback: „Prelecțiune” înseamnă „prelegere”, nu „alegere”.
    - text: manuale tipărite pentru școlile sătești
      feedback: Prelecțiunile erau expuneri orale.
  explanation: Prin cicluri de conferințe, junimiștii răspândeau idei de filosofie, istorie și artă.
- id: ro-junimea-03
  lessonId: ro-junimea
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Eminescu, Creangă, Caragiale și Slavici sunt numiți „marii clasici” fiindcă aparțin toți curentului numit clasicism.
  answer: false
  explanation: „Clasic” înseamnă aici scriitor de valoare exemplară. Eminescu, de pildă, este romantic, iar Slavici, realist.
- id: ro-junimea-04
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care situație este, în sens maiorescian, o formă fără fond?
  answer: o academie înființată fără oameni de știință
  distractors:
    - text: un savant care lucrează fără sprijinul statului
      feedback: Aici există fondul, dar lipsește instituția.
    - text: o poezie valoroasă scrisă fără rimă
      feedback: Teoria nu se referă la forma versurilor.
    - text: o școală bună organizată după model străin
      feedback: O formă împrumutată care funcționează are și fond.
  explanation: Instituția există cu numele, dar îi lipsesc oamenii și activitatea care ar justifica-o.
- id: ro-junimea-05
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cere „condiția materială” a poeziei, după Titu Maiorescu?
  answer: Cuvintele să trezească imagini sensibile.
  distractors:
    - text: Versurile să exprime un sentiment puternic.
      feedback: Aceasta este condiția ideală.
    - text: Poetul să aibă un trai asigurat.
      feedback: „Materială” privește mijloacele artei, nu banii.
    - text: Subiectul să fie luat din viața reală.
      feedback: Condiția privește expresia, nu originea subiectului.
  explanation: Poetul nu are culori sau piatră, așa că își creează materialul în imaginația cititorului, prin figuri de stil.
- id: ro-junimea-06
  lessonId: ro-junimea
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază studiul lui Maiorescu cu ideea lui centrală.
  pairs:
    - { left: „În contra direcției de astăzi…”, right: formele fără fond }
    - { left: „O cercetare critică…”, right: cele două condiții ale poeziei }
    - { left: „Comediile d-lui I. L. Caragiale”, right: moralitatea artei }
    - { left: „Beția de cuvinte”, right: critica vorbăriei goale }
  explanation: Studiile acoperă cele trei domenii ale criticii maioresciene, cultura, literatura și limba.
- id: ro-junimea-07
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este, după Maiorescu, viciul fundamental al culturii române din vremea sa?
  answer: neadevărul
  distractors:
    - text: izolarea
      feedback: Criticul observă tocmai graba împrumuturilor din afară.
    - text: pesimismul
      feedback: Ținta lui este pretenția fără acoperire, nu o stare sufletească.
    - text: ironia
      feedback: Ironia este o trăsătură a junimiștilor înșiși.
  explanation: Formele fără fond sunt un neadevăr, fiindcă dau doar aparența unei culturi dezvoltate.
- id: ro-junimea-08
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce poziție are Junimea în problema scrierii limbii române?
  answer: alfabet latin și scriere apropiată de rostire
  distractors:
    - text: alfabet latin și scriere după originea cuvintelor
      feedback: Acesta este etimologismul combătut de Maiorescu.
    - text: păstrarea alfabetului chirilic tradițional
      feedback: Junimiștii susțin literele latine.
    - text: eliminarea tuturor cuvintelor nelatine
      feedback: Purismul le aparține latiniștilor.
  explanation: Maiorescu apără limba vie împotriva exagerărilor latiniste.
- id: ro-junimea-09
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care judecată despre o poezie respectă autonomia esteticului?
  answer: Este slabă, fiindcă imaginile ei sunt banale.
  distractors:
    - text: Este bună, fiindcă laudă eroii neamului.
      feedback: Criteriul folosit este patriotic.
    - text: Este slabă, fiindcă autorul ei este liberal.
      feedback: Criteriul folosit este politic și personal.
    - text: Este bună, fiindcă îi învață pe copii hărnicia.
      feedback: Criteriul folosit este educativ.
  explanation: Opera se judecă după realizarea artistică, indiferent de cauza pe care o slujește.
- id: ro-junimea-10
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cu ce argument respinge Maiorescu acuzația de imoralitate adusă comediilor lui Caragiale?
  answer: Arta îl înalță pe om deasupra egoismului său.
  distractors:
    - text: Toți vinovații sunt pedepsiți la sfârșitul pieselor.
      feedback: În comedii, cei necinstiți chiar triumfă.
    - text: Personajele oferă modele de purtare.
      feedback: Personajele sunt satirizate, nu propuse ca modele.
    - text: Piesele slujesc o cauză politică dreaptă.
      feedback: Maiorescu respinge judecarea artei după scopuri politice.
  explanation: Moralitatea artei stă în emoția impersonală pe care o produce, nu în purtarea personajelor.
- id: ro-junimea-11
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce idee îi apropie pe Kogălniceanu și pe Maiorescu?
  answer: respingerea imitației superficiale
  distractors:
    - text: subordonarea poeziei față de politică
      feedback: Maiorescu exclude ideile politice din poezie.
    - text: respingerea folclorului ca model
      feedback: Amândoi prețuiesc creația populară.
    - text: renunțarea la critica literară
      feedback: Amândoi cer o critică nepărtinitoare.
  explanation: Unul combate mania imitației în literatură, celălalt, împrumutarea formelor fără fond în întreaga cultură.
- id: ro-junimea-12
  lessonId: ro-junimea
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    > [!SOURCE]
    > Târgul nostru și-a ridicat un teatru cu coloane, întocmai ca la Viena. Avem director, portar și cortină de catifea. Ne mai lipsesc doar câteva mărunțișuri: actorii, piesele și spectatorii.

    Prezintă, în 30–50 de cuvinte, ideea junimistă pe care o ilustrează fragmentul.
  rubric:
    - requirement: Precizezi teoria formelor fără fond.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Prezinți ideea pe baza textului.
      maxPoints: 2
      levels:
        - { points: 2, description: Arăți care este forma și ce fond îi lipsește }
        - { points: 1, description: Încercare de prezentare }
    - { requirement: Te încadrezi în 30–50 de cuvinte., maxPoints: 1, minWordCount: 30, maxWordCount: 50 }
    - { requirement: 'Exprimarea, ortografia și punctuația sunt corecte.', maxPoints: 1 }
  modelAnswer: Fragmentul ilustrează teoria maioresciană a formelor fără fond. Teatrul copiat după modelul vienez este numai o aparență a culturii, deoarece îi lipsesc artiștii, operele și publicul. Numindu-le ironic „mărunțișuri”, autorul critică o societate care confundă clădirea cu viața artistică.
  explanation: Desparte ce s-a împrumutat, adică instituția, de ce lipsește, adică oamenii și creația.

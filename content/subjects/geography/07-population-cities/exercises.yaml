- id: geo-population-01
  lessonId: geo-population
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste state are cea mai mare densitate a populației?
  answer: Țările de Jos
  distractors:
    - text: Federația Rusă
      feedback: Rusia are mulți locuitori, dar pe o suprafață uriașă.
    - text: Norvegia
      feedback: Munții și clima rece îi dau o densitate foarte mică.
    - text: Spania
      feedback: Interiorul Spaniei este slab populat.
  explanation: Țările de Jos au peste 400 loc./km², datorită reliefului de câmpie, porturilor și economiei dezvoltate.
- id: geo-population-02
  lessonId: geo-population
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare limbă europeană cu grupa din care face parte.
  pairs:
    - { left: portugheza, right: romanică }
    - { left: suedeza, right: germanică }
    - { left: bulgara, right: slavă }
    - { left: maghiara, right: fino-ugrică }
  explanation: Portugheza provine din latină, suedeza se înrudește cu germana, bulgara cu sârba, iar maghiara cu finlandeza.
- id: geo-population-03
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un stat are natalitatea de 8,6‰ și mortalitatea de 13,1‰. Cât este bilanțul natural?
  answer: −4,5‰
  distractors:
    - text: +4,5‰
      feedback: Ai scăzut natalitatea din mortalitate.
    - text: +21,7‰
      feedback: Ai adunat cele două rate.
    - text: −5,5‰
      feedback: Ai uitat împrumutul la scăderea zecimalelor.
  explanation: Bilanțul natural este natalitatea minus mortalitatea, adică 8,6‰ − 13,1‰ = −4,5‰.
- id: geo-population-04
  lessonId: geo-population
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Un stat are 10.800.000 de locuitori și 90.000 km². Calculează densitatea populației, în loc./km².
  blanks:
    - { kind: number, value: '120', unit: loc./km² }
  explanation: 'Împarți populația la suprafață: 10.800.000 : 90.000 = 120 loc./km².'
- id: geo-population-05
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Ce fenomen demografic arată forma acestei piramide?

    ![Piramida vârstelor într-o țară nenumită. Date de exercițiu](figures/population-pyramid.svg)
  answer: îmbătrânirea populației
  distractors:
    - text: explozia demografică
      feedback: O creștere explozivă ar da o bază foarte largă.
    - text: întinerirea populației
      feedback: Copiii sunt mai puțini decât adulții de 30–44 de ani.
    - text: urbanizarea populației
      feedback: Piramida nu arată unde locuiesc oamenii.
  explanation: Baza este îngustă, iar persoanele de cel puțin 60 de ani (28%) sunt de două ori mai numeroase decât copiii (14%).
- id: geo-population-06
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    În ce deceniu a scăzut cel mai mult populația din grafic?

    ![Populația unei țări nenumite, între 1970 și 2020. Date de exercițiu](figures/population-line-chart.svg)
  answer: 2000–2010
  distractors:
    - text: 2010–2020
      feedback: Acum se atinge minimul, dar scăderea este de numai 0,5 milioane.
    - text: 1990–2000
      feedback: Acum începe scăderea, cu 0,4 milioane.
    - text: 1970–1980
      feedback: Aceasta este cea mai mare schimbare, dar este o creștere.
  explanation: Compari diferențele dintre valori vecine. Între 2000 și 2010, populația scade de la 9,1 la 8,5 milioane, deci cu 0,6 milioane.
- id: geo-population-07
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Care este primul dintre anii reprezentați în care bilanțul natural este negativ?

    ![Natalitatea și mortalitatea într-o țară nenumită. Date de exercițiu](figures/birth-death-bar-chart.svg)
  answer: '2010'
  distractors:
    - text: '1990'
      feedback: În 1990, natalitatea depășește mortalitatea cu 5‰.
    - text: '2000'
      feedback: Natalitatea a scăzut, dar bilanțul este încă de +1‰.
    - text: '2020'
      feedback: În 2020 deficitul este cel mai mare, dar apăruse mai devreme.
  explanation: Bilanțul devine negativ când mortalitatea depășește natalitatea. În 2010, el este 10‰ − 12‰ = −2‰.
- id: geo-population-08
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cauze explică scăderea populației României între 1992 și 2021?
  answer: bilanțul natural negativ și emigrarea
  distractors:
    - text: mutarea de la sat la oraș și navetismul
      feedback: Deplasările din interiorul țării nu schimbă totalul.
    - text: natalitatea ridicată și imigrarea
      feedback: Amândouă ar fi mărit populația.
    - text: suburbanizarea și turismul extern
      feedback: Niciuna nu înseamnă stabilirea în altă țară.
  explanation: Decesele au depășit nașterile, iar milioane de oameni au plecat să lucreze în alte state.
- id: geo-population-09
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce are județul Tulcea o densitate foarte mică a populației?
  answer: Apele și mlaștinile ocupă suprafețe întinse.
  distractors:
    - text: Munții înalți ocupă aproape tot județul.
      feedback: Munții Măcin au doar 467 m.
    - text: Clima este prea rece pentru agricultură.
      feedback: Clima județului este caldă și uscată.
    - text: Suprafața județului este foarte mică.
      feedback: Tulcea este unul dintre județele întinse ale țării.
  explanation: Delta și lagunele lasă puțin teren pentru așezări, culturi și drumuri.
- id: geo-population-10
  lessonId: geo-population
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmare economică are îmbătrânirea populației Europei?
  answer: Cresc cheltuielile pentru pensii și sănătate.
  distractors:
    - text: Crește numărul tinerilor care caută de lucru.
      feedback: Generațiile tinere sunt tot mai puțin numeroase.
    - text: Crește nevoia de grădinițe și de școli noi.
      feedback: Aceasta este o nevoie a populațiilor tinere.
    - text: Scade nevoia de lucrători veniți din alte țări.
      feedback: Lipsa forței de muncă mărește această nevoie.
  explanation: Tot mai puțini adulți activi susțin tot mai mulți vârstnici, ceea ce apasă asupra bugetelor publice.
- id: geo-population-11
  lessonId: geo-population
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Populația unui stat poate crește într-un an în care decesele sunt mai numeroase decât nașterile.
  answer: true
  explanation: Populația crește dacă bilanțul migratoriu pozitiv depășește pierderea naturală.
- id: geo-population-12
  lessonId: geo-population
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Într-un an, o țară are 80.000 de născuți vii, 95.000 de decese, 60.000 de imigranți și 25.000 de emigranți. Cum se schimbă populația ei?
  answer: Crește cu 20.000.
  distractors:
    - text: Scade cu 15.000.
      feedback: Ai calculat numai bilanțul natural.
    - text: Crește cu 35.000.
      feedback: Ai calculat numai bilanțul migratoriu.
    - text: Scade cu 50.000.
      feedback: Ai confundat imigranții cu emigranții.
  explanation: Bilanțul natural este −15.000, iar cel migratoriu este +35.000. Suma lor, bilanțul total, este +20.000.
- id: geo-population-13
  lessonId: geo-population
  type: fillInBlank
  difficulty: 3
  points: 2
  prompt: |-
    Țara din grafic are 25 de milioane de locuitori. Câte milioane de persoane au între 15 și 29 de ani?

    ![Piramida vârstelor într-o țară nenumită, în procente din populația totală. Date de exercițiu](figures/population-pyramid.svg)
  blanks:
    - { kind: number, value: '4', unit: milioane }
  explanation: Aduni bărbații și femeile din grupă, 8% + 8% = 16%. Apoi calculezi 16% din 25 de milioane, adică 4 milioane.
- id: geo-population-14
  lessonId: geo-population
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    ![Natalitatea și mortalitatea într-o țară europeană nenumită. Date de exercițiu](figures/birth-death-bar-chart.svg)

    1. Precizează valoarea maximă a natalității și anul ei.
    2. Calculează bilanțul natural din 2020.
    3. Prezintă o cauză posibilă a evoluției natalității.
  rubric:
    - requirement: Precizează valoarea de 15‰.
      maxPoints: 1
    - requirement: Precizează anul 1990.
      maxPoints: 1
    - requirement: Obține bilanțul natural de −6‰.
      maxPoints: 2
    - requirement: Prezintă o cauză a scăderii natalității, ca emigrarea tinerilor sau amânarea întemeierii familiei.
      maxPoints: 2
  modelAnswer: |-
    1. Natalitatea maximă este de 15‰, în 1990.
    2. Bilanțul natural din 2020 este 8‰ − 14‰ = −6‰.
    3. Natalitatea a putut scădea din cauza emigrării tinerilor, care a redus numărul familiilor aflate la vârsta de a avea copii.
  explanation: Valoarea și anul se punctează separat. La bilanț, păstrează semnul și unitatea de măsură.
- id: geo-cities-01
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce funcție urbană a făcut cunoscut orașul Rotterdam?
  answer: portuară
  distractors:
    - text: minieră
      feedback: Rotterdam nu s-a dezvoltat pe un bazin minier.
    - text: balneară
      feedback: Rotterdam nu este o stațiune de tratament.
    - text: de capitală
      feedback: Capitala Țărilor de Jos este Amsterdam.
  explanation: Așezat la gurile Rinului, Rotterdam este poarta maritimă a unei întinse regiuni industriale.
- id: geo-cities-02
  lessonId: geo-cities
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare oraș antic cu orașul românesc de azi.
  pairs:
    - { left: Tomis, right: Constanța }
    - { left: Callatis, right: Mangalia }
    - { left: Apulum, right: Alba Iulia }
    - { left: Potaissa, right: Turda }
  explanation: Tomis (Constanța) și Callatis (Mangalia) au fost colonii grecești, iar Apulum (Alba Iulia) și Potaissa (Turda), orașe romane.
- id: geo-cities-03
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce oraș mare al României se află într-o depresiune din interiorul Carpaților Orientali?
  answer: Brașov
  distractors:
    - text: Ploiești
      feedback: Ploieștiul se află în Câmpia Română.
    - text: Iași
      feedback: Iașiul se află în Podișul Moldovei.
    - text: Oradea
      feedback: Oradea se află la contactul Câmpiei de Vest cu dealurile.
  explanation: Brașovul s-a dezvoltat în depresiunea cu același nume, unde se întâlnesc mai multe drumuri transcarpatice.
- id: geo-cities-04
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Essen, Dortmund și Duisburg sunt orașe apropiate, de mărimi comparabile, strâns legate între ele. Ce formă urbană alcătuiesc?
  answer: o conurbație
  distractors:
    - text: un oraș-satelit
      feedback: Un satelit este un singur oraș, dependent de un centru mai mare.
    - text: un oraș-stat
      feedback: Aceste orașe nu formează un stat.
    - text: o suburbie
      feedback: O suburbie este o așezare de la marginea unui oraș mare.
  explanation: Ele fac parte din conurbația Ruhr, în care mai multe orașe s-au unit fără ca unul să le domine pe celelalte.
- id: geo-cities-05
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care dintre aceste state capitala nu este cel mai populat oraș?
  answer: Elveția
  distractors:
    - text: Austria
      feedback: Viena este de departe cel mai mare oraș austriac.
    - text: Ungaria
      feedback: Budapesta domină rețeaua urbană a Ungariei.
    - text: Spania
      feedback: Madridul este mai populat decât Barcelona.
  explanation: Capitala Elveției este Berna, dar cel mai populat oraș este Zürich.
- id: geo-cities-06
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce oraș-port se află pe Dunăre, între gura Siretului și gura Prutului?
  answer: Galați
  distractors:
    - text: Brăila
      feedback: Brăila este în amonte de gura Siretului.
    - text: Tulcea
      feedback: Tulcea este în aval de gura Prutului.
    - text: Giurgiu
      feedback: Giurgiu se află la sud de București.
  explanation: Galațiul, port la Dunărea maritimă, are Siretul la sud și Prutul la est.
- id: geo-cities-07
  lessonId: geo-cities
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Gradul de urbanizare al României este mai mare decât media Europei.
  answer: false
  explanation: În România trăiește la oraș puțin peste jumătate din populație, față de circa trei sferturi în Europa.
- id: geo-cities-08
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Multe familii se mută din Cluj-Napoca în comuna vecină Florești, dar lucrează în continuare în oraș. Cum se numește procesul?
  answer: suburbanizare
  distractors:
    - text: exod rural
      feedback: Exodul rural este plecarea masivă de la sat la oraș.
    - text: emigrare
      feedback: Aceste familii nu părăsesc țara.
    - text: dezindustrializare
      feedback: Dezindustrializarea înseamnă restrângerea industriei.
  explanation: Prin suburbanizare, locuirea se extinde în localitățile din jurul orașului, de unde oamenii fac naveta.
- id: geo-cities-09
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce au pierdut mulți locuitori orașele din Valea Jiului după 1990?
  answer: Minele de care depindeau și-au restrâns activitatea.
  distractors:
    - text: Porturile lor au pierdut traficul de mărfuri.
      feedback: Aceste orașe de munte nu sunt porturi.
    - text: Zăcămintele lor de petrol s-au epuizat.
      feedback: Resursa Văii Jiului este huila.
    - text: Vetrele lor au fost acoperite de un lac de baraj.
      feedback: Orașele Văii Jiului nu au fost strămutate pentru un lac.
  explanation: Într-un oraș cu o singură ramură economică, închiderea întreprinderilor aduce șomaj și plecări.
- id: geo-cities-10
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste orașe europene a fost întemeiat în Antichitate, drept colonie grecească?
  answer: Marsilia
  distractors:
    - text: Hamburg
      feedback: Hamburg este un port de origine medievală.
    - text: Sankt Petersburg
      feedback: Orașul a fost întemeiat în 1703.
    - text: Londra
      feedback: Londinium a fost întemeiat de romani.
  explanation: Grecii au întemeiat colonii pe țărmurile Mediteranei și ale Mării Negre, între care Massalia, Marsilia de azi.
- id: geo-cities-11
  lessonId: geo-cities
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În ce ordine se succed marile orașe din vestul României, de la nord la sud?
  answer: Satu Mare, Oradea, Arad, Timișoara
  distractors:
    - text: Satu Mare, Arad, Oradea, Timișoara
      feedback: Oradea, de pe Crișul Repede, este la nord de Arad.
    - text: Oradea, Satu Mare, Arad, Timișoara
      feedback: Satu Mare, de pe Someș, este cel mai nordic.
    - text: Satu Mare, Oradea, Timișoara, Arad
      feedback: Aradul, de pe Mureș, este la nord de Timișoara.
  explanation: Urmărește râurile pe care sunt așezate, de la nord la sud, adică Someș, Crișul Repede, Mureș și Bega.
- id: geo-cities-12
  lessonId: geo-cities
  type: fillInBlank
  difficulty: 3
  points: 2
  prompt: Un județ are 390.000 de locuitori în orașe și 210.000 în sate. Calculează gradul de urbanizare, în procente.
  blanks:
    - { kind: number, value: '65', unit: '%' }
  explanation: Populația totală este de 600.000 de locuitori. Ponderea celor din orașe este $\frac{390}{600}\cdot100=65$, adică 65%.

- id: geo-environment-01
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce masiv a fost înființat, în 1935, primul parc național din România?
  answer: Retezat
  distractors:
    - text: Bucegi
      feedback: Bucegii au statut de parc natural.
    - text: Ceahlău
      feedback: Parcul Național Ceahlău este mai nou.
    - text: Piatra Craiului
      feedback: Masivul a devenit parc național mult mai târziu.
  explanation: Parcul Național Retezat ocrotește lacuri glaciare, păduri vechi și o floră alpină bogată.
- id: geo-environment-02
  lessonId: geo-environment
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Cele mai puternice cutremure din România pornesc din zona seismică ce poartă numele județului {{1}}.
  blanks:
    - { kind: text, value: Vrancea, alternatives: [Vrancei] }
  explanation: Zona Vrancea, de la curbura Carpaților, produce cutremure de adâncime intermediară, simțite pe arii întinse.
- id: geo-environment-03
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este Natura 2000 în Uniunea Europeană?
  answer: o rețea de arii naturale protejate
  distractors:
    - text: o taxă pe emisiile termocentralelor
      feedback: Natura 2000 privește habitatele, nu taxarea emisiilor.
    - text: o marcă pentru alimente ecologice
      feedback: Ea desemnează teritorii, nu produse.
    - text: un program de desecare a luncilor
      feedback: Zonele umede sunt tocmai printre cele ocrotite.
  explanation: Rețeaua Natura 2000 protejează habitate și specii de interes european în toate statele membre.
- id: geo-environment-04
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care dintre aceste unități sunt cele mai frecvente alunecările de teren?
  answer: Subcarpații Curburii
  distractors:
    - text: Câmpia Bărăganului
      feedback: Terenul neted nu are pantele necesare.
    - text: Munții Măcin
      feedback: Rocile sunt dure, iar ploile sunt puține.
    - text: Delta Dunării
      feedback: Delta este joasă și expusă inundațiilor.
  explanation: Subcarpații au versanți argiloși, în mare parte despăduriți, care alunecă după ploi îndelungate.
- id: geo-environment-05
  lessonId: geo-environment
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare problemă de mediu cu măsura care o combate direct.
  pairs:
    - { left: eroziunea versanților, right: terasări }
    - { left: poluarea râurilor, right: stații de epurare }
    - { left: seceta din câmpie, right: irigații }
    - { left: revărsarea râurilor, right: diguri }
  explanation: Terasele încetinesc scurgerea pe pantă, epurarea curăță apele uzate, irigațiile completează ploile, iar digurile apără luncile.
- id: geo-environment-06
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În vestul Franței vezi pășuni mici, despărțite prin garduri vii. Cum se numește acest peisaj?
  answer: bocage
  distractors:
    - text: openfield
      feedback: Acesta este peisajul câmpurilor deschise, fără garduri.
    - text: polder
      feedback: Polderul este un teren îndiguit, câștigat din mare.
    - text: maquis
      feedback: Maquisul este un tufăriș mediteraneean.
  explanation: Peisajul de bocage este tipic regiunilor oceanice în care se cresc vite.
- id: geo-environment-07
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce se extind ușor incendiile de vegetație în Grecia și în Portugalia?
  answer: Căldura și seceta verii usucă vegetația.
  distractors:
    - text: Erupțiile vulcanice au loc în fiecare vară.
      feedback: Incendiile din aceste țări nu sunt legate de vulcani.
    - text: Iernile sunt lipsite de precipitații.
      feedback: Iarna este anotimpul ploios.
    - text: Taigaua acoperă suprafețe foarte mari.
      feedback: Taigaua crește în nordul Europei.
  explanation: În clima mediteraneeană, lunile cele mai calde sunt și cele mai uscate, iar vântul întețește focul.
- id: geo-environment-08
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce activitate a transformat cel mai puternic relieful din jurul orașului Rovinari?
  answer: extracția lignitului în cariere
  distractors:
    - text: extracția sării prin dizolvare
      feedback: Aceasta a produs surpări la Ocnele Mari.
    - text: amenajarea pârtiilor de schi
      feedback: Rovinari se află într-o regiune de dealuri joase.
    - text: săparea unui canal navigabil
      feedback: Jiul nu este amenajat pentru navigație.
  explanation: Exploatarea la suprafață a înlăturat solul și a lăsat gropi uriașe și halde de steril.
- id: geo-environment-09
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste regiuni păstrează peisajul cel mai puțin transformat de om?
  answer: nordul Scandinaviei
  distractors:
    - text: vestul Țărilor de Jos
      feedback: Polderele sunt create de om.
    - text: sudul Ucrainei
      feedback: Stepa a fost aproape în întregime arată.
    - text: Câmpia Padului
      feedback: Ea este intens cultivată și urbanizată.
  explanation: Clima aspră a limitat agricultura și așezările, așa că tundra și taigaua s-au păstrat pe suprafețe mari.
- id: geo-environment-10
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce se acumulează poluanții mai ușor în Marea Baltică decât în Marea Norvegiei?
  answer: Schimbul ei de apă cu oceanul este foarte lent.
  distractors:
    - text: Apa ei este mult mai sărată decât a oceanului.
      feedback: Baltica are o salinitate foarte mică.
    - text: Mareele ei puternice aduc deșeuri din larg.
      feedback: Baltica are maree foarte slabe.
    - text: Nu primește apă de la niciun fluviu mare.
      feedback: Ea primește Neva, Vistula și Odra.
  explanation: Marea Baltică este legată de ocean doar prin strâmtori înguste, așa că substanțele aduse de râuri rămân mult timp în ea.
- id: geo-environment-11
  lessonId: geo-environment
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În secolul al XX-lea, lacuri din sudul Norvegiei s-au acidifiat, deși erau departe de fabrici. Care este explicația?
  answer: Vânturile au adus oxizi de sulf din alte țări.
  distractors:
    - text: Curenții marini au adus petrol în lacuri.
      feedback: Curenții marini nu ajung în lacurile de munte.
    - text: Stratul de ozon s-a subțiat deasupra lor.
      feedback: Subțierea ozonului mărește radiația ultravioletă, nu aciditatea.
    - text: Fluviile Europei Centrale s-au vărsat în ele.
      feedback: Aceste fluvii se varsă în mări.
  explanation: Gazele din regiunile industriale britanice și central-europene au fost purtate de vânt și au căzut sub formă de ploi acide.
- id: geo-environment-12
  lessonId: geo-environment
  type: structured
  difficulty: 3
  points: 4
  prompt: Prezintă două urmări pe care le are asupra mediului defrișarea versanților din Carpați.
  rubric:
    - requirement: Prezintă o urmare și legătura ei cu defrișarea, de exemplu eroziunea solului.
      maxPoints: 2
    - requirement: Prezintă altă urmare, de exemplu viiturile sau pierderea habitatelor.
      maxPoints: 2
  modelAnswer: Fără rădăcinile care îl fixau, solul este spălat de ploi și versanții se erodează. În plus, apa nu mai este reținută de pădure și ajunge repede în văi, unde produce viituri.
  explanation: Verbul „prezintă” cere mai mult decât un cuvânt. Arată cum duce dispariția pădurii la fiecare urmare.
- id: geo-regions-01
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce stat se află cel mai înalt vârf al întregului lanț carpatic?
  answer: Slovacia
  distractors:
    - text: România
      feedback: Moldoveanu este cel mai înalt doar în Carpații românești.
    - text: Ucraina
      feedback: Carpații ucraineni abia trec de 2.000 m.
    - text: Slovenia
      feedback: Slovenia are munți din Alpi și din Dinarici.
  explanation: Vârful Gerlachovský, de 2.655 m, se află în Munții Tatra, în Slovacia.
- id: geo-regions-02
  lessonId: geo-regions
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Regiunea istorică a României aflată între Dunăre și Marea Neagră se numește {{1}}.
  blanks:
    - { kind: text, value: Dobrogea }
  explanation: Dobrogea cuprinde județele Tulcea și Constanța.
- id: geo-regions-03
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce stat formează grupul Benelux împreună cu Belgia și Luxemburg?
  answer: Țările de Jos
  distractors:
    - text: Norvegia
      feedback: Norvegia aparține Europei Nordice.
    - text: Germania
      feedback: Germania este vecină cu toate trei, dar nu face parte din grup.
    - text: Danemarca
      feedback: Danemarca aparține Europei Nordice.
  explanation: Numele vine de la Belgia, Nederland (Țările de Jos) și Luxemburg.
- id: geo-regions-04
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Între ce limite se desfășoară lanțul Carpaților?
  answer: Bazinul Vienei și valea Timokului
  distractors:
    - text: Marea Ligurică și Bazinul Vienei
      feedback: Acestea sunt limitele Alpilor.
    - text: valea Timokului și Marea Neagră
      feedback: Acestea sunt limitele Munților Balcani.
    - text: Golful Biscaya și Marea Mediterană
      feedback: Acestea sunt limitele Pirineilor.
  explanation: Carpații continuă Alpii dincolo de Bazinul Vienei și se termină în Serbia, unde încep Balcanii.
- id: geo-regions-05
  lessonId: geo-regions
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare mare regiune a Europei cu peisajul ei caracteristic.
  pairs:
    - { left: Europa Nordică, right: fiorduri și lacuri glaciare }
    - { left: Europa Sudică, right: terase cu măslini }
    - { left: Europa Estică, right: câmpii întinse cu stepă }
    - { left: Europa Vestică, right: estuare și poldere }
  explanation: Nordul a fost modelat de ghețari, sudul are climă mediteraneeană, estul este continental, iar vestul are țărmuri joase, cu maree.
- id: geo-regions-06
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pas carpatic leagă Depresiunea Brașov de Valea Prahovei?
  answer: Predeal
  distractors:
    - text: Prislop
      feedback: Prislop leagă Maramureșul de Bucovina.
    - text: Tihuța
      feedback: Tihuța leagă Transilvania de Depresiunea Dornelor.
    - text: Turnu Roșu
      feedback: Turnu Roșu se află pe valea Oltului.
  explanation: Prin pasul Predeal trec șoseaua și calea ferată dintre București și Brașov.
- id: geo-regions-07
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este o euroregiune?
  answer: o formă de cooperare între teritorii vecine din state diferite
  distractors:
    - text: un grup de state care folosesc împreună moneda euro
      feedback: Aceasta este zona euro.
    - text: un grup de județe din aceeași țară, creat pentru statistică
      feedback: Aceasta este o regiune de dezvoltare.
    - text: un teritoriu condus direct de Comisia Europeană
      feedback: Teritoriile rămân conduse de statele lor.
  explanation: Într-o euroregiune, autorități de o parte și de alta a graniței fac proiecte comune de transport, mediu sau cultură.
- id: geo-regions-08
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche cuprinde numai depresiuni din Carpații Orientali?
  answer: Giurgeu și Ciuc
  distractors:
    - text: Hațeg și Petroșani
      feedback: Ele se află în jurul Retezatului, în vestul Meridionalilor.
    - text: Maramureș și Hațeg
      feedback: Hațegul se află la poalele Retezatului.
    - text: Ciuc și Almăj
      feedback: Almăjul se află în Munții Banatului.
  explanation: Giurgeu, pe Mureș, și Ciuc, pe Olt, se află la est de lanțul vulcanic al Carpaților Orientali.
- id: geo-regions-09
  lessonId: geo-regions
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Lanțul Carpaților se întinde și pe teritoriul Ucrainei.
  answer: true
  explanation: Carpații Păduroși traversează vestul Ucrainei, între Polonia și Slovacia, de o parte, și România, de cealaltă.
- id: geo-regions-10
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce locuiesc cei mai mulți suedezi și finlandezi în sudul țărilor lor?
  answer: Acolo clima este mai blândă și permite agricultura.
  distractors:
    - text: Acolo se află marile zăcăminte de petrol.
      feedback: Cele două state nu au zăcăminte importante de petrol.
    - text: Nordul este acoperit de o calotă glaciară.
      feedback: Calota s-a topit acum aproximativ zece mii de ani.
    - text: Nordul este amenințat de vulcani activi.
      feedback: Scutul Baltic nu are vulcani activi.
  explanation: În sud, iernile sunt mai scurte, solurile mai bune, iar porturile mai ușor de folosit.
- id: geo-regions-11
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce au Alpii ghețari actuali, iar Carpații nu?
  answer: Numai Alpii urcă mult peste limita zăpezilor permanente.
  distractors:
    - text: Alpii se află la latitudini mult mai mari decât Carpații.
      feedback: Cele două lanțuri se află la latitudini apropiate.
    - text: Carpații sunt încălziți de vulcani aflați încă în erupție.
      feedback: În Carpați nu au loc erupții.
    - text: Carpații nu au avut ghețari nici în perioadele glaciare.
      feedback: Circurile din Făgăraș și din Tatra dovedesc că au avut.
  explanation: La aceste latitudini, zăpada se păstrează peste vară abia în jur de 3.000 m, înălțime pe care Carpații nu o ating.
- id: geo-regions-12
  lessonId: geo-regions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce se succed zonele de vegetație mai regulat în Europa Estică decât în restul continentului?
  answer: Relieful este uniform pe o mare întindere nord–sud.
  distractors:
    - text: Oceanul aduce aceeași umezeală în toată regiunea.
      feedback: Influența oceanului este slabă în est.
    - text: Munți înalți despart fiecare zonă de următoarea.
      feedback: Regiunea este o câmpie imensă.
    - text: Temperatura este aceeași din nord până în sud.
      feedback: Tocmai diferențele de temperatură creează zonele.
  explanation: Fără munți care să o modifice, clima se schimbă treptat cu latitudinea, iar vegetația o urmează în fâșii.

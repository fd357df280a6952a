- id: geo-european-union-01
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce stat a părăsit Uniunea Europeană în 2020?
  answer: Regatul Unit
  distractors:
    - text: Norvegia
      feedback: Norvegia nu a fost niciodată membră.
    - text: Irlanda
      feedback: Irlanda a rămas membră.
    - text: Elveția
      feedback: Elveția nu a fost niciodată membră.
  explanation: Regatul Unit, membru din 1973, s-a retras la 31 ianuarie 2020. Retragerea este numită Brexit.
- id: geo-european-union-02
  lessonId: geo-european-union
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare instituție a Uniunii Europene cu sediul ei oficial.
  pairs:
    - { left: Comisia Europeană, right: Bruxelles }
    - { left: Parlamentul European, right: Strasbourg }
    - { left: Curtea de Justiție, right: Luxemburg }
    - { left: Banca Centrală Europeană, right: Frankfurt pe Main }
  explanation: Comisia are sediul la Bruxelles, Parlamentul la Strasbourg, Curtea la Luxemburg, iar banca centrală la Frankfurt.
- id: geo-european-union-03
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce oraș a fost semnat, în 1992, tratatul care a creat Uniunea Europeană?
  answer: Maastricht
  distractors:
    - text: Roma
      feedback: La Roma s-a creat, în 1957, Comunitatea Economică Europeană.
    - text: Lisabona
      feedback: Tratatul de la Lisabona, din 2007, a reformat instituțiile.
    - text: Paris
      feedback: La Paris s-a creat, în 1951, comunitatea cărbunelui și oțelului.
  explanation: Tratatul de la Maastricht, oraș din Țările de Jos, a intrat în vigoare în 1993.
- id: geo-european-union-04
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce pereche ambele state sunt fondatoare ale Comunităților Europene?
  answer: Italia și Belgia
  distractors:
    - text: Franța și Spania
      feedback: Spania a aderat în 1986.
    - text: Germania și Austria
      feedback: Austria a aderat în 1995.
    - text: Luxemburg și Danemarca
      feedback: Danemarca a aderat în 1973.
  explanation: Cele șase state fondatoare sunt Franța, Germania de Vest, Italia și cele trei state Benelux.
- id: geo-european-union-05
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce state au aderat la Uniunea Europeană în 1995?
  answer: Austria, Finlanda și Suedia
  distractors:
    - text: Norvegia, Finlanda și Suedia
      feedback: Norvegienii au respins aderarea prin referendum.
    - text: Polonia, Cehia și Ungaria
      feedback: Ele au aderat în 2004.
    - text: Grecia, Spania și Portugalia
      feedback: Grecia a aderat în 1981, iar statele iberice în 1986.
  explanation: Prin aderarea Austriei, a Finlandei și a Suediei, Uniunea a ajuns la 15 membri.
- id: geo-european-union-06
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce stat a adoptat moneda euro la 1 ianuarie 2026?
  answer: Bulgaria
  distractors:
    - text: Croația
      feedback: Croația a adoptat euro în 2023.
    - text: Ungaria
      feedback: Ungaria folosește forintul.
    - text: Polonia
      feedback: Polonia folosește zlotul.
  explanation: Bulgaria a înlocuit leva cu euro și a devenit al 21-lea stat al zonei euro.
- id: geo-european-union-07
  lessonId: geo-european-union
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Consiliul Europei este una dintre instituțiile Uniunii Europene.
  answer: false
  explanation: Consiliul Europei este o organizație separată. Instituțiile UE cu nume asemănătoare sunt Consiliul European și Consiliul Uniunii Europene.
- id: geo-european-union-08
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce instituție a UE propune legislația comună și urmărește aplicarea ei?
  answer: Comisia Europeană
  distractors:
    - text: Consiliul European
      feedback: El stabilește direcțiile politice generale.
    - text: Parlamentul European
      feedback: El dezbate și adoptă propunerile.
    - text: Curtea de Justiție
      feedback: Ea interpretează legislația și judecă litigiile.
  explanation: Comisia este executivul Uniunii. Propunerile ei sunt adoptate de Parlament și de Consiliul Uniunii Europene.
- id: geo-european-union-09
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmărește politica de coeziune a Uniunii Europene?
  answer: reducerea decalajelor dintre regiuni
  distractors:
    - text: menținerea stabilității monedei euro
      feedback: Acesta este rolul Băncii Centrale Europene.
    - text: eliminarea controalelor la frontiere
      feedback: Acesta este scopul acordurilor Schengen.
    - text: apărarea militară a membrilor
      feedback: Coeziunea privește dezvoltarea, nu apărarea.
  explanation: Fondurile de coeziune finanțează mai ales infrastructura și locurile de muncă din regiunile mai puțin dezvoltate.
- id: geo-european-union-10
  lessonId: geo-european-union
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Statul care a aderat la Uniunea Europeană în 2013 este {{1}}.
  blanks:
    - { kind: text, value: Croația, alternatives: [Republica Croația] }
  explanation: Croația a aderat în 2013, iar în 2023 a intrat în zona euro și în spațiul Schengen.
- id: geo-european-union-11
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care dintre aceste state face parte din spațiul Schengen fără să fie membru al Uniunii Europene?
  answer: Elveția
  distractors:
    - text: Irlanda
      feedback: Irlanda este în situația inversă, în UE, dar în afara spațiului Schengen.
    - text: Regatul Unit
      feedback: El nu face parte din niciuna dintre cele două.
    - text: Suedia
      feedback: Suedia face parte din amândouă, deși nu folosește euro.
  explanation: Elveția, Norvegia, Islanda și Liechtenstein aplică regulile Schengen fără a fi membre ale Uniunii.
- id: geo-european-union-12
  lessonId: geo-european-union
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce oraș este capitala unui stat care a făcut parte din URSS și a aderat la UE în 2004?
  answer: Vilnius
  distractors:
    - text: Varșovia
      feedback: Polonia a aderat în 2004, dar nu a făcut parte din URSS.
    - text: Minsk
      feedback: Belarus a făcut parte din URSS, dar nu este în UE.
    - text: Ljubljana
      feedback: Slovenia a făcut parte din Iugoslavia.
  explanation: Lituania, cu capitala la Vilnius, a aderat în 2004, alături de celelalte două state baltice.
- id: geo-romania-eu-energy-01
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce stat a intrat în Uniunea Europeană în aceeași zi cu România?
  answer: Bulgaria
  distractors:
    - text: Ungaria
      feedback: Ungaria a aderat în 2004.
    - text: Croația
      feedback: Croația a aderat în 2013.
    - text: Slovacia
      feedback: Slovacia a făcut parte din extinderea din 2004.
  explanation: România și Bulgaria au aderat împreună, la 1 ianuarie 2007.
- id: geo-romania-eu-energy-02
  lessonId: geo-romania-eu-energy
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Centrala nucleară a României se află în orașul {{1}}.
  blanks:
    - { kind: text, value: Cernavodă, alternatives: [Cerna Vodă, Cerna-Vodă] }
  explanation: Centrala de la Cernavodă, din județul Constanța, folosește pentru răcire apa Dunării.
- id: geo-romania-eu-energy-03
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce resursă se află în perimetrul Neptun Deep din Marea Neagră?
  answer: gaze naturale
  distractors:
    - text: minereu de uraniu
      feedback: Uraniul s-a exploatat în Carpați.
    - text: lignit
      feedback: Lignitul se extrage din carierele Olteniei.
    - text: sare gemă
      feedback: Sarea se extrage din Subcarpați și din Transilvania.
  explanation: Neptun Deep cuprinde mari zăcăminte de gaze din sectorul românesc al Mării Negre.
- id: geo-romania-eu-energy-04
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este situația României la începutul anului 2027?
  answer: Este în spațiul Schengen, dar nu în zona euro.
  distractors:
    - text: Este în zona euro, dar nu în spațiul Schengen.
      feedback: Ai inversat situațiile; moneda României este leul.
    - text: Este și în spațiul Schengen, și în zona euro.
      feedback: Bulgaria a trecut la euro, dar România nu.
    - text: Nu este nici în spațiul Schengen, nici în zona euro.
      feedback: România este membră deplină a spațiului Schengen din 2025.
  explanation: Controalele la frontierele terestre interne au fost ridicate la 1 ianuarie 2025, iar moneda națională a rămas leul.
- id: geo-romania-eu-energy-05
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce pereche ambele granițe ale României sunt frontiere externe ale Uniunii Europene?
  answer: cu Serbia și cu Ucraina
  distractors:
    - text: cu Serbia și cu Bulgaria
      feedback: Granița cu Bulgaria este internă.
    - text: cu Ungaria și cu Ucraina
      feedback: Granița cu Ungaria este internă.
    - text: cu Ungaria și cu Bulgaria
      feedback: Ambele state sunt membre ale Uniunii.
  explanation: Sunt externe granițele cu statele nemembre, adică Serbia, Ucraina și Republica Moldova.
- id: geo-romania-eu-energy-06
  lessonId: geo-romania-eu-energy
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cea mai mare parte a comerțului exterior al României se desfășoară cu state ale Uniunii Europene.
  answer: true
  explanation: Piața unică și apropierea fac ca aproximativ șapte zecimi din schimburi să aibă loc cu celelalte state membre.
- id: geo-romania-eu-energy-07
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce importă Uniunea Europeană cantități mari de petrol și de gaze?
  answer: Consumul este mare, iar zăcămintele proprii sunt mici.
  distractors:
    - text: Extracția lor este interzisă în toate statele membre.
      feedback: România și alte state membre extrag petrol și gaze.
    - text: Statele membre nu au rafinării și conducte.
      feedback: Uniunea are numeroase rafinării și o rețea deasă de conducte.
    - text: Populația Uniunii crește foarte repede.
      feedback: Populația Uniunii se schimbă foarte lent.
  explanation: Transporturile, industria și încălzirea cer mult mai mulți combustibili decât pot oferi zăcămintele Uniunii.
- id: geo-romania-eu-energy-08
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce centrală din România își reduce direct producția când scade debitul Dunării?
  answer: Porțile de Fier I
  distractors:
    - text: Fântânele-Cogealac
      feedback: Acest parc eolian depinde de vânt.
    - text: Vidraru
      feedback: Această hidrocentrală folosește apa Argeșului.
    - text: Brazi
      feedback: Această centrală de lângă Ploiești arde gaze.
  explanation: Porțile de Fier I este o hidrocentrală pe Dunăre. Cu cât trece mai puțină apă prin turbine, cu atât produce mai puțin.
- id: geo-romania-eu-energy-09
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce efect nefavorabil a avut pentru România libera circulație a lucrătorilor în UE?
  answer: lipsa de personal calificat în unele domenii
  distractors:
    - text: creșterea taxelor vamale la exportul în UE
      feedback: În piața unică nu există taxe vamale.
    - text: suprapopularea satelor din estul țării
      feedback: Multe dintre aceste sate s-au depopulat.
    - text: scăderea vârstei medii a populației
      feedback: Plecarea tinerilor a accentuat îmbătrânirea.
  explanation: Salariile mai mari din vest au atras medici, ingineri și constructori, care lipsesc apoi din țară.
- id: geo-romania-eu-energy-10
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Ce pondere din electricitatea acestei țări provine din surse regenerabile?

    ![Producția de electricitate a unei țări nenumite, pe surse. Date de exercițiu](figures/electricity-pie-chart.svg)
  answer: 55%
  distractors:
    - text: 75%
      feedback: Ai inclus energia nucleară, deși uraniul se epuizează.
    - text: 25%
      feedback: Ai omis energia apelor, care este regenerabilă.
    - text: 45%
      feedback: Aceasta este ponderea surselor neregenerabile, gazele și uraniul.
  explanation: Sunt regenerabile apa, vântul și soarele, deci 30% + 15% + 10% = 55%.
- id: geo-romania-eu-energy-11
  lessonId: geo-romania-eu-energy
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un stat cu ieșire la mare importă toate gazele printr-o singură conductă. Ce măsură îi reduce dependența de acel furnizor?
  answer: construirea unui terminal de gaz lichefiat
  distractors:
    - text: dublarea capacității conductei existente
      feedback: Gazele ar veni tot de la același furnizor.
    - text: trecerea centralelor de la cărbune la gaze
      feedback: Consumul de gaze importate ar crește.
    - text: închiderea depozitelor subterane de gaze
      feedback: Fără rezerve, statul ar fi și mai vulnerabil.
  explanation: Gazul natural lichefiat vine cu nave din multe țări, așa că terminalul permite schimbarea furnizorului.
- id: geo-romania-eu-energy-12
  lessonId: geo-romania-eu-energy
  type: structured
  difficulty: 3
  points: 4
  prompt: Prezintă două argumente care explică de ce România depinde de importurile de energie mai puțin decât media Uniunii Europene.
  rubric:
    - requirement: Prezintă un argument, de exemplu zăcămintele proprii de gaze sau de lignit.
      maxPoints: 2
    - requirement: Prezintă alt argument, de exemplu hidroenergia, energia eoliană sau centrala nucleară.
      maxPoints: 2
  modelAnswer: România are zăcăminte de gaze în Transilvania și în Marea Neagră, din care își acoperă cea mai mare parte a consumului de gaze. În plus, Dunărea și râurile carpatice pun în mișcare hidrocentrale, ca Porțile de Fier I, care nu au nevoie de combustibil importat.
  explanation: Un argument complet numește sursa, o localizează și arată cum înlocuiește importurile.
- id: geo-europe-world-01
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce organizație leagă SUA și Canada de state europene printr-un angajament de apărare comună?
  answer: NATO
  distractors:
    - text: OMC
      feedback: OMC stabilește regulile comerțului mondial.
    - text: OPEC
      feedback: OPEC reunește state exportatoare de petrol.
    - text: UNESCO
      feedback: UNESCO se ocupă de educație, știință și cultură.
  explanation: NATO este alianța politică și militară nord-atlantică, înființată în 1949.
- id: geo-europe-world-02
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Aproximativ ce parte din populația lumii trăiește astăzi în Europa?
  answer: o zecime
  distractors:
    - text: un sfert
      feedback: Atât avea Europa în jurul anului 1900.
    - text: o jumătate
      feedback: Numai Asia depășește jumătate din populația lumii.
    - text: o sutime
      feedback: O sutime înseamnă cam cât populația Germaniei.
  explanation: Europa are circa 740 de milioane din cei peste 8 miliarde de locuitori ai lumii, adică în jur de 9%.
- id: geo-europe-world-03
  lessonId: geo-europe-world
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază grupările economice cu regiunile lor.
  pairs:
    - { left: ASEAN, right: Asia de Sud-Est }
    - { left: Mercosur, right: America de Sud }
    - { left: USMCA, right: America de Nord }
    - { left: Benelux, right: Europa Vestică }
  explanation: ASEAN include Indonezia și Thailanda, Mercosur include Brazilia și Argentina, USMCA leagă SUA, Mexicul și Canada, iar Benelux, trei state vest-europene.
- id: geo-europe-world-04
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce mărfuri sunt caracteristice exporturilor Uniunii Europene?
  answer: utilaje, automobile și medicamente
  distractors:
    - text: petrol brut, gaze și cărbuni
      feedback: Uniunea este un mare importator de combustibili.
    - text: cafea verde, cacao și banane
      feedback: Produsele tropicale sunt importate.
    - text: minereuri de fier, cupru și bauxită
      feedback: Industria europeană importă multe minereuri.
  explanation: Uniunea are tehnologie și forță de muncă pregătită, dar puține materii prime, așa că exportă produse prelucrate.
- id: geo-europe-world-05
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce canal scurtează drumul navelor dintre porturile mediteraneene și India?
  answer: Canalul Suez
  distractors:
    - text: Canalul Panama
      feedback: El leagă Atlanticul de Pacific.
    - text: Canalul Kiel
      feedback: El leagă Marea Nordului de Marea Baltică.
    - text: Canalul Main–Dunăre
      feedback: El leagă două ape curgătoare din Germania.
  explanation: Canalul Suez unește Mediterana cu Marea Roșie și scutește navele de ocolirea Africii.
- id: geo-europe-world-06
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O firmă europeană își mută fabrica de confecții în Asia, unde costurile sunt mai mici. Cum se numește procesul?
  answer: delocalizare
  distractors:
    - text: naționalizare
      feedback: Naționalizarea este trecerea unei firme în proprietatea statului.
    - text: suburbanizare
      feedback: Suburbanizarea este extinderea locuirii în jurul orașelor.
    - text: privatizare
      feedback: Privatizarea este vânzarea unei firme de stat.
  explanation: Delocalizarea este mutarea producției în altă țară, ușurată de transportul ieftin și de globalizare.
- id: geo-europe-world-07
  lessonId: geo-europe-world
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Franța este singurul stat al Uniunii Europene cu loc permanent în Consiliul de Securitate al ONU.
  answer: true
  explanation: Ceilalți membri permanenți sunt SUA, China, Rusia și Regatul Unit, care a ieșit din Uniune în 2020.
- id: geo-europe-world-08
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un stat european exportă mărfuri de 140 de miliarde de euro și importă de 125 de miliarde. Cum este balanța lui comercială?
  answer: excedent de 15 miliarde de euro
  distractors:
    - text: deficit de 15 miliarde de euro
      feedback: Deficitul apare când importurile depășesc exporturile.
    - text: excedent de 265 de miliarde de euro
      feedback: Suma arată volumul comerțului, nu balanța.
    - text: deficit de 125 de miliarde de euro
      feedback: Ai luat în calcul numai importurile.
  explanation: Scazi importurile din exporturi, 140 − 125 = 15. Rezultatul pozitiv este un excedent.
- id: geo-europe-world-09
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste state este membru al Uniunii Europene, dar nu și al NATO?
  answer: Austria
  distractors:
    - text: Finlanda
      feedback: Finlanda a aderat la NATO în 2023.
    - text: Suedia
      feedback: Suedia a aderat la NATO în 2024.
    - text: Norvegia
      feedback: Norvegia este în NATO, dar nu în UE.
  explanation: Austria este neutră. În afara NATO au rămas și Irlanda, Malta și Cipru.
- id: geo-europe-world-10
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Europa are mai mulți locuitori decât în 1950, dar o pondere mai mică în populația lumii. Care este explicația?
  answer: Populația altor continente a crescut mult mai repede.
  distractors:
    - text: Speranța de viață a europenilor a scăzut continuu.
      feedback: Speranța de viață a crescut mult față de 1950.
    - text: Europa a avut în fiecare an bilanț total negativ.
      feedback: În acest caz ar avea mai puțini locuitori decât în 1950.
    - text: Tot mai mulți europeni s-au mutat la oraș.
      feedback: Mutarea la oraș nu schimbă totalul continentului.
  explanation: O pondere scade atunci când întregul crește mai repede decât partea. Asia și Africa au avut creșteri mult mai mari.
- id: geo-europe-world-11
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este Uniunea Europeană în comparație cu SUA?
  answer: mai populată și mai puțin întinsă
  distractors:
    - text: mai populată și mai întinsă
      feedback: SUA au o suprafață de peste două ori mai mare.
    - text: mai puțin populată și mai întinsă
      feedback: Ai inversat ambele raporturi.
    - text: mai puțin populată și mai puțin întinsă
      feedback: Uniunea are cu aproximativ 100 de milioane de locuitori mai mult.
  explanation: Uniunea are circa 450 de milioane de locuitori pe puțin peste 4 milioane km², deci o densitate mult mai mare decât SUA.
- id: geo-europe-world-12
  lessonId: geo-europe-world
  type: fillInBlank
  difficulty: 3
  points: 2
  prompt: Un stat european are un PIB de 360 de miliarde de euro și 9 milioane de locuitori. Calculează PIB-ul pe locuitor, în mii de euro.
  blanks:
    - { kind: number, value: '40', unit: mii de euro }
  explanation: Cele 360 de miliarde înseamnă 360.000 de milioane. Împărțite la 9 milioane de locuitori, dau 40.000 de euro, adică 40 de mii.
- id: geo-europe-world-13
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce termen se folosește adesea ca sinonim al globalizării?
  answer: mondializare
  distractors:
    - text: regionalizare
      feedback: Regionalizarea privește numai o parte a lumii sau a unei țări.
    - text: urbanizare
      feedback: Urbanizarea este creșterea orașelor și a populației lor.
    - text: privatizare
      feedback: Privatizarea trece bunuri de la stat la particulari.
  explanation: Ambii termeni numesc extinderea legăturilor economice și culturale la scara întregii lumi.
- id: geo-europe-world-14
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O fabrică de mobilă își păstrează toată producția în România, dar începe să vândă și în Austria. Ce proces ilustrează?
  answer: internaționalizarea activității
  distractors:
    - text: delocalizarea producției
      feedback: Fabrica nu s-a mutat în altă țară.
    - text: formarea unei companii transnaționale
      feedback: Firma doar exportă; nu are filiale în alte state.
    - text: naționalizarea întreprinderii
      feedback: Firma nu a trecut în proprietatea statului.
  explanation: Exportul este cea mai simplă cale prin care o activitate trece dincolo de granițele unei țări.
- id: geo-europe-world-15
  lessonId: geo-europe-world
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce avantaj au, în fața globalizării, statele mici integrate în Uniunea Europeană?
  answer: Negociază acorduri comerciale ca o singură piață mare.
  distractors:
    - text: Renunță la schimburile comerciale cu celelalte continente.
      feedback: Uniunea este unul dintre marii participanți la comerțul mondial.
    - text: Își stabilesc fiecare propriile taxe vamale la import.
      feedback: Statele membre au un tarif vamal comun.
    - text: Nu mai au nevoie de materii prime din afara Europei.
      feedback: Uniunea rămâne dependentă de energie și de materii prime importate.
  explanation: O piață de circa 450 de milioane de locuitori cântărește în negocieri mult mai mult decât fiecare stat luat separat.

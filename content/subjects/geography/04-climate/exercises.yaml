- id: geo-europe-climate-01
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce tip de climă are Irlanda?
  answer: temperat-oceanică
  distractors:
    - text: temperat-continentală
      feedback: Clima continentală apare departe de ocean, în estul Europei.
    - text: mediteraneeană
      feedback: Irlanda nu are veri fierbinți și secetoase.
    - text: subpolară
      feedback: Ai confundat Irlanda cu Islanda.
  explanation: Aflată în calea vânturilor de vest, Irlanda are ierni blânde, veri răcoroase și ploi tot anul.
- id: geo-europe-climate-02
  lessonId: geo-europe-climate
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În clima mediteraneeană, cele mai multe precipitații cad vara.
  answer: false
  explanation: Verile mediteraneene sunt secetoase. Ploile cad mai ales toamna târziu și iarna.
- id: geo-europe-climate-03
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce vânturi permanente aduc cele mai multe precipitații în Belgia și în Țările de Jos?
  answer: vânturile de vest
  distractors:
    - text: vânturile polare
      feedback: Ele domină nordul extrem și aduc aer rece.
    - text: alizeele de nord-est
      feedback: Alizeele bat în zona caldă, spre Ecuator.
    - text: musonii de vară
      feedback: Musonii sunt vânturi periodice, tipice sudului Asiei.
  explanation: La latitudini medii domină vânturile de vest, care aduc aer umed de pe Atlantic.
- id: geo-europe-climate-04
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce nu îngheață iarna porturile de pe coasta atlantică a Norvegiei?
  answer: Țărmul este scăldat de un curent oceanic cald.
  distractors:
    - text: Țărmul primește iarna multă radiație solară.
      feedback: La aceste latitudini, zilele de iarnă sunt foarte scurte.
    - text: Apa este încălzită de vulcani activi.
      feedback: Coasta Norvegiei nu are vulcani activi.
    - text: Anticiclonul siberian aduce aer cald.
      feedback: Anticiclonul siberian aduce ger.
  explanation: Curentul Atlanticului de Nord transportă apă caldă până dincolo de cercul polar.
- id: geo-europe-climate-05
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care dintre aceste capitale este cea mai mare amplitudinea termică medie anuală?
  answer: Moscova
  distractors:
    - text: Dublin
      feedback: Oceanul micșorează diferența dintre vară și iarnă.
    - text: Lisabona
      feedback: Verile sunt calde, dar și iernile sunt foarte blânde.
    - text: Reykjavik
      feedback: Verile sunt reci, iar iernile sunt îndulcite de ocean.
  explanation: Amplitudinea crește odată cu depărtarea de ocean. Moscova are ierni geroase și veri calde.
- id: geo-europe-climate-06
  lessonId: geo-europe-climate
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare vânt din Europa cu descrierea lui.
  pairs:
    - { left: mistral, right: 'rece, pe valea Ronului' }
    - { left: bora, right: 'rece, pe coasta dalmată' }
    - { left: sirocco, right: 'fierbinte, dinspre Sahara' }
    - { left: crivăț, right: 'geros, dinspre Câmpia Europei de Est' }
  explanation: Mistralul bate în sudul Franței, bora coboară spre Adriatică, sirocco vine din Africa, iar crivățul aduce aer continental.
- id: geo-europe-climate-07
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Ce tip de climă arată diagrama?

    ![Temperaturi și precipitații lunare într-o țară nenumită. Date de exercițiu](figures/practice-climate-diagram.svg)
  answer: mediteraneeană
  distractors:
    - text: temperat-oceanică
      feedback: În clima oceanică plouă și vara.
    - text: temperat-continentală
      feedback: În clima continentală, mediile de iarnă sunt negative.
    - text: subpolară
      feedback: În clima subpolară, vara abia se ating 10 °C.
  explanation: Vara este fierbinte și aproape fără ploi, iar iarna este blândă și ploioasă, ca în sudul Europei.
- id: geo-europe-climate-08
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce factor explică în primul rând temperatura medie anuală mai mare la Atena decât la Helsinki?
  answer: latitudinea
  distractors:
    - text: longitudinea
      feedback: Cele două orașe se află aproape pe același meridian.
    - text: altitudinea
      feedback: Ambele orașe se află la altitudini mici.
    - text: distanța până la mare
      feedback: Ambele orașe se află lângă mare.
  explanation: Atena este mult mai la sud, unde razele Soarelui cad sub un unghi mai mare și încălzesc mai puternic.
- id: geo-europe-climate-09
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce centru baric menține vara timpul senin și uscat în sud-vestul Europei?
  answer: anticiclonul Azorelor
  distractors:
    - text: anticiclonul siberian
      feedback: El acționează iarna, în estul continentului.
    - text: ciclonul islandez
      feedback: El aduce nori și ploi în nord-vest.
    - text: ciclonul mediteraneean
      feedback: Ciclonii mediteraneeni aduc ploi, mai ales în sezonul rece.
  explanation: Vara, anticiclonul Azorelor se extinde spre Mediterană. Aerul lui coboară și împiedică formarea norilor.
- id: geo-europe-climate-10
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce plouă mult mai mult în vestul Norvegiei decât în estul Suediei, la aceeași latitudine?
  answer: Munții silesc aerul oceanic să urce și să se răcească.
  distractors:
    - text: Un curent oceanic rece trece pe lângă Norvegia.
      feedback: Curentul de lângă Norvegia este cald.
    - text: Vânturile dominante aduc umezeala dinspre Baltică.
      feedback: Vânturile dominante bat dinspre Atlantic.
    - text: Aerul oceanic coboară pe versantul vestic.
      feedback: Aerul urcă pe versantul vestic și coboară pe cel estic.
  explanation: Alpii Scandinaviei sunt o barieră în calea vânturilor de vest. Vaporii se condensează pe versantul norvegian, iar în Suedia aerul ajunge mai uscat.
- id: geo-europe-climate-11
  lessonId: geo-europe-climate
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce frază este o deosebire **climatică** corectă și complet formulată între Portugalia și Finlanda?
  answer: Iernile sunt blânde în Portugalia și geroase în Finlanda.
  distractors:
    - text: În Portugalia cresc măslini, iar în Finlanda cresc molizi.
      feedback: Fraza compară vegetația.
    - text: Portugalia are veri calde, iar în Finlanda bate vântul.
      feedback: Fraza trece de la temperatură la vânt, deci schimbă criteriul.
    - text: Portugalia se află în sud, iar Finlanda se află în nord.
      feedback: Poziția este o cauză a climei, nu un element al ei.
  explanation: Deosebirea trebuie să privească același element climatic în ambele state, aici temperatura iernii.
- id: geo-europe-climate-12
  lessonId: geo-europe-climate
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează trei deosebiri între clima Regatului Unit și clima Ucrainei. Formulează-le comparativ.
  rubric:
    - requirement: O deosebire corectă, de exemplu tipul de climă.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară statele după același element climatic. }
        - { points: 1, description: Descrie statele separat. }
    - requirement: A doua deosebire corectă, de exemplu temperatura iernii sau amplitudinea.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară statele după același element climatic. }
        - { points: 1, description: Descrie statele separat. }
    - requirement: A treia deosebire corectă, de exemplu precipitațiile sau vânturile.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară statele după același element climatic. }
        - { points: 1, description: Descrie statele separat. }
  modelAnswer: |-
    1. Regatul Unit are climă temperat-oceanică, pe când Ucraina are climă temperat-continentală.
    2. Amplitudinea termică anuală este mai mică în Regatul Unit decât în Ucraina.
    3. Precipitațiile medii anuale sunt mai bogate în Regatul Unit, unde depășesc frecvent 1.000 mm, decât în câmpiile Ucrainei, unde sunt de circa 400–600 mm.
  explanation: Pornește de la poziția față de Atlantic, dedu tipul de climă, apoi compară pe rând câte un element.
- id: geo-romania-climate-01
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce vânt provoacă iarna viscole în Moldova și în Bărăgan?
  answer: crivățul
  distractors:
    - text: austrul
      feedback: Austrul este un vânt uscat din sud-vestul țării.
    - text: foehnul
      feedback: Foehnul este cald și topește zăpada.
    - text: briza mării
      feedback: Briza este un vânt slab, limitat la litoral.
  explanation: Crivățul bate dinspre nord-est și aduce aer continental foarte rece.
- id: geo-romania-climate-02
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce unitate de relief din România cad cele mai puține precipitații?
  answer: Delta Dunării
  distractors:
    - text: Câmpia de Vest
      feedback: Aerul oceanic aduce aici circa 600 mm pe an.
    - text: Podișul Getic
      feedback: Altitudinea de deal îi aduce mai multe ploi.
    - text: Podișul Sucevei
      feedback: El are o climă răcoroasă și destul de umedă.
  explanation: Delta este foarte joasă și se află în extremitatea estică, așa că primește sub 400 mm pe an.
- id: geo-romania-climate-03
  lessonId: geo-romania-climate
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare unitate de relief cu influența climatică specifică.
  pairs:
    - { left: Podișul Mehedinți, right: submediteraneeană }
    - { left: Podișul Sucevei, right: scandinavo-baltică }
    - { left: Câmpia Bărăganului, right: de ariditate }
    - { left: Câmpia Someșului, right: oceanică }
  explanation: Influența depinde de poziție. Aerul mediteraneean ajunge în sud-vest, cel baltic în nord, cel uscat în est, iar cel oceanic în vest.
- id: geo-romania-climate-04
  lessonId: geo-romania-climate
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: La o stație, luna cea mai caldă are media de 21,5 °C, iar cea mai rece, de −3,5 °C. Calculează amplitudinea termică medie anuală, în °C.
  blanks:
    - { kind: number, value: '25', unit: °C }
  explanation: Scazi minima din maximă, păstrând semnul. $21{,}5-(-3{,}5)=25$, deci 25 °C.
- id: geo-romania-climate-05
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Într-o dimineață de iarnă sunt −24 °C la Miercurea Ciuc și −10 °C pe munții din jur. Cum se numește fenomenul?
  answer: inversiune termică
  distractors:
    - text: amplitudine termică
      feedback: Amplitudinea este diferența dintre o maximă și o minimă.
    - text: efect de foehn
      feedback: Foehnul ar încălzi regiunea joasă.
    - text: etajare climatică
      feedback: În etajarea obișnuită este mai frig sus decât jos.
  explanation: Aerul rece, mai dens, se adună pe fundul depresiunii, așa că temperatura crește cu înălțimea în loc să scadă.
- id: geo-romania-climate-06
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce primește Câmpia de Vest mai multe precipitații decât Bărăganul?
  answer: Este prima în calea aerului umed dinspre Atlantic.
  distractors:
    - text: Se află la altitudini mult mai mari.
      feedback: Cele două câmpii au altitudini apropiate.
    - text: Primește umezeala adusă de brizele Mării Negre.
      feedback: Brizele se simt doar în apropierea litoralului.
    - text: Este mai expusă crivățului.
      feedback: Crivățul bate în estul și în sud-estul țării.
  explanation: Aerul oceanic vine dinspre vest și pierde o mare parte din umezeală la traversarea Carpaților.
- id: geo-romania-climate-07
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O stație din România are media anuală de 3 °C și primește 1.100 mm de precipitații. În ce etaj climatic se află?
  answer: de munte
  distractors:
    - text: de câmpie
      feedback: La câmpie, media anuală este de circa 10–11 °C.
    - text: de dealuri joase
      feedback: Dealurile joase au medii de circa 8–10 °C.
    - text: de dealuri înalte
      feedback: Dealurile înalte au medii de circa 6–8 °C.
  explanation: Mediile anuale de 0–6 °C și precipitațiile de 800–1.200 mm caracterizează etajul montan.
- id: geo-romania-climate-08
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se manifestă influențele submediteraneene în Banat?
  answer: prin ierni blânde și ploi de toamnă
  distractors:
    - text: prin ierni geroase și viscole dese
      feedback: Acestea țin de influențele continentale din est.
    - text: prin veri reci și ninsori timpurii
      feedback: Aerul mediteraneean încălzește regiunea.
    - text: prin brize zilnice și ploi foarte rare
      feedback: Acestea caracterizează litoralul.
  explanation: Ciclonii mediteraneeni aduc în sezonul rece aer cald și umed în sud-vestul țării.
- id: geo-romania-climate-09
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce efect are foehnul în Subcarpații Curburii?
  answer: Încălzește aerul și grăbește topirea zăpezii.
  distractors:
    - text: Răcește aerul și prelungește înghețul.
      feedback: Aerul care coboară se încălzește.
    - text: Aduce nori groși și ploi de lungă durată.
      feedback: Ploile rămân pe versantul pe care aerul urcă.
    - text: Aduce ceață dinspre Marea Neagră.
      feedback: Foehnul vine dinspre munte și înseninează cerul.
  explanation: După ce trece peste Carpați, aerul coboară, se încălzește și devine mai uscat.
- id: geo-romania-climate-10
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este media anuală a temperaturii mai mare la Giurgiu decât la Satu Mare, deși ambele sunt orașe de câmpie?
  answer: Giurgiu primește mai multă radiație solară.
  distractors:
    - text: Giurgiu este încălzit de un curent marin cald.
      feedback: Giurgiu este port la Dunăre, departe de mare.
    - text: Giurgiu are influențe oceanice mai puternice.
      feedback: Influențele oceanice sunt mai puternice la Satu Mare.
    - text: Giurgiu este apărat de crivăț de către munți.
      feedback: Câmpia Română este deschisă spre nord-est.
  explanation: Giurgiu se află cu aproape patru grade de latitudine mai la sud, unde razele Soarelui cad sub un unghi mai mare.
- id: geo-romania-climate-11
  lessonId: geo-romania-climate
  type: fillInBlank
  difficulty: 3
  points: 2
  prompt: La 800 m altitudine sunt 7 °C. Ce temperatură, în °C, este în același moment la 2.300 m? Folosește gradientul de 6 °C la 1.000 m.
  blanks:
    - { kind: number, value: '-2', unit: °C }
  explanation: Urci 1.500 m, deci temperatura scade cu $1{,}5\cdot6=9$ grade. Rezultă $7-9=-2$, adică −2 °C.
- id: geo-romania-climate-12
  lessonId: geo-romania-climate
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Într-un oraș aflat la 600 m sunt 20 °C, iar la o cabană sunt 14 °C. La ce altitudine este cabana, dacă gradientul termic este de 0,6 °C la 100 m?
  answer: 1.600 m
  distractors:
    - text: 1.000 m
      feedback: Aceasta este diferența de nivel; adaugă altitudinea orașului.
    - text: 1.200 m
      feedback: Ai socotit un grad la fiecare 100 m.
    - text: 960 m
      feedback: Ai înmulțit diferența de temperatură cu 0,6 în loc să împarți.
  explanation: Diferența de 6 °C corespunde unei urcări de 1.000 m. Cabana se află la 600 m + 1.000 m = 1.600 m.

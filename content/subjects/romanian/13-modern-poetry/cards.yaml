- id: ro-symbolism-card-01
  lessonId: ro-symbolism
  front: Unde și când apare simbolismul?
  back: În Franța, spre sfârșitul secolului al XIX-lea. Manifestul lui Jean Moréas este din 1886.
- id: ro-symbolism-card-02
  lessonId: ro-symbolism
  front: Care sunt principalele trăsături ale poeziei simboliste?
  back: Simbolul, sugestia, corespondențele, sinestezia, muzicalitatea și cromatica afectivă.
- id: ro-symbolism-card-03
  lessonId: ro-symbolism
  front: Ce revistă a condus Alexandru Macedonski?
  back: „Literatorul”.
- id: ro-symbolism-card-04
  lessonId: ro-symbolism
  front: Ce este sugestia în poezie?
  back: Transmiterea unei stări prin imagini și sunete, fără numirea sau explicarea ei.
- id: ro-symbolism-card-05
  lessonId: ro-symbolism
  front: Ce este simbolul poetic?
  back: O imagine concretă care trimite la mai multe sensuri abstracte sau stări sufletești.
- id: ro-symbolism-card-06
  lessonId: ro-symbolism
  front: Cum obțin simboliștii muzicalitatea?
  back: Prin refren, repetiții și sonoritatea cuvintelor.
- id: ro-symbolism-card-07
  lessonId: ro-symbolism
  front: Ce motive revin în poezia simbolistă?
  back: Ploaia, toamna, amurgul, parcul pustiu și instrumentele muzicale.
- id: ro-symbolism-card-08
  lessonId: ro-symbolism
  front: Cu ce volum debutează George Bacovia?
  back: Cu „Plumb”, în 1916.
- id: ro-symbolism-card-09
  lessonId: ro-symbolism
  front: Cum ilustrează cele două strofe din „Plumb” principiul corespondențelor?
  back: Decorul funerar din prima strofă corespunde lumii interioare împietrite din a doua.
- id: ro-modernism-card-01
  lessonId: ro-modernism
  front: Cine teoretizează modernismul românesc interbelic?
  back: E. Lovinescu, conducătorul revistei și al cenaclului „Sburătorul”.
- id: ro-modernism-card-02
  lessonId: ro-modernism
  front: Ce cere principiul sincronismului?
  back: Racordarea culturii române la spiritul european al epocii, prin imitație urmată de creație proprie.
- id: ro-modernism-card-03
  lessonId: ro-modernism
  front: După ce trăsături recunoști poezia modernistă?
  back: Ambiguitate, metafore surprinzătoare, intelectualizarea emoției și înnoirea prozodiei.
- id: ro-modernism-card-04
  lessonId: ro-modernism
  front: Ce este o artă poetică?
  back: O operă în care autorul își exprimă concepția despre poezie și despre menirea poetului.
- id: ro-modernism-card-05
  lessonId: ro-modernism
  front: Ce poet impune estetica urâtului în lirica românească?
  back: Tudor Arghezi, în descendența lui Baudelaire.
- id: ro-modernism-card-06
  lessonId: ro-modernism
  front: Ce numește Blaga „cunoaștere paradisiacă”?
  back: Cunoașterea logică, rațională, care reduce misterul explicându-l.
- id: ro-modernism-card-07
  lessonId: ro-modernism
  front: Ce două tipuri de metafore deosebește Blaga?
  back: Plasticizante, care fac un lucru mai concret, și revelatorii, care încearcă să dezvăluie un mister.
- id: ro-modernism-card-08
  lessonId: ro-modernism
  front: Ce este ermetismul?
  back: Încifrarea sensului printr-un limbaj foarte concentrat și abstract, ca la Ion Barbu.
- id: ro-modernism-card-09
  lessonId: ro-modernism
  front: Ce curent european influențează poezia de tinerețe a lui Blaga?
  back: Expresionismul.
- id: ro-traditionalism-card-01
  lessonId: ro-traditionalism
  front: Unde caută tradiționalismul specificul național?
  back: În sat, folclor, istorie și credință.
- id: ro-traditionalism-card-02
  lessonId: ro-traditionalism
  front: Cine este ideologul revistei „Gândirea”?
  back: Nichifor Crainic, autorul eseului „Sensul tradiției”.
- id: ro-traditionalism-card-03
  lessonId: ro-traditionalism
  front: Cum înfățișează sămănătorismul satul?
  back: Idilic, ca pe o lume patriarhală opusă orașului care dezrădăcinează.
- id: ro-traditionalism-card-04
  lessonId: ro-traditionalism
  front: Ce revistă susține poporanismul?
  back: „Viața românească”, prin Constantin Stere și Garabet Ibrăileanu.
- id: ro-traditionalism-card-05
  lessonId: ro-traditionalism
  front: Care sunt doi poeți reprezentativi ai tradiționalismului interbelic?
  back: Ion Pillat și Vasile Voiculescu.
- id: ro-traditionalism-card-06
  lessonId: ro-traditionalism
  front: Ce prozodie preferă tradiționaliștii?
  back: Pe cea clasică, având strofe egale, rimă și măsură regulate.
- id: ro-traditionalism-card-07
  lessonId: ro-traditionalism
  front: Ce volum tradiționalist publică Ion Pillat în 1923?
  back: „Pe Argeș în sus”.
- id: ro-traditionalism-card-08
  lessonId: ro-traditionalism
  front: Ce valoare are casa părintească în poezia tradiționalistă?
  back: Este spațiul ocrotitor care păstrează amintirea strămoșilor și leagă generațiile.
- id: ro-traditionalism-card-09
  lessonId: ro-traditionalism
  front: Care este miza disputei dintre tradiționaliști și moderniști?
  back: Alegerea dintre apărarea specificului național și sincronizarea cu Occidentul.

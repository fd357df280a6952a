- id: geo-europe-relief-card-01
  lessonId: geo-europe-relief
  front: Care sunt cele trei mari orogeneze ale Europei, de la cea mai veche?
  back: Caledonică, hercinică, alpină.
- id: geo-europe-relief-card-02
  lessonId: geo-europe-relief
  front: Ce unități formează nucleul precambrian al Europei?
  back: Scutul Baltic și Platforma Est-Europeană.
- id: geo-europe-relief-card-03
  lessonId: geo-europe-relief
  front: În ce orogeneză s-a format Masivul Central Francez?
  back: În orogeneza hercinică.
- id: geo-europe-relief-card-04
  lessonId: geo-europe-relief
  front: Ce este un fiord?
  back: Un golf îngust și adânc, format prin inundarea unei văi glaciare de către mare.
- id: geo-europe-relief-card-05
  lessonId: geo-europe-relief
  front: Ce sunt polderele?
  back: Terenuri câștigate din mare prin îndiguire și desecare, tipice Țărilor de Jos.
- id: geo-europe-relief-card-06
  lessonId: geo-europe-relief
  front: Ce sunt morenele?
  back: Materiale transportate și depuse de ghețari.
- id: geo-europe-relief-card-07
  lessonId: geo-europe-relief
  front: În ce stat se află vulcanul Hekla?
  back: În Islanda.
- id: geo-europe-relief-card-08
  lessonId: geo-europe-relief
  front: Ce origine are Câmpia Nord-Europeană?
  back: Fluvio-glaciară. A fost clădită de calota glaciară și de apele rezultate din topirea ei.
- id: geo-europe-relief-card-09
  lessonId: geo-europe-relief
  front: După ce recunoști un țărm dalmatic?
  back: După insulele alungite, paralele cu țărmul, ca în Croația.

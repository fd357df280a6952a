- id: geo-vegetation-soils-card-01
  lessonId: geo-vegetation-soils
  front: Ce cuprinde învelișul biopedogeografic?
  back: Vegetația, fauna și solurile.
- id: geo-vegetation-soils-card-02
  lessonId: geo-vegetation-soils
  front: Ce plante cresc în tundră?
  back: Mușchi, licheni și arbuști pitici.
- id: geo-vegetation-soils-card-03
  lessonId: geo-vegetation-soils
  front: Ce sol se formează sub taiga?
  back: Podzolul, un sol acid și puțin fertil.
- id: geo-vegetation-soils-card-04
  lessonId: geo-vegetation-soils
  front: Ce este silvostepa?
  back: Zona de trecere dintre pădure și stepă, cu pajiști și pâlcuri de arbori.
- id: geo-vegetation-soils-card-05
  lessonId: geo-vegetation-soils
  front: Unde se formează solul terra rossa?
  back: Pe calcare, în climă mediteraneeană.
- id: geo-vegetation-soils-card-06
  lessonId: geo-vegetation-soils
  front: Între ce altitudini se află etajul coniferelor în România?
  back: Aproximativ între 1.200 și 1.800 m.
- id: geo-vegetation-soils-card-07
  lessonId: geo-vegetation-soils
  front: Ce arbuști sunt tipici etajului subalpin?
  back: Jneapănul și ienupărul.
- id: geo-vegetation-soils-card-08
  lessonId: geo-vegetation-soils
  front: Din ce clasă de soluri face parte cernoziomul?
  back: Din clasa molisolurilor, numite și cernisoluri.
- id: geo-vegetation-soils-card-09
  lessonId: geo-vegetation-soils
  front: Ce este vegetația azonală?
  back: Vegetația care depinde de condiții locale, precum apa din lunci, nisipurile sau sărăturile.
- id: geo-resources-card-01
  lessonId: geo-resources
  front: În ce stat se află bazinul carbonifer Ruhr?
  back: În Germania. Minele lui de huilă sunt astăzi închise.
- id: geo-resources-card-02
  lessonId: geo-resources
  front: Ce resursă se exploatează la Krivoi Rog, în Ucraina?
  back: Minereul de fier.
- id: geo-resources-card-03
  lessonId: geo-resources
  front: Care este principalul bazin de huilă al României?
  back: Depresiunea Petroșani (Valea Jiului).
- id: geo-resources-card-04
  lessonId: geo-resources
  front: Care este principalul bazin de lignit al României?
  back: Motru–Rovinari, din Oltenia.
- id: geo-resources-card-05
  lessonId: geo-resources
  front: Ce sunt gazele de sondă?
  back: Gazele naturale care însoțesc petrolul în zăcământ.
- id: geo-resources-card-06
  lessonId: geo-resources
  front: Ce resurse de subsol are platforma românească a Mării Negre?
  back: Gaze naturale și petrol.
- id: geo-resources-card-07
  lessonId: geo-resources
  front: Ce câmpie din România este cunoscută pentru apele geotermale?
  back: Câmpia de Vest.
- id: geo-resources-card-08
  lessonId: geo-resources
  front: De ce factori depinde potențialul hidroenergetic al unui râu?
  back: De debit și de pantă (căderea apei).
- id: geo-resources-card-09
  lessonId: geo-resources
  front: Ce sursă de energie folosește centrala de pe estuarul Rance, din Franța?
  back: Energia mareelor.

- id: geo-environment-card-01
  lessonId: geo-environment
  front: Ce este un peisaj antropizat?
  back: Un peisaj transformat de om, de exemplu agricol, urban sau industrial.
- id: geo-environment-card-02
  lessonId: geo-environment
  front: Ce trei condiții naturale favorizează alunecările de teren?
  back: Panta, stratele de argilă și apa din ploi sau din topirea zăpezii.
- id: geo-environment-card-03
  lessonId: geo-environment
  front: Ce gaze din regiunile industriale ale Europei produc ploi acide?
  back: Oxizii de sulf și de azot.
- id: geo-environment-card-04
  lessonId: geo-environment
  front: Ce fenomen produc îngrășămintele ajunse în Marea Baltică și în Marea Neagră?
  back: Eutrofizarea. Algele se înmulțesc, iar descompunerea lor consumă oxigenul.
- id: geo-environment-card-05
  lessonId: geo-environment
  front: Ce este un hazard natural?
  back: Un fenomen natural care poate produce victime și pagube, precum un cutremur sau o inundație.
- id: geo-environment-card-06
  lessonId: geo-environment
  front: Ce mare zonă umedă din România este rezervație a biosferei?
  back: Delta Dunării.
- id: geo-environment-card-07
  lessonId: geo-environment
  front: Cum arată peisajul agricol de tip openfield?
  back: Câmpuri întinse, deschise, fără garduri, cultivate mai ales cu cereale.
- id: geo-environment-card-08
  lessonId: geo-environment
  front: Ce animal a făcut cunoscută pădurea Białowieża?
  back: Zimbrul.
- id: geo-environment-card-09
  lessonId: geo-environment
  front: Ce regiuni din România sunt cele mai expuse secetei?
  back: Dobrogea, Bărăganul, sudul Olteniei și sudul Moldovei.
- id: geo-regions-card-01
  lessonId: geo-regions
  front: Care sunt cele cinci state nordice?
  back: Norvegia, Suedia, Finlanda, Danemarca și Islanda.
- id: geo-regions-card-02
  lessonId: geo-regions
  front: Care este cel mai înalt masiv al Carpaților?
  back: Tatra, cu vârful Gerlachovský, de 2.655 m.
- id: geo-regions-card-03
  lessonId: geo-regions
  front: Ce stat deține cea mai mare parte a Carpaților?
  back: România.
- id: geo-regions-card-04
  lessonId: geo-regions
  front: Ce desparte Alpii de Carpați?
  back: Bazinul Vienei, străbătut de Dunăre.
- id: geo-regions-card-05
  lessonId: geo-regions
  front: Ce regiuni leagă pasul Prislop?
  back: Maramureșul și Bucovina.
- id: geo-regions-card-06
  lessonId: geo-regions
  front: Pe ce râu se află trecătoarea Lainici?
  back: Pe Jiu.
- id: geo-regions-card-07
  lessonId: geo-regions
  front: Câte regiuni de dezvoltare are România?
  back: Opt.
- id: geo-regions-card-08
  lessonId: geo-regions
  front: Ce râu desparte Oltenia de Muntenia?
  back: Oltul.
- id: geo-regions-card-09
  lessonId: geo-regions
  front: Prin ce se aseamănă formarea Alpilor cu formarea Carpaților?
  back: Ambele lanțuri s-au format prin cutare, în orogeneza alpină.

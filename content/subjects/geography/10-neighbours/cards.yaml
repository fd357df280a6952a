- id: geo-neighbours-card-01
  lessonId: geo-neighbours
  front: Care este cel mai întins stat vecin cu România?
  back: Ucraina.
- id: geo-neighbours-card-02
  lessonId: geo-neighbours
  front: Ce vecini ai României nu au țărm la mare?
  back: Ungaria, Serbia și Republica Moldova.
- id: geo-neighbours-card-03
  lessonId: geo-neighbours
  front: Ce este pusta?
  back: Stepa din Câmpia Panonică, în Ungaria.
- id: geo-neighbours-card-04
  lessonId: geo-neighbours
  front: Cum se numește regiunea de câmpie din nordul Serbiei?
  back: Voivodina.
- id: geo-neighbours-card-05
  lessonId: geo-neighbours
  front: Ce alt nume au Munții Balcani?
  back: Stara Planina.
- id: geo-neighbours-card-06
  lessonId: geo-neighbours
  front: Între ce ape se află cea mai mare parte a Republicii Moldova?
  back: Între Prut și Nistru.
- id: geo-neighbours-card-07
  lessonId: geo-neighbours
  front: Ce poduri peste Dunăre leagă România de Bulgaria?
  back: Giurgiu–Ruse și Calafat–Vidin.
- id: geo-neighbours-card-08
  lessonId: geo-neighbours
  front: Care este cel mai mare oraș-port al Ucrainei la Marea Neagră?
  back: Odesa.
- id: geo-neighbours-card-09
  lessonId: geo-neighbours
  front: Cu ce stat formează graniță brațul Chilia?
  back: Cu Ucraina.

- id: geo-economy-card-01
  lessonId: geo-economy
  front: Ce activități formează sectorul secundar al unei țări?
  back: Industria și construcțiile.
- id: geo-economy-card-02
  lessonId: geo-economy
  front: Ce este agricultura intensivă?
  back: Agricultura care obține recolte mari la hectar prin mecanizare, îngrășăminte, irigații și sere.
- id: geo-economy-card-03
  lessonId: geo-economy
  front: Ce culturi sunt tipice agriculturii mediteraneene?
  back: Măslinul, citricele și vița-de-vie.
- id: geo-economy-card-04
  lessonId: geo-economy
  front: Ce oraș este centrul industriei aluminiului din România?
  back: Slatina.
- id: geo-economy-card-05
  lessonId: geo-economy
  front: Care este principalul port maritim al României?
  back: Constanța.
- id: geo-economy-card-06
  lessonId: geo-economy
  front: Ce reședințe de județ sunt porturi fluvio-maritime?
  back: Brăila, Galați și Tulcea.
- id: geo-economy-card-07
  lessonId: geo-economy
  front: Ce oraș este deservit de aeroportul Heathrow?
  back: Londra.
- id: geo-economy-card-08
  lessonId: geo-economy
  front: În ce unitate de relief se află podgoria Murfatlar?
  back: În Podișul Dobrogei.
- id: geo-economy-card-09
  lessonId: geo-economy
  front: De ce se află multe rafinării europene în porturi?
  back: Pentru că prelucrează petrol importat pe mare.

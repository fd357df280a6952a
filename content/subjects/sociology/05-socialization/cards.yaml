- id: soc-socialization-card-01
  lessonId: soc-socialization
  front: Ce este socializarea?
  back: Procesul prin care individul învață și interiorizează valorile, normele și rolurile societății, formându-și identitatea.
- id: soc-socialization-card-02
  lessonId: soc-socialization
  front: Ce este socializarea primară?
  back: Învățarea limbii și a regulilor de bază în primii ani, mai ales în familie.
- id: soc-socialization-card-03
  lessonId: soc-socialization
  front: Ce este socializarea secundară?
  back: Învățarea unor roluri specializate în instituții din afara familiei, precum școala.
- id: soc-socialization-card-04
  lessonId: soc-socialization
  front: Ce este socializarea anticipativă?
  back: Însușirea normelor unui rol pe care persoana îl va avea în viitor.
- id: soc-socialization-card-05
  lessonId: soc-socialization
  front: Ce este resocializarea?
  back: Înlocuirea valorilor și a normelor vechi cu altele, foarte diferite.
- id: soc-socialization-card-06
  lessonId: soc-socialization
  front: Care sunt principalii agenți ai socializării?
  back: Familia, școala, grupul de egali, mass-media, biserica și locul de muncă.
- id: soc-socialization-card-07
  lessonId: soc-socialization
  front: Ce este o instituție totală?
  back: Un loc în care oamenii trăiesc izolați de societate, sub o singură autoritate, după un program strict.
- id: soc-socialization-card-08
  lessonId: soc-socialization
  front: Ce înseamnă sinele-oglindă, la Cooley?
  back: Ne vedem așa cum credem că ne văd ceilalți.
- id: soc-socialization-card-09
  lessonId: soc-socialization
  front: Ce este altul generalizat, la Mead?
  back: Ansamblul așteptărilor comunității, interiorizate de individ.

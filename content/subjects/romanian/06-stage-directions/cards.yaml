- id: ro-stage-directions-card-01
  lessonId: ro-stage-directions
  front: Ce sunt didascaliile?
  back: Notațiile autorului dintr-un text dramatic, pe care actorii nu le rostesc.
- id: ro-stage-directions-card-02
  lessonId: ro-stage-directions
  front: Cui îi folosesc indicațiile scenice?
  back: Regizorului, scenografului, actorilor și cititorului.
- id: ro-stage-directions-card-03
  lessonId: ro-stage-directions
  front: Ce elemente nonverbale pot indica didascaliile?
  back: Gesturile, mimica, privirea, poziția și mișcarea corpului.
- id: ro-stage-directions-card-04
  lessonId: ro-stage-directions
  front: Ce elemente paraverbale pot indica didascaliile?
  back: Tonul, intensitatea vocii, ritmul vorbirii și pauzele.
- id: ro-stage-directions-card-05
  lessonId: ro-stage-directions
  front: Ce este aparteul?
  back: O replică auzită de public, dar, prin convenție, nu și de celelalte personaje.
- id: ro-stage-directions-card-06
  lessonId: ro-stage-directions
  front: Ce precizează de obicei notațiile de la începutul unui act?
  back: Locul, timpul, decorul și personajele aflate în scenă.
- id: ro-stage-directions-card-07
  lessonId: ro-stage-directions
  front: Care este modul principal de expunere în textul dramatic?
  back: Dialogul.
- id: ro-stage-directions-card-08
  lessonId: ro-stage-directions
  front: Ce dezvăluie o didascalie care contrazice replica?
  back: Prefăcătoria personajului sau o emoție pe care acesta o ascunde.
- id: ro-stage-directions-card-09
  lessonId: ro-stage-directions
  front: Ce este actul unei piese de teatru?
  back: O diviziune mare a acțiunii, alcătuită de obicei din mai multe scene.
- id: ro-stage-directions-card-10
  lessonId: ro-stage-directions
  front: Ce este cronica de spectacol?
  back: "Un articol care prezintă și evaluează argumentat o montare: regia, jocul actorilor și scenografia."
- id: ro-stage-directions-card-11
  lessonId: ro-stage-directions
  front: Ce creează scenograful unui spectacol?
  back: Decorul și costumele.

- id: psy-character-card-01
  lessonId: psy-character
  front: Ce este caracterul, în psihologie?
  back: Latura relațional-valorică și de autoreglaj a personalității, alcătuită din atitudini stabile, exprimate constant în conduită.
- id: psy-character-card-02
  lessonId: psy-character
  front: Ce este o atitudine?
  back: O poziție relativ stabilă față de ceva, care orientează conduita.
- id: psy-character-card-03
  lessonId: psy-character
  front: Care sunt cele două segmente ale atitudinii?
  back: Orientativ (idei, sentimente, motive) și executiv (voință).
- id: psy-character-card-04
  lessonId: psy-character
  front: Care sunt cele trei mari grupe de atitudini din caracter?
  back: Față de oameni, față de muncă și față de sine.
- id: psy-character-card-05
  lessonId: psy-character
  front: Când devine o atitudine trăsătură de caracter?
  back: Când este esențială pentru persoană, stabilă și are valoare morală.
- id: psy-character-card-06
  lessonId: psy-character
  front: Ce este tăria de caracter?
  back: Rezistența la presiuni și ispite contrare propriilor valori.
- id: psy-character-card-07
  lessonId: psy-character
  front: Pe ce căi se formează caracterul?
  back: Prin imitarea modelelor, întărirea conduitelor, interiorizarea normelor și autoeducație.
- id: psy-character-card-08
  lessonId: psy-character
  front: Cum acționează caracterul asupra temperamentului?
  back: Îi controlează și îi reglează manifestările.
- id: psy-character-card-09
  lessonId: psy-character
  front: Cum acționează caracterul asupra aptitudinilor?
  back: Le valorifică sau le irosește, mai ales prin atitudinea față de muncă.
- id: psy-creativity-card-01
  lessonId: psy-creativity
  front: Ce este creativitatea?
  back: Capacitatea complexă a personalității de a produce ceva nou, original și valoros.
- id: psy-creativity-card-02
  lessonId: psy-creativity
  front: Care sunt indicatorii gândirii divergente?
  back: Fluiditatea, flexibilitatea, originalitatea și elaborarea.
- id: psy-creativity-card-03
  lessonId: psy-creativity
  front: Care sunt nivelurile creativității, după Irving Taylor?
  back: Expresiv, productiv, inventiv, inovator și emergent.
- id: psy-creativity-card-04
  lessonId: psy-creativity
  front: Care sunt etapele procesului creator?
  back: Pregătirea, incubația, iluminarea și verificarea.
- id: psy-creativity-card-05
  lessonId: psy-creativity
  front: Ce se întâmplă în etapa de iluminare a creației?
  back: Soluția apare brusc în conștiință.
- id: psy-creativity-card-06
  lessonId: psy-creativity
  front: Ce caracterizează creativitatea emergentă?
  back: Descoperirea unui principiu cu totul nou, care revoluționează un domeniu.
- id: psy-creativity-card-07
  lessonId: psy-creativity
  front: Care este regula de bază a brainstormingului?
  back: Critica se amână până după producerea ideilor.
- id: psy-creativity-card-08
  lessonId: psy-creativity
  front: Ce factori interacționează în modelul bifactorial al creativității?
  back: Vectorii (motive, trăiri, atitudini) și operațiile (procedee de gândire și de imaginație).
- id: psy-creativity-card-09
  lessonId: psy-creativity
  front: Prin ce diferă creativitatea de imaginație?
  back: Imaginația este un proces cognitiv; creativitatea este o însușire a întregii personalități.

- id: hist-alliances-card-01
  lessonId: hist-alliances
  front: Ce a adus Principatelor tratatul de la Adrianopol (1829)?
  back: Libertatea comerțului și consacrarea protectoratului rus.

- id: hist-alliances-card-02
  lessonId: hist-alliances
  front: Când s-a aliat România cu Puterile Centrale?
  back: În 1883, printr-un tratat secret și defensiv.

- id: hist-alliances-card-03
  lessonId: hist-alliances
  front: La ce război a participat România în 1913?
  back: La al Doilea Război Balcanic, împotriva Bulgariei.

- id: hist-alliances-card-04
  lessonId: hist-alliances
  front: Ce era revizionismul interbelic?
  back: Politica de schimbare a granițelor stabilite după Primul Război Mondial.

- id: hist-alliances-card-05
  lessonId: hist-alliances
  front: Ce alianțe a încheiat România în 1921?
  back: Alianța cu Polonia și Mica Înțelegere, cu Cehoslovacia și Iugoslavia.

- id: hist-alliances-card-06
  lessonId: hist-alliances
  front: Ce state formau Înțelegerea Balcanică?
  back: România, Iugoslavia, Grecia și Turcia, din 1934.

- id: hist-alliances-card-07
  lessonId: hist-alliances
  front: Ce prevedere secretă a Pactului Ribbentrop–Molotov amenința România?
  back: Germania accepta interesul Uniunii Sovietice pentru Basarabia.

- id: hist-alliances-card-08
  lessonId: hist-alliances
  front: Ce teritorii românești a ocupat URSS în 1940?
  back: Basarabia, nordul Bucovinei și ținutul Herța.

- id: hist-alliances-card-09
  lessonId: hist-alliances
  front: Când a intrat România în al Doilea Război Mondial?
  back: La 22 iunie 1941, alături de Germania, împotriva URSS.

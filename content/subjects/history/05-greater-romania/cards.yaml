- id: hist-great-union-card-01
  lessonId: hist-great-union
  front: Când și alături de cine a intrat România în Primul Război Mondial?
  back: În august 1916, alături de Antanta.

- id: hist-great-union-card-02
  lessonId: hist-great-union
  front: Care au fost marile bătălii ale armatei române din vara lui 1917?
  back: Mărăști, Mărășești și Oituz.

- id: hist-great-union-card-03
  lessonId: hist-great-union
  front: Când s-a unit Basarabia cu România?
  back: La 27 martie 1918 (9 aprilie, pe stil nou).

- id: hist-great-union-card-04
  lessonId: hist-great-union
  front: Când s-a unit Bucovina cu România?
  back: La 28 noiembrie 1918 (15 noiembrie, pe stil vechi).

- id: hist-great-union-card-05
  lessonId: hist-great-union
  front: Cine a convocat Marea Adunare Națională de la Alba Iulia?
  back: Consiliul Național Român Central, cu sediul la Arad.

- id: hist-great-union-card-06
  lessonId: hist-great-union
  front: Ce afirma Declarația de la Oradea (1918)?
  back: Dreptul la autodeterminare al românilor din Transilvania și Ungaria.

- id: hist-great-union-card-07
  lessonId: hist-great-union
  front: Ce a fost Consiliul Dirigent?
  back: Guvernul provizoriu al Transilvaniei după unire, condus de Iuliu Maniu.

- id: hist-great-union-card-08
  lessonId: hist-great-union
  front: Ce tratat a recunoscut unirea Bucovinei?
  back: Tratatul de la Saint-Germain, cu Austria, din 1919.

- id: hist-great-union-card-09
  lessonId: hist-great-union
  front: Ce reforme au consolidat România Mare?
  back: Votul universal masculin (1918), reforma agrară (1921), Constituția (1923) și unificarea administrativă (1925).

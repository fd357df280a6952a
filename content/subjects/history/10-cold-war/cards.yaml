- id: hist-cold-war-card-01
  lessonId: hist-cold-war
  front: Ce a fost Războiul Rece?
  back: Confruntarea postbelică dintre blocurile conduse de SUA și URSS, fără un război direct între cele două superputeri.

- id: hist-cold-war-card-02
  lessonId: hist-cold-war
  front: Ce prevedea pentru România acordul de procentaj din 1944?
  back: O influență sovietică de 90%.

- id: hist-cold-war-card-03
  lessonId: hist-cold-war
  front: Ce a fost CAER?
  back: Organizația economică a blocului sovietic, înființată în 1949.

- id: hist-cold-war-card-04
  lessonId: hist-cold-war
  front: În ce an s-au retras trupele sovietice din România?
  back: În 1958.

- id: hist-cold-war-card-05
  lessonId: hist-cold-war
  front: Ce afirma Declarația din aprilie 1964?
  back: Egalitatea partidelor comuniste și neamestecul în treburile interne.

- id: hist-cold-war-card-06
  lessonId: hist-cold-war
  front: Cum a reacționat România la invadarea Cehoslovaciei (1968)?
  back: Nu a participat și a condamnat-o public.

- id: hist-cold-war-card-07
  lessonId: hist-cold-war
  front: Ce președinte american a vizitat România în 1969?
  back: Richard Nixon.

- id: hist-cold-war-card-08
  lessonId: hist-cold-war
  front: Ce reforme a lansat Mihail Gorbaciov?
  back: Perestroika (restructurarea) și glasnostul (transparența).

- id: hist-cold-war-card-09
  lessonId: hist-cold-war
  front: În ce an au dispărut CAER, Tratatul de la Varșovia și URSS?
  back: În 1991.

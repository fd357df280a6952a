- id: geo-romania-relief-card-01
  lessonId: geo-romania-relief
  front: Care sunt fâșiile de roci ale Carpaților Orientali, de la vest la est?
  back: Roci vulcanice, șisturi cristaline, fliș.
- id: geo-romania-relief-card-02
  lessonId: geo-romania-relief
  front: Care sunt grupele Carpaților Meridionali, de la est la vest?
  back: Bucegi, Făgăraș, Parâng, Retezat-Godeanu.
- id: geo-romania-relief-card-03
  lessonId: geo-romania-relief
  front: Unde ating Carpații Orientali altitudinea maximă?
  back: În vârful Pietrosu din Munții Rodnei, la 2.303 m.
- id: geo-romania-relief-card-04
  lessonId: geo-romania-relief
  front: Ce grupe cuprind Carpații Occidentali?
  back: Munții Banatului, Munții Poiana Ruscă și Munții Apuseni.
- id: geo-romania-relief-card-05
  lessonId: geo-romania-relief
  front: Cum s-a format Depresiunea Colinară a Transilvaniei?
  back: Prin scufundarea regiunii dintre Carpați, urmată de umplerea ei cu sedimente.
- id: geo-romania-relief-card-06
  lessonId: geo-romania-relief
  front: În ce parte a Dobrogei apar la suprafață șisturile verzi?
  back: În Podișul Casimcei, din Dobrogea Centrală.
- id: geo-romania-relief-card-07
  lessonId: geo-romania-relief
  front: Ce sunt crovurile?
  back: Mici adâncituri formate prin tasarea loessului, frecvente în Bărăgan.
- id: geo-romania-relief-card-08
  lessonId: geo-romania-relief
  front: Între ce văi se întind Subcarpații?
  back: Între valea Moldovei și valea Motrului.
- id: geo-romania-relief-card-09
  lessonId: geo-romania-relief
  front: După ce criterii poți compara relieful a două unități?
  back: Mod de formare, roci, altitudine, fragmentare, orientarea culmilor și tipuri de relief.

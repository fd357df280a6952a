- id: phys-kirchhoff-card-01
  lessonId: phys-kirchhoff
  front: Ce este un nod al unei rețele electrice?
  back: Un punct în care se întâlnesc cel puțin trei conductoare.
- id: phys-kirchhoff-card-02
  lessonId: phys-kirchhoff
  front: Ce este un ochi de rețea?
  back: Un contur închis, format din laturi ale rețelei.
- id: phys-kirchhoff-card-03
  lessonId: phys-kirchhoff
  front: Ce afirmă legea I a lui Kirchhoff?
  back: Suma intensităților curenților care intră într-un nod este egală cu suma intensităților celor care ies.
- id: phys-kirchhoff-card-04
  lessonId: phys-kirchhoff
  front: Ce afirmă legea a II-a a lui Kirchhoff?
  back: Pe un ochi, suma algebrică a tensiunilor electromotoare este egală cu suma algebrică a căderilor de tensiune.
- id: phys-kirchhoff-card-05
  lessonId: phys-kirchhoff
  front: Ce lege de conservare stă la baza legii lui Kirchhoff pentru ochiuri?
  back: Conservarea energiei.
- id: phys-kirchhoff-card-06
  lessonId: phys-kirchhoff
  front: Când iei o t.e.m. cu plus în ecuația unui ochi?
  back: Când parcurgi sursa de la borna negativă la cea pozitivă.
- id: phys-kirchhoff-card-07
  lessonId: phys-kirchhoff
  front: Când iei produsul $RI$ cu plus în ecuația unui ochi?
  back: Când sensul de parcurgere coincide cu sensul ales pentru curent.
- id: phys-kirchhoff-card-08
  lessonId: phys-kirchhoff
  front: Câte ecuații independente dă legea I a lui Kirchhoff pentru $n$ noduri?
  back: $n-1$
- id: phys-kirchhoff-card-09
  lessonId: phys-kirchhoff
  front: Ce tensiune are la borne un acumulator care se încarcă?
  back: $U=E+rI$
- id: phys-grouping-card-01
  lessonId: phys-grouping
  front: Cum calculezi rezistența echivalentă a unei grupări serie?
  back: Aduni rezistențele, $R_s=R_1+R_2+\dots$
- id: phys-grouping-card-02
  lessonId: phys-grouping
  front: Ce rezistență echivalentă au două rezistoare în paralel?
  back: $R_p=\dfrac{R_1R_2}{R_1+R_2}$
- id: phys-grouping-card-03
  lessonId: phys-grouping
  front: Ce rezistență au $n$ rezistoare egale cu $R$, legate în paralel?
  back: $R/n$
- id: phys-grouping-card-04
  lessonId: phys-grouping
  front: Cum se împarte tensiunea între rezistoare legate în serie?
  back: Direct proporțional cu rezistențele.
- id: phys-grouping-card-05
  lessonId: phys-grouping
  front: Cum se împarte curentul între rezistoare legate în paralel?
  back: Invers proporțional cu rezistențele.
- id: phys-grouping-card-06
  lessonId: phys-grouping
  front: Ce curent dau printr-un rezistor $n$ generatoare identice în serie?
  back: $I=\dfrac{nE}{R+nr}$
- id: phys-grouping-card-07
  lessonId: phys-grouping
  front: Ce curent dau printr-un rezistor $n$ generatoare identice în paralel?
  back: $I=\dfrac{E}{R+r/n}$
- id: phys-grouping-card-08
  lessonId: phys-grouping
  front: Ce curent trece printr-un rezistor scurtcircuitat de un fir ideal?
  back: Niciun curent, deoarece tensiunea pe el este nulă.
- id: phys-grouping-card-09
  lessonId: phys-grouping
  front: Cum socotești un generator montat invers într-o grupare serie?
  back: Îi scazi tensiunea electromotoare, dar îi aduni rezistența interioară.
- id: phys-grouping-card-10
  lessonId: phys-grouping
  front: Ce șunt mărește de $n$ ori domeniul unui ampermetru cu rezistența $R_A$?
  back: Un rezistor de $R_A/(n-1)$, legat în paralel.
- id: phys-grouping-card-11
  lessonId: phys-grouping
  front: Ce rezistență adițională mărește de $n$ ori domeniul unui voltmetru cu rezistența $R_V$?
  back: Un rezistor de $(n-1)R_V$, legat în serie.

- id: ro-pasoptism-card-01
  lessonId: ro-pasoptism
  front: Între ce ani se întinde, aproximativ, perioada pașoptistă a literaturii?
  back: Între 1830 și 1860.
- id: ro-pasoptism-card-02
  lessonId: ro-pasoptism
  front: Când și sub conducerea cui apare „Dacia literară”?
  back: În 1840, la Iași, sub conducerea lui Mihail Kogălniceanu.
- id: ro-pasoptism-card-03
  lessonId: ro-pasoptism
  front: Ce articol este socotit manifestul romantismului românesc?
  back: „Introducție”, din primul număr al „Daciei literare”.
- id: ro-pasoptism-card-04
  lessonId: ro-pasoptism
  front: Din ce trebuie să se inspire literatura originală, după pașoptiști?
  back: Din istoria națională, din natura țării și din folclor.
- id: ro-pasoptism-card-05
  lessonId: ro-pasoptism
  front: Ce combate programul „Daciei literare”?
  back: Imitarea scriitorilor străini și abuzul de traduceri mediocre.
- id: ro-pasoptism-card-06
  lessonId: ro-pasoptism
  front: Ce nuvelă istorică apare în primul număr al „Daciei literare”?
  back: „Alexandru Lăpușneanul”, de Costache Negruzzi.
- id: ro-pasoptism-card-07
  lessonId: ro-pasoptism
  front: Care cronicar este principala sursă a lui Negruzzi pentru domnia lui Lăpușneanul?
  back: Grigore Ureche, prin „Letopisețul Țării Moldovei”.
- id: ro-pasoptism-card-08
  lessonId: ro-pasoptism
  front: Ce este culoarea locală?
  back: Atmosfera unui loc și a unei epoci, refăcută prin costume, obiceiuri și limbaj.
- id: ro-pasoptism-card-09
  lessonId: ro-pasoptism
  front: Ce înseamnă coexistența curentelor în pașoptism?
  back: Elementele romantice și cele clasice apar simultan, chiar la același autor.
- id: ro-junimea-card-01
  lessonId: ro-junimea
  front: Unde și când ia naștere Junimea?
  back: La Iași, în 1863.
- id: ro-junimea-card-02
  lessonId: ro-junimea
  front: Cine sunt întemeietorii Junimii?
  back: Titu Maiorescu, Petre P. Carp, Vasile Pogor, Iacob Negruzzi și Theodor Rosetti.
- id: ro-junimea-card-03
  lessonId: ro-junimea
  front: Din ce an apare revista „Convorbiri literare”?
  back: Din 1867.
- id: ro-junimea-card-04
  lessonId: ro-junimea
  front: Ce numește Maiorescu „forme fără fond”?
  back: Instituțiile împrumutate din Apus fără oamenii pregătiți și cultura care să le susțină.
- id: ro-junimea-card-05
  lessonId: ro-junimea
  front: Ce studiu din 1868 expune teoria formelor fără fond?
  back: „În contra direcției de astăzi în cultura română”, de Titu Maiorescu.
- id: ro-junimea-card-06
  lessonId: ro-junimea
  front: Ce cere condiția ideală a poeziei, după Maiorescu?
  back: Ca poezia să exprime un sentiment sau o pasiune.
- id: ro-junimea-card-07
  lessonId: ro-junimea
  front: Ce înseamnă autonomia esteticului?
  back: Opera se judecă după valoarea artistică, nu după scopuri politice, patriotice sau educative.
- id: ro-junimea-card-08
  lessonId: ro-junimea
  front: Cine sunt marii clasici ai literaturii române?
  back: Mihai Eminescu, Ion Creangă, I. L. Caragiale și Ioan Slavici.
- id: ro-junimea-card-09
  lessonId: ro-junimea
  front: Care sunt trăsăturile junimismului, după Tudor Vianu?
  back: Spiritul filosofic, spiritul oratoric, gustul clasic și academic, ironia și spiritul critic.

- id: hist-communism-card-01
  lessonId: hist-communism
  front: Ce a fost „greva regală”?
  back: Refuzul regelui Mihai de a semna decretele guvernului Groza, în 1945–1946.

- id: hist-communism-card-02
  lessonId: hist-communism
  front: Ce s-a întâmplat la 30 decembrie 1947?
  back: Regele Mihai a fost silit să abdice și s-a proclamat republica populară.

- id: hist-communism-card-03
  lessonId: hist-communism
  front: Când au fost naționalizate principalele întreprinderi din România?
  back: La 11 iunie 1948.

- id: hist-communism-card-04
  lessonId: hist-communism
  front: Cine a condus România în perioada stalinistă?
  back: Gheorghe Gheorghiu-Dej, lider al partidului până în 1965.

- id: hist-communism-card-05
  lessonId: hist-communism
  front: Care au fost principalele locuri de detenție politică din România comunistă?
  back: Sighet, Aiud, Gherla, Pitești și Canalul Dunăre–Marea Neagră.

- id: hist-communism-card-06
  lessonId: hist-communism
  front: Ce este național-comunismul?
  back: Regimul comunist care se legitimează prin naționalism și prin autonomie față de URSS.

- id: hist-communism-card-07
  lessonId: hist-communism
  front: Între ce ani a condus Nicolae Ceaușescu România?
  back: Între 1965 și 1989.

- id: hist-communism-card-08
  lessonId: hist-communism
  front: Ce este disidența anticomunistă?
  back: Contestarea deschisă și pașnică a regimului, mai ales în numele drepturilor omului.

- id: hist-communism-card-09
  lessonId: hist-communism
  front: Cum s-a opus Doina Cornea regimului Ceaușescu?
  back: Prin scrisori de protest difuzate de Radio Europa Liberă.

- id: hist-post-communism-card-01
  lessonId: hist-post-communism
  front: În ce zi a fost înlăturat Nicolae Ceaușescu de la putere?
  back: La 22 decembrie 1989.

- id: hist-post-communism-card-02
  lessonId: hist-post-communism
  front: Ce partide istorice au reapărut după 1989?
  back: Partidele național-țărănist, național-liberal și social-democrat.

- id: hist-post-communism-card-03
  lessonId: hist-post-communism
  front: Cine a câștigat alegerile din 20 mai 1990?
  back: Frontul Salvării Naționale și Ion Iliescu.

- id: hist-post-communism-card-04
  lessonId: hist-post-communism
  front: Ce au fost mineriadele din 1990 și 1991?
  back: Intervenții violente ale minerilor din Valea Jiului în viața politică, la București.

- id: hist-post-communism-card-05
  lessonId: hist-post-communism
  front: Ce document din martie 1990 cerea îndepărtarea foștilor activiști din politică?
  back: Proclamația de la Timișoara, prin punctul 8.

- id: hist-post-communism-card-06
  lessonId: hist-post-communism
  front: Cine a fost ales președinte al României în 1996?
  back: Emil Constantinescu, candidatul Convenției Democratice.

- id: hist-post-communism-card-07
  lessonId: hist-post-communism
  front: Ce lege a început restituirea pământului după comunism?
  back: Legea fondului funciar, din 1991.

- id: hist-post-communism-card-08
  lessonId: hist-post-communism
  front: Ce rol are Avocatul Poporului?
  back: Apără drepturile persoanelor în raporturile lor cu autoritățile publice.

- id: hist-post-communism-card-09
  lessonId: hist-post-communism
  front: Ce costuri sociale a avut tranziția postcomunistă?
  back: Inflație, șomaj și emigrare.

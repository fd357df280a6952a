- id: hist-democracy-card-01
  lessonId: hist-democracy
  front: Care sunt trăsăturile unui regim democratic?
  back: Alegeri libere, pluralism, separarea puterilor, stat de drept și drepturi cetățenești.

- id: hist-democracy-card-02
  lessonId: hist-democracy
  front: Prin ce diferă o practică politică de o ideologie?
  back: Ideologia este un ansamblu de idei; practica este felul concret în care se obține și se exercită puterea.

- id: hist-democracy-card-03
  lessonId: hist-democracy
  front: Ce partide au alternat la guvernarea Marii Britanii după 1945?
  back: Partidul Conservator și Partidul Laburist.

- id: hist-democracy-card-04
  lessonId: hist-democracy
  front: Ce tip de regim are Republica a V-a franceză?
  back: Un regim democratic semiprezidențial, întemeiat în 1958.

- id: hist-democracy-card-05
  lessonId: hist-democracy
  front: Ce efect politic a avut criza economică din 1929–1933?
  back: A slăbit încrederea în democrație și a întărit mișcările extremiste.

- id: hist-democracy-card-06
  lessonId: hist-democracy
  front: Care au fost cele două mari partide democratice ale României interbelice?
  back: Partidul Național Liberal și Partidul Național Țărănesc.

- id: hist-democracy-card-07
  lessonId: hist-democracy
  front: Când s-a format Partidul Național Țărănesc?
  back: În 1926, sub conducerea lui Iuliu Maniu.

- id: hist-democracy-card-08
  lessonId: hist-democracy
  front: Ce însemna politica „porților deschise”?
  back: Atragerea capitalului străin în economie, susținută de național-țărăniști.

- id: hist-democracy-card-09
  lessonId: hist-democracy
  front: Ce state din sudul Europei au revenit la democrație în anii 1970?
  back: Portugalia, Grecia și Spania.

- id: hist-totalitarianism-card-01
  lessonId: hist-totalitarianism
  front: Ce practici au în comun regimurile totalitare?
  back: Partidul unic, cultul conducătorului, poliția politică, cenzura și propaganda.

- id: hist-totalitarianism-card-02
  lessonId: hist-totalitarianism
  front: Unde și când s-a instaurat primul regim comunist?
  back: În Rusia, în 1917, sub conducerea lui Lenin.

- id: hist-totalitarianism-card-03
  lessonId: hist-totalitarianism
  front: Ce a fost Marea Teroare?
  back: Valul de arestări, procese înscenate și execuții ordonat de Stalin în 1936–1938.

- id: hist-totalitarianism-card-04
  lessonId: hist-totalitarianism
  front: Care sunt ideile de bază ale fascismului italian?
  back: Supremația statului, naționalismul, corporatismul și glorificarea războiului.

- id: hist-totalitarianism-card-05
  lessonId: hist-totalitarianism
  front: Care sunt ideile de bază ale nazismului?
  back: Rasismul, antisemitismul și cucerirea unui „spațiu vital”.

- id: hist-totalitarianism-card-06
  lessonId: hist-totalitarianism
  front: Între ce ani a existat regimul nazist?
  back: Între 1933 și 1945.

- id: hist-totalitarianism-card-07
  lessonId: hist-totalitarianism
  front: Ce a fost Holocaustul?
  back: Persecutarea și uciderea sistematică a circa șase milioane de evrei de către Germania nazistă și aliații ei.

- id: hist-totalitarianism-card-08
  lessonId: hist-totalitarianism
  front: Cine a întemeiat Mișcarea Legionară?
  back: Corneliu Zelea Codreanu, în 1927.

- id: hist-totalitarianism-card-09
  lessonId: hist-totalitarianism
  front: Ce regimuri s-au succedat în România între 1938 și 1944?
  back: Monarhia autoritară, statul național-legionar și dictatura militară a lui Ion Antonescu.

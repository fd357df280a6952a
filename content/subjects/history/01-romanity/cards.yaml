- id: hist-romanity-card-01
  lessonId: hist-romanity
  front: Ce este romanizarea?
  back: Procesul prin care autohtonii preiau limba latină și modul de viață roman.

- id: hist-romanity-card-02
  lessonId: hist-romanity
  front: Care au fost principalii factori ai romanizării Daciei?
  back: Administrația, armata, veteranii, coloniștii și orașele.

- id: hist-romanity-card-03
  lessonId: hist-romanity
  front: Cum îi numeau izvoarele medievale străine pe români?
  back: Vlahi sau valahi, nume dat populațiilor romanice.

- id: hist-romanity-card-04
  lessonId: hist-romanity
  front: Ce umanist devenit papă a răspândit ideea romanității românilor?
  back: Enea Silvio Piccolomini (Pius al II-lea), în secolul al XV-lea.

- id: hist-romanity-card-05
  lessonId: hist-romanity
  front: Ce lucrare a consacrat Miron Costin originii românilor?
  back: „De neamul moldovenilor”, în secolul al XVII-lea.

- id: hist-romanity-card-06
  lessonId: hist-romanity
  front: Cine sunt cei trei mari istorici ai Școlii Ardelene?
  back: Samuil Micu, Gheorghe Șincai și Petru Maior.

- id: hist-romanity-card-07
  lessonId: hist-romanity
  front: Cine a sistematizat teoria imigraționistă în 1871?
  back: Robert Roesler, în „Studii românești”.

- id: hist-romanity-card-08
  lessonId: hist-romanity
  front: Ce scop politic a servit teoria imigraționistă?
  back: Respingerea drepturilor cerute de românii din Transilvania, prin negarea vechimii lor.

- id: hist-romanity-card-09
  lessonId: hist-romanity
  front: Ce susține teoria continuității?
  back: Populația romanizată a rămas la nordul Dunării după retragerea aureliană și a stat la baza poporului român.

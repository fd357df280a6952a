- id: chem-bonds-card-01
  lessonId: chem-bonds
  front: Ce este legătura ionică?
  back: Atracția electrostatică dintre ioni cu sarcini opuse.
- id: chem-bonds-card-02
  lessonId: chem-bonds
  front: Cum se formează o legătură covalentă?
  back: Prin punere în comun de electroni.
- id: chem-bonds-card-03
  lessonId: chem-bonds
  front: Când este polară o legătură covalentă?
  back: Când unește atomi cu electronegativități diferite.
- id: chem-bonds-card-04
  lessonId: chem-bonds
  front: Prin ce se distinge legătura covalent-coordinativă?
  back: Perechea comună provine de la un singur atom, donorul.
- id: chem-bonds-card-05
  lessonId: chem-bonds
  front: Ce formulă are ionul amoniu?
  back: $\mathrm{NH_4^+}$
- id: chem-bonds-card-06
  lessonId: chem-bonds
  front: De ce nu conduce curentul sarea solidă?
  back: Ionii ocupă poziții fixe în rețea.
- id: chem-bonds-card-07
  lessonId: chem-bonds
  front: De atomii căror elemente trebuie să fie legat hidrogenul ca să formeze legături de hidrogen?
  back: De fluor, oxigen sau azot.
- id: chem-bonds-card-08
  lessonId: chem-bonds
  front: Ce formă are molecula de apă?
  back: Unghiulară, cu aproximativ 104,5° între legături.
- id: chem-bonds-card-09
  lessonId: chem-bonds
  front: De ce sunt casante cristalele ionice?
  back: La lovire, ionii de același semn ajung față în față și se resping.

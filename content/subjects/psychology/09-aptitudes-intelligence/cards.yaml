- id: psy-aptitudes-card-01
  lessonId: psy-aptitudes
  front: Ce sunt aptitudinile?
  back: Însușiri relativ stabile care permit rezultate peste medie într-o activitate; latura instrumental-operațională a personalității.
- id: psy-aptitudes-card-02
  lessonId: psy-aptitudes
  front: Cum se clasifică aptitudinile după structură?
  back: În simple (elementare) și complexe.
- id: psy-aptitudes-card-03
  lessonId: psy-aptitudes
  front: Prin ce diferă aptitudinile generale de cele speciale?
  back: Cele generale sunt utile în aproape orice domeniu; cele speciale, într-unul anume.
- id: psy-aptitudes-card-04
  lessonId: psy-aptitudes
  front: Ce înseamnă că predispozițiile ereditare sunt polivalente?
  back: Din aceeași predispoziție se pot dezvolta aptitudini diferite.
- id: psy-aptitudes-card-05
  lessonId: psy-aptitudes
  front: Ce este talentul?
  back: O îmbinare de aptitudini foarte dezvoltate, care duce la creații originale.
- id: psy-aptitudes-card-06
  lessonId: psy-aptitudes
  front: Ce este inteligența?
  back: Aptitudinea generală de a sesiza relații esențiale, de a rezolva probleme și de a te adapta la situații noi.
- id: psy-aptitudes-card-07
  lessonId: psy-aptitudes
  front: Care este formula clasică a coeficientului de inteligență?
  back: Raportul dintre vârsta mintală și vârsta cronologică, înmulțit cu 100.
- id: psy-aptitudes-card-08
  lessonId: psy-aptitudes
  front: Prin ce diferă inteligența fluidă de cea cristalizată?
  back: Cea fluidă rezolvă probleme noi; cea cristalizată folosește cunoștințele acumulate.
- id: psy-aptitudes-card-09
  lessonId: psy-aptitudes
  front: Cine a propus teoria inteligențelor multiple?
  back: Howard Gardner.

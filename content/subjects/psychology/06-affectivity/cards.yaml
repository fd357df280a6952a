- id: psy-affectivity-card-01
  lessonId: psy-affectivity
  front: Ce sunt procesele afective?
  back: Procese reglatorii care reflectă, sub formă de trăiri, raportul dintre trebuințele persoanei și realitate.
- id: psy-affectivity-card-02
  lessonId: psy-affectivity
  front: Care sunt proprietățile proceselor afective?
  back: Polaritatea, intensitatea, durata, mobilitatea și expresivitatea.
- id: psy-affectivity-card-03
  lessonId: psy-affectivity
  front: Care sunt procesele afective primare?
  back: Tonul afectiv al proceselor cognitive, trăirile de proveniență organică și afectele.
- id: psy-affectivity-card-04
  lessonId: psy-affectivity
  front: Care sunt procesele afective complexe?
  back: Emoțiile curente, emoțiile superioare și dispozițiile.
- id: psy-affectivity-card-05
  lessonId: psy-affectivity
  front: Ce este un afect?
  back: O izbucnire afectivă bruscă, foarte intensă, scurtă și greu de controlat.
- id: psy-affectivity-card-06
  lessonId: psy-affectivity
  front: Ce este o dispoziție afectivă?
  back: O stare difuză, de fond, mai puțin intensă și mai durabilă decât emoția.
- id: psy-affectivity-card-07
  lessonId: psy-affectivity
  front: Ce sunt sentimentele?
  back: Trăiri durabile, stabile, specific umane și condiționate social, formate din emoții repetate.
- id: psy-affectivity-card-08
  lessonId: psy-affectivity
  front: Ce sunt pasiunile, în psihologie?
  back: Sentimente de foarte mare intensitate și stabilitate, care antrenează întreaga personalitate.
- id: psy-affectivity-card-09
  lessonId: psy-affectivity
  front: Ce cuprinde pantomimica?
  back: Ținuta, mersul și gesturile prin care se exprimă o trăire.

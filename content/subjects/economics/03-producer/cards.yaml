- id: econ-property-card-01
  lessonId: econ-property
  front: Ce este proprietatea, în sens economic?
  back: Ansamblul relațiilor dintre oameni cu privire la însușirea bunurilor.
- id: econ-property-card-02
  lessonId: econ-property
  front: Care sunt atributele proprietății, în manualele de economie?
  back: Posesiunea, folosința, dispoziția și uzufructul.
- id: econ-property-card-03
  lessonId: econ-property
  front: Ce formă de proprietate predomină în economia de piață?
  back: Proprietatea privată, individuală sau asociativă.
- id: econ-property-card-04
  lessonId: econ-property
  front: Cui îi aparține proprietatea publică?
  back: Statului sau unităților administrativ-teritoriale.
- id: econ-property-card-05
  lessonId: econ-property
  front: Cum se formează proprietatea mixtă?
  back: Prin asocierea proprietății private cu cea publică.
- id: econ-property-card-06
  lessonId: econ-property
  front: Ce este libera inițiativă?
  back: Libertatea de a începe, a dezvolta sau a înceta o activitate economică, pe propria răspundere și în limitele legii.
- id: econ-property-card-07
  lessonId: econ-property
  front: Ce face un întreprinzător?
  back: Inițiază o afacere, combină factorii de producție și își asumă riscul, urmărind profitul.
- id: econ-property-card-08
  lessonId: econ-property
  front: Cum schimbă naționalizarea proprietarul unui bun?
  back: Bunul trece de la particulari la stat.
- id: econ-property-card-09
  lessonId: econ-property
  front: Prin ce operații se transmit toate atributele proprietății?
  back: Prin vânzare, donație sau moștenire.
- id: econ-supply-card-01
  lessonId: econ-supply
  front: Ce arată oferta unui bun?
  back: Cantitățile pe care producătorii vor și pot să le vândă la diferite prețuri, într-o perioadă.
- id: econ-supply-card-02
  lessonId: econ-supply
  front: Ce spune legea ofertei?
  back: Cantitatea oferită se modifică în același sens cu prețul, dacă celelalte condiții nu se schimbă.
- id: econ-supply-card-03
  lessonId: econ-supply
  front: Cum influențează creșterea costului de producție oferta?
  back: Oferta scade, iar curba ei se deplasează spre stânga.
- id: econ-supply-card-04
  lessonId: econ-supply
  front: Cum influențează oferta o subvenție acordată producătorilor?
  back: Oferta crește, iar curba ei se deplasează spre dreapta.
- id: econ-supply-card-05
  lessonId: econ-supply
  front: Care este formula elasticității ofertei în funcție de preț?
  back: $K_{eo/p}=\frac{\Delta\%Q}{\Delta\%P}$
- id: econ-supply-card-06
  lessonId: econ-supply
  front: Când este oferta inelastică?
  back: Când cantitatea oferită se modifică procentual mai puțin decât prețul.
- id: econ-supply-card-07
  lessonId: econ-supply
  front: De ce factori depinde elasticitatea ofertei?
  back: De costul producției, de posibilitatea și costul stocării și de timpul de adaptare.
- id: econ-supply-card-08
  lessonId: econ-supply
  front: Cum este oferta în perioada pieței, adică pe termen foarte scurt?
  back: Perfect inelastică, fiindcă producția nu poate fi modificată.
- id: econ-supply-card-09
  lessonId: econ-supply
  front: Cum obții oferta pieței din ofertele individuale?
  back: Aduni cantitățile oferite de toate firmele la fiecare preț.

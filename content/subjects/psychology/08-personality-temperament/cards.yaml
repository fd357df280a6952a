- id: psy-personality-card-01
  lessonId: psy-personality
  front: Ce este personalitatea, în psihologie?
  back: Sistemul unitar, dinamic și relativ stabil al însușirilor bio-psiho-sociale ale unui om.
- id: psy-personality-card-02
  lessonId: psy-personality
  front: Prin ce diferă individul de persoană?
  back: Individul este o unitate biologică; persoana este omul ca ființă socială și conștientă.
- id: psy-personality-card-03
  lessonId: psy-personality
  front: Ce este individualitatea?
  back: Individul luat cu însușirile care îl fac unic.
- id: psy-personality-card-04
  lessonId: psy-personality
  front: Ce înseamnă „personaj” în psihologie?
  back: Persoana aflată într-un rol social.
- id: psy-personality-card-05
  lessonId: psy-personality
  front: Prin ce diferă o trăsătură de personalitate de o stare?
  back: Trăsătura este stabilă și apare în situații variate; starea este trecătoare.
- id: psy-personality-card-06
  lessonId: psy-personality
  front: Ce niveluri de trăsături deosebește Allport?
  back: Cardinale, centrale și secundare.
- id: psy-personality-card-07
  lessonId: psy-personality
  front: Care sunt cele trei laturi de bază ale personalității?
  back: Temperamentul, aptitudinile și caracterul.
- id: psy-personality-card-08
  lessonId: psy-personality
  front: Ce factori formează personalitatea?
  back: Ereditatea, mediul și educația, în interacțiune.
- id: psy-personality-card-09
  lessonId: psy-personality
  front: Ce este imaginea de sine?
  back: Ansamblul părerilor unei persoane despre propriile însușiri.
- id: psy-temperament-card-01
  lessonId: psy-temperament
  front: Ce este temperamentul?
  back: Latura dinamico-energetică a personalității, în mare măsură înnăscută și neutră moral.
- id: psy-temperament-card-02
  lessonId: psy-temperament
  front: De la ce medici antici provine tipologia celor patru temperamente?
  back: De la Hipocrate și Galenus.
- id: psy-temperament-card-03
  lessonId: psy-temperament
  front: Ce tip de sistem nervos are colericul?
  back: Puternic, neechilibrat, excitabil.
- id: psy-temperament-card-04
  lessonId: psy-temperament
  front: Ce tip de sistem nervos are sangvinicul?
  back: Puternic, echilibrat, mobil.
- id: psy-temperament-card-05
  lessonId: psy-temperament
  front: Ce tip de sistem nervos are flegmaticul?
  back: Puternic, echilibrat, inert.
- id: psy-temperament-card-06
  lessonId: psy-temperament
  front: Ce temperament corespunde tipului slab de sistem nervos?
  back: Temperamentul melancolic.
- id: psy-temperament-card-07
  lessonId: psy-temperament
  front: Ce două dimensiuni folosește Eysenck pentru a descrie temperamentele?
  back: Introversiune–extraversiune și stabilitate–instabilitate emoțională.
- id: psy-temperament-card-08
  lessonId: psy-temperament
  front: Care temperamente sunt extravertite?
  back: Colericul și sangvinicul.
- id: psy-temperament-card-09
  lessonId: psy-temperament
  front: Ce este o persoană ambivertă?
  back: O persoană aflată între introversiune și extraversiune, cu trăsături din amândouă.

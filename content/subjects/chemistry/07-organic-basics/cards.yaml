- id: chem-structure-card-01
  lessonId: chem-structure
  front: Câte covalențe formează carbonul în compușii organici?
  back: Patru.
- id: chem-structure-card-02
  lessonId: chem-structure
  front: Din ce este alcătuită o legătură triplă?
  back: Dintr-o legătură sigma și două legături pi.
- id: chem-structure-card-03
  lessonId: chem-structure
  front: Ce este un atom de carbon terțiar?
  back: Un atom care formează trei covalențe cu alți atomi de carbon.
- id: chem-structure-card-04
  lessonId: chem-structure
  front: Ce arată formula brută?
  back: Felul atomilor și cel mai simplu raport dintre ei.
- id: chem-structure-card-05
  lessonId: chem-structure
  front: Ce sunt izomerii?
  back: Compuși cu aceeași formulă moleculară și structuri diferite.
- id: chem-structure-card-06
  lessonId: chem-structure
  front: Când este asimetric un atom de carbon?
  back: Când este legat de patru substituenți diferiți.
- id: chem-structure-card-07
  lessonId: chem-structure
  front: Ce sunt enantiomerii?
  back: Izomeri care sunt unul imaginea în oglindă a celuilalt și nu se pot suprapune.
- id: chem-structure-card-08
  lessonId: chem-structure
  front: Ce numără nesaturarea echivalentă?
  back: Legăturile pi și ciclurile dintr-o moleculă.
- id: chem-structure-card-09
  lessonId: chem-structure
  front: Câți electroni neparticipanți are oxigenul dintr-un alcool?
  back: Patru, adică două perechi.
- id: chem-classes-card-01
  lessonId: chem-classes
  front: Ce sunt hidrocarburile?
  back: Compuși formați numai din carbon și hidrogen.
- id: chem-classes-card-02
  lessonId: chem-classes
  front: Ce este o grupă funcțională?
  back: Un atom sau un grup de atomi care dă moleculei proprietăți specifice.
- id: chem-classes-card-03
  lessonId: chem-classes
  front: Prin ce diferă doi termeni vecini ai unei serii omoloage?
  back: Printr-o grupă metilen, $\mathrm{CH_2}$.
- id: chem-classes-card-04
  lessonId: chem-classes
  front: Ce grupă funcțională au aldehidele și cetonele?
  back: Grupa divalentă carbonil, $\mathrm{C{=}O}$.
- id: chem-classes-card-05
  lessonId: chem-classes
  front: Cum deosebești un fenol de un alcool după structură?
  back: În fenol, hidroxilul este legat de nucleul aromatic; în alcool, de un carbon saturat.
- id: chem-classes-card-06
  lessonId: chem-classes
  front: Ce este un compus cu funcțiuni mixte?
  back: Un compus cu cel puțin două grupe funcționale diferite.
- id: chem-classes-card-07
  lessonId: chem-classes
  front: Ce grupe funcționale are un hidroxiacid?
  back: Hidroxil și carboxil.
- id: chem-classes-card-08
  lessonId: chem-classes
  front: Cum se numește grupa $\mathrm{{-}NO_2}$?
  back: Grupa nitro.
- id: chem-classes-card-09
  lessonId: chem-classes
  front: Ce clase de hidrocarburi sunt saturate?
  back: Alcanii și cicloalcanii.
- id: chem-reactions-card-01
  lessonId: chem-reactions
  front: Ce este o reacție de substituție?
  back: Înlocuirea unui atom sau a unei grupe din moleculă cu alt atom sau cu altă grupă.
- id: chem-reactions-card-02
  lessonId: chem-reactions
  front: Ce tip de reacție este caracteristic hidrocarburilor nesaturate?
  back: Adiția.
- id: chem-reactions-card-03
  lessonId: chem-reactions
  front: Ce spune regula lui Zaițev?
  back: La eliminare, hidrogenul pleacă de preferință de la carbonul vecin mai sărac în hidrogen.
- id: chem-reactions-card-04
  lessonId: chem-reactions
  front: Ce este o reacție de transpoziție?
  back: O rearanjare a atomilor în moleculă, din care rezultă un izomer.
- id: chem-reactions-card-05
  lessonId: chem-reactions
  front: În ce condiții are loc dehidrohalogenarea?
  back: Cu o bază tare în soluție alcoolică, la cald.
- id: chem-reactions-card-06
  lessonId: chem-reactions
  front: În ce condiții se deshidratează un alcool la alchenă?
  back: Cu acid sulfuric concentrat, la cald.
- id: chem-reactions-card-07
  lessonId: chem-reactions
  front: Ce rezultă la nitrarea fenolului cu acid azotic concentrat?
  back: 2,4,6-trinitrofenol (acid picric) și apă.
- id: chem-reactions-card-08
  lessonId: chem-reactions
  front: Ce este hidroliza unui compus organic?
  back: Scindarea moleculei prin reacția cu apa.
- id: chem-reactions-card-09
  lessonId: chem-reactions
  front: Prin ce diferă policondensarea de polimerizarea prin adiție?
  back: La policondensare se elimină și molecule mici, de obicei apă.

- id: hist-political-projects-card-01
  lessonId: hist-political-projects
  front: Ce cereau memoriile boierești din 1772?
  back: Domni pământeni și respectarea autonomiei Principatelor.

- id: hist-political-projects-card-02
  lessonId: hist-political-projects
  front: Ce cerea Supplex Libellus Valachorum (1791)?
  back: Egalitatea românilor ardeleni cu națiunile privilegiate și reprezentare proporțională în Dietă.

- id: hist-political-projects-card-03
  lessonId: hist-political-projects
  front: Cine a condus mișcarea revoluționară din 1821 din Țara Românească?
  back: Tudor Vladimirescu.

- id: hist-political-projects-card-04
  lessonId: hist-political-projects
  front: Ce a fost „Constituția cărvunarilor”?
  back: Un proiect din 1822 al micii boierimi moldovene, care limita puterea domnului.

- id: hist-political-projects-card-05
  lessonId: hist-political-projects
  front: Când au intrat în vigoare Regulamentele Organice?
  back: În 1831 în Țara Românească și în 1832 în Moldova.

- id: hist-political-projects-card-06
  lessonId: hist-political-projects
  front: Care a fost programul revoluției de la 1848 din Țara Românească?
  back: Proclamația de la Islaz, din iunie 1848.

- id: hist-political-projects-card-07
  lessonId: hist-political-projects
  front: Cine a redactat „Dorințele partidei naționale în Moldova”?
  back: Mihail Kogălniceanu, la Cernăuți, în august 1848.

- id: hist-political-projects-card-08
  lessonId: hist-political-projects
  front: Ce au cerut Adunările ad-hoc?
  back: Autonomie, unire, prinț străin, neutralitate și o adunare legislativă reprezentativă.

- id: hist-political-projects-card-09
  lessonId: hist-political-projects
  front: Ce fel de unire prevedea Convenția de la Paris (1858)?
  back: 'Una formală: un nume comun, dar doi domni, două guverne și două adunări.'

- id: hist-state-building-card-01
  lessonId: hist-state-building
  front: La ce date a fost ales domn Alexandru Ioan Cuza?
  back: La 5 ianuarie 1859 în Moldova și la 24 ianuarie 1859 în Țara Românească.

- id: hist-state-building-card-02
  lessonId: hist-state-building
  front: Ce a însemnat secularizarea din 1863?
  back: Trecerea averilor mănăstirești în proprietatea statului.

- id: hist-state-building-card-03
  lessonId: hist-state-building
  front: Ce prevedea legea rurală din 1864?
  back: Desființarea clăcii și împroprietărirea țăranilor, cu plata unor despăgubiri.

- id: hist-state-building-card-04
  lessonId: hist-state-building
  front: Ce act a sporit puterea lui Cuza în 1864?
  back: Statutul dezvoltător al Convenției de la Paris.

- id: hist-state-building-card-05
  lessonId: hist-state-building
  front: Când a abdicat Alexandru Ioan Cuza?
  back: La 11 februarie 1866.

- id: hist-state-building-card-06
  lessonId: hist-state-building
  front: Între ce ani a condus Carol I România?
  back: 'Între 1866 și 1914: ca domnitor, iar din 1881 ca rege.'

- id: hist-state-building-card-07
  lessonId: hist-state-building
  front: Unde a luptat armata română în Războiul de Independență?
  back: La Grivița, Plevna, Rahova și Smârdan.

- id: hist-state-building-card-08
  lessonId: hist-state-building
  front: Cu ce condiții a recunoscut Congresul de la Berlin independența României?
  back: Accesul necreștinilor la cetățenie și cedarea sudului Basarabiei către Rusia.

- id: hist-state-building-card-09
  lessonId: hist-state-building
  front: Ce a fost rotativa guvernamentală?
  back: Alternarea la putere a liberalilor și a conservatorilor, sub Carol I.

- id: psy-sensations-card-01
  lessonId: psy-sensations
  front: Ce sunt senzațiile?
  back: Procese cognitive senzoriale elementare care redau separat însușiri concrete ale obiectelor, sub acțiunea directă a stimulilor.
- id: psy-sensations-card-02
  lessonId: psy-sensations
  front: Care sunt, în psihologie, cele patru verigi ale analizatorului?
  back: Receptorul, calea de conducere, veriga centrală și conexiunea inversă.
- id: psy-sensations-card-03
  lessonId: psy-sensations
  front: Care sunt proprietățile senzațiilor?
  back: Calitatea, intensitatea, durata și tonalitatea afectivă.
- id: psy-sensations-card-04
  lessonId: psy-sensations
  front: Ce este pragul absolut minimal?
  back: Cea mai mică intensitate a unui stimul care produce o senzație specifică.
- id: psy-sensations-card-05
  lessonId: psy-sensations
  front: Ce este pragul diferențial?
  back: Cea mai mică modificare a unui stimul care poate fi sesizată.
- id: psy-sensations-card-06
  lessonId: psy-sensations
  front: Ce este adaptarea senzorială?
  back: Creșterea sau scăderea sensibilității la stimulare îndelungată ori la schimbarea condițiilor de mediu.
- id: psy-sensations-card-07
  lessonId: psy-sensations
  front: Ce afirmă legea contrastului senzorial?
  back: Stimulii cu însușiri opuse, simultani sau succesivi, se evidențiază reciproc.
- id: psy-sensations-card-08
  lessonId: psy-sensations
  front: Ce este sinestezia, ca fenomen senzorial?
  back: Apariția unor efecte proprii unui analizator la stimularea altuia.
- id: psy-sensations-card-09
  lessonId: psy-sensations
  front: Ce relație există între pragul absolut minimal și sensibilitate?
  back: Sunt invers proporționale. Un prag scăzut înseamnă o sensibilitate ridicată.
- id: psy-perception-card-01
  lessonId: psy-perception
  front: Ce este percepția?
  back: Procesul cognitiv senzorial care redă unitar obiectul, cu toate însușirile lui concrete, când acesta acționează asupra analizatorilor.
- id: psy-perception-card-02
  lessonId: psy-perception
  front: Care sunt cele patru faze ale percepției?
  back: Detecția, discriminarea, identificarea și interpretarea.
- id: psy-perception-card-03
  lessonId: psy-perception
  front: Ce afirmă legea integralității perceptive?
  back: Obiectul este perceput ca întreg, chiar dacă unele părți sunt acoperite.
- id: psy-perception-card-04
  lessonId: psy-perception
  front: Ce afirmă legea structuralității perceptive?
  back: Însușirile care poartă mai multă informație ocupă primul plan al imaginii.
- id: psy-perception-card-05
  lessonId: psy-perception
  front: Ce afirmă legea selectivității perceptive?
  back: Un element devine obiect al percepției și este redat clar, iar restul rămâne fond.
- id: psy-perception-card-06
  lessonId: psy-perception
  front: Ce afirmă legea constanței perceptive?
  back: Mărimea, forma și culoarea percepute rămân relativ stabile când variază distanța, unghiul sau lumina.
- id: psy-perception-card-07
  lessonId: psy-perception
  front: Ce afirmă legea proiectivității imaginii perceptive?
  back: Imaginea se formează în creier, dar este proiectată la locul obiectului.
- id: psy-perception-card-08
  lessonId: psy-perception
  front: Ce este spiritul de observație?
  back: Aptitudinea de a sesiza repede aspecte puțin vizibile, dar relevante.
- id: psy-perception-card-09
  lessonId: psy-perception
  front: Ce este o iluzie perceptivă?
  back: O percepție care deformează unele aspecte ale unui obiect real, prezent.
- id: psy-representation-card-01
  lessonId: psy-representation
  front: Ce este reprezentarea, ca proces psihic?
  back: Procesul cognitiv senzorial care redă schematic însușirile concrete și caracteristice ale unui obiect absent.
- id: psy-representation-card-02
  lessonId: psy-representation
  front: Care este sursa reprezentărilor?
  back: Percepțiile anterioare, păstrate de memorie.
- id: psy-representation-card-03
  lessonId: psy-representation
  front: În ce constă dubla natură a reprezentării?
  back: Este intuitiv-figurativă, ca imagine, și operațional-intelectivă, prin schematizare și generalizare.
- id: psy-representation-card-04
  lessonId: psy-representation
  front: Ce înseamnă că reprezentarea este panoramică?
  back: Reunește într-o singură imagine informații percepute pe rând.
- id: psy-representation-card-05
  lessonId: psy-representation
  front: Ce redă o reprezentare generală?
  back: Însușirile concrete comune unei clase de obiecte.
- id: psy-representation-card-06
  lessonId: psy-representation
  front: Ce redau reprezentările reproductive?
  back: Obiecte, mișcări sau transformări percepute anterior.
- id: psy-representation-card-07
  lessonId: psy-representation
  front: Ce redau reprezentările anticipative?
  back: Mișcări sau transformări care nu au fost încă percepute.
- id: psy-representation-card-08
  lessonId: psy-representation
  front: Ce sunt actele ideomotorii?
  back: Micromișcările care însoțesc reprezentarea propriilor mișcări.
- id: psy-representation-card-09
  lessonId: psy-representation
  front: Cum sprijină reprezentările gândirea?
  back: Pregătesc formarea noțiunilor și permit lucrul mintal cu obiecte absente.

- id: psy-thinking-card-01
  lessonId: psy-thinking
  front: Ce este gândirea, ca proces psihic?
  back: Procesul cognitiv superior care reflectă mijlocit, generalizat și abstract însușirile esențiale și relațiile obiectelor.
- id: psy-thinking-card-02
  lessonId: psy-thinking
  front: Care sunt operațiile generale ale gândirii?
  back: Analiza, sinteza, comparația, abstractizarea, generalizarea și concretizarea.
- id: psy-thinking-card-03
  lessonId: psy-thinking
  front: Prin ce diferă abstractizarea de generalizare?
  back: Abstractizarea selectează esențialul; generalizarea îl extinde la o întreagă clasă.
- id: psy-thinking-card-04
  lessonId: psy-thinking
  front: Ce este o strategie algoritmică de gândire?
  back: O succesiune strictă de pași care, aplicată corect, duce sigur la rezultat.
- id: psy-thinking-card-05
  lessonId: psy-thinking
  front: Ce este o strategie euristică?
  back: O căutare flexibilă, prin ipoteze și încercări, fără garanția soluției.
- id: psy-thinking-card-06
  lessonId: psy-thinking
  front: Ce sunt noțiunile empirice?
  back: Noțiuni formate spontan, din experiența zilnică, în care esențialul se amestecă cu neesențialul.
- id: psy-thinking-card-07
  lessonId: psy-thinking
  front: În ce constă înțelegerea, ca activitate a gândirii?
  back: În descoperirea legăturilor esențiale, prin integrarea informației noi în cunoștințele vechi.
- id: psy-thinking-card-08
  lessonId: psy-thinking
  front: Care sunt, în psihologie, etapele rezolvării unei probleme?
  back: Punerea problemei, formularea ipotezelor, alcătuirea planului, executarea și verificarea.
- id: psy-thinking-card-09
  lessonId: psy-thinking
  front: Care sunt stadiile dezvoltării gândirii la Piaget?
  back: Senzoriomotor, preoperațional, al operațiilor concrete și al operațiilor formale.
- id: psy-thinking-card-10
  lessonId: psy-thinking
  front: Cum ajută analogia înțelegerea?
  back: Explică un lucru nou după modelul unuia familiar, de exemplu curentul electric prin curgerea apei.
- id: psy-thinking-card-11
  lessonId: psy-thinking
  front: De ce este înțelegerea socotită funcția esențială a gândirii?
  back: Fără descoperirea legăturilor esențiale nu se pot forma noțiuni și nu se pot rezolva probleme.

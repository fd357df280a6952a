- id: ro-argumentation-card-01
  lessonId: ro-argumentation
  front: Care sunt cele patru paragrafe ale textului argumentativ?
  back: Opinia, primul argument, al doilea argument și concluzia.
- id: ro-argumentation-card-02
  lessonId: ro-argumentation
  front: Cum se împart cele 20 de puncte ale textului argumentativ?
  back: 14 puncte pentru conținut și 6 pentru redactare.
- id: ro-argumentation-card-03
  lessonId: ro-argumentation
  front: Prin ce se deosebește argumentul de exemplu?
  back: Argumentul este un motiv general; exemplul este un caz concret care îl ilustrează.
- id: ro-argumentation-card-04
  lessonId: ro-argumentation
  front: Ce înseamnă să valorifici textul dat într-o argumentare?
  back: Să alegi o situație din el și să explici cum îți susține argumentul.
- id: ro-argumentation-card-05
  lessonId: ro-argumentation
  front: Care este lungimea minimă a textului de la Subiectul I B?
  back: 150 de cuvinte.
- id: ro-argumentation-card-06
  lessonId: ro-argumentation
  front: Ce conectori exprimă concesia?
  back: „Deși”, „cu toate că”, „chiar dacă”.
- id: ro-argumentation-card-07
  lessonId: ro-argumentation
  front: Ce poate servi drept experiență culturală într-o argumentare?
  back: O carte, un film, un spectacol sau viața unei personalități, numite precis și legate de argument.
- id: ro-argumentation-card-08
  lessonId: ro-argumentation
  front: Cum dezvolți un argument?
  back: Explici cum și de ce se întâmplă ceea ce ai afirmat.
- id: ro-argumentation-card-09
  lessonId: ro-argumentation
  front: Ce face concluzia unui text argumentativ?
  back: Reafirmă opinia pe baza argumentelor, fără să aducă idei noi.

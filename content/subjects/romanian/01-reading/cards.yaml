- id: ro-reading-card-01
  lessonId: ro-reading
  front: Cum se împart cele 30 de puncte de la Subiectul I A, la română?
  back: În cinci cerințe de câte 6 puncte.
- id: ro-reading-card-02
  lessonId: ro-reading
  front: Cum verifici un sinonim contextual?
  back: Îl pui în locul cuvântului din text. Înțelesul enunțului trebuie să rămână același.
- id: ro-reading-card-03
  lessonId: ro-reading
  front: Ce lungime are răspunsul la cerința 5 din Subiectul I A?
  back: Între 30 și 50 de cuvinte.
- id: ro-reading-card-04
  lessonId: ro-reading
  front: Cum justifici un răspuns „cu o secvență semnificativă din text”?
  back: Copiezi exact, între ghilimele, un fragment scurt care dovedește afirmația ta.
- id: ro-reading-card-05
  lessonId: ro-reading
  front: Care sunt cei doi pași ai cerinței „Explică un motiv”?
  back: Numești cauza, apoi arăți cu vorbele tale cum duce la faptul din cerință.
- id: ro-reading-card-06
  lessonId: ro-reading
  front: Ce este un text nonficțional?
  back: Un text despre persoane și fapte reale, precum jurnalul, memoriile sau interviul.
- id: ro-reading-card-07
  lessonId: ro-reading
  front: Prin ce se deosebesc memoriile de jurnal?
  back: Memoriile evocă faptele după mult timp; jurnalul le notează aproape de momentul trăirii.
- id: ro-reading-card-08
  lessonId: ro-reading
  front: Ce îți cere verbul „menționează” la Subiectul I A?
  back: Să numești informația într-un enunț, fără comentarii.
- id: ro-reading-card-09
  lessonId: ro-reading
  front: Pentru ce se acordă câte un punct la toate cele cinci cerințe din Subiectul I A?
  back: Pentru corectitudinea exprimării, ortografie și punctuație.

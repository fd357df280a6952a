- id: philo-knowledge-forms-card-01
  lessonId: philo-knowledge-forms
  front: Care este definiția clasică a cunoașterii?
  back: Opinie adevărată și întemeiată.
- id: philo-knowledge-forms-card-02
  lessonId: philo-knowledge-forms
  front: Ce susține empirismul?
  back: Cunoașterea lumii provine din experiență. Îl reprezintă Locke, Berkeley și Hume.
- id: philo-knowledge-forms-card-03
  lessonId: philo-knowledge-forms
  front: Ce susține raționalismul?
  back: Sursa cunoașterii sigure este rațiunea. Îl reprezintă Descartes, Spinoza și Leibniz.
- id: philo-knowledge-forms-card-04
  lessonId: philo-knowledge-forms
  front: Prin ce diferă cunoașterea a priori de cea a posteriori?
  back: Cunoașterea a priori este independentă de experiență. Cea a posteriori se întemeiază pe experiență.
- id: philo-knowledge-forms-card-05
  lessonId: philo-knowledge-forms
  front: Ce este o judecată analitică?
  back: O judecată al cărei predicat este deja cuprins în conceptul subiectului.
- id: philo-knowledge-forms-card-06
  lessonId: philo-knowledge-forms
  front: Ce este o judecată sintetică?
  back: O judecată al cărei predicat adaugă ceva nou conceptului subiectului și extinde cunoașterea.
- id: philo-knowledge-forms-card-07
  lessonId: philo-knowledge-forms
  front: Ce sunt adevărurile de rațiune la Leibniz?
  back: Adevăruri necesare, al căror opus implică o contradicție.
- id: philo-knowledge-forms-card-08
  lessonId: philo-knowledge-forms
  front: Unde se oprește cunoașterea omenească, după Kant?
  back: La fenomene, lucrurile așa cum ne apar. Lucrul în sine nu poate fi cunoscut.
- id: philo-knowledge-forms-card-09
  lessonId: philo-knowledge-forms
  front: În ce două feluri cunoaștem lucrurile, după Russell?
  back: Prin experiență nemijlocită și prin descriere.
- id: philo-truth-error-card-01
  lessonId: philo-truth-error
  front: Când este adevărată o propoziție, după teoria corespondenței?
  back: Când lucrurile stau în realitate așa cum spune ea.
- id: philo-truth-error-card-02
  lessonId: philo-truth-error
  front: Când este adevărată o propoziție, după teoria coerenței?
  back: Când se integrează fără contradicție într-un sistem de propoziții care se susțin reciproc.
- id: philo-truth-error-card-03
  lessonId: philo-truth-error
  front: Când este adevărată o idee, după William James?
  back: Când se verifică în practică și ne călăuzește cu succes acțiunea.
- id: philo-truth-error-card-04
  lessonId: philo-truth-error
  front: Ce este eroarea, în teoria cunoașterii?
  back: Luarea neintenționată a falsului drept adevăr sau a adevărului drept fals.
- id: philo-truth-error-card-05
  lessonId: philo-truth-error
  front: Care este primul adevăr sigur găsit de Descartes?
  back: „Gândesc, deci exist.” Chiar când mă îndoiesc, gândesc.
- id: philo-truth-error-card-06
  lessonId: philo-truth-error
  front: Care este criteriul adevărului la Descartes?
  back: Evidența, adică faptul că o idee este clară și distinctă.
- id: philo-truth-error-card-07
  lessonId: philo-truth-error
  front: Care sunt cele patru feluri de idoli la Francis Bacon?
  back: Idolii tribului, ai peșterii, ai forului (pieței) și ai teatrului.
- id: philo-truth-error-card-08
  lessonId: philo-truth-error
  front: Când este falsificabilă o teorie?
  back: Când o observație posibilă ar putea să o contrazică. Pentru Popper, acesta este semnul științei.
- id: philo-truth-error-card-09
  lessonId: philo-truth-error
  front: Ce atitudine recomandă scepticii în cunoaștere?
  back: Suspendarea judecății, fiindcă nu găsesc un criteriu sigur al adevărului.
- id: philo-knowledge-forms-card-10
  lessonId: philo-knowledge-forms
  front: Ce fel de idei sunt, la Descartes, modelul ideilor clare și distincte?
  back: Ideile înnăscute, spre deosebire de cele venite prin simțuri sau plăsmuite de imaginație.

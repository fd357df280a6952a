- id: ro-language-norms-card-01
  lessonId: ro-language-norms
  front: Când scrii „copiii”, cu trei de i?
  back: La pluralul articulat hotărât, ca în „toți copiii”.
- id: ro-language-norms-card-02
  lessonId: ro-language-norms
  front: Care este imperativul singular al verbului „a fi”, afirmativ și negativ?
  back: „Fii!” și „Nu fi!”
- id: ro-language-norms-card-03
  lessonId: ro-language-norms
  front: Cum corectezi „poezia care am învățat-o”?
  back: „Poezia **pe care** am învățat-o”.
- id: ro-language-norms-card-04
  lessonId: ro-language-norms
  front: În ce enunțuri se folosește „decât” cu sensul „numai”?
  back: În cele negative, ca „Nu am decât o oră”.
- id: ro-language-norms-card-05
  lessonId: ro-language-norms
  front: Ce este pleonasmul?
  back: Alăturarea unor cuvinte care repetă inutil aceeași idee, ca în „a avansa înainte”.
- id: ro-language-norms-card-06
  lessonId: ro-language-norms
  front: Ce sunt paronimele?
  back: Cuvinte apropiate ca formă, dar diferite ca sens, precum „eminent” și „iminent”.
- id: ro-language-norms-card-07
  lessonId: ro-language-norms
  front: Cu ce se acordă „al, a, ai, ale”?
  back: Cu obiectul posedat, ca în „două trăsături ale eroului”.
- id: ro-language-norms-card-08
  lessonId: ro-language-norms
  front: Ce semn de punctuație stă în frază înainte de „dar”, „iar”, „ci”?
  back: Virgula.
- id: ro-language-norms-card-09
  lessonId: ro-language-norms
  front: Cum se punctează ortografia la eseul de la română?
  back: Cel mult o greșeală, 2 puncte; două greșeli, 1 punct; trei sau mai multe, 0.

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
- id: ro-vocabulary-card-01
  lessonId: ro-vocabulary
  front: Prin ce diferă sensul denotativ de cel conotativ?
  back: Sensul denotativ numește direct și neutru un lucru. Cel conotativ adaugă o sugestie și depinde de context.
- id: ro-vocabulary-card-02
  lessonId: ro-vocabulary
  front: Cum deosebești omonimele de un cuvânt polisemantic?
  back: Sensurile cuvântului polisemantic sunt înrudite. Omonimele au aceeași formă, dar nicio legătură de sens.
- id: ro-vocabulary-card-03
  lessonId: ro-vocabulary
  front: Ce este o unitate frazeologică?
  back: Un grup stabil de cuvinte cu înțeles unitar, precum „a băga de seamă”.
- id: ro-vocabulary-card-04
  lessonId: ro-vocabulary
  front: Care sunt cele trei mijloace interne principale de formare a cuvintelor?
  back: Derivarea, compunerea și conversiunea (schimbarea categoriei gramaticale).
- id: ro-vocabulary-card-05
  lessonId: ro-vocabulary
  front: Prin ce diferă familia lexicală de câmpul semantic?
  back: Familia reunește cuvinte formate de la aceeași bază. Câmpul reunește cuvinte din același domeniu, indiferent de rădăcină.
- id: ro-vocabulary-card-06
  lessonId: ro-vocabulary
  front: Ce sunt prefixoidele și sufixoidele?
  back: Elemente de formare cu înțeles propriu, mai ales grecești sau latinești, precum „auto-” și „-fil”.
- id: ro-vocabulary-card-07
  lessonId: ro-vocabulary
  front: Ce este etimologia populară?
  back: Deformarea unui cuvânt puțin cunoscut după modelul unuia familiar, ca „renumerație” pentru „remunerație”.
- id: ro-vocabulary-card-08
  lessonId: ro-vocabulary
  front: Ce este hipercorectitudinea?
  back: O greșeală făcută din teama de a greși, ca „piftea” pentru „chiftea”.
- id: ro-vocabulary-card-09
  lessonId: ro-vocabulary
  front: Prin ce diferă diftongul de hiat?
  back: Diftongul unește o vocală și o semivocală în aceeași silabă. Hiatul desparte două vocale alăturate în silabe diferite.
- id: ro-functional-styles-card-01
  lessonId: ro-functional-styles
  front: Care sunt cele șase elemente ale situației de comunicare?
  back: Emițătorul, receptorul, mesajul, referentul (contextul), codul și canalul.
- id: ro-functional-styles-card-02
  lessonId: ro-functional-styles
  front: Pe ce element al comunicării este centrată funcția conativă?
  back: Pe receptor, pe care emițătorul vrea să îl influențeze prin porunci, îndemnuri sau rugăminți.
- id: ro-functional-styles-card-03
  lessonId: ro-functional-styles
  front: După ce recunoști stilul științific?
  back: După tonul obiectiv, termenii de specialitate, definiții și sensurile denotative.
- id: ro-functional-styles-card-04
  lessonId: ro-functional-styles
  front: După ce recunoști stilul juridic-administrativ?
  back: După exprimarea impersonală, formulele fixe și organizarea în articole.
- id: ro-functional-styles-card-05
  lessonId: ro-functional-styles
  front: După ce recunoști stilul publicistic?
  back: După tema de actualitate, limbajul accesibil și intenția de a informa și de a influența un public larg.
- id: ro-functional-styles-card-06
  lessonId: ro-functional-styles
  front: După ce recunoști stilul beletristic?
  back: După lumea imaginară, sensurile conotative și figurile de stil.
- id: ro-functional-styles-card-07
  lessonId: ro-functional-styles
  front: Prin ce diferă argoul de jargon?
  back: Argoul ascunde mesajul de cei din afara grupului. Jargonul folosește cuvinte străine, pentru a impresiona, sau termenii unei profesii.
- id: ro-functional-styles-card-08
  lessonId: ro-functional-styles
  front: Care sunt calitățile generale ale stilului?
  back: Claritatea, proprietatea, precizia, corectitudinea și puritatea.
- id: ro-functional-styles-card-09
  lessonId: ro-functional-styles
  front: Ce se schimbă când treci o replică din stil direct în stil indirect?
  back: Replica devine subordonată, persoana se schimbă, imperativul trece la conjunctiv, vocativul devine complement sau dispare, iar interjecțiile se omit.

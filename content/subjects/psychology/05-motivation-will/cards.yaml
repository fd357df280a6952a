- id: psy-motivation-card-01
  lessonId: psy-motivation
  front: Ce este motivația?
  back: Ansamblul mobilurilor interne care declanșează, orientează și susțin energetic activitatea.
- id: psy-motivation-card-02
  lessonId: psy-motivation
  front: Care sunt structurile motivaționale?
  back: Trebuințele, motivele, interesele, convingerile, idealurile și concepția despre lume și viață.
- id: psy-motivation-card-03
  lessonId: psy-motivation
  front: Prin ce diferă trebuințele primare de cele secundare?
  back: Cele primare sunt înnăscute; cele secundare se formează în cursul vieții.
- id: psy-motivation-card-04
  lessonId: psy-motivation
  front: Care sunt cele cinci trepte ale trebuințelor la Maslow, de jos în sus?
  back: Fiziologice, de securitate, de apartenență și iubire, de stimă, de autorealizare.
- id: psy-motivation-card-05
  lessonId: psy-motivation
  front: Ce sunt interesele, ca structuri motivaționale?
  back: Orientări selective, active și relativ stabile spre un domeniu.
- id: psy-motivation-card-06
  lessonId: psy-motivation
  front: Ce sunt convingerile, ca structuri motivaționale?
  back: Idei adânc înrădăcinate și puternic trăite afectiv, care împing la acțiune.
- id: psy-motivation-card-07
  lessonId: psy-motivation
  front: Prin ce diferă motivația intrinsecă de cea extrinsecă?
  back: Prima își are sursa în activitatea însăși; a doua, în afara ei.
- id: psy-motivation-card-08
  lessonId: psy-motivation
  front: Care este forma tipică a motivației cognitive?
  back: Curiozitatea.
- id: psy-motivation-card-09
  lessonId: psy-motivation
  front: De ce scade supramotivarea performanța?
  back: Produce o tensiune excesivă, care dezorganizează activitatea.
- id: psy-will-card-01
  lessonId: psy-will
  front: Ce este voința, ca proces psihic?
  back: Reglajul superior, realizat verbal, care mobilizează energia pentru învingerea obstacolelor și atingerea unor scopuri conștiente.
- id: psy-will-card-02
  lessonId: psy-will
  front: Ce este efortul voluntar?
  back: Mobilizarea conștientă a resurselor fizice, intelectuale și emoționale în fața unui obstacol.
- id: psy-will-card-03
  lessonId: psy-will
  front: Care sunt fazele actului voluntar?
  back: Actualizarea motivelor și stabilirea scopului, lupta motivelor, luarea hotărârii, executarea, verificarea rezultatului.
- id: psy-will-card-04
  lessonId: psy-will
  front: Care sunt calitățile voinței?
  back: Puterea, perseverența, independența și promptitudinea deciziei.
- id: psy-will-card-05
  lessonId: psy-will
  front: Prin ce diferă puterea voinței de perseverență?
  back: Puterea privește intensitatea efortului; perseverența privește durata lui.
- id: psy-will-card-06
  lessonId: psy-will
  front: Ce este independența voinței?
  back: Capacitatea de a hotărî după propria judecată și de a-ți asuma urmările.
- id: psy-will-card-07
  lessonId: psy-will
  front: Ce este sugestibilitatea?
  back: Preluarea necritică a influențelor altora; este opusul independenței voinței.
- id: psy-will-card-08
  lessonId: psy-will
  front: Ce este încăpățânarea?
  back: Stăruința într-o acțiune vădit greșită, împotriva argumentelor.
- id: psy-will-card-09
  lessonId: psy-will
  front: Ce rol are limbajul în actul voluntar?
  back: Prin el îți formulezi scopul și planul și îți dai comenzi.

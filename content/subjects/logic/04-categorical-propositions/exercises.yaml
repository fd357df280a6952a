- id: logic-propositions-01
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce tip de propoziție este „Nicio balenă nu este pește”?
  answer: universală negativă
  distractors:
    - { text: particulară negativă, feedback: „Nicio” privește toate balenele. }
    - { text: universală afirmativă, feedback: „Nicio” și „nu” exprimă împreună o singură negație. }
    - { text: particulară afirmativă, feedback: Propoziția exclude întreaga clasă a balenelor dintre pești. }
  explanation: Forma „Niciun S nu este P” are formula SeP.
- id: logic-propositions-02
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce componentă arată cantitatea unei propoziții categorice?
  answer: cuantorul
  distractors:
    - { text: copula, feedback: Copula arată calitatea. }
    - { text: predicatul, feedback: Predicatul este ceea ce se spune despre subiect. }
    - { text: negația, feedback: Negația ține de calitate. }
  explanation: Cuantorul arată dacă vorbim despre toată extensiunea subiectului sau despre cel puțin un element.
- id: logic-propositions-03
  lessonId: logic-propositions
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare propoziție despre lacuri cu formula ei.
  pairs:
    - { left: Fiecare lac este adânc., right: SaP }
    - { left: Niciun lac nu este adânc., right: SeP }
    - { left: Câteva lacuri sunt adânci., right: SiP }
    - { left: Multe lacuri nu sunt adânci., right: SoP }
  explanation: Stabilește cantitatea după cuantor și calitatea după copulă.
- id: logic-propositions-04
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este subiectul logic în „Toate trenurile de noapte sunt mijloace de transport”?
  answer: trenurile de noapte
  distractors:
    - { text: toate trenurile, feedback: Ai inclus cuantorul și ai omis determinarea. }
    - { text: trenurile, feedback: Determinarea „de noapte” face parte din termen. }
    - { text: mijloace de transport, feedback: Acesta este predicatul logic. }
  explanation: Subiectul logic este termenul întreg despre care se afirmă ceva, fără cuantor.
- id: logic-propositions-05
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este forma standard a enunțului „Nu toate ciupercile sunt comestibile”?
  answer: Unele ciuperci nu sunt comestibile.
  distractors:
    - { text: Nicio ciupercă nu este comestibilă., feedback: Enunțul spune doar că există excepții. }
    - { text: Unele ciuperci sunt comestibile., feedback: Enunțul nu garantează existența unora comestibile. }
    - { text: Unele lucruri comestibile nu sunt ciuperci., feedback: Ai inversat termenii. }
  explanation: Negarea universalei afirmative este particulara negativă, SoP.
- id: logic-propositions-06
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce tip de propoziție este „Majoritatea zvonurilor sunt neîntemeiate”, cu predicatul „neîntemeiate”?
  answer: particulară afirmativă
  distractors:
    - { text: particulară negativă, feedback: 'Negația aparține termenului, nu copulei.' }
    - { text: universală afirmativă, feedback: „Majoritatea” nu înseamnă „toate”. }
    - { text: universală negativă, feedback: 'Cuantorul este particular, iar copula nu este negată.' }
  explanation: „Majoritatea” este cuantor particular, iar copula „sunt” este afirmativă.
- id: logic-propositions-07
  lessonId: logic-propositions
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: În „Toate lalelele sunt flori”, termenul „flori” este distribuit.
  answer: false
  explanation: Propoziția nu vorbește despre toate florile. Predicatul unei afirmative este nedistribuit.
- id: logic-propositions-08
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce termeni sunt distribuiți în „Unii actori nu sunt cântăreți”?
  answer: numai „cântăreți”
  distractors:
    - { text: numai „actori”, feedback: Subiectul unei particulare este nedistribuit. }
    - { text: ambii termeni, feedback: Doar SeP distribuie ambii termeni. }
    - { text: niciun termen, feedback: O negativă își distribuie predicatul. }
  explanation: Acei actori sunt excluși din întreaga clasă a cântăreților.
- id: logic-propositions-09
  lessonId: logic-propositions
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Dintre SaP, SeP, SiP și SoP, ambii termeni sunt distribuiți în {{1}} și niciunul în {{2}}.
  blanks:
    - { kind: text, value: SeP, alternatives: [S e P, E] }
    - { kind: text, value: SiP, alternatives: [S i P, I] }
  explanation: Universalele distribuie subiectul, iar negativele distribuie predicatul.
- id: logic-propositions-10
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este tratată „Marte este o planetă” ca propoziție universală?
  answer: Privește toată extensiunea subiectului.
  distractors:
    - { text: Privește toată extensiunea predicatului., feedback: Nu se spune nimic despre toate planetele. }
    - { text: Este acceptată de toată lumea., feedback: Cantitatea nu depinde de câți oameni cred propoziția. }
    - { text: Are o copulă afirmativă., feedback: Copula stabilește calitatea. }
  explanation: Subiectul are un singur element, iar propoziția se referă la el, deci la întreaga extensiune.
- id: logic-propositions-11
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce afirmă enunțul „Numai membrii clubului sunt invitați”?
  answer: Toți invitații sunt membri ai clubului.
  distractors:
    - { text: Toți membrii clubului sunt invitați., feedback: Pot exista membri care nu au fost invitați. }
    - { text: Unii membri ai clubului nu sunt invitați., feedback: Este posibil să fie invitați toți membrii. }
    - { text: Unii invitați nu sunt membri ai clubului., feedback: Tocmai acest lucru este exclus. }
  explanation: „Numai S sunt P” se traduce prin „Toți P sunt S”.
- id: logic-propositions-12
  lessonId: logic-propositions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cu S = „pătrat” și P = „romb”, ce formulă redă enunțul „Nu există pătrate care să nu fie romburi”?
  answer: SaP
  distractors:
    - { text: SeP, feedback: Ai ignorat a doua negație. }
    - { text: SoP, feedback: Aceasta este propoziția pe care enunțul o neagă. }
    - { text: SiP, feedback: Enunțul privește toate pătratele. }
  explanation: Dacă nu există niciun S în afara lui P, atunci toți S sunt P.
- id: logic-square-01
  lessonId: logic-square
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare pereche de formule cu raportul din pătratul logic.
  pairs:
    - { left: SaP și SeP, right: contrarietate }
    - { left: SiP și SoP, right: subcontrarietate }
    - { left: SeP și SiP, right: contradicție }
    - { left: SeP și SoP, right: subalternare }
  explanation: Universalele sunt contrare, particularele sunt subcontrare, diagonalele unesc contradictoriile, iar laturile verticale arată subalternarea.
- id: logic-square-02
  lessonId: logic-square
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce raport sunt două propoziții care nu pot fi ambele false, dar pot fi ambele adevărate?
  answer: subcontrarietate
  distractors:
    - { text: contrarietate, feedback: Contrarele nu pot fi ambele adevărate. }
    - { text: contradicție, feedback: Contradictoriile au mereu valori opuse. }
    - { text: subalternare, feedback: O universală și subalterna ei pot fi ambele false. }
  explanation: Dintre subcontrarele SiP și SoP, cel puțin una este adevărată.
- id: logic-square-03
  lessonId: logic-square
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este contradictoria propoziției „Toate metalele sunt solide”?
  answer: Unele metale nu sunt solide.
  distractors:
    - { text: Niciun metal nu este solid., feedback: Aceasta este contrara. }
    - { text: Unele metale sunt solide., feedback: Aceasta este subalterna. }
    - { text: Unele solide nu sunt metale., feedback: Termenii trebuie să își păstreze locul. }
  explanation: Contradictoria lui SaP este SoP; se schimbă și cantitatea, și calitatea.
- id: logic-square-04
  lessonId: logic-square
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este supraalterna propoziției „Unele drumuri nu sunt asfaltate”?
  answer: Niciun drum nu este asfaltat.
  distractors:
    - { text: Toate drumurile sunt asfaltate., feedback: Aceasta este contradictoria. }
    - { text: Unele drumuri sunt asfaltate., feedback: Aceasta este subcontrara. }
    - { text: Nu orice drum este asfaltat., feedback: Ai reformulat aceeași particulară. }
  explanation: Supraalterna lui SoP este universala de aceeași calitate, SeP.
- id: logic-square-05
  lessonId: logic-square
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Știi doar că SaP este falsă. Ce rezultă sigur?
  answer: SoP este adevărată.
  distractors:
    - { text: SeP este adevărată., feedback: Contrarele pot fi ambele false. }
    - { text: SiP este falsă., feedback: Falsul nu coboară la subalternă. }
    - { text: SiP este adevărată., feedback: Este posibil ca niciun S să nu fie P. }
  explanation: Din falsitatea unei universale rezultă doar adevărul contradictoriei ei.
- id: logic-square-06
  lessonId: logic-square
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Din adevărul propoziției „Unii S sunt P” rezultă logic că „Unii S nu sunt P”.
  answer: false
  explanation: „Unii” nu exclude „toți”. Adevărul unei subcontrare o lasă pe cealaltă nedeterminată.
- id: logic-square-07
  lessonId: logic-square
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Dacă SiP este falsă, care propoziții sunt adevărate?
  answer: SeP și SoP
  distractors:
    - { text: SaP și SoP, feedback: Contradictoriile nu pot fi ambele adevărate. }
    - { text: SaP și SeP, feedback: Falsul urcă de la SiP la SaP. }
    - { text: numai SoP, feedback: Și contradictoria lui SiP trebuie să fie adevărată. }
  explanation: SeP este adevărată prin contradicție, iar SoP prin subcontrarietate.
- id: logic-square-08
  lessonId: logic-square
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este suficient să găsești ca să respingi teza „Niciun mamifer nu zboară”?
  answer: un mamifer care zboară
  distractors:
    - { text: un mamifer care nu zboară, feedback: Cazul este în acord cu teza. }
    - { text: o pasăre care nu zboară, feedback: Teza nu privește păsările. }
    - { text: o insectă care zboară, feedback: Teza permite altor animale să zboare. }
  explanation: Un singur caz face adevărată contradictoria SiP, deci falsă universala SeP.
- id: logic-square-09
  lessonId: logic-square
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Pe ce presupoziție se sprijină trecerea de la SaP la SiP?
  answer: Există cel puțin un S.
  distractors:
    - { text: Există un S care nu este P., feedback: Aceasta ar contrazice premisa. }
    - { text: Toți P sunt și S., feedback: Subalternarea nu cere identitatea termenilor. }
    - { text: Există cel mult un S., feedback: Aceasta ar permite ca S să fie vid. }
  explanation: Particulara afirmă existența unui obiect, deci subiectul trebuie să fie nevid.
- id: logic-square-10
  lessonId: logic-square
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care este subcontrara contradictoriei propoziției SeP?
  answer: SoP
  distractors:
    - { text: SiP, feedback: Te-ai oprit la contradictorie. }
    - { text: SaP, feedback: Aceasta este supraalterna contradictoriei. }
    - { text: PoS, feedback: În pătratul logic termenii nu se inversează. }
  explanation: Contradictoria lui SeP este SiP, iar subcontrara lui SiP este SoP.
- id: logic-square-11
  lessonId: logic-square
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Termenii S și P sunt în încrucișare. Ce valori au propozițiile din pătratul logic?
  answer: Particularele sunt adevărate, universalele false.
  distractors:
    - { text: 'Afirmativele sunt adevărate, negativele false.', feedback: Așa se întâmplă când S este inclus în P. }
    - { text: 'Negativele sunt adevărate, afirmativele false.', feedback: Așa se întâmplă când termenii sunt în opoziție. }
    - { text: 'Universalele sunt adevărate, particularele false.', feedback: Contrarele nu pot fi ambele adevărate. }
  explanation: Există și S care sunt P, și S care nu sunt P. SiP și SoP sunt adevărate, iar contradictoriile lor sunt false.
- id: logic-square-12
  lessonId: logic-square
  type: structured
  difficulty: 2
  points: 8
  prompt: |-
    Construiește, în limbaj formal și în limbaj natural:

    1. contrara propoziției „Toate cireșele sunt fructe”;
    2. subalterna propoziției „Niciun șarpe nu este mamifer”;
    3. contradictoria propoziției „Unii ingineri sunt șahiști”;
    4. subcontrara propoziției „Unele orașe nu sunt porturi”.
  rubric:
    - { requirement: 'Scrie formulele SeP, SoP, SeP, SiP (câte 1 punct).', maxPoints: 4 }
    - { requirement: Scrie cele patru propoziții în limbaj natural (câte 1 punct)., maxPoints: 4 }
  modelAnswer: |-
    1. SeP: Nicio cireașă nu este fruct.
    2. SoP: Unii șerpi nu sunt mamifere.
    3. SeP: Niciun inginer nu este șahist.
    4. SiP: Unele orașe sunt porturi.
  explanation: Scrie formula propoziției date, urmează latura sau diagonala potrivită a pătratului și pune la loc aceiași termeni.

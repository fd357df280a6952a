- id: psy-character-01
  lessonId: psy-character
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este componenta de bază a caracterului?
  answer: atitudinea
  distractors:
    - text: aptitudinea
      feedback: Aptitudinea arată ce poți face, nu ce prețuiești.
    - text: dispoziția
      feedback: Dispoziția este o stare afectivă trecătoare.
    - text: noțiunea
      feedback: Noțiunea este unitatea de bază a gândirii.
  explanation: Caracterul este un sistem de atitudini stabile față de oameni, muncă și sine.
- id: psy-character-02
  lessonId: psy-character
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază trăsătura de caracter cu atitudinea pe care o exprimă în primul rând.
  pairs:
    - { left: hărnicia, right: față de muncă }
    - { left: altruismul, right: față de ceilalți }
    - { left: modestia, right: față de sine }
  explanation: Atitudinile de caracter se grupează după obiectul la care se raportează persoana.
- id: psy-character-03
  lessonId: psy-character
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce serie cuprinde numai trăsături de caracter?
  answer: cinste, hărnicie, modestie
  distractors:
    - text: cinste, vioiciune, modestie
      feedback: Vioiciunea ține de temperament.
    - text: inteligență, hărnicie, cinste
      feedback: Inteligența este o aptitudine.
    - text: lentoare, egoism, lene
      feedback: Lentoarea ține de temperament.
  explanation: Trăsăturile de caracter pot fi toate apreciate din punct de vedere moral.
- id: psy-character-04
  lessonId: psy-character
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este caracterul, spre deosebire de temperament?
  answer: dobândit și evaluat moral
  distractors:
    - text: înnăscut și evaluat moral
      feedback: Caracterul se formează în cursul vieții.
    - text: dobândit și neutru moral
      feedback: Neutru moral este temperamentul.
    - text: înnăscut și neutru moral
      feedback: Aceasta este descrierea temperamentului.
  explanation: Caracterul se formează prin însușirea valorilor și poate fi judecat ca bun sau rău.
- id: psy-character-05
  lessonId: psy-character
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Doi oameni cu același temperament pot avea caractere opuse.
  answer: true
  explanation: Temperamentul nu fixează valorile. Un coleric poate fi generos, iar altul, egoist.
- id: psy-character-06
  lessonId: psy-character
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din ce poți cunoaște cel mai sigur caracterul unui om?
  answer: din faptele repetate în situații dificile
  distractors:
    - text: din declarațiile despre propriile valori
      feedback: Vorbele pot fi contrazise de fapte.
    - text: din viteza gesturilor și a vorbirii
      feedback: Aceasta arată temperamentul.
    - text: dintr-un gest făcut la prima întâlnire
      feedback: Un gest izolat poate fi întâmplător.
  explanation: Trăsăturile de caracter sunt moduri constante de conduită.
- id: psy-character-07
  lessonId: psy-character
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Deși este presată și i se promit avantaje, o contabilă refuză mereu să falsifice acte. Ce dovedește?
  answer: tărie de caracter
  distractors:
    - text: plasticitate de caracter
      feedback: Plasticitatea este capacitatea de a te schimba.
    - text: inerție temperamentală
      feedback: Refuzul vine din valori, nu din lentoare.
    - text: negativism
      feedback: Ea respinge o faptă necinstită, nu orice sugestie.
  explanation: Tăria caracterului este rezistența la presiuni și ispite contrare propriilor valori.
- id: psy-character-08
  lessonId: psy-character
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un sportiv foarte înzestrat lipsește din lene de la antrenamente și rămâne mediocru. Ce relație ilustrează cazul?
  answer: Valorificarea aptitudinilor depinde de caracter.
  distractors:
    - text: Formarea caracterului depinde de aptitudini.
      feedback: Înzestrarea nu l-a făcut harnic.
    - text: Nivelul aptitudinilor este fixat de temperament.
      feedback: Lenea nu este o trăsătură temperamentală.
    - text: Aptitudinile compensează orice defect moral.
      feedback: Cazul arată tocmai contrariul.
  explanation: Atitudinea față de muncă hotărăște dacă o înzestrare devine performanță.
- id: psy-character-09
  lessonId: psy-character
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Segmentul executiv al unei atitudini de caracter este asigurat de procesul psihic numit {{1}}.
  blanks:
    - { kind: text, value: voință, alternatives: [voința] }
  explanation: Voința transformă în faptă ceea ce persoana prețuiește.
- id: psy-character-10
  lessonId: psy-character
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce afirmă modelul balanței caracteriale?
  answer: Din două trăsături opuse, una ajunge să predomine.
  distractors:
    - text: Toate trăsăturile au mereu aceeași greutate.
      feedback: Balanța înclină spre una dintre trăsături.
    - text: Excitația și inhibiția se află în echilibru.
      feedback: Aceasta privește baza temperamentului.
    - text: Fiecare om se naște numai cu trăsături pozitive.
      feedback: Trăsăturile de caracter nu sunt înnăscute.
  explanation: Trăsăturile există în perechi, iar experiența o întărește mai mult pe una dintre ele.
- id: psy-character-11
  lessonId: psy-character
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce conduită arată că cinstea a fost interiorizată ca trăsătură de caracter?
  answer: Nu copiezi nici când nu te vede nimeni.
  distractors:
    - text: Nu copiezi cât timp ești supravegheat.
      feedback: Controlul rămâne exterior.
    - text: Nu copiezi dacă ți se promite un premiu.
      feedback: Conduita depinde de o recompensă.
    - text: Nu copiezi când știi deja toată lecția.
      feedback: Lipsește ispita care ar pune cinstea la încercare.
  explanation: O normă interiorizată este respectată din convingere, fără control din afară.
- id: psy-character-12
  lessonId: psy-character
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două prietene ajută la fel de constant, una cu mare însuflețire, cealaltă calm și fără grabă. Ce arată comparația?
  answer: Temperamentul nuanțează exprimarea caracterului.
  distractors:
    - text: Temperamentul stabilește valoarea morală a faptei.
      feedback: Ajutorul are aceeași valoare în ambele cazuri.
    - text: Prietenele au atitudini opuse față de oameni.
      feedback: Amândouă sunt altruiste.
    - text: Caracterul hotărăște tipul de sistem nervos.
      feedback: Tipul de sistem nervos este înnăscut.
  explanation: Trăsătura de caracter este aceeași; diferă doar dinamica manifestării ei.
- id: psy-creativity-01
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce condiții îndeplinește un produs creativ?
  answer: Este original și valoros.
  distractors:
    - text: Este corect și fidel modelului.
      feedback: Copia fidelă nu aduce nimic nou.
    - text: Este bizar și fără rost.
      feedback: Noutatea fără valoare nu ajunge.
    - text: Este complicat și costisitor.
      feedback: O creație poate fi foarte simplă.
  explanation: Creația unește noutatea cu utilitatea sau cu potrivirea la un scop.
- id: psy-creativity-02
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este ordinea etapelor procesului creator, după Wallas?
  answer: pregătire, incubație, iluminare, verificare
  distractors:
    - text: incubație, pregătire, iluminare, verificare
      feedback: Incubația prelucrează materialul adunat la pregătire.
    - text: pregătire, iluminare, incubație, verificare
      feedback: Iluminarea încheie incubația.
    - text: pregătire, incubație, verificare, iluminare
      feedback: Nu poți verifica o idee care nu a apărut.
  explanation: Te documentezi, lași problema deoparte, găsești ideea și apoi o pui la încercare.
- id: psy-creativity-03
  lessonId: psy-creativity
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază indicatorul gândirii divergente cu ceea ce măsoară.
  pairs:
    - { left: fluiditatea, right: numărul ideilor }
    - { left: flexibilitatea, right: varietatea categoriilor }
    - { left: originalitatea, right: raritatea ideilor }
    - { left: elaborarea, right: bogăția detaliilor }
  explanation: La o probă de creativitate contează câte idei ai, cât de diferite, de rare și de dezvoltate sunt.
- id: psy-creativity-04
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După multe încercări nereușite, o compozitoare lasă piesa deoparte câteva zile, fără să aibă încă soluția. În ce etapă a creației se află?
  answer: incubația
  distractors:
    - text: pregătirea
      feedback: Încercările conștiente s-au oprit.
    - text: iluminarea
      feedback: Soluția nu a apărut încă.
    - text: verificarea
      feedback: Nu există încă o idee de verificat.
  explanation: În incubație, problema este prelucrată fără efort conștient.
- id: psy-creativity-05
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce replică încalcă regulile etapei de producere a ideilor dintr-un brainstorming?
  answer: „Ideea ta nu poate funcționa.”
  distractors:
    - text: „Aș duce ideea ta mai departe.”
      feedback: Continuarea ideilor altora este încurajată.
    - text: „Am o propunere cam ciudată.”
      feedback: Ideile neobișnuite sunt binevenite.
    - text: „Să mai găsim încă zece idei.”
      feedback: Metoda urmărește tocmai cantitatea.
  explanation: În brainstorming, critica se amână până după producerea ideilor.
- id: psy-creativity-06
  lessonId: psy-creativity
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un coeficient de inteligență ridicat garantează o creativitate ridicată.
  answer: false
  explanation: Inteligența ajută, dar creația cere și imaginație, motivație și atitudini creative.
- id: psy-creativity-07
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: La ce nivel al creativității se află desenul spontan al unui preșcolar?
  answer: expresiv
  distractors:
    - text: productiv
      feedback: Acesta cere stăpânirea unei tehnici.
    - text: inventiv
      feedback: Acesta aduce soluții noi și utile.
    - text: emergent
      feedback: Acesta revoluționează un domeniu.
  explanation: La nivelul expresiv contează exprimarea liberă, nu valoarea produsului.
- id: psy-creativity-08
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este un factor nonintelectual al creativității?
  answer: motivația intrinsecă
  distractors:
    - text: gândirea divergentă
      feedback: Gândirea este un factor intelectual.
    - text: imaginația creatoare
      feedback: Imaginația este un proces cognitiv.
    - text: inteligența generală
      feedback: Inteligența este un factor intelectual.
  explanation: Factorii nonintelectuali țin de motivație, afectivitate și caracter.
- id: psy-creativity-09
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează un blocaj emoțional al creativității?
  answer: Îți ascunzi ideea de teamă că vei fi luat în râs.
  distractors:
    - text: Aplici din rutină aceeași metodă peste tot.
      feedback: Rigiditatea este un blocaj cognitiv.
    - text: Vezi un obiect numai în rolul lui obișnuit.
      feedback: Fixitatea funcțională este un blocaj cognitiv.
    - text: Lași problema deoparte pentru o vreme.
      feedback: Pauza poate favoriza incubația.
  explanation: Blocajele emoționale vin din trăiri precum teama de greșeală sau de ridicol.
- id: psy-creativity-10
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Întrebat la ce folosește un borcan, Nicu enumeră repede douăzeci de alimente care pot fi păstrate în el. Cum este răspunsul lui?
  answer: fluiditate mare, flexibilitate mică
  distractors:
    - text: fluiditate mică, flexibilitate mare
      feedback: Ai inversat numărul ideilor cu varietatea lor.
    - text: fluiditate mare, originalitate mare
      feedback: Păstrarea alimentelor este întrebuințarea cea mai comună.
    - text: flexibilitate mare, originalitate mică
      feedback: Toate răspunsurile sunt din aceeași categorie.
  explanation: Ideile sunt multe, dar nu schimbă deloc perspectiva asupra obiectului.
- id: psy-creativity-11
  lessonId: psy-creativity
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce sunt vectorii în modelul bifactorial al creativității?
  answer: motivele și atitudinile care dau energie și direcție
  distractors:
    - text: procedeele de gândire care oferă mijloacele
      feedback: Acestea sunt operațiile.
    - text: etapele prin care trece o idee până la produs
      feedback: Etapele au fost descrise de Wallas.
    - text: nivelurile de valoare ale produselor create
      feedback: Nivelurile au fost descrise de Taylor.
  explanation: La Paul Popescu-Neveanu, vectorii pun în mișcare operațiile, iar creativitatea rezultă din interacțiunea lor.
- id: psy-creativity-12
  lessonId: psy-creativity
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Calmă și lentă din fire, Eliza are o pricepere tehnică ieșită din comun. Muncește conștiincios și nu își însușește niciodată meritele altora. După zeci de încercări, a realizat un filtru de apă original și ieftin.

    Numește patru componente ale personalității din text, indică fragmentele și argumentează că imaginația nu este suficientă pentru creație.
  rubric:
    - requirement: Numește temperamentul, aptitudinile, caracterul și creativitatea (câte 1 punct).
      maxPoints: 4
    - requirement: Indică fragmentul potrivit fiecărei componente (câte 1 punct).
      maxPoints: 4
    - requirement: Argumentează prin rolul a cel puțin unui alt factor al creativității.
      maxPoints: 2
  modelAnswer: |-
    „Calmă și lentă din fire” indică **temperamentul**, „pricepere tehnică ieșită din comun” indică **aptitudinile**, „muncește conștiincios” arată **caracterul**, iar „un filtru de apă original și ieftin” arată **creativitatea**.

    Imaginația nu este suficientă, deoarece o idee devine produs numai prin muncă și verificare. Fără perseverență, Eliza s-ar fi oprit înaintea celor zeci de încercări.
  explanation: Caută pe rând ritmul, performanța, însușirile morale și produsul original.

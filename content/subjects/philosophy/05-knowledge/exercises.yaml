- id: philo-knowledge-forms-01
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce teză exprimă Locke prin compararea minții cu o foaie albă?
  answer: Toate ideile provin din experiență.
  distractors:
    - text: Ideile fundamentale sunt înnăscute.
      feedback: Locke combate tocmai existența ideilor înnăscute.
    - text: Nicio cunoaștere nu este posibilă.
      feedback: Aceasta este o teză sceptică, nu una empiristă.
    - text: Toate opiniile trebuie puse la îndoială.
      feedback: Îndoiala metodică îi aparține lui Descartes.
  explanation: Mintea nu are idei la naștere. Le primește prin senzație și prin reflecție.
- id: philo-knowledge-forms-02
  lessonId: philo-knowledge-forms
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Cum se numește curentul opus empirismului, reprezentat de Descartes, Spinoza și Leibniz?
  blanks:
    - { kind: text, value: raționalism, alternatives: [raționalismul, raționalist, curentul raționalist] }
  explanation: Raționalismul vede în rațiune sursa cunoașterii sigure.
- id: philo-knowledge-forms-03
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care sunt, după Kant, semnele unei cunoștințe a priori?
  answer: Necesitatea și universalitatea strictă
  distractors:
    - text: Contingența și probabilitatea
      feedback: Acestea caracterizează cunoștințele obținute din experiență.
    - text: Utilitatea și succesul în practică
      feedback: Acestea sunt criteriile pragmatismului.
    - text: Vechimea și acceptarea generală
      feedback: O opinie veche și răspândită poate fi empirică sau chiar falsă.
  explanation: Experiența arată cum este ceva, dar nu că trebuie să fie așa fără excepție.
- id: philo-knowledge-forms-04
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Mara este convinsă, în urma unui vis, că va ploua, și chiar plouă. De ce opinia ei nu este cunoaștere, în sensul clasic?
  answer: Nu este întemeiată.
  distractors:
    - text: Nu este adevărată.
      feedback: A plouat, deci opinia s-a dovedit adevărată.
    - text: Nu este împărtășită de alții.
      feedback: Acordul celorlalți nu face parte din definiția clasică.
    - text: Nu este analitică.
      feedback: Și judecățile sintetice pot fi cunoștințe.
  explanation: Cunoașterea cere opinie, adevăr și întemeiere. Un vis nu este un temei bun pentru o prognoză.
- id: philo-knowledge-forms-05
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care judecată este analitică?
  answer: Orice celibatar este necăsătorit.
  distractors:
    - text: Orice om are mai puțin de trei metri.
      feedback: Este o generalizare din experiență, deși are formă universală.
    - text: Unii celibatari locuiesc singuri.
      feedback: Locuința nu este cuprinsă în conceptul de celibatar.
    - text: Pământul are un satelit natural.
      feedback: Acest fapt este cunoscut prin observație.
  explanation: Într-o judecată analitică, predicatul este cuprins în conceptul subiectului, iar negația ei este contradictorie.
- id: philo-knowledge-forms-06
  lessonId: philo-knowledge-forms
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare filosof cu distincția pe care a consacrat-o în teoria cunoașterii.
  pairs:
    - { left: Leibniz, right: adevăruri de rațiune și de fapt }
    - { left: Kant, right: fenomen și lucru în sine }
    - { left: Locke, right: senzație și reflecție }
    - { left: Russell, right: cunoaștere nemijlocită și prin descriere }
  explanation: Leibniz clasifică adevărurile, Kant trasează limita cunoașterii, Locke arată sursele ideilor, iar Russell, felurile în care cunoaștem lucrurile.
- id: philo-knowledge-forms-07
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce caracterizează un adevăr de fapt, la Leibniz?
  answer: Opusul lui poate fi gândit fără contradicție.
  distractors:
    - text: Este valabil în toate lumile posibile.
      feedback: Așa sunt adevărurile necesare, de rațiune.
    - text: Nu are nicio rațiune suficientă.
      feedback: Pentru Leibniz, orice fapt are o rațiune suficientă.
    - text: Este adevărat doar pentru cine îl crede.
      feedback: Contingent nu înseamnă subiectiv.
  explanation: Adevărurile de fapt sunt contingente, adică lucrurile ar fi putut sta și altfel.
- id: philo-knowledge-forms-08
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deosebește cunoașterea științifică de cea comună, din punctul de vedere al epistemologiei?
  answer: Testarea metodică a explicațiilor
  distractors:
    - text: Folosirea datelor oferite de simțuri
      feedback: Și cunoașterea comună pornește de la simțuri.
    - text: Imposibilitatea de a greși
      feedback: Și teoriile științifice se pot dovedi false.
    - text: Folosul în viața de zi cu zi
      feedback: Ambele forme de cunoaștere pot fi folositoare.
  explanation: Cunoașterea comună este spontană, pe când știința își controlează sistematic rezultatele.
- id: philo-knowledge-forms-09
  lessonId: philo-knowledge-forms
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cine ajunge la o teoremă printr-un șir de deducții folosește cunoașterea discursivă.
  answer: true
  explanation: Cunoașterea discursivă înaintează prin pași de raționament, spre deosebire de cea intuitivă, care este nemijlocită.
- id: philo-knowledge-forms-10
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pe ce se sprijină, după Hume, așteptarea noastră ca focul să încălzească și mâine?
  answer: Pe obișnuința născută din experiențe repetate
  distractors:
    - text: Pe ideea înnăscută de cauzalitate
      feedback: Ca empirist, Hume nu întemeiază cunoașterea pe idei înnăscute.
    - text: Pe perceperea unei legături necesare
      feedback: Percepem doar succesiunea evenimentelor, nu necesitatea ei.
    - text: Pe o demonstrație pur logică
      feedback: Contrariul unui fapt poate fi gândit fără contradicție.
  explanation: Văzând mereu două evenimente împreună, ne obișnuim să îl așteptăm pe al doilea când apare primul.
- id: philo-knowledge-forms-11
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: De ce socotește Kant judecățile aritmeticii sintetice a priori?
  answer: Extind cunoașterea fără a se întemeia pe experiență.
  distractors:
    - text: Explică un concept fără a-i adăuga vreun conținut nou.
      feedback: Așa sunt judecățile analitice.
    - text: Generalizează rezultatele multor numărători.
      feedback: O generalizare din experiență ar fi a posteriori.
    - text: Descriu lucrurile așa cum sunt ele în sine.
      feedback: Pentru Kant, lucrul în sine nu poate fi cunoscut.
  explanation: Sunt sintetice fiindcă rezultatul nu se obține prin simpla analiză a conceptelor și a priori fiindcă sunt necesare și universale.
- id: philo-knowledge-forms-12
  lessonId: philo-knowledge-forms
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce teză îl desparte pe Kant de empiriști?
  answer: Mintea ordonează experiența prin forme a priori.
  distractors:
    - text: Cunoașterea noastră începe odată cu experiența.
      feedback: În această privință, Kant este de acord cu empiriștii.
    - text: Rațiunea cunoaște lumea fără ajutorul simțurilor.
      feedback: Kant respinge această pretenție a raționalismului.
    - text: Simțurile oferă materialul cunoașterii.
      feedback: Teza este comună lui Kant și empiriștilor.
  explanation: Spațiul, timpul și categoriile nu provin din experiență, ci o fac posibilă.
- id: philo-truth-error-01
  lessonId: philo-truth-error
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare filosof cu criteriul adevărului pe care îl susține.
  pairs:
    - { left: Aristotel, right: corespondența cu realitatea }
    - { left: Descartes, right: claritatea și distincția ideilor }
    - { left: James, right: utilitatea practică }
    - { left: Bradley, right: coerența sistemului }
  explanation: Aristotel raportează enunțul la fapte, Descartes la evidența rațională, James la acțiune, iar Bradley la celelalte enunțuri.
- id: philo-truth-error-02
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce deosebește minciuna de eroare?
  answer: Intenția de a înșela
  distractors:
    - text: Gravitatea urmărilor
      feedback: Și o eroare poate avea urmări foarte grave.
    - text: Numărul celor convinși
      feedback: O minciună rămâne minciună chiar dacă nu o crede nimeni.
    - text: Lipsa dovezilor
      feedback: Și cine greșește sincer poate vorbi fără dovezi.
  explanation: Cine greșește crede ce spune. Cine minte afirmă ceea ce socotește fals, ca să îl înșele pe altul.
- id: philo-truth-error-03
  lessonId: philo-truth-error
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Dacă o persoană este pe deplin convinsă de o propoziție, rezultă că propoziția este adevărată.
  answer: false
  explanation: Convingerea este o stare a persoanei, iar adevărul este o proprietate a propoziției. Poți fi sigur și totuși să te înșeli.
- id: philo-truth-error-04
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce scop are îndoiala metodică a lui Descartes?
  answer: Găsirea unui adevăr care nu poate fi contestat
  distractors:
    - text: Suspendarea definitivă a oricărei judecăți
      feedback: Aceasta este atitudinea scepticilor.
    - text: Întemeierea științei pe datele simțurilor
      feedback: Simțurile sunt primele puse la îndoială.
    - text: Dovedirea relativității oricărui adevăr
      feedback: Descartes caută un adevăr valabil pentru orice minte.
  explanation: Îndoiala este provizorie și se oprește la certitudinea că eu, cel care gândesc, exist.
- id: philo-truth-error-05
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cine folosește coerența drept criteriu al adevărului?
  answer: Un geometru care confruntă un enunț cu axiomele
  distractors:
    - text: Un meteorolog care confruntă prognoza cu vremea de afară
      feedback: Confruntarea cu faptele ține de corespondență.
    - text: Un negustor care acceptă ideea ce îi aduce câștig
      feedback: Succesul practic este criteriul pragmatist.
    - text: Un elev care crede tot ce spune un om celebru
      feedback: Acesta este un apel la autoritate.
  explanation: Coerența este un raport între propoziții. Enunțul este acceptat dacă se integrează în sistem.
- id: philo-truth-error-06
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum ia naștere eroarea, potrivit lui Descartes?
  answer: Voința afirmă ceea ce intelectul nu a înțeles clar.
  distractors:
    - text: Intelectul cuprinde mai mult decât poate voi omul.
      feedback: Raportul este invers, căci voința se întinde mai departe.
    - text: Dumnezeu a sădit în mintea noastră idei înșelătoare.
      feedback: Pentru Descartes, Dumnezeu nu este înșelător.
    - text: Mintea acceptă numai idei clare și distincte.
      feedback: Tocmai această regulă ne ferește de eroare.
  explanation: Intelectul este limitat, dar voința se poate pronunța asupra oricărui lucru. Greșim când nu o ținem în limitele lui.
- id: philo-truth-error-07
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Doi oameni ajung la concluzii greșite fiindcă folosesc un cuvânt cu înțeles confuz. Ce idoli acționează aici, după Bacon?
  answer: Idolii forului
  distractors:
    - text: Idolii tribului
      feedback: Aceștia țin de înclinațiile întregii specii umane.
    - text: Idolii peșterii
      feedback: Aceștia țin de firea și educația unui individ.
    - text: Idolii teatrului
      feedback: Aceștia provin din doctrine acceptate necritic.
  explanation: Idolii forului, numiți și ai pieței, se nasc în comunicare, din folosirea nepotrivită a cuvintelor.
- id: philo-truth-error-08
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație pune în dificultate identificarea adevărului cu utilitatea?
  answer: O credință falsă îl ajută pe un bolnav să se refacă.
  distractors:
    - text: Un calcul corect duce la ridicarea unui pod trainic.
      feedback: Aici adevărul și utilitatea merg împreună.
    - text: O hartă greșită îl face pe un turist să se rătăcească.
      feedback: Eșecul unei idei false se potrivește cu pragmatismul.
    - text: O prognoză exactă salvează o recoltă.
      feedback: Succesul unei idei adevărate nu este un contraexemplu.
  explanation: Dacă o idee poate fi folositoare și totuși falsă, utilitatea nu este suficientă pentru adevăr.
- id: philo-truth-error-09
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce statut are, după Popper, o teorie care a trecut toate testele de până acum?
  answer: Este acceptată provizoriu, dar poate fi infirmată.
  distractors:
    - text: Este dovedită ca adevărată pentru totdeauna.
      feedback: Niciun număr de confirmări nu dovedește o teorie universală.
    - text: Este neștiințifică, fiindcă nu a fost infirmată.
      feedback: O teorie trebuie să poată fi infirmată, nu să fi fost infirmată.
    - text: Este transformată într-un adevăr analitic.
      feedback: Testele nu schimbă un enunț empiric într-unul analitic.
  explanation: Teoriile rămân ipoteze. Un test viitor poate scoate oricând la iveală o eroare.
- id: philo-truth-error-10
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care enunț este falsificabil, în sensul lui Popper?
  answer: Toate metalele se dilată la încălzire.
  distractors:
    - text: Mâine va ploua sau nu va ploua.
      feedback: Enunțul este adevărat orice s-ar întâmpla.
    - text: Tot ce se întâmplă are un rost ascuns nouă.
      feedback: Nicio observație nu ar putea contrazice enunțul.
    - text: Toate pătratele au patru laturi.
      feedback: Enunțul este adevărat prin definiție.
  explanation: Putem descrie o observație care l-ar infirma, anume un metal încălzit care nu se dilată.
- id: philo-truth-error-11
  lessonId: philo-truth-error
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două relatări despre același eveniment sunt fiecare lipsite de contradicții, dar se contrazic între ele. Ce arată aceasta?
  answer: Coerența internă nu este suficientă pentru adevăr.
  distractors:
    - text: Coerența internă nu este necesară pentru adevăr.
      feedback: Pentru asta ar trebui să existe o relatare adevărată și contradictorie.
    - text: Ambele relatări corespund în întregime faptelor.
      feedback: Două relatări care se contrazic nu pot fi ambele adevărate.
    - text: Ambele relatări sunt în mod necesar false.
      feedback: Una dintre ele poate fi adevărată.
  explanation: Cel puțin una dintre relatări este falsă, deși este coerentă. Aceasta este obiecția lui Russell față de teoria coerenței.
- id: philo-truth-error-12
  lessonId: philo-truth-error
  type: structured
  difficulty: 3
  points: 6
  prompt: Construiește un exemplu concret din care să reiasă că descoperirea unei erori poate face cunoașterea să înainteze.
  rubric:
    - requirement: Ilustrează rolul descoperirii erorii în cunoaștere.
      maxPoints: 6
      levels:
        - { points: 6, description: 'Descrie un caz concret, cu ipoteza, infirmarea ei și ce s-a aflat astfel.' }
        - { points: 2, description: 'Tratează ideea doar teoretic, fără un exemplu.' }
  modelAnswer: O elevă crede că apa fierbe oriunde la aceeași temperatură. Într-o tabără la munte, măsoară și constată că apa fierbe la o temperatură mai mică decât acasă. Ipoteza ei este infirmată. Căutând cauza, află că temperatura de fierbere depinde de presiunea aerului. Așa cum susține Popper, eliminarea erorii a condus-o la o teorie mai bună.
  explanation: Un exemplu reușit prezintă o situație precisă și se încheie cu legătura dintre ea și ideea filosofică.

- id: bio-reproduction-01
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce parte a florii se formează polenul?
  answer: în anteră
  distractors:
    - { text: în stigmat, feedback: Stigmatul primește polenul. }
    - { text: în ovar, feedback: Ovarul adăpostește ovulele. }
    - { text: în receptacul, feedback: Receptaculul susține părțile florii. }
  explanation: Antera este partea staminei în care se formează grăunciorii de polen.
- id: bio-reproduction-02
  lessonId: bio-reproduction
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare plantă cu organul prin care este înmulțită de obicei.
  pairs:
    - { left: laleaua, right: bulb }
    - { left: cartoful, right: tubercul }
    - { left: căpșunul, right: stolon }
    - { left: irisul de grădină, right: rizom }
  explanation: Toate aceste organe poartă muguri, din care cresc plante identice genetic cu planta-mamă.
- id: bio-reproduction-03
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce organ se formează, în mod normal, zigotul uman?
  answer: în trompa uterină
  distractors:
    - { text: în corpul uterului, feedback: În uter se fixează embrionul după câteva zile. }
    - { text: în ovar, feedback: Gametul feminin părăsește ovarul înainte de fecundație. }
    - { text: în vagin, feedback: Din vagin spermatozoizii înaintează spre trompe. }
  explanation: Gameții se unesc în trompa uterină. Zigotul începe apoi să se dividă, în drum spre uter.
- id: bio-reproduction-04
  lessonId: bio-reproduction
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: La angiosperme, după fecundație, ovulul se transformă în {{1}}, iar ovarul se transformă în {{2}}.
  blanks:
    - { kind: text, value: sămânță, alternatives: [semințe, o sămânță] }
    - { kind: text, value: fruct, alternatives: [fructul, un fruct, fructe] }
  explanation: Ovulele se află în ovar, de aceea semințele angiospermelor sunt închise în fruct.
- id: bio-reproduction-05
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Din unirea căror structuri provine embrionul unei angiosperme?
  answer: o spermatie și oosfera
  distractors:
    - { text: o spermatie și nucleul secundar, feedback: Din această unire se dezvoltă endospermul. }
    - { text: două spermatii și oosfera, feedback: Oosfera se unește cu o singură spermatie. }
    - { text: polenul și stigmatul, feedback: Ajungerea polenului pe stigmat este polenizarea. }
  explanation: Spermatia (n) și oosfera (n) formează zigotul principal (2n), din care se dezvoltă embrionul.
- id: bio-reproduction-06
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un viticultor îngroapă o parte dintr-o coardă și o desprinde de planta-mamă abia după ce a prins rădăcini. Ce metodă folosește?
  answer: marcotajul
  distractors:
    - { text: butășirea, feedback: Butașul este desprins înainte de înrădăcinare. }
    - { text: altoirea, feedback: Altoirea îmbină părți din două plante. }
    - { text: despărțirea tufei, feedback: Aceasta presupune scoaterea și împărțirea plantei. }
  explanation: La marcotaj, ramura este hrănită de planta-mamă până când are rădăcini proprii.
- id: bio-reproduction-07
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste fructe este uscat și dehiscent?
  answer: păstaia de fasole
  distractors:
    - { text: cariopsa de grâu, feedback: 'Cariopsa este uscată, dar nu se deschide.' }
    - { text: drupa de cireș, feedback: Drupa este un fruct cărnos. }
    - { text: achena de păpădie, feedback: Achena rămâne închisă la maturitate. }
  explanation: Fructele dehiscente, precum păstaia și capsula, se deschid la maturitate și eliberează semințele.
- id: bio-reproduction-08
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care pereche sunt produse de bacterii ambele boli cu transmitere sexuală?
  answer: sifilisul și gonoreea
  distractors:
    - { text: sifilisul și candidoza, feedback: Candidoza este produsă de o ciupercă. }
    - { text: gonoreea și SIDA, feedback: SIDA este produsă de un virus. }
    - { text: candidoza și SIDA, feedback: 'Prima este o micoză, iar a doua este o viroză.' }
  explanation: Treponema și gonococul sunt bacterii, de aceea sifilisul și gonoreea se tratează cu antibiotice.
- id: bio-reproduction-09
  lessonId: bio-reproduction
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Prostata este glanda în care se formează spermatozoizii.
  answer: false
  explanation: Spermatozoizii se formează în tuburile seminifere ale testiculelor. Prostata este o glandă anexă, care produce o parte din lichidul spermatic.
- id: bio-reproduction-10
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce fac bolnavii de SIDA netratați infecții repetate?
  answer: HIV distruge celule cu rol în imunitate.
  distractors:
    - { text: HIV distruge globulele roșii., feedback: Ținta virusului sunt anumite globule albe. }
    - { text: HIV se transformă în bacterii., feedback: Un virus nu poate deveni o celulă. }
    - { text: HIV blochează coagularea sângelui., feedback: O coagulare deficitară produce sângerări. }
  explanation: HIV infectează limfocite care coordonează apărarea. Fără ele, chiar și microbii obișnuiți pot produce boli grave.
- id: bio-reproduction-11
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Celulele din frunza orezului au 24 de cromozomi. Câți cromozomi are zigotul accesoriu al acestei plante?
  answer: '36'
  distractors:
    - { text: '24', feedback: Atâția are zigotul principal. }
    - { text: '12', feedback: Atâția are un gamet. }
    - { text: '72', feedback: Ai triplat numărul diploid în locul celui haploid. }
  explanation: Din $2n=24$ rezultă $n=12$. Zigotul accesoriu este triploid, deci are $3n=36$ de cromozomi.
- id: bio-reproduction-12
  lessonId: bio-reproduction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce se păstrează însușirile unui soi de măr prin altoire, dar de obicei nu și prin semințe?
  answer: Altoiul crește prin mitoze și își păstrează genele.
  distractors:
    - { text: Altoiul preia toate genele portaltoiului., feedback: Portaltoiul îi furnizează altoiului seva brută. }
    - { text: Altoiul crește prin meioze repetate., feedback: Meioza nu asigură creșterea. }
    - { text: Semințele au numai gene de la polenizator., feedback: Embrionul primește gene de la ambii părinți. }
  explanation: Înmulțirea vegetativă păstrează genotipul. Semințele apar după meioză și fecundație, care creează combinații noi de gene.
- id: bio-reproduction-13
  lessonId: bio-reproduction
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „De la floare la sămânță”. Construiește un text coerent, de cel mult trei-patru fraze, în care să folosești corect și în corelație aceste șase noțiuni:
    **polenizare, tub polinic, oosferă, nucleu secundar, embrion, endosperm**.
  rubric:
    - { requirement: 'Prezintă polenizarea și rolul tubului polinic (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Leagă fecundarea oosferei de formarea embrionului (câte 1 punct pentru fiecare noțiune).', maxPoints: 2 }
    - { requirement: 'Leagă fecundarea nucleului secundar de formarea endospermului (câte 1 punct pentru fiecare noțiune).', maxPoints: 2 }
    - { requirement: 'Textul este coerent, are cel mult patru fraze și leagă corect noțiunile.', maxPoints: 4 }
  modelAnswer: Prin **polenizare**, polenul ajunge pe stigmat, unde formează un **tub polinic** care conduce două spermatii la sacul embrionar. Una se unește cu **oosfera**, iar din zigotul diploid se dezvoltă **embrionul**. Cealaltă se unește cu **nucleul secundar**, iar din zigotul triploid se formează **endospermul**, rezerva de hrană a seminței.
  explanation: Prezintă evenimentele în ordinea în care au loc și tratează separat cele două fecundații.

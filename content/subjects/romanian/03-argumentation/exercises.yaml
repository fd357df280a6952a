- id: ro-argumentation-01
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce conector introduce concluzia unui text argumentativ?
  answer: prin urmare
  distractors:
    - text: de pildă
      feedback: Acest conector introduce un exemplu.
    - text: în schimb
      feedback: Acest conector exprimă opoziția.
    - text: în plus
      feedback: Acest conector adaugă o idee.
  explanation: „Prin urmare” și „așadar” arată că ideea decurge din ceea ce ai demonstrat.
- id: ro-argumentation-02
  lessonId: ro-argumentation
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Textul argumentativ de la Subiectul I B trebuie să aibă minimum {{1}} de cuvinte.
  blanks:
    - { kind: number, value: '150' }
  explanation: Pragul este de 150 de cuvinte. Nu există o limită superioară.
- id: ro-argumentation-03
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Trebuie să argumentezi dacă prietenii influențează alegerea profesiei. Care enunț formulează o opinie adecvată?
  answer: Consider că prietenii cântăresc mult în alegerea profesiei.
  distractors:
    - text: Consider că prietenia este cel mai frumos sentiment.
      feedback: Enunțul pierde legătura cu alegerea profesiei.
    - text: Mulți se întreabă dacă prietenii ne aleg profesia.
      feedback: Enunțul anunță problema, fără să ia o poziție.
    - text: Prietenul meu și-a ales profesia de arhitect.
      feedback: Acesta este un fapt particular, nu o opinie.
  explanation: Opinia ia o poziție clară și păstrează ambii termeni ai problemei, prietenii și profesia.
- id: ro-argumentation-04
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț este un argument pentru opinia „Lectura este folositoare”?
  answer: Cărțile ne ajută să înțelegem trăirile altora.
  distractors:
    - text: Vara trecută am citit trei romane de aventuri.
      feedback: Acesta este un fapt personal, nu un motiv general.
    - text: Cititul este, fără îndoială, o activitate utilă.
      feedback: Enunțul repetă opinia cu sinonime.
    - text: Bibliotecile ar trebui să fie deschise duminica.
      feedback: Aceasta este o propunere, nu o justificare.
  explanation: Argumentul răspunde la întrebarea „de ce?” și aduce o idee nouă față de opinie.
- id: ro-argumentation-05
  lessonId: ro-argumentation
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare conector argumentativ cu relația pe care o exprimă.
  pairs:
    - { left: întrucât, right: cauză }
    - { left: cu toate că, right: concesie }
    - { left: de asemenea, right: adăugare }
    - { left: bunăoară, right: exemplificare }
  explanation: Conectorul se alege după legătura logică dintre idei. „Bunăoară” este sinonim cu „de exemplu”.
- id: ro-argumentation-06
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În argumentare copiezi un citat potrivit din textul dat, dar nu îl comentezi. Cât primești pentru valorificarea textului?
  answer: 1 punct din 3
  distractors:
    - text: 3 puncte din 3
      feedback: Punctajul maxim cere legarea exemplului de argument.
    - text: 2 puncte din 3
      feedback: Baremul nu are aici o treaptă de 2 puncte.
    - text: 0 puncte din 3
      feedback: Simpla citare este totuși punctată.
  explanation: Pentru toate cele 3 puncte, arată ce dovedește secvența aleasă.
- id: ro-argumentation-07
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce conector completează logic enunțul „… este uneori obositor și ne răpește din timp, voluntariatul merită încercat”?
  answer: Deși
  distractors:
    - text: Deoarece
      feedback: Oboseala este un obstacol, nu motivul recomandării.
    - text: Așadar
      feedback: Prima parte a frazei nu este o concluzie.
    - text: De pildă
      feedback: Prima parte a frazei nu exemplifică nimic.
  explanation: Concesia admite un obstacol care nu anulează afirmația principală.
- id: ro-argumentation-08
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț valorifică experiența culturală pentru ideea că lăcomia distruge familia?
  answer: În „Moara cu noroc”, setea de bani îl înstrăinează pe Ghiță de Ana.
  distractors:
    - text: În multe cărți și filme se vorbește despre bani și familie.
      feedback: Trimiterea este vagă și nu numește niciun caz.
    - text: Doi veri ai mei nu-și mai vorbesc din cauza unei moșteniri.
      feedback: Exemplul este bun, dar ține de experiența personală.
    - text: „Moara cu noroc” este o nuvelă realistă scrisă de Slavici.
      feedback: Informația nu este legată de argument.
  explanation: Un exemplu cultural numește opera și situația care susține ideea.
- id: ro-argumentation-09
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ai arătat că o călătorie aduce cunoștințe și dezvoltă toleranța. Ce concluzie este potrivită?
  answer: Așadar, călătoriile ne formează mintea și caracterul.
  distractors:
    - text: Așadar, călătoriile sprijină și economia zonelor vizitate.
      feedback: Concluzia introduce un argument nou.
    - text: Așadar, călătoriile nu ne schimbă chiar atât de mult.
      feedback: Concluzia contrazice demonstrația.
    - text: Așadar, numai cine călătorește poate fi educat.
      feedback: Concluzia afirmă mai mult decât ai dovedit.
  explanation: Concluzia adună cele două argumente, fără să le contrazică sau să le exagereze.
- id: ro-argumentation-10
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Primul tău argument în favoarea sportului este că menține sănătatea. Care poate fi al doilea argument?
  answer: Sportul ne învață să cooperăm.
  distractors:
    - text: Sportul ne ferește de boli.
      feedback: Este primul argument, spus cu alte cuvinte.
    - text: Sportul poate provoca accidentări.
      feedback: Acesta este un contraargument.
    - text: Sportul meu preferat este înotul.
      feedback: O preferință nu justifică opinia.
  explanation: Al doilea argument susține aceeași opinie din alt unghi, aici cel al relațiilor cu ceilalți.
- id: ro-argumentation-11
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un text argumentativ are două exemple personale și nicio trimitere la textul dat. În rest, este fără cusur. Câte puncte primește din 20?
  answer: '17'
  distractors:
    - text: '19'
      feedback: Un punct valorează experiența personală; textul valorează trei.
    - text: '20'
      feedback: Al doilea exemplu personal nu înlocuiește valorificarea textului.
    - text: '14'
      feedback: Cele 6 puncte de redactare nu se pierd din acest motiv.
  explanation: Se pierd cele 3 puncte pentru valorificarea textului.
- id: ro-argumentation-12
  lessonId: ro-argumentation
  type: structured
  difficulty: 3
  points: 20
  prompt: |-
    > [!SOURCE]
    > Primul număr al revistei școlare am vrut să-l fac singur. După o lună aveam patru pagini și niciun chef. Atunci au venit Irina, care desena, și Pavel, căruia nu-i scăpa nicio virgulă. Ne-am certat pentru fiecare titlu, dar în două săptămâni revista era gata, mai bună decât o visasem.

    Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă munca în echipă favorizează sau nu reușita, raportându-te atât la textul dat, cât și la experiența personală sau culturală.
  rubric:
    - { requirement: Formulezi o opinie față de problema dată., maxPoints: 1 }
    - requirement: Enunți două argumente adecvate opiniei.
      maxPoints: 4
      levels:
        - { points: 4, description: Două argumente distincte }
        - { points: 2, description: Un singur argument }
    - requirement: Dezvolți primul argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Dezvolți al doilea argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Valorifici textul dat.
      maxPoints: 3
      levels:
        - { points: 3, description: Exemplul din text este legat de argument }
        - { points: 1, description: Simplă citare }
    - { requirement: Te raportezi la experiența personală sau culturală., maxPoints: 1 }
    - { requirement: Formulezi o concluzie pertinentă., maxPoints: 1 }
    - requirement: Folosești corect conectorii.
      maxPoints: 2
      levels:
        - { points: 2, description: Utilizare adecvată }
        - { points: 1, description: Utilizare parțial adecvată }
    - { requirement: Respecți normele limbii literare (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Respecți ortografia și punctuația (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1 }
    - { requirement: Scrii minimum 150 de cuvinte pe tema dată., maxPoints: 1, minWordCount: 150 }
  modelAnswer: |-
    Consider că munca în echipă favorizează reușita, mai ales atunci când scopul urmărit cere timp și priceperi diferite.

    În primul rând, într-o echipă calitățile oamenilor se completează. Nimeni nu se pricepe la toate, iar împărțirea sarcinilor îi permite fiecăruia să facă ceea ce știe mai bine. De exemplu, autorul textului dat scrie singur numai patru pagini într-o lună, dar termină revista în două săptămâni alături de Irina și de Pavel. Talentul ei la desen și atenția lui la detalii explică de ce rezultatul întrece așteptările inițiale.

    În al doilea rând, grupul ne susține motivația, deoarece ne simțim răspunzători față de ceilalți. Un om singur renunță ușor când obosește, pe când încurajările colegilor îl ajută să continue. Am trăit acest lucru pregătind un spectacol cu trupa liceului. Deși am vrut să mă retrag după câteva repetiții nereușite, gândul că prietenii se bazau pe mine m-a făcut să rămân până la premieră. Aplauzele din acea seară mi-au arătat că sprijinul celorlalți mă dusese mai departe decât aș fi ajuns singur.

    Așadar, munca în echipă sporește șansele de reușită, întrucât reunește talente diferite și ne dă puterea de a duce lucrurile la capăt.
  explanation: Fiecare paragraf din cuprins are un motiv, o explicație și un exemplu. Opinia contrară poate primi același punctaj dacă este susținută la fel de bine.

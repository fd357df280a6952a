- id: soc-problems-01
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Când devine o situație problemă socială?
  answer: când afectează mulți oameni și este socotită nedorită
  distractors:
    - text: când produce un necaz unei singure familii
      feedback: Acesta rămâne un necaz personal.
    - text: numai când este pedepsită de legea penală
      feedback: Sărăcia este o problemă socială, fără să fie infracțiune.
    - text: când este răspândită, chiar dacă este dorită
      feedback: Răspândirea singură nu ajunge.
  explanation: O problemă socială reunește o situație obiectivă și recunoașterea ei publică.
- id: soc-problems-02
  lessonId: soc-problems
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază calea de rezolvare a unui conflict social cu descrierea ei.
  pairs:
    - { left: negocierea, right: părțile discută fără un terț }
    - { left: medierea, right: 'un terț ajută, fără să decidă' }
    - { left: arbitrajul, right: un terț ia hotărârea }
  explanation: Cele trei căi se deosebesc prin prezența și prin puterea unui terț.
- id: soc-problems-03
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un angajator respinge o candidată competentă numai din cauza etniei ei. Ce reprezintă această faptă?
  answer: o discriminare directă
  distractors:
    - text: o discriminare indirectă
      feedback: Etnia este chiar criteriul, nu efectul unei reguli neutre.
    - text: o simplă prejudecată
      feedback: Atitudinea s-a transformat deja în faptă.
    - text: o acțiune afirmativă
      feedback: Acțiunea afirmativă sprijină un grup defavorizat.
  explanation: Tratamentul inegal întemeiat chiar pe apartenența la un grup este discriminare directă.
- id: soc-problems-04
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce urmărește o universitate care rezervă locuri tinerilor dintr-o categorie defavorizată?
  answer: apropierea șanselor, prin discriminare pozitivă
  distractors:
    - text: separarea grupurilor, prin segregare școlară
      feedback: Tinerii vor învăța împreună cu ceilalți.
    - text: favorizarea rudelor, printr-o formă de nepotism
      feedback: Criteriul este public și nu ține de rudenie.
    - text: ștergerea identității, prin asimilare culturală
      feedback: Nimănui nu i se cere să renunțe la cultura sa.
  explanation: Discriminarea pozitivă compensează dezavantaje pe care persoanele nu le-au ales.
- id: soc-problems-05
  lessonId: soc-problems
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O conduită poate fi deviantă fără să fie infracțiune.
  answer: true
  explanation: Devianța încalcă orice fel de normă socială, pe când infracțiunea încalcă legea penală.
- id: soc-problems-06
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un om fără funcție publică cere bani ca să convingă un cunoscut din primărie să elibereze o autorizație. Ce formă de corupție este?
  answer: trafic de influență
  distractors:
    - text: luare de mită
      feedback: Mita ar fi cerută de cel care are atribuția de serviciu.
    - text: nepotism
      feedback: Nu este favorizată o rudă.
    - text: deturnare de fonduri
      feedback: Nu se schimbă destinația unor bani publici.
  explanation: În traficul de influență, cineva cere foloase pentru a interveni pe lângă un funcționar.
- id: soc-problems-07
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O familie are hrană și locuință, dar nu și-a permis niciodată lucrurile obișnuite pentru majoritatea din țara sa. În ce situație se află?
  answer: sărăcie relativă
  distractors:
    - text: sărăcie absolută
      feedback: Nevoile de bază îi sunt acoperite.
    - text: mobilitate descendentă
      feedback: Ea nu a coborât de pe o poziție mai bună.
    - text: anomie socială
      feedback: Anomia privește normele, nu resursele.
  explanation: Sărăcia relativă se stabilește prin comparație cu nivelul de trai obișnuit al societății.
- id: soc-problems-08
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este o cauză structurală a sărăciei?
  answer: dispariția industriei dintr-o întreagă regiune
  distractors:
    - text: îmbolnăvirea gravă a unei persoane
      feedback: Aceasta este o cauză individuală.
    - text: cheltuirea nechibzuită a unui salariu
      feedback: Aceasta ține de conduita unei persoane.
    - text: refuzul cuiva de a învăța o meserie
      feedback: Aceasta este o alegere individuală.
  explanation: Cauzele structurale țin de organizarea economiei și a societății.
- id: soc-problems-09
  lessonId: soc-problems
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Durkheim numește {{1}} starea de slăbire a normelor din perioadele de schimbare socială bruscă.
  blanks:
    - { kind: text, value: anomie, alternatives: [anomia, anomie socială] }
  explanation: În anomie, regulile vechi nu mai au autoritate, iar cele noi nu s-au impus încă.
- id: soc-problems-10
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După o grevă, o fabrică adoptă reguli mai bune de protecție a muncii. Ce arată cazul despre conflictul social?
  answer: Poate produce schimbări utile.
  distractors:
    - text: Are numai urmări distructive.
      feedback: Aici a dus la condiții mai bune.
    - text: Presupune întotdeauna violență.
      feedback: Greva este o formă pașnică de conflict.
    - text: Apare doar între grupuri etnice.
      feedback: Acesta este un conflict de muncă.
  explanation: Conflictul poate scoate la iveală o nedreptate și poate grăbi îndreptarea ei.
- id: soc-problems-11
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un tânăr vrea bogăția prețuită de societate, nu are acces la studii sau la o slujbă bună și recurge la fraudă. Ce explicație a devianței se potrivește?
  answer: ruptura dintre scopuri și mijloace
  distractors:
    - text: asumarea unei etichete puse de alții
      feedback: Nimeni nu l-a tratat înainte drept infractor.
    - text: învățarea într-un grup de infractori
      feedback: Nu este menționat un asemenea grup.
    - text: respingerea scopurilor societății
      feedback: El acceptă scopul, dar schimbă mijloacele.
  explanation: După Merton, devianța apare când scopurile prețuite nu pot fi atinse pe căi legitime.
- id: soc-problems-12
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pentru un post de contabil se cere tuturor o înălțime de cel puțin 1,80 m. De ce este regula o discriminare indirectă a femeilor?
  answer: Pare neutră, dar le dezavantajează fără temei.
  distractors:
    - text: Le interzice în mod explicit să candideze.
      feedback: O interdicție explicită ar fi discriminare directă.
    - text: Le acordă un sprijin pe care bărbații nu îl au.
      feedback: Un sprijin ar fi o acțiune afirmativă.
    - text: Orice condiție de angajare este discriminatorie.
      feedback: Condițiile necesare muncii sunt justificate.
  explanation: Înălțimea nu are legătură cu munca și exclude mult mai multe femei decât bărbați.
- id: soc-problems-13
  lessonId: soc-problems
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > După închiderea minei, multe familii dintr-un oraș nu își mai pot cumpăra hrana. Furturile s-au înmulțit, iar unii funcționari cer bani ca să aprobe dosarele de ajutor.

    Numește trei probleme sociale din text, explică legătura dintre două dintre ele și propune o măsură, arătând asupra cărei cauze acționează.
  rubric:
    - requirement: Numește trei probleme, de exemplu sărăcia, infracționalitatea și corupția (câte 1 punct).
      maxPoints: 3
    - requirement: Afirmă o legătură între două probleme (2 puncte) și îi arată mecanismul (2 puncte).
      maxPoints: 4
    - requirement: Propune o măsură (1 punct) și o leagă de o cauză (2 puncte).
      maxPoints: 3
  modelAnswer: |-
    Textul prezintă **sărăcia**, **infracționalitatea** și **corupția**. Corupția adâncește sărăcia: familiile cele mai lipsite nu pot plăti mita și rămân tocmai ele fără ajutor.

    O măsură ar fi recalificarea foștilor mineri pentru meserii căutate. Ea acționează asupra șomajului, care este cauza pierderii veniturilor.
  explanation: O explicație arată pașii prin care un fenomen îl produce sau îl agravează pe celălalt.
- id: soc-problems-14
  lessonId: soc-problems
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare formă de intoleranță cu descrierea ei.
  pairs:
    - { left: xenofobia, right: ostilitate față de străini }
    - { left: misoginismul, right: dispreț față de femei }
    - { left: rasismul, right: ierarhizarea oamenilor după culoarea pielii }
  explanation: Toate judecă persoana după grupul din care face parte. Diferă criteriul după care este ales grupul.
- id: soc-problems-15
  lessonId: soc-problems
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un director respinge cea mai bine pregătită candidată, spunând că femeile nu pot conduce o echipă. Cum se încadrează fapta?
  answer: discriminare negativă, întemeiată pe sexism
  distractors:
    - text: discriminare pozitivă, întemeiată pe sexism
      feedback: Discriminarea pozitivă sprijină o categorie defavorizată.
    - text: discriminare negativă, întemeiată pe xenofobie
      feedback: Motivul invocat este sexul, nu originea străină.
    - text: simplă prejudecată, rămasă fără urmări practice
      feedback: Directorul a acționat, iar candidata a pierdut postul.
  explanation: O prejudecată legată de sex s-a transformat într-un tratament care dezavantajează nejustificat.
- id: soc-problems-16
  lessonId: soc-problems
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cineva poate avea atitudini xenofobe fără să fi comis un act de discriminare.
  answer: true
  explanation: Xenofobia este o atitudine. Ea duce la discriminare atunci când se transformă într-un tratament inegal.

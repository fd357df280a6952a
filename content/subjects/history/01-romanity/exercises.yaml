- id: hist-romanity-01
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce componentă a dat limbii române structura gramaticală și vocabularul de bază?
  answer: stratul latin
  distractors:
    - text: substratul daco-moesic
      feedback: Din substrat provine un număr restrâns de cuvinte.
    - text: adstratul slav
      feedback: Influența slavă nu a schimbat caracterul romanic al limbii.
    - text: influența greacă
      feedback: Din greacă provin doar împrumuturi.
  explanation: Româna este o limbă romanică fiindcă gramatica și cuvintele ei esențiale sunt moștenite din latină.

- id: hist-romanity-02
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce istoric a publicat în 1884 o lucrare consacrată combaterii lui Robert Roesler?
  answer: A. D. Xenopol
  distractors:
    - text: Petru Maior
      feedback: El a murit cu o jumătate de secol înaintea cărții lui Roesler.
    - text: Vasile Pârvan
      feedback: El și-a scris opera în secolul al XX-lea.
    - text: Mihail Roller
      feedback: El a dirijat istoriografia stalinistă.
  explanation: În „Teoria lui Roesler”, Xenopol susține continuitatea cu argumente istorice, lingvistice și toponimice.

- id: hist-romanity-03
  lessonId: hist-romanity
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Dacia a devenit provincie romană sub împăratul {{1}}, iar armata și administrația au fost retrase de împăratul {{2}}.
  blanks:
    - kind: text
      value: Traian
      alternatives:
        - Traianus
    - kind: text
      value: Aurelian
      alternatives:
        - Aurelianus
  explanation: Traian a cucerit Dacia în 106, iar retragerea aureliană a avut loc în anii 271–275.

- id: hist-romanity-04
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este teza centrală a teoriei imigraționiste?
  answer: Românii s-au format la sudul Dunării.
  distractors:
    - text: Româna este o limbă de origine slavă.
      feedback: Roesler contesta continuitatea, nu latinitatea limbii.
    - text: Românii se trag numai din dacii liberi.
      feedback: Imigraționiștii susțineau dispariția dacilor.
    - text: Maghiarii i-au găsit pe români în Ardeal.
      feedback: Tocmai această idee este respinsă de teorie.
  explanation: Potrivit teoriei, românii ar fi venit la nordul Dunării după așezarea maghiarilor în Transilvania.

- id: hist-romanity-05
  lessonId: hist-romanity
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare autor cu lucrarea în care discută originea românilor.
  pairs:
    - left: Nicolaus Olahus
      right: „Hungaria”
    - left: Miron Costin
      right: „De neamul moldovenilor”
    - left: Dimitrie Cantemir
      right: „Hronicul vechimei a romano-moldo-vlahilor”
    - left: Robert Roesler
      right: „Studii românești”
  explanation: Olahus scrie în secolul al XVI-lea, Costin în al XVII-lea, Cantemir în al XVIII-lea, iar Roesler în al XIX-lea.

- id: hist-romanity-06
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce devine originea românilor o problemă politică în secolul al XVIII-lea?
  answer: Românii ardeleni cer drepturi în numele vechimii lor.
  distractors:
    - text: Se instaurează regimul dualist austro-ungar.
      feedback: Dualismul datează din 1867.
    - text: Principatele cer puterilor garante unirea.
      feedback: Aceasta se întâmplă după 1856.
    - text: Umaniștii descoperă latinitatea limbii române.
      feedback: Umaniștii o observaseră încă din secolul al XV-lea.
  explanation: Când vechimea a devenit un argument pentru egalitate, apărătorii privilegiilor au început să o conteste.

- id: hist-romanity-07
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce exagerare apare în scrierile Școlii Ardelene?
  answer: originea pur romană a românilor
  distractors:
    - text: originea pur dacică a românilor
      feedback: Cărturarii ardeleni minimalizau rolul dacilor.
    - text: rolul hotărâtor al slavilor
      feedback: Aceasta este o teză din perioada stalinistă.
    - text: venirea târzie a românilor în Ardeal
      feedback: Aceasta este teza adversarilor ei.
  explanation: Dorind să dovedească noblețea originii, Școala Ardeleană a înlăturat aproape cu totul componenta dacică.

- id: hist-romanity-08
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Umaniștii italieni citeau autori antici și călătoreau mult. Asemănarea graiului valahilor cu latina i-a condus la ideea că aceștia se trag din coloniștii romani. Unii învățați erau clerici, alții slujeau în cancelarii.

    Pe ce s-a întemeiat, potrivit sursei, concluzia umaniștilor?
  answer: pe un argument lingvistic
  distractors:
    - text: pe un argument arheologic
      feedback: Sursa nu amintește ruine sau obiecte.
    - text: pe un argument religios
      feedback: Faptul că unii erau clerici nu este prezentat drept cauză.
    - text: pe un argument juridic
      feedback: Cancelariile sunt doar locul în care slujeau.
  explanation: Verbul „i-a condus” leagă asemănarea limbilor de concluzia despre origine.

- id: hist-romanity-09
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce urmărea istoriografia condusă de Mihail Roller prin exagerarea rolului slavilor?
  answer: să justifice apropierea de URSS
  distractors:
    - text: să susțină cultul lui Ceaușescu
      feedback: Acest cult este ulterior și a exaltat trecutul dacic.
    - text: să combată dualismul austro-ungar
      feedback: Austro-Ungaria dispăruse în 1918.
    - text: să apropie țara de Occident
      feedback: Regimul voia să slăbească legăturile cu Occidentul latin.
  explanation: În anii stalinismului, trecutul a fost rescris potrivit intereselor sovietice.

- id: hist-romanity-10
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce afirmație combat istoricii români invocând donariul de la Biertan, obiect creștin din secolul al IV-lea, cu inscripție latină?
  answer: Toți latinofonii au părăsit Dacia sub Aurelian.
  distractors:
    - text: Dacii au pierit în războaiele cu Traian.
      feedback: Inscripția latină nu arată originea dacică a donatorului.
    - text: Româna are cuvinte comune cu albaneza.
      feedback: Obiectul nu oferă informații despre aceste cuvinte.
    - text: Slavii au influențat limba română.
      feedback: Obiectul este anterior așezării slavilor.
  explanation: Găsit în Transilvania și datat după retragerea aureliană, donariul este interpretat ca urmă a unei populații creștine latinofone.

- id: hist-romanity-11
  lessonId: hist-romanity
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În ce ordine au scris acești autori despre originea românilor?
  answer: Piccolomini, Costin, Sulzer, Xenopol
  distractors:
    - text: Costin, Piccolomini, Sulzer, Xenopol
      feedback: Piccolomini îl precedă pe Costin cu două secole.
    - text: Piccolomini, Sulzer, Costin, Xenopol
      feedback: Costin scrie cu un secol înaintea lui Sulzer.
    - text: Piccolomini, Costin, Xenopol, Sulzer
      feedback: Xenopol scrie la un secol după Sulzer.
  explanation: Cei patru aparțin, pe rând, secolelor XV, XVII, XVIII și XIX.

- id: hist-romanity-12
  lessonId: hist-romanity
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    > [!SOURCE]
    > În 1871, Robert Roesler a publicat la Leipzig „Studii românești”. El susținea că Dacia fusese părăsită de întreaga populație romanizată și că românii se formaseră la sudul Dunării. Cartea a fost folosită de politicienii care respingeau revendicările românilor din Transilvania.
    >
    > Răspunsul a venit de la Iași, în 1884. A. D. Xenopol a confruntat fiecare afirmație a adversarului cu izvoarele scrise. El a cercetat și numele de ape și de munți, în care a văzut dovada unei locuiri neîntrerupte.

    Rezolvă cerințele, ca la Subiectul al II-lea.

    1. Numește lucrarea precizată în sursă.
    2. Precizează secolul în care are loc disputa.
    3. Menționează istoricul român și orașul din care vine răspunsul său.
    4. Menționează, din sursă, două idei ale lui Roesler.
    5. Formulează, pe baza sursei, un punct de vedere despre metoda istoricului român, susținându-l cu două informații din sursă.
    6. Argumentează, printr-un fapt istoric relevant, că romanitatea i-a preocupat pe cărturarii români înainte de 1800.
  rubric:
    - requirement: Numești lucrarea „Studii românești”.
      maxPoints: 2
    - requirement: Precizezi secolul al XIX-lea.
      maxPoints: 2
    - requirement: Îl menționezi pe A. D. Xenopol și orașul Iași.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi părăsirea Daciei și formarea românilor la sudul Dunării.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Formulezi un punct de vedere despre metoda lui Xenopol.
      maxPoints: 4
    - requirement: Selectezi două informații care susțin punctul de vedere.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Argumentezi printr-un fapt anterior anului 1800, cu conectori de cauzalitate și de concluzie.
      maxPoints: 4
  modelAnswer: |-
    1. Lucrarea este „Studii românești”.
    2. Disputa are loc în secolul al XIX-lea.
    3. Istoricul este A. D. Xenopol, iar răspunsul său vine de la Iași.
    4. Roesler susținea că întreaga populație romanizată părăsise Dacia și că românii se formaseră la sudul Dunării.
    5. Xenopol a folosit o metodă științifică, întemeiată pe dovezi variate. El „a confruntat fiecare afirmație a adversarului cu izvoarele scrise” și „a cercetat și numele de ape și de munți”.
    6. Romanitatea i-a preocupat pe cărturarii români înainte de 1800, deoarece în secolul al XVII-lea Miron Costin a scris „De neamul moldovenilor”, unde a demonstrat originea romană prin limbă și obiceiuri. Așadar, ideea făcea deja parte din cultura română.
  explanation: Punctul de vedere este o apreciere formulată de tine. Cele două citate îl susțin, dar nu îl înlocuiesc.

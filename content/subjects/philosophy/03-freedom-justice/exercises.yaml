- id: philo-freedom-01
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce susține determinismul despre deciziile omului?
  answer: Decurg în mod necesar din cauze anterioare.
  distractors:
    - text: Apar la întâmplare, fără să aibă vreo cauză.
      feedback: Determinismul neagă existența evenimentelor fără cauză.
    - text: Sunt luate de o voință independentă de cauze.
      feedback: Tocmai această independență este respinsă de determinist.
    - text: Nu au niciun efect asupra viitorului.
      feedback: Ai confundat determinismul cu fatalismul.
  explanation: Pentru determinist, deciziile sunt verigi ale lanțului cauzal. Ele au cauze și produc, la rândul lor, efecte.
- id: philo-freedom-02
  lessonId: philo-freedom
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare filosof cu ideea sa despre libertate.
  pairs:
    - { left: Sartre, right: omul este condamnat să fie liber }
    - { left: Mill, right: doar vătămarea altora justifică o constrângere }
    - { left: Berlin, right: libertatea are un sens negativ și unul pozitiv }
    - { left: Rousseau, right: cetățeanul liber ascultă de legea pe care și-a dat-o }
  explanation: Sartre descrie libertatea ca pe o condiție a existenței. Mill, Berlin și Rousseau discută libertatea social-politică.
- id: philo-freedom-03
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce depinde cu adevărat de noi, potrivit lui Epictet?
  answer: Judecățile noastre
  distractors:
    - text: Sănătatea trupului nostru
      feedback: Trupul se poate îmbolnăvi împotriva voinței noastre.
    - text: Reputația noastră
      feedback: Reputația depinde de părerea altora.
    - text: Averea noastră
      feedback: Averea ne poate fi luată oricând.
  explanation: Libertatea stoică este interioară. Nu stăpânim întâmplările, ci felul în care le judecăm.
- id: philo-freedom-04
  lessonId: philo-freedom
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: La Isaiah Berlin, absența amestecului altora în acțiunile tale se numește libertate {{1}}.
  blanks:
    - { kind: text, value: negativă }
  explanation: Libertatea negativă se definește prin lipsa constrângerii, iar cea pozitivă, prin faptul de a fi propriul stăpân.
- id: philo-freedom-05
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În care caz ar socoti Mill legitimă constrângerea unui adult?
  answer: Conduce beat pe un drum public.
  distractors:
    - text: Mănâncă zilnic prea multe dulciuri.
      feedback: Propriul bine justifică sfatul, nu constrângerea.
    - text: Susține o teorie respinsă de majoritate.
      feedback: Mill apără și exprimarea opiniilor nepopulare.
    - text: Se îmbracă neobișnuit.
      feedback: Simpla dezaprobare a celorlalți nu este o vătămare.
  explanation: Constrângerea este legitimă numai pentru a preveni vătămarea altora, iar șoferul beat îi pune în pericol.
- id: philo-freedom-06
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care replică ilustrează reaua-credință, în sensul lui Sartre?
  answer: „Funcția mea a decis pentru mine, eu n-am avut de ales.”
  distractors:
    - text: „Am mințit cu bună știință și răspund pentru asta.”
      feedback: Vorbitorul i-a mințit pe alții, dar nu își ascunde propria libertate.
    - text: „Mă neliniștește că hotărârea depinde doar de mine.”
      feedback: Aceasta este angoasa, adică tocmai conștiința libertății.
    - text: „Am cerut un sfat, dar alegerea a fost a mea.”
      feedback: Vorbitorul își asumă alegerea.
  explanation: Reaua-credință este autoamăgirea prin care îți negi libertatea, ca să scapi de răspundere.
- id: philo-freedom-07
  lessonId: philo-freedom
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: După Sartre, cine refuză să aleagă scapă de responsabilitate.
  answer: false
  explanation: Refuzul de a alege este tot o alegere, pentru ale cărei urmări răspunzi.
- id: philo-freedom-08
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cum explică Spinoza credința oamenilor că voința lor este liberă?
  answer: Își cunosc dorințele, dar nu și cauzele lor.
  distractors:
    - text: Au înțeles pe deplin ordinea necesară a naturii.
      feedback: Această înțelegere risipește iluzia, nu o produce.
    - text: Sufletul lor nu se supune legilor naturii.
      feedback: Pentru Spinoza, omul este o parte a naturii.
    - text: Legile statului le garantează drepturile.
      feedback: Ai trecut de la libertatea voinței la cea politică.
  explanation: Necunoscând cauzele care îi determină, oamenii își închipuie că deciziile lor nu au cauze.
- id: philo-freedom-09
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cine este responsabil moral pentru spargerea unei vitrine?
  answer: Un adult care o lovește ca să câștige un pariu
  distractors:
    - text: Un trecător care este îmbrâncit în ea pe neașteptate
      feedback: Mișcarea i-a fost impusă din afară.
    - text: Un client care leșină din senin și cade peste ea
      feedback: Leșinul nu este o acțiune aleasă.
    - text: Un copil de un an care aruncă o jucărie
      feedback: Copilul nu are încă discernământ.
  explanation: Responsabilitatea morală cere ca fapta să fie liberă și făcută în cunoștință de cauză.
- id: philo-freedom-10
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De unde provine răul moral, potrivit lui Augustin?
  answer: Din folosirea greșită a voinței libere
  distractors:
    - text: Din porunca dată omului de Dumnezeu
      feedback: Pentru Augustin, Dumnezeu nu este autorul răului.
    - text: Din influența astrelor asupra caracterului
      feedback: Un destin scris în stele ar înlătura vina omului.
    - text: Din apariția proprietății private
      feedback: Această explicație îi aparține lui Rousseau.
  explanation: Voința liberă este un bine, dar omul o poate folosi rău. De aceea el poartă răspunderea.
- id: philo-freedom-11
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: De ce nu trebuie interzisă, după Mill, nici măcar o opinie falsă?
  answer: Combaterea ei ne face să înțelegem mai bine adevărul.
  distractors:
    - text: Între adevăr și fals nu există nicio deosebire.
      feedback: Mill nu este relativist; el apără discuția de dragul adevărului.
    - text: Opiniile nu influențează niciodată faptele.
      feedback: Mill recunoaște că opiniile au urmări practice.
    - text: Ea devine adevărată dacă o adoptă majoritatea.
      feedback: Numărul susținătorilor nu face o opinie adevărată.
  explanation: Un adevăr care nu este niciodată contestat ajunge o dogmă, ale cărei temeiuri se uită.
- id: philo-freedom-12
  lessonId: philo-freedom
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un monarh nu se amestecă în viața supușilor, dar nu îi lasă să ia parte la nicio decizie politică. Cum descrii situația lor în termenii lui Berlin?
  answer: Au libertate negativă, dar nu se autoguvernează.
  distractors:
    - text: Au libertate pozitivă, dar nu au o sferă privată.
      feedback: Ai inversat conceptele, căci sfera privată le este respectată.
    - text: Nu au libertate negativă, fiindcă nu pot vota.
      feedback: Votul ține de întrebarea cine conduce, deci de sensul pozitiv.
    - text: Se autoguvernează, fiindcă sunt lăsați în pace.
      feedback: A fi lăsat în pace nu înseamnă a lua parte la guvernare.
  explanation: Cât ești lăsat să faci și cine te conduce sunt întrebări diferite, deci cele două libertăți se pot despărți.
- id: philo-justice-01
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Când este dreaptă cetatea, potrivit lui Platon?
  answer: Când fiecare își îndeplinește rolul potrivit firii sale
  distractors:
    - text: Când toți cetățenii conduc pe rând, prin tragere la sorți
      feedback: Platon încredințează conducerea filosofilor.
    - text: Când averile sunt împărțite tuturor în părți egale
      feedback: La Platon, dreptatea este ordine, nu egalitate a averilor.
    - text: Când legile servesc interesul celui mai puternic
      feedback: Această teză este combătută în _Republica_.
  explanation: Dreptatea este armonia în care conducătorii, paznicii și producătorii își fac fiecare propria lucrare.
- id: philo-justice-02
  lessonId: philo-justice
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Statul care doar îi apără pe cetățeni de violență, furt și înșelăciune și garantează contractele este numit de Nozick stat {{1}}.
  blanks:
    - { kind: text, value: minimal, alternatives: [minim, paznic de noapte] }
  explanation: Pentru Nozick, orice stat mai întins decât cel minimal încalcă drepturile indivizilor.
- id: philo-justice-03
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: După ce criteriu s-ar împărți bunurile în societatea comunistă deplin dezvoltată, imaginată de Marx?
  answer: După nevoi
  distractors:
    - text: După rang
      feedback: Societatea imaginată de Marx nu are clase sau ranguri.
    - text: După virtute
      feedback: Împărțirea după merit este ideea lui Aristotel.
    - text: După capital
      feedback: Marx vede în venitul adus de capital o formă de exploatare.
  explanation: Fiecare ar contribui după capacități și ar primi după nevoi.
- id: philo-justice-04
  lessonId: philo-justice
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare formă de egalitate cu situația care o ilustrează.
  pairs:
    - { left: egalitate în fața legii, right: ministrul și șoferul sunt judecați după aceleași norme }
    - { left: egalitate de șanse, right: copiii săraci au acces la școli la fel de bune }
    - { left: egalitate a rezultatelor, right: toți primesc același venit }
  explanation: Cele trei forme privesc, pe rând, regulile aplicate, condițiile de pornire și bunurile obținute în final.
- id: philo-justice-05
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce rol are vălul de ignoranță în teoria lui Rawls?
  answer: Asigură alegerea imparțială a principiilor.
  distractors:
    - text: Ascunde cetățenilor deciziile luate de guvern.
      feedback: Vălul ține de un experiment mintal, nu de secretul de stat.
    - text: Descrie neștiința primilor oameni din istorie.
      feedback: Poziția originară este ipotetică, nu istorică.
    - text: Îi exclude de la vot pe cei needucați.
      feedback: În poziția originară, toți sunt egali.
  explanation: Dacă nu știi ce loc vei ocupa în societate, nu poți alege reguli care să te favorizeze.
- id: philo-justice-06
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care situație ilustrează dreptatea corectivă, în sensul lui Aristotel?
  answer: Cel care a stricat un gard plătește întreaga pagubă.
  distractors:
    - text: Cel mai bun atlet primește premiul cel mai mare.
      feedback: Răsplata după merit ține de dreptatea distributivă.
    - text: Cel mai priceput cetățean primește o funcție.
      feedback: Împărțirea funcțiilor ține de dreptatea distributivă.
    - text: Un om bogat îi face un dar unui prieten.
      feedback: Darul ține de dărnicie și nu repară o nedreptate.
  explanation: Dreptatea corectivă restabilește egalitatea stricată de o pagubă, indiferent de meritele persoanelor.
- id: philo-justice-07
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce condiție pune principiul diferenței, formulat de Rawls, inegalităților economice?
  answer: Să fie în folosul celor mai dezavantajați
  distractors:
    - text: Să sporească venitul total al întregii societăți
      feedback: Totalul poate crește și pe seama celor săraci.
    - text: Să răsplătească exact talentele înnăscute
      feedback: Pentru Rawls, nimeni nu își merită talentele cu care s-a născut.
    - text: Să rezulte din schimburi voluntare
      feedback: Acesta este criteriul lui Nozick.
  explanation: O inegalitate este justificată dacă îmbunătățește cât mai mult situația celor aflați cel mai jos.
- id: philo-justice-08
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un teren luat prin fraudă este înapoiat proprietarului. Ce principiu al lui Nozick se aplică?
  answer: Principiul rectificării
  distractors:
    - text: Principiul achiziției
      feedback: Achiziția privește bunuri care nu aparțineau nimănui.
    - text: Principiul transferului liber
      feedback: Transferul privește vânzarea sau dăruirea de bunăvoie.
    - text: Principiul diferenței
      feedback: Acest principiu îi aparține lui Rawls.
  explanation: Rectificarea repară încălcările trecute ale principiilor achiziției și transferului.
- id: philo-justice-09
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ana a contribuit de două ori mai mult decât Dan la un proiect premiat. Cum se împarte premiul potrivit dreptății distributive a lui Aristotel?
  answer: Ana ia două treimi, iar Dan o treime.
  distractors:
    - text: Ana și Dan iau fiecare câte o jumătate.
      feedback: Părțile egale pentru merite inegale sunt nedrepte.
    - text: Ana ia totul, iar Dan nu ia nimic.
      feedback: Și Dan are un merit, deci i se cuvine o parte.
    - text: Cel mai sărac dintre ei ia mai mult.
      feedback: Ai folosit criteriul nevoii, nu pe cel al meritului.
  explanation: Raportul dintre părți trebuie să fie egal cu raportul dintre merite, adică doi la unu.
- id: philo-justice-10
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Într-o țară prosperă, guvernul promite venituri mai mari pentru săraci în schimbul suprimării libertății de conștiință. Cum ar judeca Rawls propunerea?
  answer: Ar respinge-o, fiindcă libertățile de bază au prioritate.
  distractors:
    - text: Ar accepta-o, fiindcă îi avantajează pe cei mai săraci.
      feedback: Principiul diferenței se aplică numai după garantarea libertăților.
    - text: Ar respinge-o, fiindcă orice redistribuire este nedreaptă.
      feedback: Rawls admite redistribuirea; Nozick este cel care o critică.
    - text: Ar accepta-o, dacă ar fi votată de majoritate.
      feedback: Libertățile de bază nu depind de votul majorității.
  explanation: Principiul libertăților egale are prioritate, deci ele nu pot fi schimbate pe avantaje economice.
- id: philo-justice-11
  lessonId: philo-justice
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce ar trebui să afle Nozick pentru a stabili dacă o distribuție foarte inegală a averilor este dreaptă?
  answer: Pe ce căi au fost dobândite și transmise acele averi
  distractors:
    - text: Cât de mare este distanța dintre bogați și săraci
      feedback: Pentru Nozick, mărimea inegalității nu decide nimic.
    - text: Câtă fericire produce, în total, distribuția
      feedback: Aceasta este întrebarea unui utilitarist.
    - text: Cât de virtuoși sunt oamenii cei mai bogați
      feedback: Poți fi îndreptățit la un dar sau la o moștenire fără vreun merit moral.
  explanation: Teoria îndreptățirii este istorică. O distribuție este dreaptă dacă a rezultat din achiziții și transferuri drepte.
- id: philo-justice-12
  lessonId: philo-justice
  type: structured
  difficulty: 3
  points: 10
  prompt: Arată o corelație între termenii _egalitate_ și _dreptate_, într-un text de cel mult 150 de cuvinte în care îi folosești în sens filosofic.
  rubric:
    - requirement: Folosește cei doi termeni în sens filosofic, pentru câte 1 punct.
      maxPoints: 2
    - requirement: Arată explicit legătura dintre termeni.
      maxPoints: 4
    - requirement: Scrie un text coerent.
      maxPoints: 2
    - requirement: Se încadrează în limita de spațiu.
      maxPoints: 2
      maxWordCount: 150
  modelAnswer: Dreptatea cere ca fiecare să primească ceea ce i se cuvine, iar egalitatea înseamnă același statut sub un anumit aspect. Pentru Rawls, o societate este dreaptă numai dacă le asigură tuturor libertăți de bază egale și șanse echitabile. Ea nu trebuie însă să egalizeze veniturile, deoarece unele inegalități îi pot ajuta tocmai pe cei dezavantajați. Așadar, egalitatea în drepturi este o condiție a dreptății, dar dreptatea nu se reduce la egalitatea rezultatelor.
  explanation: Precizează despre ce fel de egalitate vorbești și spune dacă dreptatea o cere sau nu.

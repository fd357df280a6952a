- id: phys-work-01
  lessonId: phys-work
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum se scrie wattul în unități fundamentale SI?
  answer: $\mathrm{kg\cdot m^2\cdot s^{-3}}$
  distractors:
    - { text: '$\mathrm{kg\cdot m^2\cdot s^{-2}}$', feedback: Aceasta este unitatea lucrului mecanic. }
    - { text: '$\mathrm{kg\cdot m\cdot s^{-2}}$', feedback: Aceasta este unitatea forței. }
    - { text: '$\mathrm{kg\cdot m^2\cdot s^{-1}}$', feedback: Ai înmulțit lucrul cu timpul în loc să îl împarți. }
  explanation: Un watt este un joule pe secundă, iar un joule este $1\ \mathrm{kg\cdot m^2\cdot s^{-2}}$.
- id: phys-work-02
  lessonId: phys-work
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care pereche conține numai forțe conservative?
  answer: greutatea și forța elastică
  distractors:
    - { text: greutatea și forța de frecare, feedback: Lucrul frecării depinde de lungimea drumului. }
    - { text: tracțiunea și forța elastică, feedback: Lucrul tracțiunii nu este fixat de capetele drumului. }
    - { text: frecarea și rezistența aerului, feedback: Ambele efectuează lucru negativ și pe un drum închis. }
  explanation: Lucrul greutății și cel al forței elastice depind doar de pozițiile inițială și finală.
- id: phys-work-03
  lessonId: phys-work
  type: matching
  difficulty: 1
  points: 3
  prompt: Un corp alunecă în jos pe un plan înclinat fix. Asociază fiecare forță cu lucrul ei.
  pairs:
    - { left: greutatea, right: lucru pozitiv }
    - { left: reacțiunea normală, right: lucru nul }
    - { left: forța de frecare, right: lucru negativ }
  explanation: Unghiul cu deplasarea este ascuțit pentru greutate, drept pentru normală și de 180° pentru frecare.
- id: phys-work-04
  lessonId: phys-work
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O valiză este trasă 10 m cu o forță de 40 N, care face 60° cu deplasarea. Ce lucru efectuează forța?
  answer: 200 J
  distractors:
    - { text: 400 J, feedback: Ai ignorat unghiul dintre forță și deplasare. }
    - { text: 346 J, feedback: Ai folosit sinusul în locul cosinusului. }
    - { text: 800 J, feedback: Ai împărțit la cosinus. }
  explanation: Lucrează doar componenta din lungul deplasării, deci $L=Fd\cos60^\circ=200$ J.
- id: phys-work-05
  lessonId: phys-work
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un colet de 4 kg este urcat pe o rampă lungă de 5 m și înaltă de 2 m. Ce lucru efectuează greutatea lui ($g=10$ m/s²)?
  answer: $-80$ J
  distractors:
    - { text: $+80$ J, feedback: La urcare greutatea efectuează lucru rezistent. }
    - { text: $-200$ J, feedback: Ai folosit lungimea rampei în locul înălțimii. }
    - { text: $+200$ J, feedback: Ai tratat greutatea ca pe o forță în sensul deplasării. }
  explanation: Contează doar diferența de nivel. La urcare, $L_G=-mgh=-80$ J.
- id: phys-work-06
  lessonId: phys-work
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Dacă împingi o ladă pe o podea aspră și o readuci în punctul de plecare, lucrul total al forței de frecare este nul.
  answer: false
  explanation: Frecarea se opune alunecării și la dus, și la întors, deci se adună două lucruri negative.
- id: phys-work-07
  lessonId: phys-work
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O mașină merge uniform pe un drum orizontal cu 72 km/h, iar puterea forței de tracțiune este de 36 kW. Cât este forța de rezistență?
  answer: 1800 N
  distractors:
    - { text: 500 N, feedback: Nu ai transformat viteza în m/s. }
    - { text: '1,8 N', feedback: Nu ai transformat puterea în wați. }
    - { text: 3600 N, feedback: 'Ai folosit jumătate din viteză, deși mișcarea este uniformă.' }
  explanation: Rezistența este egală cu tracțiunea, $F=P/v$. Cu $v=20$ m/s obții 1800 N.
- id: phys-work-08
  lessonId: phys-work
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O forță orientată în sensul deplasării crește liniar cu distanța, de la 10 N la 30 N, pe un drum de 4 m. Ce lucru efectuează?
  answer: 80 J
  distractors:
    - { text: 120 J, feedback: Ai folosit forța finală pe tot drumul. }
    - { text: 40 J, feedback: Ai calculat doar o parte din aria trapezului. }
    - { text: 160 J, feedback: Ai uitat să împarți suma bazelor la doi. }
  explanation: Lucrul este aria trapezului de sub grafic, $(10+30)\cdot4/2=80$ J.
- id: phys-work-09
  lessonId: phys-work
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O macara ridică uniform 300 kg la 12 m în 30 s. Ce putere utilă dezvoltă, în wați ($g=10$ m/s²)?
  blanks:
    - { kind: number, value: '1200', unit: W }
  explanation: Lucrul util este $mgh=36\,000$ J. Împărțit la 30 s, dă 1200 W.
- id: phys-work-10
  lessonId: phys-work
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce schimbare mărește randamentul unui plan înclinat cu frecare, pe care un corp este urcat uniform cu o forță paralelă cu planul?
  answer: mărirea unghiului față de orizontală
  distractors:
    - { text: micșorarea masei corpului urcat, feedback: Masa se simplifică în raportul lucrurilor. }
    - { text: mărirea coeficientului de frecare, feedback: 'Crește lucrul consumat, iar cel util rămâne același.' }
    - { text: lungirea planului la același unghi, feedback: Ambele lucruri cresc în același raport. }
  explanation: În $\eta=1/(1+\mu\operatorname{ctg}\alpha)$, cotangenta scade când unghiul crește, deci randamentul crește.
- id: phys-work-11
  lessonId: phys-work
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Alungirea unui resort cu $k=200$ N/m crește de la 10 cm la 30 cm. Ce lucru efectuează forța elastică?
  answer: $-8$ J
  distractors:
    - { text: $-4$ J, feedback: Ai ridicat la pătrat diferența alungirilor. }
    - { text: $-9$ J, feedback: Ai considerat resortul inițial nedeformat. }
    - { text: $-12$ J, feedback: Ai folosit forța finală pe toată deplasarea. }
  explanation: Lucrul este $k(x_1^2-x_2^2)/2$, adică $100\cdot(0{,}01-0{,}09)=-8$ J.
- id: phys-work-12
  lessonId: phys-work
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O forță rezultantă constantă de 6 N pune în mișcare, din repaus, un corp de 2 kg. Cât este puterea ei medie în primele 4 s?
  answer: 36 W
  distractors:
    - { text: 72 W, feedback: Aceasta este puterea momentană de la sfârșit. }
    - { text: 144 W, feedback: Nu ai împărțit lucrul la durată. }
    - { text: 18 W, feedback: Ai înmulțit forța cu accelerația în locul vitezei medii. }
  explanation: Cu $a=3$ m/s², corpul parcurge 24 m. Lucrul este de 144 J, deci $P_m=144/4=36$ W.
- id: phys-work-13
  lessonId: phys-work
  type: structured
  difficulty: 2
  points: 4
  prompt: Un troliu trage o ladă de 50 kg în sus pe un plan înclinat, cu viteza constantă de 0,4 m/s, printr-un cablu paralel cu planul. Se cunosc $\sin\alpha=0{,}6$, $\mu=0{,}5$ și $g=10$ m/s². Calculați puterea dezvoltată de forța de tracțiune, în wați.
  finalAnswer: { kind: number, value: '200', unit: W }
  rubric:
    - { requirement: Scrie $F=mg(\sin\alpha+\mu\cos\alpha)$ și $P=Fv$., maxPoints: 3 }
    - { requirement: Obține $P=200$ W., maxPoints: 1 }
  modelAnswer: |-
    Mișcarea este uniformă, iar $\cos\alpha=0{,}8$:
    $$\begin{aligned}F&=mg(\sin\alpha+\mu\cos\alpha)\\&=500\ \mathrm N\\P&=Fv=200\ \mathrm W\end{aligned}$$
  explanation: La viteză constantă, tracțiunea echilibrează frecarea și componenta greutății din lungul planului.
- id: phys-energy-01
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cu ce este egală întotdeauna variația energiei cinetice a unui punct material, într-un sistem inerțial?
  answer: cu lucrul rezultantei forțelor
  distractors:
    - { text: cu lucrul forțelor conservative, feedback: Ai omis frecarea și tracțiunea. }
    - { text: cu lucrul forțelor neconservative, feedback: Acesta dă variația energiei mecanice. }
    - { text: cu variația energiei potențiale, feedback: 'Chiar și când energia se conservă, cele două variații sunt opuse.' }
  explanation: În teorema $\Delta E_c=L_{\text{total}}$ intră lucrul tuturor forțelor aplicate corpului.
- id: phys-energy-02
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce energie cinetică are o minge de 400 g care zboară cu 10 m/s?
  answer: 20 J
  distractors:
    - { text: 40 J, feedback: Ai uitat împărțirea la doi. }
    - { text: 2 J, feedback: Nu ai ridicat viteza la pătrat. }
    - { text: 20 kJ, feedback: Ai lăsat masa în grame. }
  explanation: Cu $m=0{,}4$ kg, obții $E_c=mv^2/2=20$ J.
- id: phys-energy-03
  lessonId: phys-energy
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Variația energiei potențiale gravitaționale între două poziții depinde de nivelul de referință ales.
  answer: false
  explanation: Schimbarea nivelului adaugă aceeași constantă ambelor energii, deci diferența lor rămâne aceeași.
- id: phys-energy-04
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce lucru total este necesar pentru a mări viteza unui corp de 2 kg de la 3 m/s la 7 m/s?
  answer: 40 J
  distractors:
    - { text: 16 J, feedback: Ai ridicat la pătrat diferența vitezelor. }
    - { text: 49 J, feedback: Aceasta este energia cinetică finală. }
    - { text: 58 J, feedback: Ai adunat energiile cinetice. }
  explanation: Lucrul total este variația energiei cinetice, $49-9=40$ J.
- id: phys-energy-05
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două corpuri de mase diferite alunecă din repaus, fără frecare, de la aceeași înălțime, pe pante cu înclinări diferite. Ce mărime are aceeași valoare pentru amândouă?
  answer: modulul vitezei la baza pantei
  distractors:
    - { text: energia cinetică la baza pantei, feedback: Aceasta este proporțională cu masa. }
    - { text: durata coborârii până la bază, feedback: Pe panta mai lină coborârea durează mai mult. }
    - { text: modulul accelerației pe pantă, feedback: Accelerația depinde de unghiul pantei. }
  explanation: Din $mgh=mv^2/2$ rezultă $v=\sqrt{2gh}$, care nu depinde de masă sau de unghi.
- id: phys-energy-06
  lessonId: phys-energy
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un resort cu $k=800$ N/m, comprimat cu 5 cm, lansează pe orizontală, fără frecare, un corp de 500 g. Resortul înmagazinează {{1}} J, iar corpul capătă viteza de {{2}} m/s.
  blanks:
    - { kind: number, value: '1', unit: J }
    - { kind: number, value: '2', unit: m/s }
  explanation: Energia elastică $kx^2/2=1$ J devine energie cinetică, deci $v=\sqrt{2E/m}=2$ m/s.
- id: phys-energy-07
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O piatră este aruncată cu 15 m/s de la 20 m deasupra solului. Cu ce viteză atinge solul, dacă neglijezi aerul ($g=10$ m/s²)?
  answer: 25 m/s
  distractors:
    - { text: 35 m/s, feedback: Ai adunat vitezele în locul energiilor. }
    - { text: 20 m/s, feedback: Ai omis energia cinetică inițială. }
    - { text: 15 m/s, feedback: 'Se conservă energia mecanică, nu cea cinetică.' }
  explanation: Din conservarea energiei, $v^2=v_0^2+2gh$, deci $v=25$ m/s, oricare ar fi direcția aruncării.
- id: phys-energy-08
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un proiectil de 10 g intră orizontal cu 200 m/s într-un bloc fix și se oprește după 10 cm. Cât este forța medie de rezistență?
  answer: 2000 N
  distractors:
    - { text: 4000 N, feedback: Ai uitat factorul 1/2 din energia cinetică. }
    - { text: 20 N, feedback: Ai lăsat distanța în centimetri. }
    - { text: 200 N, feedback: Nu ai împărțit energia la distanță. }
  explanation: Rezistența consumă energia cinetică de 200 J pe 0,1 m, deci $F=2000$ N.
- id: phys-energy-09
  lessonId: phys-energy
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare mișcare cu felul în care variază energiile corpului.
  pairs:
    - { left: cădere liberă, right: '$E_c$ crește, $E_p$ scade' }
    - { left: urcare uniformă, right: '$E_c$ constantă, $E_p$ crește' }
    - { left: frânare pe orizontală, right: '$E_c$ scade, $E_p$ constantă' }
    - { left: coborâre uniformă, right: '$E_c$ constantă, $E_p$ scade' }
  explanation: Energia cinetică urmărește modulul vitezei, iar energia potențială gravitațională urmărește înălțimea.
- id: phys-energy-10
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O minge de 0,5 kg cade din repaus de la 10 m și atinge solul cu 12 m/s. Ce lucru a efectuat rezistența aerului ($g=10$ m/s²)?
  answer: $-14$ J
  distractors:
    - { text: $-36$ J, feedback: 'Ai luat energia rămasă, nu pe cea pierdută.' }
    - { text: $-50$ J, feedback: Mingea nu a pierdut toată energia mecanică. }
    - { text: $-86$ J, feedback: Ai adunat energiile inițială și finală. }
  explanation: Lucrul rezistenței este variația energiei mecanice, $36-50=-14$ J.
- id: phys-energy-11
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un corp cade liber de la 24 m. La ce înălțime energia lui cinetică este triplul energiei potențiale măsurate față de sol?
  answer: 6 m
  distractors:
    - { text: 8 m, feedback: 'Energia potențială este un sfert din total, nu o treime.' }
    - { text: 18 m, feedback: Aceasta este distanța parcursă în cădere. }
    - { text: 12 m, feedback: Aici cele două energii sunt egale. }
  explanation: Energia totală este $3E_p+E_p=4E_p$. Din $mgH=4mgh$ rezultă $h=6$ m.
- id: phys-energy-12
  lessonId: phys-energy
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un pendul lung de 1,6 m este eliberat din repaus, cu firul întins la 60° față de verticală. Ce viteză maximă atinge, fără frecări ($g=10$ m/s²)?
  answer: $4$ m/s
  distractors:
    - { text: $4\sqrt2$ m/s, feedback: Ai luat diferența de nivel egală cu lungimea firului. }
    - { text: $16$ m/s, feedback: Nu ai extras radicalul. }
    - { text: $2\sqrt2$ m/s, feedback: Ai omis factorul 2 de sub radical. }
  explanation: Corpul coboară cu $\ell(1-\cos60^\circ)=0{,}8$ m, deci $v=\sqrt{2gh}=4$ m/s.
- id: phys-energy-13
  lessonId: phys-energy
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Un corp mic pornește din repaus din A, de la înălțimea $h=3$ m, pe un plan înclinat cu lungimea $AB=5$ m. El trece pe orizontală fără modificarea modulului vitezei și se oprește în C. Pe tot traseul, $\mu=0{,}25$. Determinați distanța $d=BC$, în metri ($g=10$ m/s²).

    ![Planul înclinat AB se continuă cu porțiunea orizontală BC; desenul nu este la scară](figures/ramp-and-floor.svg)
  finalAnswer: { kind: number, value: '8', unit: m }
  rubric:
    - { requirement: 'Aplică teorema variației energiei cinetice între A și C, cu lucrul greutății și al frecării pe ambele porțiuni.', maxPoints: 3 }
    - { requirement: Obține $d=8$ m., maxPoints: 1 }
  modelAnswer: |-
    Energia cinetică este nulă în A și în C, deci lucrul total este nul. Cu $\ell=AB$ și $\cos\alpha=0{,}8$:
    $$\begin{aligned}mgh&=\mu mg(\ell\cos\alpha+d)\\d&=\frac h\mu-\ell\cos\alpha\\&=12-4=8\ \mathrm m\end{aligned}$$
  explanation: Aplicată pe întregul traseu, teorema te scutește de calculul vitezei din B.

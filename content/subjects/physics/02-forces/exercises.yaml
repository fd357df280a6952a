- id: phys-newton-01
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce mărime măsoară inerția unui corp?
  answer: masa
  distractors:
    - { text: viteza, feedback: Și un corp în repaus are inerție. }
    - { text: greutatea, feedback: Greutatea se schimbă cu locul; inerția nu. }
    - { text: forța, feedback: Forța măsoară interacțiunea. }
  explanation: Cu cât masa este mai mare, cu atât aceeași forță schimbă mai încet viteza corpului.
- id: phys-newton-02
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce vector are întotdeauna direcția și sensul rezultantei forțelor?
  answer: accelerația momentană
  distractors:
    - { text: viteza momentană, feedback: La frânare viteza este opusă rezultantei. }
    - { text: vectorul deplasare, feedback: Corpul se poate deplasa și împotriva rezultantei. }
    - { text: vectorul de poziție, feedback: Acesta depinde de originea aleasă. }
  explanation: În $\vec F=m\vec a$, masa este un scalar pozitiv, deci vectorii au aceeași orientare.
- id: phys-newton-03
  lessonId: phys-newton
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază situația cu principiul mecanicii pe care îl ilustrează.
  pairs:
    - { left: Călătorii se apleacă la frânare., right: principiul inerției }
    - { left: O forță dublă dă o accelerație dublă., right: principiul fundamental }
    - { left: Apa împinge vâsla care o împinge., right: principiul acțiunii și reacțiunii }
  explanation: Primul principiu descrie păstrarea vitezei, al doilea schimbarea ei, iar al treilea reciprocitatea forțelor.
- id: phys-newton-04
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două forțe perpendiculare, de 6 N și 8 N, sunt singurele aplicate unui corp de 2 kg. Ce accelerație are corpul?
  answer: 5 m/s²
  distractors:
    - { text: 7 m/s², feedback: Ai adunat modulele forțelor. }
    - { text: 1 m/s², feedback: Ai tratat forțele ca fiind opuse. }
    - { text: 20 m/s², feedback: Ai înmulțit rezultanta cu masa. }
  explanation: Rezultanta este $\sqrt{36+64}=10$ N, deci $a=F/m=5$ m/s².
- id: phys-newton-05
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O carte stă pe masă. Care este reacțiunea la greutatea cărții?
  answer: atracția cărții asupra Pământului
  distractors:
    - { text: împingerea mesei asupra cărții, feedback: Normala acționează tot asupra cărții. }
    - { text: apăsarea cărții asupra mesei, feedback: Aceasta este perechea normalei. }
    - { text: atracția Pământului asupra mesei, feedback: Aceasta este greutatea mesei. }
  explanation: Greutatea provine din interacțiunea Pământ–carte, deci reacțiunea se aplică Pământului.
- id: phys-newton-06
  lessonId: phys-newton
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Rezultanta forțelor asupra unui parașutist care coboară rectiliniu uniform este nulă.
  answer: true
  explanation: Viteza este constantă, deci accelerația este nulă. Rezistența aerului echilibrează greutatea.
- id: phys-newton-07
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce valoare poate avea rezultanta a două forțe concurente de 5 N și 9 N?
  answer: 11 N
  distractors:
    - { text: 3 N, feedback: Rezultanta nu poate fi sub diferența modulelor. }
    - { text: 15 N, feedback: Rezultanta nu poate depăși suma modulelor. }
    - { text: 0 N, feedback: Doar două forțe egale în modul se pot echilibra. }
  explanation: În funcție de unghi, rezultanta este cuprinsă între 4 N și 14 N.
- id: phys-newton-08
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un patinator de 80 kg împinge o patinatoare de 40 kg, care capătă accelerația de 2 m/s². Fără frecare, ce modul are accelerația lui?
  answer: 1 m/s²
  distractors:
    - { text: 2 m/s², feedback: 'Forțele sunt egale, nu accelerațiile.' }
    - { text: 4 m/s², feedback: Ai inversat raportul maselor. }
    - { text: 0 m/s², feedback: Ai uitat reacțiunea. }
  explanation: Asupra fiecăruia acționează $40\cdot2=80$ N, deci el are $a=80/80=1$ m/s².
- id: phys-newton-09
  lessonId: phys-newton
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: O mașină de 1200 kg ajunge uniform accelerat din repaus la 20 m/s în 8 s. Cât este rezultanta forțelor, în newtoni?
  blanks:
    - { kind: number, value: '3000', unit: 'N' }
  explanation: Accelerația este $20/8=2{,}5$ m/s², deci $F=ma=3000$ N.
- id: phys-newton-10
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un lift urcă frânând, cu o accelerație de modul 2 m/s². Cu ce forță apasă pe podea un om de 70 kg ($g=10$ m/s²)?
  answer: 560 N
  distractors:
    - { text: 840 N, feedback: Ai orientat accelerația în sus. }
    - { text: 700 N, feedback: Ai considerat mișcarea uniformă. }
    - { text: 140 N, feedback: Aceasta este rezultanta forțelor. }
  explanation: Accelerația este orientată în jos, deci $N=m(g-a)=560$ N.
- id: phys-newton-11
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Aceeași forță rezultantă imprimă unui corp accelerația de 3 m/s², iar altuia accelerația de 6 m/s². Ce accelerație imprimă corpurilor lipite?
  answer: 2 m/s²
  distractors:
    - { text: 9 m/s², feedback: 'Se adună masele, nu accelerațiile.' }
    - { text: '4,5 m/s²', feedback: Ai făcut media accelerațiilor. }
    - { text: '0,5 m/s²', feedback: Ai calculat inversul accelerației. }
  explanation: Masa totală este $F/3+F/6=F/2$, deci $a=2$ m/s².
- id: phys-newton-12
  lessonId: phys-newton
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O sanie cu greutatea de 60 N este trasă pe teren orizontal cu o forță orientată la 30° deasupra orizontalei. La ce valoare minimă a forței nu mai apasă pe sol?
  answer: 120 N
  distractors:
    - { text: 60 N, feedback: Doar componenta verticală ridică sania. }
    - { text: 30 N, feedback: Ai înmulțit cu sinusul în loc să împarți. }
    - { text: 69 N, feedback: Ai folosit cosinusul pentru componenta verticală. }
  explanation: Din $N=G-F\sin30^\circ=0$ rezultă $F=2G=120$ N.
- id: phys-newton-13
  lessonId: phys-newton
  type: structured
  difficulty: 2
  points: 4
  prompt: Două lăzi, cu $m_1=6$ kg și $m_2=4$ kg, sunt în contact pe o suprafață orizontală fără frecare. Prima este împinsă spre a doua cu forța orizontală $F=30$ N. Calculați, în newtoni, forța cu care prima ladă o împinge pe a doua.
  finalAnswer: { kind: number, value: '12', unit: 'N' }
  rubric:
    - { requirement: Scrie $F-f=m_1a$ și $f=m_2a$., maxPoints: 3 }
    - { requirement: Obține $f=12$ N., maxPoints: 1 }
  modelAnswer: |-
    Pentru cele două lăzi, $F-f=m_1a$ și $f=m_2a$.
    Prin adunare, $a=F/(m_1+m_2)=3$ m/s².
    Forța de contact este $f=4\cdot3=12$ N.
  explanation: Afli accelerația sistemului, apoi izolezi a doua ladă, accelerată doar de forța de contact.
- id: phys-forces-01
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce anume depinde coeficientul de frecare la alunecare?
  answer: de natura suprafețelor în contact
  distractors:
    - { text: de aria suprafeței de contact, feedback: Frecarea nu depinde de arie. }
    - { text: de masa corpului care alunecă, feedback: 'Masa schimbă forța, nu coeficientul.' }
    - { text: de forța de apăsare normală, feedback: Raportul $F_f/N$ rămâne constant. }
  explanation: Coeficientul caracterizează perechea de materiale și gradul lor de șlefuire.
- id: phys-forces-02
  lessonId: phys-forces
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază mărimile folosite în studiul forțelor cu unitățile lor.
  pairs:
    - { left: constanta elastică, right: N/m }
    - { left: modulul lui Young, right: N/m² }
    - { left: tensiunea din fir, right: 'N' }
    - { left: coeficientul de frecare, right: fără unitate }
  explanation: Tensiunea este o forță. Celelalte unități rezultă din $k=F/\Delta\ell$, legea lui Hooke și $\mu=F_f/N$.
- id: phys-forces-03
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un resort nedeformat are 20 cm. Întins cu 10 N, ajunge la 25 cm. Cât este constanta elastică?
  answer: 200 N/m
  distractors:
    - { text: 40 N/m, feedback: Ai folosit lungimea finală. }
    - { text: 50 N/m, feedback: Ai folosit lungimea inițială. }
    - { text: 2 N/m, feedback: Ai lăsat alungirea în centimetri. }
  explanation: Alungirea este de 0,05 m, deci $k=F/\Delta\ell=200$ N/m.
- id: phys-forces-04
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un dulap cu greutatea de 400 N, împins orizontal cu 50 N, rămâne în repaus pe podea ($\mu=0{,}3$). Cât este forța de frecare?
  answer: 50 N
  distractors:
    - { text: 120 N, feedback: Relația $F_f=\mu N$ se aplică la alunecare. }
    - { text: 70 N, feedback: Ai scăzut împingerea din frecarea la alunecare. }
    - { text: 0 N, feedback: Fără frecare dulapul ar porni. }
  explanation: În repaus, frecarea statică echilibrează exact împingerea.
- id: phys-forces-05
  lessonId: phys-forces
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Dacă tai un fir elastic în două jumătăți, fiecare are constanta elastică dublă față de firul întreg.
  answer: true
  explanation: În $k=ES/\ell_0$, înjumătățirea lungimii dublează constanta.
- id: phys-forces-06
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un corp alunecă liber, uniform, pe un plan înclinat cu $\sin\alpha=0{,}6$. Cât este coeficientul de frecare?
  answer: '0,75'
  distractors:
    - { text: '0,60', feedback: Ai luat normala egală cu greutatea. }
    - { text: '0,80', feedback: Acesta este cosinusul unghiului. }
    - { text: '1,33', feedback: Ai calculat cotangenta. }
  explanation: Din $G_t=\mu G_n$ rezultă $\mu=\operatorname{tg}\alpha$, adică $0{,}6/0{,}8=0{,}75$.
- id: phys-forces-07
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O cutie de 4 kg este trasă pe podea cu o forță orizontală de 20 N. Ce accelerație are, dacă $\mu=0{,}2$ și $g=10$ m/s²?
  answer: 3 m/s²
  distractors:
    - { text: 5 m/s², feedback: Ai neglijat frecarea. }
    - { text: 7 m/s², feedback: Ai adunat frecarea la tracțiune. }
    - { text: 2 m/s², feedback: Ai folosit numai frecarea. }
  explanation: Frecarea este $\mu mg=8$ N, deci $a=(20-8)/4=3$ m/s².
- id: phys-forces-08
  lessonId: phys-forces
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un puc este lansat cu 6 m/s pe gheață orizontală ($\mu=0{,}05$, $g=10$ m/s²). După câte secunde se oprește?
  blanks:
    - { kind: number, value: '12', unit: s }
  explanation: Accelerația are modulul $\mu g=0{,}5$ m/s², deci $t=6/0{,}5=12$ s.
- id: phys-forces-09
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un fir se alungește cu 8 mm. Cu cât se alungește, sub aceeași forță, un fir din același material, la fel de lung, dar cu diametrul dublu?
  answer: 2 mm
  distractors:
    - { text: 4 mm, feedback: Aria crește cu pătratul diametrului. }
    - { text: 16 mm, feedback: Firul mai gros se alungește mai puțin. }
    - { text: 32 mm, feedback: Ai pus aria la numărător. }
  explanation: Aria crește de patru ori, deci $\Delta\ell=F\ell_0/(ES)$ scade de patru ori.
- id: phys-forces-10
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două corpuri de 3 kg și 2 kg atârnă de capetele unui fir ideal trecut peste un scripete fix ideal. Cât este tensiunea după eliberarea lor ($g=10$ m/s²)?
  answer: 24 N
  distractors:
    - { text: 25 N, feedback: Ai făcut media greutăților. }
    - { text: 10 N, feedback: Aceasta este diferența greutăților. }
    - { text: 48 N, feedback: Aceasta este apăsarea pe scripete. }
  explanation: Accelerația este $(30-20)/5=2$ m/s². Pentru corpul care urcă, $T=m(g+a)=24$ N.
- id: phys-forces-11
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce forță paralelă cu planul urcă uniform un corp cu greutatea de 100 N pe un plan înclinat cu $\sin\alpha=0{,}6$ și $\mu=0{,}25$?
  answer: 80 N
  distractors:
    - { text: 40 N, feedback: Ai orientat frecarea în sus. }
    - { text: 85 N, feedback: Ai luat normala egală cu greutatea. }
    - { text: 60 N, feedback: Ai neglijat frecarea. }
  explanation: Cu $G_t=60$ N și $G_n=80$ N, obții $F=G_t+\mu G_n=80$ N.
- id: phys-forces-12
  lessonId: phys-forces
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un bloc cu greutatea de 8 N, apăsat cu o forță orizontală pe un perete vertical, alunecă uniform în jos. Cât este forța, dacă $\mu=0{,}4$?
  answer: 20 N
  distractors:
    - { text: '3,2 N', feedback: Ai luat normala egală cu greutatea. }
    - { text: 8 N, feedback: Aceasta este forța de frecare. }
    - { text: 12 N, feedback: Greutatea nu se scade dintr-o forță orizontală. }
  explanation: Normala este egală cu $F$. Din $\mu F=G$ rezultă $F=20$ N.
- id: phys-forces-13
  lessonId: phys-forces
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Corpurile din figură au masele $m_A=3$ kg și $m_B=2$ kg. Firul și scripetele sunt ideale, iar coeficientul de frecare dintre A și masă este $\mu=0{,}25$. Sistemul este lăsat liber. Determinați tensiunea din fir, în newtoni ($g=10$ m/s²).

    ![Corpul A, pe o masă orizontală, este legat peste un scripete de corpul suspendat B](figures/table-pulley.svg)
  finalAnswer: { kind: number, value: '15', unit: 'N' }
  rubric:
    - { requirement: Scrie $m_Bg-T=m_Ba$ și $T-\mu m_Ag=m_Aa$., maxPoints: 3 }
    - { requirement: Obține $T=15$ N., maxPoints: 1 }
  modelAnswer: |-
    Pentru B, $m_Bg-T=m_Ba$. Pentru A, $T-\mu m_Ag=m_Aa$.
    Prin adunare, $a=(20-7{,}5)/5=2{,}5$ m/s².
    Rezultă $T=m_B(g-a)=15$ N.
  explanation: Corpul B coboară accelerat, deci tensiunea este mai mică decât greutatea lui.

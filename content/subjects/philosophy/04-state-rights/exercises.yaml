- id: philo-political-theories-01
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este izvorul legitimității statului în teoriile contractualiste?
  answer: Consimțământul celor guvernați
  distractors:
    - text: Alegerea monarhului de către Dumnezeu
      feedback: Aceasta este teoria dreptului divin.
    - text: Vechimea familiei domnitoare
      feedback: Vechimea întemeiază legitimitatea tradițională.
    - text: Înțelepciunea conducătorilor
      feedback: Acesta este criteriul lui Platon.
  explanation: Pentru Hobbes, Locke și Rousseau, statul se întemeiază pe un acord între indivizi.
- id: philo-political-theories-02
  lessonId: philo-political-theories
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare gânditor politic cu ideea care l-a consacrat.
  pairs:
    - { left: Machiavelli, right: despărțirea politicii de morală }
    - { left: Montesquieu, right: separația puterilor în stat }
    - { left: Hobbes, right: războiul tuturor împotriva tuturor }
    - { left: Popper, right: societatea deschisă }
  explanation: Machiavelli judecă politica după eficiență, Montesquieu împarte puterea, Hobbes descrie starea naturală ca război, iar Popper apără societatea deschisă criticii.
- id: philo-political-theories-03
  lessonId: philo-political-theories
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: La Rousseau, legea exprimă voința {{1}}, care urmărește binele comun și diferă de suma intereselor particulare.
  blanks:
    - { kind: text, value: generală, alternatives: [generală a poporului] }
  explanation: Voința generală este voința poporului suveran, îndreptată spre interesul comun.
- id: philo-political-theories-04
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce doctrină consideră nelegitimă orice formă de stat?
  answer: Anarhismul
  distractors:
    - text: Liberalismul
      feedback: Liberalismul limitează statul, dar îl socotește necesar.
    - text: Conservatorismul
      feedback: Conservatorii prețuiesc ordinea și instituțiile moștenite.
    - text: Social-democrația
      feedback: Social-democrații folosesc statul pentru redistribuire.
  explanation: Anarhismul vrea să înlocuiască puterea de constrângere a statului cu asocierea voluntară.
- id: philo-political-theories-05
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce părăsesc oamenii starea naturală, potrivit lui Locke?
  answer: Ca să își apere mai bine drepturile pe care le au deja
  distractors:
    - text: Ca să primească de la suveran cele dintâi drepturi
      feedback: La Locke, drepturile naturale există înaintea statului.
    - text: Ca să își pună în comun toate proprietățile
      feedback: Statul lui Locke protejează proprietatea individuală.
    - text: Ca să se supună unei puteri fără limite
      feedback: Puterea absolută este soluția lui Hobbes.
  explanation: Fără un judecător nepărtinitor, viața, libertatea și proprietatea sunt nesigure. Statul este creat pentru a le garanta.
- id: philo-political-theories-06
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După ce recunoști o democrație, potrivit lui Popper?
  answer: Guvernul poate fi înlăturat fără violență.
  distractors:
    - text: Majoritatea poate hotărî absolut orice dorește.
      feedback: O majoritate fără limite poate deveni tiranică.
    - text: La putere ajung numai cei mai înțelepți.
      feedback: Popper respinge întrebarea lui Platon despre cine trebuie să conducă.
    - text: Guvernul declară că slujește poporul.
      feedback: Și dictaturile declară acest lucru.
  explanation: Democrația are instituții prin care cei conduși pot schimba pașnic o guvernare rea.
- id: philo-political-theories-07
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cine are o legitimitate charismatică, în sensul lui Max Weber?
  answer: Un profet urmat pentru harul care i se atribuie
  distractors:
    - text: Un rege ascultat fiindcă a moștenit tronul străbunilor
      feedback: Moștenirea tronului dă o legitimitate tradițională.
    - text: Un prefect numit după procedura legală
      feedback: Numirea potrivit legii dă o legitimitate legal-rațională.
    - text: Un ocupant ascultat numai de frica armelor
      feedback: Simpla frică arată putere, nu legitimitate.
  explanation: Legitimitatea charismatică vine din credința în însușirile excepționale ale unei persoane.
- id: philo-political-theories-08
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care situație încalcă separația puterilor în stat?
  answer: Un ministru îi dictează unui judecător sentința.
  distractors:
    - text: Un tribunal anulează un ordin ilegal al unui ministru.
      feedback: Acesta este un control firesc al justiției asupra executivului.
    - text: Parlamentul respinge un proiect al guvernului.
      feedback: Parlamentul își exercită propria funcție legislativă.
    - text: Guvernul aplică o lege votată de parlament.
      feedback: Aplicarea legilor este chiar rolul executivului.
  explanation: Când executivul hotărăște sentințele, două puteri ajung în aceleași mâini și abuzul nu mai poate fi oprit.
- id: philo-political-theories-09
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce trăsătură este specifică unui stat totalitar?
  answer: Supunerea întregii vieți sociale unei ideologii unice
  distractors:
    - text: Monopolul asupra folosirii legitime a forței
      feedback: După Weber, acest monopol caracterizează orice stat modern.
    - text: Obligarea cetățenilor să plătească impozite
      feedback: Impozitele sunt obligatorii și în democrații.
    - text: Transmiterea ereditară a funcției de șef al statului
      feedback: Există și monarhii constituționale democratice.
  explanation: Totalitarismul desființează pluralismul și granița dintre viața publică și cea privată.
- id: philo-political-theories-10
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: De ce nu poate fi acuzat suveranul lui Hobbes că a încălcat contractul social?
  answer: Contractul este încheiat doar între supuși.
  distractors:
    - text: Suveranul exprimă întotdeauna voința generală.
      feedback: Voința generală este conceptul lui Rousseau.
    - text: Suveranul este din fire mai bun decât supușii.
      feedback: Pentru Hobbes, oamenii sunt egali de la natură.
    - text: Contractul expiră când apare statul.
      feedback: Obligația supușilor durează cât timp suveranul îi poate apăra.
  explanation: Indivizii își promit unii altora că se vor supune. Suveranul primește puterea fără să fie parte în contract.
- id: philo-political-theories-11
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un grup înarmat își impune ordinele într-o țară, deși nimeni nu îi recunoaște dreptul de a conduce. Ce deține acest grup?
  answer: Putere, dar nu și autoritate
  distractors:
    - text: Autoritate, dar nu și putere
      feedback: Grupul reușește să își impună ordinele, deci are putere.
    - text: Legitimitate legal-rațională
      feedback: Ordinele date prin forță nu țin locul unor proceduri recunoscute.
    - text: Legitimitate tradițională
      feedback: Niciun obicei recunoscut nu îi susține conducerea.
  explanation: Puterea este capacitatea de a impune decizii. Ea devine autoritate numai dacă este legitimă.
- id: philo-political-theories-12
  lessonId: philo-political-theories
  type: structured
  difficulty: 3
  points: 10
  prompt: Compară concepțiile politice ale lui Hobbes și Rousseau. Numește două criterii de comparație, apoi arată, pe baza lor, o asemănare și o deosebire.
  rubric:
    - requirement: Numește două criterii de comparație, pentru câte 3 puncte.
      maxPoints: 6
    - requirement: Arată o asemănare corectă.
      maxPoints: 2
    - requirement: Arată o deosebire corectă, cu poziția fiecărui filosof.
      maxPoints: 2
  modelAnswer: |-
    Criteriile alese sunt originea statului și deținătorul suveranității.

    În privința originii, concepțiile se aseamănă: statul nu este natural, ci se întemeiază pe un contract social.

    În privința suveranității, ele se deosebesc. La Hobbes, oamenii încredințează puterea unui suveran absolut, care nu este parte în contract. La Rousseau, suveranitatea rămâne a poporului și nu poate fi înstrăinată.
  explanation: Un criteriu este o întrebare la care răspund ambii autori. Poți alege și starea naturală sau scopul contractului.
- id: philo-human-rights-01
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce înseamnă că drepturile omului sunt universale?
  answer: Aparțin oricărei ființe umane.
  distractors:
    - text: Sunt respectate în toate statele.
      feedback: Un om are aceste drepturi chiar și acolo unde ele sunt încălcate.
    - text: Se exercită fără nicio limită.
      feedback: Universalitatea arată cine le are, nu cât de departe se întind.
    - text: Acoperă orice dorință.
      feedback: Nu orice dorință este un drept fundamental.
  explanation: Singura condiție pentru a avea aceste drepturi este calitatea de om.
- id: philo-human-rights-02
  lessonId: philo-human-rights
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: În ce an a adoptat Adunarea Generală a ONU Declarația Universală a Drepturilor Omului?
  blanks:
    - { kind: number, value: '1948' }
  explanation: Declarația a fost adoptată la 10 decembrie 1948, după atrocitățile celui de-al Doilea Război Mondial.
- id: philo-human-rights-03
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care sunt drepturile naturale în concepția lui Locke?
  answer: Viața, libertatea și proprietatea
  distractors:
    - text: Libertatea, egalitatea și fraternitatea
      feedback: Aceasta este deviza Republicii Franceze.
    - text: Munca, educația și sănătatea
      feedback: Acestea sunt drepturi economice și sociale, afirmate mai târziu.
    - text: Votul, candidatura și petiția
      feedback: Aceste drepturi presupun existența statului.
  explanation: Pentru Locke, oamenii au dreptul la viață, libertate și proprietate încă din starea naturală.
- id: philo-human-rights-04
  lessonId: philo-human-rights
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare categorie de drepturi ale omului cu un exemplu.
  pairs:
    - { left: drept civil, right: inviolabilitatea domiciliului }
    - { left: drept politic, right: candidatura la alegeri }
    - { left: drept social, right: asistența medicală }
    - { left: drept din generația a treia, right: pacea între popoare }
  explanation: Drepturile civile ocrotesc persoana, cele politice privesc guvernarea, cele sociale asigură un trai decent, iar cele din generația a treia cer cooperarea statelor.
- id: philo-human-rights-05
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un om nu se poate vinde ca sclav nici măcar de bunăvoie. Ce însușire a drepturilor omului explică aceasta?
  answer: Caracterul inalienabil
  distractors:
    - text: Caracterul universal
      feedback: Universalitatea spune că toți le au, nu că nu le pot ceda.
    - text: Caracterul convențional
      feedback: Ceea ce ține doar de o convenție ar putea fi schimbat prin alta.
    - text: Caracterul colectiv
      feedback: Libertatea persoanei este un drept individual.
  explanation: Un drept inalienabil nu poate fi înstrăinat, nici chiar de titularul lui.
- id: philo-human-rights-06
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În distincția dintre drepturi negative și drepturi pozitive, care drept este pozitiv?
  answer: Dreptul la învățământ elementar gratuit
  distractors:
    - text: Dreptul la secretul corespondenței
      feedback: Acesta le cere celorlalți să nu îți citească mesajele.
    - text: Dreptul la libertatea conștiinței
      feedback: Acesta cere să nu ți se impună o credință.
    - text: Dreptul la libera exprimare
      feedback: Acesta cere, în primul rând, să nu fii cenzurat.
  explanation: Un drept pozitiv îi obligă pe alții să îți ofere ceva, aici școli și profesori.
- id: philo-human-rights-07
  lessonId: philo-human-rights
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Potrivit teoriei dreptului natural, un om are drepturi chiar dacă legile statului său nu i le recunosc.
  answer: true
  explanation: Drepturile naturale sunt anterioare statului. Legea le poate apăra sau încălca, dar nu le creează.
- id: philo-human-rights-08
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce are persoana demnitate, și nu preț, potrivit lui Kant?
  answer: Este o ființă autonomă, care nu are echivalent.
  distractors:
    - text: Aduce societății mai mult folos decât orice lucru.
      feedback: Folosul dă doar o valoare relativă, adică un preț.
    - text: A primit de la stat calitatea de cetățean.
      feedback: Demnitatea nu depinde de cetățenie.
    - text: Este capabilă să simtă plăcere și durere.
      feedback: Sensibilitatea este criteriul utilitariștilor.
  explanation: Ființa rațională își poate da legea morală. Ea este scop în sine și nu poate fi înlocuită cu altceva.
- id: philo-human-rights-09
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce obiecție aduce relativismul cultural ideii de drepturi ale omului?
  answer: Prezintă drept universale valorile unei singure civilizații.
  distractors:
    - text: Ascunde inegalitățile dintre clasele sociale.
      feedback: Aceasta este critica marxistă.
    - text: Cere statului să redistribuie prea multe resurse.
      feedback: Aceasta este obiecția adepților statului minimal față de drepturile sociale.
    - text: Acordă prea multă autoritate tradițiilor locale.
      feedback: Relativistul reproșează, dimpotrivă, ignorarea tradițiilor locale.
  explanation: Pentru relativist, valorile depind de cultură, deci nu ar exista norme valabile pentru toate societățile.
- id: philo-human-rights-10
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce obligație le revine celorlalți datorită dreptului tău la libera exprimare?
  answer: Să nu te împiedice să îți spui părerea
  distractors:
    - text: Să nu îți critice niciodată părerea în public
      feedback: Critica ține de propria lor libertate de exprimare.
    - text: Să îți publice părerea pe banii lor
      feedback: Dreptul cere neamestec, nu finanțare.
    - text: Să îți accepte părerea ca adevărată
      feedback: Dreptul de a vorbi nu îți garantează acordul celorlalți.
  explanation: Fiecărui drept îi corespunde o obligație. Pentru un drept negativ, aceasta este abținerea de la a-l împiedica.
- id: philo-human-rights-11
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce afirmație ar fi acceptată de Bentham, dar respinsă de Locke?
  answer: Înaintea legilor statului nu există niciun drept.
  distractors:
    - text: Legile statului trebuie să ocrotească proprietatea.
      feedback: Amândoi acceptă această afirmație.
    - text: Unele drepturi decurg din natura omului.
      feedback: Ai inversat pozițiile, căci aceasta este teza lui Locke.
    - text: Nicio lege în vigoare nu poate fi criticată.
      feedback: Și Bentham critică legile, în numele utilității.
  explanation: Pentru Bentham, drepturile sunt create de lege. Pentru Locke, legea apără drepturi care există deja.
- id: philo-human-rights-12
  lessonId: philo-human-rights
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care restrângere a unui drept este compatibilă cu principiile drepturilor omului?
  answer: Izolarea temporară, prin lege, a unui bolnav foarte contagios
  distractors:
    - text: Torturarea, cu aprobare oficială, a suspectului unei crime grave
      feedback: Interzicerea torturii nu admite excepții.
    - text: Închiderea, prin lege, a ziarelor care critică guvernul
      feedback: Ferirea guvernului de critici nu este un scop legitim.
    - text: Interzicerea, prin referendum, a unei religii minoritare
      feedback: Votul majorității nu poate desființa un drept fundamental.
  explanation: O restrângere trebuie să fie prevăzută de lege, să aibă un scop legitim și să fie proporțională cu el.
- id: philo-political-theories-13
  lessonId: philo-political-theories
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Potrivit originii sale grecești, cuvântul „democrație” numește puterea {{1}}.
  blanks:
    - { kind: text, value: poporului, alternatives: [popor, poporul, puterea poporului, demosului] }
  explanation: Termenul unește cuvintele _demos_, popor, și _kratos_, putere.
- id: philo-political-theories-14
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un autor susține că interesele indivizilor trebuie subordonate statului, singurul în măsură să îndrume economia, școala și cultura. Ce concepție apără?
  answer: etatismul
  distractors:
    - text: anarhismul
      feedback: Anarhismul respinge orice stat.
    - text: liberalismul
      feedback: Liberalismul limitează statul, ca să apere libertatea individului.
    - text: individualismul
      feedback: Individualismul dă întâietate persoanei.
  explanation: Întâietatea statului față de individ și intervenția lui largă în viața socială sunt cele două teze ale etatismului.
- id: philo-political-theories-15
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce idee a lui Aristotel sprijină o concepție etatistă?
  answer: Cetatea precedă individul, așa cum întregul precedă partea.
  distractors:
    - text: Cetatea se naște dintr-un contract între indivizi liberi și egali.
      feedback: Aceasta este teza contractualiștilor; la Aristotel, statul este natural.
    - text: Virtutea morală este calea de mijloc dintre două vicii.
      feedback: Ideea îi aparține, dar nu privește raportul dintre individ și stat.
    - text: Monarhia se strică atunci când regele își urmărește interesul.
      feedback: Ideea critică abuzul de putere, nu afirmă întâietatea statului.
  explanation: Dacă omul se împlinește numai ca parte a cetății, comunitatea politică are întâietate față de individul luat separat.
- id: philo-political-theories-16
  lessonId: philo-political-theories
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce teză este acceptată atât de un etatist, cât și de un liberal clasic, dar este respinsă de un anarhist?
  answer: Societatea are nevoie de stat.
  distractors:
    - text: Statul are întâietate față de individ.
      feedback: Pentru liberal, statul există în folosul indivizilor.
    - text: Statul trebuie doar să apere drepturile.
      feedback: Etatistul îi dă statului sarcini mult mai largi.
    - text: Orice stat este o dominație nelegitimă.
      feedback: Aceasta este chiar teza anarhistului.
  explanation: Etatistul și liberalul se despart în privința întinderii puterii. Numai anarhistul îi contestă însăși necesitatea.

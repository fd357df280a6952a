- id: chem-structure-01
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce au întotdeauna în comun doi izomeri?
  answer: Compoziția procentuală masică
  distractors:
  - text: Temperatura de fierbere
    feedback: Structuri diferite pot da puncte de fierbere diferite.
  - text: Grupele funcționale
    feedback: Izomerii de funcțiune au grupe diferite.
  - text: Forma catenei de carbon
    feedback: Izomerii de catenă diferă tocmai prin aceasta.
  explanation: Izomerii au aceeași formulă moleculară, deci aceleași procente de elemente.
- id: chem-structure-02
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum este catena compusului $\mathrm{(CH_3)_2C{=}CH_2}$?
  answer: Nesaturată și ramificată
  distractors:
  - text: Saturată și ramificată
    feedback: Legătura dublă face catena nesaturată.
  - text: Nesaturată și liniară
    feedback: Carbonul central este legat de trei atomi de carbon.
  - text: Nesaturată și ciclică
    feedback: Parantezele nu arată închiderea unui ciclu.
  explanation: Catena are o legătură dublă și o ramificație metil.
- id: chem-structure-03
  lessonId: chem-structure
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un amestec racemic este optic inactiv.
  answer: true
  explanation: Cei doi enantiomeri sunt în cantități egale, iar rotațiile lor se compensează.
- id: chem-structure-04
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este raportul dintre atomii de carbon primari, secundari și terțiari din $\mathrm{(CH_3)_2CH{-}CH_2{-}CH_3}$?
  answer: '3 : 1 : 1'
  distractors:
  - text: '2 : 1 : 1'
    feedback: Paranteza cuprinde două grupe metil.
  - text: '2 : 2 : 1'
    feedback: Și carbonul din ramificație este primar.
  - text: '1 : 1 : 3'
    feedback: Ai numărat legăturile cu hidrogenul, nu pe cele cu carbonul.
  explanation: Cele trei grupe metil au carbon primar, grupa $\mathrm{CH_2}$ are carbon secundar, iar $\mathrm{CH}$, carbon terțiar.
- id: chem-structure-05
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câte legături $\sigma$ are molecula $\mathrm{CH_2{=}CH{-}C{\equiv}N}$?
  answer: '6'
  distractors:
  - text: '4'
    feedback: Și legăturile multiple conțin câte o legătură sigma.
  - text: '3'
    feedback: Ai omis legăturile cu hidrogenul.
  - text: '9'
    feedback: Ai inclus și legăturile pi.
  explanation: Sunt trei legături sigma C–H, două între atomii de carbon și una între carbon și azot.
- id: chem-structure-06
  lessonId: chem-structure
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare pereche de compuși cu tipul de izomerie.
  pairs:
  - left: pentan și 2-metilbutan
    right: de catenă
  - left: 1-cloropropan și 2-cloropropan
    right: de poziție
  - left: etanol și dimetil eter
    right: de funcțiune
  explanation: În prima pereche se schimbă catena, în a doua locul clorului, iar în a treia grupa funcțională.
- id: chem-structure-07
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți electroni de valență neparticipanți are molecula $\mathrm{Cl{-}CH_2{-}CH_2{-}OH}$?
  answer: '10'
  distractors:
  - text: '5'
    feedback: Ai numărat perechile.
  - text: '4'
    feedback: Ai omis atomul de clor.
  - text: '13'
    feedback: Ai numărat toți electronii de valență ai clorului și ai oxigenului.
  explanation: Clorul are șase electroni neparticipanți, iar oxigenul are patru.
- id: chem-structure-08
  lessonId: chem-structure
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Nesaturarea echivalentă a compusului $\mathrm{C_8H_8O_2}$ este {{1}}.
  blanks:
  - kind: number
    value: '5'
  explanation: 'Oxigenul nu intră în calcul: $(2\cdot8+2-8)/2=5$.'
- id: chem-structure-09
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care compus clorurat are un atom de carbon asimetric?
  answer: 2-clorobutanul
  distractors:
  - text: 2-cloropropanul
    feedback: Carbonul central poartă două grupe metil identice.
  - text: 1-clorobutanul
    feedback: Fiecare carbon poartă cel puțin doi atomi de hidrogen.
  - text: 3-cloropentanul
    feedback: Carbonul central poartă două grupe etil identice.
  explanation: Carbonul 2 din 2-clorobutan este legat de hidrogen, clor, metil și etil.
- id: chem-structure-10
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce formulă brută are o hidrocarbură cu 90% carbon, în procente de masă? C = 12, H = 1.
  answer: $\mathrm{C_3H_4}$
  distractors:
  - text: $\mathrm{CH}$
    feedback: Ai rotunjit raportul 1,33 la 1.
  - text: $\mathrm{C_9H}$
    feedback: Nu ai împărțit procentele la masele atomice.
  - text: $\mathrm{C_4H_3}$
    feedback: Ai inversat raportul atomic.
  explanation: Raportul atomic este $(90/12):10=7{,}5:10$, adică $3:4$.
- id: chem-structure-11
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care formulă nu poate aparține unei molecule în care atomii au valențele obișnuite?
  answer: $\mathrm{C_3H_7O}$
  distractors:
  - text: $\mathrm{C_3H_9N}$
    feedback: Propilamina are această formulă.
  - text: $\mathrm{C_3H_7Cl}$
    feedback: Clorul ține locul unui hidrogen din propan.
  - text: $\mathrm{C_3H_8O_3}$
    feedback: Glicerina are această formulă.
  explanation: Nesaturarea echivalentă ar fi $(8-7)/2=0{,}5$, care nu este un număr natural.
- id: chem-structure-12
  lessonId: chem-structure
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prin arderea a 0,2 mol de hidrocarbură rezultă 0,8 mol de dioxid de carbon și 0,8 mol de apă. Care este formula ei moleculară?
  answer: $\mathrm{C_4H_8}$
  distractors:
  - text: $\mathrm{C_4H_4}$
    feedback: O moleculă de apă conține doi atomi de hidrogen.
  - text: $\mathrm{C_4H_{10}}$
    feedback: Butanul ar da un mol de apă.
  - text: $\mathrm{C_2H_4}$
    feedback: Etena ar da numai 0,4 mol de dioxid de carbon.
  explanation: Un mol dă 4 mol de dioxid de carbon și 4 mol de apă, deci molecula are 4 atomi de carbon și 8 de hidrogen.
- id: chem-structure-13
  lessonId: chem-structure
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Prin arderea a 9,2 g dintr-un compus format din carbon, hidrogen și oxigen rezultă 8,96 L de dioxid de carbon (c.n.) și 10,8 g de apă. Determinați masa de oxigen din probă, în grame. Mase atomice: H = 1, C = 12, O = 16. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '3.2'
    unit: g
  rubric:
  - requirement: Află masele de carbon și de hidrogen din produșii arderii și le scade din masa probei.
    maxPoints: 3
  - requirement: Obține 3,2 g de oxigen.
    maxPoints: 1
  modelAnswer: |-
    Rezultă $8{,}96/22{,}4=0{,}4$ mol de $\mathrm{CO_2}$, care conțin 4,8 g de carbon.
    Rezultă $10{,}8/18=0{,}6$ mol de apă, care conțin 1,2 g de hidrogen.
    Oxigenul din probă cântărește $9{,}2-4{,}8-1{,}2=3{,}2$ g.
  explanation: Oxigenul din produși provine și din aer, așa că pe cel din probă îl afli prin diferență.
- id: chem-classes-01
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care grupă funcțională este trivalentă?
  answer: Carboxil
  distractors:
  - text: Carbonil
    feedback: Grupa carbonil este divalentă.
  - text: Amino
    feedback: Deși azotul este trivalent, grupa înlocuiește un singur hidrogen.
  - text: Hidroxil
    feedback: Grupa hidroxil este monovalentă.
  explanation: Carbonul carboxilului formează trei covalențe cu atomi de oxigen.
- id: chem-classes-02
  lessonId: chem-classes
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare compus organic cu clasa din care face parte.
  pairs:
  - left: $\mathrm{CH_3{-}NH_2}$
    right: amine
  - left: $\mathrm{CH_3{-}NO_2}$
    right: nitroderivați
  - left: $\mathrm{CH_3{-}CH{=}O}$
    right: aldehide
  - left: $\mathrm{CH_3{-}CONH_2}$
    right: amide
  explanation: Clasa este dată de întreaga grupă funcțională. În amide, azotul este legat de un carbon care poartă și oxigen.
- id: chem-classes-03
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Din ce clasă face parte $\mathrm{CH_3{-}CO{-}CH_2{-}CH_3}$?
  answer: Cetone
  distractors:
  - text: Aldehide
    feedback: Într-o aldehidă carbonul carbonilic poartă hidrogen.
  - text: Esteri
    feedback: Grupa ester are doi atomi de oxigen.
  - text: Alcooli
    feedback: Molecula nu are grupă hidroxil.
  explanation: Grupa carbonil este legată de doi radicali, metil și etil.
- id: chem-classes-04
  lessonId: chem-classes
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Orice hidrocarbură cu formula $\mathrm{C_5H_{10}}$ este o alchenă.
  answer: false
  explanation: Aceeași formulă o au și cicloalcanii, de exemplu ciclopentanul.
- id: chem-classes-05
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care substanță este un compus cu funcțiuni mixte?
  answer: $\mathrm{H_2N{-}CH_2{-}COOH}$
  distractors:
  - text: $\mathrm{HO{-}CH_2{-}CH_2{-}OH}$
    feedback: Cele două grupe sunt de același fel.
  - text: $\mathrm{CH_3{-}CH_2{-}COOH}$
    feedback: Carboxilul este o singură grupă funcțională.
  - text: $\mathrm{HOOC{-}CH_2{-}COOH}$
    feedback: Grupa carboxil doar se repetă.
  explanation: Glicina are două grupe diferite, amino și carboxil.
- id: chem-classes-06
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care compus cu nucleu benzenic este un alcool?
  answer: $\mathrm{C_6H_5{-}CH_2{-}OH}$
  distractors:
  - text: $\mathrm{CH_3{-}C_6H_4{-}OH}$
    feedback: Hidroxilul legat direct de nucleu arată un fenol.
  - text: $\mathrm{C_6H_5{-}COOH}$
    feedback: Acesta este un acid carboxilic.
  - text: $\mathrm{C_6H_5{-}CH{=}O}$
    feedback: Aceasta este o aldehidă.
  explanation: În alcoolul benzilic, hidroxilul este legat de carbonul saturat din catena laterală.
- id: chem-classes-07
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care două clase de hidrocarburi au formula generală $\mathrm{C_{n}H_{2n{-}2}}$?
  answer: Alchinele și alcadienele
  distractors:
  - text: Alchenele și cicloalcanii
    feedback: Acestea au formula $\mathrm{C_{n}H_{2n}}$.
  - text: Alchinele și arenele
    feedback: Un nucleu benzenic are nesaturarea echivalentă 4.
  - text: Alchenele și alcadienele
    feedback: Alchenele au o singură legătură pi.
  explanation: O legătură triplă sau două legături duble înseamnă două legături pi, deci patru atomi de hidrogen mai puțin decât la alcan.
- id: chem-classes-08
  lessonId: chem-classes
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Un termen al unei serii omoloage are masa molară de 46 g/mol. Ce masă molară, în g/mol, are termenul următor? C = 12, H = 1.
  blanks:
  - kind: number
    value: '60'
    unit: g/mol
  explanation: Omologul superior are în plus o grupă $\mathrm{CH_2}$, adică 14 g/mol.
- id: chem-classes-09
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce relație există între $\mathrm{CH_3{-}OH}$ și $\mathrm{CH_3{-}CH_2{-}OH}$?
  answer: Sunt termeni ai unei serii omoloage
  distractors:
  - text: Sunt izomeri cu catene diferite
    feedback: Izomerii trebuie să aibă aceeași formulă moleculară.
  - text: Sunt compuși din clase diferite
    feedback: Ambii compuși sunt alcooli.
  - text: Au aceeași formulă brută
    feedback: Raportul dintre carbon și oxigen diferă.
  explanation: Au aceeași grupă funcțională și diferă printr-o grupă metilen.
- id: chem-classes-10
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce grupe funcționale conține $\mathrm{CH_3{-}CO{-}COOH}$?
  answer: Carbonil și carboxil
  distractors:
  - text: Hidroxil și carboxil
    feedback: Singurul OH aparține grupei carboxil.
  - text: Carbonil și ester
    feedback: În ester hidrogenul carboxilului este înlocuit cu un radical.
  - text: Două grupe carboxil
    feedback: Carbonul din mijloc poartă un singur oxigen.
  explanation: Carbonul din mijloc formează o grupă carbonil cetonică, iar cel de la capăt, o grupă carboxil.
- id: chem-classes-11
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O hidrocarbură are 7 atomi de carbon în moleculă și masa molară de 92 g/mol. Din ce clasă poate face parte? C = 12, H = 1.
  answer: Arene
  distractors:
  - text: Alcani
    feedback: Heptanul are 100 g/mol.
  - text: Alchene
    feedback: Heptena are 98 g/mol.
  - text: Alchine
    feedback: Heptina are 96 g/mol.
  explanation: Rămân $92-84=8$ atomi de hidrogen. Formula $\mathrm{C_7H_8}$ respectă formula generală $\mathrm{C_{n}H_{2n{-}6}}$.
- id: chem-classes-12
  lessonId: chem-classes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un compus format dintr-un radical etil și o grupă funcțională are 45 g/mol. Care este grupa? H = 1, C = 12, N = 14, O = 16.
  answer: Amino
  distractors:
  - text: Hidroxil
    feedback: Etanolul are 46 g/mol.
  - text: Carboxil
    feedback: Grupa carboxil are singură 45 g/mol.
  - text: Nitro
    feedback: Nitroetanul are 75 g/mol.
  explanation: Radicalul $\mathrm{C_2H_5}$ are masa 29. Diferența de 16 corespunde grupei $\mathrm{NH_2}$.
- id: chem-reactions-01
  lessonId: chem-reactions
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază transformările compușilor organici cu tipul reacției.
  pairs:
  - left: din metan în clorometan
    right: substituție
  - left: din etenă în etan
    right: adiție
  - left: din etanol în etenă
    right: eliminare
  - left: din butan în izobutan
    right: transpoziție
  explanation: Substituția înlocuiește atomi, adiția îi adaugă, eliminarea îi scoate, iar transpoziția îi rearanjează.
- id: chem-reactions-02
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce se întâmplă cu molecula unei alchene într-o reacție de adiție?
  answer: Pierde o legătură pi și formează două legături sigma
  distractors:
  - text: Pierde o legătură sigma și formează una pi
    feedback: Legăturile pi se formează prin eliminare.
  - text: Se rupe în două în dreptul legăturii duble
    feedback: Legătura sigma dintre atomii de carbon se păstrează.
  - text: Schimbă un atom de hidrogen cu alt atom
    feedback: Aceasta este o substituție.
  explanation: După ruperea legăturii pi, fiecare dintre cei doi atomi de carbon leagă un fragment al reactantului.
- id: chem-reactions-03
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce tip de reacție are produsul aceeași formulă moleculară ca reactantul?
  answer: Transpoziție
  distractors:
  - text: Substituție
    feedback: Înlocuirea unui atom schimbă formula.
  - text: Eliminare
    feedback: Molecula pierde atomi.
  - text: Hidroliză
    feedback: Molecula se scindează cu ajutorul apei.
  explanation: Transpoziția rearanjează aceiași atomi și dă un izomer.
- id: chem-reactions-04
  lessonId: chem-reactions
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Un polimer obținut prin poliadiția unui singur monomer are aceeași compoziție procentuală ca monomerul.
  answer: true
  explanation: Moleculele se unesc fără să elimine nimic, deci raportul dintre atomi se păstrează.
- id: chem-reactions-05
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este produsul organic majoritar al dehidrobromurării 2-bromopentanului, conform regulii lui Zaițev?
  answer: 2-pentena
  distractors:
  - text: 1-pentena
    feedback: Ai luat hidrogenul de la vecinul mai bogat în hidrogen.
  - text: 2-pentina
    feedback: O legătură triplă ar cere eliminarea a două molecule de hidracid.
  - text: pentanul
    feedback: Eliminarea creează o legătură dublă.
  explanation: Bromul pleacă de la carbonul 2, iar hidrogenul, de la carbonul 3, vecinul mai sărac în hidrogen.
- id: chem-reactions-06
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce condiții se transformă 2-bromopropanul în propenă?
  answer: Cu KOH în soluție alcoolică, la cald
  distractors:
  - text: Cu hidrogen, pe nichel, la cald
    feedback: Acestea sunt condiții de hidrogenare.
  - text: Cu brom, în prezența luminii
    feedback: Ar avea loc o nouă substituție.
  - text: Cu acid bromhidric, la rece
    feedback: Acidul bromhidric trebuie eliminat.
  explanation: Dehidrohalogenarea cere o bază tare, mediu alcoolic și încălzire.
- id: chem-reactions-07
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pentru care reacție ai nevoie de regula lui Markovnikov ca să alegi produsul?
  answer: Propenă cu acid bromhidric
  distractors:
  - text: Etenă cu acid clorhidric
    feedback: Etena este simetrică.
  - text: Propenă cu hidrogen
    feedback: Cei doi atomi adiționați sunt identici.
  - text: 2-butenă cu apă
    feedback: Ambele orientări dau 2-butanol.
  explanation: Regula este necesară când și alchena, și reactantul sunt nesimetrice.
- id: chem-reactions-08
  lessonId: chem-reactions
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Câți moli de acid azotic se consumă pentru a transforma 2 mol de fenol în 2,4,6-trinitrofenol?
  blanks:
  - kind: number
    value: '6'
    unit: mol
  explanation: Fiecare grupă nitro cere o moleculă de acid, deci se consumă $2\cdot3=6$ mol.
- id: chem-reactions-09
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se formează alături de bromoetan la monobromurarea etanului?
  answer: Acid bromhidric
  distractors:
  - text: Hidrogen molecular
    feedback: Hidrogenul înlocuit se leagă de al doilea atom de brom.
  - text: Vapori de apă
    feedback: Reactanții nu conțin oxigen.
  - text: Niciun alt produs
    feedback: Un produs unic este caracteristic adiției.
  explanation: În substituție, un atom de brom intră în molecula organică, iar celălalt formează $\mathrm{HBr}$.
- id: chem-reactions-10
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-o reacție, masa molară a compusului organic scade cu 18 g/mol și apare o legătură dublă. Ce reacție a avut loc? H = 1; O = 16; Cl = 35,5.
  answer: Deshidratare
  distractors:
  - text: Dehidrogenare
    feedback: Masa molară ar scădea cu 2 g/mol.
  - text: Dehidroclorurare
    feedback: Masa molară ar scădea cu 36,5 g/mol.
  - text: Hidratare
    feedback: Masa molară ar crește cu 18 g/mol.
  explanation: Diferența de 18 g/mol corespunde eliminării unei molecule de apă.
- id: chem-reactions-11
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Din 1-cloropropan se elimină $\mathrm{HCl}$, iar produsul adiționează apoi $\mathrm{HCl}$. Ce compus predomină la final?
  answer: 2-cloropropanul
  distractors:
  - text: 1-cloropropanul
    feedback: Adiția urmează regula lui Markovnikov și nu reface compusul inițial.
  - text: 1,2-dicloropropanul
    feedback: Acesta ar rezulta prin adiția clorului.
  - text: 2-cloropropena
    feedback: Adiția desființează legătura dublă.
  explanation: Eliminarea dă propenă. La adiție, hidrogenul merge la carbonul marginal, iar clorul, la cel central.
- id: chem-reactions-12
  lessonId: chem-reactions
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce alchenă predomină la deshidratarea 2-metil-2-butanolului?
  answer: 2-metil-2-butena
  distractors:
  - text: 2-metil-1-butena
    feedback: Aceasta este alchena mai puțin substituită.
  - text: 3-metil-1-butena
    feedback: Legătura dublă trebuie să cuprindă carbonul care purta hidroxilul.
  - text: 2-pentena
    feedback: Ramificația catenei se păstrează.
  explanation: După regula lui Zaițev, hidrogenul pleacă din grupa $\mathrm{CH_2}$ vecină, nu dintr-o grupă metil.
- id: chem-reactions-13
  lessonId: chem-reactions
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația dehidrobromurării 2-bromobutanului cu formarea produsului majoritar. Calculați masa de 2-bromobutan, în grame, din care se formează stoechiometric 16,8 g de alchenă. Mase atomice: H = 1, C = 12, Br = 80.'
  finalAnswer:
    kind: number
    value: '41.1'
    unit: g
  rubric:
  - requirement: Scrie ecuația formării 2-butenei și aplică raportul molar.
    maxPoints: 3
  - requirement: Obține 41,1 g.
    maxPoints: 1
  modelAnswer: |-
    Cu hidroxid de potasiu în alcool, la cald:
    $$\begin{aligned}&\mathrm{CH_3{-}CHBr{-}CH_2{-}CH_3}\\&\quad\mathrm{{}\to  CH_3{-}CH{=}CH{-}CH_3}\\&\quad\mathrm{{}+ HBr}\end{aligned}$$
    Se formează $16{,}8/56=0{,}3$ mol de 2-butenă, din $0{,}3\cdot137=41{,}1$ g de 2-bromobutan.
  explanation: Regula lui Zaițev indică 2-butena, iar fiecare moleculă de alchenă provine dintr-o moleculă de compus bromurat.

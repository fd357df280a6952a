- id: bio-cell-01
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce substanță este caracteristică peretelui celular al plantelor?
  answer: celuloza
  distractors:
    - { text: chitina, feedback: Chitina se află în peretele fungilor. }
    - { text: mureina, feedback: Mureina se află în peretele bacteriilor. }
    - { text: glicogenul, feedback: Glicogenul este o rezervă a animalelor și a fungilor. }
  explanation: Fibrele de celuloză dau rezistență peretelui celulei vegetale.
- id: bio-cell-02
  lessonId: bio-cell
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare organit celular cu rolul său.
  pairs:
    - { left: ribozom, right: sinteza proteinelor }
    - { left: dictiozom, right: ambalarea secrețiilor }
    - { left: centrozom, right: formarea fusului de diviziune }
    - { left: mitocondrie, right: respirația aerobă }
  explanation: Proteinele produse de ribozomi sunt ambalate în dictiozomi. Mitocondria furnizează energia, iar centrozomul organizează fusul.
- id: bio-cell-03
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce componentă celulară este delimitată de tonoplast?
  answer: vacuola
  distractors:
    - { text: nucleul, feedback: Nucleul are un înveliș dublu cu pori. }
    - { text: cloroplastul, feedback: Tonoplastul nu ține de plastide. }
    - { text: ribozomul, feedback: Ribozomul nu are membrană. }
  explanation: Tonoplastul este membrana simplă care separă sucul vacuolar de restul citoplasmei.
- id: bio-cell-04
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce structuri se găsesc atât într-o bacterie, cât și într-o celulă animală?
  answer: ribozomii
  distractors:
    - { text: mitocondriile, feedback: Nici bacteriile aerobe nu au mitocondrii. }
    - { text: nucleolii, feedback: Nucleolii există doar în nucleul eucariotelor. }
    - { text: lizozomii, feedback: Lizozomii sunt organite ale eucariotelor. }
  explanation: Și procariotele, și eucariotele își sintetizează proteinele cu ajutorul ribozomilor.
- id: bio-cell-05
  lessonId: bio-cell
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Pliurile membranei interne a mitocondriei se numesc {{1}}, iar substanța fundamentală a cloroplastului se numește {{2}}.
  blanks:
    - { kind: text, value: criste, alternatives: [cristele, criste mitocondriale, creste, creste mitocondriale] }
    - { kind: text, value: stromă }
  explanation: Mitocondria are criste și matrice, iar cloroplastul are tilacoide și stromă.
- id: bio-cell-06
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce au în comun mitocondriile și cloroplastele?
  answer: conțin material genetic propriu
  distractors:
    - { text: conțin pigmenți asimilatori, feedback: Mitocondriile nu au clorofilă. }
    - { text: au o singură membrană, feedback: Ambele au înveliș dublu. }
    - { text: eliberează oxigen la lumină, feedback: Mitocondriile consumă oxigen. }
  explanation: Ambele organite au membrană dublă, ribozomi și ADN propriu.
- id: bio-cell-07
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care descriere se potrivește membranei celulare?
  answer: este fluidă și selectiv permeabilă
  distractors:
    - { text: este rigidă și complet permeabilă, feedback: Rigiditatea caracterizează peretele celular. }
    - { text: are un singur strat de fosfolipide, feedback: Fosfolipidele formează două straturi. }
    - { text: lipsește la celulele care au perete, feedback: Peretele acoperă membrana fără să o înlocuiască. }
  explanation: Membrana este un mozaic fluid de fosfolipide și proteine, care lasă să treacă doar anumite substanțe.
- id: bio-cell-08
  lessonId: bio-cell
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Celulele vegetale care au cloroplaste sunt lipsite de mitocondrii.
  answer: false
  explanation: Ele au ambele organite. Cloroplastele produc substanțe organice, iar mitocondriile eliberează energia din acestea.
- id: bio-cell-09
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce organite este depozitat amidonul din tuberculul de cartof?
  answer: în leucoplaste
  distractors:
    - { text: în cromoplaste, feedback: Cromoplastele acumulează pigmenți. }
    - { text: în dictiozomi, feedback: Dictiozomii au rol în secreție. }
    - { text: în lizozomi, feedback: Lizozomii conțin enzime digestive. }
  explanation: Leucoplastele sunt plastide incolore de rezervă. Cele cu amidon se numesc amiloplaste.
- id: bio-cell-10
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este nucleoidul?
  answer: materialul genetic al unei bacterii
  distractors:
    - { text: un corpuscul din nucleu, feedback: Acesta este nucleolul. }
    - { text: unitatea de bază a ADN-ului, feedback: Aceasta este nucleotida. }
    - { text: lichidul din interiorul nucleului, feedback: Acesta este carioplasma. }
  explanation: Nucleoidul este ADN-ul circular al procariotelor, neseparat de citoplasmă printr-o membrană.
- id: bio-cell-11
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un leucocit înglobează bacterii, dar nu le poate descompune. Ce organite sunt, cel mai probabil, afectate?
  answer: lizozomii
  distractors:
    - { text: centriolii, feedback: Centriolii intervin în diviziune. }
    - { text: leucoplastele, feedback: Celulele animale nu au plastide. }
    - { text: mitocondriile, feedback: Mitocondriile nu digeră particulele înglobate. }
  explanation: Particulele fagocitate sunt descompuse de enzimele hidrolitice din lizozomi.
- id: bio-cell-12
  lessonId: bio-cell
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O celulă are nucleu, mitocondrii și perete celular, dar nu are niciun fel de plastide. Cui îi poate aparține?
  answer: unei drojdii
  distractors:
    - { text: unei bacterii, feedback: Bacteriile nu au nucleu și mitocondrii. }
    - { text: unui mamifer, feedback: Celulele animale nu au perete. }
    - { text: unei alge verzi, feedback: Algele verzi au plastide. }
  explanation: Nucleul arată că este o celulă eucariotă. Peretele, împreună cu lipsa plastidelor, indică o ciupercă.
- id: bio-cell-division-01
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce moment al ciclului celular se dublează cantitatea de ADN?
  answer: în interfază
  distractors:
    - { text: în profază, feedback: În profază cromozomii sunt deja bicromatidici. }
    - { text: în anafază, feedback: În anafază ADN-ul este doar împărțit. }
    - { text: în telofază, feedback: În telofază se refac nucleii. }
  explanation: ADN-ul se replică înaintea diviziunii, în interfază, când fiecare cromozom devine bicromatidic.
- id: bio-cell-division-02
  lessonId: bio-cell-division
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fazele mitozei cu evenimentele lor.
  pairs:
    - { left: profază, right: începe condensarea cromatinei }
    - { left: metafază, right: cromozomii stau la ecuator }
    - { left: anafază, right: cromatidele se separă }
    - { left: telofază, right: se refac membranele nucleare }
  explanation: Cromozomii se condensează, se aliniază, se despart în cromatide și ajung în doi nuclei noi.
- id: bio-cell-division-03
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce unește cele două cromatide ale unui cromozom?
  answer: centromerul
  distractors:
    - { text: centrozomul, feedback: Centrozomul organizează fusul de diviziune. }
    - { text: centriolul, feedback: Centriolul este o parte a centrozomului. }
    - { text: nucleolul, feedback: Nucleolul participă la formarea ribozomilor. }
  explanation: Centromerul ține cromatidele împreună și este zona prin care cromozomul se prinde de fus.
- id: bio-cell-division-04
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rezultă la încheierea meiozei unei celule cu 2n = 16 cromozomi?
  answer: patru celule cu câte 8 cromozomi
  distractors:
    - { text: două celule cu câte 16 cromozomi, feedback: Acesta este rezultatul mitozei. }
    - { text: două celule cu câte 8 cromozomi, feedback: Te-ai oprit după etapa reducțională. }
    - { text: patru celule cu câte 4 cromozomi, feedback: Numărul cromozomilor se înjumătățește o singură dată. }
  explanation: Meioza I dă două celule cu n = 8. Meioza II le împarte în patru, păstrând n = 8.
- id: bio-cell-division-05
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Când migrează spre polii celulei cromozomi bicromatidici?
  answer: în anafaza I a meiozei
  distractors:
    - { text: în anafaza II a meiozei, feedback: Atunci migrează cromozomi monocromatidici. }
    - { text: în anafaza mitozei, feedback: În mitoză se despart cromatidele surori. }
    - { text: în metafaza I a meiozei, feedback: Atunci bivalenții stau la ecuator. }
  explanation: În anafaza I se despart omologii, iar fiecare își păstrează ambele cromatide.
- id: bio-cell-division-06
  lessonId: bio-cell-division
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cele două celule formate după meioza I sunt haploide.
  answer: true
  explanation: Fiecare primește un singur cromozom din fiecare pereche. Este haploidă, chiar dacă are cromozomi bicromatidici.
- id: bio-cell-division-07
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce se petrece în profaza I a meiozei, dar nu și în profaza mitozei?
  answer: împerecherea cromozomilor omologi
  distractors:
    - { text: dezorganizarea membranei nucleare, feedback: Membrana nucleară dispare în ambele diviziuni. }
    - { text: formarea fusului de diviziune, feedback: Ambele diviziuni folosesc un fus. }
    - { text: condensarea fibrelor de cromatină, feedback: Cromatina se condensează în ambele profaze. }
  explanation: Doar în meioză omologii formează bivalenți, în care poate avea loc crossing-overul.
- id: bio-cell-division-08
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care proces necesită meioză?
  answer: formarea sporilor la ferigi
  distractors:
    - { text: creșterea rădăcinii la ceapă, feedback: Creșterea se face prin mitoze. }
    - { text: vindecarea unei răni, feedback: Țesuturile se refac prin mitoze. }
    - { text: segmentarea zigotului, feedback: Zigotul devine embrion prin mitoze. }
  explanation: Meioza produce celule haploide, adică spori la plante și gameți la animale.
- id: bio-cell-division-09
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O celulă are 7 bivalenți în metafaza I. Câte cromatide conține?
  answer: '28'
  distractors:
    - { text: '14', feedback: Acesta este numărul cromozomilor. }
    - { text: '7', feedback: Acesta este numărul perechilor de omologi. }
    - { text: '56', feedback: Ai socotit patru cromatide pentru fiecare cromozom. }
  explanation: Un bivalent are doi cromozomi bicromatidici, deci sunt $7\cdot4=28$ de cromatide.
- id: bio-cell-division-10
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce cromozomi migrează spre fiecare pol în anafaza mitozei unei celule cu 2n = 10?
  answer: 10 monocromatidici
  distractors:
    - { text: 5 bicromatidici, feedback: Așa se întâmplă în anafaza I a meiozei. }
    - { text: 5 monocromatidici, feedback: Așa se întâmplă în anafaza II a meiozei. }
    - { text: 20 monocromatidici, feedback: Acesta este totalul pentru ambii poli. }
  explanation: Fiecare dintre cei 10 cromozomi trimite câte o cromatidă spre fiecare pol.
- id: bio-cell-division-11
  lessonId: bio-cell-division
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin meioză s-au format 24 de celule cu câte 6 cromozomi. De la ce celule-mamă s-a pornit?
  answer: 6 celule cu 2n = 12
  distractors:
    - { text: 12 celule cu 2n = 12, feedback: O celulă-mamă dă patru celule prin meioză. }
    - { text: 6 celule cu 2n = 24, feedback: Numărul diploid este doar dublul celui haploid. }
    - { text: 12 celule cu 2n = 6, feedback: Ai aplicat regulile mitozei. }
  explanation: Sunt $24:4=6$ celule-mamă, fiecare cu $2\cdot6=12$ cromozomi.
- id: bio-cell-division-12
  lessonId: bio-cell-division
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    O celulă din vârful rădăcinii de mazăre (2n = 14) trece prin patru mitoze succesive, la care participă toate celulele formate.
    a) Calculează numărul celulelor rezultate.
    b) Calculează numărul total de cromozomi din aceste celule.
    c) Explică de ce celulele-fiice au aceeași informație genetică.
  rubric:
    - { requirement: Obține $2^4=16$ celule., maxPoints: 2 }
    - { requirement: Obține $16\cdot14=224$ de cromozomi., maxPoints: 2 }
    - { requirement: Menționează replicarea ADN-ului și repartizarea egală a cromatidelor., maxPoints: 2 }
  modelAnswer: |-
    a) Rezultă $2^4=16$ celule.
    b) Fiecare are 14 cromozomi, deci în total sunt $16\cdot14=224$.
    c) În interfază ADN-ul se replică, formând cromatide identice. În anafază, spre fiecare pol pleacă o cromatidă din fiecare cromozom.
  explanation: Fiecare mitoză dublează numărul celulelor și păstrează numărul de cromozomi dintr-o celulă.

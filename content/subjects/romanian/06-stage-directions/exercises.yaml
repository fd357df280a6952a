- id: ro-stage-directions-01
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se mai numesc notațiile autorului dintr-o piesă de teatru?
  answer: didascalii
  distractors:
    - text: aparteuri
      feedback: Aparteurile sunt replici rostite pentru public.
    - text: tirade
      feedback: Tiradele sunt replici lungi și avântate.
    - text: tablouri
      feedback: Tablourile sunt diviziuni ale piesei.
  explanation: Didascaliile sau indicațiile scenice sunt părțile textului pe care actorii nu le rostesc.
- id: ro-stage-directions-02
  lessonId: ro-stage-directions
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Lista personajelor de la începutul unei piese face parte din notațiile autorului.
  answer: true
  explanation: Lista nu se rostește pe scenă și oferă informații despre statutul personajelor și relațiile lor.
- id: ro-stage-directions-03
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce marchează, de obicei, începutul unei scene noi în interiorul unui act?
  answer: intrarea sau ieșirea unui personaj
  distractors:
    - text: trecerea la replica altui personaj
      feedback: O scenă cuprinde de obicei multe replici.
    - text: intervenția unui narator omniscient
      feedback: Piesa nu este organizată de un narator.
    - text: apariția unei paranteze în text
      feedback: Parantezele apar oriunde în interiorul scenei.
  explanation: Scena este delimitată de schimbarea grupului de personaje prezente.
- id: ro-stage-directions-04
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care indicație scenică privește un element paraverbal?
  answer: „rar, apăsând fiecare silabă”
  distractors:
    - text: „ridicând din umeri”
      feedback: Gestul este un element nonverbal.
    - text: „cu sprâncenele încruntate”
      feedback: Mimica este un element nonverbal.
    - text: „lumina scade treptat”
      feedback: Acesta este un efect scenic.
  explanation: Paraverbalul cuprinde felul în care sună vocea, adică tonul, ritmul, intensitatea și pauzele.
- id: ro-stage-directions-05
  lessonId: ro-stage-directions
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare didascalie cu ceea ce indică.
  pairs:
    - { left: către Elena, right: destinatarul replicii }
    - { left: traversează încăperea, right: mișcarea scenică }
    - { left: a doua zi în zori, right: timpul acțiunii }
    - { left: o canapea și două fotolii, right: decorul }
  explanation: Gruparea notațiilor după rol îți dă planul răspunsului.
- id: ro-stage-directions-06
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > *Salon cu tapet aurit, acum scorojit. Pe pereți, urmele tablourilor vândute. Un singur fotoliu, peticit.*

    Ce sugerează decorul despre familia care locuiește aici?
  answer: A fost bogată și a sărăcit.
  distractors:
    - text: S-a îmbogățit de curând.
      feedback: Tapetul este vechi, iar tablourile au fost vândute.
    - text: A trăit dintotdeauna în lipsuri.
      feedback: Tapetul aurit și tablourile arată o bunăstare trecută.
    - text: Preferă un interior modern.
      feedback: Golul încăperii vine din nevoie, nu din gust.
  explanation: Urmele luxului alături de semnele lipsurilor caracterizează indirect statutul familiei.
- id: ro-stage-directions-07
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce arată notația „aparte”, așezată înaintea unei replici?
  answer: Replica este auzită de public, nu și de celelalte personaje.
  distractors:
    - text: Replica este rostită din culise de un personaj nevăzut.
      feedback: Pentru aceasta se folosește o notație precum „de afară”.
    - text: Replica este șoptită la urechea altui personaj.
      feedback: Aparteul nu se adresează partenerului de scenă.
    - text: Replica este doar citită, fără a fi rostită în spectacol.
      feedback: Actorul rostește aparteul.
  explanation: Prin această convenție, spectatorii află ce gândește cu adevărat personajul.
- id: ro-stage-directions-08
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Replicile succesive ale unui personaj poartă notațiile „politicos”, „nerăbdător”, „ridicând glasul”, „urlând”. Ce rol are această succesiune?
  answer: Marchează creșterea tensiunii.
  distractors:
    - text: Anunță stingerea conflictului.
      feedback: Reacțiile devin tot mai puternice.
    - text: Fixează cadrul temporal al acțiunii.
      feedback: Notațiile nu spun când are loc acțiunea.
    - text: Descrie deplasarea pe scenă.
      feedback: Notațiile privesc starea și vocea.
  explanation: Citite în ordine, indicațiile formează o gradație de la stăpânire de sine la furie.
- id: ro-stage-directions-09
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care afirmație dintr-un răspuns despre didascalii conține o greșeală de terminologie?
  answer: Naratorul arată între paranteze gesturile eroului.
  distractors:
    - text: Dramaturgul fixează la începutul actului locul acțiunii.
      feedback: Este corect, fiindcă notațiile îi aparțin dramaturgului.
    - text: Indicațiile scenice orientează jocul actorilor.
      feedback: Acesta este chiar rolul lor practic.
    - text: Notațiile îl ajută pe cititor să-și închipuie scena.
      feedback: Este corect, fiindcă piesa poate fi și citită.
  explanation: Didascaliile sunt intervenții ale autorului. Naratorul este o instanță a textului epic.
- id: ro-stage-directions-10
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > CĂPITANUL *(de sub masă, clănțănind)*: Eu nu știu ce-i frica!

    Care este rolul principal al notației?
  answer: Contrazice replica și produce un efect comic.
  distractors:
    - text: Confirmă replica și subliniază curajul eroului.
      feedback: Cine se ascunde sub masă nu dovedește curaj.
    - text: Descrie mobilierul și fixează epoca acțiunii.
      feedback: Masa contează aici numai ca ascunzătoare.
    - text: Arată cui i se adresează personajul.
      feedback: Notația nu numește niciun destinatar.
  explanation: Contrastul dintre vorbă și purtare îl demască pe lăudărosul fricos.
- id: ro-stage-directions-11
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > *Scena e goală. Omul deschide o ușă, în spatele căreia se află altă ușă, apoi alta, la nesfârșit.*

    Cum se interpretează acest decor?
  answer: ca simbol al unei căutări fără capăt
  distractors:
    - text: ca reconstituire realistă a unei locuințe
      feedback: Ușile nesfârșite nu pot descrie o casă reală.
    - text: ca semn al bogăției personajului
      feedback: Scena goală nu oferă indicii sociale.
    - text: ca element de culoare istorică
      feedback: Niciun detaliu nu trimite la o epocă.
  explanation: Decorul neverosimil și numele generic „Omul” cer o lectură simbolică, specifică teatrului modern.
- id: ro-stage-directions-12
  lessonId: ro-stage-directions
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > *Un peron pustiu, în zori. Se aude un șuierat de tren.*
    >
    > MAMA *(îi potrivește fularul a treia oară)*: Să scrii.
    >
    > ANDREI *(privind în pământ)*: Mă întorc la vară.
    >
    > MAMA *(după o pauză, cu glas stins)*: Du-te. Eu sunt bine. *(Se întoarce și își șterge ochii.)*

    Prezintă, în minimum 50 de cuvinte, rolul notațiilor autorului în fragment.
  rubric:
    - requirement: Precizezi rolul notațiilor autorului.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Prezinți rolul lor prin raportare la fragment.
      maxPoints: 4
      levels:
        - { points: 4, description: Prezentare nuanțată cu notații citate și interpretate }
        - { points: 2, description: Prezentare ezitantă }
        - { points: 1, description: Prezentare schematică sau superficială }
    - { requirement: Folosești limba literară., maxPoints: 1, minWordCount: 50 }
    - { requirement: Înlănțui logic ideile., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți ortografia (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
    - { requirement: Respecți punctuația (cel mult o greșeală)., maxPoints: 1, minWordCount: 50 }
  modelAnswer: |-
    Notațiile autorului fixează cadrul și îndrumă jocul actorilor. Indicația „un peron pustiu, în zori” și șuieratul trenului creează atmosfera tristă a unei despărțiri apropiate.

    Totodată, ele dezvăluie sentimentele pe care personajele nu le rostesc. Gestul repetat al potrivirii fularului arată grija mamei, iar notația „privind în pământ” sugerează stânjeneala fiului. Elementele paraverbale „după o pauză, cu glas stins” și ștergerea lacrimilor contrazic replica „Eu sunt bine”, evidențiind o durere ascunsă din iubire.
  explanation: Grupează notațiile în două categorii, cadrul și trăirile personajelor, și interpretează câte un exemplu.
- id: ro-stage-directions-13
  lessonId: ro-stage-directions
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare om de teatru cu sarcina lui.
  pairs:
    - { left: dramaturgul, right: scrie piesa }
    - { left: regizorul, right: stabilește viziunea montării }
    - { left: scenograful, right: creează decorul și costumele }
    - { left: cronicarul, right: evaluează spectacolul în presă }
  explanation: Textul îi aparține dramaturgului, spectacolul este creația echipei conduse de regizor, iar cronica îl judecă pentru public.
- id: ro-stage-directions-14
  lessonId: ro-stage-directions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț exprimă o judecată specifică unei cronici de spectacol?
  answer: Ritmul lent ales de regizor stinge hazul ultimului act.
  distractors:
    - text: În ultimul act, scrisoarea se întoarce la cea care o pierduse.
      feedback: Enunțul rezumă subiectul piesei.
    - text: Prefectul intră prin stânga și se oprește lângă ușă.
      feedback: Enunțul indică o mișcare, fără să o evalueze.
    - text: Dramaturgul își construiește magistral tipurile comice.
      feedback: Judecata privește textul literar, nu o montare.
  explanation: Cronica apreciază alegerile dintr-o anumită montare, precum ritmul, jocul actorilor sau decorul.
- id: ro-stage-directions-15
  lessonId: ro-stage-directions
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Două spectacole care păstrează toate replicile aceleiași piese transmit în mod necesar aceeași viziune.
  answer: false
  explanation: Tonul, gesturile, decorul și lumina pot schimba înțelesul replicilor. Fiecare montare este o interpretare a textului.

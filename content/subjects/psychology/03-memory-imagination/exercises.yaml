- id: psy-memory-01
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce serie cuprinde procesele memoriei?
  answer: întipărire, păstrare, reactualizare
  distractors:
    - text: trăinicie, fidelitate, promptitudine
      feedback: Acestea sunt calități ale memoriei.
    - text: detecție, discriminare, identificare
      feedback: Acestea sunt faze ale percepției.
    - text: analiză, sinteză, generalizare
      feedback: Acestea sunt operații ale gândirii.
  explanation: Informația este mai întâi întipărită, apoi păstrată și, la nevoie, reactualizată.
- id: psy-memory-02
  lessonId: psy-memory
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază calitatea memoriei cu descrierea ei.
  pairs:
    - { left: volumul, right: reții mult }
    - { left: trăinicia, right: păstrezi ani întregi }
    - { left: fidelitatea, right: redai exact }
    - { left: promptitudinea, right: îți amintești imediat }
  explanation: Volumul privește cantitatea, trăinicia privește durata, iar fidelitatea și promptitudinea privesc precizia și viteza reactualizării.
- id: psy-memory-03
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce criteriu deosebește memorarea logică de cea mecanică?
  answer: înțelegerea materialului
  distractors:
    - text: intenția de a memora
      feedback: Ea deosebește memorarea voluntară de cea involuntară.
    - text: prezența obiectului
      feedback: Ea deosebește recunoașterea de reproducere.
    - text: analizatorul folosit
      feedback: Acesta deosebește memoria vizuală de cea auditivă.
  explanation: Memorarea logică se bazează pe sens, iar cea mecanică, pe simpla repetare.
- id: psy-memory-04
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pentru test, Sorin repetă de zece ori o definiție pe care nu o înțelege. Cum este memorarea lui?
  answer: voluntară și mecanică
  distractors:
    - text: voluntară și logică
      feedback: Lipsește înțelegerea.
    - text: involuntară și mecanică
      feedback: Sorin are scopul de a reține.
    - text: involuntară și logică
      feedback: Scopul există, iar înțelegerea lipsește.
  explanation: Scopul și efortul o fac voluntară, iar lipsa înțelegerii o face mecanică.
- id: psy-memory-05
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce situație reactualizarea se face prin recunoaștere?
  answer: Găsești un fost coleg într-o fotografie.
  distractors:
    - text: Reciți o poezie fără să deschizi cartea.
      feedback: Textul lipsește, deci îl reproduci.
    - text: Desenezi din minte conturul unui continent.
      feedback: Modelul lipsește, deci este reproducere.
    - text: Povestești un film văzut anul trecut.
      feedback: Filmul nu este prezent, deci îl reproduci.
  explanation: Recunoașterea se produce în prezența stimulului întâlnit anterior.
- id: psy-memory-06
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce ritm are uitarea, potrivit cercetărilor lui Ebbinghaus?
  answer: rapid la început, apoi tot mai lent
  distractors:
    - text: lent la început, apoi tot mai rapid
      feedback: Pierderea cea mai mare are loc imediat după învățare.
    - text: constant de la o zi la alta
      feedback: Curba uitării nu este o linie dreaptă.
    - text: nul o săptămână, apoi foarte rapid
      feedback: Uitarea începe încă din prima oră.
  explanation: Curba coboară abrupt, apoi se aplatizează. De aceea prima repetare trebuie făcută curând.
- id: psy-memory-07
  lessonId: psy-memory
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: În anumite limite, uitarea este necesară bunei funcționări a memoriei.
  answer: true
  explanation: Uitarea înlătură informațiile nefolositoare și previne supraîncărcarea.
- id: psy-memory-08
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ții minte un cod vreo cincisprezece secunde, până îl tastezi, apoi îl uiți. Ce ai folosit în principal?
  answer: memoria de scurtă durată
  distractors:
    - text: memoria de lungă durată
      feedback: Ea ar fi păstrat codul zile sau ani.
    - text: memoria senzorială vizuală
      feedback: Urma vizuală dispare mult mai repede.
    - text: memorarea involuntară
      feedback: Ai avut intenția de a reține codul.
  explanation: Memoria de scurtă durată păstrează puține elemente, cât este nevoie pentru sarcina curentă.
- id: psy-memory-09
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din aceeași excursie, un pasionat de istorie reține cetățile, iar o pasionată de botanică, plantele. Ce caracter al memoriei este ilustrat?
  answer: caracterul selectiv
  distractors:
    - text: caracterul mijlocit
      feedback: Nu este descris niciun instrument de memorare.
    - text: caracterul inteligibil
      feedback: Diferența vine din interese, nu din înțelegere.
    - text: caracterul situațional
      feedback: Locul și momentul au fost aceleași pentru amândoi.
  explanation: Fiecare reține cu precădere ceea ce corespunde intereselor sale.
- id: psy-memory-10
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ai trei ore pentru a repeta un capitol. Ce plan favorizează păstrarea de lungă durată?
  answer: redare din minte, în zile diferite
  distractors:
    - text: redare din minte, într-o singură seară
      feedback: Repetarea este activă, dar comasată.
    - text: simplă recitire, în zile diferite
      feedback: Repetarea este eșalonată, dar pasivă.
    - text: simplă recitire, într-o singură seară
      feedback: Repetarea este și pasivă, și comasată.
  explanation: Cele mai trainice rezultate vin din repetări active și eșalonate.
- id: psy-memory-11
  lessonId: psy-memory
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: După ce învață cuvinte spaniole, Oana își amintește mai greu cuvintele italiene învățate înainte. Ce fenomen apare?
  answer: interferența retroactivă
  distractors:
    - text: interferența proactivă
      feedback: În acest caz, italiana ar fi încurcat spaniola.
    - text: reminiscența
      feedback: Reminiscența este revenirea unei informații ce părea uitată.
    - text: memorarea involuntară
      feedback: Situația descrie o pierdere, nu o reținere fără intenție.
  explanation: Materialul nou acționează înapoi, asupra celui vechi, deci interferența este retroactivă.
- id: psy-memory-12
  lessonId: psy-memory
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Când scrii o definiție din minte, fără să o ai în față, folosești forma reactualizării numită {{1}}.
  blanks:
    - { kind: text, value: reproducere, alternatives: [reproducerea] }
  explanation: Reproducerea se realizează în absența materialului, iar recunoașterea, în prezența lui.
- id: psy-imagination-01
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este specific imaginației?
  answer: elaborarea unor imagini și proiecte noi
  distractors:
    - text: păstrarea fidelă a experienței anterioare
      feedback: Aceasta este sarcina memoriei.
    - text: redarea unitară a obiectelor prezente
      feedback: Aceasta este percepția.
    - text: desprinderea însușirilor esențiale
      feedback: Aceasta este sarcina gândirii.
  explanation: Imaginația combină și transformă experiența pentru a obține ceva nou.
- id: psy-imagination-02
  lessonId: psy-imagination
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază procedeul imaginativ cu produsul lui.
  pairs:
    - { left: amplificare, right: un om cât muntele }
    - { left: diminuare, right: un copil cât un bob }
    - { left: multiplicare, right: un câine cu trei capete }
    - { left: omisiune, right: o mașină fără volan }
  explanation: Amplificarea și diminuarea schimbă mărimea; multiplicarea adaugă elemente, iar omisiunea le înlătură.
- id: psy-imagination-03
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce pereche cuprinde numai forme involuntare ale imaginației?
  answer: visul din somn și reveria
  distractors:
    - text: reveria și visul de perspectivă
      feedback: Visul de perspectivă este voluntar.
    - text: visul din somn și imaginația creatoare
      feedback: Imaginația creatoare urmărește un scop.
    - text: reveria și imaginația reproductivă
      feedback: Imaginația reproductivă este dirijată conștient.
  explanation: În visul din somn și în reverie, imaginile se înlănțuie fără un scop propus.
- id: psy-imagination-04
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Grifonul are trup de leu și cap de vultur. Prin ce procedeu a fost imaginat?
  answer: aglutinare
  distractors:
    - text: multiplicare
      feedback: Nu a fost sporit numărul unor părți de același fel.
    - text: amplificare
      feedback: Noutatea nu vine din mărirea dimensiunilor.
    - text: tipizare
      feedback: Grifonul nu concentrează trăsăturile unei categorii reale.
  explanation: Aglutinarea unește într-un întreg nou părți luate de la ființe diferite.
- id: psy-imagination-05
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Urmărind descrierea profesorului, Mihai își construiește imaginea unui port antic pe care nu l-a văzut nicăieri. Ce folosește?
  answer: imaginația reproductivă
  distractors:
    - text: imaginația creatoare
      feedback: Mihai urmează o descriere, nu inventează portul.
    - text: reproducerea din memorie
      feedback: El nu a perceput niciodată portul.
    - text: visul de perspectivă
      feedback: Imaginea nu privește propriul viitor.
  explanation: Imaginația reproductivă reconstruiește, după descrieri, realități nepercepute.
- id: psy-imagination-06
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Carla se vede arhitectă peste zece ani și își stabilește etapele pregătirii. Ce formă a imaginației este ilustrată?
  answer: visul de perspectivă
  distractors:
    - text: reveria
      feedback: Reveria curge liber, fără plan.
    - text: imaginația reproductivă
      feedback: Carla nu reconstruiește ceva după o descriere.
    - text: visul din timpul somnului
      feedback: Carla este trează și își conduce gândurile.
  explanation: Visul de perspectivă proiectează voluntar și realist propriul drum în viață.
- id: psy-imagination-07
  lessonId: psy-imagination
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Relaxat în tren, Doru își lasă gândurile în voie și se închipuie pe o insulă. Această formă a imaginației se numește, într-un cuvânt, {{1}}.
  blanks:
    - { kind: text, value: reverie, alternatives: [reveria] }
  explanation: Reveria apare în stare de veghe și urmează dorințele, fără plan și fără efort.
- id: psy-imagination-08
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un romancier adună într-un singur personaj trăsăturile comune ale parveniților. Ce procedeu imaginativ folosește?
  answer: tipizarea
  distractors:
    - text: substituția
      feedback: El nu înlocuiește un element cu altul.
    - text: analogia
      feedback: El nu transferă un model dintr-un domeniu în altul.
    - text: rearanjarea
      feedback: El nu schimbă poziția părților unui întreg.
  explanation: Prin tipizare, ceea ce este general pentru o categorie apare într-un caz individual.
- id: psy-imagination-09
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează empatia, ca procedeu imaginativ?
  answer: O actriță se transpune în trăirile personajului.
  distractors:
    - text: Un designer înlocuiește lemnul cu metal.
      feedback: Aceasta este substituția.
    - text: Un grafician reduce un chip la trei linii.
      feedback: Aceasta este schematizarea.
    - text: Un inginer mută motorul în spate.
      feedback: Aceasta este rearanjarea.
  explanation: Empatia înseamnă să te așezi imaginar în locul altcuiva.
- id: psy-imagination-10
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O ingineră concepe un sistem de ventilație care funcționează asemenea galeriilor unui mușuroi. Ce procedeu imaginativ predomină?
  answer: analogia
  distractors:
    - text: aglutinarea
      feedback: Ea nu lipește părți ale unor obiecte diferite.
    - text: omisiunea
      feedback: Noutatea nu vine din înlăturarea unui element.
    - text: empatia
      feedback: Ea nu se transpune în trăirile cuiva.
  explanation: Analogia transferă un model de la un lucru cunoscut la altul, pe baza asemănării.
- id: psy-imagination-11
  lessonId: psy-imagination
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce relație există între memorie și imaginație?
  answer: Memoria oferă materialul pe care imaginația îl transformă.
  distractors:
    - text: Imaginația păstrează fidel ce a combinat memoria.
      feedback: Ai inversat rolurile celor două procese.
    - text: Imaginația creează fără datele păstrate de memorie.
      feedback: Orice produs imaginar pornește de la experiență.
    - text: Memoria verifică logic tot ce propune imaginația.
      feedback: Verificarea logică aparține gândirii.
  explanation: Imaginația obține noul prin combinarea experienței păstrate de memorie.
- id: psy-imagination-12
  lessonId: psy-imagination
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Bianca privește scena goală a liceului. Își amintește replicile piesei, calculează câte panouri încap și inventează un decor cum nu s-a mai văzut.

    Numește patru procese cognitive la care se referă textul, indică fragmentul potrivit fiecăruia și precizează o deosebire între al doilea și ultimul.
  rubric:
    - requirement: Numește percepția, memoria, gândirea și imaginația (câte 1 punct).
      maxPoints: 4
    - requirement: Indică fragmentul potrivit fiecărui proces (câte 1 punct).
      maxPoints: 4
    - requirement: Precizează o deosebire între memorie și imaginație.
      maxPoints: 2
  modelAnswer: |-
    „Privește scena” indică **percepția**, „își amintește replicile” indică **memoria**, „calculează” indică **gândirea**, iar „inventează un decor” indică **imaginația**.

    Memoria redă cât mai fidel experiența trecută, pe când imaginația o transformă pentru a obține ceva nou.
  explanation: Fiecare verb trimite la un proces. Formulează deosebirea după un singur criteriu, aici raportul cu experiența.

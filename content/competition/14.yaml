- id: competition-14-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Tu … răspunsul la această întrebare?”'
  answer: știi
  distractors:
    - text: ști
      feedback: Acesta este infinitivul.
    - text: știii
      feedback: Verbul nu are trei i.
    - text: ști-i
      feedback: Desinența se scrie legat.
  explanation: La persoana a II-a a prezentului se scrie „știi”.

- id: competition-14-02
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce prenume au atât soția lui Ghiță, cât și soția lui Ion al Glanetașului?
  answer: Ana
  distractors:
    - text: Ela
      feedback: Ela este soția lui Gheorghidiu.
    - text: Catrina
      feedback: Catrina este soția lui Moromete.
    - text: Mara
      feedback: Mara este eroina altei opere de Slavici.
  explanation: Ambele se numesc Ana și cad victime lăcomiei soților.

- id: competition-14-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este „călcâiul lui Ahile” al cuiva?
  answer: punctul său slab
  distractors:
    - text: arma sa secretă
      feedback: Expresia numește un dezavantaj.
    - text: primul său succes
      feedback: Expresia nu privește reușita.
    - text: rivalul său
      feedback: Expresia nu numește o persoană.
  explanation: Eroul grec putea fi rănit numai în călcâi.

- id: competition-14-04
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: „Odaia era joasă, cu pereți albi și grinzi afumate.” Ce mod de expunere apare?
  answer: descrierea
  distractors:
    - text: narațiunea
      feedback: Nu se succedă întâmplări.
    - text: dialogul
      feedback: Nu există replici.
    - text: monologul
      feedback: Niciun personaj nu se confesează.
  explanation: Enunțul prezintă însușirile unui spațiu.

- id: competition-14-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Din cauza sărăciei, mulți au … din Irlanda, părăsindu-și țara.”'
  answer: emigrat
  distractors:
    - text: imigrat
      feedback: Imigrezi în țara de sosire.
    - text: emanat
      feedback: A emana înseamnă a degaja.
    - text: emancipat
      feedback: A emancipa înseamnă a elibera.
  explanation: A emigra înseamnă a pleca din propria țară pentru a trăi în alta.

- id: competition-14-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Înainte de … face bagajul, verifică vremea.”'
  answer: a-ți
  distractors:
    - text: ați
      feedback: Aici nu este un auxiliar.
    - text: aț-i
      feedback: Pronumele este „ți”.
    - text: a-ții
      feedback: Pronumele are un singur i.
  explanation: Marca infinitivului „a” se leagă de pronumele „ți”.

- id: competition-14-07
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce orientare promovează la începuturile ei revista „Viața românească”, prin Stere și Ibrăileanu?
  answer: poporanismul
  distractors:
    - text: simbolismul
      feedback: El este legat de „Literatorul”.
    - text: junimismul
      feedback: El este legat de „Convorbiri literare”.
    - text: pașoptismul
      feedback: El precedă revista cu decenii.
  explanation: Poporanismul cere simpatie față de țăran și înfățișarea lui fără idealizare.

- id: competition-14-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine este numită „baba absolută” în romanul lui G. Călinescu?
  answer: Aglae
  distractors:
    - text: Aurica
      feedback: Ea ilustrează tipul fetei bătrâne.
    - text: Olimpia
      feedback: Ea este soția apatică a lui Stănică.
    - text: Georgeta
      feedback: Ea este o tânără curtezană.
  explanation: Formula rezumă răutatea surorii lui moș Costache.

- id: competition-14-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură ordonează termenii din „O șoaptă, un glas, un strigăt, un urlet”?
  answer: gradația
  distractors:
    - text: chiasmul
      feedback: Termenii nu sunt reluați invers.
    - text: litota
      feedback: Nimic nu este atenuat.
    - text: epifora
      feedback: Nu se repetă un cuvânt final.
  explanation: Intensitatea crește de la un termen la următorul.

- id: competition-14-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care număr este legat corect de substantiv?
  answer: o sută douăzeci de pagini
  distractors:
    - text: o sută cinci de pagini
      feedback: După un număr terminat în 05 nu apare „de”.
    - text: nouăsprezece de pagini
      feedback: Până la 19 nu se folosește „de”.
    - text: douăzeci și doi de pagini
      feedback: Femininul cere „două”.
  explanation: Numerele terminate în 20–99 se leagă prin „de” și se acordă în gen unde au forme distincte.

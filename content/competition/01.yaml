- id: competition-01-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care urare este scrisă corect?
  answer: Bine ați venit!
  distractors:
    - text: Bine a-ți venit!
      feedback: '„A-ți” apare înaintea unui infinitiv: a-ți spune.'
    - text: Bine aț-i venit!
      feedback: Forma „aț-i” nu există.
    - text: Bine ați-venit!
      feedback: Auxiliarul nu se leagă de participiul care îi urmează.
  explanation: „Ați” este auxiliarul perfectului compus și se scrie într-un cuvânt.

- id: competition-01-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce roman o întâlnești pe Minodora, sora lui Gheorghiță?
  answer: „Baltagul”
  distractors:
    - text: „Ion”
      feedback: Acolo apar surorile Laura și Ghighi.
    - text: „Moromeții”
      feedback: Acolo apar surorile Tita și Ilinca.
    - text: „Enigma Otiliei”
      feedback: Acolo apar surorile Olimpia și Aurica.
  explanation: Minodora și Gheorghiță sunt copiii Vitoriei și ai lui Nechifor Lipan.

- id: competition-01-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face cineva care „taie frunză la câini”?
  answer: pierde vremea
  distractors:
    - text: spune minciuni
      feedback: Cine minte „toarnă gogoși”.
    - text: caută ceartă
      feedback: Cine caută ceartă „caută pricină”.
    - text: face economii
      feedback: Cine economisește „strânge cureaua”.
  explanation: Expresia îl descrie pe cel care stă degeaba.

- id: competition-01-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură de stil apare în versul „Fântâna povestește drumeților de seară”?
  answer: personificarea
  distractors:
    - text: comparația
      feedback: Fântâna nu este asemănată explicit cu ceva.
    - text: antiteza
      feedback: Nu apar termeni opuși.
    - text: enumerația
      feedback: Nu se înșiră termeni de același fel.
  explanation: 'Fântâna primește o însușire omenească: povestește.'

- id: competition-01-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Ancheta a reușit să … misterul, iar acum totul este limpede.”'
  answer: elucideze
  distractors:
    - text: eludeze
      feedback: A eluda înseamnă a ocoli.
    - text: elogieze
      feedback: A elogia înseamnă a lăuda.
    - text: elaboreze
      feedback: A elabora înseamnă a alcătui.
  explanation: A elucida înseamnă a lămuri.

- id: competition-01-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care indicație a unui ghid montan este pleonastică?
  answer: Avansați înainte!
  distractors:
    - text: Avansați cu grijă!
      feedback: „Cu grijă” adaugă felul deplasării.
    - text: Avansați în șir!
      feedback: „În șir” adaugă așezarea grupului.
    - text: Avansați încet!
      feedback: „Încet” adaugă viteza.
  explanation: A avansa înseamnă deja a merge înainte.

- id: competition-01-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un poet scrie despre parcuri pustii, clavire și nevroze, sugerând stările prin muzicalitate. De ce curent se apropie?
  answer: de simbolism
  distractors:
    - text: de clasicism
      feedback: Clasicismul caută claritatea și echilibrul.
    - text: de tradiționalism
      feedback: Tradiționalismul preferă satul și credința.
    - text: de realism
      feedback: Realismul observă obiectiv societatea.
  explanation: Sugestia, muzicalitatea și decorul citadin trist sunt mărci simboliste.

- id: competition-01-08
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce personaj al lui Caragiale umflă socoteala steagurilor puse prin oraș?
  answer: Pristanda
  distractors:
    - text: Tipătescu
      feedback: Prefectul doar ascultă socoteala.
    - text: Farfuridi
      feedback: Pe el îl preocupă trădarea din partid.
    - text: Dandanache
      feedback: El sosește abia în ultimul act.
  explanation: Polițaiul numără de mai multe ori aceleași steaguri ca să justifice banii primiți.

- id: competition-01-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură rezultă din ordinea cuvintelor în „Trăiesc ca să cânt și cânt ca să trăiesc”?
  answer: chiasmul
  distractors:
    - text: anafora
      feedback: Cele două părți nu încep la fel.
    - text: elipsa
      feedback: Nu este omis niciun termen necesar.
    - text: oximoronul
      feedback: Cele două verbe nu se contrazic.
  explanation: Chiasmul reia termenii în ordine inversă.

- id: competition-01-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Directoarei … i s-a cerut legitimația.”'
  answer: înseși
  distractors:
    - text: însăși
      feedback: Este forma de nominativ-acuzativ.
    - text: însuși
      feedback: Este forma de masculin singular.
    - text: înșiși
      feedback: Este forma de masculin plural.
  explanation: La genitiv-dativ feminin singular, adjectivul de întărire este „înseși”.

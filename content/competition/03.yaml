- id: competition-03-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Vecinii … s-au mutat la țară.”'
  answer: noștri
  distractors:
    - text: noștrii
      feedback: Posesivul nu primește articol hotărât.
    - text: nostri
      feedback: La plural s devine ș.
    - text: noștri-i
      feedback: Aici nu se leagă două cuvinte.
  explanation: „Noștri” și „voștri” se scriu cu un singur i.

- id: competition-03-02
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Peste cine este mai mare un sămădău precum Lică?
  answer: peste porcari
  distractors:
    - text: peste morari
      feedback: Moara din titlu nu mai macină.
    - text: peste jandarmi
      feedback: Jandarmii îl urmăresc pe Lică.
    - text: peste cărăuși
      feedback: Lică nu se ocupă de transporturi.
  explanation: Lică răspunde de turmele de porci ale unor stăpâni bogați.

- id: competition-03-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă „a spăla putina”?
  answer: a fugi pe furiș
  distractors:
    - text: a-și repara greșeala
      feedback: Confunzi cu „a-și spăla păcatele”.
    - text: a munci din greu
      feedback: Acesta este sensul lui „a trage la jug”.
    - text: a mânca tot
      feedback: Putina nu are aici sens propriu.
  explanation: Cine spală putina se face nevăzut.

- id: competition-03-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură recunoști în „Drumul se-ntinde ca o panglică”?
  answer: comparația
  distractors:
    - text: metafora
      feedback: Asemănarea este marcată explicit prin „ca”.
    - text: repetiția
      feedback: Niciun cuvânt nu este reluat.
    - text: inversiunea
      feedback: Ordinea cuvintelor este cea obișnuită.
  explanation: Drumul și panglica sunt apropiate prin cuvântul „ca”.

- id: competition-03-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Născut la Humulești, Creangă era … din ținutul Neamțului.”'
  answer: originar
  distractors:
    - text: original
      feedback: „Original” înseamnă autentic sau neobișnuit.
    - text: ordinar
      feedback: „Ordinar” înseamnă obișnuit.
    - text: ordinal
      feedback: „Ordinal” privește ordinea numerică.
  explanation: „Originar” arată locul din care provine cineva.

- id: competition-03-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se scrie corect dorința de a călători?
  answer: Mi-ar plăcea să plec.
  distractors:
    - text: Mi-ar place să plec.
      feedback: Infinitivul este „a plăcea”.
    - text: Miar plăcea să plec.
      feedback: Pronumele și auxiliarul se leagă prin cratimă.
    - text: M-iar plăcea să plec.
      feedback: Cratima vine după pronumele „mi”.
  explanation: Condiționalul se formează din auxiliar și infinitivul „plăcea”.

- id: competition-03-07
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un erou excepțional fuge de lume în vis și în trecutul legendar. Ce curent îl prețuiește cel mai mult?
  answer: romantismul
  distractors:
    - text: realismul
      feedback: Realismul preferă omul tipic.
    - text: clasicismul
      feedback: Clasicismul prețuiește măsura și datoria.
    - text: iluminismul
      feedback: Iluminismul mizează pe rațiune și educație.
  explanation: Evaziunea și eroul de excepție sunt trăsături romantice.

- id: competition-03-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este Crypto, „riga” din balada lui Ion Barbu?
  answer: o ciupercă
  distractors:
    - text: un ren
      feedback: Renii o însoțesc pe Enigel.
    - text: un astru
      feedback: Tocmai soarele îi aduce pieirea.
    - text: un urs polar
      feedback: Crypto aparține lumii vegetale.
  explanation: Crypto este regele ciupercilor și trăiește la umbră.

- id: competition-03-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Toată vara l-am citit pe Sadoveanu.” Ce figură pune autorul în locul operei?
  answer: metonimia
  distractors:
    - text: alegoria
      feedback: Nu există o poveste cu sens ascuns.
    - text: litota
      feedback: Nimic nu este atenuat.
    - text: personificarea
      feedback: Niciun obiect nu se poartă ca un om.
  explanation: Metonimia înlocuiește un termen cu altul legat logic de el.

- id: competition-03-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care este mai-mult-ca-perfectul lui „a pleca” la persoana a II-a plural?
  answer: plecaserăți
  distractors:
    - text: plecaseți
      feedback: Lipsește marca de plural „ră”.
    - text: plecarăți
      feedback: Acesta este perfectul simplu.
    - text: plecasereți
      feedback: Marca de plural este „ră”.
  explanation: 'La plural, după sufixul „se” urmează „ră”: plecaserăm, plecaserăți, plecaseră.'

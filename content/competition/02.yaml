- id: competition-02-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Sala este goală: n-a sosit … spectator.”'
  answer: niciun
  distractors:
    - text: nici-un
      feedback: Cuvântul nu are cratimă.
    - text: niciunul
      feedback: Pronumele nu însoțește un substantiv.
    - text: nicun
      feedback: Lipsește un i din „nici”.
  explanation: Adjectivul pronominal negativ „niciun” se scrie într-un cuvânt.

- id: competition-02-02
  lessonId: ro-fairy-tale
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pe care tovarăș al lui Harap-Alb l-ai chema să sece un iaz?
  answer: pe Setilă
  distractors:
    - text: pe Gerilă
      feedback: El l-ar îngheța.
    - text: pe Ochilă
      feedback: Puterea lui este vederea.
    - text: pe Flămânzilă
      feedback: El este nesătul de mâncare.
  explanation: Setilă bea apa iazurilor și tot se plânge de sete.

- id: competition-02-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Când se întâmplă un lucru promis „la Paștele cailor”?
  answer: niciodată
  distractors:
    - text: primăvara
      feedback: Expresia nu numește o dată reală.
    - text: pe neașteptate
      feedback: Acesta este sensul lui „din senin”.
    - text: imediat
      feedback: Acesta este sensul lui „cât ai clipi”.
  explanation: Expresia trimite glumeț la un termen care nu vine niciodată.

- id: competition-02-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce fel de imagine artistică domină în „Miroase-a pâine caldă și-a gutui”?
  answer: olfactivă
  distractors:
    - text: auditivă
      feedback: Nu este evocat niciun sunet.
    - text: cromatică
      feedback: Nu este numită nicio culoare.
    - text: dinamică
      feedback: Nu este înfățișată o mișcare.
  explanation: Verbul „miroase” trimite la simțul mirosului.

- id: competition-02-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum scrii corect rugămintea adresată Irinei?
  answer: Vino, Irina, mai aproape!
  distractors:
    - text: Vino Irina, mai aproape!
      feedback: Lipsește virgula dinaintea vocativului.
    - text: Vino, Irina mai aproape!
      feedback: Lipsește virgula de după vocativ.
    - text: Vino Irina mai aproape!
      feedback: Vocativul trebuie izolat.
  explanation: Vocativul din interiorul enunțului stă între virgule.

- id: competition-02-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Părinții primesc o … pentru creșterea copilului.”'
  answer: indemnizație
  distractors:
    - text: îndemnizație
      feedback: Cuvântul nu provine din „îndemn”.
    - text: indemnizațiie
      feedback: Terminația are un singur i.
    - text: indemizație
      feedback: Lipsește n din grupul „mn”.
  explanation: Forma corectă este „indemnizație”, cu i inițial și cu grupul „mn”.

- id: competition-02-07
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: „Am sărit gardul și, spre rușinea mea, am fost prins cu merele în sân.” Cine relatează?
  answer: un narator-personaj
  distractors:
    - text: un narator omniscient
      feedback: Vocea spune doar ce a trăit ea însăși.
    - text: un simplu martor
      feedback: Cel care povestește săvârșește fapta.
    - text: un narator obiectiv
      feedback: Vocea își mărturisește rușinea.
  explanation: Verbele la persoana I arată că naratorul este chiar eroul întâmplării.

- id: competition-02-08
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un orator înșiră vorbe pompoase care nu spun nimic. Ce formulă a lui Maiorescu i se potrivește?
  answer: beția de cuvinte
  distractors:
    - text: direcția nouă
      feedback: Formula îi numește pe scriitorii prețuiți de critic.
    - text: emoția impersonală
      feedback: Formula privește efectul artei adevărate.
    - text: condiția ideală
      feedback: Formula privește sentimentul exprimat de poezie.
  explanation: În „Beția de cuvinte”, Maiorescu ironizează vorbăria lipsită de idei.

- id: competition-02-09
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care dintre aceste poezii a apărut prima?
  answer: „Eu nu strivesc corola de minuni a lumii”
  distractors:
    - text: „Riga Crypto și lapona Enigel”
      feedback: Balada este din 1924.
    - text: „Flori de mucigai”
      feedback: Volumul este din 1931.
    - text: „Leoaică tânără, iubirea”
      feedback: Poezia este din 1964.
  explanation: Arta poetică a lui Blaga deschide volumul „Poemele luminii” din 1919.

- id: competition-02-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Pictorul … tablouri le admiri este clujean.”'
  answer: ale cărui
  distractors:
    - text: al cărui
      feedback: Articolul se acordă cu „tablouri”.
    - text: ale căror
      feedback: Pronumele se acordă cu „pictorul”.
    - text: a cărui
      feedback: „A” cere un obiect posedat la feminin singular.
  explanation: 'Acordul este încrucișat: „ale” cu „tablouri”, „cărui” cu „pictorul”.'

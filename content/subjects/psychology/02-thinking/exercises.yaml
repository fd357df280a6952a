- id: psy-thinking-01
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum reflectă gândirea realitatea?
  answer: mijlocit, generalizat și abstract
  distractors:
    - text: direct, unitar și bogat în detalii
      feedback: Așa o reflectă percepția.
    - text: intuitiv, figurativ și schematic
      feedback: Așa o reflectă reprezentarea.
    - text: direct, izolat și elementar
      feedback: Așa o reflectă senzația.
  explanation: Gândirea prelucrează datele altor procese și reține ce este esențial și general.
- id: psy-thinking-02
  lessonId: psy-thinking
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Unitatea de bază a gândirii, care condensează însușirile esențiale ale unei clase de obiecte, se numește {{1}}.
  blanks:
    - { kind: text, value: noțiune, alternatives: [noțiunea, concept, conceptul] }
  explanation: Noțiunile se leagă în judecăți, iar judecățile, în raționamente.
- id: psy-thinking-03
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce operație a gândirii reunește mintal părțile într-un întreg?
  answer: sinteza
  distractors:
    - text: analiza
      feedback: Analiza desface întregul în părți.
    - text: comparația
      feedback: Comparația stabilește asemănări și deosebiri.
    - text: generalizarea
      feedback: Generalizarea extinde o însușire la o clasă.
  explanation: Sinteza este operația inversă analizei și reconstituie întregul.
- id: psy-thinking-04
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Privind un cerc desenat, Paul ignoră culoarea și grosimea liniei și reține doar că punctele sunt egal depărtate de centru. Ce operație face?
  answer: abstractizare
  distractors:
    - text: concretizare
      feedback: Concretizarea ar merge de la definiție la un exemplu.
    - text: generalizare
      feedback: Paul nu extinde încă însușirea la o clasă.
    - text: sinteză
      feedback: El selectează o însușire, nu reunește părți.
  explanation: Abstractizarea păstrează esențialul și înlătură însușirile întâmplătoare.
- id: psy-thinking-05
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce activitate folosește o strategie algoritmică de gândire?
  answer: împărțirea a două numere după pașii învățați
  distractors:
    - text: căutarea unui slogan pentru o campanie nouă
      feedback: Nu există pași care să garanteze un slogan bun.
    - text: încercarea mai multor ipoteze într-o anchetă grea
      feedback: Explorarea ipotezelor este euristică.
    - text: dezlegarea unei ghicitori prin analogii
      feedback: Analogia sugerează soluții, fără să le garanteze.
  explanation: Algoritmul este o succesiune fixă de pași care duce sigur la rezultat.
- id: psy-thinking-06
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un copil spune că liliacul este pasăre, „pentru că zboară”. Cu ce operează el?
  answer: cu o noțiune empirică
  distractors:
    - text: cu o noțiune științifică
      feedback: Zborul nu este însușirea care definește păsările.
    - text: cu o iluzie perceptivă
      feedback: Copilul vede corect animalul, dar îl clasifică greșit.
    - text: cu o imagine anticipativă
      feedback: El nu își reprezintă o transformare viitoare.
  explanation: Noțiunile empirice se formează spontan și iau adesea însușirile vizibile drept esențiale.
- id: psy-thinking-07
  lessonId: psy-thinking
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O strategie euristică poate fi aplicată cu grijă și totuși să nu ducă la soluție.
  answer: true
  explanation: Euristica orientează căutarea, dar numai algoritmul garantează rezultatul.
- id: psy-thinking-08
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Sanda pricepe un text filosofic abia după ce îl reia pe fragmente, timp de o oră. Ce ilustrează situația?
  answer: înțelegerea discursivă
  distractors:
    - text: înțelegerea spontană
      feedback: Aceasta s-ar fi produs imediat.
    - text: fixitatea funcțională
      feedback: Ea privește întrebuințarea obiectelor.
    - text: memorarea mecanică
      feedback: Sanda caută sensul, nu repetă fără să priceapă.
  explanation: Înțelegerea discursivă se obține treptat, în etape și cu efort.
- id: psy-thinking-09
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După ce a înțeles datele unei probleme, Luca își spune „poate merge cu asemănarea, poate cu ariile”. În ce etapă a rezolvării se află?
  answer: formularea ipotezelor
  distractors:
    - text: punerea problemei
      feedback: Datele și cerința au fost deja înțelese.
    - text: executarea planului ales
      feedback: Luca nu a ales încă o cale.
    - text: verificarea soluției
      feedback: Nu există încă un rezultat de verificat.
  explanation: Ipotezele sunt căi posibile de rezolvare, dintre care una va deveni plan.
- id: psy-thinking-10
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Neavând șurubelniță, Emil renunță, deși moneda din mâna lui ar putea desface șurubul. Ce îl împiedică să găsească soluția?
  answer: fixitatea funcțională
  distractors:
    - text: gândirea divergentă
      feedback: Ea l-ar fi ajutat să găsească întrebuințări noi.
    - text: constanța perceptivă
      feedback: Ea păstrează forma percepută, nu întrebuințarea.
    - text: raționamentul analogic
      feedback: Analogia dintre monedă și șurubelniță ar fi adus soluția.
  explanation: Fixitatea funcțională te face să vezi un obiect numai în rolul lui obișnuit.
- id: psy-thinking-11
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O elevă deduce sistematic consecințele unor ipoteze abstracte, fără sprijinul obiectelor. În ce stadiu descris de Piaget se află?
  answer: stadiul operațiilor formale
  distractors:
    - text: stadiul operațiilor concrete
      feedback: În acest stadiu, raționamentul se sprijină pe obiecte.
    - text: stadiul preoperațional
      feedback: Aici gândirea este intuitivă, fără operații logice.
    - text: stadiul senzoriomotor
      feedback: Aici copilul cunoaște prin simțuri și mișcare.
  explanation: Raționamentul ipotetico-deductiv apare în stadiul operațiilor formale.
- id: psy-thinking-12
  lessonId: psy-thinking
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Andrei împarte trei basme în episoade. Caută apoi prin ce se aseamănă și prin ce diferă finalurile. Amintindu-și și alte lecturi, conchide că, în basme, binele învinge răul.

    Numește trei operații ale gândirii din text, indică fragmentele și explică o legătură dintre gândire și memorie.
  rubric:
    - requirement: Numește trei operații, de exemplu analiza, comparația și generalizarea (câte 1 punct).
      maxPoints: 3
    - requirement: Indică fragmentul potrivit fiecărei operații (câte 1 punct).
      maxPoints: 3
    - requirement: Precizează o legătură dintre gândire și memorie (2 puncte) și o explică (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    „Împarte trei basme în episoade” arată **analiza**. „Prin ce se aseamănă și prin ce diferă” arată **comparația**. „În basme, binele învinge răul” este o **generalizare**.

    Memoria oferă gândirii materialul de lucru. Andrei poate extinde concluzia la toate basmele pentru că își reactualizează lecturile anterioare și le compară cu cele noi.
  explanation: Pornește de la verbe și leagă fiecare acțiune mintală de definiția unei operații.
- id: psy-thinking-13
  lessonId: psy-thinking
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Sorin pricepe cum lucrează inima după modelul unei pompe, pe care o cunoaște bine. Acest mecanism al înțelegerii, bazat pe transferul de la un caz la altul asemănător, se numește {{1}}.
  blanks:
    - { kind: text, value: analogie, alternatives: [analogia, raționament analogic, raționamentul analogic, raționament prin analogie, raționamentul prin analogie, înțelegere prin analogie] }
  explanation: Prin analogie, relațiile dintr-un lucru familiar sunt folosite pentru a explica unul nou.
- id: psy-thinking-14
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care elev ajunge la înțelegere prin analogie?
  answer: Dana își explică ochiul după modelul aparatului foto.
  distractors:
    - text: Matei desparte mintal ochiul în părțile lui componente.
      feedback: Desfacerea întregului în părți este analiză.
    - text: Ilinca încadrează ochiul în clasa organelor de simț.
      feedback: Ea raportează cazul la o clasă, nu la un alt caz asemănător.
    - text: Victor repetă definiția ochiului până o știe pe de rost.
      feedback: Repetarea mecanică ține de memorie și nu asigură înțelegerea.
  explanation: Analogia leagă două lucruri diferite care funcționează asemănător. Cristalinul are rolul lentilei, iar retina, pe al senzorului.
- id: psy-thinking-15
  lessonId: psy-thinking
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce argument susține ideea că înțelegerea este funcția esențială a gândirii?
  answer: Fără sesizarea legăturilor dintre date nu poți rezolva o problemă nouă.
  distractors:
    - text: Fără înțelegere, stimulii nu pot acționa asupra organelor de simț.
      feedback: Senzațiile apar și când nu înțelegi ce le provoacă.
    - text: Fără înțelegere, niciun text nu poate fi memorat și apoi reprodus întocmai.
      feedback: Memorarea mecanică este posibilă și fără înțelegere.
    - text: Înțelegerea se produce întotdeauna imediat și fără niciun efort.
      feedback: Înțelegerea discursivă cere timp și etape.
  explanation: Formarea noțiunilor și rezolvarea problemelor presupun descoperirea relațiilor esențiale, adică tocmai înțelegerea.

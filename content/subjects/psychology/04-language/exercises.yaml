- id: psy-language-01
  lessonId: psy-language
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce este limbajul, în psihologie?
  answer: activitatea individuală de comunicare prin limbă
  distractors:
    - text: sistemul de semne creat de o comunitate
      feedback: Aceasta este limba.
    - text: calea fizică pe care circulă un mesaj
      feedback: Acesta este canalul comunicării.
    - text: totalitatea regulilor unei gramatici
      feedback: Regulile gramaticale aparțin limbii.
  explanation: Limbajul este felul în care fiecare persoană folosește limba comună.
- id: psy-language-02
  lessonId: psy-language
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce trăsături are limbajul intern?
  answer: asonor, prescurtat și rapid
  distractors:
    - text: sonor, situativ și expresiv
      feedback: Acestea descriu limbajul oral.
    - text: explicit, complet și riguros
      feedback: Acestea descriu limbajul scris.
    - text: rostit, continuu și public
      feedback: Acestea descriu monologul.
  explanation: Vorbind pentru tine, nu ai nevoie de sunete și nici de fraze complete.
- id: psy-language-03
  lessonId: psy-language
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Monologul unui conferențiar este o formă a limbajului intern.
  answer: false
  explanation: Este rostit pentru un auditoriu, deci aparține limbajului extern oral.
- id: psy-language-04
  lessonId: psy-language
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O avocată vorbește pentru a convinge instanța că are dreptate. Ce funcție a limbajului predomină?
  answer: persuasivă
  distractors:
    - text: expresivă
      feedback: Scopul ei nu este să își arate trăirile.
    - text: ludică
      feedback: Ea nu se joacă cu vorbele.
    - text: simbolic-reprezentativă
      feedback: Înlocuirea obiectelor prin semne nu este scopul pledoariei.
  explanation: Funcția persuasivă urmărește schimbarea ideilor ascultătorului.
- id: psy-language-05
  lessonId: psy-language
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un începător își spune la volan „ambreiaj, viteză, oglindă” și execută pe rând comenzile. Ce funcție a limbajului predomină?
  answer: reglatorie
  distractors:
    - text: dialectică
      feedback: Nu este discutată nicio contradicție.
    - text: expresivă
      feedback: Cuvintele nu exprimă o emoție.
    - text: persuasivă
      feedback: El nu încearcă să schimbe părerea cuiva.
  explanation: Prin funcția reglatorie, cuvântul conduce acțiunile proprii sau pe ale altora.
- id: psy-language-06
  lessonId: psy-language
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază funcția psihologică a limbajului cu situația în care predomină.
  pairs:
    - { left: ludică, right: inventezi rime hazlii }
    - { left: expresivă, right: exclami de bucurie }
    - { left: dialectică, right: confrunți două teze opuse }
    - { left: de comunicare, right: anunți ora plecării }
  explanation: Funcția dominantă se află din scopul vorbitorului, care poate fi jocul, exprimarea trăirii, rezolvarea unei contradicții sau informarea.
- id: psy-language-07
  lessonId: psy-language
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce este limbajul scris mai pretențios decât cel oral?
  answer: Îi lipsesc situația comună și reacția imediată.
  distractors:
    - text: Se însușește înaintea vorbirii, în copilărie.
      feedback: Vorbirea se însușește prima.
    - text: Nu permite revenirea asupra formulărilor alese.
      feedback: Tocmai scrisul permite corectarea.
    - text: Se bazează mai ales pe intonație și pe gesturi.
      feedback: Acestea sprijină limbajul oral.
  explanation: Cititorul nu este de față și nu poate cere lămuriri, așa că textul trebuie să fie explicit.
- id: psy-language-08
  lessonId: psy-language
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce activități aparțin limbajului pasiv?
  answer: ascultarea și citirea
  distractors:
    - text: vorbirea și scrierea
      feedback: Amândouă produc mesaje, deci sunt active.
    - text: citirea și scrierea
      feedback: Scrierea este activă, chiar dacă este tăcută.
    - text: ascultarea și vorbirea
      feedback: Vorbirea produce mesaje, deci este activă.
  explanation: Limbajul pasiv înseamnă receptarea și înțelegerea mesajelor.
- id: psy-language-09
  lessonId: psy-language
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Din întrebările elevilor, profesoara află că nu a fost înțeleasă și reia explicația. Ce rol au întrebările în comunicare?
  answer: de conexiune inversă
  distractors:
    - text: de canal de transmitere
      feedback: Canalul este calea pe care circulă mesajul.
    - text: de cod comun
      feedback: Codul este limba folosită.
    - text: de mijloc paraverbal
      feedback: Paraverbale sunt intonația, ritmul și pauzele.
  explanation: Conexiunea inversă îi arată emițătorului cum a fost primit mesajul și îi permite să îl corecteze.
- id: psy-language-10
  lessonId: psy-language
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce fapt arată că gândirea și limbajul nu sunt identice?
  answer: Aceeași idee poate primi formulări diferite.
  distractors:
    - text: Noțiunile se fixează prin cuvinte.
      feedback: Acest fapt arată unitatea lor.
    - text: Judecățile se exprimă în propoziții.
      feedback: Acest fapt arată legătura, nu deosebirea.
    - text: Vorbirea în gând sprijină raționarea.
      feedback: Acest fapt arată că ele lucrează împreună.
  explanation: Dacă formularea se schimbă, iar ideea rămâne, cele două nu se confundă.
- id: psy-language-11
  lessonId: psy-language
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un copil socotește întâi cu voce tare, după câteva luni în șoaptă, apoi în gând. Ce arată această evoluție?
  answer: interiorizarea limbajului oral
  distractors:
    - text: exteriorizarea limbajului intern
      feedback: Drumul descris merge dinspre exterior spre interior.
    - text: trecerea de la monolog la dialog
      feedback: Nu apare niciun partener de discuție.
    - text: slăbirea funcției cognitive
      feedback: Limbajul sprijină în continuare calculul.
  explanation: Limbajul intern se formează treptat din vorbirea cu voce tare.
- id: psy-language-12
  lessonId: psy-language
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Alina discută cu un coleg despre biblioteca școlii. Pe drum își ordonează în gând argumentele, iar acasă redactează o scrisoare prin care vrea să-l convingă pe director să prelungească programul.

    Identifică trei forme ale limbajului, cu fragmentele potrivite, numește funcția dominantă a scrisorii și explică o legătură dintre limbaj și gândire.
  rubric:
    - requirement: Numește limbajul oral, intern și scris și indică fragmentele (câte 2 puncte).
      maxPoints: 6
    - requirement: Numește funcția persuasivă.
      maxPoints: 1
    - requirement: Precizează o legătură dintre limbaj și gândire (1 punct) și o explică (2 puncte).
      maxPoints: 3
  modelAnswer: |-
    „Discută cu un coleg” indică **limbajul oral** dialogat, „își ordonează în gând argumentele” indică **limbajul intern**, iar „redactează o scrisoare” indică **limbajul scris**. Scrisoarea are funcție **persuasivă**.

    Limbajul este instrumentul gândirii: Alina își poate compara și ordona ideile pentru că le fixează în cuvinte.
  explanation: Forma se recunoaște după cum este produs mesajul, iar funcția, după scopul lui.

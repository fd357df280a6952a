- id: hist-great-union-01
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce adunare a votat unirea Basarabiei cu România?
  answer: Sfatul Țării
  distractors:
    - text: Congresul General
      feedback: Acesta a votat unirea Bucovinei.
    - text: Consiliul Dirigent
      feedback: Acesta a administrat Transilvania.
    - text: Adunarea ad-hoc
      feedback: Adunările ad-hoc s-au întrunit în 1857.
  explanation: Sfatul Țării a hotărât unirea la Chișinău, la 27 martie 1918.

- id: hist-great-union-02
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine era regele României în anul Marii Uniri?
  answer: Ferdinand I
  distractors:
    - text: Carol I
      feedback: El murise în 1914.
    - text: Carol al II-lea
      feedback: El a domnit între 1930 și 1940.
    - text: Mihai I
      feedback: El s-a născut în 1921.
  explanation: Ferdinand I a domnit între 1914 și 1927 și a fost încoronat la Alba Iulia, în 1922.

- id: hist-great-union-03
  lessonId: hist-great-union
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Unirea Bucovinei cu România a fost votată în orașul {{1}}.
  blanks:
    - kind: text
      value: Cernăuți
  explanation: Congresul General al Bucovinei s-a întrunit la Cernăuți la 28 noiembrie 1918.

- id: hist-great-union-04
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce ordine s-au unit provinciile cu România în 1918?
  answer: Basarabia, Bucovina, Transilvania
  distractors:
    - text: Bucovina, Basarabia, Transilvania
      feedback: Basarabia s-a unit încă din primăvară.
    - text: Transilvania, Bucovina, Basarabia
      feedback: Ai inversat ordinea.
    - text: Basarabia, Transilvania, Bucovina
      feedback: Bucovina a precedat Transilvania cu trei zile.
  explanation: Hotărârile au fost luate la 27 martie, 28 noiembrie și 1 decembrie.

- id: hist-great-union-05
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce principiu au invocat adunările care au hotărât unirea în 1918?
  answer: autodeterminarea popoarelor
  distractors:
    - text: legitimitatea dinastică
      feedback: Aceasta justifica stăpânirea vechilor imperii.
    - text: securitatea colectivă
      feedback: Aceasta privește apărarea comună a păcii.
    - text: echilibrul marilor puteri
      feedback: Adunările se întemeiau pe voința națiunii.
  explanation: Fiecare națiune era socotită îndreptățită să aleagă statul în care vrea să trăiască.

- id: hist-great-union-06
  lessonId: hist-great-union
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare om politic cu rolul său din 1918.
  pairs:
    - left: Ion Inculeț
      right: a condus Sfatul Țării
    - left: Iancu Flondor
      right: a condus mișcarea unionistă bucovineană
    - left: Vasile Goldiș
      right: a citit Rezoluția de la Alba Iulia
    - left: Iuliu Maniu
      right: a prezidat Consiliul Dirigent
  explanation: 'Unirea a fost pregătită de liderii fiecărei provincii: Inculeț la Chișinău, Flondor la Cernăuți, Goldiș și Maniu în Transilvania.'

- id: hist-great-union-07
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Prin ce tratat a recunoscut Ungaria unirea Transilvaniei cu România?
  answer: Tratatul de la Trianon
  distractors:
    - text: Tratatul de la Saint-Germain
      feedback: Acesta a fost încheiat cu Austria.
    - text: Tratatul de la Versailles
      feedback: Acesta a fost încheiat cu Germania.
    - text: Tratatul de la Berlin
      feedback: Acesta a recunoscut independența în 1878.
  explanation: Tratatul cu Ungaria a fost semnat la 4 iunie 1920.

- id: hist-great-union-08
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce a încheiat România o pace separată în 1918, deși rezistase în vara anului 1917?
  answer: Ieșirea Rusiei din război o lăsase izolată.
  distractors:
    - text: Puterile Centrale ocupaseră orașul Iași.
      feedback: Iașiul nu a fost ocupat.
    - text: Franța capitulase în fața Germaniei.
      feedback: Aceasta se întâmplă în 1940.
    - text: Austro-Ungaria îi cedase deja Transilvania.
      feedback: Pacea îi impunea României pierderi teritoriale.
  explanation: Fără aliatul rus, armata română nu mai putea susține frontul.

- id: hist-great-union-09
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Delegații de la Alba Iulia nu s-au mulțumit să voteze unirea. Ei au cerut vot obștesc, presă liberă și dreptul fiecărui popor conlocuitor de a avea școli în limba sa.

    Ce punct de vedere despre Rezoluția Unirii susține sursa?
  answer: Avea un caracter democratic.
  distractors:
    - text: Urmărea asimilarea minorităților.
      feedback: Sursa amintește școli în limba fiecărui popor.
    - text: Apăra sistemul votului cenzitar.
      feedback: Vot obștesc înseamnă vot universal.
    - text: Se limita la problema granițelor.
      feedback: Sursa enumeră și drepturi.
  explanation: Votul universal, libertatea presei și drepturile minorităților sunt principii democratice.

- id: hist-great-union-10
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce provincie unită în 1918 NU îi fusese promisă României prin tratatul cu Antanta?
  answer: Basarabia
  distractors:
    - text: Transilvania
      feedback: Era principalul teritoriu promis.
    - text: Banatul
      feedback: Făcea parte din Austro-Ungaria și era inclus în tratat.
    - text: Crișana
      feedback: Era între teritoriile austro-ungare promise.
  explanation: În 1916, Basarabia aparținea Rusiei, membră a Antantei. Unirea ei a devenit posibilă după revoluția rusă.

- id: hist-great-union-11
  lessonId: hist-great-union
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Prin ce etape a trecut Basarabia în 1917–1918?
  answer: autonomie, independență, unire
  distractors:
    - text: independență, plebiscit, unire
      feedback: Unirea a fost votată de Sfatul Țării fără plebiscit.
    - text: autonomie, mandat internațional, unire
      feedback: Provincia nu s-a aflat sub mandat internațional.
    - text: ocupație austriacă, autonomie, unire
      feedback: Basarabia s-a desprins din Rusia.
  explanation: Autonomia este proclamată în toamna lui 1917, independența în ianuarie 1918, iar unirea în martie.

- id: hist-great-union-12
  lessonId: hist-great-union
  type: structured
  difficulty: 2
  points: 14
  prompt: |-
    > [!SOURCE]
    > În noiembrie 1918, Consiliul Național Român Central a preluat conducerea ținuturilor românești din Ungaria. El a înființat gărzi care au păstrat ordinea în sate și în orașe. Tot el a organizat alegerea delegaților pentru adunarea de la Alba Iulia, după ce respinsese oferta de autonomie a guvernului maghiar.

    1. Formulează, pe baza sursei, un punct de vedere despre rolul Consiliului, susținându-l cu două informații din sursă.
    2. Argumentează, printr-un fapt istoric relevant, că în 1918 și românii din alte provincii au acționat pentru unire.
  rubric:
    - requirement: Formulezi un punct de vedere despre rolul Consiliului.
      maxPoints: 4
    - requirement: Selectezi două informații care îl susțin.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Argumentezi printr-un fapt din Basarabia sau din Bucovina, cu conectori de cauzalitate și de concluzie.
      maxPoints: 4
  modelAnswer: |-
    1. Consiliul a acționat ca un adevărat guvern al românilor ardeleni. El „a înființat gărzi care au păstrat ordinea în sate și în orașe” și „a organizat alegerea delegaților pentru adunarea de la Alba Iulia”.
    2. Și românii din alte provincii au acționat pentru unire, deoarece la 27 martie 1918, după destrămarea Imperiului Rus, Sfatul Țării a votat la Chișinău unirea Basarabiei cu România. Așadar, basarabenii au făcut primul pas spre România Mare.
  explanation: Acestea sunt ultimele două cerințe de la Subiectul al II-lea. Citează enunțuri cu sens, nu cuvinte izolate.

- id: soc-socialization-01
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce înțelege sociologia prin socializare?
  answer: însușirea valorilor, a normelor și a rolurilor
  distractors:
    - text: petrecerea timpului liber cu prietenii
      feedback: Acesta este sensul din vorbirea curentă.
    - text: trecerea într-o clasă socială superioară
      feedback: Aceasta este mobilitate ascendentă.
    - text: maturizarea biologică a organismului
      feedback: Socializarea este învățare, nu creștere.
  explanation: Prin socializare, individul învață cultura societății și devine membru al ei.
- id: soc-socialization-02
  lessonId: soc-socialization
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Socializarea unei persoane se încheie când ea ajunge la vârsta adultă.
  answer: false
  explanation: Fiecare rol nou, de la cel de angajat la cel de pensionar, cere o nouă învățare.
- id: soc-socialization-03
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce caracterizează socializarea primară?
  answer: Are loc în primii ani și este puternic afectivă.
  distractors:
    - text: Are loc în clasele primare și urmează o programă.
      feedback: Școala ține de socializarea secundară.
    - text: Are loc la primul serviciu și este specializată.
      feedback: Aceasta este socializare profesională.
    - text: Are loc în izolare și șterge normele vechi.
      feedback: Aceasta este desocializarea.
  explanation: Socializarea primară se petrece mai ales în familie și pune bazele identității.
- id: soc-socialization-04
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Doi viitori părinți urmează un curs de îngrijire a copilului, înaintea nașterii. Ce formă de socializare ilustrează?
  answer: anticipativă
  distractors:
    - text: primară
      feedback: Socializarea lor primară a avut loc în copilărie.
    - text: discordantă
      feedback: Normele învățate sunt acceptate social.
    - text: prin constrângere
      feedback: Ei au ales singuri să se pregătească.
  explanation: Socializarea anticipativă pregătește persoana pentru un rol pe care încă nu îl are.
- id: soc-socialization-05
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce situație ilustrează resocializarea?
  answer: Un fost infractor adoptă un mod de viață cinstit.
  distractors:
    - text: Un copil mic învață de la părinți să salute.
      feedback: Aceasta este socializare primară.
    - text: Un contabil învață să lucreze cu un program nou.
      feedback: El adaugă o deprindere, fără să își schimbe valorile.
    - text: O elevă se pregătește pentru viitoarea profesie.
      feedback: Aceasta este socializare anticipativă.
  explanation: Resocializarea înlocuiește valorile și normele vechi cu altele, foarte diferite.
- id: soc-socialization-06
  lessonId: soc-socialization
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază agentul socializării cu specificul lui.
  pairs:
    - { left: familia, right: primele legături afective }
    - { left: școala, right: instruire planificată și evaluare }
    - { left: grupul de egali, right: negociere între cei de aceeași vârstă }
    - { left: mass-media, right: modele difuzate unui public larg }
  explanation: Agenții se deosebesc prin tipul de relație în care transmit valorile și normele.
- id: soc-socialization-07
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este o instituție totală, în sensul lui Goffman?
  answer: penitenciarul
  distractors:
    - text: universitatea
      feedback: Studenții au o viață și în afara ei.
    - text: primăria
      feedback: Ea nu controlează întreaga zi a cuiva.
    - text: partidul politic
      feedback: Membrii lui nu trăiesc izolați de societate.
  explanation: Într-o instituție totală, întreaga viață se desfășoară în același loc, sub o singură autoritate.
- id: soc-socialization-08
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Convinsă că toți colegii o găsesc amuzantă, Teia ajunge să se considere ea însăși astfel. Ce concept explică situația?
  answer: sinele-oglindă
  distractors:
    - text: desocializarea
      feedback: Teia nu părăsește norme sau roluri.
    - text: conflictul de rol
      feedback: Nu i se cer conduite opuse.
    - text: statusul formal
      feedback: Nu este vorba despre o poziție oficială.
  explanation: După Cooley, imaginea de sine se formează din felul în care credem că ne văd ceilalți.
- id: soc-socialization-09
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce asigură socializarea la nivelul întregii societăți?
  answer: continuitatea culturii între generații
  distractors:
    - text: dispariția deosebirilor dintre oameni
      feedback: Fiecare interpretează în felul său ceea ce învață.
    - text: transmiterea ereditară a obiceiurilor
      feedback: Obiceiurile se învață, nu se moștenesc biologic.
    - text: egalizarea veniturilor tuturor familiilor
      feedback: Socializarea nu redistribuie resurse.
  explanation: Societatea dăinuie pentru că noii membri îi preiau limba, valorile și normele.
- id: soc-socialization-10
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un adolescent învață într-o bandă că furtul este o dovadă de curaj și respectă strict regulile ei. Cum se interpretează cazul?
  answer: ca socializare negativă
  distractors:
    - text: ca absență a oricărei socializări
      feedback: El a învățat norme, chiar dacă sunt ale bandei.
    - text: ca socializare primară
      feedback: Aceasta are loc în primii ani de viață.
    - text: ca socializare concordantă
      feedback: Concordanța se judecă față de normele societății.
  explanation: Socializarea negativă transmite norme opuse celor acceptate în societate.
- id: soc-socialization-11
  lessonId: soc-socialization
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce gând al unui copil arată că și-a însușit perspectiva „altuia generalizat”?
  answer: „Nimeni nu are voie să trișeze.”
  distractors:
    - text: „Mama se supără dacă trișez.”
      feedback: Regula este legată încă de o persoană anume.
    - text: „Fac și eu exact ce face fratele meu.”
      feedback: Aceasta este simplă imitație.
    - text: „Azi mă joc de-a doamna doctor.”
      feedback: Copilul preia un singur rol.
  explanation: La Mead, altul generalizat reprezintă așteptările întregii comunități, valabile pentru oricine.
- id: soc-socialization-12
  lessonId: soc-socialization
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > La trei ani, Sofia a învățat de la părinți să își împartă jucăriile. La liceu a deprins, ca reprezentantă a clasei, să conducă o ședință după regulament.

    Numește cele două stadii ale socializării și agenții lor, precizează o deosebire între stadii și argumentează că socializarea durează toată viața.
  rubric:
    - requirement: Numește socializarea primară și pe cea secundară, familia și școala (câte 1 punct).
      maxPoints: 4
    - requirement: Precizează o deosebire între cele două stadii.
      maxPoints: 2
    - requirement: Formulează un argument (2 puncte) și îl susține cu un exemplu (2 puncte).
      maxPoints: 4
  modelAnswer: |-
    Textul prezintă socializarea **primară**, realizată de **familie**, și socializarea **secundară**, realizată de **școală**. Prima transmite reguli de bază, în relații afective, pe când a doua transmite roluri specializate, în relații mai impersonale.

    Socializarea durează toată viața, deoarece omul ocupă mereu statusuri noi, ale căror roluri trebuie învățate. De exemplu, la primul serviciu Sofia va deprinde normele profesiei sale.
  explanation: Stadiul se recunoaște după vârstă, după agent și după ceea ce se învață.

- id: psy-aptitudes-01
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care este indiciul cel mai sigur al unei aptitudini?
  answer: rezultatele peste medie, obținute cu ușurință
  distractors:
    - text: dorința puternică de a reuși într-un domeniu
      feedback: Dorința ține de motivație și nu garantează reușita.
    - text: numărul mare de ore petrecute exersând
      feedback: Acesta arată perseverență.
    - text: ritmul rapid al mișcărilor și al vorbirii
      feedback: Ritmul ține de temperament.
  explanation: Aptitudinea se dovedește prin randament superior, în condiții egale de pregătire.
- id: psy-aptitudes-02
  lessonId: psy-aptitudes
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază psihologul cu contribuția sa la studiul inteligenței.
  pairs:
    - { left: Spearman, right: factorul general g }
    - { left: Gardner, right: inteligențele multiple }
    - { left: Binet, right: prima scară de măsurare }
    - { left: Piaget, right: asimilarea și acomodarea }
  explanation: Binet a măsurat inteligența, Spearman și Gardner i-au descris structura, iar Piaget, dezvoltarea.
- id: psy-aptitudes-03
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: De ce este inteligența o aptitudine generală?
  answer: Ajută la reușita în domenii variate.
  distractors:
    - text: Are același nivel la toți oamenii.
      feedback: Nivelul ei diferă de la om la om.
    - text: Se moștenește gata formată de la părinți.
      feedback: Se moștenesc doar predispozițiile.
    - text: Înlocuiește orice aptitudine specială.
      feedback: Ea le sprijină, fără să le înlocuiască.
  explanation: O aptitudine este generală după aria largă de activități în care este utilă.
- id: psy-aptitudes-04
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care dintre acestea este o aptitudine simplă?
  answer: deosebirea fină a nuanțelor
  distractors:
    - text: aptitudinea pedagogică
      feedback: Ea îmbină comunicarea, empatia și organizarea.
    - text: aptitudinea pentru conducere
      feedback: Ea reunește mai multe capacități.
    - text: aptitudinea tehnică
      feedback: Ea îmbină gândirea, reprezentarea spațială și dexteritatea.
  explanation: O aptitudine simplă privește o singură însușire, aici sensibilitatea la culori.
- id: psy-aptitudes-05
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un copil cu auz foarte fin nu face niciodată muzică și nu ajunge să cânte bine. Ce arată cazul lui?
  answer: Predispozițiile devin aptitudini prin activitate.
  distractors:
    - text: Aptitudinile se transmit ereditar, gata formate.
      feedback: Atunci copilul ar fi cântat bine fără exercițiu.
    - text: Ereditatea nu are niciun rol în formarea aptitudinilor.
      feedback: Cazul arată doar că ereditatea nu ajunge.
    - text: Aptitudinile apar de la sine, odată cu vârsta.
      feedback: Vârsta nu a suplinit lipsa exercițiului.
  explanation: Zestrea ereditară este o posibilitate, care se împlinește prin învățare.
- id: psy-aptitudes-06
  lessonId: psy-aptitudes
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un copil de 8 ani are vârsta mintală de 10 ani. Cât este coeficientul lui de inteligență, după formula clasică?
  blanks:
    - { kind: number, value: '125' }
  explanation: Împarți vârsta mintală la cea cronologică și înmulțești cu 100, adică $\frac{10}{8}\cdot 100=125$.
- id: psy-aptitudes-07
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Larisa înțelege imediat stările și intențiile colegilor. Ce inteligență descrisă de Gardner dovedește?
  answer: interpersonală
  distractors:
    - text: intrapersonală
      feedback: Aceasta privește cunoașterea de sine.
    - text: lingvistică
      feedback: Aceasta privește folosirea cuvintelor.
    - text: corporal-chinestezică
      feedback: Aceasta privește controlul mișcărilor.
  explanation: Inteligența interpersonală este capacitatea de a-i înțelege pe ceilalți.
- id: psy-aptitudes-08
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce deosebește geniul de talent?
  answer: Opera lui deschide o epocă nouă într-un domeniu.
  distractors:
    - text: Rezultatele lui depășesc nivelul mediu.
      feedback: Acest lucru este adevărat pentru orice aptitudine.
    - text: Reușita lui nu are nevoie de muncă.
      feedback: Și geniul se formează prin muncă.
    - text: El îmbină mai multe aptitudini.
      feedback: Și talentul este o îmbinare de aptitudini.
  explanation: Geniul este nivelul cel mai înalt al aptitudinilor, cu însemnătate istorică.
- id: psy-aptitudes-09
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce sarcină solicită mai ales inteligența cristalizată?
  answer: explicarea sensului unor cuvinte rare
  distractors:
    - text: continuarea unui șir de figuri necunoscute
      feedback: O regulă nouă solicită inteligența fluidă.
    - text: găsirea ieșirii dintr-un labirint nou
      feedback: Sarcina nu cere cunoștințe acumulate.
    - text: apăsarea rapidă a unui buton la semnal
      feedback: Aceasta măsoară timpul de reacție.
  explanation: Inteligența cristalizată folosește cunoștințele dobândite prin educație și experiență.
- id: psy-aptitudes-10
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un copil credea că orice obiect greu se scufundă. Văzând un vapor, își schimbă regula. Cum numește Piaget această modificare?
  answer: acomodare
  distractors:
    - text: asimilare
      feedback: Asimilarea ar integra noul fără să schimbe regula.
    - text: compensare
      feedback: Nu este suplinită o componentă slabă a unei aptitudini.
    - text: precocitate
      feedback: Precocitatea este manifestarea timpurie a unei aptitudini.
  explanation: Prin acomodare, schemele mintale se modifică pentru a corespunde realității.
- id: psy-aptitudes-11
  lessonId: psy-aptitudes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cei care reușesc la probe verbale tind să reușească și la probe numerice sau spațiale. Ce idee este susținută de acest fapt?
  answer: existența unui factor general
  distractors:
    - text: independența deplină a aptitudinilor
      feedback: Atunci rezultatele nu ar fi legate între ele.
    - text: existența exclusivă a factorilor specifici
      feedback: Factorii specifici nu explică partea comună.
    - text: originea pur ereditară a reușitei
      feedback: Legătura dintre scoruri nu le arată originea.
  explanation: Spearman a explicat legătura dintre rezultatele la probe diferite prin factorul g.
- id: psy-aptitudes-12
  lessonId: psy-aptitudes
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    > [!SOURCE]
    > Încă de mic, Iustin deosebea sunete foarte apropiate. După opt ani de studiu, câștigă concursuri de pian. La școală găsește repede soluții în situații noi, la orice materie.

    Identifică o aptitudine specială și una generală, cu fragmentele potrivite, precizează o deosebire între ele și explică raportul dintre înnăscut și dobândit în cazul lui Iustin.
  rubric:
    - requirement: Identifică aptitudinea muzicală și inteligența, cu fragmentele lor (câte 2 puncte).
      maxPoints: 4
    - requirement: Precizează o deosebire între aptitudinile speciale și cele generale.
      maxPoints: 2
    - requirement: Explică rolul predispozițiilor și pe cel al exercițiului (câte 2 puncte).
      maxPoints: 4
  modelAnswer: |-
    „Câștigă concursuri de pian” arată **aptitudinea muzicală**, iar „găsește repede soluții în situații noi” arată **inteligența**. Prima asigură reușita într-un singur domeniu, a doua, în domenii variate.

    Auzul fin este o predispoziție înnăscută, care i-a ușurat învățarea. Ea a devenit aptitudine abia prin cei opt ani de studiu.
  explanation: Un răspuns complet arată contribuția ambilor factori, ereditatea și activitatea.

- id: geo-romania-relief-01
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce masiv se află cel mai înalt vârf din România?
  answer: Făgăraș
  distractors:
    - text: Parâng
      feedback: Parângul Mare are 2.519 m.
    - text: Retezat
      feedback: Peleaga are 2.509 m.
    - text: Bucegi
      feedback: Vârful Omu trece de 2.500 m, dar este mai jos decât Moldoveanu.
  explanation: Vârful Moldoveanu, de 2.544 m, se află în Munții Făgăraș.
- id: geo-romania-relief-02
  lessonId: geo-romania-relief
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Câmpia Transilvaniei are, în ciuda numelui, un relief de dealuri.
  answer: true
  explanation: Este o regiune de dealuri domoale, numită „câmpie” pentru folosința agricolă și lipsa pădurilor întinse.
- id: geo-romania-relief-03
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce munți din România sunt resturile unui lanț hercinic?
  answer: Munții Măcin
  distractors:
    - text: Munții Vrancei
      feedback: Ei fac parte din Carpații de Curbură, de vârstă alpină.
    - text: Munții Gutâi
      feedback: Ei s-au format prin erupții vulcanice, în Neozoic.
    - text: Munții Ciucaș
      feedback: Ei s-au ridicat în orogeneza alpină.
  explanation: Munții Măcin, din nordul Dobrogei, au fost erodați încă din Paleozoic și mai au doar 467 m.
- id: geo-romania-relief-04
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce masiv din Carpații Orientali este de origine vulcanică?
  answer: Călimani
  distractors:
    - text: Ceahlău
      feedback: Ceahlăul este alcătuit din conglomerate, în fâșia flișului.
    - text: Rarău
      feedback: Rarăul are șisturi cristaline și calcare.
    - text: Tarcău
      feedback: Munții Tarcău sunt alcătuiți din fliș.
  explanation: Lanțul Călimani–Gurghiu–Harghita formează fâșia vulcanică din vestul grupei centrale.
- id: geo-romania-relief-05
  lessonId: geo-romania-relief
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare formă de relief cu unitatea din România pentru care este tipică.
  pairs:
    - { left: domuri, right: Podișul Târnavelor }
    - { left: crovuri, right: Câmpia Bărăganului }
    - { left: circuri glaciare, right: Munții Retezat }
    - { left: grinduri fluvio-maritime, right: Delta Dunării }
  explanation: Domurile sunt boltiri ale stratelor din Transilvania, crovurile apar pe loess, circurile în munții înalți, iar grindurile fluvio-maritime la gurile Dunării.
- id: geo-romania-relief-06
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum s-a format Podișul Getic?
  answer: prin acumularea pietrișurilor aduse de râuri
  distractors:
    - text: prin erodarea unor munți hercinici
      feedback: Așa s-a format relieful din nordul Dobrogei.
    - text: prin cutarea stratelor de la poalele munților
      feedback: Așa s-au format Subcarpații.
    - text: prin suprapunerea unor curgeri de lavă
      feedback: Podișul Getic este alcătuit din roci sedimentare.
  explanation: Podișul Getic este un piemont, clădit din materialele depuse de râurile care coborau din Carpați.
- id: geo-romania-relief-07
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce unitate are altitudini de deal, dar este alcătuită din șisturi cristaline și calcare, ca munții vecini?
  answer: Podișul Mehedinți
  distractors:
    - text: Podișul Bârladului
      feedback: El este alcătuit mai ales din nisipuri și argile.
    - text: Podișul Târnavelor
      feedback: El este alcătuit din marne, argile și nisipuri.
    - text: Podișul Sucevei
      feedback: El are strate sedimentare depuse pe o platformă.
  explanation: Podișul Mehedinți s-a format odată cu Carpații și are rocile lor, dar a fost înălțat mai puțin.
- id: geo-romania-relief-08
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste câmpii este o câmpie de subsidență?
  answer: Câmpia Siretului Inferior
  distractors:
    - text: Câmpia Piteștiului
      feedback: Ea este o câmpie înaltă, piemontană.
    - text: Câmpia Bărăganului
      feedback: Bărăganul este o câmpie tabulară.
    - text: Câmpia Transilvaniei
      feedback: Aceasta este o regiune de dealuri.
  explanation: În Câmpia Siretului Inferior terenul se lasă lent, așa că altitudinile sunt mici și râurile meandrează.
- id: geo-romania-relief-09
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce unitate de dealuri se întinde între văile Trotușului și Dâmboviței?
  answer: Subcarpații Curburii
  distractors:
    - text: Subcarpații Moldovei
      feedback: Ei se află între râurile Moldova și Trotuș.
    - text: Subcarpații Getici
      feedback: Ei se află între Dâmbovița și Motru.
    - text: Podișul Bârladului
      feedback: El se află între Siret și Prut.
  explanation: Trotușul și Dâmbovița despart cele trei sectoare subcarpatice. Sectorul din mijloc este cel al Curburii.
- id: geo-romania-relief-10
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce deosebire de relief dintre Grupa Retezat-Godeanu și Munții Banatului este corectă?
  answer: Prima are relief glaciar, iar Munții Banatului nu au.
  distractors:
    - text: Prima este hercinică, iar Munții Banatului sunt alpini.
      feedback: Ambele unități s-au format în orogeneza alpină.
    - text: Prima este vulcanică, iar Munții Banatului sunt cutați.
      feedback: Ambele unități s-au format prin cutare.
    - text: Prima este mai joasă decât Munții Banatului.
      feedback: Retezatul trece de 2.500 m, iar Munții Banatului nu ating 1.500 m.
  explanation: Ghețarii cuaternari s-au instalat în masivele înalte, ca Retezatul. Munții Banatului erau prea joși.
- id: geo-romania-relief-11
  lessonId: geo-romania-relief
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce frază primește punctajul întreg ca deosebire de **relief** între Subcarpați și Câmpia Română?
  answer: Subcarpații s-au format prin cutare, iar câmpia prin colmatare.
  distractors:
    - text: Subcarpații au multe păduri, iar câmpia are culturi de cereale.
      feedback: Fraza compară folosirea terenului, nu relieful.
    - text: Subcarpații s-au format prin cutare, iar câmpia este în sud.
      feedback: Ai folosit criterii diferite pentru cele două unități.
    - text: Subcarpații primesc mai multe precipitații decât câmpia.
      feedback: Fraza compară clima, nu relieful.
  explanation: O deosebire de relief folosește același criteriu pentru ambele unități, aici modul de formare.
- id: geo-romania-relief-12
  lessonId: geo-romania-relief
  type: structured
  difficulty: 3
  points: 6
  prompt: Precizează trei deosebiri între relieful Podișului Dobrogei și relieful Subcarpaților Getici. Formulează-le comparativ.
  rubric:
    - requirement: O deosebire corectă, de exemplu formarea.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
    - requirement: A doua deosebire corectă, de exemplu altitudinea.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
    - requirement: A treia deosebire corectă, de exemplu rocile.
      maxPoints: 2
      levels:
        - { points: 2, description: Compară unitățile după același criteriu. }
        - { points: 1, description: Descrie unitățile separat. }
  modelAnswer: |-
    1. Podișul Dobrogei provine în mare parte din erodarea unor munți vechi, pe când Subcarpații Getici s-au format prin cutare, la sfârșitul orogenezei alpine.
    2. Podișul Dobrogei atinge doar 467 m, în timp ce Subcarpații Getici depășesc 1.000 m.
    3. În Dobrogea apar granite și șisturi verzi, iar Subcarpații Getici sunt alcătuiți din roci sedimentare, ca gresiile și argilele.
  explanation: Se acceptă și alte criterii, ca fragmentarea sau tipurile de relief, dacă fiecare frază se referă la ambele unități.

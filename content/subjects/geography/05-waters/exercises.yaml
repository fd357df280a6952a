- id: geo-europe-waters-01
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce mare se varsă Volga?
  answer: Marea Caspică
  distractors:
    - text: Marea Neagră
      feedback: Aici se varsă Dunărea, Nistrul și Niprul.
    - text: Marea Azov
      feedback: În Marea Azov se varsă Donul.
    - text: Marea Baltică
      feedback: Volga curge spre sud-est, nu spre Baltică.
  explanation: Volga izvorăște din Podișul Valdai și se varsă printr-o deltă în Marea Caspică.
- id: geo-europe-waters-02
  lessonId: geo-europe-waters
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Dunărea izvorăște din Germania, din Munții {{1}}.
  blanks:
    - { kind: text, value: Pădurea Neagră, alternatives: [Schwarzwald, Munții Pădurea Neagră, Pădurii Negre] }
  explanation: Dunărea se formează din pâraiele Breg și Brigach, care vin din masivul hercinic Pădurea Neagră.
- id: geo-europe-waters-03
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce braț al Dunării a fost îndreptat și adâncit pentru a deveni principala cale a navelor maritime?
  answer: Sulina
  distractors:
    - text: Chilia
      feedback: Chilia este brațul nordic, de frontieră.
    - text: Sfântu Gheorghe
      feedback: Brațul sudic nu este calea navelor maritime.
    - text: Borcea
      feedback: Borcea mărginește Balta Ialomiței, departe de mare.
  explanation: Sulina, brațul din mijloc al deltei, este cel mai scurt și este dragat pentru navigația maritimă.
- id: geo-europe-waters-04
  lessonId: geo-europe-waters
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare capitală cu fluviul pe care este așezată.
  pairs:
    - { left: Varșovia, right: Vistula }
    - { left: Kiev, right: Nipru }
    - { left: Roma, right: Tibru }
    - { left: Lisabona, right: Tajo }
  explanation: Vistula străbate Polonia, Niprul străbate Ucraina, Tibrul trece prin Roma, iar Tajo se varsă în Atlantic la Lisabona.
- id: geo-europe-waters-05
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce capitală urmează pe Dunăre imediat în aval de Bratislava?
  answer: Budapesta
  distractors:
    - text: Viena
      feedback: Viena este în amonte, adică spre izvor.
    - text: Belgrad
      feedback: Belgradul este ultima dintre cele patru capitale.
    - text: Praga
      feedback: Praga este pe Vltava.
  explanation: De la izvor spre vărsare, ordinea este Viena, Bratislava, Budapesta, Belgrad.
- id: geo-europe-waters-06
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce se varsă Tamisa printr-un estuar?
  answer: Mareele puternice îndepărtează aluviunile.
  distractors:
    - text: Fluviul depune foarte multe aluviuni.
      feedback: Depunerea aluviunilor ar forma o deltă.
    - text: Gura fluviului îngheață în fiecare iarnă.
      feedback: În clima oceanică, iernile sunt blânde.
    - text: Marea Nordului este lipsită de maree.
      feedback: Pe coasta Angliei, mareele au câțiva metri.
  explanation: Fluxul și refluxul spală gura fluviului și o mențin largă, în formă de pâlnie.
- id: geo-europe-waters-07
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Din dreptul cărei localități începe, spre aval, Dunărea maritimă?
  answer: Brăila
  distractors:
    - text: Călărași
      feedback: La Călărași începe sectorul bălților.
    - text: Baziaș
      feedback: La Baziaș, Dunărea intră în România.
    - text: Tulcea
      feedback: Navele maritime urcă mult dincolo de Tulcea.
  explanation: Între Brăila și Sulina, adâncimea fluviului permite circulația navelor maritime.
- id: geo-europe-waters-08
  lessonId: geo-europe-waters
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cele mai multe lacuri din Finlanda ocupă adâncituri modelate de calota glaciară.
  answer: true
  explanation: Calota cuaternară a scobit rocile Scutului Baltic și a lăsat morene în spatele cărora s-a adunat apa.
- id: geo-europe-waters-09
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce mări leagă calea navigabilă Rin–Main–Dunăre?
  answer: Marea Nordului și Marea Neagră
  distractors:
    - text: Marea Baltică și Marea Neagră
      feedback: Rinul nu se varsă în Marea Baltică.
    - text: Marea Mediterană și Marea Neagră
      feedback: Ai confundat Rinul cu Ronul.
    - text: Marea Nordului și Marea Caspică
      feedback: Dunărea se varsă în Marea Neagră.
  explanation: Această cale traversează Europa de la Rotterdam, la Marea Nordului, până la Constanța și Sulina.
- id: geo-europe-waters-10
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce afluenți primește Dunărea în cursul ei mijlociu, panonic?
  answer: Drava, Tisa și Sava
  distractors:
    - text: Jiul, Oltul și Argeșul
      feedback: Aceștia se varsă în cursul inferior.
    - text: Innul, Isarul și Lechul
      feedback: Aceștia se varsă în cursul superior, în Germania.
    - text: Odra, Elba și Vistula
      feedback: Acestea sunt fluvii care curg spre mările din nord.
  explanation: Drava, Tisa și Sava măresc mult debitul Dunării înainte de intrarea ei în România.
- id: geo-europe-waters-11
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un râu european are an de an debitul minim iarna și debitul maxim în iulie, chiar în verile fără ploi. Unde se află bazinul lui?
  answer: în Alpii înalți
  distractors:
    - text: în sudul Spaniei
      feedback: Râurile mediteraneene scad mult vara.
    - text: în sudul Angliei
      feedback: Acolo debitele sunt mai mari iarna.
    - text: în stepa Ucrainei
      feedback: Acolo apele mari vin primăvara.
  explanation: Iarna, apa rămâne în munți sub formă de zăpadă. Vara, topirea zăpezii și a ghețarilor umflă râul.
- id: geo-europe-waters-12
  lessonId: geo-europe-waters
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce a fost ales defileul Dunării pentru hidrocentrala Porțile de Fier I?
  answer: Un debit mare trece printr-o vale îngustă, ușor de barat.
  distractors:
    - text: Lunca foarte largă încetinește curgerea apei.
      feedback: În defileu, valea este strânsă între munți.
    - text: Fluviul a primit deja apele Oltului și ale Siretului.
      feedback: Acești afluenți se varsă mult în aval.
    - text: Mareele ridică zilnic nivelul apei din fluviu.
      feedback: Defileul este la aproape 1.000 km de mare.
  explanation: Energia depinde de debit și de căderea apei. Valea îngustă, cu roci dure, a permis ridicarea unui baraj înalt.
- id: geo-romania-waters-01
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce râu trece prin Timișoara?
  answer: Bega
  distractors:
    - text: Timiș
      feedback: Timișul curge la sud de oraș.
    - text: Mureș
      feedback: Mureșul trece prin Arad.
    - text: Nera
      feedback: Nera curge în sudul Banatului.
  explanation: Timișoara este străbătută de Bega, râu canalizat care se varsă în Tisa.
- id: geo-romania-waters-02
  lessonId: geo-romania-waters
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Defileul Turnu Roșu–Cozia a fost săpat de râul {{1}}.
  blanks:
    - { kind: text, value: Olt, alternatives: [Oltul, râul Olt] }
  explanation: Oltul traversează Carpații Meridionali între grupele Făgăraș și Parâng.
- id: geo-romania-waters-03
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce râu se varsă Moldova, Trotușul și Buzăul?
  answer: Siret
  distractors:
    - text: Prut
      feedback: Principalul afluent românesc al Prutului este Jijia.
    - text: Ialomița
      feedback: Principalul afluent al Ialomiței este Prahova.
    - text: Argeș
      feedback: Argeșul primește Dâmbovița.
  explanation: Siretul adună râurile de pe latura estică a Carpaților Orientali, de aceea are un debit mare.
- id: geo-romania-waters-04
  lessonId: geo-romania-waters
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare lac din România cu originea lui.
  pairs:
    - { left: Sfânta Ana, right: crater vulcanic }
    - { left: Bucura, right: circ glaciar }
    - { left: Lacul Roșu, right: vale barată de o alunecare }
    - { left: Vidraru, right: baraj hidroenergetic }
  explanation: Sfânta Ana ocupă un crater din Ciomatu, Bucura un circ din Retezat, Lacul Roșu valea barată a Bicazului, iar Vidraru a fost amenajat pe Argeș.
- id: geo-romania-waters-05
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste râuri se varsă în Tisa?
  answer: Someșul
  distractors:
    - text: Timișul
      feedback: Deși curge în vest, Timișul se varsă direct în Dunăre.
    - text: Jiul
      feedback: Jiul curge spre sud, până la Dunăre.
    - text: Suceava
      feedback: Suceava este afluent al Siretului.
  explanation: Someșul trece prin Satu Mare și se varsă în Tisa pe teritoriul Ungariei.
- id: geo-romania-waters-06
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce râu trece prin Târgoviște și prin Slobozia?
  answer: Ialomița
  distractors:
    - text: Dâmbovița
      feedback: Ea dă numele județului, dar nu trece prin Târgoviște.
    - text: Prahova
      feedback: Prahova trece prin Sinaia și pe lângă Câmpina.
    - text: Argeș
      feedback: Argeșul trece prin Pitești.
  explanation: Ialomița coboară din Bucegi prin Târgoviște, apoi traversează Bărăganul prin Slobozia.
- id: geo-romania-waters-07
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum s-a format lacul Razim?
  answer: prin închiderea unui golf cu cordoane de nisip
  distractors:
    - text: prin tasarea unui strat gros de loess
      feedback: Așa se formează micile lacuri de crov.
    - text: prin prăbușirea unei vechi ocne de sare
      feedback: Așa s-au format lacurile de la Ocna Sibiului.
    - text: prin bararea Dunării pentru o hidrocentrală
      feedback: Așa s-a format lacul Porțile de Fier.
  explanation: Razim este o lagună, adică un fost golf al Mării Negre, despărțit de ea prin nisipurile depuse de curenți.
- id: geo-romania-waters-08
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Pe ce râu se află lacul de acumulare Izvorul Muntelui?
  answer: Bistrița
  distractors:
    - text: Argeș
      feedback: Pe Argeș se află lacul Vidraru.
    - text: Lotru
      feedback: Pe Lotru se află lacul Vidra.
    - text: Prut
      feedback: Pe Prut se află lacul Stânca-Costești.
  explanation: Lacul Izvorul Muntelui a fost amenajat pe Bistrița, la poalele Ceahlăului, lângă Bicaz.
- id: geo-romania-waters-09
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce au cele mai multe râuri din România ape mari primăvara?
  answer: Ploile se adaugă topirii zăpezii.
  distractors:
    - text: Se topesc ghețarii din Carpați.
      feedback: Carpații nu au ghețari montani actuali.
    - text: Evaporarea atinge valoarea maximă.
      feedback: Evaporarea este maximă vara și scade debitele.
    - text: Mareele împing apa spre izvoare.
      feedback: Mareele Mării Negre sunt neînsemnate.
  explanation: Zăpada adunată peste iarnă se topește tocmai când ploile se întețesc.
- id: geo-romania-waters-10
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum este țărmul românesc al Mării Negre între Constanța și Vama Veche?
  answer: înalt, cu faleze și plaje
  distractors:
    - text: jos, cu deltă și grinduri
      feedback: Așa este țărmul din nordul litoralului.
    - text: crestat de fiorduri adânci
      feedback: Dobrogea nu a fost modelată de ghețari.
    - text: însoțit de insule paralele
      feedback: Acesta este țărmul dalmatic, al Croației.
  explanation: La sud de Capul Midia, valurile au tăiat faleze în marginea Podișului Dobrogei.
- id: geo-romania-waters-11
  lessonId: geo-romania-waters
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce nu trăiesc pești în Marea Neagră la adâncimi mai mari de circa 200 m?
  answer: Lipsa curenților verticali lasă apa fără oxigen.
  distractors:
    - text: Apa din adânc este mai sărată decât oceanul.
      feedback: Ea are circa 22‰, mult sub cei 35‰ ai oceanului.
    - text: Apa din adânc rămâne înghețată tot anul.
      feedback: În adânc sunt circa 9 °C.
    - text: Mareele puternice tulbură mereu apa.
      feedback: Mareele sunt de numai câțiva centimetri.
  explanation: Stratul ușor de la suprafață nu se amestecă cu cel dens din adânc. Oxigenul nu coboară și se acumulează hidrogen sulfurat.
- id: geo-romania-waters-12
  lessonId: geo-romania-waters
  type: structured
  difficulty: 3
  points: 4
  prompt: Prezintă două cauze pentru care apa de la suprafața Mării Negre este mai puțin sărată decât apa Mării Mediterane.
  rubric:
    - requirement: Prezintă o cauză, de exemplu aportul mare de apă dulce al fluviilor.
      maxPoints: 2
    - requirement: Prezintă altă cauză, de exemplu evaporarea mai slabă sau schimbul redus de apă prin Bosfor.
      maxPoints: 2
  modelAnswer: Marea Neagră primește multă apă dulce de la Dunăre, Nipru și Nistru, care diluează sărurile. Fiind într-o climă mai răcoroasă decât Mediterana, pierde mai puțină apă prin evaporare, deci sărurile se concentrează mai puțin.
  explanation: Salinitatea depinde de apa dulce primită, de evaporare și de legătura cu oceanul.

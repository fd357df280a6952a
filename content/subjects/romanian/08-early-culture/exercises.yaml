- id: ro-language-origins-01
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce limbă provine româna?
  answer: din latina populară
  distractors:
    - text: din latina savantă
      feedback: Din latina cărților s-au făcut împrumuturi mult mai târziu.
    - text: din limba traco-dacă
      feedback: Aceasta a lăsat numai substratul.
    - text: din slavona bisericească
      feedback: Slavona a fost limbă de cult și de cancelarie.
  explanation: Româna continuă latina vorbită de soldați, coloniști și negustori, pe care au învățat-o și localnicii.
- id: ro-language-origins-02
  lessonId: ro-language-origins
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Scrisoarea lui Neacșu din Câmpulung datează din anul {{1}} și este scrisă cu alfabet {{2}}.
  blanks:
    - { kind: number, value: '1521' }
    - { kind: text, value: chirilic, alternatives: [alfabet chirilic, alfabetul chirilic, chirilic românesc] }
  explanation: Scrisoarea din 1521 este în limba română, dar folosește literele chirilice, obișnuite atunci în cancelarie și în biserică.
- id: ro-language-origins-03
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pe baza cărui dialect s-a format limba română literară?
  answer: dacoromân
  distractors:
    - text: aromân
      feedback: Aromâna este vorbită în Peninsula Balcanică, la sudul Dunării.
    - text: meglenoromân
      feedback: Este un dialect sud-dunărean, cu puțini vorbitori.
    - text: istroromân
      feedback: Este vorbit în câteva sate din peninsula Istria.
  explanation: Dacoromâna este dialectul de la nordul Dunării, în care s-au tipărit cărțile ce au unificat limba.
- id: ro-language-origins-04
  lessonId: ro-language-origins
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare pereche de cuvinte românești cu originea ei.
  pairs:
    - { left: 'mânz, viezure', right: substratul traco-dac }
    - { left: 'apă, frate', right: stratul latin }
    - { left: 'prieten, a citi', right: influența slavă }
    - { left: 'ciorbă, dușman', right: influența turcă }
  explanation: Vocabularul păstrează urmele istoriei, de la limba localnicilor și romanizare până la conviețuirea cu slavii și dominația otomană.
- id: ro-language-origins-05
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este dovada hotărâtoare că româna este o limbă romanică?
  answer: Gramatica și cuvintele de bază sunt moștenite din latină.
  distractors:
    - text: Textele de astăzi sunt scrise cu literele alfabetului latin.
      feedback: Și poloneza sau maghiara folosesc acest alfabet, fără să fie romanice.
    - text: Vocabularul modern cuprinde multe cuvinte franțuzești.
      feedback: Împrumuturile nu schimbă originea unei limbi.
    - text: Pe teritoriul țării s-au găsit multe inscripții romane.
      feedback: Asemenea inscripții există și în țări în care nu se vorbește o limbă romanică.
  explanation: Înrudirea limbilor se stabilește după partea lor cea mai stabilă, structura gramaticală și vocabularul fundamental.
- id: ro-language-origins-06
  lessonId: ro-language-origins
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Vorbirea din Banat este unul dintre cele patru dialecte ale limbii române.
  answer: false
  explanation: Ea este un grai al dialectului dacoromân. Celelalte trei dialecte sunt cel aromân, cel meglenoromân și cel istroromân.
- id: ro-language-origins-07
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce au contat tipăriturile religioase din secolele XVI–XVII pentru limba română literară?
  answer: Au răspândit același model de limbă în toate provinciile.
  distractors:
    - text: Au înlocuit literele chirilice cu alfabetul latin.
      feedback: Cărțile lui Coresi, Varlaam și Dosoftei folosesc litere chirilice.
    - text: Au adus în limbă primele neologisme franțuzești.
      feedback: Influența franceză este mult mai târzie.
    - text: Au înlăturat din limbă cuvintele de origine slavă.
      feedback: Limbajul bisericesc păstrează numeroase cuvinte slavone.
  explanation: Aceleași cărți erau citite în Moldova, în Țara Românească și în Transilvania, ceea ce a apropiat felul de a scrie.
- id: ro-language-origins-08
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce constă reromanizarea limbii române din secolul al XIX-lea?
  answer: în împrumuturi masive din franceză, italiană și latină
  distractors:
    - text: în învățarea latinei de către locuitorii Daciei cucerite
      feedback: Aceasta este romanizarea din Antichitate.
    - text: în traducerea cărților bisericești din limba slavonă
      feedback: Traducerile încep cu câteva secole mai devreme.
    - text: în readucerea în uz a cuvintelor rămase de la daci
      feedback: Cuvintele de substrat nu sunt romanice.
  explanation: Modernizarea societății aduce neologisme latino-romanice, care iau locul multor turcisme și grecisme.
- id: ro-language-origins-09
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un poet romantic evocă lumea lui Zamolxe ca pe o vârstă de aur a neamului. Ce orientare ilustrează?
  answer: dacismul
  distractors:
    - text: latinismul
      feedback: Latinismul pune în centru moștenirea Romei.
    - text: balcanismul
      feedback: Balcanismul valorifică lumea pestriță de influență otomană și grecească.
    - text: sincronismul
      feedback: Sincronismul cere apropierea de cultura apuseană contemporană.
  explanation: Zamolxe este zeul geto-dacilor. Interesul pentru mitologia și moștenirea lor se numește dacism.
- id: ro-language-origins-10
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce numește Lucian Blaga „spațiu mioritic”?
  answer: orizontul ondulat, de deal și vale, al sufletului românesc
  distractors:
    - text: lumea pestriță a târgurilor aflate sub influență otomană
      feedback: Aceasta este lumea balcanismului.
    - text: teritoriul din sudul Dunării pe care se vorbește dialectul aromân
      feedback: Noțiunea ține de filosofia culturii, nu de harta dialectelor.
    - text: mediul orașului modern, sincronizat cu Europa apuseană
      feedback: Orașul și sincronizarea sunt susținute de Lovinescu.
  explanation: Blaga pornește de la plaiul din „Miorița” și vede în alternanța deal–vale un tipar al creației românești.
- id: ro-language-origins-11
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cuvintele „des” și „dens” au la origine latinescul „densus”. Cum se explică deosebirea de formă?
  answer: „Des” este moștenit, iar „dens” este împrumutat târziu.
  distractors:
    - text: „Dens” este moștenit, iar „des” este împrumutat târziu.
      feedback: Forma mai apropiată de latină este tocmai cea luată târziu din cărți.
    - text: „Des” ține de substrat, iar „dens” ține de stratul latin.
      feedback: Un cuvânt de origine latină nu aparține substratului traco-dac.
    - text: „Des” este regional, iar „dens” este forma lui literară.
      feedback: Ambele cuvinte aparțin limbii literare.
  explanation: Cuvintele moștenite și-au schimbat sunetele în secole de vorbire. Împrumuturile savante au rămas aproape de forma latinească.
- id: ro-language-origins-12
  lessonId: ro-language-origins
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Ce fenomen cultural surprinde scena din salon?

    > [!SOURCE]
    > Bătrânul boier, în anteriu, trăgea din ciubuc pe divan. Alături, fiul său, în frac, răsfoia o gazetă abia sosită de la Paris.
  answer: conviețuirea modelului oriental cu cel occidental
  distractors:
    - text: disputa dintre adepții latinității și cei ai dacismului
      feedback: Niciun detaliu nu privește originea poporului.
    - text: trecerea de la scrisul slavon la cel în limba română
      feedback: Scena înfățișează moravuri, nu limba documentelor.
    - text: opoziția dintre viața țăranilor și cea a boierilor
      feedback: Ambele personaje aparțin aceleiași familii boierești.
  explanation: Anteriul, ciubucul și divanul țin de Orient, iar fracul și gazeta, de Apus. În prima jumătate a secolului al XIX-lea, ele despart două generații.
- id: ro-humanism-enlightenment-01
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce ordine se continuă unul pe altul autorii „Letopisețului Țării Moldovei”?
  answer: Ureche, Costin, Neculce
  distractors:
    - text: Costin, Ureche, Neculce
      feedback: Costin reia povestirea de unde o lăsase Ureche.
    - text: Ureche, Neculce, Costin
      feedback: Neculce îl continuă pe Costin, de la 1661.
    - text: Neculce, Costin, Ureche
      feedback: Ai așezat cronicarii de la cel mai nou la cel mai vechi.
  explanation: Ureche ajunge până la 1594, Costin, până la 1661, iar Neculce, până la 1743.
- id: ro-humanism-enlightenment-02
  lessonId: ro-humanism-enlightenment
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare cărturar din epoca veche cu scrierea lui.
  pairs:
    - { left: Miron Costin, right: „De neamul moldovenilor” }
    - { left: Ion Neculce, right: „O samă de cuvinte” }
    - { left: Dimitrie Cantemir, right: „Istoria ieroglifică” }
    - { left: Ion Budai-Deleanu, right: „Țiganiada” }
  explanation: Costin demonstrează romanitatea, Neculce adună legende, Cantemir scrie o alegorie cu animale, iar Budai-Deleanu, o epopee eroicomică.
- id: ro-humanism-enlightenment-03
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce a fost Școala Ardeleană pentru cultura română?
  answer: o mișcare iluministă a cărturarilor transilvăneni
  distractors:
    - text: cel dintâi liceu cu predare în română din Transilvania
      feedback: Cuvântul „școală” numește aici o grupare de idei, nu o instituție.
    - text: un cerc de cronicari umaniști de la curtea domnească
      feedback: Marii cronicari sunt moldoveni și scriu mai devreme.
    - text: o societate literară a romanticilor pașoptiști
      feedback: Pașoptiștii aparțin unei generații ulterioare.
  explanation: Micu, Șincai, Maior și Budai-Deleanu pun istoria, filologia și educația în slujba emancipării românilor ardeleni.
- id: ro-humanism-enlightenment-04
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce idee exprimă Grigore Ureche prin cuvintele „de la Râm ne tragem”?
  answer: originea romană a românilor
  distractors:
    - text: originea dacică a românilor
      feedback: „Râm” nu este un nume al Daciei.
    - text: întemeierea Moldovei de către Dragoș
      feedback: Afirmația privește originea neamului, nu începutul statului.
    - text: primirea credinței de la Bizanț
      feedback: Cronicarul vorbește despre descendență, nu despre religie.
  explanation: „Râm” este numele vechi al Romei. Ideea originii romane comune stă la baza conștiinței istorice.
- id: ro-humanism-enlightenment-05
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche de trăsături definește umanismul?
  answer: prețuirea omului și admirația pentru Antichitate
  distractors:
    - text: cultul sentimentului și evadarea în lumea visului
      feedback: Acestea sunt trăsături romantice.
    - text: observarea societății și crearea de personaje tipice
      feedback: Acestea sunt trăsături realiste.
    - text: mila față de săraci și ajutorarea celor suferinzi
      feedback: Ai confundat umanismul cu umanitarismul.
  explanation: Umaniștii cred în demnitatea și în rațiunea omului și își caută modelele în cultura greco-latină.
- id: ro-humanism-enlightenment-06
  lessonId: ro-humanism-enlightenment
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Umanismul românesc înflorește mai târziu decât cel italian și se exprimă mai ales prin scrieri istorice.
  answer: true
  explanation: Născut în Italia secolului al XIV-lea, curentul se afirmă la noi în secolul al XVII-lea, prin cronicari.
- id: ro-humanism-enlightenment-07
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Prin ce îl anunță Ion Neculce pe Ion Creangă?
  answer: prin povestirea cu umor, proverbe și vorbire populară
  distractors:
    - text: prin demonstrația savantă, sprijinită pe izvoare
      feedback: Aceasta îi caracterizează pe Costin și pe Cantemir.
    - text: prin alegoria politică având ca eroi animale
      feedback: Alegoria este procedeul din „Istoria ieroglifică”.
    - text: prin meditația în versuri asupra sorții omului
      feedback: Aceasta apare în „Viața lumii”, de Miron Costin.
  explanation: Legendele și cronica lui Neculce dau impresia unei istorisiri spuse prin viu grai, adică au oralitate.
- id: ro-humanism-enlightenment-08
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este „Țiganiada” numită epopee eroicomică?
  answer: Povestește pe ton solemn întâmplări hazlii.
  distractors:
    - text: Este o comedie în versuri, scrisă pentru scenă.
      feedback: Epopeea aparține genului epic, nu celui dramatic.
    - text: Înșiră an cu an faptele eroice ale domnilor.
      feedback: Așa este alcătuit un letopiseț.
    - text: Adună snoave populare despre eroi anonimi.
      feedback: Este o operă cultă unitară, nu o culegere de folclor.
  explanation: Comicul se naște din contrastul dintre stilul înalt al epopeii și faptele deloc eroice ale personajelor.
- id: ro-humanism-enlightenment-09
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care idee a Școlii Ardelene este socotită astăzi o exagerare?
  answer: Cuvintele nelatine trebuie înlăturate din limbă.
  distractors:
    - text: Limba română trebuie scrisă cu alfabetul latin.
      feedback: Această cerință s-a împlinit în secolul al XIX-lea.
    - text: Structura limbii române este de origine latină.
      feedback: Lingvistica a confirmat această idee.
    - text: Superstițiile trebuie combătute prin învățătură.
      feedback: Aceasta este o idee iluministă de bază, nu o exagerare.
  explanation: Din dorința de a dovedi latinitatea, cărturarii au ajuns la purism, deși orice limbă se îmbogățește prin împrumuturi.
- id: ro-humanism-enlightenment-10
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce aduce nou Școala Ardeleană, față de cronicarii moldoveni, în susținerea latinității?
  answer: O folosește ca argument pentru drepturi politice.
  distractors:
    - text: O afirmă pentru prima dată într-o scriere românească.
      feedback: Ureche o afirmase în secolul al XVII-lea.
    - text: O extinde de la moldoveni la toți ceilalți români.
      feedback: Cronicarii susțineau deja originea comună.
    - text: O înlocuiește treptat cu ideea originii dacice.
      feedback: Cărturarii ardeleni susțin o origine pur romană.
  explanation: Pentru românii socotiți tolerați în Transilvania, originea romană și vechimea deveneau temeiuri ale cererii de egalitate.
- id: ro-humanism-enlightenment-11
  lessonId: ro-humanism-enlightenment
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    Ce convingere a cronicarilor umaniști ilustrează fragmentul?

    > [!SOURCE]
    > Am însemnat și faptele bune ale domnilor, și pe cele rele, ca nepoții, citindu-le, să știe pe care să le urmeze și de care să fugă.
  answer: Istoria are un rol educativ.
  distractors:
    - text: Soarta omului este schimbătoare.
      feedback: Fragmentul nu vorbește despre mărire și cădere.
    - text: Românii au o origine comună.
      feedback: Originea neamului nu este pomenită.
    - text: Cronica trebuie să îl laude pe domn.
      feedback: Autorul consemnează și faptele rele.
  explanation: Trecutul este scris pentru urmași, care găsesc în el modele de urmat și greșeli de ocolit.
- id: ro-humanism-enlightenment-12
  lessonId: ro-humanism-enlightenment
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    Precizează curentul cultural ale cărui idei apar în fragment și evidențiază două trăsături ale lui.

    > [!SOURCE]
    > Toți oamenii se nasc deopotrivă, fie în colibă, fie în palat. Să nu primim, așadar, nicio rânduială doar fiindcă este veche, ci să o cântărim cu mintea. Iar ca tot omul să poată judeca, să se ridice școală în fiecare sat.
  rubric:
    - requirement: Precizezi iluminismul.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - { requirement: Numești două trăsături (câte un punct)., maxPoints: 2 }
    - { requirement: Ilustrezi fiecare trăsătură cu o secvență (câte un punct)., maxPoints: 2 }
  modelAnswer: |-
    Fragmentul exprimă ideile iluminismului. O primă trăsătură este afirmarea egalității naturale: oamenii „se nasc deopotrivă”, iar opoziția dintre „colibă” și „palat” arată că rangul nu le schimbă valoarea.

    A doua trăsătură este încrederea în rațiune. Îndemnul „să o cântărim cu mintea” cere ca orice rânduială să fie judecată critic, nu acceptată în numele tradiției.
  explanation: Poți alege și emanciparea prin educație, dovedită de secvența „să se ridice școală în fiecare sat”. Fiecare trăsătură are nevoie de propria dovadă.

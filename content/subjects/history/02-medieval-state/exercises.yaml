- id: hist-autonomies-01
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce izvor îi amintește pe Gelu, Glad și Menumorut?
  answer: „Gesta Hungarorum”
  distractors:
    - text: Diploma ioaniților
      feedback: Ea descrie formațiuni sud-carpatice din 1247.
    - text: Diploma leopoldină
      feedback: Ea organizează Transilvania în 1691.
    - text: „Alexiada”
      feedback: Ana Comnena amintește conducători de la Dunărea de Jos.
  explanation: Cronica lui Anonymus povestește luptele maghiarilor cu cei trei conducători.

- id: hist-autonomies-02
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pe ce rege l-a învins Basarab I în 1330?
  answer: Carol Robert de Anjou
  distractors:
    - text: Ludovic I de Anjou
      feedback: El a fost adversarul lui Bogdan I.
    - text: Béla al IV-lea
      feedback: El a emis Diploma ioaniților în 1247.
    - text: Sigismund de Luxemburg
      feedback: El a fost aliatul lui Mircea cel Bătrân.
  explanation: Înfrângerea lui Carol Robert la Posada a asigurat independența Țării Românești.

- id: hist-autonomies-03
  lessonId: hist-autonomies
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Sub Dragoș, Moldova era un stat independent de Regatul Ungariei.
  answer: false
  explanation: Dragoș conducea o marcă de apărare dependentă de rege. Independența a fost obținută de Bogdan I.

- id: hist-autonomies-04
  lessonId: hist-autonomies
  type: matching
  difficulty: 2
  points: 2
  prompt: Asociază fiecare conducător local cu teritoriul său.
  pairs:
    - left: Menumorut
      right: Crișana
    - left: Glad
      right: Banat
    - left: Seneslau
      right: stânga Oltului
    - left: Balica
      right: Țara Cavarnei
  explanation: Menumorut și Glad apar la Anonymus, Seneslau în Diploma ioaniților, iar Balica stăpânește nucleul statului dobrogean.

- id: hist-autonomies-05
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce formațiuni sunt atestate în Diploma cavalerilor ioaniți?
  answer: cnezatele lui Ioan și Farcaș
  distractors:
    - text: voievodatele lui Gyula și Ahtum
      feedback: Acestea sunt de la începutul secolului al XI-lea.
    - text: formațiunile lui Tatos și Satza
      feedback: Acestea sunt amintite de Ana Comnena.
    - text: voievodatele lui Gelu și Glad
      feedback: Acestea apar în cronica lui Anonymus.
  explanation: Diploma din 1247 amintește cele două cnezate, voievodatele lui Litovoi și Seneslau și Țara Severinului.

- id: hist-autonomies-06
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cu ce scop a organizat regele Ungariei o marcă la est de Carpați?
  answer: pentru apărarea împotriva tătarilor
  distractors:
    - text: pentru oprirea atacurilor otomane
      feedback: Otomanii nu ajunseseră încă în această zonă.
    - text: pentru așezarea cavalerilor teutoni
      feedback: Teutonii fuseseră alungați în 1225.
    - text: pentru răsplătirea lui Bogdan
      feedback: Bogdan se afla în conflict cu regele.
  explanation: Marca lui Dragoș proteja regatul de incursiunile Hoardei de Aur.

- id: hist-autonomies-07
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se numeau unitățile administrative specifice sașilor și secuilor?
  answer: scaune
  distractors:
    - text: comitate
      feedback: Comitatele erau dominate de nobilime.
    - text: cnezate
      feedback: Cnezatele erau autonomii românești.
    - text: raiale
      feedback: Raialele erau administrate de otomani.
  explanation: În Transilvania coexistau comitatele nobiliare, scaunele săsești și secuiești și districtele românești.

- id: hist-autonomies-08
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce conducător dintre Dunăre și mare a purtat titlul bizantin de despot?
  answer: Dobrotici
  distractors:
    - text: Dimitrie
      feedback: El este numit jupan în 943.
    - text: Litovoi
      feedback: El era voievod în dreapta Oltului.
    - text: Ahtum
      feedback: El stăpânea Banatul.
  explanation: Dobrotici a extins în secolul al XIV-lea statul format în jurul Țării Cavarnei.

- id: hist-autonomies-09
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Voievodul Litovoi stăpânea în dreapta Oltului și avea un frate, Bărbat. Fiindcă voievodul a încetat să plătească tributul, regele Ungariei a trimis o oaste împotriva lui. Ținutul avea mori, pășuni și pescării.

    Care este, potrivit sursei, cauza expediției regale?
  answer: oprirea plății tributului
  distractors:
    - text: bogăția ținutului
      feedback: Sursa o amintește fără să o lege de expediție.
    - text: cearta dintre cei doi frați
      feedback: Sursa nu vorbește despre o asemenea ceartă.
    - text: trimiterea unei oști
      feedback: Acesta este efectul.
  explanation: Conjuncția „fiindcă” introduce cauza. Folosește doar legătura pe care o face sursa, nu una presupusă de tine.

- id: hist-autonomies-10
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce asemănare există între formarea Țării Românești și cea a Moldovei?
  answer: Ambele și-au câștigat independența luptând cu Ungaria.
  distractors:
    - text: Ambele au fost întemeiate de voievozi maramureșeni.
      feedback: Tradiția munteană vorbește despre Făgăraș.
    - text: Ambele au devenit independente în secolul al XIII-lea.
      feedback: Anii 1330 și 1365 sunt în secolul al XIV-lea.
    - text: Ambele s-au desprins din Imperiul Bizantin.
      feedback: Niciuna nu era provincie bizantină.
  explanation: Basarab I și Bogdan I au respins încercările regilor angevini de a-i supune.

- id: hist-autonomies-11
  lessonId: hist-autonomies
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce fapt s-a petrecut între emiterea Diplomei ioaniților și lupta de la Posada?
  answer: stingerea dinastiei arpadiene
  distractors:
    - text: alungarea cavalerilor teutoni
      feedback: Ea are loc în 1225.
    - text: descălecatul lui Bogdan
      feedback: El are loc după mijlocul secolului al XIV-lea.
    - text: atestarea voievodului Leustachiu
      feedback: Ea datează din 1176.
  explanation: Criza dinastică începută în 1301 a slăbit Ungaria și a înlesnit unificarea formațiunilor sud-carpatice.

- id: hist-autonomies-12
  lessonId: hist-autonomies
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Atât Dragoș, cât și Bogdan au trecut la est de Carpați venind din ținutul numit {{1}}.
  blanks:
    - kind: text
      value: Maramureș
      alternatives:
        - Maramureșul
        - Țara Maramureșului
  explanation: Ambele descălecate care au dus la formarea Moldovei au pornit din Maramureș.

- id: hist-institutions-01
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cine era judecătorul suprem în Moldova medievală?
  answer: domnul
  distractors:
    - text: mitropolitul
      feedback: El lua parte la judecăți fără să aibă ultimul cuvânt.
    - text: vornicul
      feedback: El judeca în numele domnului.
    - text: logofătul
      feedback: El conducea cancelaria.
  explanation: Domnul reunea puterea administrativă, legislativă, militară și judecătorească.

- id: hist-institutions-02
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Sub ce domn a fost întemeiată Mitropolia Țării Românești?
  answer: Nicolae Alexandru
  distractors:
    - text: Basarab I
      feedback: El murise în 1352.
    - text: Petru I Mușat
      feedback: El a domnit în Moldova.
    - text: Neagoe Basarab
      feedback: El a ridicat mănăstirea Argeșului în secolul al XVI-lea.
  explanation: Mitropolia de la Curtea de Argeș a fost recunoscută în 1359, sub fiul lui Basarab I.

- id: hist-institutions-03
  lessonId: hist-institutions
  type: matching
  difficulty: 1
  points: 2
  prompt: Asociază fiecare dregător cu atribuția sa.
  pairs:
    - left: logofătul
      right: conduce cancelaria
    - left: vistiernicul
      right: ține socoteala veniturilor
    - left: banul
      right: administrează Oltenia
    - left: spătarul
      right: poartă arma domnului la ceremonii
  explanation: Marii dregători erau numiți de domn și făceau parte din Sfatul domnesc.

- id: hist-institutions-04
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce presupunea succesiunea ereditar-electivă la tron?
  answer: Domnul era ales dintre bărbații familiei domnitoare.
  distractors:
    - text: Tronul revenea întotdeauna primului născut.
      feedback: Aceasta este regula primogeniturii.
    - text: Orice om liber putea fi ales de săteni.
      feedback: Candidatul trebuia să fie „os domnesc”.
    - text: Patriarhul îl numea pe urmașul domnului.
      feedback: Biserica îl ungea pe cel ales.
  explanation: Dreptul la tron se moștenea în familie, dar boierii alegeau între pretendenți.

- id: hist-institutions-05
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce exprima particula „Io” din titulatura domnilor?
  answer: originea divină a puterii
  distractors:
    - text: comanda supremă a oștii
      feedback: Aceasta era exprimată prin „mare voievod”.
    - text: supunerea față de sultan
      feedback: Particula afirmă autoritatea domnului.
    - text: alegerea de către boieri
      feedback: Particula trimite la alegerea de către Dumnezeu.
  explanation: „Io”, prescurtare a numelui Ioan, îl prezenta pe domn drept alesul lui Dumnezeu.

- id: hist-institutions-06
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum ajungea la putere principele Transilvaniei în timpul suzeranității otomane?
  answer: Era ales de Dietă și confirmat de sultan.
  distractors:
    - text: Era numit și revocat de regele Ungariei.
      feedback: Așa era desemnat voievodul înainte de 1541.
    - text: Era ales de boieri și uns de mitropolit.
      feedback: Așa se proceda în Moldova și în Țara Românească.
    - text: Era trimis de sultan dintre grecii din Fanar.
      feedback: Transilvania nu a avut regim fanariot.
  explanation: Alegerea de către Dietă arăta autonomia, iar confirmarea sultanului, dependența de Poartă.

- id: hist-institutions-07
  lessonId: hist-institutions
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Oastea cea mare îi cuprindea și pe țăranii apți de luptă, fiind chemată la mare primejdie.
  answer: true
  explanation: În mod obișnuit, domnul se baza pe oastea cea mică, formată din curteni și din cetele boierilor.

- id: hist-institutions-08
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce confesiune era doar tolerată în Principatul Transilvaniei?
  answer: ortodoxă
  distractors:
    - text: calvină
      feedback: Era recunoscută și a fost confesiunea multor principi.
    - text: luterană
      feedback: Era confesiunea recunoscută a sașilor.
    - text: unitariană
      feedback: Era una dintre cele patru confesiuni recunoscute.
  explanation: Confesiunea românilor nu se număra printre cele patru religii recepte.

- id: hist-institutions-09
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Înainte de a întări o danie sau de a judeca o pricină, domnul îi asculta pe cei câțiva mari boieri care îl însoțeau mereu. Numele și dregătoriile lor erau trecute în hrisov.

    La ce instituție se referă sursa?
  answer: Sfatul domnesc
  distractors:
    - text: Adunarea țării
      feedback: Ea era numeroasă și se întrunea rar.
    - text: Dieta
      feedback: Ea funcționa în Transilvania.
    - text: Mitropolia
      feedback: Sursa vorbește despre boieri cu dregătorii.
  explanation: Numărul mic al membrilor și participarea permanentă la guvernare indică Sfatul domnesc.

- id: hist-institutions-10
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce a avut recunoașterea mitropoliilor de către Constantinopol și o însemnătate politică?
  answer: Întărea independența față de regatele catolice.
  distractors:
    - text: Făcea din cele două țări provincii bizantine.
      feedback: Legătura era bisericească.
    - text: Îi scutea pe domni de tributul către sultan.
      feedback: Patriarhia nu hotăra asupra tributului.
    - text: Trecea comanda oștii în mâna mitropolitului.
      feedback: Oastea rămânea sub comanda domnului.
  explanation: O mitropolie proprie legitima domnia și limita influența Ungariei și a Poloniei.

- id: hist-institutions-11
  lessonId: hist-institutions
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În ce ordine s-au succedat funcțiile de conducere din Transilvania, între secolele XIII și XVIII?
  answer: voievod, principe, guvernator habsburgic
  distractors:
    - text: principe, voievod, guvernator habsburgic
      feedback: Principatul se formează abia după 1541.
    - text: voievod, guvernator habsburgic, domn
      feedback: Habsburgii nu au fost urmați de domni.
    - text: voievod, principe, domn fanariot
      feedback: Fanarioții au domnit numai în afara arcului carpatic.
  explanation: Cele trei funcții corespund dependenței de Ungaria, suzeranității otomane și stăpânirii habsburgice.

- id: hist-institutions-12
  lessonId: hist-institutions
  type: structured
  difficulty: 3
  points: 30
  prompt: |-
    Elaborează, în aproximativ două pagini, un eseu despre autonomiile locale și instituțiile centrale din spațiul românesc, având în vedere:

    - menționarea a două autonomii locale din secolele IX–XIII și precizarea unui izvor care atestă una dintre ele;
    - menționarea a două cauze ale formării statelor medievale;
    - prezentarea unui fapt istoric din procesul formării unui stat medieval;
    - formularea unui punct de vedere despre rolul instituțiilor centrale și susținerea lui printr-un argument istoric.
  rubric:
    - requirement: Menționezi două autonomii locale.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Precizezi un izvor care atestă una dintre autonomii.
      maxPoints: 2
    - requirement: Menționezi două cauze ale formării statelor.
      maxPoints: 6
      levels:
        - points: 6
          description: Ambele informații
        - points: 3
          description: O singură informație
    - requirement: Menționezi un fapt din procesul formării unui stat.
      maxPoints: 2
    - requirement: Prezinți faptul menționat.
      maxPoints: 3
      levels:
        - points: 3
          description: Prezentare cu o scurtă expunere, două informații și relația de cauzalitate
        - points: 1
          description: Doar o informație despre fapt
    - requirement: Formulezi un punct de vedere referitor la tema cerută.
      maxPoints: 1
    - requirement: 'Susții punctul de vedere printr-un argument istoric: prezinți un fapt relevant și folosești conectori de cauzalitate și de concluzie.'
      maxPoints: 4
    - requirement: Folosești limbajul istoric adecvat.
      maxPoints: 2
      levels:
        - points: 2
          description: Limbaj istoric adecvat
        - points: 1
          description: Limbaj istoric folosit parțial
    - requirement: Structurezi eseul în introducere, cuprins și concluzie.
      maxPoints: 1
    - requirement: Respecți succesiunea cronologică și logică a faptelor.
      maxPoints: 2
      levels:
        - points: 2
          description: Succesiune respectată
        - points: 1
          description: Succesiune respectată parțial
    - requirement: Respecți limita de spațiu de aproximativ două pagini.
      maxPoints: 1
  modelAnswer: |-
    Statele medievale din spațiul românesc sunt rezultatul unei evoluții de mai multe secole. Obștile sătești s-au grupat în cnezate și voievodate, iar acestea s-au unit sub autoritatea unui singur conducător, sprijinit de instituții centrale.

    O primă autonomie locală este voievodatul lui Gelu, din interiorul Transilvaniei, locuit de români și de slavi la cumpăna secolelor IX și X. El este amintit în cronica lui Anonymus, „Gesta Hungarorum”. O a doua autonomie este voievodatul lui Litovoi, din dreapta Oltului, atestat în 1247 de Diploma cavalerilor ioaniți, alături de voievodatul lui Seneslau și de cnezatele lui Ioan și Farcaș.

    Trecerea de la autonomii la stat a avut cauze interne și externe. O cauză internă a fost dezvoltarea comerțului: drumurile care legau centrul Europei de Dunăre și de Marea Neagră aduceau venituri conducătorilor locali și aveau nevoie de o autoritate care să le apere. O cauză externă a fost criza Regatului Ungariei de după stingerea dinastiei arpadiene, în 1301, care a slăbit controlul regal la sud de Carpați.

    În aceste împrejurări, Basarab I a unit formațiunile dintre Carpați și Dunăre. Un fapt hotărâtor pentru formarea Țării Românești a fost lupta de la Posada. Deoarece puterea voievodului îi amenința interesele, regele Carol Robert de Anjou a ocupat Severinul în 1330 și a respins oferta de pace. La întoarcere, în noiembrie, oastea regală a fost închisă într-o trecătoare și zdrobită, regele scăpând cu greu. Ca urmare, Țara Românească și-a asigurat independența.

    Consider că instituțiile centrale au avut un rol esențial în consolidarea noilor state. Susțin aceasta deoarece, în 1359, domnul Nicolae Alexandru a obținut de la Patriarhia din Constantinopol recunoașterea Mitropoliei Țării Românești, cu sediul la Curtea de Argeș. Mitropolitul îl ungea pe domn și îi legitima puterea, iar legătura directă cu Bizanțul limita influența Ungariei catolice. Așadar, colaborarea dintre domnie și Biserică a întărit independența câștigată pe câmpul de luptă.

    În concluzie, autonomiile locale au fost temelia statelor medievale, iar instituțiile centrale le-au dat stabilitatea de care aveau nevoie pentru a rezista între vecini puternici.
  explanation: Dă fiecărei cerințe un paragraf, în ordine cronologică. Orice alte exemple corecte din perioada cerută primesc același punctaj.

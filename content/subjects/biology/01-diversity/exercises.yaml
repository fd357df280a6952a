- id: bio-microorganisms-01
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste grupuri cuprinde organisme procariote?
  answer: eubacteriile
  distractors:
    - { text: euglenele, feedback: 'Euglenele sunt unicelulare, dar au nucleu.' }
    - { text: ascomicetele, feedback: Toate ciupercile sunt eucariote. }
    - { text: ribovirusurile, feedback: Virusurile nu au structură celulară. }
  explanation: Procariotele au celule fără nucleu individualizat și formează regnul Monera, din care fac parte eubacteriile.
- id: bio-microorganisms-02
  lessonId: bio-microorganisms
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază tipurile de bacterii cu forma lor.
  pairs:
    - { left: coci, right: sferă }
    - { left: bacili, right: bastonaș drept }
    - { left: vibrioni, right: virgulă }
    - { left: spirili, right: spirală }
  explanation: Forma apare adesea în nume. Streptococul este sferic, bacilul Koch este un bastonaș, iar vibrionul holerei este curbat.
- id: bio-microorganisms-03
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce taxon indică primul cuvânt din denumirea științifică *Canis lupus*?
  answer: genul
  distractors:
    - { text: specia, feedback: Numele speciei este format din ambele cuvinte. }
    - { text: familia, feedback: Familia nu apare în denumirea binară. }
    - { text: ordinul, feedback: Ordinul reunește familii și nu apare în numele speciei. }
  explanation: În nomenclatura binară, primul cuvânt, scris cu majusculă, este numele genului.
- id: bio-microorganisms-04
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce pot fi multiplicate virusurile numai în celule vii?
  answer: Nu au ribozomi și metabolism propriu.
  distractors:
    - { text: Nu au material genetic propriu., feedback: Orice virus are un genom de ADN sau de ARN. }
    - { text: Nu au proteine în alcătuire., feedback: Capsida este alcătuită din proteine. }
    - { text: Au numai respirație anaerobă., feedback: Virusurile nu respiră. }
  explanation: Virusul aduce informația genetică, dar folosește ribozomii, substanțele și energia celulei-gazdă.
- id: bio-microorganisms-05
  lessonId: bio-microorganisms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Învelișul proteic al unui virus se numește {{1}}, iar filamentele care alcătuiesc miceliul unei ciuperci se numesc {{2}}.
  blanks:
    - { kind: text, value: capsidă, alternatives: [capsidă virală] }
    - { kind: text, value: hife, alternatives: [hifele, hife miceliene] }
  explanation: Capsida protejează genomul viral. Hifele se ramifică în substrat și absorb hrana ciupercii.
- id: bio-microorganisms-06
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Din ce grup face parte organismul care produce malaria?
  answer: sporozoare
  distractors:
    - { text: eubacterii, feedback: Plasmodiul malariei este eucariot. }
    - { text: insecte, feedback: Țânțarul anofel doar transmite parazitul. }
    - { text: ascomicete, feedback: Malaria nu este o micoză. }
  explanation: Malaria este produsă de plasmodiu, un protist parazit din grupul sporozoarelor.
- id: bio-microorganisms-07
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care pereche cuprinde numai bazidiomicete?
  answer: hribul și rugina grâului
  distractors:
    - { text: hribul și drojdia de bere, feedback: Drojdia de bere este o ascomicetă. }
    - { text: zbârciogul și rugina grâului, feedback: Zbârciogul formează spori în asce. }
    - { text: cornul-secarei și zbârciogul, feedback: Ambele sunt ascomicete. }
  explanation: Hribul și rugina grâului arată foarte diferit, dar ambele formează spori pe bazidii.
- id: bio-microorganisms-08
  lessonId: bio-microorganisms
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Drojdia de bere este un organism eucariot unicelular.
  answer: true
  explanation: Drojdia este o ciupercă ascomicetă. Are o singură celulă, cu nucleu, și se înmulțește prin înmugurire.
- id: bio-microorganisms-09
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste boli este produsă de un ribovirus?
  answer: turbarea
  distractors:
    - { text: herpesul, feedback: Virusul herpetic conține ADN. }
    - { text: holera, feedback: Holera este produsă de o bacterie. }
    - { text: tuberculoza, feedback: Tuberculoza este produsă de bacilul Koch. }
  explanation: Ribovirusurile au genom de ARN. Printre ele sunt virusul turbării, virusul gripal și HIV.
- id: bio-microorganisms-10
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce caracter au în comun fungii și animalele?
  answer: nutriția heterotrofă
  distractors:
    - { text: peretele celular chitinos, feedback: Celulele animale nu au perete. }
    - { text: înmulțirea prin spori, feedback: Animalele nu se înmulțesc prin spori. }
    - { text: rezerva de amidon, feedback: Ambele grupuri depozitează glicogen. }
  explanation: Nici fungii, nici animalele nu fac fotosinteză. Ei folosesc substanțe organice produse de alte organisme.
- id: bio-microorganisms-11
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O cultură de euglene verzi este mutată la întuneric, într-o apă bogată în substanțe organice. Ce se întâmplă cu ele?
  answer: Trec la hrănirea heterotrofă.
  distractors:
    - { text: Continuă să facă fotosinteză., feedback: Fotosinteza are nevoie de lumină. }
    - { text: Mor repede din lipsă de hrană., feedback: Euglenele nu sunt exclusiv autotrofe. }
    - { text: Încep să facă chemosinteză., feedback: Chemosinteza se întâlnește la unele procariote. }
  explanation: Euglenele sunt mixotrofe. Când lipsește lumina, preiau substanțe organice din mediu.
- id: bio-microorganisms-12
  lessonId: bio-microorganisms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Două animale aparțin aceluiași ordin. Ce alt taxon au sigur în comun?
  answer: clasa
  distractors:
    - { text: familia, feedback: Un ordin poate cuprinde mai multe familii. }
    - { text: genul, feedback: Genul este mai restrâns decât ordinul. }
    - { text: specia, feedback: Un ordin cuprinde de obicei multe specii. }
  explanation: Organismele din același taxon au în comun toți taxonii superiori. Deasupra ordinului sunt clasa, încrengătura și regnul.
- id: bio-plants-01
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre aceste plante sunt avasculare?
  answer: briatele
  distractors:
    - { text: filicatele, feedback: Ferigile au vase conducătoare. }
    - { text: coniferele, feedback: Coniferele sunt cormofite lemnoase. }
    - { text: dicotiledonatele, feedback: Angiospermele sunt plante vasculare. }
  explanation: Briatele sunt mușchi. Ele nu au vase conducătoare și nici organe vegetative adevărate.
- id: bio-plants-02
  lessonId: bio-plants
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare plantă cu grupa din care face parte.
  pairs:
    - { left: feriguța, right: filicate }
    - { left: ienupărul, right: conifere }
    - { left: laleaua, right: monocotiledonate }
    - { left: stejarul, right: dicotiledonate }
  explanation: Feriguța nu are semințe, iar ienupărul nu are fructe adevărate. Laleaua și stejarul sunt angiosperme cu unul, respectiv două cotiledoane.
- id: bio-plants-03
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce conifer își pierde toate frunzele toamna?
  answer: laricele
  distractors:
    - { text: molidul, feedback: Molidul își păstrează acele mai mulți ani. }
    - { text: bradul, feedback: Bradul rămâne verde iarna. }
    - { text: ienupărul, feedback: Ienupărul are frunze persistente. }
  explanation: Laricele, numit și zadă, este un conifer cu frunze căzătoare.
- id: bio-plants-04
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce structură au angiospermele, dar nu și gimnospermele?
  answer: ovarul
  distractors:
    - { text: ovulul, feedback: Gimnospermele au ovule descoperite. }
    - { text: sămânța, feedback: Ambele grupe sunt spermatofite. }
    - { text: polenul, feedback: Și coniferele produc polen. }
  explanation: Doar la angiosperme ovulele sunt închise într-un ovar, din care se formează fructul.
- id: bio-plants-05
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce este rizomul unei ferigi?
  answer: o tulpină subterană
  distractors:
    - { text: o rădăcină îngroșată, feedback: 'Rizomul stă în sol, dar poartă muguri și frunze.' }
    - { text: un grup de sporangi, feedback: Grupurile de sporangi se numesc sori. }
    - { text: un firișor de fixare, feedback: Ai descris un rizoid. }
  explanation: Rizomul este tulpina din sol, din care pornesc rădăcinile și frunzele ferigii.
- id: bio-plants-06
  lessonId: bio-plants
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Conul molidului este un fruct uscat.
  answer: false
  explanation: Molidul este o gimnospermă, deci nu are ovar și nu formează fructe. Semințele stau pe solzii conului.
- id: bio-plants-07
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce au în comun mușchii și ferigile?
  answer: fecundația dependentă de apă
  distractors:
    - { text: prezența vaselor lemnoase, feedback: Mușchii sunt avasculari. }
    - { text: răspândirea prin semințe, feedback: Ambele grupe se răspândesc prin spori. }
    - { text: fixarea prin rădăcini, feedback: Mușchii se fixează prin rizoizi. }
  explanation: La ambele grupe, gameții masculini înoată până la cel feminin. De aceea trăiesc mai ales în locuri umede.
- id: bio-plants-08
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care serie cuprinde numai monocotiledonate?
  answer: grâul, ceapa, crinul
  distractors:
    - { text: 'grâul, fasolea, crinul', feedback: Fasolea are două cotiledoane. }
    - { text: 'ceapa, varza, laleaua', feedback: Varza este o dicotiledonată. }
    - { text: 'pinul, grâul, ceapa', feedback: Pinul este o gimnospermă. }
  explanation: Grâul, ceapa și crinul sunt angiosperme al căror embrion are un singur cotiledon.
- id: bio-plants-09
  lessonId: bio-plants
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Corpul algelor, nediferențiat în organe, se numește {{1}}, iar corpul plantelor cu rădăcină, tulpină și frunze se numește {{2}}.
  blanks:
    - { kind: text, value: tal, alternatives: [talul] }
    - { kind: text, value: corm, alternatives: [cormul] }
  explanation: Talofitele nu au organe adevărate. Cormofitele au organe vegetative străbătute de vase conducătoare.
- id: bio-plants-10
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce pot face fotosinteză algele brune, deși nu sunt verzi?
  answer: Au clorofilă, mascată de alți pigmenți.
  distractors:
    - { text: Captează lumina cu peretele celular., feedback: Lumina este captată de pigmenții din plastide. }
    - { text: Preiau clorofilă din apa mării., feedback: Algele își produc singure pigmenții. }
    - { text: Trăiesc în simbioză cu ciuperci., feedback: Ciupercile nu fac fotosinteză. }
  explanation: Algele verzi, brune și roșii conțin clorofilă. Culoarea talului este dată de pigmentul care predomină.
- id: bio-plants-11
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O plantă are flori cu cinci petale și frunze cu nervuri penate. Ce alt caracter te aștepți să aibă?
  answer: embrion cu două cotiledoane
  distractors:
    - { text: fascicule împrăștiate în tulpină, feedback: Acest caracter aparține monocotiledonatelor. }
    - { text: semințe neînchise în fruct, feedback: Acest caracter aparține gimnospermelor. }
    - { text: sporangi pe dosul frunzelor, feedback: Acest caracter aparține ferigilor. }
  explanation: Floarea pe tipul 5 și nervațiunea penată indică o angiospermă dicotiledonată.
- id: bio-plants-12
  lessonId: bio-plants
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O plantă are vase conducătoare și semințe, dar nu formează niciodată fructe. Care poate fi aceasta?
  answer: pinul
  distractors:
    - { text: grâul, feedback: 'Grâul este o angiospermă, iar bobul lui este un fruct.' }
    - { text: feriguța, feedback: 'Ferigile au vase conducătoare, dar nu au semințe.' }
    - { text: stejarul, feedback: 'Stejarul este o angiospermă, iar ghinda este fructul lui.' }
  explanation: Semințele neînchise în fruct caracterizează gimnospermele, din care fac parte coniferele.
- id: bio-animals-01
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pentru ce grup de animale sunt caracteristice celulele urzicătoare?
  answer: celenterate
  distractors:
    - { text: cefalopode, feedback: Cefalopodele prind prada cu brațe cu ventuze. }
    - { text: hirudinee, feedback: Lipitorile se fixează cu ventuze. }
    - { text: arahnide, feedback: Veninul arahnidelor este produs de glande. }
  explanation: Hidra și meduzele își paralizează prada cu celulele urzicătoare de pe tentacule.
- id: bio-animals-02
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este primul parc național înființat în România?
  answer: Retezat
  distractors:
    - { text: Ceahlău, feedback: Ceahlăul a devenit parc național mai târziu. }
    - { text: Piatra Craiului, feedback: Piatra Craiului a devenit parc național mai târziu. }
    - { text: Delta Dunării, feedback: Delta este rezervație a biosferei din 1990. }
  explanation: Parcul Național Retezat a fost înființat în 1935 și ocrotește ecosisteme montane.
- id: bio-animals-03
  lessonId: bio-animals
  type: matching
  difficulty: 2
  points: 5
  prompt: Asociază fiecare vierme cu grupa sa.
  pairs:
    - { left: viermele de gălbează, right: trematode }
    - { left: tenia, right: cestode }
    - { left: limbricul, right: nematode }
    - { left: râma, right: oligochete }
    - { left: lipitoarea, right: hirudinee }
  explanation: Trematodele și cestodele sunt viermi lați, nematodele sunt viermi cilindrici, iar oligochetele și hirudineele sunt viermi inelați.
- id: bio-animals-04
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un animal adult are exoschelet chitinos, patru perechi de picioare și nu are antene. Care poate fi acesta?
  answer: scorpionul
  distractors:
    - { text: cărăbușul, feedback: Cărăbușul are antene și trei perechi de picioare. }
    - { text: racul de râu, feedback: Racul are antene și cinci perechi de picioare. }
    - { text: furnica, feedback: Furnica este o insectă cu șase picioare. }
  explanation: Cele patru perechi de picioare și lipsa antenelor indică o arahnidă, cum este scorpionul.
- id: bio-animals-05
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce caracterizează moluștele lamelibranhiate?
  answer: cochilia formată din două valve
  distractors:
    - { text: piciorul transformat în brațe, feedback: Brațele caracterizează cefalopodele. }
    - { text: capul cu tentacule și cu ochi, feedback: Lamelibranhiatele nu au cap diferențiat. }
    - { text: exoscheletul schimbat prin năpârlire, feedback: Exoscheletul năpârlit caracterizează artropodele. }
  explanation: Scoicile au corpul apărat de două valve, respiră prin branhii și se hrănesc filtrând apa.
- id: bio-animals-06
  lessonId: bio-animals
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Dintre amfibieni, tritonul face parte din grupa numită {{1}}, iar broasca de lac, din grupa numită {{2}}.
  blanks:
    - { kind: text, value: urodele, alternatives: [urodelele, urodelelor, urodela, caudate, caudata] }
    - { kind: text, value: anure, alternatives: [anurele, anurelor, anura, ecaudate, acaudate] }
  explanation: Urodelele își păstrează coada toată viața. Anurele o pierd în timpul metamorfozei.
- id: bio-animals-07
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care pereche sunt homeoterme ambele animale?
  answer: delfinul și pinguinul
  distractors:
    - { text: crocodilul și liliacul, feedback: Crocodilul este o reptilă poikilotermă. }
    - { text: păstrăvul și balena, feedback: Temperatura păstrăvului variază cu a apei. }
    - { text: salamandra și vrabia, feedback: Salamandra este un amfibian poikiloterm. }
  explanation: Delfinul este mamifer, iar pinguinul este pasăre. Ambele grupe își mențin constantă temperatura corpului.
- id: bio-animals-08
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce structură au toate cordatele, cel puțin la începutul dezvoltării?
  answer: notocordul
  distractors:
    - { text: craniul, feedback: Există și cordate fără craniu. }
    - { text: placenta, feedback: Peștii osoși sau păsările sunt cordate fără placentă. }
    - { text: coloana vertebrală, feedback: Coloana apare doar la vertebrate. }
  explanation: Notocordul este axul de susținere care dă numele încrengăturii. La vertebrate, locul lui este luat de coloana vertebrală.
- id: bio-animals-09
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce măsură ajută la conservarea biodiversității unei zone umede?
  answer: refacerea locurilor naturale de cuibărit
  distractors:
    - { text: introducerea unor pești exotici, feedback: Speciile străine le pot înlătura pe cele locale. }
    - { text: desecarea bălților puțin adânci, feedback: Desecarea distruge habitate. }
    - { text: eliminarea tuturor prădătorilor, feedback: Prădătorii mențin echilibrul dintre populații. }
  explanation: O specie se păstrează pe termen lung doar dacă are un habitat în care se poate hrăni și reproduce.
- id: bio-animals-10
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce le permite reptilelor să se reproducă pe uscat, spre deosebire de broaștele de lac?
  answer: oul cu învelișuri protectoare
  distractors:
    - { text: fecundația în afara corpului, feedback: Reptilele au fecundație internă. }
    - { text: temperatura constantă a corpului, feedback: Reptilele sunt poikiloterme. }
    - { text: dezvoltarea prin metamorfoză, feedback: Metamorfoza caracterizează amfibienii. }
  explanation: După fecundația internă, embrionul se dezvoltă într-un ou care îl apără de uscăciune.
- id: bio-animals-11
  lessonId: bio-animals
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum se poate hrăni tenia, deși nu are tub digestiv?
  answer: Absoarbe nutrimente prin suprafața corpului.
  distractors:
    - { text: Suge sânge cu ventuzele de la capătul anterior., feedback: Ventuzele teniei servesc doar la fixare. }
    - { text: Filtrează conținutul intestinal prin branhii., feedback: Tenia nu are branhii. }
    - { text: Își produce hrana din săruri minerale., feedback: Animalele sunt heterotrofe. }
  explanation: Tenia trăiește în intestinul subțire, unde hrana este deja digerată de gazdă și poate fi absorbită direct.
- id: bio-animals-12
  lessonId: bio-animals
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „Artropodele”. Construiește un text coerent, de cel mult trei-patru fraze, în care să folosești corect și în corelație aceste șase noțiuni:
    **exoschelet, năpârlire, arahnide, crustacee, insecte, trahei**.
  rubric:
    - { requirement: 'Leagă exoscheletul rigid de năpârlire (câte 1 punct pentru fiecare noțiune).', maxPoints: 2 }
    - { requirement: 'Dă un caracter sau un exemplu corect pentru arahnide și pentru crustacee (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Caracterizează insectele și prezintă traheile ca organe respiratorii (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Textul este coerent, are cel mult patru fraze și leagă corect noțiunile.', maxPoints: 4 }
  modelAnswer: Artropodele au picioare articulate și un **exoschelet** chitinos, rigid, pe care îl schimbă prin **năpârlire** ca să poată crește. Păianjenii sunt **arahnide** și au patru perechi de picioare, iar racii sunt **crustacee** și respiră prin branhii. Cele mai numeroase artropode sunt **insectele**, care au trei perechi de picioare și respiră prin **trahei**.
  explanation: Începe cu caracterele comune, apoi deosebește grupele. La examen alegi și enumeri tu cele șase noțiuni, înainte de a scrie textul.

- id: geo-vegetation-soils-01
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce formațiune vegetală acoperă cea mai mare parte a Finlandei?
  answer: taigaua
  distractors:
    - text: tundra
      feedback: Tundra apare doar în nordul extrem al țării.
    - text: stepa
      feedback: Stepa cere o climă mai caldă și mai uscată.
    - text: pădurea de fag
      feedback: Fagul nu suportă iernile lungi ale Finlandei.
  explanation: Clima temperată rece a Finlandei favorizează pădurea de molid și pin, numită taiga.
- id: geo-vegetation-soils-02
  lessonId: geo-vegetation-soils
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Materia organică închisă la culoare care dă fertilitate solului se numește {{1}}.
  blanks:
    - { kind: text, value: humus, alternatives: [humusul] }
  explanation: Humusul provine din descompunerea resturilor de plante și de animale. Cernoziomul este foarte bogat în humus.
- id: geo-vegetation-soils-03
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În care dintre aceste state cresc tufișurile numite maquis?
  answer: Italia
  distractors:
    - text: Islanda
      feedback: Islanda are vegetație de tundră.
    - text: Belarus
      feedback: Belarus are păduri de amestec.
    - text: Cehia
      feedback: Cehia are păduri de foioase și de conifere.
  explanation: Maquisul este alcătuit din arbuști veșnic verzi, adaptați verilor secetoase de lângă Mediterană.
- id: geo-vegetation-soils-04
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sol predomină în Câmpia Bărăganului?
  answer: cernoziomul
  distractors:
    - text: podzolul
      feedback: Podzolul se formează sub conifere, în climă rece și umedă.
    - text: terra rossa
      feedback: Acest sol apare pe calcare, în climă mediteraneeană.
    - text: solul brun acid
      feedback: El este specific pădurilor de munte.
  explanation: Sub ierburile stepei din Bărăgan s-a format cernoziomul, un sol din clasa molisolurilor.
- id: geo-vegetation-soils-05
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce ordine întâlnești plantele dominante când urci de la câmpie spre crestele Carpaților?
  answer: stejar, fag, molid, jneapăn
  distractors:
    - text: fag, stejar, molid, jneapăn
      feedback: Stejarul cere mai multă căldură decât fagul.
    - text: stejar, molid, fag, jneapăn
      feedback: Molidul suportă frigul mai bine și urcă deasupra fagului.
    - text: stejar, fag, jneapăn, molid
      feedback: Jneapănul crește deasupra limitei pădurii.
  explanation: Temperatura scade cu altitudinea, așa că plantele se succed de la cele iubitoare de căldură la cele rezistente la frig.
- id: geo-vegetation-soils-06
  lessonId: geo-vegetation-soils
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare animal din fauna Europei cu mediul lui tipic.
  pairs:
    - { left: vulpea polară, right: tundră }
    - { left: popândăul, right: stepă }
    - { left: capra neagră, right: etaj alpin }
    - { left: pelicanul, right: deltă }
    - { left: elanul, right: taiga }
  explanation: Vulpea polară trăiește în tundră, elanul în pădurile nordice, popândăul sapă galerii în stepă, capra neagră urcă pe creste, iar pelicanul pescuiește în deltă.
- id: geo-vegetation-soils-07
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce unitate de relief din România este caracteristică vegetația de stepă?
  answer: Podișul Dobrogei de Sud
  distractors:
    - text: Podișul Sucevei
      feedback: Clima lui răcoroasă și umedă favorizează pădurea.
    - text: Subcarpații Getici
      feedback: Aici cresc păduri de gorun și de fag.
    - text: Podișul Mehedinți
      feedback: Aici cresc păduri de foioase, cu specii sudice.
  explanation: Stepa ocupă sud-estul țării, unde precipitațiile sunt prea puține pentru păduri întinse.
- id: geo-vegetation-soils-08
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce arbori alcătuiesc zăvoaiele din luncile râurilor de câmpie?
  answer: salcia și plopul
  distractors:
    - text: molidul și bradul
      feedback: Aceste conifere cresc la munte.
    - text: cerul și gârnița
      feedback: Acești stejari cresc pe terenuri mai uscate.
    - text: fagul și gorunul
      feedback: Ei cresc pe dealuri și nu suportă inundațiile.
  explanation: Salcia și plopul suportă excesul de apă. Ele formează o vegetație azonală, legată de râu.
- id: geo-vegetation-soils-09
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La ce le folosesc arbuștilor mediteraneeni frunzele mici, tari și cerate?
  answer: Reduc pierderea apei în timpul verii.
  distractors:
    - text: Îi apără de gerurile lungi ale iernii.
      feedback: Iernile mediteraneene sunt blânde.
    - text: Elimină surplusul de apă din ploile verii.
      feedback: Verile mediteraneene sunt secetoase.
    - text: Captează lumina slabă de sub nori.
      feedback: Regiunea mediteraneeană este foarte însorită.
  explanation: Suprafața mică și stratul de ceară limitează transpirația în anotimpul cald și uscat.
- id: geo-vegetation-soils-10
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce împiedică dezvoltarea pădurii în tundră și, respectiv, în stepă?
  answer: frigul în tundră, seceta în stepă
  distractors:
    - text: seceta în tundră, frigul în stepă
      feedback: Ai inversat cauzele; stepa are veri calde.
    - text: frigul în tundră, solul sărac în stepă
      feedback: Solul stepei este foarte fertil.
    - text: altitudinea mare în ambele zone
      feedback: Ambele zone ocupă și câmpii joase.
  explanation: Arborii au nevoie și de căldură, și de apă. Vara tundrei este prea rece, iar stepa primește prea puține ploi.
- id: geo-vegetation-soils-11
  lessonId: geo-vegetation-soils
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce lipsește etajul alpin din Munții Poiana Ruscă?
  answer: Culmile rămân sub limita climatică a pădurii.
  distractors:
    - text: Precipitațiile sunt prea puține pentru ierburi.
      feedback: Acești munți primesc ploi bogate dinspre vest.
    - text: Șisturile cristaline nu permit creșterea ierbii.
      feedback: În Făgăraș, pajiștile alpine cresc tocmai pe asemenea roci.
    - text: Se află prea la nord pentru acest etaj.
      feedback: Munții Rodnei sunt mai la nord și au etaj alpin.
  explanation: Munții Poiana Ruscă nu ating 1.400 m, iar pădurea poate urca până spre 1.800 m.
- id: geo-vegetation-soils-12
  lessonId: geo-vegetation-soils
  type: structured
  difficulty: 3
  points: 4
  prompt: Explică de ce vegetația Munților Făgăraș este dispusă în etaje și de ce stepa naturală aproape a dispărut din Bărăgan.
  rubric:
    - requirement: Leagă etajarea de schimbarea temperaturii și a precipitațiilor cu altitudinea.
      maxPoints: 2
    - requirement: Leagă dispariția stepei de cultivarea solurilor fertile.
      maxPoints: 2
  modelAnswer: În Munții Făgăraș, temperatura scade și precipitațiile cresc cu altitudinea, așa că fagul lasă locul molidului, apoi jneapănului și pajiștilor. În Bărăgan, stepa a fost arată și înlocuită cu culturi agricole, deoarece cernoziomul este foarte fertil.
  explanation: Prima cauză este naturală, iar a doua ține de om. Scrie de fiecare dată și cauza, și efectul.
- id: geo-resources-01
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce resursă se extrage din domurile Podișului Transilvaniei?
  answer: gazul metan
  distractors:
    - text: petrolul
      feedback: Petrolul se extrage mai ales în exteriorul arcului carpatic.
    - text: minereul de fier
      feedback: Fierul s-a exploatat în Munții Poiana Ruscă.
    - text: huila
      feedback: Huila se găsește în Depresiunea Petroșani.
  explanation: Domurile sunt boltiri ale stratelor sedimentare, sub care s-a acumulat gaz metan aproape pur.
- id: geo-resources-02
  lessonId: geo-resources
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Bauxita este minereul din care se obține aluminiul.
  answer: true
  explanation: Din bauxită se obține alumina, apoi aluminiul. În România, bauxita s-a exploatat în Munții Pădurea Craiului.
- id: geo-resources-03
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Pentru ce resursă este cunoscută localitatea Kiruna din nordul Suediei?
  answer: minereu de fier
  distractors:
    - text: gaze naturale
      feedback: Gazele apar în bazine sedimentare, nu în rocile Scutului Baltic.
    - text: cărbune superior
      feedback: Marile bazine de huilă sunt în Polonia, Ucraina și Germania.
    - text: sare gemă
      feedback: Sarea se găsește în roci sedimentare.
  explanation: Rocile vechi de la Kiruna conțin un mare zăcământ de minereu bogat în fier.
- id: geo-resources-04
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce state exploatează cea mai mare parte a petrolului din Marea Nordului?
  answer: Norvegia și Regatul Unit
  distractors:
    - text: Suedia și Finlanda
      feedback: Aceste state nu au zăcăminte în Marea Nordului.
    - text: Belgia și Franța
      feedback: Ele importă aproape tot petrolul de care au nevoie.
    - text: Irlanda și Islanda
      feedback: Ele nu au ieșire la Marea Nordului.
  explanation: Marile zăcăminte se află în sectoarele norvegian și britanic ale platformei continentale.
- id: geo-resources-05
  lessonId: geo-resources
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare loc din România cu resursa pentru care este cunoscut.
  pairs:
    - { left: Rovinari, right: lignit }
    - { left: Petroșani, right: huilă }
    - { left: Rușchița, right: marmură }
    - { left: Ocnele Mari, right: sare }
    - { left: Videle, right: petrol }
  explanation: Lignitul este în Gorj, huila în Valea Jiului, marmura în Poiana Ruscă, sarea în Subcarpații Vâlcii, iar petrolul de la Videle în Câmpia Română.
- id: geo-resources-06
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sursă de energie încălzește cele mai multe locuințe din Islanda?
  answer: energia geotermală
  distractors:
    - text: energia solară
      feedback: Iarna, Islanda are foarte puține ore de lumină.
    - text: lemnul de conifere
      feedback: Islanda are foarte puține păduri.
    - text: cărbunele din import
      feedback: Islanda are o sursă proprie de căldură, mult mai ieftină.
  explanation: Vulcanismul activ încălzește apele subterane, care sunt trimise prin conducte în locuințe.
- id: geo-resources-07
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche cuprinde numai resurse de subsol ale Subcarpaților?
  answer: petrol și sare
  distractors:
    - text: păduri și pășuni
      feedback: Acestea sunt resurse de la suprafață.
    - text: benzină și ciment
      feedback: Acestea sunt produse industriale.
    - text: fier și bauxită
      feedback: Ele s-au exploatat în Carpații Occidentali.
  explanation: Rocile sedimentare cutate ale Subcarpaților conțin petrol, gaze, sare și cărbuni.
- id: geo-resources-08
  lessonId: geo-resources
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Cea mai mare parte a bazinului carbonifer Silezia Superioară se află în statul numit {{1}}.
  blanks:
    - { kind: text, value: Polonia, alternatives: [Republica Polonă, Republica Polonia] }
  explanation: Silezia Superioară, cu orașul Katowice, este marea regiune a huilei din sudul Poloniei.
- id: geo-resources-09
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce regiune a României se află cele mai întinse parcuri eoliene?
  answer: Dobrogea
  distractors:
    - text: Transilvania
      feedback: Carpații o adăpostesc de vânturile puternice.
    - text: Maramureș
      feedback: Depresiunile lui au frecvent calm atmosferic.
    - text: Oltenia
      feedback: Oltenia este cunoscută pentru lignit și hidrocentrale.
  explanation: Relieful deschis și apropierea mării îi asigură Dobrogei vânturi frecvente și puternice.
- id: geo-resources-10
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce resursă este regenerabilă, dar se poate epuiza dacă este exploatată prea repede?
  answer: pădurea
  distractors:
    - text: lignitul
      feedback: Cărbunii nu se refac la scara vieții omenești.
    - text: vântul
      feedback: Vântul nu se epuizează prin folosire.
    - text: bauxita
      feedback: Minereurile sunt neregenerabile.
  explanation: Pădurea crește la loc în câteva zeci de ani, dar se restrânge dacă tăierile depășesc creșterea.
- id: geo-resources-11
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce proces explică minereurile de aur și argint din Munții Metaliferi și din zona Baia Mare?
  answer: vechea activitate vulcanică
  distractors:
    - text: evaporarea apei unor lagune
      feedback: Prin evaporare s-a depus sarea.
    - text: îngroparea unor păduri de mlaștină
      feedback: Așa s-au format cărbunii.
    - text: depunerea prafului de către vânt
      feedback: Așa s-a format loessul.
  explanation: Soluțiile fierbinți legate de magmă au depus metale în crăpăturile rocilor, formând filoane.
- id: geo-resources-12
  lessonId: geo-resources
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce au fost construite termocentralele pe lignit din Oltenia aproape de cariere?
  answer: Lignitul dă puțină căldură, deci transportul lui nu rentează.
  distractors:
    - text: Lignitul este un cărbune superior, prea scump pentru export.
      feedback: Lignitul este un cărbune inferior.
    - text: Energia electrică nu poate fi transportată la distanță.
      feedback: Curentul circulă ușor prin liniile de înaltă tensiune.
    - text: Lignitul proaspăt extras arde fără să polueze aerul.
      feedback: Arderea lignitului poluează oriunde ar avea loc.
  explanation: Având putere calorică mică, lignitul se consumă în cantități uriașe. Este mai ieftin să transporți curentul decât cărbunele.

- id: ro-language-norms-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce serie sunt scrise corect ambele forme ale verbului „a crea”?
  answer: el creează, noi creăm
  distractors:
    - text: el crează, noi creăm
      feedback: Rădăcina „cre-” și terminația „-ează” dau doi de e.
    - text: el creează, noi creem
      feedback: Terminația este „-ăm”, ca în „lucrăm”.
    - text: el creiază, noi creiem
      feedback: Rădăcina verbului nu conține litera i.
  explanation: Adaugă la „cre-” terminațiile din „lucrează” și „lucrăm”.
- id: ro-language-norms-02
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care enunț conține un pleonasm?
  answer: Cei doi autori colaborează împreună.
  distractors:
    - text: Cei doi autori călătoresc împreună.
      feedback: Poți călători și singur, deci „împreună” aduce o informație.
    - text: Cei doi autori colaborează de mult timp.
      feedback: Durata nu este cuprinsă în sensul verbului.
    - text: Cei doi autori publică din nou.
      feedback: Verbul „a publica” nu conține ideea de repetare.
  explanation: „A colabora” înseamnă deja „a lucra împreună”.
- id: ro-language-norms-03
  lessonId: ro-language-norms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Scrie formele potrivite ale cuvintelor din paranteze. Toți {{1}} (membru) juriului și-au adus {{2}} (propriu) copii.
  blanks:
    - { kind: text, value: membrii, isSpellingTested: true }
    - { kind: text, value: propriii, isSpellingTested: true }
  explanation: După „toți”, substantivul este articulat. Adjectivul „proprii”, așezat înaintea substantivului, preia articolul și ajunge la trei de i.
- id: ro-language-norms-04
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț este scris corect verbul „a fi”?
  answer: Nu fi atât de grăbit!
  distractors:
    - text: Să nu fi atât de grăbit, Mihai!
      feedback: Conjunctivul prezent este „să nu fii”.
    - text: Fi mai răbdător!
      feedback: Imperativul afirmativ este „fii”.
    - text: Vei fii mai răbdător.
      feedback: Viitorul se formează cu infinitivul „fi”.
  explanation: Imperativul negativ la singular se formează din „nu” și infinitiv, deci are un singur i.
- id: ro-language-norms-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț sunt puse corect virgulele în jurul apoziției?
  answer: Vitoria, soția lui Nechifor, pleacă la drum.
  distractors:
    - text: Vitoria, soția lui Nechifor pleacă la drum.
      feedback: Lipsește virgula care închide apoziția.
    - text: Vitoria soția lui Nechifor, pleacă la drum.
      feedback: Singura virgulă desparte aici subiectul de predicat.
    - text: Vitoria, soția, lui Nechifor, pleacă la drum.
      feedback: Atributul „lui Nechifor” nu se desparte de „soția”.
  explanation: Apoziția explicativă „soția lui Nechifor” se izolează în întregime între două virgule.
- id: ro-language-norms-06
  lessonId: ro-language-norms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Alege scrierea corectă. Ana {{1}} (sa / s-a) oprit și {{2}} (ia / i-a) arătat mamei scrisoarea.
  blanks:
    - { kind: text, value: s-a, isSpellingTested: true }
    - { kind: text, value: i-a, isSpellingTested: true }
  explanation: În ambele cazuri, cratima leagă un pronume de auxiliarul „a” al perfectului compus.
- id: ro-language-norms-07
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț despre lectură respectă norma literară?
  answer: Nu am citit decât primul capitol.
  distractors:
    - text: Am citit decât primul capitol.
      feedback: „Decât” restrictiv cere un verb la forma negativă.
    - text: Capitolul care l-am citit este scurt.
      feedback: Complementul direct cere forma „pe care”.
    - text: Lungimea capitolelor mă obosesc.
      feedback: Subiectul „lungimea” cere singularul „obosește”.
  explanation: Restricția se exprimă prin „nu… decât” sau, în enunțuri afirmative, prin „doar” ori „numai”.
- id: ro-language-norms-08
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț apare o confuzie de paronime?
  answer: Norii negri anunțau o furtună eminentă.
  distractors:
    - text: Memorialistul își evocă anii de școală.
      feedback: „A evoca” înseamnă „a readuce în amintire” și este potrivit.
    - text: Scriitorul era originar din Transilvania.
      feedback: „Originar” arată corect locul de proveniență.
    - text: Romanul descrie un conflict familial.
      feedback: „Familial” înseamnă „de familie” și este potrivit.
  explanation: O furtună gata să înceapă este „iminentă”. „Eminent” înseamnă „remarcabil”.
- id: ro-language-norms-09
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce serie sunt folosite corect literele â și î?
  answer: neînțeles, a coborî, coborând
  distractors:
    - text: neânțeles, a coborî, coborând
      feedback: După prefix se păstrează î de la începutul cuvântului de bază.
    - text: neînțeles, a coborâ, coborând
      feedback: La sfârșitul cuvântului se scrie î.
    - text: neînțeles, a coborî, coborînd
      feedback: În interiorul gerunziului se scrie â.
  explanation: Scrii î la marginile cuvântului și după un prefix, iar în rest scrii â.
- id: ro-language-norms-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce formă completează enunțul „Scriitoarea … eroi sunt adolescenți a primit un premiu”?
  answer: ai cărei
  distractors:
    - text: a căror
      feedback: Ai inversat cele două acorduri.
    - text: ai cărui
      feedback: „Cărui” ar cere un posesor masculin.
    - text: ale cărei
      feedback: „Ale” nu se acordă cu masculinul „eroi”.
  explanation: Acordul este încrucișat. „Ai” se acordă cu „eroi”, iar „cărei”, cu „scriitoarea”.
- id: ro-language-norms-11
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În care îndemn este folosită corect cratima?
  answer: Ioana, pune-ți cartea pe masă!
  distractors:
    - text: Copii, pune-ți cărțile pe masă!
      feedback: Pentru „voi”, verbul este „puneți”, într-un cuvânt.
    - text: Vă rog să pune-ți cartea pe masă!
      feedback: În „să puneți”, „-ți” face parte din verb.
    - text: Pune-ți-vă cărțile pe masă!
      feedback: Se scrie „puneți-vă”, fiindcă numai „vă” este pronume.
  explanation: Cratima apare când „-ți” este pronume și te adresezi cuiva cu „tu”.
- id: ro-language-norms-12
  lessonId: ro-language-norms
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Rescrie fragmentul, corectând ortografia și punctuația. Te vei nota ca la eseu.

    > [!SOURCE]
    > Toți fii țăranului, sau hotărât să plece. Tatăl un om mândru nu le face nici un reproș dar suferă.
  rubric:
    - requirement: Respecți ortografia („fiii”, „s-au”, „niciun”).
      maxPoints: 2
      levels:
        - { points: 2, description: Cel mult o greșeală rămasă }
        - { points: 1, description: Două greșeli rămase }
    - requirement: Elimini virgula dintre subiect și predicat, izolezi apoziția și pui virgulă înainte de „dar”.
      maxPoints: 2
      levels:
        - { points: 2, description: Cel mult o greșeală rămasă }
        - { points: 1, description: Două greșeli rămase }
  modelAnswer: Toți fiii țăranului s-au hotărât să plece. Tatăl, un om mândru, nu le face niciun reproș, dar suferă.
  explanation: Citește o dată pentru scrierea cuvintelor și încă o dată pentru virgule.
- id: ro-vocabulary-01
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În care enunț are cuvântul „amar” sens conotativ?
  answer: Mi-a răspuns cu un zâmbet amar.
  distractors:
    - text: Ceaiul de pelin este foarte amar.
      feedback: Cuvântul numește chiar gustul băuturii.
    - text: Sâmburele caisei era amar.
      feedback: Este vorba despre gust, deci despre sensul denotativ.
    - text: A înghițit cu greu siropul amar.
      feedback: Siropul are, la propriu, gust amar.
  explanation: Un zâmbet nu are gust. Cuvântul sugerează aici dezamăgirea, deci are sens conotativ.
- id: ro-vocabulary-02
  lessonId: ro-vocabulary
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare prefixoid sau sufixoid cu sensul lui.
  pairs:
    - { left: pseudo-, right: fals }
    - { left: omni-, right: tot }
    - { left: '-fil', right: iubitor }
    - { left: '-fob', right: care se teme }
  explanation: Le recunoști în „pseudoștiință”, „omniprezent”, „cinefil” și „claustrofob”. Sensul lor te ajută să deduci înțelesul unui neologism.
- id: ro-vocabulary-03
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care serie cuprinde numai cuvinte din aceeași familie lexicală?
  answer: piatră, pietrar, a împietri
  distractors:
    - text: piatră, stâncă, bolovan
      feedback: Rădăcinile diferă; cuvintele țin de același câmp semantic.
    - text: piatră, pietriș, pietate
      feedback: „Pietate” înseamnă „evlavie” și doar seamănă cu celelalte.
    - text: piatră, pieton, a pietrui
      feedback: „Pieton” este un împrumut și nu s-a format de la „piatră”.
  explanation: Cuvintele unei familii lexicale se formează de la aceeași bază și păstrează legătura de sens cu ea.
- id: ro-vocabulary-04
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care pereche apar omonime, nu două sensuri înrudite ale aceluiași cuvânt?
  answer: părul din livadă – părul blond
  distractors:
    - text: piciorul copilului – piciorul mesei
      feedback: Ambele sensuri păstrează ideea de sprijin.
    - text: aripa vulturului – aripa clădirii
      feedback: Ambele sensuri numesc o parte laterală.
    - text: brațul omului – brațul Dunării
      feedback: Al doilea sens s-a născut din primul, prin asemănare.
  explanation: Între pomul fructifer și firele de pe cap nu există nicio legătură de sens. Sunt două cuvinte cu aceeași formă.
- id: ro-vocabulary-05
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Prin ce mijloc s-a format primul cuvânt din enunțul „Albastrul mării îl liniștea”?
  answer: prin conversiune
  distractors:
    - text: prin derivare cu sufix
      feedback: Elementul final este articol hotărât, nu sufix lexical.
    - text: prin compunere
      feedback: Cuvântul nu s-a format în română prin unirea altor două.
    - text: prin derivare cu prefix
      feedback: Înaintea rădăcinii nu s-a adăugat nimic.
  explanation: Adjectivul „albastru” a primit articol și a devenit substantiv, deci și-a schimbat categoria gramaticală.
- id: ro-vocabulary-06
  lessonId: ro-vocabulary
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Enunțul „Al doilea roman este mai inferior decât primul” respectă norma literară.
  answer: false
  explanation: „Inferior” exprimă deja o comparație și nu primește „mai”. Corect este „Al doilea roman este inferior primului”.
- id: ro-vocabulary-07
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sens are neologismul din secvența „o întâlnire fortuită”?
  answer: întâmplătoare
  distractors:
    - text: impusă cu forța
      feedback: Ai apropiat cuvântul de „forțat”, cu care doar seamănă.
    - text: foarte scurtă
      feedback: Acesta este sensul lui „fugitivă”.
    - text: ținută ascunsă
      feedback: Acesta este sensul lui „furtivă”.
  explanation: „Fortuit” se spune despre ceva neprevăzut, petrecut din întâmplare. Asemănarea de sunete cu alt cuvânt nu dovedește o legătură de sens.
- id: ro-vocabulary-08
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste cuvinte conține un hiat?
  answer: aur
  distractors:
    - text: seară
      feedback: În „sea-ră”, grupul „ea” se rostește într-o silabă și este diftong.
    - text: floare
      feedback: În „floa-re”, grupul „oa” este diftong.
    - text: iarbă
      feedback: În „iar-bă”, grupul „ia” este diftong.
  explanation: Desparte cuvântul în silabe. În „a-ur”, cele două vocale alăturate se află în silabe diferite.
- id: ro-vocabulary-09
  lessonId: ro-vocabulary
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Alăturarea supărătoare de sunete din secvența „o replică care surprinde” se numește {{1}}.
  blanks:
    - { kind: text, value: cacofonie, alternatives: [cacofonia, o cacofonie] }
  explanation: Cacofonia dispare dacă reformulezi, de exemplu „o replică surprinzătoare”.
- id: ro-vocabulary-10
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț face verbul „a lua” parte dintr-o unitate frazeologică?
  answer: Colegii l-au luat peste picior.
  distractors:
    - text: A luat cartea de pe raftul de sus.
      feedback: Fiecare cuvânt își păstrează sensul obișnuit.
    - text: A luat două mere din coș.
      feedback: Este o îmbinare liberă, în care poți înlocui orice cuvânt.
    - text: Și-a luat umbrela din cuier.
      feedback: Enunțul se înțelege cuvânt cu cuvânt.
  explanation: „A lua peste picior” are un înțeles unitar, „a ironiza”, care nu rezultă din sensurile cuvintelor luate separat.
- id: ro-vocabulary-11
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un personaj spune „lăcrămație” în loc de „reclamație”, fiindcă leagă plângerea de lacrimi. Ce fenomen ilustrează greșeala?
  answer: etimologia populară
  distractors:
    - text: hipercorectitudinea
      feedback: Personajul nu aplică o regulă din teama de a greși.
    - text: construcția pleonastică
      feedback: Nicio idee nu este exprimată de două ori.
    - text: schimbarea categoriei gramaticale
      feedback: Cuvântul rămâne substantiv.
  explanation: Vorbitorul deformează un neologism pe care nu îl înțelege, apropiindu-l de un cuvânt familiar. În comedie, greșeala îi dezvăluie incultura.
- id: ro-vocabulary-12
  lessonId: ro-vocabulary
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Știind că „esemplu” este o rostire greșită pentru „exemplu”, cineva ajunge să spună „excroc” în loc de „escroc”. Cum se numește greșeala?
  answer: hipercorectitudine
  distractors:
    - text: confuzie paronimică
      feedback: Paronimele sunt două cuvinte corecte, cu sensuri diferite, pe când „excroc” nu există în limba literară.
    - text: tautologie
      feedback: Tautologia explică un termen prin el însuși.
    - text: anacolut
      feedback: Anacolutul este o ruptură în construcția frazei.
  explanation: Din teama de a greși, vorbitorul aplică o corectură și acolo unde forma era deja corectă.
- id: ro-functional-styles-01
  lessonId: ro-functional-styles
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare text cu stilul funcțional căruia îi aparține.
  pairs:
    - { left: un proces-verbal, right: juridic-administrativ }
    - { left: un tratat de botanică, right: științific }
    - { left: o știre, right: publicistic }
    - { left: un sonet, right: beletristic }
  explanation: Stilul se stabilește după domeniu și scop. Textele date consemnează oficial, transmit cunoștințe, informează publicul și, respectiv, produc emoție estetică.
- id: ro-functional-styles-02
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Un turist aude limpede ce i se spune, dar nu cunoaște limba română. Ce element al comunicării nu este comun celor doi vorbitori?
  answer: codul
  distractors:
    - text: canalul
      feedback: Sunetele ajung la turist, deci canalul funcționează.
    - text: referentul
      feedback: Dificultatea nu vine din lucrul despre care se vorbește.
    - text: locul
      feedback: Cei doi se află împreună și se aud.
  explanation: Codul este sistemul de semne în care se formulează mesajul. Comunicarea reușește numai dacă îl cunosc și emițătorul, și receptorul.
- id: ro-functional-styles-03
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este o calitate particulară a stilului, nu una cerută oricărui text îngrijit?
  answer: oralitatea
  distractors:
    - text: claritatea
      feedback: Orice text trebuie să poată fi înțeles.
    - text: corectitudinea
      feedback: Regulile gramaticale se cer respectate în orice text îngrijit.
    - text: proprietatea
      feedback: Folosirea cuvintelor cu sensul lor este o cerință generală.
  explanation: Oralitatea deosebește scrisul unui autor precum Creangă, dar nu se cere unei legi sau unui manual.
- id: ro-functional-styles-04
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Cărui stil funcțional îi aparține fragmentul despre cometă?

    > [!SOURCE]
    > Spectacol rar pe cer, în această noapte! O cometă va putea fi văzută din toată țara, au declarat astronomii pentru redacția noastră. Aflați din pagina 3 de unde o puteți privi.
  answer: publicistic
  distractors:
    - text: științific
      feedback: Tema ține de astronomie, dar lipsesc definițiile și explicațiile de specialitate.
    - text: beletristic
      feedback: Textul anunță un fapt, nu creează o lume imaginară.
    - text: juridic-administrativ
      feedback: Textul nu stabilește drepturi sau obligații.
  explanation: Faptul de actualitate, începutul care atrage atenția și adresarea către un public larg sunt semnele stilului publicistic.
- id: ro-functional-styles-05
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce funcție a comunicării domină în replica „Mai ești pe fir? Se aude?”
  answer: fatică
  distractors:
    - text: emotivă
      feedback: Vorbitorul nu își exprimă o trăire.
    - text: metalingvistică
      feedback: Nu este lămurit sensul vreunui cuvânt.
    - text: poetică
      feedback: Forma mesajului nu este pusă în valoare.
  explanation: Vorbitorul verifică dacă legătura funcționează. Funcția centrată pe canal este cea fatică.
- id: ro-functional-styles-06
  lessonId: ro-functional-styles
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Același text poate fi publicistic ca stil funcțional și narativ ca tip de text.
  answer: true
  explanation: Criteriile sunt diferite. Un reportaj apare în presă și se adresează publicului larg, dar poate fi construit ca relatare a unor întâmplări.
- id: ro-functional-styles-07
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rol au cuvintele „spătar”, „hrisov” și „ienicer” într-o nuvelă?
  answer: Refac atmosfera unei epoci trecute.
  distractors:
    - text: Indică graiul unei anumite regiuni.
      feedback: Acesta este rolul regionalismelor.
    - text: Trădează snobismul unui personaj.
      feedback: Acesta este rolul jargonului.
    - text: Ascund mesajul de cei din afara grupului.
      feedback: Acesta este rolul argoului.
  explanation: Cuvintele numesc realități dispărute. Ele aparțin registrului arhaic și dau textului culoare de epocă.
- id: ro-functional-styles-08
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care formulare este potrivită într-o cerere adresată conducerii liceului?
  answer: Vă rog să aprobați eliberarea unei adeverințe de elev.
  distractors:
    - text: Mi-ar trebui și mie o adeverință, dacă se poate cumva.
      feedback: Formularea este colocvială.
    - text: Aștept adeverința precum așteaptă câmpul ploaia de vară.
      feedback: Comparația expresivă ține de stilul beletristic.
    - text: Incredibil! Încă un elev are nevoie de adeverință!
      feedback: Enunțul seamănă cu un titlu de presă.
  explanation: Cererea aparține stilului juridic-administrativ, care folosește formule fixe și un ton neutru, politicos.
- id: ro-functional-styles-09
  lessonId: ro-functional-styles
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Hoții dintr-un roman spun „curcan” în loc de „polițist”, ca să nu fie înțeleși de ceilalți. Un asemenea limbaj de grup se numește {{1}}.
  blanks:
    - { kind: text, value: argou, alternatives: [argoul, argotic, limbaj argotic, registru argotic] }
  explanation: Argoul dă cuvintelor obișnuite sensuri cunoscute numai în interiorul grupului. În literatură, el indică mediul din care vine personajul.
- id: ro-functional-styles-10
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce pereche de caracteristici dovedește că un fragment aparține stilului științific?
  answer: termenii de specialitate definiți și tonul obiectiv
  distractors:
    - text: sensurile conotative și imaginile artistice
      feedback: Acestea caracterizează stilul beletristic.
    - text: diminutivele afective și enunțurile eliptice
      feedback: Acestea caracterizează stilul colocvial.
    - text: formulele fixe și precizarea unor sancțiuni
      feedback: Acestea caracterizează stilul juridic-administrativ.
  explanation: Textul științific transmite cunoștințe care trebuie înțelese la fel de toți cititorii, deci își definește termenii și evită implicarea afectivă.
- id: ro-functional-styles-11
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Mama spune: „Radule, adu-mi ochelarii!” Care este transpunerea corectă în stil indirect, făcută de un narator din afara scenei?'
  answer: Mama îi cere lui Radu să îi aducă ochelarii.
  distractors:
    - text: Mama îi cere lui Radu să îmi aducă ochelarii.
      feedback: Pronumele a rămas la persoana I și trimite acum la narator.
    - text: Mama îi cere lui Radu că adu-i ochelarii.
      feedback: Imperativul nu se păstrează în stilul indirect.
    - text: Mama îi spune lui Radu că îi aduce ochelarii.
      feedback: Îndemnul a devenit o constatare, deci sensul s-a schimbat.
  explanation: Vocativul devine complement, imperativul trece la conjunctiv, iar pronumele de persoana I trece la persoana a III-a.
- id: ro-functional-styles-12
  lessonId: ro-functional-styles
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În care enunț domină funcția metalingvistică?
  answer: „Omăt” este un sinonim al cuvântului „zăpadă”.
  distractors:
    - text: Stratul de zăpadă măsoară treizeci de centimetri.
      feedback: Enunțul informează despre realitate, deci are funcție referențială.
    - text: Curăță imediat zăpada din fața porții!
      feedback: Porunca îl vizează pe receptor, deci funcția este conativă.
    - text: Ah, cât de dor îmi era de zăpadă!
      feedback: Emițătorul își exprimă trăirea, deci funcția este emotivă.
  explanation: Funcția metalingvistică apare când folosești limba ca să vorbești despre limbă, de exemplu ca să lămurești un cuvânt.

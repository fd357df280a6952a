- id: work-in-contra-directiei-de-astazi-01
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce teorie este formulată în articolul „În contra direcției de astăzi în cultura română”?
  answer: teoria formelor fără fond
  distractors:
    - { text: teoria sincronismului, feedback: 'Aceasta îi aparține lui E. Lovinescu.' }
    - { text: teoria mutației valorilor estetice, feedback: 'Lovinescu o formulează în perioada interbelică.' }
    - { text: teoria spațiului mioritic, feedback: 'Aceasta ține de filosofia lui Blaga.' }
  explanation: În 1868, Maiorescu critică preluarea instituțiilor apusene fără pregătirea care le-ar da viață.
- id: work-in-contra-directiei-de-astazi-02
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Ce fel de text este „În contra direcției de astăzi în cultura română”?
  answer: un studiu polemic despre cultură
  distractors:
    - { text: o evocare a ședințelor Junimii, feedback: 'Autorul nu povestește amintiri, ci susține o teză.' }
    - { text: o cronică la un volum de versuri, feedback: 'Obiectul criticii este întreaga cultură.' }
    - { text: un program al revoluției pașoptiste, feedback: 'Textul apare după douăzeci de ani și critică graba înnoirilor.' }
  explanation: Textul este argumentativ și combate o orientare a vremii, așa cum anunță titlul.
- id: work-in-contra-directiei-de-astazi-03
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cine suportă, potrivit articolului lui Maiorescu din 1868, costul instituțiilor de fațadă?
  answer: țărănimea
  distractors:
    - { text: boierimea, feedback: 'Clasele de sus se folosesc de aceste forme.' }
    - { text: negustorimea, feedback: 'Criticul nu vede în ea o clasă de mijloc puternică.' }
    - { text: studențimea, feedback: 'Tinerii întorși de la studii sunt cei care aduc formele.' }
  explanation: Țăranul este socotit singura clasă reală. Din munca lui se întreține aparența de cultură a celorlalți.
- id: work-in-contra-directiei-de-astazi-04
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: În cazul unui teatru, ce ar ține de „fond”, în sensul dat de Maiorescu?
  answer: piesele de valoare și publicul format
  distractors:
    - { text: clădirea ridicată după model vienez, feedback: 'Clădirea este partea vizibilă, adică forma.' }
    - { text: titlul oficial de teatru național, feedback: 'Un titlu nu garantează o activitate reală.' }
    - { text: regulamentul tradus din franceză, feedback: 'Regulamentul împrumutat este tot o formă.' }
  explanation: Fondul este viața culturală care justifică instituția, adică pregătirea, creația și nevoia reală de ea.
- id: work-in-contra-directiei-de-astazi-05
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce le reproșează Maiorescu tinerilor întorși de la studii din Apus?
  answer: Au văzut efectele civilizației, nu și cauzele ei.
  distractors:
    - { text: Au respins toate ideile întâlnite în străinătate., feedback: 'Dimpotrivă, le-au preluat cu prea mare grabă.' }
    - { text: Au cercetat prea îndelung temeliile culturii apusene., feedback: 'Tocmai aceste temelii le-au scăpat.' }
    - { text: Au apărat vechile obiceiuri orientale., feedback: 'Ei voiau să pară cât mai occidentali.' }
  explanation: Tinerii au imitat rezultatele vizibile, ignorând dezvoltarea istorică din care se născuseră.
- id: work-in-contra-directiei-de-astazi-06
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: De ce critică Maiorescu istoria lui Petru Maior și „Lexiconul de la Buda”?
  answer: Sacrifică adevărul din zel patriotic.
  distractors:
    - { text: Neagă originea latină a românilor., feedback: 'Ele exagerează latinitatea.' }
    - { text: Recomandă prea multe cuvinte slave., feedback: 'Latiniștii voiau să ascundă sau să înlăture asemenea cuvinte.' }
    - { text: Sunt scrise într-un stil prea popular., feedback: 'Reproșul privește corectitudinea științifică.' }
  explanation: Dorința de a dovedi o origine pur romană a produs afirmații false. Pentru critic, intenția bună nu le scuză.
- id: work-in-contra-directiei-de-astazi-07
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce atitudine cere Maiorescu față de mediocrități, într-o cultură aflată la început?
  answer: să fie descurajate
  distractors:
    - { text: să fie lăudate pentru intenție, feedback: 'Aceasta este îngăduința pe care o combate.' }
    - { text: să fie tolerate o vreme, feedback: 'El le socotește cu atât mai primejdioase cu cât cultura este mai tânără.' }
    - { text: să fie imitate, feedback: 'Modelele trebuie să fie valorile adevărate.' }
  explanation: Un public neformat ia lucrarea slabă drept model. Severitatea îi apără judecata.
- id: work-in-contra-directiei-de-astazi-08
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Maiorescu înșiră, în fraze construite la fel, școli fără învățători, un conservator fără muzicieni și un teatru fără piese. Ce rol are acumularea?
  answer: Arată că fenomenul este general.
  distractors:
    - { text: Prezintă excepțiile de la teză., feedback: 'Toate exemplele confirmă teza.' }
    - { text: Elogiază ritmul rapid al modernizării., feedback: 'Tonul este critic, nu admirativ.' }
    - { text: Rezumă argumentele adversarilor., feedback: 'Sunt dovezile autorului însuși.' }
  explanation: Paralelismul scoate la iveală aceeași greșeală în domenii diferite și susține judecata asupra întregii culturi.
- id: work-in-contra-directiei-de-astazi-09
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: De ce socotește Maiorescu forma fără fond „stricăcioasă”, nu doar nefolositoare?
  answer: Compromite un mijloc de cultură necesar.
  distractors:
    - { text: Supără țările de la care a fost luată., feedback: 'Îl preocupă urmările dinăuntrul culturii române.' }
    - { text: Creează prea repede un fond nou., feedback: 'Ideea că forma creează fondul este a lui Lovinescu.' }
    - { text: Face publicul mult prea exigent., feedback: 'Dimpotrivă, îl obișnuiește cu lipsa valorii.' }
  explanation: O instituție goală își pierde prestigiul și nu mai poate sluji cultura nici atunci când apar oamenii pregătiți.
- id: work-in-contra-directiei-de-astazi-10
  lessonId: ro-argumentation
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Ce situație ar pune în dificultate teza lui Maiorescu că forma apărută înaintea fondului este dăunătoare?
  answer: O universitate slabă formează treptat savanți.
  distractors:
    - { text: Un muzeu fără specialiști își pierde tot publicul., feedback: 'Situația confirmă teza.' }
    - { text: Un cerc de savanți întemeiază o academie., feedback: 'Aici fondul precedă forma, cum cere criticul.' }
    - { text: O lege copiată rămâne neaplicată., feedback: 'Este chiar un exemplu de formă fără fond.' }
  explanation: Un contraexemplu trebuie să arate o formă inițial goală care ajunge să-și producă fondul.
- id: work-in-contra-directiei-de-astazi-11
  lessonId: ro-argumentation
  type: structured
  difficulty: 3
  points: 20
  prompt: |-
    În articolul „În contra direcției de astăzi în cultura română”, Titu Maiorescu arată că românii au copiat instituțiile Apusului înainte de a avea oameni pregătiți pentru ele și susține că forma fără fond este „de-a dreptul stricăcioasă”.

    Redactează un text de minimum 150 de cuvinte, în care să argumentezi dacă preluarea unor modele străine este sau nu suficientă pentru progresul unei societăți, raportându-te atât la articol, cât și la experiența personală sau culturală. Formulează o opinie, dezvoltă două argumente și încheie cu o concluzie.
  rubric:
    - { requirement: Formulezi o opinie față de problema dată., maxPoints: 1 }
    - requirement: Enunți două argumente adecvate opiniei.
      maxPoints: 4
      levels:
        - { points: 4, description: Două argumente distincte }
        - { points: 2, description: Un singur argument }
    - requirement: Dezvolți primul argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Dezvolți al doilea argument.
      maxPoints: 2
      levels:
        - { points: 2, description: Dezvoltare clară și nuanțată }
        - { points: 1, description: Încercare de dezvoltare }
    - requirement: Valorifici textul dat.
      maxPoints: 3
      levels:
        - { points: 3, description: Exemplul din text este legat de argument }
        - { points: 1, description: Simplă citare }
    - { requirement: Te raportezi la experiența personală sau culturală., maxPoints: 1 }
    - { requirement: Formulezi o concluzie pertinentă., maxPoints: 1 }
    - requirement: Folosești corect conectorii.
      maxPoints: 2
      levels:
        - { points: 2, description: Utilizare adecvată }
        - { points: 1, description: Utilizare parțial adecvată }
    - { requirement: Respecți normele limbii literare (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Respecți ortografia și punctuația (cel mult o greșeală)., maxPoints: 1 }
    - { requirement: Textul este lizibil și așezat în paragrafe., maxPoints: 1 }
    - { requirement: Scrii minimum 150 de cuvinte pe tema dată., maxPoints: 1, minWordCount: 150 }
  modelAnswer: |-
    Orice societate care se simte rămasă în urmă este ispitită să copieze legile și instituțiile țărilor pe care le admiră. Calea pare scurtă și sigură, de vreme ce rezultatele au fost deja verificate de alții. Consider însă că preluarea unor modele străine nu este suficientă pentru progres, deoarece ele dau roade numai atunci când sunt înțelese și susținute prin munca celor care le adoptă.

    În primul rând, o instituție valorează atât cât valorează oamenii care o fac să funcționeze. O clădire se poate ridica într-un an, iar un regulament se poate traduce în câteva zile, pe când priceperea și simțul răspunderii se formează de-a lungul unor generații. Titu Maiorescu dezvoltă această idee în articolul „În contra direcției de astăzi în cultura română”, publicat în 1868. El observă că tinerii întorși din Apus au reținut efectele civilizației, fără să-i cerceteze cauzele, astfel încât țara a dobândit școli înainte de a avea învățători și societăți savante înainte de a avea cercetare. Criticul numește forma fără fond „de-a dreptul stricăcioasă”, iar asprimea cuvântului mi se pare îndreptățită. O școală în care nu se învață împarte diplome fără acoperire și, totodată, distruge încrederea oamenilor în educație. Așadar, împrumutul lipsit de pregătire poate chiar să întârzie dezvoltarea pe care o promite.

    În al doilea rând, simpla imitație creează iluzia că problemele au fost rezolvate și lasă neatinse vechile mentalități. Cine se vede înconjurat de semnele modernității nu mai simte nevoia să se schimbe, ci își continuă obiceiurile sub nume noi. Un exemplu convingător oferă comedia „O scrisoare pierdută”, de I. L. Caragiale. În orașul înfățișat acolo există partide, ziare, întruniri și alegeri, adică tot ceea ce se găsește într-o democrație europeană. Cu toate acestea, prefectul poruncește arestări după bunul plac, presa servește șantajului, iar deputatul este numit printr-o telegramă de la centru. Personajele vorbesc neîncetat despre progres, dar niciunul nu respectă voința alegătorului. Prin urmare, regulile împrumutate rămân un decor câtă vreme cetățenii nu și-au însușit și valorile din care ele s-au născut.

    Am observat același lucru, la o scară mult mai mică, în liceul meu. Clubul de dezbateri, înființat după un model britanic, a avut de la început siglă și regulament, însă întâlnirile lui semănau cu niște certuri. Abia după ce am învățat să ne documentăm și să ne ascultăm adversarii, regulile au început să ne fie de folos. Modelul rămăsese același; ne schimbaserăm noi.

    Desigur, se poate obiecta, pe urmele lui E. Lovinescu, că formele împrumutate stimulează cu timpul apariția fondului. Observația este întemeiată, dar nu înlătură condiția esențială: transformarea se produce numai dacă există oameni hotărâți să ia forma în serios și să-i îndrepte neajunsurile. Un model bun arată direcția, fără să poată parcurge drumul în locul nostru.

    În concluzie, modelele străine reprezintă un punct de plecare prețios, nu o garanție a reușitei. Progresul adevărat începe atunci când o societate își formează oamenii, își judecă lucid rezultatele și preferă adevărul incomod unei aparențe măgulitoare. De aceea, avertismentul lui Maiorescu își păstrează valoarea și după mai bine de un secol și jumătate. El ne îndeamnă să ne întrebăm, înaintea oricărei reforme, nu doar ce vrem să preluăm, ci și ce suntem dispuși să învățăm pentru ca schimbarea să devină reală.
  explanation: Modelul este mai amplu decât cere examenul, ca să vezi atât un exemplu cultural, cât și unul personal. Ajunge unul dintre ele, iar opinia contrară poate primi același punctaj.

- id: bio-human-digestion-01
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Ptialina din saliva omului transformă:'
  answer: amidonul preparat în dextrine și maltoză
  distractors:
    - { text: proteinele în albumoze și peptone, feedback: Aceasta este acțiunea pepsinei. }
    - { text: zaharoza în glucoză și fructoză, feedback: Aceasta este acțiunea zaharazei intestinale. }
    - { text: lipidele emulsionate în acizi grași și glicerol, feedback: Lipidele sunt descompuse de lipaze. }
  explanation: Ptialina este amilaza salivară. Ea începe digestia amidonului fiert sau copt.
- id: bio-human-digestion-02
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Este o enzimă proteolitică de origine pancreatică:'
  answer: tripsina
  distractors:
    - { text: pepsina, feedback: Pepsina este o enzimă gastrică. }
    - { text: amilaza, feedback: Amilaza pancreatică digeră amidonul. }
    - { text: maltaza, feedback: Maltaza este o dizaharidază intestinală. }
  explanation: Pancreasul secretă tripsinogen, activat în intestin în tripsină, care descompune proteinele.
- id: bio-human-digestion-03
  lessonId: bio-human-digestion
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare boală digestivă a omului cu procesul care o produce.
  pairs:
    - { left: carie, right: atacarea smalțului de către acizi }
    - { left: ciroză, right: înlocuirea țesutului hepatic cu țesut fibros }
    - { left: litiază biliară, right: formarea de calculi }
    - { left: pancreatită, right: activarea enzimelor în glanda care le secretă }
  explanation: Caria afectează dintele, iar ciroza, ficatul. Calculii biliari se formează în vezica sau în căile biliare. În pancreatită, pancreasul este lezat de propriile enzime.
- id: bio-human-digestion-04
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Sub acțiunea lactazei rezultă:'
  answer: glucoză și galactoză
  distractors:
    - { text: glucoză și fructoză, feedback: Acestea rezultă din zaharoză. }
    - { text: două molecule de glucoză, feedback: Acestea rezultă din maltoză. }
    - { text: acizi grași și glicerol, feedback: 'Lactaza digeră glucidul din lapte, nu grăsimile.' }
  explanation: Lactoza este un dizaharid format din glucoză și galactoză, pe care lactaza le separă.
- id: bio-human-digestion-05
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Aminoacizii absorbiți din intestin ajung direct la ficat prin:'
  answer: vena portă
  distractors:
    - { text: vena cavă inferioară, feedback: Aceasta primește sângele care a trecut deja prin ficat. }
    - { text: chiliferul central, feedback: Chiliferul preia lipidele în limfă. }
    - { text: canalul coledoc, feedback: Coledocul duce bila în duoden. }
  explanation: Sângele din capilarele vilozităților este colectat de vena portă, care intră în ficat.
- id: bio-human-digestion-06
  lessonId: bio-human-digestion
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: În colon, bacteriile descompun glucidele nedigerate prin procesul de {{1}}, iar proteinele nedigerate, prin procesul de {{2}}.
  blanks:
    - { kind: text, value: fermentație, alternatives: [fermentația, fermentare] }
    - { kind: text, value: putrefacție, alternatives: [putrefacția] }
  explanation: Flora de fermentație folosește resturile glucidice, iar flora de putrefacție, resturile proteice.
- id: bio-human-digestion-07
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care însușire a mucoasei intestinului subțire favorizează absorbția?
  answer: epiteliul unistratificat, cu microvili
  distractors:
    - { text: 'epiteliul pluristratificat, cu cheratină', feedback: Un epiteliu gros ar împiedica absorbția. }
    - { text: 'suprafața netedă, lipsită de pliuri', feedback: Pliurile există și măresc suprafața. }
    - { text: rețeaua săracă de vase de sânge, feedback: Vilozitățile sunt bogat vascularizate. }
  explanation: Un singur strat de celule scurtează drumul nutrimentelor, iar microvilii măresc suprafața de contact.
- id: bio-human-digestion-08
  lessonId: bio-human-digestion
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Cea mai mare parte a lipidelor absorbite în intestinul omului trece mai întâi în limfă.
  answer: true
  explanation: Lipidele sunt împachetate în chilomicroni, care intră în chiliferul central al vilozității.
- id: bio-human-digestion-09
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Una dintre funcțiile intestinului gros al omului este:'
  answer: absorbția apei și a unor săruri
  distractors:
    - { text: secreția enzimelor proteolitice, feedback: 'Mucoasa lui secretă mucus, nu enzime digestive.' }
    - { text: absorbția majorității glucozei, feedback: Glucoza se absoarbe în intestinul subțire. }
    - { text: emulsionarea grăsimilor din hrană, feedback: Bila emulsionează grăsimile în intestinul subțire. }
  explanation: Colonul recuperează apă și săruri din resturile nedigerate și formează materiile fecale.
- id: bio-human-digestion-10
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care pereche de măsuri scade cel mai mult riscul de ciroză?
  answer: evitarea alcoolului și vaccinarea contra hepatitei B
  distractors:
    - { text: periajul dinților și controlul stomatologic, feedback: Acestea previn cariile. }
    - { text: consumul de sare iodată și de pește marin, feedback: Acestea previn gușa endemică. }
    - { text: aerisirea camerei și vaccinarea antigripală, feedback: Acestea previn gripa. }
  explanation: Alcoolul și hepatitele virale cronice sunt cauze majore ale distrugerii țesutului hepatic.
- id: bio-human-digestion-11
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un medicament oprește aproape complet secreția de acid clorhidric. Ce proces este redus direct?
  answer: activarea pepsinogenului
  distractors:
    - { text: activarea tripsinogenului, feedback: 'Tripsinogenul este activat enzimatic, în intestin.' }
    - { text: emulsionarea grăsimilor, feedback: Emulsionarea depinde de sărurile biliare. }
    - { text: descompunerea maltozei, feedback: 'Maltaza acționează în intestin, fără acid.' }
  explanation: Pepsinogenul devine pepsină în mediu acid. Fără acid, digestia gastrică a proteinelor scade.
- id: bio-human-digestion-12
  lessonId: bio-human-digestion
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Un calcul împiedică bila să ajungă în duoden. Scade mai ales absorbția:'
  answer: vitaminelor A și D
  distractors:
    - { text: vitaminelor B și C, feedback: Acestea sunt solubile în apă și nu au nevoie de bilă. }
    - { text: glucozei și fructozei, feedback: Absorbția monozaharidelor nu depinde de bilă. }
    - { text: aminoacizilor, feedback: Aminoacizii se absorb fără săruri biliare. }
  explanation: Vitaminele liposolubile A, D, E și K se absorb împreună cu lipidele, cu ajutorul sărurilor biliare.
- id: bio-human-circulation-01
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Ritmul normal al inimii omului este impus de:'
  answer: nodulul sinoatrial
  distractors:
    - { text: nodulul atrioventricular, feedback: Acesta preia comanda numai dacă impulsurile sinusale lipsesc. }
    - { text: fasciculul His, feedback: Acesta conduce impulsul spre ventricule. }
    - { text: rețeaua Purkinje, feedback: Aceasta răspândește impulsul în ventricule. }
  explanation: Nodulul sinoatrial, din atriul drept, produce impulsuri cu frecvența cea mai mare și conduce astfel toată inima.
- id: bio-human-circulation-02
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Sângele de grupa B (III) conține:'
  answer: aglutinogen B și aglutinină alfa
  distractors:
    - { text: aglutinogen B și aglutinină beta, feedback: Această pereche ar aglutina propriile hematii. }
    - { text: aglutinogen A și aglutinină beta, feedback: Aceasta este grupa A. }
    - { text: aglutinogen B și nicio aglutinină, feedback: Aglutininele lipsesc la grupa AB. }
  explanation: Plasma conține aglutinina îndreptată împotriva aglutinogenului care lipsește de pe hematii.
- id: bio-human-circulation-03
  lessonId: bio-human-circulation
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La om, circulația sistemică se încheie în atriul stâng.
  answer: false
  explanation: Circulația sistemică începe în ventriculul stâng și se încheie, prin venele cave, în atriul **drept**.
- id: bio-human-circulation-04
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Serul antiviperin oferă o imunitate dobândită:'
  answer: artificial, pasiv
  distractors:
    - { text: 'artificial, activ', feedback: Aceasta se obține prin vaccinare. }
    - { text: 'natural, pasiv', feedback: Aceasta se obține prin anticorpii mamei. }
    - { text: 'natural, activ', feedback: Aceasta se obține trecând printr-o boală. }
  explanation: Serul este administrat medical, deci artificial, și conține anticorpi gata formați, deci imunitatea este pasivă.
- id: bio-human-circulation-05
  lessonId: bio-human-circulation
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: În timpul alergării, ventriculul stâng al unui elev pompează 90 ml la fiecare sistolă, de 140 de ori pe minut. Care este debitul cardiac, în litri pe minut?
  blanks:
    - { kind: number, value: '12.6', unit: l/min }
  explanation: 'Înmulțești volumul sistolic cu frecvența: $90\cdot140=12\,600$ ml pe minut, adică 12,6 litri pe minut.'
- id: bio-human-circulation-06
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum sunt valvele inimii în timp ce ventriculele împing sângele în artere?
  answer: atrioventricularele închise, semilunarele deschise
  distractors:
    - { text: 'atrioventricularele deschise, semilunarele închise', feedback: Așa sunt în timpul umplerii ventriculelor. }
    - { text: 'atrioventricularele deschise, semilunarele deschise', feedback: Sângele s-ar întoarce în atrii. }
    - { text: 'atrioventricularele închise, semilunarele închise', feedback: Sângele nu ar putea părăsi ventriculele. }
  explanation: Presiunea din ventricule închide valvele dinspre atrii și le deschide pe cele dinspre artere.
- id: bio-human-circulation-07
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'O elevă palidă și obosită are hemoglobina și fierul scăzute, iar leucocitele normale. Datele indică:'
  answer: o anemie
  distractors:
    - { text: o leucemie, feedback: În leucemie apar leucocite anormale. }
    - { text: o cardiopatie ischemică, feedback: Aceasta este o boală a irigării miocardului. }
    - { text: o hipertensiune, feedback: Hipertensiunea privește presiunea sângelui. }
  explanation: Fără fier se produce prea puțină hemoglobină, iar țesuturile primesc mai puțin oxigen.
- id: bio-human-circulation-08
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce apare durerea în piept la efort în cardiopatia ischemică?
  answer: coronarele îngustate aduc prea puțin oxigen miocardului
  distractors:
    - { text: valvele lasă sângele să se întoarcă în atrii, feedback: Aceasta este o insuficiență valvulară. }
    - { text: leucocitele anormale se adună în miocard, feedback: Leucocitele anormale caracterizează leucemiile. }
    - { text: venele cave aduc inimii prea mult oxigen, feedback: Venele cave aduc sânge sărac în oxigen. }
  explanation: La efort, inima are nevoie de mai mult oxigen, dar ateroscleroza limitează debitul prin arterele coronare.
- id: bio-human-circulation-09
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O hematie tocmai a părăsit capilarele alveolare. Prin ce trece, în ordine?
  answer: venă pulmonară, atriu stâng, ventricul stâng
  distractors:
    - { text: 'arteră pulmonară, atriu stâng, ventricul stâng', feedback: Arterele pulmonare duc sângele spre plămâni. }
    - { text: 'venă pulmonară, atriu drept, ventricul drept', feedback: În atriul drept se deschid venele cave. }
    - { text: 'venă cavă, atriu drept, ventricul drept', feedback: Acesta este drumul sângelui venit de la țesuturi. }
  explanation: Sângele oxigenat revine prin venele pulmonare în jumătatea stângă a inimii, de unde pleacă în aortă.
- id: bio-human-circulation-10
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cât durează diastola ventriculară într-un ciclu cardiac de 0,8 s?
  answer: 0,5 s
  distractors:
    - { text: '0,4 s', feedback: Aceasta este doar diastola generală. }
    - { text: '0,7 s', feedback: Aceasta este diastola atrială. }
    - { text: '0,3 s', feedback: Aceasta este sistola ventriculară. }
  explanation: 'Ventriculele sunt relaxate tot ciclul, în afara sistolei lor: $0{,}8-0{,}3=0{,}5$ s.'
- id: bio-human-circulation-11
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un pacient are în plasmă aglutininele alfa și beta, iar hematiile lui nu au antigenul D. Ce sânge poate primi?
  answer: grupa 0, Rh negativ
  distractors:
    - { text: 'grupa 0, Rh pozitiv', feedback: Antigenul D poate declanșa producerea de anticorpi anti-Rh. }
    - { text: 'grupa AB, Rh negativ', feedback: Ai confundat aglutininele cu aglutinogenele. }
    - { text: 'grupa A, Rh negativ', feedback: Aglutinina alfa ar aglutina hematiile primite. }
  explanation: Ambele aglutinine indică grupa 0, iar lipsa antigenului D, Rh negativ. Pacientul poate primi numai sânge de același tip.
- id: bio-human-circulation-12
  lessonId: bio-human-circulation
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'După o lovitură în abdomen, un om fără răni vizibile devine palid, cu puls rapid și tensiune tot mai mică. Cel mai probabil are:'
  answer: o hemoragie internă
  distractors:
    - { text: o hemoragie externă, feedback: Sângele s-ar vedea în afara corpului. }
    - { text: o anemie prin lipsă de fier, feedback: Aceasta se instalează lent. }
    - { text: o leucemie acută, feedback: Leucemia nu este provocată de o lovitură. }
  explanation: Sângele se pierde în cavitatea abdominală. Volumul circulant și tensiunea scad, iar inima compensează bătând mai repede.
- id: bio-human-circulation-13
  lessonId: bio-human-circulation
  type: structured
  difficulty: 3
  points: 12
  prompt: |-
    Radu are grupa B, Rh negativ, și are nevoie de o transfuzie cu o cantitate mică de sânge. Se oferă Ioana (0, Rh negativ), Mihai (B, Rh pozitiv), Sorin (AB, Rh negativ) și Elena (B, Rh negativ).
    a) Precizează aglutinogenul și aglutinina grupei lui Radu.
    b) Alege donatorii compatibili și motivează excluderea celorlalți.
    c) Precizează consecința unei transfuzii incompatibile în sistemul AB0.
    d) Formulează o altă cerință pentru problemă și rezolv-o.
  rubric:
    - { requirement: Precizează aglutinogenul B și aglutinina alfa (câte 1 punct)., maxPoints: 2 }
    - { requirement: Le alege pe Ioana și pe Elena (câte 1 punct)., maxPoints: 2 }
    - { requirement: Îl exclude pe Mihai pentru antigenul D și pe Sorin pentru aglutinogenul A (câte 1 punct)., maxPoints: 2 }
    - { requirement: Precizează aglutinarea sau distrugerea hematiilor., maxPoints: 2 }
    - { requirement: 'Formulează o cerință nouă, cu informații științifice din biologie.', maxPoints: 2 }
    - { requirement: Rezolvă corect cerința propusă., maxPoints: 2 }
  modelAnswer: |-
    a) Radu are aglutinogenul B și aglutinina alfa.
    b) Pot dona Ioana și Elena. Hematiile lui Mihai au antigenul D, față de care Radu poate produce anticorpi. Hematiile lui Sorin au aglutinogenul A, care ar întâlni aglutinina alfa.
    c) Hematiile primite se aglutinează și sunt distruse (hemoliză).
    d) Cerință: căror grupe din sistemul AB0 le poate dona Radu? Răspuns: grupelor B și AB, care nu au aglutinina beta.
  explanation: Verifică separat sistemul AB0 și factorul Rh. Compară mereu antigenele donatorului cu anticorpii pe care îi are sau îi poate produce primitorul.

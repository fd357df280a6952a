- id: bio-mendel-01
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care genotip este homozigot pentru ambele gene?
  answer: AAbb
  distractors:
    - { text: AaBb, feedback: Acest genotip este dublu heterozigot. }
    - { text: AABb, feedback: Perechea Bb este heterozigotă. }
    - { text: Aabb, feedback: Perechea Aa este heterozigotă. }
  explanation: Homozigot înseamnă cu două alele identice, fie dominante (AA), fie recesive (bb).
- id: bio-mendel-02
  lessonId: bio-mendel
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Încrucișarea unor părinți care diferă printr-o singură pereche de caractere se numește {{1}}, iar totalitatea însușirilor observabile ale unui organism se numește {{2}}.
  blanks:
    - { kind: text, value: monohibridare, alternatives: [monohibridarea, monohibridism, încrucișare monohibridă] }
    - { kind: text, value: fenotip, alternatives: [fenotipul] }
  explanation: Monohibridarea urmărește o singură pereche de caractere. Fenotipul rezultă din interacțiunea genotipului cu mediul.
- id: bio-mendel-03
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă că gameții sunt „puri din punct de vedere genetic”?
  answer: Au un singur factor din fiecare pereche.
  distractors:
    - { text: Au numai factori ereditari dominanți., feedback: Un gamet poate purta și factori recesivi. }
    - { text: Provin numai de la părinți homozigoți., feedback: Și heterozigoții formează gameți puri. }
    - { text: Sunt toți identici la același individ., feedback: Un heterozigot formează gameți diferiți. }
  explanation: Cele două alele se separă în meioză, astfel că fiecare gamet primește doar una.
- id: bio-mendel-04
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce tipuri de gameți formează un organism cu genotipul AaBB?
  answer: AB și aB
  distractors:
    - { text: Aa și BB, feedback: Un gamet nu primește ambele alele ale aceleiași gene. }
    - { text: AB și ab, feedback: Organismul nu are alela b. }
    - { text: numai AB, feedback: Și alela recesivă (a) ajunge în jumătate dintre gameți. }
  explanation: Din prima pereche gametul primește A sau a, iar din a doua primește întotdeauna B.
- id: bio-mendel-05
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La mazăre, tulpina înaltă (T) domină tulpina pitică (t). Ce încrucișare dă jumătate plante înalte și jumătate pitice?
  answer: Tt × tt
  distractors:
    - { text: Tt × Tt, feedback: Doi heterozigoți dau doar un sfert plante pitice. }
    - { text: TT × tt, feedback: 'Toți urmașii ar fi Tt, deci înalți.' }
    - { text: TT × Tt, feedback: Toți urmașii ar primi cel puțin un T. }
  explanation: Părintele tt dă numai gameți t. Heterozigotul dă T și t în proporții egale, deci rezultă 50% Tt și 50% tt.
- id: bio-mendel-06
  lessonId: bio-mendel
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Doi părinți cu grupa sangvină A pot avea un copil cu grupa 0.
  answer: true
  explanation: Dacă ambii sunt heterozigoți ($L^Al$), copilul poate primi alela $l$ de la fiecare. Probabilitatea este de 25%.
- id: bio-mendel-07
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce relație dintre alele explică apariția grupei sangvine AB?
  answer: codominanța
  distractors:
    - { text: semidominanța, feedback: Grupa AB nu este un fenotip intermediar. }
    - { text: dominanța completă, feedback: Atunci s-ar manifesta doar una dintre cele două alele. }
    - { text: recesivitatea, feedback: Homozigotul recesiv are grupa 0. }
  explanation: La heterozigotul $L^AL^B$ se manifestă complet ambele alele, deci ele sunt codominante.
- id: bio-mendel-08
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La barba-împăratului, culoarea florii se transmite cu dominanță incompletă. Ce procent dintre urmașii a două plante cu flori roz va avea tot flori roz?
  answer: 50%
  distractors:
    - { text: 75%, feedback: Ai aplicat raportul de la dominanța completă. }
    - { text: 25%, feedback: Acesta este procentul fiecărui tip de homozigot. }
    - { text: 100%, feedback: 'Plantele roz sunt heterozigote, deci urmașii lor segregă.' }
  explanation: Din Aa × Aa rezultă 25% plante cu flori roșii, 50% cu flori roz (Aa) și 25% cu flori albe.
- id: bio-mendel-09
  lessonId: bio-mendel
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: La mazăre, bobul neted (A) și culoarea galbenă (B) domină bobul zbârcit (a) și culoarea verde (b). Din AaBb × AaBb rezultă 640 de boabe. Câte sunt, teoretic, zbârcite și galbene?
  blanks:
    - { kind: number, value: '120', unit: boabe }
  explanation: Un sfert dintre boabe sunt zbârcite și trei sferturi sunt galbene. Obții $640\cdot\frac14\cdot\frac34=120$.
- id: bio-mendel-10
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Câte dintre cele 16 combinații ale încrucișării AaBb × AaBb sunt dublu heterozigote?
  answer: '4'
  distractors:
    - { text: '9', feedback: Ai numărat toate combinațiile cu ambele caractere dominante. }
    - { text: '8', feedback: Atâtea sunt heterozigote pentru exact o genă. }
    - { text: '2', feedback: 'AaBb rezultă și din AB cu ab, și din Ab cu aB.' }
  explanation: Jumătate dintre urmași sunt Aa și jumătate sunt Bb, deci $16\cdot\frac12\cdot\frac12=4$ combinații sunt AaBb.
- id: bio-mendel-11
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Mama are grupa sangvină 0, iar tatăl are grupa AB. Ce grupe pot avea copiii lor?
  answer: numai A sau B
  distractors:
    - { text: numai 0 sau AB, feedback: 'Copiii moștenesc câte o alelă, nu grupa unui părinte.' }
    - { text: numai AB, feedback: Tatăl transmite doar una dintre cele două alele. }
    - { text: '0, A, B sau AB', feedback: Toate cele patru grupe apar din părinți heterozigoți A și B. }
  explanation: Mama transmite $l$, iar tatăl, $L^A$ sau $L^B$. Copiii sunt $L^Al$ (grupa A) sau $L^Bl$ (grupa B).
- id: bio-mendel-12
  lessonId: bio-mendel
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Două gene segregă independent. Ce parte dintre urmașii încrucișării AaBb × Aabb are genotipul aabb?
  answer: 1/8
  distractors:
    - { text: 1/16, feedback: Aceasta este valoarea pentru doi părinți dublu heterozigoți. }
    - { text: 1/4, feedback: Ai calculat doar probabilitatea perechii aa. }
    - { text: 3/4, feedback: Ai adunat probabilitățile în loc să le înmulțești. }
  explanation: Din Aa × Aa, un sfert sunt aa. Din Bb × bb, jumătate sunt bb. Rezultă $\frac14\cdot\frac12=\frac18$.
- id: bio-mendel-13
  lessonId: bio-mendel
  type: structured
  difficulty: 3
  points: 12
  prompt: |-
    Se încrucișează un soi de mazăre cu flori violete (V) și păstăi galbene (p) cu un soi cu flori albe (v) și păstăi verzi (P). Părinții sunt homozigoți, majusculele indică alelele dominante, iar genele segregă independent. Prin încrucișarea hibrizilor din F1 se obțin 16 combinații în F2. Stabilește:
    a) genotipurile părinților;
    b) tipurile de gameți formați de hibrizii din F1;
    c) numărul combinațiilor dublu homozigote din F2 și genotipurile plantelor din F2 cu flori albe și păstăi verzi.
    d) Formulează o cerință nouă pentru această problemă și rezolv-o.
  rubric:
    - { requirement: Scrie genotipurile VVpp și vvPP (câte 1 punct)., maxPoints: 2 }
    - { requirement: 'Scrie gameții VP, Vp, vP și vp.', maxPoints: 2 }
    - { requirement: Stabilește că sunt 4 combinații dublu homozigote., maxPoints: 2 }
    - { requirement: Scrie genotipurile vvPP și vvPp (câte 1 punct)., maxPoints: 2 }
    - { requirement: Formulează o cerință nouă (2 puncte) și o rezolvă corect (2 puncte)., maxPoints: 4 }
  modelAnswer: |-
    a) Părinții sunt **VVpp** și **vvPP**.
    b) Hibrizii VvPp formează gameții **VP, Vp, vP, vp**.
    c) Sunt **4** combinații dublu homozigote: VVPP, VVpp, vvPP, vvpp. Plantele cu flori albe și păstăi verzi sunt **vvPP** și **vvPp**.
    d) Ce fenotip au plantele din F1? Fiind VvPp, toate au flori violete și păstăi verzi.
  explanation: Scrie pe rând părinții, gameții lor, generația F1 și gameții ei. La ultima cerință alege o întrebare simplă, la care nu ai răspuns deja.
- id: bio-variability-01
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care dintre acești factori mutageni este de natură fizică?
  answer: radiația ultravioletă
  distractors:
    - { text: acidul nitros, feedback: Acidul nitros este un mutagen chimic. }
    - { text: infecția virală, feedback: Virusurile sunt factori biologici. }
    - { text: gudronul din tutun, feedback: Gudronul conține mutageni chimici. }
  explanation: Radiațiile ultraviolete, X și gamma sunt factori fizici care pot modifica ADN-ul.
- id: bio-variability-02
  lessonId: bio-variability
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Cromozomii X și Y se numesc {{1}}, iar ceilalți cromozomi ai celulei se numesc {{2}}.
  blanks:
    - { kind: text, value: heterozomi, alternatives: [heterozomii, heterosomi, gonozomi, gonosomi, cromozomi sexuali, cromozomii sexului, cromozomi ai sexului, cromozomi de sex, heterocromozomi] }
    - { kind: text, value: autozomi, alternatives: [autozomii, autosomi, cromozomi somatici, cromozomi autozomali] }
  explanation: O celulă somatică umană are doi heterozomi (XX sau XY) și 44 de autozomi.
- id: bio-variability-03
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Între ce structuri are loc schimbul reciproc de gene numit crossing-over?
  answer: cromatidele nesurori ale omologilor
  distractors:
    - { text: cromatidele surori ale unui cromozom, feedback: Cromatidele surori sunt copii identice. }
    - { text: cromozomii din perechi diferite, feedback: Un asemenea schimb este o translocație. }
    - { text: nucleii celor doi gameți, feedback: Unirea nucleilor ține de fecundație. }
  explanation: În profaza I, o cromatidă a cromozomului matern schimbă un segment cu o cromatidă a omologului patern.
- id: bio-variability-04
  lessonId: bio-variability
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare boală ereditară cu tipul mutației care o produce.
  pairs:
    - { left: sindromul Down, right: trisomie autozomală }
    - { left: sindromul Turner, right: monosomie heterozomală }
    - { left: sindromul Klinefelter, right: trisomie heterozomală }
    - { left: sindromul cri-du-chat, right: deleție într-un autozom }
  explanation: În sindromul Down există trei cromozomi 21, în Turner un singur X, în Klinefelter XXY, iar în cri-du-chat lipsește un segment din cromozomul 5.
- id: bio-variability-05
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La care dintre aceste animale femela este sexul heterogametic?
  answer: porumbel
  distractors:
    - { text: musculița de oțet, feedback: La Drosophila masculul este XY. }
    - { text: șoarece, feedback: Femela de șoarece este XX. }
    - { text: liliac, feedback: 'Liliacul este mamifer, deci femela este XX.' }
  explanation: Păsările aparțin tipului Abraxas, la care femela are doi heterozomi diferiți.
- id: bio-variability-06
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Secara are 2n = 14. Câți cromozomi are o celulă somatică de secară tetraploidă?
  answer: '28'
  distractors:
    - { text: '56', feedback: 'Ai înmulțit cu 4 numărul diploid, nu pe cel haploid.' }
    - { text: '18', feedback: Ai adăugat patru cromozomi în loc să numeri patru seturi. }
    - { text: '21', feedback: Acesta este numărul unei plante triploide. }
  explanation: Un set are $n=7$ cromozomi. Planta tetraploidă are patru seturi, deci $4n=28$.
- id: bio-variability-07
  lessonId: bio-variability
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O mutație apărută într-o celulă a pielii unui adult se transmite copiilor lui.
  answer: false
  explanation: Este o mutație somatică. La copii pot ajunge doar mutațiile prezente în gameți.
- id: bio-variability-08
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cromozomi conține spermatozoidul uman normal care participă la conceperea unei fete?
  answer: 22 de autozomi și un X
  distractors:
    - { text: 22 de autozomi și un Y, feedback: Acesta ar forma un zigot XY. }
    - { text: 44 de autozomi și doi X, feedback: Aceasta este garnitura diploidă a zigotului. }
    - { text: 23 de autozomi și un X, feedback: Cei 23 de cromozomi ai gametului includ heterozomul. }
  explanation: Gametul are 23 de cromozomi. Ovulul aduce un X, iar pentru un zigot XX spermatozoidul aduce tot un X.
- id: bio-variability-09
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce se manifestă daltonismul mai des la bărbați decât la femei?
  answer: Alela recesivă se află pe singurul lor X.
  distractors:
    - { text: Alela se află pe cromozomul Y., feedback: Gena se află pe cromozomul X. }
    - { text: Alela trece direct din tată în fiu., feedback: Fiul primește de la tată cromozomul Y. }
    - { text: Alela este autozomală dominantă., feedback: O asemenea alelă ar afecta la fel ambele sexe. }
  explanation: Bărbatul nu are un al doilea X, cu o alelă normală care să o mascheze pe cea recesivă.
- id: bio-variability-10
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un bărbat cu hemofilie are copii cu o femeie sănătoasă, nepurtătoare. Cum vor fi copiii?
  answer: fete purtătoare și băieți sănătoși
  distractors:
    - { text: fete nepurtătoare și băieți bolnavi, feedback: 'Cromozomul X al tatălui ajunge la fete, nu la băieți.' }
    - { text: fete bolnave și băieți sănătoși, feedback: Fetele primesc de la mamă o alelă normală dominantă. }
    - { text: fete purtătoare și băieți bolnavi, feedback: Băieții primesc un X normal de la mamă. }
  explanation: Toate fetele primesc $X^h$ de la tată și $X^H$ de la mamă. Toți băieții sunt $X^HY$.
- id: bio-variability-11
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Doi părinți cu pigmentație normală au un copil cu albinism, boală autozomală recesivă. Care este riscul ca următorul copil să aibă albinism?
  answer: 25%
  distractors:
    - { text: 0%, feedback: Nașterea unui copil afectat nu scade riscul următorului. }
    - { text: 50%, feedback: Aceasta este probabilitatea unui copil purtător sănătos. }
    - { text: 75%, feedback: Aceasta este probabilitatea pigmentației normale. }
  explanation: Copilul aa arată că ambii părinți sunt Aa. La fiecare sarcină, probabilitatea genotipului aa este 1/4.
- id: bio-variability-12
  lessonId: bio-variability
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un individ are alelele A și B pe un cromozom, iar a și b pe omologul lui. Ce gameți apar numai prin crossing-over?
  answer: Ab și aB
  distractors:
    - { text: AB și ab, feedback: Aceștia sunt gameții nerecombinați. }
    - { text: Aa și Bb, feedback: Un gamet are o singură alelă a fiecărei gene. }
    - { text: AB și aB, feedback: Combinația AB există deja pe un cromozom. }
  explanation: Fără schimb, genele înlănțuite dau gameți AB și ab. Un schimb între cele două gene creează combinațiile Ab și aB.

- id: bio-human-nucleic-acids-01
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Bazele azotate purinice sunt:'
  answer: adenina și guanina
  distractors:
    - { text: adenina și timina, feedback: 'Sunt complementare, dar timina este pirimidinică.' }
    - { text: citozina și guanina, feedback: 'Sunt complementare, dar citozina este pirimidinică.' }
    - { text: citozina și uracilul, feedback: Amândouă sunt pirimidinice. }
  explanation: Adenina și guanina sunt purinice și apar atât în ADN, cât și în ARN.
- id: bio-human-nucleic-acids-02
  lessonId: bio-human-nucleic-acids
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Spre deosebire de ADN, ARN-ul conține pentoza numită {{1}} și baza azotată numită {{2}}.
  blanks:
    - { kind: text, value: riboză }
    - { kind: text, value: uracil, alternatives: [uracilul, U] }
  explanation: În ARN, riboza ia locul dezoxiribozei, iar uracilul, locul timinei.
- id: bio-human-nucleic-acids-03
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Plasmidele bacteriilor sunt:'
  answer: molecule mici de ADN circular
  distractors:
    - { text: molecule mici de ARN de transfer, feedback: Plasmidele sunt formate din ADN. }
    - { text: proteine pe care se înfășoară ADN-ul, feedback: Acestea sunt histonele. }
    - { text: secvențe eliminate din ARN, feedback: Aceștia sunt intronii. }
  explanation: Plasmidele se replică independent de cromozom și pot purta gene de rezistență la antibiotice.
- id: bio-human-nucleic-acids-04
  lessonId: bio-human-nucleic-acids
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare moleculă cu rolul ei în folosirea informației genetice.
  pairs:
    - { left: ARN mesager, right: duce mesajul genei la ribozomi }
    - { left: ARN de transfer, right: aduce aminoacizii la ribozomi }
    - { left: ADN-polimerază, right: construiește catene noi de ADN }
    - { left: ARN-polimerază, right: realizează transcripția }
  explanation: Polimerazele poartă numele acidului nucleic pe care îl sintetizează. ARNm conține codonii, iar ARNt aduce aminoacizii potriviți.
- id: bio-human-nucleic-acids-05
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Catena de ADN care se transcrie are, în sensul 3’–5’, secvența TAC CGA ATG. Care este secvența ARNm, în sensul 5’–3’?
  answer: AUG GCU UAC
  distractors:
    - { text: ATG GCT TAC, feedback: Aceasta este catena complementară de ADN. }
    - { text: UAC CGA AUG, feedback: 'Ai înlocuit T cu U, fără să aplici complementaritatea.' }
    - { text: AUG CGU UAC, feedback: În al doilea codon ai copiat C și G în loc să le împerechezi. }
  explanation: În transcripție, lui T îi corespunde A, lui A îi corespunde U, iar C și G își corespund reciproc.
- id: bio-human-nucleic-acids-06
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Într-un ADN bicatenar, 18% dintre nucleotide conțin citozină. Ce procent conțin adenină?
  answer: 32%
  distractors:
    - { text: 18%, feedback: Acesta este procentul guaninei. }
    - { text: 64%, feedback: Acesta este procentul adeninei și al timinei împreună. }
    - { text: 82%, feedback: Ai scăzut din total numai citozina. }
  explanation: Citozina și guanina reprezintă împreună 36%. Restul de 64% se împarte egal între adenină și timină.
- id: bio-human-nucleic-acids-07
  lessonId: bio-human-nucleic-acids
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Funcția autocatalitică a ADN-ului se realizează prin transcripție și translație.
  answer: false
  explanation: Transcripția și translația realizează funcția **heterocatalitică**. Funcția autocatalitică este replicația.
- id: bio-human-nucleic-acids-08
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'La denaturarea termică a ADN-ului se rup:'
  answer: punțile de hidrogen dintre catene
  distractors:
    - { text: legăturile fosfodiesterice din catene, feedback: Fiecare catenă rămâne întreagă. }
    - { text: legăturile dintre baze și pentoze, feedback: Nucleotidele nu se descompun. }
    - { text: legăturile peptidice dintre baze, feedback: Legăturile peptidice unesc aminoacizi. }
  explanation: Denaturarea desface structura secundară, dar păstrează succesiunea nucleotidelor din fiecare catenă.
- id: bio-human-nucleic-acids-09
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Codonii UUU și UUC codifică același aminoacid. Prin urmare, codul genetic este:'
  answer: degenerat
  distractors:
    - { text: universal, feedback: Universal înseamnă același cod la specii diferite. }
    - { text: nesuprapus, feedback: Nesuprapus înseamnă că doi codoni vecini nu au nucleotide comune. }
    - { text: fără virgule, feedback: Aceasta înseamnă că între codoni nu există nucleotide de separare. }
  explanation: Există 61 de codoni pentru 20 de aminoacizi, deci mai mulți codoni pot avea același sens.
- id: bio-human-nucleic-acids-10
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se obține ARN-ul mesager matur din precursorul lui, la eucariote?
  answer: se elimină intronii și se unesc exonii
  distractors:
    - { text: se elimină exonii și se unesc intronii, feedback: Exonii sunt cei care rămân în mesaj. }
    - { text: se înlocuiește tot uracilul cu timină, feedback: ARN-ul matur păstrează uracilul. }
    - { text: se adaugă o a doua catenă complementară, feedback: ARN-ul mesager rămâne monocatenar. }
  explanation: Gena este transcrisă în întregime, apoi intronii sunt îndepărtați în nucleu, înainte de translație.
- id: bio-human-nucleic-acids-11
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O moleculă de ADN trece prin trei runde de replicație. Câte dintre cele opt molecule rezultate conțin o catenă a moleculei inițiale?
  answer: două
  distractors:
    - { text: una, feedback: Cele două catene inițiale ajung în molecule diferite. }
    - { text: patru, feedback: Numărul catenelor inițiale nu se dublează. }
    - { text: opt, feedback: Molecula inițială are numai două catene. }
  explanation: Replicația este semiconservativă. Cele două catene inițiale se păstrează, fiecare în altă moleculă, oricâte runde ar avea loc.
- id: bio-human-nucleic-acids-12
  lessonId: bio-human-nucleic-acids
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un fragment de ADN bicatenar fără introni are 906 nucleotide. ARNm transcris din el începe cu AUG și se încheie cu singurul lui codon STOP. Câți aminoacizi sunt uniți în translație?
  answer: '150'
  distractors:
    - { text: '151', feedback: Ai numărat și codonul STOP. }
    - { text: '301', feedback: Ai folosit nucleotidele ambelor catene. }
    - { text: '453', feedback: Acesta este numărul nucleotidelor din ARNm. }
  explanation: ARNm are $906:2=453$ de nucleotide, adică $453:3=151$ de codoni. Fără codonul STOP rămân 150.
- id: bio-human-nucleic-acids-13
  lessonId: bio-human-nucleic-acids
  type: structured
  difficulty: 3
  points: 14
  prompt: |-
    O enzimă este sintetizată pe baza unui fragment de ADN bicatenar cu 1560 de nucleotide, dintre care 340 conțin timină.
    a) Calculează, pe etape, numărul nucleotidelor cu guanină și scrie-l ca rezultat final.
    b) Stabilește numărul legăturilor duble și al celor triple din fragment.
    c) Scrie secvența catenei 5’–3’ complementare porțiunii 3’–5’ GATCCA.
    d) Formulează o altă cerință pentru problemă și rezolv-o.
  finalAnswer: { kind: number, value: '440' }
  rubric:
    - { requirement: 'Obține 340 de nucleotide cu adenină și 680 cu adenină sau timină (câte 1 punct).', maxPoints: 2 }
    - { requirement: 'Obține 880 de nucleotide cu guanină sau citozină și 440 cu guanină (câte 1 punct).', maxPoints: 2 }
    - { requirement: Stabilește 340 de legături duble și 440 de legături triple (câte 2 puncte)., maxPoints: 4 }
    - { requirement: Scrie secvența CTAGGT., maxPoints: 2 }
    - { requirement: 'Formulează o cerință nouă, cu informații științifice din biologie.', maxPoints: 2 }
    - { requirement: Rezolvă corect cerința propusă., maxPoints: 2 }
  modelAnswer: |-
    a) $A=T=340$, deci $A+T=680$.
    $G+C=1560-680=880$.
    $G=C=880:2=440$.
    b) Sunt 340 de legături duble (A–T) și 440 de legături triple (G–C).
    c) Catena complementară este CTAGGT.
    d) Cerință: câte nucleotide are ARN-ul transcris după o catenă întreagă a fragmentului? Răspuns: $1560:2=780$.
  explanation: Pornește de la egalitățile $A=T$ și $G=C$. Legăturile duble și triple se numără pe perechi de baze, nu pe nucleotide.
- id: bio-human-genetics-01
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Este un agent carcinogen biologic:'
  answer: papilomavirusul uman
  distractors:
    - { text: radiația ultravioletă, feedback: Radiațiile sunt agenți fizici. }
    - { text: gudronul din tutun, feedback: 'Gudronul este un agent chimic, deși provine dintr-o plantă.' }
    - { text: benzenul industrial, feedback: Benzenul este un agent chimic. }
  explanation: Unele tipuri de HPV favorizează cancerul de col uterin. Vaccinarea reduce acest risc.
- id: bio-human-genetics-02
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Un cromozom uman cu centromerul aproape de un capăt și cu un braț foarte scurt este:'
  answer: acrocentric
  distractors:
    - { text: metacentric, feedback: Acesta are brațele aproape egale. }
    - { text: submetacentric, feedback: Acesta are centromerul mai aproape de mijloc. }
    - { text: acentric, feedback: Un fragment acentric nu are centromer. }
  explanation: Cromozomii acrocentrici ai omului sunt în grupele D și G ale cariotipului.
- id: bio-human-genetics-03
  lessonId: bio-human-genetics
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare aplicație a geneticii umane cu descrierea ei.
  pairs:
    - { left: sfat genetic, right: estimarea riscului unei boli în familie }
    - { left: amniocenteză, right: recoltarea lichidului din jurul fătului }
    - { left: fertilizare in vitro, right: unirea gameților în laborator }
    - { left: terapie genică, right: introducerea unei alele funcționale în celule }
  explanation: Sfatul genetic și amniocenteza oferă informații. Fertilizarea in vitro ajută cuplurile infertile, iar terapia genică tratează cauza unei boli.
- id: bio-human-genetics-04
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Spermatozoidul normal din care va rezulta un băiat conține:'
  answer: 22 de autozomi și un cromozom Y
  distractors:
    - { text: 23 de autozomi și un cromozom Y, feedback: Cei 23 de cromozomi includ și heterozomul. }
    - { text: 22 de autozomi și un cromozom X, feedback: Din acest spermatozoid ar rezulta o fată. }
    - { text: 44 de autozomi și perechea XY, feedback: Acesta este complementul unei celule somatice. }
  explanation: Gametul este haploid. Cromozomul Y al spermatozoidului și cromozomul X al ovulului formează perechea XY.
- id: bio-human-genetics-05
  lessonId: bio-human-genetics
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: În cariotipul uman, cromozomul X este încadrat în grupa {{1}}, iar cromozomul Y, în grupa {{2}}.
  blanks:
    - { kind: text, value: C }
    - { kind: text, value: G }
  explanation: X este mijlociu și submetacentric, ca perechile 6–12. Y este mic și acrocentric, ca perechile 21–22.
- id: bio-human-genetics-06
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Spre deosebire de o tumoră benignă, una malignă:'
  answer: poate forma tumori secundare la distanță
  distractors:
    - { text: este formată din celule care se divid, feedback: Ambele tipuri cresc prin diviziune. }
    - { text: poate apăsa pe organele din jur, feedback: Și o tumoră benignă poate comprima organe. }
    - { text: rămâne mereu bine delimitată, feedback: Tumora malignă invadează țesuturile vecine. }
  explanation: Celulele maligne invadează țesuturile și se răspândesc prin sânge sau limfă, formând metastaze.
- id: bio-human-genetics-07
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Cromozomul Philadelphia rezultă din:'
  answer: translocația dintre cromozomii 9 și 22
  distractors:
    - { text: nondisjuncția cromozomilor din perechea 21, feedback: Aceasta poate produce sindromul Down. }
    - { text: pierderea unui cromozom X, feedback: Aceasta produce sindromul Turner. }
    - { text: dublarea cromozomului Y, feedback: Cromozomul Philadelphia provine din autozomi. }
  explanation: Schimbul de segmente dintre cromozomii 9 și 22 creează o oncogenă, caracteristică leucemiei mieloide cronice.
- id: bio-human-genetics-08
  lessonId: bio-human-genetics
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: O malformație prezentă la naștere poate apărea fără să fi fost moștenită de la părinți.
  answer: true
  explanation: Un agent teratogen, ca alcoolul sau virusul rubeolei, poate afecta dezvoltarea unui embrion cu gene normale.
- id: bio-human-genetics-09
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este riscul de malformații produse de teratogeni cel mai mare în primul trimestru de sarcină?
  answer: atunci se formează organele
  distractors:
    - { text: atunci fătul câștigă cel mai mult în greutate, feedback: Câștigul în greutate este maxim spre sfârșitul sarcinii. }
    - { text: atunci embrionul este haploid, feedback: Embrionul este diploid încă din stadiul de zigot. }
    - { text: atunci începe respirația pulmonară, feedback: Respirația pulmonară începe la naștere. }
  explanation: O tulburare apărută în timpul formării unui organ îi poate schimba definitiv structura.
- id: bio-human-genetics-10
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care conduită a unui medic genetician respectă principiile bioeticii?
  answer: explică riscurile și lasă cuplul să decidă
  distractors:
    - { text: hotărăște dacă un cuplu poate avea copii, feedback: Decizia aparține cuplului. }
    - { text: trimite rezultatele testelor angajatorului, feedback: Datele genetice sunt confidențiale. }
    - { text: face teste fără să îl informeze pe pacient, feedback: Testarea cere consimțământ informat. }
  explanation: Sfatul genetic oferă informații corecte și respectă libertatea de decizie a pacienților.
- id: bio-human-genetics-11
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care pereche de modificări favorizează cel mai mult apariția unui cancer?
  answer: activarea oncogenelor și inactivarea genelor supresoare
  distractors:
    - { text: inactivarea oncogenelor și activarea genelor supresoare, feedback: Ambele modificări frânează diviziunea. }
    - { text: activarea oncogenelor și activarea genelor supresoare, feedback: Genele supresoare active se opun tumorii. }
    - { text: inactivarea oncogenelor și inactivarea genelor supresoare, feedback: Oncogenele favorizează tumora când sunt active. }
  explanation: Oncogenele stimulează excesiv diviziunea, iar pierderea genelor supresoare înlătură controlul ei.
- id: bio-human-genetics-12
  lessonId: bio-human-genetics
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Nucleul unei celule din pielea unui pacient este introdus într-un ovul fără nucleu. ADN-ul nuclear al celulelor stem obținute provine:'
  answer: în întregime de la pacient
  distractors:
    - { text: în întregime de la donatoarea ovulului, feedback: Nucleul ovulului a fost îndepărtat. }
    - { text: în părți egale de la pacient și donatoare, feedback: Nu are loc o fecundație. }
    - { text: din mitocondriile ovulului, feedback: 'Mitocondriile au ADN propriu, separat de cel nuclear.' }
  explanation: În clonarea terapeutică, celulele au genomul nuclear al pacientului, ceea ce reduce riscul de respingere.

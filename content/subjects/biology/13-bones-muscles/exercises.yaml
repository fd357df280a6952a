- id: bio-human-movement-01
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Scheletul gambei omului este format din:'
  answer: tibie și fibulă
  distractors:
    - { text: radius și ulnă, feedback: Acestea sunt oasele antebrațului. }
    - { text: femur și rotulă, feedback: Femurul este osul coapsei. }
    - { text: tarsiene și falange, feedback: Acestea aparțin piciorului. }
  explanation: Gamba, segmentul dintre genunchi și gleznă, are tibia situată medial și fibula situată lateral.
- id: bio-human-movement-02
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Aparține neurocraniului osul:'
  answer: sfenoid
  distractors:
    - { text: zigomatic, feedback: Zigomaticul este un os al feței. }
    - { text: maxilar, feedback: Maxilarul aparține viscerocraniului. }
    - { text: nazal, feedback: Oasele nazale aparțin viscerocraniului. }
  explanation: Neurocraniul adăpostește encefalul și cuprinde frontalul, etmoidul, sfenoidul, occipitalul, parietalele și temporalele.
- id: bio-human-movement-03
  lessonId: bio-human-movement
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: Coloana vertebrală a omului are {{1}} vertebre cervicale și {{2}} vertebre toracale. Răspunde cu cifre.
  blanks:
    - { kind: number, value: '7' }
    - { kind: number, value: '12' }
  explanation: Gâtul are 7 vertebre. Toracele are 12, câte una pentru fiecare pereche de coaste.
- id: bio-human-movement-04
  lessonId: bio-human-movement
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază fiecare mușchi scheletic cu regiunea în care se află.
  pairs:
    - { left: maseter, right: cap }
    - { left: deltoid, right: umăr }
    - { left: croitor, right: coapsă }
    - { left: gastrocnemian, right: gambă }
    - { left: oblic extern, right: abdomen }
  explanation: Maseterul ridică mandibula, deltoidul ridică brațul, croitorul străbate coapsa, gastrocnemianul formează pulpa, iar oblicii intră în peretele abdominal.
- id: bio-human-movement-05
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Rolul hematopoietic al oaselor constă în:'
  answer: producerea elementelor figurate ale sângelui
  distractors:
    - { text: depozitarea sărurilor de calciu și fosfor, feedback: Acesta este rolul de rezervă minerală. }
    - { text: protejarea inimii și a vaselor mari, feedback: Acesta este un rol mecanic. }
    - { text: formarea de țesut osos după o fractură, feedback: Formarea osului se numește osteogeneză. }
  explanation: Hematopoieza are loc în măduva roșie, care produce hematii, leucocite și trombocite.
- id: bio-human-movement-06
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Împingi tot mai tare un perete, fără să te miști. Contracția mușchilor brațului este:'
  answer: izometrică, deoarece lungimea nu se schimbă
  distractors:
    - { text: 'izotonică, deoarece lungimea nu se schimbă', feedback: În contracția izotonică lungimea se modifică. }
    - { text: 'izometrică, deoarece tensiunea nu se schimbă', feedback: Tensiunea crește când împingi mai tare. }
    - { text: 'izotonică, deoarece tensiunea crește treptat', feedback: Izotonic înseamnă cu tensiune constantă. }
  explanation: În contracția izometrică, mușchiul dezvoltă tensiune fără să se scurteze și fără să producă deplasare.
- id: bio-human-movement-07
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'După o căzătură, capul humerusului este întreg, dar a ieșit din articulație. Leziunea este o:'
  answer: luxație
  distractors:
    - { text: entorsă, feedback: În entorsă oasele rămân în articulație. }
    - { text: fractură, feedback: În fractură osul este rupt. }
    - { text: întindere, feedback: Întinderea nu deplasează capetele oaselor. }
  explanation: Luxația este deplasarea capetelor osoase, cu pierderea contactului normal dintre suprafețele articulare.
- id: bio-human-movement-08
  lessonId: bio-human-movement
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Stimularea repetată, cu frecvență mare, a unui mușchi scheletic produce o contracție susținută, numită tetanos.
  answer: true
  explanation: Mușchiul nu are timp să se relaxeze între stimuli, iar secusele se contopesc.
- id: bio-human-movement-09
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Scolioza constă în:'
  answer: devierea laterală a coloanei
  distractors:
    - { text: accentuarea curburii toracale, feedback: Aceasta este cifoza. }
    - { text: accentuarea curburii lombare, feedback: Aceasta este lordoza. }
    - { text: prăbușirea bolții plantare, feedback: Acesta este piciorul plat. }
  explanation: În scolioză, coloana se curbează spre dreapta sau spre stânga, iar umerii pot ajunge la înălțimi diferite.
- id: bio-human-movement-10
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Într-un mușchi obosit după un sprint:'
  answer: rezervele energetice sunt scăzute
  distractors:
    - { text: forța de contracție este crescută, feedback: Oboseala reduce forța. }
    - { text: rezerva de glicogen este mărită, feedback: Glicogenul se consumă în efort. }
    - { text: acidul lactic lipsește complet, feedback: Efortul intens crește producerea de acid lactic. }
  explanation: Efortul intens consumă rezervele mai repede decât se refac, iar produșii de metabolism se acumulează.
- id: bio-human-movement-11
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce se întâmplă într-un sarcomer când mușchiul se scurtează?
  answer: membranele Z se apropie una de alta
  distractors:
    - { text: filamentele de miozină se scurtează, feedback: Filamentele își păstrează lungimea. }
    - { text: actina se îndepărtează de centru, feedback: Actina alunecă spre centrul sarcomerului. }
    - { text: filamentele alunecă fără consum de ATP, feedback: Alunecarea cere energie din ATP. }
  explanation: Actina, prinsă de membranele Z, alunecă printre filamentele de miozină și trage membranele spre centru.
- id: bio-human-movement-12
  lessonId: bio-human-movement
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La un copil, un traumatism distruge cartilajul dintre diafiza unui femur și una dintre epifize. Care este urmarea probabilă?
  answer: osul rămâne mai scurt decât celălalt femur
  distractors:
    - { text: osul nu mai poate crește în grosime, feedback: Creșterea în grosime depinde de periost. }
    - { text: osul nu mai poate depozita calciu, feedback: Calciul se depozitează în tot țesutul osos. }
    - { text: osul nu mai produce celule sangvine, feedback: Celulele sangvine se formează în măduva roșie. }
  explanation: Cartilajele dintre diafiză și epifize asigură creșterea în lungime. Distrugerea unuia reduce această creștere.
- id: bio-human-movement-13
  lessonId: bio-human-movement
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „Creșterea unui os lung”.
    a) Enumeră șase noțiuni specifice temei.
    b) Folosește-le corect și în corelație într-un text coerent de cel mult trei-patru fraze.
  rubric:
    - { requirement: Enumeră șase noțiuni specifice creșterii oaselor (câte 1 punct)., maxPoints: 6 }
    - { requirement: Folosește corect și în corelație noțiunile într-un text coerent de cel mult patru fraze., maxPoints: 4 }
  modelAnswer: |-
    a) Diafiză, epifize, cartilaje de creștere, hormon somatotrop, osificare, periost.
    b) Un os lung crește în lungime prin cartilajele de creștere, situate între diafiză și epifize. Hormonul somatotrop stimulează formarea de cartilaj nou, înlocuit treptat cu os prin osificare. Creșterea în grosime este asigurată de periost, care depune țesut osos la suprafața diafizei.
  explanation: Alege noțiuni care acoperă ambele direcții de creștere și arată legătura dintre ele, nu doar definițiile.

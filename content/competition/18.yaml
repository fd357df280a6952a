- id: competition-18-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „… umbrela, că plouă!”'
  answer: Ia-ți
  distractors:
    - text: I-ați
      feedback: Aceasta apare în „i-ați spus”.
    - text: Iați
      feedback: Lipsește cratima.
    - text: Ea-ți
      feedback: Aici trebuie verbul „a lua”.
  explanation: Imperativul „ia” este urmat de pronumele „ți”.

- id: competition-18-02
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce zonă se află satul Moromeților?
  answer: în Câmpia Dunării
  distractors:
    - text: în munții Moldovei
      feedback: Acolo trăiesc Lipanii.
    - text: în ținutul Năsăudului
      feedback: Acolo trăiește Ion.
    - text: în Delta Dunării
      feedback: Moromeții sunt plugari.
  explanation: Prima frază a romanului fixează acțiunea în Câmpia Dunării.

- id: competition-18-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce înseamnă „a da sfoară în țară”?
  answer: a răspândi o veste
  distractors:
    - text: a pune la cale intrigi
      feedback: Aceasta înseamnă „a trage sforile”.
    - text: a păcăli pe cineva
      feedback: Aceasta înseamnă „a trage pe sfoară”.
    - text: a măsura un teren
      feedback: Expresia nu are sens propriu.
  explanation: Cine dă sfoară în țară anunță pe toată lumea.

- id: competition-18-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care sintagmă conține un epitet cromatic?
  answer: amurg vioriu
  distractors:
    - text: amurg tăcut
      feedback: Epitetul privește liniștea.
    - text: amurg înmiresmat
      feedback: Epitetul privește mirosul.
    - text: amurg ostenit
      feedback: Epitetul este personificator.
  explanation: Epitetul cromatic numește o culoare.

- id: competition-18-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce formulare dintr-o cronică de film este pleonastică?
  answer: protagonistul principal
  distractors:
    - text: personajul principal
      feedback: Există și personaje secundare.
    - text: protagonistul adolescent
      feedback: Vârsta este o informație nouă.
    - text: actorul debutant
      feedback: Nu orice actor este debutant.
  explanation: Protagonistul este chiar personajul principal.

- id: competition-18-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Ar fi bine ca toți să … răbdare.”'
  answer: aibă
  distractors:
    - text: aibe
      feedback: Forma este neliterară.
    - text: aivă
      feedback: Forma este regională.
    - text: au
      feedback: Aceasta este forma de indicativ.
  explanation: Conjunctivul lui „a avea” la persoana a III-a este „să aibă”.

- id: competition-18-07
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce specie lirică, dragă romanticilor, exprimă regretul și melancolia?
  answer: elegia
  distractors:
    - text: oda
      feedback: Oda exprimă admirația.
    - text: satira
      feedback: Satira condamnă defecte.
    - text: epigrama
      feedback: Epigrama se încheie cu o poantă.
  explanation: Elegia este poezia tristeții și a pierderii.

- id: competition-18-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eveniment adună satul în ultimul capitol din „Ion”?
  answer: sfințirea bisericii noi
  distractors:
    - text: nunta lui George cu Florica
      feedback: Nunta are loc mai devreme.
    - text: alegerea unui deputat
      feedback: Alegerile nu încheie romanul.
    - text: botezul lui Petrișor
      feedback: Copilul murise deja.
  explanation: Sărbătoarea arată că viața satului continuă după drame.

- id: competition-18-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce poezie cu formă fixă are două catrene și două terține?
  answer: sonetul
  distractors:
    - text: rondelul
      feedback: Rondelul are trei strofe și refren.
    - text: glosa
      feedback: Glosa comentează versurile primei strofe.
    - text: gazelul
      feedback: Gazelul este scris în distihuri.
  explanation: Sonetul de tip italian are paisprezece versuri grupate astfel.

- id: competition-18-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce este o victorie „à la Pirus”?
  answer: una cu pierderi uriașe
  distractors:
    - text: una obținută prin vicleșug
      feedback: Te gândești la calul troian.
    - text: una câștigată fără luptă
      feedback: Lupta este tocmai foarte grea.
    - text: una fulgerătoare
      feedback: Expresia privește prețul.
  explanation: Regele Pirus i-a învins pe romani cu pierderi care i-au ruinat armata.

- id: competition-19-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care cuvânt este scris corect cu î în interior?
  answer: a reîncepe
  distractors:
    - text: a mînca
      feedback: Se scrie „a mânca”.
    - text: a cînta
      feedback: Se scrie „a cânta”.
    - text: a gîndi
      feedback: Se scrie „a gândi”.
  explanation: După un prefix se păstrează î de la începutul cuvântului de bază.

- id: competition-19-02
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Din ce ținut vine Enigel, eroina lui Ion Barbu?
  answer: din Laponia
  distractors:
    - text: din Anatolia
      feedback: Ea vine din țări de gheață.
    - text: din Dobrogea
      feedback: Ea coboară din nordul îndepărtat.
    - text: din Siberia
      feedback: Titlul îi numește altfel originea.
  explanation: Lapona își duce renii spre sud.

- id: competition-19-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sens are „a ridica” în „Proiectul ridică multe probleme”?
  answer: a provoca
  distractors:
    - text: a construi
      feedback: Sensul se potrivește unei clădiri.
    - text: a înlătura
      feedback: Sensul se potrivește unei interdicții.
    - text: a încasa
      feedback: Sensul se potrivește unei sume.
  explanation: A ridica probleme înseamnă a le face să apară.

- id: competition-19-04
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește momentul de maximă tensiune al unei narațiuni?
  answer: punct culminant
  distractors:
    - text: expozițiune
      feedback: Ea prezintă situația inițială.
    - text: deznodământ
      feedback: El rezolvă conflictul.
    - text: intrigă
      feedback: Ea declanșează conflictul.
  explanation: În punctul culminant conflictul atinge cea mai mare intensitate.

- id: competition-19-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Ion Creangă … anii copilăriei în «Amintiri».”'
  answer: evocă
  distractors:
    - text: revocă
      feedback: A revoca înseamnă a anula.
    - text: convoacă
      feedback: Convoci o adunare.
    - text: provoacă
      feedback: A provoca înseamnă a cauza.
  explanation: A evoca înseamnă a readuce trecutul în minte.

- id: competition-19-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care întrebare indirectă are punctuația corectă?
  answer: M-a întrebat unde plec.
  distractors:
    - text: M-a întrebat, unde plec.
      feedback: Completiva nu se desparte aici de verb.
    - text: M-a întrebat unde, plec.
      feedback: „Unde” nu se desparte de propoziția sa.
    - text: M-a întrebat; unde plec.
      feedback: Semnul rupe legătura de subordonare.
  explanation: Întrebarea indirectă urmează verbului fără virgulă.

- id: competition-19-07
  lessonId: ro-symbolism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce țară a fost lansat, în 1886, manifestul simbolismului?
  answer: în Franța
  distractors:
    - text: în Germania
      feedback: Acolo se afirmă expresionismul.
    - text: în Italia
      feedback: Italia este legată de futurism.
    - text: în Elveția
      feedback: Acolo apare dadaismul.
  explanation: Jean Moréas a publicat manifestul la Paris.

- id: competition-19-08
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine pleacă de la ruinele Morii cu noroc, în ultima scenă?
  answer: bătrâna și copiii
  distractors:
    - text: Ana și copiii
      feedback: Ana a fost ucisă.
    - text: Ghiță și Pintea
      feedback: Ghiță a murit.
    - text: Ana și bătrâna
      feedback: Numai una dintre ele supraviețuiește.
  explanation: Supraviețuiesc cei neatinși de patima banului.

- id: competition-19-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: „Pe străzi e toamnă, / În mine-i toamnă.” Cum se numește repetiția de la sfârșitul versurilor?
  answer: epiforă
  distractors:
    - text: anaforă
      feedback: Anafora apare la început.
    - text: elipsă
      feedback: Elipsa omite un termen.
    - text: apostrofă
      feedback: Apostrofa este o adresare.
  explanation: Epifora reia același cuvânt în poziție finală.

- id: competition-19-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Eu nu … asemenea glume, dar văd că tu le … .”'
  answer: agreez / agreezi
  distractors:
    - text: agrez / agrezi
      feedback: Lipsește un e din ambele forme.
    - text: agreez / agrezi
      feedback: Și persoana a II-a are doi e.
    - text: agreiez / agreiezi
      feedback: Între cei doi e nu se scrie i.
  explanation: La radicalul „agre-” se adaugă „-ez” și „-ezi”.

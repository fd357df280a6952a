- id: competition-21-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se scrie cuvântul care înseamnă „desigur”?
  answer: bineînțeles
  distractors:
    - text: bineânțeles
      feedback: Al doilea element își păstrează î.
    - text: bine-înțeles
      feedback: Adverbul este sudat.
    - text: binențeles
      feedback: Lipsește litera î.
  explanation: Compusul se scrie legat și păstrează î din „înțeles”.

- id: competition-21-02
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sentiment îl macină pe Gheorghidiu în prima parte a romanului lui Camil Petrescu?
  answer: gelozia
  distractors:
    - text: zgârcenia
      feedback: Avar este unchiul Tache.
    - text: dorul de sat
      feedback: El este un intelectual citadin.
    - text: ambiția politică
      feedback: Politician este unchiul Nae.
  explanation: El o bănuiește pe Ela de infidelitate.

- id: competition-21-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face cel care „se culcă pe lauri”?
  answer: nu se mai străduiește după un succes
  distractors:
    - text: se odihnește înaintea unei încercări
      feedback: Laurii vin după victorie.
    - text: își însușește meritele altora
      feedback: Laurii sunt ai lui.
    - text: refuză o răsplată meritată
      feedback: El se mulțumește cu ea.
  explanation: Laurii simbolizează gloria deja câștigată.

- id: competition-21-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Un catren are la capăt de vers „vânt”, „mare”, „cânt”, „zare”. Cum este rima?
  answer: încrucișată
  distractors:
    - text: împerecheată
      feedback: Primele două versuri nu rimează.
    - text: îmbrățișată
      feedback: Primul vers nu rimează cu ultimul.
    - text: monorimă
      feedback: Apar două terminații.
  explanation: Versurile rimează alternativ după schema abab.

- id: competition-21-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sintagmă dintr-o știre economică este pleonastică?
  answer: monopol exclusiv
  distractors:
    - text: monopol temporar
      feedback: Un monopol poate fi și de durată.
    - text: contract exclusiv
      feedback: Nu orice contract este exclusiv.
    - text: monopol de stat
      feedback: Există și monopoluri private.
  explanation: Monopolul este, prin definiție, un drept exclusiv.

- id: competition-21-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este pluralul corect din „Îți doresc multe …”?
  answer: succese
  distractors:
    - text: succesuri
      feedback: Acest neutru nu primește „-uri”.
    - text: succeși
      feedback: Substantivul nu este masculin.
    - text: sucese
      feedback: Cuvântul se scrie cu doi c.
  explanation: Pluralul lui „succes” este „succese”.

- id: competition-21-07
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce curent explică faptele personajelor mai ales prin ereditate și instincte?
  answer: naturalismul
  distractors:
    - text: clasicismul
      feedback: El construiește caractere morale.
    - text: simbolismul
      feedback: El cultivă sugestia.
    - text: tradiționalismul
      feedback: El apără valorile autohtone.
  explanation: Naturalismul privește omul ca pe un caz determinat biologic și social.

- id: competition-21-08
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se numește ziarul lui Cațavencu?
  answer: „Răcnetul Carpaților”
  distractors:
    - text: „Vocea patriotului naționale”
      feedback: Acolo scrie Rică Venturiano.
    - text: „Moftul român”
      feedback: Este o revistă reală a lui Caragiale.
    - text: „Timpul”
      feedback: Este un ziar real al conservatorilor.
  explanation: Cațavencu amenință că va publica scrisoarea în „Răcnetul Carpaților”.

- id: competition-21-09
  lessonId: ro-perspective
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum treci în vorbire indirectă replica Mariei către Dan, „Așteaptă-mă!”?
  answer: Maria i-a cerut lui Dan să o aștepte.
  distractors:
    - text: Maria i-a cerut lui Dan să mă aștepte.
      feedback: Pronumele trebuie trecut la persoana a III-a.
    - text: Maria i-a spus lui Dan că îl așteaptă.
      feedback: Rolurile sunt inversate.
    - text: Maria l-a întrebat pe Dan dacă așteaptă.
      feedback: Replica este un îndemn.
  explanation: Imperativul devine conjunctiv, iar persoana I devine a III-a.

- id: competition-21-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Premiul i-a revenit … concurente.”'
  answer: celei de-a doua
  distractors:
    - text: celei de-a două
      feedback: Ordinalul este „a doua”.
    - text: celei dea doua
      feedback: Lipsește cratima.
    - text: cei de-a doua
      feedback: Dativul feminin este „celei”.
  explanation: Cazul este marcat de „celei”, iar numeralul rămâne neschimbat.

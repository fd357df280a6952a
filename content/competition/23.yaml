- id: competition-23-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „… spus profesorul despre teză?”'
  answer: Ce-a
  distractors:
    - text: Cea
      feedback: „Cea” apare în „cea bună”.
    - text: Ce-ai
      feedback: Subiectul este la persoana a III-a.
    - text: C-ea
      feedback: Aceasta înseamnă „că ea”.
  explanation: Pronumele „ce” se leagă de auxiliarul „a”.

- id: competition-23-02
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum o cheamă pe soția lui Alexandru Lăpușneanul?
  answer: Ruxanda
  distractors:
    - text: Chiajna
      feedback: Ea este eroina lui Odobescu.
    - text: Vidra
      feedback: Ea este eroina lui Hasdeu.
    - text: Ancuța
      feedback: Ea este hangița lui Sadoveanu.
  explanation: Doamna Ruxanda este fiica lui Petru Rareș.

- id: competition-23-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce expresie înseamnă „a tăcea cu desăvârșire”?
  answer: a nu zice nici pâs
  distractors:
    - text: a-și da în petic
      feedback: Înseamnă a-și arăta cusururile.
    - text: a-și răci gura
      feedback: Înseamnă a vorbi degeaba.
    - text: a trage cu urechea
      feedback: Înseamnă a asculta pe furiș.
  explanation: Cine nu zice nici pâs nu scoate niciun sunet.

- id: competition-23-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cărui simț i se adresează „Mușchiul e moale și umed sub palmă”?
  answer: pipăitului
  distractors:
    - text: auzului
      feedback: Nu apare un sunet.
    - text: gustului
      feedback: Nimic nu este gustat.
    - text: mirosului
      feedback: Nu apare o mireasmă.
  explanation: Moliciunea și umezeala formează o imagine tactilă.

- id: competition-23-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Pompierii au sosit …, fără nicio întârziere.”'
  answer: prompt
  distractors:
    - text: promt
      feedback: Lipsește al doilea p.
    - text: pront
      feedback: Grupul final este „mpt”.
    - text: pronpt
      feedback: Înainte de p se scrie m.
  explanation: „Prompt” și „promptitudine” păstrează grupul „mpt”.

- id: competition-23-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Medicul i-a … un sirop de tuse.”'
  answer: prescris
  distractors:
    - text: proscris
      feedback: A proscrie înseamnă a scoate în afara legii.
    - text: subscris
      feedback: A subscrie înseamnă a semna sau a aproba.
    - text: circumscris
      feedback: A circumscrie înseamnă a delimita.
  explanation: A prescrie înseamnă a recomanda un tratament.

- id: competition-23-07
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se numește orientarea poetică a limbajului încifrat, accesibil doar inițiaților?
  answer: ermetism
  distractors:
    - text: retorism
      feedback: Retorismul înseamnă ton oratoric.
    - text: idilism
      feedback: Idilismul înfrumusețează viața.
    - text: exotism
      feedback: Exotismul evocă ținuturi îndepărtate.
  explanation: Poezia ermetică, precum cea din ciclul „Joc secund”, își ascunde sensul în simboluri foarte concentrate.

- id: competition-23-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce îi arată Pascalopol lui Felix când se revăd în tren, după ani?
  answer: o fotografie a Otiliei
  distractors:
    - text: testamentul lui Costache
      feedback: Bătrânul a tot amânat actele.
    - text: o scrisoare a Aglaei
      feedback: Discuția o privește pe Otilia.
    - text: jurnalul Otiliei
      feedback: Gândurile ei rămân necunoscute.
  explanation: Felix nu o mai recunoaște în acea femeie pe fata de odinioară.

- id: competition-23-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce figură de gândire apare în „Cu cât aflu mai multe, cu atât știu mai puțin”?
  answer: paradoxul
  distractors:
    - text: eufemismul
      feedback: Nu se evită un cuvânt neplăcut.
    - text: alegoria
      feedback: Nu se construiește o poveste simbolică.
    - text: invocația
      feedback: Nu este chemat nimeni.
  explanation: Afirmația aparent contradictorie ascunde un adevăr.

- id: competition-23-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Completează: „Elevii … s-au prezentat”, cu sensul „veniți de curând”.'
  answer: nou-veniți
  distractors:
    - text: noi-veniți
      feedback: „Nou” este aici adverb și nu se acordă.
    - text: noii-veniți
      feedback: Adverbul nu primește articol.
    - text: nouă-veniți
      feedback: Adverbul nu are gen.
  explanation: În „nou-veniți” numai al doilea element se acordă.

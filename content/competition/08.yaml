- id: competition-08-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Musafirii … întors acasă.”'
  answer: s-au
  distractors:
    - text: sau
      feedback: „Sau” este conjuncție.
    - text: s-a
      feedback: Subiectul este la plural.
    - text: sa-u
      feedback: Auxiliarul „au” rămâne întreg.
  explanation: Pronumele reflexiv se leagă prin cratimă de auxiliarul „au”.

- id: competition-08-02
  lessonId: ro-comedy
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cu cine este căsătorită Zoe din „O scrisoare pierdută”?
  answer: cu Trahanache
  distractors:
    - text: cu Tipătescu
      feedback: Prefectul îi este amant.
    - text: cu Cațavencu
      feedback: El o șantajează.
    - text: cu Brânzovenescu
      feedback: El este aliatul lui Farfuridi.
  explanation: Zoe este soția lui Zaharia Trahanache.

- id: competition-08-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce sintagmă are „dulce” sens figurat?
  answer: glas dulce
  distractors:
    - text: ceai dulce
      feedback: Ceaiul are gust.
    - text: măr dulce
      feedback: Este gustul fructului.
    - text: sirop dulce
      feedback: Siropul conține zahăr.
  explanation: Un glas dulce este plăcut auzului.

- id: competition-08-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care vers creează o imagine auditivă?
  answer: Tălăngile răsună în vale
  distractors:
    - text: Zăpada sclipește pe culmi
      feedback: Sclipirea se vede.
    - text: Mireasma de tei ne-nvăluie
      feedback: Mireasma se simte prin miros.
    - text: E aspră și rece piatra
      feedback: Imaginea este tactilă.
  explanation: Verbul „răsună” se adresează auzului.

- id: competition-08-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Profitând de o … economică favorabilă, firma s-a extins.”'
  answer: conjunctură
  distractors:
    - text: conjectură
      feedback: Conjectura este o presupunere.
    - text: conjuncție
      feedback: Conjuncția leagă cuvinte sau propoziții.
    - text: conjurație
      feedback: Conjurația este un complot.
  explanation: Conjunctura este totalitatea împrejurărilor dintr-un moment.

- id: competition-08-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce enunț despre bilete are acordul corect?
  answer: Prețul biletelor a crescut.
  distractors:
    - text: Prețul biletelor au crescut.
      feedback: Verbul a fost atras de atribut.
    - text: Prețurile biletelor a crescut.
      feedback: Subiectul este la plural.
    - text: A crescut prețurile biletelor.
      feedback: Subiectul așezat după verb cere tot acord.
  explanation: Predicatul se acordă cu subiectul „prețul”.

- id: competition-08-07
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce scriitor pașoptist a publicat „Miorița” în culegerea sa de poezii populare?
  answer: Vasile Alecsandri
  distractors:
    - text: Costache Negruzzi
      feedback: El este cunoscut pentru proză.
    - text: Nicolae Bălcescu
      feedback: El s-a dedicat istoriei.
    - text: Grigore Alexandrescu
      feedback: El a scris fabule și meditații.
  explanation: Culegerea lui Alecsandri ilustrează interesul pașoptist pentru folclor.

- id: competition-08-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce studiază Ștefan Gheorghidiu când se îndrăgostește de Ela?
  answer: filosofia
  distractors:
    - text: medicina
      feedback: Medicina o studiază Felix Sima.
    - text: arhitectura
      feedback: Pe el îl atrag ideile abstracte.
    - text: pictura
      feedback: El nu este artist plastic.
  explanation: Studentul la filosofie caută absolutul și în iubire.

- id: competition-08-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În „Zece pânze au intrat în port”, „pânze” înseamnă corăbii. Ce figură este?
  answer: sinecdoca
  distractors:
    - text: sinestezia
      feedback: Nu se amestecă senzații.
    - text: hiperbola
      feedback: Nimic nu este exagerat.
    - text: antifraza
      feedback: Nu se spune contrariul.
  explanation: Sinecdoca numește întregul printr-o parte a lui.

- id: competition-08-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este o activitate „lucrativă”?
  answer: aduce câștig
  distractors:
    - text: cere efort
      feedback: Cuvântul nu derivă din „a lucra”.
    - text: se face manual
      feedback: Sensul nu privește uneltele.
    - text: durează mult
      feedback: Sensul nu privește durata.
  explanation: „Lucrativ” înseamnă profitabil.

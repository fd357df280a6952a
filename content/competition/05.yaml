- id: competition-05-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Ne-am cunoscut … tren.”'
  answer: într-un
  distractors:
    - text: întrun
      feedback: Sunt două cuvinte legate prin cratimă.
    - text: întru-n
      feedback: Articolul „un” rămâne întreg.
    - text: în-trun
      feedback: Cratima nu taie prepoziția.
  explanation: Cratima leagă prepoziția „întru” de articolul „un”.

- id: competition-05-02
  lessonId: ro-romanticism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce este Cătălin la curtea împăratului din „Luceafărul”?
  answer: paj
  distractors:
    - text: prinț
      feedback: Cătălin este un copil din flori, fără rang.
    - text: astrolog
      feedback: Pe el nu îl preocupă stelele.
    - text: vistiernic
      feedback: El nu este dregător.
  explanation: Cătălin este copilul de casă care toarnă vin mesenilor.

- id: competition-05-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce face cel care „face din țânțar armăsar”?
  answer: exagerează
  distractors:
    - text: se îmbogățește
      feedback: Creșterea este doar în vorbe.
    - text: se răzgândește
      feedback: Expresia nu arată o schimbare de opinie.
    - text: improvizează
      feedback: Expresia nu laudă ingeniozitatea.
  explanation: Un fapt mărunt este prezentat ca unul foarte însemnat.

- id: competition-05-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură apare în „Aduce toamna mere, nuci, gutui și struguri”?
  answer: enumerația
  distractors:
    - text: repetiția
      feedback: Termenii sunt diferiți.
    - text: comparația
      feedback: Fructele nu sunt asemănate cu ceva.
    - text: invocația
      feedback: Nimeni nu este chemat.
  explanation: Sunt înșirați termeni cu aceeași funcție.

- id: competition-05-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Chipul lui îmi este …; sigur l-am mai văzut.”'
  answer: familiar
  distractors:
    - text: familial
      feedback: „Familial” înseamnă de familie.
    - text: familist
      feedback: Familistul este omul cu familie.
    - text: famelic
      feedback: „Famelic” înseamnă înfometat.
  explanation: „Familiar” înseamnă aici bine cunoscut.

- id: competition-05-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Filmul … l-am văzut aseară a luat un premiu.”'
  answer: pe care
  distractors:
    - text: care
      feedback: Complementul direct cere prepoziția „pe”.
    - text: la care
      feedback: Verbul „a vedea” cere complement direct.
    - text: căruia
      feedback: Aceasta este o formă de dativ.
  explanation: Relativul este complement direct și este reluat prin pronumele „l”.

- id: competition-05-07
  lessonId: ro-junimea
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce junimist l-a îndemnat pe Creangă să scrie și i-a fost prieten apropiat la bojdeuca din Țicău?
  answer: Mihai Eminescu
  distractors:
    - text: Vasile Alecsandri
      feedback: El trăia mai ales la Mircești.
    - text: Petre P. Carp
      feedback: El s-a dedicat politicii.
    - text: Ioan Slavici
      feedback: Slavici a fost el însuși îndemnat să scrie de același poet.
  explanation: Eminescu l-a cunoscut pe Creangă la Iași și l-a adus la Junimea.

- id: competition-05-08
  lessonId: ro-pasoptism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cine rostește cuvintele „Capul lui Moțoc vrem”?
  answer: mulțimea
  distractors:
    - text: boierii pribegi
      feedback: Ei nu se află atunci la curte.
    - text: solii turci
      feedback: Turcii nu intervin în scenă.
    - text: lefegiii
      feedback: Mercenarii îi ucid pe boieri la ospăț.
  explanation: Norodul adunat la porțile curții găsește în vornic un vinovat.

- id: competition-05-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Spui „Nu e deloc rău” ca să se înțeleagă „E foarte bine”. Ce figură folosești?
  answer: litota
  distractors:
    - text: hiperbola
      feedback: Hiperbola mărește în loc să atenueze.
    - text: metonimia
      feedback: Nu înlocuiești numele unui obiect.
    - text: gradația
      feedback: Nu există o serie crescătoare.
  explanation: Litota spune mai puțin ca să sugereze mai mult.

- id: competition-05-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care construcție cu „conform” respectă norma?
  answer: conform legii și regulamentului
  distractors:
    - text: conform legii și a regulamentului
      feedback: „A” marchează genitivul.
    - text: conform legii și al regulamentului
      feedback: „Al” nu însoțește dativul.
    - text: conform legea și regulamentul
      feedback: Substantivele trebuie puse în dativ.
  explanation: „Conform” cere dativul, deci al doilea termen nu primește articol genitival.

- id: competition-04-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este negativul corect al îndemnului „Fă gălăgie!”?
  answer: Nu face gălăgie!
  distractors:
    - text: Nu fă gălăgie!
      feedback: „Fă” este doar forma afirmativă.
    - text: Nu făcea gălăgie!
      feedback: „Făcea” este imperfect.
    - text: Nu fa gălăgie!
      feedback: „Fa” nu este o formă a verbului.
  explanation: Imperativul negativ singular se formează cu infinitivul.

- id: competition-04-02
  lessonId: ro-postwar-novel
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se numește oaia care îl chinuie pe Niculae Moromete?
  answer: Bisisica
  distractors:
    - text: Miorița
      feedback: Aceasta este oaia din baladă.
    - text: Guica
      feedback: Este porecla mătușii lui.
    - text: Fefeleaga
      feedback: Este un personaj al lui Agârbiceanu.
  explanation: Niculae o păzește pe năbădăioasa Bisisica în loc să meargă la școală.

- id: competition-04-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sens are „ascuțită” în „Are o minte ascuțită”?
  answer: ageră
  distractors:
    - text: stridentă
      feedback: Sensul se potrivește unei voci.
    - text: țuguiată
      feedback: Sensul privește o formă.
    - text: dureroasă
      feedback: Sensul privește o senzație.
  explanation: O minte ascuțită înțelege repede.

- id: competition-04-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care cuvânt este epitet în „Peste sat coboară seara sfioasă”?
  answer: „sfioasă”
  distractors:
    - text: „seara”
      feedback: Este termenul determinat.
    - text: „coboară”
      feedback: Este verbul enunțului.
    - text: „sat”
      feedback: Numește doar locul.
  explanation: Adjectivul îi atribuie serii o însușire expresivă.

- id: competition-04-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sintagmă dintr-un anunț spune de două ori același lucru?
  answer: mijloace mass-media
  distractors:
    - text: mijloace de transport
      feedback: Atributul precizează felul mijloacelor.
    - text: presă locală
      feedback: Nu orice presă este locală.
    - text: emisiune în direct
      feedback: O emisiune poate fi și înregistrată.
  explanation: „Mass-media” înseamnă deja mijloace de informare în masă.

- id: competition-04-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț despre tren virgula este greșită?
  answer: Trenul de Iași, a sosit.
  distractors:
    - text: Mamă, a sosit trenul!
      feedback: Vocativul se izolează.
    - text: Trenul a sosit, dar e plin.
      feedback: Înainte de „dar” se pune virgulă.
    - text: Da, trenul a sosit.
      feedback: Adverbul de afirmație se izolează.
  explanation: Subiectul nu se desparte de predicat prin virgulă.

- id: competition-04-07
  lessonId: ro-traditionalism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce revistă interbelică a fost condusă de Nichifor Crainic?
  answer: „Gândirea”
  distractors:
    - text: „Sburătorul”
      feedback: A fost condusă de Lovinescu.
    - text: „Contimporanul”
      feedback: A fost condusă de Ion Vinea.
    - text: „Bilete de papagal”
      feedback: A fost revista lui Arghezi.
  explanation: „Gândirea” a fost principala tribună a tradiționalismului.

- id: competition-04-08
  lessonId: ro-interwar-novel
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce personaj din „Ion” scrie poezii și pleacă, în final, peste munți?
  answer: Titu Herdelea
  distractors:
    - text: Ion Belciug
      feedback: Preotul rămâne în sat.
    - text: George Bulbuc
      feedback: El este arestat.
    - text: Zaharia Herdelea
      feedback: Învățătorul este tatăl poetului.
  explanation: Fiul învățătorului părăsește Transilvania pentru România.

- id: competition-04-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce procedeu amestecă simțurile în „Aud parfumul verde al ploii”?
  answer: sinestezia
  distractors:
    - text: sinecdoca
      feedback: Nu apare partea în locul întregului.
    - text: onomatopeea
      feedback: Niciun cuvânt nu imită un sunet.
    - text: antiteza
      feedback: Senzațiile nu sunt opuse.
  explanation: Auzul, mirosul și văzul se contopesc într-o singură imagine.

- id: competition-04-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum scrii corect în litere „clasa a XII-a”?
  answer: clasa a douăsprezecea
  distractors:
    - text: clasa a doisprezecea
      feedback: Femininul cere „două”.
    - text: clasa a douăsprăzecea
      feedback: Elementul de legătură este „spre”.
    - text: clasa a douăsprezece-a
      feedback: Cratima apare doar după cifre.
  explanation: Numeralul se acordă în gen și se scrie fără cratimă.

- id: competition-06-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Completează: „Mi-am recunoscut … și am cerut iertare.”'
  answer: greșeala
  distractors:
    - text: greșala
      feedback: Sufixul este „-eală”.
    - text: greșiala
      feedback: Sufixul nu se scrie cu i.
    - text: greșeal-a
      feedback: Articolul nu se desparte aici prin cratimă.
  explanation: 'Scrii „ea” fiindcă alternează cu „e”: greșeală, greșeli.'

- id: competition-06-02
  lessonId: ro-drama
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce meserie are Iona, eroul lui Marin Sorescu?
  answer: pescar
  distractors:
    - text: cârmaci
      feedback: El nu conduce o corabie.
    - text: dulgher
      feedback: Doar visează să facă o bancă de lemn.
    - text: negustor
      feedback: El nu vinde nimic.
  explanation: Iona este un pescar fără noroc.

- id: competition-06-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Cum se simte cineva care este „cu musca pe căciulă”?
  answer: vinovat
  distractors:
    - text: plictisit
      feedback: Expresia nu privește lipsa de ocupație.
    - text: mândru
      feedback: Cel mândru este „cu nasul pe sus”.
    - text: distrat
      feedback: Cel distrat este „cu capul în nori”.
  explanation: Expresia îl descrie pe cel care știe că a greșit.

- id: competition-06-04
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce figură domină în „A plâns atât, că s-au umplut trei mări”?
  answer: hiperbola
  distractors:
    - text: antiteza
      feedback: Nu sunt opuse două idei.
    - text: epitetul
      feedback: Nu apare un determinant expresiv.
    - text: enumerația
      feedback: Un numeral nu formează o înșiruire.
  explanation: Durerea este exagerată dincolo de orice măsură reală.

- id: competition-06-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce cuvânt trebuie șters din „Scriitorul și-a publicat recent propria autobiografie ilustrată” ca să dispară pleonasmul?
  answer: „propria”
  distractors:
    - text: „recent”
      feedback: Cuvântul precizează timpul.
    - text: „ilustrată”
      feedback: Nu orice autobiografie are imagini.
    - text: „scriitorul”
      feedback: Cuvântul arată cine publică.
  explanation: Autobiografia este deja povestea propriei vieți.

- id: competition-06-06
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Completează: „Purtăm amândouă … rochie.”'
  answer: aceeași
  distractors:
    - text: aceiași
      feedback: Este forma de masculin plural.
    - text: aceleași
      feedback: Nu se acordă cu singularul „rochie”.
    - text: aceași
      feedback: Lipsește un e.
  explanation: Femininul singular se formează din „aceea” și „și”.

- id: competition-06-07
  lessonId: ro-novella
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce curent vede romanul ca pe o oglindă purtată de-a lungul unui drum?
  answer: realismul
  distractors:
    - text: simbolismul
      feedback: Simbolismul sugerează stări.
    - text: expresionismul
      feedback: Expresionismul deformează lumea prin trăire.
    - text: romantismul
      feedback: Romantismul pune fantezia înaintea observației.
  explanation: Imaginea lui Stendhal exprimă redarea fidelă a vieții sociale.

- id: competition-06-08
  lessonId: ro-modernism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cum se încheie primul vers din „Testament”, „Nu-ți voi lăsa drept bunuri, după …”?
  answer: moarte
  distractors:
    - text: carte
      feedback: Acest cuvânt încheie al doilea vers.
    - text: mine
      feedback: Cuvântul nu rimează cu versul următor.
    - text: viață
      feedback: Versul următor se termină în „carte”.
  explanation: Rima „moarte” – „carte” opune sfârșitul omului dăinuirii operei.

- id: competition-06-09
  lessonId: ro-poetic-language
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce ritm are versul „Vine seara peste dealuri”, accentuat pe silabele 1, 3, 5 și 7?
  answer: trohaic
  distractors:
    - text: iambic
      feedback: Iambul accentuează silabele pare.
    - text: dactilic
      feedback: Dactilul are trei silabe.
    - text: amfibrahic
      feedback: Amfibrahul are accentul la mijlocul a trei silabe.
  explanation: Troheul are o silabă accentuată urmată de una neaccentuată.

- id: competition-06-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Cum este o întâlnire „fortuită”?
  answer: întâmplătoare
  distractors:
    - text: impusă cu forța
      feedback: Asemănarea cu „forțat” înșală.
    - text: ținută în secret
      feedback: Confunzi cu „furtivă”.
    - text: foarte scurtă
      feedback: Confunzi cu „fugitivă”.
  explanation: „Fortuit” înseamnă neprevăzut sau întâmplător.

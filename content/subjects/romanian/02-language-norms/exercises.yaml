- id: ro-language-norms-01
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce serie sunt scrise corect ambele forme ale verbului „a crea”?
  answer: el creează, noi creăm
  distractors:
    - text: el crează, noi creăm
      feedback: Rădăcina „cre-” și terminația „-ează” dau doi de e.
    - text: el creează, noi creem
      feedback: Terminația este „-ăm”, ca în „lucrăm”.
    - text: el creiază, noi creiem
      feedback: Rădăcina verbului nu conține litera i.
  explanation: Adaugă la „cre-” terminațiile din „lucrează” și „lucrăm”.
- id: ro-language-norms-02
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care enunț conține un pleonasm?
  answer: Cei doi autori colaborează împreună.
  distractors:
    - text: Cei doi autori călătoresc împreună.
      feedback: Poți călători și singur, deci „împreună” aduce o informație.
    - text: Cei doi autori colaborează de mult timp.
      feedback: Durata nu este cuprinsă în sensul verbului.
    - text: Cei doi autori publică din nou.
      feedback: Verbul „a publica” nu conține ideea de repetare.
  explanation: „A colabora” înseamnă deja „a lucra împreună”.
- id: ro-language-norms-03
  lessonId: ro-language-norms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Scrie formele potrivite ale cuvintelor din paranteze. Toți {{1}} (membru) juriului și-au adus {{2}} (propriu) copii.
  blanks:
    - { kind: text, value: membrii, isSpellingTested: true }
    - { kind: text, value: propriii, isSpellingTested: true }
  explanation: După „toți”, substantivul este articulat. Adjectivul „proprii”, așezat înaintea substantivului, preia articolul și ajunge la trei de i.
- id: ro-language-norms-04
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț este scris corect verbul „a fi”?
  answer: Nu fi atât de grăbit!
  distractors:
    - text: Să nu fi atât de grăbit, Mihai!
      feedback: Conjunctivul prezent este „să nu fii”.
    - text: Fi mai răbdător!
      feedback: Imperativul afirmativ este „fii”.
    - text: Vei fii mai răbdător.
      feedback: Viitorul se formează cu infinitivul „fi”.
  explanation: Imperativul negativ la singular se formează din „nu” și infinitiv, deci are un singur i.
- id: ro-language-norms-05
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț sunt puse corect virgulele în jurul apoziției?
  answer: Vitoria, soția lui Nechifor, pleacă la drum.
  distractors:
    - text: Vitoria, soția lui Nechifor pleacă la drum.
      feedback: Lipsește virgula care închide apoziția.
    - text: Vitoria soția lui Nechifor, pleacă la drum.
      feedback: Singura virgulă desparte aici subiectul de predicat.
    - text: Vitoria, soția, lui Nechifor, pleacă la drum.
      feedback: Atributul „lui Nechifor” nu se desparte de „soția”.
  explanation: Apoziția explicativă „soția lui Nechifor” se izolează în întregime între două virgule.
- id: ro-language-norms-06
  lessonId: ro-language-norms
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: Alege scrierea corectă. Ana {{1}} (sa / s-a) oprit și {{2}} (ia / i-a) arătat mamei scrisoarea.
  blanks:
    - { kind: text, value: s-a, isSpellingTested: true }
    - { kind: text, value: i-a, isSpellingTested: true }
  explanation: În ambele cazuri, cratima leagă un pronume de auxiliarul „a” al perfectului compus.
- id: ro-language-norms-07
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care enunț despre lectură respectă norma literară?
  answer: Nu am citit decât primul capitol.
  distractors:
    - text: Am citit decât primul capitol.
      feedback: „Decât” restrictiv cere un verb la forma negativă.
    - text: Capitolul care l-am citit este scurt.
      feedback: Complementul direct cere forma „pe care”.
    - text: Lungimea capitolelor mă obosesc.
      feedback: Subiectul „lungimea” cere singularul „obosește”.
  explanation: Restricția se exprimă prin „nu… decât” sau, în enunțuri afirmative, prin „doar” ori „numai”.
- id: ro-language-norms-08
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În care enunț apare o confuzie de paronime?
  answer: Norii negri anunțau o furtună eminentă.
  distractors:
    - text: Memorialistul își evocă anii de școală.
      feedback: „A evoca” înseamnă „a readuce în amintire” și este potrivit.
    - text: Scriitorul era originar din Transilvania.
      feedback: „Originar” arată corect locul de proveniență.
    - text: Romanul descrie un conflict familial.
      feedback: „Familial” înseamnă „de familie” și este potrivit.
  explanation: O furtună gata să înceapă este „iminentă”. „Eminent” înseamnă „remarcabil”.
- id: ro-language-norms-09
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce serie sunt folosite corect literele â și î?
  answer: neînțeles, a coborî, coborând
  distractors:
    - text: neânțeles, a coborî, coborând
      feedback: După prefix se păstrează î de la începutul cuvântului de bază.
    - text: neînțeles, a coborâ, coborând
      feedback: La sfârșitul cuvântului se scrie î.
    - text: neînțeles, a coborî, coborînd
      feedback: În interiorul gerunziului se scrie â.
  explanation: Scrii î la marginile cuvântului și după un prefix, iar în rest scrii â.
- id: ro-language-norms-10
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce formă completează enunțul „Scriitoarea … eroi sunt adolescenți a primit un premiu”?
  answer: ai cărei
  distractors:
    - text: a căror
      feedback: Ai inversat cele două acorduri.
    - text: ai cărui
      feedback: „Cărui” ar cere un posesor masculin.
    - text: ale cărei
      feedback: „Ale” nu se acordă cu masculinul „eroi”.
  explanation: Acordul este încrucișat. „Ai” se acordă cu „eroi”, iar „cărei”, cu „scriitoarea”.
- id: ro-language-norms-11
  lessonId: ro-language-norms
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: În care îndemn este folosită corect cratima?
  answer: Ioana, pune-ți cartea pe masă!
  distractors:
    - text: Copii, pune-ți cărțile pe masă!
      feedback: Pentru „voi”, verbul este „puneți”, într-un cuvânt.
    - text: Vă rog să pune-ți cartea pe masă!
      feedback: În „să puneți”, „-ți” face parte din verb.
    - text: Pune-ți-vă cărțile pe masă!
      feedback: Se scrie „puneți-vă”, fiindcă numai „vă” este pronume.
  explanation: Cratima apare când „-ți” este pronume și te adresezi cuiva cu „tu”.
- id: ro-language-norms-12
  lessonId: ro-language-norms
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Rescrie fragmentul, corectând ortografia și punctuația. Te vei nota ca la eseu.

    > [!SOURCE]
    > Toți fii țăranului, sau hotărât să plece. Tatăl un om mândru nu le face nici un reproș dar suferă.
  rubric:
    - requirement: Respecți ortografia („fiii”, „s-au”, „niciun”).
      maxPoints: 2
      levels:
        - { points: 2, description: Cel mult o greșeală rămasă }
        - { points: 1, description: Două greșeli rămase }
    - requirement: Elimini virgula dintre subiect și predicat, izolezi apoziția și pui virgulă înainte de „dar”.
      maxPoints: 2
      levels:
        - { points: 2, description: Cel mult o greșeală rămasă }
        - { points: 1, description: Două greșeli rămase }
  modelAnswer: Toți fiii țăranului s-au hotărât să plece. Tatăl, un om mândru, nu le face niciun reproș, dar suferă.
  explanation: Citește o dată pentru scrierea cuvintelor și încă o dată pentru virgule.

- id: ro-reading-01
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce fel de text cuprinde însemnări personale datate, făcute la scurt timp după evenimente?
  answer: jurnalul
  distractors:
    - text: memoriile
      feedback: Memoriile sunt scrise retrospectiv, adesea după mulți ani.
    - text: interviul
      feedback: Interviul alternează întrebări și răspunsuri.
    - text: eseul
      feedback: Eseul dezvoltă liber o idee, fără a urma zilele calendarului.
  explanation: Datarea și distanța mică dintre trăire și scriere sunt semnele jurnalului.
- id: ro-reading-02
  lessonId: ro-reading
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La cerința de 30–50 de cuvinte din Subiectul I A, un răspuns corect de 65 de cuvinte primește punctajul maxim.
  answer: false
  explanation: Punctul pentru numărul de cuvinte se acordă numai dacă respecți ambele limite.
- id: ro-reading-03
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce sens are cuvântul „aspru” în enunțul „Directorul era aspru și nu ierta nicio întârziere”?
  answer: sever
  distractors:
    - text: zgrunțuros
      feedback: Acest sens se potrivește unei suprafețe.
    - text: geros
      feedback: Acest sens se potrivește vremii.
    - text: nedrept
      feedback: Enunțul arată exigență, nu părtinire.
  explanation: Înlocuiește cuvântul în context. „Directorul era sever” păstrează înțelesul enunțului.
- id: ro-reading-04
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce sens are secvența „cu inima strânsă” în enunțul „Așteptam cu inima strânsă răspunsul editurii”?
  answer: cu îngrijorare
  distractors:
    - text: cu zgârcenie
      feedback: Ai confundat secvența cu expresia „strâns la pungă”.
    - text: cu indiferență
      feedback: Secvența exprimă o emoție puternică, nu lipsa ei.
    - text: cu hotărâre
      feedback: Ai confundat secvența cu „a-și lua inima în dinți”.
  explanation: O expresie se înțelege ca întreg. Cine are inima strânsă se teme de ceea ce urmează.
- id: ro-reading-05
  lessonId: ro-reading
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare expresie cu sensul ei.
  pairs:
    - { left: a băga de seamă, right: a observa }
    - { left: a pune la cale, right: a plănui }
    - { left: a da în vileag, right: a dezvălui }
    - { left: a sta în cumpănă, right: a ezita }
  explanation: Sensul unei expresii nu este suma sensurilor cuvintelor. Caută un verb care o poate înlocui în întregime.
- id: ro-reading-06
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > Născut la Tecuci, am făcut liceul la Galați. Eram student la Iași când o revistă din Cluj mi-a tipărit întâia poezie.

    În ce oraș apărea publicația în care a debutat autorul?
  answer: Cluj
  distractors:
    - text: Iași
      feedback: Acolo studia autorul în momentul debutului.
    - text: Galați
      feedback: Acolo a urmat liceul.
    - text: Tecuci
      feedback: Acesta este orașul natal.
  explanation: Cerința reformulează textul. „A debutat” corespunde secvenței „mi-a tipărit întâia poezie”, iar revista era din Cluj.
- id: ro-reading-07
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ai afirmat că o pictoriță evocată într-un text este modestă. Ce secvență justifică afirmația?
  answer: „spunea că laudele sunt peste meritele ei”
  distractors:
    - text: „lucra din zori până se întuneca în atelier”
      feedback: Secvența dovedește hărnicia.
    - text: „își dăruia tablourile vecinilor”
      feedback: Secvența dovedește generozitatea.
    - text: „nu întârzia niciodată la vreo întâlnire”
      feedback: Secvența dovedește punctualitatea.
  explanation: Citatul trebuie să probeze exact trăsătura numită. Modestia se vede în felul în care cineva primește laudele.
- id: ro-reading-08
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La cerința „Menționează profesia tatălui”, un elev scrie doar „medic”. Informația este corectă. Ce punct pierde sigur?
  answer: pe cel pentru formularea în enunț
  distractors:
    - text: pe cel pentru justificarea cu un citat
      feedback: Verbul „menționează” nu cere un citat.
    - text: pe cel pentru numărul de cuvinte
      feedback: Limita de cuvinte apare doar la a cincea cerință.
    - text: pe cel pentru explicarea motivului
      feedback: Cerința nu întreabă de ce.
  explanation: Răspunsul complet este un enunț, de exemplu „Tatăl autorului este medic.”
- id: ro-reading-09
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    > [!SOURCE]
    > În culise nu vorbea nimeni. Regizorul se uita întruna la ceas, iar noi tresăream la fiecare scârțâit al ușii.

    Ce atmosferă se desprinde din fragment?
  answer: de așteptare încordată
  distractors:
    - text: de liniște odihnitoare
      feedback: Tresăririle arată că tăcerea nu înseamnă calm.
    - text: de plictiseală apăsătoare
      feedback: Cine se plictisește nu tresare la orice zgomot.
    - text: de evocare duioasă
      feedback: Niciun detaliu nu exprimă duioșie.
  explanation: Adună indiciile. Tăcerea, privitul la ceas și tresăririle sugerează împreună tensiunea.
- id: ro-reading-10
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > Postul din capitală era bine plătit și mi-l dorisem. Dar mama abia se mai ridica din pat, iar frații erau departe. Am refuzat, spre supărarea directorului.

    De ce refuză autorul postul?
  answer: Se simte dator să-și îngrijească mama.
  distractors:
    - text: Se află în conflict cu directorul său.
      feedback: Supărarea directorului este urmarea refuzului, nu cauza lui.
    - text: Dorește să se mute mai aproape de frați.
      feedback: Depărtarea fraților arată doar că mama nu are alt sprijin.
    - text: Consideră că salariul este prea mic.
      feedback: Textul spune că postul era bine plătit.
  explanation: Motivul se deduce din două informații, boala mamei și absența fraților. Deosebește cauza de urmare.
- id: ro-reading-11
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: |-
    > [!SOURCE]
    > Marele nostru poet local ne-a citit numai trei ore. Capodopera a avut un efect adânc: în primul rând se sforăia.

    Care este atitudinea autorului față de poet?
  answer: ironică
  distractors:
    - text: admirativă
      feedback: Ai luat în sens propriu laudele, deși faptele le contrazic.
    - text: neutră
      feedback: Cuvintele „marele” și „capodopera” conțin o evaluare.
    - text: compătimitoare
      feedback: Autorul se amuză, nu arată milă.
  explanation: Contrastul dintre laude și publicul adormit arată că autorul spune contrariul a ceea ce gândește.
- id: ro-reading-12
  lessonId: ro-reading
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: La cerința 3 din Subiectul I A precizezi corect trăsătura, într-un enunț fără greșeli, dar uiți citatul. Câte puncte primești din 6?
  answer: 4 puncte
  distractors:
    - text: 2 puncte
      feedback: Ai omis punctele pentru enunț și corectitudine.
    - text: 5 puncte
      feedback: Citatul valorează două puncte, nu unul.
    - text: 3 puncte
      feedback: Punctajul nu se înjumătățește, ci se acordă pe componente.
  explanation: Primești 2 puncte pentru precizare, 1 pentru enunț și 1 pentru corectitudine.
- id: ro-reading-13
  lessonId: ro-reading
  type: structured
  difficulty: 3
  points: 6
  prompt: |-
    > [!SOURCE]
    > Am revăzut casa bunicilor după treizeci de ani. Nucul fusese tăiat, iar prispa, altădată nesfârșită, avea doar câțiva pași. Am rămas mult la poartă, așteptând parcă să mă strige cineva la masă. Aș fi dat orice pentru încă o vară de atunci.

    Prezintă, în 30–50 de cuvinte, starea autorului la revederea casei.
  rubric:
    - requirement: Precizezi starea, de exemplu nostalgia.
      maxPoints: 2
      levels: [{ points: 2, description: Cerință îndeplinită }]
    - requirement: Prezinți starea pe baza textului.
      maxPoints: 2
      levels:
        - { points: 2, description: Prezentare adecvată și nuanțată }
        - { points: 1, description: Încercare de prezentare }
    - requirement: Te încadrezi în 30–50 de cuvinte.
      maxPoints: 1
      minWordCount: 30
      maxWordCount: 50
    - requirement: Exprimarea, ortografia și punctuația sunt corecte.
      maxPoints: 1
  modelAnswer: La revederea casei, autorul este cuprins de nostalgie. Nucul dispărut și prispa care îi pare acum mică îi arată cât timp a trecut. Zăbovind la poartă, el retrăiește copilăria și regretă că verile petrecute la bunici nu se mai întorc.
  explanation: Numește starea în primul enunț, apoi interpretează două detalii din text, fără să le copiezi.

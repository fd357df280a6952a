- id: soc-family-card-01
  lessonId: soc-family
  front: Ce este o instituție socială?
  back: Un sistem stabil de valori, norme, statusuri și roluri, care răspunde unei nevoi a societății.
- id: soc-family-card-02
  lessonId: soc-family
  front: Ce este familia, în sociologie?
  back: Grupul celor legați prin căsătorie, descendență sau adopție, care cooperează economic și au grijă de copii.
- id: soc-family-card-03
  lessonId: soc-family
  front: Care sunt funcțiile familiei?
  back: Biologică, economică, de socializare și afectivă (de solidaritate).
- id: soc-family-card-04
  lessonId: soc-family
  front: Ce este familia extinsă?
  back: Familia în care cuplul și copiii împart gospodăria cu alte rude, de exemplu cu bunicii.
- id: soc-family-card-05
  lessonId: soc-family
  front: Prin ce diferă familia de origine de cea de procreare?
  back: În prima crești; pe a doua o întemeiezi.
- id: soc-family-card-06
  lessonId: soc-family
  front: Care sunt formele poligamiei?
  back: Poliginia (un bărbat cu mai multe soții) și poliandria (o femeie cu mai mulți soți).
- id: soc-family-card-07
  lessonId: soc-family
  front: Prin ce diferă endogamia de exogamie?
  back: Endogamia cere un partener din propriul grup; exogamia, unul din afara lui.
- id: soc-family-card-08
  lessonId: soc-family
  front: Ce este o familie neolocală?
  back: Una care locuiește separat de părinții ambilor soți.
- id: soc-family-card-09
  lessonId: soc-family
  front: Ce este uniunea consensuală?
  back: Traiul în cuplu fără încheierea căsătoriei.
- id: soc-school-card-01
  lessonId: soc-school
  front: Ce este școala, ca instituție socială?
  back: Instituția care transmite organizat cunoștințe, competențe, valori și norme și certifică rezultatele învățării.
- id: soc-school-card-02
  lessonId: soc-school
  front: Care sunt principalele funcții sociale ale școlii?
  back: Transmiterea culturii, socializarea, pregătirea profesională, selecția și inovarea.
- id: soc-school-card-03
  lessonId: soc-school
  front: Ce este educația nonformală?
  back: Educația organizată, dar opțională, din afara programei oficiale.
- id: soc-school-card-04
  lessonId: soc-school
  front: Ce este educația informală?
  back: Învățarea spontană din experiențele vieții de zi cu zi.
- id: soc-school-card-05
  lessonId: soc-school
  front: Prin ce diferă funcțiile manifeste ale unei instituții de cele latente?
  back: Cele manifeste sunt urmărite și recunoscute; cele latente sunt neintenționate.
- id: soc-school-card-06
  lessonId: soc-school
  front: Ce este curriculumul ascuns?
  back: Normele și atitudinile învățate la școală fără să figureze în programă.
- id: soc-school-card-07
  lessonId: soc-school
  front: Cum reproduce școala inegalitățile, după Bourdieu?
  back: Răsplătește ca merit personal capitalul cultural primit în familie.
- id: soc-school-card-08
  lessonId: soc-school
  front: Ce înseamnă egalitatea șanselor în educație?
  back: Reușita școlară nu depinde de venit, sex, etnie sau domiciliu.
- id: soc-school-card-09
  lessonId: soc-school
  front: Ce este abandonul școlar?
  back: Părăsirea școlii înainte de încheierea nivelului de studii început.

- id: soc-church-card-01
  lessonId: soc-church
  front: Ce este religia, din perspectivă sociologică?
  back: Un sistem de credințe și practici referitoare la sacru, care îi unește pe adepți într-o comunitate morală.
- id: soc-church-card-02
  lessonId: soc-church
  front: Ce este biserica, în sociologie?
  back: Instituția care organizează viața religioasă, având doctrină, cult și cler ierarhizat.
- id: soc-church-card-03
  lessonId: soc-church
  front: Prin ce diferă sacrul de profan, la Durkheim?
  back: Sacrul este pus deoparte și venerat; profanul ține de viața obișnuită.
- id: soc-church-card-04
  lessonId: soc-church
  front: Ce funcții sociale are biserica?
  back: Integrare, socializare și control social, oferire de sens și consolare, asistență socială, păstrarea culturii.
- id: soc-church-card-05
  lessonId: soc-church
  front: Ce este un rit de trecere?
  back: Un ritual care marchează schimbarea statusului unei persoane, precum botezul sau cununia.
- id: soc-church-card-06
  lessonId: soc-church
  front: Ce este secta, în sens sociologic?
  back: Un grup religios mic, format prin convertire și aflat în tensiune cu societatea.
- id: soc-church-card-07
  lessonId: soc-church
  front: Ce este secularizarea, ca proces social?
  back: Scăderea influenței religiei asupra instituțiilor și asupra conduitei oamenilor.
- id: soc-church-card-08
  lessonId: soc-church
  front: Ce este un stat laic?
  back: Un stat în care puterea politică este separată de cea religioasă.
- id: soc-church-card-09
  lessonId: soc-church
  front: Ce legătură a văzut Weber între religie și economie?
  back: Etica protestantă a muncii și a cumpătării a favorizat capitalismul modern.
- id: soc-state-card-01
  lessonId: soc-state
  front: Ce este statul, ca instituție socială?
  back: Principala instituție politică, prin care se exercită puterea suverană asupra populației de pe un teritoriu.
- id: soc-state-card-02
  lessonId: soc-state
  front: Când devine puterea autoritate, în sociologie?
  back: Când este legitimă, adică recunoscută ca îndreptățită de cei care i se supun.
- id: soc-state-card-03
  lessonId: soc-state
  front: Pe ce tip de autoritate se bazează statul modern?
  back: Pe autoritatea rațional-legală, întemeiată pe legi și proceduri.
- id: soc-state-card-04
  lessonId: soc-state
  front: Ce urmări are încălcarea separației puterilor?
  back: Abuzul de putere, pierderea independenței justiției și încălcarea drepturilor cetățenilor.
- id: soc-state-card-05
  lessonId: soc-state
  front: Ce condiții îndeplinește un stat de drept?
  back: Legea se aplică tuturor, justiția este independentă, iar drepturile fundamentale sunt garantate.
- id: soc-state-card-06
  lessonId: soc-state
  front: Cum se clasifică statele după forma de guvernământ?
  back: În monarhii și republici.
- id: soc-state-card-07
  lessonId: soc-state
  front: Cum se clasifică statele după regimul politic?
  back: În democratice, autoritare și totalitare.
- id: soc-state-card-08
  lessonId: soc-state
  front: Care sunt funcțiile externe ale statului?
  back: Apărarea țării, diplomația și cooperarea internațională.
- id: soc-state-card-09
  lessonId: soc-state
  front: Ce este birocrația, la Max Weber?
  back: O organizare ierarhică, în care funcționari specializați aplică impersonal reguli scrise.
- id: soc-parties-ngos-card-01
  lessonId: soc-parties-ngos
  front: Ce este un partid politic?
  back: O organizație voluntară și durabilă, cu idei comune, care urmărește cucerirea și exercitarea puterii.
- id: soc-parties-ngos-card-02
  lessonId: soc-parties-ngos
  front: Ce funcții au partidele politice?
  back: Exprimă interese, mobilizează alegători, recrutează conducători, socializează politic, guvernează sau controlează guvernarea.
- id: soc-parties-ngos-card-03
  lessonId: soc-parties-ngos
  front: Ce fac partidele de opoziție?
  back: Supraveghează și critică guvernarea și propun alte soluții.
- id: soc-parties-ngos-card-04
  lessonId: soc-parties-ngos
  front: Care sunt principalele sisteme de partide?
  back: Monopartidist, bipartidist și multipartidist.
- id: soc-parties-ngos-card-05
  lessonId: soc-parties-ngos
  front: Prin ce diferă partidele de cadre de cele de masă?
  back: Primele au puțini membri influenți; celelalte au mulți membri cotizanți.
- id: soc-parties-ngos-card-06
  lessonId: soc-parties-ngos
  front: Ce este un ONG?
  back: O organizație privată, voluntară, nonprofit și independentă de stat, care servește o cauză fără să urmărească puterea.
- id: soc-parties-ngos-card-07
  lessonId: soc-parties-ngos
  front: Din ce se finanțează ONG-urile?
  back: Mai ales din cotizații, donații, sponsorizări și finanțări pentru proiecte.
- id: soc-parties-ngos-card-08
  lessonId: soc-parties-ngos
  front: Ce organizații alcătuiesc societatea civilă?
  back: ONG-urile, sindicatele, asociațiile profesionale și alte asocieri libere, distincte de stat.
- id: soc-parties-ngos-card-09
  lessonId: soc-parties-ngos
  front: Ce este un grup de presiune?
  back: O organizație care influențează deciziile publice în folosul unei categorii, fără să guverneze.
- id: soc-state-card-10
  lessonId: soc-state
  front: Ce prevede principiul delegării puterii?
  back: Poporul guvernează prin reprezentanți aleși pe o durată limitată.
- id: soc-state-card-11
  lessonId: soc-state
  front: Ce prevede principiul supremației constituției?
  back: Toate legile și autoritățile se supun legii fundamentale. Este temelia domniei legii.
- id: soc-state-card-12
  lessonId: soc-state
  front: Cui îi aparține puterea, potrivit principiului suveranității naționale?
  back: Națiunii întregi, nu unei persoane sau unui grup.
- id: soc-parties-ngos-card-10
  lessonId: soc-parties-ngos
  front: Cum se clasifică organizațiile după forma de proprietate?
  back: În publice, ale statului sau ale administrației locale, și private.
- id: soc-parties-ngos-card-11
  lessonId: soc-parties-ngos
  front: Cum se clasifică organizațiile după motivul participării?
  back: În voluntare (din convingere), utilitare (pentru un venit) și coercitive (prin constrângere).

- id: phys-interference-card-01
  lessonId: phys-interference
  front: Când sunt două unde coerente?
  back: Când au aceeași frecvență și o diferență de fază constantă în timp.
- id: phys-interference-card-02
  lessonId: phys-interference
  front: Ce este drumul optic?
  back: Produsul dintre indicele de refracție și distanța parcursă de lumină.
- id: phys-interference-card-03
  lessonId: phys-interference
  front: Ce diferență de drum optic dă un maxim de interferență?
  back: $\delta=k\lambda$, cu $k$ întreg, pentru surse în fază.
- id: phys-interference-card-04
  lessonId: phys-interference
  front: Ce diferență de drum optic dă un minim de interferență?
  back: $\delta=(2k+1)\lambda/2$, cu $k$ întreg, pentru surse în fază.
- id: phys-interference-card-05
  lessonId: phys-interference
  front: Ce este interfranja?
  back: Distanța dintre două maxime consecutive sau dintre două minime consecutive.
- id: phys-interference-card-06
  lessonId: phys-interference
  front: Care este formula interfranjei la dispozitivul Young?
  back: $i=\lambda D/(2\ell)$, unde $2\ell$ este distanța dintre fante.
- id: phys-interference-card-07
  lessonId: phys-interference
  front: Cum se schimbă interfranja când muți dispozitivul Young din aer într-un lichid de indice $n$?
  back: Scade de $n$ ori.
- id: phys-interference-card-08
  lessonId: phys-interference
  front: Ce drum optic suplimentar introduce, în aer, o lamă cu grosimea $e$ și indicele $n$?
  back: $e(n-1)$
- id: phys-interference-card-09
  lessonId: phys-interference
  front: Când se suprapun maximele a două radiații în dispozitivul Young?
  back: Când $k_1\lambda_1=k_2\lambda_2$.
- id: phys-photoelectric-card-01
  lessonId: phys-photoelectric
  front: Ce este efectul fotoelectric extern?
  back: Emisia de electroni de către un corp sub acțiunea radiației electromagnetice.
- id: phys-photoelectric-card-02
  lessonId: phys-photoelectric
  front: Care este formula energiei unui foton?
  back: $\varepsilon=h\nu=hc/\lambda$
- id: phys-photoelectric-card-03
  lessonId: phys-photoelectric
  front: Cum se scrie ecuația lui Einstein pentru efectul fotoelectric?
  back: $h\nu=L+E_{c,\max}$
- id: phys-photoelectric-card-04
  lessonId: phys-photoelectric
  front: Ce este lucrul mecanic de extracție?
  back: Energia minimă necesară unui electron ca să părăsească materialul.
- id: phys-photoelectric-card-05
  lessonId: phys-photoelectric
  front: Cum afli frecvența de prag din lucrul de extracție?
  back: $\nu_0=L/h$
- id: phys-photoelectric-card-06
  lessonId: phys-photoelectric
  front: Cum se leagă tensiunea de stopare de energia fotoelectronilor?
  back: $eU_s=E_{c,\max}$
- id: phys-photoelectric-card-07
  lessonId: phys-photoelectric
  front: Cum depinde curentul fotoelectric de saturație de flux, la frecvență constantă?
  back: Este direct proporțional cu fluxul.
- id: phys-photoelectric-card-08
  lessonId: phys-photoelectric
  front: Cum depinde energia cinetică maximă a fotoelectronilor de frecvență?
  back: Crește liniar cu frecvența, începând de la prag.
- id: phys-photoelectric-card-09
  lessonId: phys-photoelectric
  front: Cât este un electronvolt, în jouli?
  back: $1{,}6\cdot10^{-19}$ J

- id: chem-solutions-card-01
  lessonId: chem-solutions
  front: Ce este, în chimie, o soluție?
  back: Un amestec omogen format din solvent și una sau mai multe substanțe dizolvate.
- id: chem-solutions-card-02
  lessonId: chem-solutions
  front: Care este formula concentrației procentuale masice?
  back: $c=\frac{m_d}{m_s}\cdot100$
- id: chem-solutions-card-03
  lessonId: chem-solutions
  front: Ce arată concentrația molară?
  back: Numărul de moli de solvat dintr-un litru de soluție.
- id: chem-solutions-card-04
  lessonId: chem-solutions
  front: Când este saturată o soluție?
  back: Când conține cantitatea maximă de solvat care se poate dizolva la acea temperatură.
- id: chem-solutions-card-05
  lessonId: chem-solutions
  front: Cum influențează încălzirea solubilitatea gazelor în apă?
  back: O micșorează.
- id: chem-solutions-card-06
  lessonId: chem-solutions
  front: Ce rămâne constant la diluarea unei soluții?
  back: Cantitatea de substanță dizolvată.
- id: chem-solutions-card-07
  lessonId: chem-solutions
  front: Cum grăbești dizolvarea unui solid?
  back: Prin mărunțire, agitare și încălzire.
- id: chem-solutions-card-08
  lessonId: chem-solutions
  front: În ce solvenți se dizolvă bine substanțele nepolare?
  back: În solvenți nepolari, precum tetraclorura de carbon.
- id: chem-solutions-card-09
  lessonId: chem-solutions
  front: Ce devine apa de cristalizare la dizolvarea unui cristalohidrat?
  back: Parte din solvent; solvatul este doar sarea anhidră.
- id: chem-ph-card-01
  lessonId: chem-ph
  front: Ce este un acid în teoria protolitică?
  back: O specie care cedează protoni.
- id: chem-ph-card-02
  lessonId: chem-ph
  front: Care este acidul conjugat al amoniacului?
  back: Ionul amoniu, $\mathrm{NH_4^+}$.
- id: chem-ph-card-03
  lessonId: chem-ph
  front: Ce este un amfolit acido-bazic?
  back: O specie care poate și să cedeze, și să accepte protoni, ca apa.
- id: chem-ph-card-04
  lessonId: chem-ph
  front: Cum se definește pH-ul?
  back: $\mathrm{pH}=-\lg[\mathrm{H_3O^+}]$
- id: chem-ph-card-05
  lessonId: chem-ph
  front: Cât este suma dintre pH și pOH la 25 °C?
  back: '14'
- id: chem-ph-card-06
  lessonId: chem-ph
  front: Prin ce diferă un acid tare de unul slab?
  back: În apă, acidul tare ionizează practic total, iar cel slab, parțial.
- id: chem-ph-card-07
  lessonId: chem-ph
  front: Ce culori are turnesolul în mediu acid și în mediu bazic?
  back: Roșu în mediu acid și albastru în mediu bazic.
- id: chem-ph-card-08
  lessonId: chem-ph
  front: Care este ecuația ionică a neutralizării unui acid tare cu o bază tare?
  back: $\mathrm{H_3O^+ + HO^- \to  2H_2O}$
- id: chem-ph-card-09
  lessonId: chem-ph
  front: Cum variază concentrația ionilor hidroniu când pH-ul scade cu o unitate?
  back: Crește de zece ori.

- id: chem-proteins-card-01
  lessonId: chem-proteins
  front: Ce formulă de structură are glicina?
  back: $\mathrm{H_2N{-}CH_2{-}COOH}$
- id: chem-proteins-card-02
  lessonId: chem-proteins
  front: Care este denumirea sistematică a alaninei din proteine?
  back: Acid 2-aminopropanoic.
- id: chem-proteins-card-03
  lessonId: chem-proteins
  front: Ce este amfionul unui aminoacid?
  back: Forma neutră în ansamblu, cu grupele $\mathrm{{-}NH_3^+}$ și $\mathrm{{-}COO^-}$.
- id: chem-proteins-card-04
  lessonId: chem-proteins
  front: Ce formă ia un aminoacid în mediu puternic acid?
  back: Forma de cation.
- id: chem-proteins-card-05
  lessonId: chem-proteins
  front: Cum se formează o legătură peptidică?
  back: Prin condensarea carboxilului unui aminoacid cu grupa amino a altuia, cu eliminare de apă.
- id: chem-proteins-card-06
  lessonId: chem-proteins
  front: Câte legături peptidice are o peptidă liniară cu $n$ resturi?
  back: $n-1$
- id: chem-proteins-card-07
  lessonId: chem-proteins
  front: Cu ce aminoacid începe numele unei peptide?
  back: Cu cel N-terminal, care are grupa amino liberă.
- id: chem-proteins-card-08
  lessonId: chem-proteins
  front: Ce este denaturarea unei proteine?
  back: Pierderea formei spațiale și a funcției biologice, fără ruperea legăturilor peptidice.
- id: chem-proteins-card-09
  lessonId: chem-proteins
  front: De ce au aminoacizii puncte de topire ridicate?
  back: Între amfionii din cristal există atracții electrostatice puternice.
- id: chem-saccharides-card-01
  lessonId: chem-saccharides
  front: Ce formulă moleculară au glucoza și fructoza?
  back: $\mathrm{C_6H_{12}O_6}$
- id: chem-saccharides-card-02
  lessonId: chem-saccharides
  front: Ce grupe funcționale are glucoza aciclică?
  back: O grupă carbonil de tip aldehidă și cinci grupe hidroxil.
- id: chem-saccharides-card-03
  lessonId: chem-saccharides
  front: Câți moli de argint depune un mol de glucoză din reactivul Tollens?
  back: Doi moli.
- id: chem-saccharides-card-04
  lessonId: chem-saccharides
  front: Ce precipitat dă glucoza cu reactivul Fehling?
  back: Oxid de cupru(I), $\mathrm{Cu_2O}$, roșu-cărămiziu.
- id: chem-saccharides-card-05
  lessonId: chem-saccharides
  front: Ce formulă moleculară are zaharoza?
  back: $\mathrm{C_{12}H_{22}O_{11}}$
- id: chem-saccharides-card-06
  lessonId: chem-saccharides
  front: Care sunt cele două componente ale amidonului?
  back: Amiloza, neramificată, și amilopectina, ramificată.
- id: chem-saccharides-card-07
  lessonId: chem-saccharides
  front: Cu ce reactiv identifici amidonul în laboratorul de chimie?
  back: Cu iod, care dă la rece o culoare albastră.
- id: chem-saccharides-card-08
  lessonId: chem-saccharides
  front: În ce reactiv se dizolvă celuloza?
  back: În reactivul Schweizer, hidroxid de tetraaminocupru(II).
- id: chem-saccharides-card-09
  lessonId: chem-saccharides
  front: Ce este hidroxilul glicozidic?
  back: Hidroxilul format din grupa carbonil la ciclizarea unei monozaharide.
- id: chem-proteins-card-10
  lessonId: chem-proteins
  front: Ce culoare dă glicina cu ninhidrina, la cald?
  back: Albastru-violet.
- id: chem-proteins-card-11
  lessonId: chem-proteins
  front: Ce pune în evidență reacția biuretului?
  back: Legăturile peptidice ale proteinelor, prin colorația violetă cu sulfat de cupru în mediu bazic.

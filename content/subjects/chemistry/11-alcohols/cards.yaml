- id: chem-alcohols-card-01
  lessonId: chem-alcohols
  front: Ce formulă generală au alcoolii monohidroxilici aciclici saturați?
  back: $\mathrm{C_{n}H_{2n+1}OH}$
- id: chem-alcohols-card-02
  lessonId: chem-alcohols
  front: De ce se dizolvă etanolul în apă?
  back: Formează legături de hidrogen cu moleculele apei.
- id: chem-alcohols-card-03
  lessonId: chem-alcohols
  front: Care este denumirea sistematică a glicerinei?
  back: 1,2,3-propantriol.
- id: chem-alcohols-card-04
  lessonId: chem-alcohols
  front: Ce cantități de produși dă un mol de glucoză prin fermentație alcoolică?
  back: Doi moli de etanol și doi moli de dioxid de carbon.
- id: chem-alcohols-card-05
  lessonId: chem-alcohols
  front: Care este ecuația fermentației acetice?
  back: $$\begin{aligned}&\mathrm{C_2H_5OH + O_2}\\&\quad\mathrm{{}\to  CH_3COOH + H_2O}\end{aligned}$$
- id: chem-alcohols-card-06
  lessonId: chem-alcohols
  front: Ce efecte are ingerarea metanolului?
  back: Intoxicație gravă, cu orbire sau moarte.
- id: chem-alcohols-card-07
  lessonId: chem-alcohols
  front: Ce compus organic rezultă la oxidarea blândă a etanolului?
  back: Etanalul.
- id: chem-alcohols-card-08
  lessonId: chem-alcohols
  front: Ce compus organic dă etanolul cu permanganatul de potasiu în mediu acid?
  back: Acid acetic.
- id: chem-alcohols-card-09
  lessonId: chem-alcohols
  front: Din ce se obține trinitratul de glicerină?
  back: Din glicerină și acid azotic, în prezența acidului sulfuric.

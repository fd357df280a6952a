id: bio-chapter-cell
title: Celula și diviziunea celulară
schoolYear: 9
syllabusVariants: [plant-animal]

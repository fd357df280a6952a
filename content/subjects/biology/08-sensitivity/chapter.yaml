id: bio-chapter-sensitivity
title: Funcțiile de relație
schoolYear: 10
syllabusVariants: [plant-animal]

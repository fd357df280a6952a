id: bio-chapter-reproduction
title: Reproducerea la plante și la om
schoolYear: 10
syllabusVariants: [plant-animal]

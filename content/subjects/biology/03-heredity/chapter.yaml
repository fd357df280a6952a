id: bio-chapter-heredity
title: Ereditate și variabilitate
schoolYear: 9
syllabusVariants: [plant-animal]

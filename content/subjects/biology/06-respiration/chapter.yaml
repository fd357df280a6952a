id: bio-chapter-respiration
title: Respirația în lumea vie
schoolYear: 10
syllabusVariants: [plant-animal]

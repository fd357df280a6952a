id: bio-chapter-tissues
title: Țesuturi vegetale și animale
schoolYear: 10
syllabusVariants: [plant-animal]

id: bio-chapter-nutrition
title: Nutriția și digestia
schoolYear: 10
syllabusVariants: [plant-animal]

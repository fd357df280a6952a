id: bio-chapter-diversity
title: Diversitatea lumii vii
schoolYear: 9
syllabusVariants: [plant-animal]

id: bio-chapter-human-reproduction
title: Funcția de reproducere
schoolYear: 11
syllabusVariants: [anatomy]

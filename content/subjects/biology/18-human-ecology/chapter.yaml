id: bio-chapter-human-ecology
title: Ecologie umană
schoolYear: 12
syllabusVariants: [anatomy]

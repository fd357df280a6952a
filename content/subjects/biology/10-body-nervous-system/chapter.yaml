id: bio-chapter-body-nervous-system
title: Corpul uman și sistemul nervos
schoolYear: 11
syllabusVariants: [anatomy]

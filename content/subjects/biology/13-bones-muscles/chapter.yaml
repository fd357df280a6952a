id: bio-chapter-bones-muscles
title: Sistemul osos și sistemul muscular
schoolYear: 11
syllabusVariants: [anatomy]

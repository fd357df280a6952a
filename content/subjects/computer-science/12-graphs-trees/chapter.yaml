id: cs-chapter-graphs-trees
title: Grafuri și arbori
schoolYear: 11
syllabusVariants: [mate-info]

id: math-chapter-permutations
title: Permutări
schoolYear: 11
syllabusVariants: [m1]

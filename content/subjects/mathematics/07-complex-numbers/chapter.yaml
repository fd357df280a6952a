id: math-chapter-complex-numbers
title: Numere complexe
schoolYear: 10
syllabusVariants: []

id: math-chapter-polynomials
title: Polinoame
schoolYear: 12
syllabusVariants: []

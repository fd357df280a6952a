id: math-chapter-derivatives
title: Derivabilitate
schoolYear: 11
syllabusVariants: []

id: math-chapter-algebraic-structures
title: Structuri algebrice
schoolYear: 12
syllabusVariants: []

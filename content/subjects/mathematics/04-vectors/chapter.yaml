id: math-chapter-vectors
title: Vectori în plan
schoolYear: 9
syllabusVariants: []

id: math-chapter-linear-quadratic
title: Funcții de gradul I și al II-lea
schoolYear: 9
syllabusVariants: []

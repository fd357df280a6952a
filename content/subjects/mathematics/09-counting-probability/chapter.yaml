id: math-chapter-counting-probability
title: Numărare, procente și probabilități
schoolYear: 10
syllabusVariants: []

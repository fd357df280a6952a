id: math-chapter-powers-logarithms
title: Puteri, radicali, logaritmi
schoolYear: 10
syllabusVariants: []

id: math-chapter-matrices-determinants
title: Matrice și determinanți
schoolYear: 11
syllabusVariants: []

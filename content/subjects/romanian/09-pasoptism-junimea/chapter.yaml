id: ro-chapter-pasoptism-junimea
title: Pașoptismul și Junimea
schoolYear: 11
syllabusVariants: []

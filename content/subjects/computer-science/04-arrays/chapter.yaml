id: cs-chapter-arrays
title: Vectori, sortare și căutare
schoolYear: 9
syllabusVariants: []

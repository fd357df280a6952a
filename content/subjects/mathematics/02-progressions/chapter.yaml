id: math-chapter-progressions
title: Șiruri și progresii
schoolYear: 9
syllabusVariants: []

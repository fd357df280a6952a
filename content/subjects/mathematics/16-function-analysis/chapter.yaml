id: math-chapter-function-analysis
title: Studiul funcțiilor cu ajutorul derivatelor
schoolYear: 11
syllabusVariants: []

id: math-chapter-functions-equations
title: Funcții și ecuații
schoolYear: 10
syllabusVariants: []

id: math-chapter-trigonometry
title: Trigonometrie și aplicații
schoolYear: 9
syllabusVariants: []

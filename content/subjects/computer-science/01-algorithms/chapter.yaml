id: cs-chapter-algorithms
title: Algoritmi și pseudocod
schoolYear: 9
syllabusVariants: []

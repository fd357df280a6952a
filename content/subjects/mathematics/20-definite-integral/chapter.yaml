id: math-chapter-definite-integral
title: Integrala definită
schoolYear: 12
syllabusVariants: []

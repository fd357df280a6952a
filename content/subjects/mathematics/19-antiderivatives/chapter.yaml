id: math-chapter-antiderivatives
title: Primitive
schoolYear: 12
syllabusVariants: []

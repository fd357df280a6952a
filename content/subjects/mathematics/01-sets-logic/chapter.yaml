id: math-chapter-sets-logic
title: Mulțimi și logică
schoolYear: 9
syllabusVariants: []

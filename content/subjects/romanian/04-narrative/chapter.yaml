id: ro-chapter-narrative
title: Perspectiva narativă și personajul
schoolYear: 10
syllabusVariants: []

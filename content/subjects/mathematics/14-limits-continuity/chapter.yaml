id: math-chapter-limits-continuity
title: Limite și continuitate
schoolYear: 11
syllabusVariants: []

id: math-chapter-analytic-geometry
title: Geometrie analitică
schoolYear: 10
syllabusVariants: []

id: soc-chapter-family-school
title: Familia și școala
schoolYear: 11
syllabusVariants: []

id: soc-chapter-social-problems
title: Probleme sociale
schoolYear: 11
syllabusVariants: []

id: cs-chapter-backtracking
title: Metoda backtracking
schoolYear: 11
syllabusVariants: [mate-info]

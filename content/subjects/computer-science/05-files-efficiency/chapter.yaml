id: cs-chapter-files-efficiency
title: Fișiere text și algoritmi eficienți
schoolYear: 9
syllabusVariants: []

id: cs-chapter-subprograms
title: Subprograme
schoolYear: 10
syllabusVariants: [mate-info]

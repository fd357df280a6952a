id: cs-chapter-recursion
title: Recursivitate
schoolYear: 10
syllabusVariants: [mate-info]

id: chem-chapter-alcohols
title: Alcooli
schoolYear: 10
syllabusVariants:
- organic

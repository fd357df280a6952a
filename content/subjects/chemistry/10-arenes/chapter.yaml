id: chem-chapter-arenes
title: Arene
schoolYear: 10
syllabusVariants:
- organic

id: chem-chapter-alkanes
title: Alcani și benzine
schoolYear: 10
syllabusVariants:
- organic

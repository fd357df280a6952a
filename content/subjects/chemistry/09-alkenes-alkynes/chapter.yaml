id: chem-chapter-alkenes-alkynes
title: Alchene și alchine
schoolYear: 10
syllabusVariants:
- organic

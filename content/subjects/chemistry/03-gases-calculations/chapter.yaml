id: chem-chapter-gases-calculations
title: Starea gazoasă și calcule chimice
schoolYear: 9
syllabusVariants:
- inorganic

id: chem-chapter-bonds
title: Legături chimice
schoolYear: 9
syllabusVariants:
- inorganic

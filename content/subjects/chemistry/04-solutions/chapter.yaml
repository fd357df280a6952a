id: chem-chapter-solutions
title: Soluții apoase, acizi și baze
schoolYear: 9
syllabusVariants:
- inorganic

id: chem-chapter-atom
title: Atomul și tabelul periodic
schoolYear: 9
syllabusVariants:
- inorganic

id: bio-chapter-analyzers
title: Analizatorii
schoolYear: 11
syllabusVariants: [anatomy]

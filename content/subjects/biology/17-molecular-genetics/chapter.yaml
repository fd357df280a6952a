id: bio-chapter-molecular-genetics
title: Genetică moleculară și umană
schoolYear: 12
syllabusVariants: [anatomy]

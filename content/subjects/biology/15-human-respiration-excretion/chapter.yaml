id: bio-chapter-human-respiration-excretion
title: Respirația și excreția
schoolYear: 11
syllabusVariants: [anatomy]

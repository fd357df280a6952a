id: bio-chapter-circulation-excretion
title: Circulația și excreția
schoolYear: 10
syllabusVariants: [plant-animal]

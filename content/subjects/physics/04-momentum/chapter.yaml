id: phys-chapter-momentum
title: Impulsul
schoolYear: 9
syllabusVariants: [mechanics]

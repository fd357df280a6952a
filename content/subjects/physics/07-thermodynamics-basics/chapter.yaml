id: phys-chapter-thermodynamics-basics
title: Noțiuni termodinamice de bază
schoolYear: 10
syllabusVariants: [thermodynamics]

id: phys-chapter-gas-processes
title: Transformările gazului ideal
schoolYear: 10
syllabusVariants: [thermodynamics]

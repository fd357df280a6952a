id: phys-chapter-heat-engines
title: Motoare termice
schoolYear: 10
syllabusVariants: [thermodynamics]

id: phys-chapter-circuit-networks
title: Rețele electrice
schoolYear: 10
syllabusVariants: [direct-current]

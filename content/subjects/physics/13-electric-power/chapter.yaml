id: phys-chapter-electric-power
title: Energia și puterea electrică
schoolYear: 10
syllabusVariants: [direct-current]

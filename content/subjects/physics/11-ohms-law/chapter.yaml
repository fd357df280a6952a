id: phys-chapter-ohms-law
title: Curentul electric și legea lui Ohm
schoolYear: 10
syllabusVariants: [direct-current]

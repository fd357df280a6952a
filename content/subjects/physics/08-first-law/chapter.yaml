id: phys-chapter-first-law
title: Principiul I al termodinamicii
schoolYear: 10
syllabusVariants: [thermodynamics]

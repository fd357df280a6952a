id: phys-chapter-lenses
title: Lentile subțiri
schoolYear: 9
syllabusVariants: [optics]

id: phys-chapter-reflection-refraction
title: Reflexia și refracția luminii
schoolYear: 9
syllabusVariants: [optics]

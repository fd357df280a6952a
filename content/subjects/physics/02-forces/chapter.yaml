id: phys-chapter-forces
title: Principiile mecanicii și tipuri de forțe
schoolYear: 9
syllabusVariants: [mechanics]

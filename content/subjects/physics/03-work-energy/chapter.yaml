id: phys-chapter-work-energy
title: Lucrul mecanic și energia
schoolYear: 9
syllabusVariants: [mechanics]

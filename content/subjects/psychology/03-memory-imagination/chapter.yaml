id: psy-chapter-memory-imagination
title: Memoria și imaginația
schoolYear: 10
syllabusVariants: []

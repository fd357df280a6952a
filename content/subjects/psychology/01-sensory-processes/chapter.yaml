id: psy-chapter-sensory-processes
title: Procese cognitive senzoriale
schoolYear: 10
syllabusVariants: []

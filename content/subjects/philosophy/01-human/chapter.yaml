id: philo-chapter-human
title: Omul
schoolYear: 12
syllabusVariants: []

id: philo-chapter-morality
title: Morala
schoolYear: 12
syllabusVariants: []

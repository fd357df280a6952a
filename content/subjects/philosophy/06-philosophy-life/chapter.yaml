id: philo-chapter-philosophy-life
title: Filosofia
schoolYear: 12
syllabusVariants: []

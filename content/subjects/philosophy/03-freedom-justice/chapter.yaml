id: philo-chapter-freedom-justice
title: Libertate și dreptate
schoolYear: 12
syllabusVariants: []

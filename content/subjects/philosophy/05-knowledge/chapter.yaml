id: philo-chapter-knowledge
title: Cunoașterea
schoolYear: 12
syllabusVariants: []

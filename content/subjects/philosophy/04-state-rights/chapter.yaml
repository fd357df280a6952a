id: philo-chapter-state-rights
title: Statul și drepturile omului
schoolYear: 12
syllabusVariants: []

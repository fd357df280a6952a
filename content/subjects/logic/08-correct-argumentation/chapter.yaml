id: logic-chapter-correct-argumentation
title: Argumentarea corectă și erorile ei
schoolYear: 9
syllabusVariants: []

id: logic-chapter-proof-induction
title: Demonstrația și inducția
schoolYear: 9
syllabusVariants: []

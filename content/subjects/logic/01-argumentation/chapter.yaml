id: logic-chapter-argumentation
title: Argumentarea
schoolYear: 9
syllabusVariants: []

id: logic-chapter-definition-classification
title: Definirea și clasificarea
schoolYear: 9
syllabusVariants: []

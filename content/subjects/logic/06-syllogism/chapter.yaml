id: logic-chapter-syllogism
title: Silogismul și diagramele Venn
schoolYear: 9
syllabusVariants: []

id: logic-chapter-terms
title: Termenii și raporturile dintre ei
schoolYear: 9
syllabusVariants: []

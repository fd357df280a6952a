id: logic-chapter-immediate-inferences
title: Raționamente. Conversiunea și obversiunea
schoolYear: 9
syllabusVariants: []

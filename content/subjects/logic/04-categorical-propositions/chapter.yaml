id: logic-chapter-categorical-propositions
title: Propoziții categorice și pătratul logic
schoolYear: 9
syllabusVariants: []

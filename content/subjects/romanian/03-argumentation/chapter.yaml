id: ro-chapter-argumentation
title: Textul argumentativ
schoolYear: 9
syllabusVariants: []

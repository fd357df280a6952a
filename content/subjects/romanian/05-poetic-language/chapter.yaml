id: ro-chapter-poetic-language
title: Limbajul poetic
schoolYear: 10
syllabusVariants: []

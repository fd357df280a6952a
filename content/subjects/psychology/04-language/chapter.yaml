id: psy-chapter-language
title: Limbajul
schoolYear: 10
syllabusVariants: []

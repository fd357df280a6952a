id: ro-chapter-romanticism
title: Romantismul
schoolYear: 11
syllabusVariants: []

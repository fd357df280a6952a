id: ro-chapter-novel
title: Romanul
schoolYear: 12
syllabusVariants: []

id: soc-chapter-socialization
title: Socializarea
schoolYear: 11
syllabusVariants: []

id: psy-chapter-thinking
title: Gândirea
schoolYear: 10
syllabusVariants: []

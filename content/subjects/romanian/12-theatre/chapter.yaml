id: ro-chapter-theatre
title: Comedia și drama
schoolYear: 11
syllabusVariants: []

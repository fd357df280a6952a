id: ro-chapter-essay
title: Eseul de la Subiectul al III-lea
schoolYear: 10
syllabusVariants: []

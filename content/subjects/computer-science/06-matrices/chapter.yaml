id: cs-chapter-matrices
title: Tablouri bidimensionale
schoolYear: 10
syllabusVariants: []

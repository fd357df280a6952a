id: math-chapter-linear-systems
title: Sisteme de ecuații liniare
schoolYear: 11
syllabusVariants: []

id: geo-chapter-space-political-map
title: Spațiul european și harta politică
schoolYear: 12
syllabusVariants: []

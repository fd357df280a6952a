id: geo-chapter-economy
title: Economia și transporturile
schoolYear: 12
syllabusVariants: []

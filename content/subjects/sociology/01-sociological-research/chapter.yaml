id: soc-chapter-sociological-research
title: Cunoașterea și cercetarea sociologică
schoolYear: 11
syllabusVariants: []

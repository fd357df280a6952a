id: geo-chapter-neighbours
title: Țările vecine României
schoolYear: 12
syllabusVariants: []

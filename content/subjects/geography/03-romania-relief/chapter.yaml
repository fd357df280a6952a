id: geo-chapter-romania-relief
title: Relieful României
schoolYear: 12
syllabusVariants: []

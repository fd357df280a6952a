id: psy-chapter-aptitudes-intelligence
title: Aptitudinile și inteligența
schoolYear: 10
syllabusVariants: []

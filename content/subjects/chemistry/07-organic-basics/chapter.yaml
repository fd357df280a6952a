id: chem-chapter-organic-basics
title: Introducere în chimia organică
schoolYear: 10
syllabusVariants:
- organic

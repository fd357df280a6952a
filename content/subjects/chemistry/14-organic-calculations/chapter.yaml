id: chem-chapter-organic-calculations
title: Calcule și utilizări ale compușilor organici
schoolYear: 11
syllabusVariants:
- organic

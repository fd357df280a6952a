id: chem-chapter-proteins-saccharides
title: Aminoacizi, proteine și zaharide
schoolYear: 11
syllabusVariants:
- organic

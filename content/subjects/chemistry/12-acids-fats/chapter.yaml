id: chem-chapter-acids-fats
title: Acizi carboxilici, grăsimi și săpunuri
schoolYear: 10
syllabusVariants:
- organic

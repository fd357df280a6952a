id: chem-chapter-redox
title: Reacții redox și aplicațiile lor
schoolYear: 9
syllabusVariants:
- inorganic

id: chem-chapter-thermochemistry-kinetics
title: Termochimie și cinetică chimică
schoolYear: 12
syllabusVariants:
- inorganic

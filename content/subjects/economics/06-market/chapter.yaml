id: econ-chapter-market
title: Piața, prețul și concurența
schoolYear: 11
syllabusVariants: []

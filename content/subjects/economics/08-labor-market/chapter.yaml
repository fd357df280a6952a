id: econ-chapter-labor-market
title: Piața muncii
schoolYear: 11
syllabusVariants: []

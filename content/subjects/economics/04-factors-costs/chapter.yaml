id: econ-chapter-factors-costs
title: Factorii de producție și costurile
schoolYear: 11
syllabusVariants: []

id: econ-chapter-demand
title: Cererea
schoolYear: 11
syllabusVariants: []

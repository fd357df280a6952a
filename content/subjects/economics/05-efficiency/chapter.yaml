id: econ-chapter-efficiency
title: Productivitate, profit și eficiență
schoolYear: 11
syllabusVariants: []

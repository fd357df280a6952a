id: econ-chapter-producer
title: Producătorul și oferta
schoolYear: 11
syllabusVariants: []

id: econ-chapter-consumer
title: Consumatorul și alegerea rațională
schoolYear: 11
syllabusVariants: []

id: psy-chapter-affectivity
title: Afectivitatea
schoolYear: 10
syllabusVariants: []

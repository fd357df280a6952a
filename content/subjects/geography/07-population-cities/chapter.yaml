id: geo-chapter-population-cities
title: Populația și orașele
schoolYear: 12
syllabusVariants: []

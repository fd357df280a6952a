id: geo-chapter-states
title: Opt state europene
schoolYear: 12
syllabusVariants: []

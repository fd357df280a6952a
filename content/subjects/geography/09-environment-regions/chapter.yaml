id: geo-chapter-environment-regions
title: Mediu, peisaje și regiuni geografice
schoolYear: 12
syllabusVariants: []

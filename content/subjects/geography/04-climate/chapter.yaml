id: geo-chapter-climate
title: Clima
schoolYear: 12
syllabusVariants: []

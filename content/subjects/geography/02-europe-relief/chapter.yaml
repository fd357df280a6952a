id: geo-chapter-europe-relief
title: Relieful Europei
schoolYear: 12
syllabusVariants: []

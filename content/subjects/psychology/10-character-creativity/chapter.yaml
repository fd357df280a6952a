id: psy-chapter-character-creativity
title: Caracterul și creativitatea
schoolYear: 10
syllabusVariants: []

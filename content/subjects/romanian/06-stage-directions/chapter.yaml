id: ro-chapter-stage-directions
title: Notațiile autorului
schoolYear: 10
syllabusVariants: []

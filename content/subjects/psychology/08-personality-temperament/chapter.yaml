id: psy-chapter-personality-temperament
title: Personalitatea și temperamentul
schoolYear: 10
syllabusVariants: []

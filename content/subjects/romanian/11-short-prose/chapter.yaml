id: ro-chapter-short-prose
title: Basmul cult și nuvela
schoolYear: 11
syllabusVariants: []

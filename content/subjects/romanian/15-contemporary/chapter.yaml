id: ro-chapter-contemporary
title: Literatura contemporană
schoolYear: 12
syllabusVariants: []

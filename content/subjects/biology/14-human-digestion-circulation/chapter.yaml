id: bio-chapter-human-digestion-circulation
title: Digestia și circulația
schoolYear: 11
syllabusVariants: [anatomy]

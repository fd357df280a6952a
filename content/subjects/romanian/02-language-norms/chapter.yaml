id: ro-chapter-language-norms
title: Normele limbii literare
schoolYear: 9
syllabusVariants: []

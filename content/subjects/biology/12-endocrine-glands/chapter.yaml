id: bio-chapter-endocrine-glands
title: Glandele endocrine
schoolYear: 11
syllabusVariants: [anatomy]

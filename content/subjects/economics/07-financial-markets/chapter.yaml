id: econ-chapter-financial-markets
title: Piața monetară și piața capitalurilor
schoolYear: 11
syllabusVariants: []

id: cs-chapter-language
title: Elementele limbajului C++
schoolYear: 9
syllabusVariants: []

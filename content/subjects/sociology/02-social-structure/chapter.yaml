id: soc-chapter-social-structure
title: Structura socială
schoolYear: 11
syllabusVariants: []

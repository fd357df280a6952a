id: hist-chapter-greater-romania
title: România Mare
schoolYear: 12
syllabusVariants: []

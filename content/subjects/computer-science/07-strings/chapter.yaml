id: cs-chapter-strings
title: Șiruri de caractere
schoolYear: 10
syllabusVariants: [mate-info]

id: cs-chapter-digits-divisibility
title: Cifre, divizibilitate și șiruri recurente
schoolYear: 9
syllabusVariants: []

id: cs-chapter-digits-divisibility
title: Cifre și divizibilitate
schoolYear: 9
syllabusVariants: []

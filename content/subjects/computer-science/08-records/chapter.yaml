id: cs-chapter-records
title: Înregistrări
schoolYear: 10
syllabusVariants: [mate-info]

id: hist-chapter-constitutions
title: Constituțiile României
schoolYear: 12
syllabusVariants: []

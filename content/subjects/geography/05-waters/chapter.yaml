id: geo-chapter-waters
title: Apele Europei și ale României
schoolYear: 12
syllabusVariants: []

id: geo-chapter-european-union-world
title: Uniunea Europeană, România și lumea
schoolYear: 12
syllabusVariants: []

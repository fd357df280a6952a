id: ro-chapter-early-culture
title: Începuturile culturii române
schoolYear: 11
syllabusVariants: []

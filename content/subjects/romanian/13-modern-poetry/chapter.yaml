id: ro-chapter-modern-poetry
title: Simbolism, modernism, tradiționalism
schoolYear: 12
syllabusVariants: []

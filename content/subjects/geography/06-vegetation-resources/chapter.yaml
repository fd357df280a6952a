id: geo-chapter-vegetation-resources
title: Vegetație, faună, soluri și resurse
schoolYear: 12
syllabusVariants: []

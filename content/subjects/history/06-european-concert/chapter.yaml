id: hist-chapter-european-concert
title: România și concertul european
schoolYear: 12
syllabusVariants: []

id: hist-chapter-medieval-state
title: Autonomii locale și instituții centrale
schoolYear: 12
syllabusVariants: []

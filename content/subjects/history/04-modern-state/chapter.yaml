id: hist-chapter-modern-state
title: Statul român modern
schoolYear: 12
syllabusVariants: []

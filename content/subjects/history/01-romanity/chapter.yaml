id: hist-chapter-romanity
title: Romanitatea românilor
schoolYear: 12
syllabusVariants: []

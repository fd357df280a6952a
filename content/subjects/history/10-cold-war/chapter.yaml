id: hist-chapter-cold-war
title: România în Războiul Rece
schoolYear: 12
syllabusVariants: []

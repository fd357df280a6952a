id: hist-chapter-postwar-romania
title: De la comunism la democrație
schoolYear: 12
syllabusVariants: []

id: hist-chapter-medieval-diplomacy
title: Diplomație și conflict în Evul Mediu
schoolYear: 12
syllabusVariants: []

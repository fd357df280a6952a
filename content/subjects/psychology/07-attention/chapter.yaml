id: psy-chapter-attention
title: Atenția
schoolYear: 10
syllabusVariants: []

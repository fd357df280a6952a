id: ro-chapter-reading
title: Textul la prima vedere
schoolYear: 9
syllabusVariants: []

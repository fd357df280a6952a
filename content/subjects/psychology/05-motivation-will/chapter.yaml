id: psy-chapter-motivation-will
title: Motivația și voința
schoolYear: 10
syllabusVariants: []

id: hist-chapter-democracy-totalitarianism
title: Democrație și totalitarism în secolul XX
schoolYear: 12
syllabusVariants: []

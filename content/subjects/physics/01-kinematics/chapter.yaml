id: phys-chapter-kinematics
title: Mișcare și repaus
schoolYear: 9
syllabusVariants: [mechanics]

id: phys-chapter-waves-photons
title: Interferența și efectul fotoelectric
schoolYear: 9
syllabusVariants: [optics]

id: phys-chapter-waves-photons
title: Interferența și efectul fotoelectric
schoolYear: 11
syllabusVariants: [optics]

id: soc-chapter-church-state-organizations
title: Biserica, statul, partidele și ONG-urile
schoolYear: 11
syllabusVariants: []

id: work-moara-cu-noroc
title: Moara cu noroc
author: Ioan Slavici
year: '1881'
genre: prose
movement: realism
species: nuvelă psihologică
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/Moara_cu_noroc' }

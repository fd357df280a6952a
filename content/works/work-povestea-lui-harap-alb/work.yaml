id: work-povestea-lui-harap-alb
title: Povestea lui Harap-Alb
author: Ion Creangă
year: '1877'
genre: prose
movement: realism
species: basm cult
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/Povestea_lui_Harap-Alb' }

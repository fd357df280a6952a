id: work-o-scrisoare-pierduta
title: O scrisoare pierdută
author: I. L. Caragiale
year: '1884'
genre: drama
movement: realism
species: comedie de moravuri
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/O_scrisoare_pierdută' }

id: work-ion
title: Ion
author: Liviu Rebreanu
year: '1920'
genre: prose
movement: realism
species: roman realist obiectiv
isPublicDomain: true
fullTextLinks:
  - { label: Glasul pământului, url: 'https://ro.wikisource.org/wiki/Ion_(Rebreanu)/1._Glasul_pământului' }
  - { label: Glasul iubirii, url: 'https://ro.wikisource.org/wiki/Ion_(Rebreanu)/2._Glasul_iubirii' }

id: work-floare-albastra
title: Floare albastră
author: Mihai Eminescu
year: '1873'
genre: poetry
movement: romanticism
species: idilă cu accente de elegie
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/Floare_albastră' }

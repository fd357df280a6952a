id: work-in-contra-directiei-de-astazi
title: În contra direcției de astăzi în cultura română
author: Titu Maiorescu
year: '1868'
genre: criticism
movement: junimism
species: studiu critic
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/În_contra_direcției_de_astăzi_în_cultura_română' }

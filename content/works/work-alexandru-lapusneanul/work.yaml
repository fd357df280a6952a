id: work-alexandru-lapusneanul
title: Alexandru Lăpușneanul
author: Costache Negruzzi
year: '1840'
genre: prose
movement: romanticism
species: nuvelă istorică
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/Alexandru_Lăpușneanul' }

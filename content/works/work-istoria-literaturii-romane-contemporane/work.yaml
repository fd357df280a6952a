id: work-istoria-literaturii-romane-contemporane
title: Istoria literaturii române contemporane
author: E. Lovinescu
year: '1926–1929'
genre: criticism
movement: modernism
species: istorie și critică literară
isPublicDomain: true
fullTextLinks:
  - { label: Evoluția ideologiei literare, url: 'https://ro.wikisource.org/wiki/Istoria_literaturii_române_contemporane/Evoluția_ideologiei_literare' }

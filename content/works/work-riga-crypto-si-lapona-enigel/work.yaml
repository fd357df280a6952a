id: work-riga-crypto-si-lapona-enigel
title: Riga Crypto și lapona Enigel
author: Ion Barbu
year: '1924'
genre: poetry
movement: modernism
species: baladă cultă alegorică
isPublicDomain: false
fullTextLinks: []

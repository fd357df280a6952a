id: work-enigma-otiliei
title: Enigma Otiliei
author: G. Călinescu
year: '1938'
genre: prose
movement: realism
species: roman balzacian
isPublicDomain: false
fullTextLinks: []

id: work-plumb
title: Plumb
author: George Bacovia
year: '1916'
genre: poetry
movement: symbolism
species: elegie
isPublicDomain: false
fullTextLinks: []

id: work-morometii
title: Moromeții
author: Marin Preda
year: '1955, 1967'
genre: prose
movement: realism
species: roman realist postbelic
isPublicDomain: false
fullTextLinks: []

id: work-baltagul
title: Baltagul
author: Mihail Sadoveanu
year: '1930'
genre: prose
movement: realism
species: roman realist-mitic
isPublicDomain: false
fullTextLinks: []

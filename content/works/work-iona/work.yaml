id: work-iona
title: Iona
author: Marin Sorescu
year: '1968'
genre: drama
movement: neomodernism
species: parabolă dramatică
isPublicDomain: false
fullTextLinks: []

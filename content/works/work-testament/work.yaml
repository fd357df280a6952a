id: work-testament
title: Testament
author: Tudor Arghezi
year: '1927'
genre: poetry
movement: modernism
species: artă poetică
isPublicDomain: false
fullTextLinks: []

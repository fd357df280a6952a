id: work-flori-de-mucigai
title: Flori de mucigai
author: Tudor Arghezi
year: '1931'
genre: poetry
movement: modernism
species: artă poetică
isPublicDomain: false
fullTextLinks: []

id: work-eu-nu-strivesc-corola-de-minuni-a-lumii
title: Eu nu strivesc corola de minuni a lumii
author: Lucian Blaga
year: '1919'
genre: poetry
movement: modernism
species: artă poetică
isPublicDomain: false
fullTextLinks: []

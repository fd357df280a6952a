id: work-luceafarul
title: Luceafărul
author: Mihai Eminescu
year: '1883'
genre: poetry
movement: romanticism
species: poem filosofic
isPublicDomain: true
fullTextLinks:
  - { label: Textul integral, url: 'https://ro.wikisource.org/wiki/Luceafărul_(Eminescu)' }

id: work-aci-sosi-pe-vremuri
title: Aci sosi pe vremuri
author: Ion Pillat
year: '1923'
genre: poetry
movement: traditionalism
species: meditație elegiacă
isPublicDomain: true
fullTextLinks: []

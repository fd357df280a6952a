id: work-leoaica-tanara-iubirea
title: Leoaică tânără, iubirea
author: Nichita Stănescu
year: '1964'
genre: poetry
movement: neomodernism
species: poezie de dragoste
isPublicDomain: false
fullTextLinks: []

id: work-ultima-noapte-de-dragoste
title: Ultima noapte de dragoste, întâia noapte de război
author: Camil Petrescu
year: '1930'
genre: prose
movement: modernism
species: roman subiectiv
isPublicDomain: false
fullTextLinks: []

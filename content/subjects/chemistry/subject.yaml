id: chemistry
isBundled: true

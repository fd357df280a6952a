id: romanian
isBundled: true

id: sociology
isBundled: true

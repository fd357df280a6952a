id: mathematics
isBundled: true

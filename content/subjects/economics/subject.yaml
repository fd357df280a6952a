id: economics
isBundled: false

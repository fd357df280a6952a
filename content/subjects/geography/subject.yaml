id: geography
isBundled: true

id: history
isBundled: true

id: physics
isBundled: true

id: psychology
isBundled: true

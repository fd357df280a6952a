id: philosophy
isBundled: false

id: biology
isBundled: true

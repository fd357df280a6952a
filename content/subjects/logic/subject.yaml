id: logic
isBundled: true

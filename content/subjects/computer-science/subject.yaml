id: computer-science
isBundled: true

export const pastPapers = {
  title: 'Subiecte din anii trecuți',
  subtitle: 'Subiectele și baremele ministerului',
  yearPicker: 'Anul',
  sessions: {
    summer: 'Sesiunea iunie–iulie',
    august: 'Sesiunea din august',
    special: 'Sesiunea specială',
    simulation: 'Simularea națională',
    model: 'Modele de subiecte',
  },
  archive: 'Arhivă ZIP, cu bareme · proba {{examPart}}',
  inferredArchive: 'Arhivă ZIP, proba {{examPart}} · verifică sesiunea în fișiere',
  publisherPage: 'Pagina ministerului',
  publisherPageHint: 'Dacă o arhivă nu se deschide',
  modelPageHint: 'Modelele și baremele tuturor probelor scrise',
  disclaimerTitle: 'Aplicație neoficială',
  disclaimer:
    'Linkurile se deschid în browser, pe site-ul Ministerului Educației, care le poate muta. Exercițiile și simulările din aplicație sunt ale noastre, nu subiecte oficiale.',
};

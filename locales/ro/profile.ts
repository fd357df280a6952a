export const profile = {
  title: 'Profil',
  studySection: 'Învățare',
  subjects: 'Materiile mele',
  newCardsPerDay: 'Carduri noi pe zi',
  appSection: 'Aplicație',
  theme: 'Temă',
  themes: { system: 'Automată', light: 'Deschisă', dark: 'Închisă' },
  language: 'Limbă',
  languageHint: 'Lecțiile și exercițiile rămân în română.',
  about: {
    title: 'Despre aplicație',
    subtitle: 'Aplicație neoficială · surse · versiune',
    version: 'Versiunea {{version}}',
    unofficial: {
      title: 'Aplicație neoficială',
      body: 'Spor la Bac nu este realizată, aprobată sau susținută de Ministerul Educației. Exercițiile sunt ale noastre, nu subiecte oficiale. Verifică programa și calendarul la școală sau pe edu.ro.',
    },
    content: {
      title: 'Cum a fost făcut conținutul',
      body: 'Lecțiile, exercițiile și cardurile au fost scrise de un model de inteligență artificială, după programele de examen. Nu au fost revizuite de profesori, așa că pot conține greșeli. Când ceva nu se potrivește cu manualul, întreabă un profesor.',
    },
    credits: {
      title: 'Surse și mulțumiri',
      body: 'Structura probelor și punctajele urmează modelele publicate de Ministerul Educației.\n\nFonturi: Poppins (Indian Type Foundry) și JetBrains Mono, cu licența SIL OFL. Pictograme: Lucide. Formule: MathJax.',
    },
  },
};

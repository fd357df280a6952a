export const subscription = {
  title: 'Abonament',
  planName: 'Spor la Bac Premium',
  activeTitle: 'Premium este activ',
  period: 'pe lună',
  monthlyPlan: 'Abonament lunar. Anulezi oricând.',
  statuses: {
    free: 'Corectări pe barem și un tutore',
    expired: 'Abonamentul a expirat',
    renewalUnknown: 'Reînnoirea nu este confirmată încă',
    renews: 'Se reînnoiește pe {{date}}',
    ends: 'Valabil până pe {{date}}',
  },
  benefits: {
    correction: {
      title: 'Corectări nelimitate',
      description: 'Puncte pe fiecare cerință din barem',
    },
    handwriting: { title: 'Lucrări scrise de mână', description: 'Faci o poză, noi o transcriem' },
    tutor: {
      title: 'Un tutore care îți explică',
      description: 'Afli unde și de ce ai pierdut puncte',
    },
    generation: {
      title: 'Carduri din notițele tale',
      description: 'Lipești textul și alegi ce păstrezi',
    },
  },
  purchase: 'Abonează-te',
  loadingPrice: 'Aflăm prețul…',
  renewalTerms:
    'Se reînnoiește automat cu {{priceText}} pe lună. Anulezi oricând din {{storeName}}.',
  restore: 'Restaurează abonamentul',
  alreadyPurchased: 'Am deja Premium',
  activate: 'Activează acum',
  retry: 'Încearcă din nou',
  manage: 'Gestionează în {{storeName}}',
  terms: 'Termeni de utilizare',
  privacy: 'Confidențialitate',
  success: {
    title: 'Ai Premium. Spor la scris!',
    message:
      'Corectările, tutorele, transcrierea și cardurile din notițe te așteaptă pe orice dispozitiv.',
    action: 'Continuă cu Premium',
  },
  notices: {
    cancelled: {
      title: 'Ai renunțat la plată',
      message: 'Nu ai plătit nimic. Te poți abona oricând.',
    },
    failed: {
      title: 'Nu a mers de data asta',
      message: 'Încearcă din nou. Dacă se repetă, verifică metoda de plată din contul magazinului.',
    },
    offline: {
      title: 'Disponibil online',
      message: 'Ai nevoie de internet pentru abonament. Lecțiile și cardurile merg și fără.',
    },
    pending: {
      title: 'Plata așteaptă aprobarea',
      message:
        'Premium se activează după ce un părinte sau banca aprobă plata. Până atunci, poți învăța mai departe.',
    },
    unverified: {
      title: 'Plata ta este în siguranță',
      message:
        'Nu am putut activa încă Premium. Reîncercăm automat când ai internet, fără să plătești din nou.',
    },
    otherAccount: {
      title: 'Abonamentul este al altui cont',
      message: 'Intră în contul Spor la Bac din care a fost cumpărat ca să îl folosești.',
    },
    noSubscription: {
      title: 'Nu am găsit un abonament activ',
      message: 'Verifică dacă folosești contul cu care l-ai cumpărat, aici și în magazin.',
    },
    storeUnavailable: {
      title: 'Magazinul nu răspunde',
      message:
        'Nu am putut afla prețul. Verifică dacă ai intrat în contul magazinului și încearcă din nou.',
    },
    expired: {
      title: 'Abonamentul tău a expirat',
      message: 'Corectările de până acum rămân ale tale. Pentru altele noi, abonează-te din nou.',
    },
    renewalUnknown: {
      title: 'Verificăm reînnoirea',
      message:
        'Dacă abonamentul s-a reînnoit, Premium revine când ajungem la magazin. Nu plătești de două ori.',
    },
    noStore: {
      title: 'Te abonezi de pe telefon',
      message:
        'Cumpără Premium în aplicația Spor la Bac din App Store sau Google Play. Cu același cont, îl ai și aici.',
    },
  },
  questions: {
    free: {
      question: 'Ce rămâne gratuit?',
      answer: 'Lecțiile, grilele, cardurile și simulările. Fără reclame, cu sau fără Premium.',
    },
    renewal: {
      question: 'Cum anulez?',
      answer:
        'Din magazinul de aplicații, cu cel puțin 24 de ore înainte de reînnoire. Ai Premium până la sfârșitul lunii plătite, iar corectările primite le poți citi și după.',
    },
    grading: {
      question: 'Cine îmi corectează lucrarea?',
      answer:
        'Un model de inteligență artificială, după baremul exercițiului. Poate greși, așa că punctajul este orientativ.',
    },
    devices: {
      question: 'Merge pe mai multe dispozitive?',
      answer: 'Da. Premium ține de contul tău și îl ai pe telefon, pe tabletă și pe web.',
    },
  },
};

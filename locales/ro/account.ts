export const account = {
  signIn: 'Intră în cont',
  haveAccount: 'Am deja cont',
  guest: {
    title: 'Înveți fără cont',
    subtitle: 'Progresul e doar pe acest dispozitiv',
    message:
      'Cu un cont gratuit înveți pe telefon, pe tabletă și pe web. Nu pierzi nimic din ce ai lucrat.',
    action: 'Intră în cont sau fă-ți unul',
  },
  signedIn: { title: 'Contul tău' },
  expired: 'Conectarea a expirat. Datele tale sunt păstrate.',
  switching: 'Îți pregătim aplicația…',
  changes: {
    signedIn: 'Ai intrat în cont.',
    signedOut: 'Ai ieșit din cont.',
    deleted: 'Contul tău a fost șters.',
  },
  signInStatuses: {
    opening: { title: 'Continuă în browser', message: 'Îți deschidem pagina sigură de conectare.' },
    completing: { title: 'Te conectăm…', message: 'Tot ce ai lucrat până acum rămâne al tău.' },
    cancelled: {
      title: 'Nu ai intrat în cont',
      message: 'Ai închis pagina de conectare. Poți învăța mai departe sau poți încerca din nou.',
    },
    refused: {
      title: 'Conectarea a fost refuzată',
      message: 'Linkul de conectare a expirat sau a fost deja folosit. Progresul tău e neatins.',
    },
    unreachable: {
      title: 'Nu ne putem conecta',
      message: 'Ai nevoie de internet ca să intri în cont. Până atunci, poți învăța mai departe.',
    },
    failed: {
      title: 'Conectarea nu a reușit',
      message: 'Ceva nu a mers, dar progresul tău e neatins.',
    },
  },
  pleaseWait: 'O clipă',
  notNow: 'Nu acum',
  retry: 'Reîncearcă',
  firstSync: {
    title: 'Îți aducem progresul…',
    message: 'Materiile, cardurile și răspunsurile tale sunt pe drum.',
    failed:
      'Nu am putut aduce încă progresul. Poți alege materii acum: cele din cont se adaugă la ele.',
    empty: 'Contul nu are încă materii. Alege-le mai jos.',
  },
  dataSection: 'Datele tale',
  export: {
    title: 'Exportă datele',
    subtitle: 'Tot ce ai lucrat, într-un fișier JSON',
    incomplete: 'Serverul nu a răspuns, așa că fișierul are doar datele de pe acest dispozitiv.',
    failed: 'Nu am putut exporta datele. Încearcă din nou.',
  },
  signOut: {
    title: 'Ieși din cont',
    subtitle: 'Ce e sincronizat rămâne în cont',
    question: 'Ieși din cont?',
    message: 'Datele contului se șterg de pe acest dispozitiv. Le regăsești când intri din nou.',
    confirm: 'Ieși',
    pendingQuestion: 'Ai modificări netrimise',
    pendingMessage_one:
      'O modificare nu a ajuns încă în cont și se pierde dacă ieși acum. Ca să o păstrezi, sincronizează mai întâi.',
    pendingMessage_few:
      '{{count}} modificări nu au ajuns încă în cont și se pierd dacă ieși acum. Ca să le păstrezi, sincronizează mai întâi.',
    pendingMessage_other:
      '{{count}} de modificări nu au ajuns încă în cont și se pierd dacă ieși acum. Ca să le păstrezi, sincronizează mai întâi.',
    deviceOnlyMessage: 'Dacă ieși, pierzi ce e doar pe acest dispozitiv: {{workList}}.',
    deviceOnlyKinds: {
      correctionPhotos: 'fotografiile netrimise la corectare',
      tutorQuestions: 'întrebările netrimise tutorelui',
      generationNotes: 'textul pregătit pentru carduri',
      generatedCards: 'cardurile generate și nesalvate',
      competitionAnswers: 'răspunsurile netrimise la concurs',
    },
    pendingConfirm: 'Ieși oricum',
    failed: 'Nu am putut ieși din cont. Încearcă din nou.',
  },
  deletion: {
    title: 'Șterge contul',
    subtitle: 'Definitiv, cu toate datele din el',
    heading: 'Ștergerea este definitivă',
    message: 'Nu vei mai putea recupera contul {{email}}.',
    data: {
      title: 'Se șterge tot ce ai în cont',
      body: 'Progresul, notițele, cardurile, simulările, corectările, fotografiile și locul din clasament.',
    },
    timing: {
      title: 'De pe acest dispozitiv, imediat',
      body: 'De pe server, de obicei pe loc, dar în cel mult 30 de zile.',
    },
    subscription: {
      title: 'Abonamentul nu se oprește singur',
      body: 'Dacă ai Premium, anulează-l din App Store sau Google Play.',
    },
    guestMessage: 'Ca să ștergi un cont, intră mai întâi în el.',
    action: 'Șterge contul meu',
    question: 'Ștergi contul definitiv?',
    warning:
      'Nu îl vei mai putea recupera. Dacă ai Premium, anulează-l separat din App Store sau Google Play.',
    confirm: 'Da, șterge',
    failureTitle: 'Ștergerea nu a fost confirmată',
    offline: 'Ai nevoie de internet ca să ștergi contul. Conectează-te și încearcă din nou.',
    failed: 'Ceva nu a mers. Încearcă din nou în câteva minute.',
  },
  privacy: {
    title: 'Confidențialitate',
    subtitle: 'Ce păstrăm, unde și cât timp',
    heading: 'Datele tale sunt ale tale',
    summary:
      'Le folosim doar ca să înveți. Nu le vindem, nu afișăm reclame și nu te urmărim în alte aplicații.',
    device: {
      title: 'Fără cont',
      body: 'Materiile, setările, răspunsurile, notițele și cardurile rămân pe dispozitivul tău. Când deschizi conținut online, serverul îți vede adresa IP, ca orice site.',
    },
    account: {
      title: 'Cu un cont',
      body: 'Păstrăm adresa ta de e-mail și o copie a progresului în Google Firebase, ca să le ai pe orice dispozitiv. Parola o primește doar serviciul de conectare al Google, care poate prelucra date și în afara Uniunii Europene. Alți elevi nu îți pot citi datele.',
    },
    simulations: {
      title: 'Simulări',
      body: 'Păstrăm răspunsurile, orele de început și de predare, autoevaluarea și punctajele.',
    },
    premium: {
      title: 'Premium',
      body: 'Textele, fotografiile, notițele și întrebările pe care le trimiți sunt prelucrate de un model de inteligență artificială. Păstrăm fotografiile, transcrierile, corectările, discuțiile cu tutorele și numărul de corectări pe lună.\n\nDe la App Store sau Google Play aflăm codul achiziției și când expiră abonamentul. Nu îți vedem cardul bancar.',
    },
    competition: {
      title: 'Concursul săptămânal',
      body: 'Păstrăm răspunsurile tale. Elevii conectați văd porecla pe care o alegi, punctajul și ora trimiterii, niciodată adresa de e-mail.',
    },
    reports: {
      title: 'Greșeli semnalate',
      body: 'Cu un cont, păstrăm ce ai semnalat, mesajul tău și ora trimiterii, până îți ștergi contul. Echipa de conținut le citește fără adresa ta de e-mail. Fără cont, aplicația nu păstrează semnalarea.',
    },
    reminders: {
      title: 'Mementouri și rapoarte de eroare',
      body: 'Mementourile sunt programate pe dispozitiv. Când apare o eroare, trimitem prin Sentry tipul ei, versiunea aplicației și a sistemului și modelul dispozitivului, fără nimic din ce ai scris.',
    },
    control: {
      title: 'Tu decizi',
      body: 'Păstrăm datele cât timp ai cont. Din Profil le poți exporta sau poți șterge contul. Atunci dispar imediat de pe dispozitiv și în cel mult 30 de zile de pe server.',
    },
  },
};

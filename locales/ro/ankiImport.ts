export const ankiImport = {
  title: 'Importă din Anki',
  intro: {
    title: 'Adu-ți cardurile din Anki',
    message: 'Exportă pachetul din Anki ca fișier .apkg sau .colpkg, apoi alege-l aici.',
    includedTitle: 'Păstrăm textul și formulele',
    includedMessage: 'Primele două câmpuri ale fiecărei notițe devin un card.',
    excludedTitle: 'Fără imagini și sunete',
    excludedMessage: 'Nici istoricul repetărilor nu se importă.',
  },
  pickFile: 'Alege fișierul',
  pickAnotherFile: 'Alege alt fișier',
  reading: 'Citim pachetul…',
  saving: 'Salvăm cardurile…',
  failures: {
    unreadable: {
      title: 'Nu am putut citi acest pachet.',
      message: 'Descarcă-l sau exportă-l din nou din Anki, ca fișier .apkg sau .colpkg.',
    },
    fileBytes: {
      title: 'Fișierul este prea mare',
      message: 'Limita este de {{fileMegabytes}} MB. Exportă pachetul fără fișierele media.',
    },
    collectionBytes: {
      title: 'Colecția este prea mare',
      message: 'Dezarhivată, depășește {{collectionMegabytes}} MB. Exportă pachetele pe rând.',
    },
    noteCount: {
      title: 'Pachetul are prea multe notițe',
      message: 'Limita este de {{noteCount, number}} de notițe. Exportă-l în părți mai mici.',
    },
  },
  noCards: {
    title: 'Pachetul nu are notițe de importat',
    message: 'Fișierul este în regulă, dar nu are nicio notiță cu text pe ambele fețe.',
  },
  preview: {
    title: 'Gata de import',
    firstCards: 'Primele carduri',
    save: 'Importă {{cards}}',
  },
  skippedNotes_one: 'O notiță omisă',
  skippedNotes_few: '{{count, number}} notițe omise',
  skippedNotes_other: '{{count, number}} de notițe omise',
  skipReasons: {
    emptySide: 'Fără text pe una dintre fețe: {{noteCount, number}}',
    imageOcclusion: 'Cu zone ascunse pe o imagine: {{noteCount, number}}',
    tooLong: 'Cu peste {{maxLength, number}} de caractere pe o față: {{noteCount, number}}',
  },
  saveFailure: {
    title: 'Nu am putut salva pachetul',
    message: 'Nu am importat nimic. Eliberează spațiu pe dispozitiv și încearcă din nou.',
  },
  imported: 'Am importat {{cards}}',
};

export const revision = {
  title: 'Recapitulare',
  subtitle: 'Verifică ce ai reținut',
  stats: { exercises: 'Exerciții', solved: 'Corecte', cards: 'Carduri' },
  exercises: {
    title: 'Set mixt: {{exercises}}',
    subjectHint: 'Mai ales din capitolele la care greșești',
    chapterHint: 'Cele pe care le-ai greșit apar mai des',
    start: 'Începe setul',
  },
  cards: {
    title: 'Toate cardurile',
    hint: 'Repetările programate nu se schimbă',
    start: 'Parcurge cardurile',
  },
  summary: {
    title: 'Recapitulare încheiată!',
    message: 'Repetările programate au rămas neschimbate.',
    recalled: 'Știute din prima',
    repeated: 'Reluate',
  },
  empty: {
    title: 'Niciun card de revăzut',
    message: 'Deocamdată nu ai nimic de recapitulat aici.',
    action: 'Am înțeles',
  },
};

export const cardGeneration = {
  title: 'Carduri din notițe',
  packTitle: 'Din notițele mele',
  generate: 'Generează carduri',
  generating: 'Îți citim notițele. Poate dura un minut sau două.',
  failure: 'Cardurile nu au fost generate',
  intro: {
    badge: 'Premium',
    title: 'Notițele tale, gata de repetat',
    message: 'Îți propunem întrebări și răspunsuri, iar tu alegi ce păstrezi.',
  },
  notes: {
    label: 'Notițele tale',
    placeholder: 'Lipește sau scrie aici ce ai de învățat',
    reset: 'Înlocuiește cu notițele lecției',
    counter: '{{characterCount, number}} din {{maxLength, number}} de caractere',
    tooLong:
      'Textul este prea lung: {{characterCount, number}} din {{maxLength, number}} de caractere. Trimite-l pe bucăți.',
  },
  noCards: {
    title: 'Nu am găsit idei pentru carduri',
    message: 'Adaugă definiții, date sau formule și încearcă din nou.',
  },
  drafts: {
    intro:
      'Cardurile sunt generate automat și pot avea greșeli. Citește-le înainte să le păstrezi.',
    accept: 'Păstrează {{cards}}',
    incomplete: 'Completează ambele fețe ale fiecărui card.',
    discardAll: 'Șterge toate cardurile',
    discardTitle: 'Ștergi cardurile propuse?',
    discardMessage: 'Notițele rămân și poți genera alte carduri din ele.',
    discardConfirm: 'Șterge',
  },
  card: {
    title: 'Cardul {{cardNumber}}',
    discarded: 'Cardul {{cardNumber}} · eliminat',
    edit: 'Editează cardul {{cardNumber}}',
    finishEditing: 'Termină editarea cardului {{cardNumber}}',
    discard: 'Elimină cardul {{cardNumber}}',
    restore: 'Readu cardul {{cardNumber}}',
  },
};

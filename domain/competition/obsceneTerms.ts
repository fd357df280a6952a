// Each list has Romanian terms, then English ones, in lower case and without diacritics.

/** Refused anywhere in a word, so a stem must be part of no name or ordinary word. */
// prettier-ignore
export const OBSCENE_STEMS = [
  'bulangi', 'futut', 'labagi', 'masturb', 'mortiimatii', 'mortiitai', 'muist', 'pizd', 'poponar',
  'pulamea', 'pularau', 'sugipul',
  'asshole', 'bitch', 'blowjob', 'bullshit', 'cocksuck', 'cumshot', 'dickhead', 'dildo', 'faggot',
  'fuck', 'handjob', 'hentai', 'hitler', 'nigga', 'nigger', 'pornhub', 'porno', 'pussy',
  'shithead',
];

/** Refused only as a whole word, because `Slobozia`, `Curcă` and `Dickens` each contain one. */
// prettier-ignore
export const OBSCENE_WORDS = [
  'cacat', 'cacatu', 'cacatul', 'coaie', 'coaiele', 'cur', 'curu', 'curul', 'curva', 'curvar',
  'curve', 'curvo', 'fmm', 'fut', 'futai', 'futator', 'fute', 'futi', 'futu', 'handicapat', 'jidan',
  'jidani', 'labar', 'muia', 'muie', 'pedofil', 'penis', 'pisat', 'plm', 'pula', 'pule', 'puli',
  'pulica', 'putza', 'pwla', 'retardat', 'retardata', 'sloboz', 'sperma', 'sugi', 'sugio', 'tarfa',
  'tarfe', 'tarfo', 'vagin', 'violator',
  'ass', 'boobs', 'cock', 'cocks', 'cunt', 'cunts', 'dick', 'dicks', 'dumbass', 'fck', 'fuk',
  'jizz', 'milf', 'nazi', 'orgasm', 'porn', 'rapist', 'retard', 'retarded', 'sex', 'sexy', 'shit',
  'shitty', 'slut', 'sluts', 'tits', 'twat', 'vagina', 'wank', 'wanker', 'whore', 'whores',
];

/** Commonly attached to one of `OBSCENE_WORDS` without a separator. */
// prettier-ignore
export const COMPOUND_AFFIXES = [
  'bag', 'mare', 'mea', 'mele', 'mica', 'sug', 'suge',
  'big', 'my', 'suck', 'the', 'x', 'your',
];

import { type CardSides, MAX_CARD_SIDE_LENGTH } from '../records/cardSchema';
import type { SkipReason } from './ankiTypes';
import { convertField } from './convertField';
import { parseCloze } from './parseCloze';

const FIELD_SEPARATOR = '\u001F';
/** The first field of Anki's own note type, or the id field of Image Occlusion Enhanced. */
const IMAGE_OCCLUSION_PATTERN = /::image-occlusion:|^[\da-f]{32}-[ao]{2}-\d+$/;

type NoteConversion = { card: CardSides } | { skipReason: SkipReason };

function buildSides(firstText: string, secondText: string): CardSides {
  const back = parseCloze(secondText)?.revealedText ?? secondText;
  const cloze = parseCloze(firstText);
  if (!cloze) return { front: firstText, back };
  return {
    front: cloze.hiddenText,
    back: cloze.hasAnswer ? `${cloze.revealedText}\n\n${back}`.trim() : '',
  };
}

/** Makes one card from the first two fields of `fields`, the `flds` column of a note. */
export function convertNote(fields: string): NoteConversion {
  const [firstField = '', secondField = ''] = fields.split(FIELD_SEPARATOR, 2);
  if (IMAGE_OCCLUSION_PATTERN.test(firstField)) return { skipReason: 'imageOcclusion' };

  const card = buildSides(convertField(firstField), convertField(secondField));
  if (card.front === '' || card.back === '') return { skipReason: 'emptySide' };
  if (Math.max(card.front.length, card.back.length) > MAX_CARD_SIDE_LENGTH) {
    return { skipReason: 'tooLong' };
  }
  return { card };
}

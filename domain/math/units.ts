import { normalizeText } from '../text/normalizeText';

const UNIT_SYMBOL_PATTERN =
  /^(?:[kcdmμn]?(?:m|g|s|l|n|j|w|v|a|c|ω|pa|hz|wh|mol|cal|ev)|[hktu]|°c|min|atm|rad|lei|euro|ani|zile)$/;
const UNIT_NAME_PATTERN = /[a-zμω°%]+/g;
/** The last character of a value, when the first character of a unit follows it. */
const VALUE_END_PATTERN = /[\d)π ](?=[a-zăâîșțμω°%‰€$])/gi;
const PLAIN_NUMBER_PATTERN = /^[-+]?[\d.,/() ]+$/;
const MILLI_OR_MEGA_PATTERN = /^[mM][A-ZΩ]/;

const UNIT_SYMBOLS_BY_NAME = new Map(
  Object.entries({
    metri: 'm',
    metru: 'm',
    centimetri: 'cm',
    kilometri: 'km',
    secunde: 's',
    secunda: 's',
    sec: 's',
    minute: 'min',
    ore: 'h',
    ora: 'h',
    grame: 'g',
    kilograme: 'kg',
    litri: 'l',
    moli: 'mol',
    kmoli: 'kmol',
    newtoni: 'n',
    jouli: 'j',
    wati: 'w',
    volti: 'v',
    amperi: 'a',
    ohm: 'ω',
    ohmi: 'ω',
    radiani: 'rad',
    ron: 'lei',
    leu: 'lei',
  }),
);

function replaceUnitNames(unit: string): string {
  return normalizeText(unit).replace(
    UNIT_NAME_PATTERN,
    (name) => UNIT_SYMBOLS_BY_NAME.get(name) ?? name,
  );
}

function getUnitKey(unit: string): string {
  return replaceUnitNames(unit).replace(/[ *^().]/g, '');
}

/** Compares normalized units. Case counts only where it tells milli from mega, as in mW and MW. */
function areUnitsEqual(left: string, right: string): boolean {
  const hasPrefixes = MILLI_OR_MEGA_PATTERN.test(left) && MILLI_OR_MEGA_PATTERN.test(right);
  if (hasPrefixes && left[0] !== right[0]) return false;
  return getUnitKey(left) === getUnitKey(right);
}

/** Besides `expectedUnit`, accepts degrees for radians or °C, and the molar symbol for mol/L. */
export function isUnitAccepted(unit: string, expectedUnit: string): boolean {
  if (unit === '°' && ['rad', '°C'].includes(expectedUnit)) return true;
  if (unit === 'M' && areUnitsEqual('mol/L', expectedUnit)) return true;
  return areUnitsEqual(unit, expectedUnit);
}

function isKnownUnit(unit: string): boolean {
  return replaceUnitNames(unit)
    .replace(/\^\(?-?\d\)?|[()]/g, '')
    .replace(/([ms])[23]/g, '$1')
    .split(/[ */]+/)
    .every((symbol) => UNIT_SYMBOL_PATTERN.test(symbol));
}

function isUnitOfValue(unit: string, valueText: string, expectedUnit?: string): boolean {
  // In "sin 30°" and "80 * 25%" the sign belongs to the last operand, not to the whole value.
  if (unit === '°' || unit === '%') return PLAIN_NUMBER_PATTERN.test(valueText);
  if (/[-+*/^√] ?$/.test(valueText)) return false;
  if (expectedUnit && areUnitsEqual(unit, expectedUnit)) return true;
  // "2a" is a product, unless the answer has a unit.
  const isProduct = !expectedUnit && !valueText.endsWith(' ') && /^[a-z](?:$|\^)/i.test(unit);
  return !isProduct && isKnownUnit(unit);
}

/** Separates a final unit, which is either `expectedUnit` or a common one, from its value. */
export function splitUnit(
  text: string,
  expectedUnit?: string,
): { valueText: string; unit?: string } {
  for (const match of text.matchAll(VALUE_END_PATTERN)) {
    const valueText = text.slice(0, match.index + 1);
    // Romanian writes "20 de lei".
    const unit = text.slice(match.index + 1).replace(/^de /, '');
    if (isUnitOfValue(unit, valueText, expectedUnit)) return { valueText: valueText.trim(), unit };
  }
  return { valueText: text };
}

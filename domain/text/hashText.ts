const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MURMUR_MULTIPLIER = 0x85ebca6b;

/** FNV-1a with a final mix, without which consecutive ids would give a visible pattern. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return Math.imul(hash ^ (hash >>> 16), MURMUR_MULTIPLIER) >>> 16;
}

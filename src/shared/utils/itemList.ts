import { stripInvisibleCharacters, type ParseResult } from './parseResult';

// A number followed by a point and a digit is a quantity ("1.5 kg"), not a list marker.
const LIST_MARKER = /^(?:[-*•·–—]+|\(?\d{1,2}\)|\d{1,2}\.(?!\d))\s*/;
// A comma between two digits is a decimal or group separator ("1,5 kg").
const INLINE_FRAGMENT = /(?:\d,(?=\d)|[^,;])+/g;
const BARE_QUANTITY = /^\s*\d[\d.,]*\s*(?:kgs?|g|mg|ml|l|litres?)?\s*$/i;

/** Splits `line` at commas and semicolons. A bare quantity stays with its item: "Rice, 2 kg". */
function splitInlineItems(line: string): string[] {
  const items: string[] = [];
  for (const fragment of line.match(INLINE_FRAGMENT) ?? []) {
    const isContinuation = items.length > 0 && BARE_QUANTITY.test(fragment);
    items.push(isContinuation ? `${items.pop()},${fragment}` : fragment);
  }
  return items;
}

function cleanItems(items: string[]): string[] {
  return items.map(item => item.trim().replace(LIST_MARKER, '')).filter(Boolean);
}

/** Splits a typed shopping list into items: one per line, or by commas if it has a single line. */
export function parseItemList(input: string): ParseResult<string[]> {
  const text = stripInvisibleCharacters(input).trim();
  const lines = text.split(/[\r\n]+/);
  const items = cleanItems(lines.length > 1 ? lines : splitInlineItems(text));
  return items.length > 0 ? { value: items } : { error: 'item_list_empty' };
}

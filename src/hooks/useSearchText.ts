import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 300;
const MAX_QUERY_LENGTH = 80;

interface SearchText {
  /** The trimmed text, once typing has paused. */
  query: string;
  /** Props for a `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void; maxLength: number };
}

export function useSearchText(initialText = ''): SearchText {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);

  return {
    query: trimmedText && debouncedText,
    field: { value: text, onChangeText: setText, maxLength: MAX_QUERY_LENGTH },
  };
}

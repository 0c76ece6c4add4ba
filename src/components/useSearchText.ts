import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;
/** The shortest limit among the server's search routes. */
const MAX_SEARCH_LENGTH = 100;

export interface SearchText {
  /** What the field shows. */
  text: string;
  /** The trimmed text once typing has paused. */
  query: string;
  changeText: (text: string) => void;
  /** Sets both at once, with no delay. */
  submitText: (text: string) => void;
}

function convertToQuery(text: string): string {
  return Array.from(text.trim()).slice(0, MAX_SEARCH_LENGTH).join('');
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [setQueryLater] = useState(() => debounce(setQuery, DEBOUNCE_MS));

  useEffect(() => () => setQueryLater.cancel(), [setQueryLater]);

  function changeText(nextText: string): void {
    setText(nextText);
    setQueryLater(convertToQuery(nextText));
    if (nextText.trim() === '') {
      setQueryLater.flush();
    }
  }

  function submitText(nextText: string): void {
    changeText(nextText);
    setQueryLater.flush();
  }

  return { text, query, changeText, submitText };
}

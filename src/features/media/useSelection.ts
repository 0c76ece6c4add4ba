import { useState } from 'react';

import { playSelectionHaptic } from '@/utils/haptics';

/** The most items that the server changes in one request. */
const MAX_SELECTION_SIZE = 500;

export interface Selection {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  add: (items: readonly { id: string }[]) => void;
  clear: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  function setLimitedIds(nextIds: string[]): void {
    playSelectionHaptic();
    setIds(new Set([...new Set(nextIds)].slice(0, MAX_SELECTION_SIZE)));
  }

  return {
    ids,
    toggle: (id) =>
      setLimitedIds(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]),
    add: (items) => setLimitedIds([...ids, ...items.map((item) => item.id)]),
    clear: () => setIds(new Set()),
  };
}

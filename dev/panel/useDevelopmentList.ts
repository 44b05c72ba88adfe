import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

/** Polls a list from the development server. It is undefined while the server does not answer. */
export function useDevelopmentList<Item>(path: string): Item[] | undefined {
  const [items, setItems] = useState<Item[]>();
  useEffect(() => {
    const fetchItems = (): Promise<void> =>
      fetch(`/api/dev/${path}`)
        .then(response => response.json())
        .then(setItems, () => setItems(undefined));
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

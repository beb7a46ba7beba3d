import { useEffect, useEffectEvent, useState } from "react";

import { useParams } from "../../navigation/go";

const TYPING_PAUSE = 150;

type SearchWords = {
  typed: string;
  setTyped(text: string): void;
  /** What is searched for. It follows the field after a pause, and is kept in the address. */
  q: string;
  /** When `q` last changed, by the device's clock. */
  since: number;
};

export function useSearchWords(): SearchWords {
  const [{ q = "" }, setParams] = useParams<"Search">();
  const [typed, setTyped] = useState(q);
  const [since, setSince] = useState(0);
  const words = typed.trim();

  const search = useEffectEvent((next: string) => {
    setSince(Date.now());
    setParams({ q: next || undefined });
  });
  useEffect(() => {
    if (words === q) return;
    const timer = setTimeout(() => search(words), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [words, q]);

  return { typed, setTyped, q, since };
}

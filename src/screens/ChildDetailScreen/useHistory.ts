import { useMemo, useState } from 'react';
import { HISTORY_PAGE } from '../../constants/limits';
import { RANGES } from '../../constants/ranges';
import { useServices, useSignal } from '../../hooks';
import { dosesOf } from '../../storage/doses';
import type { Dose, HistoryRange } from '../../types';

interface Pages {
  /** The child and range they are for. */
  subject: string;
  revision: number;
  doses: Dose[];
  /** How many doses the list has asked for, and how many of those have been looked for. */
  wanted: number;
  sought: number;
}

/** A child's history, a page at a time. A write reads the loaded pages again, so the list keeps its place. */
export const useHistory = (childId: string, range: HistoryRange): { doses: Dose[]; loadMore: () => void } => {
  const { store, device } = useServices();
  const revision = useSignal(store.revision);
  const [kept, setPages] = useState<Pages>();
  const subject = `${childId} ${range}`;
  const from = device.clock().now - RANGES[range].span;

  const wanted = kept?.subject === subject ? kept.wanted : HISTORY_PAGE;
  let pages =
    kept?.subject === subject && kept.revision === revision
      ? kept
      : { subject, revision, doses: [], wanted, sought: 0 };
  if (pages.sought < wanted) {
    const search = { from, olderThan: pages.doses[pages.doses.length - 1], limit: wanted - pages.sought };
    const more = store.read(records => dosesOf(records, childId, search));
    pages = { ...pages, doses: [...pages.doses, ...more], sought: wanted };
    setPages(pages);
  }

  // Doses drop off the end of the range as time passes.
  const { doses } = pages;
  let inRange = doses.length;
  while (inRange > 0 && doses[inRange - 1].givenAt < from) {
    inRange--;
  }
  return {
    doses: useMemo(() => doses.slice(0, inRange), [doses, inRange]),
    loadMore: () =>
      setPages(now => (now && now.doses.length === now.wanted ? { ...now, wanted: now.wanted + HISTORY_PAGE } : now)),
  };
};

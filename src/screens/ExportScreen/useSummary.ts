import { useState } from 'react';
import { writeSummary, type SummaryOptions } from '../../handover/summary';
import { useServices, useSignal } from '../../hooks';

/**
 * The summary's parts, or none without options. A single text keeps up with the clock. Several parts hold still
 * unless the records change, so that no dose can slip between one part being shared and the next.
 */
export const useSummary = (options: SummaryOptions | null): string[] => {
  const { store, pulse } = useServices();
  const beat = useSignal(pulse);
  const subject = JSON.stringify([options, useSignal(store.revision)]);
  const [written, setWritten] = useState({ subject: '', beat, parts: [] as string[] });
  if (written.subject === subject && (written.beat === beat || written.parts.length > 1)) {
    return written.parts;
  }
  const parts = options ? store.read(records => writeSummary(records, options)) : [];
  setWritten({ subject, beat, parts });
  return parts;
};

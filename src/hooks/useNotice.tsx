import React, { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND } from '../constants/limits';
import { createSignal, type Signal } from '../utils/signal';
import { requiredContext } from './requiredContext';
import { useSignal } from './useSignal';

const SHOWN_FOR = 5 * SECOND;

export interface Notice {
  text: string;
  undo?: () => void;
}

/** The snackbar's message. It outlives the screen that set it; the screen in front draws it. */
const [NoticeContext, useNotice] = requiredContext<Signal<Notice | null>>('NoticeProvider');
export { useNotice };

export const NoticeProvider: React.FC<PropsWithChildren> = ({ children }) => {
  const [signal] = useState(() => createSignal<Notice | null>(null));
  const notice = useSignal(signal);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.undo ? `${notice.text}. Undo is available.` : notice.text);
      const timer = setTimeout(() => signal.set(null), SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [signal, notice]);

  return <NoticeContext value={signal}>{children}</NoticeContext>;
};

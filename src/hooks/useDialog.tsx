import React, { useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ChoiceDialog, { type DialogRequest } from '../components/ChoiceDialog';
import { requiredContext } from './requiredContext';

/** Resolves with the chosen value, or with undefined if the dialog is dismissed. */
export type Ask = <Value>(request: DialogRequest<Value>) => Promise<Value | undefined>;

interface Waiting {
  key: number;
  request: DialogRequest<unknown>;
  resolve: (value: unknown) => void;
}

const [DialogContext, useDialog] = requiredContext<Ask>('DialogProvider');
export { useDialog };

export const DialogProvider: React.FC<PropsWithChildren> = ({ children }) => {
  const [[shown], setQueue] = useState<Waiting[]>([]);
  const count = useRef(0);

  const ask = useCallback((request: DialogRequest<unknown>) => {
    Keyboard.dismiss();
    const key = count.current++;
    return new Promise<unknown>(resolve => setQueue(queue => [...queue, { key, request, resolve }]));
  }, []) as Ask;

  const close = (value: unknown): void => {
    setQueue(queue => queue.filter(waiting => waiting.key !== shown.key));
    shown.resolve(value);
  };

  return (
    <DialogContext value={ask}>
      <View style={styles.behind} aria-hidden={shown !== undefined}>
        {children}
      </View>
      {shown && <ChoiceDialog key={shown.key} request={shown.request} onClose={close} />}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  behind: { flex: 1 },
});

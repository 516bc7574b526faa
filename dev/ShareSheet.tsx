import React from 'react';
import { useSignal } from '../src/hooks';
import type { SimulatedPhone } from './simulatedPhone';

const showModal = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

const ShareSheet: React.FC<Pick<SimulatedPhone, 'sharing'>> = ({ sharing }) => {
  const text = useSignal(sharing);
  const close = (): void => sharing.set(null);
  return (
    text !== null && (
      <dialog ref={showModal} className="share" aria-label="Share sheet" onClose={close}>
        <h2>Share sheet</h2>
        <pre tabIndex={0}>{text}</pre>
        <div className="buttons">
          <button onClick={close}>Cancel</button>
          <button onClick={() => navigator.clipboard.writeText(text).then(close)}>Copy</button>
        </div>
      </dialog>
    )
  );
};

export default ShareSheet;

import React from 'react';
import { ActionButton, EmptyState, Page } from '../../components';
import { LookProvider } from '../../hooks';
import type { StorageFault } from '../../storage/connection';

type Trouble = StorageFault | 'render';

const WORDING: Record<Trouble, { title: string; message: string }> = {
  unavailable: {
    title: "Couldn't open your records",
    message: 'Nothing has been changed or deleted. If the phone is out of storage, free some up and try again.',
  },
  newer: {
    title: 'Your records are from a newer version',
    message: 'Update Nightjar to open them. Nothing has been changed or deleted.',
  },
  damaged: {
    title: "Couldn't read your records",
    message:
      'Their file is damaged, and Nightjar has left it as it is. Reinstalling deletes it and starts afresh; you can then add doses back from a summary that you shared.',
  },
  render: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Everything that you saved is still here.",
  },
};

interface Props {
  trouble: Trouble;
  onRetry: () => void;
}

/** It reads no record, the chosen appearance included. */
const TroubleScreen: React.FC<Props> = ({ trouble, onRetry }) => (
  <LookProvider appearance="dark">
    <Page>
      <EmptyState icon="alert-circle-outline" {...WORDING[trouble]}>
        <ActionButton large label={trouble === 'render' ? 'Back to Children' : 'Try again'} onPress={onRetry} />
      </EmptyState>
    </Page>
  </LookProvider>
);

export default TroubleScreen;

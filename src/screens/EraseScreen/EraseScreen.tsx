import React, { useState } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton, AppText, ErrorText, layout, Screen, TextField } from '../../components';
import { useNotice, useServices } from '../../hooks';

const EraseScreen: React.FC = () => {
  const { store, alerts } = useServices();
  const notice = useNotice();
  const [typed, setTyped] = useState('');
  const [failed, setFailed] = useState(false);

  const erase = (): void => {
    try {
      notice.set(null);
      store.erase();
      alerts.ringOnce(null);
    } catch {
      setFailed(true);
    }
  };

  return (
    <Screen
      title="Delete all data"
      footer={
        <>
          {failed && <ErrorText message="Couldn't delete — try again" />}
          <ActionButton
            large
            kind="danger"
            label="Delete all data"
            disabled={typed.trim() !== 'DELETE'}
            onPress={erase}
          />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        <AppText>
          This deletes every child, dose, reminder, preset and setting on this phone, and stops all alerts.
        </AppText>
        <AppText tone="secondary">
          It can't be undone, and there is no backup. To keep the history, export a summary first.
        </AppText>
        <TextField label="Type DELETE to confirm" autoCapitalize="characters" value={typed} onChangeText={setTyped} />
      </ScrollView>
    </Screen>
  );
};

export default EraseScreen;

import React, { useState } from 'react';
import { Image, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { ActionButton, AppText, Disclaimer, ErrorText, IconLine, layout, Page } from '../../components';
import { SAVE_FAILED, useActions } from '../../hooks';
import { changeSettings } from '../../storage/settings';
import { styles } from './styles';

const WelcomeScreen: React.FC<{ uses24HourClock: boolean }> = ({ uses24HourClock }) => {
  const { attempt } = useActions();
  const [failed, setFailed] = useState(false);
  const accept = (): void =>
    setFailed(!attempt(tx => changeSettings(tx, { disclaimerAcceptedAt: tx.now, clock24h: uses24HourClock })));

  return (
    <Page>
      <View style={styles.hero}>
        <Image source={mark} aria-hidden style={styles.mark} />
        <AppText role="heading" size="title">
          Nightjar
        </AppText>
        <AppText tone="secondary" style={layout.centred}>
          What each child last had, and when.
        </AppText>
      </View>
      <Disclaimer />
      <View style={styles.privacy}>
        <IconLine icon="lock-outline">No account. Your log stays on this phone.</IconLine>
      </View>
      {failed && <ErrorText message={SAVE_FAILED} />}
      <ActionButton large label="I understand" onPress={accept} />
    </Page>
  );
};

export default WelcomeScreen;

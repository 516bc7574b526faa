import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { version } from '../../../app.json';
import {
  AppText,
  Card,
  Field,
  layout,
  SectionTitle,
  Segments,
  SelectField,
  TabScreen,
  ToggleRow,
} from '../../components';
import { RANGE_OPTIONS } from '../../constants/ranges';
import { useActions, useSettings } from '../../hooks';
import { changeSettings } from '../../storage/settings';
import type { Appearance, Settings } from '../../types';
import LinkRow from './LinkRow';
import NotificationSettings from './NotificationSettings';
import { styles } from './styles';

const CLOCKS = [
  { value: '12', label: '12-hour' },
  { value: '24', label: '24-hour' },
];
const APPEARANCES: { value: Appearance; label: string }[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

const SettingsScreen: React.FC = () => {
  const navigation = useNavigation();
  const { perform } = useActions();
  const settings = useSettings();
  const change = (changes: Partial<Settings>): boolean => perform(tx => changeSettings(tx, changes));
  return (
    <TabScreen title="Settings">
      <SectionTitle title="Alerts" />
      <Card style={styles.rows}>
        <NotificationSettings />
        <ToggleRow
          label="Alert again if nothing is logged"
          detail="After 10 and 20 minutes"
          value={settings.alertAgain}
          onChange={alertAgain => change({ alertAgain })}
        />
      </Card>

      <SectionTitle title="Display" />
      <Card style={styles.fields}>
        <Field label="Clock">
          <Segments
            label="Clock"
            value={settings.clock24h ? '24' : '12'}
            options={CLOCKS}
            onChange={hours => change({ clock24h: hours === '24' })}
          />
        </Field>
        <Field label="Appearance">
          <Segments
            label="Appearance"
            value={settings.appearance}
            options={APPEARANCES}
            onChange={appearance => change({ appearance })}
          />
        </Field>
        <SelectField
          label="Default history range"
          value={settings.defaultHistoryRange}
          options={RANGE_OPTIONS}
          onChange={defaultHistoryRange => change({ defaultHistoryRange })}
        />
      </Card>

      <SectionTitle title="Your data" />
      <Card style={styles.rows}>
        <AppText size="small" tone="secondary" style={styles.statement}>
          Your log is stored only on this phone. Nightjar has no account, sends nothing anywhere, and keeps the log out
          of the phone's backups.
        </AppText>
        <AppText size="small" tone="secondary" style={styles.statement}>
          To move to a new phone, export a summary with Custom and “All history”, then paste it into Nightjar there.
          Reminders and presets need setting again.
        </AppText>
        <LinkRow icon="content-paste" label="Add from a summary" onPress={() => navigation.navigate('Import')} />
        <LinkRow
          icon="trash-can-outline"
          label="Delete all data"
          tone="danger"
          onPress={() => navigation.navigate('Erase')}
        />
      </Card>

      <SectionTitle title="About" />
      <Card style={styles.rows}>
        <LinkRow icon="information-outline" label="Disclaimer" onPress={() => navigation.navigate('Disclaimer')} />
      </Card>
      <AppText size="small" tone="hint" style={layout.centred}>{`Nightjar version ${version}`}</AppText>
    </TabScreen>
  );
};

export default SettingsScreen;

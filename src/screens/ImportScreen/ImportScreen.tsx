import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { View } from 'react-native';
import { AppText, IconLine, layout, SaveButton, Screen, TextField } from '../../components';
import { useRecordsOnce } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { allChildren } from '../../storage/children';
import { counted } from '../../utils/text';
import ReviewRow from './ReviewRow';
import { styles } from './styles';
import { useImport } from './useImport';

const HOW_TO_TYPE = 'A typed line works too: the day, the time, then the medicine with its amount and unit.';

const ImportScreen: React.FC<RouteProps<'Import'>> = props => {
  const children = useRecordsOnce(allChildren);
  const { form, refusal, rows, count, undecided, answer, add } = useImport(props);
  const { text } = form.draft;
  return (
    <Screen
      title="Add from a summary"
      footer={
        <>
          {undecided && (
            <IconLine icon="help-circle-outline" tone="banner">
              {undecided}
            </IconLine>
          )}
          <SaveButton
            form={form}
            label={`Add ${counted(count, 'dose')}`}
            disabled={count === 0 || undecided !== undefined}
            onPress={add}
          />
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ReviewRow row={item} family={children} onAnswer={answer} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={layout.stack}>
            <TextField
              label="Summary text"
              multiline
              tall
              autoCapitalize="none"
              placeholder="Paste a summary from another phone"
              value={text}
              error={refusal}
              onChangeText={pasted => form.updateDraft({ text: pasted })}
            />
            <IconLine icon="bell-off-outline">Only doses are added. Reminders are not brought in.</IconLine>
          </View>
        }
        ListEmptyComponent={
          <AppText tone="secondary" style={styles.help}>
            {`${text.trim() && !refusal ? 'No doses found in this text.' : 'You will see what it holds before anything is saved.'} ${HOW_TO_TYPE}`}
          </AppText>
        }
      />
    </Screen>
  );
};

export default ImportScreen;

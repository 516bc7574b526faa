import { quantityDraft } from '../../doses/doseForm';
import { useActions, useDialog, useForm, useRecordsOnce, useServices, type Editor } from '../../hooks';
import { addPreset, editPreset, removePreset } from '../../presets/actions';
import { checkPreset, type PresetDetails, type PresetDraft } from '../../presets/presetForm';
import { recordsNamedAfter } from '../../presets/rename';
import { presetTable } from '../../storage/presets';
import type { Preset } from '../../types';
import { counted, listed } from '../../utils/text';

export const usePresetForm = (presetId?: string): Editor<PresetDraft, PresetDetails> => {
  const { store } = useServices();
  const { offerUndo } = useActions();
  const ask = useDialog();
  const preset = useRecordsOnce(records => presetTable.find(records, presetId));
  const form = useForm(
    { name: preset?.name ?? '', labelNote: preset?.labelNote ?? '', ...quantityDraft(preset?.defaultAmount, preset) },
    checkPreset,
  );

  /** Whether a new name goes on past doses and reminders too. Undefined means back to the form. */
  const askAboutPast = async (before: Preset, name: string): Promise<boolean | undefined> => {
    const named = name === before.name ? [] : store.read(records => recordsNamedAfter(records, before));
    const doses = named.flatMap(child => child.doses).length;
    const reminders = named.flatMap(child => child.reminders).filter(({ state }) => state === 'active').length;
    const counts = [
      ...(doses ? [counted(doses, 'past dose')] : []),
      ...(reminders ? [counted(reminders, 'reminder')] : []),
    ];
    return (
      counts.length > 0 &&
      ask({
        title: 'Correct the name on past doses too?',
        message: `“${before.name}” is on ${listed(counts)}. Whatever keeps that name is counted apart from “${name}”.`,
        choices: [
          { label: 'Rename them too', value: true, kind: 'primary' },
          { label: 'Only the preset', value: false, kind: 'tonal' },
        ],
      })
    );
  };

  return {
    form,
    editing: preset !== undefined,
    save: () =>
      form.submit(async details => {
        const renamePast = preset ? await askAboutPast(preset, details.name) : false;
        const written =
          renamePast !== undefined &&
          form.commit(tx => (preset ? editPreset(tx, preset.id, details, renamePast) : addPreset(tx, details)));
        if (written && renamePast) {
          offerUndo('Name corrected', written.reversal);
        }
      }),
    remove: () => {
      const written = preset && form.commit(tx => removePreset(tx, preset.id));
      if (written) {
        offerUndo('Preset deleted', written.reversal);
      }
    },
  };
};

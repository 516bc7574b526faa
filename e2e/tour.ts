const CHILD = 'Maximiliana Wolfeschlegelstein-Hausenberg'.slice(0, 40);
const MEDICINE = 'Phenoxymethylpenicillin sugar-free oral solution 250 mg/5 mL';

/** Visits every screen and dialog, with eight children and the longest names, and stops at each. */
export const tour = async (app, stop, appearance = 'Dark') => {
  const visit = async (button, name, leave = 'Back') => {
    await app.tap(button);
    await stop(name);
    await app.tap(leave);
  };

  await app.button('I understand').waitFor();
  await stop('welcome');
  await app.start();
  await app.tab('Settings');
  await app.role('radio', appearance).click();
  await app.simulate('Allow exact alarms');
  await stop('settings');
  await visit('Disclaimer', 'disclaimer');
  await visit('Delete all data', 'delete all data');
  await app.tab('Presets');
  await stop('no presets');
  await app.tab('Children');
  await stop('no children');

  await app.tap('Add child');
  await app.tap('Save');
  await stop('child form');
  await app.fill({ Name: CHILD, 'Birth date': '2024-02-29', Notes: 'Only takes it from the blue spoon' });
  await visit('Back', 'discard changes', 'Keep editing');
  await app.save();
  await app.simulate('Load sample family');
  await app.simulate('Allow notifications');
  for (const Name of ['Ada', 'Bo', 'Cy', 'Di', 'Ed']) {
    await app.tap('Add child');
    await app.fill({ Name });
    await app.save();
  }

  await app.open(CHILD);
  await stop('empty detail');
  await app.beginDose({ Amount: '1/2', 'Given at': '2027-01-12T23:50', Hours: '99' });
  await app.tap('Save for');
  await stop('dose errors');
  await app.fill({ 'Medicine name': MEDICINE, Amount: '9998.75', 'Given at': '2026-12-01T08:00', Hours: '6' });
  await app.role('combobox', 'Unit').selectOption('sachet');
  await app.role('checkbox', 'Save as preset').click();
  await visit('Save for', 'long ago', 'Cancel');
  await app.fill({ 'Given at': '2027-01-11T20:00', 'Repeat count': '3' });
  await app.save();
  await stop('detail with Undo');
  await app.tap('Log now');
  await stop('dose form');
  await app.wait('15:00');
  await visit('Save for', 'which time', 'Now,');
  await stop('replace or keep');
  await app.answer('Replace');
  await app.history.first().click();
  await stop('dose edit');
  await visit('Delete dose', 'delete dose', 'Cancel');
  await app.tap('Back');

  await app.tap('Edit reminder');
  await stop('interval reminder');
  await app.role('radio', 'Fixed times').click();
  await app.tap('Add time');
  await app.fill({ 'Time 1': '05:00', 'End date': '2027-01-20' });
  await stop('fixed reminder');
  await visit('Delete reminder', 'delete reminder', 'Cancel');
  await app.save();
  await app.tap('Log again');
  await visit('Save for', 'skip or keep', 'Keep');
  await app.tap('Edit child');
  await visit('Delete child', 'delete child', 'Cancel');
  await app.tap('Back');
  await app.tap('Export summary');
  await app.role('radio', 'Custom').click();
  await stop('export');
  await app.tap('Back');
  await app.tap('Back');
  await stop('children');

  await app.tab('Presets');
  await stop('presets');
  await visit('Reorder Pheno', 'reorder', 'Cancel');
  await app.tap(/^Pheno/);
  await stop('preset form');
  await app.fill({ Name: 'Penicillin V' });
  await visit('Save', 'rename', 'Only the preset');

  await app.tab('Settings');
  await app.tap('Add from a summary');
  await stop('empty import');
  await app.fill({
    'Summary text': `Child: ${CHILD}\nMon 20:10 - ${MEDICINE} 5ml\nFri 14:00 - Calpol 5ml\n1/2 tablet`,
  });
  await stop('import');
};

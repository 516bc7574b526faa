import { addPreset, editPreset, movePreset, removePreset } from '../../src/presets/actions';
import { allPresets, presetsForChild } from '../../src/storage/presets';
import { every, scenario } from '../../test/scenario';

const details = (name, defaultAmount = 5) => ({ name, defaultAmount, unit: 'mL', unitCustom: null, labelNote: null });
const add = async (s, name, amount) => (await s.act(tx => addPreset(tx, details(name, amount)))).result;
const names = rows => rows.map(row => row.name ?? row.medicineName);

test('"Save as preset" skips an exact duplicate and never overwrites', async () => {
  const s = scenario();
  await s.log('08:00', { saveAsPreset: true });
  await s.log('09:00', { saveAsPreset: true, medicineName: 'ibuprofen' });
  await s.log('10:00', { saveAsPreset: true, amount: 2.5 });
  expect(s.read(allPresets)).toMatchObject([
    { name: 'Ibuprofen', defaultAmount: 5, lastUsedAt: s.at('09:00') },
    { name: 'Ibuprofen', defaultAmount: 2.5 },
  ]);
});

test("a child's recent presets come from that child's doses, and the rest keep the parent's order", async () => {
  const s = scenario();
  const [, b, c, d] = [await add(s, 'A'), await add(s, 'B'), await add(s, 'C'), await add(s, 'D')];
  await s.act(tx => movePreset(tx, d, 0));
  await s.log('08:00', { medicineName: 'C', presetId: c });
  await s.log('09:00', { medicineName: 'B', presetId: b, childId: s.leo });
  await s.log('10:00', { medicineName: 'Retyped', presetId: b });
  expect(names(s.read(records => presetsForChild(records, s.mia)))).toEqual(['C', 'D', 'A', 'B']);
});

test('doses and reminders outlive their preset, and Undo ties them to it again', async () => {
  const s = scenario();
  const presetId = await add(s, 'Ibuprofen');
  await s.log('08:00', { presetId, schedule: every(6) });
  const before = s.dump();
  const { undo } = await s.act(tx => removePreset(tx, presetId));
  expect(s.doses()).toMatchObject([{ medicineName: 'Ibuprofen', amount: 5, unit: 'mL', presetId: null }]);
  expect(s.alerts()[0].payload.title).toBe('Mia: Ibuprofen');
  await undo();
  expect(s.dump()).toEqual(before);
});

describe('renaming', () => {
  test("corrects all of a child's doses and reminders of that name, or none", async () => {
    const s = scenario();
    const presetId = await add(s, 'Ibuprofn');
    await s.log('07:00', { medicineName: 'Ibuprofn', presetId });
    await s.log('08:00', { medicineName: 'ibuprofn', schedule: every(6) });
    const { undo } = await s.act(tx => editPreset(tx, presetId, details('Ibuprofen'), false));
    expect(names(s.doses())).toEqual(['ibuprofn', 'Ibuprofn']);
    await undo();
    await s.act(tx => editPreset(tx, presetId, details('Ibuprofen'), true));
    expect(names(s.doses())).toEqual(['Ibuprofen', 'Ibuprofen']);
    expect(s.alerts()[0].payload.title).toBe('Mia: Ibuprofen');
  });

  test('leaves alone a sibling who uses another preset of the same name', async () => {
    const s = scenario();
    const [mias, leos] = [await add(s, 'Ibuprofen'), await add(s, 'Ibuprofen', 2.5)];
    await s.log('08:00', { presetId: mias });
    await s.log('08:00', { presetId: leos, childId: s.leo });
    await s.act(tx => editPreset(tx, leos, details('Ibuprofen infant'), true));
    expect(names([...s.doses(), ...s.doses(s.leo)])).toEqual(['Ibuprofen', 'Ibuprofen infant']);
  });
});

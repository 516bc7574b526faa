import { expect, test } from './app';

test('three quick taps where Undo will appear save one dose, one reminder and one preset', async ({ mia }) => {
  await mia.beginDose({ Hours: '6' });
  await mia.role('checkbox', 'Save as preset').click();
  const { x, y, width } = await mia.button('Save for Mia').boundingBox();
  for (const offset of [10, 10, -45]) {
    await mia.page.mouse.click(x + width - 40, y + offset);
  }
  await expect(mia.history).toHaveCount(1);
  await expect(mia.pending).toHaveCount(1);
  await mia.tap('Undo');
  await expect(mia.history).toHaveCount(0);
  await expect(mia.pending).toHaveCount(0);
});

test('Undo is gone after 5 seconds', async ({ mia }) => {
  await mia.log();
  await expect(mia.button('Undo')).toBeVisible();
  await mia.wait(5000);
  await expect(mia.button('Undo')).toHaveCount(0, { timeout: 2000 });
});

test('a failed write says so and keeps the form', async ({ mia }) => {
  await mia.beginDose({ Note: 'with juice' });
  await mia.simulate('Fail writes');
  await mia.tap('Save for Mia');
  await expect(mia.role('alert')).toHaveText("Couldn't save — try again");
  await mia.simulate('Fail writes');
  await mia.save();
  await expect(mia.history).toHaveText([/with juice/]);
});

test('leaving a changed form asks first, and an unchanged one does not', async ({ mia }) => {
  await mia.tap('Log dose');
  await mia.tap('Back');
  await mia.beginDose();
  await mia.tap('Back');
  await mia.answer('Keep editing');
  await expect(mia.field('Amount')).toHaveValue('5');
  await mia.tap('Back');
  await mia.answer('Discard');
  await expect(mia.text('No doses in the last 48 h')).toBeVisible();
});

test('the form shows the facts, and suggests names and people', async ({ mia }) => {
  await mia.log({ 'Given at': '2027-01-11T15:00', 'Given by': 'Gran' });
  await mia.log({ 'Given at': '2027-01-11T23:50', 'Given by': 'Dad' });
  await mia.beginDose({ 'Medicine name': 'ibu' });
  await mia.tap(/^Ibuprofen$/);
  await expect(mia.text(/^Last dose 3 h 2\d min ago \(5 mL, given by Dad\)/)).toBeVisible();
  await expect(mia.text('2 doses of this medicine in the last 24 h')).toBeVisible();
  await expect(mia.field('Given by')).toHaveValue('Dad');
  await mia.tap('Gran');
  await expect(mia.field('Given by')).toHaveValue('Gran');
});

test('just after midnight, "30 min ago" and a picked 23:50 both reach yesterday', async ({ mia }) => {
  await mia.page.clock.setSystemTime('2027-01-13T00:10:00+01:00');
  await mia.beginDose();
  await mia.tap('30 min ago');
  await expect(mia.field('Given at')).toHaveValue('2027-01-12T23:40');
  await mia.fill({ 'Given at': '2027-01-13T23:50' });
  await mia.tap('Save for Mia');
  await expect(mia.role('alert')).toContainText('future');
  await mia.tap('Make it yesterday, Tue 23:50');
  await mia.save();
  await expect(mia.history).toHaveAccessibleName(/^23:50 Ibuprofen 5 mL. Yesterday/);
});

test('a form left open asks which time is meant', async ({ mia }) => {
  await mia.beginDose();
  await mia.wait('20:00');
  await mia.tap('Save for Mia');
  await expect(mia.dialog('When was it given?').getByRole('button')).toHaveText([/Now, 03:3\d/, /At 03:1\d/]);
  await mia.answer('Now');
  await expect(mia.history).toHaveText([/^03:3/]);
});

test('a dose over 30 days old asks first, and the ranges filter the history', async ({ mia }) => {
  await mia.beginDose({ 'Given at': '2026-12-01T08:00' });
  await mia.tap('Save for Mia');
  await mia.answer('Yes, save it');
  await mia.log({ 'Given at': '2027-01-07T08:00' });
  await mia.log({ 'Given at': '2027-01-10T08:00' });
  for (const [range, count] of Object.entries({ '24 h': 0, '7 days': 2, All: 3, '48 h': 1 })) {
    await mia.role('radio', range).click();
    await expect(mia.history).toHaveCount(count);
  }
  await mia.wait('05:00:00');
  await expect(mia.history).toHaveCount(0);
});

test('a dose for the wrong child is moved with its reminder, and deleted with Undo', async ({ mia }) => {
  await mia.beginDose({ Hours: '6', 'Given at': '2027-01-12T03:00' });
  await mia.role('combobox', 'Unit').selectOption('other');
  await mia.fill({ 'Other unit': 'spoons' });
  await mia.save();
  await mia.history.click();
  await mia.role('combobox', 'Child').selectOption('Leo');
  await mia.fill({ 'Given at': '2027-01-12T02:00' });
  await mia.tap('Save for Leo');
  await expect(mia.role('heading', 'Leo')).toBeVisible();
  await expect(mia.pending.locator('..')).toHaveText([/08:00 Leo: Ibuprofen/]);
  await mia.history.click();
  await mia.tap('Delete dose');
  await mia.role('checkbox', 'Also remove its reminder').click();
  await mia.answer('Delete');
  await expect(mia.pending).toHaveCount(0);
  await mia.tap('Undo');
  await expect(mia.history).toHaveText([/02:00Ibuprofen 5 spoons/]);
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago', locale: 'en-US' });

  test('the second 01:10 of a clock-change night survives saving and editing', async ({ mia }) => {
    await mia.page.clock.setSystemTime('2027-11-07T07:10:00Z');
    await mia.log({ Hours: '1' });
    await mia.history.click();
    await mia.fill({ Note: 'edited' });
    await mia.save();
    await expect(mia.history).toHaveText([/1:10 AM.*edited/]);
    await expect(mia.pending).toHaveAttribute('datetime', /^2027-11-07T08:10/);
  });
});

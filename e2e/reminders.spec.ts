import { expect, test } from './app';

const AT_0300 = { 'Given at': '2027-01-12T03:00' };

for (const [from, firstTap] of Object.entries({
  'launch, with Log again': app => app.button('Log again: Ibuprofen for Mia'),
  'launch, with Log now': app => app.button('Log now'),
  'an alert': app => app.notifications.getByRole('button', { name: 'Mia: Ibuprofen' }),
})) {
  test(`two taps from ${from} log the dose and set the next reminder`, async ({ mia }) => {
    await mia.log({ ...AT_0300, Hours: '6', Amount: '7.5' });
    await mia.tap('Back');
    await mia.log({ Amount: '2.5' });
    await mia.page.clock.setSystemTime('2027-01-12T09:05:00+01:00');
    await mia.page.reload();
    await mia.page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));

    await expect(firstTap(mia)).toBeInViewport({ ratio: 1 });
    await firstTap(mia).click();
    for (const text of ['Last dose 6 h 5 min ago', '1 dose of this medicine', 'Reminder at 15:05', 'Save for Mia']) {
      await expect(mia.text(text)).toBeInViewport({ ratio: 1 });
    }
    await expect(mia.page.locator('input:focus, textarea:focus')).toHaveCount(0);
    await mia.tap('Save for Mia');

    await expect(mia.history).toHaveText([/09:05Ibuprofen 7.5 mL/, /03:00/]);
    await expect(mia.pending).toHaveText([/15:05/]);
    expect(await mia.page.evaluate(() => window.taps)).toBe(2);
  });
}

test('the carried-over reminder goes off for an earlier time or another medicine', async ({ mia }) => {
  await mia.log({ ...AT_0300, Hours: '6' });
  await mia.tap('Log again');
  const toggle = mia.role('switch', 'Remind me for next dose');
  await mia.tap('1 h ago');
  await expect(toggle).not.toBeChecked();
  await mia.tap(/^Now$/);
  await expect(toggle).toBeChecked();
  await mia.fill({ 'Medicine name': 'Paracetamol' });
  await expect(toggle).not.toBeChecked();
});

test('Replace shows both sets of times, and Undo reverts the dose and the answer', async ({ mia }) => {
  await mia.log({ 'Given at': '2027-01-11T23:00', Hours: '6', 'Repeat count': '3' });
  await mia.log(AT_0300);
  await expect(mia.dialog('Replace')).toContainText(/05:00, 11:00, 17:00.*09:00, 15:00/);
  await mia.wait('01:00');
  await mia.answer('Replace with new interval');
  await expect(mia.pending).toHaveText([/09:00/, /15:00/]);
  await mia.tap('Undo');
  await expect(mia.pending).toHaveText([/05:00/, /11:00/, /17:00/]);
  await expect(mia.history).toHaveCount(1);
});

test('an early dose asks to skip, and an answer that fails is asked again', async ({ mia }) => {
  await mia.remindDaily('Ibuprofen', '04:00', '16:00');
  await mia.log();
  await mia.simulate('Fail writes');
  await mia.answer('Skip');
  await expect(mia.dialog('Skip the 04:00 reminder?')).toContainText("Couldn't save — try again");
  await mia.simulate('Fail writes');
  await mia.answer('Skip');
  await expect(mia.pending.first()).toHaveText(/16:00/);
});

test('Snooze, Skip with Undo, and deleting', async ({ mia }) => {
  await mia.log({ ...AT_0300, Hours: '1', 'Repeat count': '2' });
  await mia.wait('55:00');
  await mia.notifications.getByRole('button', { name: 'Snooze 15 min' }).click();
  await expect(mia.text(/Snoozed until 04:2\d/)).toBeVisible();
  await mia.wait('15:00');
  await mia.button('Skip').dblclick();
  await expect(mia.text('Overdue')).toHaveCount(0);
  await expect(mia.pending).toHaveText([/05:00/]);
  await mia.tap('Undo');
  await expect(mia.text('Overdue')).toBeVisible();
  await mia.tap('Edit reminder');
  await mia.tap('Delete reminder');
  await mia.answer('Delete');
  await expect(mia.text('No reminders set')).toBeVisible();
  await expect(mia.pending).toHaveCount(0);
});

test('an alert opens above a form being filled in, which is kept', async ({ mia }) => {
  await mia.log({ Minutes: '2' });
  await mia.tap('Back');
  await mia.beginDose({ 'Medicine name': 'Half typed' });
  await mia.wait('02:00');
  await mia.notifications.getByRole('button', { name: 'Log now' }).click();
  await mia.tap('Save for Mia');
  await expect(mia.field('Medicine name')).toHaveValue('Half typed');
  await expect(mia.button('Save for Leo')).toBeVisible();
});

test('the Reminder form lists its times, and refuses bad ones at their fields', async ({ mia }) => {
  await mia.log(AT_0300);
  await mia.tap('Add reminder');
  await mia.fill({ Hours: '49', 'Repeat count': '11', Label: 'with food' });
  await mia.tap('Save');
  await expect(mia.role('alert')).toHaveText([/to 48 h/, /from 1 to 10/]);
  await mia.fill({ Hours: '8', 'Repeat count': '3' });
  await expect(mia.text('Rings at 11:00, 19:00, Wed 03:00')).toBeVisible();
  await mia.role('radio', 'Fixed times').click();
  await mia.fill({ 'Time 1': '02:00', 'End date': '2027-03-01' });
  await expect(mia.role('alert')).toContainText('within 30 days');
  await mia.fill({ 'End date': '2027-01-12' });
  await expect(mia.role('alert')).toContainText('never ring');
  await mia.fill({ 'End date': '2027-01-14' });
  await mia.save();
  await expect(mia.pending.locator('..')).toHaveText([/13 Jan 02:00 Mia: with food/, /14 Jan 02:00/]);
});

test('a second banner covers exact alarms', async ({ mia }) => {
  await mia.log({ Hours: '6' });
  await mia.simulate('Allow exact alarms');
  await expect(mia.role('alert')).toContainText('exact alarms are off');
  await mia.simulate('Allow exact alarms');
  await expect(mia.role('alert')).toHaveCount(0);
});

test('the card shows three medicines and then a count', async ({ mia }) => {
  for (const name of ['A', 'B', 'C', 'D']) {
    await mia.log({ 'Medicine name': name });
  }
  await expect(mia.button('Log again')).toHaveCount(4);
  await mia.tap('Back');
  await expect(mia.card('Mia')).toContainText(/D 5 mL.*C 5 mL.*B 5 mL.*\+1 more/);
});

import { drive, expect, test } from './app';

const exportAll = async app => {
  await app.tap('Export summary');
  const text = await app.share();
  await app.tap('Back');
  return text;
};

const paste = async (app, text) => {
  await app.tap('Add from a summary');
  await app.fill({ 'Summary text': text });
};

test('two phones in different zones hand over and back, and end with the same doses', async ({
  mia: berlin,
  browser,
}) => {
  const newYork = await drive(await browser.newPage({ timezoneId: 'America/New_York', locale: 'en-US' }));
  await berlin.log({ 'Given at': '2027-01-11T20:00', Amount: '2,5', 'Given by': 'Mum', Note: 'hot', Hours: '6' });
  await berlin.tap('Back');
  await expect(berlin.card('Mia')).toContainText('Overdue');

  await newYork.start();
  await paste(newYork, `Here you go x\n\n${await exportAll(berlin)}`);
  await expect(newYork.text('Reminders are not brought in')).toBeVisible();
  await newYork.tap('Add 1 dose');
  await newYork.tap('Log again');
  await newYork.fill({ 'Given at': '2027-01-11T20:05', 'Given by': 'Dad' });
  await newYork.save();
  await expect(newYork.history).toHaveText([
    /8:05 PMIbuprofen 2.5 mLGiven by Dad/,
    /2:00 PMIbuprofen 2.5 mLGiven by Mum.*UTC\+01:00\)\shot/,
  ]);
  await expect(newYork.pending).toHaveCount(0);

  const handedBack = await exportAll(newYork);
  await paste(berlin, handedBack);
  await expect(berlin.text('1 dose already here, left out')).toBeVisible();
  await berlin.tap('Add 1 dose');
  await berlin.open('Mia');
  await expect(berlin.history).toHaveText([
    /02:05Ibuprofen 2.5 mLGiven by Dad.*UTC-05:00/,
    /20:00Ibuprofen 2.5 mLGiven by Mum\shot/,
  ]);
  await expect(berlin.text('Overdue')).toHaveCount(0);
  await berlin.tap('Back');
  await paste(berlin, handedBack);
  await expect(berlin.button('Add 0 doses')).toBeDisabled();
  expect(newYork.problems).toEqual([]);
  await newYork.page.close();
});

test('typed lines need a child, a choice for a likely double, and can be mapped and undone', async ({ mia }) => {
  await mia.log({ 'Given at': '2027-01-12T02:00' });
  await mia.tap('Back');
  await paste(mia, 'Tue 02:10 - nurofen 5ml\nFri 14:00 - ibuprofen 5ml\nand 1/2 tablet later');
  await expect(mia.text("Line 3: Can't read a time")).toBeVisible();
  await expect(mia.text('over 48 h ago')).toBeVisible();
  await expect(mia.button(/^Add \d/)).toBeDisabled();
  await mia.role('combobox', 'Child').selectOption('Mia');
  await expect(mia.button('Add 2 doses')).toBeEnabled();
  await mia.role('combobox', 'Add “nurofen” as').selectOption('Ibuprofen');
  await expect(mia.button(/^Add \d/)).toBeDisabled();
  await mia.role('radio', 'Separate dose').click();
  await mia.tap('Add 2 doses');
  await expect(mia.card('Mia')).toContainText('02:10');
  await mia.tap('Undo');
  await expect(mia.card('Mia')).toContainText('02:00');
});

test('a paste past 200,000 characters is refused with the reason', async ({ app }) => {
  await app.start();
  await app.tab('Settings');
  await paste(app, 'a long line '.repeat(17_000));
  await expect(app.role('alert')).toContainText('the limit is 200,000');
});

test('a custom range can cover all history, and cannot end before it starts', async ({ app }) => {
  await app.simulate('Load sample family');
  await app.tap('Export summary');
  await app.role('radio', 'Custom').click();
  await app.fill({ From: '2027-01-11T12:00', To: '2027-01-11T11:00' });
  await expect(app.role('alert')).toHaveText('The range ends before it starts');
  await expect(app.button('Share')).toBeDisabled();
  await app.tap('All history');
  await app.role('switch', 'Include notes').click();
  await app.role('switch', 'Include reminders').click();
  const text = await app.share();
  expect([text.match(/ mL/g).length, /Note|Upcoming/.test(text)]).toEqual([14, false]);
});

import { expect, test } from './app';

const ORDER = [/Ibuprofen/, /Paracetamol/, /Amoxicillin/];

const pull = async (app, name, right, down) => {
  await app.button(name).hover();
  const box = await app.button(name).boundingBox();
  const [x, y] = [box.x + box.width - 25, box.y + box.height / 2];
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + right, y + down, { steps: 15 });
  await app.page.mouse.up();
};

test.beforeEach(async ({ app }) => {
  await app.simulate('Load sample family');
  await app.tab('Presets');
});

test('dragging a handle reorders, and so does tapping it', async ({ app }) => {
  await pull(app, 'Reorder Ibuprofen', 0, 170);
  await expect(app.role('listitem')).toHaveText([ORDER[1], ORDER[2], ORDER[0]]);
  await pull(app, 'Reorder Amoxicillin', 0, -70);
  await app.tap('Reorder Ibuprofen');
  await app.answer('Move up');
  await app.page.reload();
  await app.tab('Presets');
  await expect(app.role('listitem')).toHaveText([ORDER[2], ORDER[0], ORDER[1]]);
});

test('a swipe deletes, with Undo, and a nudge does not', async ({ app }) => {
  await pull(app, /^Ibuprofen/, -25, 0);
  await pull(app, /^Paracetamol/, -200, 0);
  await expect(app.role('listitem')).toHaveText([ORDER[0], ORDER[2]]);
  await app.tap('Undo');
  await expect(app.role('listitem')).toHaveText(ORDER);
  await app.tap(/^Ibuprofen/);
  await expect(app.field('Name')).toHaveValue('Ibuprofen');
});

test('renaming asks about past doses, and a chip with no amount clears the field', async ({ app }) => {
  await app.tap(/^Ibuprofen/);
  await app.fill({ Name: 'Nurofen' });
  await app.tap('Save');
  await app.answer('Rename them too');
  await app.tab('Children');
  await expect(app.card('Mia')).toContainText(/Nurofen 5 mL.*Next: Nurofen/);
  await app.tap('Log again: Nurofen');
  await app.tap('Paracetamol syrup · strawberry');
  await expect(app.field('Amount')).toHaveValue('');
});

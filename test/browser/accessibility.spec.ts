import { AxeBuilder } from '@axe-core/playwright';
import { sampleLibrary } from '../support/sample';
import { body, button, expect, seed, SIZES, tap, test } from './support/app';

for (const [colorScheme, size] of [
  ['light', 'phone'],
  ['dark', 'landscape'],
] as const) {
  test(`axe finds nothing on the main screens: ${colorScheme}, ${size}`, async ({
    page,
    context,
  }) => {
    const { bookId, harbor } = await seed(context, sampleLibrary);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize(SIZES[size]);
    const found = [];
    for (const path of [
      '/',
      `/book/${bookId}`,
      `/page/${harbor}`,
      '/search',
      '/calendar',
      '/trash',
      '/settings',
    ]) {
      await page.goto(path);
      await expect(
        path.startsWith('/page') ? body(page) : page.getByRole('heading').last(),
      ).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      found.push(
        ...violations.map(({ id, nodes }) => `${path} ${id} ${nodes[0].html.slice(0, 200)}`),
      );
    }
    expect(found).toEqual([]);
  });
}

test('a sheet takes the focus, closes on Escape, and gives the focus back', async ({
  page,
  context,
}) => {
  await seed(context, (library) => library.addBook());
  await page.goto('/');
  await tap(page, 'More for Travel');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More for Travel')).toBeFocused();
});

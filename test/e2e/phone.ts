import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Locator, type Page, type TestInfo } from '@playwright/test';

const DEFAULT_NOW = '2027-01-21T14:08';
const SAFE_AREA_INSETS = { top: 32, bottom: 16 };
const SWIPE_STEP_COUNT = 8;
/** In Chromium, a fling in progress consumes the next tap and overrides a programmatic scroll. */
const FLING_DURATION_MS = 1500;
const LONG_PRESS_MS = 900;
const ANIMATION_SETTLE_MS = 600;

type Point = { x: number; y: number };

async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function createPhone(page: Page, testInfo: TestInfo) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) {
    return devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function getButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
  }

  return {
    getButton,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    getHeading: (name: string | RegExp) => page.getByRole('heading', { name, exact: true }),
    getField: (name: string) => page.getByRole('textbox', { name, exact: true }),
    tapButton: (name: string | RegExp) => getButton(name).tap(),
    selectTab: (name: string) => page.getByRole('tab', { name, exact: true }).tap(),

    async openScenario(scenario: string, now = DEFAULT_NOW) {
      await page.goto(`/?scenario=${scenario}&now=${now}`);
      await page.locator('#root').getByRole('button').first().waitFor();
    },

    async swipeFrom(target: Locator | Point, deltaX: number, deltaY: number) {
      const { x, y } = await getCenter(target);
      await dispatchTouch('touchStart', [{ x, y }]);
      for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
        const fraction = step / SWIPE_STEP_COUNT;
        await dispatchTouch('touchMove', [{ x: x + deltaX * fraction, y: y + deltaY * fraction }]);
      }
      await dispatchTouch('touchEnd', []);
      await page.waitForTimeout(FLING_DURATION_MS);
    },

    async longPressOn(target: Locator | Point) {
      const { x, y } = await getCenter(target);
      await page.mouse.click(x, y, { delay: LONG_PRESS_MS });
    },

    async confirmPicker(value: string) {
      const dialog = page.getByRole('dialog', { name: 'System picker' });
      await dialog.locator('input').fill(value);
      await dialog.getByRole('button', { name: 'OK' }).click();
      await page.locator('dialog').waitFor({ state: 'detached' });
    },

    pressBack: () => page.evaluate(() => window.tarnPreview.device.systemNavigation.pressBack()),
    pressHome: () => page.evaluate(() => window.tarnPreview.device.systemNavigation.pressHome()),
    advanceClock: (durationMs: number) =>
      page.evaluate((value) => window.tarnPreview.device.clock.advance(value), durationMs),

    /** Changes a permission as if in system settings, then resumes Tarn. */
    setPermission: (permissionId: string, isGranted: boolean) =>
      page.evaluate(
        ([id, value]) => {
          const { lifecycle, permissions } = window.tarnPreview.device;
          lifecycle.setActive(false);
          permissions.setGranted(id, value);
          lifecycle.setActive(true);
        },
        [permissionId, isGranted],
      ),

    async listAccessibilityViolations() {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    },

    async saveScreenshot(name: string) {
      const variant = testInfo.project.name.replace('screenshots-', '');
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
    },
  };
}

/** Provides `phone`, and fails a test that logs a console error or requests another origin. */
export const test = baseTest.extend<{ phone: Awaited<ReturnType<typeof createPhone>> }>({
  phone: async ({ page, baseURL }, runTest, testInfo) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`Request to another origin: ${request.url()}`);
      }
    });

    await runTest(await createPhone(page, testInfo));

    expect(problems).toEqual([]);
  },
});

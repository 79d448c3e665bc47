import { screen } from '@testing-library/react-native';
import { createTestBucket } from '../../test/fixtures/usage';
import { enterText, pressButton, pressControl, renderApp } from '../../test/support/renderApp';
import { GUIDE_TOPICS } from '../domain/guide/guideTopic';

const QUERIES_BY_ROUTE = {
  Home: () => screen.getByRole('button', { name: 'Apps' }),
  Drawer: () => screen.getByLabelText('Search apps'),
  HiddenApps: () => screen.getByText('No hidden apps'),
  AccessibilityDisclosure: () => screen.getByText('The service is on'),
};

function getScreenElement(routeName) {
  return QUERIES_BY_ROUTE[routeName]?.() ?? screen.getByRole('heading', { name: routeName });
}

async function openTopicFromRefusal() {
  const { device } = await renderApp();
  device.grayscale.setRefusing(true);
  await pressButton('Wellbeing');
  await pressControl('switch', 'Grayscale');
  await pressButton('Open the grayscale guide');
}

async function openList() {
  await openTopicFromRefusal();
  await pressButton('All topics');
}

describe('a topic', () => {
  it('opens from the grayscale error', async () => {
    await openTopicFromRefusal();

    expect(screen.getByRole('heading', { name: 'If the screen stays in color' })).toBeOnTheScreen();
  });

  it('opens from the note under Month in Wellbeing', async () => {
    const { device } = await renderApp();
    const buckets = [createTestBucket('com.example.clips', '2027-01-09 03:00', 480)];
    device.usageSource.setHistory(() => ({ events: [], buckets }));
    await pressButton('Wellbeing');
    await pressControl('tab', 'Month');

    await pressButton('Open the screen time guide');

    expect(screen.getByRole('heading', { name: 'Why Month is by weeks' })).toBeOnTheScreen();
  });

  it('leads to its feature', async () => {
    await openTopicFromRefusal();

    await pressButton('Open Wellbeing');

    expect(screen.getByRole('switch', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it.each(Object.values(GUIDE_TOPICS))(
    'opens $featureLink.routeName from "$title"',
    async ({ summary, featureLink }) => {
      await renderApp();
      await pressButton('Settings');
      await pressButton('Guide');
      await pressButton(summary);

      await pressButton(featureLink.label);

      expect(getScreenElement(featureLink.routeName)).toBeOnTheScreen();
      expect(screen.queryByRole('heading', { name: 'Guide' })).toBeNull();
    },
  );

  it('omits "All topics" when opened from the list', async () => {
    await openList();

    await pressButton('Screen time');

    expect(screen.getByRole('heading', { name: 'Why Month is by weeks' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'All topics' })).toBeNull();
  });
});

describe('the list', () => {
  it('keeps only the topics that match the search', async () => {
    await openList();

    await enterText('Search the guide', 'usb');

    expect(screen.getByRole('button', { name: 'Grayscale' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Screen time' })).toBeNull();
  });

  it('returns to every topic from the no-results state', async () => {
    await openList();
    await enterText('Search the guide', 'zebra');

    await pressButton('Show all topics');

    expect(screen.getByRole('button', { name: 'Screen time' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { chooseAppAction, openDrawer } from '../support/launcherScreens';
import { enterText, pressButton } from '../support/renderApp';

describe('hiding an app', () => {
  it('Acceptance check 2: a hidden app is not found by its name', async () => {
    await openDrawer();
    await chooseAppAction('Clips', 'Hide');

    await enterText('Search apps', 'Clips');

    expect(screen.queryByRole('button', { name: 'Clips' })).toBeNull();
    expect(screen.getByText('No apps found')).toBeOnTheScreen();
  });

  it('Acceptance check 2: the app reappears after it is unhidden', async () => {
    await openDrawer();
    await chooseAppAction('Clips', 'Hide');
    await pressButton('Hidden apps');
    await pressButton('Unhide Clips');
    await pressButton('Back to apps');

    await enterText('Search apps', 'Clips');

    expect(screen.getByRole('button', { name: 'Clips' })).toBeOnTheScreen();
  });
});

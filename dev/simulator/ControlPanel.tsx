import type { ReactElement } from 'react';
import { PERMISSION_IDS } from '../../app/domain/permissions/permission';
import { MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { PreviewSession } from '../previewSession';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { AndroidVersionSelect } from './AndroidVersionSelect';
import { AppControls } from './AppControls';
import { NotificationShade } from './NotificationShade';
import { PermissionCheckbox } from './PermissionCheckbox';

const MINUTES_BY_STEP_LABEL = { '1 min': 1, '5 min': 5, '25 min': 25, '1 hour': 60, '1 day': 1440 };
const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });
/** Matches the breakpoint in preview.css. */
const WIDE_WINDOW_QUERY = matchMedia('(min-width: 860px)');

function pressBack(device: FakeDevice): void {
  if (device.lifecycle.isActive() && document.querySelector('[aria-modal]')) {
    // Android sends Back to an open modal's window. In a browser, a modal listens for Escape.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else {
    device.systemNavigation.pressBack();
  }
}

export function ControlPanel({ session }: { session: PreviewSession }): ReactElement | null {
  if (!WIDE_WINDOW_QUERY.matches) {
    return null;
  }
  const { device } = session;
  const { stores } = session.process.getState().runtime;
  return (
    <div className="control-panel">
      <h2>Phone</h2>
      <div className="button-row">
        <button onClick={device.systemNavigation.pressHome}>Press Home</button>
        <button onClick={() => pressBack(device)}>Press Back</button>
        <button onClick={session.restartProcess}>Restart the process</button>
        <AndroidVersionSelect session={session} />
      </div>
      <h2>Scenario (replaces the data)</h2>
      <div className="button-row">
        {SCENARIO_NAMES.map((name) => (
          <button key={name} onClick={() => location.assign(`?scenario=${name}`)}>
            {name}
          </button>
        ))}
      </div>
      <h2>Clock: {CLOCK_FORMAT.format(device.clock.getNowMs())}</h2>
      <div className="button-row">
        {Object.entries(MINUTES_BY_STEP_LABEL).map(([label, minutes]) => (
          <button key={label} onClick={() => device.clock.advance(minutes * MS_PER_MINUTE)}>
            +{label}
          </button>
        ))}
      </div>
      <h2>Permissions</h2>
      <div className="button-row" onChange={stores.permissions.refresh}>
        {PERMISSION_IDS.map((id) => (
          <PermissionCheckbox key={id} permissions={device.permissions} permissionId={id} />
        ))}
      </div>
      <h2>Apps</h2>
      <AppControls installedApps={device.installedApps} />
      <h2>Notification shade</h2>
      <NotificationShade notifier={device.notifier} />
    </div>
  );
}

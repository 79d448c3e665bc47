import { EVENT_TYPES, type UsageEvent } from './usageEvent';

/** An activity class of a package. One class can pause after the next one has resumed. */
interface ActivityComponent {
  packageName: string;
  pendingStopCount: number;
}

type ComponentsByClass = Map<string | null, ActivityComponent>;

export interface OpenActivity {
  component: ActivityComponent;
  isBehindKeyguard: boolean;
}

interface ActivityStack {
  applyEvent(event: UsageEvent): void;
  /** Returns the open activity that was resumed last, if the user can see it. */
  getVisibleActivity(): OpenActivity | undefined;
}

/** Tracks the open activities and the screen state through a chronological series of events. */
export function createActivityStack(): ActivityStack {
  const componentsByPackage = new Map<string, ComponentsByClass>();
  let openActivities: OpenActivity[] = [];
  let isScreenOn = true;

  // Nested maps avoid building and hashing a combined key for every event.
  function getComponent({ packageName, className }: UsageEvent): ActivityComponent {
    const componentsByClass: ComponentsByClass = componentsByPackage.get(packageName) ?? new Map();
    let component = componentsByClass.get(className);
    if (component === undefined) {
      component = { packageName, pendingStopCount: 0 };
      componentsByClass.set(className, component);
      componentsByPackage.set(packageName, componentsByClass);
    }
    return component;
  }

  function closeActivity(component: ActivityComponent): void {
    openActivities = openActivities.filter((activity) => activity.component !== component);
  }

  function resumeActivity(component: ActivityComponent): void {
    closeActivity(component);
    openActivities.push({ component, isBehindKeyguard: false });
  }

  function pauseActivity(component: ActivityComponent): void {
    closeActivity(component);
    component.pendingStopCount += 1;
  }

  // Events have no instance id, so a stop that follows a pause must not close a newer instance.
  function stopActivity(component: ActivityComponent): void {
    if (component.pendingStopCount > 0) {
      component.pendingStopCount -= 1;
    } else {
      closeActivity(component);
    }
  }

  // An activity that resumes later, such as a call, is shown above the keyguard.
  function setKeyguardShown(isShown: boolean): void {
    for (const activity of openActivities) {
      activity.isBehindKeyguard = isShown;
    }
  }

  function resetState(): void {
    componentsByPackage.clear();
    openActivities = [];
    isScreenOn = true;
  }

  function applyEvent(event: UsageEvent): void {
    switch (event.eventType) {
      case EVENT_TYPES.resumed:
      case EVENT_TYPES.rolloverResumed:
        return resumeActivity(getComponent(event));
      case EVENT_TYPES.paused:
        return pauseActivity(getComponent(event));
      case EVENT_TYPES.rolloverPaused:
        return closeActivity(getComponent(event));
      case EVENT_TYPES.stopped:
        return stopActivity(getComponent(event));
      case EVENT_TYPES.keyguardShown:
      case EVENT_TYPES.keyguardHidden:
        return setKeyguardShown(event.eventType === EVENT_TYPES.keyguardShown);
      case EVENT_TYPES.shutdown:
      case EVENT_TYPES.startup:
        return resetState();
      case EVENT_TYPES.screenOn:
      case EVENT_TYPES.screenOff:
        isScreenOn = event.eventType === EVENT_TYPES.screenOn;
    }
  }

  function getVisibleActivity(): OpenActivity | undefined {
    const topActivity = openActivities.at(-1);
    return isScreenOn && !topActivity?.isBehindKeyguard ? topActivity : undefined;
  }

  return { applyEvent, getVisibleActivity };
}

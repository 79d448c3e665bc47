import { FOCUS_NOTIFICATION_ID } from '../../app/domain/focus/focusNotifications';
import { TEST_APPS } from '../fixtures/apps';
import { type SimulationAction, recordChange, type Simulation } from './simulation';

const TEXTS = ['Buy stamps', 'Book the café', '"\\u0000"', 'Почта \ufffd', '📚'];

function addTask(simulation: Simulation): void {
  const title = simulation.pickItem(TEXTS);
  const result = simulation.runtime.stores.tasks.addTask({ title, dueDate: null });
  const taskId = result.isApplied ? result.taskId : '';
  recordChange(simulation, result.isApplied, ({ tasksById }) => {
    tasksById[taskId] = { title, done: false };
  });
}

function toggleTask(simulation: Simulation): void {
  const { tasks } = simulation.runtime.stores;
  if (tasks.getState().data.length > 0) {
    const [taskId, task] = simulation.pickItem(Object.entries(simulation.expectedData.tasksById));
    tasks.setTaskDone(taskId, !task.done);
    recordChange(simulation, true, () => (task.done = !task.done));
  }
}

function deleteTask(simulation: Simulation): void {
  const { tasks } = simulation.runtime.stores;
  if (tasks.getState().data.length === 0) {
    return;
  }
  const [taskId, task] = simulation.pickItem(Object.entries(simulation.expectedData.tasksById));
  tasks.clearUndoHistory();
  tasks.deleteTasks(({ id }) => id === taskId);
  recordChange(simulation, true, ({ tasksById }) => delete tasksById[taskId]);
  if (simulation.pickInteger(1, 4) === 1) {
    const { isApplied } = tasks.undoDeletions();
    recordChange(simulation, isApplied, ({ tasksById }) => (tasksById[taskId] = task));
  }
}

function hideApp(simulation: Simulation): void {
  const { packageName } = simulation.pickItem(TEST_APPS);
  const result = simulation.runtime.stores.appActions.hidePackage(packageName);
  recordChange(simulation, result.isApplied, (data) => {
    data.hiddenPackages = [...new Set([...data.hiddenPackages, packageName])].sort();
  });
}

function unhideApp(simulation: Simulation): void {
  const { packageName } = simulation.pickItem(TEST_APPS);
  const result = simulation.runtime.stores.appActions.unhidePackage(packageName);
  recordChange(simulation, result.isApplied, (data) => {
    data.hiddenPackages = data.hiddenPackages.filter((name) => name !== packageName);
  });
}

function renameApp(simulation: Simulation): void {
  const app = simulation.pickItem(TEST_APPS);
  const label = simulation.pickItem(TEXTS);
  const result = simulation.runtime.stores.appActions.renameApp(app, label);
  recordChange(simulation, result.isApplied, ({ labelsByPackage }) => {
    labelsByPackage[app.packageName] = label;
  });
}

function changeAccentColor(simulation: Simulation): void {
  const accentColor = `#${simulation.pickInteger(100_000, 999_999)}`;
  const isAccepted = simulation.runtime.stores.settings.changeSettings({ accentColor });
  recordChange(simulation, isAccepted, (data) => (data.accentColor = accentColor));
}

function changeWorkDuration(simulation: Simulation): void {
  const workMin = simulation.pickInteger(1, 120);
  const isAccepted = simulation.runtime.stores.focusConfig.changeConfig({ workMin });
  recordChange(simulation, isAccepted, (data) => (data.workMin = workMin));
}

function startFocus(simulation: Simulation): void {
  const isAccepted = simulation.runtime.stores.focusSession.startSession();
  recordChange(simulation, isAccepted, (data) => (data.hasFocusSession = true));
}

function stopFocus(simulation: Simulation): void {
  const isAccepted = simulation.runtime.stores.focusSession.stopSession();
  recordChange(simulation, isAccepted, (data) => (data.hasFocusSession = false));
}

function pressFocusControl({ runtime, pickItem }: Simulation): void {
  const { pauseSession, resumeSession, confirmNextPhase } = runtime.stores.focusSession;
  pickItem([pauseSession, resumeSession, confirmNextPhase])();
}

function tapFocusAlertButton({ device: { notifier } }: Simulation): void {
  if (notifier.getShade().some(({ payload }) => payload.kind === 'focusAlert')) {
    void notifier.tapAction(FOCUS_NOTIFICATION_ID, 'confirmPhase');
  }
}

function pressRetry({ runtime }: Simulation): void {
  void runtime.retryFailures();
}

export const USER_ACTIONS: SimulationAction[] = [
  addTask,
  toggleTask,
  deleteTask,
  hideApp,
  unhideApp,
  renameApp,
  changeAccentColor,
  changeWorkDuration,
  startFocus,
  stopFocus,
  pressFocusControl,
  tapFocusAlertButton,
  pressRetry,
];

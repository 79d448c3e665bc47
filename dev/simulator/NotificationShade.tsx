import type { ReactElement } from 'react';
import type { FakeNotifier } from '../../test/fakes/fakeNotifier';

export function NotificationShade({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const notifications = notifier.getShade();
  return (
    <section aria-label="Notification shade">
      {notifications.length === 0 && 'No notifications'}
      {notifications.map(({ id, payload, actions }) => (
        <article key={id} className="notification">
          <strong>{payload.title}</strong>
          <p>{payload.body}</p>
          <div className="button-row">
            {actions.map((action) => (
              <button key={action.id} onClick={() => notifier.tapAction(id, action.id)}>
                {action.label}
              </button>
            ))}
            <button onClick={() => notifier.tapBody(id)}>Open</button>
            <button onClick={() => notifier.dismiss(id)}>Dismiss</button>
          </div>
        </article>
      ))}
    </section>
  );
}

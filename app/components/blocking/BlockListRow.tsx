import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type BlockListApp, isAppSelected } from '../../domain/blocking/blockList';
import { useRuntime } from '../../runtime/runtimeContext';
import { CheckCircle } from '../common/CheckCircle';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PressableScale } from '../common/PressableScale';

/** A checkbox, or plain text for an app that can never be blocked. */
export function BlockListRow({ app }: { app: BlockListApp }): ReactElement {
  const { focusConfig } = useRuntime().stores;
  const isSelected = useStore(focusConfig, ({ data }) => isAppSelected(app, data.blockedPackages));

  if (app.isProtected) {
    return (
      <ListRow
        title={app.displayName}
        subtitle="Always available, for your safety"
        trailing={<Icon name="lock-open-outline" colorRole="secondaryText" />}
      />
    );
  }
  return (
    <PressableScale
      role="checkbox"
      aria-label={app.displayName}
      aria-checked={isSelected}
      onPress={() => focusConfig.setPackageBlocked(app.packageName, !isSelected)}
    >
      <ListRow title={app.displayName} trailing={<CheckCircle isChecked={isSelected} />} />
    </PressableScale>
  );
}

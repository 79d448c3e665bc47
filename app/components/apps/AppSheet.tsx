import { type ReactElement, useState } from 'react';
import type { ListedApp } from '../../domain/apps/appList';
import { getAppKey } from '../../domain/apps/installedApp';
import { useAppActions } from '../../hooks/apps/useAppActions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { FavoritePositionRow } from './FavoritePositionRow';
import { RenameAppForm } from './RenameAppForm';

interface AppSheetProps {
  app: ListedApp;
  favorites: ListedApp[];
  onClose(): void;
}

/** What a long press on an app offers, in the Drawer and on Home. */
export function AppSheet({ app, favorites, onClose }: AppSheetProps): ReactElement {
  const actions = useAppActions(app);
  const [isRenaming, setIsRenaming] = useState(false);
  const favoriteIndex = favorites.map(getAppKey).indexOf(getAppKey(app));
  const isFavorite = favoriteIndex >= 0;

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  if (isRenaming) {
    return (
      <Sheet title="Rename" subtitle="Search still finds the original name." onClose={onClose}>
        <RenameAppForm app={app} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={app.displayName}
      subtitle={app.displayName === app.label ? undefined : `Originally ${app.label}`}
      action={app.isWorkProfile && <Tag label="Work" />}
      onClose={onClose}
    >
      <ListCard>
        {isFavorite && favorites.length > 1 && (
          <FavoritePositionRow
            favorites={favorites}
            index={favoriteIndex}
            onSwap={actions.swapWithFavorite}
          />
        )}
        {isFavorite ? (
          <ListRow
            icon="remove-circle-outline"
            title="Remove from Home"
            onPress={() => runAndClose(actions.removeFromHome)}
          />
        ) : (
          <ListRow
            icon="star-outline"
            title="Add to Home"
            onPress={() => runAndClose(actions.addToHome)}
          />
        )}
        <ListRow icon="pencil-outline" title="Rename" onPress={() => setIsRenaming(true)} />
        <ListRow icon="eye-off-outline" title="Hide" onPress={() => runAndClose(actions.hideApp)} />
        <ListRow
          icon="information-circle-outline"
          title="App info"
          onPress={() => runAndClose(actions.openAppInfo)}
        />
      </ListCard>
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import type { ListedApp } from '../../domain/apps/appList';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

const BUTTON_SIZE = 40;

interface FavoritePositionRowProps {
  favorites: ListedApp[];
  index: number;
  onSwap(otherApp: ListedApp): void;
}

export function FavoritePositionRow({
  favorites,
  index,
  onSwap,
}: FavoritePositionRowProps): ReactElement {
  const { formatNumber } = useLocale();
  const moves = [
    { icon: 'arrow-up', label: 'Move earlier', neighbor: favorites[index - 1] },
    { icon: 'arrow-down', label: 'Move later', neighbor: favorites[index + 1] },
  ] as const;

  return (
    <ListRow
      icon="swap-vertical-outline"
      title="Position on Home"
      subtitle={`${formatNumber(index + 1)} of ${formatNumber(favorites.length)}`}
      trailing={moves.map(({ icon, label, neighbor }) => (
        <IconButton
          key={label}
          icon={icon}
          accessibilityLabel={label}
          variant="outlined"
          size={BUTTON_SIZE}
          isDisabled={neighbor === undefined}
          onPress={() => neighbor && onSwap(neighbor)}
        />
      ))}
    />
  );
}

import { type ReactElement, useState } from 'react';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';

const TITLE = 'Can’t turn one on?';

export function PermissionHelpRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={TITLE}
        subtitle="How to allow restricted settings"
        icon="help-circle-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={TITLE}
          subtitle="These steps work after you have tried once and Android has refused."
          onClose={() => setIsSheetOpen(false)}
        >
          <RestrictedSettingsHelp />
        </Sheet>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { RestrictedSettingsSteps } from '../permissions/RestrictedSettingsSteps';

const TITLE = 'Permission won’t turn on?';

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
          subtitle="Android restricts apps that were not installed from a store. Try once, let Android refuse, then follow these steps."
          onClose={() => setIsSheetOpen(false)}
        >
          <RestrictedSettingsSteps />
        </Sheet>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import type { CopyrightNotice } from '../../domain/settings/copyrightNotices';
import type { License } from '../../domain/settings/licenseTexts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';

interface LicenseSectionProps {
  title: string;
  license: License;
  /** The works that `license` covers. */
  notices: CopyrightNotice[];
}

export function LicenseSection({ title, license, notices }: LicenseSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        <ListRow
          hasChevron
          title={license.name}
          subtitle="Read the full text"
          icon="document-text-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <ListCard>
        {notices.map(({ name, copyright }) => (
          <ListRow key={name} title={name} subtitle={copyright} />
        ))}
      </ListCard>
      {isSheetOpen && (
        <Sheet title={license.name} onClose={() => setIsSheetOpen(false)}>
          {license.paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="small">
              {paragraph}
            </AppText>
          ))}
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

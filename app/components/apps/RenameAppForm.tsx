import { type ReactElement, useState } from 'react';
import type { ListedApp } from '../../domain/apps/appList';
import { renamedAppSchema } from '../../domain/apps/appPreferences';
import { useAppActions } from '../../hooks/apps/useAppActions';
import { ButtonRow } from '../common/ButtonRow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';

interface RenameAppFormProps {
  app: ListedApp;
  onClose(): void;
}

export function RenameAppForm({ app, onClose }: RenameAppFormProps): ReactElement {
  const { renameApp } = useAppActions(app);
  const [text, setText] = useState(app.displayName);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function saveName(name: string): void {
    if (renameApp(name)) {
      onClose();
    }
  }

  function submitText(): void {
    const result = renamedAppSchema.shape.label.safeParse(text);
    if (result.success) {
      saveName(result.data);
    } else {
      setError(result.error.issues[0]?.message);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        accessibilityLabel="App name"
        placeholder="App name"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {app.displayName !== app.label && (
        <ListCard>
          <ListRow
            icon="arrow-undo-outline"
            title="Restore original name"
            subtitle={app.label}
            onPress={() => saveName(app.label)}
          />
        </ListCard>
      )}
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onClose }}
        primary={{ label: 'Save name', onPress: submitText }}
      />
    </>
  );
}

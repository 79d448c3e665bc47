import type { ReactElement } from 'react';
import { DiscardChangesSheet } from '../components/common/DiscardChangesSheet';
import { Footer } from '../components/common/Footer';
import { Header } from '../components/common/Header';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { AppearanceSection } from '../components/habits/editor/AppearanceSection';
import { ManageSection } from '../components/habits/editor/ManageSection';
import { NameField } from '../components/habits/editor/NameField';
import { TargetSection } from '../components/habits/editor/TargetSection';
import { TemplatePicker } from '../components/habits/editor/TemplatePicker';
import { RemindersSection } from '../components/habits/reminders/RemindersSection';
import { applyTemplate } from '../domain/habits/habitDraft';
import { useHabitEditor } from '../hooks/habits/editor/useHabitEditor';
import { useScrollToError } from '../hooks/habits/editor/useScrollToError';
import type { ScreenProps } from '../navigation/routes';

export function HabitEditorScreen({ navigation, route }: ScreenProps<'HabitEditor'>): ReactElement {
  const habitId = route.params?.habitId;
  const isNewHabit = habitId === undefined;
  const { scrollViewRef, handleTargetSectionLayout, scrollToFirstError } = useScrollToError();
  const { draft, errors, changeDraft, ...editor } = useHabitEditor(habitId, scrollToFirstError);

  return (
    <Screen
      header={<Header isForm title={isNewHabit ? 'New habit' : 'Edit habit'} />}
      footer={
        <Footer
          isForm
          secondary={{ label: 'Cancel', onPress: navigation.goBack }}
          primary={{ label: 'Save habit', onPress: editor.saveHabit }}
        />
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        {editor.isRestored && (
          <Notice
            icon="create-outline"
            message="Unsaved changes restored."
            actionLabel="Start over"
            onAction={editor.resetDraft}
          />
        )}
        <NameField draft={draft} errors={errors} onChange={changeDraft} />
        {isNewHabit && (
          <TemplatePicker
            habitName={draft.name}
            onSelect={(template) => changeDraft(applyTemplate(draft, template))}
          />
        )}
        <TargetSection
          draft={draft}
          errors={errors}
          isNewHabit={isNewHabit}
          onChange={changeDraft}
          onLayout={handleTargetSectionLayout}
        />
        <RemindersSection
          habitId={habitId}
          times={draft.reminderTimes}
          onChange={(reminderTimes) => changeDraft({ reminderTimes })}
        />
        <AppearanceSection draft={draft} onChange={changeDraft} />
        {!isNewHabit && <ManageSection habitId={habitId} closeEditor={editor.closeEditor} />}
      </ScreenScrollView>
      {editor.isConfirmingDiscard && (
        <DiscardChangesSheet
          message="What you entered here has not been saved."
          onConfirm={() => editor.closeEditor()}
          onCancel={editor.cancelDiscard}
        />
      )}
    </Screen>
  );
}

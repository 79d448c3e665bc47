import type { ReactElement } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { ListCard } from '../common/ListCard';
import { SectionTitle } from '../common/SectionTitle';
import { SwitchRow } from '../common/SwitchRow';

const WIDGETS = [
  { id: 'habits', title: 'Habits', icon: 'leaf-outline' },
  { id: 'tasks', title: 'Tasks', icon: 'checkmark-circle-outline' },
  { id: 'focus', title: 'Focus', icon: 'timer-outline' },
] as const;

export function HomeSection(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const widgets = useSettings((settings) => settings.widgets);
  const isToolbarVisible = useSettings((settings) => settings.isToolbarVisible);
  return (
    <>
      <SectionTitle title="On Home" />
      <ListCard>
        {WIDGETS.map(({ id, title, icon }) => (
          <SwitchRow
            key={id}
            title={title}
            icon={icon}
            isOn={widgets[id]}
            onChange={(isOn) => changeSettings({ widgets: { ...widgets, [id]: isOn } })}
          />
        ))}
        <SwitchRow
          title="Shortcut bar"
          subtitle={isToolbarVisible ? 'The buttons at the bottom' : 'Swipe up for Tarn’s screens'}
          icon="ellipsis-horizontal-circle-outline"
          isOn={isToolbarVisible}
          onChange={(isOn) => changeSettings({ isToolbarVisible: isOn })}
        />
      </ListCard>
    </>
  );
}

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppFlashList } from './AppFlashList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 412, height: 56 } } };

function createList(labels) {
  return <AppFlashList data={labels} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(index) {
  const cell = screen.root.find(({ type, props }) => type === 'View' && props.index === index);
  return cell.props.onLayout;
}

it('ignores a layout event of a row that has been removed', () => {
  render(createList(['Mail', 'Maps', 'Music']));
  const handleLayout = getLayoutHandler(2);
  screen.rerender(createList(['Mail']));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});

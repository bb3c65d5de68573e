import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenWrapper } from '../../test/ScreenWrapper';
import { MapSheet } from './MapSheet';

function createLayoutEvent(height: number) {
  return { nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } };
}

it.each([
  { title: 'as tall as its handle, content and footer', contentHeight: 200, expected: 300 },
  { title: 'limited so that the top bar and some map show', contentHeight: 900, expected: 439 },
])('is $title', ({ contentHeight, expected }) => {
  const onHeightChange = jest.fn();
  render(
    <MapSheet footer={<Text>Footer</Text>} onHeightChange={onHeightChange}>
      <Text>Content</Text>
    </MapSheet>,
    { wrapper: ScreenWrapper },
  );

  fireEvent(
    screen.UNSAFE_getByProps({ enableDynamicSizing: false }),
    'layout',
    createLayoutEvent(640),
  );
  fireEvent(screen.getByText('Footer'), 'layout', createLayoutEvent(80));
  fireEvent(screen.getByText('Content'), 'layout', createLayoutEvent(contentHeight));

  expect(onHeightChange).toHaveBeenLastCalledWith(expected);
});

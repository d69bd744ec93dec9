import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { device } from '../../../testing/native/device.js';
import { JAPANESE_FONT } from '../../context/theme/theme.js';
import { AppText } from './AppText.js';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
beforeEach(() => announce.mockClear());

test.each([
  ['android', '700'],
  ['ios', '600'],
])('bold text on %s has weight %s', async (os, fontWeight) => {
  device.reset(os);
  await render(<AppText bold>cat</AppText>);
  expect(screen.getByText('cat')).toHaveStyle({ fontWeight });
});

test('Japanese on Android is never bold, which would lose its font', async () => {
  device.reset('android');
  await render(
    <AppText bold>
      Write <AppText bold>直</AppText>
    </AppText>,
  );
  expect(screen.getByText('直')).toHaveStyle({ fontFamily: JAPANESE_FONT, fontWeight: '400' });
});

const Counter = ({ page, ...props }) => (
  <AppText {...props}>
    <AppText bold>{page}</AppText> / {12}
  </AppText>
);

test.each([
  ['ios', { 'aria-live': 'polite' }, [['2 / 12', { queue: true }]]],
  ['ios', { 'aria-live': 'assertive' }, [['2 / 12', { queue: false }]]],
  ['ios', { 'aria-live': 'off' }, []],
  ['ios', {}, []],
  ['android', { 'aria-live': 'polite' }, []],
])('on %s, a change to text with %j is announced as %j', async (os, props, announced) => {
  device.reset(os);
  await render(<Counter page={1} {...props} />);
  await screen.rerender(<Counter page={2} {...props} />);
  await screen.rerender(<Counter page={2} {...props} />);
  expect(announce.mock.calls).toEqual(announced);
});

test('a label is announced in place of the text', async () => {
  device.reset('ios');
  await render(<Counter page={1} aria-live="polite" aria-label="Page 1" />);
  await screen.rerender(<Counter page={2} aria-live="polite" aria-label="Page 2" />);
  expect(announce.mock.calls).toEqual([['Page 2', { queue: true }]]);
});

test('an alert is announced when it appears', async () => {
  device.reset('ios');
  await render(<Counter page={1} role="alert" aria-live="polite" />);
  expect(announce.mock.calls).toEqual([['1 / 12', { queue: true }]]);
});

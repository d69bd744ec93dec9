import { act, render, screen } from '@testing-library/react-native';
import { notify } from '../../context/host/notices.js';
import { Notice, NoticeHost } from './NoticeHost.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

test('a notice stays its time, whenever it follows the last', async () => {
  await render(
    <NoticeHost>
      <Notice />
    </NoticeHost>,
  );
  for (let gap = 4990; gap <= 5500; gap += 10) {
    await act(() => notify('First'));
    await wait(gap);
    await act(() => notify('Second'));
    await wait(4900);
    expect(screen.getByText('Second')).toBeOnTheScreen();
    await wait(1000);
    expect(screen.queryByText('Second')).toBeNull();
  }
});

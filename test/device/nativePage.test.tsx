import { act, render } from '@testing-library/react-native';

import { NativePage } from '@/features/core/pdf/device/NativePage';

jest.useFakeTimers();

const mockView = { renders: [], setPage: jest.fn() };

jest.mock('react-native-pdf', () => {
  const { Component } = jest.requireActual('react');
  return class Pdf extends Component {
    setPage = mockView.setPage;
    render() {
      mockView.renders.push(this.props);
      return null;
    }
  };
});

test('pages turn by command once the file has loaded, and no prop of the native view ever changes', () => {
  const at = (page, width) => (
    <NativePage
      page={page}
      path="scripts/a.pdf"
      width={width}
      widestWidth={width}
      height={500}
      onError={() => {}}
    />
  );
  const { rerender } = render(at(3, 390));
  expect(mockView.setPage).not.toHaveBeenCalled();
  act(() => mockView.renders[0].onLoadComplete());
  rerender(at(4, 780));
  act(() => jest.runOnlyPendingTimers());
  expect(mockView.setPage.mock.calls).toEqual([[3], [4]]);
  expect(mockView.renders).toHaveLength(1);
});

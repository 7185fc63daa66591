import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PdfError } from '@/features/core/pdf/PdfError';
import { StorageError } from '@/features/core/StorageError';
import { AppProviders } from '@/providers/AppProviders';

import { memoryRepository } from '../support/memoryRepository';
import { HARBOR, pageOf, pagesOf } from '../support/scripts';
import { testServices } from '../support/services';

function start(pages = pagesOf(HARBOR), adjust) {
  const repository = memoryRepository();
  const services = testServices(repository, pages);
  adjust?.(services);
  renderRouter('app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { repository, services };
}

async function press(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

/** Jest lays nothing out. These sizes make a screen point a page point. */
async function openScript() {
  await press('Import');
  await press('Confirm');
  const lay = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 612, height } } });
  lay(await screen.findByLabelText('Marks on this page'), 100);
  lay(await screen.findByTestId('page-stage'), 892);
}

async function touch(...path) {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('page').handlers;
  const at = ([x, y]) => ({ changedTouches: [{ id: 0, x, y }], pointerType: PointerType.TOUCH });
  await act(async () => {
    onTouchesDown(at(path[0]));
    path.forEach((point) => onTouchesMove(at(point)));
    onTouchesUp(at(path.at(-1)));
  });
}

test('a script goes in, and a costed CSV comes out', async () => {
  const { services } = start();
  await openScript();
  await touch([230, 138], [270, 138]);
  await touch([230, 138]);
  fireEvent.changeText(await screen.findByLabelText('Unit cost'), '12,5');
  await press('Convert to Freehand');
  expect(await screen.findByLabelText('Freehand: red coat,')).toBeOnTheScreen();
  await press('Table');
  await press('Export');
  await press('Share CSV');
  await waitFor(() => expect(services.sharing.shared).toHaveLength(1));
  expect(services.sharing.shared[0].text).toContain(
    '1,INT. KITCHEN - NIGHT,INT,KITCHEN,NIGHT,1,,Cast,"red coat,",,,,,,1,12.50,1,12.50',
  );
  expect(services.crash.errors).toEqual([]);
});

test('a scan says that no text was found', async () => {
  start([pageOf([], 1, { hasPicture: true })]);
  await press('Import');
  expect(await screen.findByText('No text found; add scenes manually.')).toBeOnTheScreen();
});

test('cancelling the picker changes nothing', async () => {
  const pickPdf = jest.fn(async () => undefined);
  start(undefined, (services) => Object.assign(services, { pickPdf }));
  await press('Import');
  await waitFor(() => expect(pickPdf).toHaveBeenCalled());
  expect(screen).toHavePathname('/');
});

test('a stalled text engine offers Retry', async () => {
  start(undefined, ({ pdf }) =>
    jest.spyOn(pdf, 'open').mockRejectedValueOnce(new PdfError('stalled')),
  );
  await press('Import');
  await press('Retry');
  expect(await screen.findByText('4 scenes · 0 omitted · 0 to check')).toBeOnTheScreen();
});

test('full storage shows a lasting message until a retry succeeds', async () => {
  const { repository } = start();
  await openScript();
  repository.isFull = true;
  await touch([230, 138]);
  await press('Back');
  expect(await screen.findByText('Changes not saved')).toBeOnTheScreen();
  repository.isFull = false;
  await press('Retry');
  await waitFor(() => expect(screen.queryAllByText('Changes not saved').length).toBe(0));
  expect(await repository.list('annotations')).toMatchObject([{ text: 'red' }]);
});

test('a database that cannot be opened is reported, and can be tried again', async () => {
  start(undefined, (services) =>
    jest.spyOn(services, 'openRepository').mockRejectedValueOnce(new StorageError('failed')),
  );
  expect(await screen.findByText("Your projects can't be opened")).toBeOnTheScreen();
  await press('Retry');
  expect(await screen.findByText('Import a screenplay PDF to start')).toBeOnTheScreen();
});

test('a crash in one screen is reported and shows a way back', async () => {
  const fault = new Error('The page view broke');
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const { services } = start(undefined, ({ pdf }) =>
    jest.spyOn(pdf, 'renderPage').mockImplementation(() => {
      throw fault;
    }),
  );
  await openScript();
  await press('Back to Library');
  expect(await screen.findByText('Harbor.pdf')).toBeOnTheScreen();
  expect(services.crash.errors).toEqual([fault]);
  logged.mockRestore();
});

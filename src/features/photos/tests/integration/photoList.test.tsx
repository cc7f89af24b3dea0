import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRfi, openRfiEditor } from '../../../../../test/rfiEditor';

afterEach(() => jest.restoreAllMocks());

const captions = ['North', 'South', 'East'];

/** Drags on the open markup editor, laid out at a quarter of the 1600×1200 photo. */
async function dragOnCanvas(start, end) {
  fireEvent(await screen.findByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
  await act(async () => fireGestureHandler(getByGestureTestId('Photo markup'), [start, end]));
}

test('moving a photo keeps its caption with its file', async () => {
  const { phone, readForm } = await createRfi({ captions });
  const [north, south, east] = (await readForm()).photos;
  const { tap, fill } = await openRfiEditor(phone);
  await tap('Move photo 3 up');
  await tap('Move photo 1 down');
  await fill('Photo 1 caption', 'East wall');

  await waitFor(async () =>
    expect((await readForm()).photos).toEqual([{ ...east, caption: 'East wall' }, north, south]),
  );
});

test('removing a photo deletes its entry and its file, and no other', async () => {
  const { phone, readForm, listFiles } = await createRfi({ captions });
  const [north, , east] = (await readForm()).photos;
  const { tap } = await openRfiEditor(phone);
  await tap('Remove photo 2');
  await tap('Remove');

  await waitFor(async () => expect(await listFiles('images')).toEqual([north.uri, east.uri]));
  expect((await readForm()).photos).toEqual([north, east]);
});

test('the viewer steps to the next photo', async () => {
  const { phone } = await createRfi({ captions });
  const { tap } = await openRfiEditor(phone);
  await tap('View photo 2');
  await tap('Next photo');
  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
  expect(screen.getByText('East')).toBeVisible();
});

test('a photo loads after the documents directory moves', async () => {
  const { phone, actions, formId } = await createRfi();
  phone.files.uriOf = async path => `file:///old-container/${path}`;
  const [photo] = (await actions.addPhoto(formId)).photos;

  phone.files.uriOf = async path => `file:///new-container/${path}`;
  await openRfiEditor(phone);
  expect(photo.uri).toMatch(/^images\//);
  expect(await screen.findByLabelText('Photo 1')).toHaveProp('source', {
    uri: `file:///new-container/${photo.uri}`,
  });
});

test('a photo whose file is gone is shown as missing', async () => {
  const { phone } = await createRfi({ captions: ['North'] });
  await phone.files.remove('images');
  await openRfiEditor(phone);
  expect(await screen.findByLabelText('Photo 1 is missing')).toBeVisible();
});

test('an arrow is stored in photo pixels, beside the unchanged original', async () => {
  const { phone, readForm } = await createRfi({ captions });
  const [north, south, east] = (await readForm()).photos;
  const { tap } = await openRfiEditor(phone);
  await tap('Mark up photo 2');
  await dragOnCanvas({ x: 10, y: 20 }, { x: 200, y: 150 });
  await tap('Done');

  const arrow = { kind: 'arrow', colour: 'red', start: { x: 40, y: 80 }, end: { x: 800, y: 600 } };
  await waitFor(async () =>
    expect((await readForm()).photos).toEqual([north, { ...south, marks: [arrow] }, east]),
  );
});

test('marks move with their photo', async () => {
  const { phone, readForm } = await createRfi({ captions: ['North', 'South'] });
  const { tap } = await openRfiEditor(phone);
  await tap('Mark up photo 1');
  await dragOnCanvas({ x: 10, y: 20 }, { x: 200, y: 150 });
  await tap('Done');
  await tap('Move photo 1 down');
  await tap('Mark up photo 1');
  await tap('Done');

  await waitFor(async () =>
    expect((await readForm()).photos).toMatchObject([
      { caption: 'South', marks: [] },
      { caption: 'North', marks: [{ kind: 'arrow' }] },
    ]),
  );
});

test('declining to edit a sent RFI reverts the mark', async () => {
  const { phone, actions, formId, readForm } = await createRfi({ captions: ['North'] });
  const sentForm = await actions.send(formId);
  const { tap } = await openRfiEditor(phone);
  await tap('Mark up photo 1');
  await dragOnCanvas({ x: 10, y: 20 }, { x: 200, y: 150 });
  await tap('Cancel');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled());
  await tap('Done');
  expect(await readForm()).toEqual(sentForm);
});

test('clearing a photo’s markup asks first', async () => {
  const { phone } = await createRfi({ captions: ['North'] });
  const { tap } = await openRfiEditor(phone);
  await tap('Mark up photo 1');
  await dragOnCanvas({ x: 10, y: 20 }, { x: 200, y: 150 });
  await tap('Clear');
  expect(await screen.findByText('Clear the drawing?')).toBeOnTheScreen();
});

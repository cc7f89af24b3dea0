import { PathSubscriptions } from '../../domain/PathSubscriptions';

const [filter, belt] = [
  { desc: 'Filter', qty: 1 },
  { desc: 'Belt', qty: 1 },
];
const paths = ['items', 'items.length', 'items.0.desc', 'items.0.qty', 'items.1.desc'];

function listNotifiedPaths(items) {
  const subscriptions = new PathSubscriptions();
  const notifiedPaths = [];
  paths.forEach(path => subscriptions.subscribe(path.split('.'), () => notifiedPaths.push(path)));
  subscriptions.notifyChanges({ items: [filter, belt] }, { items });
  return notifiedPaths;
}

test('an edited cell notifies only itself and its ancestors', () => {
  expect(listNotifiedPaths([{ ...filter, qty: 2 }, belt])).toEqual(['items', 'items.0.qty']);
});

test('a removed row notifies the length and each cell whose value moved', () => {
  expect(listNotifiedPaths([belt])).toEqual([
    'items',
    'items.length',
    'items.0.desc',
    'items.1.desc',
  ]);
});

test('a listener that unsubscribed is not called', () => {
  const subscriptions = new PathSubscriptions();
  const listener = jest.fn();
  subscriptions.subscribe(['from'], listener)();

  subscriptions.notifyChanges({ from: '' }, { from: 'Sam' });

  expect(listener).not.toHaveBeenCalled();
});

import { screen } from '@testing-library/react-native';

import { buildContent, buildMediaFile } from '../downloads/content';
import { interceptFile } from '../downloads/mediaResponses';
import { openFavourites, openForest } from '../downloads/steps';
import { advanceTime, getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const MAP = buildMediaFile('map', 100_000);

/** Returns the name of each outermost component that rendered during `action`, on any mounted screen. */
async function findRenderedComponents(action) {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(listNodes().map(node => node.props));

  await action();

  // A component that renders gives its child a new props object.
  const changedNodes = new Set(listNodes().filter(node => !previousProps.has(node.props)));
  const hasChangedAncestor = ({ parent }) =>
    parent !== null && (changedNodes.has(parent) || hasChangedAncestor(parent));

  return [...changedNodes].filter(node => !hasChangedAncestor(node)).map(node => node.parent.type.name);
}

it('re-renders only the row and the control that show a progress event', async () => {
  const interceptor = interceptFile(MAP, { chunkBytes: 10_000, chunkDelayMs: 1000 });
  await renderApp({ ...buildContent({ maps: [MAP] }), interceptor });
  await pressElement(getScreen().getByRole('switch', { name: 'Favourite' }));
  await openFavourites();
  await openForest();
  await pressButton(/^Download for offline/);
  await advanceTime(1000);

  const componentNames = await findRenderedComponents(() => advanceTime(1000));

  expect(getScreen().getByText('Downloading 20%')).toBeOnTheScreen();
  expect(componentNames).toEqual(['DownloadRow', 'DownloadControl']);
});

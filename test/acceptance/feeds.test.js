import { buildForest } from '../factories';
import { createProblemResponse } from '../fakeApi';
import { getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const PHOTO = {
  id: '1',
  imageUrl: 'https://example.org/1.jpg',
  handle: 'mossy',
  postedAt: '2027-01-08T10:00:00Z',
  permalink: 'https://example.org/posts/1'
};
const POST = {
  id: '1',
  text: 'A new trail',
  postedAt: '2027-01-08T10:00:00Z',
  imageUrl: null,
  link: 'https://example.org/news/1'
};

describe('Gallery', () => {
  async function renderForestWithPhoto() {
    const app = await renderApp({ forests: [buildForest({ hashtag: 'WhinlatterForest' })], gallery: [PHOTO] });
    await pressButton(/^Whinlatter/);

    return app;
  }

  it('opens the original post of a photo', async () => {
    const { platform } = await renderForestWithPhoto();
    await pressButton('Open the photo gallery');

    await pressElement(getScreen().getByRole('link', { name: 'Photo by @mossy, 8 Jan' }));

    expect(platform.links.openUrl).toHaveBeenCalledWith('https://example.org/posts/1');
  });

  it('explains how to get a photo featured', async () => {
    await renderForestWithPhoto();

    await pressButton('See all');

    expect(getScreen().getByText(/with #WhinlatterForest/)).toBeOnTheScreen();
  });

  it('shows "Needs a connection" offline', async () => {
    const app = await renderForestWithPhoto();
    await app.setIsConnected(false);

    await pressButton('See all');

    expect(getScreen().getByRole('heading', { name: 'Needs a connection' })).toBeOnTheScreen();
  });
});

describe('News', () => {
  async function renderNews(options) {
    const app = await renderApp(options);
    await pressButton(/^News/);

    return app;
  }

  it('shows the posts of the second feed on its tab', async () => {
    await renderNews({ news: { a: [], b: [POST] } });

    await pressElement(getScreen().getByRole('tab', { name: 'Wildlife' }));

    expect(getScreen().getByText('A new trail')).toBeOnTheScreen();
  });

  it('opens a post in the browser', async () => {
    const { platform } = await renderNews({ news: { a: [POST] } });

    await pressElement(getScreen().getByRole('link'));

    expect(platform.links.openUrl).toHaveBeenCalledWith('https://example.org/news/1');
  });

  it('refuses a link that is not http or https', async () => {
    const { platform } = await renderNews({ news: { a: [{ ...POST, link: 'tel:999' }] } });

    await pressElement(getScreen().getByRole('link'));

    expect(platform.links.openUrl).not.toHaveBeenCalled();
  });

  it('shows "Needs a connection" when the server answers 503', async () => {
    await renderNews({ interceptor: url => url.pathname === '/news' && createProblemResponse(503) });

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });
});

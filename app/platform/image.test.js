import { render, screen } from '@testing-library/react-native';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { Image } from './image';

jest.mock('react-native-fast-image', () => 'FastImage');

function renderImage(props) {
  render(<Image uri="file:///map.png" {...props} />);

  return screen.toJSON();
}

describeOnBoth('Image', () => {
  it('loads the URI through FastImage', () => {
    expect(renderImage()).toMatchObject({ type: 'FastImage', props: { source: { uri: 'file:///map.png' } } });
  });

  it('uses the URI as the recycling key', () => {
    expect(renderImage().props.recyclingKey).toBe('file:///map.png');
  });

  it('exposes a labelled image to screen readers', () => {
    expect(renderImage({ accessibilityLabel: 'Trail map' }).props.accessible).toBe(true);
  });

  it('hides an unlabelled image from screen readers', () => {
    expect(renderImage().props.accessible).toBe(false);
  });
});

describeOn('ios', 'Image', () => {
  it('keeps FastImage for isFullResolution', () => {
    expect(renderImage({ isFullResolution: true }).type).toBe('FastImage');
  });
});

describeOn('android', 'Image', () => {
  it('disables downsampling for isFullResolution', () => {
    expect(renderImage({ isFullResolution: true })).toMatchObject({ type: 'Image', props: { resizeMethod: 'none' } });
  });
});

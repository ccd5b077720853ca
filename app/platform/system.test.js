import { Alert, Linking, Share } from 'react-native';

import { describeOnBoth } from '../../test/native/operatingSystems';
import { dialogs, links, sharing } from './system';

describeOnBoth('system adapters', () => {
  it('shows an alert with its buttons', () => {
    const alert = jest.spyOn(Alert, 'alert').mockReturnValue();

    dialogs.showAlert('Delete sighting?', 'This cannot be undone.', [{ text: 'Delete' }]);

    expect(alert).toHaveBeenCalledWith('Delete sighting?', 'This cannot be undone.', [{ text: 'Delete' }]);
  });

  it('shares the title as the subject of the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText({ title: 'My trees', message: 'Oak' });

    expect(share).toHaveBeenCalledWith({ title: 'My trees', message: 'Oak' }, { subject: 'My trees' });
  });

  it('rejects when no app opens a URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

    await expect(links.openUrl('geo:54.6,-3.2')).rejects.toThrow('Could not open URL');
  });
});

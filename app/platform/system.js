import { Alert, Linking, Share, Vibration } from 'react-native';

export const dialogs = {
  showAlert: (title, message, buttons) => Alert.alert(title, message, buttons)
};

export const sharing = {
  // Android reads title and iOS reads subject.
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title })
};

export const links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings()
};

export const vibration = {
  vibrate: () => Vibration.vibrate()
};

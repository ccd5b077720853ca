import { StyleSheet } from 'react-native';

import createButtonStyles from 'components/common/button/styles';

export default theme => {
  const { button, icon } = createButtonStyles(theme);

  return StyleSheet.create({
    button: { ...button, paddingHorizontal: theme.spacing.sm },
    icon,
    lines: { flexShrink: 1 },
    label: { fontVariant: ['tabular-nums'], lineHeight: 20 },
    progressBar: { backgroundColor: theme.colors.surface, height: 4, marginVertical: theme.spacing.xs }
  });
};

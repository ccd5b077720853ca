import { View } from 'react-native';

import Pressable from 'components/common/pressable';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A padded surface, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Pressable : View;

  return <Container style={[styles.card, style]} {...props} />;
}

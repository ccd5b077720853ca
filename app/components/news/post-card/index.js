import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from 'components/common/card';
import RemoteImage from 'components/common/remote-image';
import Text from 'components/common/text';
import { formatDate } from 'helpers/format';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const MAX_TEXT_LINES = 8;
const MAX_HEADLINE_LENGTH = 100;

/** A short first paragraph of several is shown as a headline. */
function PostText({ text }) {
  const [firstParagraph, ...otherParagraphs] = text.split('\n\n');

  if (otherParagraphs.length === 0 || firstParagraph.length > MAX_HEADLINE_LENGTH) {
    return <Text numberOfLines={MAX_TEXT_LINES}>{text}</Text>;
  }

  return (
    <>
      <Text variant="row">{firstParagraph}</Text>
      <Text color="textSecondary" numberOfLines={MAX_TEXT_LINES}>
        {otherParagraphs.join('\n\n')}
      </Text>
    </>
  );
}

export default function PostCard({ post, now }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Card role="link" style={styles.card} onPress={() => openUrl(post.link)}>
      {post.imageUrl && <RemoteImage uri={post.imageUrl} style={styles.image} />}
      <View style={styles.body}>
        {post.text !== '' && <PostText text={post.text} />}
        <View style={styles.footer}>
          <Text variant="secondary" style={styles.date}>
            {formatDate(post.postedAt, now)}
          </Text>
          <Text variant="label" color="primary">
            {t('news.readPost')}
          </Text>
          <ExternalLink color={colors.primary} size={sizes.smallIcon} />
        </View>
      </View>
    </Card>
  );
}

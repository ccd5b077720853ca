import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardList from 'components/common/card-list';
import Screen from 'components/common/screen';
import SegmentedControl from 'components/common/segmented-control';
import NoPosts from 'components/news/no-posts';
import PostCard from 'components/news/post-card';
import { useNews } from 'hooks/useNews';
import { useNow } from 'hooks/useNow';
import { useTheme } from 'hooks/useTheme';

const FEEDS = ['a', 'b'];

export default function NewsScreen() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const now = useNow();
  const [feed, setFeed] = useState(FEEDS[0]);
  const news = useNews(feed);
  const feedOptions = FEEDS.map(value => ({ value, label: t(`news.feeds.${value}`) }));

  return (
    <Screen>
      <CardList
        data={news.posts}
        ListEmptyComponent={<NoPosts news={news} />}
        ListHeaderComponent={<SegmentedControl options={feedOptions} value={feed} onChange={setFeed} />}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        renderItem={({ item }) => <PostCard post={item} now={now} />}
        onRefresh={news.refetch}
      />
    </Screen>
  );
}

import { NewsArticle } from '../components/news/NewsArticle';
import { formatNewsDate } from '../components/news/newsText';
import { Header, Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function NewsArticleScreen({ route }: ScreenProps<'NewsArticle'>) {
  const { item } = route.params;
  return (
    <Screen>
      <Header title="News" subtitle={formatNewsDate(item.date)} />
      <NewsArticle item={item} />
    </Screen>
  );
}

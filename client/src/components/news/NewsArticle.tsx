import { isWebUrl, type NewsItem } from '@spritefold/core';

import { useAppNavigation } from '../../navigation/routes';
import { getHostName } from '../browser/hostName';
import { AppText, Divider, FormScrollView, ListRow, RowGroup } from '../shared';
import { splitParagraphs } from './newsText';

interface NewsArticleProps {
  item: NewsItem;
}

export function NewsArticle({ item: { title, body, link } }: NewsArticleProps) {
  const navigation = useAppNavigation();
  return (
    <FormScrollView>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      <Divider />
      {splitParagraphs(body).map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
      {isWebUrl(link) && (
        <RowGroup>
          <ListRow
            icon="web"
            title="Read more"
            description={getHostName(link)}
            onPress={() => navigation.navigate('Browser', { title, url: link })}
          />
        </RowGroup>
      )}
    </FormScrollView>
  );
}

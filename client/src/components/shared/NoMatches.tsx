import { EmptyState } from './EmptyState';

interface NoMatchesProps {
  query: string;
}

export function NoMatches({ query }: NoMatchesProps) {
  return (
    <EmptyState
      icon="magnify"
      title="Nothing found"
      message={`Nothing matches “${query.trim()}”. Try fewer letters.`}
    />
  );
}

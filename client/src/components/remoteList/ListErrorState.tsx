import type { ContentErrorCode } from '../../services/content/ContentApi';
import { Banner, Button, EmptyState } from '../shared';

const ERROR_TEXTS: Record<ContentErrorCode, { title: string; advice: string }> = {
  unreachable: {
    title: 'You’re offline',
    advice:
      'We couldn’t connect. Check your internet and try again. Your own games work without it.',
  },
  notFound: {
    title: 'No longer available',
    advice: 'This list can’t be found. Try again later, or update the app.',
  },
};

interface ListErrorStateProps {
  errorCode: ContentErrorCode;
  /** Says what is shown instead. Without it, there is nothing cached and the error fills the tab. */
  cacheDescription?: string;
  onRetry: () => void;
}

export function ListErrorState({ errorCode, cacheDescription, onRetry }: ListErrorStateProps) {
  const { title, advice } = ERROR_TEXTS[errorCode];
  if (cacheDescription === undefined) {
    return (
      <EmptyState icon="cloud-off-outline" color="warning" title={title} message={advice}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={`${title}.`}
      message={cacheDescription}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

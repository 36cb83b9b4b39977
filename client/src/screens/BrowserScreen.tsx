import { Browser } from '../components/browser';
import { useDraftGuard } from '../components/browser/useDraftGuard';
import { Header, Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function BrowserScreen({ route }: ScreenProps<'Browser'>) {
  const { title, url, isForm } = route.params;
  const setHasDraft = useDraftGuard();
  return (
    <Screen>
      <Header title={title} />
      <Browser url={url} onDraftChange={isForm ? setHasDraft : undefined} />
    </Screen>
  );
}

import { Browser } from '../components/browser';
import { Header, Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function BrowserScreen({ route }: ScreenProps<'Browser'>) {
  const { title, url } = route.params;
  return (
    <Screen>
      <Header title={title} />
      <Browser url={url} />
    </Screen>
  );
}

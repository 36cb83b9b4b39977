import { HomeTabs } from '../components/home';
import { Screen } from '../components/shared';

export function HomeScreen() {
  return (
    <Screen>
      <HomeTabs />
    </Screen>
  );
}

import { GameSettingsForm } from '../components/gameSettings';
import { HistoryButtons, PlayButton } from '../components/resources';
import { Header, Screen } from '../components/shared';

export function GameSettingsScreen() {
  return (
    <Screen>
      <Header title="Game settings">
        <HistoryButtons />
        <PlayButton />
      </Header>
      <GameSettingsForm />
    </Screen>
  );
}

import { useAppNavigation } from '../../navigation/routes';
import { useProject } from '../../stores/useProject';
import { capitalizeText } from '../../text/formatting';
import { HistoryButtons } from '../resources';
import { Header, IconButton } from '../shared';

export function HubHeader() {
  const navigation = useAppNavigation();
  const name = useProject((project) => project.name);
  const { orientation, fps } = useProject((project) => project.settings);
  return (
    <Header title={name} subtitle={`${capitalizeText(orientation)} · ${fps} fps`}>
      <HistoryButtons />
      <IconButton
        icon="cog-outline"
        label="Game settings"
        onPress={() => navigation.navigate('GameSettings')}
      />
    </Header>
  );
}

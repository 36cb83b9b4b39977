import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { BottomBar, Button } from '../shared';

export function HubButtons() {
  const navigation = useAppNavigation();
  const { playGame } = useEditorNavigation();
  return (
    <BottomBar>
      <Button
        label="Export"
        icon="export-variant"
        variant="secondary"
        onPress={() => navigation.navigate('Export')}
      />
      <Button label="Play" icon="play" onPress={playGame} style={styles.playButton} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  playButton: { flex: 1 },
});

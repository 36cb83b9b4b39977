import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DebuggerSnapshot } from '../../../services/play/debuggerSnapshot';
import type { PlaySession } from '../../../services/play/PlaySession';
import { createThemedStyles, SPACING } from '../../../theme';
import { Button, IconButton, SegmentedControl } from '../../shared';
import { DebuggerHeader } from './DebuggerHeader';
import { DebugLog } from './DebugLog';
import { GameVariables } from './GameVariables';
import { InstanceDetails } from './InstanceDetails';
import { InstanceList } from './InstanceList';

const TABS = [
  { value: 'instances', label: 'Instances' },
  { value: 'game', label: 'Game' },
  { value: 'log', label: 'Log' },
] as const;

type Tab = (typeof TABS)[number]['value'];

interface DebuggerPanelProps {
  session: PlaySession;
  snapshot: DebuggerSnapshot;
  /** Otherwise it is below the game. */
  isBesideGame: boolean;
}

export function DebuggerPanel({ session, snapshot, isBesideGame }: DebuggerPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { instances, selectedInstance, showsCollisionBoxes } = snapshot;
  const [chosenTab, setChosenTab] = useState<Tab>('instances');
  // Tapping an instance in the game shows it, whichever tab was open.
  const tab = selectedInstance ? 'instances' : chosenTab;

  function selectInstance(selectedInstanceId: number | undefined): void {
    session.setDebuggerOptions({ selectedInstanceId });
  }

  function openTab(newTab: Tab): void {
    setChosenTab(newTab);
    selectInstance(undefined);
  }

  const insetPadding = {
    paddingTop: Math.max(isBesideGame ? insets.top : 0, SPACING.md),
    paddingRight: Math.max(insets.right, SPACING.md),
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <View
      role="region"
      aria-label="Debugger"
      style={[styles.panel, isBesideGame ? styles.sidePanel : styles.bottomPanel, insetPadding]}
    >
      <DebuggerHeader
        snapshot={snapshot}
        onResume={() => session.setPaused(false)}
        onRestart={() => session.restart()}
      />
      <SegmentedControl label="Debugger tabs" options={TABS} value={tab} onChange={openTab} />
      <View style={styles.content}>
        {selectedInstance && (
          <InstanceDetails instance={selectedInstance} onClose={() => openTab('instances')} />
        )}
        {tab === 'instances' && !selectedInstance && (
          <InstanceList instances={instances} onSelect={selectInstance} />
        )}
        {tab === 'game' && (
          <GameVariables
            snapshot={snapshot}
            onClearSavedValues={() => session.clearSavedValues()}
          />
        )}
        {tab === 'log' && <DebugLog lines={snapshot.logLines} />}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Step one tick"
          icon="step-forward"
          variant="secondary"
          isDisabled={!snapshot.canStep}
          onPress={() => session.stepTick()}
          style={styles.stepButton}
        />
        <IconButton
          icon="vector-square"
          label="Show collision boxes"
          variant="secondary"
          isChecked={showsCollisionBoxes}
          onPress={() => session.setDebuggerOptions({ showsCollisionBoxes: !showsCollisionBoxes })}
          style={styles.boxesButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: colors.background },
  sidePanel: { width: 350, maxWidth: '56%' },
  bottomPanel: { height: 400, maxHeight: '58%' },
  content: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  stepButton: { flex: 1 },
  boxesButton: { width: 56 },
}));

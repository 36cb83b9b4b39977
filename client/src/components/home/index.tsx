import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { TabBar } from './TabBar';
import { HOME_TABS } from './tabs';

const [FIRST_TAB] = HOME_TABS;

export function HomeTabs() {
  const [selectedTab, setSelectedTab] = useState(FIRST_TAB);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  useBackButton(() => setSelectedTab(FIRST_TAB), selectedTab !== FIRST_TAB);

  return (
    <>
      <View style={styles.content}>
        <selectedTab.Content />
      </View>
      {!isKeyboardVisible && (
        <TabBar tabs={HOME_TABS} selectedTab={selectedTab} onSelect={setSelectedTab} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenBoundary } from '../components/app/ScreenBoundary';
import { BackgroundEditorScreen } from '../screens/BackgroundEditorScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { CodeEditorScreen } from '../screens/CodeEditorScreen';
import { GameSettingsScreen } from '../screens/GameSettingsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NewsArticleScreen } from '../screens/NewsArticleScreen';
import { ObjectEditorScreen } from '../screens/ObjectEditorScreen';
import { PixelEditorScreen } from '../screens/PixelEditorScreen';
import { getPlayScreenOptions, PlayScreen } from '../screens/PlayScreen';
import { ProjectHubScreen } from '../screens/ProjectHubScreen';
import { ReleaseNotesScreen } from '../screens/ReleaseNotesScreen';
import { ResourceListScreen } from '../screens/ResourceListScreen';
import { RoomEditorScreen } from '../screens/RoomEditorScreen';
import { SoundEditorScreen } from '../screens/SoundEditorScreen';
import { SpriteEditorScreen } from '../screens/SpriteEditorScreen';
import { useIsDarkTheme } from '../theme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** The back swipe of iOS would take over a drag that starts near the left edge. */
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootStack() {
  const statusBarStyle = useIsDarkTheme() ? 'light' : 'dark';
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        orientation: 'portrait',
        statusBarStyle,
        fullScreenGestureEnabled: false,
      }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="NewsArticle" component={NewsArticleScreen} />
      <Stack.Screen name="ReleaseNotes" component={ReleaseNotesScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="ProjectHub" component={ProjectHubScreen} />
      <Stack.Screen name="GameSettings" component={GameSettingsScreen} />
      <Stack.Screen
        name="SpriteEditor"
        component={SpriteEditorScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="BackgroundEditor" component={BackgroundEditorScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ResourceList" component={ResourceListScreen} />
      <Stack.Screen
        name="ObjectEditor"
        component={ObjectEditorScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="RoomEditor" component={RoomEditorScreen} options={DRAG_SCREEN_OPTIONS} />
      <Stack.Screen
        name="PixelEditor"
        component={PixelEditorScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="SoundEditor" component={SoundEditorScreen} />
      <Stack.Screen name="Play" component={PlayScreen} options={getPlayScreenOptions} />
      <Stack.Screen name="CodeEditor" component={CodeEditorScreen} />
    </Stack.Navigator>
  );
}

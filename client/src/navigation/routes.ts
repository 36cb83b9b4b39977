import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CodeLocation, NewsItem, Orientation, ResourceType } from '@spritefold/core';

/** Every route from `ProjectHub` on works on the open project. */
export type RouteParams = {
  Home: undefined;
  NewsArticle: { item: NewsItem };
  ReleaseNotes: undefined;
  Browser: { title: string; url: string; isForm?: boolean };
  ProjectHub: undefined;
  GameSettings: undefined;
  ResourceList: { resourceType: ResourceType };
  SpriteEditor: { spriteId: string };
  /** Without `spriteId`, draws a new sprite. Without `frameIndex`, appends a frame. */
  PixelEditor: { spriteId?: string; frameIndex?: number };
  SoundEditor: { soundId: string };
  BackgroundEditor: { backgroundId: string };
  /** With `actionId`, opens that action's form. */
  ObjectEditor: { objectId: string; eventKey?: string; actionId?: string };
  /** With `objectId`, selects that object in the tray. */
  RoomEditor: { roomId: string; objectId?: string };
  /** With `line`, which starts at 1, moves the caret there. */
  CodeEditor: { location: CodeLocation; line?: number };
  /** With `roomId`, starts in that room instead of the first. */
  Play: { orientation: Orientation; roomId?: string };
  Export: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

import { eraseTool } from './eraseTool';
import { paintTool } from './paintTool';
import { placeTool } from './placeTool';
import { selectTool } from './selectTool';

export const ROOM_TOOLS = {
  place: placeTool,
  paint: paintTool,
  select: selectTool,
  erase: eraseTool,
};

export type RoomToolName = keyof typeof ROOM_TOOLS;

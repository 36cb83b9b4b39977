import type { Point, Rectangle, Size } from '@spritefold/core';

export interface SafeAreaInsets {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The area that a game is played in, in points. */
export interface GameScreen extends Size {
  insets: SafeAreaInsets;
}

/** The part of the screen that shows the view. */
export interface Letterbox extends Rectangle {
  /** Points per view pixel. */
  scale: number;
}

/** Returns the largest centred area of `screen` that has the proportions of `view`. */
export function fitView(view: Size, screen: Size): Letterbox {
  const scale = Math.min(screen.width / view.width, screen.height / view.height);
  const width = view.width * scale;
  const height = view.height * scale;
  return { x: (screen.width - width) / 2, y: (screen.height - height) / 2, width, height, scale };
}

/** Returns the area that is inside the insets, and at least `margin` from each edge. */
export function getSafeArea({ width, height, insets }: GameScreen, margin: number): Rectangle {
  const x = Math.max(insets.left, margin);
  const y = Math.max(insets.top, margin);
  return {
    x,
    y,
    width: width - x - Math.max(insets.right, margin),
    height: height - y - Math.max(insets.bottom, margin),
  };
}

/** Tells whether `point` is inside `area` after that has grown by `margin` on every side. */
export function containsPoint(area: Rectangle, point: Point, margin: number): boolean {
  return (
    point.x >= area.x - margin &&
    point.x <= area.x + area.width + margin &&
    point.y >= area.y - margin &&
    point.y <= area.y + area.height + margin
  );
}

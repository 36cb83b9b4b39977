import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { type Color, getBlue, getGreen, getRed, packColor, WHITE } from '../../drawList';
import type { Surface } from '../geometry/face';
import { createVector, getUnitVector } from '../geometry/vector';

const COLOR_COUNT = 2 ** 24;
const DEFAULT_AMBIENT_COLOR = packColor(120, 120, 120);

interface DirectionalLight {
  /** A unit vector that points at the light. */
  readonly toLight: ReadonlyVec3;
  readonly color: Color;
}

/** From the south-south-west, so that each side of a block has its own brightness. */
const DEFAULT_LIGHT: DirectionalLight = { toLight: getUnitVector(250, 60), color: WHITE };

/** All values go from 0 to 255. Direct light fills the range that ambient light leaves. */
function getLitChannel(value: number, ambient: number, direct: number): number {
  const light = direct < 255 ? ambient + (direct * (255 - ambient)) / 255 : 255;
  return Math.round((value * light) / 255);
}

/** The lights of a scene. Each face gets one colour. */
export class Lighting {
  private ambientColor = DEFAULT_AMBIENT_COLOR;
  private readonly lightsByIndex = new Map<number, DirectionalLight>();
  private readonly disabledIndices = new Set<number>();
  private activeLights = [DEFAULT_LIGHT];
  /** Changes with the lights, which invalidates the colours cached in surfaces. */
  private version = 1;

  setAmbientColor(color: Color): void {
    if (color === this.ambientColor) return;
    this.ambientColor = color;
    this.version++;
  }

  /** The first light that is defined replaces the default light. */
  defineLight(index: number, toLight: ReadonlyVec3, color: Color): void {
    const light = { toLight: vec3.normalize(createVector(), toLight), color };
    const previous = this.lightsByIndex.get(index);
    if (previous?.color === color && vec3.exactEquals(previous.toLight, light.toLight)) return;
    this.lightsByIndex.set(index, light);
    this.updateActiveLights();
  }

  setLightEnabled(index: number, isEnabled: boolean): void {
    const wasEnabled = !this.disabledIndices.has(index);
    if (isEnabled) this.disabledIndices.delete(index);
    else this.disabledIndices.add(index);
    if (isEnabled !== wasEnabled && this.lightsByIndex.has(index)) this.updateActiveLights();
  }

  /** Returns `color` as it appears on the front or the back of `surface`. */
  getLitColor(surface: Surface, isFront: boolean, color: Color): Color {
    const normalSign = isFront ? 1 : -1;
    const key = normalSign * (this.version * COLOR_COUNT + color);
    if (surface.litColorKey !== key) {
      surface.litColor = this.computeLitColor(surface, normalSign, color);
      surface.litColorKey = key;
    }
    return surface.litColor;
  }

  private updateActiveLights(): void {
    this.activeLights = [...this.lightsByIndex]
      .filter(([index]) => !this.disabledIndices.has(index))
      .map(([, light]) => light);
    this.version++;
  }

  private computeLitColor({ plane }: Surface, normalSign: number, color: Color): Color {
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let index = 0; index < this.activeLights.length; index++) {
      const { toLight, color: lightColor } = this.activeLights[index];
      const cosine = plane.x * toLight[0] + plane.y * toLight[1] + plane.z * toLight[2];
      // Half-Lambert shading, with which a corner is also visible on the side away from the light.
      const wrappedCosine = (1 + normalSign * cosine) / 2;
      const strength = wrappedCosine * wrappedCosine;
      red += getRed(lightColor) * strength;
      green += getGreen(lightColor) * strength;
      blue += getBlue(lightColor) * strength;
    }
    return packColor(
      getLitChannel(getRed(color), getRed(this.ambientColor), red),
      getLitChannel(getGreen(color), getGreen(this.ambientColor), green),
      getLitChannel(getBlue(color), getBlue(this.ambientColor), blue),
    );
  }
}

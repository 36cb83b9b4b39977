import type { CheckedExpressionOf } from './checkedTree';
import { evaluateConstant } from './constants';

const CHARACTER_KEY_PATTERN = /[A-Z0-9]/;

/** Collects the keys that code reads, so that the on-screen pad can show them. */
export class KeyUsage {
  /** The `keyRole` of the parameter that each key code is passed to. */
  readonly keyRoles: Record<number, string> = {};
  private readonly keyCodes = new Set<number>();
  private readonly characterCodes = new Set<number>();
  private hasComputedKey = false;

  addKey(keyCode: number, role?: string): void {
    this.keyCodes.add(keyCode);
    if (role !== undefined) this.keyRoles[keyCode] = role;
  }

  addCall(call: CheckedExpressionOf<'builtinCall'>): void {
    const { name, parameters, usedKeys = [] } = call.signature;
    usedKeys.forEach((keyCode) => this.addKey(keyCode));
    call.arguments.forEach((argument, index) => {
      if (parameters[index]?.type !== 'key') return;
      const keyCode = evaluateConstant(argument);
      if (typeof keyCode === 'number') this.addKey(keyCode, parameters[index].keyRole);
      else this.hasComputedKey = true;
    });

    const code = name === 'ord' ? evaluateConstant(call) : undefined;
    if (typeof code === 'number' && CHARACTER_KEY_PATTERN.test(String.fromCharCode(code))) {
      this.characterCodes.add(code);
    }
  }

  /** If some key comes from a variable, any `ord("A")` may be its value, so those count too. */
  listKeyCodes(): number[] {
    const possibleKeyCodes = this.hasComputedKey ? this.characterCodes : [];
    return [...new Set([...this.keyCodes, ...possibleKeyCodes])];
  }
}

import { AppText, Icon } from '../../shared';
import { INDENTATION } from '../editing/typing';
import { KeyRow } from './KeyRow';
import { ToolbarKey } from './ToolbarKey';

const SYMBOLS = [...'(){}=;,"._+-*/<>![]&|:'];

interface SymbolKeysProps {
  onType: (text: string) => void;
  onMoveCaret: (step: -1 | 1) => void;
}

export function SymbolKeys({ onType, onMoveCaret }: SymbolKeysProps) {
  return (
    <>
      <KeyRow>
        {SYMBOLS.map((symbol) => (
          <ToolbarKey key={symbol} label={`Type ${symbol}`} onPress={() => onType(symbol)}>
            <AppText variant="code">{symbol}</AppText>
          </ToolbarKey>
        ))}
        <ToolbarKey label="Indent" onPress={() => onType(INDENTATION)}>
          <Icon name="keyboard-tab" size={20} />
        </ToolbarKey>
      </KeyRow>
      <ToolbarKey label="Move left" onPress={() => onMoveCaret(-1)}>
        <Icon name="arrow-left" size={20} />
      </ToolbarKey>
      <ToolbarKey label="Move right" onPress={() => onMoveCaret(1)}>
        <Icon name="arrow-right" size={20} />
      </ToolbarKey>
    </>
  );
}
